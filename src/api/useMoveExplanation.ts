import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {useServices} from '../contexts/ServicesContext';
import useLanguage from '../hooks/useLanguage';
import {selectSettings, useAppSelector} from '../store';
import {classifyRequestError} from './failure';
import {explainMove} from './requests';
import type {MoveExplanation, Quote} from './types';

const EXPLANATION_STALE_TIME_MS = 2 * 60_000;

export type MoveExplanationResult = {
  explanation: MoveExplanation | undefined;
  hasFailed: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

/** Requests the summary at the user's level, and only when the asset `hasSources`. */
export function useMoveExplanation(
  {symbol, tradingDate, session}: Quote,
  hasSources: boolean,
): MoveExplanationResult {
  const {httpClient} = useServices();
  const language = useLanguage();
  const level = useAppSelector(state => selectSettings(state).level);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['explanation', symbol, tradingDate, level, language],
    queryFn: () => explainMove(httpClient, {symbol, level, language}),
    enabled: useIsFocused() && hasSources,
    staleTime: EXPLANATION_STALE_TIME_MS,
    // The server does not cache a failure, so a first attempt is repeated only on request.
    refetchInterval: ({state}) =>
      session === 'open' &&
      state.data !== undefined &&
      EXPLANATION_STALE_TIME_MS,
  });
  // The server withdraws a summary that the price has come to contradict.
  const isWithdrawn =
    error !== null && classifyRequestError(error) === 'unavailable';

  return {
    explanation: isWithdrawn ? undefined : data,
    hasFailed: error !== null,
    isFetching,
    refetch,
  };
}
