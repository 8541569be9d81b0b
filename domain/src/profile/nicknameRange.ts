const INITIAL_CONSONANTS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const FIRST_SYLLABLE_CODE = '가'.charCodeAt(0);
const SYLLABLES_PER_VOWEL = 28;
const SYLLABLES_PER_CONSONANT = 21 * SYLLABLES_PER_VOWEL;
/** Sorts after every character that a nickname may contain. */
const RANGE_END = '\uf8ff';

/** Returns the first and last character that `character` can become as typing continues. */
function getCompletionRange(character: string): [string, string] {
  const createRange = (firstCode: number, count: number): [string, string] => [
    String.fromCharCode(firstCode),
    String.fromCharCode(firstCode + count - 1),
  ];
  if (/^[ㄱ-ㅎ]$/.test(character) && INITIAL_CONSONANTS.includes(character)) {
    const offset = INITIAL_CONSONANTS.indexOf(character) * SYLLABLES_PER_CONSONANT;
    return createRange(FIRST_SYLLABLE_CODE + offset, SYLLABLES_PER_CONSONANT);
  }
  const code = character.charCodeAt(0);
  const lacksFinalConsonant =
    /^[가-힣]$/.test(character) && (code - FIRST_SYLLABLE_CODE) % SYLLABLES_PER_VOWEL === 0;
  return lacksFinalConsonant ? createRange(code, SYLLABLES_PER_VOWEL) : [character, character];
}

/**
 * Returns the inclusive range of normalized nicknames that start with `prefix`. A Korean keyboard
 * composes the last syllable in steps, so `새ㅂ` and `새벼` both cover `새벽잽`.
 */
export function getNicknameRange(prefix: string): { start: string; end: string } {
  const stem = prefix.slice(0, -1);
  const [first, last] = getCompletionRange(prefix.slice(-1));
  return { start: stem + first, end: stem + last + RANGE_END };
}
