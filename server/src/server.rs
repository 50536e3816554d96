//! The process's life cycle: start-up and graceful shutdown.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use secrecy::ExposeSecret;
use tokio::net::TcpListener;

use crate::clock::SystemClock;
use crate::config::Config;
use crate::router::build_router;
use crate::state::AppState;
use crate::{database, delivery, jobs, live};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// Serves until SIGINT or SIGTERM, then lets running requests and tasks finish.
pub async fn serve(config: Config) -> anyhow::Result<()> {
    let pool = database::connect(config.database_url.expose_secret()).await?;
    let state = AppState::new(config, pool, Arc::new(SystemClock))?;
    let address = state.config.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {address}"))?;

    live::start(&state).await?;
    delivery::start(&state);
    jobs::start(&state).await?;

    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let http_server = axum::serve(listener, build_router(state.clone()))
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    state.tasks.spawn(http_server.into_future());

    wait_for_termination().await?;
    tracing::info!("shutting down");
    state.shutdown.cancel();
    state.tasks.close();
    let drain = async {
        state.tasks.wait().await;
        // The clients of other instances must learn what the last requests changed.
        live::flush_signals(&state).await;
    };
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, drain).await.is_err() {
        tracing::warn!(task_count = state.tasks.len(), "shutdown timed out");
    }
    Ok(())
}

#[cfg(unix)]
async fn wait_for_termination() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_termination() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}
