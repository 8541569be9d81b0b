import type { Bout } from './bout';
import { applyResults, buildTournament, getBout, RED_WINS } from './fixtures';
import { createGymMatcher } from './gymMatching';
import { createImportRows } from './importRows';
import { parseBoutSheet } from './parseBoutSheet';
import { planImport } from './planImport';

const tournament = buildTournament();
const matchGym = createGymMatcher([
  { id: 'gangnam', name: '강남복싱' },
  { id: 'champ-1', name: '챔프복싱' },
  { id: 'champ-2', name: '챔프 복싱' },
]);

function readSheet(text: string) {
  const defaults = { date: tournament.startDate, ring: 'A' };
  return createImportRows(parseBoutSheet(text).bouts, tournament, defaults, matchGym);
}

function importRows(storedBouts: Bout[], lines: string[], importId = 'new') {
  const { rows } = readSheet(['순번,링,체급,홍코너,소속,청코너,소속', ...lines].join('\n'));
  return planImport(storedBouts, rows, importId);
}

const LINES = [
  '1,A,-65kg,가,강남복싱,나,',
  '2,A,-65kg,다,,라,',
  '3,A,-65kg,1경기 승자,,2경기 승자,',
];
// Ids end in the row number: old-2 and old-3 are the semifinals, and old-4 is the final.
const storedBouts = applyResults(importRows([], LINES, 'old').bouts, { 'old-2': RED_WINS });

it.each([
  ['강남 복싱', 'gangnam'],
  ['강남복싱 체육관', 'gangnam'],
  ['챔프복싱', null],
  ['강북복싱', null],
])('matches the gym %s to %s', (gymName, expectedId) => {
  expect(matchGym(gymName)).toBe(expectedId);
});

it('advances winners along the links of the sheet', () => {
  expect(getBout(storedBouts, 'old-4')).toMatchObject({ redName: '가', redGymId: 'gangnam' });
});

it('changes nothing when the same sheet is imported again', () => {
  expect(importRows(storedBouts, LINES).bouts).toEqual(storedBouts);
});

it('follows a renumbered sheet without duplicates or lost results', () => {
  const { bouts } = importRows(storedBouts, [
    '9,B,65kg급,8경기 승자,,7경기 승자,',
    '7,B,,다,,라,',
    '8,B,,가,강남복싱,나,',
  ]);
  expect(bouts).toMatchObject([
    { id: 'old-4', ring: 'B', order: 9, redName: '가' },
    { id: 'old-3', ring: 'B', order: 7 },
    { id: 'old-2', ring: 'B', order: 8, result: 'red' },
  ]);
});

it('keeps the same winner when the corners are exchanged', () => {
  const { bouts } = importRows(storedBouts, ['1,A,-65kg,나,,가,강남복싱', ...LINES.slice(1)]);
  expect(getBout(bouts, 'old-2')).toMatchObject({ blueName: '가', result: 'blue' });
});

it('matches a final in which the sheet now names a finalist', () => {
  const plan = importRows(storedBouts, [...LINES.slice(0, 2), '3,A,-65kg,가,강남복싱,2경기 승자,']);
  expect(plan.matchedCount).toBe(3);
});

it('matches a bout whose gym name was corrected', () => {
  const { bouts } = importRows(storedBouts, ['1,A,-65kg,가,파도복싱,나,', ...LINES.slice(1)]);
  expect(getBout(bouts, 'old-2')).toMatchObject({
    redGymName: '파도복싱',
    redGymId: null,
    result: 'red',
  });
});

it('matches an undecided corner that an operator has since filled in', () => {
  const { bouts } = importRows(storedBouts, ['1,A,-65kg,가,강남복싱,미정,', ...LINES.slice(1)]);
  expect(bouts).toEqual(storedBouts);
});

describe('a new pairing', () => {
  const linkedBouts = storedBouts.map((bout) =>
    bout.id === 'old-3' ? { ...bout, redUserId: 'kim' } : bout,
  );
  const plan = importRows(linkedBouts, [LINES[0]!, '2,A,-65kg,다,,마,', LINES[2]!]);

  it('replaces the old one', () => {
    expect(plan.removedBouts.map(({ id }) => id)).toEqual(['old-3', 'old-4']);
    expect(plan.bouts).toHaveLength(3);
  });

  it("keeps the remaining boxer's member link and claimable id", () => {
    expect(plan.addedBouts[0]).toMatchObject({ redUserId: 'kim', redEntrantId: 'old-3-red' });
  });
});

it('retains a finished bout that the sheet lacks, under a free number', () => {
  const { bouts } = importRows(storedBouts, ['1,A,-70kg,바,,사,']);
  expect(getBout(bouts, 'old-2')).toMatchObject({ order: 2, result: 'red' });
});

it('leaves the other ring alone when a sheet covers one', () => {
  expect(importRows(storedBouts, ['1,B,-70kg,바,,사,']).bouts).toEqual(
    expect.arrayContaining(storedBouts),
  );
});

it.each([
  '2일차',
  'Day 2',
  '5/17',
  '17/05/2099',
  '5월 17일(일)',
  '2099. 5. 17.',
  '2099-05-17 00:00:00',
])('reads the day %s', (day) => {
  expect(readSheet(`일자,순번,체급,홍,청\n${day},1,60,가,나`).rows[0]?.date).toBe('2099-05-17');
});

it.each([
  ['unknownDate', '5/18,A'],
  ['unknownRing', '5/17,C'],
])('reports %s by row', (code, cells) => {
  expect(readSheet(`일자,링,순번,체급,홍,청\n${cells},1,60,가,나`).errors).toMatchObject([
    { row: 2, code },
  ]);
});
