import type {TFunction} from 'i18next';

import type {Language, Quote} from '../api/types';
import {
  formatDate,
  formatDateWithYear,
  formatQuoteDateTime,
  formatQuoteTime,
} from '../utils/formatDate';

const MIN_STATED_DELAY_MINUTES = 15;
/** A quote this much older than its stated delay is labelled with its date, and not as delayed. */
const MAX_EXTRA_AGE_MINUTES = 15;
const MS_PER_MINUTE = 60_000;

type LabelContext = {t: TFunction; language: Language; now: number};

function getStatedDelayMinutes(quote: Quote): number {
  return Math.max(quote.delayedMin, MIN_STATED_DELAY_MINUTES);
}

function formatOpenLabel(quote: Quote, time: string, t: TFunction): string {
  if (quote.asset.market === 'CRYPTO') {
    return t('quoteTime.absolute', {time});
  }
  return t(
    quote.isAfterMarket ? 'quoteTime.afterMarket' : 'quoteTime.delayed',
    {time, minutes: getStatedDelayMinutes(quote)},
  );
}

/** Returns a quote's timestamp with its delay label: `10:42 AM ET · up to 15 min delayed`. */
export function formatQuoteLabel(
  quote: Quote,
  {t, language, now}: LabelContext,
): string {
  const {asOf, asset, session, status, tradingDate} = quote;
  if (session === 'closed') {
    const formatTradingDate =
      status === 'active' ? formatDate : formatDateWithYear;
    return t('quoteTime.closed', {
      date: formatTradingDate(tradingDate, language),
    });
  }
  const ageMinutes = (now - Date.parse(asOf)) / MS_PER_MINUTE;
  if (ageMinutes > getStatedDelayMinutes(quote) + MAX_EXTRA_AGE_MINUTES) {
    return t('quoteTime.absolute', {
      time: formatQuoteDateTime(asOf, asset.market, language),
    });
  }
  return formatOpenLabel(
    quote,
    formatQuoteTime(asOf, asset.market, language),
    t,
  );
}

/** Returns the label with the date, time and zone, for an image that is read later or elsewhere. */
export function formatAbsoluteQuoteLabel(
  quote: Quote,
  {t, language}: Omit<LabelContext, 'now'>,
): string {
  const time = formatQuoteDateTime(quote.asOf, quote.asset.market, language);
  return quote.session === 'closed'
    ? t('quoteTime.closed', {date: time})
    : formatOpenLabel(quote, time, t);
}
