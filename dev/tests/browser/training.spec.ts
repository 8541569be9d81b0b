import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { openApp } from '../../environment/browser';

test('saves the story card as a 1080 by 1920 image', async ({ page }) => {
  await openApp(page, 'member', '/entries/share?entryId=entry-member-1');
  await page.getByText('스토리 9:16').click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: '사진 저장' }).click();

  const { width, height } = await sharp(await (await download).path()).metadata();
  expect([width, height]).toEqual([1080, 1920]);
});

test('runs a built routine in the order that it was rearranged to', async ({ page }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await openApp(page, 'boxer-20', '/routines');
  await getButton('루틴 만들기').click();
  await page.getByLabel('루틴 이름').fill('순서 바꾸기');
  for (const exercise of ['줄넘기', '미트']) {
    await getButton('운동 추가').click();
    await page.getByRole('dialog').getByRole('button', { name: exercise }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await getButton('미트 위로').click();
  await getButton('저장').click();
  await getButton('순서 바꾸기 시작').first().click();

  await expect(page.getByText('다음 · 미트')).toBeVisible();
});

test.describe('in Seoul', () => {
  test.use({ timezoneId: 'Asia/Seoul' });

  test('dates an entry saved on Monday at 06:30 in the new week', async ({ page }) => {
    await page.clock.install({ time: new Date('2026-01-05T06:30:00+09:00') });
    await openApp(page, 'boxer-21', '/log');
    await page.getByRole('button', { name: '기록하기', exact: true }).click();
    await page.getByRole('button', { name: '저장', exact: true }).click();
    await expect(page.getByText('2026.01.05')).toBeVisible();
    await page.getByRole('button', { name: '닫기' }).click();

    await expect(page.getByText('1월 5일 – 1월 11일')).toBeVisible();
    await expect(page.getByText('주간 목표 1/3일')).toBeVisible();
  });
});
