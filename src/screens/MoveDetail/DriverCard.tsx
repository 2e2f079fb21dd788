import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Quote} from '../../api/types';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {getChangeColor} from '../../components/changeDirection';
import ChangeText from '../../components/ChangeText';
import ProgressBar from '../../components/ProgressBar';
import theme, {type ColorName} from '../../constants/theme';
import useLanguage from '../../hooks/useLanguage';
import {classifyMoveDriver} from '../../services/verdict';
import {getDisplayName} from '../../utils/formatAsset';

/** The bars' full scale is never below this change, so that a tiny move looks tiny. */
const MIN_FULL_SCALE_PCT = 1;

type ChangeBarProps = {
  name: string;
  changePct: number | null;
  fullScalePct: number;
  color: ColorName;
};

function ChangeBar({
  name,
  changePct,
  fullScalePct,
  color,
}: ChangeBarProps): ReactElement {
  return (
    <View accessible style={styles.bar}>
      <View style={styles.labels}>
        <AppText weight="semiBold" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <ChangeText changePct={changePct} />
      </View>
      <ProgressBar
        fillPct={(Math.abs(changePct ?? 0) / fullScalePct) * 100}
        color={color}
      />
    </View>
  );
}

type DriverCardProps = {quote: Quote};

/** Compares the day's change with the asset's benchmark. Bitcoin is itself the benchmark, so it has no card. */
export default function DriverCard({
  quote,
}: DriverCardProps): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const {asset, changePct, benchmarkId, benchmarkChangePct} = quote;
  if (benchmarkId === null) {
    return null;
  }

  const assetKind = asset.market === 'CRYPTO' ? 'coin' : 'stock';
  const benchmark = t(`benchmarks.${benchmarkId}`);
  const driver = classifyMoveDriver(quote) ?? 'unknown';
  const fullScalePct = Math.max(
    Math.abs(changePct ?? 0),
    Math.abs(benchmarkChangePct ?? 0),
    MIN_FULL_SCALE_PCT,
  );

  return (
    <Card title={t(`move.driverTitle.${assetKind}`)}>
      <AppText color="textSecondary" style={styles.sentence}>
        {t(`move.drivers.${driver === 'asset' ? assetKind : driver}`, {
          benchmark,
        })}
      </AppText>
      <ChangeBar
        name={getDisplayName(asset, language)}
        changePct={changePct}
        fullScalePct={fullScalePct}
        color={getChangeColor(changePct)}
      />
      <ChangeBar
        name={benchmark}
        changePct={benchmarkChangePct}
        fullScalePct={fullScalePct}
        color="textSecondary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: {marginTop: -theme.spacing.sm},
  bar: {gap: theme.spacing.xs},
  labels: {flexDirection: 'row', gap: theme.spacing.sm},
  name: {flex: 1},
});
