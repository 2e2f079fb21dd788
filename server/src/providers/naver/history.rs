//! Naver's daily candles and daily series.

use chrono::{Days, NaiveDate};
use futures_util::future::try_join_all;
use serde::Deserialize;

use super::NaverProvider;
use super::stock_row::parse_number;
use super::symbols::get_code;
use crate::domain::asset::DirectoryEntry;
use crate::domain::calendar::Exchange;
use crate::domain::candle::{Candle, DailyClose, DateRange};
use crate::domain::macro_data::{BenchmarkId, MacroSeriesId, SeriesId};
use crate::domain::quote::MarketPhase;
use crate::providers::error::{ProviderError, ProviderResult};
use crate::providers::upstream::FetchContext;

/// The longest period known to work for US stocks is 14 months.
const FOREIGN_CHART_DAY_COUNT: usize = 400;
const SERIES_PAGE_SIZE: usize = 60;
/// Enough for five years.
const MAX_SERIES_PAGE_COUNT: usize = 24;
const SP500_CODE: &str = ".INX";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ChartRow {
    local_date: String,
    open_price: Option<f64>,
    high_price: Option<f64>,
    low_price: Option<f64>,
    close_price: Option<f64>,
    accumulated_trading_volume: Option<f64>,
}

impl ChartRow {
    fn parse_date(&self) -> Option<NaiveDate> {
        NaiveDate::parse_from_str(&self.local_date, "%Y%m%d").ok()
    }

    fn to_candle(&self, entry: &DirectoryEntry) -> Option<Candle> {
        Some(Candle {
            symbol: entry.symbol().clone(),
            date: self.parse_date()?,
            open: self.open_price?,
            high: self.high_price?,
            low: self.low_price?,
            close: self.close_price?,
            volume: self.accumulated_trading_volume.unwrap_or(0.0),
        })
    }

