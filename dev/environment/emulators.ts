import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { startMediaServer } from '../fakes/mediaServer';
import { registerCleanup } from './command';
import { buildFunctionsBundle } from './functionsBundle';
import { getRuntimeDirectory } from './paths';
import { getPortOffset, getPorts, PROJECT_ID, type Ports } from './ports';
import { requireEmulatorTools, requireFreePorts, SetupError } from './prerequisites';
import { RULES_PATH } from './rules';

function writeFirebaseConfig(directory: string, host: string, ports: Ports): void {
  const config = {
    firestore: { rules: RULES_PATH },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config));
}

async function startFirebaseCli(directory: string, ports: Ports): Promise<void> {
  const logPath = path.join(directory, 'emulators.log');
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // Runs every Function in one process, instead of starting a process for each.
      `--inspect-functions=${ports.inspector}`,
    ],
    {
      cwd: directory,
      // The CLI stops Java on the first SIGINT and abandons it on a second, so it gets only ours.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  const exit = once(cli, 'exit');
  registerCleanup(async () => {
    cli.kill('SIGINT');
    await exit;
  });
  const log = createWriteStream(logPath);
  cli.stdout.pipe(log);
  cli.stderr.pipe(log);

  await new Promise<void>((resolve, reject) => {
    const failure = new SetupError(`The emulators did not start. See ${logPath}`);
    createInterface(cli.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition')) reject(failure);
      if (line.includes('All emulators ready')) resolve();
    });
    void exit.then(() => reject(failure));
  });
}

interface EmulatorOptions {
  /** Relative to `dev/`. */
  functionsEntryPath?: string;
  portOffset?: number;
}

/** Starts the Firebase emulators and the media server on `host`, until the command ends. */
export async function startEmulators(
  host: string,
  { functionsEntryPath = 'functions/index.ts', portOffset = getPortOffset() }: EmulatorOptions = {},
): Promise<void> {
  const ports = getPorts(portOffset);
  requireEmulatorTools();
  await requireFreePorts(host, ports);
  const directory = getRuntimeDirectory(portOffset);
  await buildFunctionsBundle(functionsEntryPath, path.join(directory, 'functions'), portOffset);
  writeFirebaseConfig(directory, host, ports);
  await startMediaServer(host, ports.media);
  await startFirebaseCli(directory, ports);
}
