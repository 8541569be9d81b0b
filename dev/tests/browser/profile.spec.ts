import { media } from '@onetwo/frontend/locales/ko/media';
import { expect, test } from '@playwright/test';
import { openApp } from '../../environment/browser';
import { getPorts } from '../../environment/ports';
import { renderIllustration } from '../../seed/illustrations';

test('an album photo survives a failed upload and a restart, and can be removed', async ({
  page,
}) => {
  await openApp(page, 'boxer-22', '/my');
  const uploadPattern = (url: URL) => Number(url.port) === getPorts().media;
  await page.route(uploadPattern, (route) => route.fulfill({ status: 503 }));

  await page.getByRole('button', { name: '사진 추가' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: media.chooseFromLibrary }).click();
  const buffer = Buffer.from(await renderIllustration('gloves'));
  await (await fileChooser).setFiles({ name: 'gloves.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByText('사진 1장을 올리지 못했어요.')).toBeVisible();

  await page.unroute(uploadPattern);
  await page.reload();
  await page.getByRole('button', { name: '다시 시도' }).click();
  await expect(page.getByRole('button', { name: /일 사진$/ })).toHaveCount(1);

  await page.getByRole('button', { name: '편집', exact: true }).click();
  await page.getByRole('button', { name: /사진 삭제$/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: '삭제' }).click();
  await expect(page.getByText('앨범이 비어 있어요')).toBeVisible();
});
