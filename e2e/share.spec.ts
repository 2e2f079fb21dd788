import sharp from 'sharp';
import {buildPalette} from '../src/constants/theme';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {getFigure, getSharedImage} from './support/locators';
import {getQuote} from './support/serverData';

const CASH = {cashAmount: 987_000, cashCurrency: 'USD'} as const;

/** Regions of the PNG, in pixels. */
const DECISION_REGION = {left: 0, top: 270, width: 540, height: 405};
const NOTES_REGION = {left: 0, top: 1110, width: 1080, height: 240};
/** Fewer than any word covers, and more than antialiasing produces by chance. */
const MIN_TEXT_PIXEL_COUNT = 1_000;

/** Shares the verdict on screen and returns the bytes that the share sheet received. */
async function shareVerdict(app: AppDriver) {
  await app.pressButton('Share');
  const dataUri = await getSharedImage(app.page).getAttribute('src');
  return Buffer.from(await (await fetch(dataUri!)).arrayBuffer());
}

async function countPixels(png: Buffer, region: sharp.Region, color: string) {
  const pixels = await sharp(png)
    .extract(region)
    .removeAlpha()
    .raw()
    .toBuffer();
  const expectedColor = parseInt(color.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    pixelCount += Number(pixels.readUIntBE(offset, 3) === expectedColor);
  }
  return pixelCount;
}

test.describe('11. Share, with cash set', () => {
  // At a lower density than a phone's, the capture is upscaled and its text blurs.
  test.use({deviceScaleFactor: 3});

  test.beforeEach(async ({app, api, page}) => {
    // A refresh during an open session would otherwise change the time on the card.
    const quote = await getQuote(page, 'AAPL');
    await api.modifyResponses('/quote/AAPL', () => quote);
    await app.launch({settings: CASH});
    await app.openVerdict('AAPL');
  });

  test('opens the share sheet with an opaque PNG of 1080 × 1350', async ({
    app,
  }) => {
    const image = sharp(await shareVerdict(app));

    expect(await image.metadata()).toMatchObject({
      format: 'png',
      width: 1080,
      height: 1350,
    });
    expect((await image.stats()).isOpaque).toBe(true);
  });

  test('draws the decision, the time and the disclaimer into the PNG', async ({
    app,
  }) => {
    const {headerBuy, onHeader, onHeaderSecondary} = buildPalette(
      'light',
      'green',
    );

    const png = await shareVerdict(app);

    const pixelCounts = await Promise.all([
      countPixels(png, DECISION_REGION, headerBuy),
      countPixels(png, NOTES_REGION, onHeader),
      countPixels(png, NOTES_REGION, onHeaderSecondary),
    ]);
    expect(Math.min(...pixelCounts)).toBeGreaterThan(MIN_TEXT_PIXEL_COUNT);
  });

  test('gives the card the verdict, time and disclaimer, but no amount or share count', async ({
    app,
    page,
  }) => {
    const position = await getFigure(page, 'Share of your cash')
      .getByText(/shares$/)
      .innerText();
    const [amount, shareCount] = position.split(' · ');

    await shareVerdict(app);

    const card = page.getByTestId('share-card');
    await expect(card).toContainText('Buy');
    await expect(card).toContainText(/\w{3} \d+, \d{4}/);
    await expect(card).toContainText('This is not investment advice');
    await expect(card).not.toContainText('987,000');
    await expect(card).not.toContainText(amount!);
    await expect(card).not.toContainText(shareCount!);
  });

  test('produces the same PNG as without cash', async ({app}) => {
    const pngWithCash = await shareVerdict(app);
    await app.launch();
    await app.openVerdict('AAPL');

    const pngWithoutCash = await shareVerdict(app);

    expect(pngWithCash.equals(pngWithoutCash)).toBe(true);
  });
});
