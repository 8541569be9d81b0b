import fc from 'fast-check';
import { isSameGroup, mergeLatestMessages, startsNewDay, type MessagePage } from './thread';

const WINDOW_SIZE = 5;

/** The listener's window when the conversation holds the messages 1 to `messageCount`. */
function createWindow(messageCount: number): MessagePage {
  const items = Array.from({ length: Math.min(messageCount, WINDOW_SIZE) }, (_, index) => ({
    id: `message-${messageCount - index}`,
    senderId: 'sender',
    text: 'jab',
    photoKey: null,
    createdAt: messageCount - index,
  }));
  return { items, hasMore: items.length === WINDOW_SIZE };
}

const listInstants = ({ items }: MessagePage) => items.map(({ createdAt }) => createdAt);

describe('mergeLatestMessages', () => {
  it('keeps messages that left the window', () => {
    expect(listInstants(mergeLatestMessages(createWindow(6), createWindow(8)))).toEqual([
      8, 7, 6, 5, 4, 3, 2,
    ]);
  });

  it('drops a message that was removed from the window', () => {
    const latest = { ...createWindow(3), items: createWindow(3).items.slice(1) };
    expect(listInstants(mergeLatestMessages(createWindow(3), latest))).toEqual([2, 1]);
  });

  it('never shows a gap or a duplicate, and never ends the history early', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(2 * WINDOW_SIZE)), (arrivalCounts) => {
        let messageCount = 0;
        let history = createWindow(0);
        for (const arrivalCount of arrivalCounts) {
          messageCount += arrivalCount;
          history = mergeLatestMessages(history, createWindow(messageCount));
          expect(listInstants(history)).toEqual(
            history.items.map((_, index) => messageCount - index),
          );
          expect(history.hasMore || history.items.length === messageCount).toBe(true);
        }
      }),
      { seed: 4 },
    );
  });
});

describe('grouping', () => {
  const createMessage = (senderId: string, localTime: string) => ({
    senderId,
    createdAt: Date.parse(localTime),
  });
  const message = createMessage('kim', '2027-01-10T23:59:10');

  it('starts a day at local midnight', () => {
    expect(startsNewDay(createMessage('kim', '2027-01-11T00:00:00'), message)).toBe(true);
    expect(startsNewDay(message, createMessage('kim', '2027-01-10T00:00:00'))).toBe(false);
  });

  it.each([
    ['kim', '2027-01-10T23:59:50', true],
    ['lee', '2027-01-10T23:59:50', false],
    ['kim', '2027-01-10T23:58:50', false],
  ])('groups it with a message by %s at %s: %s', (senderId, localTime, expected) => {
    expect(isSameGroup(message, createMessage(senderId, localTime))).toBe(expected);
  });
});
