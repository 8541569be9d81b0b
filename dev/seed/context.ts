import type { BackendContext } from '@onetwo/backend/common/context';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import type { IllustrationName } from './illustrations';

export interface SeedContext extends BackendContext {
  now: number;
  /** Queues a write. `merge` adds fields to a document that another area seeds. */
  setDocument(path: string, data: DocumentData, options?: { merge: boolean }): void;
  /** Uploads a drawn picture under `uid` and returns its key. */
  uploadIllustration(uid: string, name: IllustrationName): Promise<string>;
}

/** Returns the timestamp `ageMs` before the time of seeding; a negative age is in the future. */
export function getTimestampBefore({ now }: SeedContext, ageMs: number): Timestamp {
  return Timestamp.fromMillis(now - ageMs);
}
