import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** Some iOS releases reject a keychain value above about 2,048 bytes. */
const CHUNK_LENGTH = 1800;

/** A new value goes to the inactive slot, so an interrupted write leaves the old one readable. */
const SLOTS = ['a', 'b'] as const;

/** The secure store accepts only `[\w.-]` in a key, and Firebase's keys hold `:` and brackets. */
function getChunkKey(key: string, slot: string, index: number): string {
  const encodedKey = key.replace(/[^A-Za-z0-9-]/g, (symbol) => `_${symbol.charCodeAt(0)}_`);
  return `${encodedKey}.${slot}.${index}`;
}

/**
 * Stores each value as chunks in `secrets`, with its slot and chunk count in `manifests`.
 * The iOS keychain outlives the app and `manifests` does not, so a reinstalled app finds no
 * manifest, deletes the chunks and starts signed out.
 */
export function createChunkedStorage(
  secrets: ReactNativeAsyncStorage,
  manifests: ReactNativeAsyncStorage,
): ReactNativeAsyncStorage {
  async function readManifest(key: string): Promise<{ slot: string; chunkCount: number } | null> {
    return JSON.parse((await manifests.getItem(key)) ?? 'null');
  }

  async function clearSlot(key: string, slot: string): Promise<void> {
    for (let index = 0; await secrets.getItem(getChunkKey(key, slot, index)); index += 1) {
      await secrets.removeItem(getChunkKey(key, slot, index));
    }
  }

  async function removeItem(key: string): Promise<void> {
    await manifests.removeItem(key);
    await Promise.all(SLOTS.map((slot) => clearSlot(key, slot)));
  }

  async function getItem(key: string): Promise<string | null> {
    const manifest = await readManifest(key);
    if (!manifest) {
      await removeItem(key);
      return null;
    }
    const chunks = await Promise.all(
      Array.from({ length: manifest.chunkCount }, (_, index) =>
        secrets.getItem(getChunkKey(key, manifest.slot, index)),
      ),
    );
    // A backup restored on another phone holds the manifest but none of the chunks.
    return chunks.includes(null) ? null : decodeURIComponent(chunks.join(''));
  }

  async function setItem(key: string, value: string): Promise<void> {
    const isFirstSlotActive = (await readManifest(key))?.slot === SLOTS[0];
    const [slot, previousSlot] = isFirstSlotActive ? [SLOTS[1], SLOTS[0]] : SLOTS;
    // Percent-encoded text is ASCII: its length is its size in bytes.
    const chunks = encodeURIComponent(value).match(new RegExp(`.{1,${CHUNK_LENGTH}}`, 'g')) ?? [];
    for (const [index, chunk] of chunks.entries()) {
      await secrets.setItem(getChunkKey(key, slot, index), chunk);
    }
    await manifests.setItem(key, JSON.stringify({ slot, chunkCount: chunks.length }));
    await clearSlot(key, previousSlot);
  }

  return { getItem, setItem, removeItem };
}
