use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};

const MAX_CONNECTIONS: u32 = 20;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
/// A connection used more recently than this is not pinged, which saves a round trip per query under load.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

/// Applies the migrations and returns a pool.
pub async fn connect(database_url: &str) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = database_url.parse().context("DATABASE_URL is invalid")?;

    // A pool would retry until its timeout and then hide the cause.
    let mut connection = options
        .connect()
        .await
        .context("cannot connect to the database at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the database migrations")?;
    connection.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        // JIT compilation takes longer than any of this server's queries.
        .after_connect(|connection, _| {
            Box::pin(async move {
                sqlx::query("SET jit = off")
                    .execute(connection)
                    .await
                    .map(drop)
            })
        })
        .connect_lazy_with(options))
}

/// Whether `error` is a violation of the constraint or unique index named `constraint`.
pub fn violates_constraint(error: &sqlx::Error, constraint: &str) -> bool {
    error
        .as_database_error()
        .and_then(|error| error.constraint())
        == Some(constraint)
}

/// Collects one field of every row, as an array parameter of `unnest`.
pub fn collect_column<'a, Row, Value>(
    rows: &'a [Row],
    get_value: impl FnMut(&'a Row) -> Value,
) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
