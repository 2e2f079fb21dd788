import type {Quote} from '../../api/types';
import {EXTREME_Z_SCORE, NOTABLE_Z_SCORE, UNUSUAL_Z_SCORE} from './thresholds';

export type MoveSize = 'normal' | 'unusual' | 'extreme';

type MoveDriver = 'ordinary_day' | 'market' | 'asset';

const MIN_MARKET_SHARE_OF_MOVE = 0.5;

/** Returns null without a `zScore`. */
export function classifyMoveSize(zScore: number | null): MoveSize | null {
  if (zScore === null) {
    return null;
  }
  if (Math.abs(zScore) >= EXTREME_Z_SCORE) {
    return 'extreme';
  }
  return Math.abs(zScore) >= UNUSUAL_Z_SCORE ? 'unusual' : 'normal';
}

/** Attributes the day's change to the market or the asset. Returns null when either change is unknown. */
export function classifyMoveDriver({
  changePct,
  benchmarkChangePct,
  zScore,
}: Pick<
  Quote,
  'changePct' | 'benchmarkChangePct' | 'zScore'
>): MoveDriver | null {
  if (changePct === null || benchmarkChangePct === null) {
    return null;
  }
  const isSmallMove = zScore !== null && Math.abs(zScore) < NOTABLE_Z_SCORE;
  if (isSmallMove || changePct === 0) {
    return 'ordinary_day';
  }
  // Opposite signs give a negative ratio.
  return benchmarkChangePct / changePct >= MIN_MARKET_SHARE_OF_MOVE
    ? 'market'
    : 'asset';
}
