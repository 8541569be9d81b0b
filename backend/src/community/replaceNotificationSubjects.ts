import { getPostPath } from '@onetwo/domain/community/comment';
import type { Firestore } from 'firebase-admin/firestore';

/** Other members' notifications about a post hold a copy of its title. */
export async function replaceNotificationSubjects(
  firestore: Firestore,
  postId: string,
  subject: string,
): Promise<void> {
  const path = getPostPath(postId);
  const notifications = firestore.collectionGroup('notifications');
  const results = await Promise.all([
    notifications.where('path', '==', path).get(),
    // "@" is the character after "?", so the range holds the paths with a query string.
    notifications.where('path', '>=', `${path}?`).where('path', '<', `${path}@`).get(),
  ]);
  await Promise.all(results.flatMap(({ docs }) => docs).map(({ ref }) => ref.update({ subject })));
}
