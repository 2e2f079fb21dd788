import type {Currency} from '../../api/types';
import {CURRENCY_DECIMAL_COUNTS} from '../../utils/currency';

/** The largest accepted amount, in either currency. */
export const MAX_CASH_AMOUNT = 1_000_000_000_000;
/** The longest accepted text, in UTF-16 code units. */
export const MAX_CASH_TEXT_LENGTH = 40;

export type CashErrorCause =
  /** `abc`, `1e9` */
  | 'not_a_number'
  /** `-1`, `0` */
  | 'not_positive'
  /** `0,50`, `1.000.000` */
  | 'ambiguous_separator'
  /** `1억 5천`: 150,000,000 in speech, 100,005,000 as written. */
  | 'ambiguous_unit'
  /** `$100` while the currency is KRW, or `€100`. */
  | 'currency_mismatch'
  /** A fraction of a won or of a cent. */
  | 'too_many_decimals'
  /** Above `MAX_CASH_AMOUNT`. */
  | 'too_large'
  /** Longer than `MAX_CASH_TEXT_LENGTH`. */
  | 'too_long';

/** `amount` is null for blank text, which clears the setting. */
type CashParseResult =
  | {isValid: true; amount: number | null}
  | {isValid: false; cause: CashErrorCause};

type NumberOrCause = number | CashErrorCause;

const CURRENCY_AFFIXES: Record<Currency, RegExp> = {
  KRW: /^(?:₩|krw)|(?:₩|krw|won|원)$/g,
  USD: /^(?:(?:us)?\$|usd)|(?:\$|usd|dollars?|달러|불)$/g,
};
const UNSUPPORTED_CURRENCY_AFFIX = /^[€£¥]|(?:[€£¥엔]|eur|jpy|유로)$/;

const PLAIN_NUMBER = /^(?:\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+)(?:\.\d*)?$/;
const DOT_GROUPED_NUMBER = /^[1-9]\d{0,2}\.\d{3}$/;
const DIGITS_AND_SEPARATORS = /^[., ]*\d[\d., ]*$/;

const ENGLISH_UNITS = [
  {suffix: / ?(?:k|thousand)$/, multiplier: 1e3},
  {suffix: / ?(?:m|mil|million)$/, multiplier: 1e6},
  {suffix: / ?(?:b|bn|billion)$/, multiplier: 1e9},
];

/**
 * Largest first, so that a coefficient may contain smaller units, as in 2천만. Speech
 * omits the last unit (1억 5천, 3만 5), so a remainder under `minRemainder` is ambiguous.
 */
const KOREAN_UNITS = [
  {name: '조', multiplier: 1e12, minRemainder: 1e4},
  {name: '억', multiplier: 1e8, minRemainder: 1e4},
  {name: '만', multiplier: 1e4, minRemainder: 10},
  {name: '천', multiplier: 1e3, minRemainder: 10},
  {name: '백', multiplier: 100, minRemainder: 1},
  {name: '십', multiplier: 10, minRemainder: 1},
];
const KOREAN_DIGITS = '일이삼사오육칠팔구';
const KOREAN_DIGIT = new RegExp(`[${KOREAN_DIGITS}]`, 'g');

function parseDigits(text: string): NumberOrCause {
  if (DOT_GROUPED_NUMBER.test(text)) {
    return 'ambiguous_separator';
  }
  if (PLAIN_NUMBER.test(text) || GROUPED_NUMBER.test(text)) {
    return Number(text.replace(/[, ]/g, ''));
  }
  return DIGITS_AND_SEPARATORS.test(text)
    ? 'ambiguous_separator'
    : 'not_a_number';
}

/** Parses `text` as coefficient × its largest unit + remainder, recursively. */
function parseKoreanNumber(text: string): NumberOrCause {
  const unit = KOREAN_UNITS.find(({name}) => text.includes(name));
  if (!unit) {
    return parseDigits(text);
  }
  const [before, after, ...extraParts] = text
    .split(unit.name)
    .map(part => part.trim());
  if (extraParts.length > 0) {
    return 'not_a_number';
  }
  const coefficient = before ? parseKoreanNumber(before) : 1;
  if (typeof coefficient === 'string') {
    return coefficient;
  }
  if (!after) {
    return coefficient * unit.multiplier;
  }
  const remainder = parseKoreanNumber(after);
  if (typeof remainder === 'string') {
    return remainder;
  }
  if (remainder < unit.minRemainder || remainder >= unit.multiplier) {
    return 'ambiguous_unit';
  }
  return coefficient * unit.multiplier + remainder;
}

function parseNumber(text: string): NumberOrCause {
  const unit = ENGLISH_UNITS.find(({suffix}) => suffix.test(text));
  if (!unit) {
    return parseKoreanNumber(
      text.replace(KOREAN_DIGIT, digit =>
        String(KOREAN_DIGITS.indexOf(digit) + 1),
      ),
    );
  }
  const coefficient = parseDigits(text.replace(unit.suffix, ''));
  return typeof coefficient === 'string'
    ? coefficient
    : coefficient * unit.multiplier;
}

function hasOtherCurrency(text: string, currency: Currency): boolean {
  const otherAffixes = CURRENCY_AFFIXES[currency === 'KRW' ? 'USD' : 'KRW'];
  return (
    text.search(otherAffixes) >= 0 || UNSUPPORTED_CURRENCY_AFFIX.test(text)
  );
}

function parseAmount(text: string, currency: Currency): NumberOrCause {
  if (text.length > MAX_CASH_TEXT_LENGTH) {
    return 'too_long';
  }
  const numberText = text.replace(CURRENCY_AFFIXES[currency], '').trim();
  if (/^[-−–]/.test(numberText)) {
    return 'not_positive';
  }
  if (hasOtherCurrency(numberText, currency)) {
    return 'currency_mismatch';
  }
  const value = parseNumber(numberText);
  if (typeof value === 'string') {
    return value;
  }
  if (value === 0) {
    return 'not_positive';
  }
  if (value > MAX_CASH_AMOUNT) {
    return 'too_large';
  }
  // 15 significant digits remove the floating-point error of a product such as 1.1 × 1e8.
  const amount = Number(value.toPrecision(15));
  const rounded = Number(amount.toFixed(CURRENCY_DECIMAL_COUNTS[currency]));
  return rounded === amount ? amount : 'too_many_decimals';
}

/** Parses typed cash, such as `$2,500.50`, `10k` or `1억 2천만원`, as an amount in `currency`. */
export function parseCash(text: string, currency: Currency): CashParseResult {
  // NFKC folds full-width digits and signs, and no-break spaces.
  const normalized = text.normalize('NFKC').toLowerCase().trim();
  if (normalized === '') {
    return {isValid: true, amount: null};
  }
  const amount = parseAmount(normalized, currency);
  return typeof amount === 'string'
    ? {isValid: false, cause: amount}
    : {isValid: true, amount};
}
