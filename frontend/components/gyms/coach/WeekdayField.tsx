import { WEEKDAYS, type Weekday } from '@onetwo/domain/gyms/timetable';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { playHaptic } from '../../../lib/haptics';
import { Field } from '../../common/Field';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { WeekdayRow } from '../WeekdayRow';

interface WeekdayFieldProps {
  value: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
  error?: string;
}

export function WeekdayField({ value, onChange, error }: WeekdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const styles = useStyles();

  function toggleWeekday(weekday: Weekday): void {
    playHaptic('selection');
    onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday],
    );
  }

  return (
    <Field
      label={t('gyms.timetable.weekdays')}
      hint={t('gyms.timetable.weekdaysHint')}
      error={error}
    >
      <WeekdayRow>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              aria-selected={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text variant="label" fontSize={14} color={isSelected ? 'onPrimary' : 'text'}>
                  {formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </WeekdayRow>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, paddingHorizontal: spacing.xxs },
  day: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
