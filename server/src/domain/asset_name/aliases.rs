//! Names in common use that differ from the listed name. Search matches them, and a headline that
//! contains one is about the asset, so an alias must not be an ordinary word.

/// Pairs of canonical symbol and aliases, sorted by symbol.
const ALIASES: &[(&str, &[&str])] = &[
    ("000270", &["기아차", "기아자동차"]),
    ("000660", &["하이닉스", "하닉", "Hynix"]),
    ("005380", &["현대자동차", "현차", "Hyundai"]),
    ("005490", &["포스코", "POSCO"]),
    ("005930", &["삼전", "Samsung"]),
    ("005935", &["삼전우"]),
    ("010950", &["에쓰오일"]),
    ("015760", &["한전", "KEPCO"]),
    ("017670", &["SKT"]),
    ("018260", &["삼성SDS"]),
    ("034020", &["두산중공업"]),
    ("035420", &["네이버"]),
    ("036570", &["엔씨소프트", "NCSoft"]),
    ("047810", &["한국항공우주산업"]),
    ("055550", &["신한금융", "신한은행"]),
    ("105560", &["국민은행"]),
    ("207940", &["삼바", "삼성바이오"]),
    ("323410", &["카뱅"]),
    ("373220", &["LG엔솔", "엔솔"]),
    ("ADA-KRW", &["Cardano", "카르다노"]),
    ("ADA-USD", &["Cardano", "카르다노"]),
    ("AMD", &["AMD"]),
    ("AMZN", &["Amazon", "아마존"]),
    ("BAC", &["BofA"]),
    ("BRK-A", &["Berkshire", "버크셔"]),
    ("BRK-B", &["Berkshire", "버크셔"]),
    ("COIN", &["Coinbase", "코인베이스"]),
    ("COST", &["Costco", "코스트코"]),
    ("CPNG", &["쿠팡"]),
    ("CSCO", &["Cisco", "시스코"]),
    ("DELL", &["Dell"]),
    ("DIS", &["Disney", "디즈니"]),
    ("ETH-KRW", &["Ether"]),
    ("ETH-USD", &["Ether"]),
    ("F", &["Ford", "포드"]),
    ("GOOG", &["Google", "구글"]),
    ("GOOGL", &["Google", "구글"]),
    ("HOOD", &["Robinhood", "로빈후드"]),
    ("IBM", &["IBM"]),
    ("JNJ", &["J&J"]),
    ("JPM", &["JPMorgan", "JP모건"]),
    ("KO", &["Coke"]),
    ("LLY", &["Lilly"]),
    ("META", &["Meta", "Facebook", "메타", "페이스북"]),
    ("MSFT", &["마소"]),
    ("MSTR", &["MicroStrategy", "마이크로스트래티지"]),
    ("MU", &["Micron", "마이크론"]),
    ("PG", &["P&G"]),
    ("PLTR", &["Palantir", "팔란티어"]),
    ("PTON", &["Peloton"]),
    ("RIVN", &["Rivian", "리비안"]),
    ("SMCI", &["Supermicro", "슈마컴"]),
    ("SPCX", &["SpaceX", "스페이스X"]),
    ("TM", &["Toyota", "도요타"]),
    ("TSM", &["TSMC"]),
    ("UBER", &["Uber", "우버"]),
    ("VZ", &["Verizon"]),
    ("XOM", &["Exxon"]),
    ("XRP-KRW", &["Ripple", "리플"]),
    ("XRP-USD", &["Ripple", "리플"]),
];

/// Returns the English and Korean aliases of the canonical `symbol`. Most assets have none.
pub fn get_aliases(symbol: &str) -> &'static [&'static str] {
    ALIASES
        .binary_search_by_key(&symbol, |(aliased_symbol, _)| aliased_symbol)
        .map_or(&[], |index| ALIASES[index].1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn table_is_sorted_by_symbol() {
        assert!(ALIASES.is_sorted_by(|left, right| left.0 < right.0));
    }

    #[test]
    fn aliases_cover_both_languages() {
        assert_eq!(get_aliases("GOOGL"), ["Google", "구글"]);
    }

    #[test]
    fn other_symbol_has_no_aliases() {
        assert!(get_aliases("ZZZZ").is_empty());
    }
}
