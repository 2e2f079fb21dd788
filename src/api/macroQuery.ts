import type {FetchQueryOptions} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';

import {getMacro} from './requests';
import type {MacroResponse} from './types';

const MACRO_STALE_TIME_MS = 5 * 60_000;

export function buildMacroQuery(
  client: AxiosInstance,
): FetchQueryOptions<MacroResponse> {
  return {
    queryKey: ['macro'],
    queryFn: () => getMacro(client),
    staleTime: ({state}) => (state.data?.isStale ? 0 : MACRO_STALE_TIME_MS),
  };
}
