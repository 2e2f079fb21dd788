//! The feed, code map and model parsers on recorded replies.

use std::io::{Cursor, Write};

use stock_advisor_server::domain::asset::{Asset, Market};
use stock_advisor_server::domain::explanation::contains_order_instruction;
use stock_advisor_server::domain::language::Language;
use stock_advisor_server::domain::sources::{
    FeedContent, FeedItem, Filing, Source, SourceSelector,
};
use stock_advisor_server::domain::symbol::Symbol;
use stock_advisor_server::providers::error::{ProviderError, ProviderResult};
use stock_advisor_server::providers::language_model::chat_completions::Completion;
use stock_advisor_server::providers::sources::{dart, edgar, google_news, yahoo_rss};
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use crate::read_sample;

const GOOGLE_SAMPLES: [(&str, usize); 4] = [
    ("google-news/search-en-nvda.xml", 4),
    ("google-news/search-en-fed.xml", 3),
    ("google-news/search-en-ecb-60-items.xml", 60),
    ("google-news/search-ko-samsung-electronics.xml", 3),
];

fn select_sources(items: &[FeedItem], symbol: &str, name: &str, market: Market) -> Vec<Source> {
    let asset = Asset::new(Symbol::parse(symbol).unwrap(), name.into(), None, market);
    let newest_time = items.iter().map(|item| item.published_at).max().unwrap();
    SourceSelector::new(
        &asset,
        newest_time - chrono::TimeDelta::days(3),
        newest_time,
    )
    .select_sources(items, Language::En)
}

fn parse_completion(sample_name: &str) -> ProviderResult<String> {
    serde_json::from_slice::<Completion>(&read_sample(&format!("openai/{sample_name}")))
        .unwrap()
        .into_text()
}

#[test]
fn every_google_item_has_the_outlet_of_its_source_element() {
    for (sample_path, item_count) in GOOGLE_SAMPLES {
        let body = String::from_utf8(read_sample(sample_path)).unwrap();
        let source_elements = body
            .split("<source ")
            .skip(1)
            .map(|text| text.split(['>', '<']).nth(1).unwrap());
        let expected_outlets: Vec<_> = source_elements
            .map(|text| quick_xml::escape::unescape(text).unwrap())
            .collect();

        let items = google_news::parse_feed(body.as_bytes()).unwrap();

        assert_eq!(items.len(), item_count, "{sample_path}");
        assert_eq!(
            items
                .iter()
                .map(|item| item.outlet.as_str())
                .collect::<Vec<_>>(),
            expected_outlets
        );
    }
}

#[test]
fn no_google_headline_keeps_its_outlet_suffix() {
    for (sample_path, _) in GOOGLE_SAMPLES {
        for item in google_news::parse_feed(&read_sample(sample_path)).unwrap() {
            let suffix = format!(" - {}", item.outlet);

            assert!(
                matches!(&item.content, FeedContent::Article { headline, .. } if !headline.ends_with(&suffix)),
                "{item:?}"
            );
        }
    }
}

#[test]
fn the_google_headline_that_does_not_name_nvidia_is_dropped() {
    let items = google_news::parse_feed(&read_sample(GOOGLE_SAMPLES[0].0)).unwrap();

    assert_eq!(
        select_sources(&items, "NVDA", "NVIDIA Corporation", Market::Nasdaq).len(),
        3
    );
}

#[test]
fn every_korean_headline_matches_samsung_by_name_or_alias() {
    let items = google_news::parse_feed(&read_sample(GOOGLE_SAMPLES[3].0)).unwrap();

    assert_eq!(
        select_sources(&items, "005930", "삼성전자", Market::Kospi).len(),
        3
    );
}

#[test]
fn every_yahoo_item_matches_nvidia_by_headline_or_lead() {
    let items = yahoo_rss::parse_feed(&read_sample("yahoo-rss/headline-nvda.xml")).unwrap();

    assert_eq!(
        select_sources(&items, "NVDA", "NVIDIA Corporation", Market::Nasdaq).len(),
        3
    );
}

#[test]
fn a_recorded_headline_that_recommends_a_stock_is_an_order_instruction() {
    let items = google_news::parse_feed(&read_sample(GOOGLE_SAMPLES[0].0)).unwrap();

    assert!(
        matches!(&items[0].content, FeedContent::Article { headline, .. } if contains_order_instruction(headline))
    );
}

#[test]
fn every_edgar_entry_is_read() {
    let entry_counts = ["10-entries", "full-history", "no-8k"].map(|name| {
        edgar::parse_feed(&read_sample(&format!("sec-edgar/company-atom-{name}.xml")))
            .unwrap()
            .len()
    });

    assert_eq!(entry_counts, [10, 55, 1]);
}

#[test]
fn every_recorded_8k_has_item_numbers() {
    let items = edgar::parse_feed(&read_sample("sec-edgar/company-atom-full-history.xml")).unwrap();

    let itemized_filings = items.iter().filter(|item| {
        matches!(&item.content, FeedContent::Filing(Filing::Sec { form, items }) if form == "8-K" && !items.is_empty())
    });

    assert_eq!(itemized_filings.count(), 11);
}

#[test]
fn the_edgar_page_for_an_unknown_ticker_is_an_error() {
    assert!(edgar::parse_feed(&read_sample("sec-edgar/unknown-ticker.html")).is_err());
}

#[test]
fn the_sec_code_map_has_every_ticker() {
    let filer_ids =
        edgar::parse_code_map(&read_sample("sec-edgar/company-tickers-exchange.json")).unwrap();

    assert_eq!(
        (filer_ids.len(), filer_ids["AAPL"].as_str()),
        (10_015, "0000320193")
    );
}

#[test]
fn three_dart_insider_reports_become_a_report_and_a_correction() {
    let items = dart::parse_feed(&read_sample("dart/company-rss-samsung-electronics.xml")).unwrap();

    let sources = select_sources(&items, "005930", "Samsung", Market::Kospi);

    let titles: Vec<_> = sources.iter().map(|source| &source.title).collect();
    assert_eq!(
        titles,
        [
            "Samsung: insider holdings",
            "Samsung: insider holdings (corrected)"
        ]
    );
}

#[test]
fn the_dart_code_map_has_every_listed_company() {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive
        .start_file("CORPCODE.xml", SimpleFileOptions::default())
        .unwrap();
    archive
        .write_all(&read_sample("dart/corp-code-listed.xml"))
        .unwrap();

    let filer_ids = dart::parse_code_map(archive.finish().unwrap().get_ref()).unwrap();

    assert_eq!(
        (filer_ids.len(), filer_ids["005930"].as_str()),
        (4034, "00126380")
    );
}

#[test]
fn a_finished_completion_gives_its_text() {
    assert!(
        !parse_completion("chat-completion-stop.json")
            .unwrap()
            .is_empty()
    );
}

#[test]
fn a_truncated_completion_is_an_error() {
    let expected = ProviderError::InvalidBody("completion has finish_reason Length".into());

    assert_eq!(
        parse_completion("chat-completion-length.json"),
        Err(expected)
    );
}

#[test]
fn a_refusal_is_an_error() {
    let expected = ProviderError::InvalidBody("completion is a refusal".into());

    assert_eq!(
        parse_completion("chat-completion-refusal.json"),
        Err(expected)
    );
}
