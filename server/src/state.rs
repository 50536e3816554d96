use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::AuthState;
use crate::clock::Clock;
use crate::config::Config;
use crate::delivery::Delivery;
use crate::gateway::{IngestBatcher, KeyLookups};
use crate::live::LiveHub;

/// A cheaply cloned handle to what handlers and background tasks share.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub auth: AuthState,
    pub delivery: Delivery,
    pub ingest_batcher: IngestBatcher,
    pub key_lookups: KeyLookups,
    pub live: LiveHub,
    /// Shutdown waits for the tasks spawned here.
    pub tasks: TaskTracker,
    /// Cancelled when background tasks must end.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: Config, pool: PgPool, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            auth: AuthState::new(&config)?,
            delivery: Delivery::new(&config)?,
            ingest_batcher: IngestBatcher::default(),
            key_lookups: KeyLookups::default(),
            live: LiveHub::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            config,
            pool,
            clock,
        })))
    }

    /// Spawns a background task that shutdown cancels.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks
            .spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
