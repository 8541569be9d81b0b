import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { formatChange } from '../formatChange';

/** A total's difference from the week before. */
export function WeekChange({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  const color = change > 0 ? 'primaryText' : 'textSecondary';
  const changeIcon = change > 0 ? 'trending-up' : 'trending-down';
  const label =
    change === 0
      ? t('training.report.noChange')
      : t('training.report.change', { change: formatChange(change) });

  return (
    <Row gap="xxs" accessible role="img" aria-label={label}>
      <Icon name={change === 0 ? 'trending-flat' : changeIcon} size={15} color={color} />
      <Text variant="caption" isBold color={color}>
        {change === 0 ? 0 : formatChange(change)}
      </Text>
    </Row>
  );
}
