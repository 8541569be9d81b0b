import { fetchDocuments } from '@onetwo/backend/common/documents';
import { DAY_MS, HOUR_MS } from '@onetwo/domain/common/durations';
import { commentSchema, getPostPath } from '@onetwo/domain/community/comment';
import type { Notification } from '@onetwo/domain/notifications/notification';
import { followSchema } from '@onetwo/domain/profile/follow';
import { getTournamentPath } from '@onetwo/domain/tournaments/tournament';
import type { SeedContext } from './context';

type SeedNotification = Omit<Notification, 'id' | 'read'>;

const RECIPIENT_IDS = ['member', 'boxerkim', 'coach'];
const UNREAD_COUNT = 3;
const GYM = { path: '/gyms/gym-gangnam', subject: '강남복싱' };

async function listCommentNotifications(
  { firestore }: SeedContext,
  uid: string,
): Promise<SeedNotification[]> {
  const comments = await fetchDocuments(firestore.collectionGroup('comments'), commentSchema);
  const posts = (await firestore.collection('posts').where('status', '==', 'visible').get()).docs;
  return comments.flatMap(({ id, postId, parentId, authorId, mentions, status, createdAt }) => {
    const post = posts.find((snapshot) => snapshot.id === postId);
    if (!post || authorId === null || authorId === uid || status !== 'visible') return [];
    const base = {
      actorId: authorId,
      path: getPostPath(postId, id),
      subject: post.get('title'),
      createdAt,
    };
    const parent = comments.find((comment) => comment.postId === postId && comment.id === parentId);
    const types = [
      mentions.includes(uid) && 'mention',
      parent?.authorId === uid && 'reply',
      post.get('authorId') === uid && 'comment',
    ] as const;
    const type = types.find((candidate) => candidate !== false);
    return type ? [{ ...base, type }] : [];
  });
}

async function listFollowNotifications(
  { firestore }: SeedContext,
  uid: string,
): Promise<SeedNotification[]> {
  const followers = firestore.collectionGroup('following').where('followeeId', '==', uid);
  return (await fetchDocuments(followers, followSchema)).map(({ followerId, createdAt }) => ({
    type: 'follow',
    actorId: followerId,
    path: `/members/${followerId}`,
    subject: '',
    createdAt,
  }));
}

async function listTournamentNotifications(
  { firestore, now }: SeedContext,
  uid: string,
): Promise<SeedNotification[]> {
  const favorites = await firestore.collection(`users/${uid}/favoriteTournaments`).get();
  const tournaments = await Promise.all(
    favorites.docs.map(({ id }) => firestore.doc(`tournaments/${id}`).get()),
  );
  return tournaments
    .map((tournament) => ({
      type: 'registrationOpened' as const,
      actorId: null,
      path: getTournamentPath(tournament.id),
      subject: tournament.get('name'),
      createdAt: tournament.get('regOpensAt')?.toMillis(),
    }))
    .filter(({ createdAt }) => createdAt < now);
}

async function listGymNotifications(
  { firestore, now }: SeedContext,
  uid: string,
): Promise<SeedNotification[]> {
  if (uid !== 'coach') {
    return [
      {
        type: 'gymNotice',
        actorId: null,
        ...GYM,
        path: `${GYM.path}/notices`,
        createdAt: now - 5 * HOUR_MS,
      },
      {
        type: 'feedback',
        actorId: 'coach',
        path: `/entries/entry-${uid}-0`,
        subject: '',
        createdAt: now - 9 * HOUR_MS,
      },
      { type: 'membershipApproved', actorId: null, ...GYM, createdAt: now - 180 * DAY_MS },
    ];
  }
  const applications = await firestore
    .collection('gyms/gym-gangnam/memberships')
    .where('status', '==', 'pending')
    .get();
  return applications.docs.map((application) => ({
    type: 'membershipRequested',
    actorId: application.id,
    path: `${GYM.path}/coach`,
    subject: GYM.subject,
    createdAt: application.get('createdAt').toMillis(),
  }));
}

/** Derives each notification from the other areas' documents, so that its target exists. */
export async function seedNotifications(context: SeedContext): Promise<void> {
  const sources = [
    listCommentNotifications,
    listFollowNotifications,
    listTournamentNotifications,
    listGymNotifications,
  ];
  for (const uid of RECIPIENT_IDS) {
    const notifications = (await Promise.all(sources.map((source) => source(context, uid)))).flat();
    notifications
      .sort((first, second) => second.createdAt - first.createdAt)
      .forEach(({ createdAt, ...content }, index) =>
        context.setDocument(`users/${uid}/notifications/notification-${index}`, {
          ...content,
          read: index >= UNREAD_COUNT,
          createdAt: new Date(createdAt),
        }),
      );
  }
}
