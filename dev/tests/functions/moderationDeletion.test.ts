import type { CollectionReference } from 'firebase-admin/firestore';
import {
  createAccountDocuments,
  OWNER_NICKNAME,
  OWNER_PHOTO_KEYS,
} from '../support/accountDocuments';
import {
  callAs,
  context,
  createMember,
  firestore,
  readCollection,
  readDocument,
  runSchedule,
  writeAndDeliver,
  writeDocuments,
} from '../support/functions';
import { createReport, createTarget, getReportPath } from '../../seed/moderationDocuments';
import { listRulePaths, matchesRulePath } from '../support/rulePaths';

const HOUR_MS = 60 * 60_000;
const OTHER_PHOTO_KEY = `other/${'f'.repeat(32)}`;
/** Another member wrote `@nickname` here. Their text is theirs, so it stays. */
const OTHER_MEMBERS_TEXT = 'posts/ownPost/comments/otherComment';

const storedKeys = new Set<string>();
const revokeIdentity = jest.spyOn(context.providerClient, 'revokeIdentity');
const listObjects = jest.spyOn(context.mediaBucket, 'listObjects');
jest
  .spyOn(context.mediaBucket, 'deleteObjects')
  .mockImplementation(async (keys) => keys.forEach((key) => storedKeys.delete(key)));

/** Returns every document as a line of its path and data, also below missing parents. */
async function dumpCollections(collections: CollectionReference[]): Promise<string[]> {
  const references = (
    await Promise.all(collections.map((parent) => parent.listDocuments()))
  ).flat();
  const lines = await Promise.all(
    references.map(async (reference) => {
      const data = (await reference.get()).data();
      const childLines = await dumpCollections(await reference.listCollections());
      return data ? [`${reference.path} ${JSON.stringify(data)}`, ...childLines] : childLines;
    }),
  );
  return lines.flat();
}

/** Scans all of Firestore and the media store for the uid, the nickname and the provider's id. */
async function findTraces(): Promise<string[]> {
  const pattern = new RegExp(`owner(?!Id)|${OWNER_NICKNAME}|naver-subject`, 'i');
  const lines = [...(await dumpCollections(await firestore.listCollections())), ...storedKeys];
  return lines.filter((line) =>
    pattern.test(
      line.startsWith(OTHER_MEMBERS_TEXT) ? line.replace(`@${OWNER_NICKNAME}`, '') : line,
    ),
  );
}

function requestDeletion(deletesContent = false) {
  return callAs('owner', 'moderation-deleteAccount', { deletesContent });
}

function deliverDeletionJob() {
  return writeAndDeliver('accountDeletions/owner', {});
}

async function deleteAccount(deletesContent = false) {
  await requestDeletion(deletesContent);
  await deliverDeletionJob();
}

beforeEach(async () => {
  for (const key of [...OWNER_PHOTO_KEYS, OTHER_PHOTO_KEY]) storedKeys.add(key);
  listObjects.mockImplementation(async (prefix) =>
    [...storedKeys].filter((key) => key.startsWith(prefix)).map((key) => ({ key, uploadedAt: 0 })),
  );
  revokeIdentity.mockReset().mockResolvedValue();
  await context.auth.createUser({ uid: 'owner' });
  await createMember('other');
  await createMember('operator', { roles: ['member', 'operator'] });
  await writeDocuments(createAccountDocuments());
});

