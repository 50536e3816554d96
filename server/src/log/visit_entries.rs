use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::append::{NewLogEntry, append_entries};

/// Appends entries of one visit that share their `at`, and adds those without a trap to the history
/// of each trap and site that the visit covered.
pub async fn append_visit_entries(
    connection: &mut PgConnection,
    visit_id: Uuid,
    entries: &[NewLogEntry],
    recorded_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let Some(first_entry) = entries.first() else {
        return Ok(());
    };
    append_entries(connection, entries, recorded_at).await?;
    sqlx::query!(
        "INSERT INTO log_entry_subjects (subject_id, at, id, site_id, kind)
         SELECT subject.id, e.at, e.id, t.site_id, e.kind
         FROM log_entries e
         JOIN visit_traps t ON t.visit_id = e.visit_id
         -- An entry's own site_id already puts it in that site's history.
         CROSS JOIN LATERAL (VALUES (t.trap_id), (nullif(t.site_id, e.site_id))) AS subject (id)
         WHERE e.company_id = $1 AND e.at = $2 AND e.visit_id = $3 AND e.trap_id IS NULL AND subject.id IS NOT NULL
         ON CONFLICT DO NOTHING",
        first_entry.company_id,
        first_entry.at,
        visit_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
