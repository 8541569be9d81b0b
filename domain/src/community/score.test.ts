import { HOUR_MS } from '../common/durations';
import { calculateScore } from './score';

it('counts a comment as two likes and divides by the age', () => {
  expect(calculateScore({ likeCount: 2, commentCount: 3, createdAt: 0 }, 2 * HOUR_MS)).toBe(1);
});

it('treats a creation time in the future as the present', () => {
  const post = { likeCount: 1, commentCount: 0, createdAt: 5 * HOUR_MS };
  expect(calculateScore(post, 0)).toBe(calculateScore(post, post.createdAt));
});
