use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::support::*;

/// A company with the trap T-01, on a server that has an SMTP sink and a push relay that accepts
/// everything.
pub struct AlertFixture {
    pub app: TestApp,
    pub sink: SmtpSink,
    pub relay: MockServer,
    pub owner: Account,
    pub gateway: Client,
    pub customer: Value,
    pub trap: Value,
}

impl AlertFixture {
    pub async fn new(pool: PgPool) -> Self {
        let (sink, relay) = (SmtpSink::start().await, MockServer::start().await);
        let app = TestApp::builder(pool)
            .with_variable("SMTP_URL", &sink.url)
            .with_variable("PUSH_RELAY_URL", relay.uri())
            .with_variable("PUSH_IOS_BUNDLE_ID", "com.example.trapward")
            .build();
        let owner = app.create_owner().await;
        let gateway = app.create_gateway(&owner).await;
        let customer = owner.create_customer("Mill Bakery").await;
        let trap = owner
            .create_trap(&customer, "T-01", json!({ "locationNote": "Flour store" }))
            .await;
        let fixture = Self {
            app,
            sink,
            relay,
            owner,
            gateway,
            customer,
            trap,
        };
        fixture.set_relay_logs(json!([])).await;
        fixture
    }

    /// Also forgets the pushes received so far.
    pub async fn set_relay_response(&self, response: ResponseTemplate) {
        self.relay.reset().await;
        Mock::given(method("POST"))
            .and(path("/api/push"))
            .respond_with(response)
            .mount(&self.relay)
            .await;
    }

    pub async fn set_relay_logs(&self, logs: Value) {
        self.set_relay_response(
            ResponseTemplate::new(200).set_body_json(json!({ "success": "ok", "logs": logs })),
        )
        .await;
    }

    /// Returns the notification objects of every request to the relay.
    pub async fn list_pushes(&self) -> Vec<Value> {
        let requests = self.relay.received_requests().await.unwrap();
        let bodies = requests
            .iter()
            .map(|request| request.body_json::<Value>().unwrap());
        bodies
            .flat_map(|body| body["notifications"].as_array().unwrap().clone())
            .collect()
    }

    /// Posts activations of T-01 in one request.
    pub async fn post_activations(&self, activation_count: i64) {
        let build_event = |index| {
            let device_time = self.app.now() + TimeDelta::seconds(index);
            json!({ "hardwareId": self.trap["hardwareId"], "kind": "activation", "deviceTime": device_time })
        };
        self.gateway
            .post(
                "/gateway/events",
                (0..activation_count).map(build_event).collect(),
            )
            .await
            .expect_status(200);
    }

    pub async fn list_notifications(&self) -> Vec<Value> {
        self.owner.list("/notifications?status=all").await
    }

    pub async fn get_email_status(&self) -> Value {
        self.list_notifications().await[0]["emailStatus"].take()
    }

    pub async fn list_push_tokens(&self) -> Value {
        self.owner.get("/me").await.expect_status(200)["pushTokens"].take()
    }
}
