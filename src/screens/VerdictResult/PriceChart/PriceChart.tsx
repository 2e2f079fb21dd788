import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Asset} from '../../../api/types';
import AppText from '../../../components/AppText';
import theme, {type ColorName} from '../../../constants/theme';
import useLanguage from '../../../hooks/useLanguage';
import type {ChartSeries} from '../../../services/backtest';
import {formatDateWithYear, formatMonth} from '../../../utils/formatDate';
import {formatPrice} from '../../../utils/formatNumber';
import ChartLabels from './ChartLabels';
import {buildChartLayout, CHART_HEIGHT, findExtremes} from './chartLayout';
import ChartPlot from './ChartPlot';
import ChartScrubber from './ChartScrubber';

const MONTH_LABEL_POSITIONS = [0, 0.25, 0.5, 0.75, 1];

type PriceChartProps = {
  asset: Asset;
  series: ChartSeries;
  entryCeiling: number;
  priceColor: ColorName;
  /** Whether the past days' verdicts have loaded. */
  hasRatings: boolean;
};

export default function PriceChart({
  asset,
  series,
  entryCeiling,
  priceColor,
  hasRatings,
}: PriceChartProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const {points} = series;
  const layout = useMemo(
    () => buildChartLayout(points, entryCeiling, width),
    [points, entryCeiling, width],
  );
  const axisPoints = MONTH_LABEL_POSITIONS.flatMap(
    position => points[Math.round(position * (points.length - 1))] ?? [],
  );
  const {high, low} = findExtremes(points);
  const summary = t('chart.summary', {
    points: axisPoints
      .map(
        ({date, close}) =>
          `${formatDateWithYear(date, language)} ${formatPrice(close, asset.currency, language)}`,
      )
      .join('; '),
    high: formatPrice(high.close, asset.currency, language),
    low: formatPrice(low.close, asset.currency, language),
  });

  return (
    <View
      testID="chart"
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.canvas}>
        {width > 0 && (
          <>
            <ChartPlot
              series={series}
              layout={layout}
              entryCeiling={entryCeiling}
              priceColor={priceColor}
              hasRatings={hasRatings}
            />
            <ChartLabels
              asset={asset}
              points={points}
              layout={layout}
              entryCeiling={entryCeiling}
            />
            <ChartScrubber
              currency={asset.currency}
              points={points}
              layout={layout}
              priceColor={priceColor}
            />
          </>
        )}
      </View>
      <View style={styles.months}>
        {axisPoints.map(({date}) => (
          <AppText key={date} variant="label" color="textSecondary">
            {formatMonth(date, language)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {height: CHART_HEIGHT},
  months: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: theme.spacing.sm,
  },
});
