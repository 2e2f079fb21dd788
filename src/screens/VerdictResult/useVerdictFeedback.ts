import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import type {Asset} from '../../api/types';
import {useServices} from '../../contexts/ServicesContext';
import useLanguage from '../../hooks/useLanguage';
import type {Decision} from '../../services/verdict';
import {markVerdictOpened, useAppDispatch} from '../../store';
import {getDisplayName} from '../../utils/formatAsset';
import {DECISION_STYLES} from './decisionStyles';

/** Plays the haptic, announces the decision and records it as seen, once per decision. */
export default function useVerdictFeedback(
  asset: Asset,
  decision: Decision,
  isExpired: boolean,
): void {
  const {t} = useTranslation();
  const {triggerHaptic} = useServices();
  const dispatch = useAppDispatch();
  const {symbol} = asset;
  const announcement = t('verdict.announcement', {
    name: getDisplayName(asset, useLanguage()),
    decision: t(`decisions.${decision}`),
  });

  useEffect(() => {
    dispatch(markVerdictOpened({symbol, decision}));
    if (!isExpired) {
      triggerHaptic(DECISION_STYLES[decision].haptic);
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [symbol, decision, isExpired, announcement, dispatch, triggerHaptic]);
}
