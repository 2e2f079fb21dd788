import fc from 'fast-check';
import {
  formatCash,
  formatNumber,
  formatPercent,
  formatPrice,
  formatPriceChange,
  formatQuantity,
  formatSignedNumber,
  formatSignedPercent,
  formatTickPrice,
} from '../../src/utils/formatNumber';
import {
  KRW_COIN,
  KRX,
  priceArbitrary,
  PROPERTY_OPTIONS,
  US,
  USD_COIN,
} from '../../test/builders/propertyTests';

test.each([
  [231.4, 'USD', 'en', '$231.40'],
  [231.4, 'USD', 'ko', '$231.40'],
  [94_120.126, 'USD', 'en', '$94,120.13'],
  [0.43, 'USD', 'en', '$0.43'],
  [2.1234, 'USD', 'en', '$2.123'],
  [0.00000644, 'USD', 'en', '$0.00000644'],
  [0, 'USD', 'en', '$0.00'],
  [142_300, 'KRW', 'en', '₩142,300'],
  [142_300, 'KRW', 'ko', '142,300원'],
  [168_953_760, 'KRW', 'en', '₩168,953,760'],
  [46_512.34, 'KRW', 'en', '₩46,512'],
  [0.0123, 'KRW', 'ko', '0.0123원'],
] as const)(
  'formats price %d %s in %s as %s',
  (price, currency, language, expected) => {
    expect(formatPrice(price, currency, language)).toBe(expected);
  },
);

test('formats any price within 0.5% and without an exponent', () => {
  const property = fc.property(
    priceArbitrary,
    fc.constantFrom('KRW', 'USD'),
    (price, currency) => {
      const text = formatPrice(price, currency, 'en');

      expect(text).toMatch(/^[$₩][\d,]+(\.\d+)?$/);
      expect(
        Math.abs(Number(text.replace(/[$₩,]/g, '')) / price - 1),
      ).toBeLessThanOrEqual(0.005);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [222.8, US, '$222.80'],
  [0.43, US, '$0.4300'],
  [136_100, KRX, '₩136,100'],
  [12, KRW_COIN, '₩12.0'],
  [0.00000644, USD_COIN, '$0.000006440'],
])(
  "formats %d on %j with its tick's decimals as %s",
  (price, asset, expected) => {
    expect(formatTickPrice(price, asset, 'en')).toBe(expected);
  },
);

test.each([
  [148.2, 139.65, 'USD', 'en', '+$8.55'],
  [231.4, 231.4001, 'USD', 'en', '$0.00'],
  [0.00000644, 0.0000065, 'USD', 'en', '−$0.00000006'],
  [142_300, 147_000, 'KRW', 'en', '−₩4,700'],
  [142_300, 147_000, 'KRW', 'ko', '−4,700원'],
] as const)(
  'formats the change to %d from %d %s in %s as %s',
  (price, previousPrice, currency, language, expected) => {
    expect(formatPriceChange(price, previousPrice, currency, language)).toBe(
      expected,
    );
  },
);

test.each([
  [1.24, '+1.24%'],
  [-3.18, '−3.18%'],
  [356, '+356.00%'],
  [0, '0.00%'],
  [-0.004, '0.00%'],
  [0.004, '0.00%'],
])('formats signed percent %d as %s', (percent, expected) => {
  expect(formatSignedPercent(percent)).toBe(expected);
});

test.each([
  [16.5, '16.5%'],
  [-20.34, '−20.3%'],
  [-0.01, '0.0%'],
])('formats percent %d as %s', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test.each([
  [1, '+1'],
  [-3, '−3'],
  [0, '0'],
])('formats signed number %d as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

test('formats a number with grouping and fixed decimals', () => {
  expect(formatNumber(1_030, 1)).toBe('1,030.0');
});

test.each([
  [10_000, 'USD', 'en', '$10,000'],
  [2_500.5, 'USD', 'en', '$2,500.50'],
  [5_000_000, 'KRW', 'ko', '5,000,000원'],
] as const)(
  'formats cash %d %s in %s as %s',
  (amount, currency, language, expected) => {
    expect(formatCash(amount, currency, language)).toBe(expected);
  },
);

test.each([
  [7, '7'],
  [0.00117857, '0.001178'],
  [1.99999, '1.999'],
  [0.00000001, '0.00000001'],
  [13_414_634.9, '13,414,634'],
])('formats quantity %d as %s, never rounding up', (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});
