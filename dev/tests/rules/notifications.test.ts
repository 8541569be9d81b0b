import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { createNotificationDocument } from '../support/notifications';
import { getFirestoreAs, isAllowed, listAllowedRoles } from '../support/rules';

it.each([
  ['notifications', ['owner']],
  ['devices', ['owner']],
  ['pushReceipts', []],
])('shows %s to %j', async (name, expected) => {
  expect(
    await listAllowedRoles((firestore) => getDocs(collection(firestore, 'users/owner', name))),
  ).toEqual(expected);
});

describe('a notification', () => {
  const path = 'users/owner/notifications/notification';
  const documents = { [path]: createNotificationDocument() };

  it('is created by no client', async () => {
    expect(
      await listAllowedRoles((firestore) =>
        setDoc(doc(firestore, path), createNotificationDocument()),
      ),
    ).toEqual([]);
  });

  it.each([
    [{ read: true }, ['owner']],
    [{ read: 'yes' }, []],
    [{ read: true, path: '/' }, []],
  ])('takes the update %j from %j', async (changes, expected) => {
    expect(
      await listAllowedRoles((firestore) => updateDoc(doc(firestore, path), changes), documents),
    ).toEqual(expected);
  });
});

describe('a device', () => {
  const path = 'users/owner/devices/phone';
  const device = { token: 'token', platform: 'ios' };

  it('is registered by the owner only', async () => {
    expect(await listAllowedRoles((firestore) => setDoc(doc(firestore, path), device))).toEqual([
      'owner',
    ]);
  });

  it('is removed by the owner only', async () => {
    expect(
      await listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)), { [path]: device }),
    ).toEqual(['owner']);
  });

  it.each([{ token: '' }, { platform: 'web' }, { model: 'phone' }])(
    'refuses %j',
    async (changes) => {
      expect(
        await isAllowed(setDoc(doc(getFirestoreAs('owner'), path), { ...device, ...changes })),
      ).toBe(false);
    },
  );
});
