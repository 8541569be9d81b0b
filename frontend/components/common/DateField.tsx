import { getLocalDate } from '@onetwo/domain/common/calendar';
import { getMonthWeeks } from '@onetwo/domain/common/monthGrid';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import type { FieldProps } from './Field';
import { MonthSwitcher } from './MonthSwitcher';
import { NumberCell } from './NumberCell';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { WeekdayHeader } from './WeekdayHeader';

const MAX_WEEK_COUNT = 6;

/** Dates are `YYYY-MM-DD`. */
interface DatePickerProps {
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

function DatePicker({ value, onChange, minDate, maxDate }: DatePickerProps): ReactElement {
  const { formatFullDate } = useFormat();
  const [today] = useState(() => getLocalDate(Date.now()));
  const firstShownDate = value || (minDate && minDate > today ? minDate : today);
  const [month, setMonth] = useState(firstShownDate.slice(0, 7));

  return (
    <View style={styles.picker}>
      <MonthSwitcher month={month} onChange={setMonth} hasYearButtons />
      <WeekdayHeader />
      <View style={styles.weeks}>
        {getMonthWeeks(month).map((week) => (
          <Row key={week[0]}>
            {week.map((date) =>
              date.startsWith(month) ? (
                <NumberCell
                  key={date}
                  text={String(Number(date.slice(-2)))}
                  label={formatFullDate(date)}
                  isSelected={date === value}
                  isHighlighted={date === today}
                  disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
                  onPress={() => onChange(date)}
                />
              ) : (
                <View key={date} style={styles.blank} />
              ),
            )}
          </Row>
        ))}
      </View>
    </View>
  );
}

interface DateFieldProps extends FieldProps, DatePickerProps {
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-today"
        text={value ? formatDate(value) : null}
        placeholder={t('ui.calendar.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <DatePicker value={value} onChange={selectDate} minDate={minDate} maxDate={maxDate} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point targets fit a 320-point screen only by using the gutter.
  picker: { marginHorizontal: -14 },
  weeks: { minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE },
  blank: { flex: 1, padding: 2 },
});
