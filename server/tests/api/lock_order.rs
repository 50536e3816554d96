//! Every writer of several traps locks them in ID order. A deadlock would answer one with 503.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const ROUND_COUNT: usize = 10;
const TRAP_COUNT: usize = 8;

/// Moves `traps` to a new site and returns the path of that site.
async fn assign_site(fixture: &ServiceFixture, traps: &[Value]) -> String {
    let request = json!({ "customerId": fixture.customer["id"], "name": "Warehouse" });
    let site = fixture
        .owner
        .post("/sites", request)
        .await
        .expect_status(201);
    for trap in traps {
        let (path, patch) = (
            format!("/traps/{}", get_id(trap)),
            json!({ "siteId": site["id"] }),
        );
        fixture.owner.patch(&path, patch).await.expect_status(200);
    }
    format!("/sites/{}", get_id(&site))
}

/// Runs each kind of writer once, concurrently, on `traps`. Each trap gets one activation.
async fn run_writers(fixture: &ServiceFixture, traps: &[Value], round: usize) {
    let now = fixture.advance_minutes(1);
    let site_path = assign_site(fixture, traps).await;
    let post_events = async |kind: &str, traps: Vec<&Value>| {
        let build_event = |trap: &Value| json!({ "hardwareId": trap["hardwareId"], "kind": kind, "deviceTime": now });
        let events = traps.into_iter().map(build_event).collect();
        fixture
            .gateway
            .post("/gateway/events", events)
            .await
            .expect_status(200);
    };
    let record_and_void_visit = async {
        let services = traps
            .iter()
            .rev()
            .map(|trap| build_service(trap, &["emptied"], json!({})));
        let visit = fixture
            .create_visit(json!({ "traps": Value::from_iter(services) }))
            .await;
        fixture
            .void_visit(&fixture.owner, &visit)
            .await
            .expect_status(200);
    };
    let change_mapping = async {
        let path = format!("/trap-types/{}", traps[0]["typeId"].as_str().unwrap());
        let patch = json!({ "uplinkMapping": { "counterField": format!("count{round}") } });
        fixture.owner.patch(&path, patch).await.expect_status(200);
    };
    let move_hardware_id = async {
        let fields = json!({ "hardwareId": traps[round % TRAP_COUNT]["hardwareId"], "moveHardwareId": true });
        fixture
            .owner
            .create_trap(&fixture.customer, &format!("R-{round}"), fields)
            .await;
    };
    tokio::join!(
        post_events("activation", traps.iter().collect()),
        post_events("heartbeat", traps.iter().rev().collect()),
        record_and_void_visit,
        change_mapping,
        move_hardware_id,
        async { fixture.owner.delete(&site_path).await.expect_status(204) },
        fixture.confirm_open_notifications(),
    );
}

#[sqlx::test]
async fn concurrent_writers_all_succeed_and_lose_no_activation(pool: PgPool) {
    let fixture = ServiceFixture::new(pool).await;
    let mut traps = Vec::new();
    for index in 0..TRAP_COUNT {
        traps.push(
            fixture
                .create_trap(&format!("T-{index}"), "Snap trap")
                .await,
        );
    }

    for round in 0..ROUND_COUNT {
        run_writers(&fixture, &traps, round).await;
    }

    let traps = fixture.owner.list("/traps").await;
    let counter_sum: u64 = traps
        .iter()
        .map(|trap| trap["counter"].as_u64().unwrap())
        .sum();
    assert_eq!(counter_sum as usize, ROUND_COUNT * TRAP_COUNT);
}
