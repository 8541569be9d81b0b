import { expect, test } from '@playwright/test';
import { openApp } from '../../environment/browser';

test('the search field keeps its focus while the results change', async ({ page }) => {
  await openApp(page, 'guest', '/gyms');
  await page.getByRole('searchbox').click();
  await page.keyboard.type('ㄱㄴㅂㅅ');

  await expect(page.getByTestId('gym-name')).toHaveText(['강남복싱']);
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('the time sheet cannot save a class that ends before it starts', async ({ page }) => {
  await openApp(page, 'coach', '/gyms/gym-gangnam/coach/class');
  await page.getByRole('button', { name: '종료' }).click();
  await page.getByRole('dialog').getByLabel('18시').click();
  await page.getByRole('dialog').getByRole('button', { name: '18:00' }).click();
  await page.getByLabel('수업 이름').fill('야간반');
  await page.getByRole('button', { name: '월', exact: true }).click();
  await page.getByRole('button', { name: '저장' }).click();

  await expect(page.getByText('종료는 시작보다 늦어야 해요.')).toBeVisible();
});

test('a link with a malformed gym id ends on the not-found screen', async ({ page }) => {
  await openApp(page, 'member', '/gyms/a%2Fb');

  await expect(page.getByText('찾을 수 없어요').first()).toBeVisible();
});
