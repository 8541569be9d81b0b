import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { playHaptic } from '../../lib/haptics';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(difference: number): void {
    playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  return (
    <ListRow
      title={label}
      style={styles.row}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="remove"
            variant="outlined"
            label={t('ui.decrease', { label })}
            disabled={value <= min}
            onPress={() => changeValue(-step)}
          />
          <Text variant="numeralSmall" align="center" aria-live="polite" style={styles.value}>
            {formatValue(value)}
          </Text>
          <IconButton
            icon="add"
            variant="outlined"
            label={t('ui.increase', { label })}
            disabled={value >= max}
            onPress={() => changeValue(step)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  value: { minWidth: 52 },
});
