import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';
import type {AppOptions} from '../support/fixtures';

const ENGLISH = {locale: 'en-US'};
const KOREAN = {locale: 'ko-KR'};
const DARK = {colorScheme: 'dark'} as const;
const NARROW = {viewport: {width: 320, height: 640}};
const WIDE = {viewport: {width: 430, height: 932}};

const VARIANTS = {
  'en-light': ENGLISH,
  'en-dark': {...ENGLISH, ...DARK},
  'ko-light': KOREAN,
  'ko-dark': {...KOREAN, ...DARK},
  'en-light-320': {...ENGLISH, ...NARROW},
  'ko-dark-320': {...KOREAN, ...DARK, ...NARROW},
  'en-dark-430': {...ENGLISH, ...DARK, ...WIDE},
  'en-light-large-text': {...ENGLISH, fontScale: 2},
  'ko-dark-large-text': {...KOREAN, ...DARK, fontScale: 2},
};

/** Writes screenshots/<variant>/<state>.png. */
export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results',
  use: {...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce'},
  projects: Object.entries(VARIANTS).map(([name, use]) => ({name, use})),
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map(server => ({...server, cwd: '../..'})),
});
