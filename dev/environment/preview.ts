import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { runTool } from './command';
import { DEV_DIRECTORY, getRuntimeDirectory } from './paths';
import { getPorts, LOOPBACK_HOST } from './ports';

export function runExpo(expoArguments: string[]): Promise<number> {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return runTool('expo/bin/cli', expoArguments, { cwd: DEV_DIRECTORY, env });
}

/** Exports the dev entry for the browser in production mode, and serves it on the app's port. */
export async function servePreviewExport(): Promise<void> {
  const outputDirectory = path.join(getRuntimeDirectory(), 'preview');
  const exitCode = await runExpo(['export', '--platform=web', `--output-dir=${outputDirectory}`]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  const server = createServer(sirv(outputDirectory, { single: true }));
  await once(server.listen(getPorts().app, LOOPBACK_HOST), 'listening');
}
