//! Scheduled work. Every instance runs every job, so each job is safe to run concurrently.

mod server_outages;
mod signal_check;

use anyhow::Context;
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

pub use server_outages::check_outage;
pub use signal_check::check_signals;

use crate::state::AppState;
use crate::{auth, gateway};

/// Hourly, between two signal checks.
const CLEANUP_CRON: &str = "0 17 * * * *";

/// Starts the scheduler, which runs until shutdown.
pub async fn start(state: &AppState) -> anyhow::Result<()> {
    let signal_check = build_job(
        state,
        "signal check",
        &state.config.signal_check_cron,
        run_signal_check,
    )
    .context("SIGNAL_CHECK_CRON is invalid: expected six fields, such as `0 */5 * * * *`")?;
    let mut scheduler = JobScheduler::new().await?;
    scheduler.add(signal_check).await?;
    scheduler
        .add(build_job(state, "cleanup", CLEANUP_CRON, run_cleanup)?)
        .await?;
    scheduler.start().await?;

    state.spawn_until_shutdown(server_outages::run_outage_checks(state.clone()));

    let shutdown = state.shutdown.clone();
    state.tasks.spawn(async move {
        shutdown.cancelled().await;
        scheduler.shutdown().await
    });
    Ok(())
}

/// Shutdown waits for a run in progress.
fn build_job<Run>(
    state: &AppState,
    name: &'static str,
    cron: &str,
    run: fn(AppState) -> Run,
) -> Result<Job, JobSchedulerError>
where
    Run: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let state = state.clone();
    Job::new_async(cron, move |_, _| {
        let running = run(state.clone());
        Box::pin(state.tasks.track_future(async move {
            if let Err(error) = running.await {
                tracing::error!("{name} failed: {error:#}");
            }
        }))
    })
}

async fn run_signal_check(state: AppState) -> anyhow::Result<()> {
    let alert_count = check_signals(&state).await?;
    if alert_count > 0 {
        tracing::info!(alert_count, "traps lost signal");
    }
    Ok(())
}

async fn run_cleanup(state: AppState) -> anyhow::Result<()> {
    auth::delete_expired_records(&state.pool, state.clock.now()).await?;
    gateway::delete_expired_events(&state).await?;
    Ok(())
}
