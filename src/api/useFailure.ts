import {useIsConnected} from '../contexts/NetworkContext';
import {classifyRequestError, type FailureKind} from './failure';

/**
 * Returns why a query's data is not current, or null when it is: the device is offline,
 * the last request failed with `error`, or the server marked its answer `isStale`.
 */
export default function useFailure(
  error: Error | null,
  isStale: boolean = false,
): FailureKind | null {
  const isConnected = useIsConnected();
  if (!isConnected) {
    return 'offline';
  }
  if (error) {
    return classifyRequestError(error);
  }
  return isStale ? 'unavailable' : null;
}
