import { WEEKDAYS, type Weekday } from '@onetwo/domain/gyms/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/common/useFormat';
import { Chip } from '../../common/Chip';
import { Field } from '../../common/Field';
import { Row } from '../../common/Stack';

interface WeekdayFieldProps {
  value: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
  error?: string;
}

export function WeekdayField({ value, onChange, error }: WeekdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();

  function toggleWeekday(weekday: Weekday): void {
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
      <Row gap="xs" isWrapping>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday % 7)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
