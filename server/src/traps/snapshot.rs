use sqlx::PgConnection;
use uuid::Uuid;

/// A trap's identity and location at one moment, as notifications and log entries keep it.
#[derive(Clone, Debug)]
pub struct TrapSnapshot {
    pub id: Uuid,
    pub company_id: Uuid,
    pub label: String,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub site_id: Option<Uuid>,
    pub site_name: Option<String>,
    pub location_note: Option<String>,
}

/// Returns the traps among `trap_ids`, deleted ones included, in label order. The caller checks
/// `company_id`.
pub async fn load_snapshots(
    connection: &mut PgConnection,
    trap_ids: &[Uuid],
) -> sqlx::Result<Vec<TrapSnapshot>> {
    sqlx::query_as!(
        TrapSnapshot,
        r#"SELECT t.id, t.company_id, t.label, t.customer_id, c.name AS customer_name,
                  t.site_id, s.name AS "site_name?", t.location_note
           FROM traps t
           JOIN customers c ON c.id = t.customer_id
           LEFT JOIN sites s ON s.id = t.site_id
           WHERE t.id = ANY($1)
           ORDER BY t.label, t.id"#,
        trap_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn load_snapshot(
    connection: &mut PgConnection,
    trap_id: Uuid,
) -> sqlx::Result<TrapSnapshot> {
    load_snapshots(connection, &[trap_id])
        .await?
        .pop()
        .ok_or(sqlx::Error::RowNotFound)
}
