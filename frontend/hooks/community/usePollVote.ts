import type { Poll, Post } from '@onetwo/domain/community/post';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { waitForNextFrame } from '../../lib/waitForNextFrame';
import { createPollVote, fetchPollVote } from '../../services/community/pollVotes';
import { requireMember } from '../../store/signInPromptStore';
import { showToast } from '../../store/toastStore';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { useTranslation } from '../common/useTranslation';

interface PollVoting {
  /** The member's choice, or null before a vote. */
  votedIndex: number | null;
  voteCounts: number[];
  castVote: (optionIndex: number) => void;
}

interface Vote {
  userId: string;
  optionIndex: number;
  /** The option's tally before the vote. */
  previousCount: number;
}

/** A vote shows at once, and is withdrawn if the write fails. */
export function usePollVote(post: Post, poll: Poll): PollVoting {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();
  const { data: storedIndex = null } = useQuery({
    queryKey: ['pollVote', uid, post.id],
    queryFn: uid ? () => fetchPollVote(services, post.id, uid) : skipToken,
  });
  const mutation = useMutation({
    onMutate: waitForNextFrame,
    mutationFn: ({ userId, optionIndex }: Vote) =>
      createPollVote(services, post.id, { userId, optionIndex }),
    onSuccess: async (earlierIndex, { userId, optionIndex }) => {
      const countedIndex = earlierIndex ?? optionIndex;
      const queryKey = ['pollVote', userId, post.id];
      // A lookup that began before the vote must not replace it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, countedIndex);
      if (countedIndex !== optionIndex) showToast('info', t('community.poll.alreadyVoted'));
    },
  });

  const isNewVote = mutation.isPending || mutation.data === null;
  const newVote = isNewVote && mutation.variables?.userId === uid ? mutation.variables : undefined;
  const voteCounts = poll.options.map((_, index) => {
    const count = post.pollVoteCounts[index] ?? 0;
    // A trigger updates the tally later.
    return index === newVote?.optionIndex ? Math.max(count, newVote.previousCount + 1) : count;
  });

  return {
    votedIndex: newVote?.optionIndex ?? storedIndex,
    voteCounts,
    castVote: (optionIndex) =>
      requireMember((userId) =>
        mutation.mutate({ userId, optionIndex, previousCount: voteCounts[optionIndex] ?? 0 }),
      ),
  };
}
