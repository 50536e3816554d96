//! Scheduled work.

use crate::state::AppState;

/// Starts the scheduler, which runs until shutdown.
pub async fn start(_state: &AppState) -> anyhow::Result<()> {
    Ok(())
}
