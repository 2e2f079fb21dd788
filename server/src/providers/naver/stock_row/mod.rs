//! The row that Naver's quote, ranking and directory routes share.

use std::sync::LazyLock;

use chrono::{DateTime, FixedOffset};
use regex::Regex;
use serde::Deserialize;

use super::symbols::{parse_exchange_code, parse_symbol};
use crate::domain::asset::{Asset, DirectoryEntry, Market};
use crate::domain::asset_name::{clean_display_name, get_english_name};
use crate::domain::calendar::Exchange;
use crate::domain::pattern::compile_pattern;
use crate::domain::quote::{MarketPhase, ProviderQuote};
use crate::domain::statistics::calculate_change_pct;
use crate::domain::symbol::Symbol;

/// Beyond this gap in percentage points, rounding to cents has distorted the change.
const MAX_CHANGE_PCT_ROUNDING_ERROR: f64 = 0.05;

/// US rights, warrants, units and notes have `stockEndType: "stock"`, so their name or ticker must tell.
static NON_SHARE_NAME_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"\s(Rights?|Warrants?|Units?|Notes?|Debentures?|ETF|ETN)\b|워런트|신주인수권|채권",
    )
});
static NON_SHARE_TICKER_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern("^[A-Z]{4}[RUW]$|[ .](RT|WS|WT|UN?)$"));

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StockRow {
    item_code: Option<String>,
    reuters_code: Option<String>,
    symbol_code: Option<String>,
    stock_name: Option<String>,
    stock_name_eng: Option<String>,
    stock_end_type: Option<String>,
    stock_exchange_type: Option<ExchangeType>,
    close_price: Option<String>,
    close_price_raw: Option<String>,
    compare_to_previous_close_price: Option<String>,
    compare_to_previous_close_price_raw: Option<String>,
    fluctuations_ratio: Option<String>,
    fluctuations_ratio_raw: Option<String>,
    market_value_raw: Option<String>,
    accumulated_trading_value_raw: Option<String>,
    local_traded_at: Option<String>,
    market_status: Option<String>,
    market_session_type: Option<String>,
    trade_stop_type: Option<TradeStopType>,
}

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
struct ExchangeType {
    code: Option<String>,
    delay_time: Option<u16>,
}

#[derive(Debug, Deserialize)]
struct TradeStopType {
    name: String,
}

/// Parses `"220,500"`. Placeholders such as `"-"`, `"N/A"` and `"NaN"` give `None`.
pub fn parse_number(text: &str) -> Option<f64> {
    text.replace(',', "")
        .parse()
        .ok()
        .filter(|number: &f64| number.is_finite())
}

/// Which fields have a `Raw` twin differs by route.
fn parse_first_number(fields: &[&Option<String>]) -> Option<f64> {
    fields
        .iter()
        .find_map(|field| parse_number(field.as_deref()?))
}

impl StockRow {
    /// The code that Naver's paths use.
    pub fn code(&self) -> Option<&str> {
        self.item_code.as_deref().or(self.reuters_code.as_deref())
    }

    pub fn parse_traded_value(&self) -> f64 {
        parse_first_number(&[&self.accumulated_trading_value_raw]).unwrap_or(0.0)
    }

    /// Returns whether the row is a common or preferred share.
    pub fn is_share(&self) -> bool {
        let has_non_share_name = [&self.stock_name, &self.stock_name_eng]
            .into_iter()
            .flatten()
            .any(|name| NON_SHARE_NAME_PATTERN.is_match(name));
        let has_non_share_ticker = self
            .symbol_code
            .as_ref()
            .is_some_and(|ticker| NON_SHARE_TICKER_PATTERN.is_match(ticker));
        self.stock_end_type.as_deref() == Some("stock")
            && !has_non_share_name
            && !has_non_share_ticker
    }

