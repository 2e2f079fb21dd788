//! Yahoo's spellings of assets, series and exchanges.

use crate::domain::asset::{Asset, DirectoryEntry, Market};
use crate::domain::macro_data::{BenchmarkId, MacroSeriesId, SeriesId};
use crate::domain::symbol::Symbol;

/// Symbol, English name and Korean name. For other coins, Yahoo's ticker can differ from Upbit's.
const DOLLAR_PAIRS: [(&str, &str, &str); 6] = [
    ("BTC-USD", "Bitcoin", "비트코인"),
    ("ETH-USD", "Ethereum", "이더리움"),
    ("XRP-USD", "XRP", "엑스알피(리플)"),
    ("SOL-USD", "Solana", "솔라나"),
    ("DOGE-USD", "Dogecoin", "도지코인"),
    ("ADA-USD", "Cardano", "에이다"),
];

/// Canonical and Yahoo suffixes of rights, units and warrants.
const SECURITY_SUFFIXES: [(&str, &str); 3] = [("-RT", "-RI"), ("-U", "-UN"), ("-WS", "-WT")];

pub fn is_dollar_pair(symbol: &Symbol) -> bool {
    DOLLAR_PAIRS
        .iter()
        .any(|(pair, ..)| *pair == symbol.as_str())
}

pub fn list_dollar_pairs() -> Vec<DirectoryEntry> {
    let build_entry = |(pair, name, name_ko): (&str, &str, &str)| {
        let symbol = Symbol::parse(pair).expect("dollar pairs are canonical symbols");
        DirectoryEntry {
            asset: Asset::new(symbol, name.into(), Some(name_ko.into()), Market::Crypto),
            provider_code: None,
            size_usd: 0.0,
        }
    };
    DOLLAR_PAIRS.map(build_entry).into()
}

pub fn format_symbol(asset: &Asset) -> String {
    let symbol = asset.symbol.as_str();
    match asset.market {
        Market::Kospi => format!("{symbol}.KS"),
        Market::Kosdaq => format!("{symbol}.KQ"),
        _ => replace_suffix(symbol, SECURITY_SUFFIXES),
    }
}

pub fn parse_symbol(yahoo_symbol: &str) -> Option<Symbol> {
    let suffixes = SECURITY_SUFFIXES.map(|(canonical, yahoo)| (yahoo, canonical));
    Symbol::parse(&replace_suffix(yahoo_symbol, suffixes)).ok()
}

fn replace_suffix(symbol: &str, replacements: [(&str, &str); 3]) -> String {
    replacements
        .iter()
        .find_map(|(old, new)| Some(format!("{}{new}", symbol.strip_suffix(old)?)))
        .unwrap_or_else(|| symbol.to_owned())
}

pub fn get_series_symbol(series_id: SeriesId) -> &'static str {
    match series_id {
        SeriesId::Benchmark(BenchmarkId::Kospi) => "^KS11",
        SeriesId::Benchmark(BenchmarkId::Kosdaq) => "^KQ11",
        SeriesId::Benchmark(BenchmarkId::Sp500) => "^GSPC",
        SeriesId::Benchmark(BenchmarkId::Bitcoin) => "BTC-USD",
        SeriesId::Macro(MacroSeriesId::Vix) => "^VIX",
        SeriesId::Macro(MacroSeriesId::Us10y) => "^TNX",
        SeriesId::Macro(MacroSeriesId::Dxy) => "DX-Y.NYB",
        SeriesId::UsdKrw => "KRW=X",
    }
}

/// NYSE Arca (`PCX`) and Cboe (`BTS`), which list most ETFs, count as AMEX.
pub fn parse_market(exchange_code: &str) -> Option<Market> {
    match exchange_code {
        "KSC" => Some(Market::Kospi),
        "KOE" => Some(Market::Kosdaq),
        "NMS" | "NGM" | "NCM" => Some(Market::Nasdaq),
        "NYQ" => Some(Market::Nyse),
        "ASE" | "PCX" | "BTS" => Some(Market::Amex),
        _ => None,
    }
}
