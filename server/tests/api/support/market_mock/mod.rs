//! Synthetic assets served in Naver's, Upbit's and Yahoo's wire formats.

mod naver;
mod upbit;
mod yahoo;

use std::collections::HashMap;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};
use std::time::Duration;

use chrono::{DateTime, NaiveDate, Utc};
use serde_json::{Value, json};
use stock_advisor_server::clock::Clock;
use stock_advisor_server::domain::asset::Market;
use stock_advisor_server::domain::calendar::{Exchange, TradingCalendar};
use wiremock::matchers::path_regex;
use wiremock::{Match, Mock, MockServer, Request, ResponseTemplate};

use super::app::{TestApp, TestAppBuilder, wait_until};
use super::clock::TestClock;

pub const NAVER_QUOTE_PATH: &str = "/api/realtime/";
pub const NAVER_US_CHART_PATH: &str = "/chart/foreign/item/";
pub const NASDAQ_LIST_PATH: &str = "/stock/exchange/NASDAQ/marketValue";
/// Matches every route of Naver and no other.
pub const NAVER_PATH_PATTERN: &str = "^/(api|chart|stock|index|marketindex|front-api)/";
/// Yahoo's prices are this much above the others', so a test can tell which provider answered.
pub const YAHOO_PRICE_OFFSET: f64 = 0.5;
/// Below wiremock's default, so that a test's own mock wins.
const FALLBACK_PRIORITY: u8 = 100;

#[derive(Clone)]
pub struct MockAsset {
    pub symbol: String,
    pub name: String,
    pub name_ko: String,
    pub market: Market,
    /// One per session, ending with the latest session's. Empty for an asset without prices.
    pub closes: Vec<f64>,
    /// The candles end this many sessions before the latest, and the quote does not.
    pub missing_candle_count: usize,
    pub is_in_directory: bool,
    /// Replaces fields of Naver's row.
    pub naver_fields: Value,
}

impl MockAsset {
    /// Has 300 closes that alternate between 100 and 101, then 100 and 102: a change of +2%.
    pub fn new(symbol: &str, name: &str, name_ko: &str, market: Market) -> Self {
        Self {
            symbol: symbol.into(),
            name: name.into(),
            name_ko: name_ko.into(),
            market,
            closes: build_closes(300, &[100.0, 102.0]),
            missing_candle_count: 0,
            is_in_directory: true,
            naver_fields: json!({}),
        }
    }

    /// A stock whose latest change is `change_pct`.
    pub fn with_change(symbol: &str, market: Market, change_pct: f64) -> Self {
        Self {
            closes: build_closes(70, &[100.0, 100.0 + change_pct]),
            ..Self::new(symbol, symbol, symbol, market)
        }
    }

    fn get_price_and_previous_close(&self) -> Option<(f64, f64)> {
        let price = *self.closes.last()?;
        Some((price, self.closes[self.closes.len().saturating_sub(2)]))
    }
}

/// Returns `count` closes that alternate between 100 and 101, followed by `last_closes`.
pub fn build_closes(count: usize, last_closes: &[f64]) -> Vec<f64> {
    (0..count)
        .map(|index| 100.0 + (index % 2) as f64)
        .chain(last_closes.iter().copied())
        .collect()
}

/// Returns unchanged NASDAQ stocks named `S0`, `S1` and so on.
pub fn build_stocks(count: usize) -> impl Iterator<Item = MockAsset> {
    (0..count).map(|index| MockAsset::with_change(&format!("S{index}"), Market::Nasdaq, 0.0))
}

pub fn build_hanging_response() -> ResponseTemplate {
    ResponseTemplate::new(200).set_delay(Duration::from_secs(3600))
}

struct MarketState {
    assets: Vec<MockAsset>,
    is_yahoo_available: bool,
    clock: Arc<TestClock>,
    calendar: TradingCalendar,
}

impl MarketState {
    /// Returns dated rows, oldest first, whose last is the latest session.
    fn assign_dates(&self, closes: &[f64], exchange: Exchange) -> Vec<(NaiveDate, f64)> {
        let latest_date = self
            .calendar
            .get_latest_session(exchange, self.clock.now())
            .date;
        let dates = std::iter::successors(Some(latest_date), |date| {
            Some(self.calendar.get_previous_session(exchange, *date).date)
        });
        let mut rows: Vec<_> = dates.zip(closes.iter().rev().copied()).collect();
        rows.reverse();
        rows
    }

    fn list_candles(&self, asset: &MockAsset) -> Vec<(NaiveDate, f64)> {
        let mut rows = self.assign_dates(&asset.closes, asset.market.exchange());
        rows.truncate(rows.len().saturating_sub(asset.missing_candle_count));
        rows
    }

    /// Every benchmark and macro series has the same six years of closes, and a last change of +1%.
    fn list_series_rows(&self, exchange: Exchange) -> Vec<(NaiveDate, f64)> {
        self.assign_dates(&build_closes(1500, &[100.0, 101.0]), exchange)
    }

    fn get_trade_time(&self, exchange: Exchange) -> DateTime<Utc> {
        let now = self.clock.now();
        now.min(self.calendar.get_latest_session(exchange, now).closes_at)
    }
}

