import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Asset} from '../../api/types';
import AppText from '../../components/AppText';
import theme from '../../constants/theme';
import {useColors} from '../../contexts/ThemeContext';
import useLanguage from '../../hooks/useLanguage';
import type {Verdict} from '../../services/verdict';
import {
  formatPercent,
  formatSignedNumber,
  formatTickPrice,
} from '../../utils/formatNumber';
import {formatAllocation} from './formatAllocation';

type FigureProps = {
  label: string;
  value: string;
  variant?: 'figure' | 'row';
  align?: 'right';
};

function Figure({
  label,
  value,
  variant = 'row',
  align,
}: FigureProps): ReactElement {
  return (
    <View>
      <AppText variant="caption" color="onHeaderSecondary" align={align}>
        {label}
      </AppText>
      <AppText variant={variant} color="onHeader" align={align}>
        {value}
      </AppText>
    </View>
  );
}

type ShareFiguresProps = {asset: Asset; verdict: Verdict};

export default function ShareFigures({
  asset,
  verdict,
}: ShareFiguresProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const colors = useColors();

  return (
    <View style={[styles.panel, {backgroundColor: colors.headerPanel}]}>
      <View style={styles.row}>
        <Figure
          variant="figure"
          label={t(`verdict.ceilingLabel.${verdict.decision}`)}
          value={formatTickPrice(verdict.entryCeiling, asset, language)}
        />
        <Figure
          variant="figure"
          align="right"
          label={t('share.allocation')}
          value={formatAllocation(verdict)}
        />
      </View>
      <View style={[styles.divider, {backgroundColor: colors.headerDivider}]} />
      <View style={styles.row}>
        <Figure
          label={t('conditions.trend.title')}
          value={String(verdict.trendScore)}
        />
        <Figure
          label={t('conditions.regime.title')}
          value={formatSignedNumber(verdict.regimeScore)}
        />
        <Figure
          label={t('conditions.drawdown.volatility')}
          value={formatPercent(verdict.volatility)}
        />
        <Figure
          align="right"
          label={t('share.drawdown')}
          value={formatPercent(-verdict.maxDrawdown)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 14,
    borderRadius: theme.radii.card,
  },
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  divider: {height: 1},
});
