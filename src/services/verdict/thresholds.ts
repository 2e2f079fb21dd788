/** A buy needs all four of these conditions. */
export const MIN_TREND_SCORE = 60;
export const MIN_REGIME_SCORE = 0;
export const MAX_MACRO_PENALTY = 1;
/** Exclusive: a drawdown of exactly this percentage fails. */
export const DRAWDOWN_LIMIT_PCT = 50;

/** A macro input warns when it is strictly above its threshold. */
export const VIX_WARNING_LEVEL = 25;
export const US10Y_WARNING_RISE_POINTS = 0.25;
export const DXY_WARNING_RISE_PCT = 2;

/** Inclusive bounds of the `moderate_discount` value band, in percent below the 1-year high. */
export const MODERATE_DISCOUNT_MIN_PCT = 10;
export const MODERATE_DISCOUNT_MAX_PCT = 30;

export const MIN_ALLOCATION_PCT = 2;
export const MAX_ALLOCATION_PCT = 20;

/** Inclusive lower bounds of the absolute z-score. */
export const NOTABLE_Z_SCORE = 1;
export const UNUSUAL_Z_SCORE = 2;
export const EXTREME_Z_SCORE = 3;

/** There is no verdict outside these limits. */
export const MIN_CLOSE_COUNT = 61;
export const MIN_VOLATILITY_PCT = 1;
export const MAX_MARKET_DATA_AGE_DAYS = 12;

/** The search for a trend target price ends this far above the current price. */
export const MAX_TREND_TARGET_RISE_PCT = 30;

/** Periods of the simple moving averages, in closes. */
export const SMA20_PERIOD = 20;
export const SMA50_PERIOD = 50;
export const SMA200_PERIOD = 200;
