import { DAY_MS } from '@onetwo/domain/common/durations';
import * as postRowModule from '@onetwo/frontend/components/community/PostRow';
import * as likeHooks from '@onetwo/frontend/hooks/community/useLike';
import * as pollVotes from '@onetwo/frontend/services/community/pollVotes';
import { useSignInPromptStore } from '@onetwo/frontend/store/signInPromptStore';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { createCommentDocument, createPostDocument } from '../../support/community';
import { buildGym } from '../../support/gymsDocuments';
import { findButton, pressButton, typeText } from '../../support/screenActions';

const TITLE = 'First day at the gym';

beforeEach(async () => {
  const poll = { options: ['12 oz', '14 oz'], endsAt: new Date(Date.now() + 3_600_000) };
  await Promise.all([createMember('owner', { nickname: '고양이' }), createMember('reader')]);
  await writeDocuments({ 'posts/post': createPostDocument({ poll }) });
});

afterEach(() => jest.restoreAllMocks());

it('acceptance 1: a guest who browses first and taps like gets the sign-in sheet', async () => {
  await launchApp();
  await pressButton('Browse first');
  const likeButton = await findButton('0 likes');
  expect(useSignInPromptStore.getState().isOpen).toBe(false);

  fireEvent.press(likeButton);

  expect(useSignInPromptStore.getState().isOpen).toBe(true);
  expect(await screen.findByText('Sign in to join in')).toBeOnTheScreen();
});

async function createDeviceWithCachedFeed(login: string) {
  const { device, services, killApp } = await launchApp({ login });
  await screen.findByText(TITLE);
  const database = await services.databases.open(login === 'guest' ? null : login);
  await waitFor(async () =>
    expect(
      await database.getAllAsync('SELECT key FROM query_cache WHERE value LIKE ?', [`%${TITLE}%`]),
    ).toHaveLength(1),
  );
  await killApp();
  return device;
}

it('shows the cached feed and the banner at a launch without a network', async () => {
  const device = await createDeviceWithCachedFeed('guest');

  await launchApp({ device, isOnline: false });

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it('renders the cached feed before it uses Firebase', async () => {
  const device = await createDeviceWithCachedFeed('reader');
  let wasFeedRendered: boolean | undefined;

  await launchApp({
    device,
    overrideServices: (services) => {
      for (const name of ['auth', 'firestore', 'functions'] as const) {
        const client = services[name];
        const getClient = () => {
          wasFeedRendered ??= screen.queryByText(TITLE) !== null;
          return client;
        };
        Object.defineProperty(services, name, { get: getClient });
      }
      return {};
    },
  });

  await waitFor(() => expect(wasFeedRendered).toBe(true));
});

it('re-renders only the liked row', async () => {
  await writeDocuments({
    'posts/liked': createPostDocument({ likeCount: 1 }),
    'users/reader/likes/liked': { postId: 'liked', commentId: null },
  });
  const rowSpy = jest.spyOn(postRowModule, 'PostRow');
  const likeSpy = jest.spyOn(likeHooks, 'useLike');
  await launchApp({ login: 'reader' });
  await findButton('1 like', true);
  await screen.findAllByText('고양이');
  rowSpy.mockClear();
  likeSpy.mockClear();

  await pressButton('0 likes');
  await waitFor(async () =>
    expect(await readDocument('posts/post')).toMatchObject({ likeCount: 1 }),
  );

  expect(new Set(likeSpy.mock.calls.map(([{ postId }]) => postId))).toEqual(new Set(['post']));
  expect(rowSpy).not.toHaveBeenCalled();
});

it('rolls a like back when it cannot be sent', async () => {
  const { services } = await launchApp({ login: 'reader' });
  await screen.findByText(TITLE);
  await setOnline(services, false);

  await pressButton('0 likes');

  await screen.findByText(/connection/);
  expect(await findButton('0 likes', false)).toBeOnTheScreen();
});

it('fills the poll bars after a vote, and counts it once', async () => {
  await launchApp({ login: 'reader', url: '/posts/post' });

  await pressButton('14 oz');

  expect(await screen.findByLabelText('14 oz, 100%')).toBeSelected();
  await waitFor(async () =>
    expect(await readDocument('posts/post')).toMatchObject({ pollVoteCounts: [0, 1] }),
  );
  expect(screen.getByText('1 vote')).toBeOnTheScreen();
});

it('says that an earlier vote counts, when it differs from the tapped option', async () => {
  await launchApp({ login: 'reader', url: '/posts/post' });
  jest.spyOn(pollVotes, 'createPollVote').mockResolvedValue(0);

  await pressButton('14 oz');

  await screen.findByText('You had already voted, so your earlier choice counts.');
  expect(screen.getByLabelText(/^12 oz, /)).toBeSelected();
});

it('sends a reply with a completed mention once, on a double tap', async () => {
  await writeDocuments({
    'posts/post/comments/parent': createCommentDocument({ authorId: 'owner' }),
  });
  await launchApp({ login: 'reader', url: '/posts/post' });

  await pressButton('Reply');
  await typeText('Comment', '@고양');
  await pressButton('Mention 고양이');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue(/^@고양이 $/, { normalizer: String });
  const sendButton = await findButton('Send');
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  expect(await screen.findByRole('link', { name: '@고양이' })).toBeOnTheScreen();
  const comments = await readCollection('posts/post/comments');
  expect(comments.filter(({ parentId }) => parentId === 'parent')).toMatchObject([
    { authorId: 'reader', body: '@고양이' },
  ]);
});

it("shows a gym's new name although the device has an old directory", async () => {
  await createMember('owner', { nickname: '고양이', gymIds: ['gym'] });
  await writeDocuments({ 'gyms/gym': buildGym({ name: 'Old name' }) });
  const { device, services, killApp } = await launchApp({ login: 'guest', url: '/gyms' });
  await screen.findByText('Old name');
  const database = await services.databases.open(null);
  const ageDirectory = `UPDATE query_cache SET value = json_set(value, '$.state.dataUpdatedAt', ?)
    WHERE key LIKE '%gymDirectory%'`;
  await waitFor(async () =>
    expect((await database.runAsync(ageDirectory, [Date.now() - 2 * DAY_MS])).changes).toBe(1),
  );
  await database.runAsync("DELETE FROM query_cache WHERE key NOT LIKE '%gymDirectory%'", []);
  await killApp();
  await writeDocuments({ 'gyms/gym': { name: 'New name' } });

  await launchApp({ device });

  expect(await screen.findByText('New name')).toBeOnTheScreen();
});
