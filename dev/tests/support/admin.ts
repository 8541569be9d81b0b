import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  writeBatch,
  type DocumentData,
} from 'firebase/firestore/lite';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../environment/ports';
import { createMemberDocuments, type MemberOptions } from '../../seed/memberDocuments';

/**
 * A client of the app's project that bypasses the rules. Its writes run the triggers. It is the
 * Lite build, which has no cache, so every read is the server's current state.
 */
const adminFirestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'admin'));
connectFirestoreEmulator(adminFirestore, LOOPBACK_HOST, getPorts().firestore, {
  mockUserToken: 'owner',
});

/** Merges data into documents by path. Give instants as `Date`. */
export async function writeDocuments(documents: Record<string, DocumentData>) {
  const batch = writeBatch(adminFirestore);
  for (const [path, data] of Object.entries(documents)) {
    batch.set(doc(adminFirestore, path), data, { merge: true });
  }
  await batch.commit();
}

export function deleteDocument(path: string) {
  return deleteDoc(doc(adminFirestore, path));
}

/** Creates a member who reads English, and whose nickname is `uid` unless `options` names one. */
export function createMember(uid: string, options?: MemberOptions) {
  const settings = { locale: 'en' as const, ...options?.settings };
  return writeDocuments(createMemberDocuments(uid, { ...options, settings }));
}

export async function readDocument(path: string) {
  return (await getDoc(doc(adminFirestore, path))).data();
}

export async function readCollection(path: string): Promise<DocumentData[]> {
  const { docs } = await getDocs(collection(adminFirestore, path));
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}
