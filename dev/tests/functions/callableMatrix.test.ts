import { createUploadsFunctions } from '@onetwo/backend/uploads/functions';
import { createComment, createPost } from '../../seed/moderationDocuments';
import {
  callAs,
  context,
  createMember,
  functions,
  getRefusalReason,
  writeDocuments,
} from '../support/functions';

// Only the production entry deploys this group, because the fake media store needs no signature.
for (const [name, definition] of Object.entries(
  createUploadsFunctions(context, { signUpload: jest.fn() }),
)) {
  Object.assign(functions, { [`uploads-${name}`]: definition });
}

/** `suspended` has every role, so only the suspension can stop them. */
const CALLERS = ['guest', 'member', 'coach', 'wrongCoach', 'suspended', 'operator'] as const;
type Caller = (typeof CALLERS)[number];

const AUTHORIZATION_REASONS = [
  'common.errors.signInRequired',
  'common.errors.suspended',
  'common.errors.forbidden',
];

interface MatrixRow {
  allowed: readonly Caller[];
  /** Needed where the handler authorizes, because the input is validated before it runs. */
  input?: object;
}

const PUBLIC: MatrixRow = { allowed: CALLERS };
const SIGNED_IN: MatrixRow = {
  allowed: ['member', 'coach', 'wrongCoach', 'suspended', 'operator'],
};
const ACTIVE_MEMBER: MatrixRow = { allowed: ['member', 'coach', 'wrongCoach', 'operator'] };
const OPERATOR: MatrixRow = { allowed: ['operator'] };

function createCoachRow(input: object): MatrixRow {
  return { allowed: ['coach'], input: { gymId: 'gym', ...input } };
}

const MATRIX: Record<string, MatrixRow> = {
  'account-exchangeAuthorizationGrant': PUBLIC,
  'account-completeSignUp': SIGNED_IN,
  'account-cancelSignUp': SIGNED_IN,
  'account-checkNickname': SIGNED_IN,
  'account-changeNickname': ACTIVE_MEMBER,

  'community-deletePost': { allowed: ['member'], input: { postId: 'post' } },
  'community-deleteComment': {
    allowed: ['member'],
    input: { postId: 'post', commentId: 'comment' },
  },

  'profile-removeFollower': ACTIVE_MEMBER,
  'notifications-unregisterDevice': PUBLIC,
  'uploads-createUpload': SIGNED_IN,

  'gyms-leaveGym': SIGNED_IN,
  'gyms-decideMemberships': createCoachRow({ userIds: ['member'], status: 'verified' }),
  'gyms-removeMember': createCoachRow({ userId: 'member' }),
  'gyms-saveNotice': createCoachRow({
    noticeId: 'notice',
    content: { title: 'Closed', body: 'On Monday', isPinned: false },
  }),
  'gyms-deleteNotice': createCoachRow({ noticeId: 'notice' }),
  'gyms-saveClass': createCoachRow({
    schedule: { title: 'Basics', start: '19:00', end: '20:00', weekdays: [1] },
    replacedSlotId: null,
  }),
  'gyms-deleteClassSlot': createCoachRow({ slotId: 'slot' }),
  'gyms-saveGym': OPERATOR,
  'gyms-approveGymRequest': OPERATOR,
  'gyms-rejectGymRequest': OPERATOR,
  'gyms-approveCoachApplication': OPERATOR,
  'gyms-rejectCoachApplication': OPERATOR,
  'gyms-revokeCoach': OPERATOR,

  'tournaments-saveTournament': OPERATOR,
  'tournaments-setCancelled': OPERATOR,
  'tournaments-addBout': OPERATOR,
  'tournaments-editBout': OPERATOR,
  'tournaments-moveBout': OPERATOR,
  'tournaments-deleteBout': OPERATOR,
  'tournaments-recordResult': OPERATOR,
  'tournaments-createBracket': OPERATOR,
  'tournaments-importBouts': OPERATOR,

  'moderation-applyAction': OPERATOR,
  'moderation-answerContactRequest': OPERATOR,
  'moderation-exportAccount': SIGNED_IN,
  'moderation-deleteAccount': SIGNED_IN,
};

/** A refusal for another reason, such as invalid input, comes after the caller was authorized. */
async function isAuthorized(caller: Caller, name: string, input?: object): Promise<boolean> {
  const reason = await getRefusalReason(callAs(caller === 'guest' ? null : caller, name, input));
  return reason === null || !AUTHORIZATION_REASONS.includes(reason);
}

beforeEach(async () => {
  const gym = {
    name: 'Gym',
    neighbourhood: '',
    address: '',
    lat: 37,
    lng: 127,
    memberCount: 0,
    updatedAt: new Date(),
  };
  await Promise.all([
    createMember('member'),
    createMember('coach', { roles: ['member', 'coach'], coachedGymIds: ['gym'] }),
    createMember('wrongCoach', { roles: ['member', 'coach'], coachedGymIds: ['otherGym'] }),
    createMember('suspended', {
      roles: ['member', 'coach', 'operator'],
      coachedGymIds: ['gym'],
      suspended: true,
    }),
    createMember('operator', { roles: ['member', 'operator'] }),
    writeDocuments({
      'gyms/gym': { ...gym, coachIds: ['coach', 'suspended'] },
      'gyms/otherGym': { ...gym, coachIds: ['wrongCoach'] },
      'posts/post': createPost('member'),
      'posts/post/comments/comment': createComment('post', 'member'),
    }),
  ]);
});

it('has a row for every callable, and no other row', () => {
  const callableNames = Object.keys(functions).filter(
    (name) => functions[name]!.__endpoint.callableTrigger,
  );
  expect(Object.keys(MATRIX).sort()).toEqual(callableNames.sort());
});

it.each(Object.entries(MATRIX))(
  'authorizes only the listed callers of %s',
  async (name, { allowed, input }) => {
    const authorizedCallers: Caller[] = [];
    for (const caller of CALLERS) {
      if (await isAuthorized(caller, name, input)) authorizedCallers.push(caller);
    }
    expect(authorizedCallers).toEqual(allowed);
  },
);
