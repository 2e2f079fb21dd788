use std::sync::LazyLock;

use proptest::prelude::*;

use super::*;
use crate::domain::asset::Market;
use crate::domain::symbol::Symbol;
use crate::test_support::build_proptest_config;

static INDEX: LazyLock<SearchIndex> = LazyLock::new(|| {
    use Market::*;
    SearchIndex::new(&[
        build_entry("AAPL", "Apple", "애플", Nasdaq, 4e12),
        build_entry("APLE", "Apple Hospitality REIT", "", Nyse, 3e9),
        build_entry("NVDA", "NVIDIA Corporation", "엔비디아", Nasdaq, 3e12),
        build_entry("GOOGL", "Alphabet Inc. Class A", "알파벳", Nasdaq, 2e12),
        build_entry("BRK-B", "Berkshire Hathaway Inc", "", Nyse, 1e12),
        build_entry("JNJ", "Johnson & Johnson", "", Nyse, 6e11),
        build_entry("T", "AT&T Inc.", "", Nyse, 2e11),
        build_entry("BTDR", "Bitdeer Technologies", "", Nasdaq, 3e9),
        build_entry("005930", "삼성전자", "삼성전자", Kospi, 7e11),
        build_entry("009150", "삼성전기", "삼성전기", Kospi, 4e10),
        build_entry("000660", "SK하이닉스", "SK하이닉스", Kospi, 5e11),
        build_entry("035720", "카카오", "카카오", Kospi, 1e10),
        build_entry("0126Z0", "에피스", "에피스", Kospi, 1e9),
        build_entry("BTC-KRW", "Bitcoin", "비트코인", Crypto, 2e8),
        build_entry("BTC-USD", "Bitcoin", "비트코인", Crypto, 0.0),
        build_entry("T-KRW", "Threshold", "쓰레스홀드", Crypto, 1e6),
    ])
});

fn build_entry(
    symbol: &str,
    name: &str,
    name_ko: &str,
    market: Market,
    size_usd: f64,
) -> Arc<DirectoryEntry> {
    let name_ko = (!name_ko.is_empty()).then(|| name_ko.to_owned());
    Arc::new(DirectoryEntry {
        asset: Asset::new(Symbol::parse(symbol).unwrap(), name.into(), name_ko, market),
        provider_code: None,
        size_usd,
    })
}

fn search_index(index: &SearchIndex, text: &str, language: Language) -> Vec<String> {
    let matches = index.find_matches(&SearchQuery::parse(text).unwrap(), language);
    let symbols = matches.iter().map(|found| found.asset.symbol.to_string());
    symbols.collect()
}

fn search_symbols(text: &str) -> Vec<String> {
    search_index(&INDEX, text, Language::En)
}

fn suggest_symbols(text: &str) -> Vec<String> {
    let response = INDEX.build_response(&[], &SearchQuery::parse(text).unwrap(), Language::En);
    let suggestions = response.suggestions.iter();
    suggestions.map(|asset| asset.symbol.to_string()).collect()
}

fn assert_first_match(texts: &[&str], expected: &str) {
    for text in texts {
        let symbols = search_symbols(text);
        assert_eq!(
            symbols.first().map(String::as_str),
            Some(expected),
            "{text}"
        );
    }
}

#[test]
fn kind_of_match_outranks_size() {
    let index = SearchIndex::new(&[
        build_entry("EE", "Sugarcane", "", Market::Nyse, 5.0),
        build_entry("DD", "Blue Arcade", "", Market::Nyse, 4.0),
        build_entry("CC", "Arctic", "", Market::Nyse, 3.0),
        build_entry("BB", "Arc Inc.", "", Market::Nyse, 2.0),
        build_entry("ARC", "Zinc", "", Market::Nyse, 1.0),
    ]);

    let symbols = search_index(&index, "arc", Language::En);

    assert_eq!(symbols, ["ARC", "BB", "CC", "DD", "EE"]);
}

#[test]
fn size_breaks_a_tie() {
    assert_eq!(search_symbols("삼성"), ["005930", "009150"]);
}

#[test]
fn page_holds_the_ten_largest_matches() {
    let entries: Vec<_> = (0..30)
        .map(|size| build_entry(&format!("A{size}"), "Acme", "", Market::Nyse, size.into()))
        .collect();

    let symbols = search_index(&SearchIndex::new(&entries), "ac", Language::En);

    let expected: Vec<_> = (20..30).rev().map(|size| format!("A{size}")).collect();
    assert_eq!(symbols, expected);
}

#[test]
fn ticker_matches_in_any_case_and_width() {
    assert_first_match(&["aapl", "AAPL", "ＡＡＰＬ", "$aapl"], "AAPL");
}

