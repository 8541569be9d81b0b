import { postSchema, postVideoSchema, type Poll, type Post } from '@onetwo/domain/community/post';
import {
  doc,
  increment,
  Timestamp,
  writeBatch,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import { isPermissionDenied } from '../../lib/errors';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { createDocumentOnce } from '../common/createDocumentOnce';
import {
  fetchDocument,
  fetchReadableDocument,
  watchDocument,
  type Subscribe,
} from '../common/documents';
import { createRateLimitedBatch } from '../common/rateLimitedBatch';
import { sendRequest } from '../common/request';

/** What an author can edit. */
type PostContent = Pick<
  Post,
  'board' | 'title' | 'body' | 'photoKeys' | 'thumbnailKey' | 'regionCode'
> & { youtubeId: string | null };

export interface Publication {
  postId: string;
  /** Whether an earlier attempt stored the post with another poll, which cannot be changed. */
  hasPollConflict: boolean;
}

function isSamePoll(first: Poll | null, second: Poll | null): boolean {
  return (
    first?.endsAt === second?.endsAt &&
    JSON.stringify(first?.options) === JSON.stringify(second?.options)
  );
}

function getVideoReference(firestore: Firestore, postId: string): DocumentReference {
  return doc(firestore, 'posts', postId, 'attachments', 'video');
}

/** Delivers null for a post that is deleted, missing or hidden from this reader. */
export function watchPost({ firestore }: FirebaseClients, postId: string): Subscribe<Post | null> {
  const subscribe = watchDocument(doc(firestore, 'posts', postId), postSchema);
  return (onData, onError) =>
    subscribe(
      (post) => onData(post?.status === 'deleted' ? null : post),
      (error) => (isPermissionDenied(error) ? onData(null) : onError(error)),
    );
}

/** Resolves with null during the author's tournament mode. */
export async function fetchPostVideoId(
  { firestore }: FirebaseClients,
  postId: string,
): Promise<string | null> {
  const video = await fetchReadableDocument(getVideoReference(firestore, postId), postVideoSchema);
  return video?.youtubeId ?? null;
}

export function updatePost(
  { firestore }: FirebaseClients,
  postId: string,
  { youtubeId, ...fields }: PostContent,
): Promise<void> {
  const batch = writeBatch(firestore).update(doc(firestore, 'posts', postId), {
    ...fields,
    hasVideo: youtubeId !== null,
    revision: increment(1),
  });
  const videoReference = getVideoReference(firestore, postId);
  if (youtubeId === null) batch.delete(videoReference);
  else batch.set(videoReference, { youtubeId });
  return sendRequest(() => batch.commit());
}

/**
 * Can be repeated with the same `postId`: the post then takes the latest `content`, and keeps its
 * first poll. A draft outlives a lost acknowledgement and can be rewritten as another post, so content
 * that shares neither the stored title nor the stored body gets an id of its own.
 */
export async function createPost(
  clients: FirebaseClients,
  { postId, authorId, poll }: { postId: string; authorId: string; poll: Poll | null },
  content: PostContent,
): Promise<Publication> {
  const { firestore } = clients;
  const { youtubeId, ...fields } = content;
  const post = {
    ...fields,
    authorId,
    hasVideo: youtubeId !== null,
    poll: poll && { options: poll.options, endsAt: Timestamp.fromMillis(poll.endsAt) },
    pollVoteCounts: [],
    mentions: [],
    searchTokens: [],
    likeCount: 0,
    commentCount: 0,
    score: 0,
    status: 'visible',
    revision: 0,
  };
  const batch = createRateLimitedBatch(firestore, authorId, 'post');
  if (youtubeId !== null) batch.set(getVideoReference(firestore, postId), { youtubeId });

  const reference = doc(firestore, 'posts', postId);
  const isCreated = await createDocumentOnce(reference, post, {
    batch,
    refusalReason: 'community.errors.postRefused',
  });
  if (isCreated) return { postId, hasPollConflict: false };

  const storedPost = await fetchDocument(reference, postSchema);
  if (storedPost?.title !== content.title && storedPost?.body !== content.body) {
    // The id is derived, so that this creation can be repeated too.
    return createPost(clients, { postId: `${postId}-2`, authorId, poll }, content);
  }
  await updatePost(clients, postId, content);
  return { postId, hasPollConflict: !isSamePoll(storedPost.poll, poll) };
}

export function deletePost(clients: FirebaseClients, postId: string): Promise<void> {
  return callFunction(clients, 'community-deletePost', { postId });
}
