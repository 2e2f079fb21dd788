import {userInfo} from 'node:os';
import pg from 'pg';
import {
  getDatabaseName,
  MAINTENANCE_DATABASE_NAME,
  replaceDatabaseName,
} from './databaseUrl.mts';

const CONNECTION_TIMEOUT_MS = 5_000;
const DATABASE_NOT_FOUND_CODE = '3D000';

// libpq, which the server uses, has the same default; pg reads $USER, which can be unset.
pg.defaults.user = userInfo().username;

/** Throws an error that says what to do when `databaseUrl` does not accept a connection. */
export async function checkDatabaseConnection(
  databaseUrl: string,
): Promise<void> {
  await executeStatement(databaseUrl, 'SELECT 1');
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await checkDatabaseConnection(databaseUrl);
  } catch (error) {
    if (!isDatabaseNotFoundError(error)) {
      throw error;
    }
    await executeStatement(
      getMaintenanceUrl(databaseUrl),
      `CREATE DATABASE ${getIdentifier(databaseUrl)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    getMaintenanceUrl(databaseUrl),
    `DROP DATABASE IF EXISTS ${getIdentifier(databaseUrl)}`,
  );
}

function getMaintenanceUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
}

function getIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function isDatabaseNotFoundError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === DATABASE_NOT_FOUND_CODE
  );
}

async function executeStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new Error(describeFailure(client, error as NodeJS.ErrnoException), {
      cause: error,
    });
  } finally {
    await client.end();
  }
}

function describeFailure(
  {host, port, user}: pg.Client,
  error: NodeJS.ErrnoException,
): string {
  return [
    `Cannot use PostgreSQL at ${host}:${port} as role "${user}": ${error.message || error.code}`,
    getRemedy(error.code, user),
    'To use another server or role, set DATABASE_URL (for tests, TEST_DATABASE_URL) to postgres://user:password@host:port/database',
  ].join('\n');
}

/** `errorCode` is a SQLSTATE or a system error code. */
function getRemedy(
  errorCode: string | undefined,
  user: string | undefined,
): string {
  switch (errorCode) {
    case 'ECONNREFUSED':
    case 'ENOENT':
      return 'Start it: "sudo service postgresql start" on Linux, "brew services start postgresql" on macOS.';
    case '28000': // invalid_authorization_specification
      return `If the role is missing, create it: sudo -u postgres createuser --createdb ${user}`;
    case '42501': // insufficient_privilege
      return `Let the role create databases: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
    default:
      return 'Check the host, role and password.';
  }
}
