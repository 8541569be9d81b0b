import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SetupError } from './prerequisites';

const cleanups: (() => Promise<void>)[] = [];
let stopping: Promise<void> | undefined;

/** Registers work for the end of the command, whether it finishes, fails or is interrupted. */
export function registerCleanup(cleanup: () => Promise<void>): void {
  cleanups.push(cleanup);
}

function stopCommand(exitCode: number): void {
  stopping ??= Promise.allSettled(cleanups.map((cleanup) => cleanup())).then(() =>
    process.exit(exitCode),
  );
}

/** Runs `main`, then every cleanup, and exits with the code that `main` returns. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopCommand(130));
  main().then(stopCommand, (error: unknown) => {
    if (!stopping) console.error(error instanceof SetupError ? error.message : error);
    stopCommand(1);
  });
}

/** Runs a package's command-line tool on this terminal and returns its exit code. */
export async function runTool(
  modulePath: string,
  toolArguments: string[],
  options: { cwd: string; env?: Record<string, string> },
): Promise<number> {
  if (stopping) throw new Error(`The command is stopping, so ${modulePath} was not started`);
  const tool = spawn(process.execPath, [require.resolve(modulePath), ...toolArguments], {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: 'inherit',
  });
  const exit = once(tool, 'exit');
  registerCleanup(async () => {
    tool.kill();
    await exit;
  });
  const [exitCode] = (await exit) as [number | null];
  return exitCode ?? 1;
}
