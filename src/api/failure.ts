import {AxiosError, HttpStatusCode, isAxiosError} from 'axios';

import type {ErrorBody} from './types';

/** Why current data cannot be shown. Each kind has a title and a description under `errors`. */
export type FailureKind =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'rateLimited'
  | 'notFound'
  | 'unavailable';

export function classifyRequestError(error: Error): FailureKind {
  if (!isAxiosError<ErrorBody | null>(error)) {
    return 'unavailable';
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  if (!error.response) {
    return 'unreachable';
  }
  if (error.response.status === HttpStatusCode.TooManyRequests) {
    return 'rateLimited';
  }
  return error.response.data?.code === 'symbol_not_found'
    ? 'notFound'
    : 'unavailable';
}
