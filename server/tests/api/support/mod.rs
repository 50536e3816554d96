mod account;
mod app;
mod client;
mod clock;
mod delivery;
mod live_client;
mod service_fixture;
mod sign_in;
mod smtp_sink;
mod trap_fixture;

use std::time::Duration;

use sqlx::PgPool;

pub use account::{Account, get_id};
pub use app::{REQUIRED_VARIABLES, TestApp, TestAppBuilder};
pub use client::{Client, TestResponse};
pub use clock::FakeClock;
pub use live_client::LiveClient;
pub use service_fixture::{ServiceFixture, build_service, collect_field};
pub use sign_in::PASSWORD;
pub use smtp_sink::{ReceivedMail, SmtpSink};
pub use trap_fixture::TrapFixture;

/// Bounds a wait for something that must happen. It is generous, because only a failing test
/// reaches it.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(30);

/// Polls until `condition` holds, for effects of background tasks.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, poll).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}

pub async fn wait_for_blocked_statements(pool: &PgPool, expected_count: i64) {
    let query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    let is_reached = async || {
        sqlx::query_scalar::<_, i64>(query)
            .fetch_one(pool)
            .await
            .unwrap()
            == expected_count
    };
    wait_until("the statements are blocked", is_reached).await;
}
