import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import { FieldValue, setLogLevel, type DocumentData, type Firestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getPorts, LOOPBACK_HOST } from '../../environment/ports';
import { readRules } from '../../environment/rules';
import { createMemberDocuments, type MemberOptions } from '../../seed/memberDocuments';
import './closeFetchConnections';

/** The members that exist in every rules test. A role's name is also its uid. */
const MEMBERS = {
  owner: { gymIds: ['gym'] },
  other: {},
  /** Blocked by `owner`. */
  blocked: {},
  /** Follows `owner`. */
  follower: {},
  suspended: { suspended: true },
  coach: { roles: ['member', 'coach'], gymIds: ['gym'], coachedGymIds: ['gym'] },
  otherCoach: { roles: ['member', 'coach'], gymIds: ['otherGym'], coachedGymIds: ['otherGym'] },
  operator: { roles: ['member', 'operator'] },
} satisfies Record<string, MemberOptions>;

/** `unregistered` is signed in and has no profile. */
export type TestRole = keyof typeof MEMBERS | 'guest' | 'unregistered';
export const ALL_ROLES = ['guest', 'unregistered', ...Object.keys(MEMBERS)] as TestRole[];
export const MEMBER_ROLES = Object.keys(MEMBERS) as TestRole[];

let environment: RulesTestEnvironment;
/** The full SDK would apply each seeded write to its cache, which takes most of a test's time. */
let adminFirestore: lite.Firestore;
const clients = new Map<string, Firestore>();

/** Returns a client that is signed in as `uid`, or signed out for `guest`. */
export function getFirestoreAs(uid: TestRole | (string & {})): Firestore {
  if (!clients.has(uid)) {
    const context =
      uid === 'guest'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid);
    clients.set(uid, context.firestore() as unknown as Firestore);
  }
  return clients.get(uid)!;
}

/** The Lite build refuses the full SDK's `serverTimestamp()`, the one sentinel that tests seed. */
function convertSentinels(data: DocumentData): DocumentData {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      value instanceof FieldValue ? lite.serverTimestamp() : value,
    ]),
  );
}

/** Writes documents by path, bypassing the rules. */
export async function seedDocuments(documents: Record<string, DocumentData>) {
  const batch = lite.writeBatch(adminFirestore);
  for (const [path, data] of Object.entries(documents)) {
    batch.set(lite.doc(adminFirestore, path), convertSentinels(data));
  }
  await batch.commit();
}

export async function deleteDocuments(paths: string[]) {
  const batch = lite.writeBatch(adminFirestore);
  for (const path of paths) batch.delete(lite.doc(adminFirestore, path));
  await batch.commit();
}

function createBaseDocuments() {
  const createdAt = new Date();
  const memberDocuments = Object.entries(MEMBERS).flatMap(([uid, options]) =>
    Object.entries(createMemberDocuments(uid, options)),
  );
  return {
    ...Object.fromEntries(memberDocuments),
    'users/owner/blocks/blocked': { blockerId: 'owner', blockedId: 'blocked', createdAt },
    'users/follower/following/owner': { followerId: 'follower', followeeId: 'owner', createdAt },
  };
}

export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Runs `operation` as each role in turn and returns those that the rules allow, in the order of
 * `ALL_ROLES`. `documents` are written again after each allowed operation, which may change them.
 */
export async function listAllowedRoles(
  operation: (firestore: Firestore, role: TestRole) => Promise<unknown>,
  documents?: Record<string, DocumentData>,
): Promise<TestRole[]> {
  const allowedRoles: TestRole[] = [];
  if (documents) await seedDocuments(documents);
  for (const role of ALL_ROLES) {
    if (!(await isAllowed(operation(getFirestoreAs(role), role)))) continue;
    allowedRoles.push(role);
    if (documents) await seedDocuments(documents);
  }
  return allowedRoles;
}

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const projectId = `demo-rules-${process.env.JEST_WORKER_ID}`;
  const { firestore: port } = getPorts();
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port, rules: readRules() },
  });
  adminFirestore = lite.getFirestore(initializeApp({ projectId }, 'admin'));
  lite.connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, port, { mockUserToken: 'owner' });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(createBaseDocuments());
});

afterAll(() => environment.cleanup());
