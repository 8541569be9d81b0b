import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { DEV_DIRECTORY } from './paths';

/** Bundles `entryPath`, relative to `dev/`, and again on each change until it is disposed. */
export async function watchFunctionsBundle(
  entryPath: string,
  outputDirectory: string,
  portOffset: number,
): Promise<() => Promise<void>> {
  await mkdir(outputDirectory, { recursive: true });
  const manifest = {
    main: 'index.js',
    engines: { node: process.versions.node.split('.')[0] === '20' ? '20' : '22' },
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest));

  const bundler = await context({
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
  await bundler.rebuild();
  await bundler.watch();
  return () => bundler.dispose();
}
