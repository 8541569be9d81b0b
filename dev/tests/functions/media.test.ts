import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { context, functions, runSchedule, firestore, writeDocuments } from '../support/functions';

const UPLOADED_AT = Date.UTC(2027, 0, 1);

// The sweep lists the whole bucket, so these tests do not share the media server's.
const storedKeys = new Set<string>();
context.mediaBucket = {
  deleteObjects: async (keys) => keys.forEach((key) => storedKeys.delete(key)),
  listObjects: async () => [...storedKeys].map((key) => ({ key, uploadedAt: UPLOADED_AT })),
};

function uploadPhoto(): string {
  const key = `alice/${randomBytes(16).toString('hex')}`;
  storedKeys.add(key);
  return key;
}

/** Replaces the document, or deletes it for null, and runs only the media trigger of `owner`. */
async function replaceDocument(owner: string, path: string, data: object | null) {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await (data === null ? reference.delete() : reference.set(data));
  const after = await reference.get();
  await functions[`media-on${owner}Written`]!.run({ params: {}, data: { before, after } });
}

function runSweep(ageInDays: number) {
  return runSchedule('media-sweepUnusedUploads', addDays(UPLOADED_AT, ageInDays).getTime());
}

const FIELDS = [
  ['Profile', 'users/alice', 'avatarKey'],
  ['AlbumItem', 'users/alice/albumItems/1', 'photoKey'],
  ['AlbumItem', 'users/alice/albumItems/1', 'thumbnailKey'],
  ['Post', 'posts/1', 'photoKeys'],
  ['Post', 'posts/1', 'thumbnailKey'],
  ['TrainingEntry', 'trainingEntries/1', 'photoKeys'],
  ['Message', 'conversations/alice_bob/messages/1', 'photoKey'],
  ['CoachApplication', 'coachApplications/1', 'proofPhotoKey'],
  ['Evidence', 'reports/1/evidence/content', 'photoKeys'],
] as const;

beforeEach(() => storedKeys.clear());

describe.each(FIELDS)('a photo of a %s (%s) in %s', (owner, path, field) => {
  beforeEach(() => {
    const key = uploadPhoto();
    return writeDocuments({ [path]: { [field]: field === 'photoKeys' ? [key] : key } });
  });

  it('is deleted with the document', async () => {
    await replaceDocument(owner, path, null);
    expect(storedKeys.size).toBe(0);
  });

  it('survives the sweep', async () => {
    await runSweep(31);
    expect(storedKeys.size).toBe(1);
  });
});

describe('media deletion', () => {
  it('deletes only the photo that an edit removes', async () => {
    const [remainingKey, removedKey] = [uploadPhoto(), uploadPhoto()];
    await writeDocuments({ 'posts/1': { photoKeys: [remainingKey, removedKey] } });
    await replaceDocument('Post', 'posts/1', { photoKeys: [remainingKey] });
    expect([...storedKeys]).toEqual([remainingKey]);
  });

  it("keeps a deleted post's photo until its report is resolved", async () => {
    const content = { photoKeys: [uploadPhoto()] };
    await writeDocuments({ 'posts/1': content, 'reports/1/evidence/content': content });
    await replaceDocument('Post', 'posts/1', null);
    expect(storedKeys.size).toBe(1);
    await replaceDocument('Evidence', 'reports/1/evidence/content', null);
    expect(storedKeys.size).toBe(0);
  });

  it('does not delete a photo in use because another document listed and dropped it', async () => {
    const content = { photoKeys: [uploadPhoto()] };
    await writeDocuments({ 'posts/1': content, 'trainingEntries/1': content });
    await replaceDocument('TrainingEntry', 'trainingEntries/1', null);
    expect(storedKeys.size).toBe(1);
  });
});

describe('the sweep', () => {
  it('deletes unused uploads, more than one query can name', async () => {
    Array.from({ length: 65 }, uploadPhoto);
    await runSweep(31);
    expect(storedKeys.size).toBe(0);
  });

  it('keeps an upload that a draft may still use', async () => {
    uploadPhoto();
    await runSweep(29);
    expect(storedKeys.size).toBe(1);
  });

  it("keeps an object that is not the app's", async () => {
    storedKeys.add('backups/export.json');
    await runSweep(31);
    expect(storedKeys.size).toBe(1);
  });
});
