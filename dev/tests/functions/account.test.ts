import { getIdentityPath } from '@onetwo/backend/account/identities';
import type { Provider, SignInToken } from '@onetwo/domain/account/provider';
import type { SignUpInput } from '@onetwo/domain/account/signUp';
import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { createFakeGrant } from '../../fakes/providerGrant';
import {
  callAs,
  context,
  createMember,
  getRefusalReason,
  readCollection,
  readDocument,
  runSchedule,
  writeDocuments,
} from '../support/functions';
import { buildGym } from '../support/gymsDocuments';

const CURRENT_YEAR = Number(getSeoulDate(Date.now()).slice(0, 4));

function exchangeGrant(provider: Provider, subject: string) {
  const grant = createFakeGrant(provider, subject);
  return callAs<SignInToken>(null, 'account-exchangeAuthorizationGrant', grant);
}

function readIdentity(provider: Provider, subject: string) {
  return readDocument(getIdentityPath({ provider, subject }));
}

/** Leaves a user as the first sign-in with Kakao does, and returns the uid. */
async function signInNewUser(subject = 'subject'): Promise<string> {
  await exchangeGrant('kakao', subject);
  const { userId } = (await readIdentity('kakao', subject))!;
  await context.auth.createUser({ uid: userId });
  return userId;
}

/** Resolves with the reason of the refusal, or null. */
function signUp(uid: string, overrides: Partial<SignUpInput> = {}) {
  const input: SignUpInput = {
    nickname: 'Southpaw',
    birthYear: 1995,
    isAgeConfirmed: false,
    hasAcceptedTerms: true,
    gymId: null,
    realName: '',
    settings: { locale: 'en', theme: 'dark', textScale: 'large', regionCode: '11680' },
    ...overrides,
  };
  return getRefusalReason(callAs(uid, 'account-completeSignUp', input));
}

async function readStoredUserData() {
  const { users } = await context.auth.listUsers();
  const collections = await Promise.all(
    ['users', 'nicknames', 'providerIdentities'].map(readCollection),
  );
  return [...users, ...collections.flat()];
}

afterEach(() => jest.restoreAllMocks());

describe('exchangeAuthorizationGrant', () => {
  it.each([
    ['kakao', 'customToken'],
    ['naver', 'customToken'],
    ['google', 'idToken'],
    ['apple', 'idToken'],
  ] as const)('answers a %s grant with a %s', async (provider, expectedKind) => {
    expect((await exchangeGrant(provider, 'subject')).kind).toBe(expectedKind);
  });

  it('keeps the uid of a returning user', async () => {
    const uid = await signInNewUser('base64/subject+=');
    await exchangeGrant('kakao', 'base64/subject+=');
    expect(await readCollection('providerIdentities')).toMatchObject([{ userId: uid }]);
  });

  it('separates equal subjects of different providers', async () => {
    const kakaoUid = await signInNewUser('1234');
    await exchangeGrant('naver', '1234');
    expect((await readIdentity('naver', '1234'))!.userId).not.toBe(kakaoUid);
  });

  it('keeps a refresh token that a later sign-in does not repeat', async () => {
    const identity = { provider: 'google', subject: 'subject', refreshToken: 'first' } as const;
    await writeDocuments({ [getIdentityPath(identity)]: { ...identity, userId: 'member' } });
    await exchangeGrant('google', 'subject');
    expect(await readIdentity('google', 'subject')).toEqual({ ...identity, userId: 'member' });
  });
});

