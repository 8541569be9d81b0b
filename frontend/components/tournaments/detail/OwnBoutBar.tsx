import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useBoutCountdown, type CountdownProps } from '../../../hooks/tournaments/useBoutCountdown';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, spacing } from '../../theme/tokens';
import { formatSlot } from '../boutLabels';

/** Keeps the viewer's bout pinned to the top once its card has scrolled away. */
export function OwnBoutBar({
  onPress,
  ...countdownProps
}: CountdownProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { summary } = useBoutCountdown(countdownProps);
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Text variant="subheading" color="onBand">
        {formatSlot(t, countdownProps.bout)}
      </Text>
      <Text variant="label" color="onBand">
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 11,
    backgroundColor: colors.band,
  },
}));
