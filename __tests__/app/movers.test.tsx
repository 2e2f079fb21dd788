import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  api,
  buildClosedQuote,
  buildCoinAsset,
  buildQuote,
  getAlerts,
  getHeading,
  getText,
  hasText,
  HOUR_MS,
  isLoading,
  MINUTE_MS,
  NOW,
  openMoveDetail,
  openTab,
  pressButton,
  pullToRefresh,
  renderApp,
  selectOption,
  suspendApp,
} from '../../test';

function getRows() {
  return screen.queryAllByTestId('mover').map(getText);
}

async function showMovers(quotes) {
  api.movers['NASDAQ gainers'] = quotes;
  await renderApp();
  await openTab('Movers');
}

test.each([
  {zScore: 1.99, row: '1 | Apple | $200.00 | +1.24%'},
  {zScore: 2, row: '1 | Apple | $200.00 | Unusual | +1.24%'},
  {zScore: 3, row: '1 | Apple | $200.00 | Extreme | +1.24%'},
])('a row with z = $zScore reads "$row"', async ({zScore, row}) => {
  await showMovers([buildQuote({zScore})]);

  expect(getRows()).toEqual([row]);
});

test('a row opens Move Detail', async () => {
  await showMovers([buildQuote()]);

  await pressButton(/Apple/);

  expect(getHeading('How big is this move?')).toBeOnTheScreen();
});

test('the search opens Move Detail for a coin', async () => {
  api.setAssets([buildCoinAsset({symbol: 'ETH-KRW', name: 'Ethereum'})]);
  await renderApp();

  await openMoveDetail('ETH-KRW');

  expect(getHeading('The coin or the market?')).toBeOnTheScreen();
});

test('another market shows a skeleton, never the previous market’s rows', async () => {
  await showMovers([buildQuote()]);
  api.delayResponses('/movers', 1_000);

  await selectOption('NYSE');

  expect([getRows(), isLoading()]).toEqual([[], true]);
});

test('an empty list says so', async () => {
  await showMovers([]);

  expect(getHeading('No gainers yet')).toBeOnTheScreen();
});

test('before the open, the list is dated by the last session', async () => {
  await showMovers([buildClosedQuote()]);

  expect(hasText('Jan 7 · as of close')).toBe(true);
});

test('pull to refresh loads new prices', async () => {
  await showMovers([buildQuote()]);
  api.movers['NASDAQ gainers'] = [buildQuote({price: 210})];

  await pullToRefresh();

  expect(getRows()).toEqual([expect.stringContaining('$210.00')]);
});

test('a badge appears once the server has the z-score', async () => {
  await showMovers([buildClosedQuote({zScore: null, recentCloses: null})]);
  expect(getRows()).toEqual(['1 | Apple | $200.00 | +1.24%']);
  api.movers['NASDAQ gainers'] = [buildClosedQuote({zScore: 2.5})];

  await advanceTime(5_000);

  expect(hasText('Unusual')).toBe(true);
});

test('a z-score that never arrives is requested a bounded number of times', async () => {
  await showMovers([buildClosedQuote({zScore: null, recentCloses: null})]);

  await advanceTime(2 * MINUTE_MS);

  expect(api.getRequests('/movers')).toHaveLength(6);
});

test('a stale list has a banner with the age of its prices', async () => {
  const asOf = new Date(NOW - 3 * HOUR_MS).toISOString();

  await showMovers([buildQuote({isStale: true, asOf})]);

  expect(getAlerts()).toEqual([
    'Can’t get current data | Showing prices from 3 hours ago',
  ]);
});

test('a failed refresh keeps the rows under a banner', async () => {
  await showMovers([buildQuote()]);
  api.failRequests('/movers', 'unreachable');

  await suspendApp(HOUR_MS);

  expect(getRows()).toHaveLength(1);
  expect(getAlerts()).toEqual([
    'Can’t reach the server | Showing prices from 1 hour ago',
  ]);
});

test('a failed first load can be retried', async () => {
  api.failRequests('/movers', 503);
  await showMovers([buildQuote()]);
  api.clearFaultsAndDelays();

  await pressButton('Try again');

  expect(getRows()).toHaveLength(1);
});
