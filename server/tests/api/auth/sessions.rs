use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use trapward_server::auth::delete_expired_records;

use crate::support::*;

#[sqlx::test]
async fn logout_ends_only_its_session(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let owner = app.create_owner().await;
    let other_client = app.open_session(&app.prove_address(&sink, &owner.email).await);

    owner
        .post("/auth/logout", json!({}))
        .await
        .expect_status(204);

    owner.get("/me").await.expect_error(401, "unauthenticated");
    other_client.get("/me").await.expect_status(200);
}

#[sqlx::test]
async fn session_lasts_30_days_from_its_last_use(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;

    for (idle_days, expected_status) in [(29, 200), (29, 200), (30, 401)] {
        app.clock.advance(TimeDelta::days(idle_days));
        owner.get("/me").await.expect_status(expected_status);
    }
}

#[sqlx::test]
async fn token_signed_with_another_secret_is_refused(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let other_app = TestApp::builder(pool)
        .with_variable("JWT_SECRET", "another-secret-of-at-least-32-bytes")
        .build();
    let owner = other_app.create_owner().await;

    app.create_client(owner.token.as_deref().unwrap())
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");
}

#[sqlx::test]
async fn cleanup_deletes_only_expired_records(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool.clone()).await;
    for _ in 0..2 {
        app.clock.advance(TimeDelta::days(30));
        app.request_code(&sink, &app.create_owner().await.email)
            .await;
    }

    delete_expired_records(&pool, app.now()).await.unwrap();

    let query =
        "SELECT ARRAY[(SELECT count(*) FROM sessions), (SELECT count(*) FROM one_time_codes),
                              (SELECT count(*) FROM throttles)]";
    let row_counts: Vec<i64> = sqlx::query_scalar(query).fetch_one(&pool).await.unwrap();
    assert_eq!(row_counts, [1, 1, 1]);
}
