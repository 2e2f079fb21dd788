import {screen} from '@testing-library/react-native';

import {enExplanations} from '../../src/i18n/explanations';
import {
  advanceTime,
  api,
  buildAsset,
  buildCoinAsset,
  buildDisclosure,
  buildHaltedQuote,
  buildQuote,
  buildSource,
  buildSources,
  getButton,
  getHeading,
  getText,
  hasText,
  isLoading,
  MINUTE_MS,
  pressButton,
  pressLink,
  pullToRefresh,
  renderApp,
  sendEvent,
} from '../../test';

const NO_NEWS = 'No clear news; move may be market-wide';
const SUMMARY = /^Summary of AAPL for the beginner level/;

async function showMoveDetail(quote = buildQuote(), assetData = {}) {
  api.setAsset(quote, assetData);
  await renderApp({favorites: [quote.asset]});
  await sendEvent(screen.getByTestId(`favorite-${quote.symbol}`), 'press');
}

function getSourceRows() {
  return screen
    .queryAllByRole('link')
    .map(getText)
    .filter(text => text.includes(' ago'));
}

test('shows the change, the price and the size of the move', async () => {
  await showMoveDetail(
    buildQuote({changePct: 4.03, prevClose: 192.25, zScore: 2.6}),
  );

  expect(
    ['+4.03%', '$200.00', '+$7.75', 'Unusual'].filter(hasText),
  ).toHaveLength(4);
  expect(getButton(/^2\.6 times its usual daily move/)).toBeOnTheScreen();
});

test('the gauge opens the explanation of the z-score', async () => {
  await showMoveDetail();

  await pressButton(/times its usual daily move/);

  expect(hasText(enExplanations.zScore.beginner)).toBe(true);
});

test('without a z-score, the gauge is replaced by the reason', async () => {
  await showMoveDetail(buildQuote({zScore: null, dailyChangeStdDevPct: null}));

  expect(hasText('No usual range to compare with')).toBe(true);
});

test('a halted asset shows its last close and no daily change', async () => {
  await showMoveDetail(buildHaltedQuote());

  expect(['Halted', '$200.00', '+1.24%'].filter(hasText)).toEqual([
    'Halted',
    '$200.00',
  ]);
});

test('an unknown symbol gives "Not found"', async () => {
  api.removeAsset('AAPL');
  await renderApp({favorites: [buildAsset()]});

  await pressButton(/Apple/);

  expect(getHeading('Not found')).toBeOnTheScreen();
});

test('the favorite toggle removes and adds', async () => {
  await showMoveDetail();

  await pressButton('Remove from watchlist');
  expect(hasText('Removed Apple')).toBe(true);
  await pressButton('Add to watchlist');

  expect(getButton('Remove from watchlist')).toBeOnTheScreen();
});

describe('the stock or the market', () => {
  test.each([
    {zScore: 0.5, benchmarkChangePct: 4, sentence: /^An ordinary day/},
    {zScore: 2, benchmarkChangePct: 2, sentence: /^Mostly the market.*S&P 500/},
    {zScore: 2, benchmarkChangePct: -2, sentence: /^Mostly the stock/},
    {
      zScore: 2,
      benchmarkChangePct: null,
      sentence: /^The figures to compare are not/,
    },
  ])(
    '+4% at z = $zScore beside $benchmarkChangePct% reads $sentence',
    async ({sentence, ...figures}) => {
      await showMoveDetail(buildQuote({changePct: 4, ...figures}));

      expect(hasText(sentence)).toBe(true);
    },
  );

  test('Bitcoin has no comparison', async () => {
    await showMoveDetail(
      buildQuote({
        asset: buildCoinAsset(),
        benchmarkId: null,
        benchmarkChangePct: null,
      }),
    );

    expect(hasText('How big is this move?')).toBe(true);
    expect(hasText(/or the market\?$/)).toBe(false);
  });
});

