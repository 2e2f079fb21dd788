import fc from 'fast-check';

import {createI18n} from '../../src/i18n/createI18n';
import {
  formatAbsoluteQuoteLabel,
  formatQuoteLabel,
} from '../../src/i18n/formatQuoteLabel';
import {
  buildClosedQuote,
  buildCoinAsset,
  buildHaltedQuote,
  buildKoreanAsset,
  buildQuote,
  NOW,
} from '../../test/builders';
import {PROPERTY_OPTIONS} from '../../test/builders/propertyTests';

const CONTEXTS = {
  en: {t: createI18n('en').t, language: 'en'},
  ko: {t: createI18n('ko').t, language: 'ko'},
};

function formatLabel(quote, ageMinutes = 0, language = 'en') {
  return formatQuoteLabel(quote, {
    ...CONTEXTS[language],
    now: NOW + ageMinutes * 60_000,
  });
}

test.each([
  ['오전 10:42 ET · 최대 15분 지연', buildQuote()],
  ['1월 7일 종가 기준', buildClosedQuote()],
  ['오전 10:42 기준', buildQuote({asset: buildCoinAsset()})],
])('a Korean label reads %s', (label, quote) => {
  expect(formatLabel(quote, 0, 'ko')).toBe(label);
});

test('a halted quote has its year, since the halt may be old', () => {
  expect(formatLabel(buildHaltedQuote({tradingDate: '2025-03-21'}))).toBe(
    'Mar 21, 2025 · as of close',
  );
});

test.each([
  [30, '10:42 AM ET · up to 15 min delayed'],
  [31, 'As of Jan 8, 2027, 10:42 AM ET'],
])('an open quote aged %s minutes reads %s', (ageMinutes, label) => {
  expect(formatLabel(buildQuote(), ageMinutes)).toBe(label);
});

test('the stated delay is at least 15 minutes and never below the provider’s', () => {
  fc.assert(
    fc.property(fc.nat(120), fc.boolean(), (delayedMin, isAfterMarket) => {
      expect(formatLabel(buildQuote({delayedMin, isAfterMarket}))).toContain(
        `up to ${Math.max(delayedMin, 15)} min delayed`,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Jan 8, 2027, 10:42 AM ET · up to 15 min delayed', buildQuote()],
  ['Jan 7, 2027, 4:00 PM ET · as of close', buildClosedQuote()],
  [
    'Jan 9, 2027, 12:42 AM KST · up to 15 min delayed',
    buildQuote({asset: buildKoreanAsset()}),
  ],
  ['As of Jan 8, 2027, 10:42 AM GMT-5', buildQuote({asset: buildCoinAsset()})],
])('the share card’s label reads %s', (label, quote) => {
  expect(formatAbsoluteQuoteLabel(quote, CONTEXTS.en)).toBe(label);
});
