import {
  OPPONENT_NAME_MAX_LENGTH,
  TOURNAMENT_NAME_MAX_LENGTH,
  WEIGHT_CLASS_MAX_LENGTH,
} from '@onetwo/domain/profile/fightResult';
import { FOLLOWING_MAX_COUNT } from '@onetwo/domain/profile/follow';
import { BIO_MAX_LENGTH } from '@onetwo/domain/profile/profileForm';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { createMemberDocuments } from '../../seed/memberDocuments';
import { ALBUM_VIDEO, createAlbumPhoto, FIGHT_RESULT } from '../support/profile';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocuments,
} from '../support/rules';

function isWriteAllowed(uid: string, path: string, data: object) {
  return isAllowed(setDoc(doc(getFirestoreAs(uid), path), data));
}

function listWriters(path: string, data: object) {
  return listAllowedRoles((firestore) => setDoc(doc(firestore, path), data));
}

function listDeleters(path: string, data: object) {
  return listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)), { [path]: data });
}

describe('follows', () => {
  function writeFollow(firestore: Firestore, followerId: string, followeeId: string, changes = {}) {
    const follow = { followerId, followeeId, createdAt: serverTimestamp(), ...changes };
    return setDoc(doc(firestore, `users/${followerId}/following/${followeeId}`), follow);
  }

  it('lets active, unblocked members follow someone else', async () => {
    expect(
      await listAllowedRoles((firestore, role) => writeFollow(firestore, role, 'owner')),
    ).toEqual(['other', 'follower', 'coach', 'otherCoach', 'operator']);
  });

  it("lets nobody follow in another's name", async () => {
    expect(await listAllowedRoles((firestore) => writeFollow(firestore, 'owner', 'other'))).toEqual(
      ['owner'],
    );
  });

  it.each([
    ['a member whom the follower blocked', 'blocked', {}],
    ['a member who does not exist', 'missing', {}],
    ['a followeeId that differs from the path', 'other', { followeeId: 'coach' }],
    ['a time from the device', 'other', { createdAt: new Date() }],
  ])('refuses %s', async (_description, followeeId, changes) => {
    expect(
      await isAllowed(writeFollow(getFirestoreAs('owner'), 'owner', followeeId, changes)),
    ).toBe(false);
  });

  it.each([
    [FOLLOWING_MAX_COUNT - 1, true],
    [FOLLOWING_MAX_COUNT, false],
  ])('at %i follows allows another: %s', async (followingCount, expected) => {
    await seedDocuments(createMemberDocuments('owner', { followingCount }));
    expect(await isAllowed(writeFollow(getFirestoreAs('owner'), 'owner', 'other'))).toBe(expected);
  });

  it('lets only the follower unfollow', async () => {
    expect(await listDeleters('users/follower/following/owner', {})).toEqual(['follower']);
  });

  it('shows followers to members only', async () => {
    const readers = await listAllowedRoles((firestore) =>
      getDocs(
        query(
          collectionGroup(firestore, 'following'),
          where('followeeId', '==', 'owner'),
          orderBy('createdAt', 'desc'),
        ),
      ),
    );
    expect(readers).toEqual(MEMBER_ROLES);
  });

  it('shows followees to members only', async () => {
    expect(
      await listAllowedRoles((firestore) =>
        getDocs(collection(firestore, 'users/follower/following')),
      ),
    ).toEqual(MEMBER_ROLES);
  });

  it.each(['followerCount', 'followingCount'])('lets nobody write %s', async (field) => {
    expect(
      await listAllowedRoles((firestore) =>
        updateDoc(doc(firestore, 'users/owner'), { [field]: 9 }),
      ),
    ).toEqual([]);
  });
});

it("holds the bio to the form's limit", async () => {
  const isBioAllowed = (length: number) =>
    isAllowed(updateDoc(doc(getFirestoreAs('owner'), 'users/owner'), { bio: '가'.repeat(length) }));
  expect([await isBioAllowed(BIO_MAX_LENGTH), await isBioAllowed(BIO_MAX_LENGTH + 1)]).toEqual([
    true,
    false,
  ]);
});

