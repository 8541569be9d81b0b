import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import { FormTextField } from '../../common/FormTextField';
import { GUTTER } from '../../theme/tokens';

interface SuggestedTextFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  suggestions: string[];
}

/** Free text, with the values already in use one tap away, so that their spelling stays the same. */
export function SuggestedTextField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: SuggestedTextFieldProps<Values, Output>): ReactElement {
  const { field } = useController(props);
  const options = [...new Set(suggestions)].filter(Boolean);
  return (
    <View>
      <FormTextField {...props} autoCapitalize="none" />
      {options.length > 0 && (
        <ChipRow style={styles.suggestions}>
          {options.map((option) => (
            <Chip
              key={option}
              size="small"
              label={option}
              isSelected={option === field.value}
              onPress={() => field.onChange(option)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { marginHorizontal: -GUTTER } });