describe('account deletion', () => {
  it('starts from an account with data at every path of the rules', () => {
    const documentPaths = Object.keys(createAccountDocuments());
    const emptyPaths = listRulePaths().filter(
      (rulePath) => !documentPaths.some((path) => matchesRulePath(rulePath, path)),
    );
    expect(emptyPaths).toEqual([]);
  });

  it.each([false, true])(
    'leaves neither uid nor nickname anywhere (deletesContent %s)',
    async (deletesContent) => {
      expect((await findTraces()).length).toBeGreaterThan(40);
      await deleteAccount(deletesContent);
      expect(await findTraces()).toEqual([]);
    },
  );

  it('keeps the text of posts and comments without an author', async () => {
    await deleteAccount();
    expect(await readDocument('posts/ownPost')).toMatchObject({
      authorId: null,
      status: 'visible',
      title: "○○'s first bout",
      regionCode: null,
    });
    expect(await readDocument('posts/otherPost/comments/ownComment')).toMatchObject({
      authorId: null,
      body: '○○ agrees',
    });
  });

  it('deletes posts and comments when asked to', async () => {
    await deleteAccount(true);
    const tombstone = { status: 'deleted', body: '' };
    expect(await readDocument('posts/ownPost')).toMatchObject(tombstone);
    expect(await readDocument('posts/otherPost/comments/ownComment')).toMatchObject(tombstone);
  });

  it("keeps other members' data", async () => {
    await deleteAccount(true);
    expect(await readDocument(OTHER_MEMBERS_TEXT)).toMatchObject({
      authorId: 'other',
      status: 'visible',
    });
    expect(await readDocument('trainingEntries/otherEntry')).toBeDefined();
    expect(await readDocument('tournaments/cup/bouts/first')).toMatchObject({
      blueUserId: 'other',
    });
    expect([...storedKeys]).toEqual([OTHER_PHOTO_KEY]);
  });

  it('deletes the Auth record', async () => {
    await deleteAccount();
    await expect(context.auth.getUser('owner')).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('revokes the sign-in at the provider', async () => {
    await deleteAccount();
    expect(revokeIdentity.mock.calls).toEqual([
      [{ provider: 'naver', subject: 'naver-subject', refreshToken: 'refresh-token' }],
    ]);
  });

  it('ends the membership and frees the nickname before any trigger runs', async () => {
    await requestDeletion();
    expect(await readDocument('users/owner')).toBeUndefined();
    expect(await readDocument(`nicknames/${OWNER_NICKNAME.toLowerCase()}`)).toBeUndefined();
  });

  it('is not changed by a repeated request', async () => {
    await requestDeletion();
    await deleteAccount();
    expect(await findTraces()).toEqual([]);
  });

  it('finishes by itself after it was interrupted halfway', async () => {
    const recursiveDelete = jest.spyOn(firestore, 'recursiveDelete');
    recursiveDelete.mockRejectedValueOnce(new Error('Instance terminated'));
    await expect(deleteAccount()).rejects.toThrow('Instance terminated');
    recursiveDelete.mockRestore();
    // A trigger deletes the summary of a conversation whose member is gone.
    await firestore.doc('conversations/other_owner').delete();
    await firestore.doc('conversations/other_owner/messages/sent').delete();

    await runSchedule('moderation-resumeDeletions', Date.now() + HOUR_MS);
    expect(await findTraces()).toEqual([]);
  });

  it('deletes everything but its job while the provider is down, and revokes later', async () => {
    revokeIdentity.mockRejectedValueOnce(new Error('Provider unavailable'));
    await expect(deleteAccount()).rejects.toThrow('Provider unavailable');
    expect(await findTraces()).toEqual([expect.stringMatching(/^accountDeletions\/owner /)]);

    await runSchedule('moderation-resumeDeletions', Date.now() + HOUR_MS);
    expect(revokeIdentity).toHaveBeenCalledTimes(2);
    expect(await findTraces()).toEqual([]);
  });

  it("keeps the member's open report for review, without its reporter", async () => {
    await deleteAccount();
    const reports = await readCollection('reports');
    expect(reports).toMatchObject([{ reporterId: null, targetId: 'otherPost', status: 'open' }]);
    expect(await readDocument(`reports/${reports[0]!.id}/evidence/content`)).toBeDefined();
  });

  it('keeps an open report about the member, with its photo, until it is resolved', async () => {
    const target = createTarget('message', 'sent', 'owner', 'other_owner');
    const evidencePath = `${getReportPath('other', target)}/evidence/content`;
    await writeAndDeliver(
      getReportPath('other', target),
      createReport('other', target, { createdAt: new Date(0) }),
    );
    await deleteAccount();
    const evidence = (await readDocument(evidencePath))!;
    expect([...storedKeys]).toEqual(expect.arrayContaining([evidence.photoKeys[0]]));

    await callAs('operator', 'moderation-applyAction', {
      actionId: 'action',
      type: 'remove',
      target,
    });
    // Delivers the deletion of the copy, which the callable made without an event.
    await writeDocuments({ [evidencePath]: evidence });
    await writeAndDeliver(evidencePath, null);
    expect(await findTraces()).toEqual([]);
  });
});
