//! The stored asset directory.

use std::collections::HashMap;

use diesel::prelude::*;
use diesel::upsert::excluded;
use serde::de::value::StrDeserializer;
use serde::de::{DeserializeOwned, value};

use super::schema::assets;
use crate::domain::asset::{Asset, DirectoryEntry, DirectoryRecord};
use crate::domain::symbol::Symbol;

/// Keeps one statement under PostgreSQL's limit of 65,535 parameters.
const ROWS_PER_INSERT: usize = 2000;

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = assets, treat_none_as_default_value = false)]
struct AssetRow {
    symbol: String,
    name: String,
    name_ko: Option<String>,
    market: String,
    provider_code: Option<String>,
    size_usd: f64,
    listing: String,
    revision: i64,
}

impl AssetRow {
    fn new(record: DirectoryRecord, revision: i64) -> Self {
        let DirectoryEntry {
            asset,
            provider_code,
            size_usd,
        } = record.entry;
        Self {
            symbol: asset.symbol.to_string(),
            name: asset.name,
            name_ko: asset.name_ko,
            market: asset.market.to_string(),
            provider_code,
            size_usd,
            listing: record.listing.to_string(),
            revision,
        }
    }

    fn into_record(self) -> Option<DirectoryRecord> {
        let asset = Asset::new(
            Symbol::parse(&self.symbol).ok()?,
            self.name,
            self.name_ko,
            parse_variant(&self.market)?,
        );
        let entry = DirectoryEntry {
            asset,
            provider_code: self.provider_code,
            size_usd: self.size_usd,
        };
        Some(DirectoryRecord {
            entry,
            listing: parse_variant(&self.listing)?,
        })
    }
}

fn parse_variant<T: DeserializeOwned>(name: &str) -> Option<T> {
    T::deserialize(StrDeserializer::<value::Error>::new(name)).ok()
}

/// Returns the records written after `revision`, and the newest revision.
pub fn load_changed_records(
    connection: &mut PgConnection,
    revision: i64,
) -> QueryResult<(Vec<DirectoryRecord>, i64)> {
    let rows = assets::table
        .filter(assets::revision.gt(revision))
        .select(AssetRow::as_select())
        .load(connection)?;
    let newest_revision = rows
        .iter()
        .map(|row| row.revision)
        .max()
        .unwrap_or(revision);
    Ok((
        rows.into_iter().filter_map(AssetRow::into_record).collect(),
        newest_revision,
    ))
}

/// In one transaction, passes the stored records of `symbols` (all for `None`) to `build_changes`
/// and writes the records that it returns, which must have distinct symbols.
pub fn update_records(
    connection: &mut PgConnection,
    symbols: Option<Vec<String>>,
    build_changes: impl FnOnce(HashMap<Symbol, DirectoryRecord>) -> Vec<DirectoryRecord>,
) -> QueryResult<()> {
    connection.transaction(|connection| {
        // Writers take turns, so revisions become visible in order. Readers are not blocked.
        diesel::sql_query("LOCK TABLE assets IN EXCLUSIVE MODE").execute(connection)?;
        let last_revision: Option<i64> = assets::table
            .select(diesel::dsl::max(assets::revision))
            .first(connection)?;
        let revision = last_revision.unwrap_or(0) + 1;

        let mut query = assets::table.select(AssetRow::as_select()).into_boxed();
        if let Some(symbols) = symbols {
            query = query.filter(assets::symbol.eq_any(symbols));
        }
        let stored_records = query
            .load(connection)?
            .into_iter()
            .filter_map(AssetRow::into_record);
        let changes = build_changes(
            stored_records
                .map(|record| (record.entry.symbol().clone(), record))
                .collect(),
        );

        let rows: Vec<_> = changes
            .into_iter()
            .map(|record| AssetRow::new(record, revision))
            .collect();
        rows.chunks(ROWS_PER_INSERT)
            .try_for_each(|rows| upsert_rows(connection, rows))
    })
}

fn upsert_rows(connection: &mut PgConnection, rows: &[AssetRow]) -> QueryResult<()> {
    diesel::insert_into(assets::table)
        .values(rows)
        .on_conflict(assets::symbol)
        .do_update()
        .set((
            assets::name.eq(excluded(assets::name)),
            assets::name_ko.eq(excluded(assets::name_ko)),
            assets::market.eq(excluded(assets::market)),
            assets::provider_code.eq(excluded(assets::provider_code)),
            assets::size_usd.eq(excluded(assets::size_usd)),
            assets::listing.eq(excluded(assets::listing)),
            assets::revision.eq(excluded(assets::revision)),
        ))
        .execute(connection)?;
    Ok(())
}
