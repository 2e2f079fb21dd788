import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import AppText from '../../components/AppText';
import FigureHelpButton from '../../components/FigureHelpButton';
import theme from '../../constants/theme';
import {useColors} from '../../contexts/ThemeContext';
import useLanguage from '../../hooks/useLanguage';
import type {FigureId} from '../../i18n/explanations';
import type {StoredVerdict} from '../../services/verdict';
import {formatTickPrice, formatPercent} from '../../utils/formatNumber';
import {formatAllocation} from './formatAllocation';
import usePositionText from './usePositionText';

/** Widths in points at the default text size. */
const CEILING_CHARACTER_WIDTH = 15.5;
const MIN_CEILING_WIDTH = 124;
const MIN_ALLOCATION_WIDTH = 104;
const TOTAL_HORIZONTAL_SPACING = 97;

type EntryFigureProps = {
  figureId: FigureId;
  label: string;
  value: string;
  detail: string;
  style: StyleProp<ViewStyle>;
};

function EntryFigure({
  figureId,
  label,
  value,
  detail,
  style,
}: EntryFigureProps): ReactElement {
  return (
    <FigureHelpButton
      figureId={figureId}
      labelParts={[label, value, detail]}
      style={style}>
      <AppText variant="caption" color="onHeaderSecondary">
        {label}
      </AppText>
      <AppText variant="figure" color="onHeader">
        {value}
      </AppText>
      <AppText variant="caption" color="onHeaderSecondary">
        {detail}
      </AppText>
    </FigureHelpButton>
  );
}

type EntryPanelProps = {storedVerdict: StoredVerdict};

/** The entry ceiling and the allocation, side by side when both fit. */
export default function EntryPanel({
  storedVerdict,
}: EntryPanelProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const {width, fontScale} = useWindowDimensions();
  const positionText = usePositionText(storedVerdict);
  const {quote, verdict} = storedVerdict;
  const ceiling = formatTickPrice(verdict.entryCeiling, quote.asset, language);
  const ceilingWidth =
    Math.max(ceiling.length * CEILING_CHARACTER_WIDTH, MIN_CEILING_WIDTH) *
    fontScale;
  const hasColumns =
    ceilingWidth +
      MIN_ALLOCATION_WIDTH * fontScale +
      TOTAL_HORIZONTAL_SPACING <=
    width;

  return (
    <View
      style={[
        styles.panel,
        hasColumns && styles.row,
        {backgroundColor: colors.headerPanel},
      ]}>
      <EntryFigure
        figureId="entryCeiling"
        label={t(`verdict.ceilingLabel.${verdict.decision}`)}
        value={ceiling}
        detail={t('verdict.ceilingGap', {
          gap: formatPercent(verdict.entryCeilingGapPct),
        })}
        style={hasColumns && [styles.column, {minWidth: ceilingWidth}]}
      />
      <View style={[styles.divider, {backgroundColor: colors.headerDivider}]} />
      <EntryFigure
        figureId="allocation"
        label={t('verdict.allocationLabel')}
        value={formatAllocation(verdict)}
        detail={positionText}
        style={hasColumns && styles.column}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 14,
    borderRadius: theme.radii.card,
  },
  row: {flexDirection: 'row'},
  column: {flex: 1},
  divider: {minWidth: 1, minHeight: 1},
});
