import {AccessibilityInfo} from 'react-native';

import {
  advanceTime,
  api,
  buildMacroResponse,
  buildQuote,
  getArmRotation,
  getNeedleRotation,
  hasText,
  openMoveDetail,
  openVerdict,
  pressButton,
  pullToRefresh,
  renderApp,
  services,
} from '../../test';

function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.flat();
}

describe.each([
  {decision: 'Buy', kospi: 'up', haptic: 'success'},
  {decision: 'Pass', kospi: 'down', haptic: 'warning'},
])('a verdict of $decision', ({decision, kospi, haptic}) => {
  beforeEach(async () => {
    api.macro = buildMacroResponse({kospi});
    await renderApp();
    await openVerdict();
  });

  test('is announced once with one haptic, however often the price refreshes', async () => {
    api.setAsset(buildQuote({price: 210}));

    await pullToRefresh();

    expect(hasText('$210.00')).toBe(true);
    expect(getAnnouncements()).toEqual([`Apple: ${decision}`]);
    expect(services.triggerHaptic.mock.calls).toEqual([[haptic]]);
  });

  test('moves the mascot’s arm, which then comes to rest', async () => {
    await advanceTime(100);
    expect(Math.abs(getArmRotation())).toBeGreaterThan(1);

    await advanceTime(2_000);

    expect(getArmRotation()).toBe(0);
  });
});

test('a decision that changes on screen is announced', async () => {
  await renderApp();
  await openVerdict();
  api.macro = buildMacroResponse({kospi: 'down'});

  await pullToRefresh();

  expect(getAnnouncements()).toEqual(['Apple: Buy', 'Apple: Pass']);
});

test('a toast is announced, then disappears', async () => {
  const message = 'Added Apple to your watchlist';
  await renderApp();
  await openVerdict();

  await pressButton('Add to watchlist');
  expect(getAnnouncements()).toContain(message);
  await advanceTime(3_000);

  expect(hasText(message)).toBe(false);
});

test('the gauge sweeps to the z-score', async () => {
  api.setAsset(buildQuote({zScore: 2}));
  await renderApp();

  await openMoveDetail();
  expect(getNeedleRotation()).toBeLessThan(Math.PI / 8);
  await advanceTime(1_000);

  expect(getNeedleRotation()).toBeCloseTo(Math.PI / 4);
});
