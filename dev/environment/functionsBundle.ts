import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { DEV_DIRECTORY } from './paths';

/** Bundles `entryPath`, relative to `dev/`, for the emulators at `portOffset`. */
export async function buildFunctionsBundle(
  entryPath: string,
  outputDirectory: string,
  portOffset: number,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const manifest = {
    main: 'index.js',
    engines: { node: process.versions.node.split('.')[0] === '20' ? '20' : '22' },
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));

  await build({
    entryPoints: [path.join(DEV_DIRECTORY, entryPath)],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'error',
    // The CLI loads the bundle in processes that do not inherit this one's environment.
    define: { 'process.env.ONETWO_PORT_OFFSET': JSON.stringify(String(portOffset)) },
    banner: { js: "process.env.METADATA_SERVER_DETECTION = 'none';" },
  });
}
