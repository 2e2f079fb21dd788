use chrono::NaiveDate;
use serde_json::{Value, json};
use stock_advisor_server::domain::asset::Market;
use stock_advisor_server::domain::calendar::Exchange;

use super::{MarketState, MockAsset, Query, YAHOO_PRICE_OFFSET};

pub fn handle_request(state: &MarketState, segments: &[&str], query: &Query) -> Option<Value> {
    let find_asset = |code: &str| {
        state
            .assets
            .iter()
            .find(|asset| get_code(asset) == code && !asset.closes.is_empty())
    };
    match segments {
        ["v7", "finance", "spark"] => {
            let results = query["symbols"]
                .split(',')
                .filter_map(find_asset)
                .map(|asset| {
                    let exchange = asset.market.exchange();
                    let rows =
                        state.assign_dates(&asset.closes[asset.closes.len() - 2..], exchange);
                    json!({"response": [build_chart(state, &get_code(asset), exchange, &rows)]})
                });
            Some(json!({"spark": {"result": results.collect::<Vec<_>>()}}))
        }
        ["v8", "finance", "chart", code] => {
            let (exchange, rows) = match find_asset(code) {
                Some(asset) => (
                    asset.market.exchange(),
                    state.assign_dates(&asset.closes, asset.market.exchange()),
                ),
                None => {
                    let exchange = get_series_exchange(code)?;
                    (exchange, state.list_series_rows(exchange))
                }
            };
            Some(json!({"chart": {"result": [build_chart(state, code, exchange, &rows)]}}))
        }
        ["v1", "finance", "search"] => {
            let assets = find_asset(&query["q"])
                .filter(|asset| asset.market == Market::Nasdaq)
                .into_iter();
            let quotes = assets.map(|asset| json!({"symbol": asset.symbol, "longname": asset.name, "exchange": "NMS", "quoteType": "EQUITY"}));
            Some(json!({"quotes": quotes.collect::<Vec<_>>()}))
        }
        _ => None,
    }
}

fn get_code(asset: &MockAsset) -> String {
    match asset.market {
        Market::Kospi => format!("{}.KS", asset.symbol),
        Market::Kosdaq => format!("{}.KQ", asset.symbol),
        _ => asset.symbol.clone(),
    }
}

fn get_series_exchange(code: &str) -> Option<Exchange> {
    match code.trim_start_matches("%5E") {
        "KS11" | "KQ11" | "KRW=X" => Some(Exchange::Krx),
        "GSPC" | "VIX" | "TNX" | "DX-Y.NYB" => Some(Exchange::Us),
        "BTC-USD" => Some(Exchange::Crypto),
        _ => None,
    }
}

/// The first of `rows` is the close before the range.
fn build_chart(
    state: &MarketState,
    code: &str,
    exchange: Exchange,
    rows: &[(NaiveDate, f64)],
) -> Value {
    let closes: Vec<_> = rows
        .iter()
        .map(|(_, close)| close + YAHOO_PRICE_OFFSET)
        .collect();
    let timestamps: Vec<_> = rows[1..]
        .iter()
        .map(|(date, _)| {
            state
                .calendar
                .get_session(exchange, *date)
                .unwrap()
                .opens_at
                .timestamp()
        })
        .collect();
    let column = &closes[1..];
    json!({
        "meta": {
            "symbol": code,
            "currency": if exchange == Exchange::Krx { "KRW" } else { "USD" },
            "exchangeTimezoneName": exchange.time_zone().name(),
            "regularMarketPrice": closes.last(),
            "regularMarketTime": state.get_trade_time(exchange).timestamp(),
            "chartPreviousClose": closes[0],
        },
        "timestamp": timestamps,
        "indicators": {"quote": [{"open": column, "high": column, "low": column, "close": column, "volume": column}]},
    })
}
