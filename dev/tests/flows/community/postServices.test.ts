import type { Poll } from '@onetwo/domain/community/post';
import { createPost } from '@onetwo/frontend/services/community/posts';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { createPostDocument } from '../../support/community';
import { createDevice } from '../../support/device';

const GLOVES = { title: 'New gloves', body: 'They arrived.' };
const POLL = { options: ['12 oz', '14 oz'], endsAt: Date.now() + 3_600_000 };

/** Sends a draft whose earlier attempt the server stored without an acknowledgement. */
async function retryCreation(storedFields: object, text: typeof GLOVES, poll: Poll | null) {
  await createMember('owner');
  await writeDocuments({ 'posts/draft': createPostDocument(storedFields) });
  return createPost(
    await createDevice().startServices('owner'),
    { postId: 'draft', authorId: 'owner', poll },
    {
      ...text,
      board: 'gear',
      photoKeys: [],
      thumbnailKey: null,
      regionCode: null,
      youtubeId: null,
    },
  );
}

async function publishAgain(storedFields: object, text: typeof GLOVES) {
  await retryCreation(storedFields, text, null);
  return readCollection('posts');
}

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

it.each<[string, Poll | null, Poll | null, boolean]>([
  ['is unchanged', POLL, POLL, false],
  ['has another option', POLL, { ...POLL, options: ['12 oz', '16 oz'] }, true],
  ['has another end', POLL, { ...POLL, endsAt: POLL.endsAt + 1 }, true],
  ['was removed', POLL, null, true],
  ['was added', null, POLL, true],
])('tells whether a poll that %s conflicts', async (_, storedPoll, poll, hasPollConflict) => {
  const storedFields = {
    ...GLOVES,
    poll: storedPoll && { ...storedPoll, endsAt: new Date(storedPoll.endsAt) },
  };
  expect(await retryCreation(storedFields, GLOVES, poll)).toEqual({
    postId: 'draft',
    hasPollConflict,
  });
});
