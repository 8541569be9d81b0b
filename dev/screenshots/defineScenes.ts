import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { openApp, waitForContent } from '../environment/browser';
import { ROOT_DIRECTORY } from '../environment/paths';
import { auditPage, collectConsoleErrors } from './audit';

export interface Scene {
  name: string;
  /** A uid, `guest`, or null for a first launch. */
  login: string | null;
  path: string;
  /** Runs before the page loads, for example to delay or fail its requests. */
  arrange?: (page: Page) => Promise<unknown>;
  /** Brings the Korean screen into the state to capture, and waits for it. */
  prepare?: (page: Page) => Promise<unknown>;
}

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const HEIGHT = 844;
const GAP = 12;
const ANIMATION_MS = 350;

const VARIANTS = [
  { locale: 'ko', theme: 'light', textScale: 'standard', width: 390 },
  { locale: 'ko', theme: 'dark', textScale: 'extraLarge', width: 320 },
  { locale: 'en', theme: 'dark', textScale: 'standard', width: 390 },
  { locale: 'en', theme: 'light', textScale: 'extraLarge', width: 320 },
] as const;

async function writeContactSheet(fileName: string, images: Buffer[]): Promise<void> {
  let width = 0;
  const overlays = VARIANTS.map((variant, index) => {
    const left = width;
    width += variant.width + GAP;
    return { input: images[index], left, top: 0 };
  });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width: width - GAP, height: HEIGHT, channels: 3, background: 'gray' } })
    .composite(overlays)
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

/** Captures each scene in every variant into `screenshots/{area}-{name}.png`, and audits it. */
export function defineScenes(area: string, scenes: Scene[]): void {
  for (const scene of scenes) {
    test(`${area}-${scene.name}`, async ({ page }) => {
      const faults = collectConsoleErrors(page);
      await scene.arrange?.(page);
      await openApp(page, scene.login, scene.path);
      if (scene.prepare) await scene.prepare(page);
      else await waitForContent(page);
      await page.waitForTimeout(ANIMATION_MS);

      const images: Buffer[] = [];
      for (const { width, ...settings } of VARIANTS) {
        await page.setViewportSize({ width, height: HEIGHT });
        await page.evaluate((overrides) => window.overrideSettings(overrides), settings);
        await page.waitForTimeout(ANIMATION_MS);
        images.push(await page.screenshot());
        faults.push(...(await page.evaluate(auditPage)));
      }
      await writeContactSheet(`${area}-${scene.name}.png`, images);
      expect([...new Set(faults)]).toEqual([]);
    });
  }
}
