import {parseArgs} from 'node:util';
import {concurrently} from 'concurrently';
import waitOn from 'wait-on';
import {
  DEV_ENTRY_ARGUMENTS,
  PRODUCTION_ENTRY_ARGUMENTS,
} from './lib/cargoArguments.mts';
import {checkPortAvailable, type Listener} from './lib/checkPortAvailable.mts';
import {createDatabaseIfMissing} from './lib/database.mts';
import {
  getDatabaseName,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from './lib/databaseUrl.mts';
import {runCommand} from './lib/runCommand.mts';
import {runScript} from './lib/runScript.mts';

const LOOPBACK_HOST = '127.0.0.1';

function getDatabaseUrl(isLive: boolean): string {
  const url =
    process.env.DATABASE_URL || getLocalDatabaseUrl('stock_advisor_dev');
  const name = getDatabaseName(url);
  // A separate database keeps sample prices and real prices apart.
  return isLive ? replaceDatabaseName(url, `${name}_live`) : url;
}

function getPreviewListener(isLive: boolean): Listener {
  // Browser storage is per port, so a separate one keeps sample verdicts out of the live preview.
  const variableName = isLive ? 'LIVE_PREVIEW_PORT' : 'PREVIEW_PORT';
  const defaultPort = isLive ? 5174 : 5173;
  return {
    name: 'Preview',
    host: LOOPBACK_HOST,
    port: Number(process.env[variableName] || defaultPort),
    variableName,
  };
}

function getListeners(
  isLive: boolean,
): Record<'server' | 'metro' | 'preview', Listener> {
  const bindAddress = process.env.BIND_ADDRESS || `${LOOPBACK_HOST}:8080`;
  const [, host, port] = /^([\d.]+):(\d+)$/.exec(bindAddress) ?? [];
  if (!host || !port) {
    throw new Error(
      `BIND_ADDRESS must be an IPv4 address and port, such as 127.0.0.1:8080, but is "${bindAddress}"`,
    );
  }
  return {
    preview: getPreviewListener(isLive),
    server: {
      name: 'API',
      host,
      port: Number(port),
      variableName: 'BIND_ADDRESS',
    },
    metro: {
      name: 'Metro',
      host: LOOPBACK_HOST,
      port: Number(process.env.RCT_METRO_PORT || 8081),
      variableName: 'RCT_METRO_PORT',
    },
  };
}

function getHttpUrl({host, port}: Listener): string {
  return `http://${host === '0.0.0.0' ? LOOPBACK_HOST : host}:${port}`;
}

async function printAddressesWhenReady(
  listeners: Listener[],
  isLive: boolean,
): Promise<void> {
  await waitOn({
    resources: listeners.map(
      listener => `tcp:${new URL(getHttpUrl(listener)).host}`,
    ),
  });

  console.log(
    `\nStock Advisor is running on ${isLive ? 'live' : 'sample'} data. Ctrl-C stops it.\n`,
  );
  for (const listener of listeners) {
    console.log(`  ${listener.name.padEnd(8)} ${getHttpUrl(listener)}`);
  }
  console.log();
}

await runScript(async () => {
  const {live: isLive} = parseArgs({
    options: {live: {type: 'boolean', default: false}},
  }).values;
  const entryArguments = isLive
    ? PRODUCTION_ENTRY_ARGUMENTS
    : DEV_ENTRY_ARGUMENTS;
  const databaseUrl = getDatabaseUrl(isLive);
  const {preview, server, metro} = getListeners(isLive);
  const listeners = [preview, server, metro];

  for (const listener of listeners) {
    await checkPortAvailable(listener);
  }
  await createDatabaseIfMissing(databaseUrl);
  await runCommand('cargo', ['build', ...entryArguments]);

  const {result} = concurrently(
    [
      {
        name: 'server',
        command: `cargo run --quiet ${entryArguments.join(' ')}`,
        env: {
          DATABASE_URL: databaseUrl,
          BIND_ADDRESS: `${server.host}:${server.port}`,
        },
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${metro.port}`,
        env: {DEV_SERVER_PORT: server.port},
      },
      {
        name: 'preview',
        command: 'vite --config dev/vite.config.mts',
        env: {PREVIEW_PORT: preview.port, PREVIEW_API_URL: getHttpUrl(server)},
      },
    ],
    {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
  );
  void printAddressesWhenReady(listeners, isLive);

  await result.catch(() => {
    throw new Error(
      'A process exited, so the others were stopped. Its output is above.',
    );
  });
  // Ends a readiness check that is still pending.
  process.exit(0);
});
