import * as z from 'zod';
import { calendarDateSchema } from '../common/calendar';
import { idSchema } from '../common/document';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/text';
import { applyContentFilter } from '../moderation/contentFilter';

export const TOURNAMENT_NAME_MAX_LENGTH = 100;
export const WEIGHT_CLASS_MAX_LENGTH = 40;
export const OPPONENT_NAME_MAX_LENGTH = 40;

export const FIGHT_OUTCOMES = ['win', 'loss', 'draw'] as const;
export const FIGHT_METHODS = ['decision', 'KO', 'RSC', 'ABD', 'DSQ', 'walkover'] as const;

const fightResultFields = {
  tournamentName: createRequiredTextSchema(TOURNAMENT_NAME_MAX_LENGTH),
  date: calendarDateSchema,
  weightClass: createRequiredTextSchema(WEIGHT_CLASS_MAX_LENGTH),
  outcome: z.enum(FIGHT_OUTCOMES),
  method: z.enum(FIGHT_METHODS),
  /** Empty if the member left it out. */
  opponentName: createOptionalTextSchema(OPPONENT_NAME_MAX_LENGTH),
};

export const fightResultInputSchema = z
  .object({
    ...fightResultFields,
    tournamentName: applyContentFilter(fightResultFields.tournamentName),
    weightClass: applyContentFilter(fightResultFields.weightClass),
    opponentName: applyContentFilter(fightResultFields.opponentName),
  })
  .refine(({ outcome, method }) => outcome !== 'draw' || method === 'decision', {
    path: ['method'],
    error: 'profile.errors.drawMethod',
  });
export type FightResultInput = z.infer<typeof fightResultInputSchema>;

/** `users/{uid}/fightResults/{id}`. */
export const fightResultSchema = z.object({ id: idSchema, ...fightResultFields });
export type FightResult = z.infer<typeof fightResultSchema>;

interface FightRecord {
  boutCount: number;
  winCount: number;
  lossCount: number;
  drawCount: number;
  /** Wins by KO or RSC. */
  knockoutCount: number;
}

export function calculateFightRecord(
  results: Pick<FightResult, 'outcome' | 'method'>[],
): FightRecord {
  const wins = results.filter(({ outcome }) => outcome === 'win');
  return {
    boutCount: results.length,
    winCount: wins.length,
    lossCount: results.filter(({ outcome }) => outcome === 'loss').length,
    drawCount: results.filter(({ outcome }) => outcome === 'draw').length,
    knockoutCount: wins.filter(({ method }) => method === 'KO' || method === 'RSC').length,
  };
}
