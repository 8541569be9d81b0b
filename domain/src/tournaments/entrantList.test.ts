import { parseEntrantList } from './entrantList';
import { bracketFieldsSchema } from './operatorInputs';

const parseList = (text: string) => parseEntrantList(text, 'b', () => null);

it.each([
  '김민준, 파도 복싱',
  '김민준\t파도 복싱',
  '김민준 (파도 복싱)',
  '김민준 파도 복싱',
  '1. 김민준 / 파도 복싱',
  '\r\n1\t김민준\t파도 복싱\r\n\r\n',
])('reads the name and the gym from %j', (text) => {
  expect(parseList(text)).toMatchObject([{ name: '김민준', gymName: '파도 복싱' }]);
});

it('keeps the space in a Latin name', () => {
  expect(parseList('Alex Kim')).toMatchObject([{ name: 'Alex Kim', gymName: '' }]);
});

it('refuses a boxer who is listed twice', () => {
  const { error } = bracketFieldsSchema.shape.entrants.safeParse(
    parseList('김민준, 파도\n김민준,파도'),
  );
  expect(error?.issues[0]?.message).toBe('tournaments.errors.duplicateEntrant');
});
