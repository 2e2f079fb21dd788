//! Types and rules of the product. Nothing here performs I/O or reads the clock.

pub mod asset;
pub mod asset_name;
pub mod calendar;
pub mod candle;
pub mod candle_series;
pub mod explanation;
pub mod language;
pub mod lifetime;
pub mod macro_data;
pub mod movers;
pub mod pattern;
pub mod price;
pub mod quote;
pub mod quote_composition;
pub mod search;
pub mod sources;
pub mod statistics;
pub mod symbol;
