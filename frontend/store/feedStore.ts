import type { FeedSort } from '@onetwo/domain/community/feed';
import type { Board } from '@onetwo/domain/community/post';
import { create } from 'zustand';

interface FeedSelection {
  board: Board | null;
  sort: FeedSort;
  isRegionOnly: boolean;
  isFollowingOnly: boolean;
}

export const useFeedStore = create<FeedSelection>(() => ({
  board: null,
  sort: 'recommended',
  isRegionOnly: false,
  isFollowingOnly: false,
}));

/** Opens Following on All and Newest, the only view that includes training entries. */
export function showFollowingFeed(): void {
  useFeedStore.setState({
    board: null,
    sort: 'newest',
    isRegionOnly: false,
    isFollowingOnly: true,
  });
}

/** Selects a view whose first row is the post just written to `postBoard`. */
export function showNewestPosts(postBoard: Board): void {
  useFeedStore.setState(({ board }) => ({
    board: board === postBoard ? board : null,
    sort: 'newest',
    isRegionOnly: false,
    isFollowingOnly: false,
  }));
}
