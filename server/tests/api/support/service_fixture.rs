use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{Account, Client, TestApp, TestResponse, get_id};

/// A company with its owner, a gateway key and the customer Harbour Bakery.
pub struct ServiceFixture {
    pub app: TestApp,
    pub owner: Account,
    pub gateway: Client,
    pub customer: Value,
}

/// One element of a visit request's `traps`. `details` adds fields.
pub fn build_service(trap: &Value, actions: &[&str], mut details: Value) -> Value {
    details["trapId"] = trap["id"].clone();
    details["actions"] = json!(actions);
    details
}

/// Returns one field of every item, as a JSON array.
pub fn collect_field<'a>(items: impl IntoIterator<Item = &'a Value>, field: &str) -> Value {
    items.into_iter().map(|item| item[field].clone()).collect()
}

impl ServiceFixture {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let owner = app.create_owner().await;
        let gateway = app.create_gateway(&owner).await;
        let customer = owner.create_customer("Harbour Bakery").await;
        Self {
            app,
            owner,
            gateway,
            customer,
        }
    }

    pub async fn create_trap(&self, label: &str, type_name: &str) -> Value {
        let trap_type = self.owner.find_trap_type(type_name).await;
        self.owner
            .create_trap(&self.customer, label, json!({ "typeId": trap_type["id"] }))
            .await
    }

    /// Returns a new site and a snap trap at it.
    pub async fn create_site_with_trap(&self, site_name: &str, label: &str) -> (Value, Value) {
        let request = json!({ "customerId": self.customer["id"], "name": site_name });
        let site = self.owner.post("/sites", request).await.expect_status(201);
        let trap = self
            .owner
            .create_trap(&self.customer, label, json!({ "siteId": site["id"] }))
            .await;
        (site, trap)
    }

    /// Moves `trap` to a new customer, with a new location note, and returns that customer.
    pub async fn move_trap(&self, trap: &Value) -> Value {
        let customer = self.owner.create_customer("Millbrook Dairy").await;
        let request = json!({ "customerId": customer["id"], "locationNote": "Milking parlour" });
        self.owner
            .patch(&format!("/traps/{}", get_id(trap)), request)
            .await
            .expect_status(200);
        customer
    }

    /// Advances the clock and returns the new time.
    pub fn advance_minutes(&self, minutes: i64) -> DateTime<Utc> {
        self.app.clock.advance(TimeDelta::minutes(minutes));
        self.app.now()
    }

    /// Posts `count` activations, advancing the clock by a minute before each.
    pub async fn activate_trap(&self, trap: &Value, count: usize) {
        for _ in 0..count {
            assert_eq!(
                self.gateway
                    .post_event(trap, "activation", self.advance_minutes(1))
                    .await["status"],
                "accepted"
            );
        }
    }

    pub async fn confirm_open_notifications(&self) {
        for notification in self.owner.list("/notifications?status=open").await {
            let path = format!("/notifications/{}/confirm", get_id(&notification));
            self.owner
                .post(&path, json!({ "clientId": Uuid::new_v4() }))
                .await
                .expect_status(200);
        }
    }

    /// Completes `fields` to a request for a visit to the customer at the current time.
    pub fn build_visit(&self, fields: Value) -> Value {
        let mut request = json!({ "clientId": Uuid::new_v4(), "customerId": self.customer["id"], "at": self.app.now(), "traps": [] });
        request
            .as_object_mut()
            .unwrap()
            .extend(fields.as_object().unwrap().clone());
        request
    }

    pub async fn post_visit(&self, fields: Value) -> TestResponse {
        self.owner.post("/visits", self.build_visit(fields)).await
    }

    pub async fn create_visit(&self, fields: Value) -> Value {
        self.post_visit(fields).await.expect_status(201)
    }

    /// Records a visit with one action on one trap.
    pub async fn service_trap(&self, trap: &Value, action: &str, at: DateTime<Utc>) -> Value {
        self.create_visit(json!({ "at": at, "traps": [build_service(trap, &[action], json!({}))] }))
            .await
    }

    pub async fn void_visit(&self, client: &Client, visit: &Value) -> TestResponse {
        client
            .post(
                &format!("/visits/{}/void", get_id(visit)),
                json!({ "reason": "Wrong customer" }),
            )
            .await
    }

    /// Returns the `text` of every log entry that matches `query`, newest first.
    pub async fn list_log_texts(&self, query: &str) -> Value {
        collect_field(&self.owner.list(&format!("/log?{query}")).await, "text")
    }
}
