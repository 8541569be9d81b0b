import type { MediaBucket } from '@onetwo/backend/common/ports';

export function createFakeMediaBucket(serverUrl: string): MediaBucket {
  return {
    async deleteObjects(keys) {
      await Promise.all(keys.map((key) => fetch(`${serverUrl}/${key}`, { method: 'DELETE' })));
    },
    async listObjects(prefix) {
      const response = await fetch(`${serverUrl}/?prefix=${encodeURIComponent(prefix)}`);
      return (await response.json()) as { key: string; uploadedAt: number }[];
    },
  };
}
