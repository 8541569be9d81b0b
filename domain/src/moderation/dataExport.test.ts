import fc from 'fast-check';
import Papa from 'papaparse';
import { findMediaKeys, formatLogCsv, LOG_COLUMNS } from './dataExport';

const ENTRY = {
  date: '2026-05-01',
  durationMin: 60,
  rows: [{ exercise: 'heavyBag', rounds: 3 }],
  sparringRounds: 2,
  notes: '',
};

function exportRow(fields: Partial<typeof ENTRY>) {
  const csv = formatLogCsv([{ ...ENTRY, ...fields }], [...LOG_COLUMNS], 'ko');
  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[1]!;
}

it('writes an entry as one row', () => {
  const notes = '잽, "원투"\n가드';
  expect(exportRow({ notes })).toEqual(['2026-05-01', '60', '샌드백 3R', '5', '2', notes]);
});

it('starts with a byte order mark', () => {
  expect(formatLogCsv([], ['날짜'], 'ko')).toBe('\uFEFF날짜');
});

it.each(['=1+1', '=SUM(A1)\nsecond line', '+82', '-2kg', '@coach'])(
  'keeps the note %j as text',
  (notes) => {
    expect(exportRow({ notes })[5]).toBe(`'${notes}`);
  },
);

it('starts no cell with a formula character', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\n,"가a') });
  fc.assert(
    fc.property(text, text, (notes, exercise) => {
      const cells = exportRow({ notes, rows: [{ exercise, rounds: 1 }] });
      expect(cells.filter((cell) => /^[=+\-@\t]/.test(cell))).toEqual([]);
    }),
    { seed: 7 },
  );
});

it('finds each media key once, at any depth', () => {
  const key = `uid/${'a'.repeat(32)}`;
  expect(
    findMediaKeys({ post: { photoKeys: [key], body: 'text' }, avatarKey: key, poll: null }),
  ).toEqual([key]);
});
