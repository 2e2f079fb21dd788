import {MANIFEST_ARGUMENTS} from './cargoArguments.mts';
import {checkDatabaseConnection} from './database.mts';
import {getTestDatabaseUrl} from './databaseUrl.mts';
import {runCommand} from './runCommand.mts';

export async function runServerTests(
  cargoArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const databaseUrl = getTestDatabaseUrl();
  await checkDatabaseConnection(databaseUrl);
  await runCommand(
    'cargo',
    ['test', ...MANIFEST_ARGUMENTS, ...cargoArguments],
    {
      env: {...environment, TEST_DATABASE_URL: databaseUrl},
    },
  );
}
