import { isReservedNickname, nicknameSchema, normalizeNickname } from './nickname';

it.each(['새벽잽', 'boxer_kim', '잽1', 'a'.repeat(16)])('accepts the nickname %s', (nickname) => {
  expect(nicknameSchema.parse(nickname)).toBe(nickname);
});

it.each([
  ['잽', 'account.errors.nicknameLength'],
  ['a'.repeat(17), 'account.errors.nicknameLength'],
  ['새벽 잽', 'account.errors.nicknameCharacters'],
  ['새벽ㅈ', 'account.errors.nicknameCharacters'],
  ['새벽🥊', 'account.errors.nicknameCharacters'],
  ['   ', 'account.errors.nicknameLength'],
  ['<b>잽</b>', 'account.errors.nicknameCharacters'],
  ['a/b', 'account.errors.nicknameCharacters'],
  ['__name__', 'account.errors.nicknameTaken'],
])('refuses the nickname %s with %s', (nickname, expectedReason) => {
  expect(nicknameSchema.safeParse(nickname).error?.issues[0]?.message).toBe(expectedReason);
});

it('accepts decomposed Hangul at the limit', () => {
  expect(nicknameSchema.parse('잽'.repeat(16).normalize('NFD'))).toBe('잽'.repeat(16));
});

it('normalizes letter case and decomposed Hangul', () => {
  expect(normalizeNickname('복서KIM'.normalize('NFD'))).toBe('복서kim');
});

it.each([
  ['원투_운영자', true],
  ['Admin_1', true],
  ['badminton', false],
  ['원투훅', false],
])('reports whether %s is reserved for staff', (nickname, expectedResult) => {
  expect(isReservedNickname(nickname)).toBe(expectedResult);
});
