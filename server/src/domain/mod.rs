//! Types and rules of the product. Nothing here performs I/O or reads the clock.

pub mod asset;
pub mod asset_name;
pub mod calendar;
pub mod candle;
pub mod explanation;
pub mod language;
pub mod macro_data;
pub mod movers;
pub mod quote;
pub mod search;
pub mod sources;
pub mod symbol;
