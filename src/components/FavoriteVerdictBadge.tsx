import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFavoriteVerdict} from '../api/useFavoriteVerdict';
import Badge from './Badge';
import {DECISION_TONES} from './tones';

type FavoriteVerdictBadgeProps = {symbol: string; isVisible: boolean};

export default function FavoriteVerdictBadge({
  symbol,
  isVisible,
}: FavoriteVerdictBadgeProps): ReactElement | null {
  const {t} = useTranslation();
  const verdict = useFavoriteVerdict(symbol, isVisible);
  if (verdict === null) {
    return null;
  }

  const decision = t(`decisions.${verdict.decision}`);
  const tone = DECISION_TONES[verdict.decision];
  if (verdict.isExpired) {
    return <Badge label={t('watchlist.expiredDecision', {decision})} />;
  }
  if (verdict.hasChanged) {
    return (
      <Badge
        label={t('watchlist.changedTo', {decision})}
        tone={tone}
        icon="swap-vertical"
      />
    );
  }
  return <Badge label={decision} tone={tone} />;
}
