import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Asset} from '../api/types';
import AppText from './AppText';
import AssetList from './AssetList';
import Card from './Card';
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
      <Card title={title}>
        <AppText color="textSecondary">{description}</AppText>
      </Card>
      <AssetList
        title={t('search.suggestions')}
        assets={suggestions}
        onSelect={onSelect}
      />
    </>
  );
}
