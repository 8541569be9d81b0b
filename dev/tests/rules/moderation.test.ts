import {
  CONTACT_TEXT_MAX_LENGTH,
  contactTopicSchema,
} from '@onetwo/domain/moderation/contactRequest';
import {
  REPORT_NOTE_MAX_LENGTH,
  reportReasonSchema,
  type ReportTarget,
} from '@onetwo/domain/moderation/report';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import {
  createComment,
  createContactRequest,
  createMessage,
  createPost,
  createReport,
  createTarget,
  getReportPath,
} from '../../seed/moderationDocuments';
import {
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocuments,
} from '../support/rules';

const POST = createTarget('post', 'post', 'owner');
const COMMENT = createTarget('comment', 'comment', 'owner', 'post');
const MESSAGE = createTarget('message', 'message', 'owner', 'other_owner');
const MEMBER = createTarget('user', 'owner', 'owner');

async function fileReport(
  uid: string,
  target: ReportTarget,
  fields: object = {},
  path = getReportPath(uid, target),
) {
  await seedDocuments({ [`users/${uid}/rateLimits/report`]: { writtenAt: new Date(0) } });
  const firestore = getFirestoreAs(uid);
  await writeBatch(firestore)
    .set(doc(firestore, `users/${uid}/rateLimits/report`), { writtenAt: serverTimestamp() })
    .set(
      doc(firestore, path),
      createReport(uid, target, { createdAt: serverTimestamp(), ...fields }),
    )
    .commit();
}

function sendContactRequest(uid: string, fields: object = {}, requestId = uid) {
  const request = createContactRequest(uid, { createdAt: serverTimestamp(), ...fields });
  return setDoc(doc(getFirestoreAs(uid), 'contactRequests', requestId), request);
}

function blockMember(blockerId: string, blockedId: string, fields: object = {}) {
  const block = { blockerId, blockedId, createdAt: serverTimestamp(), ...fields };
  return setDoc(doc(getFirestoreAs(blockerId), `users/${blockerId}/blocks/${blockedId}`), block);
}

describe('reports', () => {
  beforeEach(() =>
    seedDocuments({
      'posts/post': createPost('owner'),
      'posts/post/comments/comment': createComment('post', 'owner'),
      'conversations/other_owner/messages/message': createMessage('owner'),
    }),
  );

  it.each([POST, COMMENT, MEMBER])(
    'lets any other active member report a $targetType',
    async (target) => {
      expect(await listAllowedRoles((_firestore, role) => fileReport(role, target))).toEqual([
        'other',
        'blocked',
        'follower',
        'coach',
        'otherCoach',
        'operator',
      ]);
    },
  );

  it('lets only its recipient report a message', async () => {
    expect(await listAllowedRoles((_firestore, role) => fileReport(role, MESSAGE))).toEqual([
      'other',
    ]);
  });

  it('counts one person once', async () => {
    await fileReport('other', POST);
    expect(await isAllowed(fileReport('other', POST))).toBe(false);
  });

  it('refuses a report under any other id', async () => {
    expect(await isAllowed(fileReport('other', POST, {}, 'reports/other_again'))).toBe(false);
  });

  it('keeps a dismissed report of a post closed', async () => {
    await seedDocuments({
      [getReportPath('other', POST)]: createReport('other', POST, { status: 'dismissed' }),
    });
    expect(await isAllowed(fileReport('other', POST))).toBe(false);
  });

  it('accepts a new report of an edited post', async () => {
    await fileReport('other', POST);
    await seedDocuments({ 'posts/post': createPost('owner', { revision: 1 }) });
    expect(await isAllowed(fileReport('other', { ...POST, revision: 1 }))).toBe(true);
  });

  it('accepts a new report of a member only after the earlier one is resolved', async () => {
    await fileReport('other', MEMBER);
    expect(await isAllowed(fileReport('other', MEMBER))).toBe(false);
    await seedDocuments({
      [getReportPath('other', MEMBER)]: createReport('other', MEMBER, { status: 'dismissed' }),
    });
    expect(await isAllowed(fileReport('other', MEMBER))).toBe(true);
  });

  it.each<[string, ReportTarget]>([
    ['a missing post', { ...POST, targetId: 'missing' }],
    ['a wrong revision', { ...POST, revision: 1 }],
    ['a comment with a revision', { ...COMMENT, revision: 1 }],
    ['a post with a parent', { ...POST, parentId: 'parent' }],
    ['a wrong author', { ...COMMENT, ownerId: 'coach' }],
  ])('refuses %s', async (_description, target) => {
    expect(await isAllowed(fileReport('other', target))).toBe(false);
  });

  it.each([
    { status: 'actioned' },
    { overdue: true },
    { reporterId: 'coach' },
    { createdAt: new Date(0) },
    { resolvedAt: new Date(0) },
    { reason: 'boring' },
    { extra: 1 },
  ])('refuses the fields %j', async (fields) => {
    expect(await isAllowed(fileReport('other', POST, fields))).toBe(false);
  });

  it.each(reportReasonSchema.options)('accepts the reason %s', async (reason) => {
    expect(await isAllowed(fileReport('other', POST, { reason }))).toBe(true);
  });

  it("holds the note to the domain's limit", async () => {
    const note = '가'.repeat(REPORT_NOTE_MAX_LENGTH);
    expect(await isAllowed(fileReport('other', POST, { note: `${note}나` }))).toBe(false);
    expect(await isAllowed(fileReport('other', POST, { note }))).toBe(true);
  });

  it('refuses a report without its rate limit', async () => {
    const reference = doc(getFirestoreAs('other'), getReportPath('other', POST));
    const report = createReport('other', POST, { createdAt: serverTimestamp() });
    expect(await isAllowed(setDoc(reference, report))).toBe(false);
  });

  it('lets no client resolve a report', async () => {
    await fileReport('other', POST);
    const path = getReportPath('other', POST);
    expect(
      await listAllowedRoles((firestore) =>
        updateDoc(doc(firestore, path), { status: 'dismissed' }),
      ),
    ).toEqual([]);
  });

  it('tells only the reporter and operators whether a report exists', async () => {
    const path = getReportPath('other', POST);
    expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual([
      'other',
      'operator',
    ]);
  });
});

