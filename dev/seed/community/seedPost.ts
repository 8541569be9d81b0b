import type { Board, Post } from '@onetwo/domain/community/post';
import type { IllustrationName } from '../illustrations';

export interface SeedComment {
  by: string;
  text: string;
  likeCount?: number;
  replies?: Omit<SeedComment, 'replies'>[];
}

export interface SeedPost {
  /** The post's id is `post-{name}`, and its comments' `{name}-1`, `{name}-1-1` and so on. */
  name: string;
  by: string;
  board: Board;
  ageHours: number;
  title: string;
  body: string;
  likeCount: number;
  regionCode?: string;
  pictures?: IllustrationName[];
  youtubeId?: string;
  poll?: { votesByOption: Record<string, number>; remainingHours: number };
  status?: Post['status'];
  comments?: SeedComment[];
}
