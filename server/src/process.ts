import { setTimeout } from 'node:timers';
import { reasonOf } from './log';

const LINGER_MS = 5000;

/** Resolves on SIGTERM or SIGINT. A repeat is ignored: npm passes on a Ctrl+C that we also get. */
export const stopRequested = (): Promise<unknown> =>
  new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

/** Runs an entry point. A failure is one line and exit code 1. */
export function runProgram(program: () => Promise<void>): void {
  program()
    .catch((error: unknown) => {
      console.error(reasonOf(error));
      process.exitCode = 1;
    })
    // Mail on its way out may finish, but a mail server that hangs cannot hold the process.
    .finally(() => setTimeout(() => process.exit(), LINGER_MS).unref());
}
