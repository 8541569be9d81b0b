import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { getTournamentModeExpiry } from '@onetwo/domain/profile/tournamentMode';
import { createFormatter } from '@onetwo/frontend/lib/format';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { ALBUM_VIDEO, createAlbumPhoto } from '../../support/profile';
import { pressButton, typeText } from '../../support/screenActions';

async function addResult(outcome: string, method: string) {
  await pressButton('Add result');
  await typeText('Tournament', 'Hangang Cup');
  fireEvent.changeText(screen.getByLabelText('Weight class'), '-65kg');
  fireEvent.press(screen.getByText(outcome));
  fireEvent.press(screen.getByText(method));
  await pressButton('Save');
}

beforeEach(() => Promise.all([createMember('kim'), createMember('lee')]));

it('acceptance 9: two wins, one by KO, and a loss show as a 2-1 record with 1 KO', async () => {
  await launchApp({ login: 'kim', url: '/my' });
  await pressButton('Record 0-0 · 0 KO');

  await addResult('Win', 'KO');
  await addResult('Win', 'Decision');
  await addResult('Loss', 'KO');

  expect(await screen.findByRole('button', { name: 'Record 2-1 · 1 KO' })).toBeOnTheScreen();
});

it('acceptance 10: tournament mode until tomorrow hides videos from everyone but the owner', async () => {
  await writeDocuments({
    'users/kim/albumItems/photo': createAlbumPhoto('kim'),
    'users/kim/albumItems/video': ALBUM_VIDEO,
  });
  const tomorrow = getSeoulDate(addDays(Date.now(), 1).getTime());
  const ownerApp = await launchApp({ login: 'kim', url: '/my' });

  fireEvent.press(await screen.findByRole('switch', { name: /Tournament mode/ }));
  await pressButton(/Last day/);
  const dayName = createFormatter('en').formatFullDate(tomorrow);
  // The picker opens on the month of the default date, a week from now.
  if (!screen.queryByRole('button', { name: dayName })) await pressButton('Previous month');
  await pressButton(dayName);
  await pressButton('Turn on');

  expect(await screen.findByRole('button', { name: /^Video from .*only you$/ })).toBeOnTheScreen();
  const mode = await readDocument('users/kim/private/tournamentMode');
  expect(mode!.expiresAt.toMillis()).toBe(getTournamentModeExpiry(tomorrow));

  await ownerApp.killApp();
  await launchApp({ login: 'lee', url: '/members/kim' });
  expect(await screen.findByRole('button', { name: /^Photo from/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Video from/ })).toBeNull();
});

it('follows a member, and takes back an unfollow that fails', async () => {
  const { services } = await launchApp({ login: 'lee', url: '/members/kim' });
  // The first match is the count of followees.
  const getFollowButton = () => screen.getAllByRole('button', { name: /^Follow(ing)?$/ }).at(-1)!;
  await pressButton('Follow');
  expect(await screen.findByRole('button', { name: 'Followers 1' })).toBeOnTheScreen();

  await setOnline(services, false);
  fireEvent.press(getFollowButton());

  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  await waitFor(() => expect(getFollowButton()).toHaveTextContent(/Following/));
  expect(await readCollection('users/lee/following')).toHaveLength(1);
});

it('shows a member who blocked the viewer as it shows a deleted one', async () => {
  await writeDocuments({
    'users/kim/blocks/lee': { blockerId: 'kim', blockedId: 'lee', createdAt: new Date() },
  });
  await launchApp({ login: 'lee', url: '/members/kim' });
  expect(await screen.findByText("This member has left or can't be found.")).toBeOnTheScreen();
});

it('keeps the typed bio when the new nickname is taken', async () => {
  await launchApp({ login: 'lee', url: '/profile/edit' });
  await typeText('Bio', 'Southpaw 🥊');
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'KIM');
  await pressButton('Save');
  await screen.findAllByText(/taken/);

  fireEvent.changeText(screen.getByLabelText('Nickname'), 'lefty');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await readDocument('users/lee')).toMatchObject({
      nickname: 'lefty',
      bio: 'Southpaw 🥊',
    }),
  );
});
