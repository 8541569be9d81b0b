import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { createAccountDocuments } from '../support/accountDocuments';
import { listRulePaths, matchesRulePath } from '../support/rulePaths';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  seedDocuments,
  type TestRole,
} from '../support/rules';
import { GROUP_MATRIX, MATRIX, SERVER_ROWS, type MatrixRow } from './roleMatrix';

const documents: Record<string, object> = {
  ...createAccountDocuments(),
  'accountDeletions/owner': { deletesContent: false },
};

/** Tries the expected writers last, so that every other role meets the same state as they do. */
async function listWriters({ path, write = [], changes, rateLimit }: MatrixRow) {
  const writers: TestRole[] = [];
  for (const role of [...ALL_ROLES.filter((other) => !write.includes(other)), ...write]) {
    const firestore = getFirestoreAs(role);
    const batch = writeBatch(firestore).set(doc(firestore, path), {
      ...documents[path],
      ...changes,
    });
    if (rateLimit) {
      const reference = doc(firestore, `users/${role}/rateLimits/${rateLimit}`);
      batch.set(reference, { writtenAt: serverTimestamp() });
    }
    if (await isAllowed(batch.commit())) writers.push(role);
  }
  return writers;
}

it('has a row for every path in the rules, and no other row', () => {
  expect(Object.keys({ ...MATRIX, ...GROUP_MATRIX }).sort()).toEqual(listRulePaths());
});

it('tests each path with a document at that path', () => {
  const mismatchedRows = Object.entries(MATRIX).filter(
    ([rulePath, { path }]) => !matchesRulePath(rulePath, path) || !documents[path],
  );
  expect(mismatchedRows).toEqual([]);
});

it.each([...Object.values(MATRIX), ...SERVER_ROWS])(
  'allows only the listed roles on $path',
  async (row) => {
    const { [row.path]: document, ...otherDocuments } = documents;
    await seedDocuments(row.isCreation ? otherDocuments : documents);
    const collectionPath = row.path.slice(0, row.path.lastIndexOf('/'));
    const rowDocuments = { [row.path]: document! };

    const write = await listWriters(row);
    await seedDocuments(rowDocuments);
    const allowedRoles = {
      write,
      get: await listAllowedRoles((firestore) => getDoc(doc(firestore, row.path))),
      list: await listAllowedRoles((firestore) => getDocs(collection(firestore, collectionPath))),
      delete: await listAllowedRoles(
        (firestore) => deleteDoc(doc(firestore, row.path)),
        rowDocuments,
      ),
    };

    expect(allowedRoles).toEqual({
      write: row.write ?? [],
      get: row.get ?? [],
      list: row.list ?? [],
      delete: row.delete ?? [],
    });
  },
);

it.each(Object.values(GROUP_MATRIX))(
  'allows only the listed roles on the group $group',
  async ({ group, field, list }) => {
    const allowedRoles = await listAllowedRoles((firestore) =>
      getDocs(query(collectionGroup(firestore, group), where(field, '==', 'owner'))),
    );
    expect(allowedRoles).toEqual(list);
  },
);
