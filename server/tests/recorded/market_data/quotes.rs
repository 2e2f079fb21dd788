use stock_advisor_server::domain::quote::{MarketPhase, ProviderQuote};
use stock_advisor_server::domain::statistics::calculate_change_pct;

use super::replay::{replay_sample, replay_samples};
use super::{build_entry, read_number, read_rows};

fn calculate_quote_change_pct(quote: &ProviderQuote) -> f64 {
    calculate_change_pct(quote.previous_close.unwrap(), quote.price)
}

#[tokio::test]
async fn naver_quotes_have_their_price_change_and_phase() {
    use MarketPhase::{AfterMarket, Closed, PreOpen};
    for (sample_path, expected_phases) in [
        ("naver/polling_domestic_stock_closed.json", &[Closed][..]),
        (
            "naver/polling_domestic_stock_after_market_batch.json",
            &[AfterMarket, AfterMarket, Closed],
        ),
        ("naver/polling_world_stock_closed.json", &[Closed]),
        (
            "naver/polling_world_stock_pre_market_batch.json",
            &[Closed; 3],
        ),
        ("naver/polling_world_stock_preopen.json", &[PreOpen]),
    ] {
        let rows = read_rows(sample_path, "/datas");
        let entries: Vec<_> = rows
            .iter()
            .map(|row| {
                build_entry(
                    row["symbolCode"].as_str().unwrap(),
                    row["reutersCode"].as_str(),
                )
            })
            .collect();
        let replay = replay_sample(sample_path).await;

        let quotes = replay
            .provider
            .fetch_quotes(&entries, replay.context)
            .await
            .unwrap();

        assert_eq!(
            quotes.iter().map(|quote| quote.phase).collect::<Vec<_>>(),
            expected_phases,
            "{sample_path}"
        );
        for (quote, row) in quotes.iter().zip(&rows) {
            assert_eq!(
                (quote.price, quote.is_halted),
                (read_number(&row["closePrice"]), false)
            );
            assert!(
                (calculate_quote_change_pct(quote) - read_number(&row["fluctuationsRatio"])).abs()
                    < 0.01
            );
        }
    }
}

#[tokio::test]
async fn naver_unknown_code_is_an_absent_quote() {
    let replay = replay_samples(&[("", 409, "naver/basic_error_unknown_stock.json")]).await;

    assert_eq!(
        replay
            .provider
            .fetch_quotes(&[build_entry("JPM", Some("JPM.N"))], replay.context)
            .await,
        Ok(Vec::new())
    );
}

#[tokio::test]
async fn upbit_tickers_give_the_signed_change_after_an_unknown_market_failed_the_batch() {
    for sample_path in [
        "upbit/ticker_batch.json",
        "upbit/ticker_with_unchanged_price.json",
    ] {
        let replay = replay_samples(&[
            ("ticker$", 404, "upbit/ticker_error_unknown_market.json"),
            ("ticker/all", 200, sample_path),
        ])
        .await;

        let quotes = replay
            .provider
            .fetch_quotes(&[build_entry("BTC-KRW", None)], replay.context)
            .await
            .unwrap();

        let rows = read_rows(sample_path, "");
        assert_eq!(quotes.len(), rows.len());
        for (quote, row) in quotes.iter().zip(rows) {
            assert!(
                (calculate_quote_change_pct(quote)
                    - 100.0 * read_number(&row["signed_change_rate"]))
                .abs()
                    < 1e-6
            );
        }
    }
}
