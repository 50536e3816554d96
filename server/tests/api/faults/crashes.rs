use std::collections::BTreeSet;

use futures_util::{StreamExt, stream};
use sqlx::PgPool;

use super::server_process::ServerProcess;
use super::{assert_activation_count, block_ingestion, build_activation, create_fixture};
use crate::support::*;

const EVENT_COUNT: usize = 200;
const CONCURRENT_REQUESTS: usize = 8;

/// Posts the `pending` events to a new process and removes those that it acknowledges. The process
/// gets SIGKILL, with requests in flight, when `remaining_count` events are left.
async fn post_until_kill(
    fixture: &TrapFixture,
    pending: &mut BTreeSet<usize>,
    remaining_count: usize,
) {
    let mut server = ServerProcess::start(&fixture.app.state.pool).await;
    let gateway = server.create_client(&fixture.gateway);
    let mut responses = stream::iter(pending.clone())
        .map(async |index| {
            (
                index,
                gateway.post_event(build_activation(fixture, index)).await,
            )
        })
        .buffer_unordered(CONCURRENT_REQUESTS);
    while let Some((index, Ok(response))) = responses.next().await {
        response.expect_status(200);
        pending.remove(&index);
        if pending.len() == remaining_count {
            server.child.kill().await.unwrap();
        }
    }
}

#[sqlx::test]
async fn sender_that_retries_only_unacknowledged_events_counts_each_once(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let mut pending = (0..EVENT_COUNT).collect();

    for remaining_count in [170, 130, 90, 50, 0] {
        post_until_kill(&fixture, &mut pending, remaining_count).await;
    }

    assert_activation_count(&fixture, EVENT_COUNT).await;
}

#[sqlx::test]
async fn kill_before_the_commit_stores_no_part_of_the_event(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let mut server = ServerProcess::start(&pool).await;
    let gateway = server.create_client(&fixture.gateway);
    let blocker = block_ingestion(&pool).await;

    let kill = async {
        wait_for_blocked_statements(&pool, 1).await;
        server.child.kill().await.unwrap();
    };
    let (response, ()) = tokio::join!(gateway.post_event(build_activation(&fixture, 0)), kill);
    blocker.rollback().await.unwrap();

    assert!(response.is_err());
    assert_activation_count(&fixture, 0).await;
}

#[sqlx::test]
async fn mail_of_a_killed_server_is_sent_when_its_lease_ends(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    fixture.owner.enable_email_alerts().await;
    fixture
        .gateway
        .post("/gateway/events", build_activation(&fixture, 0))
        .await
        .expect_status(200);
    let (silent_sink, sink) = (SmtpSink::start().await, SmtpSink::start().await);
    silent_sink.stop_answering();
    let mut server = ServerProcess::start_with(&pool, &[("SMTP_URL", &silent_sink.url)]).await;
    wait_until("the send has begun", async || {
        silent_sink.count_connections() == 1
    })
    .await;

    server.child.kill().await.unwrap();
    let end_lease =
        sqlx::query("UPDATE deliveries SET next_attempt_at = $1").bind(fixture.app.now());
    end_lease.execute(&pool).await.unwrap();
    let _restarted = ServerProcess::start_with(&pool, &[("SMTP_URL", &sink.url)]).await;

    wait_until("the mail is sent", async || sink.list_mails().len() == 1).await;
}
