import type { AccountExport } from '@onetwo/domain/moderation/dataExport';
import { Timestamp, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { createAccountQueries } from './accountQueries';

/** Bookkeeping that says nothing about the member. */
const OMITTED_COLLECTIONS = ['rateLimits', 'pushReceipts'];

/** The subcollection that is exported with each document of a collection, if it has one. */
const SUBCOLLECTIONS: Record<string, string | undefined> = {
  posts: 'attachments',
  conversations: 'messages',
  memberships: 'private',
};

function formatTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) return value.toDate().toISOString();
  if (Array.isArray(value)) return value.map(formatTimestamps);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, formatTimestamps(field)]),
  );
}

async function readWithSubcollections(query: Query): Promise<DocumentSnapshot[]> {
  const { docs } = await query.get();
  const children = await Promise.all(
    docs.map(async (snapshot) => {
      const subcollectionId = SUBCOLLECTIONS[snapshot.ref.parent.id];
      if (!subcollectionId || snapshot.get('hasVideo') === false) return [];
      return (await snapshot.ref.collection(subcollectionId).get()).docs;
    }),
  );
  return [...docs, ...children.flat()];
}

/** Returns every document that the member wrote or received, by path. */
export async function exportAccount(
  { firestore }: BackendContext,
  _input: unknown,
  uid: string,
): Promise<AccountExport> {
  const profileReference = firestore.doc(`users/${uid}`);
  const ownCollections = await profileReference.listCollections();
  const queries = [
    ...ownCollections.filter(({ id }) => !OMITTED_COLLECTIONS.includes(id)),
    ...Object.values(createAccountQueries(firestore, uid)),
  ];
  const snapshots = [
    await profileReference.get(),
    ...(await Promise.all(queries.map(readWithSubcollections))).flat(),
  ];
  return {
    documents: Object.fromEntries(
      snapshots
        .filter((snapshot) => snapshot.exists && snapshot.get('deleted') !== true)
        .map((snapshot) => [snapshot.ref.path, formatTimestamps(snapshot.data())]),
    ),
  };
}
