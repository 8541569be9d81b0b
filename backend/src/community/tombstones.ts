import type { BackendContext } from '../common/context';

/**
 * Blanks a post and marks it `deleted`. The document stays, so that its author cannot recreate a
 * hidden post as visible under the same id.
 */
export async function tombstonePost({ firestore }: BackendContext, postId: string): Promise<void> {
  const reference = firestore.doc(`posts/${postId}`);
  await firestore
    .batch()
    .update(reference, {
      status: 'deleted',
      title: '',
      body: '',
      photoKeys: [],
      thumbnailKey: null,
      hasVideo: false,
      regionCode: null,
      poll: null,
      pollVoteCounts: [],
      mentions: [],
      searchTokens: [],
      score: 0,
    })
    .delete(reference.collection('attachments').doc('video'))
    .commit();
}

/** Blanks a comment and marks it `deleted`. Its replies stay. */
export async function tombstoneComment(
  { firestore }: BackendContext,
  postId: string,
  commentId: string,
): Promise<void> {
  await firestore
    .doc(`posts/${postId}/comments/${commentId}`)
    .update({ status: 'deleted', body: '', mentions: [] });
}
