import {defineConfig} from '@playwright/test';
import {DEV_ENTRY_ARGUMENTS} from './scripts/lib/cargoArguments.mts';
import {getChromiumLaunchOptions} from './scripts/lib/chromium.mts';
import {
  E2E_DATABASE_URL,
  E2E_PREVIEW_PORT,
  E2E_SERVER_PORT,
} from './scripts/lib/e2eSettings.mts';

const bindAddress = `127.0.0.1:${E2E_SERVER_PORT}`;
const previewUrl = `http://127.0.0.1:${E2E_PREVIEW_PORT}`;

/** Run through `npm run test:e2e`, which builds both servers and creates the database. */
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    baseURL: previewUrl,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    {
      name: 'server',
      command: `cargo run --quiet ${DEV_ENTRY_ARGUMENTS.join(' ')}`,
      env: {DATABASE_URL: E2E_DATABASE_URL, BIND_ADDRESS: bindAddress},
      url: `http://${bindAddress}/health`,
    },
    {
      name: 'preview',
      command: 'vite preview --config dev/vite.config.mts',
      env: {
        PREVIEW_PORT: String(E2E_PREVIEW_PORT),
        PREVIEW_API_URL: `http://${bindAddress}`,
      },
      url: previewUrl,
    },
  ],
});
