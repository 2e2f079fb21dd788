import type {AppDriver} from './AppDriver';
import {getFigure, getWatchlistRow} from './locators';

const USER_DATA = {
  settings: {cashAmount: 10_000},
  favorites: ['NVDA', '247540', 'BTC-KRW'],
  recentSearches: ['AAPL', '005930', 'TSLA'],
};

async function launchVerdict(app: AppDriver, symbol: string) {
  await app.launch({settings: USER_DATA.settings});
  await app.openVerdict(symbol);
  await app.getText(app.t('trackRecord.caveat')).waitFor();
}

/** Each function starts the app and resolves once its screen shows loaded content. */
export const MAIN_SCREENS: Record<string, (app: AppDriver) => Promise<void>> = {
  'Level picker': async app => {
    await app.start();
    await app.getText(app.t('levelPicker.question')).waitFor();
  },
  'Verdict tab': async app => {
    await app.launch(USER_DATA);
    await getFigure(app.page, 'VIX').waitFor();
    await app.page
      .getByTestId('favorite-247540')
      .getByText(app.t('decisions.pass'))
      .waitFor();
  },
  'Search results': async app => {
    await app.launch();
    await app.getSearchField().fill('s');
    await app.page.getByRole('button', {name: ', 005930, '}).waitFor();
  },
  'Verdict Result (buy)': async app => {
    await launchVerdict(app, 'AAPL');
    await app.getText(app.t('verdict.newsNote')).waitFor();
  },
  'Verdict Result (pass)': app => launchVerdict(app, '247540'),
  Movers: async app => {
    await app.launch();
    await app.selectTab('Movers');
    await app.page.getByTestId('mover').first().waitFor();
  },
  'Move Detail': async app => {
    await app.launch();
    await app.openMoveDetail('NVDA');
    await app.page.getByTestId('summary').waitFor();
  },
  Watchlist: async app => {
    await app.launch(USER_DATA);
    await app.selectTab('Watchlist');
    await getWatchlistRow(app.page, '247540')
      .getByText(app.t('decisions.pass'))
      .waitFor();
  },
  Settings: async app => {
    await app.launch(USER_DATA);
    await app.selectTab('Settings');
    await app.getText(app.t('settings.dataTitle')).waitFor();
  },
};
