import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../../environment/paths';

/** Runs Expo's CLI on the production app with `variables`, ignoring `frontend/.env`. */
export async function runExpo(cliArguments: string[], variables: Record<string, string>) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: path.join(ROOT_DIRECTORY, 'frontend'),
      env: {
        ...process.env,
        ...variables,
        NODE_ENV: 'production',
        EXPO_NO_DOTENV: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      maxBuffer: Infinity,
    },
  );
  return stdout;
}
