//! Sends notifications by e-mail and push from a durable queue.

mod queue;

use tokio::sync::Notify;

pub use queue::{AlertGroup, enqueue_alerts};

use crate::config::Config;
use crate::state::AppState;

pub struct Delivery {
    queue_changed: Notify,
}

impl Delivery {
    pub fn new(_config: &Config) -> anyhow::Result<Self> {
        Ok(Self { queue_changed: Notify::new() })
    }

    /// Tells the workers that deliveries were committed.
    pub fn wake_workers(&self) {
        self.queue_changed.notify_one();
    }
}

/// Spawns the delivery workers.
pub fn start(_state: &AppState) {}
