import { createPost } from '@onetwo/frontend/services/community/posts';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { createPostDocument } from '../../support/community';
import { createDevice } from '../../support/device';

/** Publishes a draft whose earlier attempt the server stored without an acknowledgement. */
async function publishAgain(storedFields: object, text: { title: string; body: string }) {
  await createMember('owner');
  await writeDocuments({ 'posts/draft': createPostDocument(storedFields) });
  await createPost(
    await createDevice().startServices('owner'),
    { postId: 'draft', authorId: 'owner', poll: null },
    {
      ...text,
      board: 'gear',
      photoKeys: [],
      thumbnailKey: null,
      regionCode: null,
      youtubeId: null,
    },
  );
  return readCollection('posts');
}

const GLOVES = { title: 'New gloves', body: 'They arrived.' };

it('applies a corrected draft to the stored post', async () => {
  const correction = { ...GLOVES, body: 'They arrived today.' };
  expect(await publishAgain(GLOVES, correction)).toMatchObject([correction]);
});

it('keeps the stored post when the draft was rewritten as another', async () => {
  const otherPost = { title: 'Hand wraps', body: 'Which length?' };
  expect(await publishAgain(GLOVES, otherPost)).toMatchObject([GLOVES, otherPost]);
});

it('publishes the draft of a post that has been deleted since', async () => {
  const tombstone = { title: '', body: '', status: 'deleted' };
  expect(await publishAgain(tombstone, GLOVES)).toMatchObject([tombstone, GLOVES]);
});
