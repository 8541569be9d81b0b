import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { NumberCell } from './NumberCell';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { Row } from './Stack';

const COLUMN_COUNT = 6;
const DEFAULT_TIME = '09:00';

function createNumberRows(rowCount: number, step: number): string[][] {
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from({ length: COLUMN_COUNT }, (_, columnIndex) =>
      String((rowIndex * COLUMN_COUNT + columnIndex) * step).padStart(2, '0'),
    ),
  );
}

const NUMBER_ROWS = { hour: createNumberRows(4, 1), minute: createNumberRows(2, 5) };

interface NumberGridProps {
  unit: keyof typeof NUMBER_ROWS;
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({ unit, value, onChange }: NumberGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t(`ui.time.${unit}`)}>
      <View>
        {NUMBER_ROWS[unit].map((row) => (
          <Row key={row[0]}>
            {row.map((number) => (
              <NumberCell
                key={number}
                text={number}
                label={t(`ui.time.${unit}Value`, { number })}
                isSelected={number === value}
                onPress={() => onChange(number)}
              />
            ))}
          </Row>
        ))}
      </View>
    </Field>
  );
}

interface TimeFieldProps extends FieldProps {
  /** `HH:mm`. */
  value: string | null;
  onChange: (time: string) => void;
  onClear?: () => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const time = draftTime ?? DEFAULT_TIME;
  const hour = time.slice(0, 2);
  const minute = time.slice(3);

  function confirmTime(): void {
    setDraftTime(null);
    onChange(time);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="schedule"
        text={value || null}
        placeholder={t('ui.time.choose')}
        onPress={() => setDraftTime(value || DEFAULT_TIME)}
      />
      <Sheet
        isOpen={draftTime !== null}
        onClose={() => setDraftTime(null)}
        title={fieldProps.label}
      >
        <NumberGrid
          unit="hour"
          value={hour}
          onChange={(nextHour) => setDraftTime(`${nextHour}:${minute}`)}
        />
        <NumberGrid
          unit="minute"
          value={minute}
          onChange={(nextMinute) => setDraftTime(`${hour}:${nextMinute}`)}
        />
        <Button label={t('ui.time.confirm', { time })} size="large" onPress={confirmTime} />
      </Sheet>
    </>
  );
}
