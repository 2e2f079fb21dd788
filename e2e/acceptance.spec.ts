import type {Page} from '@playwright/test';
import type {MoveExplanation, MoversResponse} from '../src/api/types';
import {buildBuyCandles, buildCandlesResponse} from '../test/builders/candles';
import {buildMacroResponse, type MacroOptions} from '../test/builders/macro';
import type {ApiInterceptor} from './support/ApiInterceptor';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {getFigure, getWatchlistRow, getWatchlistRows} from './support/locators';
import {parseNumber} from './support/parseNumber';
import {getQuote} from './support/serverData';

// Check 11 is in share.spec.ts.

async function getFigureValue(page: Page, label: string) {
  return parseNumber(await getFigure(page, label).getAttribute('aria-label'));
}

/** Gives AAPL trend score 70, a 20% drawdown and regime +1. */
async function stubVerdictInputs(
  page: Page,
  api: ApiInterceptor,
  macroOptions: MacroOptions = {},
) {
  const quote = await getQuote(page, 'AAPL');
  const endDate = quote.tradingDate;
  const candles = buildBuyCandles({price: quote.price, endDate});
  await api.modifyResponses('/quote/AAPL', () => quote);
  await api.modifyResponses('/candles/AAPL', () =>
    buildCandlesResponse({candles}),
  );
  await api.modifyResponses('/macro', () =>
    buildMacroResponse({endDate, ...macroOptions}),
  );
}

async function openFavorite(app: AppDriver, symbol: string) {
  await app.selectTab('Watchlist');
  await getWatchlistRow(app.page, symbol).click();
}

test('1. a fresh install leads from the level picker to an empty watchlist message', async ({
  app,
}) => {
  await app.start();

  await app.selectOption('Beginner');
  await app.pressButton('Start');

  await expect(app.getSearchField()).toBeVisible();
  await expect(app.getText('No favorites yet')).toBeVisible();
});

test('2. a search for AAPL leads to a verdict with its figures', async ({
  app,
  page,
}) => {
  const {price} = await getQuote(page, 'AAPL');
  await app.launch();

  await app.openVerdict('AAPL');

  await expect(page.getByTestId('decision')).toHaveText('Buy');
  const trendScore = await getFigureValue(page, 'Trend');
  expect(trendScore).toBeGreaterThanOrEqual(0);
  expect(trendScore).toBeLessThanOrEqual(100);
  const entryCeiling = await getFigureValue(page, 'Pay no more than');
  expect(entryCeiling).toBeGreaterThan(0);
  expect(entryCeiling).toBeLessThanOrEqual(price);
  const allocationPct = await getFigureValue(page, 'Share of your cash');
  expect(allocationPct).toBeGreaterThanOrEqual(2);
  expect(allocationPct).toBeLessThanOrEqual(20);
  for (const label of ['VIX', 'US 10Y', 'Dollar']) {
    await expect(getFigure(page, label)).toHaveAccessibleName(
      /, [\d.]+%?, (Up|Down|Flat)$/,
    );
  }
});

test('3. trend 70, regime +1, penalty 0 and drawdown 20% give a buy and a thumbs-up', async ({
  app,
  api,
  page,
}) => {
  await stubVerdictInputs(page, api);
  await app.launch();

  await app.openVerdict('AAPL');

  await expect(page.getByTestId('decision')).toHaveText('Buy');
  await expect(getFigure(page, 'Trend')).toContainText('70 / 100');
  await expect(getFigure(page, 'Market')).toContainText('+1');
  await expect(getFigure(page, 'Macro')).toContainText('0 warnings');
  expect(await getFigureValue(page, 'Risk')).toBe(20);
  await expect(
    page.getByRole('img', {name: 'The mascot gives a thumbs-up'}),
  ).toBeVisible();
});

test('4. VIX 30 and a yield rise of 0.3 turn that buy into a pass with no allocation', async ({
  app,
  api,
  page,
}) => {
  await stubVerdictInputs(page, api, {vix: 30, us10yChange20d: 0.3});
  await app.launch();

  await app.openVerdict('AAPL');

  await expect(page.getByTestId('decision')).toHaveText('Pass');
  await expect(getFigure(page, 'Macro')).toContainText('2 warnings');
  expect(await getFigureValue(page, 'Share of your cash')).toBe(0);
  await expect(
    page.getByRole('img', {name: 'The mascot waves it off'}),
  ).toBeVisible();
});

test('5. "Why is it moving?" opens Move Detail for the same symbol', async ({
  app,
}) => {
  await app.launch();
  await app.openVerdict('NVDA');

  await app.pressButton('Why is it moving?');

  await expect(app.getText('How big is this move?')).toBeVisible();
  await expect(app.getText('NVDA · NASDAQ')).toBeVisible();
});

