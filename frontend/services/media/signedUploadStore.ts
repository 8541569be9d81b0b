import { AppError } from '@onetwo/domain/common/errors';
import type { SignedUpload, UploadRequest } from '@onetwo/domain/media/upload';
import type { FirebaseClients, MediaStore } from '../../lib/ports';
import { callFunction } from '../common/callFunction';

function isTemporaryFailure({ status }: Response): boolean {
  return status >= 500 || status === 408 || status === 429;
}

/** Uploads straight to the bucket, at an address that the server signs. Reads from `mediaUrl`. */
export function createSignedUploadStore(clients: FirebaseClients, mediaUrl: string): MediaStore {
  return {
    async put(bytes, contentType) {
      const upload: UploadRequest = { contentType, byteLength: bytes.byteLength };
      const { key, url } = await callFunction<SignedUpload>(
        clients,
        'uploads-createUpload',
        upload,
      );
      const request = { method: 'PUT', headers: { 'Content-Type': contentType }, body: bytes };
      const response = await fetch(url, request).catch(() => null);
      if (!response || isTemporaryFailure(response)) throw new AppError('common.errors.network');
      if (!response.ok) throw new Error(`Upload failed with HTTP status ${response.status}`);
      return key;
    },
    urlFor: (key) => `${mediaUrl}/${key}`,
  };
}
