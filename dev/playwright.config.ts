import { tmpdir } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getPorts } from './environment/ports';
import { findChromium } from './environment/prerequisites';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // Outside the project, which Metro watches.
  outputDir: path.join(tmpdir(), `onetwo-playwright-${getPorts().app}`),
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${getPorts().app}`,
    viewport: { width: 390, height: 844 },
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    // These change the seeded data, so they run one at a time.
    { name: 'browser', testDir: 'tests/browser', workers: 1 },
    { name: 'routes', testDir: 'tests/routes', fullyParallel: true },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.scenes.ts', fullyParallel: true },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
});
