import type {Locator} from '@playwright/test';
import type {Quote} from '../src/api/types';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

/** Longer than every reaction. */
const RECORDING_DURATION_MS = 2_000;
/** The clock pauses this far ahead, since it cannot be set to a time that has passed. */
const PAUSE_OFFSET_MS = 10_000;
/** The dial spans z-scores from -4 to 4 over 180 degrees. */
const Z_SCORE = 2;
const NEEDLE_DEGREES = 45;

/**
 * Presses `button` and returns each rotation that `layer` takes from its mount, in whole degrees.
 * The page's clock is advanced manually, so a slow machine drops no frame.
 */
async function recordRotations(button: Locator, layer: Locator) {
  const {clock} = button.page();
  await button.waitFor();
  await clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await button.click();
  await expect
    .poll(async () => {
      await clock.runFor(1);
      return layer.count();
    })
    .toBe(1);

  const recording = await layer.evaluateHandle(element => {
    const rotations: number[] = [];
    const recordRotation = () => {
      const {a, b} = new DOMMatrix(element.style.transform);
      // Adding 0 turns -0 into 0.
      const degrees = Math.round((Math.atan2(b, a) * 180) / Math.PI) + 0;
      if (degrees !== rotations.at(-1)) {
        rotations.push(degrees);
      }
    };
    recordRotation();
    new MutationObserver(recordRotation).observe(element, {attributes: true});
    return rotations;
  });
  await clock.runFor(RECORDING_DURATION_MS);
  return recording.jsonValue();
}

async function recordArmRotations(app: AppDriver, symbol: string) {
  await app.launch();
  await app.getSearchField().fill(symbol);
  return recordRotations(
    app.page.getByRole('button', {name: `, ${symbol}, `}),
    app.page.getByRole('img', {name: 'The mascot'}).getByTestId('mascot-arm'),
  );
}

async function recordNeedleRotations(app: AppDriver) {
  await app.launch();
  await app.openVerdict('NVDA');
  return recordRotations(
    app.page.getByRole('button', {name: 'Why is it moving?'}),
    app.page.getByTestId('gauge-needle'),
  );
}

/** Counts the swings into positive angles. */
function countWaves(rotations: number[]) {
  return rotations.filter(
    (degrees, index) => degrees > 0 && (rotations[index - 1] ?? 0) <= 0,
  ).length;
}

test.beforeEach(async ({api, page}) => {
  await page.clock.install();
  await api.modifyResponses<Quote>('/quote/NVDA', quote => ({
    ...quote,
    zScore: Z_SCORE,
  }));
});

test('on a buy, the arm springs up from a lowered position and comes to rest', async ({
  app,
}) => {
  const rotations = await recordArmRotations(app, 'AAPL');

  expect(Math.min(...rotations)).toBeLessThan(-30);
  expect(Math.max(...rotations)).toBeGreaterThan(0);
  expect(rotations.at(-1)).toBe(0);
});

test('on a pass, the arm waves three times and comes to rest', async ({
  app,
}) => {
  const rotations = await recordArmRotations(app, '247540');

  expect(countWaves(rotations)).toBe(3);
  expect(rotations.at(-1)).toBe(0);
});

test('the gauge needle sweeps from the center to the z-score', async ({
  app,
}) => {
  const rotations = await recordNeedleRotations(app);

  expect(rotations.length).toBeGreaterThan(10);
  expect(rotations).toEqual([...rotations].sort((left, right) => left - right));
  expect(rotations.at(-1)).toBe(NEEDLE_DEGREES);
});

test.describe('under reduced motion', () => {
  test.use({reducedMotion: 'reduce'});

  test('the thumbs-up is a still pose', async ({app}) => {
    expect(await recordArmRotations(app, 'AAPL')).toEqual([0]);
  });

  test('the wave-off is a still pose', async ({app}) => {
    expect(await recordArmRotations(app, '247540')).toEqual([0]);
  });

  test('the gauge needle takes no intermediate angle', async ({app}) => {
    const rotations = await recordNeedleRotations(app);

    expect(rotations.filter(degrees => degrees !== 0)).toEqual([
      NEEDLE_DEGREES,
    ]);
  });
});
