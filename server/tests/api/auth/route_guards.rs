//! These tests call every operation of the OpenAPI document, so a new route is covered without a
//! change here.

use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use trapward_server::router::build_openapi;
use uuid::Uuid;

use crate::support::*;

struct Operation {
    method: Method,
    path: String,
    definition: Value,
}

impl Operation {
    fn format_name(&self) -> String {
        format!("{} {}", self.method, self.path)
    }

    fn is_public(&self) -> bool {
        self.definition["security"] == json!([{}])
    }

    fn declares_owner_only(&self) -> bool {
        self.definition["responses"].get("403").is_some()
    }

    /// Calls the operation with an unknown ID for each path parameter, and an empty object as its
    /// body.
    async fn call(&self, client: &Client) -> TestResponse {
        let id = Uuid::now_v7().to_string();
        let segments: Vec<_> = self
            .path
            .split('/')
            .map(|segment| {
                if segment.starts_with('{') {
                    &id
                } else {
                    segment
                }
            })
            .collect();
        client
            .send(self.method.clone(), &segments.join("/"), "{}")
            .await
    }
}

fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation {
                method,
                path: path.clone(),
                definition: definition.clone(),
            });
        }
    }
    operations
}

#[test]
fn only_sign_in_health_and_the_websocket_handshake_are_public() {
    let mut public_paths: Vec<_> = list_operations()
        .into_iter()
        .filter(Operation::is_public)
        .map(|operation| operation.path)
        .collect();
    public_paths.sort();

    assert_eq!(
        public_paths,
        [
            "/auth/code/request",
            "/auth/code/verify",
            "/auth/login",
            "/auth/signup",
            "/health",
            "/live"
        ]
    );
}

#[sqlx::test]
async fn every_other_operation_refuses_a_missing_or_unknown_token(pool: PgPool) {
    let app = TestApp::new(pool);

    for client in [app.create_anonymous_client(), app.create_client("unknown")] {
        for operation in list_operations()
            .iter()
            .filter(|operation| !operation.is_public())
        {
            let response = operation.call(&client).await;
            assert_eq!(
                (response.status, &response.body["code"]),
                (401, &json!("unauthenticated")),
                "{}",
                operation.format_name()
            );
        }
    }
}

#[sqlx::test]
async fn exactly_the_owner_operations_refuse_a_technician(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;

    for operation in list_operations() {
        // Some operations end the caller's session.
        let technician = app.create_technician(&owner, "Tom Berg").await;
        let is_refused = operation.call(&technician).await.body["code"] == "owner_only";
        assert_eq!(
            is_refused,
            operation.declares_owner_only(),
            "{}",
            operation.format_name()
        );
    }
}
