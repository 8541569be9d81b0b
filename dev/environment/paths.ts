import path from 'node:path';
import { getPortOffset } from './ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Returns the ignored directory that holds the generated configuration, bundles and logs. */
export function getRuntimeDirectory(portOffset: number = getPortOffset()): string {
  return path.join(DEV_DIRECTORY, '.runtime', String(portOffset));
}
