import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openApp } from '../../environment/browser';

test('exports the training log as a CSV file', async ({ page }) => {
  await openApp(page, 'boxer-02', '/log');
  await page.getByTestId('entry-card').first().waitFor();
  await page.goto('/settings/export');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'CSV로 내보내기' }).click();

  const lines = (await readFile(await (await downloadPromise).path(), 'utf8')).split('\r\n');
  expect(lines[0]).toBe('\uFEFF날짜,운동 시간(분),운동,총 라운드,스파링 라운드,메모');
  expect(lines[1]).toMatch(/^\d{4}-\d{2}-\d{2},\d+,/);
});

test('blocks a member with a report, and unblocks them in Settings', async ({ page }) => {
  await openApp(page, 'boxer-23', '/members/reported-seller');
  await page.getByRole('button', { name: '더 보기' }).click();
  await page.getByRole('dialog').getByText('신고하기').click();
  await page.getByRole('radio', { name: '스팸·광고' }).click();
  await page.getByRole('checkbox', { name: '이 회원도 차단하기' }).click();
  await page.getByRole('button', { name: '신고하기' }).click();
  await expect(page.getByText('신고를 접수했어요.')).toBeVisible();
  await expect(page.getByText('급처글러브')).toHaveCount(0);

  await page.goto('/settings/blocked');
  await page.getByRole('button', { name: '차단 해제' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: '차단 해제' }).click();
  await expect(page.getByText('차단한 회원이 없어요')).toBeVisible();
});
