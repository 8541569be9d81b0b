import { MAX_BOUT_ORDER } from '../bout';
import { getLabelKey, normalizeRing } from '../labels';
import { RowError } from './sheetError';

const BREAK_PATTERN =
  /휴식|점심|중식|석식|개회식|폐회식|시상|브레이크|\b(break|lunch|intermission|ceremony|awards)\b/i;
const BYE_PATTERN = /^\(?(부전승?|bye)\)?$/;
const UNDECIDED_PATTERN = /^(미정|tbd|tba|\?+|((준결승|예선)전?)?승자|winner)$/;
const ORDER_PATTERN =
  /^(?:(?<ring>[a-z])링?-?|제|#|no\.?|bout|match|경기)?(?<order>\d{1,4})(?:[.,]0*)?(?:번?(?:경기|게임)|번)?$/;
const WINNER_PATTERN = /^(?:승자|winner(?:of)?|w(?=\d))(.+)$|^(.+?)의?(?:승자|winner|(?<=경기)승)$/;

export type CornerCell =
  | { kind: 'entrant'; name: string; gymName: string }
  | { kind: 'winner'; ring: string | null; order: number; text: string }
  | { kind: 'undecided' | 'bye' };

/** Removes what a spreadsheet adds unseen: zero-width characters, line breaks and padding. */
export function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isBreakLabel(cell: string): boolean {
  return BREAK_PATTERN.test(cell);
}

/** Reads a bout number such as `14`, `제14경기` or `B-14`. Returns null for anything else. */
export function parseBoutNumber(cell: string): { ring: string | null; order: number } | null {
  const key = getLabelKey(cell).replace(/(?<=^\d),(?=\d{3}$)/, '');
  const { ring, order } = ORDER_PATTERN.exec(key)?.groups ?? {};
  const value = Number(order);
  if (!(value >= 1 && value <= MAX_BOUT_ORDER)) return null;
  return { ring: ring ? normalizeRing(ring) : null, order: value };
}

/** Splits `김민준(강남복싱)` or `김민준 / 강남복싱` into a name and a gym. */
export function splitNameAndGym(text: string): { name: string; gymName: string } {
  const [, name = text, enclosedGym, separatedGym] =
    /^(.+?)\s*(?:[(（](.*)[)）]|\/\s*(.*))$/.exec(text) ?? [];
  return { name, gymName: (enclosedGym ?? separatedGym ?? '').trim() };
}

function parseWinnerReference(cell: string): CornerCell | null {
  const key = getLabelKey(cell).replace(/[()[\]]/g, '');
  // 승자 is also a given name, so only a cell with a number is a reference.
  if (!/\d/.test(key) || !/승자|패자|경기|winner|loser|^[wl]?\d+$/.test(key)) return null;
  const [, afterKeyword, beforeKeyword] = WINNER_PATTERN.exec(key) ?? [];
  const [, ringBefore, ringAfter, boutNumber = ''] =
    /^(?:ring([a-z]|\d(?=\D)),?|([a-z\d])링)?(.*)$/.exec(afterKeyword ?? beforeKeyword ?? '') ?? [];
  const reference = parseBoutNumber(boutNumber);
  if (!reference) throw new RowError('unreadableReference', cell);
  const ring = ringBefore ?? ringAfter;
  return {
    kind: 'winner',
    ring: ring ? normalizeRing(ring) : reference.ring,
    order: reference.order,
    text: cell,
  };
}

/** `gymCell` is undefined if the sheet has no gym column; the gym may then follow the name. */
export function parseCornerCell(nameCell: string, gymCell: string | undefined): CornerCell {
  const key = getLabelKey(nameCell);
  if (BYE_PATTERN.test(key)) return { kind: 'bye' };
  if (UNDECIDED_PATTERN.test(key)) return { kind: 'undecided' };
  if (!/[\p{L}\p{N}]/u.test(key)) throw new RowError('missingName');
  const reference = parseWinnerReference(nameCell);
  if (reference) return reference;
  if (gymCell === undefined) return { kind: 'entrant', ...splitNameAndGym(nameCell) };
  return { kind: 'entrant', name: nameCell, gymName: gymCell === '-' ? '' : gymCell };
}

/** Reads the ring and the day from a title such as `2일차 B링 경기순서`. */
export function parseSectionTitle(title: string): { ring?: string; day?: string } {
  const text = title.normalize('NFKC');
  const ring = /(?<![A-Za-z\d])[A-Za-z\d]\s?링|\bring\s[A-Za-z\d]\b/i.exec(text)?.[0];
  const day = /\d+\s?일\s?차|\bday\s?\d+/i.exec(text)?.[0];
  return { ...(ring && { ring }), ...(day && { day }) };
}
