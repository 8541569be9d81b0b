import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/account/useProfile';
import { useOwnProfile } from '../../hooks/account/useSession';
import { FeedbackList } from './feedback/FeedbackList';

interface EntryFeedbackProps {
  entryId: string;
  ownerId: string;
}

/** An entry's feedback. Renders nothing unless the reader owns the entry or coaches its owner. */
export function EntryFeedback({ entryId, ownerId }: EntryFeedbackProps): ReactElement | null {
  const reader = useOwnProfile();
  const { data: owner } = useProfile(ownerId);
  const isCoach = reader?.coachedGymIds.some((gymId) => owner?.gymIds.includes(gymId));
  if (reader?.id !== ownerId && !isCoach) return null;
  return <FeedbackList entryId={entryId} ownerId={ownerId} />;
}
