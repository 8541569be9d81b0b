import { REVIEW_DEADLINE_MS, type ReportTarget } from '@onetwo/domain/moderation/report';
import { FieldValue } from 'firebase-admin/firestore';
import {
  callAs,
  createMember,
  getRefusalReason,
  listNotificationTypes,
  readCollection,
  readDocument,
  runSchedule,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';
import {
  createComment,
  createMessage,
  createPost,
  createReport,
  createTarget,
  getReportPath,
} from '../../seed/moderationDocuments';

const POST = createTarget('post', 'post', 'author');
const COMMENT = createTarget('comment', 'comment', 'author', 'post');
const MESSAGE = createTarget('message', 'message', 'author', 'author_first');
const MEMBER = createTarget('user', 'author', 'author');
const REPORTER_IDS = ['first', 'second', 'third'];

function writeReport(reporterId: string, target: ReportTarget, fields: object = {}) {
  const report = createReport(reporterId, target, {
    createdAt: FieldValue.serverTimestamp(),
    ...fields,
  });
  return writeWithoutDelivery(getReportPath(reporterId, target), report);
}

async function fileReports(target: ReportTarget, reporterIds = REPORTER_IDS) {
  for (const reporterId of reporterIds) {
    const deliverEvent = await writeReport(reporterId, target);
    await deliverEvent();
    await deliverEvent();
  }
}

function applyAction(type: string, target: ReportTarget, actionId = type) {
  return callAs('operator', 'moderation-applyAction', { actionId, type, target });
}

async function readPostStatus() {
  return (await readDocument('posts/post'))?.status;
}

async function readReportStatuses() {
  return (await readCollection('reports')).map(({ status }) => status);
}

function readEvidence(target: ReportTarget) {
  return readDocument(`${getReportPath('first', target)}/evidence/content`);
}

beforeEach(async () => {
  await createMember('author', { bio: 'Rude bio' });
  await createMember('operator', { roles: ['member', 'operator'] });
  await writeDocuments({
    'posts/post': createPost('author'),
    'posts/post/comments/comment': createComment('post', 'author'),
    'conversations/author_first/messages/message': createMessage('author'),
  });
});

describe('auto-hide', () => {
  it('leaves a post with two reporters visible', async () => {
    await fileReports(POST, ['first', 'second']);
    expect(await readPostStatus()).toBe('visible');
  });

  it('hides a post at the third reporter', async () => {
    await fileReports(POST);
    expect(await readPostStatus()).toBe('auto_hidden');
  });

  it('counts a member who reported two revisions once', async () => {
    await fileReports(POST, ['first', 'second']);
    await fileReports({ ...POST, revision: 1 }, ['first']);
    expect(await readPostStatus()).toBe('visible');
  });

  it('notifies the author and the operator once when fifty members report at once', async () => {
    const reporterIds = Array.from({ length: 50 }, (_, index) => `reporter-${index}`);
    const deliveries = await Promise.all(reporterIds.map((uid) => writeReport(uid, POST)));
    await Promise.all(deliveries.map((deliverEvent) => deliverEvent()));

    expect(await readPostStatus()).toBe('auto_hidden');
    expect(await listNotificationTypes('author')).toEqual(['contentHidden']);
    expect(await listNotificationTypes('operator')).toEqual(['autoHideAlert']);
  });

  it('does not hide a restored post when an old event arrives late', async () => {
    await fileReports(POST);
    const deliverLateEvent = await writeReport('fourth', POST);
    await applyAction('restore', POST);
    await deliverLateEvent();
    expect(await readPostStatus()).toBe('visible');
  });

  it('does not count dismissed reports toward hiding a restored post', async () => {
    await fileReports(POST);
    await applyAction('restore', POST);
    await fileReports(POST, ['fourth', 'fifth']);
    expect(await readPostStatus()).toBe('visible');
  });

  it('hides a restored post again for three new reporters', async () => {
    await fileReports(POST);
    await applyAction('restore', POST);
    await fileReports(POST, ['fourth', 'fifth', 'sixth']);
    expect(await readPostStatus()).toBe('auto_hidden');
  });
});

describe('the copy of reported content', () => {
  it.each([
    [POST, 'How do I keep my guard up?'],
    [COMMENT, 'Tuck your chin.'],
    [MESSAGE, 'Spar on Saturday?'],
    [MEMBER, 'Rude bio'],
  ])('holds the text of target %#', async (target, body) => {
    await fileReports(target, ['first']);
    expect(await readEvidence(target)).toMatchObject({ body });
  });

  it('holds the reported text even if the author edits it before the trigger runs', async () => {
    const deliverEvent = await writeReport('first', POST);
    await writeDocuments({ 'posts/post': { body: 'Nothing to see', revision: 1 } });
    await deliverEvent();
    expect(await readEvidence(POST)).toMatchObject({ body: 'How do I keep my guard up?' });
  });

  it('is deleted with the decision, and a late event does not bring it back', async () => {
    const deliverEvent = await writeReport('first', POST);
    await deliverEvent();
    await applyAction('dismiss', POST);
    await deliverEvent();
    expect(await readEvidence(POST)).toBeUndefined();
  });
});

describe("an operator's action", () => {
  it('removes a post and resolves its reports', async () => {
    await fileReports(POST);
    await applyAction('remove', POST);
    expect(await readPostStatus()).toBe('removed');
    expect(await readReportStatuses()).toEqual(['actioned', 'actioned', 'actioned']);
  });

  it('restores a removed comment', async () => {
    await applyAction('remove', COMMENT);
    await applyAction('restore', COMMENT);
    expect(await readDocument('posts/post/comments/comment')).toMatchObject({ status: 'visible' });
  });

  it('deletes a removed message', async () => {
    await applyAction('remove', MESSAGE);
    expect(await readDocument('conversations/author_first/messages/message')).toBeUndefined();
  });

  it("clears a member's bio", async () => {
    await applyAction('remove', MEMBER);
    expect(await readDocument('users/author')).toMatchObject({ bio: '', suspended: false });
  });

  it('leaves no post hidden without an open report', async () => {
    await fileReports(POST);
    await applyAction('dismiss', POST);
    expect(await readPostStatus()).toBe('visible');
  });

  it('cannot restore what its author deleted', async () => {
    await writeDocuments({ 'posts/post': { status: 'deleted' } });
    await applyAction('remove', POST);
    expect(await getRefusalReason(applyAction('restore', POST))).toBe(
      'moderation.errors.notRestorable',
    );
  });

  it('suspends an author and keeps the reports on the content open', async () => {
    await fileReports(COMMENT, ['first']);
    await applyAction('suspend', COMMENT);
    expect(await readDocument('users/author')).toMatchObject({ suspended: true });
    expect(await readReportStatuses()).toEqual(['open']);
  });

  it('reinstates a suspended member', async () => {
    await applyAction('suspend', MEMBER);
    await applyAction('reinstate', MEMBER);
    expect(await readDocument('users/author')).toMatchObject({ suspended: false });
  });

  it('cannot suspend an operator', async () => {
    const call = applyAction('suspend', createTarget('user', 'operator', 'operator'));
    expect(await getRefusalReason(call)).toBe('moderation.errors.operatorSuspension');
  });

  it.each([
    ['remove', 'contentRemoved'],
    ['restore', 'contentRestored'],
    ['dismiss', 'reportDismissed'],
    ['suspend', 'accountSuspended'],
    ['reinstate', 'accountReinstated'],
  ])(
    'records %s and notifies the author once, also when retried',
    async (type, notificationType) => {
      await writeDocuments({ 'posts/post': { status: 'auto_hidden' } });
      await applyAction(type, POST);
      await applyAction(type, POST);

      expect(await readCollection('moderationActions')).toMatchObject([
        { type, operatorId: 'operator', targetId: 'post', createdAt: expect.any(Object) },
      ]);
      expect(await listNotificationTypes('author')).toEqual([notificationType]);
    },
  );
});

describe('overdue reports', () => {
  beforeEach(() => fileReports(POST, ['first', 'second']));

  it('are not flagged within 24 hours', async () => {
    await runSchedule('moderation-flagOverdueReports', Date.now() + REVIEW_DEADLINE_MS - 60_000);
    expect(await readCollection('reports')).toMatchObject([{ overdue: false }, { overdue: false }]);
  });

  it('are flagged after 24 hours, with one alert for the target', async () => {
    await runSchedule('moderation-flagOverdueReports', Date.now() + REVIEW_DEADLINE_MS + 60_000);
    await runSchedule('moderation-flagOverdueReports', Date.now() + REVIEW_DEADLINE_MS + 120_000);
    expect(await readCollection('reports')).toMatchObject([{ overdue: true }, { overdue: true }]);
    expect(await listNotificationTypes('operator')).toEqual(['reportOverdue']);
  });
});
