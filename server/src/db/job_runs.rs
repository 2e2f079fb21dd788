//! Coordination of background jobs between replicas.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{Integer, Text};

use super::schema::job_runs;

define_sql_function!(fn hashtext(text: Text) -> Integer);
define_sql_function!(fn pg_try_advisory_lock(key: Integer) -> Bool);
define_sql_function!(fn pg_advisory_unlock(key: Integer) -> Bool);

/// Returns false when another connection holds the job's lock.
pub fn try_lock_job(connection: &mut PgConnection, job_name: &str) -> QueryResult<bool> {
    diesel::select(pg_try_advisory_lock(hashtext(job_name))).get_result(connection)
}

pub fn unlock_job(connection: &mut PgConnection, job_name: &str) -> QueryResult<bool> {
    diesel::select(pg_advisory_unlock(hashtext(job_name))).get_result(connection)
}

pub fn has_succeeded_after(
    connection: &mut PgConnection,
    job_name: &str,
    time: DateTime<Utc>,
) -> QueryResult<bool> {
    let recent_run = job_runs::table
        .find(job_name)
        .filter(job_runs::succeeded_at.gt(time));
    diesel::select(diesel::dsl::exists(recent_run)).get_result(connection)
}

pub fn record_success(
    connection: &mut PgConnection,
    job_name: &str,
    time: DateTime<Utc>,
) -> QueryResult<usize> {
    diesel::insert_into(job_runs::table)
        .values((job_runs::name.eq(job_name), job_runs::succeeded_at.eq(time)))
        .on_conflict(job_runs::name)
        .do_update()
        .set(job_runs::succeeded_at.eq(time))
        .execute(connection)
}
