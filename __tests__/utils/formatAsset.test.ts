import {
  getDisplayName,
  getSentenceName,
  getSecondaryName,
  getTicker,
} from '../../src/utils/formatAsset';
import {buildAsset, buildCoinAsset} from '../../test/builders';

test.each([
  ['Apple', '애플', 'en', 'Apple', '애플'],
  ['Apple', '애플', 'ko', '애플', 'Apple'],
  ['Apple', null, 'en', 'Apple', null],
  ['Apple', null, 'ko', 'Apple', null],
  ['금양', '금양', 'en', '금양', null],
] as const)(
  'names %s and %s show in %s as %s, then %s',
  (name, nameKo, language, displayName, secondaryName) => {
    const asset = buildAsset({name, nameKo});

    expect([
      getDisplayName(asset, language),
      getSecondaryName(asset, language),
    ]).toEqual([displayName, secondaryName]);
  },
);

test("a coin's ticker has no quote currency", () => {
  expect(getTicker(buildCoinAsset())).toBe('BTC');
});

test("a stock's ticker keeps its share class", () => {
  expect(getTicker(buildAsset({symbol: 'BRK-B'}))).toBe('BRK-B');
});

test('a sentence uses the ticker in place of a name over 40 characters', () => {
  const asset = buildAsset({symbol: 'ACME-PB', name: 'A'.repeat(41)});

  expect(getSentenceName(asset, 'en')).toBe('ACME-PB');
});
