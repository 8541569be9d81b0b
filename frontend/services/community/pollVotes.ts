import { pollVoteSchema } from '@onetwo/domain/community/poll';
import { doc } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { createDocumentOnce } from '../common/createDocumentOnce';
import { fetchDocument } from '../common/documents';

/** Resolves with the index of the option that the member chose, or null before a vote. */
export async function fetchPollVote(
  { firestore }: FirebaseClients,
  postId: string,
  uid: string,
): Promise<number | null> {
  const reference = doc(firestore, 'posts', postId, 'pollVotes', uid);
  return (await fetchDocument(reference, pollVoteSchema))?.optionIndex ?? null;
}

/** A member votes once. Resolves with the option of an earlier vote, or null if this one counts. */
export async function createPollVote(
  clients: FirebaseClients,
  postId: string,
  vote: { userId: string; optionIndex: number },
): Promise<number | null> {
  const reference = doc(clients.firestore, 'posts', postId, 'pollVotes', vote.userId);
  const isCreated = await createDocumentOnce(reference, vote, {
    refusalReason: 'community.errors.pollClosed',
  });
  return isCreated ? null : fetchPollVote(clients, postId, vote.userId);
}
