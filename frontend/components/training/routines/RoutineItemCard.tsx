import { ROUTINE_LIMITS, type Routine } from '@onetwo/domain/training/routine';
import { formatClock } from '@onetwo/domain/training/timerPhases';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useExerciseName } from '../../../hooks/training/useExerciseName';
import { IconButton } from '../../common/IconButton';
import { ListGroup } from '../../common/ListGroup';
import { Row } from '../../common/Stack';
import { Stepper } from '../../common/Stepper';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';

const STEPPERS = [
  { name: 'rounds', label: 'rounds', min: 1, step: 1, formatValue: String },
  {
    name: 'roundSec',
    label: 'roundLength',
    min: ROUTINE_LIMITS.minRoundSec,
    step: 10,
    formatValue: formatClock,
  },
  { name: 'restSec', label: 'restLength', min: 0, step: 10, formatValue: formatClock },
] as const;

interface RoutineItemCardProps {
  control: Control<Routine>;
  exercise: string;
  index: number;
  isLast: boolean;
  onMove: (nextIndex: number) => void;
  onRemove: () => void;
}

export function RoutineItemCard({
  control,
  exercise: code,
  index,
  isLast,
  onMove,
  onRemove,
}: RoutineItemCardProps): ReactElement {
  const { t } = useTranslation();
  const exercise = useExerciseName()(code);

  return (
    <ListGroup>
      <Row style={styles.header}>
        <Text variant="numeralSmall" color="primaryText">
          {index + 1}
        </Text>
        <Text role="heading" variant="subheading" style={styles.name}>
          {exercise}
        </Text>
        <IconButton
          icon="arrow-upward"
          color="textSecondary"
          label={t('timer.builder.moveUp', { exercise })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          color="textSecondary"
          label={t('timer.builder.moveDown', { exercise })}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="delete-outline"
          color="textSecondary"
          label={t('training.editor.removeExercise', { exercise })}
          onPress={onRemove}
        />
      </Row>
      {STEPPERS.map(({ name, label, ...stepperProps }) => (
        <Controller
          key={name}
          control={control}
          name={`items.${index}.${name}`}
          render={({ field }) => (
            <Stepper
              {...stepperProps}
              label={t(`timer.builder.${label}`)}
              value={field.value}
              onChange={field.onChange}
              max={ROUTINE_LIMITS[name]}
            />
          )}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  name: { flex: 1, marginLeft: spacing.sm },
});
