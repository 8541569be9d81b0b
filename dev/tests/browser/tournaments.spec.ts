import { getSeoulInstant } from '@onetwo/domain/common/calendar';
import { expect, test } from '@playwright/test';
import { openApp } from '../../environment/browser';
import { readDocument } from '../support/admin';

test('the pinned bout stays in view while the list scrolls', async ({ page }) => {
  // The bout is on the day of seeding, which may have ended in Seoul since.
  const { startDate } = (await readDocument('tournaments/tournament-live'))!;
  await page.clock.install({ time: getSeoulInstant(startDate, '12:00') });
  await openApp(page, 'boxerkim', '/tournaments/tournament-live');
  await page.getByTestId('bout-row').first().waitFor();
  await page.getByTestId('my-bout-card').hover();
  await page.mouse.wheel(0, 700);
  await expect(page.getByRole('button', { name: /^B링 14경기 3경기 남음 · 약/ })).toBeInViewport();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an operator creates a tournament, imports a CSV file and links a member', async ({
    page,
  }) => {
    const clickButton = (name: string | RegExp) =>
      page.getByRole('button', { name }).last().click();
    await openApp(page, 'operator', '/operator/tournaments/edit');
    await page.getByLabel('대회 이름').fill('가져오기 대회');
    await page.getByLabel('장소').fill('잠실학생체육관');
    await expect(page.getByRole('button', { name: '한국 시간, 18:00' })).toBeVisible();
    await clickButton('저장');

    await clickButton('경기 등록');
    await clickButton('경기순서표 가져오기');
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(/파일 고르기/);
    const buffer = Buffer.from(
      '\ufeff순번,체급,홍코너,소속,청코너,소속\r\n1,-65kg,한지훈,강남 복싱,이서준,불꽃복싱\r\n',
    );
    await (await fileChooser).setFiles({ name: 'bouts.csv', mimeType: 'text/csv', buffer });
    await clickButton(/^가져오기$/);

    await clickButton(/^A링 1경기/);
    await clickButton('수정');
    await expect(page.getByRole('button', { name: '체육관 연결, 강남복싱' })).toBeVisible();
    await clickButton(/^회원 연결/);
    await page.getByRole('searchbox', { name: '닉네임 검색' }).fill('주말');
    await clickButton(/주말복서/);
    await clickButton('저장');

    await clickButton(/^A링 1경기/);
    await clickButton('수정');
    await expect(page.getByRole('button', { name: '회원 연결, 주말복서' })).toBeVisible();
  });
});
