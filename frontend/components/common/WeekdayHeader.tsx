import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The column labels of a month grid, from Sunday. */
export function WeekdayHeader(): ReactElement {
  const { formatWeekday } = useFormat();
  return (
    <Row aria-hidden>
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.label}
        >
          {formatWeekday(weekday)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, paddingVertical: spacing.xs } });
