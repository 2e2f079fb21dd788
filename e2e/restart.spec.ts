import type {Page} from '@playwright/test';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {getFigure, getWatchlistRow, getWatchlistRows} from './support/locators';
import {getQuote} from './support/serverData';
import {waitUntilStored} from './support/waitUntilStored';

test.describe('after a restart', () => {
  test('the level picker is skipped and the chosen level is kept', async ({
    app,
    page,
  }) => {
    await app.start();
    await app.selectOption('Expert');
    await app.pressButton('Start');
    await waitUntilStored(page, 'settings', 'expert');

    await page.reload();

    await app.selectTab('Settings');
    await expect(page.getByRole('radio', {name: 'Expert'})).toBeChecked();
  });

  test('the cash amount still sizes a buy', async ({app, page}) => {
    await app.launch();
    await app.selectTab('Settings');
    await page.getByRole('textbox').fill('$25,000');
    await page.getByRole('textbox').blur();
    await waitUntilStored(page, 'settings', '25000');

    await page.reload();

    await app.openVerdict('AAPL');
    await expect(getFigure(page, 'Share of your cash')).toContainText(
      /\$[\d,.]+ · about \d+ shares/,
    );
  });

  test('an added favorite follows the earlier ones', async ({app, page}) => {
    await app.launch({favorites: ['TSLA']});
    await app.openVerdict('AAPL');
    await app.pressButton('Add to watchlist');
    await waitUntilStored(page, 'watchlist', 'AAPL');

    await page.reload();

    await app.selectTab('Watchlist');
    await expect(getWatchlistRows(page)).toHaveText([/TSLA/, /AAPL/]);
  });

  test('a recent search is still listed', async ({app, page}) => {
    await app.launch();
    await app.openVerdict('AAPL');
    await waitUntilStored(page, 'recentSearches', 'AAPL');

    await page.reload();

    await expect(page.getByRole('button', {name: /^Apple/})).toBeVisible();
  });
});

test.describe('a cold start with the API unreachable', () => {
  /** Longer than any market closure, so that every saved verdict has expired. */
  const EXPIRY_OFFSET_MS = 14 * 24 * 60 * 60_000;

  async function restartWithoutApi(page: Page) {
    await page.route('/api/**', route => route.abort('connectionrefused'));
    await page.reload();
  }

  async function openRecentSearch(app: AppDriver, symbol: string) {
    const {asset} = await getQuote(app.page, symbol);
    await app.pressButton(asset.name);
  }

  test.beforeEach(async ({app, page}) => {
    await app.launch({favorites: ['AAPL'], recentSearches: ['AAPL', 'TSLA']});
    await waitUntilStored(page, 'quotes', 'AAPL');
    await waitUntilStored(page, 'verdicts', 'AAPL');
  });

  test('shows the saved watchlist prices under a stale banner', async ({
    app,
    page,
  }) => {
    await restartWithoutApi(page);

    await app.selectTab('Watchlist');

    await expect(getWatchlistRow(page, 'AAPL')).toContainText(/\$\d.*%/);
    await expect(page.getByRole('alert')).toContainText(
      /Can’t reach the server.*Showing prices from/,
    );
  });

  test('opens a saved verdict', async ({app, page}) => {
    await restartWithoutApi(page);

    await openRecentSearch(app, 'AAPL');

    await expect(page.getByTestId('decision')).toHaveText('Buy');
  });

  test('marks an expired verdict with its age', async ({app, page}) => {
    await page.clock.setSystemTime(Date.now() + EXPIRY_OFFSET_MS);
    await restartWithoutApi(page);

    await openRecentSearch(app, 'AAPL');

    await expect(app.getText(/^Expired · .+ ago$/)).toBeVisible();
    await expect(page.getByRole('alert')).toContainText(
      'Showing the verdict from',
    );
  });

  test('gives no verdict for an asset without a saved one', async ({
    app,
    page,
  }) => {
    await restartWithoutApi(page);

    await openRecentSearch(app, 'TSLA');

    await expect(app.getText('TSLA · NASDAQ')).toBeVisible();
    await expect(app.getText('Can’t reach the server')).toBeVisible();
    await expect(page.getByTestId('decision')).toBeHidden();
  });

  test('loads the verdict on a retry once the API is back', async ({
    app,
    api,
    page,
  }) => {
    await restartWithoutApi(page);
    await openRecentSearch(app, 'TSLA');
    await app.getText('TSLA · NASDAQ').waitFor();
    await app.getText('Can’t reach the server').waitFor();

    await api.restoreRequests();
    await app.pressButton('Try again');

    await expect(page.getByTestId('decision')).toHaveText('Pass');
  });
});
