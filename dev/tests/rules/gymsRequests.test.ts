import {
  ADDRESS_MAX_LENGTH,
  GYM_NAME_MAX_LENGTH,
  NEIGHBOURHOOD_MAX_LENGTH,
} from '@onetwo/domain/gyms/gym';
import { APPLICATION_NOTE_MAX_LENGTH } from '@onetwo/domain/gyms/membership';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { buildCoachApplication, buildGym, buildGymRequest } from '../support/gymsDocuments';
import {
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocuments,
} from '../support/rules';

const BUILDERS = { gymRequests: buildGymRequest, coachApplications: buildCoachApplication };
type CollectionId = keyof typeof BUILDERS;

function createRequest(firestore: Firestore, collectionId: CollectionId, uid: string, fields = {}) {
  return setDoc(doc(collection(firestore, collectionId)), {
    ...BUILDERS[collectionId](uid),
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function canCreateRequest(collectionId: CollectionId, fields: object) {
  return isAllowed(createRequest(getFirestoreAs('owner'), collectionId, 'owner', fields));
}

beforeEach(() => seedDocuments({ 'gyms/gym': buildGym() }));

describe.each(['gymRequests', 'coachApplications'] as const)('%s', (collectionId) => {
  const path = `${collectionId}/request`;
  beforeEach(() => seedDocuments({ [path]: BUILDERS[collectionId]('owner') }));

  it('are created by any member who is not suspended', async () => {
    expect(
      await listAllowedRoles((firestore, role) => createRequest(firestore, collectionId, role)),
    ).toEqual(MEMBER_ROLES.filter((role) => role !== 'suspended'));
  });

  it('are read by the requester and operators', async () => {
    expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual([
      'owner',
      'operator',
    ]);
  });

  it('are listed as a queue only by operators', async () => {
    const allowedRoles = await listAllowedRoles((firestore) =>
      getDocs(query(collection(firestore, collectionId), where('status', '==', 'pending'))),
    );
    expect(allowedRoles).toEqual(['operator']);
  });

  it('are decided by no client', async () => {
    expect(
      await listAllowedRoles((firestore) =>
        updateDoc(doc(firestore, path), { status: 'approved' }),
      ),
    ).toEqual([]);
  });

  it.each([
    ['an approved status', { status: 'approved' }],
    ['a rejection reason', { rejectionReason: '사유' }],
    ["another member's userId", { userId: 'other' }],
    ['coordinates', { lat: 37.5, lng: 127 }],
  ])('refuse %s', async (_description, fields) => {
    expect(await canCreateRequest(collectionId, fields)).toBe(false);
  });
});

it.each([
  ['gymRequests', 'name', GYM_NAME_MAX_LENGTH],
  ['gymRequests', 'neighbourhood', NEIGHBOURHOOD_MAX_LENGTH],
  ['gymRequests', 'address', ADDRESS_MAX_LENGTH],
  ['coachApplications', 'note', APPLICATION_NOTE_MAX_LENGTH],
] as const)('limits %s.%s to %d characters', async (collectionId, field, maxLength) => {
  expect(await canCreateRequest(collectionId, { [field]: '가'.repeat(maxLength) })).toBe(true);
  expect(await canCreateRequest(collectionId, { [field]: '가'.repeat(maxLength + 1) })).toBe(false);
});

it.each([
  ['no proof photo', { proofPhotoKey: null }],
  ["another member's photo", { proofPhotoKey: buildCoachApplication('other').proofPhotoKey }],
  ['a gym that does not exist', { gymId: 'missing' }],
])('refuses a coach application with %s', async (_description, fields) => {
  expect(await canCreateRequest('coachApplications', fields)).toBe(false);
});
