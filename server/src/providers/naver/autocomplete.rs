//! Naver's autocomplete, which also knows the US ETFs that its lists omit.

use serde::Deserialize;

use super::NaverProvider;
use super::symbols::parse_symbol;
use crate::domain::asset::{Asset, DirectoryEntry, Market};
use crate::domain::asset_name::{clean_display_name, get_english_name};
use crate::domain::calendar::Exchange;
use crate::providers::error::ProviderResult;
use crate::providers::upstream::FetchContext;

#[derive(Deserialize)]
struct AutocompleteBody {
    result: AutocompleteResult,
}

#[derive(Deserialize)]
struct AutocompleteResult {
    items: Vec<AutocompleteItem>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AutocompleteItem {
    code: String,
    /// Korean, or English when the asset has no Korean name.
    name: String,
    reuters_code: Option<String>,
    type_code: Option<String>,
}

impl NaverProvider {
    pub(super) async fn fetch_autocomplete(
        &self,
        query: &str,
        context: FetchContext,
    ) -> ProviderResult<Vec<DirectoryEntry>> {
        let client = self.get_mobile_client()?;
        let request = client
            .get("/front-api/search/autoComplete")
            .query(&[("query", query), ("target", "stock")]);
        client.fetch(request, context, parse_autocomplete).await
    }
}

/// Returns the items on the supported exchanges.
fn parse_autocomplete(body: &[u8]) -> ProviderResult<Vec<DirectoryEntry>> {
    let body: AutocompleteBody = serde_json::from_slice(body)?;
    let items = body.result.items.into_iter();
    Ok(items.filter_map(build_entry).collect())
}

fn build_entry(item: AutocompleteItem) -> Option<DirectoryEntry> {
    let type_code = item.type_code?;
    let market = Market::STOCK_MARKETS
        .into_iter()
        .find(|market| market.to_string() == type_code)?;
    let symbol = parse_symbol(&item.code)?;
    let is_korean = market.exchange() == Exchange::Krx;

    let local_name = clean_display_name(&item.name);
    let name = get_english_name(symbol.as_str()).map_or(local_name.clone(), String::from);
    let name_ko = (is_korean || !local_name.is_ascii()).then_some(local_name);
    Some(DirectoryEntry {
        asset: Asset::new(symbol, name, name_ko, market),
        provider_code: item.reuters_code.filter(|_| !is_korean),
        size_usd: 0.0,
    })
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use serde_json::json;

    use super::*;
    use crate::test_support::build_proptest_config;

    fn parse_item(code: &str, name: &str, type_code: &str) -> Option<DirectoryEntry> {
        let reuters_code = format!("{code}.K");
        let item =
            json!({"code": code, "name": name, "reutersCode": reuters_code, "typeCode": type_code});
        let body = json!({"result": {"items": [item]}}).to_string();
        parse_autocomplete(body.as_bytes()).unwrap().pop()
    }

    #[test]
    fn us_asset_keeps_the_code_that_prices_it() {
        let entry = parse_item("EXMP", "Example ETF", "AMEX").unwrap();

        assert_eq!(entry.provider_code.as_deref(), Some("EXMP.K"));
    }

    #[test]
    fn english_name_is_not_a_korean_name() {
        let entry = parse_item("EXMP", "Example ETF", "AMEX").unwrap();

        assert_eq!(entry.asset.name_ko, None);
    }

    #[test]
    fn foreign_listing_with_a_six_digit_code_is_dropped() {
        assert_eq!(parse_item("600000", "예시", "SHANGHAI"), None);
    }

    proptest! {
        #![proptest_config(build_proptest_config())]

        #[test]
        fn item_is_dropped_or_has_the_symbol_of_its_code(
            code in "\\PC{0,8}|[A-Z]{1,5}",
            name in "\\PC{0,20}",
        ) {
            let entry = parse_item(&code, &name, "NYSE");

            prop_assert_eq!(entry.map(|entry| entry.asset.symbol), parse_symbol(&code));
        }
    }
}
