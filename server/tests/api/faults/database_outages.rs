use serde_json::json;
use sqlx::PgPool;
use sqlx::postgres::PgConnectOptions;

use super::database_proxy::DatabaseProxy;
use super::server_process::ServerProcess;
use super::{assert_activation_count, block_ingestion, build_activation, create_fixture};
use crate::support::*;

async fn start_proxied_server(pool: &PgPool) -> (DatabaseProxy, ServerProcess) {
    let proxy = DatabaseProxy::start(pool).await;
    let server = ServerProcess::start_with(pool, &[("DATABASE_URL", &proxy.url)]).await;
    (proxy, server)
}

/// Asserts that `socket` is told to refresh, and then learns of a new activation.
async fn assert_updates_resume(
    fixture: &TrapFixture,
    server: &ServerProcess,
    socket: &mut LiveClient,
) {
    socket
        .receive_until(json!({ "type": "changed", "resource": "notifications" }))
        .await;
    let gateway = server.create_client(&fixture.gateway);
    gateway
        .post_event(build_activation(fixture, 0))
        .await
        .unwrap()
        .expect_status(200);

    let notification = &fixture.list_open_notifications().await[0];
    assert_eq!(
        socket.receive_change("notifications").await["ids"],
        json!([notification["id"]])
    );
}

#[sqlx::test]
async fn requests_get_503_until_the_database_is_back(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let (proxy, server) = start_proxied_server(&pool).await;
    let (owner, gateway) = (
        server.create_client(&fixture.owner),
        server.create_client(&fixture.gateway),
    );

    proxy.begin_outage();
    owner.get("/health").await.expect_error(503, "unavailable");
    owner.get("/traps").await.expect_error(503, "unavailable");
    gateway
        .post_event(build_activation(&fixture, 0))
        .await
        .unwrap()
        .expect_error(503, "unavailable");

    proxy.end_outage();
    wait_until("the server recovers", async || {
        owner.get("/health").await.status == 200
    })
    .await;
    gateway
        .post_event(build_activation(&fixture, 0))
        .await
        .unwrap()
        .expect_status(200);
    assert_activation_count(&fixture, 1).await;
}

#[sqlx::test]
async fn live_updates_resume_after_an_outage(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let (proxy, server) = start_proxied_server(&pool).await;
    let mut socket = LiveClient::connect_as(server.address, &fixture.owner).await;

    proxy.begin_outage();
    server
        .create_client(&fixture.owner)
        .get("/health")
        .await
        .expect_status(503);
    proxy.end_outage();

    assert_updates_resume(&fixture, &server, &mut socket).await;
}

#[sqlx::test]
async fn live_updates_resume_after_the_listener_connection_stalls(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let (proxy, server) = start_proxied_server(&pool).await;
    let mut socket = LiveClient::connect_as(server.address, &fixture.owner).await;

    proxy.stall_listeners();

    assert_updates_resume(&fixture, &server, &mut socket).await;
}

#[sqlx::test]
async fn event_whose_connection_is_terminated_is_stored_without_a_retry_by_the_sender(
    pool: PgPool,
) {
    let fixture = create_fixture(&pool).await;
    let server = ServerProcess::start(&pool).await;
    let gateway = server.create_client(&fixture.gateway);
    let blocker = block_ingestion(&pool).await;

    let terminate = async {
        wait_for_blocked_statements(&pool, 1).await;
        let statement = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                         WHERE datname = current_database() AND wait_event_type = 'Lock'";
        sqlx::query(statement).execute(&pool).await.unwrap();
        blocker.rollback().await.unwrap();
    };
    let (response, ()) = tokio::join!(gateway.post_event(build_activation(&fixture, 0)), terminate);

    response.unwrap().expect_status(200);
    assert_activation_count(&fixture, 1).await;
}

#[sqlx::test]
async fn database_that_refuses_connections_is_unavailable(pool: PgPool) {
    let options = PgConnectOptions::clone(&pool.connect_options()).database("trapward_absent");
    let app = TestApp::new(PgPool::connect_lazy_with(options));

    app.create_anonymous_client()
        .get("/health")
        .await
        .expect_error(503, "unavailable");
}
