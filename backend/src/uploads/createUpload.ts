import { randomBytes } from 'node:crypto';
import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { AppError } from '@onetwo/domain/common/errors';
import type { SignedUpload, UploadRequest } from '@onetwo/domain/media/upload';
import type { Firestore } from 'firebase-admin/firestore';
import type { UploadSigner } from '../common/ports';

/** Bounds what one account can add to the bucket in a day. */
export const DAILY_UPLOAD_LIMIT = 300;

/** A suspended member may upload, because the private training log holds photos. */
async function consumeUploadQuota(firestore: Firestore, uid: string): Promise<void> {
  const date = getSeoulDate(Date.now());
  const quotaReference = firestore.doc(`users/${uid}/private/uploadQuota`);
  if (!(await firestore.doc(`users/${uid}`).get()).exists) {
    throw new AppError('common.errors.signInRequired');
  }
  await firestore.runTransaction(async (transaction) => {
    const quota = await transaction.get(quotaReference);
    const uploadCount: number = quota.get('date') === date ? quota.get('uploadCount') : 0;
    if (uploadCount >= DAILY_UPLOAD_LIMIT) throw new AppError('media.errors.dailyUploadLimit');
    transaction.set(quotaReference, { date, uploadCount: uploadCount + 1 });
  });
}

/** The server chooses the key, so a member can neither leave their prefix nor replace a photo. */
export async function createUpload(
  firestore: Firestore,
  uploadSigner: UploadSigner,
  uid: string,
  upload: UploadRequest,
): Promise<SignedUpload> {
  await consumeUploadQuota(firestore, uid);
  const key = `${uid}/${randomBytes(16).toString('hex')}`;
  return { key, url: await uploadSigner.signUpload(key, upload) };
}
