import {screen} from '@testing-library/react-native';

import {saveVerdict} from '../../src/store';
import {
  advanceTime,
  api,
  buildAsset,
  buildAssets,
  buildBuyCandles,
  buildCachedVerdict,
  buildCoinAsset,
  buildHaltedQuote,
  buildMacroResponse,
  buildQuote,
  buildSymbols,
  getAlerts,
  getButton,
  getDecision,
  getFavoriteRows,
  getHeading,
  hasText,
  HOUR_MS,
  layOutWatchlist,
  MINUTE_MS,
  NOW,
  openTab,
  openVerdict,
  pressButton,
  pullToRefresh,
  renderApp,
  restartApp,
  sendEvent,
} from '../../test';

async function showWatchlist(favorites) {
  await renderApp({favorites});
  await openTab('Watchlist');
}

async function showStocks(count) {
  const assets = buildAssets(count);
  api.setAssets(assets);
  await showWatchlist(assets);
}

function getNames() {
  return getFavoriteRows().map(row => row.split(' | ')[0]);
}

async function removeRow(name) {
  await sendEvent(getButton(name), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
}

test('when empty, it leads to the Verdict tab and requests no quotes', async () => {
  await showWatchlist([]);
  expect(getHeading('No favorites yet')).toBeOnTheScreen();

  await pressButton('Find a stock or coin');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  expect(api.getRequests('/quotes')).toEqual([]);
});

test('the Verdict tab shows its first three rows', async () => {
  await renderApp({favorites: buildAssets(5)});

  expect(getNames()).toEqual(['Stock S0', 'Stock S1', 'Stock S2']);
});

test('the prices of 50 favorites take one request', async () => {
  await showStocks(50);

  expect(api.getRequests('/quotes')).toEqual([
    `/quotes?symbols=${buildSymbols(50)}`,
  ]);
  expect(getFavoriteRows()[9]).toBe('Stock S9 | S9 | $200.00 | +1.24%');
});

test('of 50 favorites, a delisted one is marked and kept while the others update', async () => {
  await showStocks(50);
  const [delisted, ...listed] = buildAssets(50);
  api.setAsset(buildHaltedQuote({asset: delisted, status: 'delisted'}));
  listed.forEach(asset => api.setAsset(buildQuote({asset, price: 210})));

  await pullToRefresh();

  const [firstRow, ...otherRows] = getFavoriteRows();
  expect(firstRow).toBe('Stock S0 | S0 | Delisted | $200.00');
  expect(otherRows.filter(row => !row.includes('$210.00'))).toEqual([]);
  expect([hasText(/^50 of 50/), getAlerts()]).toEqual([true, []]);
});

describe('a row that failed alone', () => {
  const MARKED_ROW = 'Stock S1 | S1 | Not updated | $200.00 | +1.24%';

  beforeEach(async () => {
    await showStocks(2);
    api.failingSymbols = ['S1'];
    await pullToRefresh();
  });

  test('is marked and keeps its last price', () => {
    expect(getFavoriteRows()[1]).toBe(MARKED_ROW);
  });

  test('stays marked when another row is removed', async () => {
    api.delayResponses('/quotes', 5_000);

    await removeRow(/Stock S0/);

    expect(getFavoriteRows()).toEqual([MARKED_ROW]);
  });
});

test('a coin and a stock with one ticker are separate rows', async () => {
  const stock = buildAsset({symbol: 'BTC', name: 'Bitcoin Trust'});
  api.setAsset(buildQuote({asset: stock, price: 40}));
  api.setAsset(buildQuote({asset: buildCoinAsset(), price: 100_000_000}));

  await showWatchlist([stock, buildCoinAsset()]);

  expect(getFavoriteRows()).toEqual([
    expect.stringContaining('$40.00'),
    expect.stringContaining('₩100,000,000'),
  ]);
});

test('the sort by size of change is remembered', async () => {
  const assets = buildAssets(3);
  [1, -5, 3].forEach((changePct, index) =>
    api.setAsset(buildQuote({asset: assets[index], changePct})),
  );
  await showWatchlist(assets);

  await pressButton('Sorted by: Added order');
  await restartApp();
  await openTab('Watchlist');

  expect(getNames()).toEqual(['Stock S1', 'Stock S2', 'Stock S0']);
});

test('the accessibility action removes a row for good', async () => {
  await showStocks(2);
  expect(getButton(/Stock S0/)).toHaveProp('accessibilityActions', [
    {name: 'delete', label: 'Remove'},
  ]);

  await removeRow(/Stock S0/);
  await restartApp();

  expect(getNames()).toEqual(['Stock S1']);
});

test('Undo restores a row at its index', async () => {
  await showStocks(3);
  await removeRow(/Stock S1/);
  expect(getNames()).toEqual(['Stock S0', 'Stock S2']);

  await pressButton('Undo');

  expect(getNames()).toEqual(['Stock S0', 'Stock S1', 'Stock S2']);
});

test('a 51st asset gets the limit toast and is not added', async () => {
  await renderApp({favorites: buildAssets(50)});
  await openVerdict();

  await pressButton('Add to watchlist');
  expect(hasText(/^Your watchlist is full \(50\)/)).toBe(true);
  await pressButton('Back');

  expect(api.getRequests(',AAPL')).toEqual([]);
});

test('a new favorite is included in the next request at once', async () => {
  api.setAssets(buildAssets(1));
  await renderApp({favorites: buildAssets(1)});
  await openVerdict();
  await pressButton('Add to watchlist');

  await pressButton('Back');

  expect(api.getRequests('/quotes').at(-1)).toBe('/quotes?symbols=S0,AAPL');
});

describe('verdicts', () => {
  const expiredBuy = saveVerdict(buildCachedVerdict({now: NOW - HOUR_MS}));

  test('load for visible rows only', async () => {
    await showStocks(10);

    await layOutWatchlist(5);

    expect(getFavoriteRows().filter(row => row.includes('Buy'))).toHaveLength(
      5,
    );
    expect(api.getRequests('/candles')).toHaveLength(5);
  });

  test('load three at a time, after the prices', async () => {
    api.delayResponses('/candles', 1_000);
    await showStocks(10);
    api.clearRequests();

    await layOutWatchlist(10);
    expect(api.getRequests('/candles')).toHaveLength(3);
    expect(screen.getAllByText('$200.00')).toHaveLength(10);
    await advanceTime(4_000);

    expect(screen.getAllByText('Buy')).toHaveLength(10);
  });

  test('that are queued neither delay an opened verdict nor load after the user leaves', async () => {
    api.delayResponses('/candles', 1_000);
    await showStocks(10);
    await layOutWatchlist(10);
    await pressButton(/Stock S9/);
    api.clearRequests();

    await pressButton('Buy or pass?');
    await advanceTime(1_000);

    expect(getDecision()).toBe('Buy');
    expect(api.getRequests('range=1y')).toEqual(['/candles/S9?range=1y']);
  });

  test('are not requested while cached', async () => {
    await renderApp({favorites: [buildAsset()]});

    await restartApp();

    expect([hasText('Buy'), api.getRequests('/candles')]).toEqual([true, []]);
  });

  test('one that changed is marked until the user opens it', async () => {
    api.macro = buildMacroResponse({kospi: 'down'});
    await renderApp({favorites: [buildAsset()], actions: [expiredBuy]});
    expect(hasText('Now Pass')).toBe(true);

    await openVerdict();
    await pressButton('Back');

    expect([hasText('Now Pass'), hasText('Pass')]).toEqual([false, true]);
  });

  test('an expired one is hidden while a fresh one loads', async () => {
    api.delayResponses('/candles', 1_000);

    await renderApp({favorites: [buildAsset()], actions: [expiredBuy]});

    expect(hasText(/^Buy(, expired)?$/)).toBe(false);
  });

  test('an expired one is marked when no fresh one can be had', async () => {
    api.failRequests('/candles', 503);

    await renderApp({favorites: [buildAsset()], actions: [expiredBuy]});

    expect(hasText('Buy, expired')).toBe(true);
  });

  test('an asset with too little history is not requested again', async () => {
    api.setAsset(buildQuote(), {candles: buildBuyCandles().slice(-20)});
    await renderApp({favorites: [buildAsset()]});

    await advanceTime(2 * MINUTE_MS);

    expect(api.getRequests('/candles')).toHaveLength(1);
  });
});
