//! Turns a queued delivery into a mail. The recipient is read at each attempt, so a corrected
//! address is used.

use std::time::Duration;

use chrono_tz::Tz;
use uuid::Uuid;

use super::account_mails::{InviteDetails, build_invite_mail};
use super::alert_mails::build_alert_mail;
use super::content::Mail;
use crate::delivery::alert::load_alerts;
use crate::delivery::attempt::Outcome;
use crate::delivery::queue::LeasedDelivery;
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn send_queued_mail(
    state: &AppState,
    delivery: &LeasedDelivery,
) -> anyhow::Result<Outcome> {
    let addressed_mail = match delivery.invite_id {
        Some(invite_id) => load_invite_mail(state, invite_id).await?,
        None => load_alert_mail(state, delivery).await?,
    };
    let Some((recipient, mail)) = addressed_mail else {
        return Ok(Outcome::Skipped);
    };
    state
        .delivery
        .mailer
        .send(&recipient, &mail, SEND_TIMEOUT)
        .await?;
    Ok(Outcome::Sent)
}

async fn load_invite_mail(
    state: &AppState,
    invite_id: Uuid,
) -> sqlx::Result<Option<(String, Mail)>> {
    let invite = sqlx::query_as!(
        InviteDetails,
        "SELECT i.email, c.name AS company_name, i.invited_by_name, i.expires_at
         FROM invites i JOIN companies c ON c.id = i.company_id
         WHERE i.id = $1 AND i.status = 'pending'",
        invite_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(invite.map(|invite| (invite.email.clone(), build_invite_mail(&invite))))
}

async fn load_alert_mail(
    state: &AppState,
    delivery: &LeasedDelivery,
) -> sqlx::Result<Option<(String, Mail)>> {
    let user = sqlx::query!(
        "SELECT alert_email, time_zone FROM users WHERE id = $1 AND email_alerts",
        delivery.user_id
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(user) = user else { return Ok(None) };
    let alerts = load_alerts(&state.pool, delivery).await?;
    Ok(Some((
        user.alert_email,
        build_alert_mail(&alerts, user.time_zone.parse().unwrap_or(Tz::UTC)),
    )))
}
