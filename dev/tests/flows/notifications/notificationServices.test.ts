import { syncDeviceRegistration } from '@onetwo/frontend/services/notifications/devices';
import { markAllNotificationsRead } from '@onetwo/frontend/services/notifications/notifications';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { createDevice } from '../../support/device';
import { createNotificationDocument } from '../../support/notifications';

beforeEach(() => createMember('lee'));

it('marks every notification as read', async () => {
  await writeDocuments({
    'users/lee/notifications/first': createNotificationDocument(),
    'users/lee/notifications/second': createNotificationDocument(),
  });
  await markAllNotificationsRead(await createDevice().startServices('lee'), 'lee');
  expect(await readCollection('users/lee/notifications')).toMatchObject([
    { read: true },
    { read: true },
  ]);
});

it('holds one push token from permission until sign-out', async () => {
  const device = createDevice();
  const services = await device.startServices('lee');
  await syncDeviceRegistration(services, 'lee');
  expect(await readCollection('users/lee/devices')).toEqual([]);

  device.notifier.permission = 'granted';
  await syncDeviceRegistration(services, 'lee');
  await syncDeviceRegistration(services, 'lee');
  expect(await readCollection('users/lee/devices')).toMatchObject([{ token: 'fake-push-token' }]);

  await syncDeviceRegistration(services, null);
  expect(await readCollection('users/lee/devices')).toEqual([]);
});
