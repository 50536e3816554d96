//! Carries signals between server instances through `LISTEN` and `NOTIFY`.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgListener;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::model::Signal;
use crate::state::AppState;

const CHANNEL: &str = "trapward_live";
/// The pause after each send, during which further changes merge. The first change after a pause is
/// not delayed.
const COALESCING_INTERVAL: Duration = Duration::from_millis(25);
const RETRY_DELAY: Duration = Duration::from_millis(500);
/// A connection that a firewall or a failover drops without closing it reports no error, so an idle
/// listener probes its connection.
const PROBE_INTERVAL: Duration = Duration::from_secs(5);
const STATEMENT_TIMEOUT: Duration = Duration::from_secs(5);

/// Starts sending and receiving signals, until shutdown.
pub async fn start(state: &AppState) -> anyhow::Result<()> {
    let listener = open_listener(state).await?;
    state.spawn_until_shutdown(run_receiver(state.clone(), listener));
    state.tasks.spawn(run_sender(state.clone()));
    Ok(())
}

/// Shutdown does not cancel a send, whose signals have already left the hub.
async fn run_sender(state: AppState) {
    while let Some(()) = state
        .shutdown
        .run_until_cancelled(state.live.wait_for_outgoing())
        .await
    {
        flush_signals(&state).await;
        sleep(COALESCING_INTERVAL).await;
    }
}

/// Sends the hub's unsent signals. Retries until that succeeds or shutdown begins.
pub async fn flush_signals(state: &AppState) {
    let signals = state.live.take_outgoing();
    let payloads: Vec<_> = signals
        .iter()
        .map(|signal| serde_json::json!(signal).to_string())
        .collect();
    while let Err(error) = sqlx::query!(
        "SELECT FROM unnest($2::text[]) payload, pg_notify($1, payload)",
        CHANNEL,
        &payloads
    )
    .execute(&state.pool)
    .await
    {
        tracing::warn!(%error, "cannot send live updates");
        if state.shutdown.is_cancelled() {
            return;
        }
        sleep(RETRY_DELAY).await;
    }
}

async fn open_listener(state: &AppState) -> anyhow::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    // A silent reconnection would hide that notifications were lost in the gap.
    listener.eager_reconnect(false);
    timeout(STATEMENT_TIMEOUT, listener.listen(CHANNEL))
        .await
        .context("LISTEN timed out")??;
    Ok(listener)
}

async fn run_receiver(state: AppState, mut listener: PgListener) {
    loop {
        let Err(error) = receive_signals(&state, listener).await;
        tracing::warn!("the connection for live updates was lost: {error:#}");
        listener = loop {
            sleep(RETRY_DELAY).await;
            match open_listener(&state).await {
                Ok(listener) => break listener,
                Err(error) => tracing::warn!(%error, "cannot listen for live updates"),
            }
        };
        state.live.dispatch_interruption();
    }
}

async fn receive_signals(state: &AppState, mut listener: PgListener) -> anyhow::Result<Infallible> {
    loop {
        let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
            let probe = sqlx::query("SELECT 1").execute(&mut listener);
            timeout(STATEMENT_TIMEOUT, probe)
                .await
                .context("the probe timed out")??;
            continue;
        };
        let notification = received?.context("the connection was closed")?;
        match serde_json::from_str::<(Uuid, Signal)>(notification.payload()) {
            Ok((company_id, signal)) => state.live.dispatch(company_id, signal),
            Err(error) => tracing::warn!(%error, "cannot read a live update"),
        }
    }
}
