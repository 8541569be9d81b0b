import type { Page } from '@playwright/test';
import { setOffline } from '../environment/browser';
import { defineScenes } from './defineScenes';

async function sendText(page: Page, text: string): Promise<void> {
  await page.getByLabel('쪽지 내용').fill(text);
  await page.getByRole('button', { name: '보내기', exact: true }).click();
  await page.getByRole('button', { name: '다시 보내기' }).waitFor();
}

defineScenes('messages', [
  { name: 'list', login: 'member', path: '/messages' },
  { name: 'empty', login: 'newcomer', path: '/messages' },
  { name: 'guest', login: 'guest', path: '/messages' },
  { name: 'thread', login: 'boxerkim', path: '/messages/member' },
  { name: 'new-thread', login: 'newcomer', path: '/messages/coach' },
  {
    name: 'offline',
    login: 'member',
    path: '/messages/coach',
    prepare: async (page) => {
      await page.getByText('새벽 타임에').waitFor();
      await setOffline(page, true);
      await sendText(page, '오늘 71.8까지 내려왔어요!');
    },
  },
  {
    name: 'refused',
    login: 'member',
    path: '/messages/boxer-24',
    prepare: (page) => sendText(page, '안녕하세요'),
  },
]);
