import { profileSchema } from '@onetwo/domain/account/profile';
import { IN_QUERY_MAX_COUNT, splitIntoChunks } from '@onetwo/domain/common/chunks';
import { findMentions, listMentionCandidates } from '@onetwo/domain/community/mentions';
import type { BackendContext } from '../common/context';
import { fetchDocuments } from '../common/documents';

/** Bounds the queries that one text can cause. */
const CANDIDATE_MAX_COUNT = 4 * IN_QUERY_MAX_COUNT;

/** Returns the uids of the members whom `text` mentions. */
export async function resolveMentions(
  { firestore }: BackendContext,
  text: string,
): Promise<string[]> {
  const candidates = listMentionCandidates(text).slice(0, CANDIDATE_MAX_COUNT);
  const profileLists = await Promise.all(
    splitIntoChunks(candidates, IN_QUERY_MAX_COUNT).map((chunk) =>
      fetchDocuments(
        firestore.collection('users').where('normalizedNickname', 'in', chunk),
        profileSchema,
      ),
    ),
  );
  const uidsByNickname = new Map(profileLists.flat().map(({ nickname, id }) => [nickname, id]));
  return findMentions(text, [...uidsByNickname.keys()]).flatMap(
    (nickname) => uidsByNickname.get(nickname) ?? [],
  );
}
