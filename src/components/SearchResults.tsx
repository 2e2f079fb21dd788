import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';

import type {Asset} from '../api/types';
import {MAX_QUERY_LENGTH, useAssetSearch} from '../api/useAssetSearch';
import useFailure from '../api/useFailure';
import AssetList from './AssetList';
import Card from './Card';
import ErrorState from './ErrorState';
import KeyboardScrollView from './KeyboardScrollView';
import MessageState from './MessageState';
import NotFoundState from './NotFoundState';
import SkeletonRows from './SkeletonRows';

export const SEARCH_DEBOUNCE_MS = 150;

type SearchResultsProps = {text: string; onSelect: (asset: Asset) => void};

function SearchMatches({text, onSelect}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  // The first character is searched at once, since the hook starts with it.
  const [query] = useDebounce(text, SEARCH_DEBOUNCE_MS);
  const {data, error, isFetching, isPlaceholderData, refetch} =
    useAssetSearch(query);
  const failure = useFailure(error);

  if (failure && (error || !data)) {
    return (
      <ErrorState
        failure={failure}
        offlineDescription={t('search.offline')}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    );
  }
  if (data && data.assets.length > 0) {
    return <AssetList assets={data.assets} onSelect={onSelect} />;
  }
  if (!data || isPlaceholderData) {
    return (
      <Card>
        <SkeletonRows rowCount={4} />
      </Card>
    );
  }
  return (
    <NotFoundState
      description={t('search.notFound', {query})}
      suggestions={data.suggestions}
      onSelect={onSelect}
    />
  );
}

/** The area under a search bar: a prompt, the matches for `text`, or why there are none. */
export default function SearchResults({
  text,
  onSelect,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const query = text.trim();
  const isTooLong = query.length > MAX_QUERY_LENGTH;

  return (
    <KeyboardScrollView>
      {query === '' && (
        <MessageState
          pose="searching"
          title={t('search.promptTitle')}
          description={t('search.promptDescription')}
        />
      )}
      {isTooLong && (
        <MessageState
          pose="searching"
          title={t('search.tooLongTitle')}
          description={t('search.tooLongDescription', {
            maxLength: MAX_QUERY_LENGTH,
          })}
        />
      )}
      {query !== '' && !isTooLong && (
        <SearchMatches text={query} onSelect={onSelect} />
      )}
    </KeyboardScrollView>
  );
}
