//! A provider's quote, validated and placed in its trading session.

use chrono::{DateTime, Datelike, NaiveDate, TimeDelta, Utc};
use serde::{Deserialize, Serialize};

use super::calendar::{TradingCalendar, TradingSession};
use super::candle::is_valid_price;
use super::quote::{MarketPhase, ProviderQuote, Session, TradingStatus};

/// A previous close further than this factor from the price is a placeholder, such as 1e-9.
const MAX_PRICE_RATIO: f64 = 1000.0;
const EARLIEST_TRADE_YEAR: i32 = 2000;
/// How long after the opening bell a provider can still report the previous session.
const OPENING_GRACE_PERIOD: TimeDelta = TimeDelta::minutes(30);
/// With a provider that has no halt flag, this long without a trade means a halt.
const HALT_INFERENCE_PERIOD: TimeDelta = TimeDelta::days(14);

/// Describes the moment of the fetch, so a stale intraday price is never presented as a close.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct PriceSnapshot {
    pub price: f64,
    pub previous_close: Option<f64>,
    /// The provider had reset the change before the open, so `previous_close` must come from candles.
    pub is_change_reset: bool,
    pub as_of: DateTime<Utc>,
    pub trading_date: NaiveDate,
    pub session: Session,
    pub status: TradingStatus,
    pub is_after_market: bool,
    pub delay_minutes: u16,
}

impl PriceSnapshot {
    /// Returns `None` for a quote without a valid price or time.
    pub fn from_provider_quote(
        quote: &ProviderQuote,
        calendar: &TradingCalendar,
        now: DateTime<Utc>,
    ) -> Option<Self> {
        if !is_valid_price(quote.price) || quote.traded_at.year() < EARLIEST_TRADE_YEAR {
            return None;
        }
        let exchange = quote.symbol.exchange();
        let traded_at = quote.traded_at.min(now);
        let stamped_date = exchange.get_local_date(traded_at);
        // The provider outranks the calendar, which cannot know hours that change at short notice.
        let is_trading = matches!(quote.phase, MarketPhase::Regular | MarketPhase::AfterMarket)
            && stamped_date == exchange.get_local_date(now);
        let trade_session = match quote.phase {
            MarketPhase::PreOpen => {
                calendar.get_latest_session(exchange, traded_at - OPENING_GRACE_PERIOD)
            }
            _ => calendar.get_latest_session(exchange, traded_at),
        };
        let trading_date = if is_trading {
            stamped_date
        } else {
            trade_session.date
        };
        // Naver stamps some quotes with the time of the reply, even before the open.
        let is_stamped_after_session = trading_date < stamped_date;
        let is_change_reset = quote.phase == MarketPhase::PreOpen
            || (is_stamped_after_session && quote.previous_close == Some(quote.price));

        let current_session = calendar.get_latest_session(exchange, now);
        let has_stopped_trading = quote.phase == MarketPhase::Unknown
            && current_session.date - trading_date > HALT_INFERENCE_PERIOD;
        let is_halted = quote.is_halted || has_stopped_trading;
        let is_open =
            !is_halted && (is_trading || is_open_by_calendar(quote, current_session, now));
        Some(Self {
            price: quote.price,
            previous_close: quote
                .previous_close
                .filter(|close| !is_change_reset && is_plausible_ratio(quote.price / close)),
            is_change_reset,
            as_of: if is_stamped_after_session {
                trade_session.closes_at
            } else {
                traded_at
            },
            trading_date,
            session: if is_open {
                Session::Open
            } else {
                Session::Closed
            },
            status: if is_halted {
                TradingStatus::Halted
            } else {
                TradingStatus::Active
            },
            is_after_market: is_open && is_trading && quote.phase == MarketPhase::AfterMarket,
            delay_minutes: quote.delay_minutes,
        })
    }

    /// Restores a reset change from an earlier snapshot of the same session.
    pub fn restore_change(mut self, earlier: &Self) -> Self {
        if self.is_change_reset
            && earlier.trading_date == self.trading_date
            && earlier.previous_close.is_some()
        {
            self.previous_close = earlier.previous_close;
            self.is_change_reset = false;
        }
        self
    }

    pub fn to_delisted(&self) -> Self {
        Self {
            status: TradingStatus::Delisted,
            session: Session::Closed,
            is_after_market: false,
            ..*self
        }
    }
}

fn is_plausible_ratio(ratio: f64) -> bool {
    (1.0 / MAX_PRICE_RATIO..=MAX_PRICE_RATIO).contains(&ratio)
}

fn is_open_by_calendar(quote: &ProviderQuote, session: TradingSession, now: DateTime<Utc>) -> bool {
    let delay = TimeDelta::minutes(quote.delay_minutes.into());
    // A provider that still reports a closed market well after the bell knows of an unlisted holiday.
    let is_closed_by_provider = quote.phase == MarketPhase::Closed
        && now >= session.opens_at + OPENING_GRACE_PERIOD + delay;
    now < session.closes_at + delay && !is_closed_by_provider
}

#[cfg(test)]
mod tests;
