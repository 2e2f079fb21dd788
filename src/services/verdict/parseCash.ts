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
export type CashParseResult =
  | {isValid: true; amount: number | null}
  | {isValid: false; cause: CashErrorCause};

type NumberOrCause = number | CashErrorCause;

const CURRENCY_AFFIXES: Record<Currency, RegExp> = {
  KRW: /^(?:₩|krw)|(?:₩|krw|won|원)$/g,
  USD: /^(?:(?:us)?\$|usd)|(?:\$|usd|dollars?|달러|불)$/g,
};
const ANY_CURRENCY = /[₩$€£¥원불엔]|krw|usd|won|dollar|달러|eur|유로|jpy/;

const PLAIN_NUMBER = /^(?:\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+)(?:\.\d*)?$/;
const DOT_GROUPED_NUMBER = /^[1-9]\d{0,2}\.\d{3}$/;
const DIGITS_AND_SEPARATORS = /^[., ]*\d[\d., ]*$/;

const KOREAN_DIGITS = '일이삼사오육칠팔구';
const TEN_THOUSAND = 1e4;

/** Largest first, so that the coefficient of a unit may contain smaller units, as in 2천만. */
const UNITS: readonly {pattern: RegExp; multiplier: number}[] = [
  {pattern: /조/, multiplier: 1e12},
  {pattern: /(?:billion|bn?)$/, multiplier: 1e9},
  {pattern: /억/, multiplier: 1e8},
  {pattern: /(?:million|mil|m)$/, multiplier: 1e6},
  {pattern: /만/, multiplier: TEN_THOUSAND},
  {pattern: /천|(?:thousand|k)$/, multiplier: 1e3},
  {pattern: /백/, multiplier: 100},
  {pattern: /십/, multiplier: 10},
];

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
function parseNumber(text: string): NumberOrCause {
  const unit = UNITS.find(({pattern}) => pattern.test(text));
  if (!unit) {
    return parseDigits(text);
  }
  const [before = '', after = '', ...extraParts] = text
    .split(unit.pattern)
    .map(part => part.trim());
  // Korean omits a coefficient of one (만원); English does not.
  const isCoefficientMissing = before === '' && /[a-z]/.test(text);
  if (extraParts.length > 0 || isCoefficientMissing) {
    return 'not_a_number';
  }

  const coefficient = before === '' ? 1 : parseNumber(before);
  if (typeof coefficient === 'string') {
    return coefficient;
  }
  const remainder = after === '' ? 0 : parseNumber(after);
  if (typeof remainder === 'string') {
    return remainder;
  }
  // Speech drops the next unit after 억 or 조, so a small remainder has two readings.
  const isUnitDropped =
    unit.multiplier > TEN_THOUSAND && remainder > 0 && remainder < TEN_THOUSAND;
  if (isUnitDropped || remainder >= unit.multiplier) {
    return 'ambiguous_unit';
  }
  return coefficient * unit.multiplier + remainder;
}

function parseAmount(text: string, currency: Currency): NumberOrCause {
  if (text.length > MAX_CASH_TEXT_LENGTH) {
    return 'too_long';
  }
  const numberText = text.replace(CURRENCY_AFFIXES[currency], '').trim();
  if (/^[-−–]/.test(numberText)) {
    return 'not_positive';
  }
  if (ANY_CURRENCY.test(numberText)) {
    return 'currency_mismatch';
  }
  const value = parseNumber(
    numberText.replace(new RegExp(`[${KOREAN_DIGITS}]`, 'g'), digit =>
      String(KOREAN_DIGITS.indexOf(digit) + 1),
    ),
  );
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