describe('summary', () => {
  test('is labelled as written by AI, with its level and age', async () => {
    await showMoveDetail();

    expect(hasText(SUMMARY)).toBe(true);
    expect(hasText('AI summary · Beginner')).toBe(true);
    expect(hasText(/^Written just now/)).toBe(true);
  });

  test('the price, gauge and sources do not wait for it', async () => {
    api.delayResponses('/explain', 5_000);

    await showMoveDetail();

    expect(isLoading()).toBe(true);
    expect(hasText('$200.00')).toBe(true);
    expect(getHeading('How big is this move?')).toBeOnTheScreen();
    expect(getSourceRows()).toHaveLength(2);
  });

  test('may take longer than the 8 s of other requests', async () => {
    api.delayResponses('/explain', 9_000);
    await showMoveDetail();

    await advanceTime(9_000);

    expect(hasText(SUMMARY)).toBe(true);
  });

  test('a citation opens its source', async () => {
    await showMoveDetail();

    await pressLink('Source 1: Apple raises its outlook');

    expect(screen.getByTestId('web-view')).toHaveProp('source', {
      uri: 'https://news.example/outlook',
    });
  });

  test('its sources keep their numbers, and a newer source follows without one', async () => {
    await showMoveDetail(buildQuote(), {sources: buildSources(1)});
    api.setAsset(buildQuote(), {sources: buildSources(2).reverse()});
    api.failRequests('/explain', 'unreachable');

    await pullToRefresh();

    expect(getSourceRows()).toEqual([
      '1 | Headline 1 | News | Example Wire · 2 hours ago',
      'Headline 2 | News | Example Wire · 2 hours ago',
    ]);
  });

  test('Retry loads it after a failure', async () => {
    api.failRequests('/explain', 503);
    await showMoveDetail();
    api.clearFaultsAndDelays();

    await pressButton('Retry');

    expect(hasText(SUMMARY)).toBe(true);
  });

  test('a failure is not requested again without the user', async () => {
    api.failRequests('/explain', 503);
    await showMoveDetail();

    await advanceTime(3 * MINUTE_MS);

    expect(api.getRequests('/explain')).toHaveLength(1);
  });

  test('disappears once the server withdraws it', async () => {
    await showMoveDetail();
    api.failRequests('/explain', 503);

    await pullToRefresh();

    expect([hasText(SUMMARY), hasText('Summary unavailable')]).toEqual([
      false,
      true,
    ]);
  });
});

describe('sources', () => {
  test('without any, the regime and index are shown and the model is not called', async () => {
    await showMoveDetail(buildQuote(), {sources: []});

    expect([hasText(NO_NEWS), hasText('+0.40%')]).toEqual([true, true]);
    expect(getButton('Bitcoin, Down')).toBeOnTheScreen();
    expect(api.getRequests('/explain')).toEqual([]);
  });

  test('failed news feeds are not "No clear news"', async () => {
    await showMoveDetail(buildQuote(), {
      sources: [],
      failedSourceKinds: ['news'],
    });

    expect([hasText('News could not be loaded'), hasText(NO_NEWS)]).toEqual([
      true,
      false,
    ]);
  });

  test('a failed request is not "No clear news", and Retry loads the list', async () => {
    api.failRequests('/sources', 503);
    await showMoveDetail();
    expect(hasText(NO_NEWS)).toBe(false);
    api.clearFaultsAndDelays();

    await pressButton('Retry');

    expect(getSourceRows()).toHaveLength(2);
  });

  test.each([
    {
      kind: 'disclosure',
      source: buildSource(),
      note: /^Filings could not be loaded/,
    },
    {
      kind: 'news',
      source: buildDisclosure(),
      note: /so only filings are listed/,
    },
  ])(
    'a failed $kind feed adds a note to the list',
    async ({kind, source, note}) => {
      await showMoveDetail(buildQuote(), {
        sources: [source],
        failedSourceKinds: [kind],
      });

      expect(hasText(note)).toBe(true);
    },
  );
});
