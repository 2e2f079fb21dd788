import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Quote} from '../api/types';
import useLanguage from '../hooks/useLanguage';
import useNow from '../hooks/useNow';
import {formatQuoteLabel} from '../i18n/formatQuoteLabel';
import AppText from './AppText';

type QuoteTimeLabelProps = {quote: Quote};

/** The timestamp and delay label on a header. */
export default function QuoteTimeLabel({
  quote,
}: QuoteTimeLabelProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useNow();

  return (
    <AppText variant="caption" weight="semiBold" color="onHeader">
      {formatQuoteLabel(quote, {t, language, now})}
    </AppText>
  );
}
