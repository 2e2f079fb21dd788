use chrono::TimeDelta;
use proptest::prelude::*;

use super::relevance::NameMatcher;
use super::*;
use crate::domain::asset::{Asset, Market};
use crate::domain::calendar::{Exchange, TradingCalendar};
use crate::domain::language::Language;
use crate::domain::symbol::Symbol;
use crate::test_support::{build_proptest_config, parse_date, parse_time};

const NOW: &str = "2027-01-08T20:00:00Z";

fn build_asset(symbol: &str, name: &str, name_ko: &str, market: Market) -> Asset {
    Asset::new(
        Symbol::parse(symbol).unwrap(),
        name.into(),
        Some(name_ko.into()),
        market,
    )
}

fn build_nvidia() -> Asset {
    build_asset("NVDA", "NVIDIA Corporation", "엔비디아", Market::Nasdaq)
}

fn build_item(content: FeedContent, age_minutes: i64) -> FeedItem {
    FeedItem {
        content,
        outlet: "Sample Wire".into(),
        published_at: parse_time(NOW) - TimeDelta::minutes(age_minutes),
        url: format!("https://example.com/{age_minutes}"),
    }
}

fn build_article(headline: &str, age_minutes: i64) -> FeedItem {
    build_item(
        FeedContent::Article {
            headline: headline.into(),
            lead: String::new(),
        },
        age_minutes,
    )
}

fn build_articles(article_count: i64) -> Vec<FeedItem> {
    (0..article_count)
        .map(|index| build_article(&format!("Nvidia story {index}"), index))
        .collect()
}

fn build_filings(report_name: &str, ages_minutes: std::ops::Range<i64>) -> Vec<FeedItem> {
    let content = FeedContent::Filing(Filing::Dart {
        report_name: report_name.into(),
    });
    ages_minutes
        .map(|age_minutes| build_item(content.clone(), age_minutes))
        .collect()
}

fn select_nvidia_sources(items: &[FeedItem]) -> Vec<Source> {
    let now = parse_time(NOW);
    SourceSelector::new(&build_nvidia(), now - TimeDelta::days(2), now)
        .select_sources(items, Language::En)
}

fn select_titles(items: &[FeedItem]) -> Vec<String> {
    select_nvidia_sources(items)
        .into_iter()
        .map(|source| source.title)
        .collect()
}

fn count_disclosures(items: &[FeedItem]) -> usize {
    select_nvidia_sources(items)
        .iter()
        .filter(|source| source.kind == SourceKind::Disclosure)
        .count()
}

#[test]
fn the_window_of_a_monday_starts_at_the_close_of_friday() {
    let window_start = calculate_window_start(
        &TradingCalendar::default(),
        Exchange::Us,
        parse_date("2027-01-11"),
    );

    assert_eq!(window_start, parse_time("2027-01-08T16:00:00-05:00"));
}

#[test]
fn the_window_of_a_friday_starts_48_hours_before_its_open() {
    let window_start = calculate_window_start(
        &TradingCalendar::default(),
        Exchange::Krx,
        parse_date("2027-01-08"),
    );

    assert_eq!(window_start, parse_time("2027-01-06T09:00:00+09:00"));
}

#[test]
fn matches_the_short_name_in_either_language_and_any_case() {
    for text in [
        "nvidia's quarter",
        "Chips lift NVIDIA.",
        "美엔비디아, 급등",
        "엔비디아가 올랐다",
        "Nvidia는",
    ] {
        assert!(NameMatcher::new(&build_nvidia()).is_match(text), "{text}");
    }
}

#[test]
fn does_not_match_a_bare_ticker() {
    assert!(!NameMatcher::new(&build_nvidia()).is_match("NVDA options are busy"));
}

#[test]
fn does_not_match_part_of_a_latin_word() {
    let intel = build_asset("INTC", "Intel Corporation", "인텔", Market::Nasdaq);

    assert!(!NameMatcher::new(&intel).is_match("Artificial intelligence spending grows"));
}

#[test]
fn does_not_match_a_longer_korean_name() {
    let kakao = build_asset("035720", "Kakao", "카카오", Market::Kospi);

    assert!(!NameMatcher::new(&kakao).is_match("카카오뱅크 실적 발표"));
}

