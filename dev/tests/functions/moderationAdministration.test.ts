import {
  requireUserIdByNickname,
  setOperatorRole,
} from '@onetwo/backend/moderation/administration';
import { createAccountDocuments, OWNER_NICKNAME } from '../support/accountDocuments';
import { createMember, firestore, readDocument, writeDocuments } from '../support/functions';

beforeEach(async () => {
  await createMember('operator', { roles: ['member', 'operator'] });
  await writeDocuments(createAccountDocuments());
});

describe('administration', () => {
  it('grants the operator role by nickname, in any letter case', async () => {
    await setOperatorRole(
      firestore,
      await requireUserIdByNickname(firestore, OWNER_NICKNAME.toUpperCase()),
      true,
    );
    expect(await readDocument('users/owner')).toMatchObject({ roles: ['member', 'operator'] });
  });

  it('revokes the operator role', async () => {
    await setOperatorRole(firestore, 'operator', false);
    expect(await readDocument('users/operator')).toMatchObject({ roles: ['member'] });
  });

  it.each(['nobody', 'a/b'])('names the unknown nickname %s', async (nickname) => {
    await expect(requireUserIdByNickname(firestore, nickname)).rejects.toThrow(`"${nickname}"`);
  });
});
