use serde_json::{Value, json};
use stock_advisor_server::clock::Clock;

use super::{MarketState, MockAsset, Query};

pub fn handle_request(state: &MarketState, segments: &[&str], query: &Query) -> Option<Value> {
    let coins = || {
        state
            .assets
            .iter()
            .filter(|asset| asset.symbol.ends_with("-KRW") && asset.is_in_directory)
    };
    let find_coin = |code: &str| coins().find(|coin| get_code(coin) == code);
    match segments {
        ["v1", "market", "all"] => {
            Some(coins().map(|coin| json!({"market": get_code(coin), "korean_name": coin.name_ko, "english_name": coin.name})).collect())
        }
        ["v1", "ticker", "all"] => coins().map(|coin| build_ticker(state, coin)).collect(),
        ["v1", "ticker"] => query["markets"].split(',').map(|code| build_ticker(state, find_coin(code)?)).collect(),
        ["v1", "candles", "days"] => {
            let rows = state.list_candles(find_coin(&query["market"])?).into_iter().rev();
            let rows = rows.filter(|(date, _)| query.get("to").is_none_or(|end| date.to_string().as_str() < &end[..10]));
            let candles = rows.take(query["count"].parse().unwrap()).map(|(date, close)| {
                json!({
                    "candle_date_time_utc": format!("{date}T00:00:00"),
                    "opening_price": close, "high_price": close, "low_price": close, "trade_price": close,
                    "candle_acc_trade_volume": 1.5,
                })
            });
            Some(candles.collect())
        }
        _ => None,
    }
}

fn get_code(coin: &MockAsset) -> String {
    format!("KRW-{}", coin.symbol.trim_end_matches("-KRW"))
}

fn build_ticker(state: &MarketState, coin: &MockAsset) -> Option<Value> {
    let (price, previous_close) = coin.get_price_and_previous_close()?;
    Some(json!({
        "market": get_code(coin),
        "trade_price": price,
        "prev_closing_price": previous_close,
        "signed_change_rate": price / previous_close - 1.0,
        "trade_timestamp": state.clock.now().timestamp_millis(),
    }))
}
