import { NICKNAME_MAX_LENGTH, NICKNAME_MIN_LENGTH, normalizeNickname } from '../account/nickname';

const MENTION_MAX_COUNT = 10;

/** An at sign that does not continue a Latin word, a masked word or a link. */
const AT_SIGN = String.raw`(?<![\w!#$%&*@＠]|\.[A-Za-z]{2,6}/)[@＠]`;
const MENTION_PATTERN = new RegExp(String.raw`${AT_SIGN}([가-힣\w]+)`, 'g');
/** While a syllable is being composed, the text ends in separate jamo. */
const TYPED_MENTION_PATTERN = new RegExp(String.raw`${AT_SIGN}([가-힣ㄱ-ㅣ\wㆍᆞᆢ]*)$`);
/** What follows a name that is really part of an address, a URL or an accented word. */
const CONTINUATION_PATTERN = /^(?:[@＠]|:\/\/|[À-ÖØ-öø-ɏ])/;
const DOMAIN_ENDING_PATTERN = /^[\w-]*\.[A-Za-z]{2,}/;
/** The particles and forms of address that Korean attaches to a name. */
const SUFFIX_PATTERN =
  /^(?:[님씨형쌤아야이가은는을를의에께도만과와랑로요두네]|한테|하고|보다|처럼|부터|까지|으로|라고|라면|입니|예요|였|누나|언니|오빠|선수|선배|후배|코치|관장|회원)/;

interface MentionRange {
  /** The index of the at sign. */
  start: number;
  end: number;
  nickname: string;
}

/** Returns the prefixes of `word` that can be the nickname, longest first. */
function listPossibleNicknames(word: string): string[] {
  const nicknames = [];
  const maxLength = Math.min(word.length, NICKNAME_MAX_LENGTH);
  for (let length = maxLength; length >= NICKNAME_MIN_LENGTH; length -= 1) {
    const [prefix, suffix] = [word.slice(0, length), word.slice(length)];
    const changesScript = /\w$/.test(prefix) && /^[가-힣]/.test(suffix);
    if (suffix === '' || changesScript || SUFFIX_PATTERN.test(suffix)) {
      nicknames.push(normalizeNickname(prefix));
    }
  }
  return nicknames;
}

function scanMentions(text: string): { start: number; possibleNicknames: string[] }[] {
  return [...text.matchAll(MENTION_PATTERN)].flatMap(({ 0: match, index: start }) => {
    const followingText = text.slice(start + match.length);
    const isEmailAddress =
      /\S/.test(text.charAt(start - 1)) && DOMAIN_ENDING_PATTERN.test(followingText);
    if (isEmailAddress || CONTINUATION_PATTERN.test(followingText)) return [];
    return { start, possibleNicknames: listPossibleNicknames(match.slice(1)) };
  });
}

/** Returns every normalized nickname that `text` could mention, for the server to look up. */
export function listMentionCandidates(text: string): string[] {
  const mentions = scanMentions(text.normalize('NFC'));
  return [...new Set(mentions.flatMap(({ possibleNicknames }) => possibleNicknames))];
}

/** Locates each mention of one of `nicknames` in `text`, which is NFC-normalized. */
export function findMentionRanges(text: string, nicknames: readonly string[]): MentionRange[] {
  const nicknamesByKey = new Map(nicknames.map((name) => [normalizeNickname(name), name]));
  return scanMentions(text).flatMap(({ start, possibleNicknames }) => {
    const key = possibleNicknames.find((name) => nicknamesByKey.has(name)) ?? '';
    const nickname = nicknamesByKey.get(key);
    return nickname === undefined ? [] : { start, end: start + 1 + key.length, nickname };
  });
}

/** Returns which of `nicknames` the text mentions: the first 10, each once. */
export function findMentions(text: string, nicknames: readonly string[]): string[] {
  const ranges = findMentionRanges(text.normalize('NFC'), nicknames);
  return [...new Set(ranges.map(({ nickname }) => nickname))].slice(0, MENTION_MAX_COUNT);
}

/** Returns `text` with a leading mention of `nickname`, unless it has one somewhere. */
export function ensureMention(text: string, nickname: string): string {
  return findMentions(text, [nickname]).length > 0 ? text : `@${nickname} ${text.trimStart()}`;
}

/** Returns what is typed between an at sign and the cursor, or null outside a mention. */
export function getTypedMention(text: string, cursorIndex: number): string | null {
  return TYPED_MENTION_PATTERN.exec(text.slice(0, cursorIndex))?.[1] ?? null;
}

/** Replaces the mention that ends at the cursor with `nickname` and one space. */
export function completeMention(
  text: string,
  cursorIndex: number,
  nickname: string,
): { text: string; cursorIndex: number } {
  const start = cursorIndex - (getTypedMention(text, cursorIndex)?.length ?? 0);
  const completedText = `${text.slice(0, start)}${nickname} `;
  return {
    text: completedText + text.slice(cursorIndex).replace(/^ /, ''),
    cursorIndex: completedText.length,
  };
}
