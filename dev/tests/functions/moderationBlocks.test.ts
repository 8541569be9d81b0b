import {
  createMember,
  listNotificationTypes,
  readCollection,
  writeAndDeliver,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';

beforeEach(() => Promise.all([createMember('blocker'), createMember('blocked')]));

describe('a block', () => {
  const BLOCK_PATH = 'users/blocker/blocks/blocked';
  const createBlock = () => ({ blockerId: 'blocker', blockedId: 'blocked', createdAt: new Date() });

  it('removes the follows both ways and tells nobody', async () => {
    await writeDocuments({
      'users/blocker/following/blocked': { createdAt: new Date() },
      'users/blocked/following/blocker': { createdAt: new Date() },
    });
    await writeAndDeliver(BLOCK_PATH, createBlock());

    expect(await readCollection('users/blocker/following')).toEqual([]);
    expect(await readCollection('users/blocked/following')).toEqual([]);
    expect(await listNotificationTypes('blocked')).toEqual([]);
  });

  it('spares a follow made after it was lifted, when its event is late', async () => {
    const deliverEvent = await writeWithoutDelivery(BLOCK_PATH, createBlock());
    await writeAndDeliver(BLOCK_PATH, null);
    await writeDocuments({
      'users/blocker/following/blocked': { createdAt: new Date(Date.now() + 1) },
    });
    await deliverEvent();
    expect(await readCollection('users/blocker/following')).toHaveLength(1);
  });
});
