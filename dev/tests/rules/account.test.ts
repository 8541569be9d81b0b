import { DEFAULT_SETTINGS, WEEKLY_GOAL_MAX } from '@onetwo/domain/account/settings';
import { RATE_LIMIT_INTERVALS_MS } from '@onetwo/domain/common/rateLimit';
import { BIO_MAX_LENGTH } from '@onetwo/domain/profile/profileForm';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentData,
} from 'firebase/firestore';
import { readRules } from '../../environment/rules';
import { createMemberDocuments } from '../../seed/memberDocuments';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocuments,
} from '../support/rules';

const PROFILE_PATH = 'users/owner';
const ACCOUNT_PATH = 'users/owner/private/account';
const SETTINGS_PATH = 'users/owner/private/settings';
const RATE_LIMIT_PATH = 'users/owner/rateLimits/post';
const MEDIA_ID = 'a'.repeat(32);

function listReaders(path: string) {
  return listAllowedRoles((firestore) => getDoc(doc(firestore, path)));
}

function listUpdaters(path: string, changes: DocumentData) {
  return listAllowedRoles((firestore) => updateDoc(doc(firestore, path), changes));
}

function canUpdate(uid: string, path: string, changes: DocumentData) {
  return isAllowed(updateDoc(doc(getFirestoreAs(uid), path), changes));
}

function canSet(uid: string, path: string, data: DocumentData) {
  return isAllowed(setDoc(doc(getFirestoreAs(uid), path), data));
}

describe('a profile', () => {
  it('is readable by anyone', async () => {
    expect(await listReaders(PROFILE_PATH)).toEqual(ALL_ROLES);
  });

  it('is listed only for members', async () => {
    const roles = await listAllowedRoles((firestore) => getDocs(collection(firestore, 'users')));
    expect(roles).toEqual(MEMBER_ROLES);
  });

  it('is editable only by its owner', async () => {
    const changes = { bio: '가'.repeat(BIO_MAX_LENGTH), avatarKey: `owner/${MEDIA_ID}` };
    expect(await listUpdaters(PROFILE_PATH, changes)).toEqual(['owner']);
  });

  it('is not editable by a suspended owner', async () => {
    expect(await canUpdate('suspended', 'users/suspended', { bio: 'Hello' })).toBe(false);
  });

  it('cannot be created by a client', async () => {
    const path = 'users/unregistered';
    const profile = createMemberDocuments('unregistered')[path]!;
    expect(await canSet('unregistered', path, profile)).toBe(false);
  });

  it.each<[string, unknown]>([
    ['bio', '가'.repeat(BIO_MAX_LENGTH + 1)],
    ['avatarKey', `other/${MEDIA_ID}`],
    ['nickname', 'changed'],
    ['normalizedNickname', 'changed'],
    ['roles', ['member', 'operator']],
    ['gymIds', ['otherGym']],
    ['coachedGymIds', ['gym']],
    ['followerCount', 100],
    ['followingCount', 100],
    ['suspended', true],
    ['createdAt', new Date()],
    ['unknownField', true],
  ])('refuses an invalid or server-only %s', async (field, value) => {
    expect(await canUpdate('owner', PROFILE_PATH, { [field]: value })).toBe(false);
  });
});

describe('the private account', () => {
  it('is readable only by its owner', async () => {
    expect(await listReaders(ACCOUNT_PATH)).toEqual(['owner']);
  });

  it('is writable by no one', async () => {
    expect(await listUpdaters(ACCOUNT_PATH, { birthYear: 1980 })).toEqual([]);
  });
});

describe('settings', () => {
  it('are readable only by their owner', async () => {
    expect(await listReaders(SETTINGS_PATH)).toEqual(['owner']);
  });

  it('are editable only by their owner', async () => {
    const changes = { ...DEFAULT_SETTINGS, regionCode: '11680', weeklyGoal: WEEKLY_GOAL_MAX };
    expect(await listUpdaters(SETTINGS_PATH, changes)).toEqual(['owner']);
  });

  it.each<[string, unknown]>([
    ['regionCode', '1168'],
    ['textScale', 'huge'],
    ['theme', 'blue'],
    ['locale', 'ja'],
    ['weeklyGoal', 0],
    ['weeklyGoal', WEEKLY_GOAL_MAX + 1],
    ['messagePolicy', 'nobody'],
    ['notifications', { comments: true }],
    ['unknownField', true],
  ])('refuse the %s %j', async (field, value) => {
    expect(await canUpdate('owner', SETTINGS_PATH, { [field]: value })).toBe(false);
  });
});

describe('a rate limit', () => {
  const currentWrite = { writtenAt: serverTimestamp() };

  it('is readable only by its owner', async () => {
    expect(await listReaders(RATE_LIMIT_PATH)).toEqual(['owner']);
  });

  it('is renewed only by its owner, once the interval has passed', async () => {
    const writtenAt = new Date(Date.now() - RATE_LIMIT_INTERVALS_MS.post);
    const roles = await listAllowedRoles(
      (firestore) => setDoc(doc(firestore, RATE_LIMIT_PATH), currentWrite),
      { [RATE_LIMIT_PATH]: { writtenAt } },
    );
    expect(roles).toEqual(['owner']);
  });

  it('cannot be renewed before the interval has passed', async () => {
    await seedDocuments({ [RATE_LIMIT_PATH]: { writtenAt: new Date(Date.now() + 60_000) } });
    expect(await canSet('owner', RATE_LIMIT_PATH, currentWrite)).toBe(false);
  });

  it('cannot be backdated', async () => {
    expect(await canSet('owner', RATE_LIMIT_PATH, { writtenAt: new Date(0) })).toBe(false);
  });

  it('exists only for known actions', async () => {
    expect(await canSet('owner', 'users/owner/rateLimits/unknown', currentWrite)).toBe(false);
  });

  it.each(Object.entries(RATE_LIMIT_INTERVALS_MS))(
    'has the same interval for %s as the domain',
    (action, intervalMs) => {
      expect(readRules()).toMatch(new RegExp(`'${action}': ${intervalMs}\\b`));
    },
  );
});

it.each([PROFILE_PATH, ACCOUNT_PATH, SETTINGS_PATH, RATE_LIMIT_PATH])(
  'lets no one delete %s',
  async (path) => {
    expect(await listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
  },
);

describe.each(['nicknames/owner', 'providerIdentities/identity'])('%s', (path) => {
  it('is readable by no one', async () => {
    expect(await listReaders(path)).toEqual([]);
  });

  it('is writable by no one', async () => {
    const roles = await listAllowedRoles((firestore, role) =>
      setDoc(doc(firestore, path), { userId: role }),
    );
    expect(roles).toEqual([]);
  });
});
