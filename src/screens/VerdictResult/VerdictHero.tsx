import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import QuoteTimeLabel from '../../components/QuoteTimeLabel';
import theme from '../../constants/theme';
import {DECISION_STYLES} from './decisionStyles';
import EntryPanel from './EntryPanel';
import MascotRow from './MascotRow';
import PriceLine from './PriceLine';
import useVerdictFeedback from './useVerdictFeedback';
import VerdictBadges, {type VerdictProps} from './VerdictBadges';

export default function VerdictHero({
  storedVerdict,
  isExpired,
}: VerdictProps): ReactElement {
  const {t} = useTranslation();
  const {quote, verdict} = storedVerdict;
  const {color, pose} = DECISION_STYLES[verdict.decision];
  useVerdictFeedback(quote.asset, verdict.decision, isExpired);

  return (
    <>
      <MascotRow
        pose={isExpired ? 'idle' : pose}
        isReacting={!isExpired}
        label={isExpired ? undefined : t(`verdict.mascot.${verdict.decision}`)}>
        <VerdictBadges storedVerdict={storedVerdict} isExpired={isExpired} />
        <AppText
          testID="decision"
          variant="verdict"
          color={isExpired ? 'onHeaderSecondary' : color}
          role="heading">
          {t(`decisions.${verdict.decision}`)}
        </AppText>
        <PriceLine quote={quote} />
      </MascotRow>
      <EntryPanel storedVerdict={storedVerdict} />
      <View style={styles.notes}>
        <QuoteTimeLabel quote={quote} />
        {verdict.decision === 'pass' && (
          <AppText variant="caption" color="onHeaderSecondary">
            {t('verdict.passNote')}
          </AppText>
        )}
        <AppText variant="caption" color="onHeaderSecondary">
          {t('common.shortDisclaimer')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: {marginTop: theme.spacing.md, gap: 2},
});
