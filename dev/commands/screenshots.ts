import { runCommand } from '../environment/command';
import { startEmulators } from '../environment/emulators';
import { runPlaywright } from '../environment/playwright';
import { LOOPBACK_HOST, selectTestPorts } from '../environment/ports';
import { findChromium } from '../environment/prerequisites';
import { servePreviewExport } from '../environment/preview';
import { createEmulatorContext } from '../functions/context';
import { seedEmulators } from '../seed';

runCommand(async () => {
  findChromium();
  selectTestPorts();
  await startEmulators(LOOPBACK_HOST);
  await Promise.all([seedEmulators(createEmulatorContext()), servePreviewExport()]);
  return runPlaywright(['--project=screenshots', '--workers=50%', ...process.argv.slice(2)]);
});
