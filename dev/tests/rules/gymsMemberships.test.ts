import { APPLICATION_NOTE_MAX_LENGTH, REAL_NAME_MAX_LENGTH } from '@onetwo/domain/gyms/membership';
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
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import { createMemberDocuments } from '../../seed/memberDocuments';
import { buildGym, buildMembership } from '../support/gymsDocuments';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocuments,
} from '../support/rules';

const MEMBERSHIP_PATH = 'gyms/gym/memberships/other';
const APPLICATION_PATH = `${MEMBERSHIP_PATH}/private/application`;
const APPLICATION = { realName: '김원투', note: '' };

function requestMembership(firestore: Firestore, membership = {}, application = {}) {
  return writeBatch(firestore)
    .set(doc(firestore, MEMBERSHIP_PATH), {
      ...buildMembership('other', 'pending'),
      createdAt: serverTimestamp(),
      ...membership,
    })
    .set(doc(firestore, APPLICATION_PATH), { ...APPLICATION, ...application })
    .commit();
}

function listMemberships(firestore: Firestore, status: string) {
  return getDocs(
    query(
      collection(firestore, 'gyms/gym/memberships'),
      where('status', '==', status),
      orderBy('createdAt'),
    ),
  );
}

beforeEach(() => seedDocuments({ 'gyms/gym': buildGym({ coachIds: ['coach'] }) }));

describe.each(['gyms', 'gyms/gym/notices', 'gyms/gym/classSlots'])('%s', (path) => {
  it('is readable by anyone', async () => {
    expect(await listAllowedRoles((firestore) => getDocs(collection(firestore, path)))).toEqual(
      ALL_ROLES,
    );
  });

  it('is writable by no client', async () => {
    expect(
      await listAllowedRoles((firestore, role) =>
        setDoc(doc(firestore, path, 'gym'), { coachIds: [role] }, { merge: true }),
      ),
    ).toEqual([]);
  });
});

describe('requesting membership', () => {
  it('is allowed only for the applicant', async () => {
    expect(await listAllowedRoles((firestore) => requestMembership(firestore))).toEqual(['other']);
  });

  it('accepts a name and a note at their limits', async () => {
    const application = {
      realName: '가'.repeat(REAL_NAME_MAX_LENGTH),
      note: '가'.repeat(APPLICATION_NOTE_MAX_LENGTH),
    };
    expect(await isAllowed(requestMembership(getFirestoreAs('other'), {}, application))).toBe(true);
  });

  it.each([
    ['a verified status', { status: 'verified' }, {}],
    ["another member's userId", { userId: 'owner' }, {}],
    ["another gym's gymId", { gymId: 'otherGym' }, {}],
    ['a decision time', { decidedAt: serverTimestamp() }, {}],
    ['a backdated request', { createdAt: new Date(0) }, {}],
    ['an unknown field', { role: 'coach' }, {}],
    ['a blank name', {}, { realName: '  ' }],
    ['a name over the limit', {}, { realName: '가'.repeat(REAL_NAME_MAX_LENGTH + 1) }],
    ['a note over the limit', {}, { note: '가'.repeat(APPLICATION_NOTE_MAX_LENGTH + 1) }],
  ])('refuses %s', async (_description, membership, application) => {
    expect(
      await isAllowed(requestMembership(getFirestoreAs('other'), membership, application)),
    ).toBe(false);
  });

  it.each([
    ['a suspended member', 'suspended', 'gym'],
    ['a user without a profile', 'unregistered', 'gym'],
    ['a gym that does not exist', 'other', 'missing'],
  ])('refuses %s', async (_description, uid, gymId) => {
    const reference = doc(getFirestoreAs(uid), `gyms/${gymId}/memberships/${uid}`);
    const membership = { ...buildMembership(uid, 'pending', gymId), createdAt: serverTimestamp() };
    expect(await isAllowed(setDoc(reference, membership))).toBe(false);
  });

  it('cannot replace a rejection', async () => {
    await seedDocuments({ [MEMBERSHIP_PATH]: buildMembership('other', 'rejected') });
    expect(await isAllowed(requestMembership(getFirestoreAs('other')))).toBe(false);
  });
});

describe('a pending request', () => {
  beforeEach(() =>
    seedDocuments({
      [MEMBERSHIP_PATH]: buildMembership('other', 'pending'),
      [APPLICATION_PATH]: APPLICATION,
    }),
  );

  it.each([MEMBERSHIP_PATH, APPLICATION_PATH])(
    "shows %s to the applicant and the gym's coach",
    async (path) => {
      expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual([
        'other',
        'coach',
      ]);
    },
  );

  it.each(['pending', 'rejected'])("lets only the gym's coach list %s requests", async (status) => {
    expect(await listAllowedRoles((firestore) => listMemberships(firestore, status))).toEqual([
      'coach',
    ]);
  });

  it('is hidden from a former coach', async () => {
    await seedDocuments(createMemberDocuments('coach', { gymIds: ['gym'] }));
    expect(await isAllowed(getDoc(doc(getFirestoreAs('coach'), APPLICATION_PATH)))).toBe(false);
  });

  it('is approved by no client', async () => {
    expect(
      await listAllowedRoles((firestore) =>
        updateDoc(doc(firestore, MEMBERSHIP_PATH), { status: 'verified' }),
      ),
    ).toEqual([]);
  });

  it('is deleted by no client', async () => {
    expect(
      await listAllowedRoles((firestore) => deleteDoc(doc(firestore, MEMBERSHIP_PATH))),
    ).toEqual([]);
  });

  it('lets only the applicant edit the application', async () => {
    expect(
      await listAllowedRoles((firestore) => setDoc(doc(firestore, APPLICATION_PATH), APPLICATION)),
    ).toEqual(['other']);
  });

  it('is listed across gyms only by its applicant', async () => {
    const allowedRoles = await listAllowedRoles((firestore) =>
      getDocs(
        query(
          collectionGroup(firestore, 'memberships'),
          where('userId', '==', 'other'),
          where('status', '==', 'pending'),
        ),
      ),
    );
    expect(allowedRoles).toEqual(['other']);
  });
});

describe('a verified membership', () => {
  beforeEach(() =>
    seedDocuments({
      [MEMBERSHIP_PATH]: buildMembership('other', 'verified'),
      [APPLICATION_PATH]: APPLICATION,
    }),
  );

  it('is listed by members, not guests', async () => {
    expect(await listAllowedRoles((firestore) => listMemberships(firestore, 'verified'))).toEqual(
      MEMBER_ROLES,
    );
  });

  it('keeps the real name from other members', async () => {
    expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, APPLICATION_PATH)))).toEqual(
      ['other', 'coach'],
    );
  });

  it('keeps the name that the coach approved', async () => {
    const reference = doc(getFirestoreAs('other'), APPLICATION_PATH);
    expect(await isAllowed(updateDoc(reference, { realName: '다른이름' }))).toBe(false);
  });
});
