import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {runCommand} from './lib/runCommand.mts';
import {runScript} from './lib/runScript.mts';
import {runServerTests} from './lib/runServerTests.mts';

await runScript(async () => {
  const directory = process.env.SHARED_DIRECTORY ?? '';
  if (!existsSync(directory)) {
    throw new Error(
      `SHARED_DIRECTORY must name the directory of recorded samples and datasets, but is "${directory}"`,
    );
  }
  // Cargo runs tests from server/, so the path must be absolute.
  const environment = {SHARED_DIRECTORY: resolve(directory)};

  await runCommand('jest', ['--config', 'jest.recorded.config.js'], {
    env: environment,
  });
  await runServerTests(['--test', 'recorded'], environment);
});
