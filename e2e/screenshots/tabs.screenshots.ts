import type {QuotesResponse} from '../../src/api/types';
import type {AppDriver} from '../support/AppDriver';
import {getMovers} from '../support/serverData';
import {swipeLeft} from '../support/swipeLeft';
import {defineFullScreenshot, defineScreenshot} from './defineScreenshot';

const FAVORITES = ['NVDA', '247540', 'BTC-KRW', 'AAPL', 'KO', 'SHIB-KRW'];

async function launchWatchlist(app: AppDriver, favorites = FAVORITES) {
  await app.launch({favorites});
  await app.selectTab('Watchlist');
}

async function launchSettings(app: AppDriver) {
  await app.launch({settings: {cashAmount: 10_000}});
  await app.selectTab('Settings');
}

function getRow(app: AppDriver, symbol: string) {
  return app.page
    .getByTestId('favorite-list')
    .getByTestId(`favorite-${symbol}`);
}

defineScreenshot('watchlist-content', async ({app}) => {
  await launchWatchlist(app);
  return getRow(app, 'NVDA').getByText(app.t('decisions.buy'));
});

defineScreenshot('watchlist-verdict-changed', async ({app}) => {
  await app.launch({favorites: FAVORITES, lastOpenedDecision: 'buy'});
  await app.selectTab('Watchlist');
  return getRow(app, '247540').getByText(app.t('decisions.pass'));
});

defineScreenshot('watchlist-empty', async ({app}) => {
  await launchWatchlist(app, []);
  return app.getText(app.t('watchlist.find'));
});

defineScreenshot('watchlist-loading', async ({app, api}) => {
  await api.suspendRequests('/quote');
  await launchWatchlist(app);
  return getRow(app, 'NVDA');
});

defineScreenshot('watchlist-error', async ({app, api, page}) => {
  await api.failRequests('/quote');
  await launchWatchlist(app);
  return page.getByRole('alert');
});

defineScreenshot('watchlist-full', async ({app, page}) => {
  const symbols = [];
  for (const market of ['KOSPI', 'NYSE', 'KOSDAQ'] as const) {
    const movers = await getMovers(page, market, 'gainers');
    symbols.push(...movers.map(({symbol}) => symbol));
  }
  await launchWatchlist(app, symbols.slice(0, 50));
  return getRow(app, symbols[0]!).getByText('%');
});

defineScreenshot('watchlist-failed-and-delisted', async ({app, api}) => {
  await api.modifyResponses<QuotesResponse>('/quotes', ({quotes}) => ({
    quotes: quotes
      .filter(({symbol}) => symbol !== 'KO')
      .map(quote =>
        quote.symbol === '247540' ? {...quote, status: 'delisted'} : quote,
      ),
    failures: [{symbol: 'KO', code: 'upstream_unavailable'}],
  }));
  await api.suspendRequests('/quote/247540');
  await launchWatchlist(app, ['247540', 'KO', '001570', 'NVDA']);
  return app.getText(app.t('tradingStatus.delisted'));
});

defineScreenshot('watchlist-offline-swipe-undo', async ({app, api, page}) => {
  await launchWatchlist(app);
  await getRow(app, 'NVDA').getByText(app.t('decisions.buy')).waitFor();
  await api.disconnect();
  await swipeLeft(getRow(app, 'NVDA'));
  await page.getByTestId('remove-NVDA').click();
  await swipeLeft(getRow(app, '247540'));
  return page.getByRole('status');
});

defineFullScreenshot('settings-content', async ({app}) => {
  await launchSettings(app);
  return app.getText(app.t('settings.level'));
});

defineScreenshot('settings-cash-error', async ({app, page}) => {
  await launchSettings(app);
  await page.getByRole('textbox').fill('1.000.000');
  await page.getByRole('textbox').blur();
  return page.getByRole('alert');
});

defineScreenshot('settings-choice', async ({app, page}) => {
  await launchSettings(app);
  await app.pressButton(new RegExp(app.t('settings.appearance')));
  return page.getByRole('radio', {name: app.t('settings.appearances.dark')});
});

defineFullScreenshot('settings-methodology', async ({app}) => {
  await launchSettings(app);
  await app.pressButton(app.t('methodology.title'));
  return app.getText(app.t('methodology.checksTitle'));
});
