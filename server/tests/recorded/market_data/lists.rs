use serde_json::Value;
use stock_advisor_server::domain::asset::Market;
use stock_advisor_server::domain::calendar::TradingCalendar;
use stock_advisor_server::domain::movers::{MoverDirection, rank_movers};
use stock_advisor_server::domain::statistics::calculate_change_pct;
use stock_advisor_server::domain::symbol::Symbol;
use stock_advisor_server::providers::error::ProviderError;

use super::replay::{replay_sample, replay_samples};
use super::{read_number, read_rows};

#[tokio::test]
async fn naver_directory_rows_are_all_valid_entries_with_a_size() {
    for (sample_path, market) in [
        (
            "naver/list_market_value_nasdaq_all_fields.json",
            Market::Nasdaq,
        ),
        ("naver/list_market_value_nyse_all_fields.json", Market::Nyse),
        ("naver/list_market_value_amex_all_fields.json", Market::Amex),
        ("naver/list_volume_kospi_all_fields.json", Market::Kospi),
        ("naver/list_volume_kosdaq_all_fields.json", Market::Kosdaq),
    ] {
        let replay = replay_sample(sample_path).await;

        let page = replay
            .provider
            .fetch_directory_page(market, 1, replay.context)
            .await
            .unwrap();

        assert_eq!(
            page.entries.len(),
            read_rows(sample_path, "/stocks").len(),
            "{sample_path}"
        );
        assert!(
            page.has_next_page
                && page
                    .entries
                    .iter()
                    .all(|entry| entry.is_valid() && entry.size_usd > 0.0),
            "{sample_path}"
        );
    }
}

#[tokio::test]
async fn naver_share_class_has_the_canonical_symbol_and_its_own_code() {
    let replay = replay_sample("naver/list_market_value_nyse_all_fields.json").await;

    let page = replay
        .provider
        .fetch_directory_page(Market::Nyse, 1, replay.context)
        .await
        .unwrap();

    let entry = page
        .entries
        .iter()
        .find(|entry| entry.symbol().as_str() == "BRK-B")
        .unwrap();
    assert_eq!(entry.provider_code.as_deref(), Some("BRKb"));
}

#[tokio::test]
async fn naver_rankings_give_shares_with_the_listed_change() {
    use MoverDirection::{Gainers, Losers};
    for (sample_path, market, direction, expected_count) in [
        ("naver/list_up_kospi.json", Market::Kospi, Gainers, 15),
        ("naver/list_down_kospi.json", Market::Kospi, Losers, 8),
        ("naver/list_up_kosdaq.json", Market::Kosdaq, Gainers, 20),
        ("naver/list_down_kosdaq.json", Market::Kosdaq, Losers, 20),
        ("naver/list_up_nasdaq.json", Market::Nasdaq, Gainers, 20),
        ("naver/list_down_nasdaq.json", Market::Nasdaq, Losers, 20),
        ("naver/list_up_nyse.json", Market::Nyse, Gainers, 20),
    ] {
        let rows = read_rows(sample_path, "/stocks");
        let replay = replay_sample(sample_path).await;

        let candidates = replay
            .provider
            .fetch_movers(market, direction, replay.context)
            .await
            .unwrap();
        let recorded_at = candidates
            .iter()
            .map(|candidate| candidate.quote.traded_at)
            .max()
            .unwrap();
        let movers = rank_movers(
            candidates,
            direction,
            &TradingCalendar::default(),
            recorded_at,
        );

        assert_eq!(movers.len(), expected_count, "{sample_path}");
        for mover in movers {
            let row = rows
                .iter()
                .find(|row| is_row_of(row, mover.entry.symbol()))
                .unwrap();
            let listed_change_pct = read_number(
                row.get("fluctuationsRatio")
                    .unwrap_or(&row["fluctuationsRatioRaw"]),
            );
            assert!(
                (calculate_change_pct(mover.price.previous_close.unwrap(), mover.price.price)
                    - listed_change_pct)
                    .abs()
                    < 0.01
            );
            assert!(
                !["Right", "Units"]
                    .iter()
                    .any(|word| mover.entry.asset.name.contains(word)),
                "{:?}",
                mover.entry
            );
        }
    }
}

fn is_row_of(row: &Value, symbol: &Symbol) -> bool {
    let code = row
        .get("itemCode")
        .unwrap_or(&row["symbolCode"])
        .as_str()
        .unwrap();
    code.replace(" PR", "-P") == symbol.as_str()
}

#[tokio::test]
async fn naver_route_errors_are_failures() {
    for (status, sample_path) in [
        (404, "naver/error_unknown_route.json"),
        (400, "naver/list_error_unknown_exchange.json"),
    ] {
        let replay = replay_samples(&[("", status, sample_path)]).await;

        let result = replay
            .provider
            .fetch_directory_page(Market::Nyse, 1, replay.context)
            .await;

        assert_eq!(result.unwrap_err(), ProviderError::Status(status));
    }
}

#[tokio::test]
async fn upbit_directory_has_the_won_markets_with_their_traded_value() {
    let markets_path = "upbit/market_all_details.json";
    let replay = replay_samples(&[
        ("market/all", 200, markets_path),
        ("ticker/all", 200, "upbit/ticker_batch.json"),
    ])
    .await;

    let entries = replay
        .provider
        .fetch_directory_page(Market::Crypto, 1, replay.context)
        .await
        .unwrap()
        .entries;

    let won_market_count = read_rows(markets_path, "")
        .iter()
        .filter(|row| row["market"].as_str().unwrap().starts_with("KRW-"))
        .count();
    let ether = entries
        .iter()
        .find(|entry| entry.symbol().as_str() == "ETH-KRW")
        .unwrap();
    assert_eq!(entries.len(), won_market_count);
    assert!(ether.size_usd > 0.0 && ether.asset.has_english_name());
}
