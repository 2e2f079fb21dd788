import {countRowsBefore} from '../../utils/calendarDate';
import type {StoredVerdict} from '../verdict';
import type {DailyRating} from './types';

interface VerdictDuration {
  /** Consecutive trading days with the current decision, the latest included. */
  dayCount: number;
  startDate: string;
  /** True when no different decision is known before `startDate`, so it may have held longer. */
  isLowerBound: boolean;
}

/** Returns how long the live decision of `storedVerdict` has held, according to `ratings`. */
export function calculateVerdictDuration(
  {quote, verdict}: StoredVerdict,
  ratings: readonly DailyRating[],
): VerdictDuration {
  const latestIndex = countRowsBefore(ratings, quote.tradingDate);
  let startIndex = latestIndex;
  while (ratings[startIndex - 1]?.decision === verdict.decision) {
    startIndex -= 1;
  }
  const earlierRatings = ratings.slice(startIndex, latestIndex);
  return {
    dayCount: earlierRatings.length + 1,
    startDate: earlierRatings[0]?.date ?? quote.tradingDate,
    isLowerBound: !ratings[startIndex - 1]?.decision,
  };
}
