use chrono::{DateTime, Utc};
use chrono_tz::Tz;

use super::content::{Badge, Mail, Row, join_lines};
use crate::delivery::alert::{
    Alert, TEST_ALERT_BODY, TEST_ALERT_TITLE, format_customers, format_summary_title,
};
use crate::notifications::model::NotificationKind;

/// Keeps a summary under the 100 KB at which Gmail clips a message.
const MAX_SUMMARY_ROWS: usize = 200;
const FOOTER: &str = "You get this e-mail because e-mail alerts are on for your Trapward account. You can switch them off in the app, under Settings.";

/// No alert makes a test alert, and several make a summary.
pub fn build_alert_mail(alerts: &[Alert], time_zone: Tz) -> Mail {
    let mail = match alerts {
        [] => build_test_mail(),
        [alert] => build_single_mail(alert, time_zone),
        [first, ..] => build_summary_mail(first.kind, alerts, time_zone),
    };
    Mail {
        badge: alerts.first().map(|alert| build_badge(alert.kind)),
        footer: FOOTER,
        ..mail
    }
}

fn build_test_mail() -> Mail {
    Mail {
        subject: TEST_ALERT_TITLE.to_owned(),
        heading: TEST_ALERT_TITLE.to_owned(),
        introduction: TEST_ALERT_BODY.to_owned(),
        instruction: "If this e-mail landed in spam, mark it as not spam so that you do not miss a real alert."
            .to_owned(),
        ..Mail::default()
    }
}

fn build_single_mail(alert: &Alert, time_zone: Tz) -> Mail {
    let trap = &alert.trap;
    let heading = join_lines(&alert.format_title());
    let introduction = match alert.kind {
        NotificationKind::Activation => "The trap reported an activation and may hold a catch.",
        NotificationKind::SignalLost => {
            "The trap has stopped reporting. Until it reports again, a catch raises no alert."
        }
    };
    let rows = [
        Some(Row::new("Trap", &trap.label)),
        Some(Row::new("Customer", &trap.customer_name)),
        trap.site_name.as_deref().map(|name| Row::new("Site", name)),
        trap.location_note
            .as_deref()
            .map(|note| Row::new("Location", note)),
        Some(Row::new("Time", &format_time(alert.occurred_at, time_zone))),
        Some(Row::new("Counter", &alert.counter.to_string())),
    ];
    Mail {
        subject: format!("{heading} at {}", trap.customer_name),
        heading,
        introduction: introduction.to_owned(),
        rows: rows.into_iter().flatten().collect(),
        instruction: "Open Trapward to confirm the alert.".to_owned(),
        ..Mail::default()
    }
}

fn build_summary_mail(kind: NotificationKind, alerts: &[Alert], time_zone: Tz) -> Mail {
    let heading = format_summary_title(kind, alerts.len());
    let introduction = match kind {
        NotificationKind::Activation => "These traps reported an activation and may hold a catch.",
        NotificationKind::SignalLost => {
            "These traps have stopped reporting. When many stop at once, check their gateway's power and connection first."
        }
    };
    let build_row = |alert: &Alert| {
        let time = format_time(alert.occurred_at, time_zone);
        Row::new(
            &alert.trap.label,
            &format!(
                "{} · {time} · Counter {}",
                alert.format_location(),
                alert.counter
            ),
        )
    };
    let instruction = match alerts.len().saturating_sub(MAX_SUMMARY_ROWS) {
        0 => "Open Trapward to confirm the alerts.".to_owned(),
        omitted_count => {
            format!("Open Trapward to see {omitted_count} more and to confirm the alerts.")
        }
    };
    Mail {
        subject: format!("{heading} at {}", format_customers(alerts)),
        heading,
        introduction: introduction.to_owned(),
        rows: alerts
            .iter()
            .take(MAX_SUMMARY_ROWS)
            .map(build_row)
            .collect(),
        instruction,
        ..Mail::default()
    }
}

fn build_badge(kind: NotificationKind) -> Badge {
    match kind {
        NotificationKind::Activation => Badge {
            label: "Activated",
            text_color: "#b91c1c",
            fill_color: "#fee2e2",
        },
        NotificationKind::SignalLost => Badge {
            label: "No signal",
            text_color: "#374151",
            fill_color: "#eceff3",
        },
    }
}

fn format_time(time: DateTime<Utc>, time_zone: Tz) -> String {
    time.with_timezone(&time_zone)
        .format("%a %-d %b %Y, %H:%M %Z")
        .to_string()
}
