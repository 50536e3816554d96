use sqlx::PgConnection;
use uuid::Uuid;

/// Locks in ID order, as every writer of several traps must.
///
/// Update the rows in a later statement. An `UPDATE` that locks them in a subquery starts from the
/// row versions of its own snapshot, and can deadlock with another writer that waits on those.
pub async fn lock_traps(connection: &mut PgConnection, trap_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM traps WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        trap_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
