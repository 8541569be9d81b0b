import { findLikelyDuplicates } from '@onetwo/domain/gyms/directory';
import type { ReactElement } from 'react';
import { useGymDirectory } from '../../hooks/gyms/useGymDirectory';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { GymCard } from './GymCard';

interface LikelyDuplicatesProps {
  title: string;
  name: string;
  neighbourhood: string;
  /** The gym that is being edited. */
  excludedGymId?: string;
}

export function LikelyDuplicates({
  title,
  name,
  neighbourhood,
  excludedGymId,
}: LikelyDuplicatesProps): ReactElement | null {
  const { data: gyms = [] } = useGymDirectory();
  const otherGyms = gyms.filter((gym) => gym.id !== excludedGymId);
  const duplicates = findLikelyDuplicates(otherGyms, { name, neighbourhood });
  if (duplicates.length === 0) return null;

  return (
    <Column gap="sm">
      <Text variant="label" color="warning" role="heading" aria-live="polite">
        {title}
      </Text>
      {duplicates.map((gym) => (
        <GymCard
          key={gym.id}
          gym={gym}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
        />
      ))}
    </Column>
  );
}
