import { normalizeNickname, nicknameSchema } from '@onetwo/domain/account/nickname';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

/** Returns the uid of the member who holds `nickname`. */
export async function requireUserIdByNickname(
  firestore: Firestore,
  nickname: string,
): Promise<string> {
  const reservation = nicknameSchema.safeParse(nickname).success
    ? await firestore.doc(`nicknames/${normalizeNickname(nickname)}`).get()
    : null;
  if (!reservation?.exists) throw new Error(`No member has the nickname "${nickname}"`);
  return reservation.get('userId');
}

/** No callable does this: only someone with the project's credentials can make an operator. */
export async function setOperatorRole(
  firestore: Firestore,
  uid: string,
  isOperator: boolean,
): Promise<void> {
  await firestore.doc(`users/${uid}`).update({
    roles: isOperator ? FieldValue.arrayUnion('operator') : FieldValue.arrayRemove('operator'),
  });
}
