import type { RateLimitedAction } from '@onetwo/domain/common/rateLimit';
import { serverTimestamp } from 'firebase/firestore';
import { OWN_REPORT_PATH } from '../support/accountDocuments';
import { ALL_ROLES, MEMBER_ROLES, type TestRole } from '../support/rules';

/** Who may do what to one document of the member `owner`. An omitted operation allows nobody. */
export interface MatrixRow {
  path: string;
  get?: TestRole[];
  /** Lists the document's collection without a filter. */
  list?: TestRole[];
  /** Writes the document as it is, with `changes`. */
  write?: TestRole[];
  changes?: object;
  /** Whether the write creates the document. */
  isCreation?: boolean;
  rateLimit?: RateLimitedAction;
  delete?: TestRole[];
}

const ANYONE = ALL_ROLES;
const OWNER: TestRole[] = ['owner'];
const OPERATOR: TestRole[] = ['operator'];
const OWNER_AND_OPERATOR: TestRole[] = ['owner', 'operator'];
const OWNER_AND_COACH: TestRole[] = ['owner', 'coach'];
const PARTIES: TestRole[] = ['owner', 'other'];
const NOW = serverTimestamp();

const PUBLIC = { get: ANYONE, list: ANYONE };
const PRIVATE = { get: OWNER, list: OWNER };
const EDITABLE = { write: OWNER, delete: OWNER };
const CREATABLE = { write: OWNER, isCreation: true, changes: { createdAt: NOW } };
const QUEUED = { ...CREATABLE, get: OWNER_AND_OPERATOR, list: OPERATOR };

