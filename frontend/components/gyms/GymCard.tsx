import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { spacing } from '../theme/tokens';
import { GymRow, type GymRowProps } from './GymRow';

interface GymCardProps extends GymRowProps {
  /** Opens the gym by default. */
  onPress?: () => void;
}

export function GymCard({ onPress, ...rowProps }: GymCardProps): ReactElement {
  return (
    <Card style={styles.card} onPress={onPress ?? (() => router.push(`/gyms/${rowProps.gym.id}`))}>
      <GymRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
