/** A kind of document that holds media keys. */
export interface MediaOwner {
  path: string;
  /** Fields that hold one key or null. */
  keyFields?: string[];
  /** Fields that hold a list of keys. */
  listFields?: string[];
}

/** Every field that holds a media key. An object that none of them holds gets deleted. */
export const MEDIA_OWNERS: Record<string, MediaOwner> = {
  Profile: { path: 'users/{uid}', keyFields: ['avatarKey'] },
  AlbumItem: { path: 'users/{uid}/albumItems/{id}', keyFields: ['photoKey', 'thumbnailKey'] },
  Post: { path: 'posts/{id}', keyFields: ['thumbnailKey'], listFields: ['photoKeys'] },
  TrainingEntry: { path: 'trainingEntries/{id}', listFields: ['photoKeys'] },
  Message: { path: 'conversations/{conversationId}/messages/{id}', keyFields: ['photoKey'] },
  CoachApplication: { path: 'coachApplications/{id}', keyFields: ['proofPhotoKey'] },
  // The copy of reported content. It exists until the report is resolved.
  Evidence: { path: 'reports/{reportId}/evidence/{id}', listFields: ['photoKeys'] },
};
