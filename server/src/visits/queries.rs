use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Visit, VisitHeader, VisitListParams, VisitTrap};
use crate::database::collect_column;
use crate::error::{ApiError, ApiResult};

pub type VisitKey = (DateTime<Utc>, Uuid);

/// Returns up to `limit` visits that are older than `before`, newest first.
pub async fn list_visits(
    connection: &mut PgConnection,
    company_id: Uuid,
    params: &VisitListParams,
    ids: Option<&[Uuid]>,
    before: Option<VisitKey>,
    limit: i64,
) -> sqlx::Result<Vec<Visit>> {
    let (before_at, before_id) = before.unzip();
    let headers = sqlx::query_as!(
        VisitHeader,
        "SELECT id, client_id, company_id, customer_id, customer_name, user_id, user_name, at, recorded_at, note,
                voided_at, voided_by_name, void_reason
         FROM visits
         WHERE company_id = $1 AND ($2::uuid IS NULL OR customer_id = $2) AND ($3::uuid[] IS NULL OR id = ANY($3))
           AND ($4::uuid IS NULL OR id IN (SELECT visit_id FROM visit_traps WHERE trap_id = $4))
           AND ($5::timestamptz IS NULL OR (at, id) < ($5, $6))
         ORDER BY at DESC, id DESC LIMIT $7",
        company_id,
        params.customer_id,
        ids,
        params.trap_id,
        before_at,
        before_id,
        limit,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut traps_by_visit_id = HashMap::<Uuid, Vec<VisitTrap>>::new();
    for trap in list_visit_traps(connection, &collect_column(&headers, |header| header.id)).await? {
        traps_by_visit_id
            .entry(trap.visit_id)
            .or_default()
            .push(trap);
    }
    let visits = headers.into_iter().map(|header| {
        let traps = traps_by_visit_id.remove(&header.id).unwrap_or_default();
        Visit {
            header,
            trap_ids: collect_column(&traps, |trap| trap.trap_id),
            traps,
        }
    });
    Ok(visits.collect())
}

pub async fn require_visit(
    connection: &mut PgConnection,
    company_id: Uuid,
    id: Uuid,
) -> ApiResult<Visit> {
    let mut visits = list_visits(
        connection,
        company_id,
        &VisitListParams::default(),
        Some(&[id]),
        None,
        1,
    )
    .await?;
    visits.pop().ok_or_else(|| ApiError::not_found("visit", id))
}

async fn list_visit_traps(
    connection: &mut PgConnection,
    visit_ids: &[Uuid],
) -> sqlx::Result<Vec<VisitTrap>> {
    sqlx::query_as!(
        VisitTrap,
        r#"SELECT visit_id, site_id, trap_id, trap_label, type_name, site_name, location_note, note,
                  finding AS "finding: _", catch_count, species, bait_product, bait_amount_grams,
                  actions AS "actions: _"
           FROM visit_traps WHERE visit_id = ANY($1)
           ORDER BY visit_id, trap_label, trap_id"#,
        visit_ids,
    )
    .fetch_all(connection)
    .await
}
