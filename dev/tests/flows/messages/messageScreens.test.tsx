import { fireEvent, screen } from '@testing-library/react-native';
import { createMember, readCollection } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { typeText } from '../../support/screenActions';

const MESSAGES_PATH = 'conversations/boxerkim_lee/messages';

async function sendText(text: string) {
  await typeText('Message text', text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(() => Promise.all([createMember('boxerkim'), createMember('lee')]));

it('keeps a failed message across a restart and sends it on retry', async () => {
  const { device, services, killApp } = await launchApp({
    login: 'lee',
    url: '/messages/boxerkim',
  });
  await screen.findByText('Say hello to boxerkim');
  await setOnline(services, false);
  await sendText('Spar on Saturday?');
  await screen.findByText('Not sent.');
  await killApp();

  await launchApp({ device, url: '/messages/boxerkim' });
  fireEvent.press(await screen.findByRole('button', { name: 'Send again' }));

  await screen.findByText('Sent');
  expect(await readCollection(MESSAGES_PATH)).toMatchObject([{ text: 'Spar on Saturday?' }]);
});

it('tells a stranger only that a restricted member does not accept messages', async () => {
  await createMember('boxerkim', { settings: { messagePolicy: 'restricted' } });
  await launchApp({ login: 'lee', url: '/messages/boxerkim' });

  await sendText('Hello');

  expect(await screen.findByText("This member doesn't accept messages.")).toBeOnTheScreen();
  expect(await readCollection(MESSAGES_PATH)).toEqual([]);
});
