use serde_json::json;
use sqlx::{ConnectOptions, PgPool};
use trapward_server::database;

use super::server_process::ServerProcess;
use super::{assert_activation_count, build_activation, create_fixture};
use crate::support::*;

async fn start_two_servers(
    pool: &PgPool,
    variables: &[(&str, &str)],
) -> (ServerProcess, ServerProcess) {
    tokio::join!(
        ServerProcess::start_with(pool, variables),
        ServerProcess::start_with(pool, variables)
    )
}

#[sqlx::test]
async fn event_sent_to_one_server_reaches_a_socket_of_the_other(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let (first, second) = start_two_servers(&pool, &[]).await;
    let mut socket = LiveClient::connect_as(second.address, &fixture.owner).await;

    let gateway = first.create_client(&fixture.gateway);
    gateway
        .post_event(build_activation(&fixture, 0))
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
async fn event_sent_to_both_servers_gives_one_alert_and_one_mail(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    fixture.owner.enable_email_alerts().await;
    let sink = SmtpSink::start().await;
    let (first, second) = start_two_servers(&pool, &[("SMTP_URL", &sink.url)]).await;
    let gateways = [&first, &second].map(|server| server.create_client(&fixture.gateway));

    let posts = gateways
        .iter()
        .map(|gateway| gateway.post_event(build_activation(&fixture, 0)));
    for response in futures_util::future::join_all(posts).await {
        response.unwrap().expect_status(200);
    }

    let is_sent = async || fixture.list_open_notifications().await[0]["emailStatus"] == "sent";
    wait_until("the mail is sent", is_sent).await;
    assert_eq!(sink.count_connections(), 1);
    assert_activation_count(&fixture, 1).await;
}

#[sqlx::test(migrations = false)]
async fn servers_that_start_together_migrate_an_empty_database(pool: PgPool) {
    let (first, second) = start_two_servers(&pool, &[]).await;
    let fixture = create_fixture(&pool).await;

    for server in [first, second] {
        server
            .create_client(&fixture.owner)
            .get("/traps")
            .await
            .expect_status(200);
    }
}

#[sqlx::test]
async fn abandoned_transaction_has_a_timeout(pool: PgPool) {
    let url = pool.connect_options().to_url_lossy();
    let server_pool = database::connect(url.as_str()).await.unwrap();

    let query = sqlx::query_scalar::<_, String>("SHOW idle_in_transaction_session_timeout");
    assert_eq!(query.fetch_one(&server_pool).await.unwrap(), "1min");
    server_pool.close().await;
}

#[cfg(unix)]
#[sqlx::test]
async fn event_that_commits_during_shutdown_reaches_a_socket_of_the_other_server(pool: PgPool) {
    let fixture = create_fixture(&pool).await;
    let (first, second) = start_two_servers(&pool, &[]).await;
    let mut socket = LiveClient::connect_as(second.address, &fixture.owner).await;
    let gateway = first.create_client(&fixture.gateway);
    let blocker = super::block_ingestion(&pool).await;

    let shutdown = async {
        wait_for_blocked_statements(&pool, 1).await;
        first.begin_shutdown().await;
        blocker.rollback().await.unwrap();
    };
    let (response, ()) = tokio::join!(gateway.post_event(build_activation(&fixture, 0)), shutdown);

    response.unwrap().expect_status(200);
    assert_eq!(
        socket.receive_change("traps").await["ids"],
        json!([fixture.trap["id"]])
    );
}