describe('fight results', () => {
  const path = 'users/owner/fightResults/result';

  it('are public', async () => {
    expect(
      await listAllowedRoles((firestore) =>
        getDocs(collection(firestore, 'users/owner/fightResults')),
      ),
    ).toEqual(ALL_ROLES);
  });

  it('are written by the owner only', async () => {
    expect(await listWriters(path, FIGHT_RESULT)).toEqual(['owner']);
  });

  it('are deleted by the owner only', async () => {
    expect(await listDeleters(path, FIGHT_RESULT)).toEqual(['owner']);
  });

  it('are not written by a suspended member', async () => {
    expect(
      await isWriteAllowed('suspended', 'users/suspended/fightResults/result', FIGHT_RESULT),
    ).toBe(false);
  });

  it.each([
    ['tournamentName', TOURNAMENT_NAME_MAX_LENGTH],
    ['weightClass', WEIGHT_CLASS_MAX_LENGTH],
    ['opponentName', OPPONENT_NAME_MAX_LENGTH],
  ])('limit %s to %i characters', async (field, maxLength) => {
    const isLengthAllowed = (length: number) =>
      isWriteAllowed('owner', path, { ...FIGHT_RESULT, [field]: '가'.repeat(length) });
    expect([await isLengthAllowed(maxLength), await isLengthAllowed(maxLength + 1)]).toEqual([
      true,
      false,
    ]);
  });

  it.each([
    { outcome: 'draw' },
    { outcome: 'bye' },
    { method: 'TKO' },
    { date: 'today' },
    { verified: true },
  ])('refuse %j', async (changes) => {
    expect(await isWriteAllowed('owner', path, { ...FIGHT_RESULT, ...changes })).toBe(false);
  });
});

describe('album', () => {
  const path = 'users/owner/albumItems/item';
  const createdAt = serverTimestamp();

  it.each([createAlbumPhoto('owner'), ALBUM_VIDEO])(
    'takes a $kind from the owner only',
    async (item) => {
      expect(await listWriters(path, { ...item, createdAt })).toEqual(['owner']);
    },
  );

  it('lets only the owner remove an item', async () => {
    expect(await listDeleters(path, ALBUM_VIDEO)).toEqual(['owner']);
  });

  it.each([
    ["another member's photo", createAlbumPhoto('other')],
    ['a malformed video id', { ...ALBUM_VIDEO, youtubeId: 'short' }],
    ['a video that is labelled as a photo', { ...ALBUM_VIDEO, kind: 'photo' }],
  ])('refuses %s', async (_description, item) => {
    expect(await isWriteAllowed('owner', path, { ...item, createdAt })).toBe(false);
  });
});

describe('tournament mode', () => {
  const path = 'users/owner/private/tournamentMode';
  const activeMode = { expiresAt: new Date(Date.now() + 3_600_000) };
  const expiredMode = { expiresAt: new Date(Date.now() - 1000) };

  function listAlbumReaders(kind?: string) {
    const filters = kind ? [where('kind', '==', kind)] : [];
    return listAllowedRoles((firestore) =>
      getDocs(query(collection(firestore, 'users/owner/albumItems'), ...filters)),
    );
  }

  beforeEach(() =>
    seedDocuments({ 'users/owner/albumItems/video': ALBUM_VIDEO, [path]: activeMode }),
  );

  it('denies the video query to everyone but the owner', async () => {
    expect(await listAlbumReaders('video')).toEqual(['owner']);
  });

  it('denies an unfiltered album query to everyone but the owner', async () => {
    expect(await listAlbumReaders()).toEqual(['owner']);
  });

  it('denies a video by its id to everyone but the owner', async () => {
    expect(
      await listAllowedRoles((firestore) => getDoc(doc(firestore, 'users/owner/albumItems/video'))),
    ).toEqual(['owner']);
  });

  it('leaves photos public', async () => {
    expect(await listAlbumReaders('photo')).toEqual(ALL_ROLES);
  });

  it('ends by itself', async () => {
    await seedDocuments({ [path]: expiredMode });
    expect(await listAlbumReaders('video')).toEqual(ALL_ROLES);
  });

  it('is read by the owner only', async () => {
    expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual(['owner']);
  });

  it('is set by the owner only', async () => {
    expect(await listWriters(path, activeMode)).toEqual(['owner']);
  });

  it('is turned off by the owner only', async () => {
    expect(await listDeleters(path, activeMode)).toEqual(['owner']);
  });

  it('refuses an end in the past, which would hide nothing', async () => {
    expect(await isWriteAllowed('owner', path, expiredMode)).toBe(false);
  });
});
