import { runTool } from './command';
import { DEV_DIRECTORY } from './paths';

export function runPlaywright(playwrightArguments: string[]): Promise<number> {
  return runTool('@playwright/test/cli', ['test', ...playwrightArguments], { cwd: DEV_DIRECTORY });
}
