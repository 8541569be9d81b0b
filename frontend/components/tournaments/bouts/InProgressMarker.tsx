import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, spacing } from '../../theme/tokens';

/** Sits above the bout in progress. It is a list item of its own, so moving it renders no bout. */
export function InProgressMarker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.marker}>
      <Icon name="sensors" size={18} color="primaryText" />
      <Text variant="label" isBold color="primaryText">
        {t('tournaments.bouts.inProgress')}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  line: {
    flex: 1,
    height: 2,
    marginLeft: spacing.xs,
    borderRadius: 1,
    backgroundColor: colors.primary,
  },
}));
