import { submitReport } from '@onetwo/frontend/services/moderation/reports';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createComment,
  createPost,
  createReport,
  createTarget,
  getReportPath,
} from '../../../seed/moderationDocuments';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp } from '../../support/app';
import { createDevice } from '../../support/device';
import { confirmDialog, pressButton, pressLastButton, typeText } from '../../support/screenActions';

const POST = createTarget('post', 'reported', 'author');
const REPORTED_TITLE = 'Cheap gloves, pay first';
const CONTROL_TITLE = 'How to wrap hands';

async function reportAs(uid: string) {
  const services = await createDevice().startServices(uid);
  await submitReport(services, uid, POST, { reason: 'spam', note: '' });
  return services;
}

function waitForPostStatus(status: string) {
  return waitFor(async () =>
    expect(await readDocument('posts/reported')).toMatchObject({ status }),
  );
}

beforeEach(async () => {
  await Promise.all(['author', 'first', 'second', 'third'].map((uid) => createMember(uid)));
  await writeDocuments({
    'posts/reported': createPost('author', { title: REPORTED_TITLE }),
    'posts/control': createPost('second', { title: CONTROL_TITLE }),
  });
});

it('acceptance 4: three reports hide a post from others, and its author sees the notice', async () => {
  await reportAs('first');
  await reportAs('second');
  const reporterApp = await launchApp({ login: 'third', url: '/posts/reported' });
  await pressLastButton('More');
  await pressLastButton('Report');
  fireEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));
  await pressLastButton('Report');
  await screen.findByText('Report sent.');
  await waitForPostStatus('auto_hidden');
  await reporterApp.killApp();

  const readerApp = await launchApp({ login: 'first' });
  await screen.findByText(CONTROL_TITLE);
  expect(screen.queryByText(REPORTED_TITLE)).toBeNull();
  await readerApp.killApp();

  await launchApp({ login: 'author', url: '/posts/reported' });
  expect(await screen.findByText('Hidden pending review')).toBeOnTheScreen();
  expect(screen.getByText(REPORTED_TITLE)).toBeOnTheScreen();
});

it('treats the retry of a stored report as a success, and counts it once', async () => {
  const services = await reportAs('first');
  await submitReport(services, 'first', POST, { reason: 'spam', note: '' });
  expect(await readCollection('reports')).toHaveLength(1);
});

it('keeps the note and blocks the author when the first version is already resolved', async () => {
  await launchApp({ login: 'first', url: '/posts/reported' });
  await pressLastButton('More');
  await pressLastButton('Report');
  fireEvent.press(await screen.findByRole('radio', { name: 'Spam or advertising' }));
  await writeDocuments({
    [getReportPath('first', POST)]: createReport('first', POST, { status: 'dismissed' }),
  });
  await typeText('Details', 'He asks for a deposit');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressLastButton('Report');

  await screen.findByText(/^An earlier version was already received/);
  expect(screen.getByDisplayValue('He asks for a deposit')).toBeOnTheScreen();
  expect(await readCollection('users/first/blocks')).toMatchObject([{ blockedId: 'author' }]);
});

it('explains that a post was edited before the report arrived', async () => {
  await writeDocuments({ 'posts/reported': { revision: 1 } });
  await expect(reportAs('first')).rejects.toMatchObject({
    reason: 'moderation.errors.targetChanged',
  });
});

it('shows an operator the overdue report as it was, and restores the post', async () => {
  await createMember('operator', { roles: ['member', 'operator'] });
  const reportPath = getReportPath('first', POST);
  await writeDocuments({
    'posts/reported': { status: 'auto_hidden' },
    [reportPath]: createReport('first', POST, {
      createdAt: new Date(Date.now() - 25 * 60 * 60_000),
    }),
    [`${reportPath}/evidence/content`]: {
      title: 'Title before the edit',
      body: '',
      photoKeys: [],
      youtubeId: null,
    },
  });
  await launchApp({ login: 'operator', url: '/operator' });
  await pressButton('Review now');
  expect(await screen.findByText('Over 24 hours')).toBeOnTheScreen();
  expect(await screen.findByText('Title before the edit')).toBeOnTheScreen();

  await pressButton('Restore');
  await confirmDialog('Make it visible again?', 'Restore');

  expect(await screen.findByText('Every report is handled')).toBeOnTheScreen();
  await waitForPostStatus('visible');
});

it('hides a blocked author at once, also after a launch without a network', async () => {
  const { device, killApp } = await launchApp({ login: 'first' });
  fireEvent.press(await screen.findByText(REPORTED_TITLE));
  await pressLastButton('More');
  await pressLastButton('Block');
  await confirmDialog('Block this member?', 'Block');
  await screen.findByText(/^Blocked\./);
  await screen.findByText(CONTROL_TITLE);
  expect(screen.queryByText(REPORTED_TITLE)).toBeNull();
  await killApp();

  await launchApp({ device, isOnline: false });
  await screen.findByText(CONTROL_TITLE);
  expect(screen.queryByText(REPORTED_TITLE)).toBeNull();
});

it("hides the blocker's comments from the blocked member", async () => {
  await writeDocuments({
    'posts/control/comments/blocker': createComment('control', 'first', { body: 'By the blocker' }),
    'posts/control/comments/other': createComment('control', 'third', {
      body: 'By another member',
    }),
  });
  await launchApp({ login: 'author', url: '/posts/control' });
  await screen.findByText('By the blocker');

  await writeDocuments({
    'users/first/blocks/author': { blockerId: 'first', blockedId: 'author', createdAt: new Date() },
  });

  await waitFor(() => expect(screen.queryByText('By the blocker')).toBeNull());
  expect(screen.getByText('By another member')).toBeOnTheScreen();
});
