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
} from 'firebase/firestore';
import type * as z from 'zod';
import { isPermissionDenied } from '../../lib/errors';
import { sendRequest } from './request';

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

export async function fetchDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return parseSnapshot(await sendRequest(() => getDocFromServer(reference)), schema);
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
  return (await sendRequest(() => getDocsFromServer(query))).docs;
}

export async function fetchDocuments<T>(query: Query, schema: z.ZodType<T>): Promise<T[]> {
  return parseSnapshots(await fetchSnapshots(query), schema);
}

export async function countDocuments(query: Query): Promise<number> {
  return (await sendRequest(() => getCountFromServer(query))).data().count;
}

// Both listeners skip snapshots that the server has not confirmed, which are empty when offline.

export function watchDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Subscribe<T | null> {
  return (onData, onError) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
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
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onData(parseSnapshots(snapshot.docs, schema));
      },
      onError,
    );
}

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
