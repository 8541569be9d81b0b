import { shiftMonth } from '@onetwo/domain/common/monthGrid';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface MonthSwitcherProps {
  /** `YYYY-MM`. */
  month: string;
  onChange: (month: string) => void;
  hasYearButtons?: boolean;
}

export function MonthSwitcher({
  month,
  onChange,
  hasYearButtons = false,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <Row>
      {hasYearButtons && (
        <IconButton
          icon="keyboard-double-arrow-left"
          label={t('ui.calendar.previousYear')}
          onPress={() => onChange(shiftMonth(month, -12))}
        />
      )}
      <IconButton
        icon="chevron-left"
        label={t('ui.calendar.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text role="heading" aria-live="polite" variant="heading" align="center" style={{ flex: 1 }}>
        {formatMonth(`${month}-01`)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('ui.calendar.nextMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      {hasYearButtons && (
        <IconButton
          icon="keyboard-double-arrow-right"
          label={t('ui.calendar.nextYear')}
          onPress={() => onChange(shiftMonth(month, 12))}
        />
      )}
    </Row>
  );
}
