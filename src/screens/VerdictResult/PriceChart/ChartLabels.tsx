import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Asset} from '../../../api/types';
import AppText from '../../../components/AppText';
import theme from '../../../constants/theme';
import {useColors} from '../../../contexts/ThemeContext';
import useLanguage from '../../../hooks/useLanguage';
import type {ChartPoint} from '../../../services/backtest';
import {formatPrice, formatTickPrice} from '../../../utils/formatNumber';
import AnchoredRow from './AnchoredRow';
import {
  findCeilingLabelAnchor,
  findExtremes,
  LABEL_GAP,
  LABEL_HEIGHT,
  PLOT_BOTTOM,
  PLOT_TOP,
  type ChartLayout,
} from './chartLayout';

const EXTREME_LABEL_TOPS = {
  high: PLOT_TOP - LABEL_HEIGHT - LABEL_GAP,
  low: PLOT_BOTTOM + LABEL_GAP,
};

type ChartLabelsProps = {
  asset: Asset;
  points: readonly ChartPoint[];
  layout: ChartLayout;
  entryCeiling: number;
};

/** The high above the plot, the low under it, and the ceiling on its line. */
export default function ChartLabels({
  asset,
  points,
  layout,
  entryCeiling,
}: ChartLabelsProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const extremes = findExtremes(points);

  return (
    <>
      {(['high', 'low'] as const).map(extreme => (
        <AnchoredRow
          key={extreme}
          top={EXTREME_LABEL_TOPS[extreme]}
          position={extremes[extreme].index / (points.length - 1)}>
          <AppText variant="label" color="textSecondary">
            {t(`chart.${extreme}`, {
              price: formatPrice(
                extremes[extreme].close,
                asset.currency,
                language,
              ),
            })}
          </AppText>
        </AnchoredRow>
      ))}
      <AnchoredRow {...findCeilingLabelAnchor(points, layout, entryCeiling)}>
        <AppText
          variant="label"
          weight="semiBold"
          color="warning"
          style={[styles.ceiling, {backgroundColor: colors.warningMuted}]}>
          {t('chart.ceiling', {
            price: formatTickPrice(entryCeiling, asset, language),
          })}
        </AppText>
      </AnchoredRow>
    </>
  );
}

const styles = StyleSheet.create({
  ceiling: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: theme.radii.badge,
  },
});