#[test]
fn matches_an_alias() {
    let samsung = build_asset("005930", "Samsung Electronics", "삼성전자", Market::Kospi);

    assert!(NameMatcher::new(&samsung).is_match("외국인, 삼전 순매수"));
}

#[test]
fn a_preferred_share_has_the_name_of_its_issuer() {
    let preferred_share = build_asset("005387", "현대차2우B", "현대차2우B", Market::Kospi);

    assert_eq!(get_issuer_name(&preferred_share, Language::Ko), "현대차");
}

#[test]
fn keeps_an_article_that_names_the_company_only_in_its_lead() {
    let content = FeedContent::Article {
        headline: "Chips rally".into(),
        lead: "Nvidia led.".into(),
    };

    assert_eq!(select_titles(&[build_item(content, 1)]), ["Chips rally"]);
}

#[test]
fn drops_an_article_about_another_company() {
    assert!(select_titles(&[build_article("Oil majors rally", 1)]).is_empty());
}

#[test]
fn drops_a_four_year_old_article_before_taking_the_top_8() {
    let old_article = build_article("Nvidia archive", 4 * 365 * 24 * 60);

    let titles = select_titles(&[vec![old_article], build_articles(8)].concat());

    assert_eq!(titles, select_titles(&build_articles(8)));
}

#[test]
fn drops_an_article_dated_in_the_future() {
    assert!(select_titles(&[build_article("Nvidia rises", -60)]).is_empty());
}

#[test]
fn drops_a_link_that_is_not_http() {
    for url in [
        "javascript:alert(1)",
        "file:///etc/hosts",
        "intent://open",
        "/relative",
    ] {
        let article = FeedItem {
            url: url.into(),
            ..build_article("Nvidia rises", 1)
        };

        assert!(select_titles(&[article]).is_empty(), "{url}");
    }
}

#[test]
fn keeps_the_newest_of_headlines_that_differ_in_case_and_punctuation() {
    let articles = [
        build_article("NVIDIA rises again", 9),
        build_article("Nvidia rises, again!", 1),
    ];

    assert_eq!(select_titles(&articles), ["Nvidia rises, again!"]);
}

#[test]
fn puts_a_headline_on_one_line() {
    assert_eq!(
        select_titles(&[build_article(" Nvidia\n\trises\0", 1)]),
        ["Nvidia rises"]
    );
}

#[test]
fn drops_an_overlong_headline() {
    assert!(select_titles(&[build_article(&"Nvidia ".repeat(100), 1)]).is_empty());
}

#[test]
fn reserves_3_rows_for_disclosures_older_than_all_news() {
    assert_eq!(
        count_disclosures(&[build_articles(20), build_filings("분기보고서", 100..110)].concat()),
        3
    );
}

#[test]
fn gives_disclosures_the_rows_that_news_leaves() {
    assert_eq!(
        count_disclosures(&[build_articles(2), build_filings("분기보고서", 100..110)].concat()),
        6
    );
}

#[test]
fn shows_insider_holdings_reports_once() {
    assert_eq!(
        count_disclosures(&build_filings(
            "임원ㆍ주요주주특정증권등소유상황보고서",
            0..5
        )),
        1
    );
}

#[test]
fn ranks_insider_holdings_reports_behind_older_filings() {
    let insider_reports = build_filings("임원ㆍ주요주주특정증권등소유상황보고서", 50..51);

    let titles = select_titles(
        &[
            build_articles(20),
            insider_reports,
            build_filings("분기보고서", 100..103),
        ]
        .concat(),
    );

    assert_eq!(titles[5..], ["NVIDIA: quarterly report"; 3]);
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn returns_at_most_8_sources_newest_first(
        articles in prop::collection::vec((r"\PC{0,8}(Nvidia|엔비디아)?\PC{0,8}", -100..4000_i64), 0..30),
    ) {
        let items: Vec<_> = articles.iter().map(|(headline, age_minutes)| build_article(headline, *age_minutes)).collect();

        let sources = select_nvidia_sources(&items);

        prop_assert!(sources.len() <= 8 && sources.is_sorted_by(|a, b| a.published_at >= b.published_at));
    }
}
