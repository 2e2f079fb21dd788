import {existsSync} from 'node:fs';
import {join} from 'node:path';

/** The database that every PostgreSQL server has, for creating and dropping others. */
export const MAINTENANCE_DATABASE_NAME = 'postgres';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const SOCKET_FILE_NAME = '.s.PGSQL.5432';

/**
 * Returns the URL of `databaseName` on this machine. It prefers the Unix socket, because
 * Linux packages of PostgreSQL ask for a password over TCP only.
 */
export function getLocalDatabaseUrl(databaseName: string): string {
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(join(directory, SOCKET_FILE_NAME)),
  );
  return socketDirectory
    ? `postgres:///${databaseName}?host=${socketDirectory}`
    : `postgres://localhost/${databaseName}`;
}

/** Returns the URL through which tests create their own databases. */
export function getTestDatabaseUrl(): string {
  return (
    process.env.TEST_DATABASE_URL ||
    getLocalDatabaseUrl(MAINTENANCE_DATABASE_NAME)
  );
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(parseDatabaseUrl(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = parseDatabaseUrl(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

function parseDatabaseUrl(databaseUrl: string): URL {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    // The value can hold a password, so the message omits it.
    throw new Error(
      'DATABASE_URL and TEST_DATABASE_URL must have the form postgres://user:password@host:port/database',
    );
  }
  return url;
}
