import { assemble, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { createSearchMatcher } from './hangulSearch';

const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
const word = fc.string({ unit: syllable, minLength: 1, maxLength: 4 });
const OPTIONS = { seed: 20270110, numRuns: 200 };

it.each([
  ['initial consonants', 'ㄱㄴㅂㅅ', '강남복싱'],
  ['initial consonants that the keyboard joined', 'ㄱㄴㅄ', '강남복싱'],
  ['syllables mixed with initial consonants', '강남ㅂㅅ', '강남복싱'],
  ['a syllable without its final consonant', '강나', '강남복싱'],
  ['a syllable with half of its vowel', '고', '광주'],
  ["a syllable that holds the next one's initial consonant", '맢', '마포 챔프'],
  ['a double final consonant that holds the next initial', '볷', '복싱'],
  ['text that has more spaces than the query', '마포챔프', '마포 챔프 복싱짐'],
  ['text that has fewer spaces than the query', '강남 복싱', '강남복싱'],
  ['another letter case', 'SOUTHpaw', 'Southpaw Boxing'],
  ['a decomposed query', '강남'.normalize('NFD'), '강남복싱'],
  ['an empty query', ' ', '강남복싱'],
])('matches %s', (_description, query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(true);
});

it.each([
  ['an incomplete syllable that is not the last', '가남', '강남복싱'],
  ['initial consonants in another order', 'ㄴㄱ', '강남복싱'],
  ['a final consonant as an initial', 'ㅁ', '강남'],
  ['a regular expression', '.*', '강남복싱'],
])('does not match %s', (_description, query, text) => {
  expect(createSearchMatcher(query)(text)).toBe(false);
});

it('keeps matching a word after every keystroke of it', () => {
  fc.assert(
    fc.property(word, (text) => {
      const keystrokes = [...disassemble(text)];
      return keystrokes.every((_, index) =>
        createSearchMatcher(assemble(keystrokes.slice(0, index + 1)))(text),
      );
    }),
    OPTIONS,
  );
});

it('matches any word by its initial consonants', () => {
  fc.assert(
    fc.property(word, (text) => createSearchMatcher(getChoseong(text))(text)),
    OPTIONS,
  );
});

it('matches any printable text with itself', () => {
  fc.assert(
    fc.property(fc.string(), (text) => createSearchMatcher(text)(text)),
    OPTIONS,
  );
});
