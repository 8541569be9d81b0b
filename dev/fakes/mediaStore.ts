import { AppError } from '@onetwo/domain/common/errors';
import type { MediaStore } from '@onetwo/frontend/lib/ports';

function createRandomHex(): string {
  return Array.from({ length: 32 }, () => Math.floor(Math.random() * 16).toString(16)).join('');
}

/** A client of the in-memory media server. `getUid` names the uploader. */
export function createFakeMediaStore(
  serverUrl: string,
  getUid: () => string | undefined,
): MediaStore {
  return {
    async put(bytes, contentType) {
      const uid = getUid();
      if (uid === undefined) throw new AppError('common.errors.signInRequired');
      const key = `${uid}/${createRandomHex()}`;
      const response = await fetch(`${serverUrl}/${key}`, {
        method: 'PUT',
        headers: { 'Content-Type': contentType },
        body: bytes,
      }).catch(() => null);
      if (!response?.ok) throw new AppError('common.errors.network');
      return key;
    },
    urlFor: (key) => `${serverUrl}/${key}`,
  };
}
