import type { TrainingEntry } from '../training/entry';
import type { Board, Post } from './post';

export const FEED_PAGE_SIZE = 20;

export type FeedSort = 'recommended' | 'newest';

export interface FeedFilter {
  board: Board | null;
  sort: FeedSort;
  regionCode: string | null;
  /** Null for everyone. */
  followeeIds: string[] | null;
}

export type FeedItem = Post | TrainingEntry;

export function isPost(item: FeedItem): item is Post {
  return 'board' in item;
}

export function getFeedItemAuthorId(item: FeedItem): string | null {
  return isPost(item) ? item.authorId : item.userId;
}

/** A training entry has no board, score or region, so any of those filters leaves it out. */
export function includesTrainingEntries({ board, sort, regionCode }: FeedFilter): boolean {
  return board === null && sort === 'newest' && regionCode === null;
}
