import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import Badge from '../../components/Badge';
import theme from '../../constants/theme';
import useLanguage from '../../hooks/useLanguage';
import useNow from '../../hooks/useNow';
import {getVerdictCurrentAt, type StoredVerdict} from '../../services/verdict';
import {formatAge} from '../../utils/formatDate';

export type VerdictProps = {storedVerdict: StoredVerdict; isExpired: boolean};

/** What qualifies a verdict: its expiry, a short history and sample data. */
export default function VerdictBadges({
  storedVerdict,
  isExpired,
}: VerdictProps): ReactElement {
  const {t} = useTranslation();
  const age = formatAge(
    getVerdictCurrentAt(storedVerdict),
    useNow(),
    useLanguage(),
  );

  return (
    <View style={styles.badges}>
      {isExpired && (
        <Badge label={t('verdict.expired', {age})} tone="warning" />
      )}
      {storedVerdict.verdict.isShortHistory && (
        <Badge label={t('verdict.shortHistory')} tone="header" />
      )}
      {storedVerdict.isSampleData && (
        <Badge label={t('common.sampleData')} tone="header" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.xs,
  },
});
