import { randomUUID } from 'node:crypto';
import { createS3Bucket } from '@onetwo/backend/adapters/s3Bucket';
import { createSettings } from '../../release/exampleEnvironment';
import { startS3Server } from '../../release/s3Server';

const BYTE_LENGTH = 64;

let server: Awaited<ReturnType<typeof startS3Server>>;

beforeAll(async () => {
  server = await startS3Server();
});
afterAll(() => server.stop());

function signUpload(owner = randomUUID()) {
  const bucket = createS3Bucket(() => createSettings(server.variables));
  return bucket.signUpload(`${owner}/photo`, {
    contentType: 'image/jpeg',
    byteLength: BYTE_LENGTH,
  });
}

async function getUploadStatus(url: string, contentType = 'image/jpeg', byteLength = BYTE_LENGTH) {
  const headers = { 'Content-Type': contentType };
  return (await fetch(url, { method: 'PUT', headers, body: new Uint8Array(byteLength) })).status;
}

describe('a signed upload', () => {
  it('accepts the stated type and size', async () => {
    expect(await getUploadStatus(await signUpload())).toBe(200);
  });

  it('refuses another content type', async () => {
    expect(await getUploadStatus(await signUpload(), 'text/html')).toBe(403);
  });

  it('refuses another size', async () => {
    expect(await getUploadStatus(await signUpload(), 'image/jpeg', BYTE_LENGTH + 1)).toBe(403);
  });

  it("refuses another member's prefix", async () => {
    const owner = randomUUID();
    const url = await signUpload(owner);
    expect(await getUploadStatus(url.replace(owner, randomUUID()))).toBe(403);
  });

  it('has expired after six minutes', async () => {
    jest.useFakeTimers({ now: Date.now() - 6 * 60_000, advanceTimers: true });
    const url = await signUpload().finally(jest.useRealTimers);
    expect(await getUploadStatus(url)).toBe(403);
  });
});

describe('createS3Bucket', () => {
  it('fails with the status if the credentials are wrong', async () => {
    const settings = createSettings({ ...server.variables, S3_SECRET_ACCESS_KEY: 'wrong' });
    await expect(createS3Bucket(() => settings).listObjects('')).rejects.toThrow('status 403');
  });
});
