import { normalizeNickname } from '@onetwo/domain/account/nickname';
import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { getNicknameRange } from '@onetwo/domain/profile/nicknameRange';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocuments } from '../common/documents';

const SEARCH_RESULT_LIMIT = 20;

/** Returns the members whose nickname starts with `text`. Its last syllable may be unfinished. */
export function searchMembers({ firestore }: FirebaseClients, text: string): Promise<Profile[]> {
  const { start, end } = getNicknameRange(normalizeNickname(text));
  return fetchDocuments(
    query(
      collection(firestore, 'users'),
      where('normalizedNickname', '>=', start),
      where('normalizedNickname', '<=', end),
      orderBy('normalizedNickname'),
      limit(SEARCH_RESULT_LIMIT),
    ),
    profileSchema,
  );
}
