import { createChunkedStorage } from './chunkedStorage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = JSON.stringify({ token: 'x'.repeat(5000), name: '복서🥊'.repeat(300) });

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

async function createStorageWithSession() {
  const secrets = createMemoryStorage();
  const manifests = createMemoryStorage();
  const storage = createChunkedStorage(secrets, manifests);
  await storage.setItem(FIREBASE_KEY, LONG_VALUE);
  return { storage, secrets, manifests };
}

describe('createChunkedStorage', () => {
  it('returns a long value unchanged after a restart', async () => {
    const { secrets, manifests } = await createStorageWithSession();
    expect(await createChunkedStorage(secrets, manifests).getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
  });

  it('writes only keys and sizes that the secure store accepts', async () => {
    const { secrets } = await createStorageWithSession();
    expect(secrets.values.size).toBeGreaterThan(1);
    for (const [key, value] of secrets.values) {
      expect(key).toMatch(/^[\w.-]+$/);
      expect(Buffer.byteLength(value)).toBeLessThan(2048);
    }
  });

  it('leaves no chunk of a replaced value', async () => {
    const { storage, secrets } = await createStorageWithSession();
    await storage.setItem(FIREBASE_KEY, 'short');
    expect([...secrets.values.values()]).toEqual(['short']);
  });

  it('keeps the previous value if a write is interrupted', async () => {
    const { storage, secrets } = await createStorageWithSession();
    const { setItem } = secrets;
    jest
      .spyOn(secrets, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('Keychain unavailable'));
    await expect(storage.setItem(FIREBASE_KEY, 'y'.repeat(5000))).rejects.toThrow('Keychain');
    expect(await storage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
  });

  it('deletes every chunk of a removed value', async () => {
    const { storage, secrets } = await createStorageWithSession();
    await storage.removeItem(FIREBASE_KEY);
    expect(secrets.values.size).toBe(0);
  });

  it('deletes the session that the keychain kept from an earlier installation', async () => {
    const { storage, secrets, manifests } = await createStorageWithSession();
    manifests.values.clear();
    expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
    expect(secrets.values.size).toBe(0);
  });

  it('returns null on a phone restored from a backup without the chunks', async () => {
    const { storage, secrets } = await createStorageWithSession();
    secrets.values.clear();
    expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
  });
});
