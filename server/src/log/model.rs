use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::notifications::model::{EmailStatus, NotificationKind};
use crate::traps::model::Position;
use crate::visits::model::ServiceActionKind;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "log_kind", rename_all = "snake_case")]
pub enum LogKind {
    Notification,
    NotificationConfirmed,
    Visit,
    Service,
    Note,
    PositionChanged,
    CounterReset,
    TrapCreated,
    TrapDeleted,
    SignalRestored,
    EmailFailed,
    TrapUpdated,
    VisitVoided,
}

/// The typed facts of an entry. `kind` equals the entry's kind.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum LogDetails {
    #[serde(rename_all = "camelCase")]
    Notification {
        notification_kind: NotificationKind,
        counter: i32,
    },
    NotificationConfirmed,
    Visit,
    Service {
        action: ServiceActionKind,
    },
    Note,
    PositionChanged {
        #[schema(required)]
        from: Option<Position>,
        #[schema(required)]
        to: Option<Position>,
    },
    #[serde(rename_all = "camelCase")]
    CounterReset {
        previous_value: i32,
        reason: String,
    },
    TrapCreated,
    TrapDeleted,
    SignalRestored,
    EmailFailed,
    TrapUpdated,
    VisitVoided,
}

/// Labels and names are those of the moment when the entry was written.
#[derive(Debug, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct LogEntry {
    pub id: Uuid,
    pub company_id: Uuid,
    pub at: DateTime<Utc>,
    pub recorded_at: DateTime<Utc>,
    pub kind: LogKind,
    /// The notification, visit, service action or trap that the entry records.
    pub ref_id: Uuid,
    #[schema(required)]
    pub trap_id: Option<Uuid>,
    #[schema(required)]
    pub trap_label: Option<String>,
    #[schema(required)]
    pub customer_id: Option<Uuid>,
    #[schema(required)]
    pub customer_name: Option<String>,
    #[schema(required)]
    pub site_id: Option<Uuid>,
    #[schema(required)]
    pub site_name: Option<String>,
    #[schema(required)]
    pub user_id: Option<Uuid>,
    #[schema(required)]
    pub user_name: Option<String>,
    /// `title` and `detail` on one line.
    pub text: String,
    pub title: String,
    #[schema(required)]
    pub detail: Option<String>,
    #[sqlx(json)]
    pub details: LogDetails,
    #[schema(required)]
    pub visit_id: Option<Uuid>,
    /// Whether the entry records work of a visit that is void.
    pub voided: bool,
    /// The current status, for the kind `notification`.
    #[schema(required)]
    pub email_status: Option<EmailStatus>,
}
