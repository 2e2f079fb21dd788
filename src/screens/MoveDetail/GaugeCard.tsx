import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Quote} from '../../api/types';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FigureHelpButton from '../../components/FigureHelpButton';
import Icon from '../../components/Icon';
import IconMessage from '../../components/IconMessage';
import MoveSizeBadge from '../../components/MoveSizeBadge';
import theme from '../../constants/theme';
import {classifyMoveSize} from '../../services/verdict';
import {formatMoveMultiple, formatZScore} from '../../utils/formatMove';
import {formatPercent} from '../../utils/formatNumber';
import Gauge from './Gauge';

type GaugeCardProps = {quote: Quote};

export default function GaugeCard({
  quote: {zScore, dailyChangeStdDevPct},
}: GaugeCardProps): ReactElement {
  const {t} = useTranslation();
  const moveSize = classifyMoveSize(zScore);

  if (zScore === null || moveSize === null || dailyChangeStdDevPct === null) {
    return (
      <Card title={t('move.gaugeTitle')}>
        <IconMessage
          icon="speedometer-outline"
          tone="neutral"
          title={t('move.noZScore')}
          description={t('move.noZScoreDetail')}
        />
      </Card>
    );
  }

  const multiple = formatMoveMultiple(zScore);
  const usualMove = t('move.usualMove', {
    percent: formatPercent(dailyChangeStdDevPct),
  });
  const zScoreText = t('move.zScore', {zScore: formatZScore(zScore)});

  return (
    <Card
      title={t('move.gaugeTitle')}
      accessory={<MoveSizeBadge moveSize={moveSize} />}>
      <FigureHelpButton
        figureId="zScore"
        labelParts={[t('move.gaugeLabel', {multiple}), usualMove, zScoreText]}
        style={styles.content}>
        <Gauge zScore={zScore}>
          <AppText variant="screenTitle">{`${multiple}×`}</AppText>
          <AppText variant="label" color="textSecondary">
            {t('move.gaugeCaption')}
          </AppText>
        </Gauge>
        <AppText align="center" style={styles.usualMove}>
          {usualMove}
        </AppText>
        <View style={styles.zScore}>
          <AppText variant="caption" color="textSecondary">
            {zScoreText}
          </AppText>
          <Icon name="information-circle-outline" size={15} />
        </View>
      </FigureHelpButton>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: 2},
  usualMove: {marginTop: theme.spacing.md},
  zScore: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
  },
});
