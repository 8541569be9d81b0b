import { AppError } from '@onetwo/domain/common/errors';
import { readPostDraft } from '@onetwo/frontend/services/community/drafts';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp } from '../../support/app';
import { createPostDocument } from '../../support/community';
import { confirmDialog, findButton, pressButton, typeText } from '../../support/screenActions';

const VIDEO_ID = 'aB3_x-9Zq0K';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///camera/gps.jpg' }] }),
}));
// A file's bytes are its URI here. The browser test runs the real encoder on a real photo.
jest.mock('expo-image-manipulator', () => {
  const image = { width: 800, height: 600, release: () => {} };
  const saveAsync = async () => ({ ...image, uri: 'file:///cache/encoded.jpg' });
  const context = {
    crop: () => context,
    resize: () => context,
    release: () => {},
    renderAsync: async () => ({ ...image, saveAsync }),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

async function fillRequiredFields() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Gear' }));
  await typeText('Title', 'New gloves');
  await typeText('Text', 'They arrived today.');
}

async function addPhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByLabelText('Photo 1');
}

async function readPublishedPost(getPathname: () => string) {
  await waitFor(() => expect(getPathname()).toMatch(/^\/posts\//));
  const posts = await readCollection('posts');
  expect(posts).toHaveLength(1);
  return posts[0]!;
}

beforeEach(() => createMember('owner'));

it('acceptance 3: a post uploads the re-encoded photo, never the original with GPS data', async () => {
  const { services, getPathname } = await launchApp({ login: 'owner', url: '/compose' });
  await fillRequiredFields();
  await addPhoto();

  await pressButton('Post');

  const { photoKeys, thumbnailKey } = await readPublishedPost(getPathname);
  const downloads = [...photoKeys, thumbnailKey].map(async (key) =>
    (await fetch(services.mediaStore.urlFor(key))).text(),
  );
  expect(await Promise.all(downloads)).toEqual(Array(2).fill('file:///cache/encoded.jpg'));
});

it('posts a poll and a video once, on a double tap', async () => {
  const { getPathname } = await launchApp({ login: 'owner', url: '/compose' });
  await fillRequiredFields();
  await pressButton('Add a video');
  await typeText('YouTube link', `https://youtu.be/${VIDEO_ID}?si=share`);
  await pressButton('Add a poll');
  await typeText('Option 1', '12 oz');
  await typeText('Option 2', '14 oz');

  const postButton = await findButton('Post');
  fireEvent.press(postButton);
  fireEvent.press(postButton);

  const post = await readPublishedPost(getPathname);
  expect(post).toMatchObject({ revision: 0, poll: { options: ['12 oz', '14 oz'] } });
  expect(await readDocument(`posts/${post.id}/attachments/video`)).toEqual({ youtubeId: VIDEO_ID });
});

describe('a poll that is edited after a lost acknowledgement', () => {
  const DIALOG_TITLE = 'This post is already up';
  const owner = { uid: 'owner', editedPost: null };

  async function submitEditedPoll() {
    const app = await launchApp({ login: 'owner', url: '/compose' });
    await fillRequiredFields();
    await addPhoto();
    await pressButton('Add a poll');
    await typeText('Option 1', '12 oz');
    await typeText('Option 2', '16 oz');
    const { postId } = (await readPostDraft(app.services, owner))!;
    const poll = { options: ['12 oz', '14 oz'], endsAt: new Date(Date.now() + 60_000) };
    await writeDocuments({
      [`posts/${postId}`]: createPostDocument({ title: 'New gloves', poll }),
    });
    await pressButton('Post');
    return app;
  }

  it('opens the post with its first poll and its edited text once the author agrees', async () => {
    const { getPathname } = await submitEditedPoll();
    await confirmDialog(DIALOG_TITLE, 'Leave as posted');
    expect(await readPublishedPost(getPathname)).toMatchObject({
      body: 'They arrived today.',
      poll: { options: ['12 oz', '14 oz'] },
    });
  });

  it('stays in the draft if the author wants to keep it', async () => {
    const { services, getPathname } = await submitEditedPoll();
    await confirmDialog(DIALOG_TITLE, 'Keep draft');
    await waitFor(async () => expect(await findButton('Post')).toBeEnabled());
    expect(getPathname()).toBe('/compose');
    expect((await readPostDraft(services, owner))?.poll?.options[1]?.text).toBe('16 oz');
  });

  it("uploads a kept draft's photo again, because the post's deletion deletes it", async () => {
    const { services } = await submitEditedPoll();
    await confirmDialog(DIALOG_TITLE, 'Keep draft');
    await waitFor(async () => expect(await findButton('Post')).toBeEnabled());
    const upload = jest.spyOn(services.mediaStore, 'put');

    await pressButton('Post');

    await screen.findByText(DIALOG_TITLE);
    // The photo and its thumbnail.
    expect(upload).toHaveBeenCalledTimes(2);
  });
});

it('posts no video once its link is removed', async () => {
  const { getPathname } = await launchApp({ login: 'owner', url: '/compose' });
  await fillRequiredFields();
  await pressButton('Add a video');
  await typeText('YouTube link', `https://youtu.be/${VIDEO_ID}`);

  await pressButton('Remove video');
  await pressButton('Post');

  expect(await readPublishedPost(getPathname)).toMatchObject({ hasVideo: false });
});

it('keeps the draft through a failed upload and a killed app', async () => {
  const { device, killApp } = await launchApp({
    login: 'owner',
    url: '/compose',
    overrideServices: ({ mediaStore }) => ({
      mediaStore: {
        ...mediaStore,
        put: () => Promise.reject(new AppError('common.errors.network')),
      },
    }),
  });
  await fillRequiredFields();
  await addPhoto();
  await pressButton('Post');
  await screen.findByText(/The post wasn’t sent/);
  await killApp();

  const { getPathname } = await launchApp({ device, url: '/compose' });
  await screen.findByText('Your draft was restored.');
  await pressButton('Post');

  expect(await readPublishedPost(getPathname)).toMatchObject({
    title: 'New gloves',
    photoKeys: [expect.stringMatching(/^owner\//)],
  });
});

it('shows an edit on the post after saving', async () => {
  await writeDocuments({ 'posts/post': createPostDocument() });
  const { getPathname } = await launchApp({ login: 'owner', url: '/posts/post' });
  await pressButton('More');
  await pressButton('Edit');
  await typeText('Title', 'Second day at the gym');

  await pressButton('Save');

  await waitFor(() => expect(getPathname()).toBe('/posts/post'));
  expect(await screen.findByText('Second day at the gym')).toBeOnTheScreen();
});
