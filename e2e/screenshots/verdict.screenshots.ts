import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import type {CandlesResponse, MacroResponse, Quote} from '../../src/api/types';
import type {AppDriver} from '../support/AppDriver';
import {getQuote} from '../support/serverData';
import {
  defineFullScreenshot,
  defineScreenshot,
  getScreenshotPath,
} from './defineScreenshot';
import {lengthenNames, scalePrices} from './stressCases';

const CASH = {cashAmount: 10_000, cashCurrency: 'USD'} as const;

async function launchVerdict(app: AppDriver, symbol: string) {
  await app.launch();
  await app.openVerdict(symbol);
}

/** Also saves the shared PNG itself, as `name`. */
async function shareVerdict(app: AppDriver, name: string) {
  await app.pressButton(app.t('share.action'));
  const image = app.page.getByRole('dialog').getByRole('img');
  const dataUri = await image.getAttribute('src');
  const path = getScreenshotPath(name);
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, dataUri!.split(',')[1]!, 'base64');
  return image;
}

defineFullScreenshot('verdict-buy-with-cash', async ({app}) => {
  await app.launch({settings: CASH});
  await app.openVerdict('AAPL');
  return app.getText(app.t('trackRecord.caveat'));
});

defineFullScreenshot('verdict-pass', async ({app}) => {
  await launchVerdict(app, '247540');
  return app.getText(app.t('trackRecord.caveat'));
});

defineFullScreenshot('verdict-pass-on-market-and-macro', async ({app, api}) => {
  await api.modifyResponses<MacroResponse>('/macro', body => ({
    ...body,
    macroPoints: body.macroPoints.map(point => ({
      ...point,
      value: point.seriesId === 'VIX' ? 30 : point.value,
      change20d: 0.3,
    })),
    benchmarks: body.benchmarks.map(benchmark => ({
      ...benchmark,
      closes: benchmark.closes.map(({date}, index) => ({
        date,
        close: 9000 - 3 * index,
      })),
    })),
  }));
  await launchVerdict(app, 'TSLA');
  return app.getText(app.t('trackRecord.caveat'));
});

defineFullScreenshot('verdict-short-history', async ({app}) => {
  await launchVerdict(app, 'SPCX');
  return app.getText(app.t('trackRecord.tooLittleTitle'));
});

defineFullScreenshot(
  'verdict-track-record-loading',
  async ({app, api, page}) => {
    await api.suspendRequests('/macro?range=5y');
    await launchVerdict(app, '005930');
    return page.getByTestId('decision');
  },
);

defineFullScreenshot('verdict-expired-offline', async ({app, api, page}) => {
  await api.suspendRequests('/macro?range=5y');
  await app.launch();
  await app.openVerdict('BTC-KRW');
  await page.getByTestId('decision').waitFor();
  await app.pressButton(app.t('common.back'));
  await api.disconnect();
  await page.clock.setSystemTime(Date.now() + 3 * 60 * 60_000);
  await app.pressButton(/^(Bitcoin|비트코인)$/);
  return app.getText(app.t('errors.offline.description'));
});

defineScreenshot('verdict-loading', async ({app, api, page}) => {
  await api.suspendRequests('/quote/');
  await launchVerdict(app, 'AAPL');
  return page.getByRole('progressbar');
});

defineScreenshot('verdict-offline', async ({app, api}) => {
  await app.launch({recentSearches: ['TSLA']});
  await api.disconnect();
  await app.pressButton(/Tesla|테슬라/);
  return app.getText(app.t('common.tryAgain'));
});

defineScreenshot('verdict-error', async ({app, api}) => {
  await api.failRequests('/quote/');
  await launchVerdict(app, 'AAPL');
  return app.getText(app.t('common.tryAgain'));
});

defineScreenshot('verdict-not-found', async ({app, api}) => {
  await api.failRequests('/quote/', 404, 'symbol_not_found');
  await launchVerdict(app, 'BTC-USD');
  return app.getText(app.t('search.suggestions'));
});

for (const [name, symbol] of Object.entries({
  halted: '001570',
  'insufficient-history': 'NEWL',
  'low-volatility': 'USDT-KRW',
})) {
  defineScreenshot(`verdict-${name}`, async ({app}) => {
    await launchVerdict(app, symbol);
    return app.getText(app.t('noVerdict.title'));
  });
}

defineScreenshot('verdict-delisted', async ({app, api}) => {
  await api.modifyResponses<Quote>('/quote/', quote => ({
    ...quote,
    status: 'delisted',
  }));
  await launchVerdict(app, '001570');
  return app.getText(app.t('noVerdict.delisted.title'));
});

defineScreenshot('verdict-market-data-missing', async ({app, api}) => {
  await api.modifyResponses<MacroResponse>('/macro', body => ({
    ...body,
    macroPoints: [],
  }));
  await launchVerdict(app, 'AAPL');
  return app.getText(app.t('noVerdict.market_data_missing.title'));
});

defineScreenshot('verdict-extreme-volatility', async ({app, api}) => {
  await api.modifyResponses<CandlesResponse>('/candles/', body => ({
    ...body,
    candles: body.candles.map((candle, index) => ({
      ...candle,
      close: candle.close * (index % 2 ? 1 : 9),
    })),
  }));
  await launchVerdict(app, 'KO');
  return app.getText(app.t('noVerdict.extreme_volatility.title'));
});

defineScreenshot('verdict-large-price', async ({app, api, page}) => {
  await scalePrices(api, await getQuote(page, 'BTC-KRW'), 168_953_760);
  await app.launch({settings: CASH});
  await app.openVerdict('BTC-KRW');
  return page.getByTestId('decision');
});

defineScreenshot('verdict-tiny-price-long-name', async ({app, api, page}) => {
  await lengthenNames(api);
  await scalePrices(api, await getQuote(page, 'BTC-USD'), 0.00000644);
  await launchVerdict(app, 'BTC-USD');
  return page.getByTestId('decision');
});

defineScreenshot('verdict-chart-scrubbing', async ({app, page}) => {
  await launchVerdict(app, 'AAPL');
  await app.getText(app.t('trackRecord.caveat')).waitFor();
  await page.getByTestId('chart').hover();
  await page.mouse.down();
  return page.getByTestId('chart-tooltip');
});

defineScreenshot('verdict-figure-help', async ({app}) => {
  await launchVerdict(app, 'AAPL');
  await app.pressButton(new RegExp(app.t('verdict.ceilingLabel.buy')));
  return app.page.getByText(app.t('explanations.entryCeiling.beginner'));
});

defineScreenshot('verdict-added-to-watchlist', async ({app, page}) => {
  await launchVerdict(app, '005930');
  await app.pressButton(app.t('verdict.addToWatchlist'));
  return page.getByRole('status');
});

for (const [decision, symbol] of Object.entries({
  buy: 'AAPL',
  pass: '247540',
})) {
  defineScreenshot(`share-sheet-${decision}`, async ({app}) => {
    await app.launch({settings: CASH});
    await app.openVerdict(symbol);
    return shareVerdict(app, `share-card-${decision}`);
  });
}

defineScreenshot('share-sheet-expired', async ({app, api}) => {
  await lengthenNames(api);
  await api.modifyResponses<CandlesResponse>('/candles/', body => ({
    isStale: true,
    candles: body.candles.slice(-100),
  }));
  await launchVerdict(app, 'BTC-KRW');
  return shareVerdict(app, 'share-card-expired');
});
