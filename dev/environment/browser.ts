import { expect, type Page } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** Opens `path` as `login`: a uid, `guest`, or null for a first launch. Blocks other hosts. */
export async function openApp(page: Page, login: string | null, path = '/'): Promise<void> {
  await page.route(
    (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(url.hostname),
    (route) => route.abort(),
  );
  const separator = path.includes('?') ? '&' : '?';
  await page.goto(login === null ? path : `${path}${separator}login=${login}`);
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

/** Makes the device report a change of connectivity, which NetInfo reads from `navigator`. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  await page.evaluate("navigator.connection?.dispatchEvent(new Event('change'))");
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Waits until no skeleton or spinner is on the screen. */
export function waitForContent(page: Page): Promise<void> {
  return expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
}
