//! The conventions that every route shares.

use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn health_follows_the_database(pool: PgPool) {
    let client = TestApp::new(pool.clone()).create_anonymous_client();
    client.get("/health").await.expect_status(200);

    pool.close().await;
    client.get("/health").await.expect_error(503, "unavailable");
}

#[sqlx::test]
async fn routing_errors_have_the_error_body(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;

    owner.get("/unknown").await.expect_error(404, "not_found");
    owner
        .get("/traps/not-a-uuid")
        .await
        .expect_error(404, "not_found");
    owner
        .delete("/traps")
        .await
        .expect_error(405, "method_not_allowed");
    owner.get("/live").await.expect_error(422, "invalid");
}

#[sqlx::test]
async fn malformed_body_is_invalid(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    for body in [
        "",
        "{",
        "null",
        r#"{"name":"A"} extra"#,
        &"[".repeat(100_000),
    ] {
        owner
            .send(Method::POST, "/customers", body.to_owned())
            .await
            .expect_error(422, "invalid");
    }
}

#[sqlx::test]
async fn byte_order_mark_is_ignored(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    owner
        .send(Method::POST, "/customers", "\u{feff}{\"name\":\"A\"}")
        .await
        .expect_status(201);
}

#[sqlx::test]
async fn oversized_body_is_refused_with_the_limit(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let error = owner
        .post("/customers", json!({ "name": "x".repeat(1_000_000) }))
        .await
        .expect_error(413, "too_large");

    assert_eq!(
        error["message"],
        "the request body exceeds the limit of 1 MB"
    );
}

#[sqlx::test]
async fn missing_nested_field_is_named_by_its_path(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let request = json!({ "name": "Tunnel", "requiresEmptying": true, "consumables": [{ "kind": "bait" }, {}] });

    owner
        .post("/trap-types", request)
        .await
        .expect_field_error("consumables[1].kind", "required");
}

#[sqlx::test]
async fn invalid_query_parameter_is_named(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let too_many_ids = vec![owner.user_id.to_string(); 101].join(",");
    for (parameter, value, expected_code) in [
        ("limit", "501", "out_of_range"),
        ("limit", "many", "invalid"),
        ("cursor", "abc", "invalid"),
        ("customerId", "7", "invalid"),
        ("ids", "7", "invalid"),
        ("ids", &too_many_ids, "too_long"),
    ] {
        owner
            .get(&format!("/traps?{parameter}={value}"))
            .await
            .expect_field_error(parameter, expected_code);
    }
}

#[sqlx::test]
async fn responses_forbid_caching(pool: PgPool) {
    let owner = TestApp::new(pool).create_owner().await;
    let response = owner.get("/customers").await;
    assert_eq!(response.headers["cache-control"], "no-store");
}
