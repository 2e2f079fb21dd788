//! Naver's autocomplete route.

use super::read_rows;
use super::replay::replay_sample;

#[tokio::test]
async fn autocomplete_keeps_the_korean_listings() {
    let sample_path = "naver/autocomplete_front_api_samsung.json";
    let replay = replay_sample(sample_path).await;

    let entries = replay
        .provider
        .search_assets("삼성전", replay.context)
        .await;

    let symbols: Vec<_> = (entries.unwrap().iter())
        .map(|entry| entry.symbol().to_string())
        .collect();
    let items = read_rows(sample_path, "/result/items");
    let korean_items = items.iter().filter(|item| item["nationCode"] == "KOR");
    let expected: Vec<_> = korean_items.map(|item| item["code"].clone()).collect();
    assert_eq!(symbols, expected);
}
