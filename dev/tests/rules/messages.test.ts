import { getConversationId } from '@onetwo/domain/messages/conversation';
import { MESSAGE_MAX_LENGTH } from '@onetwo/domain/messages/message';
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
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { createMemberDocuments } from '../../seed/memberDocuments';
import { createMessageDocument } from '../support/messages';
import { createFollowDocument } from '../support/profile';
import { getFirestoreAs, isAllowed, listAllowedRoles, seedDocuments } from '../support/rules';

const CONVERSATION_PATH = 'conversations/other_owner';
const MESSAGE_PATH = `${CONVERSATION_PATH}/messages/message`;
const RESTRICTED = { settings: { messagePolicy: 'restricted' as const } };

function writeMessage(senderId: string, conversationId: string, changes = {}) {
  const firestore = getFirestoreAs(senderId);
  const message = {
    ...createMessageDocument(senderId, 'Spar?'),
    createdAt: serverTimestamp(),
    ...changes,
  };
  return writeBatch(firestore)
    .set(doc(firestore, `users/${senderId}/rateLimits/message`), { writtenAt: serverTimestamp() })
    .set(doc(collection(firestore, `conversations/${conversationId}/messages`)), message)
    .commit();
}

function listSendersTo(recipientId: string) {
  return listAllowedRoles((_firestore, role) =>
    writeMessage(role, getConversationId(role, recipientId)),
  );
}

describe('who may send', () => {
  it('is every active, unblocked member under the open policy', async () => {
    expect(await listSendersTo('owner')).toEqual([
      'other',
      'follower',
      'coach',
      'otherCoach',
      'operator',
    ]);
  });

  it("is only the recipient's followees and coaches under the restricted policy", async () => {
    await seedDocuments({
      ...createMemberDocuments('owner', { gymIds: ['gym'], ...RESTRICTED }),
      'users/owner/following/other': createFollowDocument('owner', 'other'),
    });
    expect(await listSendersTo('owner')).toEqual(['other', 'coach']);
  });

  it('includes the other party of an existing conversation', async () => {
    await seedDocuments({
      ...createMemberDocuments('owner', RESTRICTED),
      [CONVERSATION_PATH]: { memberIds: ['other', 'owner'] },
    });
    expect(await listSendersTo('owner')).toEqual(['other']);
  });

  it('includes strangers for a head coach, whatever the policy', async () => {
    await seedDocuments(createMemberDocuments('coach', { coachedGymIds: ['gym'], ...RESTRICTED }));
    expect(await isAllowed(writeMessage('other', 'coach_other'))).toBe(true);
  });

  it.each(['owner', 'blocked'])(
    'excludes %s from an existing conversation after a block',
    async (senderId) => {
      await seedDocuments({ 'conversations/blocked_owner': { memberIds: ['blocked', 'owner'] } });
      expect(await isAllowed(writeMessage(senderId, 'blocked_owner'))).toBe(false);
    },
  );

  it('is nobody outside the conversation', async () => {
    expect(await listAllowedRoles((_firestore, role) => writeMessage(role, 'other_owner'))).toEqual(
      ['owner', 'other'],
    );
  });

  it.each(['owner_other', 'other_other', 'coach_other_owner', 'missing_other'])(
    'is nobody in the conversation %s',
    async (conversationId) => {
      expect(await isAllowed(writeMessage('other', conversationId))).toBe(false);
    },
  );
});

describe('a message', () => {
  const photoKey = `other/${'a'.repeat(32)}`;

  it.each([
    ['text at the limit', { text: '가'.repeat(MESSAGE_MAX_LENGTH) }, true],
    ['an own photo', { text: '', photoKey }, true],
    ['text over the limit', { text: '가'.repeat(MESSAGE_MAX_LENGTH + 1) }, false],
    ['only spaces', { text: '  ' }, false],
    ["another member's photo", { text: '', photoKey: photoKey.replace('other', 'owner') }, false],
    ['another sender', { senderId: 'owner' }, false],
    ['a time from the device', { createdAt: new Date() }, false],
    ['an unknown field', { readAt: null }, false],
  ])('with %s', async (_description, changes, expected) => {
    expect(await isAllowed(writeMessage('other', 'other_owner', changes))).toBe(expected);
  });

  it('needs its rate limit document', async () => {
    const message = { ...createMessageDocument('other', 'Spar?'), createdAt: serverTimestamp() };
    expect(await isAllowed(setDoc(doc(getFirestoreAs('other'), MESSAGE_PATH), message))).toBe(
      false,
    );
  });

  const documents = { [MESSAGE_PATH]: createMessageDocument('other', 'Spar?') };

  it('is edited by nobody', async () => {
    expect(
      await listAllowedRoles(
        (firestore) => updateDoc(doc(firestore, MESSAGE_PATH), { text: 'No' }),
        documents,
      ),
    ).toEqual([]);
  });

  it('is deleted by nobody', async () => {
    expect(
      await listAllowedRoles((firestore) => deleteDoc(doc(firestore, MESSAGE_PATH)), documents),
    ).toEqual([]);
  });
});

describe('a conversation', () => {
  it.each(['messages', 'readMarkers'])('shows its %s to both parties only', async (name) => {
    expect(
      await listAllowedRoles((firestore) =>
        getDocs(collection(firestore, CONVERSATION_PATH, name)),
      ),
    ).toEqual(['owner', 'other']);
  });

  it('is readable by both parties before it exists', async () => {
    expect(
      await listAllowedRoles((firestore) => getDoc(doc(firestore, CONVERSATION_PATH))),
    ).toEqual(['owner', 'other']);
  });

  it.each(['memberIds', 'unreadMemberIds'])(
    'is listed by %s for that member only',
    async (field) => {
      const readers = await listAllowedRoles((firestore) =>
        getDocs(
          query(
            collection(firestore, 'conversations'),
            where(field, 'array-contains', 'owner'),
            orderBy('lastMessageAt', 'desc'),
          ),
        ),
      );
      expect(readers).toEqual(['owner']);
    },
  );

  it('is written by no client', async () => {
    expect(
      await listAllowedRoles((firestore) =>
        setDoc(doc(firestore, CONVERSATION_PATH), { memberIds: ['other', 'owner'] }),
      ),
    ).toEqual([]);
  });
});

describe('a read marker', () => {
  const path = `${CONVERSATION_PATH}/readMarkers/owner`;

  it('is written by its owner only', async () => {
    expect(
      await listAllowedRoles((firestore) =>
        setDoc(doc(firestore, path), { readAt: new Date(1000) }),
      ),
    ).toEqual(['owner']);
  });

  it.each([
    ['back', new Date(1000)],
    ['into the future', new Date(Date.now() + 3_600_000)],
  ])('does not move %s', async (_description, readAt) => {
    await seedDocuments({ [path]: { readAt: new Date(2000) } });
    expect(await isAllowed(setDoc(doc(getFirestoreAs('owner'), path), { readAt }))).toBe(false);
  });
});
