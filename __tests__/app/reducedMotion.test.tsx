/**
 * Reanimated reads the system setting from this global when it loads.
 * @jest-environment-options {"_REANIMATED_IS_REDUCED_MOTION": true}
 */
import {
  advanceTime,
  api,
  buildMacroResponse,
  buildQuote,
  getArmRotation,
  getNeedleRotation,
  openMoveDetail,
  openVerdict,
  renderApp,
} from '../../test';

test.each([
  {decision: 'Buy', kospi: 'up'},
  {decision: 'Pass', kospi: 'down'},
])('the mascot holds a still pose for $decision', async ({kospi}) => {
  api.macro = buildMacroResponse({kospi});
  await renderApp();

  await openVerdict();
  await advanceTime(100);

  expect(getArmRotation()).toBe(0);
});

test('the gauge shows the z-score without a sweep', async () => {
  api.setAsset(buildQuote({zScore: 2}));
  await renderApp();

  await openMoveDetail();
  await advanceTime(20);

  expect(getNeedleRotation()).toBeCloseTo(Math.PI / 4);
});
