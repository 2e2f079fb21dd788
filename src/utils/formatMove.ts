import {formatNumber, formatSignedNumber} from './formatNumber';
import {roundDown} from './math';

/** Formats the size of `zScore`, rounded down so that 1.97 does not read as the threshold 2.0. */
export function formatMoveMultiple(zScore: number): string {
  return formatNumber(roundDown(Math.abs(zScore), 1), 1);
}

/** Formats `zScore` with its sign and the digits of `formatMoveMultiple`. */
export function formatZScore(zScore: number): string {
  return formatSignedNumber(
    Math.sign(zScore) * roundDown(Math.abs(zScore), 1),
    1,
  );
}
