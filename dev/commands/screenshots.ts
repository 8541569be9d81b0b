import { runCommand } from '../environment/command';
import { startEmulators } from '../environment/emulators';
import { runPlaywrightOnSeed } from '../environment/playwright';
import { LOOPBACK_HOST, selectTestPorts } from '../environment/ports';
import { findChromium } from '../environment/prerequisites';

runCommand(async () => {
  findChromium();
  selectTestPorts();
  await startEmulators(LOOPBACK_HOST);
  return runPlaywrightOnSeed(['--project=screenshots', '--workers=50%', ...process.argv.slice(2)]);
});
