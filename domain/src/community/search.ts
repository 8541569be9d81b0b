const LATIN_PREFIX_MAX_LENGTH = 12;
/** A run of Latin letters and digits, or a run of the letters of any other script. */
const TERM_PATTERN = /[a-z0-9]+|[^\P{L}a-z]+/gu;
/** Boxers spell "shadow boxing" in several ways. */
const SHADOW_BOXING_PATTERN = /[섀쉐셰새](?:도우|도잉|도(?= ?복싱))|[섀쉐셰]도/g;

function splitTerms(text: string): string[] {
  const foldedText = text.normalize('NFC').toLowerCase().replace(SHADOW_BOXING_PATTERN, '섀도');
  return foldedText.match(TERM_PATTERN) ?? [];
}

function isLatinTerm(term: string): boolean {
  return /^[a-z0-9]/.test(term);
}

function listLatinPrefixes(term: string): string[] {
  return [...term.slice(0, LATIN_PREFIX_MAX_LENGTH)].map((_, index) => term.slice(0, index + 1));
}

function listNgrams(text: string): string[] {
  const characters = [...text];
  return characters.flatMap((_, index) =>
    [1, 2, 3].map((length) => characters.slice(index, index + length).join('')),
  );
}

/**
 * Returns the tokens under which a title is found: the prefixes of Latin words, and every one to
 * three consecutive characters of the rest. Spaces are ignored there, as Korean spacing varies.
 */
export function createSearchTokens(title: string): string[] {
  const terms = splitTerms(title);
  const latinTokens = terms.filter(isLatinTerm).flatMap(listLatinPrefixes);
  const otherTokens = listNgrams(terms.filter((term) => !isLatinTerm(term)).join(''));
  return [...new Set([...latinTokens, ...otherTokens])];
}

/** Returns the longest token that every title matching `searchText` has, or null if it is blank. */
export function getSearchToken(searchText: string): string | null {
  const tokens = splitTerms(searchText).flatMap(createTermTokens);
  return tokens.sort((first, second) => second.length - first.length)[0] ?? null;
}

function createTermTokens(term: string): string[] {
  return isLatinTerm(term) ? listLatinPrefixes(term) : listNgrams(term);
}

/** Returns whether `title` contains every term of `searchText`. A Latin term must start a word. */
export function matchesTitle(title: string, searchText: string): boolean {
  const titleTerms = splitTerms(title);
  return splitTerms(searchText).every((term) =>
    isLatinTerm(term)
      ? titleTerms.some((titleTerm) => titleTerm.startsWith(term))
      : titleTerms.join('').includes(term),
  );
}
