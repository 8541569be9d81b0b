import { getSeoulInstant } from '../common/calendar';
import { createBout, type Bout } from './bout';
import { buildTournament, RED_WINS } from './fixtures';
import { estimateBout, findBoutInProgress } from './ringSchedule';

const tournament = buildTournament({ startTime: '10:00', boutMinutes: 8 });
const getInstant = (time: string) => getSeoulInstant(tournament.startDate, time);

/** Builds 10 bouts, the first of which finished at `finishTimes`. */
function buildRing(finishTimes: string[], walkoverIndex = -1): Bout[] {
  return Array.from({ length: 10 }, (_, index) =>
    createBout({
      id: `bout-${index + 1}`,
      date: tournament.startDate,
      ring: 'A',
      order: index + 1,
      division: '',
      weightClass: '60',
      ...(finishTimes[index] && { ...RED_WINS, finishedAt: getInstant(finishTimes[index]) }),
      ...(index === walkoverIndex && { method: 'walkover' }),
    }),
  );
}

function estimateLastBout(ring: Bout[], time: string) {
  return estimateBout(tournament, ring, ring.at(-1)!, getInstant(time));
}

it('uses the scheduled bout length before any result', () => {
  expect(estimateLastBout(buildRing([]), '08:00')).toEqual({
    remainingCount: 9,
    startsAt: getInstant('11:12'),
    basis: 'schedule',
  });
});

it("uses the ring's pace once it has one", () => {
  expect(estimateLastBout(buildRing(['10:10', '10:20', '10:30']), '10:31')).toEqual({
    remainingCount: 6,
    startsAt: getInstant('11:30'),
    basis: 'pace',
  });
});

it('ignores a break when measuring pace', () => {
  const ring = buildRing(['11:40', '11:50', '13:00', '13:10']);
  expect(estimateLastBout(ring, '13:10').startsAt).toBe(getInstant('14:00'));
});

it('ignores a walkover when measuring pace', () => {
  const ring = buildRing(['10:10', '10:12', '10:20'], 1);
  expect(estimateLastBout(ring, '10:20').startsAt).toBe(getInstant('11:20'));
});

it('ignores results that were entered together', () => {
  expect(estimateLastBout(buildRing(['10:30', '10:30', '10:30']), '10:30').basis).toBe('schedule');
});

it('moves later while the ring stands still', () => {
  expect(estimateLastBout(buildRing(['10:10', '10:20', '10:30']), '12:00').startsAt).toBe(
    getInstant('12:50'),
  );
});

it('marks the first unfinished bout as in progress', () => {
  expect(findBoutInProgress(tournament, buildRing(['10:10']), getInstant('10:11'))?.order).toBe(2);
});

it('marks no bout before the day starts', () => {
  expect(findBoutInProgress(tournament, buildRing([]), getInstant('09:00'))).toBeNull();
});
