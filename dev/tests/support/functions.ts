import type { BackendContext } from '@onetwo/backend/common/context';
import { createFunctions } from '@onetwo/backend/createFunctions';
import type { DocumentData } from 'firebase-admin/firestore';
import { clearAuth, clearFirestore } from '../../environment/emulatorApi';
import { RECORDED_PUSHES_COLLECTION } from '../../fakes/pushSender';
import { createEmulatorContext } from '../../functions/context';
import { createMemberDocuments, type MemberOptions } from '../../seed/memberDocuments';
import './closeFetchConnections';

// The emulator runs no trigger in this project, so a test decides what is delivered, and when.
const projectId = `demo-functions-${process.env.JEST_WORKER_ID}`;

export const context: BackendContext = createEmulatorContext(projectId);
export const { firestore } = context;

interface RunnableFunction {
  run(event: object): Promise<unknown>;
  __endpoint: {
    callableTrigger?: object;
    eventTrigger?: { eventFilterPathPatterns?: { document?: string } };
  };
}

/** Every Function, by its deployed name. */
export const functions: Record<string, RunnableFunction> = Object.fromEntries(
  Object.entries(createFunctions(context)).flatMap(([area, group]) =>
    Object.entries(group).map(([name, definition]) => [`${area}-${name}`, definition]),
  ),
) as never;

/** Calls a callable as `uid`, or as a guest. A refusal rejects with `{ details: { reason } }`. */
export function callAs<Output = unknown>(uid: string | null, name: string, data: object = {}) {
  return functions[name]!.run({ data, auth: uid ? { uid } : undefined }) as Promise<Output>;
}

/** Resolves with the reason for which `call` is refused, or null if it succeeds. */
export function getRefusalReason(call: Promise<unknown>): Promise<string | null> {
  return call.then(
    () => null,
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

export function runSchedule(name: string, now = Date.now()) {
  return functions[name]!.run({ scheduleTime: new Date(now).toISOString() });
}

function matchPath(pattern: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

/**
 * Merges `data` into the document, or deletes it for null. Returns a function that delivers that
 * write to every trigger on its path; call it late or twice to test the order of delivery.
 */
export async function writeWithoutDelivery(path: string, data: DocumentData | null) {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await (data === null ? reference.delete() : reference.set(data, { merge: true }));
  const after = await reference.get();

  return async function deliverEvent() {
    for (const { run, __endpoint } of Object.values(functions)) {
      const pattern = __endpoint.eventTrigger?.eventFilterPathPatterns?.document;
      const params = pattern && matchPath(pattern, path);
      if (params) await run({ params, data: { before, after } });
    }
  };
}

/** Writes as `writeWithoutDelivery` does, and delivers the event twice, as production may. */
export async function writeAndDeliver(path: string, data: DocumentData | null) {
  const deliverEvent = await writeWithoutDelivery(path, data);
  await deliverEvent();
  await deliverEvent();
}

/** Writes documents by path and delivers no event. */
export async function writeDocuments(documents: Record<string, DocumentData>) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) {
    batch.set(firestore.doc(path), data, { merge: true });
  }
  await batch.commit();
}

/** Creates a member whose nickname is `uid`, unless `options` names one. */
export function createMember(uid: string, options?: MemberOptions) {
  return writeDocuments(createMemberDocuments(uid, options));
}

export async function readDocument(path: string) {
  return (await firestore.doc(path).get()).data();
}

export async function readCollection(path: string): Promise<DocumentData[]> {
  const { docs } = await firestore.collection(path).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

export function readPushes() {
  return readCollection(RECORDED_PUSHES_COLLECTION);
}

beforeEach(() => Promise.all([clearFirestore(projectId), clearAuth(projectId)]));

afterAll(() => firestore.terminate());

export async function listNotificationTypes(uid: string) {
  return (await readCollection(`users/${uid}/notifications`)).map(({ type }) => type).sort();
}