describe('completeSignUp', () => {
  it('creates a member with no other role', async () => {
    const uid = await signInNewUser();
    await signUp(uid, { roles: ['operator'] } as never);
    expect(await readDocument(`users/${uid}`)).toMatchObject({
      nickname: 'Southpaw',
      normalizedNickname: 'southpaw',
      roles: ['member'],
    });
  });

  it("carries over the guest's settings", async () => {
    const uid = await signInNewUser();
    await signUp(uid);
    expect(await readDocument(`users/${uid}/private/settings`)).toMatchObject({
      theme: 'dark',
      regionCode: '11680',
    });
  });

  it('links a Google identity to the uid that Firebase assigned', async () => {
    await exchangeGrant('google', 'subject');
    const providerData = [{ providerId: 'google.com', uid: 'subject' }];
    await context.auth.importUsers([{ uid: 'assigned', providerData }]);
    await signUp('assigned');
    expect((await readIdentity('google', 'subject'))!.userId).toBe('assigned');
  });

  it('requests membership of the chosen gym', async () => {
    const gym = { name: '강남복싱', neighbourhood: '', address: '', lat: 37, lng: 127 };
    await writeDocuments({
      'gyms/gym': { ...gym, coachIds: [], memberCount: 0, updatedAt: new Date() },
    });
    const uid = await signInNewUser();
    await signUp(uid, { gymId: 'gym', realName: '김원투' });
    expect(await readDocument(`gyms/gym/memberships/${uid}`)).toMatchObject({ status: 'pending' });
    expect(await readDocument(`gyms/gym/memberships/${uid}/private/application`)).toMatchObject({
      realName: '김원투',
    });
  });

  it.each([
    [19, 'restricted'],
    [20, 'everyone'],
  ])('gives someone who turns %d this year the message policy %s', async (age, messagePolicy) => {
    const uid = await signInNewUser();
    await signUp(uid, { birthYear: CURRENT_YEAR - age });
    expect(await readDocument(`users/${uid}/private/settings`)).toMatchObject({ messagePolicy });
  });

  it('refuses a user under 14 and keeps nothing', async () => {
    const uid = await signInNewUser();
    const reason = await signUp(uid, { birthYear: CURRENT_YEAR - 13, isAgeConfirmed: true });
    expect(reason).toBe('account.errors.underage');
    expect(await readStoredUserData()).toEqual([]);
  });

  it('refuses the token of a refused user, which outlives the account', async () => {
    const uid = await signInNewUser();
    await signUp(uid, { birthYear: CURRENT_YEAR - 13 });
    expect(await signUp(uid)).toBe('account.errors.signInFailed');
  });

  it.each<[Partial<SignUpInput>, string | null]>([
    [{ birthYear: CURRENT_YEAR - 14 }, 'account.errors.ageConfirmationRequired'],
    [{ birthYear: CURRENT_YEAR - 14, isAgeConfirmed: true }, null],
    [{ birthYear: 95 }, 'account.errors.invalidBirthYear'],
    [{ hasAcceptedTerms: false }, 'account.errors.termsRequired'],
    [{ nickname: '원투운영자' }, 'account.errors.nicknameTaken'],
    [{ gymId: 'missing' }, 'common.errors.notFound'],
  ])('answers %j with the refusal %s', async (overrides, expectedReason) => {
    expect(await signUp(await signInNewUser(), overrides)).toBe(expectedReason);
  });

  it('lets one of two simultaneous claims of a nickname win', async () => {
    const [firstUid, secondUid] = [await signInNewUser('first'), await signInNewUser('second')];
    const reasons = await Promise.all([
      signUp(firstUid, { nickname: '복서Kim' }),
      signUp(secondUid, { nickname: '복서kim'.normalize('NFD') }),
    ]);
    expect(new Set(reasons)).toEqual(new Set([null, 'account.errors.nicknameTaken']));
  });

  it('changes nothing when it is repeated', async () => {
    const uid = await signInNewUser();
    await signUp(uid);
    expect(await signUp(uid)).toBeNull();
    expect(await readCollection('nicknames')).toEqual([{ id: 'southpaw', userId: uid }]);
  });

  it.each<[Partial<SignUpInput>, string | null]>([
    [{}, null],
    [{ nickname: 'Orthodox' }, 'account.errors.alreadySignedUp'],
    [{ birthYear: 1971 }, 'account.errors.alreadySignedUp'],
    [{ gymId: null }, 'account.errors.alreadySignedUp'],
    [{ realName: '이원투' }, 'account.errors.alreadySignedUp'],
  ])('answers a repeat with the edit %j with the refusal %s', async (changes, expectedReason) => {
    await writeDocuments({ 'gyms/gym': buildGym() });
    const uid = await signInNewUser();
    const firstVersion = { gymId: 'gym', realName: '김원투' };
    await signUp(uid, firstVersion);
    expect(await signUp(uid, { ...firstVersion, ...changes })).toBe(expectedReason);
    expect(await readCollection('nicknames')).toEqual([{ id: 'southpaw', userId: uid }]);
  });
});

