import type {Asset} from '../../../src/api/types';
import {
  calculatePositionSize,
  type StoredVerdict,
} from '../../../src/services/verdict';
import {
  buildAsset,
  buildCachedVerdict,
  buildCoinAsset,
  buildKoreanAsset,
  buildMacroResponse,
  buildQuote,
} from '../../../test/builders';

/** A buy with an allocation of 16.5% and a rate of 1,400 won per dollar. */
function buildBuy(asset: Asset, entryCeiling: number): StoredVerdict {
  const storedVerdict = buildCachedVerdict({quote: buildQuote({asset})});
  return {
    ...storedVerdict,
    verdict: {...storedVerdict.verdict, allocationPct: 16.5, entryCeiling},
  };
}

const usBuy = buildBuy(buildAsset(), 222.85);

test('counts whole shares at the ceiling', () => {
  expect(calculatePositionSize(usBuy, 10_000, 'USD')).toEqual({
    amount: 1_650,
    quantity: 7,
  });
});

test('counts a share that the amount buys exactly', () => {
  expect(calculatePositionSize(buildBuy(buildAsset(), 1.1), 20, 'USD')).toEqual(
    {amount: 3.3, quantity: 3},
  );
});

test('counts zero for less than one share', () => {
  expect(calculatePositionSize(usBuy, 1_000, 'USD')?.quantity).toBe(0);
});

test('converts won for a US stock', () => {
  expect(calculatePositionSize(usBuy, 10_000_000, 'KRW')).toEqual({
    amount: 1_650_000,
    quantity: 5,
  });
});

test('converts dollars for a Korean stock', () => {
  expect(
    calculatePositionSize(buildBuy(buildKoreanAsset(), 136_100), 10_000, 'USD'),
  ).toEqual({amount: 1_650, quantity: 16});
});

test('gives a fraction of a coin', () => {
  expect(
    calculatePositionSize(
      buildBuy(buildCoinAsset(), 140_000_000),
      1_000_000,
      'KRW',
    )?.quantity,
  ).toBe(0.00117857);
});

test.each([
  ['USD', 164.83],
  ['KRW', 164],
] as const)(
  'rounds the amount down to the minor unit of %s',
  (currency, expected) => {
    expect(calculatePositionSize(usBuy, 999, currency)?.amount).toBe(expected);
  },
);

test('omits the quantity when the needed exchange rate is missing', () => {
  expect(
    calculatePositionSize({...usBuy, usdKrw: null}, 10_000_000, 'KRW'),
  ).toEqual({amount: 1_650_000, quantity: null});
});

test('needs no exchange rate within one currency', () => {
  expect(
    calculatePositionSize({...usBuy, usdKrw: null}, 10_000, 'USD')?.quantity,
  ).toBe(7);
});

test('is null without cash', () => {
  expect(calculatePositionSize(usBuy, null, 'USD')).toBeNull();
});

test('is null for a pass', () => {
  const pass = buildCachedVerdict({
    macroResponse: buildMacroResponse({kospi: 'down'}),
  });

  expect(calculatePositionSize(pass, 10_000, 'USD')).toBeNull();
});
