import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import type {Currency} from '../../../api/types';
import AppText from '../../../components/AppText';
import theme, {type ColorName} from '../../../constants/theme';
import {useColors} from '../../../contexts/ThemeContext';
import useLanguage from '../../../hooks/useLanguage';
import type {ChartPoint} from '../../../services/backtest';
import {formatDateWithYear} from '../../../utils/formatDate';
import {formatPrice} from '../../../utils/formatNumber';
import {clampValue} from '../../../utils/math';
import AnchoredRow from './AnchoredRow';
import {LABEL_HEIGHT, type ChartLayout} from './chartLayout';

const DOT_SIZE = 12;
/** A sideways drag past this distance scrubs; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

type ChartScrubberProps = {
  currency: Currency;
  points: readonly ChartPoint[];
  layout: ChartLayout;
  priceColor: ColorName;
};

/** Shows the date, price and verdict under a finger. It holds that state, so the plot does not re-render. */
export default function ChartScrubber({
  currency,
  points,
  layout,
  priceColor,
}: ChartScrubberProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const lastIndex = points.length - 1;

  function selectPoint({x}: {x: number}): void {
    setSelectedIndex(
      clampValue(Math.round(x / layout.scaleX(1)), 0, lastIndex),
    );
  }

  const panGesture = usePanGesture({
    testID: 'chart-scrub',
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: selectPoint,
    onUpdate: selectPoint,
    onFinalize: () => setSelectedIndex(null),
  });
  const point = selectedIndex === null ? undefined : points[selectedIndex];

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selectedIndex !== null && point && (
          <>
            <View
              style={[styles.highLabelMask, {backgroundColor: colors.surface}]}
            />
            <View
              style={[
                styles.cursor,
                {
                  left: layout.scaleX(selectedIndex),
                  backgroundColor: colors.textSecondary,
                },
              ]}>
              <View
                style={[
                  styles.dot,
                  {
                    top: layout.scaleY(point.close) - DOT_SIZE / 2,
                    backgroundColor: colors[priceColor],
                    borderColor: colors.surface,
                  },
                ]}
              />
            </View>
            <AnchoredRow
              top={-theme.spacing.sm}
              position={selectedIndex / lastIndex}>
              <AppText
                testID="chart-tooltip"
                variant="label"
                weight="semiBold"
                color="onInverse"
                style={[
                  styles.tooltip,
                  {backgroundColor: colors.inverseSurface},
                ]}>
                {[
                  formatDateWithYear(point.date, language),
                  formatPrice(point.close, currency, language),
                  point.decision && t(`decisions.${point.decision}`),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </AnchoredRow>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  highLabelMask: {height: LABEL_HEIGHT},
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    alignItems: 'center',
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: theme.radii.pill,
    borderWidth: 2,
  },
  tooltip: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: theme.spacing.sm,
  },
});
