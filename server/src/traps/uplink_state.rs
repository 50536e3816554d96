//! A trap's level and counter baseline are valid only under the mapping that read them.

use sqlx::PgConnection;
use uuid::Uuid;

use super::locks::lock_traps;
use crate::trap_types::model::UplinkMapping;

/// Call it when the mapping of `trap_ids` changes, by an edit of their type or by a new type. The
/// old baseline may belong to another field, and a level that only `old` reads as triggered would
/// hide the next activation.
pub async fn reconcile_uplink_state(
    connection: &mut PgConnection,
    trap_ids: &[Uuid],
    old: Option<&UplinkMapping>,
    new: Option<&UplinkMapping>,
) -> sqlx::Result<()> {
    if old == new {
        return Ok(());
    }
    let keeps_level = old
        .zip(new)
        .is_some_and(|(old, new)| old.has_triggers_within(new));
    lock_traps(connection, trap_ids).await?;
    sqlx::query!(
        "UPDATE traps SET counter_baseline = NULL, reported_triggered = reported_triggered AND $2
         WHERE id = ANY($1)",
        trap_ids,
        keeps_level,
    )
    .execute(connection)
    .await?;
    Ok(())
}
