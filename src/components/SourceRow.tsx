import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Source} from '../api/types';
import theme from '../constants/theme';
import useLanguage from '../hooks/useLanguage';
import useNow from '../hooks/useNow';
import {formatAge} from '../utils/formatDate';
import AppText from './AppText';
import Badge from './Badge';
import CitationMarker from './CitationMarker';
import Icon from './Icon';
import PressableButton from './PressableButton';

type SourceRowProps = {source: Source; citationNumber?: number};

export default function SourceRow({
  source,
  citationNumber,
}: SourceRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const age = formatAge(source.publishedAt, useNow(), useLanguage());

  return (
    <PressableButton
      role="link"
      onPress={() => navigation.navigate('SourceBrowser', {url: source.url})}
      style={styles.row}>
      {citationNumber !== undefined && (
        <CitationMarker citationNumber={citationNumber} />
      )}
      <View style={styles.text}>
        <AppText weight="semiBold">{source.title}</AppText>
        <View style={styles.details}>
          <Badge
            label={t(`move.sourceKinds.${source.kind}`)}
            tone={source.kind === 'disclosure' ? 'positive' : 'neutral'}
          />
          <AppText variant="caption" color="textSecondary">
            {`${source.outlet} · ${age}`}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableButton>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10, paddingVertical: theme.spacing.md},
  text: {flex: 1, gap: theme.spacing.xs},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
