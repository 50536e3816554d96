use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn profile_patch_changes_only_the_given_fields(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    let mut expected = owner.get("/me").await.expect_status(200);

    let user = owner
        .patch(
            "/me",
            json!({ "name": " Liv ", "alertEmail": " Duty@Example.com" }),
        )
        .await
        .expect_status(200);

    (expected["name"], expected["alertEmail"]) = (json!("Liv"), json!("duty@example.com"));
    assert_eq!(user, expected);
}

#[sqlx::test]
async fn blank_alert_address_restores_the_sign_in_address(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;

    for blank in [json!(" "), json!(null)] {
        owner
            .patch("/me", json!({ "alertEmail": "duty@example.com" }))
            .await
            .expect_status(200);
        let user = owner
            .patch("/me", json!({ "alertEmail": blank }))
            .await
            .expect_status(200);
        assert_eq!(user["alertEmail"], owner.email);
    }
}

#[sqlx::test]
async fn invalid_profile_field_is_named(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;

    for (field, value, expected_code) in [
        ("name", " ", "required"),
        (
            "alertEmail",
            "a@example.com\r\nBcc: b@example.com",
            "invalid",
        ),
        ("timeZone", "Mars/Olympus", "invalid"),
    ] {
        owner
            .patch("/me", json!({ field: value }))
            .await
            .expect_field_error(field, expected_code);
    }
}

#[sqlx::test]
async fn technician_reads_what_the_owner_set_for_the_company(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    let technician = app.create_technician(&owner, "Tom Berg").await;

    owner
        .patch(
            "/company",
            json!({ "name": "Berg & Co", "signalTimeoutMin": 15 }),
        )
        .await
        .expect_status(200);

    let company = technician.get("/company").await.expect_status(200);
    assert_eq!(
        (&company["name"], &company["signalTimeoutMin"]),
        (&json!("Berg & Co"), &json!(15))
    );
}

#[sqlx::test]
async fn signal_timeout_outside_15_to_1440_minutes_is_refused(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;

    for minutes in [14, 1_441] {
        let response = owner
            .patch("/company", json!({ "signalTimeoutMin": minutes }))
            .await;
        response.expect_field_error("signalTimeoutMin", "out_of_range");
    }
}

#[sqlx::test]
async fn time_zone_is_accepted_in_any_letter_case(pool: PgPool) {
    let owner = TestApp::new(pool.clone()).create_owner().await;

    owner
        .patch("/me", json!({ "timeZone": " europe/oslo " }))
        .await
        .expect_status(200);

    let query = sqlx::query_scalar::<_, String>("SELECT time_zone FROM users");
    assert_eq!(query.fetch_one(&pool).await.unwrap(), "Europe/Oslo");
}
