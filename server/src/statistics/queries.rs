use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{TrapActivationCount, WeeklyCount};
use super::weeks::Week;
use crate::database::collect_column;

const MOST_ACTIVE_TRAP_COUNT: i64 = 5;

pub async fn has_trap(connection: &mut PgConnection, company_id: Uuid, trap_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM traps WHERE company_id = $1 AND id = $2 AND deleted_at IS NULL) AS "exists!""#,
        company_id,
        trap_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns every trap that has ever stood at the customer.
pub async fn list_assigned_trap_ids(connection: &mut PgConnection, customer_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(r#"SELECT DISTINCT trap_id AS "id!" FROM trap_assignments WHERE customer_id = $1"#, customer_id)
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
        r#"SELECT monday AS "week_start!", (
               SELECT count(*) FROM trap_events
               WHERE trap_id = ANY($1) AND kind = 'activation' AND ($2::uuid IS NULL OR customer_id = $2)
                 AND occurred_at >= week.start_at AND occurred_at < week.end_at
           ) AS "count!"
           FROM unnest($3::date[], $4::timestamptz[], $5::timestamptz[]) AS week (monday, start_at, end_at)
           ORDER BY monday"#,
        trap_ids,
        customer_id,
        &collect_column(weeks, |week| week.monday),
        &collect_column(weeks, |week| week.range.start),
        &collect_column(weeks, |week| week.range.end),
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
        r#"SELECT t.id AS trap_id, t.label, count(*) AS "count!"
           FROM traps t
           JOIN trap_events e ON e.trap_id = t.id AND e.customer_id = t.customer_id
           WHERE t.customer_id = $1 AND t.deleted_at IS NULL AND e.kind = 'activation' AND e.occurred_at >= $2
           GROUP BY t.id ORDER BY count(*) DESC, t.label LIMIT $3"#,
        customer_id,
        since,
        MOST_ACTIVE_TRAP_COUNT,
    )
    .fetch_all(connection)
    .await
}
