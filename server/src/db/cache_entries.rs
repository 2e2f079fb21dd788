//! JSON values by key, shared between replicas and kept across restarts.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::upsert::excluded;

use super::schema::cache_entries;

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = cache_entries)]
pub struct CacheRow {
    pub key: String,
    pub value: serde_json::Value,
    pub expires_at: DateTime<Utc>,
    pub retained_until: DateTime<Utc>,
}

pub fn load_rows(connection: &mut PgConnection, keys: &[String]) -> QueryResult<Vec<CacheRow>> {
    cache_entries::table
        .filter(cache_entries::key.eq_any(keys))
        .select(CacheRow::as_select())
        .load(connection)
}

pub fn upsert_rows(connection: &mut PgConnection, mut rows: Vec<CacheRow>) -> QueryResult<usize> {
    // One lock order prevents a deadlock between overlapping batches.
    rows.sort_by(|left, right| left.key.cmp(&right.key));
    diesel::insert_into(cache_entries::table)
        .values(rows)
        .on_conflict(cache_entries::key)
        .do_update()
        .set((
            cache_entries::value.eq(excluded(cache_entries::value)),
            cache_entries::expires_at.eq(excluded(cache_entries::expires_at)),
            cache_entries::retained_until.eq(excluded(cache_entries::retained_until)),
        ))
        .execute(connection)
}

pub fn delete_rows_past_retention(
    connection: &mut PgConnection,
    now: DateTime<Utc>,
) -> QueryResult<usize> {
    diesel::delete(cache_entries::table.filter(cache_entries::retained_until.lt(now)))
        .execute(connection)
}
