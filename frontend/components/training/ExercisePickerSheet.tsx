import { createSearchMatcher } from '@onetwo/domain/common/hangulSearch';
import {
  EXERCISE_MAX_LENGTH,
  listExerciseNames,
  listExercises,
  resolveExercise,
} from '@onetwo/domain/training/exercises';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useUsedExercises } from '../../hooks/training/useEntries';
import { useExerciseName } from '../../hooks/training/useExerciseName';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ListSheet } from '../common/ListSheet';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';

interface ExercisePickerSheetProps {
  /** Exercises that are shown as added and cannot be chosen again. */
  addedExercises?: string[];
  onSelect: (exercise: string) => void;
  onClose: () => void;
}

export function ExercisePickerSheet({
  addedExercises = [],
  onSelect,
  onClose,
}: ExercisePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const getName = useExerciseName();
  const [searchText, setSearchText] = useState('');
  const usedExercises = [...useUsedExercises(), ...addedExercises];
  const exercises = listExercises(usedExercises);
  const matchesSearch = createSearchMatcher(searchText);
  const matches = exercises.filter((exercise) => listExerciseNames(exercise).some(matchesSearch));
  const typedExercise = resolveExercise(searchText, usedExercises);
  const isTooLong = typedExercise.length > EXERCISE_MAX_LENGTH;
  const isNew = typedExercise !== '' && !isTooLong && !exercises.includes(typedExercise);

  function selectExercise(exercise: string): void {
    onSelect(exercise);
    onClose();
  }

  function renderExercise({ item: exercise }: { item: string }): ReactElement {
    const isAdded = addedExercises.includes(exercise);
    return (
      <ListRow
        title={
          isNew && exercise === typedExercise
            ? t('training.exercises.addCustom', { name: exercise })
            : getName(exercise)
        }
        trailing={<Icon name={isAdded ? 'check' : 'add'} color="primaryText" />}
        disabled={isAdded}
        onPress={() => selectExercise(exercise)}
      />
    );
  }

  return (
    <ListSheet
      isOpen
      onClose={onClose}
      title={t('training.exercises.title')}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('training.exercises.placeholder')}
        />
      }
      data={isNew ? [...matches, typedExercise] : matches}
      keyExtractor={(exercise) => exercise}
      renderItem={renderExercise}
      ListEmptyComponent={
        isTooLong ? (
          <Notice
            tone="warning"
            message={t('training.exercises.tooLong', { limit: EXERCISE_MAX_LENGTH })}
          />
        ) : null
      }
    />
  );
}
