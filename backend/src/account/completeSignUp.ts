import { isDeepStrictEqual } from 'node:util';
import { getAgeStatus, isPossiblyMinor } from '@onetwo/domain/account/age';
import { normalizeNickname } from '@onetwo/domain/account/nickname';
import { DEFAULT_SETTINGS } from '@onetwo/domain/account/settings';
import type { SignUpInput } from '@onetwo/domain/account/signUp';
import { AppError } from '@onetwo/domain/common/errors';
import { POLICY_EFFECTIVE_DATE } from '@onetwo/domain/moderation/policies/policy';
import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { createPendingMembership } from '../gyms/createPendingMembership';
import { getApplicationReference } from '../gyms/references';
import { requireGym } from '../gyms/requireGym';
import { cancelSignUp } from './cancelSignUp';
import { fetchAuthUser, findIdentity, getIdentityReference, type Identity } from './identities';
import { reserveNickname } from './nicknames';

async function requireMinimumAge(
  context: BackendContext,
  { birthYear, isAgeConfirmed }: SignUpInput,
  uid: string,
): Promise<void> {
  const status = getAgeStatus(birthYear, Date.now());
  if (status === 'invalid') throw new AppError('account.errors.invalidBirthYear');
  if (status === 'needsConfirmation' && !isAgeConfirmed) {
    throw new AppError('account.errors.ageConfirmationRequired');
  }
  if (status === 'underage') {
    await cancelSignUp(context, uid);
    throw new AppError('account.errors.underage');
  }
}

async function requireIdentity(context: BackendContext, uid: string): Promise<Identity> {
  const user = await fetchAuthUser(context, uid);
  const deletion = await context.firestore.doc(`accountDeletions/${uid}`).get();
  const identity = user && !deletion.exists ? await findIdentity(context, user) : null;
  if (identity === null) throw new AppError('account.errors.signInFailed');
  return identity;
}

/** Returns whether the member `profile` signed up with what `input` holds. */
async function isSameSignUp(
  transaction: Transaction,
  profile: DocumentSnapshot,
  { nickname, birthYear, gymId, realName }: SignUpInput,
): Promise<boolean> {
  const account = await transaction.get(profile.ref.collection('private').doc('account'));
  const memberships = profile.ref.firestore
    .collectionGroup('memberships')
    .where('userId', '==', profile.id);
  const [membership] = (await transaction.get(memberships)).docs;
  const application =
    membership && (await transaction.get(getApplicationReference(membership.ref)));
  const storedValues = {
    nickname: profile.get('nickname'),
    birthYear: account.get('birthYear'),
    gymId: membership?.get('gymId') ?? null,
    realName: application?.get('realName') ?? '',
  };
  return isDeepStrictEqual(storedValues, {
    nickname,
    birthYear,
    gymId,
    realName: gymId === null ? '' : realName,
  });
}

/** Creates the member in one transaction. A repeat changes nothing, and is refused if it was edited. */
export async function completeSignUp(
  context: BackendContext,
  input: SignUpInput,
  uid: string,
): Promise<void> {
  const { nickname, birthYear, gymId, realName, settings } = input;
  await requireMinimumAge(context, input, uid);
  const identity = await requireIdentity(context, uid);
  if (gymId !== null) await requireGym(context, gymId);

  const profileReference = context.firestore.doc(`users/${uid}`);
  const privateDocuments = profileReference.collection('private');
  await context.firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(profileReference);
    if (profile.exists) {
      if (await isSameSignUp(transaction, profile, input)) return;
      throw new AppError('account.errors.alreadySignedUp');
    }
    await reserveNickname(context, transaction, uid, nickname);
    transaction.create(profileReference, {
      nickname,
      normalizedNickname: normalizeNickname(nickname),
      bio: '',
      avatarKey: null,
      roles: ['member'],
      gymIds: [],
      coachedGymIds: [],
      followerCount: 0,
      followingCount: 0,
      suspended: false,
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.set(privateDocuments.doc('account'), {
      provider: identity.provider,
      birthYear,
      termsAcceptedAt: FieldValue.serverTimestamp(),
      termsVersion: POLICY_EFFECTIVE_DATE,
    });
    transaction.set(privateDocuments.doc('settings'), {
      ...DEFAULT_SETTINGS,
      ...settings,
      messagePolicy: isPossiblyMinor(birthYear, Date.now()) ? 'restricted' : 'everyone',
    });
    transaction.update(getIdentityReference(context, identity), {
      userId: uid,
      signUpStartedAt: FieldValue.delete(),
    });
    if (gymId !== null) {
      createPendingMembership(context, transaction, { gymId, userId: uid }, realName);
    }
  });
}
