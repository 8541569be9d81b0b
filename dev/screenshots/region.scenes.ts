import type { Page } from '@playwright/test';
import { defineScenes, type Scene } from './defineScenes';

function createScene(name: string, prepareSheet: (page: Page) => Promise<unknown>): Scene {
  return {
    name,
    login: 'guest',
    path: '/',
    async prepare(page) {
      await page.getByRole('button', { name: '내 지역' }).click();
      await prepareSheet(page);
    },
  };
}

async function detectRegion(page: Page, expectedText: string): Promise<void> {
  await page.getByRole('button', { name: '현재 위치로 찾기' }).click();
  await page.getByText(expectedText).waitFor();
}

defineScenes('region', [
  createScene('list', (page) => page.getByText('강동구').waitFor()),
  createScene('search', (page) => page.getByRole('searchbox').fill('중구')),
  createScene('no-results', (page) => page.getByRole('searchbox').fill('역삼동')),
  createScene('detected', async (page) => {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: 35.1636, longitude: 129.1588 });
    await detectRegion(page, '부산 해운대구');
  }),
  createScene('denied', async (page) => {
    await page.context().grantPermissions([]);
    await detectRegion(page, '위치 권한이 꺼져 있어요');
  }),
  createScene('saved', async (page) => {
    await page.getByRole('radio', { name: '경기' }).click();
    await page.getByRole('button', { name: '과천시' }).click();
    await page.getByRole('button', { name: '지역 바꾸기' }).click();
    await page.getByText('지금 설정된 지역').waitFor();
  }),
]);
