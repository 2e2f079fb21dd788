import {selectWatchlistCurrentAt, useAppSelector} from '../store';
import {formatAge} from '../utils/formatDate';
import useLanguage from './useLanguage';
import useNow from './useNow';

/** Returns the formatted age of the oldest saved price among the favorites, or null without any. */
export default function useWatchlistAge(): string | null {
  const language = useLanguage();
  const now = useNow();

  return useAppSelector(state => {
    const currentAt = selectWatchlistCurrentAt(state);
    return currentAt && formatAge(currentAt, now, language);
  });
}
