import { ENTRY_LIMITS, type LocalEntry } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';
import { TextField } from '../../common/TextField';
import { createStyles } from '../../theme/createStyles';
import { textVariants } from '../../theme/typography';

const STEP_MIN = 5;

export function DurationField({ control }: { control: Control<LocalEntry> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'durationMin' });
  const label = t('training.entry.duration');

  return (
    <TextField
      ref={ref}
      label={t('training.entry.durationInMinutes')}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.minutes}
      value={value === 0 ? '' : String(value)}
      onChangeText={(text) => onChange(Number.parseInt(text, 10) || 0)}
      error={fieldState.error?.message}
      trailing={
        <Row>
          <IconButton
            icon="remove"
            label={t('ui.decrease', { label })}
            disabled={value <= STEP_MIN}
            onPress={() => onChange(value - STEP_MIN)}
          />
          <IconButton
            icon="add"
            label={t('ui.increase', { label })}
            disabled={value + STEP_MIN > ENTRY_LIMITS.durationMin}
            onPress={() => onChange(value + STEP_MIN)}
          />
        </Row>
      }
    />
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  minutes: {
    paddingVertical: 0,
    fontFamily: textVariants.numeral.fontFamily,
    fontSize: Math.round(textVariants.numeral.fontSize * fontScale),
  },
}));
