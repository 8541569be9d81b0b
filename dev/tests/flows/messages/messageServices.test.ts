import { sendMessage } from '@onetwo/frontend/services/messages/messages';
import { createMember, readCollection } from '../../support/admin';
import { createDevice } from '../../support/device';

const MESSAGES_PATH = 'conversations/boxerkim_lee/messages';
const message = { id: 'first', senderId: 'lee', text: 'Spar?', photoKey: null };

beforeEach(() => Promise.all([createMember('boxerkim'), createMember('lee')]));

it('stores a message once when its acknowledgement was lost', async () => {
  const services = await createDevice().startServices('lee');
  await sendMessage(services, 'boxerkim', message);
  await sendMessage(services, 'boxerkim', message);
  expect(await readCollection(MESSAGES_PATH)).toHaveLength(1);
});

it('waits out the rate limit between two messages', async () => {
  const services = await createDevice().startServices('lee');
  await sendMessage(services, 'boxerkim', message);
  await sendMessage(services, 'boxerkim', { ...message, id: 'second' });
  expect(await readCollection(MESSAGES_PATH)).toHaveLength(2);
});
