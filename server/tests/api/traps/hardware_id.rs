use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn taken_hardware_id_names_its_holder(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let other_trap = fixture
        .owner
        .create_trap(&fixture.customer, "T-02", json!({}))
        .await;

    let response = fixture
        .owner
        .patch(&fixture.build_path(""), json!({ "hardwareId": "hw:t 02" }))
        .await;
    assert_eq!(
        response.expect_error(409, "hardware_id_taken")["conflictingTrapId"],
        other_trap["id"]
    );
}

#[sqlx::test]
async fn moved_hardware_id_leaves_the_counter_with_the_old_trap(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.activate().await;
    let request = json!({ "hardwareId": "HW-T-01", "moveHardwareId": true });
    let new_trap = fixture
        .owner
        .create_trap(&fixture.customer, "T-02", request)
        .await;
    fixture.activate().await;
    fixture.activate().await;

    let old_trap = fixture.reload().await;
    assert_eq!(
        (&old_trap["counter"], &old_trap["monitoring"]),
        (&json!(1), &json!("manual"))
    );
    assert_eq!(fixture.owner.reload_trap(&new_trap).await["counter"], 2);
}

#[sqlx::test]
async fn new_hardware_id_restarts_monitoring(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture
        .send_event("battery", json!({ "batteryPct": 5 }))
        .await;
    fixture.lose_signal().await;

    let trap = fixture.update(json!({ "hardwareId": "HW-NEW" })).await;
    assert_eq!(trap["state"], "ok");
    assert_eq!(trap["monitoring"], "waiting");
    assert_eq!(trap["batteryPct"], json!(null));
}

#[sqlx::test]
async fn respelled_hardware_id_keeps_the_device_state(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    fixture.send_event("heartbeat", json!({})).await;

    let trap = fixture.update(json!({ "hardwareId": "hw:t:01" })).await;
    assert_eq!(
        (&trap["hardwareId"], &trap["monitoring"]),
        (&json!("hw:t:01"), &json!("reporting"))
    );
}

#[sqlx::test]
async fn activations_racing_hardware_id_moves_are_all_counted(pool: PgPool) {
    let fixture = TrapFixture::new(pool).await;
    let other_trap = fixture
        .owner
        .create_trap(&fixture.customer, "T-02", json!({}))
        .await;
    for trap in [&other_trap, &fixture.trap].repeat(10) {
        let path = format!("/traps/{}", get_id(trap));
        let request = json!({ "hardwareId": "HW-T-01", "moveHardwareId": true });
        let activate_repeatedly = async {
            for _ in 0..3 {
                fixture
                    .send_event("activation", json!({}))
                    .await
                    .expect_status(200);
            }
        };
        tokio::join!(fixture.owner.patch(&path, request), activate_repeatedly)
            .0
            .expect_status(200);
    }

    assert_eq!(fixture.list_open_notifications().await.len(), 60);
}
