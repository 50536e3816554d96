//! The notifications of a delivery, and the wording that e-mail and push share.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::queue::LeasedDelivery;
use crate::notifications::model::NotificationKind;
use crate::traps::snapshot::TrapSnapshot;

pub const TEST_ALERT_TITLE: &str = "Test alert from Trapward";
pub const TEST_ALERT_BODY: &str = "It works. Trap alerts will reach you here.";

pub struct Alert {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub trap: TrapSnapshot,
    pub occurred_at: DateTime<Utc>,
    pub counter: i32,
}

impl Alert {
    pub fn format_title(&self) -> String {
        match self.kind {
            NotificationKind::Activation => format!("{} activated", self.trap.label),
            NotificationKind::SignalLost => format!("{} lost signal", self.trap.label),
        }
    }

    /// The customer, site and location note, as far as the trap has them.
    pub fn format_location(&self) -> String {
        let parts = [
            Some(self.trap.customer_name.as_str()),
            self.trap.site_name.as_deref(),
            self.trap.location_note.as_deref(),
        ];
        parts.into_iter().flatten().collect::<Vec<_>>().join(" · ")
    }
}

/// Returns the notifications as they were when created, by customer and label.
pub async fn load_alerts(
    executor: impl PgExecutor<'_>,
    delivery: &LeasedDelivery,
) -> sqlx::Result<Vec<Alert>> {
    sqlx::query!(
        r#"SELECT id, kind AS "kind: NotificationKind", occurred_at, counter, trap_id, trap_label, customer_id,
                  customer_name, site_id, site_name, location_note
           FROM notifications
           WHERE company_id = $1 AND id = ANY($2)
           ORDER BY customer_name COLLATE natural_order, trap_label COLLATE natural_order, id"#,
        delivery.company_id,
        &delivery.notification_ids,
    )
    .map(|row| Alert {
        id: row.id,
        kind: row.kind,
        occurred_at: row.occurred_at,
        counter: row.counter,
        trap: TrapSnapshot {
            id: row.trap_id,
            company_id: delivery.company_id,
            label: row.trap_label,
            customer_id: row.customer_id,
            customer_name: row.customer_name,
            site_id: row.site_id,
            site_name: row.site_name,
            location_note: row.location_note,
        },
    })
    .fetch_all(executor)
    .await
}

/// A summary has one kind, because it comes from one gateway request or one signal check.
pub fn format_summary_title(kind: NotificationKind, alert_count: usize) -> String {
    match kind {
        NotificationKind::Activation => format!("{alert_count} trap activations"),
        NotificationKind::SignalLost => format!("{alert_count} traps lost signal"),
    }
}

/// Names the first customer of `alerts`, which are ordered by customer, and counts the others.
pub fn format_customers(alerts: &[Alert]) -> String {
    let mut names: Vec<_> = alerts
        .iter()
        .map(|alert| alert.trap.customer_name.as_str())
        .collect();
    names.dedup();
    match names.as_slice() {
        [first, others @ ..] if others.len() > 1 => {
            format!("{first} and {} other customers", others.len())
        }
        one_or_two => one_or_two.join(" and "),
    }
}
