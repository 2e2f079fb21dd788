import type {Currency} from '../../api/types';
import {
  COIN_DECIMAL_COUNT,
  CURRENCY_DECIMAL_COUNTS,
} from '../../utils/currency';
import {roundDown} from '../../utils/math';
import type {StoredVerdict} from './types';

interface PositionSize {
  /** In the cash currency, rounded down to its minor unit. */
  amount: number;
  /**
   * What `amount` buys at the entry ceiling: whole shares (0 is less than one
   * share) or a fraction of a coin. Null when a needed exchange rate is missing.
   */
  quantity: number | null;
}

function convertAmount(
  amount: number,
  sourceCurrency: Currency,
  targetCurrency: Currency,
  usdKrw: number | null,
): number | null {
  if (sourceCurrency === targetCurrency) {
    return amount;
  }
  if (usdKrw === null) {
    return null;
  }
  return targetCurrency === 'KRW' ? amount * usdKrw : amount / usdKrw;
}

/** Applies the allocation to `cashAmount`. Returns null for a pass or without cash. */
export function calculatePositionSize(
  {quote: {asset}, verdict, usdKrw}: StoredVerdict,
  cashAmount: number | null,
  cashCurrency: Currency,
): PositionSize | null {
  if (cashAmount === null || verdict.decision === 'pass') {
    return null;
  }
  const amount = roundDown(
    (cashAmount * verdict.allocationPct) / 100,
    CURRENCY_DECIMAL_COUNTS[cashCurrency],
  );
  const budget = convertAmount(amount, cashCurrency, asset.currency, usdKrw);
  if (budget === null) {
    return {amount, quantity: null};
  }
  const decimalCount = asset.market === 'CRYPTO' ? COIN_DECIMAL_COUNT : 0;
  return {
    amount,
    quantity: roundDown(budget / verdict.entryCeiling, decimalCount),
  };
}
