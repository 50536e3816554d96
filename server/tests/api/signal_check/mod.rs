mod concurrency;
mod mass_loss;
mod outages;
mod timeouts;

use chrono::TimeDelta;
use trapward_server::jobs::check_signals;

use crate::delivery::AlertFixture;

impl AlertFixture {
    /// Lets `minutes` pass on a running server, which checks every 5 minutes. Returns the number of
    /// new alerts.
    async fn run_checks_for(&self, minutes: i64) -> usize {
        let mut alert_count = 0;
        for _ in 0..minutes / 5 {
            alert_count += self.check_after(5).await;
        }
        alert_count
    }

    /// Runs one check after `minutes` without any. Returns the number of new alerts.
    async fn check_after(&self, minutes: i64) -> usize {
        self.app.clock.advance(TimeDelta::minutes(minutes));
        check_signals(&self.app.state).await.unwrap()
    }

    async fn set_company_timeout(&self, minutes: i64) {
        self.owner
            .patch(
                "/company",
                serde_json::json!({ "signalTimeoutMin": minutes }),
            )
            .await
            .expect_status(200);
    }

    async fn post_heartbeat(&self) {
        self.gateway
            .post_event(&self.trap, "heartbeat", self.app.now())
            .await;
    }
}
