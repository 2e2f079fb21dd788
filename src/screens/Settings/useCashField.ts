import {useState} from 'react';

import type {Currency} from '../../api/types';
import useLanguage from '../../hooks/useLanguage';
import {parseCash, type CashErrorCause} from '../../services/verdict';
import {
  selectSettings,
  setCashAmount,
  setCashCurrency,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {formatCash} from '../../utils/formatNumber';

type Draft = {
  text: string;
  /** The saved amount when editing began, which invalid text falls back to. */
  initialAmount: number | null;
  /** Errors wait until editing ends, since `1,0` is invalid on the way to `1,000`. */
  errorCause: CashErrorCause | null;
};

type CashField = {
  text: string;
  currency: Currency;
  savedAmount: number | null;
  errorCause: CashErrorCause | null;
  changeText: (text: string) => void;
  commitText: () => void;
  changeCurrency: (currency: Currency) => void;
};

/** Saves the amount at each keystroke, so that leaving the screen loses nothing. */
export default function useCashField(): CashField {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {cashAmount, cashCurrency} = useAppSelector(selectSettings);
  const [draft, setDraft] = useState<Draft | null>(null);

  function changeText(text: string): void {
    const initialAmount = draft ? draft.initialAmount : cashAmount;
    const result = parseCash(text, cashCurrency);
    setDraft({text, initialAmount, errorCause: null});
    dispatch(setCashAmount(result.isValid ? result.amount : initialAmount));
  }

  function commitText(): void {
    if (draft) {
      const result = parseCash(draft.text, cashCurrency);
      setDraft(result.isValid ? null : {...draft, errorCause: result.cause});
    }
  }

  function changeCurrency(currency: Currency): void {
    setDraft(null);
    dispatch(setCashCurrency(currency));
  }

  const savedText =
    cashAmount === null ? '' : formatCash(cashAmount, cashCurrency, language);
  return {
    text: draft?.text ?? savedText,
    currency: cashCurrency,
    savedAmount: cashAmount,
    errorCause: draft?.errorCause ?? null,
    changeText,
    commitText,
    changeCurrency,
  };
}
