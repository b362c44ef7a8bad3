import { once } from 'node:events';

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with 1. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    if (error instanceof Error && error.cause) console.error(`Cause: ${String(error.cause)}`);
    process.exit(1);
  }
}
