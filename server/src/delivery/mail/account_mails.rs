use chrono::{DateTime, TimeDelta, Utc};

use super::content::{Mail, Row, join_lines};

pub struct InviteDetails {
    pub email: String,
    pub company_name: String,
    pub invited_by_name: String,
    pub expires_at: DateTime<Utc>,
}

/// Holds no other six-digit number and none of a user's text, so that a phone can autofill the
/// code.
pub fn build_code_mail(code: String, lifetime: TimeDelta) -> Mail {
    Mail {
        subject: "Your Trapward sign-in code".to_owned(),
        heading: "Your sign-in code".to_owned(),
        introduction: "Enter this code in the Trapward app:".to_owned(),
        code: Some(code),
        instruction: format!(
            "It works once, for {} minutes. Do not share it with anyone.",
            lifetime.num_minutes()
        ),
        footer: "If you did not ask for a code, you can ignore this e-mail.",
        ..Mail::default()
    }
}

pub fn build_invite_mail(invite: &InviteDetails) -> Mail {
    let (company, inviter) = (
        join_lines(&invite.company_name),
        join_lines(&invite.invited_by_name),
    );
    Mail {
        subject: format!("{inviter} invited you to {company} on Trapward"),
        heading: format!("Join {company}"),
        introduction: format!(
            "{inviter} invited you to work as a technician in Trapward, the app for trap alerts and service visits."
        ),
        rows: vec![
            Row::new("Step 1", "Open the Trapward app on your phone."),
            Row::new(
                "Step 2",
                &format!(
                    "Tap “E-mail me a code instead”, and enter {}.",
                    invite.email
                ),
            ),
            Row::new(
                "Step 3",
                &format!("Enter the code that we send you, and join {company}."),
            ),
        ],
        instruction: format!(
            "The invite is valid until {}.",
            invite.expires_at.format("%-d %B %Y, %H:%M UTC")
        ),
        footer: "If you did not expect this invite, you can ignore it. No account is created until you join.",
        ..Mail::default()
    }
}
