use sqlx::PgConnection;
use uuid::Uuid;

/// Forgets the counter baselines of a type's traps. Call it when the type's uplink mapping changes, because
/// the old baseline may belong to another field.
pub async fn clear_counter_baselines(
    connection: &mut PgConnection,
    company_id: Uuid,
    type_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE traps SET counter_baseline = NULL
         WHERE id IN (SELECT id FROM traps WHERE company_id = $1 AND type_id = $2 ORDER BY id FOR NO KEY UPDATE)",
        company_id,
        type_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
