use serde_json::{Value, json};
use sqlx::PgPool;

use crate::delivery::AlertFixture;
use crate::support::*;

#[sqlx::test]
async fn loss_of_200_traps_gives_200_alerts_and_one_message_per_recipient(pool: PgPool) {
    let fixture = AlertFixture::new(pool.clone()).await;
    let technician = fixture
        .app
        .create_technician(&fixture.owner, "Tom Berg")
        .await;
    for member in [&fixture.owner, &technician] {
        member.enable_email_alerts().await;
        member.register_push_token(&member.email, "ios").await;
    }
    copy_trap(&pool, &fixture.trap, 199).await;

    fixture.run_checks_for(65).await;
    fixture.app.send_due_deliveries().await;

    assert_eq!(fixture.list_notifications().await.len(), 200);
    let subjects: Vec<_> = fixture
        .sink
        .list_mails()
        .into_iter()
        .map(|mail| mail.subject)
        .collect();
    assert_eq!(subjects, ["200 traps lost signal at Mill Bakery"; 2]);
    let titles: Vec<_> = fixture
        .list_pushes()
        .await
        .iter()
        .map(|push| push["title"].clone())
        .collect();
    assert_eq!(titles, ["200 traps lost signal"; 2]);
}

#[sqlx::test]
async fn loss_over_several_chunks_mails_each_company_only_its_own_traps(pool: PgPool) {
    let fixture = AlertFixture::new(pool.clone()).await;
    fixture.owner.enable_email_alerts().await;
    copy_trap(&pool, &fixture.trap, 1_199).await;
    let mut expected = vec![(
        fixture.owner.email.clone(),
        "1200 traps lost signal at Mill Bakery".to_owned(),
    )];
    for customer_name in ["Dock Café", "Park Hotel"] {
        let owner = fixture.app.create_owner().await;
        owner.enable_email_alerts().await;
        owner
            .create_trap(
                &owner.create_customer(customer_name).await,
                "T-01",
                json!({}),
            )
            .await;
        expected.push((owner.email, format!("T-01 lost signal at {customer_name}")));
    }

    fixture.check_after(65).await;
    fixture.app.send_due_deliveries().await;

    let mut mails: Vec<_> = fixture
        .sink
        .list_mails()
        .into_iter()
        .map(|mail| (mail.recipients.concat(), mail.subject))
        .collect();
    mails.sort();
    assert_eq!(mails, expected);
}

/// Copies by SQL, because the batch call creates only manual traps.
async fn copy_trap(pool: &PgPool, trap: &Value, copy_count: i32) {
    sqlx::query(
        "INSERT INTO traps (id, company_id, customer_id, type_id, label, hardware_id, hardware_key, assigned_at,
                            counter_since, monitoring_started_at, created_at)
         SELECT gen_random_uuid(), company_id, customer_id, type_id, 'C-' || n, 'C' || n, 'C' || n, assigned_at,
                counter_since, monitoring_started_at, created_at
         FROM traps, generate_series(1, $2) n WHERE id = $1::uuid",
    )
    .bind(get_id(trap))
    .bind(copy_count)
    .execute(pool)
    .await
    .unwrap();
}
