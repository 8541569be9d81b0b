import type { Notification } from '@onetwo/domain/notifications/notification';

export function createNotificationDocument(
  overrides: Partial<Omit<Notification, 'createdAt'>> = {},
) {
  return {
    type: 'gymNotice',
    actorId: null,
    path: '/gyms/gym',
    subject: 'Gangnam Boxing',
    read: false,
    createdAt: new Date(),
    ...overrides,
  };
}
