import {DEV_ENTRY_ARGUMENTS} from './lib/cargoArguments.mts';
import {checkPortAvailable} from './lib/checkPortAvailable.mts';
import {createDatabaseIfMissing, dropDatabase} from './lib/database.mts';
import {
  E2E_DATABASE_URL,
  E2E_PREVIEW_PORT,
  E2E_SERVER_PORT,
} from './lib/e2eSettings.mts';
import {runCommand} from './lib/runCommand.mts';
import {runScript} from './lib/runScript.mts';

await runScript(async () => {
  const host = '127.0.0.1';
  await checkPortAvailable({
    name: 'API',
    host,
    port: E2E_SERVER_PORT,
    variableName: 'E2E_SERVER_PORT',
  });
  await checkPortAvailable({
    name: 'Preview',
    host,
    port: E2E_PREVIEW_PORT,
    variableName: 'E2E_PREVIEW_PORT',
  });

  // Building here keeps compilation out of Playwright's start-up timeout.
  await runCommand('cargo', ['build', ...DEV_ENTRY_ARGUMENTS]);
  await runCommand('vite', [
    'build',
    '--config',
    'dev/vite.config.mts',
    '--logLevel',
    'error',
  ]);

  // An interrupted run leaves its database behind.
  await dropDatabase(E2E_DATABASE_URL);
  await createDatabaseIfMissing(E2E_DATABASE_URL);
  try {
    await runCommand('playwright', ['test', ...process.argv.slice(2)]);
  } finally {
    await dropDatabase(E2E_DATABASE_URL);
  }
});
