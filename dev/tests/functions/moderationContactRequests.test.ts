import {
  callAs,
  createMember,
  getRefusalReason,
  listNotificationTypes,
  readDocument,
  writeDocuments,
} from '../support/functions';
import { createContactRequest } from '../../seed/moderationDocuments';

beforeEach(async () => {
  await createMember('author');
  await createMember('operator', { roles: ['member', 'operator'] });
});

describe('a contact request', () => {
  const sendAnswer = (answerText: string) =>
    callAs('operator', 'moderation-answerContactRequest', { requestId: 'request', answerText });

  beforeEach(() => writeDocuments({ 'contactRequests/request': createContactRequest('author') }));

  it('stores the answer and notifies the member once, also when retried', async () => {
    await sendAnswer('From the gym page.');
    await sendAnswer('From the gym page.');
    expect(await readDocument('contactRequests/request')).toMatchObject({
      status: 'answered',
      answerText: 'From the gym page.',
    });
    expect(await listNotificationTypes('author')).toEqual(['contactAnswered']);
  });

  it('refuses a second, different answer', async () => {
    await sendAnswer('From the gym page.');
    expect(await getRefusalReason(sendAnswer('No idea.'))).toBe(
      'moderation.errors.alreadyAnswered',
    );
  });
});
