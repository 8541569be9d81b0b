import { WEEKDAYS } from '@onetwo/domain/gyms/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

/** Seven controls on one line. On the narrowest phones it extends into the gutter to fit them. */
export function WeekdayRow(props: Pick<ViewProps, 'role' | 'children'>): ReactElement {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * MIN_TOUCH_SIZE,
  },
});
