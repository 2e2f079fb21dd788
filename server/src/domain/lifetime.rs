//! How long fetched prices stay valid.

use chrono::{DateTime, TimeDelta, Utc};

use super::calendar::{Exchange, TradingCalendar};
use super::quote::Session;

/// Delayed feeds and closing auctions can change a close for this long after the bell.
const SETTLEMENT_PERIOD: TimeDelta = TimeDelta::minutes(30);

/// Returns whether data fetched at `now` can still change today. `reported_session` adds what a
/// quote knows beyond the calendar, such as the KRX after-market.
pub fn is_provisional(
    calendar: &TradingCalendar,
    exchange: Exchange,
    reported_session: Option<Session>,
    now: DateTime<Utc>,
) -> bool {
    reported_session == Some(Session::Open)
        || now < calendar.get_latest_session(exchange, now).closes_at + SETTLEMENT_PERIOD
}

#[derive(Clone, Copy)]
pub struct Lifetime {
    pub provisional: TimeDelta,
    /// Ends early at the next open.
    pub settled: TimeDelta,
}

impl Lifetime {
    pub fn calculate_expiry(
        self,
        calendar: &TradingCalendar,
        exchange: Exchange,
        reported_session: Option<Session>,
        now: DateTime<Utc>,
    ) -> DateTime<Utc> {
        if is_provisional(calendar, exchange, reported_session, now) {
            now + self.provisional
        } else {
            calendar
                .get_next_open(exchange, now)
                .min(now + self.settled)
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::test_support::parse_time;

    const LIFETIME: Lifetime = Lifetime {
        provisional: TimeDelta::minutes(1),
        settled: TimeDelta::hours(2),
    };

    fn calculate_duration(reported_session: Session, now: &str) -> TimeDelta {
        let now = parse_time(now);
        LIFETIME.calculate_expiry(
            &TradingCalendar::default(),
            Exchange::Krx,
            Some(reported_session),
            now,
        ) - now
    }

    #[test]
    fn close_is_provisional_until_it_has_settled() {
        assert_eq!(
            calculate_duration(Session::Closed, "2027-01-08T15:59:00+09:00"),
            LIFETIME.provisional
        );
        assert_eq!(
            calculate_duration(Session::Closed, "2027-01-08T16:00:00+09:00"),
            LIFETIME.settled
        );
    }

    #[test]
    fn after_market_price_is_provisional() {
        assert_eq!(
            calculate_duration(Session::Open, "2027-01-08T19:00:00+09:00"),
            LIFETIME.provisional
        );
    }

    #[test]
    fn settled_price_expires_at_the_next_open() {
        assert_eq!(
            calculate_duration(Session::Closed, "2027-01-08T08:50:00+09:00"),
            TimeDelta::minutes(10)
        );
    }
}
