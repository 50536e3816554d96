use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::traps::snapshot::TrapSnapshot;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_kind", rename_all = "snake_case")]
pub enum NotificationKind {
    Activation,
    SignalLost,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "email_status", rename_all = "snake_case")]
pub enum EmailStatus {
    Off,
    Pending,
    Sent,
    Failed,
}

/// The trap's label, customer, site and location are those at `createdAt`.
#[derive(Debug, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub company_id: Uuid,
    pub trap_id: Uuid,
    pub customer_id: Uuid,
    #[serde(skip)]
    pub site_id: Option<Uuid>,
    pub kind: NotificationKind,
    pub created_at: DateTime<Utc>,
    pub occurred_at: DateTime<Utc>,
    pub trap_label: String,
    pub customer_name: String,
    #[schema(required)]
    pub site_name: Option<String>,
    #[schema(required)]
    pub location_note: Option<String>,
    #[schema(required)]
    pub signal_restored_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub confirmed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub confirmed_by: Option<Uuid>,
    #[schema(required)]
    pub confirmed_by_name: Option<String>,
    #[serde(skip)]
    pub confirmation_client_id: Option<String>,
    pub email_status: EmailStatus,
}

impl Notification {
    pub fn to_trap_snapshot(&self) -> TrapSnapshot {
        TrapSnapshot {
            id: self.trap_id,
            company_id: self.company_id,
            label: self.trap_label.clone(),
            customer_id: self.customer_id,
            customer_name: self.customer_name.clone(),
            site_id: self.site_id,
            site_name: self.site_name.clone(),
            location_note: self.location_note.clone(),
        }
    }
}
