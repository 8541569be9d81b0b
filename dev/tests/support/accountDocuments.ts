import { createMemberDocuments } from '../../seed/memberDocuments';
import {
  createComment,
  createContactRequest,
  createMessage,
  createPost,
  createReport,
  createTarget,
  getReportPath,
} from '../../seed/moderationDocuments';

export const OWNER_NICKNAME = 'SouthpawSky';

/** The keys of the photos that `createAccountDocuments` refers to. */
export const OWNER_PHOTO_KEYS = [...'0123456'].map((digit) => `owner/${digit.repeat(32)}`);

const OTHER_POST = createTarget('post', 'otherPost', 'other');
export const OWN_REPORT_PATH = getReportPath('owner', OTHER_POST);

/**
 * Returns documents, by path, that give the member `owner` data in every collection, and that name
 * `owner` wherever other members' documents can. `owner` is verified at `gym`, which `coach` runs.
 */
export function createAccountDocuments(): Record<string, object> {
  const [avatarKey, albumKey, thumbnailKey, postKey, entryKey, messageKey, proofKey] =
    OWNER_PHOTO_KEYS;
  const createdAt = new Date(Date.now() - 60_000);
  const tomorrow = new Date(Date.now() + 24 * 60 * 60_000);
  const poll = { options: ['Jab', `Ask ${OWNER_NICKNAME}`], endsAt: tomorrow };
  const pendingRequest = { userId: 'owner', status: 'pending', rejectionReason: '', createdAt };
  const entry = {
    date: '2026-05-01',
    durationMin: 60,
    rows: [],
    sparringRounds: 0,
    notes: 'Felt sharp',
    visibility: 'coaches',
    createdAt,
    updatedAt: createdAt,
  };
  const gym = {
    name: 'Harbour Boxing',
    neighbourhood: 'Mapo',
    address: '1 Main St',
    lat: 37.5,
    lng: 127,
    memberCount: 2,
    updatedAt: createdAt,
  };
  const membership = { userId: 'owner', status: 'verified', createdAt, decidedAt: createdAt };
  const notification = { type: 'reply', subject: '', read: false, createdAt };
  const action = { type: 'dismiss', reportCount: 1, subject: '', parentId: null, createdAt };
  const reportedOwner = createTarget('user', 'owner', 'owner');
  const ownTitle = `${OWNER_NICKNAME}'s first bout`;

  return {
    ...createMemberDocuments('owner', { nickname: OWNER_NICKNAME, avatarKey, gymIds: ['gym'] }),
    'providerIdentities/hash': {
      userId: 'owner',
      provider: 'naver',
      subject: 'naver-subject',
      refreshToken: 'refresh-token',
    },
    'users/owner/private/tournamentMode': { expiresAt: createdAt },
    'users/owner/rateLimits/post': { writtenAt: createdAt },
    'users/owner/devices/phone': { token: 'push-token', platform: 'ios' },
    'users/owner/pushReceipts/receipt': { expiresAt: tomorrow },
    'users/owner/following/other': { followerId: 'owner', followeeId: 'other', createdAt },
    'users/owner/blocks/blocked': { blockerId: 'owner', blockedId: 'blocked', createdAt },
    'users/owner/likes/otherPost': { postId: 'otherPost', commentId: null, createdAt },
    'users/owner/favoriteTournaments/cup': { tournamentId: 'cup', createdAt },
    'users/owner/boutClaims/cup': { entrantId: 'entrant' },
    'users/owner/routines/routine': {
      name: 'Bag day',
      items: [{ exercise: 'heavyBag', rounds: 3, roundSec: 180, restSec: 30 }],
      createdAt,
      updatedAt: createdAt,
    },
    'users/owner/fightResults/result': {
      tournamentName: 'Spring Cup',
      date: '2026-04-01',
      weightClass: '-65kg',
      outcome: 'win',
      method: 'KO',
      opponentName: '',
    },
    'users/owner/badges/streak7': { earnedAt: createdAt },
    'users/owner/albumItems/photo': { kind: 'photo', photoKey: albumKey, thumbnailKey, createdAt },
    'users/owner/notifications/notification': { ...notification, actorId: 'other', path: '/' },

    'posts/ownPost': createPost('owner', {
      title: ownTitle,
      body: `I am ${OWNER_NICKNAME.toLowerCase()}.`,
      searchTokens: [OWNER_NICKNAME.toLowerCase()],
      photoKeys: [postKey],
      thumbnailKey,
      hasVideo: true,
      regionCode: '11680',
      poll,
    }),
    'posts/ownPost/attachments/video': { youtubeId: 'abcdefghijk' },
    'posts/ownPost/comments/otherComment': createComment('ownPost', 'other', {
      body: `@${OWNER_NICKNAME} well done`,
      mentions: ['owner'],
    }),
    'posts/otherPost': createPost('other', {
      poll: { ...poll, options: ['Jab', 'Hook'] },
      mentions: ['owner'],
    }),
    'posts/otherPost/comments/ownComment': createComment('otherPost', 'owner', {
      body: `${OWNER_NICKNAME} agrees`,
    }),
    'posts/otherPost/pollVotes/owner': { userId: 'owner', optionIndex: 0, createdAt },

    'trainingEntries/ownEntry': { ...entry, userId: 'owner', photoKeys: [entryKey] },
    'trainingEntries/ownEntry/feedback/feedback': {
      coachId: 'coach',
      entryOwnerId: 'owner',
      body: 'Good',
      createdAt,
    },
    'trainingEntries/otherEntry': { ...entry, userId: 'other', photoKeys: [] },
    'trainingEntries/otherEntry/feedback/ownFeedback': {
      coachId: 'owner',
      entryOwnerId: 'other',
      body: 'Good',
      createdAt,
    },

    'tournaments/cup': { name: 'Spring Cup' },
    'tournaments/cup/bouts/first': { redName: 'Kim', redUserId: 'owner', blueUserId: 'other' },
    'tournaments/cup/bouts/second': { blueName: 'Kim', redUserId: null, blueUserId: 'owner' },

    'gyms/gym': { ...gym, coachIds: ['coach'] },
    'gyms/gym/notices/notice': { title: 'Closed', body: 'On Monday', createdAt },
    'gyms/gym/classSlots/slot': { weekday: 1, start: '19:00', end: '20:00', title: 'Basics' },
    'gyms/gym/memberships/owner': { ...membership, gymId: 'gym' },
    'gyms/gym/memberships/owner/private/application': { realName: 'Kim Sky', note: '' },
    'gyms/coachedGym': { ...gym, coachIds: ['owner'] },
    'gymRequests/request': {
      ...pendingRequest,
      name: 'New Gym',
      neighbourhood: 'Mapo',
      address: '',
    },
    'coachApplications/application': {
      ...pendingRequest,
      gymId: 'gym',
      note: '',
      proofPhotoKey: proofKey,
    },

    'conversations/other_owner': {
      memberIds: ['other', 'owner'],
      lastMessage: { senderId: 'other', text: 'Yes' },
      lastMessageAt: createdAt,
      unreadCounts: { other: 0, owner: 1 },
      unreadMemberIds: ['owner'],
    },
    'conversations/other_owner/messages/sent': createMessage('owner', {
      text: '',
      photoKey: messageKey,
    }),
    'conversations/other_owner/messages/received': createMessage('other', { text: 'Yes' }),
    'conversations/other_owner/readMarkers/owner': { readAt: createdAt },

    [OWN_REPORT_PATH]: createReport('owner', OTHER_POST),
    [`${OWN_REPORT_PATH}/evidence/content`]: {
      title: 'Jab question',
      body: '',
      photoKeys: [],
      youtubeId: null,
    },
    [getReportPath('other', reportedOwner)]: createReport('other', reportedOwner, {
      status: 'dismissed',
    }),
    'moderationActions/aboutMember': {
      ...action,
      targetType: 'user',
      targetId: 'owner',
      ownerId: 'owner',
      operatorId: 'operator',
    },
    'moderationActions/byMember': {
      ...action,
      targetType: 'user',
      targetId: 'other',
      ownerId: 'other',
      operatorId: 'owner',
    },
    'contactRequests/request': createContactRequest('owner'),

    'users/follower/following/owner': { followerId: 'follower', followeeId: 'owner', createdAt },
    'users/suspended/blocks/owner': { blockerId: 'suspended', blockedId: 'owner', createdAt },
    'users/other/notifications/follow': {
      ...notification,
      type: 'follow',
      actorId: 'owner',
      path: '/members/owner',
    },
    'users/other/notifications/reply': {
      ...notification,
      actorId: 'coach',
      path: '/posts/ownPost?commentId=reply',
      subject: ownTitle,
    },
  };
}
