import { defineScenes } from './defineScenes';

defineScenes('profile', [
  { name: 'my', login: 'member', path: '/my' },
  { name: 'my-empty', login: 'newcomer', path: '/my' },
  { name: 'my-guest', login: 'guest', path: '/my' },
  { name: 'my-coach', login: 'coach', path: '/my' },
  { name: 'my-operator', login: 'operator', path: '/my' },
  {
    name: 'hidden-videos',
    login: 'boxer-09',
    path: '/my',
    prepare: async (page) => {
      await page.getByRole('button', { name: '편집', exact: true }).click();
      await page.getByText('나만 보기').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'tournament-mode',
    login: 'member',
    path: '/my',
    prepare: (page) => page.getByRole('switch').click(),
  },
  {
    name: 'invalid-video-link',
    login: 'member',
    path: '/my',
    prepare: async (page) => {
      await page.getByRole('button', { name: '영상 추가' }).click();
      await page.getByLabel('유튜브 링크').fill('https://example.com/watch');
      await page.getByRole('button', { name: '앨범에 추가' }).click();
    },
  },
  { name: 'member', login: 'member', path: '/members/boxerkim' },
  {
    name: 'posts',
    login: 'guest',
    path: '/members/boxerkim',
    prepare: async (page) => {
      await page.getByRole('tab', { name: '게시글' }).click();
      await page.getByTestId('post-row').filter({ visible: true }).first().waitFor();
    },
  },
  {
    name: 'results',
    login: 'boxerkim',
    path: '/my',
    prepare: async (page) => {
      await page.getByRole('tab', { name: '전적' }).click();
      await page.getByText('하도경').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'video',
    login: 'member',
    path: '/members/boxerkim',
    prepare: (page) =>
      page
        .getByRole('button', { name: /일 영상$/ })
        .first()
        .click(),
  },
  { name: 'not-found', login: 'member', path: '/members/unknown' },
  { name: 'followers', login: 'member', path: '/members/member/follows' },
  {
    name: 'following-empty',
    login: 'newcomer',
    path: '/members/newcomer/follows?direction=following',
  },
  { name: 'edit', login: 'member', path: '/profile/edit' },
  { name: 'result-edit', login: 'boxerkim', path: '/results/edit?resultId=result-0' },
  {
    name: 'result-errors',
    login: 'member',
    path: '/results/edit',
    prepare: (page) => page.getByRole('button', { name: '저장' }).click(),
  },
]);
