import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useTrackRecord} from '../../../api/useTrackRecord';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {getChangeColor} from '../../../components/changeDirection';
import ChangeText from '../../../components/ChangeText';
import useLanguage from '../../../hooks/useLanguage';
import {
  buildChartSeries,
  calculateVerdictDuration,
  type DailyRating,
} from '../../../services/backtest';
import type {StoredVerdict} from '../../../services/verdict';
import {countDaysBetween} from '../../../utils/calendarDate';
import {formatDateWithYear} from '../../../utils/formatDate';
import {calculateChangePct} from '../../../utils/math';
import ChartLegend from './ChartLegend';
import PriceChart from './PriceChart';

/** A series that spans fewer days is titled by its first date. Holidays shorten a full year by up to a week. */
const MIN_FULL_YEAR_DAY_COUNT = 350;

type VerdictDurationTextProps = {
  storedVerdict: StoredVerdict;
  ratings: readonly DailyRating[];
};

function VerdictDurationText({
  storedVerdict,
  ratings,
}: VerdictDurationTextProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {dayCount, startDate, isLowerBound} = calculateVerdictDuration(
    storedVerdict,
    ratings,
  );
  const values = {
    decision: t(`decisions.${storedVerdict.verdict.decision}`),
    date: formatDateWithYear(startDate, language),
  };

  return (
    <AppText weight="semiBold">
      {isLowerBound
        ? t('chart.heldAtLeast', values)
        : t('chart.held', {...values, count: dayCount})}
    </AppText>
  );
}

type ChartCardProps = {storedVerdict: StoredVerdict};

export default function ChartCard({
  storedVerdict,
}: ChartCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {quote, verdict, closes} = storedVerdict;
  const ratings = useTrackRecord(quote).data?.ratings;
  const series = useMemo(
    () => buildChartSeries(storedVerdict, ratings),
    [storedVerdict, ratings],
  );
  const first = closes[0] ?? {date: quote.tradingDate, close: quote.price};
  const changePct = calculateChangePct(first.close, quote.price);
  const isFullYear =
    countDaysBetween(first.date, quote.tradingDate) >= MIN_FULL_YEAR_DAY_COUNT;
  const priceColor = getChangeColor(changePct);

  return (
    <Card
      title={
        isFullYear
          ? t('chart.title')
          : t('chart.titleSince', {
              date: formatDateWithYear(first.date, language),
            })
      }
      accessory={<ChangeText changePct={changePct} decimalCount={1} />}>
      <PriceChart
        asset={quote.asset}
        series={series}
        entryCeiling={verdict.entryCeiling}
        priceColor={priceColor}
        hasRatings={ratings !== undefined}
      />
      <ChartLegend priceColor={priceColor} hasRatings={ratings !== undefined} />
      {ratings && (
        <VerdictDurationText storedVerdict={storedVerdict} ratings={ratings} />
      )}
    </Card>
  );
}
