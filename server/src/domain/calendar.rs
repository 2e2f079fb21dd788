//! Trading days and regular session hours. Outside the years of the holiday file, every weekday trades.

use std::collections::{BTreeSet, HashMap};

use chrono::{
    DateTime, Datelike, Days, NaiveDate, NaiveTime, Offset, TimeDelta, TimeZone, Utc, Weekday,
};
use chrono_tz::Tz;
use serde::Deserialize;

const BUILT_IN_CALENDAR: &str = include_str!("../../data/trading-calendar.json");

/// A group of markets that share one calendar.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Exchange {
    Krx,
    Us,
    Crypto,
}

impl Exchange {
    pub fn time_zone(self) -> Tz {
        match self {
            Self::Krx => chrono_tz::Asia::Seoul,
            Self::Us => chrono_tz::America::New_York,
            Self::Crypto => chrono_tz::UTC,
        }
    }

    pub fn get_local_date(self, time: DateTime<Utc>) -> NaiveDate {
        time.with_timezone(&self.time_zone()).date_naive()
    }

    fn convert_to_utc(self, date: NaiveDate, time: NaiveTime) -> DateTime<Utc> {
        // The offset at 12:00 UTC holds for the whole session: clocks change on Sunday nights.
        let noon = date.and_time(NaiveTime::MIN) + TimeDelta::hours(12);
        let offset = self.time_zone().offset_from_utc_datetime(&noon).fix();
        (date.and_time(time) - offset).and_utc()
    }
}

/// The regular session of one trading date. A crypto session lasts from 00:00 to 24:00 UTC.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct TradingSession {
    pub date: NaiveDate,
    pub opens_at: DateTime<Utc>,
    pub closes_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, Deserialize)]
struct Hours {
    open: NaiveTime,
    close: NaiveTime,
}

#[derive(Clone, Debug, Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct Schedule {
    regular_hours: Hours,
    special_hours: HashMap<NaiveDate, Hours>,
    holidays: BTreeSet<NaiveDate>,
}

/// Deserializes from the format of `data/trading-calendar.json`.
#[derive(Clone, Debug, Deserialize)]
pub struct TradingCalendar {
    krx: Schedule,
    us: Schedule,
}

impl Default for TradingCalendar {
    fn default() -> Self {
        serde_json::from_str(BUILT_IN_CALENDAR).expect("data/trading-calendar.json is valid")
    }
}

impl TradingCalendar {
    /// Returns whether both exchanges have holidays listed for `year` or later.
    pub fn covers_year(&self, year: i32) -> bool {
        [&self.krx, &self.us].iter().all(|schedule| {
            schedule
                .holidays
                .last()
                .is_some_and(|date| date.year() >= year)
        })
    }

    /// Returns `None` on a weekend or holiday.
    pub fn get_session(&self, exchange: Exchange, date: NaiveDate) -> Option<TradingSession> {
        let schedule = match exchange {
            Exchange::Krx => &self.krx,
            Exchange::Us => &self.us,
            Exchange::Crypto => {
                let opens_at = date.and_time(NaiveTime::MIN).and_utc();
                return Some(TradingSession {
                    date,
                    opens_at,
                    closes_at: opens_at + Days::new(1),
                });
            }
        };
        if matches!(date.weekday(), Weekday::Sat | Weekday::Sun)
            || schedule.holidays.contains(&date)
        {
            return None;
        }
        let hours = schedule
            .special_hours
            .get(&date)
            .unwrap_or(&schedule.regular_hours);
        Some(TradingSession {
            date,
            opens_at: exchange.convert_to_utc(date, hours.open),
            closes_at: exchange.convert_to_utc(date, hours.close),
        })
    }

    /// Returns the last session dated before `date`.
    pub fn get_previous_session(&self, exchange: Exchange, date: NaiveDate) -> TradingSession {
        std::iter::successors(date.pred_opt(), NaiveDate::pred_opt)
            .find_map(|date| self.get_session(exchange, date))
            .expect("the holiday list is finite")
    }

    /// Returns the last session that opened at or before `time`.
    pub fn get_latest_session(&self, exchange: Exchange, time: DateTime<Utc>) -> TradingSession {
        let date = exchange.get_local_date(time);
        self.get_session(exchange, date)
            .filter(|session| session.opens_at <= time)
            .unwrap_or_else(|| self.get_previous_session(exchange, date))
    }

    /// Returns the first opening time after `time`.
    pub fn get_next_open(&self, exchange: Exchange, time: DateTime<Utc>) -> DateTime<Utc> {
        exchange
            .get_local_date(time)
            .iter_days()
            .filter_map(|date| self.get_session(exchange, date))
            .map(|session| session.opens_at)
            .find(|opens_at| *opens_at > time)
            .expect("the holiday list is finite")
    }

    pub fn is_open(&self, exchange: Exchange, time: DateTime<Utc>) -> bool {
        time < self.get_latest_session(exchange, time).closes_at
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::test_support::{parse_date, parse_time};

    fn is_open(exchange: Exchange, time: &str) -> bool {
        TradingCalendar::default().is_open(exchange, parse_time(time))
    }

    #[test]
    fn us_open_follows_daylight_saving_time() {
        assert!(!is_open(Exchange::Us, "2027-03-12T22:45:00+09:00"));
        assert!(is_open(Exchange::Us, "2027-03-15T22:45:00+09:00"));
    }

    #[test]
    fn krx_is_closed_on_constitution_day() {
        assert!(!is_open(Exchange::Krx, "2026-07-17T10:00:00+09:00"));
    }

    #[test]
    fn krx_opens_late_on_the_first_trading_day_of_the_year() {
        let next_open = TradingCalendar::default()
            .get_next_open(Exchange::Krx, parse_time("2026-12-30T16:00:00+09:00"));

        assert_eq!(next_open, parse_time("2027-01-04T10:00:00+09:00"));
    }

    #[test]
    fn us_closes_early_after_thanksgiving() {
        assert!(is_open(Exchange::Us, "2026-11-27T12:59:00-05:00"));
        assert!(!is_open(Exchange::Us, "2026-11-27T13:00:00-05:00"));
    }

    #[test]
    fn previous_session_skips_a_weekend_and_a_holiday() {
        let session =
            TradingCalendar::default().get_previous_session(Exchange::Us, parse_date("2027-01-19"));

        assert_eq!(session.date, parse_date("2027-01-15"));
    }

    #[test]
    fn crypto_date_changes_at_midnight_utc() {
        let session = TradingCalendar::default()
            .get_latest_session(Exchange::Crypto, parse_time("2027-01-10T08:59:00+09:00"));

        assert_eq!(session.date, parse_date("2027-01-09"));
    }

    #[test]
    fn every_weekday_trades_beyond_the_covered_years() {
        assert!(!TradingCalendar::default().covers_year(2040));
        assert!(is_open(Exchange::Us, "2040-12-25T11:00:00-05:00"));
    }
}
