import type { TournamentPhase } from '@onetwo/domain/tournaments/tournament';
import type { ColorName } from '../theme/colors';

/** A tournament has the same colours on the month grid and on its card. */
export const PHASE_COLORS: Record<
  TournamentPhase,
  { foreground: ColorName; background: ColorName }
> = {
  live: { foreground: 'onPrimary', background: 'primary' },
  upcoming: { foreground: 'primaryText', background: 'primaryTint' },
  finished: { foreground: 'textSecondary', background: 'surfaceMuted' },
  cancelled: { foreground: 'textSecondary', background: 'surfaceMuted' },
};
