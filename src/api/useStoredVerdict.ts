import useNow from '../hooks/useNow';
import {isVerdictExpired, type StoredVerdict} from '../services/verdict';
import {selectStoredVerdict, useAppSelector} from '../store';
import type {VerdictLoadResult} from './loadVerdict';

type StoredVerdictState = {
  storedVerdict: StoredVerdict | undefined;
  /** Also true without a stored verdict. */
  isExpired: boolean;
};

export function useStoredVerdict(symbol: string): StoredVerdictState {
  const now = useNow();
  const storedVerdict = useAppSelector(state =>
    selectStoredVerdict(state, symbol),
  );
  return {
    storedVerdict,
    isExpired: !storedVerdict || isVerdictExpired(storedVerdict, now),
  };
}

type VerdictRequest = {data: VerdictLoadResult | null; error: Error | null};

/**
 * Returns whether an expired `storedVerdict` may be shown because no fresh one can be had:
 * the last request failed, or it gave a verdict that was already expired when created.
 */
export function isFreshVerdictUnobtainable(
  storedVerdict: StoredVerdict,
  {data, error}: VerdictRequest,
): boolean {
  const createdAt = Date.parse(storedVerdict.createdAt);
  return (
    error !== null ||
    (data !== null && isVerdictExpired(storedVerdict, createdAt))
  );
}
