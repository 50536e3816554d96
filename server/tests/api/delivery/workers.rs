use sqlx::PgPool;
use trapward_server::delivery;

use super::AlertFixture;
use crate::support::*;

#[sqlx::test]
async fn silent_smtp_server_blocks_neither_ingestion_nor_push(pool: PgPool) {
    let fixture = AlertFixture::new(pool).await;
    fixture.owner.enable_email_alerts().await;
    fixture.sink.stop_answering();
    delivery::start(&fixture.app.state);
    fixture.post_activations(5).await;
    wait_until("every mail slot is occupied", async || {
        fixture.sink.count_connections() == 4
    })
    .await;

    fixture.owner.register_push_token("phone", "ios").await;
    fixture.post_activations(6).await;

    wait_until("the push arrives", async || {
        fixture.list_pushes().await.len() == 1
    })
    .await;
    assert_eq!(
        fixture.sink.count_connections(),
        4,
        "a mail timed out before the push"
    );
}

#[sqlx::test]
async fn two_instances_send_each_queued_mail_once(pool: PgPool) {
    let fixture = AlertFixture::new(pool.clone()).await;
    for name in ["Anna Holm", "Tom Berg", "Eva Dahl"] {
        fixture
            .app
            .create_technician(&fixture.owner, name)
            .await
            .enable_email_alerts()
            .await;
    }
    fixture.post_activations(5).await;
    let other_app = TestApp::builder(pool)
        .with_variable("SMTP_URL", &fixture.sink.url)
        .build();

    delivery::start(&fixture.app.state);
    delivery::start(&other_app.state);

    let is_all_sent = async || {
        fixture
            .list_notifications()
            .await
            .iter()
            .all(|row| row["emailStatus"] == "sent")
    };
    wait_until("every notification is sent", is_all_sent).await;
    assert_eq!(fixture.sink.list_mails().len(), 15);
}
