import { getLocalDate } from '../common/calendar';
import { MINUTE_MS } from '../common/durations';
import type { Message } from './message';

/** Consecutive messages, newest first. `hasMore` says whether older ones may exist. */
export interface MessagePage {
  items: Message[];
  hasMore: boolean;
}

/**
 * Combines the listener's window of newest messages with the older ones already loaded. If the two
 * do not overlap, messages are missing between them, so the history restarts from the window.
 */
export function mergeLatestMessages(loaded: MessagePage, latest: MessagePage): MessagePage {
  const oldestLatestId = latest.items.at(-1)?.id;
  const overlapIndex = loaded.items.findIndex(({ id }) => id === oldestLatestId);
  if (!latest.hasMore || overlapIndex === -1) return latest;
  return {
    items: [...latest.items, ...loaded.items.slice(overlapIndex + 1)],
    hasMore: loaded.hasMore,
  };
}

type TimedMessage = Pick<Message, 'senderId' | 'createdAt'>;

export function startsNewDay(message: TimedMessage, previous: TimedMessage | undefined): boolean {
  return !previous || getLocalDate(previous.createdAt) !== getLocalDate(message.createdAt);
}

/** Messages of one sender within one clock minute form a group, which shows one time. */
export function isSameGroup(message: TimedMessage, neighbor: TimedMessage | undefined): boolean {
  const getMinute = ({ createdAt }: TimedMessage): number => Math.floor(createdAt / MINUTE_MS);
  return neighbor?.senderId === message.senderId && getMinute(neighbor) === getMinute(message);
}
