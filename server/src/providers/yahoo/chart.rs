//! The chart format, which both the chart and the spark routes use.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Deserialize;

use crate::domain::asset::Currency;
use crate::domain::calendar::Exchange;
use crate::domain::candle::{Candle, DailyClose};
use crate::domain::quote::{MarketPhase, ProviderQuote};
use crate::domain::symbol::Symbol;
use crate::providers::error::{ProviderError, ProviderResult};

const KRX_DELAY_MINUTES: u16 = 20;

#[derive(Deserialize)]
struct ChartBody {
    chart: ResultList<[RawChart; 1]>,
}

#[derive(Deserialize)]
struct SparkBody {
    spark: ResultList<Vec<SparkResult>>,
}

#[derive(Deserialize)]
struct ResultList<T> {
    result: T,
}

#[derive(Deserialize)]
struct SparkResult {
    response: Vec<RawChart>,
}

#[derive(Deserialize)]
struct RawChart {
    meta: Meta,
    /// Absent when the range has no data.
    #[serde(default)]
    timestamp: Vec<i64>,
    indicators: Indicators,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Meta {
    symbol: String,
    currency: Option<String>,
    long_name: Option<String>,
    exchange_timezone_name: String,
    regular_market_price: Option<f64>,
    #[serde(default, with = "chrono::serde::ts_seconds_option")]
    regular_market_time: Option<DateTime<Utc>>,
    /// The close before the first row, which is not the previous close in a range of several days.
    chart_previous_close: Option<f64>,
}

#[derive(Deserialize)]
struct Indicators {
    quote: [Columns; 1],
}

/// Parallel to the timestamps. The spark route sends `close` only.
#[derive(Default, Deserialize)]
#[serde(default)]
struct Columns {
    open: Vec<Option<f32>>,
    high: Vec<Option<f32>>,
    low: Vec<Option<f32>>,
    close: Vec<Option<f32>>,
    volume: Vec<Option<f64>>,
}

/// One instrument's daily rows, dated in the time zone of its exchange.
pub struct Chart {
    meta: Meta,
    time_zone: Tz,
    dates: Vec<NaiveDate>,
    columns: Columns,
}

pub fn parse_chart(body: &[u8]) -> ProviderResult<Chart> {
    let [chart] = serde_json::from_slice::<ChartBody>(body)?.chart.result;
    Chart::try_from(chart)
}

pub fn parse_spark(body: &[u8]) -> ProviderResult<Vec<Chart>> {
    let results = serde_json::from_slice::<SparkBody>(body)?.spark.result;
    let charts = results.into_iter().flat_map(|result| result.response);
    charts.map(Chart::try_from).collect()
}

impl TryFrom<RawChart> for Chart {
    type Error = ProviderError;

    fn try_from(chart: RawChart) -> ProviderResult<Self> {
        let RawChart {
            meta,
            timestamp: timestamps,
            indicators: Indicators { quote: [columns] },
        } = chart;
        let build_error =
            |reason: String| ProviderError::InvalidBody(format!("chart {}: {reason}", meta.symbol));

        if columns.close.len() != timestamps.len() {
            let (close_count, timestamp_count) = (columns.close.len(), timestamps.len());
            let reason = format!("{close_count} closes for {timestamp_count} timestamps");
            return Err(build_error(reason));
        }
        let zone_name = &meta.exchange_timezone_name;
        let time_zone: Tz = zone_name
            .parse()
            .map_err(|_| build_error(format!("unknown time zone {zone_name:?}")))?;
        let dates = timestamps
            .into_iter()
            .map(|seconds| {
                DateTime::from_timestamp(seconds, 0)
                    .map(|time| time.with_timezone(&time_zone).date_naive())
                    .ok_or_else(|| build_error(format!("timestamp {seconds} is out of range")))
            })
            .collect::<ProviderResult<_>>()?;
        Ok(Self {
            meta,
            time_zone,
            dates,
            columns,
        })
    }
}

impl Chart {
    pub fn yahoo_symbol(&self) -> &str {
        &self.meta.symbol
    }

    pub fn long_name(&self) -> Option<&str> {
        self.meta.long_name.as_deref()
    }

    pub fn is_priced_in(&self, currency: Currency) -> bool {
        let expected_code = match currency {
            Currency::Krw => "KRW",
            Currency::Usd => "USD",
        };
        self.meta.currency.as_deref() == Some(expected_code)
    }

    /// Returns the rows that have all four prices.
    pub fn to_candles(&self, symbol: &Symbol) -> Vec<Candle> {
        let columns = &self.columns;
        let build_candle = |(index, date): (usize, &NaiveDate)| {
            Some(Candle {
                symbol: symbol.clone(),
                date: *date,
                open: get_price(&columns.open, index)?,
                high: get_price(&columns.high, index)?,
                low: get_price(&columns.low, index)?,
                close: get_price(&columns.close, index)?,
                volume: columns.volume.get(index).copied().flatten().unwrap_or(0.0),
            })
        };
        self.dates
            .iter()
            .enumerate()
            .filter_map(build_candle)
            .collect()
    }

    /// Returns the rows that have a close, rounded to the four decimals in which series are quoted.
    /// The yield arrives more than one `f32` step off: 4.992 as 4.9919996.
    pub fn to_closes(&self) -> Vec<DailyClose> {
        let rows = self.dates.iter().enumerate();
        rows.filter_map(|(index, &date)| {
            let close = (get_price(&self.columns.close, index)? * 1e4).round() / 1e4;
            Some(DailyClose { date, close })
        })
        .collect()
    }

    /// Returns the latest regular-session price, or `None` when the instrument has not traded.
    pub fn to_quote(&self, symbol: &Symbol) -> Option<ProviderQuote> {
        let traded_at = self.meta.regular_market_time?;
        let trading_date = traded_at.with_timezone(&self.time_zone).date_naive();
        Some(ProviderQuote {
            symbol: symbol.clone(),
            price: self.meta.regular_market_price?,
            previous_close: self.find_close_before(trading_date),
            traded_at,
            phase: MarketPhase::Unknown,
            is_halted: false,
            delay_minutes: match symbol.exchange() {
                Exchange::Krx => KRX_DELAY_MINUTES,
                Exchange::Us | Exchange::Crypto => 0,
            },
        })
    }

    /// A null row before `date` gives `None`, since an older close would give a wrong change.
    fn find_close_before(&self, date: NaiveDate) -> Option<f64> {
        match self.dates.iter().rposition(|row_date| *row_date < date) {
            Some(index) => get_price(&self.columns.close, index),
            None if self.dates.first() == Some(&date) => self.meta.chart_previous_close,
            None => None,
        }
    }
}

/// Yahoo stores prices as `f32` and sends 350.69 as 350.69000244140625. The shortest decimal that
/// identifies the `f32` is the quoted price.
fn get_price(column: &[Option<f32>], index: usize) -> Option<f64> {
    column.get(index)?.as_ref()?.to_string().parse().ok()
}
