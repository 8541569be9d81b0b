import { FEEDBACK_MAX_LENGTH } from '@onetwo/domain/gyms/feedback';
import {
  collection,
  deleteDoc,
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
import { createMemberDocuments } from '../../seed/memberDocuments';
import { buildFeedback, buildSharedEntry } from '../support/gymsDocuments';
import { getFirestoreAs, isAllowed, listAllowedRoles, seedDocuments } from '../support/rules';

const ENTRY_PATH = 'trainingEntries/entry';
const COLLECTION_PATH = `${ENTRY_PATH}/feedback`;
const FEEDBACK_PATH = `${COLLECTION_PATH}/feedback`;
const FEEDBACK_DOCUMENTS = { [FEEDBACK_PATH]: buildFeedback('coach') };

function createFeedback(firestore: Firestore, coachId: string, fields = {}) {
  return setDoc(doc(collection(firestore, COLLECTION_PATH)), {
    ...buildFeedback(coachId),
    createdAt: serverTimestamp(),
    ...fields,
  });
}

function canCoachCreateFeedback(fields?: object) {
  return isAllowed(createFeedback(getFirestoreAs('coach'), 'coach', fields));
}

beforeEach(() => seedDocuments({ [ENTRY_PATH]: buildSharedEntry('owner'), ...FEEDBACK_DOCUMENTS }));

it.each(['coaches', 'followers'])(
  "lets only the owner's coach comment on an entry for %s",
  async (visibility) => {
    await seedDocuments({ [ENTRY_PATH]: buildSharedEntry('owner', { visibility }) });
    expect(await listAllowedRoles(createFeedback)).toEqual(['coach']);
  },
);

it.each([
  ['on a private entry', { [ENTRY_PATH]: buildSharedEntry('owner', { visibility: 'private' }) }],
  ["on the coach's own entry", { [ENTRY_PATH]: buildSharedEntry('coach') }],
  ['from a former coach', createMemberDocuments('coach', { gymIds: ['gym'] })],
  [
    'from a suspended coach',
    createMemberDocuments('coach', { coachedGymIds: ['gym'], suspended: true }),
  ],
  ['to a member who left the gym', createMemberDocuments('owner')],
  ['to a member who blocked the coach', { 'users/owner/blocks/coach': { blockedId: 'coach' } }],
])('refuses feedback %s', async (_description, documents) => {
  await seedDocuments(documents);
  expect(await canCoachCreateFeedback()).toBe(false);
});

it.each([
  ["another coach's id", { coachId: 'otherCoach' }],
  ["another member as the entry's owner", { entryOwnerId: 'other' }],
  ['a blank body', { body: ' ' }],
  ['a body over the limit', { body: '가'.repeat(FEEDBACK_MAX_LENGTH + 1) }],
  ['an unknown field', { rating: 5 }],
])('refuses feedback with %s', async (_description, fields) => {
  expect(await canCoachCreateFeedback(fields)).toBe(false);
});

it('accepts a body at the limit', async () => {
  expect(await canCoachCreateFeedback({ body: '가'.repeat(FEEDBACK_MAX_LENGTH) })).toBe(true);
});

it("shows feedback to the entry's owner and its author", async () => {
  expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, FEEDBACK_PATH)))).toEqual([
    'owner',
    'coach',
  ]);
});

it("lets only the entry's owner list all feedback", async () => {
  expect(
    await listAllowedRoles((firestore) => getDocs(collection(firestore, COLLECTION_PATH))),
  ).toEqual(['owner']);
});

it('lets a coach list their own feedback', async () => {
  const ownFeedback = query(
    collection(getFirestoreAs('coach'), COLLECTION_PATH),
    where('coachId', '==', 'coach'),
  );
  expect((await getDocs(ownFeedback)).size).toBe(1);
});

it('lets nobody edit feedback', async () => {
  expect(
    await listAllowedRoles((firestore) =>
      updateDoc(doc(firestore, FEEDBACK_PATH), { body: '수정' }),
    ),
  ).toEqual([]);
});

it('lets only the author delete feedback', async () => {
  expect(
    await listAllowedRoles(
      (firestore) => deleteDoc(doc(firestore, FEEDBACK_PATH)),
      FEEDBACK_DOCUMENTS,
    ),
  ).toEqual(['coach']);
});
