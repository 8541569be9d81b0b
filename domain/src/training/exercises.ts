import type { Locale } from '../account/settings';
import { createRequiredTextSchema, normalizeText } from '../common/text';

export const EXERCISE_MAX_LENGTH = 30;

/** A catalogue code, such as `heavyBag`, or a name that the user typed. */
export const exerciseSchema = createRequiredTextSchema(EXERCISE_MAX_LENGTH);

interface CatalogueExercise extends Record<Locale, string> {
  code: string;
  aliases: string[];
}

const CATALOGUE: CatalogueExercise[] = [
  { code: 'jumpRope', ko: '줄넘기', en: 'Jump rope', aliases: ['skipping'] },
  {
    code: 'shadowBoxing',
    ko: '섀도복싱',
    en: 'Shadow boxing',
    aliases: ['섀도', '쉐도우', '쉐도잉', '쉐도우복싱'],
  },
  { code: 'heavyBag', ko: '샌드백', en: 'Heavy bag', aliases: ['헤비백', 'bag'] },
  { code: 'padWork', ko: '미트', en: 'Pad work', aliases: ['pads', 'mitts'] },
  { code: 'sparring', ko: '스파링', en: 'Sparring', aliases: [] },
  { code: 'lightSparring', ko: '매스 스파링', en: 'Light sparring', aliases: ['매스', '메도우'] },
  { code: 'footwork', ko: '스텝', en: 'Footwork', aliases: ['풋워크'] },
  { code: 'speedBag', ko: '스피드볼', en: 'Speed bag', aliases: [] },
  { code: 'doubleEndBag', ko: '더블엔드백', en: 'Double-end bag', aliases: [] },
  { code: 'roadwork', ko: '로드워크', en: 'Roadwork', aliases: ['러닝', 'running'] },
  { code: 'conditioning', ko: '체력훈련', en: 'Conditioning', aliases: [] },
];

function normalizeName(name: string): string {
  return normalizeText(name).toLowerCase().replace(/\s/g, '');
}

function findCatalogueExercise(code: string): CatalogueExercise | undefined {
  return CATALOGUE.find((exercise) => exercise.code === code);
}

/** Returns every name by which `exercise` can be searched. */
export function listExerciseNames(exercise: string): string[] {
  const match = findCatalogueExercise(exercise);
  return match ? [match.ko, match.en, ...match.aliases] : [exercise];
}

export function getExerciseName(exercise: string, locale: Locale): string {
  return findCatalogueExercise(exercise)?.[locale] ?? exercise;
}

/** Returns the user's `usedExercises`, then the rest of the catalogue. */
export function listExercises(usedExercises: string[]): string[] {
  return [...new Set([...usedExercises, ...CATALOGUE.map(({ code }) => code)])];
}

/** Returns the known exercise that `text` names in any spelling or language, else `text`. */
export function resolveExercise(text: string, usedExercises: string[]): string {
  const name = normalizeName(text);
  const match = listExercises(usedExercises).find((exercise) =>
    listExerciseNames(exercise).map(normalizeName).includes(name),
  );
  return match ?? normalizeText(text);
}

export function isSparring(exercise: string): boolean {
  return exercise === 'sparring' || exercise === 'lightSparring';
}
