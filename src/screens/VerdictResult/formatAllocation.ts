import type {Verdict} from '../../services/verdict';
import {formatPercent} from '../../utils/formatNumber';

/** `16.5%` for a buy, and `0%` for a pass. */
export function formatAllocation({decision, allocationPct}: Verdict): string {
  return formatPercent(allocationPct, decision === 'buy' ? 1 : 0);
}
