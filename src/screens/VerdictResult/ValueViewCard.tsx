import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type {IconName} from '../../components/Icon';
import IconBadge from '../../components/IconBadge';
import theme from '../../constants/theme';
import type {ValueBand, Verdict} from '../../services/verdict';
import {formatPercent} from '../../utils/formatNumber';

const BAND_ICONS: Record<ValueBand, IconName> = {
  high_discount: 'shield-checkmark-outline',
  moderate_discount: 'hourglass-outline',
  low_discount: 'pricetag-outline',
};

type ValueViewCardProps = {verdict: Verdict};

export default function ValueViewCard({
  verdict,
}: ValueViewCardProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Card>
      <View style={styles.row}>
        <IconBadge icon={BAND_ICONS[verdict.valueBand]} />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary" role="heading">
            {t('valueView.title')}
          </AppText>
          <AppText weight="semiBold">
            {t(`valueView.${verdict.valueBand}.${verdict.decision}`, {
              distance: formatPercent(verdict.belowHighPct),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('valueView.note')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: theme.spacing.md},
  text: {flex: 1, gap: 3},
});
