import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useTranslation } from '../../hooks/common/useTranslation';
import { createStyles } from '../theme/createStyles';
import { GUTTER } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row gap="sm" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="warning" />
      <Text variant="caption" isBold color="warning" style={styles.message}>
        {t('ui.offline.banner')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { paddingHorizontal: GUTTER, paddingVertical: 6, backgroundColor: colors.warningTint },
  message: { flex: 1 },
}));
