import {screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {
  advanceTime,
  api,
  buildAsset,
  buildAssets,
  buildCoinAsset,
  buildKoreanAsset,
  getButton,
  getDecision,
  getHeading,
  getText,
  hasText,
  openVerdict,
  pressButton,
  renderApp,
  restartApp,
  runAndFlush,
  searchFor,
  typeSearchText,
} from '../../test';

function getMatches() {
  return screen.queryAllByLabelText(/, (NASDAQ|KOSPI|Crypto)$/).map(getText);
}

beforeEach(() => {
  api.setAssets([
    buildKoreanAsset(),
    buildCoinAsset(),
    buildAsset({symbol: 'AMD', name: 'Advanced Micro Devices', nameKo: null}),
  ]);
});

afterEach(() => jest.restoreAllMocks());

test('one character lists the matches with their market badges', async () => {
  await renderApp();

  await typeSearchText('삼');

  expect(getMatches()).toEqual([
    'Samsung Electronics | 삼성전자 · 005930 | KOSPI',
  ]);
});

test('fast typing requests the first character and the final text only', async () => {
  await renderApp();

  await typeSearchText('a');
  await typeSearchText('ap');
  await typeSearchText('app');
  await searchFor('appl');

  expect(api.getRequests('/search')).toEqual([
    '/search?q=a&language=en',
    '/search?q=appl&language=en',
  ]);
});

test('a late reply does not replace a newer one', async () => {
  api.delayResponses('q=a&', 2_000);
  await renderApp();
  await searchFor('a');
  await searchFor('ap');

  await advanceTime(2_000);

  expect(getMatches()).toEqual([expect.stringContaining('Apple')]);
});

test('the field is never given a value, so a Korean syllable in composition survives', async () => {
  await renderApp();
  const field = screen.getByRole('searchbox');

  for (const text of ['ㅅ', '사', '삼', '삼ㅅ', '삼서', '삼성']) {
    await searchFor(text);
    expect(screen.getByRole('searchbox')).toBe(field);
    expect(field.props.value).toBeUndefined();
  }

  expect(getMatches()).toHaveLength(1);
});

test('spaces alone show the prompt and make no request', async () => {
  await renderApp();

  await searchFor('   ');

  expect(getHeading('Type a name or ticker')).toBeOnTheScreen();
  expect(api.getRequests('/search')).toEqual([]);
});

test.each([
  {length: 100, heading: 'Not found', requestCount: 1},
  {length: 101, heading: 'That’s too long', requestCount: 0},
])(
  '$length characters give "$heading"',
  async ({length, heading, requestCount}) => {
    await renderApp();

    await searchFor('x'.repeat(length));

    expect(getHeading(heading)).toBeOnTheScreen();
    expect(api.getRequests('/search')).toHaveLength(requestCount);
  },
);

test('no match gives "Not found" with suggestions that open a verdict', async () => {
  api.suggestions = [buildAsset()];
  await renderApp();
  await searchFor('aplpe');
  expect(screen.getByText(/^Nothing matches “aplpe”/)).toBeOnTheScreen();
  expect(getHeading('Did you mean')).toBeOnTheScreen();

  await pressButton('Apple, AAPL, NASDAQ');

  expect(getDecision()).toBe('Buy');
});

test('a failed search says so instead of "Not found", and can be retried', async () => {
  api.failRequests('/search', 503);
  await renderApp();
  await searchFor('bitcoin');
  expect(getHeading('Can’t get current data')).toBeOnTheScreen();

  api.clearFaultsAndDelays();
  await pressButton('Try again');

  expect(getMatches()).toEqual(['Bitcoin | 비트코인 · BTC-KRW | Crypto']);
});

test('Cancel returns to the cards of the Verdict tab', async () => {
  await renderApp();
  await searchFor('a');

  await pressButton('Cancel');

  expect(getHeading('Market trend')).toBeOnTheScreen();
});

test('Android’s back button ends the search instead of leaving the app', async () => {
  await renderApp();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await searchFor('a');

  const isHandled = await runAndFlush(addListener.mock.lastCall[1]);

  expect(isHandled).toBe(true);
  expect(getHeading('Market trend')).toBeOnTheScreen();
});

describe('recent searches', () => {
  test('an opened result is listed after a restart, and opens its verdict', async () => {
    await renderApp();
    await openVerdict('005930');
    await restartApp();

    await pressButton('Samsung Electronics');

    expect(screen.getByText('005930 · KOSPI')).toBeOnTheScreen();
  });

  test('a 21st search comes first and drops the oldest', async () => {
    await renderApp({recentSearches: buildAssets(20)});

    await openVerdict();
    await pressButton('Back');

    const names = screen.getAllByText(/^(Stock S\d+|Apple)$/).map(getText);
    expect(names).toHaveLength(20);
    expect([names[0], names[19]]).toEqual(['Apple', 'Stock S1']);
  });

  test('two assets with one name are told apart by their symbols', async () => {
    const dollarPair = buildCoinAsset({symbol: 'BTC-USD', currency: 'USD'});

    await renderApp({recentSearches: [buildCoinAsset(), dollarPair]});

    expect(getButton('Bitcoin · BTC-KRW')).toBeOnTheScreen();
    expect(getButton('Bitcoin · BTC-USD')).toBeOnTheScreen();
  });

  test('Clear empties the list', async () => {
    await renderApp({recentSearches: [buildAsset()]});

    await pressButton('Clear');

    expect(hasText('What you look up will be listed here.')).toBe(true);
  });
});
