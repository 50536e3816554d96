//! Turns a queued delivery into a push to each of its user's phones.

use anyhow::bail;

use super::PushData;
use super::tokens::{delete_tokens, list_enabled_tokens};
use crate::delivery::alert::{
    Alert, TEST_ALERT_BODY, TEST_ALERT_TITLE, format_customers, format_summary_title, load_alerts,
};
use crate::delivery::attempt::Outcome;
use crate::delivery::queue::LeasedDelivery;
use crate::notifications::model::NotificationKind;
use crate::state::AppState;

/// Keep a payload within the 4,096 bytes of APNs and FCM, although Android's holds each text twice.
const MAX_TITLE_BYTES: usize = 200;
const MAX_BODY_BYTES: usize = 400;

/// Adds the tokens that were reached to `delivery`, so that a retry does not alert their phones
/// again.
pub async fn send_queued_push(
    state: &AppState,
    delivery: &mut LeasedDelivery,
) -> anyhow::Result<Outcome> {
    let (Some(sender), Some(user_id)) = (&state.delivery.push_sender, delivery.user_id) else {
        return Ok(Outcome::Skipped);
    };
    let mut tokens = list_enabled_tokens(&state.pool, user_id, state.clock.now()).await?;
    tokens.retain(|token| !delivery.reached_tokens.contains(&token.token));
    if tokens.is_empty() {
        return Ok(Outcome::Skipped);
    }

    let (title, body, data) = build_message(&load_alerts(&state.pool, delivery).await?);
    let report = sender
        .send(
            &tokens,
            &shorten_text(title, MAX_TITLE_BYTES),
            &shorten_text(body, MAX_BODY_BYTES),
            &data,
        )
        .await?;

    let mut sent_tokens: Vec<_> = tokens.into_iter().map(|token| token.token).collect();
    // A failure that names no token of this request could concern any of them.
    if report
        .failures
        .iter()
        .all(|failure| sent_tokens.contains(&failure.token))
    {
        sent_tokens.retain(|token| {
            report
                .failures
                .iter()
                .all(|failure| failure.token != *token)
        });
        delivery.reached_tokens.extend(sent_tokens);
    }
    if !report.refused_tokens.is_empty() {
        delete_tokens(&state.pool, &report.refused_tokens).await?;
    }
    if let Some(failure) = report.failures.first() {
        bail!(
            "the relay reported {} failures, the first: {}",
            report.failures.len(),
            failure.error
        );
    }
    Ok(Outcome::Sent)
}

/// Returns the title, body and data.
fn build_message(alerts: &[Alert]) -> (String, String, PushData) {
    match alerts {
        [] => (
            TEST_ALERT_TITLE.to_owned(),
            TEST_ALERT_BODY.to_owned(),
            PushData::Test,
        ),
        [alert] => {
            let (notification_id, trap_id) = (alert.id, alert.trap.id);
            let data = match alert.kind {
                NotificationKind::Activation => PushData::Activation {
                    notification_id,
                    trap_id,
                },
                NotificationKind::SignalLost => PushData::SignalLost {
                    notification_id,
                    trap_id,
                },
            };
            (alert.format_title(), alert.format_location(), data)
        }
        [first, ..] => (
            format_summary_title(first.kind, alerts.len()),
            format_customers(alerts),
            PushData::Summary,
        ),
    }
}

fn shorten_text(mut text: String, max_bytes: usize) -> String {
    if text.len() > max_bytes {
        text.truncate(text.floor_char_boundary(max_bytes - '…'.len_utf8()));
        text.push('…');
    }
    text
}

#[cfg(test)]
mod tests {
    use super::shorten_text;

    #[test]
    fn long_text_is_cut_at_a_character_boundary() {
        assert_eq!(shorten_text("🐀🐀🐀".to_owned(), 10), "🐀…");
    }
}
