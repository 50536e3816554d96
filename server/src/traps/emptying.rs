//! The effect of the service action `emptied` on a trap. It covers the activations received at or
//! before the visit time, so neither a late upload nor a slow device clock hides a catch.

use sqlx::PgConnection;
use uuid::Uuid;

use super::locks::lock_traps;

/// Recomputes the pending activation, the need for emptying and the reported level of the traps
/// that the visit marks as emptied. Call it in the transaction that inserts or voids the visit,
/// after that change.
pub async fn reconcile_emptied_traps(
    connection: &mut PgConnection,
    visit_id: Uuid,
) -> sqlx::Result<()> {
    let trap_ids = sqlx::query_scalar!(
        "SELECT trap_id FROM service_actions WHERE visit_id = $1 AND action = 'emptied'",
        visit_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    lock_traps(connection, &trap_ids).await?;

    sqlx::query!(
        "WITH last_emptying AS (
             SELECT trap_id, (
                 SELECT coalesce(max(v.at), '-infinity')
                 FROM service_actions a JOIN visits v ON v.id = a.visit_id
                 WHERE a.trap_id = emptied.trap_id AND a.action = 'emptied' AND NOT a.voided AND v.voided_at IS NULL
             ) AS at
             FROM unnest($2::uuid[]) AS emptied (trap_id)
         )
         UPDATE traps t SET
             pending_activation_id = (
                 SELECT n.id FROM notifications n
                 WHERE n.company_id = t.company_id AND n.id = t.last_activation_id
                   AND n.confirmed_at IS NULL AND n.created_at > last_emptying.at
             ),
             needs_emptying_since = (
                 SELECT min(e.occurred_at) FROM trap_events e
                 WHERE e.trap_id = t.id AND e.kind = 'activation' AND e.requires_emptying
                   AND e.received_at > last_emptying.at
             ),
             rearmed = CASE
                 WHEN t.last_activation_received_at > last_emptying.at THEN false
                 WHEN visit.voided_at IS NULL AND t.last_activation_received_at <= visit.at THEN true
                 ELSE t.rearmed
             END
         FROM last_emptying, visits visit
         WHERE t.id = last_emptying.trap_id AND visit.id = $1",
        visit_id,
        &trap_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
