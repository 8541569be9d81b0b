import { IN_QUERY_MAX_COUNT, splitIntoChunks } from '@onetwo/domain/common/chunks';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { createReferenceQueries, getMediaKeys, isMediaKey } from './mediaReferences';

async function findReferencedKeys(firestore: Firestore, keys: string[]): Promise<Set<string>> {
  const queries = createReferenceQueries(firestore, keys);
  const results = await Promise.all(queries.map((query) => query.get()));
  return new Set(results.flatMap(({ docs }) => docs.flatMap(getMediaKeys)));
}

/** Deletes each of `keys` that no document holds. Leaves objects that are not the app's media. */
export async function deleteUnreferencedMedia(
  { firestore, mediaBucket }: BackendContext,
  keys: string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(keys.filter(isMediaKey), IN_QUERY_MAX_COUNT)) {
    const referencedKeys = await findReferencedKeys(firestore, chunk);
    await mediaBucket.deleteObjects(chunk.filter((key) => !referencedKeys.has(key)));
  }
}
