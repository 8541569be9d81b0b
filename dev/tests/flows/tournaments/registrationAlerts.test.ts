import { DAY_MS } from '@onetwo/domain/common/durations';
import { buildTournament } from '@onetwo/domain/tournaments/fixtures';
import { reconcileRegistrationAlerts } from '@onetwo/frontend/services/tournaments/registrationAlerts';
import { createFakeNotifier, type FakeNotifier } from '../../../fakes/notifier';

const tournament = buildTournament({ regOpensAt: 0 });
let notifier: FakeNotifier;

beforeEach(async () => {
  notifier = createFakeNotifier();
  notifier.permission = 'granted';
  await reconcileRegistrationAlerts(notifier, [tournament], 'en');
});

it("states the deadline in Korea's time, whatever the phone's zone", () => {
  expect([...notifier.scheduled.values()]).toMatchObject([
    { body: expect.stringContaining('May 10, 2099 at 18:00 KST') },
  ]);
});

it('reschedules an alert whose date has moved', async () => {
  const regClosesAt = tournament.regClosesAt + DAY_MS;
  await reconcileRegistrationAlerts(notifier, [{ ...tournament, regClosesAt }], 'en');
  expect([...notifier.scheduled.values()]).toMatchObject([{ fireAt: tournament.regClosesAt }]);
});

it("cancels an unstarred tournament's alerts and leaves the timer's", async () => {
  await notifier.schedule({
    id: 'timer-1',
    title: '',
    body: '',
    path: '/',
    fireAt: 1,
    channel: 'timer',
  });
  await reconcileRegistrationAlerts(notifier, [], 'en');
  expect(await notifier.listScheduledIds()).toEqual(['timer-1']);
});
