import { disassemble, removeLastCharacter } from 'es-hangul';

/** In Unicode order: the syllables that start with each consonant form one contiguous block. */
const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FIRST_SYLLABLE_CODE = '가'.charCodeAt(0);
const SYLLABLES_PER_INITIAL = 588;
/** A syllable's completions follow it within four vowels (ㅗ, ㅘ, ㅙ, ㅚ) of 28 finals each. */
const COMPLETION_MAX_COUNT = 4 * 28;
const OPTIONAL_SPACE = '\\s*';

function listSyllables(initialConsonant: string): string[] {
  const firstCode =
    FIRST_SYLLABLE_CODE + INITIAL_CONSONANTS.indexOf(initialConsonant) * SYLLABLES_PER_INITIAL;
  return Array.from({ length: SYLLABLES_PER_INITIAL }, (_, offset) =>
    String.fromCharCode(firstCode + offset),
  );
}

/** A consonant also matches every syllable that starts with it. */
function createCharacterPattern(character: string): string {
  if (!INITIAL_CONSONANTS.includes(character)) {
    return character.replace(/[.*+?^${}()|[\]\\]/, '\\$&');
  }
  const syllables = listSyllables(character);
  return `[${character}${syllables[0]}-${syllables.at(-1)}]`;
}

/**
 * The last syllable may be incomplete (나 for 남), or may hold the initial consonant of the next
 * syllable (간 for 가나), because a Korean keyboard attaches it until a vowel follows.
 */
function createLastCharacterPattern(character: string): string {
  if (!/[가-힣]/.test(character)) return createCharacterPattern(character);
  const jamo = disassemble(character);
  const completions = listSyllables(jamo.charAt(0))
    .filter((syllable) => syllable >= character)
    .slice(0, COMPLETION_MAX_COUNT)
    .filter((syllable) => disassemble(syllable).startsWith(jamo));
  const completionPattern = `[${completions.join('')}]`;
  const lastJamo = jamo.slice(-1);
  if (!INITIAL_CONSONANTS.includes(lastJamo)) return completionPattern;
  const splitPattern =
    removeLastCharacter(character) + OPTIONAL_SPACE + createCharacterPattern(lastJamo);
  return `(?:${completionPattern}|${splitPattern})`;
}

/**
 * Returns a predicate for NFC text that contains `query`. It ignores spacing and case, and accepts
 * initial consonants and a last syllable that is still being typed. An empty query matches all.
 */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const characters = Array.from(
    query
      .normalize('NFC')
      .replace(/\s/g, '')
      // A keyboard joins some pairs of initial consonants: ㅂ and ㅅ arrive as ㅄ.
      .replace(/[ㄱ-ㅎ]/g, (consonant) => disassemble(consonant)),
  );
  const patterns = characters.map((character, index) =>
    index === characters.length - 1
      ? createLastCharacterPattern(character)
      : createCharacterPattern(character),
  );
  const expression = new RegExp(patterns.join(OPTIONAL_SPACE), 'i');
  return (text) => expression.test(text);
}
