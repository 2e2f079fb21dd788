import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import theme, {type ColorName} from '../../../constants/theme';
import {useColors} from '../../../contexts/ThemeContext';
import {STRIP_HEIGHT} from './chartLayout';

type LegendItemProps = {label: string; color: ColorName; thickness: number};

function LegendItem({label, color, thickness}: LegendItemProps): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.item}>
      <View
        style={[
          styles.swatch,
          {height: thickness, backgroundColor: colors[color]},
        ]}
      />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

type ChartLegendProps = {priceColor: ColorName; hasRatings: boolean};

export default function ChartLegend({
  priceColor,
  hasRatings,
}: ChartLegendProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={t('chart.price')} color={priceColor} thickness={2} />
      <LegendItem
        label={t('chart.average')}
        color="textSecondary"
        thickness={1}
      />
      {hasRatings && (
        <LegendItem
          label={t('chart.buyDays')}
          color="primary"
          thickness={STRIP_HEIGHT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.md,
    rowGap: theme.spacing.xs,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs},
  swatch: {width: 12, borderRadius: theme.radii.pill},
});
