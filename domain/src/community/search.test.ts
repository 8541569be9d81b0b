import fc from 'fast-check';
import { createSearchTokens, getSearchToken, matchesTitle } from './search';

function isFound(title: string, searchText: string) {
  const token = getSearchToken(searchText);
  return createSearchTokens(title).includes(token!) && matchesTitle(title, searchText);
}

it.each([
  ['첫 스파링을 했습니다', '스파링'],
  ['잽이 느려요', '잽'],
  ['헤드 기어 추천', '헤드기어'],
  ['헤드기어 추천', '추천 헤드 기어'],
  ['14온스 글러브', '14온스'],
  ['Best Gloves for beginners', 'glove BEGIN'],
  ['쉐도우 잘하는 법', '섀도'],
  ['섀도복싱 루틴', '쉐도잉'],
  ['글러브 후기', '글러브'.normalize('NFD')],
])('finds %j by %j', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(true);
});

it.each([
  ['첫 스파링 후기', '스파링 장비'],
  ['Sparring notes', 'ring'],
])('does not find %j by %j', (title, searchText) => {
  expect(isFound(title, searchText)).toBe(false);
});

it('has no token for a search text without letters', () => {
  expect(getSearchToken(' ?! 🥊')).toBeNull();
});

it('finds a title by any of its words', () => {
  const word = fc.stringMatching(/^[가나다라abc12]{1,15}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => {
      expect(words.filter((text) => !isFound(words.join(' '), text))).toEqual([]);
    }),
    { seed: 1 },
  );
});
