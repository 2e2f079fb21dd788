import fc from 'fast-check';
import {MAX_CASH_AMOUNT, parseCash} from '../../../src/services/verdict';
import {formatCash} from '../../../src/utils/formatNumber';
import {PROPERTY_OPTIONS} from '../../../test/builders/propertyTests';

test.each([
  ['1,000,000', 1_000_000],
  ['1 000 000', 1_000_000],
  ['1\u202f000\u00a0000', 1_000_000],
  [' 1000000 ', 1_000_000],
  ['₩5,000,000', 5_000_000],
  ['￦５，０００', 5_000],
  ['KRW 5000', 5_000],
  ['5000 won', 5_000],
  ['1000.00', 1_000],
  ['500만', 5_000_000],
  ['500만원', 5_000_000],
  ['500만 원', 5_000_000],
  ['1,500만', 15_000_000],
  ['만원', 10_000],
  ['천만원', 10_000_000],
  ['3만 5천', 35_000],
  ['1억 2천만', 120_000_000],
  ['1억2000만원', 120_000_000],
  ['2억 3천5백만', 235_000_000],
  ['1.1억', 110_000_000],
  ['오백만원', 5_000_000],
  ['이천오백만', 25_000_000],
  ['1조', MAX_CASH_AMOUNT],
])('reads %j as %d won', (text, amount) => {
  expect(parseCash(text, 'KRW')).toEqual({isValid: true, amount});
});

test.each([
  ['$2,500.50', 2_500.5],
  ['US$ 100', 100],
  ['100 USD', 100],
  ['100$', 100],
  ['100.', 100],
  ['.5', 0.5],
  ['0.500', 0.5],
  ['10k', 10_000],
  ['$1.1K', 1_100],
  ['2.5m', 2_500_000],
  ['1 million dollars', 1_000_000],
  ['1만 달러', 10_000],
])('reads %j as %d dollars', (text, amount) => {
  expect(parseCash(text, 'USD')).toEqual({isValid: true, amount});
});

test('reads blank text as no amount', () => {
  expect(parseCash('  ', 'USD')).toEqual({isValid: true, amount: null});
});

test.each([
  ['0,50', 'USD', 'ambiguous_separator'],
  ['0,500', 'USD', 'ambiguous_separator'],
  ['1.000', 'KRW', 'ambiguous_separator'],
  ['1.000.000', 'KRW', 'ambiguous_separator'],
  ['1.000,50', 'USD', 'ambiguous_separator'],
  ['10,00,000', 'KRW', 'ambiguous_separator'],
  ['1,5k', 'USD', 'ambiguous_separator'],
  ['1억 5천', 'KRW', 'ambiguous_unit'],
  ['3만 5', 'KRW', 'ambiguous_unit'],
  ['1만 20000', 'KRW', 'ambiguous_unit'],
  ['-1', 'USD', 'not_positive'],
  ['−$5', 'USD', 'not_positive'],
  ['$-5', 'USD', 'not_positive'],
  ['0', 'KRW', 'not_positive'],
  ['1e9', 'USD', 'not_a_number'],
  ['0x10', 'USD', 'not_a_number'],
  ['Infinity', 'USD', 'not_a_number'],
  ['$', 'USD', 'not_a_number'],
  ['k', 'USD', 'not_a_number'],
  ['1mm', 'USD', 'not_a_number'],
  ['1만만', 'KRW', 'not_a_number'],
  ['$100', 'KRW', 'currency_mismatch'],
  ['500만원', 'USD', 'currency_mismatch'],
  ['$100원', 'USD', 'currency_mismatch'],
  ['€100', 'USD', 'currency_mismatch'],
  ['100.5', 'KRW', 'too_many_decimals'],
  ['1000.505', 'USD', 'too_many_decimals'],
  ['1,000,000,000,001', 'KRW', 'too_large'],
  ['1'.repeat(41), 'KRW', 'too_long'],
] as const)('rejects %j in %s as %s', (text, currency, cause) => {
  expect(parseCash(text, currency)).toEqual({isValid: false, cause});
});

test('reads back any formatted amount', () => {
  const property = fc.property(
    fc.integer({min: 1, max: MAX_CASH_AMOUNT}),
    fc.constantFrom('KRW', 'USD'),
    fc.constantFrom('en', 'ko'),
    (minorUnitCount, currency, language) => {
      const amount = currency === 'USD' ? minorUnitCount / 100 : minorUnitCount;

      expect(
        parseCash(formatCash(amount, currency, language), currency),
      ).toEqual({isValid: true, amount});
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('accepts only whole won within the limit, whatever is typed', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'0123459,. -$₩kme조억만천백십오원'),
    maxLength: 8,
  });
  const property = fc.property(textArbitrary, text => {
    const result = parseCash(text, 'KRW');
    const amount = result.isValid ? result.amount : null;

    return (
      amount === null ||
      (Number.isInteger(amount) && amount > 0 && amount <= MAX_CASH_AMOUNT)
    );
  });

  fc.assert(property, {...PROPERTY_OPTIONS, numRuns: 5_000});
});
