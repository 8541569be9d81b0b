import type { Gym } from '@onetwo/domain/gyms/gym';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../common/Card';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { GymRow } from './GymRow';

interface GymCardProps {
  gym: Gym;
  trailing?: ReactNode;
  /** Opens the gym by default. */
  onPress?: () => void;
}

export function GymCard({ gym, trailing, onPress }: GymCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={onPress ?? (() => router.push(`/gyms/${gym.id}`))}>
      <GymRow gym={gym} trailing={trailing} />
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { padding: spacing.md } }));
