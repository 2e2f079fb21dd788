import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Asset} from '../api/types';
import theme from '../constants/theme';
import useIsLargeText from '../hooks/useIsLargeText';
import useLanguage from '../hooks/useLanguage';
import {getDisplayName, getSecondaryName} from '../utils/formatAsset';
import AppText from './AppText';
import Badge from './Badge';
import Card from './Card';
import IconBadge from './IconBadge';
import RowList from './RowList';
import PressableButton from './PressableButton';

type AssetListProps = {
  title?: string;
  assets: readonly Asset[];
  onSelect: (asset: Asset) => void;
};

/** A card of assets with their market badges.  */
function AssetList({title, assets, onSelect}: AssetListProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();

  return (
    <Card title={title}>
      <RowList>
        {assets.map(asset => {
          const name = getDisplayName(asset, language);
          const market = t(`markets.${asset.market}`);
          return (
            <PressableButton
              key={asset.symbol}
              aria-label={`${name}, ${asset.symbol}, ${market}`}
              onPress={() => onSelect(asset)}
              style={[styles.row, isLargeText && styles.stackedRow]}>
              {!isLargeText && <IconBadge monogramOf={name} />}
              <View style={!isLargeText && styles.names}>
                <AppText variant="row" numberOfLines={2}>
                  {name}
                </AppText>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={2}>
                  {[getSecondaryName(asset, language), asset.symbol]
                    .filter(Boolean)
                    .join(' · ')}
                </AppText>
              </View>
              <Badge label={market} />
            </PressableButton>
          );
        })}
      </RowList>
    </Card>
  );
}

export default memo(AssetList);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  stackedRow: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    rowGap: theme.spacing.xs,
  },
  names: {flex: 1},
});
