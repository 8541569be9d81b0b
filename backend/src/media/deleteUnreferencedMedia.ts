import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { MEDIA_OWNERS } from './mediaOwners';
import { createReferenceQueries, getMediaKeys, isMediaKey } from './mediaReferences';

/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
const KEYS_PER_QUERY = 30;

async function findReferencedKeys(firestore: Firestore, keys: string[]): Promise<Set<string>> {
  const keysByQuery = await Promise.all(
    Object.values(MEDIA_OWNERS).flatMap((owner) =>
      createReferenceQueries(firestore, owner, keys).map(async (query) => {
        const { docs } = await query.get();
        return docs.flatMap((snapshot) => getMediaKeys(owner, snapshot));
      }),
    ),
  );
  return new Set(keysByQuery.flat());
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
