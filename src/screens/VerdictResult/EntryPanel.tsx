import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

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

/** The window width, in points at the default text size, that each character of the ceiling needs for two columns. */
const WINDOW_WIDTH_PER_CHARACTER = 36;

type EntryFigureProps = {
  figureId: FigureId;
  label: string;
  value: string;
  detail: string;
  isColumn: boolean;
};

function EntryFigure({
  figureId,
  label,
  value,
  detail,
  isColumn,
}: EntryFigureProps): ReactElement {
  return (
    <FigureHelpButton
      figureId={figureId}
      labelParts={[label, value, detail]}
      style={isColumn && styles.column}>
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

/** The entry ceiling and the allocation, side by side when the ceiling fits half the panel. */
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
  const hasColumns =
    ceiling.length * WINDOW_WIDTH_PER_CHARACTER * fontScale <= width;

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
        isColumn={hasColumns}
      />
      <View style={[styles.divider, {backgroundColor: colors.headerDivider}]} />
      <EntryFigure
        figureId="allocation"
        label={t('verdict.allocationLabel')}
        value={formatAllocation(verdict)}
        detail={positionText}
        isColumn={hasColumns}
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
