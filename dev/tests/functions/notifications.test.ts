import { createNotification } from '@onetwo/backend/notifications/createNotification';
import type { NotificationType } from '@onetwo/domain/notifications/notification';
import { PUSH_CATEGORIES } from '@onetwo/domain/notifications/pushCategory';
import { logger } from 'firebase-functions/logger';
import {
  callAs,
  context,
  createMember,
  readCollection,
  readPushes,
  writeAndDeliver,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';
import { createNotificationDocument } from '../support/notifications';

const PATH = 'users/lee/notifications/notification';
const CONTENT = {
  type: 'mention',
  actorId: 'kim',
  path: '/posts/a?commentId=b',
  subject: 'First sparring',
} as const;
const MENTION = createNotificationDocument(CONTENT);

beforeEach(() => Promise.all([createMember('kim'), createMember('lee')]));
afterEach(() => jest.restoreAllMocks());

describe('createNotification', () => {
  const request = { ...CONTENT, recipientId: 'lee', cause: 'comment:b' };

  it('writes one record for one cause', async () => {
    await Promise.all([createNotification(context, request), createNotification(context, request)]);
    expect(await readCollection('users/lee/notifications')).toHaveLength(1);
  });

  it("skips the recipient's own action", async () => {
    await createNotification(context, { ...request, actorId: 'lee' });
    expect(await readCollection('users/lee/notifications')).toEqual([]);
  });

  it.each(['users/lee/blocks/kim', 'users/kim/blocks/lee'])(
    'skips it after the block %s',
    async (path) => {
      await writeDocuments({ [path]: { createdAt: new Date() } });
      await createNotification(context, request);
      expect(await readCollection('users/lee/notifications')).toEqual([]);
    },
  );
});

describe('the push', () => {
  async function listPushedTypes() {
    const types = Object.keys(PUSH_CATEGORIES) as NotificationType[];
    await Promise.all(
      types.map((type) =>
        writeAndDeliver(
          `users/lee/notifications/${type}`,
          createNotificationDocument({ type, subject: type }),
        ),
      ),
    );
    const titles = (await readPushes()).map(({ title }) => title);
    return { pushedTypes: titles, skippedTypes: types.filter((type) => !titles.includes(type)) };
  }

  it.each([
    ['ko', 'kim님이 회원님을 언급했어요.'],
    ['en', 'kim mentioned you.'],
  ] as const)("is in the recipient's language: %s", async (locale, body) => {
    await createMember('lee', { settings: { locale } });
    await writeAndDeliver(PATH, MENTION);
    expect(await readPushes()).toMatchObject([
      { userId: 'lee', title: 'First sparring', body, path: CONTENT.path },
    ]);
  });

  it('is sent once when the event is delivered concurrently', async () => {
    const deliverEvent = await writeWithoutDelivery(PATH, MENTION);
    await Promise.all([deliverEvent(), deliverEvent(), deliverEvent()]);
    expect(await readPushes()).toHaveLength(1);
  });

  it('is not sent for marking a notification as read', async () => {
    await writeDocuments({ [PATH]: MENTION });
    await writeAndDeliver(PATH, { read: true });
    expect(await readPushes()).toEqual([]);
  });

  it('is sent for every type but registration alerts', async () => {
    expect((await listPushedTypes()).skippedTypes).toEqual([
      'registrationOpened',
      'registrationClosing',
    ]);
  });

  it('is sent only for account matters when every toggle is off', async () => {
    const notifications = {
      comments: false,
      follows: false,
      messages: false,
      gym: false,
      tournaments: false,
    };
    await createMember('lee', { settings: { notifications } });
    const { pushedTypes } = await listPushedTypes();
    const categories = pushedTypes.map((type: NotificationType) => PUSH_CATEGORIES[type]);
    expect([...new Set(categories)]).toEqual(['account']);
  });

  it('leaves the in-app record when it fails', async () => {
    jest.spyOn(logger, 'error').mockImplementation();
    const send = jest
      .spyOn(context.pushSender, 'send')
      .mockRejectedValue(new Error('Gateway is down'));
    await writeAndDeliver(PATH, MENTION);
    expect(send).toHaveBeenCalledTimes(1);
    expect(await readCollection('users/lee/notifications')).toMatchObject([{ read: false }]);
  });
});

it('keeps a push token with the account that registered it last', async () => {
  const device = { token: 'shared-phone', platform: 'android' };
  const deliverEarlierEvent = await writeWithoutDelivery('users/kim/devices/phone', device);
  await writeAndDeliver('users/lee/devices/phone', device);
  await deliverEarlierEvent();
  expect(await readCollection('users/kim/devices')).toEqual([]);
  expect(await readCollection('users/lee/devices')).toHaveLength(1);
});

it('lets a signed-out phone unregister only the device that it names', async () => {
  const device = { token: 'token', platform: 'ios' };
  await writeDocuments({ 'users/kim/devices/phone': device, 'users/kim/devices/tablet': device });
  await callAs(null, 'notifications-unregisterDevice', { userId: 'kim', deviceId: 'phone' });
  expect(await readCollection('users/kim/devices')).toMatchObject([{ id: 'tablet' }]);
});
