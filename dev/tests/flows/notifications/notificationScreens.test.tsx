import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { launchApp } from '../../support/app';
import { createCommentDocument, createPostDocument } from '../../support/community';
import { createDevice } from '../../support/device';
import { createNotificationDocument } from '../../support/notifications';

beforeEach(() => Promise.all([createMember('boxerkim'), createMember('lee')]));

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
