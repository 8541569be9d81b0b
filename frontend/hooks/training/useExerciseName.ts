import { getExerciseName } from '@onetwo/domain/training/exercises';
import { useSettingsStore } from '../../store/settingsStore';

/** Returns a function that names an exercise in the app's language. */
export function useExerciseName(): (exercise: string) => string {
  const locale = useSettingsStore((settings) => settings.locale);
  return (exercise) => getExerciseName(exercise, locale);
}
