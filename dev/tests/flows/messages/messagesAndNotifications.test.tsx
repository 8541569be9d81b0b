import { fetchFirstValue } from '@onetwo/frontend/services/common/documents';
import { PAGE_SIZE } from '@onetwo/frontend/services/common/newestPages';
import {
  fetchMessagesBefore,
  sendMessage,
  watchLatestMessages,
} from '@onetwo/frontend/services/messages/messages';
import { syncDeviceRegistration } from '@onetwo/frontend/services/notifications/devices';
import { markAllNotificationsRead } from '@onetwo/frontend/services/notifications/notifications';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runWithoutTriggers } from '../../../environment/emulatorApi';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { createCommentDocument, createPostDocument } from '../../support/community';
import { createDevice } from '../../support/device';
import { createMessageDocuments } from '../../support/messages';
import { createNotificationDocument } from '../../support/notifications';

const MESSAGES_PATH = 'conversations/boxerkim_lee/messages';

async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message text'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(() => Promise.all([createMember('boxerkim'), createMember('lee')]));

describe('notifications', () => {
  it('acceptance 5: a comment with @boxerkim notifies boxerkim and opens that comment', async () => {
    await writeDocuments({ 'posts/post': createPostDocument({ authorId: 'lee' }) });
    await writeDocuments({
      'posts/post/comments/comment': createCommentDocument({
        postId: 'post',
        authorId: 'lee',
        body: '@boxerkim check this jab',
      }),
    });
    await launchApp({ login: 'boxerkim', url: '/notifications' });

    fireEvent.press(await screen.findByText('lee mentioned you.'));

    const comment = await screen.findByTestId('comment-row');
    expect(comment).toHaveTextContent(/check this jab/);
    expect(comment).toBeSelected();
  });

  it('opens the target of the push that launched the app, and marks it as read', async () => {
    await writeDocuments({
      'users/lee/notifications/follow': createNotificationDocument({
        type: 'follow',
        actorId: 'boxerkim',
        path: '/members/boxerkim',
      }),
    });
    const device = createDevice();
    device.notifier.tapNotification('/members/boxerkim');

    const { getPathname } = await launchApp({ login: 'lee', device });

    await waitFor(() => expect(getPathname()).toBe('/members/boxerkim'));
    await waitFor(async () =>
      expect(await readCollection('users/lee/notifications')).toMatchObject([{ read: true }]),
    );
  });

  it('marks every notification as read', async () => {
    await writeDocuments({
      'users/lee/notifications/first': createNotificationDocument(),
      'users/lee/notifications/second': createNotificationDocument(),
    });
    await markAllNotificationsRead(await createDevice().startServices('lee'), 'lee');
    expect(await readCollection('users/lee/notifications')).toMatchObject([
      { read: true },
      { read: true },
    ]);
  });

  it('holds one push token from permission until sign-out', async () => {
    const device = createDevice();
    const services = await device.startServices('lee');
    await syncDeviceRegistration(services, 'lee');
    expect(await readCollection('users/lee/devices')).toEqual([]);

    device.notifier.permission = 'granted';
    await syncDeviceRegistration(services, 'lee');
    await syncDeviceRegistration(services, 'lee');
    expect(await readCollection('users/lee/devices')).toMatchObject([{ token: 'fake-push-token' }]);

    await syncDeviceRegistration(services, null);
    expect(await readCollection('users/lee/devices')).toEqual([]);
  });
});

describe('messages', () => {
  const message = { id: 'first', senderId: 'lee', text: 'Spar?', photoKey: null };

  it('keeps a failed message across a restart and sends it on retry', async () => {
    const { device, services, killApp } = await launchApp({
      login: 'lee',
      url: '/messages/boxerkim',
    });
    await screen.findByText('Say hello to boxerkim');
    await setOnline(services, false);
    await sendText('Spar on Saturday?');
    await screen.findByText('Not sent.');
    await killApp();

    await launchApp({ device, url: '/messages/boxerkim' });
    fireEvent.press(await screen.findByRole('button', { name: 'Send again' }));

    await screen.findByText('Sent');
    expect(await readCollection(MESSAGES_PATH)).toMatchObject([{ text: 'Spar on Saturday?' }]);
  });

  it('tells a stranger only that a restricted member does not accept messages', async () => {
    await createMember('boxerkim', { settings: { messagePolicy: 'restricted' } });
    await launchApp({ login: 'lee', url: '/messages/boxerkim' });

    await sendText('Hello');

    expect(await screen.findByText("This member doesn't accept messages.")).toBeOnTheScreen();
    expect(await readCollection(MESSAGES_PATH)).toEqual([]);
  });

  it('stores a message once when its acknowledgement was lost', async () => {
    const services = await createDevice().startServices('lee');
    await sendMessage(services, 'boxerkim', message);
    await sendMessage(services, 'boxerkim', message);
    expect(await readCollection(MESSAGES_PATH)).toHaveLength(1);
  });

  it('waits out the rate limit between two messages', async () => {
    const services = await createDevice().startServices('lee');
    await sendMessage(services, 'boxerkim', message);
    await sendMessage(services, 'boxerkim', { ...message, id: 'second' });
    expect(await readCollection(MESSAGES_PATH)).toHaveLength(2);
  });

  it('reads history a page at a time, past a malformed message', async () => {
    const messageCount = PAGE_SIZE + 5;
    await runWithoutTriggers(async () => {
      await writeDocuments(createMessageDocuments('boxerkim_lee', 'boxerkim', messageCount));
      await writeDocuments({ [`${MESSAGES_PATH}/message-20`]: { text: 42 } });
    });
    const services = await createDevice().startServices('lee');

    const latest = await fetchFirstValue(watchLatestMessages(services, 'boxerkim_lee'));
    const older = await fetchMessagesBefore(services, 'boxerkim_lee', latest.items.at(-1)!);

    expect([latest.items.length, latest.hasMore]).toEqual([PAGE_SIZE - 1, true]);
    expect([older.items.length, older.hasMore]).toEqual([5, false]);
  });
});