#[test]
fn share_class_matches_with_any_separator() {
    assert_first_match(&["BRK.B", "brk-b", "brk/b", "brk b", "brkb"], "BRK-B");
}

#[test]
fn krx_code_matches_with_a_yahoo_suffix() {
    assert_first_match(&["005930", "005930.KS", "005930.kq"], "005930");
}

#[test]
fn krx_code_keeps_zeros_and_letters() {
    assert_first_match(&["0126z0"], "0126Z0");
}

#[test]
fn name_matches_with_its_legal_suffix() {
    assert_first_match(
        &["apple", "apple inc", "Apple, Inc.", "the apple company"],
        "AAPL",
    );
}

#[test]
fn ampersand_matches_the_word_and() {
    assert_first_match(&["johnson & johnson", "johnson and johnson"], "JNJ");
}

#[test]
fn korean_name_matches_at_every_keystroke() {
    let texts = ["ㅅ", "사", "삼", "삼ㅅ", "삼서", "삼성", "삼성 전자"];

    assert_first_match(&texts, "005930");
}

#[test]
fn final_consonant_matches_the_next_syllable() {
    assert_first_match(&["캌"], "035720");
}

#[test]
fn korean_name_matches_by_initial_consonants() {
    assert_eq!(search_symbols("ㅅㅅㅈㅈ"), ["005930"]);
}

#[test]
fn korean_substring_starts_at_a_syllable() {
    assert_eq!(search_symbols("전자"), ["005930"]);
    assert!(search_symbols("ㅇ전자").is_empty());
}

#[test]
fn latin_group_name_matches_in_hangul() {
    assert_first_match(&["에스케이", "에스케이하이닉스"], "000660");
}

#[test]
fn alias_matches() {
    assert_first_match(&["google", "구글"], "GOOGL");
}

#[test]
fn korean_company_matches_by_its_english_name() {
    assert_eq!(search_symbols("samsung"), ["005930", "009150"]);
}

#[test]
fn coin_and_stock_with_one_ticker_are_separate_matches() {
    assert_eq!(search_symbols("t")[..2], ["T", "T-KRW"]);
}

#[test]
fn english_lists_the_dollar_pair_first() {
    assert_eq!(search_symbols("bitcoin"), ["BTC-USD", "BTC-KRW"]);
}

#[test]
fn korean_lists_the_won_pair_first() {
    let symbols = search_index(&INDEX, "btc", Language::Ko);

    assert_eq!(symbols, ["BTC-KRW", "BTC-USD"]);
}

#[test]
fn named_pair_matches_in_either_language() {
    assert_eq!(search_symbols("btc/krw"), ["BTC-KRW"]);
}

#[test]
fn large_coin_outranks_a_small_company() {
    assert_eq!(search_symbols("bit"), ["BTC-USD", "BTC-KRW", "BTDR"]);
}

#[test]
fn punctuation_alone_matches_nothing() {
    assert!(search_symbols("%_*").is_empty());
}

#[test]
fn misspelled_name_is_suggested() {
    assert_eq!(suggest_symbols("nvidea"), ["NVDA"]);
}

#[test]
fn misspelled_korean_name_is_suggested() {
    assert_eq!(suggest_symbols("앤비디아"), ["NVDA"]);
}

#[test]
fn first_word_is_suggested_when_later_words_match_nothing() {
    assert_eq!(suggest_symbols("삼성전자 오늘 주가"), ["005930"]);
}

#[test]
fn similar_krx_code_is_not_suggested() {
    assert!(suggest_symbols("005931").is_empty());
}

#[test]
fn query_limit_counts_characters() {
    assert!(SearchQuery::parse(&"가".repeat(100)).is_ok());
    assert_eq!(
        SearchQuery::parse(&"가".repeat(101)).err(),
        Some(InvalidSearchQuery::TooLong(101))
    );
}

proptest! {
    #![proptest_config(build_proptest_config())]

    #[test]
    fn any_query_returns_distinct_assets(text in "[a-zㄱ-ㅎ]{1,2}|[^\\s]\\PC{0,20}") {
        for mut symbols in [search_symbols(&text), suggest_symbols(&text)] {
            let symbol_count = symbols.len();
            symbols.sort();
            symbols.dedup();
            prop_assert_eq!(symbols.len(), symbol_count);
        }
    }

    #[test]
    fn any_part_of_a_name_matches(
        prefix in "[a-z가-힣]{0,4}",
        part in "[a-z가-힣]{1,4}",
        suffix in "[a-z가-힣]{0,4}",
    ) {
        let name = format!("{prefix}{part}{suffix}");
        let index = SearchIndex::new(&[build_entry("A1", &name, "", Market::Nyse, 1.0)]);

        prop_assert_eq!(search_index(&index, &part, Language::En), ["A1"]);
    }
}
