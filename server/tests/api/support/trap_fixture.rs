use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use trapward_server::gateway::delete_expired_events;
use trapward_server::jobs::check_signals;
use uuid::Uuid;

use super::{Account, Client, TestApp, TestResponse, get_id};

/// A company with a gateway key and one placed snap trap, T-01 at Harbour Bakery.
pub struct TrapFixture {
    pub app: TestApp,
    pub owner: Account,
    pub gateway: Client,
    pub customer: Value,
    pub trap: Value,
}

impl TrapFixture {
    pub async fn new(pool: PgPool) -> Self {
        Self::from_app(TestApp::new(pool)).await
    }

    pub async fn from_app(app: TestApp) -> Self {
        let owner = app.create_owner().await;
        let gateway = app.create_gateway(&owner).await;
        let customer = owner.create_customer("Harbour Bakery").await;
        let trap = owner.create_trap(&customer, "T-01", json!({})).await;
        Self {
            app,
            owner,
            gateway,
            customer,
            trap,
        }
    }

    /// Advances the clock by a minute and returns the new time.
    pub fn tick(&self) -> DateTime<Utc> {
        self.app.clock.advance(TimeDelta::minutes(1));
        self.app.now()
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/traps/{}{suffix}", get_id(&self.trap))
    }

    pub async fn reload(&self) -> Value {
        self.owner.reload_trap(&self.trap).await
    }

    pub async fn update(&self, patch: Value) -> Value {
        self.owner
            .patch(&self.build_path(""), patch)
            .await
            .expect_status(200)
    }

    /// Posts an event of the trap, a minute after the previous one. `overrides` replaces its
    /// fields.
    pub async fn send_event(&self, kind: &str, overrides: Value) -> TestResponse {
        let mut event = json!({ "hardwareId": self.trap["hardwareId"], "kind": kind, "deviceTime": self.tick() });
        event
            .as_object_mut()
            .unwrap()
            .extend(overrides.as_object().unwrap().clone());
        self.gateway.post("/gateway/events", event).await
    }

    /// Posts an activation and returns its notification.
    pub async fn activate(&self) -> Value {
        self.send_event("activation", json!({}))
            .await
            .expect_status(200);
        self.list_open_notifications().await.remove(0)
    }

    /// Lets the trap stay silent through the signal checks of 65 minutes.
    pub async fn lose_signal(&self) {
        for _ in 0..13 {
            self.app.clock.advance(TimeDelta::minutes(5));
            check_signals(&self.app.state).await.unwrap();
        }
    }

    /// Runs the retention job as it would run after `delay`. The clock is then set back, so that
    /// sessions stay valid.
    pub async fn delete_events_after(&self, delay: TimeDelta) {
        self.app.clock.advance(delay);
        delete_expired_events(&self.app.state).await.unwrap();
        self.app.clock.advance(-delay);
    }

    /// Records a visit at `at` with one action on the trap, and returns it.
    pub async fn record_service(&self, action: &str, at: DateTime<Utc>) -> Value {
        let visit = json!({
            "clientId": Uuid::new_v4(),
            "customerId": self.customer["id"],
            "at": at,
            "traps": [{ "trapId": self.trap["id"], "actions": [action] }],
        });
        self.owner.post("/visits", visit).await.expect_status(201)
    }

    pub async fn void_visit(&self, visit: &Value) {
        let path = format!("/visits/{}/void", get_id(visit));
        self.owner
            .post(&path, json!({ "reason": "Wrong trap" }))
            .await
            .expect_status(200);
    }

    pub async fn reset_counter(&self, client_id: &str) -> TestResponse {
        let request = json!({ "clientId": client_id, "reason": "New contract year" });
        self.owner
            .post(&self.build_path("/counter-reset"), request)
            .await
    }

    /// Returns the counter plus the values that its resets logged.
    pub async fn count_with_resets(&self) -> u64 {
        let resets = self.list_log_entries("counter_reset").await;
        let logged_count: u64 = resets
            .iter()
            .map(|entry| entry["details"]["previousValue"].as_u64().unwrap())
            .sum();
        self.reload().await["counter"].as_u64().unwrap() + logged_count
    }

    pub async fn list_open_notifications(&self) -> Vec<Value> {
        self.owner.list("/notifications?status=open").await
    }

    pub async fn list_log_entries(&self, kind: &str) -> Vec<Value> {
        self.owner.list(&format!("/log?kind={kind}")).await
    }
}

impl Client {
    pub async fn confirm_notification(
        &self,
        notification: &Value,
        client_id: &str,
    ) -> TestResponse {
        let path = format!("/notifications/{}/confirm", get_id(notification));
        self.post(&path, json!({ "clientId": client_id })).await
    }
}
