import fc from 'fast-check';
import type { RoutineItem } from './routine';
import {
  advanceTimer,
  getCurrentPhase,
  getRemainingMs,
  pauseTimer,
  restoreTimer,
  resumeTimer,
  skipPhase,
  startTimer,
  summarizeWorkout,
  type Timer,
} from './timer';
import { findDueSound, listBackgroundCues } from './timerCues';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

function createItem(exercise: string, rounds: number, roundSec = 180, restSec = 60): RoutineItem {
  return { exercise, rounds, roundSec, restSec };
}

function createTimer(items: RoutineItem[], preparationSec = 0): Timer {
  return startTimer(
    { entryId: 'entry', date: '2027-01-04', routineName: 'Routine', items, preparationSec },
    0,
  );
}

function collectSounds(initialTimer: Timer, durationSec: number): string[] {
  const sounds: string[] = [];
  let timer = initialTimer;
  for (let second = 1; second <= durationSec; second += 1) {
    const sound = findDueSound(timer, second * SECOND);
    if (sound) sounds.push(`${second} ${sound}`);
    timer = advanceTimer(timer, second * SECOND);
  }
  return sounds;
}

const threeRounds = createTimer([createItem('heavyBag', 3)]);
const bagAndPads = createTimer([createItem('heavyBag', 3), createItem('padWork', 2)]);

describe('after time in the background', () => {
  const backgrounded = advanceTimer(threeRounds, 10 * SECOND);

  it('is in round 2 with 170 s left at 250 s', () => {
    const timer = advanceTimer(backgrounded, 250 * SECOND);
    expect(getCurrentPhase(timer)).toMatchObject({ kind: 'work', roundNumber: 2 });
    expect(getRemainingMs(timer)).toBe(170 * SECOND);
  });

  it('does not replay missed bells', () => {
    expect(findDueSound(backgrounded, 250 * SECOND)).toBeUndefined();
  });

  it('lists each later phase change as a notification', () => {
    const cues = listBackgroundCues(backgrounded).map(({ at, sound }) => `${at / SECOND} ${sound}`);
    expect(cues).toEqual(['180 end', '240 start', '420 end', '480 start', '660 finish']);
  });

  it('lists at most 30 notifications', () => {
    expect(listBackgroundCues(createTimer([createItem('heavyBag', 30)]))).toHaveLength(30);
  });

  it('lists no notification while paused', () => {
    expect(listBackgroundCues(pauseTimer(threeRounds, SECOND))).toEqual([]);
  });
});

it('keeps 2 rounds when restored a day after being killed in round 3', () => {
  const restored = restoreTimer(advanceTimer(threeRounds, 480 * SECOND));
  const timer = advanceTimer(restored, 24 * 60 * MINUTE);
  expect(getCurrentPhase(timer)).toMatchObject({ kind: 'work', roundNumber: 3 });
  expect(summarizeWorkout(timer).rows).toEqual([{ exercise: 'heavyBag', rounds: 2 }]);
});

it('starts a round in full when it is skipped to during a 40 s pause', () => {
  const paused = pauseTimer(threeRounds, 200 * SECOND);
  const timer = resumeTimer(skipPhase(paused, 240 * SECOND), 245 * SECOND);
  expect(getRemainingMs(advanceTimer(timer, 245 * SECOND))).toBe(180 * SECOND);
});

it('loses no progress when the clock is set back a day', () => {
  const timer = advanceTimer(advanceTimer(threeRounds, MINUTE), -24 * 60 * MINUTE);
  expect(getRemainingMs(timer)).toBe(2 * MINUTE);
});

it('rings each cue once, and one finish bell with no rest after the last round', () => {
  expect(collectSounds(createTimer([createItem('heavyBag', 2, 30, 10)], 5), 120)).toEqual([
    ...['2 countdown', '3 countdown', '4 countdown', '5 start', '25 warning', '35 end'],
    ...['42 countdown', '43 countdown', '44 countdown', '45 start', '65 warning', '75 finish'],
  ]);
});

describe('summarizeWorkout', () => {
  it('counts 10 minutes for 10 of work and 20 paused', () => {
    const paused = pauseTimer(createTimer([createItem('roadwork', 1, 600)]), 4 * MINUTE);
    const timer = advanceTimer(resumeTimer(paused, 24 * MINUTE), 60 * MINUTE);
    expect(summarizeWorkout(timer).durationMin).toBe(10);
  });

  it('lists only bag 2 when stopped after bag 2', () => {
    const { rows } = summarizeWorkout(pauseTimer(bagAndPads, 430 * SECOND));
    expect(rows).toEqual([{ exercise: 'heavyBag', rounds: 2 }]);
  });

  it('merges a repeated exercise and counts both kinds of sparring', () => {
    const items = [
      createItem('sparring', 1),
      createItem('lightSparring', 2),
      createItem('sparring', 2),
    ];
    expect(summarizeWorkout(advanceTimer(createTimer(items), 60 * MINUTE))).toMatchObject({
      rows: [
        { exercise: 'sparring', rounds: 3 },
        { exercise: 'lightSparring', rounds: 2 },
      ],
      sparringRounds: 5,
    });
  });

  it.each([
    [89, 0],
    [90, 1],
  ])('logs a 180 s round skipped at %i s as %i rounds', (skippedAtSec, expectedRowCount) => {
    const { rows } = summarizeWorkout(skipPhase(threeRounds, skippedAtSec * SECOND));
    expect(rows).toHaveLength(expectedRowCount);
  });
});

it('has no error after any sequence of late ticks and stalls', () => {
  const hourLongTimer = createTimer([createItem('heavyBag', 20)], 10);
  const delaysArbitrary = fc.array(fc.oneof(fc.nat(1500), fc.nat(5 * MINUTE)), {
    maxLength: 100,
    size: 'max',
  });
  fc.assert(
    fc.property(delaysArbitrary, (delaysMs) => {
      let now = 0;
      const ticked = delaysMs.reduce(
        (timer, delayMs) => advanceTimer(timer, (now += delayMs)),
        hourLongTimer,
      );
      expect(ticked).toEqual(advanceTimer(hourLongTimer, now));
    }),
    { seed: 12 },
  );
});
