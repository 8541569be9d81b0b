import { runCommand, runTool } from '../environment/command';
import { startEmulators } from '../environment/emulators';
import { ROOT_DIRECTORY } from '../environment/paths';
import { runPlaywrightOnSeed } from '../environment/playwright';
import { LOOPBACK_HOST, selectTestPorts } from '../environment/ports';
import { findChromium } from '../environment/prerequisites';

function runJest(jestArguments: string[]): Promise<number> {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', METADATA_SERVER_DETECTION: 'none' };
  // Firestore's WebChannel leaves 45-second timers behind.
  return runTool('jest/bin/jest', ['--forceExit', ...jestArguments], { cwd: ROOT_DIRECTORY, env });
}

runCommand(async () => {
  findChromium();
  selectTestPorts();
  await startEmulators(LOOPBACK_HOST);

  const exitCodes = [
    await runJest(['--selectProjects', 'unit', 'frontend', 'rules', 'functions']),
    // Flows share the one project whose triggers the emulator runs.
    await runJest(['--runInBand', '--selectProjects', 'flows-ios', 'flows-android']),
    await runPlaywrightOnSeed(['--project=browser']),
  ];
  return exitCodes.every((exitCode) => exitCode === 0) ? 0 : 1;
});
