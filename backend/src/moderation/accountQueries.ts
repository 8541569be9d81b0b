import type { Firestore, Query } from 'firebase-admin/firestore';

type AccountCollection =
  | 'posts'
  | 'comments'
  | 'pollVotes'
  | 'trainingEntries'
  | 'conversations'
  | 'memberships'
  | 'writtenFeedback'
  | 'receivedFeedback'
  | 'gymRequests'
  | 'coachApplications'
  | 'contactRequests'
  | 'reports';

/** Returns the queries that find a member's own documents outside `users/{uid}`. */
export function createAccountQueries(
  firestore: Firestore,
  uid: string,
): Record<AccountCollection, Query> {
  return {
    posts: firestore.collection('posts').where('authorId', '==', uid),
    comments: firestore.collectionGroup('comments').where('authorId', '==', uid),
    pollVotes: firestore.collectionGroup('pollVotes').where('userId', '==', uid),
    trainingEntries: firestore.collection('trainingEntries').where('userId', '==', uid),
    conversations: firestore.collection('conversations').where('memberIds', 'array-contains', uid),
    memberships: firestore.collectionGroup('memberships').where('userId', '==', uid),
    receivedFeedback: firestore.collectionGroup('feedback').where('entryOwnerId', '==', uid),
    writtenFeedback: firestore.collectionGroup('feedback').where('coachId', '==', uid),
    gymRequests: firestore.collection('gymRequests').where('userId', '==', uid),
    coachApplications: firestore.collection('coachApplications').where('userId', '==', uid),
    contactRequests: firestore.collection('contactRequests').where('requesterId', '==', uid),
    reports: firestore.collection('reports').where('reporterId', '==', uid),
  };
}
