import { isReservedNickname, normalizeNickname } from '@onetwo/domain/account/nickname';
import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { AppError } from '@onetwo/domain/common/errors';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';

function getReservationReference(context: BackendContext, nickname: string): DocumentReference {
  return context.firestore.doc(`nicknames/${normalizeNickname(nickname)}`);
}

function isAvailableTo(uid: string, reservation: DocumentSnapshot): boolean {
  if (reservation.exists) return reservation.get('userId') === uid;
  return !isReservedNickname(reservation.id);
}

/** Reads, then writes, so it must follow every other read of `transaction`. */
export async function reserveNickname(
  context: BackendContext,
  transaction: Transaction,
  uid: string,
  nickname: string,
): Promise<void> {
  const reservation = await transaction.get(getReservationReference(context, nickname));
  if (!isAvailableTo(uid, reservation)) throw new AppError('account.errors.nicknameTaken');
  transaction.set(reservation.ref, { userId: uid });
}

export async function checkNickname(
  context: BackendContext,
  { nickname }: { nickname: string },
  uid: string,
): Promise<{ isAvailable: boolean }> {
  const reservation = await getReservationReference(context, nickname).get();
  return { isAvailable: isAvailableTo(uid, reservation) };
}

export async function changeNickname(
  context: BackendContext,
  { nickname }: { nickname: string },
  { id: uid }: Profile,
): Promise<void> {
  const profileReference = context.firestore.doc(`users/${uid}`);
  const normalizedNickname = normalizeNickname(nickname);
  await context.firestore.runTransaction(async (transaction) => {
    const profile = parseSnapshot(await transaction.get(profileReference), profileSchema);
    if (!profile) throw new AppError('common.errors.signInRequired');
    await reserveNickname(context, transaction, uid, nickname);
    if (profile.normalizedNickname !== normalizedNickname) {
      transaction.delete(getReservationReference(context, profile.nickname));
    }
    transaction.update(profileReference, { nickname, normalizedNickname });
  });
}
