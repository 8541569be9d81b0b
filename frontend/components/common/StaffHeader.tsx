import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { BackHeader, type BackHeaderProps } from './BackHeader';
import { FocusedStatusBar } from './FocusedStatusBar';

/** The green band that marks the coach tools and the operator console. */
export function StaffHeader(props: Omit<BackHeaderProps, 'isOnBand'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <FocusedStatusBar style="light" />
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
      <BackHeader {...props} isOnBand />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  band: { overflow: 'hidden', paddingVertical: spacing.xs, backgroundColor: colors.band },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.onBand,
    opacity: 0.06,
  },
  outerCircle: { width: 220, height: 220, right: -70, bottom: -120 },
  innerCircle: { width: 120, height: 120, right: 90, bottom: 24 },
}));
