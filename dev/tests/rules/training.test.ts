import { DAY_MS } from '@onetwo/domain/common/durations';
import { ENTRY_LIMITS } from '@onetwo/domain/training/entry';
import { ROUTINE_LIMITS } from '@onetwo/domain/training/routine';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type DocumentData,
} from 'firebase/firestore';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  seedDocuments,
} from '../support/rules';

const createdAt = new Date('2026-01-05T10:00:00Z');

function canWrite(path: string, data: DocumentData, uid = 'owner') {
  return isAllowed(setDoc(doc(getFirestoreAs(uid), path), data));
}

describe('trainingEntries', () => {
  const PATH = 'trainingEntries/entry';
  const row = { exercise: 'heavyBag', rounds: 3 };
  const photoKey = `owner/${'a'.repeat(32)}`;
  const entry = {
    userId: 'owner',
    date: '2026-01-05',
    durationMin: 60,
    rows: [row],
    sparringRounds: 0,
    notes: '',
    photoKeys: [],
    visibility: 'followers',
    createdAt,
    updatedAt: serverTimestamp(),
  };
  const tombstone = {
    userId: 'owner',
    deleted: true,
    visibility: 'private',
    updatedAt: serverTimestamp(),
  };

  it.each([
    ['private', ['owner']],
    ['coaches', ['owner', 'coach']],
    ['followers', ['owner', 'follower', 'coach']],
  ])('with visibility %s is read by %j', async (visibility, expectedRoles) => {
    const documents = { [PATH]: { ...entry, visibility } };
    expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, PATH)), documents)).toEqual(
      expectedRoles,
    );
  });

  it('is hidden from a coach whom the owner blocked', async () => {
    await seedDocuments({ [PATH]: entry, 'users/owner/blocks/coach': { blockedId: 'coach' } });
    expect(await isAllowed(getDoc(doc(getFirestoreAs('coach'), PATH)))).toBe(false);
  });

  it.each([
    ['sync', [orderBy('updatedAt')], ['owner']],
    ['coach', [where('visibility', 'in', ['coaches', 'followers'])], ['owner', 'coach']],
    ['feed', [where('visibility', '==', 'followers')], ['owner', 'follower', 'coach']],
  ])('allows the %s query to its readers', async (_name, constraints, expectedRoles) => {
    const roles = await listAllowedRoles((firestore) =>
      getDocs(
        query(
          collection(firestore, 'trainingEntries'),
          where('userId', '==', 'owner'),
          ...constraints,
        ),
      ),
    );
    expect(roles).toEqual(expectedRoles);
  });

  it('is created only by its owner', async () => {
    expect(
      await listAllowedRoles((firestore, role) => setDoc(doc(firestore, `${PATH}-${role}`), entry)),
    ).toEqual(['owner']);
  });

  it('cannot be taken over by another member', async () => {
    const roles = await listAllowedRoles(
      (firestore, role) => setDoc(doc(firestore, PATH), { ...entry, userId: role }),
      { [PATH]: entry },
    );
    expect(roles).toEqual(['owner']);
  });

  it('is replaced with a tombstone only by its owner', async () => {
    expect(
      await listAllowedRoles((firestore) => setDoc(doc(firestore, PATH), tombstone), {
        [PATH]: entry,
      }),
    ).toEqual(['owner']);
  });

  it('is never removed by a client', async () => {
    expect(
      await listAllowedRoles((firestore) => deleteDoc(doc(firestore, PATH)), { [PATH]: entry }),
    ).toEqual([]);
  });

  it('cannot be restored from a tombstone', async () => {
    await seedDocuments({ [PATH]: tombstone });
    expect(await canWrite(PATH, entry)).toBe(false);
  });

  it.each([{ notes: 'text' }, { visibility: 'followers' }])(
    'refuses a tombstone with %j',
    async (changes) => {
      expect(await canWrite(PATH, { ...tombstone, ...changes })).toBe(false);
    },
  );

  it.each([
    ['suspended', 'private', true],
    ['suspended', 'coaches', false],
    ['unregistered', 'private', false],
  ])('lets %s write a %s entry: %s', async (userId, visibility, isExpected) => {
    expect(await canWrite(PATH, { ...entry, userId, visibility }, userId)).toBe(isExpected);
  });

  it('accepts every field at its limit', async () => {
    const fields = {
      durationMin: ENTRY_LIMITS.durationMin,
      rows: Array(ENTRY_LIMITS.rowCount).fill(row),
      sparringRounds: ENTRY_LIMITS.rounds,
      notes: '가'.repeat(ENTRY_LIMITS.notesLength),
      photoKeys: Array(ENTRY_LIMITS.photoCount).fill(photoKey),
    };
    expect(await canWrite(PATH, { ...entry, ...fields })).toBe(true);
  });

  it.each([
    ['durationMin', 0],
    ['durationMin', ENTRY_LIMITS.durationMin + 1],
    ['rows', Array(ENTRY_LIMITS.rowCount + 1).fill(row)],
    ['sparringRounds', ENTRY_LIMITS.rounds + 1],
    ['notes', '가'.repeat(ENTRY_LIMITS.notesLength + 1)],
    ['photoKeys', Array(ENTRY_LIMITS.photoCount + 1).fill(photoKey)],
    ['photoKeys', [photoKey.replace('owner', 'other')]],
    ['date', '5 January'],
    ['visibility', 'everyone'],
    ['updatedAt', createdAt],
    ['likeCount', 1],
  ])('refuses an invalid %s (case %#)', async (field, value) => {
    expect(await canWrite(PATH, { ...entry, [field]: value })).toBe(false);
  });

  it.each([-DAY_MS, DAY_MS])('accepts a device clock that is off by %i ms', async (offsetMs) => {
    expect(await canWrite(PATH, { ...entry, createdAt: new Date(Date.now() + offsetMs) })).toBe(
      true,
    );
  });

  it("accepts the device's createdAt again after a Function corrected it", async () => {
    await seedDocuments({ [PATH]: entry });
    expect(await canWrite(PATH, { ...entry, createdAt: new Date(Date.now() + DAY_MS) })).toBe(true);
  });
});

