import type { Post } from '@onetwo/domain/community/post';
import type { ValidPostDraft } from '@onetwo/domain/community/postDraft';
import { toDraftPhoto, type DraftPhoto } from '@onetwo/domain/media/photo';
import type { Services } from '../../lib/ports';
import { publishPostDraft, readPostDraft } from './drafts';
import { updatePost } from './posts';

jest.mock('./posts', () => ({ updatePost: jest.fn() }));
jest.mock('../media/preparePhoto', () => ({
  prepareThumbnail: async (_services: unknown, key: string) => `thumbnail of ${key}`,
}));

function createDraft(photos: DraftPhoto[]): ValidPostDraft {
  const text = { title: 'Gloves', body: 'New', videoLink: '' };
  return { ...text, postId: 'post', board: 'gear', photos, regionCode: null, poll: null };
}

/** An upload's key is the URI of its file. */
const uploadServices = {
  fileStore: { readBytes: async (uri: string) => uri },
  mediaStore: { put: async (uri: string) => uri },
} as unknown as Services;

it.each([
  [['first'], 'thumbnail of first, stored'],
  [['second'], 'thumbnail of second'],
  [[], null],
])('gives a post that keeps the photos %j the thumbnail %j', async (keys, thumbnailKey) => {
  const editedPost = {
    photoKeys: ['first', 'second'],
    thumbnailKey: 'thumbnail of first, stored',
  } as Post;
  const draft = createDraft(keys.map(toDraftPhoto));
  await publishPostDraft(uploadServices, { uid: 'boxer', editedPost }, draft, jest.fn());
  expect(jest.mocked(updatePost).mock.lastCall?.[2]).toMatchObject({ thumbnailKey });
});

it('forgets the uploads of a stored draft, which the server may have deleted', async () => {
  const local = { fileName: 'photo.jpg', thumbnailFileName: 'thumbnail.jpg', width: 4, height: 3 };
  const value = JSON.stringify(createDraft([{ local, key: `boxer/${'0'.repeat(32)}` }]));
  const databases = { open: async () => ({ getAllAsync: async () => [{ value }] }) };
  const services = { databases } as unknown as Services;
  const draft = await readPostDraft(services, { uid: 'boxer', editedPost: null });
  expect(draft?.photos).toEqual([{ local, key: null }]);
});
