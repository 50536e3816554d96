use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::notifications::model::NotificationKind;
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
