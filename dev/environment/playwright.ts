import { createEmulatorContext } from '../functions/context';
import { seedEmulators } from '../seed';
import { runTool } from './command';
import { DEV_DIRECTORY } from './paths';
import { servePreviewExport } from './preview';

export function runPlaywright(playwrightArguments: string[]): Promise<number> {
  return runTool('@playwright/test/cli', ['test', ...playwrightArguments], { cwd: DEV_DIRECTORY });
}

/** Seeds the running emulators, serves the preview and runs Playwright against both. */
export async function runPlaywrightOnSeed(playwrightArguments: string[]): Promise<number> {
  await Promise.all([seedEmulators(createEmulatorContext()), servePreviewExport()]);
  return runPlaywright(playwrightArguments);
}
