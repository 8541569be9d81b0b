import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';

/** `users/{blockerId}/blocks/{blockedId}`. */
export const blockSchema = z.object({
  blockerId: idSchema,
  blockedId: idSchema,
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;

/** Returns the members whom `uid` blocked and the members who blocked `uid`. */
export function getBlockedUserIds(blocks: readonly Block[], uid: string): Set<string> {
  return new Set(
    blocks.map(({ blockerId, blockedId }) => (blockerId === uid ? blockedId : blockerId)),
  );
}

/** Drops the items of blocked members. An item whose user id is null stays. */
export function filterBlocked<Item>(
  items: readonly Item[],
  blockedUserIds: ReadonlySet<string>,
  getUserId: (item: Item) => string | null,
): Item[] {
  return items.filter((item) => {
    const userId = getUserId(item);
    return userId === null || !blockedUserIds.has(userId);
  });
}
