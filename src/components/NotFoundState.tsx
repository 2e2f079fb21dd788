import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Asset} from '../api/types';
import AssetList from './AssetList';
import Card from './Card';
import IconMessage from './IconMessage';
import MessageState from './MessageState';

type NotFoundStateProps = {
  description: string;
  suggestions: readonly Asset[];
  onSelect: (asset: Asset) => void;
};

/** With suggestions, the message is compact, so that they stay above the keyboard. */
export default function NotFoundState({
  description,
  suggestions,
  onSelect,
}: NotFoundStateProps): ReactElement {
  const {t} = useTranslation();
  const title = t('errors.notFound.title');

  if (suggestions.length === 0) {
    return (
      <MessageState pose="searching" title={title} description={description} />
    );
  }
  return (
    <>
      <Card>
        <IconMessage
          icon="search-outline"
          tone="neutral"
          title={title}
          description={description}
        />
      </Card>
      <AssetList
        title={t('search.suggestions')}
        assets={suggestions}
        onSelect={onSelect}
      />
    </>
  );
}
