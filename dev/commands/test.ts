import { runCommand, runTool } from '../environment/command';
import { startEmulators } from '../environment/emulators';
import { ROOT_DIRECTORY } from '../environment/paths';
import { runPlaywright } from '../environment/playwright';
import { getPortOffset, LOOPBACK_HOST, PORT_STEP, selectTestPorts } from '../environment/ports';
import { findChromium } from '../environment/prerequisites';
import { servePreviewExport } from '../environment/preview';
import { createEmulatorContext } from '../functions/context';
import { seedEmulators } from '../seed';

const WORKER_COUNT = 2;
const JEST_PROJECTS = ['unit', 'frontend', 'rules', 'functions', 'flows-ios', 'flows-android'];

/** An emulator runs the triggers of one project, which each flow test empties. */
async function startEmulatorsPerWorker(): Promise<void> {
  const portOffsets = Array.from(
    { length: WORKER_COUNT },
    (_, workerIndex) => getPortOffset() + workerIndex * PORT_STEP,
  );
  await Promise.all(portOffsets.map((portOffset) => startEmulators(LOOPBACK_HOST, { portOffset })));
}

function runJest(): Promise<number> {
  const jestArguments = [
    // Firestore's WebChannel leaves 45-second timers behind.
    '--forceExit',
    `--maxWorkers=${WORKER_COUNT}`,
    // Those timers also keep each finished file's modules in memory.
    '--workerIdleMemoryLimit=1500MB',
    '--selectProjects',
    ...JEST_PROJECTS,
  ];
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    METADATA_SERVER_DETECTION: 'none',
    ONETWO_WORKER_PORT_STEP: String(PORT_STEP),
  };
  return runTool('jest/bin/jest', jestArguments, { cwd: ROOT_DIRECTORY, env });
}

runCommand(async () => {
  findChromium();
  selectTestPorts();
  // In a run this short, Java's optimising compiler takes more CPU time than the emulator itself.
  process.env.JAVA_TOOL_OPTIONS = `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`;
  await startEmulatorsPerWorker();

  const [jestExitCode] = await Promise.all([runJest(), servePreviewExport()]);
  await seedEmulators(createEmulatorContext());
  const playwrightExitCode = await runPlaywright([
    '--project=browser',
    '--project=routes',
    `--workers=${WORKER_COUNT}`,
  ]);
  return Math.max(jestExitCode, playwrightExitCode);
});
