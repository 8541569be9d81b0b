import { setOffline } from '../environment/browser';
import { defineScenes } from './defineScenes';
import { pressFirstButton, waitForText } from './steps';

defineScenes('community', [
  { name: 'feed', login: 'member', path: '/' },
  {
    name: 'feed-hidden-post',
    login: 'boxer-20',
    path: '/',
    prepare: (page) => waitForText(page, '검토 중'),
  },
  {
    name: 'feed-offline',
    login: 'guest',
    path: '/',
    async prepare(page) {
      await waitForText(page, '첫 스파링');
      await setOffline(page, true);
    },
  },
  {
    name: 'following',
    login: 'member',
    path: '/',
    async prepare(page) {
      await pressFirstButton(page, '팔로잉');
      await waitForText(page, '최신순');
    },
  },
  {
    name: 'following-empty',
    login: 'newcomer',
    path: '/',
    async prepare(page) {
      await pressFirstButton(page, '팔로잉');
      await waitForText(page, '팔로우한 회원이 없어요');
    },
  },
  { name: 'post-photos', login: 'boxerkim', path: '/posts/post-first-sparring' },
  { name: 'post-video', login: 'guest', path: '/posts/post-jab-drill' },
  { name: 'post-poll', login: 'guest', path: '/posts/post-glove-poll' },
  {
    name: 'post-poll-voted',
    login: 'boxer-10',
    path: '/posts/post-glove-poll',
    prepare: (page) => waitForText(page, '52%'),
  },
  { name: 'post-hidden', login: 'boxer-20', path: '/posts/post-hidden-sale' },
  { name: 'post-missing', login: 'guest', path: '/posts/missing' },
  {
    name: 'linked-comment',
    login: 'boxerkim',
    path: '/posts/post-first-sparring?commentId=first-sparring-2-2',
    prepare: (page) => waitForText(page, '수요일 새벽'),
  },
  {
    name: 'reply',
    login: 'member',
    path: '/posts/post-forty',
    async prepare(page) {
      await pressFirstButton(page, '답글');
      await page.getByRole('textbox').pressSequentially('저도요 @');
      await page.getByRole('button', { name: '주말복서 언급하기' }).waitFor();
    },
  },
  { name: 'compose', login: 'member', path: '/compose' },
  { name: 'compose-edit', login: 'member', path: '/compose?postId=post-first-sparring' },
  {
    name: 'compose-errors',
    login: 'member',
    path: '/compose',
    async prepare(page) {
      await pressFirstButton(page, '영상 추가');
      await page.getByRole('textbox', { name: '유튜브' }).fill('youtube.com');
      await pressFirstButton(page, '투표 추가');
      await pressFirstButton(page, '항목 추가');
      await pressFirstButton(page, '올리기');
      await waitForText(page, '올바르지 않은 영상 링크예요');
    },
  },
  { name: 'search', login: 'guest', path: '/search' },
  {
    name: 'search-posts',
    login: 'guest',
    path: '/search',
    async prepare(page) {
      await page.getByPlaceholder('검색').fill('스파링');
      await waitForText(page, '첫 스파링');
    },
  },
  {
    name: 'search-members',
    login: 'member',
    path: '/search?scope=members',
    async prepare(page) {
      await page.getByPlaceholder('검색').fill('마');
      await waitForText(page, '마포챔프관장');
    },
  },
]);
