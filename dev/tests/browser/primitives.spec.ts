import { PHOTO_ENCODING, THUMBNAIL_ENCODING } from '@onetwo/domain/media/photoEncoding';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { openApp, pressButton } from '../../environment/browser';

/** Coarse noise survives downscaling, which makes it the hardest kind of photo to compress. */
async function createNoisyPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const pixels = await sharp({
    create: { width: 1000, height: 750, channels: 3, background: 'gray', noise },
  })
    .png()
    .toBuffer();
  return sharp(pixels).resize(4000, 3000).jpeg().toBuffer();
}

test('a noisy 12-megapixel photo and its thumbnail stay within their size limits', async ({
  page,
}) => {
  const uploadSizes: number[] = [];
  page.on('request', (request) => {
    const body = request.postDataBuffer();
    if (body?.subarray(0, 2).toString('hex') === 'ffd8') uploadSizes.push(body.byteLength);
  });
  await openApp(page, 'boxer-21', '/compose');
  await page.getByRole('radio', { name: '장비' }).click();
  await page.getByRole('textbox', { name: '제목' }).fill('체육관 바닥 매트');
  await page.getByRole('textbox', { name: '내용' }).fill('새로 깔았어요.');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, '사진 추가');
  await pressButton(page, '앨범에서 선택');
  const buffer = await createNoisyPhoto();
  await (await fileChooser).setFiles({ name: 'noise.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: '사진 1', exact: true }).waitFor();

  await pressButton(page, '올리기');

  await expect.poll(() => uploadSizes).toHaveLength(2);
  expect(Math.max(...uploadSizes)).toBeLessThanOrEqual(PHOTO_ENCODING.maxBytes);
  expect(Math.min(...uploadSizes)).toBeLessThanOrEqual(THUMBNAIL_ENCODING.maxBytes);
});

test('a sheet that a tap outside has closed opens again', async ({ page }) => {
  const lastButton = page.getByRole('button', { name: 'Apple로 로그인' });
  await openApp(page, 'guest', '/my');
  await pressButton(page, '로그인');
  await lastButton.click({ trial: true });

  await page.mouse.click(100, 100);
  await expect(lastButton).toBeHidden();
  await pressButton(page, '로그인');

  await expect(lastButton).toBeInViewport({ ratio: 1 });
});

test("signing in from the sheet completes the guest's action", async ({ page }) => {
  await openApp(page, 'guest');
  await pressButton(page, '글쓰기');

  await pressButton(page, '네이버 로그인');
  await pressButton(page, '복싱첫날');

  await expect(page.getByRole('textbox', { name: '제목' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
