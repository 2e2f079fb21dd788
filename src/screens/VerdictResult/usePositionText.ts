import {useTranslation} from 'react-i18next';

import useLanguage from '../../hooks/useLanguage';
import {
  calculatePositionSize,
  type StoredVerdict,
} from '../../services/verdict';
import {selectSettings, useAppSelector} from '../../store';
import {getTicker} from '../../utils/formatAsset';
import {formatCash, formatQuantity} from '../../utils/formatNumber';

/** Returns the line under the allocation: the amount and the quantity when cash is set. */
export default function usePositionText(storedVerdict: StoredVerdict): string {
  const {t} = useTranslation();
  const language = useLanguage();
  const {cashAmount, cashCurrency} = useAppSelector(selectSettings);
  const {asset} = storedVerdict.quote;

  if (storedVerdict.verdict.decision === 'pass') {
    return t('verdict.allocationOnPass');
  }
  const position = calculatePositionSize(
    storedVerdict,
    cashAmount,
    cashCurrency,
  );
  if (position === null) {
    return t('verdict.allocationWithoutCash');
  }
  const amount = formatCash(position.amount, cashCurrency, language);
  if (position.quantity === null) {
    return amount;
  }
  const quantity = formatQuantity(position.quantity);
  if (asset.market === 'CRYPTO') {
    return t('verdict.coins', {amount, quantity, ticker: getTicker(asset)});
  }
  if (position.quantity === 0) {
    return t('verdict.lessThanOneShare', {amount});
  }
  return t('verdict.shares', {amount, quantity, count: position.quantity});
}
