import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import Card from '../components/Card';
import Disclaimer from '../components/Disclaimer';
import type {IconName} from '../components/Icon';
import IconBadge from '../components/IconBadge';
import RowList from '../components/RowList';
import TitleBar from '../components/TitleBar';
import theme from '../constants/theme';

type RuleProps = {icon: IconName; title: string; description: string};

function Rule({icon, title, description}: RuleProps): ReactElement {
  return (
    <View style={styles.rule}>
      <IconBadge icon={icon} />
      <View style={styles.ruleText}>
        <AppText variant="row">{title}</AppText>
        <AppText color="textSecondary">{description}</AppText>
      </View>
    </View>
  );
}

export default function MethodologyScreen(): ReactElement {
  const {t} = useTranslation();

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <TitleBar title={t('methodology.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="paragraph" style={styles.intro}>
          {t('methodology.intro')}
        </AppText>
        <Card title={t('methodology.checksTitle')}>
          <RowList>
            <Rule
              icon="trending-up-outline"
              title={t('conditions.trend.title')}
              description={t('methodology.trend')}
            />
            <Rule
              icon="globe-outline"
              title={t('conditions.regime.title')}
              description={t('methodology.regime')}
            />
            <Rule
              icon="thunderstorm-outline"
              title={t('conditions.macro.title')}
              description={t('methodology.macro')}
            />
            <Rule
              icon="shield-checkmark-outline"
              title={t('conditions.drawdown.title')}
              description={t('methodology.drawdown')}
            />
          </RowList>
        </Card>
        <Card title={t('methodology.numbersTitle')}>
          <RowList>
            <Rule
              icon="pricetag-outline"
              title={t('explanations.entryCeiling.title')}
              description={t('methodology.ceiling')}
            />
            <Rule
              icon="pie-chart-outline"
              title={t('explanations.allocation.title')}
              description={t('methodology.allocation')}
            />
          </RowList>
        </Card>
        <Card title={t('methodology.limitsTitle')}>
          <AppText color="textSecondary">{t('methodology.limits')}</AppText>
        </Card>
        <Disclaimer />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    padding: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    gap: theme.spacing.md,
  },
  intro: {padding: theme.spacing.xs},
  rule: {
    flexDirection: 'row',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  ruleText: {flex: 1, gap: 2},
});
