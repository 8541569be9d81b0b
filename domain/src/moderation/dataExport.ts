import Papa from 'papaparse';
import type { Locale } from '../account/settings';
import { mediaKeySchema } from '../media/mediaKey';
import { countTotalRounds, type LocalEntry } from '../training/entry';
import { getExerciseName } from '../training/exercises';

/** The output of `moderation-exportAccount`. Instants are ISO 8601 strings. */
export interface AccountExport {
  documents: Record<string, unknown>;
}

export const LOG_COLUMNS = [
  'date',
  'durationMin',
  'exercises',
  'totalRounds',
  'sparringRounds',
  'notes',
] as const;

/** Without it, Excel reads Korean text in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's default pattern misses a formula in a cell that has several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type LogEntry = Pick<LocalEntry, 'date' | 'durationMin' | 'rows' | 'sparringRounds' | 'notes'>;

/** Formats the training log as CSV. `headers` names `LOG_COLUMNS`. No cell is read as a formula. */
export function formatLogCsv(
  entries: readonly LogEntry[],
  headers: string[],
  locale: Locale,
): string {
  const rows = entries.map((entry) => [
    entry.date,
    entry.durationMin,
    entry.rows
      .map(({ exercise, rounds }) => `${getExerciseName(exercise, locale)} ${rounds}R`)
      .join(', '),
    countTotalRounds(entry),
    entry.sparringRounds,
    entry.notes,
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
}

/** Returns the distinct media keys anywhere inside `value`. */
export function findMediaKeys(value: unknown): string[] {
  if (typeof value === 'string') return mediaKeySchema.safeParse(value).success ? [value] : [];
  if (typeof value !== 'object' || value === null) return [];
  return [...new Set(Object.values(value).flatMap(findMediaKeys))];
}
