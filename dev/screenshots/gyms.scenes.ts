import type { Page } from '@playwright/test';
import { setOffline } from '../environment/browser';
import { defineScenes } from './defineScenes';
import { pressFirstButton, selectTab, waitForText } from './steps';

const GYM_PATH = '/gyms/gym-gangnam';
const COACH_PATH = `${GYM_PATH}/coach`;

/** Opens a segment and waits for `expectedText` in it. */
function openSegment(name: string, expectedText: string): (page: Page) => Promise<void> {
  return async (page) => {
    await selectTab(page, name);
    await waitForText(page, expectedText);
  };
}

defineScenes('gyms', [
  {
    name: 'directory',
    login: 'member',
    path: '/gyms',
    prepare: (page) => waitForText(page, '내 체육관'),
  },
  {
    name: 'directory-distance',
    login: 'guest',
    path: '/gyms',
    async arrange(page) {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: 37.4979, longitude: 127.0276 });
    },
    async prepare(page) {
      await pressFirstButton(page, '거리순');
      await page.getByText('610m').waitFor();
    },
  },
  {
    name: 'directory-denied-empty',
    login: 'newcomer',
    path: '/gyms',
    arrange: (page) => page.context().grantPermissions([]),
    async prepare(page) {
      await page.getByPlaceholder('체육관 이름이나 동네').fill('판교');
      await page.getByText('찾는 체육관이 없어요').waitFor();
    },
  },
  {
    name: 'detail-guest',
    login: 'guest',
    path: GYM_PATH,
    prepare: (page) => waitForText(page, '스파링 안전 수칙'),
  },
  {
    name: 'detail-member',
    login: 'member',
    path: GYM_PATH,
    async prepare(page) {
      await waitForText(page, '사우스포민');
      await page
        .getByText('시간표', { exact: true })
        .evaluate((heading) => heading.scrollIntoView());
    },
  },
  {
    name: 'detail-pending',
    login: 'boxer-18',
    path: GYM_PATH,
    prepare: (page) => waitForText(page, '신청 취소'),
  },
  {
    name: 'detail-empty-offline',
    login: 'newcomer',
    path: '/gyms/gym-jeju',
    async prepare(page) {
      await page.getByText('관원 인증 신청').waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'detail-not-found', login: 'guest', path: '/gyms/unknown' },
  { name: 'notices', login: 'guest', path: `${GYM_PATH}/notices` },
  {
    name: 'roster',
    login: 'member',
    path: `${GYM_PATH}/members`,
    prepare: (page) => waitForText(page, '사우스포민'),
  },
  { name: 'join', login: 'newcomer', path: `${GYM_PATH}/join` },
  {
    name: 'claim',
    login: 'newcomer',
    path: '/gyms/gym-jeju/claim',
    prepare: (page) => pressFirstButton(page, '인증 신청'),
  },
  {
    name: 'request',
    login: 'member',
    path: '/gyms/request?name=강남 권투',
    prepare: (page) => waitForText(page, '강남복싱'),
  },
  { name: 'own-requests', login: 'member', path: '/gyms/requests' },
  {
    name: 'coach-requests',
    login: 'coach',
    path: COACH_PATH,
    prepare: (page) => page.getByRole('checkbox', { name: '고영수 선택' }).click(),
  },
  {
    name: 'coach-members',
    login: 'coach',
    path: COACH_PATH,
    prepare: openSegment('관원', '피드백 대기'),
  },
  {
    name: 'coach-notices',
    login: 'coach',
    path: COACH_PATH,
    prepare: openSegment('공지', '스파링 안전 수칙'),
  },
  {
    name: 'coach-timetable',
    login: 'coach',
    path: COACH_PATH,
    prepare: openSegment('시간표', '오늘'),
  },
  { name: 'coach-notice-editor', login: 'coach', path: `${COACH_PATH}/notice?noticeId=notice-2` },
  {
    name: 'coach-class-editor',
    login: 'coach',
    path: `${COACH_PATH}/class`,
    prepare: (page) => pressFirstButton(page, '저장'),
  },
  {
    name: 'coach-member-log',
    login: 'coach',
    path: `${COACH_PATH}/members/boxerkim`,
    prepare: (page) => waitForText(page, '관장님 피드백'),
  },
  { name: 'coach-feedback', login: 'coach', path: '/gyms/feedback?entryId=entry-member-0' },
  { name: 'coach-forbidden', login: 'coach-mapo', path: COACH_PATH },
  { name: 'operator-requests', login: 'operator', path: '/operator/gyms' },
  {
    name: 'operator-review',
    login: 'operator',
    path: '/operator/gyms/requests/request-seongsu',
    prepare: (page) => waitForText(page, '이름이 비슷한'),
  },
  { name: 'operator-new-gym', login: 'operator', path: '/operator/gyms/new' },
  { name: 'operator-gym', login: 'operator', path: '/operator/gyms/gym-gangnam' },
  {
    name: 'operator-applications',
    login: 'operator',
    path: '/operator/coaches',
    prepare: (page) => waitForText(page, '성수 훅앤잽'),
  },
  {
    name: 'operator-coaches',
    login: 'operator',
    path: '/operator/coaches',
    prepare: openSegment('인증된 관장님', '강남관장'),
  },
]);
