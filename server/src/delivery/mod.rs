//! Sends alerts and invites by e-mail and push from a durable queue.

mod alert;
mod attempt;
mod email_status;
mod enqueue;
pub mod mail;
pub mod push;
mod queue;
mod routes;
mod worker;

use tokio::sync::watch;

pub use attempt::attempt_delivery;
pub use enqueue::{AlertGroup, enqueue_alerts, enqueue_invite};
pub use queue::{Channel, LeasedDelivery, lease_deliveries};
pub use routes::routes;
pub use worker::start;

use self::mail::Mailer;
use self::push::{PushSender, RelayPushSender};
use crate::config::Config;

pub struct Delivery {
    pub mailer: Mailer,
    push_sender: Option<Box<dyn PushSender>>,
    queue_changed: watch::Sender<()>,
}

impl Delivery {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let push_sender: Option<Box<dyn PushSender>> = match &config.push_relay_url {
            Some(url) => Some(Box::new(RelayPushSender::new(
                url,
                config.push_ios_bundle_id.clone(),
            )?)),
            None => None,
        };
        Ok(Self {
            mailer: Mailer::new(config)?,
            push_sender,
            queue_changed: watch::Sender::new(()),
        })
    }

    /// Tells the workers that deliveries were committed.
    pub fn wake_workers(&self) {
        self.queue_changed.send_replace(());
    }
}
