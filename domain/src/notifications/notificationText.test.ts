import type { NotificationType } from './notification';
import { getNotificationPushText } from './notificationText';
import { PUSH_CATEGORIES } from './pushCategory';

const TYPES = Object.keys(PUSH_CATEGORIES) as NotificationType[];

it.each(['ko', 'en'] as const)('has a distinct, complete %s sentence for each type', (locale) => {
  const bodies = TYPES.map(
    (type) => getNotificationPushText({ type, subject: '' }, locale, 'kim').body,
  );
  expect(new Set(bodies).size).toBe(TYPES.length);
  expect(bodies.filter((body) => body.includes('{'))).toEqual([]);
});

it('names no one when the actor is gone', () => {
  expect(getNotificationPushText({ type: 'follow', subject: '' }, 'en', null)).toEqual({
    title: 'OneTwo',
    body: 'A member started following you.',
  });
});