export const MATRIX: Record<string, MatrixRow> = {
  '/users/{uid}': {
    path: 'users/owner',
    get: ANYONE,
    list: MEMBER_ROLES,
    write: OWNER,
    changes: { bio: 'Hello' },
  },
  '/users/{uid}/private/account': { path: 'users/owner/private/account', get: OWNER },
  '/users/{uid}/private/settings': {
    path: 'users/owner/private/settings',
    get: OWNER,
    write: OWNER,
  },
  '/users/{uid}/private/tournamentMode': {
    path: 'users/owner/private/tournamentMode',
    get: OWNER,
    ...EDITABLE,
    changes: { expiresAt: new Date(Date.now() + 60 * 60_000) },
  },
  '/users/{uid}/rateLimits/{action}': {
    path: 'users/owner/rateLimits/post',
    get: OWNER,
    write: OWNER,
    changes: { writtenAt: NOW },
  },
  '/users/{uid}/devices/{deviceId}': { path: 'users/owner/devices/phone', ...PRIVATE, ...EDITABLE },
  '/users/{uid}/following/{followeeId}': {
    path: 'users/owner/following/other',
    get: MEMBER_ROLES,
    list: MEMBER_ROLES,
    ...CREATABLE,
    delete: OWNER,
  },
  '/users/{uid}/blocks/{blockedId}': {
    path: 'users/owner/blocks/blocked',
    get: ['owner', 'blocked'],
    list: OWNER,
    ...EDITABLE,
    changes: { createdAt: NOW },
  },
  '/users/{uid}/likes/{targetId}': {
    path: 'users/owner/likes/otherPost',
    ...PRIVATE,
    ...CREATABLE,
    delete: OWNER,
  },
  '/users/{uid}/favoriteTournaments/{tournamentId}': {
    path: 'users/owner/favoriteTournaments/cup',
    ...PRIVATE,
    ...CREATABLE,
    delete: OWNER,
  },
  '/users/{uid}/boutClaims/{tournamentId}': {
    path: 'users/owner/boutClaims/cup',
    ...PRIVATE,
    ...EDITABLE,
  },
  '/users/{uid}/routines/{routineId}': {
    path: 'users/owner/routines/routine',
    ...PRIVATE,
    write: OWNER,
    changes: { updatedAt: NOW },
  },
  '/users/{uid}/fightResults/{resultId}': {
    path: 'users/owner/fightResults/result',
    ...PUBLIC,
    ...EDITABLE,
  },
  '/users/{uid}/badges/{code}': {
    path: 'users/owner/badges/streak7',
    ...PUBLIC,
    ...CREATABLE,
    changes: { earnedAt: NOW },
  },
  '/users/{uid}/albumItems/{itemId}': {
    path: 'users/owner/albumItems/photo',
    ...PUBLIC,
    ...CREATABLE,
    delete: OWNER,
  },
  '/users/{uid}/notifications/{notificationId}': {
    path: 'users/owner/notifications/notification',
    ...PRIVATE,
    write: OWNER,
    changes: { read: true },
  },

  '/posts/{postId}': {
    path: 'posts/ownPost',
    get: ANYONE,
    list: OPERATOR,
    write: OWNER,
    changes: { revision: 1 },
  },
  // A video changes only in a batch with its post.
  '/posts/{postId}/attachments/video': { path: 'posts/ownPost/attachments/video', get: ANYONE },
  '/posts/{postId}/comments/{commentId}': {
    path: 'posts/otherPost/comments/ownComment',
    get: ANYONE,
    ...CREATABLE,
    changes: { createdAt: NOW, threadCreatedAt: NOW },
    rateLimit: 'comment',
  },
  '/posts/{postId}/pollVotes/{uid}': {
    path: 'posts/otherPost/pollVotes/owner',
    get: OWNER,
    ...CREATABLE,
  },

  '/trainingEntries/{entryId}': {
    path: 'trainingEntries/ownEntry',
    get: OWNER_AND_COACH,
    write: OWNER,
    changes: { updatedAt: NOW },
  },
  '/trainingEntries/{entryId}/feedback/{feedbackId}': {
    path: 'trainingEntries/ownEntry/feedback/feedback',
    get: OWNER_AND_COACH,
    list: OWNER,
    ...CREATABLE,
    write: ['coach'],
    delete: ['coach'],
  },

  '/tournaments/{tournamentId}': { path: 'tournaments/cup', ...PUBLIC },
  '/tournaments/{tournamentId}/bouts/{boutId}': { path: 'tournaments/cup/bouts/first', ...PUBLIC },

  '/gyms/{gymId}': { path: 'gyms/gym', ...PUBLIC },
  '/gyms/{gymId}/notices/{noticeId}': { path: 'gyms/gym/notices/notice', ...PUBLIC },
  '/gyms/{gymId}/classSlots/{slotId}': { path: 'gyms/gym/classSlots/slot', ...PUBLIC },
  '/gyms/{gymId}/memberships/{uid}': {
    path: 'gyms/gym/memberships/owner',
    get: MEMBER_ROLES,
    list: ['coach'],
    ...CREATABLE,
    changes: { status: 'pending', decidedAt: null, createdAt: NOW },
  },
  // An application is closed once its membership is decided.
  '/gyms/{gymId}/memberships/{uid}/private/application': {
    path: 'gyms/gym/memberships/owner/private/application',
    get: OWNER_AND_COACH,
  },
  '/gymRequests/{requestId}': { path: 'gymRequests/request', ...QUEUED },
  '/coachApplications/{applicationId}': { path: 'coachApplications/application', ...QUEUED },

  '/conversations/{conversationId}': { path: 'conversations/other_owner', get: PARTIES },
  '/conversations/{conversationId}/messages/{messageId}': {
    path: 'conversations/other_owner/messages/sent',
    get: PARTIES,
    list: PARTIES,
    ...CREATABLE,
    rateLimit: 'message',
  },
  '/conversations/{conversationId}/readMarkers/{uid}': {
    path: 'conversations/other_owner/readMarkers/owner',
    get: PARTIES,
    list: PARTIES,
    write: OWNER,
  },

  '/reports/{reportId}': { path: OWN_REPORT_PATH, ...QUEUED, rateLimit: 'report' },
  '/reports/{reportId}/evidence/content': {
    path: `${OWN_REPORT_PATH}/evidence/content`,
    get: OPERATOR,
  },
  '/moderationActions/{actionId}': {
    path: 'moderationActions/aboutMember',
    get: OPERATOR,
    list: OPERATOR,
  },
  '/contactRequests/{requestId}': { path: 'contactRequests/request', ...QUEUED },
};

/** Who may query a collection group for the documents whose `field` names `owner`. */
export const GROUP_MATRIX: Record<string, { group: string; field: string; list: TestRole[] }> = {
  '/{path=**}/following/{followeeId}': {
    group: 'following',
    field: 'followeeId',
    list: MEMBER_ROLES,
  },
  '/{path=**}/blocks/{blockedId}': { group: 'blocks', field: 'blockedId', list: OWNER },
  '/{path=**}/memberships/{uid}': { group: 'memberships', field: 'userId', list: OWNER },
};

/** These have no rule, so nobody has access. */
export const SERVER_ROWS: MatrixRow[] = [
  { path: 'nicknames/southpawsky' },
  { path: 'providerIdentities/hash' },
  { path: 'users/owner/pushReceipts/receipt' },
  { path: 'accountDeletions/owner' },
];
