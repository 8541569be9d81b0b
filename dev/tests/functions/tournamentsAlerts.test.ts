import { getSeoulInstant } from '@onetwo/domain/common/calendar';
import { DAY_MS } from '@onetwo/domain/common/durations';
import { buildTournament, RED_WINS } from '@onetwo/domain/tournaments/fixtures';
import {
  createMember,
  listNotificationTypes,
  readCollection,
  runSchedule,
  writeAndDeliver,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';
import { buildRingBouts, createTournamentDocuments } from '../support/tournaments';

const tournament = buildTournament();
const date = tournament.startDate;

const finishBout = (boutId: string) => writeAndDeliver(`tournaments/cup/bouts/${boutId}`, RED_WINS);
const linkMember = (boutId: string) =>
  writeDocuments({ [`tournaments/cup/bouts/${boutId}`]: { redUserId: 'kim' } });

beforeEach(() => {
  const bouts = [...buildRingBouts(date, 'A', 6), ...buildRingBouts(date, 'B', 6)];
  return Promise.all([
    createMember('kim'),
    writeDocuments(createTournamentDocuments(tournament, bouts)),
  ]);
});

describe('the alert before a bout', () => {
  it('waits while four bouts remain', async () => {
    await linkMember('B6');
    await finishBout('B1');
    expect(await listNotificationTypes('kim')).toEqual([]);
  });

  it('comes when three bouts remain', async () => {
    await linkMember('B5');
    await finishBout('B1');
    expect(await readCollection('users/kim/notifications')).toMatchObject([
      { type: 'boutApproaching', path: '/tournaments/cup' },
    ]);
  });

  it('comes once, with results delivered late and out of order', async () => {
    await linkMember('B6');
    const deliverFirstResult = await writeWithoutDelivery('tournaments/cup/bouts/B1', RED_WINS);
    await finishBout('B2');
    await finishBout('B3');
    await deliverFirstResult();
    expect(await listNotificationTypes('kim')).toEqual(['boutApproaching']);
  });

  it('ignores the same number in the other ring', async () => {
    await linkMember('B5');
    await finishBout('A1');
    expect(await listNotificationTypes('kim')).toEqual([]);
  });

  it('reaches a member who claimed the entrant', async () => {
    await writeDocuments({ 'users/kim/boutClaims/cup': { entrantId: 'B5-blue' } });
    await finishBout('B1');
    expect(await listNotificationTypes('kim')).toEqual(['boutApproaching']);
  });

  it('is not sent for a cancelled tournament', async () => {
    await linkMember('B5');
    await writeDocuments({ 'tournaments/cup': { status: 'cancelled' } });
    await finishBout('B1');
    expect(await listNotificationTypes('kim')).toEqual([]);
  });

  it.each([
    ['07:00', []],
    ['09:45', ['boutApproaching']],
  ])(
    "for the day's first bout, which starts at 10:00, at %s is %j",
    async (time, expectedTypes) => {
      await linkMember('B1');
      await runSchedule('tournaments-notifyLiveRings', getSeoulInstant(date, time));
      expect(await listNotificationTypes('kim')).toEqual(expectedTypes);
    },
  );
});

describe('registration records', () => {
  const recordAlerts = (now: number) => runSchedule('tournaments-recordRegistrationAlerts', now);
  const starTournament = (createdAt: number) =>
    writeDocuments({
      'users/kim/favoriteTournaments/cup': { tournamentId: 'cup', createdAt: new Date(createdAt) },
    });

  it('are written once at the opening and once a day before closing', async () => {
    await starTournament(0);
    for (const fireAt of [tournament.regOpensAt, tournament.regClosesAt - DAY_MS]) {
      await recordAlerts(fireAt);
      await recordAlerts(fireAt + 15 * 60_000);
    }
    expect(await listNotificationTypes('kim')).toEqual([
      'registrationClosing',
      'registrationOpened',
    ]);
  });

  it('skip a member who starred the tournament after the opening', async () => {
    await starTournament(tournament.regOpensAt + 1);
    await recordAlerts(tournament.regOpensAt + 2);
    expect(await listNotificationTypes('kim')).toEqual([]);
  });
});
