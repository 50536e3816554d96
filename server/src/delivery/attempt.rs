//! One attempt at one leased delivery.

use super::email_status::finish_alert_mail;
use super::mail::send_queued_mail;
use super::push::send_queued_push;
use super::queue::{Channel, LeasedDelivery, delete_delivery, schedule_retry};
use crate::notifications::model::EmailStatus;
use crate::state::AppState;

pub enum Outcome {
    Sent,
    /// The recipient has left or switched the channel off, or the invite is no longer pending.
    Skipped,
}

/// Sends `delivery` and records the result: finished, or due again after a delay.
pub async fn attempt_delivery(state: &AppState, mut delivery: LeasedDelivery) -> sqlx::Result<()> {
    let result = match delivery.channel {
        Channel::Email => send_queued_mail(state, &delivery).await,
        Channel::Push => send_queued_push(state, &mut delivery).await,
    };
    let status = match result {
        Ok(Outcome::Sent) => EmailStatus::Sent,
        Ok(Outcome::Skipped) => EmailStatus::Off,
        Err(error) => {
            tracing::warn!(id = delivery.id, channel = ?delivery.channel, delivery.attempt_count, "delivery failed: {error:#}");
            if let Some(delay) = delivery.get_retry_delay() {
                return schedule_retry(&state.pool, &delivery, state.clock.now() + delay).await;
            }
            EmailStatus::Failed
        }
    };

    if delivery.channel == Channel::Email && !delivery.notification_ids.is_empty() {
        finish_alert_mail(state, &delivery, status).await
    } else {
        delete_delivery(&state.pool, delivery.id).await
    }
}
