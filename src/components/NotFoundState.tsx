import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Asset} from '../api/types';
import theme from '../constants/theme';
import AppText from './AppText';
import AssetList from './AssetList';
import Card from './Card';
import Mascot from './Mascot/Mascot';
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
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="cardTitle" role="heading">
              {title}
            </AppText>
            <AppText color="textSecondary">{description}</AppText>
          </View>
          <Mascot pose="searching" width={96} style={styles.mascot} />
        </View>
      </Card>
      <AssetList
        title={t('search.suggestions')}
        assets={suggestions}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: theme.spacing.sm},
  text: {flex: 1, gap: theme.spacing.xs},
  // The mascot stands on the card's bottom edge, through its padding.
  mascot: {alignSelf: 'flex-end', marginBottom: -theme.spacing.lg},
});
