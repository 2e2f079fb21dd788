import type {Locator, Page} from '@playwright/test';
import type {ApiInterceptor} from '../support/ApiInterceptor';
import type {AppDriver} from '../support/AppDriver';
import {expect, test} from '../support/fixtures';

/** A 320-point phone has a plain status bar and no home indicator. */
const SAFE_AREA_INSETS = {
  narrow: {top: 20, bottom: 0},
  regular: {top: 47, bottom: 34},
};
/** Time for late cards and the last layout pass after the awaited element appears. */
const SETTLE_DELAY_MS = 500;

type Scenario = (fixtures: {
  app: AppDriver;
  api: ApiInterceptor;
  page: Page;
}) => Promise<Locator>;

/** Makes the window as tall as its scrolling content. */
async function expandViewport(page: Page) {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
  const {width, height} = page.viewportSize()!;
  await page.setViewportSize({width, height: height + overflowHeight});
}

export function getScreenshotPath(name: string) {
  return `screenshots/${test.info().project.name}/${name}.png`;
}

/** Captures the state that `scenario` reaches, once the element that it returns is visible. */
export function defineScreenshot(
  name: string,
  scenario: Scenario,
  {isFullLength = false} = {},
) {
  test(name, async ({app, api, page}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets:
        SAFE_AREA_INSETS[
          page.viewportSize()!.width === 320 ? 'narrow' : 'regular'
        ],
    });

    await expect((await scenario({app, api, page})).first()).toBeVisible();
    await page.waitForTimeout(SETTLE_DELAY_MS);
    if (isFullLength) {
      await expandViewport(page);
      await page.waitForTimeout(SETTLE_DELAY_MS);
    }
    await page.screenshot({path: getScreenshotPath(name)});
  });
}

export function defineFullScreenshot(name: string, scenario: Scenario) {
  defineScreenshot(name, scenario, {isFullLength: true});
}
