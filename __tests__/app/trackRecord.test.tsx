import {screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  alternateValues,
  api,
  buildBuyCandles,
  buildCandles,
  buildMacroResponse,
  buildQuote,
  CHART_WIDTH,
  getAlerts,
  getDecision,
  getText,
  hasText,
  isLoading,
  layOutChart,
  openVerdict,
  pressButton,
  renderApp,
  restartApp,
  runAndFlush,
} from '../../test';

/** Longer than the backtest's slices take. */
const BACKTEST_DURATION_MS = 50;

function setHistory(historyCandles) {
  api.setAsset(buildQuote(), {
    historyCandles,
    candles: historyCandles.slice(-260),
  });
  api.macroHistory = buildMacroResponse({
    historyRowCount: historyCandles.length,
  });
}

async function showVerdict() {
  await renderApp();
  await openVerdict();
  await advanceTime(BACKTEST_DURATION_MS);
}

/** Returns closes that swing 10% around an uptrend every `period` days, and end at 200. */
function buildWaveCandles(period) {
  return buildCandles(
    Array.from({length: 700}, (_, index) => {
      const age = 699 - index;
      const wave = Math.sin((2 * Math.PI * age) / period);
      return 200 * Math.exp(-0.001 * age - 0.1 * wave - 0.01 * (age % 2));
    }),
  );
}

describe('track record', () => {
  test('gives both groups’ outcomes and day counts, with the caveat', async () => {
    setHistory(buildWaveCandles(300));

    await showVerdict();

    expect(screen.getAllByText(/^\d+ days · rose \d+%$/)).toHaveLength(2);
    expect(hasText('Here, Buy days did better than Pass days.')).toBe(true);
    expect(hasText(/past results do not predict future ones/)).toBe(true);
  });

  test('says just as plainly when Pass days did better', async () => {
    setHistory(buildWaveCandles(40));

    await showVerdict();

    expect(hasText('Here, Pass days did better than Buy days.')).toBe(true);
  });

  test('a group under 60 days has no figures and no comparison', async () => {
    setHistory(buildCandles(alternateValues(204, 200, 250)));
    api.macroHistory = buildMacroResponse({
      historyRowCount: 250,
      kospi: 'down',
    });

    await showVerdict();

    expect(hasText('Too few days')).toBe(true);
    expect(hasText('0 of the 60 needed')).toBe(true);
    expect(hasText(/^Here, /)).toBe(false);
  });

  test('a new listing has too little history', async () => {
    setHistory(buildBuyCandles().slice(-100));

    await showVerdict();

    expect(hasText('Too little history')).toBe(true);
  });

  test('shows a skeleton under the verdict while it loads', async () => {
    api.delayResponses('range=5y', 5_000);

    await showVerdict();

    expect([getDecision(), isLoading()]).toEqual(['Buy', true]);
  });

  test('its market history is requested once, before a verdict is opened', async () => {
    await renderApp();
    expect(api.getRequests('range=5y')).toEqual(['/macro?range=5y']);

    await openVerdict();

    expect(api.getRequests('/macro?range=5y')).toHaveLength(1);
  });

  test('a failure stays inside its card, and Retry loads it', async () => {
    setHistory(buildWaveCandles(300));
    api.failRequests('/macro?range=5y', 503);
    await showVerdict();
    expect([getDecision(), getAlerts()]).toEqual(['Buy', []]);
    api.clearFaultsAndDelays();

    await pressButton('Retry');
    await advanceTime(BACKTEST_DURATION_MS);

    expect(hasText('After Buy')).toBe(true);
  });

  test('offline, a cached verdict opens and the card says offline', async () => {
    await showVerdict();
    await restartApp({isConnected: false});

    await pressButton('Apple');

    expect(getDecision()).toBe('Buy');
    expect(hasText(/This will load when you reconnect/)).toBe(true);
  });
});

describe('chart', () => {
  async function touchChart(x) {
    const gesture = createGestureController('chart-scrub');
    await runAndFlush(() => gesture.begin({x}));
    return gesture;
  }

  beforeEach(async () => {
    setHistory(buildBuyCandles());
    await showVerdict();
    await layOutChart();
  });

  test('labels its high, low and entry ceiling', () => {
    const labels = screen.getAllByText(/^(High|Low|Entry ceiling) \$/);

    expect(labels.map(getText)).toEqual([
      'High $200.00',
      'Low $144.00',
      'Entry ceiling $191.80',
    ]);
  });

  test('has a text equivalent', () => {
    const label =
      /^Price chart: Jan 13, 2026 \$180\.00; .*Jan 8, 2027 \$200\.00\./;

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('says how long the verdict has held', () => {
    expect(hasText('Buy for 2 trading days, since Jan 7, 2027')).toBe(true);
  });

  test('under a finger, the last day shows its date, price and the live verdict', async () => {
    await touchChart(CHART_WIDTH);

    expect(hasText('Jan 8, 2027 · $200.00 · Buy')).toBe(true);
  });

  test('a drag past the left edge shows the first day, which has no verdict', async () => {
    const gesture = await touchChart(CHART_WIDTH);

    await runAndFlush(() => {
      gesture.activate({x: CHART_WIDTH});
      gesture.update({x: -40});
    });

    expect(hasText('Jan 13, 2026 · $180.00')).toBe(true);
  });

  test('lifting the finger removes the readout', async () => {
    const gesture = await touchChart(CHART_WIDTH);

    await runAndFlush(() => gesture.fail());

    expect(hasText(/ · \$200\.00/)).toBe(false);
  });
});