describe('cancelSignUp', () => {
  it("revokes the provider's grant", async () => {
    const revokeIdentity = jest.spyOn(context.providerClient, 'revokeIdentity');
    await callAs(await signInNewUser('1234'), 'account-cancelSignUp');
    expect(revokeIdentity).toHaveBeenCalledWith(expect.objectContaining({ subject: '1234' }));
  });

  it('keeps nothing even if the provider is down', async () => {
    jest.spyOn(context.providerClient, 'revokeIdentity').mockRejectedValue(new Error('HTTP 503'));
    await callAs(await signInNewUser(), 'account-cancelSignUp');
    expect(await readStoredUserData()).toEqual([]);
  });

  it('leaves a member alone', async () => {
    const uid = await signInNewUser();
    await signUp(uid);
    const dataBefore = await readStoredUserData();
    await callAs(uid, 'account-cancelSignUp');
    expect(await readStoredUserData()).toEqual(dataBefore);
  });
});

describe('an unfinished sign-up', () => {
  function runExpiryAfter(hourCount: number) {
    return runSchedule('account-cancelExpiredSignUps', Date.now() + hourCount * 3_600_000);
  }

  it('is deleted after a day', async () => {
    await signInNewUser();
    await runExpiryAfter(25);
    expect(await readStoredUserData()).toEqual([]);
  });

  it('is deleted with the Auth record that Firebase created for a Google identity', async () => {
    await exchangeGrant('google', 'subject');
    const providerData = [{ providerId: 'google.com', uid: 'subject' }];
    await context.auth.importUsers([{ uid: 'googleUser', providerData }]);
    await runExpiryAfter(25);
    expect(await readStoredUserData()).toEqual([]);
  });

  it('is deleted if it never reached Firebase Authentication', async () => {
    await Promise.all([exchangeGrant('kakao', 'subject'), exchangeGrant('apple', 'subject')]);
    await runExpiryAfter(25);
    expect(await readStoredUserData()).toEqual([]);
  });

  it('can be finished within a day', async () => {
    const uid = await signInNewUser();
    await runExpiryAfter(23);
    expect(await signUp(uid)).toBeNull();
  });

  it('no longer expires once it is finished, also after another sign-in', async () => {
    await signUp(await signInNewUser());
    await exchangeGrant('kakao', 'subject');
    const dataBefore = await readStoredUserData();
    await runExpiryAfter(25);
    expect(await readStoredUserData()).toEqual(dataBefore);
  });
});

describe('nicknames', () => {
  beforeEach(() => Promise.all([createMember('jab'), createMember('hook')]));

  it.each([
    ['HOOK', false],
    ['jab', true],
    ['cross', true],
  ])('checks whether %s is available to jab', async (nickname, isAvailable) => {
    expect(await callAs('jab', 'account-checkNickname', { nickname })).toEqual({ isAvailable });
  });

  it('frees the previous nickname on a change', async () => {
    await callAs('jab', 'account-changeNickname', { nickname: 'Cross' });
    expect((await readCollection('nicknames')).map(({ id }) => id)).toEqual(['cross', 'hook']);
  });

  it('keeps the reservation when only the letter case changes', async () => {
    await callAs('jab', 'account-changeNickname', { nickname: 'JAB' });
    expect(await readDocument('users/jab')).toMatchObject({ nickname: 'JAB' });
    expect(await readDocument('nicknames/jab')).toEqual({ userId: 'jab' });
  });

  it("refuses a change to another member's nickname", async () => {
    const change = callAs('jab', 'account-changeNickname', { nickname: 'Hook' });
    expect(await getRefusalReason(change)).toBe('account.errors.nicknameTaken');
  });
});
