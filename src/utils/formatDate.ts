import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import type {Language, Market} from '../api/types';

const LOCALES: Record<Language, string> = {en: 'en-US', ko: 'ko-KR'};
const DATE_FNS_LOCALES = {en: enUS, ko};
const UNDER_ONE_MINUTE_LABELS: Record<Language, string> = {
  en: 'just now',
  ko: '방금 전',
};
const ONE_MINUTE_MS = 60_000;

const STYLES = {
  month: {month: 'short'},
  date: {month: 'short', day: 'numeric'},
  dateWithYear: {year: 'numeric', month: 'short', day: 'numeric'},
  time: {hour: 'numeric', minute: '2-digit', hour12: true},
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const SEOUL = {timeZone: 'Asia/Seoul', label: 'KST'};
const NEW_YORK = {timeZone: 'America/New_York', label: 'ET'};

/** Coins have no exchange zone; their times are shown in the device's zone. */
const EXCHANGE_ZONES: Record<Market, {timeZone: string; label: string} | null> =
  {
    KOSPI: SEOUL,
    KOSDAQ: SEOUL,
    NASDAQ: NEW_YORK,
    NYSE: NEW_YORK,
    AMEX: NEW_YORK,
    CRYPTO: null,
  };

const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

/** An undefined `timeZone` is the device's. */
function formatInZone(
  date: Date,
  style: keyof typeof STYLES,
  language: Language,
  timeZone?: string,
): string {
  // A formatter keeps the device zone of its creation, so the offset is part of its key.
  const key = `${style} ${language} ${timeZone ?? date.getTimezoneOffset()}`;
  let dateTimeFormat = dateTimeFormats.get(key);
  if (!dateTimeFormat) {
    dateTimeFormat = new Intl.DateTimeFormat(LOCALES[language], {
      ...STYLES[style],
      timeZone,
    });
    dateTimeFormats.set(key, dateTimeFormat);
  }
  return dateTimeFormat.format(date);
}

/** The Korean form is derived from the English one because some ICU versions write "AM" in Korean. */
function formatTimeInZone(
  date: Date,
  language: Language,
  timeZone?: string,
): string {
  const [time, period] = formatInZone(date, 'time', 'en', timeZone).split(/\s/);
  if (language === 'ko') {
    return `${period === 'AM' ? '오전' : '오후'} ${time}`;
  }
  return `${time} ${period}`;
}

/** Formats a `YYYY-MM-DD` date as `Jan 8` or `1월 8일`, in any device zone. */
export function formatDate(date: string, language: Language): string {
  return formatInZone(new Date(date), 'date', language, 'UTC');
}

/** Formats a `YYYY-MM-DD` date as `Jan 8, 2027` or `2027년 1월 8일`. */
export function formatDateWithYear(date: string, language: Language): string {
  return formatInZone(new Date(date), 'dateWithYear', language, 'UTC');
}

/** Formats a `YYYY-MM-DD` date as `Jan` or `1월`. */
export function formatMonth(date: string, language: Language): string {
  return formatInZone(new Date(date), 'month', language, 'UTC');
}

/** Formats an RFC 3339 `timestamp` in the exchange's zone: `10:42 AM ET`. A coin's has no zone label. */
export function formatQuoteTime(
  timestamp: string,
  market: Market,
  language: Language,
): string {
  const zone = EXCHANGE_ZONES[market];
  const time = formatTimeInZone(new Date(timestamp), language, zone?.timeZone);
  return zone ? `${time} ${zone.label}` : time;
}

/** The absolute form, for a reader in any zone: `Jan 8, 2027, 10:42 AM ET`; for a coin, `… GMT+9`. */
export function formatQuoteDateTime(
  timestamp: string,
  market: Market,
  language: Language,
): string {
  const date = new Date(timestamp);
  const zone = EXCHANGE_ZONES[market];
  const day = formatInZone(date, 'dateWithYear', language, zone?.timeZone);
  const time = formatTimeInZone(date, language, zone?.timeZone);
  const separator = language === 'ko' ? ' ' : ', ';
  return `${day}${separator}${time} ${zone?.label ?? format(date, 'O')}`;
}

/**
 * Formats the age of an RFC 3339 `timestamp` at `now` (epoch milliseconds): `2 hours ago`,
 * `2시간 전`. A timestamp ahead of the device's clock reads as `just now`.
 */
export function formatAge(
  timestamp: string,
  now: number,
  language: Language,
): string {
  if (now - Date.parse(timestamp) < ONE_MINUTE_MS) {
    return UNDER_ONE_MINUTE_LABELS[language];
  }
  return formatDistanceStrict(new Date(timestamp), now, {
    addSuffix: true,
    locale: DATE_FNS_LOCALES[language],
    roundingMethod: 'floor',
  });
}
