import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Stack';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string | number | boolean | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} isWrapping style={{ columnGap: 6 }}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
