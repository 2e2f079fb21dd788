import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import GradientBackground from '../../components/GradientBackground';
import Mascot from '../../components/Mascot/Mascot';
import theme from '../../constants/theme';
import {StaticImageContext} from '../../contexts/StaticImageContext';
import useLanguage from '../../hooks/useLanguage';
import {formatAbsoluteQuoteLabel} from '../../i18n/formatQuoteLabel';
import {getDisplayName} from '../../utils/formatAsset';
import {DECISION_STYLES} from './decisionStyles';
import PriceLine from './PriceLine';
import ShareFigures from './ShareFigures';
import VerdictBadges, {type VerdictProps} from './VerdictBadges';

export const SHARE_CARD_SIZE = {width: 360, height: 450};

/** The shared image. A stored verdict holds no cash amount or share count, so neither can appear. */
export default function ShareCard({
  storedVerdict,
  isExpired,
}: VerdictProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {quote, verdict} = storedVerdict;
  const {gradient, color, pose} = DECISION_STYLES[verdict.decision];

  return (
    <StaticImageContext value>
      <View
        style={[styles.card, {backgroundColor: theme.gradients[gradient][0]}]}>
        <GradientBackground gradient={gradient} />
        <View style={styles.titleRow}>
          <View style={styles.fill}>
            <AppText variant="cardTitle" color="onHeader" numberOfLines={1}>
              {getDisplayName(quote.asset, language)}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary">
              {`${quote.symbol} · ${t(`markets.${quote.asset.market}`)}`}
            </AppText>
          </View>
          <AppText
            variant="caption"
            weight="semiBold"
            color="onHeaderSecondary">
            {t('common.appName')}
          </AppText>
        </View>
        <View>
          <View style={styles.verdictRow}>
            <View style={[styles.fill, styles.verdict]}>
              <VerdictBadges
                storedVerdict={storedVerdict}
                isExpired={isExpired}
              />
              <AppText
                variant="verdict"
                color={isExpired ? 'onHeaderSecondary' : color}>
                {t(`decisions.${verdict.decision}`)}
              </AppText>
              <PriceLine quote={quote} />
            </View>
            <Mascot pose={isExpired ? 'idle' : pose} width={136} />
          </View>
          <ShareFigures asset={quote.asset} verdict={verdict} />
        </View>
        <View style={styles.notes}>
          <AppText variant="caption" weight="semiBold" color="onHeader">
            {formatAbsoluteQuoteLabel(quote, {t, language})}
          </AppText>
          <AppText variant="caption" color="onHeaderSecondary">
            {verdict.decision === 'pass' && `${t('verdict.passNote')} `}
            {t('common.disclaimer')}
          </AppText>
        </View>
      </View>
    </StaticImageContext>
  );
}

const styles = StyleSheet.create({
  card: {...SHARE_CARD_SIZE, justifyContent: 'space-between', padding: 22},
  fill: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md},
  verdictRow: {flexDirection: 'row', alignItems: 'flex-end'},
  verdict: {gap: 2, paddingBottom: theme.spacing.md},
  notes: {gap: 2},
});
