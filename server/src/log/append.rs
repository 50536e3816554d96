use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::LogDetails;
use crate::auth::CurrentUser;
use crate::database::collect_column;
use crate::traps::snapshot::TrapSnapshot;

#[derive(Clone, Debug)]
pub struct NewLogEntry {
    pub company_id: Uuid,
    pub at: DateTime<Utc>,
    pub ref_id: Uuid,
    pub details: LogDetails,
    pub title: String,
    pub detail: Option<String>,
    pub trap_id: Option<Uuid>,
    pub trap_label: Option<String>,
    pub customer_id: Option<Uuid>,
    pub customer_name: Option<String>,
    pub site_id: Option<Uuid>,
    pub site_name: Option<String>,
    pub user_id: Option<Uuid>,
    pub user_name: Option<String>,
    pub visit_id: Option<Uuid>,
}

impl NewLogEntry {
    pub fn new(
        company_id: Uuid,
        at: DateTime<Utc>,
        ref_id: Uuid,
        details: LogDetails,
        title: String,
    ) -> Self {
        Self {
            company_id,
            at,
            ref_id,
            details,
            title,
            detail: None,
            trap_id: None,
            trap_label: None,
            customer_id: None,
            customer_name: None,
            site_id: None,
            site_name: None,
            user_id: None,
            user_name: None,
            visit_id: None,
        }
    }

    /// An entry that refers to `trap`, titled with its label and `predicate`: "T-01 activated".
    pub fn for_trap(
        trap: &TrapSnapshot,
        at: DateTime<Utc>,
        details: LogDetails,
        predicate: &str,
    ) -> Self {
        Self {
            trap_id: Some(trap.id),
            trap_label: Some(trap.label.clone()),
            customer_id: Some(trap.customer_id),
            customer_name: Some(trap.customer_name.clone()),
            site_id: trap.site_id,
            site_name: trap.site_name.clone(),
            ..Self::new(
                trap.company_id,
                at,
                trap.id,
                details,
                format!("{} {predicate}", trap.label),
            )
        }
    }

    pub fn with_ref_id(self, ref_id: Uuid) -> Self {
        Self { ref_id, ..self }
    }

    pub fn with_detail(self, detail: impl Into<Option<String>>) -> Self {
        Self {
            detail: detail.into(),
            ..self
        }
    }

    pub fn with_user(self, user: &CurrentUser) -> Self {
        Self {
            user_id: Some(user.id),
            user_name: Some(user.name.clone()),
            ..self
        }
    }
}

/// Writes `entries` in one statement of the caller's transaction. Among entries with the same `at`,
/// a later element is the newer one.
pub async fn append_entries(
    connection: &mut PgConnection,
    entries: &[NewLogEntry],
    recorded_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    if entries.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO log_entries (
             recorded_at, kind, id, company_id, at, ref_id, details, title, detail, trap_id, trap_label,
             customer_id, customer_name, site_id, site_name, user_id, user_name, visit_id)
         SELECT $1, (details ->> 'kind')::log_kind, entry.*
         FROM unnest(
             $2::uuid[], $3::uuid[], $4::timestamptz[], $5::uuid[], $6::jsonb[], $7::text[], $8::text[],
             $9::uuid[], $10::text[], $11::uuid[], $12::text[], $13::uuid[], $14::text[], $15::uuid[],
             $16::text[], $17::uuid[]
         ) AS entry (id, company_id, at, ref_id, details)",
        recorded_at,
        &collect_column(entries, |_| Uuid::now_v7()),
        &collect_column(entries, |entry| entry.company_id),
        &collect_column(entries, |entry| entry.at),
        &collect_column(entries, |entry| entry.ref_id),
        collect_column(entries, |entry| Json(&entry.details)) as _,
        collect_column(entries, |entry| entry.title.as_str()) as _,
        collect_column(entries, |entry| entry.detail.as_deref()) as _,
        collect_column(entries, |entry| entry.trap_id) as _,
        collect_column(entries, |entry| entry.trap_label.as_deref()) as _,
        collect_column(entries, |entry| entry.customer_id) as _,
        collect_column(entries, |entry| entry.customer_name.as_deref()) as _,
        collect_column(entries, |entry| entry.site_id) as _,
        collect_column(entries, |entry| entry.site_name.as_deref()) as _,
        collect_column(entries, |entry| entry.user_id) as _,
        collect_column(entries, |entry| entry.user_name.as_deref()) as _,
        collect_column(entries, |entry| entry.visit_id) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}
