use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use trapward_server::delivery::{Channel, LeasedDelivery, attempt_delivery, lease_deliveries};

use super::{Client, SmtpSink, TestApp};

impl TestApp {
    pub async fn with_smtp_sink(pool: PgPool) -> (Self, SmtpSink) {
        let sink = SmtpSink::start().await;
        (
            Self::builder(pool)
                .with_variable("SMTP_URL", &sink.url)
                .build(),
            sink,
        )
    }

    pub async fn lease_next_delivery(&self, channel: Channel) -> Option<LeasedDelivery> {
        lease_deliveries(&self.state.pool, channel, 1, self.now())
            .await
            .unwrap()
            .pop()
    }

    /// Does the workers' job until no delivery is due, so that a test can assert that nothing else
    /// is sent.
    pub async fn send_due_deliveries(&self) {
        for channel in [Channel::Email, Channel::Push] {
            while let Some(delivery) = self.lease_next_delivery(channel).await {
                attempt_delivery(&self.state, delivery).await.unwrap();
            }
        }
    }

    /// Sends deliveries and advances the clock, more often than any delivery is retried.
    pub async fn send_all_retries(&self) {
        for _ in 0..6 {
            self.send_due_deliveries().await;
            self.clock.advance(TimeDelta::minutes(5));
        }
    }
}

impl Client {
    pub async fn enable_email_alerts(&self) {
        self.patch("/me", json!({ "emailAlerts": true }))
            .await
            .expect_status(200);
    }

    pub async fn register_push_token(&self, token: &str, platform: &str) {
        self.put(
            "/me/push-token",
            json!({ "token": token, "platform": platform }),
        )
        .await
        .expect_status(204);
    }
}