type Query = HashMap<String, String>;
/// Receives the path's segments, and returns `None` for a 404.
type RouteHandler = fn(&MarketState, &[&str], &Query) -> Option<Value>;

/// Replaces wiremock's scoped guard, which unmounts the wrong mock when priorities differ.
#[must_use]
pub struct RouteOverride {
    has_matched: Arc<AtomicBool>,
}

impl RouteOverride {
    pub async fn wait_for_request(&self) {
        wait_until(async || self.has_matched.load(Ordering::Relaxed)).await;
    }
}

pub struct MockMarket {
    state: Arc<Mutex<MarketState>>,
    upstream: Arc<MockServer>,
}

impl MockMarket {
    /// Serves one asset per market. Yahoo answers 503 until [`Self::enable_yahoo`].
    pub async fn mount(builder: &TestAppBuilder) -> Self {
        let assets = vec![
            MockAsset::new("005930", "Samsung Electronics", "삼성전자", Market::Kospi),
            MockAsset::new("247540", "EcoPro BM", "에코프로비엠", Market::Kosdaq),
            MockAsset::new("AAPL", "Apple Inc.", "애플", Market::Nasdaq),
            MockAsset::new(
                "BRK-B",
                "Berkshire Hathaway Inc. Class B",
                "버크셔 해서웨이",
                Market::Nyse,
            ),
            MockAsset::new("IMO", "Imperial Oil Limited", "임페리얼 오일", Market::Amex),
            MockAsset {
                closes: build_closes(1900, &[100.0, 102.0]),
                ..MockAsset::new("BTC-KRW", "Bitcoin", "비트코인", Market::Crypto)
            },
        ];
        let state = MarketState {
            assets,
            is_yahoo_available: false,
            clock: builder.clock.clone(),
            calendar: TradingCalendar::default(),
        };
        let market = Self {
            state: Arc::new(Mutex::new(state)),
            upstream: builder.upstream.clone(),
        };
        market
            .mount_routes(NAVER_PATH_PATTERN, naver::handle_request, |_| true)
            .await;
        market
            .mount_routes(
                "^/v1/(market|ticker|candles)",
                upbit::handle_request,
                |_| true,
            )
            .await;
        market
            .mount_routes("^/v./finance/", yahoo::handle_request, |state| {
                state.is_yahoo_available
            })
            .await;
        market
    }

    pub fn add_assets(&self, assets: impl IntoIterator<Item = MockAsset>) {
        self.state.lock().unwrap().assets.extend(assets);
    }

    pub fn update_asset(&self, symbol: &str, update: impl FnOnce(&mut MockAsset)) {
        update(
            self.state
                .lock()
                .unwrap()
                .assets
                .iter_mut()
                .find(|asset| asset.symbol == symbol)
                .unwrap(),
        );
    }

    pub fn enable_yahoo(&self) {
        self.state.lock().unwrap().is_yahoo_available = true;
    }

    /// Answers the matching paths with `response` until the result is dropped.
    pub async fn override_routes(
        &self,
        path_pattern: &str,
        response: ResponseTemplate,
    ) -> RouteOverride {
        self.override_requests(path_regex(path_pattern), response)
            .await
    }

    pub async fn fail_routes(&self, path_pattern: &str) -> RouteOverride {
        self.override_routes(path_pattern, ResponseTemplate::new(500))
            .await
    }

    pub async fn override_requests(
        &self,
        matcher: impl Match + 'static,
        response: ResponseTemplate,
    ) -> RouteOverride {
        let has_matched = Arc::new(AtomicBool::new(false));
        let weak_flag = Arc::downgrade(&has_matched);
        let is_active = move |_: &Request| {
            weak_flag
                .upgrade()
                .inspect(|flag| flag.store(true, Ordering::Relaxed))
                .is_some()
        };
        Mock::given(matcher)
            .and(is_active)
            .respond_with(response)
            .mount(&self.upstream)
            .await;
        RouteOverride { has_matched }
    }

    async fn mount_routes(
        &self,
        path_pattern: &str,
        handle_request: RouteHandler,
        is_available: fn(&MarketState) -> bool,
    ) {
        let state = self.state.clone();
        let respond = move |request: &Request| {
            let state = state.lock().unwrap();
            if !is_available(&state) {
                return ResponseTemplate::new(503);
            }
            let segments: Vec<_> = request.url.path_segments().unwrap().collect();
            match handle_request(
                &state,
                &segments,
                &request.url.query_pairs().into_owned().collect(),
            ) {
                Some(body) => ResponseTemplate::new(200).set_body_json(body),
                None => ResponseTemplate::new(404),
            }
        };
        Mock::given(path_regex(path_pattern))
            .respond_with(respond)
            .with_priority(FALLBACK_PRIORITY)
            .mount(&self.upstream)
            .await;
    }
}

/// Starts an app whose directory holds the default assets and `extra_assets`.
pub async fn start_with_assets(
    builder: &TestAppBuilder,
    extra_assets: impl IntoIterator<Item = MockAsset>,
) -> (TestApp, MockMarket) {
    let market = MockMarket::mount(builder).await;
    market.add_assets(extra_assets);
    let app = builder.start().await;
    app.run_job("refresh_directory").await;
    (app, market)
}

pub async fn start_with_market() -> (TestApp, MockMarket) {
    start_with_assets(&TestApp::builder().await, []).await
}
