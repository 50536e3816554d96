use std::collections::HashSet;

use futures_util::future::join_all;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const CASE_COUNT: usize = 12;

/// An event's kind and its age in hours, which ranges from the future to beyond the plausible 30
/// days.
type Event = (&'static str, i64);

/// Few distinct events, so that they repeat within and across requests, in any order.
fn generate_requests() -> impl Strategy<Value = Vec<(Vec<Event>, bool)>> {
    let kind = prop::sample::select(vec!["activation", "activation", "heartbeat", "battery"]);
    let age_hours = (-2..18_i64).prop_map(|step| step * 50);
    let is_followed_by_reset = prop::bool::weighted(0.25);
    vec((vec((kind, age_hours), 1..8), is_followed_by_reset), 1..12)
}

#[sqlx::test]
async fn counter_plus_logged_resets_equals_the_distinct_activations(pool: PgPool) {
    let mut runner = TestRunner::deterministic();
    for _ in 0..CASE_COUNT {
        let requests = generate_requests().new_tree(&mut runner).unwrap().current();
        let fixture = TrapFixture::new(pool.clone()).await;
        let build_event = |&(kind, age_hours): &Event| json!({ "hardwareId": "HW-T-01", "kind": kind, "deviceTime": fixture.app.now().timestamp() - age_hours * 3_600 });
        join_all(requests.iter().enumerate().map(
            async |(index, (events, is_followed_by_reset))| {
                fixture
                    .gateway
                    .post("/gateway/events", events.iter().map(build_event).collect())
                    .await
                    .expect_status(200);
                if *is_followed_by_reset {
                    fixture
                        .reset_counter(&format!("reset-{index}"))
                        .await
                        .expect_status(200);
                }
            },
        ))
        .await;

        let events = requests.iter().flat_map(|(events, _)| events);
        let expected = events
            .filter(|(kind, _)| *kind == "activation")
            .collect::<HashSet<_>>()
            .len();
        assert_eq!(
            fixture.count_with_resets().await,
            expected as u64,
            "{requests:?}"
        );
        assert_eq!(
            fixture.list_open_notifications().await.len(),
            expected,
            "{requests:?}"
        );
        assert_eq!(
            fixture.list_log_entries("notification").await.len(),
            expected,
            "{requests:?}"
        );
    }
}
