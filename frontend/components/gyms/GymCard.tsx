import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '../common/Card';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { GymRow, type GymRowProps } from './GymRow';

interface GymCardProps extends GymRowProps {
  /** Opens the gym by default. */
  onPress?: () => void;
}

export function GymCard({ onPress, ...rowProps }: GymCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={onPress ?? (() => router.push(`/gyms/${rowProps.gym.id}`))}>
      <GymRow {...rowProps} />
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { padding: spacing.md } }));
