import type { Page } from '@playwright/test';
import { setOffline } from '../environment/browser';
import { defineScenes, type Scene } from './defineScenes';
import { pressLastButton, waitForText } from './steps';

async function waitForEntries(page: Page): Promise<void> {
  await page
    .getByText(/^\d+주 연속$/)
    .nth(2)
    .waitFor();
}

async function scrollLog(page: Page): Promise<void> {
  await page.getByText('배지', { exact: true }).evaluate((element) => element.scrollIntoView());
}

/** Shows the timer `elapsedSec` after the start of a routine of 3:00 rounds and 0:30 rests. */
function createTimerScene(
  name: string,
  elapsedSec: number,
  afterwards?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    login: 'guest',
    path: '/routines',
    async prepare(page) {
      const startTime = Date.now();
      await page.clock.setFixedTime(startTime);
      await pressLastButton(page, '체육관 기본 시작');
      await page.getByRole('timer').waitFor();
      await page.clock.setFixedTime(startTime + elapsedSec * 1000);
      await page.waitForTimeout(1200);
      await afterwards?.(page);
    },
  };
}

defineScenes('training', [
  { name: 'log', login: 'member', path: '/log', prepare: waitForEntries },
  {
    name: 'log-entries',
    login: 'member',
    path: '/log',
    async prepare(page) {
      await waitForEntries(page);
      await scrollLog(page);
    },
  },
  {
    name: 'log-day',
    login: 'member',
    path: '/log',
    async prepare(page) {
      await waitForEntries(page);
      await page.getByTestId('grid-day').nth(-2).click();
    },
  },
  {
    name: 'log-empty',
    login: 'newcomer',
    path: '/log',
    async prepare(page) {
      await waitForText(page, '아직 기록이 없어요');
      await scrollLog(page);
    },
  },
  { name: 'log-guest', login: 'guest', path: '/log' },
  {
    name: 'log-offline',
    login: 'newcomer',
    path: '/log',
    async prepare(page) {
      await waitForText(page, '아직 기록이 없어요');
      await setOffline(page, true);
      await pressLastButton(page, '기록하기');
      await pressLastButton(page, '저장');
      await waitForText(page, '오운완 카드');
      await pressLastButton(page, '닫기');
      await waitForText(page, '동기화 대기');
      await scrollLog(page);
    },
  },
  {
    name: 'entry',
    login: 'member',
    path: '/entries/entry-member-0',
    prepare: (page) => waitForText(page, '지난번'),
  },
  { name: 'entry-as-coach', login: 'coach', path: '/entries/entry-member-1' },
  { name: 'entry-not-shared', login: 'newcomer', path: '/entries/entry-member-1' },
  {
    name: 'editor',
    login: 'member',
    path: '/log',
    async prepare(page) {
      await waitForEntries(page);
      await pressLastButton(page, '기록하기');
      await pressLastButton(page, '지난 운동 그대로 불러오기');
      await pressLastButton(page, '샌드백 라운드 늘리기');
    },
  },
  {
    name: 'editor-invalid',
    login: 'newcomer',
    path: '/entries/edit',
    async prepare(page) {
      await page.getByLabel('시간(분)').fill('700');
      await pressLastButton(page, '저장');
    },
  },
  {
    name: 'editor-exercises',
    login: 'member',
    path: '/entries/edit',
    async prepare(page) {
      await pressLastButton(page, '운동 추가');
      await page.getByRole('searchbox').fill('스');
    },
  },
  {
    name: 'share',
    login: 'member',
    path: '/entries/share?entryId=entry-member-1',
    prepare: (page) => waitForText(page, 'MINUTES'),
  },
  {
    name: 'share-story',
    login: 'member',
    path: '/entries/share?entryId=entry-member-1',
    async prepare(page) {
      await page.getByText('스토리 9:16').click();
      await page.getByRole('radio', { name: '홍코너' }).click();
    },
  },
  {
    name: 'share-photo',
    login: 'member',
    path: '/entries/share?entryId=entry-member-0',
    prepare: (page) => waitForText(page, 'MINUTES'),
  },
  {
    name: 'badge',
    login: 'member',
    path: '/entries/share?entryId=entry-member-1&badges=streak7',
    async prepare(page) {
      await waitForText(page, '새 배지');
      await page.waitForTimeout(800);
    },
  },
  {
    name: 'routines',
    login: 'member',
    path: '/routines',
    prepare: (page) => waitForText(page, '출근 전'),
  },
  { name: 'routine-builder', login: 'member', path: '/routines/edit?copyOf=bagAndPads' },
  createTimerScene('timer-preparation', 3),
  createTimerScene('timer-work', 10 + 6 * 210 + 52),
  createTimerScene('timer-warning', 10 + 3 * 210 + 173),
  createTimerScene('timer-rest', 10 + 2 * 210 + 188),
  createTimerScene('timer-stop', 500, (page) => pressLastButton(page, '끝내기')),
  createTimerScene('timer-interrupted', 500, async (page) => {
    await page.reload();
    await waitForText(page, '앱이 종료되어');
  }),
]);
