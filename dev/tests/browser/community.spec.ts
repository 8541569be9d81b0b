import { expect, test, type Page } from '@playwright/test';
import exifr from 'exifr';
import sharp from 'sharp';
import { openApp, pressButton } from '../../environment/browser';

const PHOTO_MAX_BYTES = 500_000;

/** A 12-megapixel photo, stored on its side with GPS tags. Upright, its top half is red. */
function createCameraPhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000">
    <rect width="4000" height="3000" fill="blue"/><rect width="2000" height="3000" fill="red"/></svg>`;
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '37/1 30/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '127/1 2/1 0/1',
  };
  return sharp(Buffer.from(svg))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: gpsTags })
    .jpeg()
    .toBuffer();
}

async function fillPost(page: Page, title: string) {
  await page.getByRole('textbox', { name: '제목' }).fill(title);
  await page.getByRole('radio', { name: '장비' }).click();
  await page.getByRole('textbox', { name: '내용' }).fill('오늘 도착했어요.');
}

test('acceptance 3: a posted photo is downloaded upright and without GPS tags', async ({
  page,
}) => {
  const original = await createCameraPhoto();
  expect(await exifr.gps(original)).toMatchObject({ latitude: 37.5 });
  await openApp(page, 'boxer-16', '/compose');
  await fillPost(page, '새 글러브 사진');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, '사진 추가');
  await pressButton(page, '앨범에서 선택');
  await (await fileChooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: original });
  await page.getByRole('button', { name: '사진 1', exact: true }).waitFor();

  await pressButton(page, '올리기');

  const image = page.getByRole('button', { name: '사진 1 / 1' }).locator('img');
  const download = await (await page.request.get((await image.getAttribute('src'))!)).body();
  const { data: pixels, info } = await sharp(download).raw().toBuffer({ resolveWithObject: true });
  const topRightRed = pixels[(info.width - 1) * info.channels];
  expect(await exifr.gps(download)).toBeUndefined();
  expect(info.height / info.width).toBeCloseTo(4 / 3);
  expect(topRightRed).toBeGreaterThan(200);
  expect(download.byteLength).toBeLessThan(PHOTO_MAX_BYTES);
});

test('a linked comment below the screen is scrolled to and highlighted', async ({ page }) => {
  await openApp(page, 'guest', '/posts/post-first-sparring?commentId=first-sparring-2-2');

  const comment = page.getByTestId('comment-row').filter({ hasText: '수요일 새벽' });
  await expect(comment).toBeInViewport({ ratio: 0.9 });
  await expect(comment).toHaveAttribute('aria-selected', 'true');
});

test('the feed shows a new post, and no longer shows it once deleted', async ({ page }) => {
  const row = page.getByTestId('post-row').filter({ hasText: '곧 지울 글' });
  await openApp(page, 'boxer-17');
  await pressButton(page, '글쓰기');
  await fillPost(page, '곧 지울 글');
  await pressButton(page, '올리기');
  await pressButton(page, '뒤로');
  await row.click();

  await pressButton(page, '더 보기');
  await pressButton(page, '삭제');
  await page.getByRole('alertdialog').getByRole('button', { name: '삭제' }).click();

  await expect(page).toHaveURL(/\/(\?.*)?$/);
  await expect(page.getByTestId('post-row').first()).toBeVisible();
  await expect(row).toBeHidden();
});
