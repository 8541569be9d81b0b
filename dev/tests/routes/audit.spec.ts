import { ui } from '@onetwo/frontend/locales/ko/ui';
import { expect, test, type Page } from '@playwright/test';
import { openApp, pressButton, waitForContent } from '../../environment/browser';
import { auditPage, collectConsoleErrors } from '../../screenshots/audit';
import { VISITS } from './visits';

test.use({ viewport: { width: 320, height: 844 } });

/** A component that measures itself settles in the frame after its first layout. */
function waitForLayout(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

for (const { login, path, via } of VISITS) {
  test(`${path} passes the audit at 320 points with extra large text`, async ({ page }) => {
    const consoleErrors = collectConsoleErrors(page);
    await openApp(page, login, via?.path ?? path);
    for (const name of via?.buttonNames ?? []) await pressButton(page, name);
    await expect(page).toHaveURL(({ pathname }) => pathname === path.split('?')[0]);
    await waitForContent(page);
    await expect(page.getByText(ui.notFound.title, { exact: true })).toBeHidden();

    for (const locale of ['ko', 'en'] as const) {
      const settings = { locale, textScale: 'extraLarge' } as const;
      await page.evaluate((overrides) => window.overrideSettings(overrides), settings);
      await waitForLayout(page);
      // A screen or sheet that is still sliding is past the edge for a moment.
      await expect.poll(() => page.evaluate(auditPage), `Faults in ${locale}`).toEqual([]);
    }
    expect(consoleErrors).toEqual([]);
  });
}