describe('blocks', () => {
  it('lets every member block, a suspended one too', async () => {
    const allowedRoles = await listAllowedRoles((_firestore, role) =>
      blockMember(role, 'operator'),
    );
    expect(allowedRoles).toEqual(MEMBER_ROLES.filter((role) => role !== 'operator'));
  });

  it.each([{ blockerId: 'coach' }, { blockedId: 'coach' }])(
    'refuses a block with %j',
    async (fields) => {
      expect(await isAllowed(blockMember('owner', 'other', fields))).toBe(false);
    },
  );
});

describe('contact requests', () => {
  it('lets every member write, a suspended one too', async () => {
    expect(await listAllowedRoles((_firestore, role) => sendContactRequest(role))).toEqual(
      MEMBER_ROLES,
    );
  });

  it.each(contactTopicSchema.options)('accepts the topic %s', async (topic) => {
    expect(await isAllowed(sendContactRequest('owner', { topic }))).toBe(true);
  });

  it("holds the body to the domain's limit", async () => {
    const body = '가'.repeat(CONTACT_TEXT_MAX_LENGTH);
    expect(await isAllowed(sendContactRequest('owner', { body: `${body}나` }))).toBe(false);
    expect(await isAllowed(sendContactRequest('owner', { body }))).toBe(true);
  });

  it.each([
    { status: 'answered' },
    { answerText: 'Yes' },
    { answeredAt: new Date(0) },
    { body: ' ' },
  ])('refuses the fields %j', async (fields) => {
    expect(await isAllowed(sendContactRequest('owner', fields))).toBe(false);
  });

  it('lets only its requester send an open request again', async () => {
    await sendContactRequest('owner');
    expect(
      await listAllowedRoles((_firestore, role) => sendContactRequest(role, {}, 'owner')),
    ).toEqual(['owner']);
  });

  it('keeps an answered request as it is', async () => {
    await seedDocuments({
      'contactRequests/owner': createContactRequest('owner', { status: 'answered' }),
    });
    expect(await isAllowed(sendContactRequest('owner'))).toBe(false);
  });

  it("lists a member's requests for that member and operators", async () => {
    const allowedRoles = await listAllowedRoles((firestore) =>
      getDocs(
        query(
          collection(firestore, 'contactRequests'),
          where('requesterId', '==', 'owner'),
          orderBy('createdAt', 'desc'),
        ),
      ),
    );
    expect(allowedRoles).toEqual(['owner', 'operator']);
  });
});
