use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn create_team(pool: PgPool) -> (TestApp, Account, Account) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    let technician = app.create_technician(&owner, "Tom Berg").await;
    (app, owner, technician)
}

fn format_path(member: &Account) -> String {
    format!("/members/{}", member.user_id)
}

#[sqlx::test]
async fn members_of_the_company_are_listed_by_name(pool: PgPool) {
    let (app, owner, technician) = create_team(pool).await;
    app.create_technician(&owner, "anna Holm").await;
    app.create_owner().await;

    let members = technician.list("/members?limit=1").await;

    let names: Vec<_> = members.iter().map(|member| &member["name"]).collect();
    assert_eq!(names, ["anna Holm", "Olivia Owner", "Tom Berg"]);
}

#[sqlx::test]
async fn owner_sets_the_email_alerts_of_a_technician(pool: PgPool) {
    let (_app, owner, technician) = create_team(pool).await;

    let changes = json!({ "emailAlerts": true, "alertEmail": "duty@example.com" });
    owner
        .patch(&format_path(&technician), changes)
        .await
        .expect_status(200);

    let user = technician.get("/me").await.expect_status(200);
    assert_eq!(
        (&user["emailAlerts"], &user["alertEmail"]),
        (&json!(true), &json!("duty@example.com"))
    );
}

#[sqlx::test]
async fn member_of_another_company_is_not_found(pool: PgPool) {
    let (app, _, technician) = create_team(pool).await;
    let other_owner = app.create_owner().await;

    other_owner
        .patch(&format_path(&technician), json!({ "emailAlerts": true }))
        .await
        .expect_status(404);
    other_owner
        .delete(&format_path(&technician))
        .await
        .expect_status(404);
    other_owner
        .put("/company/owner", json!({ "userId": technician.user_id }))
        .await
        .expect_status(404);
    assert_eq!(
        other_owner.get("/me").await.expect_status(200)["role"],
        "owner"
    );
}

#[sqlx::test]
async fn removed_technician_is_signed_out_at_once(pool: PgPool) {
    let (_app, owner, technician) = create_team(pool).await;

    owner
        .delete(&format_path(&technician))
        .await
        .expect_status(204);

    technician
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");
}

#[sqlx::test]
async fn log_keeps_the_name_of_a_removed_technician(pool: PgPool) {
    let (_app, owner, technician) = create_team(pool).await;
    technician
        .create_trap(
            &technician.create_customer("Mill Bakery").await,
            "T-01",
            json!({}),
        )
        .await;

    owner
        .delete(&format_path(&technician))
        .await
        .expect_status(204);

    assert_eq!(
        owner.list("/log?kind=trap_created").await[0]["userName"],
        "Tom Berg"
    );
}

#[sqlx::test]
async fn owner_cannot_be_removed_as_a_member(pool: PgPool) {
    let (_app, owner, _) = create_team(pool).await;

    owner
        .delete(&format_path(&owner))
        .await
        .expect_error(422, "invalid");
}

#[sqlx::test]
async fn ownership_transfer_swaps_the_roles(pool: PgPool) {
    let (_app, owner, technician) = create_team(pool).await;

    owner
        .put("/company/owner", json!({ "userId": technician.user_id }))
        .await
        .expect_status(204);

    assert_eq!(
        owner.get("/me").await.expect_status(200)["role"],
        "technician"
    );
    assert_eq!(
        technician.get("/me").await.expect_status(200)["role"],
        "owner"
    );
}

#[sqlx::test]
async fn transfer_racing_the_deletion_of_its_successor_leaves_one_owner(pool: PgPool) {
    let (_app, owner, technician) = create_team(pool).await;

    tokio::join!(
        owner.put("/company/owner", json!({ "userId": technician.user_id })),
        technician.delete("/me")
    );

    let members = owner.list("/members").await;
    assert_eq!(
        members
            .iter()
            .filter(|member| member["role"] == "owner")
            .count(),
        1
    );
}

#[sqlx::test]
async fn deleted_account_frees_its_address(pool: PgPool) {
    let (app, _, technician) = create_team(pool).await;

    technician.delete("/me").await.expect_status(204);

    app.sign_up(&technician.email).await.expect_status(201);
}

#[sqlx::test]
async fn owner_with_members_cannot_delete_their_account(pool: PgPool) {
    let (_app, owner, _) = create_team(pool).await;

    owner
        .delete("/me")
        .await
        .expect_error(409, "owner_has_members");

    assert_eq!(owner.list("/members").await.len(), 2);
}

#[sqlx::test]
async fn deleting_the_last_account_revokes_the_gateway_key(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_owner().await;
    let gateway = app.create_gateway(&owner).await;

    owner.delete("/me").await.expect_status(204);

    let event = json!({ "hardwareId": "A1", "kind": "heartbeat", "deviceTime": app.now() });
    gateway
        .post("/gateway/events", event)
        .await
        .expect_status(401);
}
