import type * as z from 'zod';
import type { ErrorReason } from '../common/errors';

const MAX_LINK_COUNT = 5;

// Patterns never span a space between Korean words: "다시 발을" and "3시 발표" are ordinary text.
const SLUR_PATTERNS = [
  /(?<![가-힣\d])[아이야개]?(시발|시팔|씨팔|씨바|쉬발)(?!점|역|택시|자동차)/,
  /(?<!아저|날|솜|글|마음)[씨씹][발빨]/,
  /(?<!질|발|간|전염|당뇨)[병븅빙]신(?!년|청|경|호|고|장)/,
  /(개|씹)(새끼|색기|색히|새기|쉐끼)(?!손|발)|씹(년|놈|창)|좆|지랄/,
  /(미친|썅|쌍|걸레|개)(년|놈)(?!도)|창녀|화냥년|느금마|느개비|니[애에][미비]|[애에][미비](없|뒤)/,
  /김치녀|된장녀|한남충|맘충|틀딱|급식충|짱깨|쪽바리|쪽발이|깜둥이|똥꼬충|애자새끼|전라디언/,
  /(?<![ㄱ-ㅎ])(ㅅㅂ|ㅆㅂ|ㅂㅅ|ㅄ|ㅈㄹ)(?![ㄱ-ㅊ])/,
  /\b(n[i1]gg(er|a)|f[a4]gg?[o0]t|kike|gook|retard|trann(y|ie)|cunt|wh[o0]re|slut)s?\b/,
  /\b(motherfuck\w*|fuck (you|off)|kill yourself|kys)\b/,
];

const SPAM_PATTERNS = [
  /바카라|먹튀\s?검증|안전\s?놀이터|꽁머니|(토토|카지노|도박|슬롯)\s?(사이트|총판|가입|첫충)/,
  /조건\s?만남|출장\s?안마|비아그라|시알리스|리딩방|작업\s?대출|소액\s?결제\s?현금화/,
  /(고수익|원금|수익)\s?(100%\s?)?보장|고수익\s?(알바|부업)/,
  /\b(online casino|casino bonus|viagra|cialis|guaranteed (profit|returns?)|buy followers)\b/,
];

/** Undoes the usual disguises: letter case, invisible characters, and "시1발" or "병.신". */
function normalizeForMatching(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/(?<=[시씨병])[\d.*_@-]{1,2}(?=[발신])/g, '');
}

/** Returns the reason for which `text` may not be posted, or null if it may. */
export function findContentViolation(text: string): ErrorReason | null {
  const normalizedText = normalizeForMatching(text);
  const matchesText = (pattern: RegExp): boolean => pattern.test(normalizedText);
  if (SLUR_PATTERNS.some(matchesText)) return 'moderation.errors.abusiveLanguage';
  if (SPAM_PATTERNS.some(matchesText)) return 'moderation.errors.spam';
  const linkCount = normalizedText.match(/https?:\/\//g)?.length ?? 0;
  return linkCount > MAX_LINK_COUNT ? 'moderation.errors.tooManyLinks' : null;
}

/** Adds the filter to the schema of a text field that other members will read. */
export function applyContentFilter(textSchema: z.ZodString): z.ZodString {
  return textSchema.superRefine((text, context) => {
    const reason = findContentViolation(text);
    if (reason) context.addIssue({ code: 'custom', message: reason });
  });
}
