import { getSeoulDate, getSeoulInstant } from '@onetwo/domain/common/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { DateField } from '../../common/DateField';
import { TimeField } from '../../common/TimeField';
import { spacing } from '../../theme/tokens';

interface InstantFieldProps {
  label: string;
  value: number;
  onChange: (instant: number) => void;
  error: string | undefined;
}

/** Edits an instant as a date and a time in Seoul, whatever the phone's time zone. */
export function InstantField({ label, value, onChange, error }: InstantFieldProps): ReactElement {
  const { t } = useTranslation();
  const date = getSeoulDate(value);
  const time = useFormat().formatSeoulTime(value);
  return (
    <View style={styles.row}>
      <View style={styles.date}>
        <DateField
          label={label}
          value={date}
          error={error}
          onChange={(nextDate) => onChange(getSeoulInstant(nextDate, time))}
        />
      </View>
      <View style={styles.time}>
        <TimeField
          label={t('tournaments.form.time')}
          value={time}
          onChange={(nextTime) => onChange(getSeoulInstant(date, nextTime))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 3, flexBasis: 180 },
  time: { flexGrow: 1, flexBasis: 120 },
});
