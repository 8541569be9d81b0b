import { fetchFollowPage } from '@onetwo/frontend/services/profile/follows';
import { searchMembers } from '@onetwo/frontend/services/profile/searchMembers';
import { createMember, writeDocuments } from '../../support/admin';
import { createDevice } from '../../support/device';
import { createFollowDocument } from '../../support/profile';

beforeEach(() => Promise.all([createMember('kim'), createMember('lee')]));

it('lists followers after a cursor that shares their instant', async () => {
  await writeDocuments({
    'users/fan-1/following/kim': createFollowDocument('fan-1', 'kim', 1000),
    'users/fan-2/following/kim': createFollowDocument('fan-2', 'kim', 1000),
  });
  const services = await createDevice().startServices('lee');
  const cursor = { createdAt: 1000, id: 'users/fan-2/following/kim' };
  const { items } = await fetchFollowPage(services, 'kim', 'followers', cursor);
  expect(items).toMatchObject([{ followerId: 'fan-1' }]);
});

it('finds a nickname while its last syllable is being typed', async () => {
  await createMember('park', { nickname: '새벽잽' });
  const services = await createDevice().startServices('lee');
  expect(await searchMembers(services, '새ㅂ')).toMatchObject([{ id: 'park' }]);
});
