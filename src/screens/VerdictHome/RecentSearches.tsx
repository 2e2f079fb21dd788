import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Asset, Language} from '../../api/types';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import TextButton from '../../components/TextButton';
import theme from '../../constants/theme';
import useLanguage from '../../hooks/useLanguage';
import useOpenSearchResult from '../../hooks/useOpenSearchResult';
import {
  clearRecentSearches,
  selectRecentSearches,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {getDisplayName} from '../../utils/formatAsset';

/** Adds the symbol when another of `assets` has the same name, as BTC-KRW and BTC-USD do. */
function getChipLabel(
  asset: Asset,
  assets: readonly Asset[],
  language: Language,
): string {
  const name = getDisplayName(asset, language);
  const isAmbiguous = assets.some(
    other => other !== asset && getDisplayName(other, language) === name,
  );
  return isAmbiguous ? `${name} · ${asset.symbol}` : name;
}

export default function RecentSearches(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const openSearchResult = useOpenSearchResult('VerdictResult');
  const assets = useAppSelector(selectRecentSearches).map(
    search => search.asset,
  );

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText variant="cardTitle" role="heading">
          {t('home.recent')}
        </AppText>
        {assets.length > 0 && (
          <TextButton
            title={t('home.clearRecent')}
            onPress={() => dispatch(clearRecentSearches())}
          />
        )}
      </View>
      {assets.length === 0 ? (
        <AppText color="textSecondary" style={styles.emptyText}>
          {t('home.noRecent')}
        </AppText>
      ) : (
        <ChipRow>
          {assets.map(asset => (
            <Chip
              key={asset.symbol}
              label={getChipLabel(asset, assets, language)}
              onPress={() => openSearchResult(asset)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: theme.spacing.xs,
  },
  emptyText: {marginTop: -theme.spacing.sm, padding: theme.spacing.xs},
});
