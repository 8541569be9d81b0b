import type { FirebaseClients } from '@onetwo/frontend/lib/ports';
import { fetchFirstValue } from '@onetwo/frontend/services/common/documents';
import { PAGE_SIZE } from '@onetwo/frontend/services/common/newestPages';
import {
  fetchMessagesBefore,
  watchLatestMessages,
} from '@onetwo/frontend/services/messages/messages';
import { createMessageDocuments } from '../support/messages';
import { getFirestoreAs, seedDocuments } from '../support/rules';

// The app's own services run here against the rules. These two modules load only in the app.
jest.mock('@onetwo/frontend/lib/i18n', () => ({}));
jest.mock('p-timeout', () => (promise: Promise<unknown>) => promise);

it('reads history a page at a time, past a malformed message', async () => {
  const messages = createMessageDocuments('other_owner', 'other', PAGE_SIZE + 5);
  const malformedPath = 'conversations/other_owner/messages/message-20';
  await seedDocuments({ ...messages, [malformedPath]: { ...messages[malformedPath], text: 42 } });
  const clients = { firestore: getFirestoreAs('owner') } as FirebaseClients;

  const latest = await fetchFirstValue(watchLatestMessages(clients, 'other_owner'));
  const older = await fetchMessagesBefore(clients, 'other_owner', latest.items.at(-1)!);

  expect([latest.items.length, latest.hasMore]).toEqual([PAGE_SIZE - 1, true]);
  expect([older.items.length, older.hasMore]).toEqual([5, false]);
});
