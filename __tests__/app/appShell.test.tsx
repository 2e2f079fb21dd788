import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  api,
  buildAsset,
  buildKoreanAsset,
  buildMacroResponse,
  buildQuote,
  device,
  getAlerts,
  getButton,
  getFavoriteRows,
  getHeading,
  getShareCard,
  getText,
  hasText,
  HOUR_MS,
  launchApp,
  NOW,
  openMoveDetail,
  openTab,
  openVerdict,
  pressButton,
  renderApp,
  restartApp,
  saveState,
  selectOption,
  services,
} from '../../test';

const WATCHLIST_KEY = 'stock-advisor/watchlist';
const FAVORITES = {favorites: [buildAsset()]};

test('the splash stays until storage is read, so the level picker never flashes', async () => {
  await saveState();
  const readItem = device.storage.getItem.bind(device.storage);
  device.storage.getItem = key =>
    new Promise(resolve => setTimeout(() => resolve(readItem(key)), 100));

  await launchApp();
  expect(screen.toJSON()).toBeNull();
  expect(services.hideSplash).not.toHaveBeenCalled();
  await advanceTime(1_000);

  expect(services.hideSplash).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

describe('storage', () => {
  test('a corrupt cache costs no favorite and shows no error', async () => {
    await saveState(FAVORITES);
    device.storage.items.set(
      'stock-advisor/verdicts',
      '{"version":1,"data":[{',
    );
    device.storage.items.set(
      'stock-advisor/quotes',
      '{"version":1,"data":[7]}',
    );

    await launchApp();

    expect([hasText('Apple'), getAlerts()]).toEqual([true, []]);
  });

  test('a failed read is reported, and the favorites are back at the next start', async () => {
    api.setAssets([buildKoreanAsset()]);
    await saveState(FAVORITES);
    device.storage.unreadableKeys.add(WATCHLIST_KEY);
    await launchApp();
    expect(getAlerts()).toEqual([
      expect.stringMatching(/^Your saved data could not be read/),
    ]);
    await openVerdict('005930');
    await pressButton('Add to watchlist');

    device.storage.unreadableKeys.clear();
    await restartApp();

    expect(getFavoriteRows()).toEqual([expect.stringMatching(/^Apple/)]);
  });

  test('data from a newer version is reported', async () => {
    await saveState();
    device.storage.items.set(WATCHLIST_KEY, '{"version":2,"data":[]}');

    await launchApp();

    expect(getAlerts()).toEqual([
      expect.stringMatching(/^Your data is from a newer version/),
    ]);
  });

  test('a full disk is reported until a write succeeds', async () => {
    await renderApp();
    await openTab('Settings');
    device.storage.capacity = 0;
    await selectOption('Expert');
    await advanceTime(1_000);
    expect(getAlerts()).toEqual([
      expect.stringMatching(/^Changes are not being saved/),
    ]);

    device.storage.capacity = Infinity;
    await selectOption('Intermediate');
    await advanceTime(1_000);

    expect(getAlerts()).toEqual([]);
  });
});

describe('a render error', () => {
  let consoleError;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    api.movers['NASDAQ gainers'] = [{...buildQuote(), asset: null}];
    await renderApp(FAVORITES);
    await openTab('Movers');
  });

  afterEach(() => consoleError.mockRestore());

  test('shows a message instead of ending the app', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('Restart keeps the favorites and drops the response that caused it', async () => {
    api.movers['NASDAQ gainers'] = [buildQuote({price: 210})];

    await pressButton('Restart');
    expect(getFavoriteRows()).toHaveLength(1);
    await openTab('Movers');

    expect(hasText('$210.00')).toBe(true);
  });
});

describe('sample data', () => {
  test('is not mentioned for real prices', async () => {
    await renderApp();

    expect(hasText('Sample data')).toBe(false);
  });

  test('is labelled on each screen with prices', async () => {
    api.isSampleData = true;
    await renderApp();
    expect(hasText('Sample data')).toBe(true);

    for (const openScreen of [
      () => openTab('Watchlist'),
      () => openTab('Movers'),
      () => openMoveDetail(),
      () => pressButton('Buy or pass?'),
    ]) {
      await openScreen();
      expect(hasText('Sample data')).toBe(true);
    }
  });

  test('is labelled on the share card, even offline after a restart', async () => {
    api.isSampleData = true;
    await renderApp();
    await openVerdict();
    await restartApp({isConnected: false});
    await pressButton('Apple');

    await pressButton('Share');

    expect(getText(getShareCard())).toContain('Sample data');
  });
});

describe('market trend card', () => {
  test.each([
    {badge: 'Supportive', macro: buildMacroResponse()},
    {badge: 'Caution', macro: buildMacroResponse({kospi: 'down'})},
    {badge: 'Not updated', macro: buildMacroResponse({isStale: true})},
  ])('reads "$badge"', async ({badge, macro}) => {
    api.macro = macro;

    await renderApp();

    expect(hasText(badge)).toBe(true);
    expect(getButton('S&P 500, Up')).toBeOnTheScreen();
  });

  test('a failure can be retried', async () => {
    api.failRequests('/macro', 503);
    await renderApp();
    api.clearFaultsAndDelays();

    await pressButton('Retry');

    expect(hasText('Supportive')).toBe(true);
  });

  test('is refreshed when the user comes back to the tab', async () => {
    await renderApp();
    await openTab('Settings');
    api.macro = buildMacroResponse({kospi: 'down'});
    jest.setSystemTime(NOW + HOUR_MS);

    await openTab('Verdict');

    expect(hasText('Caution')).toBe(true);
  });
});
