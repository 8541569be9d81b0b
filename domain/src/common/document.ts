import * as z from 'zod';

/** A document id that is safe to join into a Firestore path. */
export const idSchema = z.string().regex(/^[\w-]{1,200}$/);

/** Epoch milliseconds. Firestore stores instants as timestamps; `parseDocument` converts them. */
export const instantSchema = z.number();

interface TimestampLike {
  toMillis(): number;
}

function isTimestamp(value: object): value is TimestampLike {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

/** Returns a JSON-safe copy of `value` in which every timestamp is epoch milliseconds. */
export function convertTimestamps(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return value.toMillis();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, fieldValue]) => [key, convertTimestamps(fieldValue)]),
  );
}

/** Parses a document's `data` plus its `id`. Returns null if it is missing or malformed. */
export function parseDocument<T>(
  schema: z.ZodType<T>,
  id: string,
  data: object | undefined,
): T | null {
  if (data === undefined) return null;
  const result = schema.safeParse(convertTimestamps({ ...data, id }));
  return result.success ? result.data : null;
}
