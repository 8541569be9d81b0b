import type { PushSender } from '@onetwo/backend/common/ports';
import type { Firestore } from 'firebase-admin/firestore';

export const RECORDED_PUSHES_COLLECTION = 'recordedPushes';

/** Records each payload in the emulator's Firestore, where any process can read it. */
export function createRecordingPushSender(firestore: Firestore): PushSender {
  return {
    async send(userId, payload) {
      await firestore.collection(RECORDED_PUSHES_COLLECTION).add({ userId, ...payload });
    },
  };
}
