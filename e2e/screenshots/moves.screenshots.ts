import type {MoversResponse, Quote, SourcesResponse} from '../../src/api/types';
import type {AppDriver} from '../support/AppDriver';
import {defineFullScreenshot, defineScreenshot} from './defineScreenshot';
import {lengthenNames, LONG_NAMES} from './stressCases';

async function launchMovers(app: AppDriver) {
  await app.launch();
  await app.selectTab('Movers');
}

async function launchMoveDetail(app: AppDriver, symbol: string) {
  await app.launch();
  await app.openMoveDetail(symbol);
}

defineScreenshot('movers-losers', async ({app}) => {
  await launchMovers(app);
  await app.selectOption(app.t('markets.KOSDAQ'));
  await app.selectOption(app.t('movers.directions.losers'));
  return app.getText(app.t('moveSizes.unusual'));
});

defineScreenshot('movers-open-without-badges', async ({app, api, page}) => {
  await api.modifyResponses<MoversResponse>('/movers', body => ({
    ...body,
    movers: body.movers.map((quote, index) => ({
      ...quote,
      ...(index === 0 && {
        asset: {...quote.asset, ...LONG_NAMES},
        changePct: 356,
      }),
      session: 'open',
      asOf: new Date().toISOString(),
      zScore: null,
    })),
  }));
  await launchMovers(app);
  return page.getByTestId('mover');
});

defineScreenshot('movers-loading', async ({app, api, page}) => {
  await api.suspendRequests('/movers');
  await launchMovers(app);
  return page.getByRole('progressbar');
});

defineScreenshot('movers-empty', async ({app, api}) => {
  await api.modifyResponses<MoversResponse>('/movers', body => ({
    ...body,
    movers: [],
  }));
  await launchMovers(app);
  return app.getText(app.t('movers.emptyTitle.gainers'));
});

defineScreenshot('movers-stale', async ({app, api, page}) => {
  await api.modifyResponses<MoversResponse>('/movers', body => ({
    ...body,
    isStale: true,
  }));
  await launchMovers(app);
  return page.getByRole('alert');
});

defineScreenshot('movers-error', async ({app, api}) => {
  await api.failRequests('/movers');
  await launchMovers(app);
  return app.getText(app.t('common.tryAgain'));
});

defineScreenshot('movers-offline', async ({app, api}) => {
  await app.launch();
  await api.disconnect();
  await app.selectTab('Movers');
  return app.getText(app.t('common.tryAgain'));
});

defineFullScreenshot('move-summary', async ({app, page}) => {
  await launchMoveDetail(app, 'NVDA');
  return page.getByTestId('summary');
});

defineFullScreenshot('move-summary-loading', async ({app, api}) => {
  await api.suspendRequests('/explain');
  await launchMoveDetail(app, '005930');
  return app.getText(app.t('move.gaugeTitle'));
});

defineFullScreenshot('move-summary-unavailable', async ({app}) => {
  await launchMoveDetail(app, 'TSLA');
  return app.getText(app.t('move.summaryUnavailable'));
});

defineFullScreenshot('move-no-news', async ({app}) => {
  await launchMoveDetail(app, 'KO');
  return app.getText(app.t('move.noNews'));
});

defineFullScreenshot('move-news-failed', async ({app}) => {
  await launchMoveDetail(app, 'MSFT');
  return app.getText(app.t('move.newsFailed'));
});

defineFullScreenshot('move-no-z-score', async ({app}) => {
  await launchMoveDetail(app, 'NEWL');
  return app.getText(app.t('move.noZScore'));
});

defineFullScreenshot(
  'move-large-change-filings-failed',
  async ({app, api, page}) => {
    await api.modifyResponses<Quote>('/quote/', quote => ({
      ...quote,
      prevClose: quote.price / 4.56,
      changePct: 356,
      zScore: 148.3,
    }));
    await api.modifyResponses<SourcesResponse>('/sources/', body => ({
      ...body,
      failedSourceKinds: ['disclosure'],
    }));
    await launchMoveDetail(app, 'AAPL');
    return page.getByTestId('summary');
  },
);

defineFullScreenshot('move-long-name', async ({app, api, page}) => {
  await lengthenNames(api);
  await launchMoveDetail(app, 'AAPL');
  await app.pressButton(app.t('verdict.addToWatchlist'));
  return page.getByTestId('summary');
});

defineScreenshot('move-halted', async ({app}) => {
  await launchMoveDetail(app, '001570');
  return app.getText(app.t('tradingStatus.halted'));
});

defineScreenshot('move-loading', async ({app, api, page}) => {
  await api.suspendRequests('/quote/');
  await launchMoveDetail(app, 'NVDA');
  return page.getByRole('progressbar');
});

defineScreenshot('move-stale', async ({app, api, page}) => {
  await launchMoveDetail(app, 'ETH-KRW');
  await app.getText(app.t('move.gaugeTitle')).waitFor();
  await api.disconnect();
  return page.getByRole('alert');
});

defineScreenshot('move-error', async ({app, api}) => {
  await api.failRequests('/quote/');
  await launchMoveDetail(app, 'NVDA');
  return app.getText(app.t('common.tryAgain'));
});

defineScreenshot('move-offline', async ({app, api, page}) => {
  await launchMovers(app);
  await page.getByTestId('mover').first().waitFor();
  await api.disconnect();
  await page.getByTestId('mover').first().click();
  return app.getText(app.t('errors.offline.title'));
});

defineScreenshot('browser-loading', async ({app, page}) => {
  await launchMoveDetail(app, 'NVDA');
  await page.getByTestId('summary').waitFor();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  await page.getByRole('link').first().click();
  return page.getByRole('progressbar');
});

defineScreenshot('browser-loaded', async ({app, page}) => {
  await launchMoveDetail(app, 'NVDA');
  await page.getByRole('link').first().click();
  return page.getByRole('heading', {name: 'example.com'});
});

defineScreenshot('browser-failed', async ({app, api, page}) => {
  await launchMoveDetail(app, 'NVDA');
  await page.getByTestId('summary').waitFor();
  await api.disconnect();
  await page.getByRole('link').first().click();
  return app.getText(app.t('browser.failedTitle'));
});
