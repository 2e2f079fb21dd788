import {ExecaError} from 'execa';

/** Runs `main`, and on failure prints the error's message without a stack trace and exits with 1. */
export async function runScript(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(`\n${formatError(error)}`);
    process.exit(1);
  }
}

function formatError(error: unknown): string {
  if (error instanceof ExecaError && error.code === 'ENOENT') {
    return `Cannot run "${error.command}": the program is not on PATH. README.md lists what to install.`;
  }
  return error instanceof Error ? error.message : String(error);
}
