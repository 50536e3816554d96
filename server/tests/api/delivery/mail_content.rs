use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::AlertFixture;

async fn create_fixture(pool: PgPool) -> AlertFixture {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.enable_email_alerts().await;
    fixture
}

#[sqlx::test]
async fn mail_names_the_trap_customer_location_local_time_and_counter(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    fixture
        .owner
        .patch("/me", json!({ "timeZone": "Europe/Copenhagen" }))
        .await
        .expect_status(200);

    fixture.post_activations(1).await;
    fixture.app.send_due_deliveries().await;

    let mail = fixture.sink.get_last_mail();
    assert_eq!(mail.subject, "T-01 activated at Mill Bakery");
    let rows = [
        ("Trap", "T-01"),
        ("Customer", "Mill Bakery"),
        ("Location", "Flour store"),
        ("Time", "Mon 2 Mar 2026, 10:00 CET"),
        ("Counter", "1"),
    ];
    for (label, value) in rows {
        assert!(
            mail.text.contains(&format!("\n{label}: {value}\n")),
            "{}",
            mail.text
        );
        assert!(
            mail.html.contains(&format!(">{value}</td>")),
            "{}",
            mail.html
        );
    }
}

#[sqlx::test]
async fn label_with_html_and_a_line_break_stays_text(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    let label = "<b>Køkken</b>\r\nBcc: other@example.com";
    let trap = fixture
        .owner
        .create_trap(&fixture.customer, label, json!({ "hardwareId": "A1" }))
        .await;

    fixture
        .gateway
        .post_event(&trap, "activation", fixture.app.now())
        .await;
    fixture.app.send_due_deliveries().await;

    let mail = fixture.sink.get_last_mail();
    assert_eq!(
        mail.subject,
        "<b>Køkken</b> Bcc: other@example.com activated at Mill Bakery"
    );
    assert_eq!(mail.recipients, [fixture.owner.email.as_str()]);
    assert!(!mail.header_names.contains(&"Bcc".to_owned()));
    assert!(
        mail.html.contains("&#60;b&#62;Køkken") && !mail.html.contains("<b>"),
        "{}",
        mail.html
    );
}

#[sqlx::test]
async fn five_activations_in_a_request_are_mailed_separately(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.post_activations(5).await;
    fixture.app.send_due_deliveries().await;

    assert_eq!(fixture.sink.list_mails().len(), 5);
}

#[sqlx::test]
async fn six_activations_in_a_request_are_mailed_as_one_summary(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.post_activations(6).await;
    fixture.app.send_due_deliveries().await;

    assert_eq!(fixture.sink.list_mails().len(), 1);
    assert_eq!(
        fixture.sink.get_last_mail().subject,
        "6 trap activations at Mill Bakery"
    );
    assert!(
        fixture
            .list_notifications()
            .await
            .iter()
            .all(|notification| notification["emailStatus"] == "sent")
    );
}

#[sqlx::test]
async fn long_summary_counts_the_alerts_that_it_omits(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.post_activations(230).await;
    fixture.app.send_due_deliveries().await;

    let mail = fixture.sink.get_last_mail();
    assert_eq!(mail.text.matches("T-01: Mill Bakery").count(), 200);
    assert!(mail.text.contains("30 more"), "{}", mail.text);
}

#[sqlx::test]
async fn concurrent_requests_that_share_a_transaction_are_mailed_separately(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    let device_times = (0..30).map(|index| fixture.app.now() + TimeDelta::seconds(index));

    join_all(device_times.map(|time| {
        fixture
            .gateway
            .post_event(&fixture.trap, "activation", time)
    }))
    .await;
    fixture.app.send_due_deliveries().await;

    assert_eq!(fixture.sink.list_mails().len(), 30);
}
