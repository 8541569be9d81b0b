import { DEFAULT_SETTINGS } from '@onetwo/domain/account/settings';
import { answerContactRequest } from '@onetwo/frontend/services/moderation/contactRequests';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPost } from '../../../seed/moderationDocuments';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { createDevice } from '../../support/device';
import { confirmDialog, pressButton, typeText } from '../../support/screenActions';

beforeEach(() => createMember('kim'));

it("shows a guest the settings that need no account, in the guest's language", async () => {
  await launchApp({ login: 'guest', url: '/settings' });
  await pressButton(/^Language/);
  fireEvent.press(await screen.findByText('한국어'));

  expect(await screen.findByText('개인정보 처리방침')).toBeOnTheScreen();
  expect(screen.queryByText('회원 탈퇴')).toBeNull();
});

it("uploads only the switches that were pressed before the server's settings arrived", async () => {
  const notifications = { ...DEFAULT_SETTINGS.notifications, follows: false };
  await createMember('kim', { settings: { weeklyGoal: 6, notifications } });
  const { services } = await launchApp({
    login: 'kim',
    url: '/settings/notifications',
    isOnline: false,
  });

  fireEvent.press(await screen.findByRole('switch', { name: /^Messages/ }));
  fireEvent.press(screen.getByRole('switch', { name: /^Gym/ }));
  await setOnline(services, true);

  await waitFor(async () =>
    expect(await readDocument('users/kim/private/settings')).toMatchObject({
      weeklyGoal: 6,
      notifications: { ...notifications, messages: false, gym: false },
    }),
  );
});

it("shows a suspended member the operator's answer to their request", async () => {
  await createMember('kim', { suspended: true });
  await createMember('operator', { roles: ['member', 'operator'] });
  await launchApp({ login: 'kim', url: '/settings/contact' });
  await pressButton('New request');
  await typeText('Message', 'Please look again.');
  await pressButton('Send');
  await screen.findByText('Waiting');

  const [request] = await readCollection('contactRequests');
  const operatorServices = await createDevice().startServices('operator');
  await answerContactRequest(operatorServices, { requestId: request!.id, answerText: 'We will.' });

  expect(await screen.findByText('We will.')).toBeOnTheScreen();
});

it('shares the export as JSON, with the addresses of photos', async () => {
  const photoKey = `kim/${'a'.repeat(32)}`;
  await writeDocuments({ 'posts/post': createPost('kim', { photoKeys: [photoKey] }) });
  const { device, services } = await launchApp({ login: 'kim', url: '/settings/export' });
  await pressButton('Export as JSON');

  await waitFor(() => expect(device.sharer.shareTextFile).toHaveBeenCalled());
  expect(JSON.parse(device.sharer.shareTextFile.mock.calls[0][1])).toMatchObject({
    documents: { 'users/kim': { nickname: 'kim' }, 'posts/post': { title: 'Jab question' } },
    photoUrls: { [photoKey]: services.mediaStore.urlFor(photoKey) },
  });
});

it('deletes the account with its posts, signs out and clears the device', async () => {
  await writeDocuments({ 'posts/post': createPost('kim') });
  const { device, services } = await launchApp({ login: 'kim', url: '/settings/delete-account' });
  const fileName = await device.fileStore.saveFile('file:///cache/draft.jpg');
  const database = await services.databases.open('kim');
  await database.runAsync('INSERT INTO key_values VALUES (?, ?)', [
    'draft',
    JSON.stringify({ photos: [{ local: { fileName } }] }),
  ]);

  fireEvent.press(await screen.findByRole('checkbox', { name: /Also delete/ }));
  await pressButton('Delete my account');
  await confirmDialog('Delete your account?', 'Delete');

  expect(await screen.findByText(/^Your account is deleted/)).toBeOnTheScreen();
  expect(services.auth.currentUser).toBeNull();
  expect(device.files.size).toBe(0);
  const reopenedDatabase = await services.databases.open('kim');
  expect(await reopenedDatabase.getAllAsync('SELECT key FROM key_values', [])).toEqual([]);
  await waitFor(async () => expect(await readDocument('accountDeletions/kim')).toBeUndefined());
  expect(await readDocument('posts/post')).toMatchObject({ status: 'deleted', authorId: null });
});