    /// Before the open, today's row repeats the last close with a zero open.
    fn to_close(&self) -> Option<DailyClose> {
        Some(DailyClose {
            date: self.parse_date()?,
            close: self.close_price.filter(|_| self.open_price != Some(0.0))?,
        })
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SeriesRow {
    /// A local time, or a bare date for USD/KRW.
    local_traded_at: String,
    close_price: Option<String>,
}

impl SeriesRow {
    fn to_close(&self) -> Option<DailyClose> {
        let (date, _) = NaiveDate::parse_and_remainder(&self.local_traded_at, "%Y-%m-%d").ok()?;
        Some(DailyClose {
            date,
            close: parse_number(self.close_price.as_deref()?)?,
        })
    }
}

impl NaverProvider {
    pub(super) async fn fetch_stock_candles(
        &self,
        entry: &DirectoryEntry,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<Candle>> {
        let code = get_code(entry).ok_or(ProviderError::Unsupported)?;
        let (path, periods) = match entry.symbol().exchange() {
            Exchange::Krx => (format!("/chart/domestic/item/{code}/day"), vec![dates]),
            _ => (
                format!("/chart/foreign/item/{code}/day"),
                split_into_periods(dates),
            ),
        };
        let pages = try_join_all(
            periods
                .into_iter()
                .map(|period| self.fetch_chart(&path, period, context)),
        )
        .await?;
        Ok(pages
            .iter()
            .flatten()
            .filter_map(|row| row.to_candle(entry))
            .collect())
    }

    pub(super) async fn fetch_daily_series(
        &self,
        series_id: SeriesId,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        let path = match series_id {
            SeriesId::Benchmark(BenchmarkId::Kospi) => {
                return self.fetch_domestic_index("KOSPI", dates, context).await;
            }
            SeriesId::Benchmark(BenchmarkId::Kosdaq) => {
                return self.fetch_domestic_index("KOSDAQ", dates, context).await;
            }
            SeriesId::Benchmark(BenchmarkId::Sp500) => {
                return self.fetch_sp500(dates, context).await;
            }
            SeriesId::Benchmark(BenchmarkId::Bitcoin) => return Err(ProviderError::Unsupported),
            SeriesId::Macro(MacroSeriesId::Vix) => "/index/.VIX/price",
            SeriesId::Macro(MacroSeriesId::Us10y) => "/marketindex/bond/US10YT=RR/prices",
            SeriesId::Macro(MacroSeriesId::Dxy) => "/marketindex/exchange/.DXY/prices",
            SeriesId::UsdKrw => "/marketindex/exchange/FX_USDKRW/prices",
        };
        self.fetch_paged_series(path, dates, context).await
    }

    async fn fetch_domestic_index(
        &self,
        code: &str,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        let rows = self
            .fetch_chart(&format!("/chart/domestic/index/{code}/day"), dates, context)
            .await?;
        Ok(rows.iter().filter_map(ChartRow::to_close).collect())
    }

    /// The daily list can lack the session in progress, so the index's quote is added while it is open.
    async fn fetch_sp500(
        &self,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        let path = format!("/index/{SP500_CODE}/price");
        let (closes, quote_rows) = tokio::join!(
            self.fetch_paged_series(&path, dates, context),
            self.fetch_polling_rows("worldstock/index", &[SP500_CODE], context)
        );
        let open_rows = quote_rows.iter().flatten().filter(|row| {
            row.code() == Some(SP500_CODE) && row.parse_phase() == MarketPhase::Regular
        });
        let current_close = open_rows.filter_map(|row| {
            Some(DailyClose {
                date: row.parse_trade_time()?.date_naive(),
                close: row.parse_price()?,
            })
        });
        Ok(closes?.into_iter().chain(current_close).collect())
    }

    async fn fetch_chart(
        &self,
        path: &str,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<ChartRow>> {
        let client = self.get_api_client()?;
        let query = [
            (
                "startDateTime",
                dates.start.format("%Y%m%d0000").to_string(),
            ),
            ("endDateTime", dates.end.format("%Y%m%d2359").to_string()),
        ];
        client
            .fetch_json(client.get(path).query(&query), context)
            .await
    }

    /// Pages backwards from the newest row.
    async fn fetch_paged_series(
        &self,
        path: &str,
        dates: DateRange,
        context: FetchContext,
    ) -> ProviderResult<Vec<DailyClose>> {
        let client = self.get_api_client()?;
        let mut closes = Vec::new();
        for page_number in 1..=MAX_SERIES_PAGE_COUNT {
            let request = client
                .get(path)
                .query(&[("page", page_number), ("pageSize", SERIES_PAGE_SIZE)]);
            // Past the last page, the body can be empty instead of `[]`.
            let parse_body = |body: &[u8]| {
                Ok(if body.is_empty() {
                    Vec::new()
                } else {
                    serde_json::from_slice(body)?
                })
            };
            let rows: Vec<SeriesRow> = client.fetch(request, context, parse_body).await?;
            closes.extend(rows.iter().filter_map(SeriesRow::to_close));
            if rows.len() < SERIES_PAGE_SIZE
                || closes.last().is_none_or(|row| row.date <= dates.start)
            {
                break;
            }
        }
        Ok(closes)
    }
}

fn split_into_periods(dates: DateRange) -> Vec<DateRange> {
    let start_dates = dates
        .start
        .iter_days()
        .step_by(FOREIGN_CHART_DAY_COUNT)
        .take_while(|date| *date <= dates.end);
    start_dates
        .map(|start| DateRange {
            start,
            end: dates
                .end
                .min(start + Days::new(FOREIGN_CHART_DAY_COUNT as u64 - 1)),
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::json;

    use super::*;
    use crate::test_support::{build_field_text_strategy, build_proptest_config, parse_date};

    #[test]
    fn index_row_before_the_open_has_no_close() {
        let row = json!({"localDate": "20270108", "openPrice": 0, "closePrice": 3000});

        assert_eq!(
            serde_json::from_value::<ChartRow>(row).unwrap().to_close(),
            None
        );
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn any_row_gives_a_finite_close_or_none([date, price] in prop::array::uniform2(build_field_text_strategy())) {
            let chart_row: ChartRow = serde_json::from_value(json!({"localDate": date, "closePrice": 1})).unwrap();
            let series_row = SeriesRow { local_traded_at: date, close_price: Some(price) };

            prop_assert!([chart_row.to_close(), series_row.to_close()].iter().flatten().all(|row| row.close.is_finite()));
        }

        #[test]
        fn periods_cover_each_date_once(day_count in 0..2000_u64) {
            let start = parse_date("2022-01-01");
            let end = start + Days::new(day_count);

            let dates = split_into_periods(DateRange { start, end })
                .into_iter()
                .flat_map(|period| period.start.iter_days().take_while(move |date| *date <= period.end));

            prop_assert!(dates.eq(start.iter_days().take_while(|date| *date <= end)));
        }
    }
}
