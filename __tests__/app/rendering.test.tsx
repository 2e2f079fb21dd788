import {screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import * as appTextModule from '../../src/components/AppText';
import * as chartPlotModule from '../../src/screens/VerdictResult/PriceChart/ChartPlot';
import {
  advanceTime,
  api,
  buildAssets,
  buildQuote,
  layOutChart,
  openTab,
  openVerdict,
  renderApp,
  runAndFlush,
  searchFor,
  sendEvent,
  typeSearchText,
} from '../../test';

// All text goes through AppText, so its calls show which parts of a screen rendered.
const renderText = jest.spyOn(appTextModule, 'default');
const renderPlot = jest.spyOn(chartPlotModule, 'default');

/** Returns each distinct text that rendered during `performAction`. */
async function recordRenderedTexts(performAction) {
  renderText.mockClear();
  renderPlot.mockClear();
  await performAction();
  return [...new Set(renderText.mock.calls.map(([props]) => props.children))];
}

function getStockNames(texts) {
  return texts.filter(text => /^Stock S\d+$/.test(text));
}

test('a keystroke within the debounce does not re-render the matches', async () => {
  api.setAssets(buildAssets(3));
  await renderApp();
  await searchFor('s');

  const texts = await recordRenderedTexts(() => typeSearchText('st'));

  expect(getStockNames(texts)).toEqual([]);
});

test('typing cash re-renders no other card', async () => {
  await renderApp();
  await openTab('Settings');

  const texts = await recordRenderedTexts(() =>
    sendEvent(screen.getByLabelText('Investable cash'), 'changeText', '5'),
  );

  expect(texts).toContain('Saved: $5');
  expect(texts).not.toContain('Language');
});

test('scrubbing re-renders the readout alone', async () => {
  await renderApp();
  await openVerdict();
  await layOutChart();

  const texts = await recordRenderedTexts(() =>
    runAndFlush(() => createGestureController('chart-scrub').begin({x: 0})),
  );

  expect(texts).toEqual(['Jan 13, 2026 · $180.00']);
  expect(renderPlot).not.toHaveBeenCalled();
});

test('the start of a poll does not re-render the verdict', async () => {
  await renderApp();
  await openVerdict();
  api.delayResponses('/quote/', 5_000);

  const texts = await recordRenderedTexts(() => advanceTime(30_000));

  expect(api.getRequests('/quote/')).toHaveLength(2);
  expect(texts).toEqual([]);
});

test.each(['Verdict', 'Watchlist', 'Movers'])(
  'on the %s tab, a price refresh re-renders the changed row alone',
  async tabName => {
    const quotes = buildAssets(3).map(asset => buildQuote({asset}));
    function serveQuotes() {
      quotes.forEach(quote => api.setAsset(quote));
      api.movers['NASDAQ gainers'] = quotes;
    }
    serveQuotes();
    await renderApp({favorites: buildAssets(3)});
    await openTab(tabName);
    await advanceTime(1_000);
    quotes[1] = {...quotes[1], price: 210};
    serveQuotes();

    const texts = await recordRenderedTexts(() => advanceTime(30_000));

    expect(getStockNames(texts)).toEqual(['Stock S1']);
  },
);
