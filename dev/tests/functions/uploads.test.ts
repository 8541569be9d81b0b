import { DAILY_UPLOAD_LIMIT } from '@onetwo/backend/uploads/createUpload';
import { createUploadsFunctions } from '@onetwo/backend/uploads/functions';
import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { MAX_UPLOAD_BYTES, type SignedUpload } from '@onetwo/domain/media/upload';
import { context, createMember, getRefusalReason, writeDocuments } from '../support/functions';

const JPEG = { contentType: 'image/jpeg', byteLength: 1000 };

const { createUpload } = createUploadsFunctions(context, {
  signUpload: async (key) => `signed:${key}`,
}) as never as { createUpload: { run(request: object): Promise<SignedUpload> } };

function requestUpload(uid: string | null, data: object = JPEG) {
  return createUpload.run({ data, auth: uid ? { uid } : undefined });
}

function writeQuota(date: string, uploadCount: number) {
  return writeDocuments({ 'users/alice/private/uploadQuota': { date, uploadCount } });
}

beforeEach(() => createMember('alice'));

describe('uploads-createUpload', () => {
  it("signs a random key under the caller's prefix, whatever key is asked for", async () => {
    const { key, url } = await requestUpload('alice', { ...JPEG, key: 'bob/photo' });
    expect(key).toMatch(/^alice\/[0-9a-f]{32}$/);
    expect(url).toBe(`signed:${key}`);
  });

  it.each([
    ['a guest', null],
    ['a signed-in user without a profile', 'bob'],
  ])('refuses %s', async (_description, uid) => {
    expect(await getRefusalReason(requestUpload(uid))).toBe('common.errors.signInRequired');
  });

  it.each([
    { contentType: 'image/svg+xml' },
    { byteLength: MAX_UPLOAD_BYTES + 1 },
    { byteLength: 0 },
  ])('refuses %j', async (overrides) => {
    const request = requestUpload('alice', { ...JPEG, ...overrides });
    expect(await getRefusalReason(request)).toBe('common.errors.invalidInput');
  });

  it('refuses the first upload past the daily limit', async () => {
    await writeQuota(getSeoulDate(Date.now()), DAILY_UPLOAD_LIMIT - 1);
    await requestUpload('alice');
    expect(await getRefusalReason(requestUpload('alice'))).toBe('media.errors.dailyUploadLimit');
  });

  it('counts anew on a later day', async () => {
    await writeQuota('2020-01-01', DAILY_UPLOAD_LIMIT);
    expect(await getRefusalReason(requestUpload('alice'))).toBeNull();
  });
});
