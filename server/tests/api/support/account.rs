use std::ops::Deref;

use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use trapward_server::auth::model::{Role, SignInMethod};
use trapward_server::auth::sessions::create_session;
use trapward_server::trap_types::create_starter_types;
use uuid::Uuid;

use super::{Client, TestApp};

/// A signed-in user. It dereferences to that user's [`Client`].
pub struct Account {
    pub user_id: Uuid,
    pub company_id: Uuid,
    pub email: String,
    client: Client,
}

impl Deref for Account {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

#[track_caller]
pub fn get_id(resource: &Value) -> &str {
    resource["id"].as_str().expect("the resource has no id")
}

/// Accounts are inserted directly, which spares every test a password hash.
impl TestApp {
    /// Creates a company with the starter trap types, and its owner Olivia Owner.
    pub async fn create_owner(&self) -> Account {
        let company_id = Uuid::now_v7();
        sqlx::query(
            "INSERT INTO companies (id, name, created_at) VALUES ($1, 'Acme Pest Control', $2)",
        )
        .bind(company_id)
        .bind(self.now())
        .execute(&self.state.pool)
        .await
        .unwrap();
        let mut connection = self.state.pool.acquire().await.unwrap();
        create_starter_types(&mut connection, company_id, self.now())
            .await
            .unwrap();
        drop(connection);
        self.create_user(company_id, Role::Owner, "Olivia Owner")
            .await
    }

    pub async fn create_technician(&self, owner: &Account, name: &str) -> Account {
        self.create_user(owner.company_id, Role::Technician, name)
            .await
    }

    async fn create_user(&self, company_id: Uuid, role: Role, name: &str) -> Account {
        let user_id = Uuid::now_v7();
        let email = format!("{}@example.com", user_id.simple());
        let mut connection = self.state.pool.acquire().await.unwrap();
        sqlx::query(
            "INSERT INTO users (id, company_id, role, name, email, alert_email, email_verified_at, created_at)
             VALUES ($1, $2, $3, $4, $5, $5, $6, $6)",
        )
        .bind(user_id)
        .bind(company_id)
        .bind(role)
        .bind(name)
        .bind(&email)
        .bind(self.now())
        .execute(&mut *connection)
        .await
        .unwrap();
        let token = create_session(
            &self.state,
            &mut connection,
            user_id,
            SignInMethod::Password,
        )
        .await
        .unwrap();
        Account {
            user_id,
            company_id,
            email,
            client: self.create_client(&token),
        }
    }

    /// Replaces the company's gateway key and returns a client that sends it.
    pub async fn create_gateway(&self, owner: &Account) -> Client {
        let created = owner
            .post("/company/gateway-key", json!({}))
            .await
            .expect_status(201);
        self.create_client(created["key"].as_str().unwrap())
    }
}

impl Client {
    pub async fn create_customer(&self, name: &str) -> Value {
        self.post("/customers", json!({ "name": name }))
            .await
            .expect_status(201)
    }

    pub async fn find_trap_type(&self, name: &str) -> Value {
        let trap_types = self.list("/trap-types").await;
        trap_types
            .into_iter()
            .find(|trap_type| trap_type["name"] == name)
            .expect("no trap type has this name")
    }

    /// Creates a placed snap trap whose hardware ID is `HW-<label>`. `overrides` replaces request
    /// fields.
    pub async fn create_trap(&self, customer: &Value, label: &str, overrides: Value) -> Value {
        let mut request = json!({
            "customerId": customer["id"],
            "typeId": self.find_trap_type("Snap trap").await["id"],
            "label": label,
            "hardwareId": format!("HW-{label}"),
            "lat": 55.6761,
            "lng": 12.56834,
        });
        request
            .as_object_mut()
            .unwrap()
            .extend(overrides.as_object().unwrap().clone());
        self.post("/traps", request).await.expect_status(201)
    }

    /// Returns the current version of `trap`.
    pub async fn reload_trap(&self, trap: &Value) -> Value {
        self.get(&format!("/traps/{}", get_id(trap)))
            .await
            .expect_status(200)
    }

    /// Posts one event with this client's gateway key and returns its result.
    pub async fn post_event(&self, trap: &Value, kind: &str, device_time: DateTime<Utc>) -> Value {
        let event =
            json!({ "hardwareId": trap["hardwareId"], "kind": kind, "deviceTime": device_time });
        self.post("/gateway/events", event).await.expect_status(200)["results"][0].take()
    }
}