    /// The row's own exchange code outranks `list_market`: the AMEX list also holds NYSE stocks.
    pub fn to_entry(&self, list_market: Market) -> Option<DirectoryEntry> {
        let symbol = parse_symbol(self.item_code.as_deref().or(self.symbol_code.as_deref())?)?;
        let exchange_code = self
            .stock_exchange_type
            .as_ref()
            .and_then(|exchange| exchange.code.as_deref());
        let market = exchange_code
            .and_then(parse_exchange_code)
            .unwrap_or(list_market);
        let is_korean = symbol.exchange() == Exchange::Krx;

        let local_name = clean_display_name(self.stock_name.as_deref()?);
        let english_name = match self
            .stock_name_eng
            .as_deref()
            .filter(|name| !name.is_empty())
        {
            Some(name) => Some(clean_display_name(name)),
            None => get_english_name(symbol.as_str()).map(String::from),
        };
        let name = english_name.unwrap_or_else(|| local_name.clone());
        // Naver repeats the English name of a US stock that has no Korean one.
        let name_ko =
            (is_korean || local_name != name || !local_name.is_ascii()).then_some(local_name);

        let market_cap = parse_first_number(&[&self.market_value_raw]).unwrap_or(0.0);
        Some(DirectoryEntry {
            provider_code: self.reuters_code.clone().filter(|_| !is_korean),
            size_usd: symbol.currency().convert_to_size_usd(market_cap),
            asset: Asset::new(symbol, name, name_ko, market),
        })
    }

    pub fn to_quote(&self, symbol: Symbol) -> Option<ProviderQuote> {
        let price = self.parse_price()?;
        Some(ProviderQuote {
            symbol,
            price,
            previous_close: self.calculate_previous_close(price),
            traded_at: self.parse_trade_time()?.to_utc(),
            phase: self.parse_phase(),
            is_halted: self
                .trade_stop_type
                .as_ref()
                .is_some_and(|stop_type| stop_type.name != "TRADING"),
            delay_minutes: self
                .stock_exchange_type
                .as_ref()
                .and_then(|exchange| exchange.delay_time)
                .unwrap_or(0),
        })
    }

    pub fn parse_price(&self) -> Option<f64> {
        parse_first_number(&[&self.close_price_raw, &self.close_price])
    }

    pub fn parse_trade_time(&self) -> Option<DateTime<FixedOffset>> {
        DateTime::parse_from_rfc3339(self.local_traded_at.as_deref()?).ok()
    }

    pub fn parse_phase(&self) -> MarketPhase {
        match (
            self.market_status.as_deref(),
            self.market_session_type.as_deref(),
        ) {
            (Some("OPEN"), Some("afterMarket")) => MarketPhase::AfterMarket,
            (Some("OPEN"), _) => MarketPhase::Regular,
            (Some("CLOSE"), _) => MarketPhase::Closed,
            (Some("PREOPEN"), _) => MarketPhase::PreOpen,
            _ => MarketPhase::Unknown,
        }
    }

    /// Prefers the exact change. Prices near a dollar are rounded to cents, and then only the percent is right.
    fn calculate_previous_close(&self, price: f64) -> Option<f64> {
        let change = parse_first_number(&[
            &self.compare_to_previous_close_price_raw,
            &self.compare_to_previous_close_price,
        ]);
        // Rounding removes the binary error of the subtraction.
        let close_from_change = change.map(|change| ((price - change) * 1e6).round() / 1e6);
        let Some(change_pct) =
            parse_first_number(&[&self.fluctuations_ratio_raw, &self.fluctuations_ratio])
        else {
            return close_from_change;
        };
        let is_exact = |close: &f64| {
            *close <= 0.0
                || (calculate_change_pct(*close, price) - change_pct).abs()
                    <= MAX_CHANGE_PCT_ROUNDING_ERROR
        };
        Some(
            close_from_change
                .filter(is_exact)
                .unwrap_or(price / (1.0 + change_pct / 100.0)),
        )
    }
}

#[cfg(test)]
mod tests;
