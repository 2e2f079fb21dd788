import {writeStorage} from '../support/storage';
import {defineScreenshot} from './defineScreenshot';

defineScreenshot('home-level-picker', async ({app}) => {
  await app.start();
  return app.getText(app.t('levelPicker.question'));
});

defineScreenshot('home-first-run', async ({app}) => {
  await app.launch();
  return app.getText(app.t('home.supportive'));
});

defineScreenshot('home-content', async ({app}) => {
  await app.launch({
    favorites: ['NVDA', '247540', 'BTC-KRW'],
    recentSearches: ['AAPL', '005930', 'BTC-KRW', 'NVDA', 'TSLA'],
  });
  return app.getText(app.t('home.supportive'));
});

defineScreenshot('home-loading', async ({app, api, page}) => {
  await api.suspendRequests('/macro');
  await app.launch();
  return page.getByRole('progressbar');
});

defineScreenshot('home-error', async ({app, api}) => {
  await api.failRequests('/macro');
  await app.launch();
  return app.getText(app.t('errors.unavailable.title'));
});

defineScreenshot('home-offline', async ({app, api, page}) => {
  await app.launch({favorites: ['NVDA']});
  await page
    .getByTestId('favorite-NVDA')
    .getByText(app.t('decisions.buy'))
    .waitFor();
  await api.disconnect();
  return app.getText(app.t('errors.offline.title'));
});

defineScreenshot('home-storage-error', async ({app, page}) => {
  await app.launch();
  await writeStorage(page, [
    ['stock-advisor/watchlist', JSON.stringify({version: 2, data: []})],
  ]);
  await app.start();
  return app.getText(app.t('storageErrors.newer_version.title'));
});

defineScreenshot('search-prompt', async ({app}) => {
  await app.launch();
  await app.getSearchField().click();
  return app.getText(app.t('search.promptTitle'));
});

defineScreenshot('search-loading', async ({app, api, page}) => {
  await api.suspendRequests('/search');
  await app.launch();
  await app.getSearchField().fill('s');
  return page.getByRole('progressbar');
});

defineScreenshot('search-results', async ({app, page}) => {
  await app.launch();
  await app.getSearchField().fill('s');
  return page.getByRole('button', {name: ', 005930, '});
});

defineScreenshot('search-suggestions', async ({app}) => {
  await app.launch();
  await app.getSearchField().fill('nvidea');
  return app.getText(app.t('search.suggestions'));
});

defineScreenshot('search-offline', async ({app, api}) => {
  await app.launch();
  await api.disconnect();
  await app.getSearchField().fill('apple');
  return app.getText(app.t('search.offline'));
});

defineScreenshot('search-error', async ({app, api}) => {
  await api.failRequests('/search');
  await app.launch();
  await app.getSearchField().fill('apple');
  return app.getText(app.t('errors.unavailable.title'));
});
