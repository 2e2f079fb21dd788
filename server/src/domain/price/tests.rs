use super::*;
use crate::domain::symbol::Symbol;
use crate::test_support::{parse_date, parse_time};

fn build_quote(phase: MarketPhase, traded_at: &str) -> ProviderQuote {
    ProviderQuote {
        symbol: Symbol::parse("005930").unwrap(),
        price: 100.0,
        previous_close: Some(98.0),
        traded_at: parse_time(traded_at),
        phase,
        is_halted: false,
        delay_minutes: 0,
    }
}

fn build_snapshot(quote: &ProviderQuote, now: &str) -> PriceSnapshot {
    PriceSnapshot::from_provider_quote(quote, &TradingCalendar::default(), parse_time(now)).unwrap()
}

#[test]
fn holiday_quote_is_closed_and_dated_by_its_last_trade() {
    let quote = build_quote(MarketPhase::Closed, "2026-07-16T15:30:00+09:00");

    let snapshot = build_snapshot(&quote, "2026-07-17T10:00:00+09:00");

    assert_eq!(
        (snapshot.session, snapshot.status),
        (Session::Closed, TradingStatus::Active)
    );
    assert_eq!(snapshot.trading_date, parse_date("2026-07-16"));
}

#[test]
fn holiday_missing_from_the_calendar_is_closed() {
    let quote = build_quote(MarketPhase::Closed, "2027-01-07T15:30:00+09:00");

    assert_eq!(
        build_snapshot(&quote, "2027-01-08T11:00:00+09:00").session,
        Session::Closed
    );
}

#[test]
fn trading_on_a_calendar_holiday_is_open() {
    let time = "2027-05-03T11:00:00+09:00";

    let snapshot = build_snapshot(&build_quote(MarketPhase::Regular, time), time);

    assert_eq!(
        (snapshot.session, snapshot.trading_date),
        (Session::Open, parse_date("2027-05-03"))
    );
}

#[test]
fn delayed_quote_stays_open_for_its_delay_after_the_bell() {
    let quote = ProviderQuote {
        delay_minutes: 20,
        ..build_quote(MarketPhase::Unknown, "2027-01-08T15:29:00+09:00")
    };

    assert_eq!(
        build_snapshot(&quote, "2027-01-08T15:49:00+09:00").session,
        Session::Open
    );
    assert_eq!(
        build_snapshot(&quote, "2027-01-08T15:50:00+09:00").session,
        Session::Closed
    );
}

#[test]
fn after_market_is_open_and_flagged() {
    let time = "2027-01-08T17:00:00+09:00";

    let snapshot = build_snapshot(&build_quote(MarketPhase::AfterMarket, time), time);

    assert_eq!(
        (snapshot.session, snapshot.is_after_market),
        (Session::Open, true)
    );
}

#[test]
fn pre_open_quote_belongs_to_the_previous_session() {
    let time = "2027-01-08T08:40:00+09:00";

    let snapshot = build_snapshot(&build_quote(MarketPhase::PreOpen, time), time);

    assert_eq!(snapshot.as_of, parse_time("2027-01-07T15:30:00+09:00"));
    assert_eq!(
        (snapshot.trading_date, snapshot.previous_close),
        (parse_date("2027-01-07"), None)
    );
}

#[test]
fn pre_open_quote_just_after_the_bell_is_open_with_the_previous_date() {
    let time = "2027-01-08T09:00:05+09:00";

    let snapshot = build_snapshot(&build_quote(MarketPhase::PreOpen, time), time);

    assert_eq!(
        (snapshot.session, snapshot.trading_date),
        (Session::Open, parse_date("2027-01-07"))
    );
}

#[test]
fn halted_quote_is_closed_during_trading_hours() {
    let time = "2027-01-08T11:00:00+09:00";
    let quote = ProviderQuote {
        is_halted: true,
        ..build_quote(MarketPhase::Regular, time)
    };

    let snapshot = build_snapshot(&quote, time);

    assert_eq!(
        (snapshot.session, snapshot.status),
        (Session::Closed, TradingStatus::Halted)
    );
}

#[test]
fn month_without_trades_is_a_halt_when_the_provider_has_no_flag() {
    let quote = build_quote(MarketPhase::Unknown, "2026-12-08T15:30:00+09:00");

    assert_eq!(
        build_snapshot(&quote, "2027-01-08T11:00:00+09:00").status,
        TradingStatus::Halted
    );
}

#[test]
fn placeholder_previous_close_is_dropped() {
    let time = "2027-01-08T11:00:00+09:00";
    for previous_close in [0.0, 1e-9, -5.0, f64::NAN, f64::INFINITY] {
        let quote = ProviderQuote {
            previous_close: Some(previous_close),
            ..build_quote(MarketPhase::Regular, time)
        };

        assert_eq!(
            build_snapshot(&quote, time).previous_close,
            None,
            "{previous_close}"
        );
    }
}

#[test]
fn quote_without_a_positive_price_is_rejected() {
    let time = "2027-01-08T11:00:00+09:00";
    let quote = ProviderQuote {
        price: 0.0,
        ..build_quote(MarketPhase::Regular, time)
    };

    assert_eq!(
        PriceSnapshot::from_provider_quote(&quote, &TradingCalendar::default(), parse_time(time)),
        None
    );
}
