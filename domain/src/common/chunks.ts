/** Firestore's limit on the values of one `in` filter. */
export const IN_QUERY_MAX_COUNT = 30;

export function splitIntoChunks<T>(values: readonly T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
