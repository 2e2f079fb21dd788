//! The daily count of model calls, shared by all replicas.

use chrono::NaiveDate;
use diesel::prelude::*;

use super::schema::model_call_counts::{call_count, date, table};

/// Counts one call on `call_date` and returns true, unless `call_limit` calls are counted already.
pub fn reserve_call(
    connection: &mut PgConnection,
    call_date: NaiveDate,
    call_limit: u32,
) -> QueryResult<bool> {
    diesel::insert_into(table)
        .values((date.eq(call_date), call_count.eq(0)))
        .on_conflict_do_nothing()
        .execute(connection)?;
    // One statement tests and increments, so concurrent callers cannot overshoot.
    let row_count = diesel::update(
        table
            .find(call_date)
            .filter(call_count.lt(i64::from(call_limit))),
    )
    .set(call_count.eq(call_count + 1))
    .execute(connection)?;
    Ok(row_count == 1)
}

/// Undoes a reservation whose call was never sent.
pub fn release_call(connection: &mut PgConnection, call_date: NaiveDate) -> QueryResult<usize> {
    diesel::update(table.find(call_date))
        .set(call_count.eq(call_count - 1))
        .execute(connection)
}

pub fn delete_counts_before(
    connection: &mut PgConnection,
    first_kept_date: NaiveDate,
) -> QueryResult<usize> {
    diesel::delete(table.filter(date.lt(first_kept_date))).execute(connection)
}
