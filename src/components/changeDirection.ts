import type {ColorName} from '../constants/theme';
import type {TrendDirection} from './TrendArrow';

const CHANGE_COLORS = {
  surface: {up: 'priceUp', down: 'priceDown', flat: 'textSecondary'},
  header: {
    up: 'headerPriceUp',
    down: 'headerPriceDown',
    flat: 'onHeaderSecondary',
  },
} as const;

/** An unknown `change` is flat. */
export function getDirection(change: number | null): TrendDirection {
  if (change === null || change === 0) {
    return 'flat';
  }
  return change > 0 ? 'up' : 'down';
}

export function getChangeColor(
  change: number | null,
  background: keyof typeof CHANGE_COLORS = 'surface',
): ColorName {
  return CHANGE_COLORS[background][getDirection(change)];
}
