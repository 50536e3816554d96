use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::ReportOutage;
use super::records::{Activation, AssignedTrap, ReportRecords, TrapResult, VisitRecord};
use super::scope::ReportScope;
use crate::database::collect_column;

pub async fn get_company_name(
    connection: &mut PgConnection,
    company_id: Uuid,
) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT name FROM companies WHERE id = $1", company_id)
        .fetch_one(connection)
        .await
}

/// The caller has checked that the scope's customer belongs to the user's company.
pub async fn load_records(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<ReportRecords> {
    let traps = list_assigned_traps(connection, scope).await?;
    let trap_ids = collect_column(&traps, |trap| trap.trap_id);
    let visits = list_visits(connection, scope).await?;
    Ok(ReportRecords {
        activations: list_activations(connection, scope, &trap_ids).await?,
        outages: list_outages(connection, scope).await?,
        trap_results: list_trap_results(
            connection,
            scope,
            &collect_column(&visits, |visit| visit.id),
        )
        .await?,
        emptying_times: list_emptying_times(connection, scope, &trap_ids).await?,
        traps,
        visits,
    })
}

async fn list_assigned_traps(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<Vec<AssignedTrap>> {
    sqlx::query_as!(
        AssignedTrap,
        r#"SELECT a.trap_id AS "trap_id!", a.label AS "label!", trap_type.name AS type_name, s.name AS "site_name?",
                  a.location_note, a.lat, a.lng,
                  a.is_assigned_in_period AS "is_assigned_in_period!", a.is_assigned_now AS "is_assigned_now!",
                  (SELECT t.at FROM visit_traps t
                   WHERE t.trap_id = a.trap_id AND NOT t.voided AND t.at < $4
                     -- As one boolean subquery, this lets the planner stop at the first index entry that passes.
                     AND (SELECT customer_id = $1 AND ($2::uuid IS NULL OR t.site_id = $2)
                          FROM visits WHERE id = t.visit_id)
                   ORDER BY t.at DESC LIMIT 1) AS "last_service_at?"
           FROM (
               SELECT DISTINCT ON (trap_id) *,
                      bool_or(started_at < $4 AND (ended_at IS NULL OR ended_at >= $3)) OVER trap
                          AS is_assigned_in_period,
                      bool_or(ended_at IS NULL) OVER trap AS is_assigned_now
               FROM trap_assignments
               WHERE customer_id = $1 AND ($2::uuid IS NULL OR site_id = $2)
               WINDOW trap AS (PARTITION BY trap_id)
               ORDER BY trap_id, started_at < $4 DESC, ended_at DESC NULLS FIRST
           ) a
           JOIN trap_types trap_type ON trap_type.id = a.type_id
           LEFT JOIN sites s ON s.id = a.site_id
           ORDER BY a.label, a.trap_id"#,
        scope.customer_id,
        scope.site_id,
        scope.range.start,
        scope.range.end,
    )
    .fetch_all(connection)
    .await
}

async fn list_activations(
    connection: &mut PgConnection,
    scope: &ReportScope,
    trap_ids: &[Uuid],
) -> sqlx::Result<Vec<Activation>> {
    sqlx::query_as!(
        Activation,
        "SELECT trap_id, occurred_at, received_at, requires_emptying,
                (SELECT confirmed_at FROM notifications WHERE trap_id = e.trap_id AND id = e.id)
         FROM trap_events e
         WHERE trap_id = ANY($5) AND kind = 'activation' AND occurred_at >= $3 AND occurred_at < $4
           AND customer_id = $1 AND ($2::uuid IS NULL OR site_id = $2)",
        scope.customer_id,
        scope.site_id,
        scope.range.start,
        scope.range.end,
        trap_ids,
    )
    .fetch_all(connection)
    .await
}

/// An outage that was never restored lasts only while its trap stands silent at the customer.
async fn list_outages(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<Vec<ReportOutage>> {
    sqlx::query_as!(
        ReportOutage,
        "SELECT trap_label, occurred_at AS lost_at, signal_restored_at AS restored_at
         FROM notifications n
         WHERE kind = 'signal_lost' AND customer_id = $1 AND ($2::uuid IS NULL OR site_id = $2) AND occurred_at < $4
           AND (occurred_at >= $3 OR signal_restored_at >= $3 OR (signal_restored_at IS NULL AND EXISTS (
               SELECT FROM traps
               WHERE id = n.trap_id AND customer_id = $1 AND signal_lost_at IS NOT NULL
                 AND (deleted_at IS NULL OR deleted_at >= $3)
           )))
         ORDER BY occurred_at, id",
        scope.customer_id,
        scope.site_id,
        scope.range.start,
        scope.range.end,
    )
    .fetch_all(connection)
    .await
}

async fn list_visits(
    connection: &mut PgConnection,
    scope: &ReportScope,
) -> sqlx::Result<Vec<VisitRecord>> {
    sqlx::query_as!(
        VisitRecord,
        "SELECT id, at, user_name, note FROM visits v
         WHERE customer_id = $1 AND at >= $3 AND at < $4 AND voided_at IS NULL
           AND ($2::uuid IS NULL OR (SELECT true FROM visit_traps WHERE visit_id = v.id AND site_id = $2 LIMIT 1))
         ORDER BY at, id",
        scope.customer_id,
        scope.site_id,
        scope.range.start,
        scope.range.end,
    )
    .fetch_all(connection)
    .await
}

async fn list_trap_results(
    connection: &mut PgConnection,
    scope: &ReportScope,
    visit_ids: &[Uuid],
) -> sqlx::Result<Vec<TrapResult>> {
    sqlx::query_as!(
        TrapResult,
        r#"SELECT visit_id, trap_id, at, trap_label, note, finding AS "finding: _", species, bait_product,
                  coalesce(catch_count, 0)::bigint AS "catch_count!",
                  coalesce(bait_amount_grams, 0) AS "bait_amount_grams!", actions AS "actions: _"
           FROM visit_traps
           WHERE visit_id = ANY($1) AND ($2::uuid IS NULL OR site_id = $2)
           -- Natural ordering is slow, and only the rows that a report prints need it.
           ORDER BY at, CASE WHEN note IS NOT NULL OR finding <> 'no_activity' THEN trap_label END"#,
        visit_ids,
        scope.site_id,
    )
    .fetch_all(connection)
    .await
}

/// Reaches past both ends of the period: its first activation may have been received just before
/// it, by a fast device clock, and its last may have been emptied after it.
async fn list_emptying_times(
    connection: &mut PgConnection,
    scope: &ReportScope,
    trap_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<DateTime<Utc>>>> {
    let rows = sqlx::query!(
        r#"SELECT trap_id, array_agg(at ORDER BY at) AS "times!" FROM service_actions
           WHERE trap_id = ANY($1) AND action = 'emptied' AND NOT voided AND at >= $2::timestamptz - interval '1 day'
           GROUP BY trap_id"#,
        trap_ids,
        scope.range.start,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.trap_id, row.times))
        .collect())
}
