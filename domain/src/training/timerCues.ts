import { getCurrentPhase, getPhases, getRemainingMs, type Timer } from './timer';
import type { TimerPhase } from './timerPhases';

const WARNING_MS = 10_000;
const COUNTDOWN_MS = [3000, 2000, 1000];
/** A sound later than this would mislead, so it is dropped. */
const MAX_CUE_DELAY_MS = 1500;
/** iOS keeps 64 local notifications, and registration alerts use 30. */
const MAX_BACKGROUND_CUE_COUNT = 30;

export type CueSound = 'countdown' | 'start' | 'warning' | 'end' | 'finish';

export interface TimerCue {
  at: number;
  sound: CueSound;
  /** The phase that the cue starts or belongs to. Undefined for `finish`. */
  phase: TimerPhase | undefined;
}

/** Returns the bell that starts `phase`, or that ends the routine if there is no phase. */
export function getBell(phase: TimerPhase | undefined): CueSound {
  if (!phase) return 'finish';
  return phase.kind === 'work' ? 'start' : 'end';
}

export function isInWarning(timer: Timer): boolean {
  const phase = getCurrentPhase(timer);
  return phase !== undefined && hasWarning(phase) && getRemainingMs(timer) <= WARNING_MS;
}

function hasWarning(phase: TimerPhase): boolean {
  return phase.kind === 'work' && phase.durationMs > WARNING_MS;
}

function listCuesBeforeEnd(phase: TimerPhase, endsAt: number): TimerCue[] {
  if (hasWarning(phase)) return [{ at: endsAt - WARNING_MS, sound: 'warning', phase }];
  if (phase.kind === 'work') return [];
  return COUNTDOWN_MS.filter((leadMs) => leadMs < phase.durationMs).map((leadMs) => ({
    at: endsAt - leadMs,
    sound: 'countdown',
    phase,
  }));
}

/** Lists, in order, the cues after the instant at which `timer` was measured. */
function listUpcomingCues(timer: Timer): TimerCue[] {
  const { measuredAt } = timer;
  if (measuredAt === null) return [];
  const phases = getPhases(timer).slice(timer.phaseIndex);
  let endsAt = measuredAt - timer.phaseElapsedMs;
  const cues = phases.flatMap((phase, index) => {
    endsAt += phase.durationMs;
    const nextPhase = phases[index + 1];
    const bell = { at: endsAt, sound: getBell(nextPhase), phase: nextPhase };
    return [...listCuesBeforeEnd(phase, endsAt), bell];
  });
  return cues.filter(({ at }) => at > measuredAt);
}

/** Returns the sound that became due between the measurement of `timer` and `now`, if any. */
export function findDueSound(timer: Timer, now: number): CueSound | undefined {
  return listUpcomingCues(timer)
    .filter(({ at }) => at <= now && now - at <= MAX_CUE_DELAY_MS)
    .pop()?.sound;
}

/** Lists the phase changes that become notifications while the app is in the background. */
export function listBackgroundCues(timer: Timer): TimerCue[] {
  return listUpcomingCues(timer)
    .filter(({ sound }) => sound !== 'countdown' && sound !== 'warning')
    .slice(0, MAX_BACKGROUND_CUE_COUNT);
}
