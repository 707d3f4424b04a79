use madang_server::auth::{MembershipStatus, Role};
use reqwest::Method;
use serde_json::json;
use sqlx::AssertSqlSafe;

use crate::support::{PASSWORD, TestApp, TestClient, TestResponse};

async fn delete_account(member: &TestClient, password: &str) -> TestResponse {
    member.send_json(Method::DELETE, "/me", json!({ "password": password })).await
}

#[tokio::test]
async fn an_update_changes_only_the_given_preferences() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;

    let account = manager.patch("/me", json!({ "notifyVotes": false })).await.expect_success();

    assert_eq!(account["user"]["notifyVotes"], false);
    assert_eq!(account["user"]["notifyNotices"], true);
}

#[tokio::test]
async fn changing_the_password_ends_other_sessions() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let other_device = building.create_session(&building.manager).await;

    let body = json!({ "currentPassword": PASSWORD, "newPassword": "a different password" });
    building.manager.put("/me/password", body).await.expect_success();

    building.manager.get("/me").await.expect_success();
    other_device.get("/me").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn a_member_applies_to_another_building() {
    let app = TestApp::start().await;
    let member = app.create_building().await.manager;
    let other_building = app.create_building().await;

    let account = member
        .post("/me/memberships", json!({ "joinCode": other_building.join_code }))
        .await
        .expect_success();

    assert_eq!(account["memberships"][1]["buildingId"], json!(other_building.id));
    assert_eq!(account["memberships"][1]["status"], "pending");
}

#[tokio::test]
async fn a_removed_manager_applies_again_as_a_pending_tenant() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let removed = building.add_member("Removed", Role::Manager, MembershipStatus::Removed).await;

    let account = removed
        .post("/me/memberships", json!({ "joinCode": building.join_code }))
        .await
        .expect_success();

    assert_eq!(account["memberships"][0]["status"], "pending");
    assert_eq!(account["memberships"][0]["role"], "tenant");
}

#[tokio::test]
async fn joining_twice_keeps_the_approved_membership() {
    let app = TestApp::start().await;
    let building = app.create_building().await;

    building
        .manager
        .post("/me/memberships", json!({ "joinCode": building.join_code }))
        .await
        .expect_error(409, "already_member");

    assert_eq!(building.manager.get("/me").await.body["memberships"][0]["status"], "approved");
}

#[tokio::test]
async fn deletion_needs_the_password() {
    let app = TestApp::start().await;
    let tenant = app.create_building().await.add_tenant("Tenant").await;

    delete_account(&tenant, "wrong").await.expect_error(422, "incorrect_password");

    tenant.get("/me").await.expect_success();
}

#[tokio::test]
async fn of_two_managers_who_delete_their_accounts_at_once_one_remains() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let second = building.add_member("Second", Role::Manager, MembershipStatus::Approved).await;

    let responses = tokio::join!(
        delete_account(&building.manager, PASSWORD),
        delete_account(&second, PASSWORD)
    );

    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort();
    assert_eq!(statuses, [204, 409]);
}

#[tokio::test]
async fn no_table_holds_the_email_after_deletion() {
    let app = TestApp::start().await;
    let owner = app.create_building().await.add_owner("Owner", 50.0).await;
    owner.post("/auth/password-reset", json!({ "email": owner.email })).await.expect_success();
    app.smtp.wait_for_mail(&owner.email).await;

    delete_account(&owner, PASSWORD).await.expect_success();

    let tables: Vec<String> =
        sqlx::query_scalar("SELECT relid::regclass::text FROM pg_stat_user_tables")
            .fetch_all(&app.pool)
            .await
            .unwrap();
    for table in tables {
        let query = format!(
            "SELECT count(*) FROM {table} AS row WHERE row::text ~ ($1 || '|' || encode($1::bytea, 'hex'))"
        );
        let row_count: i64 = sqlx::query_scalar(AssertSqlSafe(query))
            .bind(&owner.email)
            .fetch_one(&app.pool)
            .await
            .unwrap();
        assert_eq!(row_count, 0, "table {table}");
    }
}

#[tokio::test]
async fn ending_other_sessions_leaves_only_the_current_one() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let other_device = building.create_session(&building.manager).await;

    building
        .manager
        .send_json(Method::DELETE, "/me/sessions", json!({ "password": PASSWORD }))
        .await
        .expect_success();

    other_device.get("/me").await.expect_error(401, "unauthenticated");
    let sessions = building.manager.get("/me/sessions").await.expect_success();
    assert_eq!(sessions["items"].as_array().unwrap().len(), 1);
    assert_eq!(sessions["items"][0]["isCurrent"], true);
}

#[tokio::test]
async fn a_session_past_the_limit_ends_the_least_recently_used_one() {
    let app = TestApp::start().await;
    let building = app.create_building().await;

    for _ in 0..20 {
        building.create_session(&building.manager).await;
    }

    building.manager.get("/me").await.expect_error(401, "unauthenticated");
    assert_eq!(app.count_rows("SELECT count(*) FROM sessions").await, 20);
}

#[tokio::test]
async fn use_extends_a_session_up_to_its_maximum_lifetime() {
    let app = TestApp::start().await;
    let manager = app.create_building().await.manager;
    app.execute_sql(
        "UPDATE sessions SET created_at = now() - interval '170 days',
             last_used_at = now() - interval '29 days', expires_at = now() + interval '1 day'",
    )
    .await;

    manager.get("/me").await.expect_success();

    let query = "SELECT count(*) FROM sessions WHERE expires_at = created_at + interval '180 days'";
    assert_eq!(app.count_rows(query).await, 1);
}

#[tokio::test]
async fn a_renamed_member_is_found_under_the_new_name() {
    let app = TestApp::start().await;
    let tenant = app.create_building().await.add_tenant("Tenant").await;

    tenant.patch("/me", json!({ "name": "Sora Lee" })).await.expect_success();

    let members = tenant.get("B/members?search=sora").await.expect_success();
    assert_eq!(members["items"][0]["name"], "Sora Lee");
}
