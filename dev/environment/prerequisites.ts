import { createServer } from 'node:net';
import which from 'which';
import type { Ports } from './ports';

/** A problem with the machine, which a command reports in one line. */
export class SetupError extends Error {}

/** The headless shell comes first because it opens a page several times faster. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function requireEmulatorTools(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError('The Firebase CLI is not on PATH: npm install --global firebase-tools');
  }
  if (!which.sync('java', { nothrow: true })) {
    throw new SetupError('Java is not on PATH. The Firestore emulator needs it.');
  }
}

function isPortFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(host: string, ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port, host))) {
      throw new SetupError(
        `Port ${port} (${name}) is busy. Free it, or set ONETWO_PORT_OFFSET=100 to move all ports.`,
      );
    }
  }
}