test('6. "Buy or pass?" opens Verdict Result for the same symbol', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openMoveDetail('NVDA');

  await app.pressButton('Buy or pass?');

  await expect(page.getByTestId('decision')).toBeVisible();
  await expect(app.getText('NVDA · NASDAQ')).toBeVisible();
});

test('7. KOSDAQ losers are 20 rows in ascending order of change', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.selectTab('Movers');

  await app.selectOption('KOSDAQ');
  await app.selectOption('Losers');

  const rows = page.getByTestId('mover');
  await expect(rows.first()).toContainText(/₩.*−/);
  const changes = (await rows.getByText(/%$/).allTextContents()).map(
    parseNumber,
  );
  expect(changes).toHaveLength(20);
  expect(changes).toEqual([...changes].sort((left, right) => left - right));
  expect(changes.at(-1)).toBeLessThan(0);
});

test('7. only the mover with a z-score of -2.5 has the "Unusual" badge', async ({
  app,
  api,
  page,
}) => {
  await api.modifyResponses<MoversResponse>(
    '/movers?market=KOSDAQ&dir=losers',
    body => ({
      ...body,
      movers: body.movers.map((quote, index) => ({
        ...quote,
        zScore: index === 0 ? -2.5 : -1,
      })),
    }),
  );
  await app.launch();
  await app.selectTab('Movers');

  await app.selectOption('KOSDAQ');
  await app.selectOption('Losers');

  const rows = page.getByTestId('mover');
  await expect(rows.first()).toContainText(/₩.*Unusual.*−/);
  await expect(rows.filter({hasText: 'Unusual'})).toHaveCount(1);
});

test('8. adding twice gives a duplicate toast and one row with its daily change', async ({
  app,
  page,
}) => {
  const {asset, changePct} = await getQuote(page, 'AAPL');
  await app.launch();
  await app.openVerdict('AAPL');

  await app.pressButton('Add to watchlist');
  await app.pressButton('Add to watchlist');

  await expect(page.getByRole('status')).toHaveText(
    `${asset.name} is already on your watchlist`,
  );
  await app.pressButton('Back');
  await app.selectTab('Watchlist');
  await expect(getWatchlistRows(page)).toHaveCount(1);
  const change = getWatchlistRow(page, 'AAPL').getByText(/%$/);
  expect(parseNumber(await change.textContent())).toBeCloseTo(changePct!, 1);
});

test('9. a change to expert requests a new summary, which is cached under expert', async ({
  app,
  api,
  page,
}) => {
  const explanations: MoveExplanation[] = [];
  await api.modifyResponses<MoveExplanation>('/explain', body => {
    explanations.push(body);
    return body;
  });
  await app.launch({settings: {level: 'beginner'}, favorites: ['NVDA']});
  await openFavorite(app, 'NVDA');
  await expect(app.getText('AI summary · Beginner')).toBeVisible();
  await app.pressButton('Back');

  await app.selectTab('Settings');
  await app.selectOption('Expert');
  await openFavorite(app, 'NVDA');
  await expect(app.getText('AI summary · Expert')).toBeVisible();
  await app.pressButton('Back');
  await openFavorite(app, 'NVDA');

  await expect(app.getText('AI summary · Expert')).toBeVisible();
  expect(explanations.map(({level}) => level)).toEqual(['beginner', 'expert']);
  expect(explanations[1]!.summary).not.toBe(explanations[0]!.summary);
  const cachedResponse = await page.request.post('/api/explain', {
    data: {symbol: 'NVDA', level: 'expert'},
  });
  expect(await cachedResponse.json()).toEqual(explanations[1]);
});

test('10. offline, the watchlist shows its saved prices under a stale banner', async ({
  app,
  api,
  page,
}) => {
  await app.launch({favorites: ['AAPL']});
  await expect(page.getByTestId('favorite-AAPL')).toContainText('%');

  await api.disconnect();
  await app.selectTab('Watchlist');

  await expect(page.getByRole('alert')).toContainText(
    /You’re offline.*Showing prices from/,
  );
  await expect(getWatchlistRow(page, 'AAPL')).toContainText(/\$\d.*%/);
});

test('10. offline, a new search shows the offline message', async ({
  app,
  api,
}) => {
  await app.launch();

  await api.disconnect();
  await app.getSearchField().fill('tesla');

  await expect(app.getText('Search needs a connection.')).toBeVisible();
});

test('12. a 503 from the summary leaves the sources and a retry that works', async ({
  app,
  api,
  page,
}) => {
  await api.failRequests('/explain', 503, 'summary_unavailable');
  await app.launch();

  await app.openMoveDetail('NVDA');

  await expect(app.getText('Summary unavailable')).toBeVisible();
  await expect(page.getByRole('link', {name: /News/}).first()).toBeVisible();
  await api.restoreRequests();
  await app.pressButton('Retry');
  await expect(page.getByTestId('summary')).toBeVisible();
});
