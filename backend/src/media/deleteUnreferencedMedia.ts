import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { createReferenceQueries, getMediaKeys, isMediaKey } from './mediaReferences';

/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
const KEYS_PER_QUERY = 30;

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
  const mediaKeys = keys.filter(isMediaKey);
  for (let offset = 0; offset < mediaKeys.length; offset += KEYS_PER_QUERY) {
    const chunk = mediaKeys.slice(offset, offset + KEYS_PER_QUERY);
    const referencedKeys = await findReferencedKeys(firestore, chunk);
    await mediaBucket.deleteObjects(chunk.filter((key) => !referencedKeys.has(key)));
  }
}
