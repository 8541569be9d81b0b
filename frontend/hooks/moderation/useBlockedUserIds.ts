import { getBlockedUserIds } from '@onetwo/domain/moderation/block';
import { useUid } from '../account/useSession';
import { useBlocks } from './useBlocks';

const NO_USER_IDS: ReadonlySet<string> = new Set();

/** The members to hide: those whom the member blocked, and those who blocked the member. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const uid = useUid();
  const { data: blocks } = useBlocks();
  return uid !== null && blocks?.length ? getBlockedUserIds(blocks, uid) : NO_USER_IDS;
}
