import { mediaKeySchema } from '@onetwo/domain/media/mediaKey';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import type { MediaOwner } from './mediaOwners';

/** Rules check only the size of a list, so a stored value need not be a key. */
export function isMediaKey(value: unknown): value is string {
  return mediaKeySchema.safeParse(value).success;
}

export function getMediaKeys(
  { keyFields = [], listFields = [] }: MediaOwner,
  snapshot: DocumentSnapshot,
): string[] {
  return [...keyFields, ...listFields].flatMap((field) => snapshot.get(field)).filter(isMediaKey);
}

/** Returns the queries that find the documents of `owner` that hold any of `keys`. */
export function createReferenceQueries(
  firestore: Firestore,
  { path, keyFields = [], listFields = [] }: MediaOwner,
  keys: string[],
): Query[] {
  const [rootCollectionId = '', , subcollectionId] = path.split('/');
  const documents = subcollectionId
    ? firestore.collectionGroup(subcollectionId)
    : firestore.collection(rootCollectionId);
  return [
    ...keyFields.map((field) => documents.where(field, 'in', keys)),
    ...listFields.map((field) => documents.where(field, 'array-contains-any', keys)),
  ];
}