describe('routines', () => {
  const PATH = 'users/owner/routines/routine';
  const item = { exercise: 'heavyBag', rounds: 3, roundSec: 180, restSec: 30 };
  const routine = {
    name: '가'.repeat(ROUTINE_LIMITS.nameLength),
    items: Array(ROUTINE_LIMITS.itemCount).fill(item),
    createdAt,
    updatedAt: serverTimestamp(),
  };

  it('is read only by its owner', async () => {
    expect(
      await listAllowedRoles((firestore) => getDocs(collection(firestore, 'users/owner/routines'))),
    ).toEqual(['owner']);
  });

  it('is written only by its owner', async () => {
    expect(await listAllowedRoles((firestore) => setDoc(doc(firestore, PATH), routine))).toEqual([
      'owner',
    ]);
  });

  it.each([
    ['name', ' '],
    ['name', `${routine.name}가`],
    ['items', []],
    ['items', [...routine.items, item]],
  ])('refuses an invalid %s (case %#)', async (field, value) => {
    expect(await canWrite(PATH, { ...routine, [field]: value })).toBe(false);
  });

  it('cannot be restored from a tombstone', async () => {
    expect(await canWrite(PATH, { deleted: true, updatedAt: serverTimestamp() })).toBe(true);
    expect(await canWrite(PATH, routine)).toBe(false);
  });
});

describe('badges', () => {
  const badge = { earnedAt: serverTimestamp() };

  it('is read by anyone', async () => {
    expect(
      await listAllowedRoles((firestore) => getDocs(collection(firestore, 'users/owner/badges'))),
    ).toEqual(ALL_ROLES);
  });

  it('is created only by its owner', async () => {
    const roles = await listAllowedRoles((firestore, role) =>
      setDoc(doc(firestore, 'users/owner/badges', role === 'owner' ? 'streak7' : 'weeks4'), badge),
    );
    expect(roles).toEqual(['owner']);
  });

  it('refuses an unknown code', async () => {
    expect(await canWrite('users/owner/badges/champion', badge)).toBe(false);
  });
});
