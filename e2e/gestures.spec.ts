import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {getWatchlistRow, getWatchlistRows} from './support/locators';
import {parseNumber} from './support/parseNumber';
import {getQuote} from './support/serverData';
import {swipeLeft} from './support/swipeLeft';

test.describe('swipe to delete', () => {
  test.beforeEach(async ({app, page}) => {
    await app.launch({favorites: ['AAPL', 'NVDA', 'TSLA']});
    await app.selectTab('Watchlist');
    await swipeLeft(getWatchlistRow(page, 'NVDA'));
    await page.getByTestId('remove-NVDA').click();
  });

  test('removes only the swiped row', async ({page}) => {
    await expect(getWatchlistRows(page)).toHaveText([/AAPL/, /TSLA/]);
  });

  test('Undo restores the row at its index', async ({app, page}) => {
    await app.pressButton('Undo');

    await expect(getWatchlistRows(page)).toHaveText([/AAPL/, /NVDA/, /TSLA/]);
  });
});

test.describe('chart scrubbing', () => {
  /** Presses the middle of the chart and drags sideways to `x`, in window coordinates. */
  async function scrubChart(page: Page, x: number) {
    const chart = page.getByTestId('chart');
    await chart.hover();
    await page.mouse.down();
    const {y, height} = (await chart.boundingBox())!;
    await page.mouse.move(x, y + height / 2, {steps: 5});
  }

  test.beforeEach(async ({app}) => {
    await app.launch();
    await app.openVerdict('AAPL');
    await app.getText(app.t('trackRecord.caveat')).waitFor();
  });

  test('a drag past the right edge shows the latest price and verdict', async ({
    page,
  }) => {
    const {price} = await getQuote(page, 'AAPL');

    await scrubChart(page, page.viewportSize()!.width - 1);

    const tooltip = page.getByTestId('chart-tooltip');
    await expect
      .poll(async () =>
        parseNumber((await tooltip.innerText()).split(' · ')[1]!),
      )
      .toBeCloseTo(price, 2);
    await expect(tooltip).toContainText(' · Buy');
  });

  test('a drag past the left edge shows the first day of the chart', async ({
    page,
  }) => {
    const summary = await page.getByTestId('chart').getAttribute('aria-label');
    const [, firstDate, firstPrice] = summary!.match(/: (.+?) (\$[\d.]+);/)!;

    await scrubChart(page, 0);

    await expect(page.getByTestId('chart-tooltip')).toContainText(
      `${firstDate} · ${firstPrice}`,
    );
  });

  test('the tooltip closes on release', async ({page}) => {
    await scrubChart(page, 100);
    await expect(page.getByTestId('chart-tooltip')).toBeVisible();

    await page.mouse.up();

    await expect(page.getByTestId('chart-tooltip')).toBeHidden();
  });
});
