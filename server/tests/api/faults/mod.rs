//! Faults against the server binary on loopback. Data is arranged and inspected in process.

mod bodies;
mod crashes;
mod database_outages;
mod database_proxy;
mod instances;
mod server_process;
mod sockets;

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::{PgPool, Postgres, Transaction};
use trapward_server::clock::{Clock, SystemClock};

use crate::support::*;

/// The fake clock starts at the system time, so that the binary accepts the owner's session.
async fn create_fixture(pool: &PgPool) -> TrapFixture {
    let app = TestApp::new(pool.clone());
    app.clock.set(SystemClock.now());
    TrapFixture::from_app(app).await
}

/// Events with the same `index` are duplicates.
fn build_activation(fixture: &TrapFixture, index: usize) -> Value {
    json!({
        "hardwareId": fixture.trap["hardwareId"],
        "kind": "activation",
        "deviceTime": fixture.app.now() + TimeDelta::milliseconds(index as i64),
    })
}

/// Stops ingestion at its last insert, until the returned transaction ends.
async fn block_ingestion(pool: &PgPool) -> Transaction<'static, Postgres> {
    let mut blocker = pool.begin().await.unwrap();
    let lock = sqlx::query("LOCK TABLE log_entries IN SHARE MODE");
    lock.execute(&mut *blocker).await.unwrap();
    blocker
}

/// Asserts that the trap's events, counter, notifications and log entries agree.
async fn assert_activation_count(fixture: &TrapFixture, expected: usize) {
    let counts = [
        fixture
            .owner
            .list(&fixture.build_path("/events"))
            .await
            .len(),
        fixture.reload().await["counter"].as_u64().unwrap() as usize,
        fixture.list_open_notifications().await.len(),
        fixture.list_log_entries("notification").await.len(),
    ];
    assert_eq!(counts, [expected; 4]);
}
