//! Calls every OpenAPI operation as every kind of caller. Rules about one object, such as who may
//! edit a post, are tested with their resource.

use madang_server::auth::{MembershipStatus, Role};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, list_operations};

#[derive(Clone, Copy, PartialEq, PartialOrd)]
enum Access {
    Public,
    SignedIn,
    Member,
    Manager,
}

use Access::{Manager, Member, Public, SignedIn};

const ACCESS_TABLE: &[(&str, Access)] = &[
    // Accounts
    ("get_health", Public),
    ("sign_up", Public),
    ("log_in", Public),
    ("request_password_reset", Public),
    ("confirm_password_reset", Public),
    ("log_out", SignedIn),
    ("get_account", SignedIn),
    ("update_account", SignedIn),
    ("delete_account", SignedIn),
    ("change_password", SignedIn),
    ("join_building", SignedIn),
    ("list_sessions", SignedIn),
    ("end_other_sessions", SignedIn),
    ("register_device", SignedIn),
    ("get_push_target", SignedIn),
    // Administration and register
    ("get_building", Manager),
    ("update_building", Manager),
    ("rotate_join_code", Manager),
    ("list_audit_entries", Manager),
    ("list_memberships", Manager),
    ("get_membership", Manager),
    ("update_membership", Manager),
    ("review_memberships", Manager),
    ("list_units", Manager),
    ("get_unit", Manager),
    ("create_unit", Manager),
    ("update_unit", Manager),
    ("delete_unit", Manager),
    ("replace_ownerships", Manager),
    ("import_units", Manager),
    ("list_owners", Manager),
    ("get_owner", Manager),
    ("create_owner", Manager),
    ("update_owner", Manager),
    ("get_own_units", Member),
    // Notices and images
    ("upload_image", Member),
    ("get_image", Member),
    ("list_notices", Member),
    ("get_notice", Member),
    ("create_notice", Manager),
    ("update_notice", Manager),
    ("delete_notice", Manager),
    ("mark_notice_read", Member),
    ("get_unread_notice_count", Member),
    ("get_notice_readership", Manager),
    // Votes
    ("list_votes", Member),
    ("get_vote", Member),
    ("cast_ballot", Member),
    ("create_vote", Manager),
    ("replace_draft_vote", Manager),
    ("delete_draft_vote", Manager),
    ("preview_electorate", Manager),
    ("record_ballot", Manager),
    ("close_vote", Manager),
    ("cancel_vote", Manager),
    ("list_voters", Manager),
    ("send_vote_reminder", Manager),
    ("request_vote_report", Manager),
    // Calendar and Home
    ("list_calendar_items", Member),
    ("create_calendar_event", Member),
    ("get_calendar_event", Member),
    ("update_calendar_event", Member),
    ("delete_calendar_event", Member),
    ("get_home", Member),
    // Board, directory and marketplace
    ("list_posts", Member),
    ("get_post", Member),
    ("create_post", Member),
    ("update_post", Member),
    ("delete_post", Member),
    ("list_comments", Member),
    ("create_comment", Member),
    ("update_comment", Member),
    ("delete_comment", Member),
    ("list_companies", Member),
    ("get_company", Member),
    ("get_company_filters", Member),
    ("create_company", Manager),
    ("update_company", Member),
    ("move_out_company", Manager),
    ("list_directory_members", Member),
    ("list_listings", Member),
    ("get_listing", Member),
    ("get_listing_filters", Member),
    ("create_listing", Member),
    ("update_listing", Member),
    ("delete_listing", Member),
    ("create_report", Member),
    ("list_moderation_cases", Manager),
    ("create_moderation_decision", Manager),
    // Messages
    ("list_conversations", Member),
    ("start_conversation", Member),
    ("get_conversation", Member),
    ("list_messages", Member),
    ("send_message", Member),
    ("count_unread_messages", Member),
    ("mark_messages_read", Member),
    ("block_member", Member),
    ("unblock_member", Member),
    // Assistant
    ("ask_assistant", Member),
    ("list_assistant_turns", Member),
];

#[derive(Clone, Copy, Debug, PartialEq)]
enum Caller {
    Anonymous,
    Pending,
    Removed,
    Tenant,
    Owner,
    Manager,
    ForeignManager,
}

type Refusal = (u16, &'static str);

const UNAUTHENTICATED: Refusal = (401, "unauthenticated");
const NOT_APPROVED: Refusal = (403, "membership_not_approved");
const MANAGER_REQUIRED: Refusal = (403, "manager_required");
const UNKNOWN_BUILDING: Refusal = (404, "building_not_found");

fn get_expected_refusal(caller: Caller, access: Access) -> Option<Refusal> {
    match caller {
        Caller::Anonymous if access > Public => Some(UNAUTHENTICATED),
        Caller::Pending | Caller::Removed if access >= Member => Some(NOT_APPROVED),
        Caller::ForeignManager if access >= Member => Some(UNKNOWN_BUILDING),
        Caller::Tenant | Caller::Owner if access == Manager => Some(MANAGER_REQUIRED),
        _ => None,
    }
}

#[test]
fn every_operation_has_exactly_one_row() {
    let mut operation_ids: Vec<String> =
        list_operations().into_iter().map(|operation| operation.id).collect();
    let mut row_ids: Vec<&str> = ACCESS_TABLE.iter().map(|(id, _)| *id).collect();
    operation_ids.sort();
    row_ids.sort();

    assert_eq!(operation_ids, row_ids);
}

#[tokio::test]
async fn every_operation_admits_only_its_callers() {
    let app = TestApp::start().await;
    let building = app.create_building().await;
    let callers = [
        (Caller::Anonymous, app.anonymous()),
        (
            Caller::Pending,
            building.add_member("Pending", Role::Tenant, MembershipStatus::Pending).await,
        ),
        (
            Caller::Removed,
            building.add_member("Removed", Role::Manager, MembershipStatus::Removed).await,
        ),
        (Caller::Tenant, building.add_tenant("Tenant").await),
        (Caller::Owner, building.add_owner("Owner", 50.0).await),
        (Caller::Manager, building.manager.clone()),
        (Caller::ForeignManager, app.create_building().await.manager),
    ];

    for operation in list_operations() {
        let (_, access) = ACCESS_TABLE.iter().find(|(id, _)| *id == operation.id).unwrap();
        for (caller, client) in &callers {
            // Each call has its own session, because `log_out` ends one.
            let client = match caller {
                Caller::Anonymous => client.clone(),
                _ => building.create_session(client).await,
            };
            let path = operation.build_path(building.id, Uuid::new_v4());
            // The assistant names its building in the body.
            let body = json!({ "buildingId": building.id, "question": "Where can I park?" });

            let response = client.send_json(operation.method.clone(), &path, body).await;

            let refusal = [UNAUTHENTICATED, NOT_APPROVED, MANAGER_REQUIRED, UNKNOWN_BUILDING]
                .into_iter()
                .find(|(status, code)| {
                    response.status == *status && response.body["code"] == *code
                });
            assert_eq!(
                refusal,
                get_expected_refusal(*caller, *access),
                "{} as {caller:?}: {response:?}",
                operation.id
            );
            assert_ne!(response.status, 500, "{} as {caller:?}", operation.id);
        }
    }
}
