use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{TrapActivationCount, WeeklyCount};
use super::weeks::Week;
use crate::database::collect_column;

const MOST_ACTIVE_TRAP_COUNT: i64 = 5;

pub async fn has_trap(
    connection: &mut PgConnection,
    company_id: Uuid,
    trap_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM traps WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL) AS "exists!""#,
        company_id,
        trap_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns every trap that has ever stood at the customer.
pub async fn list_assigned_trap_ids(
    connection: &mut PgConnection,
    customer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT DISTINCT trap_id AS "id!" FROM trap_assignments WHERE customer_id = $1"#,
        customer_id
    )
    .fetch_all(connection)
    .await
}

/// With `customer_id`, counts only the activations received while a trap belonged to that customer.
pub async fn count_weekly_activations(
    connection: &mut PgConnection,
    trap_ids: &[Uuid],
    customer_id: Option<Uuid>,
    weeks: &[Week],
) -> sqlx::Result<Vec<WeeklyCount>> {
    sqlx::query_as!(
        WeeklyCount,
        r#"SELECT week.monday AS "week_start!", coalesce(bucket.count, 0) AS "count!"
           FROM unnest($3::date[]) WITH ORDINALITY AS week (monday, index)
           LEFT JOIN (
               SELECT width_bucket(occurred_at, $4::timestamptz[]) AS index, count(*) FROM trap_events
               WHERE trap_id = ANY($1) AND kind = 'activation' AND ($2::uuid IS NULL OR customer_id = $2)
                 AND occurred_at >= $4[1]
               GROUP BY 1
           ) bucket USING (index)
           ORDER BY index"#,
        trap_ids,
        customer_id,
        &collect_column(weeks, |week| week.monday),
        &collect_column(weeks, |week| week.start),
    )
    .fetch_all(connection)
    .await
}

pub async fn list_most_active_traps(
    connection: &mut PgConnection,
    customer_id: Uuid,
    since: DateTime<Utc>,
) -> sqlx::Result<Vec<TrapActivationCount>> {
    sqlx::query_as!(
        TrapActivationCount,
        r#"SELECT t.id AS trap_id, t.label, activations.count AS "count!"
           FROM traps t, LATERAL (
               SELECT count(*) FROM trap_events
               WHERE trap_id = t.id AND kind = 'activation' AND occurred_at >= $2 AND customer_id = $1
           ) activations
           WHERE t.customer_id = $1 AND t.deleted_at IS NULL AND activations.count > 0
           ORDER BY activations.count DESC, t.label LIMIT $3"#,
        customer_id,
        since,
        MOST_ACTIVE_TRAP_COUNT,
    )
    .fetch_all(connection)
    .await
}
