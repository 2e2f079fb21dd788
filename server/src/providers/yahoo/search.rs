//! The search route's format.

use serde::Deserialize;

use super::symbols::{parse_market, parse_symbol};
use crate::domain::asset::{Asset, DirectoryEntry};
use crate::domain::asset_name::clean_display_name;
use crate::providers::error::ProviderResult;

#[derive(Deserialize)]
struct SearchBody {
    quotes: Vec<SearchItem>,
}

/// Items that are not securities have none of these fields.
#[derive(Deserialize)]
struct SearchItem {
    symbol: Option<String>,
    longname: Option<String>,
    shortname: Option<String>,
    exchange: Option<String>,
    #[serde(rename = "quoteType")]
    quote_type: Option<String>,
}

/// Returns the stocks and ETFs on the supported exchanges.
pub fn parse_search(body: &[u8]) -> ProviderResult<Vec<DirectoryEntry>> {
    let items = serde_json::from_slice::<SearchBody>(body)?.quotes;
    Ok(items.into_iter().filter_map(build_entry).collect())
}

fn build_entry(item: SearchItem) -> Option<DirectoryEntry> {
    if !matches!(item.quote_type?.as_str(), "EQUITY" | "ETF") {
        return None;
    }
    let market = parse_market(&item.exchange?)?;
    let symbol = parse_symbol(&item.symbol?)?;
    let name = clean_display_name(&item.longname.or(item.shortname)?);
    Some(DirectoryEntry {
        asset: Asset::new(symbol, name, None, market),
        provider_code: None,
        size_usd: 0.0,
    })
}
