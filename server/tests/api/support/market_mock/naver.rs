use chrono::NaiveDate;
use serde_json::{Value, json};
use stock_advisor_server::clock::Clock;
use stock_advisor_server::domain::asset::Market;
use stock_advisor_server::domain::calendar::Exchange;

use super::{MarketState, MockAsset, Query};

pub fn handle_request(state: &MarketState, segments: &[&str], query: &Query) -> Option<Value> {
    let find_asset = |code: &str| state.assets.iter().find(|asset| get_code(asset) == code);
    Some(match segments {
        ["api", "realtime", _, _, codes] => {
            let assets = codes
                .split(',')
                .filter_map(find_asset)
                .filter(|asset| !asset.closes.is_empty());
            json!({"datas": assets.map(|asset| build_row(state, asset)).collect::<Vec<_>>()})
        }
        ["api", "stocks", order, market] | ["stock", "exchange", market, order] => {
            build_list(state, market, order, query)
        }
        ["chart", _, "item", code, "day"] => build_chart(
            find_asset(code).map_or(Vec::new(), |asset| state.list_candles(asset)),
            query,
        ),
        ["chart", _, "index", _, "day"] => {
            build_chart(state.list_series_rows(Exchange::Krx), query)
        }
        ["index", _, "price"] | ["marketindex", _, _, "prices"] => {
            let rows = select_page(
                state.list_series_rows(Exchange::Us).into_iter().rev(),
                query,
            );
            rows.map(
                |(date, close)| json!({"localTradedAt": date, "closePrice": close.to_string()}),
            )
            .collect()
        }
        ["front-api", "search", "autoComplete"] => {
            let assets = state
                .assets
                .iter()
                .filter(|asset| asset.symbol == query["query"]);
            let items = assets.map(|asset| {
                let nation_code = if asset.market.exchange() == Exchange::Krx { "KOR" } else { "USA" };
                json!({"code": asset.symbol, "name": asset.name_ko, "reutersCode": get_code(asset), "typeCode": asset.market, "nationCode": nation_code, "category": "stock"})
            });
            json!({"isSuccess": true, "result": {"items": items.collect::<Vec<_>>()}})
        }
        _ => return None,
    })
}

fn get_code(asset: &MockAsset) -> String {
    match asset.market {
        Market::Nasdaq => format!("{}.O", asset.symbol),
        _ => asset.symbol.replace("-B", "b"),
    }
}

fn build_row(state: &MarketState, asset: &MockAsset) -> Value {
    let exchange = asset.market.exchange();
    let (price, previous_close) = asset.get_price_and_previous_close().unwrap_or_default();
    let mut row = json!({
        "itemCode": (exchange == Exchange::Krx).then_some(&asset.symbol),
        "reutersCode": get_code(asset),
        "symbolCode": asset.symbol.replace('-', " "),
        "stockName": asset.name_ko,
        "stockNameEng": (exchange == Exchange::Us).then_some(&asset.name),
        "stockEndType": "stock",
        "closePrice": price.to_string(),
        "compareToPreviousClosePrice": (price - previous_close).to_string(),
        "localTradedAt": state.get_trade_time(exchange),
        "marketStatus": if state.calendar.is_open(exchange, state.clock.now()) { "OPEN" } else { "CLOSE" },
        "tradeStopType": {"name": "TRADING"},
    });
    row.as_object_mut()
        .unwrap()
        .extend(asset.naver_fields.as_object().unwrap().clone());
    row
}

/// Rankings keep the assets' order, as loosely as Naver's do.
fn build_list(state: &MarketState, market: &str, order: &str, query: &Query) -> Value {
    let is_in_list = |asset: &&MockAsset| match (order, asset.get_price_and_previous_close()) {
        ("up", Some((price, previous_close))) => price > previous_close,
        ("down", Some((price, previous_close))) => price < previous_close,
        _ => order == "marketValue" && asset.is_in_directory,
    };
    let assets: Vec<_> = state
        .assets
        .iter()
        .filter(|asset| asset.market.to_string() == market)
        .filter(is_in_list)
        .collect();
    let rows: Vec<_> = select_page(assets.iter(), query)
        .map(|asset| build_row(state, asset))
        .collect();
    json!({"stocks": rows, "totalCount": assets.len()})
}

fn build_chart(rows: Vec<(NaiveDate, f64)>, query: &Query) -> Value {
    let period = &query["startDateTime"][..8]..=&query["endDateTime"][..8];
    rows.into_iter()
        .map(|(date, close)| (date.format("%Y%m%d").to_string(), close))
        .filter(|(date, _)| period.contains(&date.as_str()))
        .map(|(date, close)| json!({"localDate": date, "openPrice": close, "highPrice": close, "lowPrice": close, "closePrice": close, "accumulatedTradingVolume": 1000}))
        .collect()
}

fn select_page<T>(rows: impl Iterator<Item = T>, query: &Query) -> impl Iterator<Item = T> {
    let [page_number, page_size] =
        ["page", "pageSize"].map(|name| query[name].parse::<usize>().unwrap());
    rows.skip((page_number - 1) * page_size).take(page_size)
}
