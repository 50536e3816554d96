use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const EMAIL: &str = "mara@example.com";

fn get_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

#[sqlx::test]
async fn code_is_the_only_six_digit_number_in_its_mail(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;

    let code = app.request_code(&sink, "mara123456@example.com").await;

    assert_eq!(sink.get_last_mail().find_six_digit_numbers(), [code]);
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let owner = app.create_owner().await;
    let code = app.request_code(&sink, &owner.email).await;

    let responses = join_all([
        app.verify_code(&owner.email, &code),
        app.verify_code(&owner.email, &code),
    ])
    .await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 401]);
}

#[sqlx::test]
async fn code_works_for_10_minutes(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let code = app.request_code(&sink, EMAIL).await;
    let other_code = app.request_code(&sink, "jon@example.com").await;

    app.clock.advance(TimeDelta::seconds(599));
    app.verify_code(EMAIL, &code).await.expect_status(200);
    app.clock.advance(TimeDelta::seconds(1));
    app.verify_code("jon@example.com", &other_code)
        .await
        .expect_error(401, "invalid_code");
}

#[sqlx::test]
async fn pasted_code_may_contain_spaces(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let code = app.request_code(&sink, EMAIL).await;

    app.verify_code(
        " Mara@example.com",
        &format!(" {} {}\n", &code[..3], &code[3..]),
    )
    .await
    .expect_status(200);
}

#[sqlx::test]
async fn next_code_replaces_the_previous_one(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let previous_code = app.request_code(&sink, EMAIL).await;
    let next_code = app.request_code(&sink, EMAIL).await;

    app.verify_code(EMAIL, &previous_code)
        .await
        .expect_error(401, "invalid_code");
    app.verify_code(EMAIL, &next_code).await.expect_status(200);
}

#[sqlx::test]
async fn of_32_concurrent_guesses_5_are_compared(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool.clone()).await;
    let code = app.request_code(&sink, EMAIL).await;

    let responses = join_all((0..32).map(|_| app.verify_code(EMAIL, get_wrong_code(&code)))).await;

    let attempt_count: i32 = sqlx::query_scalar("SELECT attempt_count FROM one_time_codes")
        .fetch_one(&pool)
        .await
        .unwrap();
    assert_eq!(attempt_count, 5);
    assert!(responses.iter().all(|response| response.status == 401));
    app.verify_code(EMAIL, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[sqlx::test]
async fn address_gets_5_codes_in_any_hour(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    app.request_code(&sink, EMAIL).await;
    app.clock.advance(TimeDelta::minutes(59));
    for _ in 0..4 {
        app.request_code(&sink, EMAIL).await;
    }
    app.clock.advance(TimeDelta::minutes(1));
    app.request_code(&sink, EMAIL).await;

    app.post_anonymously("/auth/code/request", json!({ "email": EMAIL }))
        .await
        .expect_error(429, "throttled");
}

#[sqlx::test]
async fn twenty_failures_block_codes_for_a_day(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    for _ in 0..4 {
        let code = app.request_code(&sink, EMAIL).await;
        for _ in 0..5 {
            app.verify_code(EMAIL, get_wrong_code(&code))
                .await
                .expect_status(401);
        }
    }

    let code = app.request_code(&sink, EMAIL).await;
    app.verify_code(EMAIL, &code)
        .await
        .expect_error(429, "throttled");
    app.clock.advance(TimeDelta::days(1));
    app.prove_address(&sink, EMAIL).await;
}

#[sqlx::test]
async fn first_proof_locks_out_whoever_registered_the_address(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let registrant = app.open_session(&app.sign_up(EMAIL).await.expect_status(201));
    registrant
        .patch("/me", json!({ "alertEmail": "other@example.com" }))
        .await
        .expect_status(200);

    let session = app.prove_address(&sink, EMAIL).await;

    assert_eq!(session["passwordReset"], true);
    assert_eq!(session["user"]["alertEmail"], EMAIL);
    registrant.get("/me").await.expect_status(401);
    app.log_in(EMAIL, PASSWORD).await.expect_status(401);
}

#[sqlx::test]
async fn later_proof_keeps_other_sessions(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    let owner = app.create_owner().await;

    let session = app.prove_address(&sink, &owner.email).await;

    assert_eq!(session["passwordReset"], false);
    owner.get("/me").await.expect_status(200);
}

#[sqlx::test]
async fn address_that_the_smtp_server_refuses_is_a_field_error(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    sink.set_refused_recipients(&[EMAIL]);

    for email in [EMAIL, "søren@example.com"] {
        app.post_anonymously("/auth/code/request", json!({ "email": email }))
            .await
            .expect_field_error("email", "invalid");
    }
}

#[sqlx::test]
async fn silent_smtp_server_makes_the_request_unavailable(pool: PgPool) {
    let (app, sink) = TestApp::with_smtp_sink(pool).await;
    sink.stop_answering();

    app.post_anonymously("/auth/code/request", json!({ "email": EMAIL }))
        .await
        .expect_error(503, "unavailable");
}
