import { parseDocument } from '@onetwo/domain/common/document';
import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';
import { isPermissionDenied } from '../../lib/errors';
import { sendRequest } from './request';

const WITH_METADATA = { includeMetadataChanges: true };

/** Starts a listener and returns the function that stops it. */
export type Subscribe<T> = (
  onData: (data: T) => void,
  onError: (error: Error) => void,
) => () => void;

/** Returns null if the document is missing or malformed. */
export function parseSnapshot<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  return parseDocument(schema, snapshot.id, snapshot.data({ serverTimestamps: 'estimate' }));
}

/** Skips malformed documents, so that one never breaks its list. */
export function parseSnapshots<T>(snapshots: DocumentSnapshot[], schema: z.ZodType<T>): T[] {
  return snapshots.flatMap((snapshot) => parseSnapshot(snapshot, schema) ?? []);
}

/** Returns a new random id. It needs no network. */
export function createDocumentId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}

/**
 * Firestore merges this device's uncommitted writes even into a read "from the server". They can
 * still be refused or lost, so a fetch that meets one listens until the server has decided.
 */
function isCommitted({ metadata }: DocumentSnapshot | QuerySnapshot): boolean {
  return !metadata.fromCache && !metadata.hasPendingWrites;
}

export async function fetchSnapshot(reference: DocumentReference): Promise<DocumentSnapshot> {
  const snapshot = await sendRequest(() => getDocFromServer(reference));
  if (isCommitted(snapshot)) return snapshot;
  return fetchFirstValue((onData, onError) =>
    onSnapshot(reference, WITH_METADATA, (next) => isCommitted(next) && onData(next), onError),
  );
}

export async function fetchDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return parseSnapshot(await fetchSnapshot(reference), schema);
}

/** Resolves with null if the rules deny the read, as they do for a hidden or missing document. */
export function fetchReadableDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return fetchDocument(reference, schema).catch((error: unknown) => {
    if (isPermissionDenied(error)) return null;
    throw error;
  });
}

/** Reads from the server: offline, `getDocs` resolves empty, which would erase a cached list. */
export async function fetchSnapshots(query: Query): Promise<DocumentSnapshot[]> {
  const snapshot = await sendRequest(() => getDocsFromServer(query));
  if (isCommitted(snapshot)) return snapshot.docs;
  return fetchFirstValue((onData, onError) =>
    onSnapshot(query, WITH_METADATA, (next) => isCommitted(next) && onData(next.docs), onError),
  );
}

export async function fetchDocuments<T>(query: Query, schema: z.ZodType<T>): Promise<T[]> {
  return parseSnapshots(await fetchSnapshots(query), schema);
}

export async function countDocuments(query: Query): Promise<number> {
  return (await sendRequest(() => getCountFromServer(query))).data().count;
}

// Both listeners skip snapshots from the cache, which are empty when offline. They deliver this
// device's writes at once, and deliver again if the server refuses one.

export function watchDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Subscribe<T | null> {
  return (onData, onError) =>
    onSnapshot(
      reference,
      WITH_METADATA,
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(parseSnapshot(snapshot, schema));
      },
      onError,
    );
}

export function watchDocuments<T>(query: Query, schema: z.ZodType<T>): Subscribe<T[]> {
  return (onData, onError) =>
    onSnapshot(
      query,
      WITH_METADATA,
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(parseSnapshots(snapshot.docs, schema));
      },
      onError,
    );
}

/** Builds a listener only when it starts, so that the first frame does not load Firestore. */
export function deferSubscribe<T>(createSubscribe: () => Subscribe<T>): Subscribe<T> {
  return (onData, onError) => createSubscribe()(onData, onError);
}

/** The listener of an id that cannot name a document, such as one from a malformed link. */
export const watchMissingDocument: Subscribe<null> = (onData) => {
  onData(null);
  return () => undefined;
};

/** Resolves with the first value that `subscribe` delivers. */
export async function fetchFirstValue<T>(subscribe: Subscribe<T>): Promise<T> {
  let unsubscribe: (() => void) | undefined;
  try {
    return await sendRequest(
      () =>
        new Promise<T>((resolve, reject) => {
          unsubscribe = subscribe(resolve, reject);
        }),
    );
  } finally {
    unsubscribe?.();
  }
}
