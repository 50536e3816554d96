use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::log_entries::{ServiceActionIds, build_visit_entries};
use super::model::{Visit, VisitTrapRequest};
use super::queries::require_visit;
use super::validation::NewVisit;
use crate::auth::CurrentUser;
use crate::customers::queries::find_customer;
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};
use crate::log::append_visit_entries;
use crate::traps::emptying::reconcile_emptied_traps;

pub enum CreateOutcome {
    Created(Visit),
    /// The company already has a visit with this `clientId`.
    Repeated(Visit),
}

/// Writes the visit, its log entries and its effect on traps in the caller's transaction. Deleted
/// customers and deleted or moved traps are accepted, because the work may have been queued before
/// they changed.
pub async fn create_visit(
    connection: &mut PgConnection,
    user: &CurrentUser,
    visit: &NewVisit,
    now: DateTime<Utc>,
) -> ApiResult<CreateOutcome> {
    let customer = find_customer(connection, user.company_id, visit.customer_id)
        .await?
        .ok_or_else(|| {
            ApiError::reference_not_found("customer", "customerId", visit.customer_id)
        })?;
    let Some(id) = insert_visit(connection, user, visit, &customer.name, now).await? else {
        // A second statement, because the conflicting insert cannot see a row that committed while
        // it waited.
        let id = sqlx::query_scalar!(
            "SELECT id FROM visits WHERE company_id = $1 AND client_id = $2",
            user.company_id,
            visit.client_id,
        )
        .fetch_one(&mut *connection)
        .await?;
        return require_visit(connection, user.company_id, id)
            .await
            .map(CreateOutcome::Repeated);
    };

    let inserted_trap_ids = insert_visit_traps(connection, id, &visit.traps).await?;
    if let Some(index) = visit
        .traps
        .iter()
        .position(|trap| !inserted_trap_ids.contains(&trap.trap_id))
    {
        let field = format!("traps[{index}].trapId");
        return Err(ApiError::reference_not_found(
            "trap",
            &field,
            visit.traps[index].trap_id,
        ));
    }
    let action_ids = insert_service_actions(connection, id, visit).await?;
    let created = require_visit(connection, user.company_id, id).await?;
    append_visit_entries(
        connection,
        id,
        &build_visit_entries(&created, &action_ids, user),
        now,
    )
    .await?;
    // Last, because it takes the row locks that ingestion waits for.
    reconcile_emptied_traps(connection, id).await?;
    Ok(CreateOutcome::Created(created))
}

/// Returns `None` for a repeated `clientId`.
async fn insert_visit(
    connection: &mut PgConnection,
    user: &CurrentUser,
    visit: &NewVisit,
    customer_name: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO visits (
             id, company_id, client_id, customer_id, customer_name, user_id, user_name, at, recorded_at, note)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (company_id, client_id) DO NOTHING
         RETURNING id",
        Uuid::now_v7(),
        user.company_id,
        visit.client_id,
        visit.customer_id,
        customer_name,
        user.id,
        user.name,
        visit.at,
        now,
        visit.note,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the IDs of the listed traps that the company has. Each is described by its assignment to
/// the visit's customer that is nearest to the visit time, so a moved trap reveals nothing of its
/// new location.
async fn insert_visit_traps(
    connection: &mut PgConnection,
    visit_id: Uuid,
    traps: &[VisitTrapRequest],
) -> sqlx::Result<HashSet<Uuid>> {
    let trap_ids = sqlx::query_scalar!(
        "INSERT INTO visit_traps (
             visit_id, at, site_id, site_name, trap_label, type_name, location_note,
             trap_id, note, finding, catch_count, species, bait_product, bait_amount_grams, actions)
         SELECT DISTINCT ON (t.id)
             v.id, v.at, a.site_id, s.name, coalesce(a.label, t.label), trap_type.name, a.location_note,
             t.id, request.note, finding, catch_count, species, bait_product, bait_amount_grams,
             ARRAY(SELECT jsonb_array_elements_text(actions))::service_action_kind[]
         FROM unnest(
             $2::uuid[], $3::text[], $4::finding[], $5::int[], $6::text[], $7::text[], $8::float8[], $9::jsonb[]
         ) AS request (trap_id, note, finding, catch_count, species, bait_product, bait_amount_grams, actions)
         JOIN visits v ON v.id = $1
         JOIN traps t ON t.id = request.trap_id AND t.company_id = v.company_id
         LEFT JOIN trap_assignments a ON a.trap_id = t.id AND a.customer_id = v.customer_id
         LEFT JOIN sites s ON s.id = a.site_id
         JOIN trap_types trap_type ON trap_type.id = coalesce(a.type_id, t.type_id)
         ORDER BY t.id, greatest(a.started_at - v.at, v.at - a.ended_at), a.ended_at DESC NULLS FIRST
         RETURNING trap_id",
        visit_id,
        &collect_column(traps, |trap| trap.trap_id),
        collect_column(traps, |trap| trap.note.as_deref()) as _,
        collect_column(traps, |trap| trap.finding) as _,
        collect_column(traps, |trap| trap.catch_count) as _,
        collect_column(traps, |trap| trap.species.as_deref()) as _,
        collect_column(traps, |trap| trap.bait_product.as_deref()) as _,
        collect_column(traps, |trap| trap.bait_amount_grams) as _,
        collect_column(traps, |trap| Json(&trap.actions)) as _,
    )
    .fetch_all(connection)
    .await?;
    Ok(trap_ids.into_iter().collect())
}

async fn insert_service_actions(
    connection: &mut PgConnection,
    visit_id: Uuid,
    visit: &NewVisit,
) -> sqlx::Result<ServiceActionIds> {
    let rows: Vec<_> = visit
        .traps
        .iter()
        .flat_map(|trap| {
            trap.actions
                .iter()
                .map(|&action| ((trap.trap_id, action), Uuid::now_v7()))
        })
        .collect();
    sqlx::query!(
        "INSERT INTO service_actions (visit_id, at, id, trap_id, action)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::uuid[], $5::service_action_kind[])",
        visit_id,
        visit.at,
        &collect_column(&rows, |(_, id)| *id),
        &collect_column(&rows, |((trap_id, _), _)| *trap_id),
        collect_column(&rows, |((_, action), _)| *action) as _,
    )
    .execute(connection)
    .await?;
    Ok(HashMap::from_iter(rows))
}
