// Where documents hold media keys. An object that none of these queries finds gets deleted, so a
// new media field needs an entry in all three lists.
import { mediaKeySchema } from '@onetwo/domain/media/mediaKey';
import type { DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';

export const MEDIA_OWNER_PATHS = {
  Profile: 'users/{uid}',
  AlbumItem: 'users/{uid}/albumItems/{id}',
  Post: 'posts/{id}',
  TrainingEntry: 'trainingEntries/{id}',
  Message: 'conversations/{conversationId}/messages/{id}',
  CoachApplication: 'coachApplications/{id}',
  // The copy of reported content. It exists until the report is resolved.
  Evidence: 'reports/{reportId}/evidence/{id}',
};

const MEDIA_FIELDS = ['avatarKey', 'photoKey', 'photoKeys', 'proofPhotoKey', 'thumbnailKey'];

/** Returns the queries that find every document that holds any of `keys`. */
export function createReferenceQueries(firestore: Firestore, keys: string[]): Query[] {
  return [
    firestore.collection('users').where('avatarKey', 'in', keys),
    firestore.collectionGroup('albumItems').where('photoKey', 'in', keys),
    firestore.collectionGroup('albumItems').where('thumbnailKey', 'in', keys),
    firestore.collection('posts').where('photoKeys', 'array-contains-any', keys),
    firestore.collection('posts').where('thumbnailKey', 'in', keys),
    firestore.collection('trainingEntries').where('photoKeys', 'array-contains-any', keys),
    firestore.collectionGroup('messages').where('photoKey', 'in', keys),
    firestore.collection('coachApplications').where('proofPhotoKey', 'in', keys),
    firestore.collectionGroup('evidence').where('photoKeys', 'array-contains-any', keys),
  ];
}

/** A stored value can be null or malformed, and a bucket can hold objects of other origin. */
export function isMediaKey(value: unknown): value is string {
  return mediaKeySchema.safeParse(value).success;
}

export function getMediaKeys(snapshot: DocumentSnapshot): string[] {
  return MEDIA_FIELDS.flatMap((field) => snapshot.get(field)).filter(isMediaKey);
}
