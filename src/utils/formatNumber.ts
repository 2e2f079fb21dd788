/** Signs and currency symbols are added here because Hermes lacks `signDisplay` and `formatToParts` on iOS. */
import type {Currency, Language} from '../api/types';
import {getTick, type Listing} from '../services/verdict';
import {COIN_DECIMAL_COUNT, CURRENCY_DECIMAL_COUNTS} from './currency';
import {clampValue, countSignificantDecimals, roundDown} from './math';

const MINUS_SIGN = '−';
/** The largest `maximumFractionDigits` that every engine accepts. */
const MAX_DECIMAL_COUNT = 20;
/** Enough for any price on an exchange's tick. */
const PRICE_SIGNIFICANT_DIGIT_COUNTS: Record<Currency, number> = {
  KRW: 3,
  USD: 4,
};
const QUANTITY_SIGNIFICANT_DIGIT_COUNT = 4;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats the absolute value. English and Korean use the same separators. */
function formatDigits(
  value: number,
  minDecimalCount: number,
  maxDecimalCount: number = minDecimalCount,
): string {
  const key = `${minDecimalCount}-${maxDecimalCount}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat('en-US', {
      minimumFractionDigits: Math.min(minDecimalCount, MAX_DECIMAL_COUNT),
      maximumFractionDigits: Math.min(maxDecimalCount, MAX_DECIMAL_COUNT),
    });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat.format(Math.abs(value));
}

/** Prefixes `text` with the sign of `value`, unless its digits were rounded to zero. */
function addSign(text: string, value: number, positiveSign: '+' | ''): string {
  if (!/[1-9]/.test(text)) {
    return text;
  }
  return `${value < 0 ? MINUS_SIGN : positiveSign}${text}`;
}

function addCurrency(
  digits: string,
  currency: Currency,
  language: Language,
): string {
  if (currency === 'USD') {
    return `$${digits}`;
  }
  return language === 'ko' ? `${digits}원` : `₩${digits}`;
}

/** Formats the absolute `value` with the precision that `price` needs. */
function formatAtPricePrecision(
  value: number,
  price: number,
  currency: Currency,
  language: Language,
): string {
  const minDecimalCount = CURRENCY_DECIMAL_COUNTS[currency];
  const maxDecimalCount = Math.max(
    minDecimalCount,
    countSignificantDecimals(price, PRICE_SIGNIFICANT_DIGIT_COUNTS[currency]),
  );
  const digits = formatDigits(value, minDecimalCount, maxDecimalCount);
  return addCurrency(digits, currency, language);
}

/** `$231.40`, `$0.00000644`, and `₩142,300` in English or `142,300원` in Korean. */
export function formatPrice(
  price: number,
  currency: Currency,
  language: Language,
): string {
  return formatAtPricePrecision(price, price, currency, language);
}

/** Formats an entry ceiling or trend target with exactly its tick's decimals: `$0.4300`. */
export function formatTickPrice(
  price: number,
  asset: Listing,
  language: Language,
): string {
  const digits = formatDigits(price, getTick(price, asset).decimalCount);
  return addCurrency(digits, asset.currency, language);
}

/** Formats `price` minus `previousPrice`: `+$8.55`, `−4,700원`. */
export function formatPriceChange(
  price: number,
  previousPrice: number,
  currency: Currency,
  language: Language,
): string {
  const change = price - previousPrice;
  const lowerPrice = Math.min(price, previousPrice);
  const text = formatAtPricePrecision(change, lowerPrice, currency, language);
  return addSign(text, change, '+');
}

/** `$10,000`, `$2,500.50`, `5,000,000원`. A whole amount has no decimals. */
export function formatCash(
  amount: number,
  currency: Currency,
  language: Language,
): string {
  const decimalCount = Number.isInteger(amount)
    ? 0
    : CURRENCY_DECIMAL_COUNTS[currency];
  return addCurrency(formatDigits(amount, decimalCount), currency, language);
}

/** Formats a share count or coin quantity, rounded down to four significant digits or a whole number. */
export function formatQuantity(quantity: number): string {
  const decimalCount = clampValue(
    countSignificantDecimals(quantity, QUANTITY_SIGNIFICANT_DIGIT_COUNT),
    0,
    COIN_DECIMAL_COUNT,
  );
  return formatDigits(roundDown(quantity, decimalCount), 0, decimalCount);
}

/** `1,016.4`, `−0.3`. */
export function formatNumber(value: number, decimalCount: number = 0): string {
  return addSign(formatDigits(value, decimalCount), value, '');
}

/** `+1`, `−2.6`, and no sign on zero. */
export function formatSignedNumber(
  value: number,
  decimalCount: number = 0,
): string {
  return addSign(formatDigits(value, decimalCount), value, '+');
}

/** `16.5%` for a `percent` of 16.5. */
export function formatPercent(
  percent: number,
  decimalCount: number = 1,
): string {
  return `${formatNumber(percent, decimalCount)}%`;
}

/** `+1.24%`, `−3.18%`, and `0.00%` for any `percent` that rounds to zero. */
export function formatSignedPercent(
  percent: number,
  decimalCount: number = 2,
): string {
  return `${formatSignedNumber(percent, decimalCount)}%`;
}
