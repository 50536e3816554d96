//! One worker per channel, so that a hanging SMTP server never delays push.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{AcquireError, OwnedSemaphorePermit, Semaphore};
use tokio::time::{sleep, timeout};

use super::{Channel, attempt_delivery, lease_deliveries};
use crate::state::AppState;

/// SMTP providers limit concurrent connections.
const MAX_CONCURRENT_MAILS: usize = 4;
const MAX_CONCURRENT_PUSHES: usize = 16;
/// Polling finds retries, ended leases and the deliveries of an instance that stopped.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// Bounds the queries on an empty queue, because every ingested activation wakes the workers.
const MIN_IDLE_TIME: Duration = Duration::from_millis(50);

/// Spawns the delivery workers. Shutdown ends them, and waits for their running attempts.
pub fn start(state: &AppState) {
    for (channel, max_concurrency) in [
        (Channel::Email, MAX_CONCURRENT_MAILS),
        (Channel::Push, MAX_CONCURRENT_PUSHES),
    ] {
        state.spawn_until_shutdown(run_worker(state.clone(), channel, max_concurrency));
    }
}

async fn run_worker(state: AppState, channel: Channel, max_concurrency: usize) {
    let semaphore = Arc::new(Semaphore::new(max_concurrency));
    let mut queue_changed = state.delivery.queue_changed.subscribe();
    // One statement leases a delivery for every free permit, because each lease waits for a commit.
    while let Ok(mut permits) = acquire_free_permits(&semaphore).await {
        let limit = permits.num_permits();
        match lease_deliveries(&state.pool, channel, limit, state.clock.now()).await {
            Ok(deliveries) if deliveries.is_empty() => {
                sleep(MIN_IDLE_TIME).await;
                timeout(POLL_INTERVAL, queue_changed.changed()).await.ok();
            }
            Ok(deliveries) => {
                for delivery in deliveries {
                    let (task_state, permit) = (state.clone(), permits.split(1));
                    state.tasks.spawn(async move {
                        if let Err(error) = attempt_delivery(&task_state, delivery).await {
                            tracing::warn!(%error, ?channel, "cannot record a delivery attempt");
                        }
                        drop(permit);
                    });
                }
            }
            Err(error) => {
                tracing::warn!(%error, ?channel, "cannot read the delivery queue");
                sleep(POLL_INTERVAL).await;
            }
        }
    }
}

/// Waits until at least one permit is free.
async fn acquire_free_permits(
    semaphore: &Arc<Semaphore>,
) -> Result<OwnedSemaphorePermit, AcquireError> {
    let permit_count = semaphore.available_permits().max(1);
    semaphore
        .clone()
        .acquire_many_owned(permit_count as u32)
        .await
}
