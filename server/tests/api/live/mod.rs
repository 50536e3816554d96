use serde_json::{Value, json};
use sqlx::PgPool;
use trapward_server::live::LiveResource;

use crate::support::*;

fn build_change(resource: &str, id: &Value) -> Value {
    json!({ "type": "changed", "resource": resource, "ids": [id] })
}

/// Returns the messages that were announced so far. The marker's resource is the last one of a
/// merged send.
async fn drain_messages(fixture: &TrapFixture, client: &mut LiveClient) -> Vec<Value> {
    let marker = uuid::Uuid::new_v4();
    fixture.app.state.live.publish(
        fixture.owner.company_id,
        LiveResource::QuarantinedDevices,
        [marker],
    );
    client
        .receive_until(build_change("quarantinedDevices", &json!(marker)))
        .await
}

async fn connect_owner(fixture: &TrapFixture) -> LiveClient {
    let mut client = LiveClient::connect_as(fixture.app.listen().await, &fixture.owner).await;
    drain_messages(fixture, &mut client).await;
    client
}

#[sqlx::test]
async fn activation_announces_its_notification_trap_and_log(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let mut client = connect_owner(&fixture).await;
    let notification = fixture.activate().await;

    let messages = drain_messages(&fixture, &mut client).await;
    assert!(
        messages.contains(&build_change("notifications", &notification["id"])),
        "{messages:?}"
    );
    assert!(
        messages.contains(&build_change("traps", &fixture.trap["id"])),
        "{messages:?}"
    );
    assert!(
        messages.contains(&json!({ "type": "changed", "resource": "log" })),
        "{messages:?}"
    );
}

#[sqlx::test]
async fn plain_heartbeat_announces_nothing(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .send_event("heartbeat", json!({ "batteryPct": 90 }))
        .await;
    let mut client = connect_owner(&fixture).await;
    fixture
        .send_event("heartbeat", json!({ "batteryPct": 90 }))
        .await;

    assert_eq!(
        drain_messages(&fixture, &mut client).await,
        [] as [Value; 0]
    );
}

#[sqlx::test]
async fn another_companys_changes_are_not_announced(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let mut client = connect_owner(&fixture).await;
    fixture
        .app
        .create_owner()
        .await
        .create_customer("Millbrook Dairy")
        .await;

    assert_eq!(
        drain_messages(&fixture, &mut client).await,
        [] as [Value; 0]
    );
}

#[sqlx::test]
async fn ping_is_answered(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let mut client = connect_owner(&fixture).await;
    client.send(json!({ "type": "ping" })).await;

    assert_eq!(client.receive().await, json!({ "type": "pong" }));
}

#[sqlx::test]
async fn first_message_without_a_valid_token_closes_with_4401(pool: PgPool) {
    let app = TestApp::new(pool);
    let address = app.listen().await;
    for first_message in [json!({ "token": "invalid" }), json!({ "type": "ping" })] {
        let mut client = LiveClient::connect(address).await;
        client.send(first_message).await;
        assert_eq!(client.receive().await, json!({ "closeCode": 4401 }));
    }
}

#[sqlx::test]
async fn sign_out_closes_the_socket(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let mut client = connect_owner(&fixture).await;
    fixture
        .owner
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    client.receive_until(json!({ "closeCode": 4401 })).await;
}

#[sqlx::test]
async fn removal_closes_only_the_removed_members_socket(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let technician = fixture
        .app
        .create_technician(&fixture.owner, "Tom Technician")
        .await;
    let address = fixture.app.listen().await;
    let mut owner_client = LiveClient::connect_as(address, &fixture.owner).await;
    let mut technician_client = LiveClient::connect_as(address, &technician).await;
    fixture
        .owner
        .delete(&format!("/members/{}", technician.user_id))
        .await
        .expect_status(204);

    technician_client
        .receive_until(json!({ "closeCode": 4401 }))
        .await;
    drain_messages(&fixture, &mut owner_client).await;
}

#[sqlx::test]
async fn shutdown_closes_the_socket(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let mut client = connect_owner(&fixture).await;
    fixture.app.state.shutdown.cancel();

    assert_eq!(client.receive().await, json!({ "closeCode": 1001 }));
}
