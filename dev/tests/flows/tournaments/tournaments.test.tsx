import { getSeoulDate } from '@onetwo/domain/common/calendar';
import {
  buildBracket,
  buildEntrants,
  buildTournament,
  RED_WINS,
} from '@onetwo/domain/tournaments/fixtures';
import * as nameStyles from '@onetwo/frontend/components/tournaments/bouts/getNameStyle';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { createDevice } from '../../support/device';
import { pressButton } from '../../support/screenActions';
import { buildRingBouts, createTournamentDocuments } from '../../support/tournaments';

const tournament = buildTournament({ name: 'River Cup' });
const date = tournament.startDate;
const url = '/tournaments/cup';

beforeEach(() => createMember('kim'));

describe('a boxer', () => {
  const bouts = ['A', 'B']
    .flatMap((ring) => buildRingBouts(date, ring, 14).slice(10))
    .map((bout) => (bout.id === 'B14' ? { ...bout, redUserId: 'kim' } : bout));
  beforeEach(() => writeDocuments(createTournamentDocuments(tournament, bouts)));

  it('acceptance 6: sees bout 14 of Ring B highlighted, and not bout 14 of Ring A', async () => {
    await launchApp({ login: 'kim', url });
    const searchField = await screen.findByLabelText('Name, gym or number');
    expect(
      within(screen.getByTestId('my-bout-card')).getByText('Bout 14, Ring B'),
    ).toBeOnTheScreen();

    fireEvent.changeText(searchField, '14');
    expect(await screen.findByLabelText(/^Bout 14, Ring A/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^My bout, Bout 14, Ring B/)).toBeOnTheScreen();
  });

  it('still sees their bout after a launch without a signal', async () => {
    const { device, killApp } = await launchApp({ login: 'kim', url });
    await screen.findByTestId('my-bout-card');
    await killApp();

    await launchApp({ device, url, isOnline: false });
    await screen.findByLabelText(/^My bout, Bout 14, Ring B/);
    expect(screen.getByTestId('my-bout-card')).toHaveTextContent(/Bout 14, Ring B/);
  });

  it('whom no operator linked gets the pinned card with "This is me"', async () => {
    await createMember('lee');
    await launchApp({ login: 'lee', url });
    await pressButton(/^Bout 12, Ring A/);
    fireEvent.press((await screen.findAllByRole('button', { name: 'This is me' }))[0]!);
    expect(await screen.findByTestId('my-bout-card')).toHaveTextContent(/Bout 12, Ring A/);
  });

  it('is offered a result that arrives live for their record, once', async () => {
    await launchApp({ login: 'kim', url });
    await screen.findByTestId('my-bout-card');
    await writeDocuments({ 'tournaments/cup/bouts/B14': { ...RED_WINS, method: 'KO' } });
    await pressButton('Add to my record');
    await pressButton('Add');

    await waitFor(() => expect(screen.queryByText('Add to my record')).not.toBeOnTheScreen());
    expect(await readCollection('users/kim/fightResults')).toMatchObject([
      { tournamentName: 'River Cup', date, outcome: 'win', method: 'KO', opponentName: 'Blue B14' },
    ]);
  });
});

describe('a star', () => {
  const tournaments = createTournamentDocuments({ ...tournament, regOpensAt: 0 });
  beforeEach(() => writeDocuments(tournaments));

  it('acceptance 7: schedules 9 May 18:00 for a closing on 10 May 18:00, until sign-out', async () => {
    const { device, services } = await launchApp({ login: 'kim', url });
    await pressButton('Star River Cup');
    await waitFor(() =>
      expect([...device.notifier.scheduled.values()]).toMatchObject([
        { fireAt: Date.parse('2099-05-09T18:00:00+09:00'), path: url },
      ]),
    );

    await signOut(services.auth);
    await waitFor(() => expect(device.notifier.scheduled.size).toBe(0));
  });

  it('explains a refused permission, with a link to the system settings', async () => {
    const device = createDevice();
    device.notifier.permissionResponse = 'denied';
    await launchApp({ login: 'kim', url, device });
    await pressButton('Star River Cup');
    expect(await screen.findByRole('button', { name: /settings/i })).toBeOnTheScreen();
  });

  it('is taken back when it cannot be saved', async () => {
    const { services } = await launchApp({ login: 'kim', url });
    await screen.findByRole('button', { name: 'Star River Cup' });
    await setOnline(services, false);
    await pressButton('Star River Cup');
    await screen.findByText(/reach the server/);
    await waitFor(() => expect(screen.queryByLabelText('Unstar River Cup')).not.toBeOnTheScreen());
    expect(await readDocument('users/kim/favoriteTournaments/cup')).toBeUndefined();
  });
});

describe('on the day', () => {
  const today = getSeoulDate(Date.now());
  const liveTournament = { ...tournament, startDate: today, endDate: today, startTime: '00:00' };
  const bracket = buildBracket(buildEntrants(4)).map((bout) => ({ ...bout, date: today }));

  it('an operator enters a result in three taps, which re-renders only it and the final', async () => {
    await createMember('operator', { roles: ['member', 'operator'] });
    await writeDocuments(createTournamentDocuments(liveTournament, bracket));
    await launchApp({ login: 'operator', url: `/operator${url}` });
    await pressButton(/^Bout 1, Ring A/);
    await pressButton('선수2 wins');
    const renderSpy = jest.spyOn(nameStyles, 'getNameStyle');
    await pressButton('KO');

    await screen.findByLabelText(/^Bout 3, Ring A.*Red corner 선수2/);
    expect(new Set(renderSpy.mock.calls.map(([bout]) => bout.id))).toEqual(new Set(['b-2', 'b-1']));
  });
});
