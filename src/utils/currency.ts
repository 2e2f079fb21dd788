import type {Currency} from '../api/types';

/** Decimals of each currency's minor unit. */
export const CURRENCY_DECIMAL_COUNTS: Record<Currency, number> = {
  KRW: 0,
  USD: 2,
};

/** Coin exchanges accept quantities with up to this many decimals. */
export const COIN_DECIMAL_COUNT = 8;
