import type { Locale } from '@onetwo/domain/account/settings';
import { getExerciseName } from '@onetwo/domain/training/exercises';
import type { Timer } from '@onetwo/domain/training/timer';
import { listBackgroundCues, type TimerCue } from '@onetwo/domain/training/timerCues';
import { i18n } from '../../lib/i18n';
import type { Notifier } from '../../lib/ports';
import { createTaskQueue } from '../common/taskQueue';

const ID_PREFIX = 'timer-';

// A quick return to the app must cancel after the scheduling has ended, not during it.
const runInOrder = createTaskQueue();

function describeCue({ phase }: TimerCue, locale: Locale): { title: string; body: string } {
  if (!phase) return { title: i18n.t('timer.phases.finished'), body: i18n.t('timer.finishedHint') };
  const exercise = getExerciseName(phase.exercise, locale);
  return phase.kind === 'work'
    ? { title: i18n.t('timer.roundStarts', { round: phase.roundNumber }), body: exercise }
    : { title: i18n.t('timer.phases.rest'), body: i18n.t('timer.nextExercise', { exercise }) };
}

/** Schedules the bells that JavaScript cannot ring while the app is in the background. */
export function scheduleTimerNotifications(
  notifier: Notifier,
  timer: Timer,
  locale: Locale,
): Promise<void> {
  return runInOrder(notifier, async () => {
    // All at once, because iOS suspends the app within seconds.
    await Promise.all(
      listBackgroundCues(timer).map((cue, index) =>
        notifier.schedule({
          ...describeCue(cue, locale),
          id: `${ID_PREFIX}${index}`,
          path: '/timer',
          fireAt: cue.at,
          channel: 'timer',
        }),
      ),
    );
  });
}

export function cancelTimerNotifications(notifier: Notifier): Promise<void> {
  return runInOrder(notifier, async () => {
    const ids = (await notifier.listScheduledIds()).filter((id) => id.startsWith(ID_PREFIX));
    await Promise.all(ids.map((id) => notifier.cancel(id)));
  });
}
