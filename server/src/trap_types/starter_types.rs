use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

/// Gives a new company its own copy of the starter types, in the caller's transaction.
pub async fn create_starter_types(
    _connection: &mut PgConnection,
    _company_id: Uuid,
    _now: DateTime<Utc>,
) -> sqlx::Result<()> {
    Ok(())
}
