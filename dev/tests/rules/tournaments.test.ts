import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  seedDocuments,
} from '../support/rules';

beforeEach(() =>
  seedDocuments({
    'tournaments/cup': { name: '한강배' },
    'tournaments/cup/bouts/bout': { order: 1 },
  }),
);

describe.each([
  ['tournaments', 'cup'],
  ['tournaments/cup/bouts', 'bout'],
])('%s', (path, id) => {
  it('can be listed by anyone', async () => {
    expect(await listAllowedRoles((firestore) => getDocs(collection(firestore, path)))).toEqual(
      ALL_ROLES,
    );
  });

  it('can be created by no client, not even an operator', async () => {
    expect(await listAllowedRoles((firestore) => setDoc(doc(firestore, path, 'new'), {}))).toEqual(
      [],
    );
  });

  it('can be updated by no client', async () => {
    expect(
      await listAllowedRoles((firestore) => updateDoc(doc(firestore, path, id), { result: 'red' })),
    ).toEqual([]);
  });

  it('can be deleted by no client', async () => {
    expect(await listAllowedRoles((firestore) => deleteDoc(doc(firestore, path, id)))).toEqual([]);
  });
});

const favorite = { tournamentId: 'cup', createdAt: serverTimestamp() };

describe.each([
  ['favoriteTournaments', favorite],
  ['boutClaims', { entrantId: 'entrant-1' }],
])('%s', (collectionId, data) => {
  const path = `users/owner/${collectionId}/cup`;

  it('are written only by the owner', async () => {
    expect(await listAllowedRoles((firestore) => setDoc(doc(firestore, path), data))).toEqual([
      'owner',
    ]);
  });

  it('are read only by the owner', async () => {
    expect(
      await listAllowedRoles((firestore) => getDoc(doc(firestore, path)), { [path]: data }),
    ).toEqual(['owner']);
  });

  it('are deleted only by the owner', async () => {
    expect(
      await listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)), { [path]: data }),
    ).toEqual(['owner']);
  });

  it('cannot be listed across members', async () => {
    expect(
      await listAllowedRoles((firestore) => getDocs(collectionGroup(firestore, collectionId))),
    ).toEqual([]);
  });

  it('accept the repeat of a write', async () => {
    await seedDocuments({ [path]: data });
    expect(await isAllowed(setDoc(doc(getFirestoreAs('owner'), path), data))).toBe(true);
  });

  it.each(['suspended', 'unregistered'])('are refused for the %s user', async (uid) => {
    expect(
      await isAllowed(setDoc(doc(getFirestoreAs(uid), `users/${uid}/${collectionId}/cup`), data)),
    ).toBe(false);
  });
});

it.each([
  ['an extra field', 'favoriteTournaments/cup', { ...favorite, note: '' }],
  ["another tournament's id", 'favoriteTournaments/cup', { ...favorite, tournamentId: 'other' }],
  ["the device's time", 'favoriteTournaments/cup', { ...favorite, createdAt: new Date(0) }],
  ['an unknown tournament', 'favoriteTournaments/other', { ...favorite, tournamentId: 'other' }],
  ['an extra field', 'boutClaims/cup', { entrantId: 'entrant-1', name: '김민준' }],
  ['an id that is not text', 'boutClaims/cup', { entrantId: 1 }],
  ['an unknown tournament', 'boutClaims/other', { entrantId: 'entrant-1' }],
])('refuses %s in %s', async (_fault, path, data) => {
  expect(await isAllowed(setDoc(doc(getFirestoreAs('owner'), `users/owner/${path}`), data))).toBe(
    false,
  );
});
