import { DEFAULT_SETTINGS } from '@onetwo/domain/account/settings';
import { UNREAD_MESSAGE_MAX_COUNT } from '@onetwo/domain/messages/conversation';
import {
  createMember,
  firestore,
  readCollection,
  readDocument,
  readPushes,
  writeAndDeliver,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';
import { createMessageDocument, createMessageDocuments } from '../support/messages';

const PATH = 'conversations/kim_lee';
const FIRST_PATH = `${PATH}/messages/first`;
const SECOND_PATH = `${PATH}/messages/second`;
const FIRST_MESSAGE = createMessageDocument('kim', 'Spar?', 1000);
const SECOND_MESSAGE = createMessageDocument('kim', 'Saturday', 2000);

beforeEach(() => Promise.all([createMember('kim'), createMember('lee')]));

describe('the summary', () => {
  it('counts a message as unread for its recipient only', async () => {
    await writeAndDeliver(FIRST_PATH, FIRST_MESSAGE);
    expect(await readDocument(PATH)).toMatchObject({
      memberIds: ['kim', 'lee'],
      lastMessage: { senderId: 'kim', text: 'Spar?' },
      unreadCounts: { kim: 0, lee: 1 },
      unreadMemberIds: ['lee'],
    });
  });

  it('shows the newest message when events arrive out of order', async () => {
    const deliverFirst = await writeWithoutDelivery(FIRST_PATH, FIRST_MESSAGE);
    await writeAndDeliver(SECOND_PATH, SECOND_MESSAGE);
    await deliverFirst();
    expect(await readDocument(PATH)).toMatchObject({
      lastMessage: { text: 'Saturday' },
      unreadCounts: { lee: 2 },
    });
  });

  it('is right after concurrent messages', async () => {
    const messages = Object.entries(createMessageDocuments('kim_lee', 'kim', 15));
    await Promise.all(messages.map(([path, message]) => writeAndDeliver(path, message)));
    expect(await readDocument(PATH)).toMatchObject({
      lastMessage: { text: 'Message 15' },
      unreadCounts: { lee: 15 },
    });
  });

  it('counts only the messages after the read marker', async () => {
    await writeDocuments({ [FIRST_PATH]: FIRST_MESSAGE, [SECOND_PATH]: SECOND_MESSAGE });
    await writeAndDeliver(`${PATH}/readMarkers/lee`, { readAt: FIRST_MESSAGE.createdAt });
    expect(await readDocument(PATH)).toMatchObject({ unreadCounts: { lee: 1 } });
  });

  it('stops counting at the maximum', async () => {
    await writeDocuments(createMessageDocuments('kim_lee', 'kim', UNREAD_MESSAGE_MAX_COUNT + 20));
    await writeAndDeliver(FIRST_PATH, FIRST_MESSAGE);
    expect(await readDocument(PATH)).toMatchObject({
      unreadCounts: { lee: UNREAD_MESSAGE_MAX_COUNT },
    });
  });

  it('no longer quotes a removed message', async () => {
    await writeDocuments({ [FIRST_PATH]: FIRST_MESSAGE });
    await writeAndDeliver(SECOND_PATH, SECOND_MESSAGE);
    await writeAndDeliver(SECOND_PATH, null);
    expect(await readDocument(PATH)).toMatchObject({ lastMessage: { text: 'Spar?' } });
  });

  it('goes with the last message, and takes the read markers along', async () => {
    await writeAndDeliver(FIRST_PATH, FIRST_MESSAGE);
    await writeAndDeliver(`${PATH}/readMarkers/lee`, { readAt: FIRST_MESSAGE.createdAt });
    await writeAndDeliver(FIRST_PATH, null);
    expect(await readDocument(PATH)).toBeUndefined();
    expect(await readCollection(`${PATH}/readMarkers`)).toEqual([]);
  });

  it('is not recreated by a late event after a member is deleted', async () => {
    const deliverEvent = await writeWithoutDelivery(FIRST_PATH, FIRST_MESSAGE);
    await firestore.recursiveDelete(firestore.doc('users/lee'));
    await deliverEvent();
    expect(await readDocument(PATH)).toBeUndefined();
  });
});

describe('the push', () => {
  it('reaches the recipient once and opens the thread', async () => {
    await writeAndDeliver(FIRST_PATH, FIRST_MESSAGE);
    expect(await readPushes()).toMatchObject([
      { userId: 'lee', title: 'kim', body: 'Spar?', path: '/messages/kim' },
    ]);
  });

  it("describes a photo in the recipient's language", async () => {
    await writeAndDeliver(FIRST_PATH, {
      ...FIRST_MESSAGE,
      text: '',
      photoKey: `kim/${'a'.repeat(32)}`,
    });
    expect(await readPushes()).toMatchObject([{ body: '사진을 보냈어요.' }]);
  });

  it('respects the toggle', async () => {
    await createMember('lee', {
      settings: { notifications: { ...DEFAULT_SETTINGS.notifications, messages: false } },
    });
    await writeAndDeliver(FIRST_PATH, FIRST_MESSAGE);
    expect(await readPushes()).toEqual([]);
  });

  it('is dropped after a block', async () => {
    await writeDocuments({ 'users/lee/blocks/kim': { blockerId: 'lee', blockedId: 'kim' } });
    await writeAndDeliver(FIRST_PATH, FIRST_MESSAGE);
    expect(await readPushes()).toEqual([]);
  });
});
