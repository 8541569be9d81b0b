import type { ReactElement } from 'react';
import { useBadgeCodes } from '../../hooks/training/useStatistics';
import { BadgeRow } from './BadgeRow';

/** A member's badges on their profile. Renders nothing until they have earned one. */
export function BadgeShelf({ userId }: { userId: string }): ReactElement | null {
  const { data: earnedBadges = [] } = useBadgeCodes(userId);
  return earnedBadges.length > 0 ? <BadgeRow earnedBadges={earnedBadges} /> : null;
}
