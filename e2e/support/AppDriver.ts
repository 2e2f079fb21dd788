import {expect, type Page} from '@playwright/test';
import type {Asset, Language} from '../../src/api/types';
import {createI18n} from '../../src/i18n/createI18n';
import type {HomeTabParamList} from '../../src/navigation/types';
import type {Decision} from '../../src/services/verdict';
import {DEFAULT_SETTINGS, type Settings} from '../../src/store/settingsSlice';
import {seedStorage} from './storage';

type LaunchOptions = {
  settings?: Partial<Settings>;
  /** A symbol stands for the server's asset. */
  favorites?: (string | Asset)[];
  /** Of every favorite. */
  lastOpenedDecision?: Decision | null;
  recentSearches?: string[];
};

/** Operates the preview as a user would, in the browser's language. */
export class AppDriver {
  readonly page: Page;
  readonly t;
  private readonly startUrl: string;

  constructor(page: Page, language: Language, fontScale: number) {
    this.page = page;
    this.t = createI18n(language).t;
    this.startUrl = fontScale === 1 ? '/' : `/?fontScale=${fontScale}`;
  }

  /** Starts the app with its current storage: empty on the first call. */
  async start() {
    await this.page.goto(this.startUrl);
  }

  /** Starts the app for a user who has passed the level picker. */
  async launch({
    settings,
    favorites = [],
    lastOpenedDecision = null,
    recentSearches = [],
  }: LaunchOptions = {}) {
    const now = new Date().toISOString();
    const favoriteAssets = await this.getAssets(favorites);
    const searchedAssets = await this.getAssets(recentSearches);
    await seedStorage(this.page, {
      settings: {...DEFAULT_SETTINGS, onboarded: true, ...settings},
      watchlist: favoriteAssets.map(asset => ({
        asset,
        addedAt: now,
        lastOpenedDecision,
      })),
      recentSearches: searchedAssets.map(asset => ({asset, searchedAt: now})),
    });
    await this.start();
    await expect(this.getSearchField()).toBeVisible();
  }

  /** Matches on the focused screen only; earlier screens stay in the document. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  getSearchField() {
    return this.page.getByRole('searchbox');
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', {name, exact: true}).click();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', {name}).click();
  }

  async selectTab(tabName: keyof HomeTabParamList) {
    await this.page.getByRole('tab', {name: this.t(`tabs.${tabName}`)}).click();
  }

  async openVerdict(symbol: string) {
    await this.getSearchField().fill(symbol);
    await this.page.getByRole('button', {name: `, ${symbol}, `}).click();
  }

  async openMoveDetail(symbol: string) {
    await this.selectTab('Movers');
    await this.pressButton(this.t('movers.search'));
    await this.openVerdict(symbol);
  }

  private getAssets(entries: (string | Asset)[]): Promise<Asset[]> {
    return Promise.all(
      entries.map(async entry => {
        if (typeof entry !== 'string') {
          return entry;
        }
        const response = await this.page.request.get(`/api/quote/${entry}`);
        return (await response.json()).asset;
      }),
    );
  }
}
