use madang_server::auth::{MembershipStatus, Role};
use serde_json::json;

use super::fixtures::*;
use crate::support::PASSWORD;

async fn start_with_companies() -> Community {
    let community = Community::start().await;
    create_company(&community.manager, "Daon Design", "Design", 5).await;
    create_company(&community.manager, "Hanbit Soft", "Software", 5).await;
    create_company(&community.manager, "byte Lab", "Software", 3).await;
    create_company(&community.manager, "가람정밀기계", "Manufacturing", -1).await;
    community
}

#[tokio::test]
async fn companies_are_paged_by_name_in_any_letter_case() {
    let community = start_with_companies().await;

    let mut names = list_field_on_all_pages(&community.reader, "B/companies", "name").await;

    // The position of Hangul depends on the database's collation.
    assert_eq!(names.len(), 4);
    names.retain(|name| name.is_ascii());
    assert_eq!(names, ["byte Lab", "Daon Design", "Hanbit Soft"]);
}

#[tokio::test]
async fn floor_and_industry_filters_combine() {
    let community = start_with_companies().await;

    let names =
        list_field(&community.reader, "B/companies?floor=5&industry=Software", "name").await;

    assert_eq!(names, ["Hanbit Soft"]);
}

#[tokio::test]
async fn total_count_covers_every_page_of_the_filtered_list() {
    let community = start_with_companies().await;

    let page = community.reader.get("B/companies?floor=5&limit=1").await.expect_success();

    assert_eq!(page["totalCount"], 2);
}

#[tokio::test]
async fn search_finds_part_of_a_korean_name() {
    let community = start_with_companies().await;

    assert_eq!(
        list_field(&community.reader, "B/companies?search=정밀", "name").await,
        ["가람정밀기계"]
    );
}

#[tokio::test]
async fn filters_list_the_industries_and_floors_in_use() {
    let community = start_with_companies().await;

    let filters = community.reader.get("B/company-filters").await.expect_success();

    assert_eq!(
        filters,
        json!({ "industries": ["Software", "Design", "Manufacturing"], "floors": [-1, 3, 5] })
    );
}

#[tokio::test]
async fn floor_zero_is_refused() {
    let community = Community::start().await;

    let response =
        community.manager.post("B/companies", json!({ "name": "Ground", "floor": 0 })).await;

    assert!(response.expect_error(422, "invalid_input")["fields"]["floor"].is_string());
    assert_eq!(community.app.count_rows("SELECT count(*) FROM companies").await, 0);
}

#[tokio::test]
async fn confirmed_member_edits_only_the_given_fields() {
    let community = Community::start().await;
    let id = community.create_company_of(&community.author, "Hanbit Soft").await;

    let company = community
        .author
        .patch(&format!("B/companies/{id}"), json!({ "description": "Payroll apps" }))
        .await
        .expect_success();

    assert_eq!(company["description"], "Payroll apps");
    assert_eq!((&company["name"], &company["floor"]), (&json!("Hanbit Soft"), &json!(3)));
}

#[tokio::test]
async fn member_cannot_rename_their_company_to_the_name_of_another() {
    let community = Community::start().await;
    create_company(&community.manager, "Daon Design", "Design", 5).await;
    let id = community.create_company_of(&community.author, "Hanbit Soft").await;

    let response = community
        .author
        .patch(&format!("B/companies/{id}"), json!({ "name": "daon design" }))
        .await;

    response.expect_error(409, "company_name_taken");
    assert_eq!(
        list_field(&community.reader, "B/companies", "name").await,
        ["Daon Design", "Hanbit Soft"]
    );
}

#[tokio::test]
async fn colleague_can_keep_a_logo_that_another_member_uploaded() {
    let community = Community::start().await;
    let id = community.create_company_of(&community.author, "Hanbit Soft").await;
    set_company(&community.manager, &community.reader, id).await.expect_success();
    let path = format!("B/companies/{id}");
    let image_id = community.author.upload_image().await;
    community.author.patch(&path, json!({ "logoImageId": image_id })).await.expect_success();

    community
        .reader
        .patch(&path, json!({ "name": "Hanbit", "logoImageId": image_id }))
        .await
        .expect_success();

    assert_eq!(community.manager.get_image_status(image_id).await, 200);
}

#[tokio::test]
async fn company_name_typed_at_sign_up_grants_no_edit_rights() {
    let community = Community::start().await;
    let id = community.create_company_of(&community.author, "Hanbit Soft").await;
    let sign_up = json!({
        "name": "Applicant", "email": "applicant@madang.example", "password": PASSWORD,
        "joinCode": community.building.join_code, "companyName": "Hanbit Soft",
    });
    let session = community.app.anonymous().post("/auth/signup", sign_up).await.expect_success();
    let applicant = community.reader.with_token(&session["token"]);
    let account = applicant.get("/me").await.expect_success();
    let membership_path =
        format!("B/memberships/{}", account["memberships"][0]["id"].as_str().unwrap());
    community
        .manager
        .patch(&membership_path, json!({ "status": "approved" }))
        .await
        .expect_success();

    let response = applicant.patch(&format!("B/companies/{id}"), json!({ "name": "Taken" })).await;

    response.expect_error(403, "not_allowed");
    assert_eq!(list_field(&applicant, "B/companies", "name").await, ["Hanbit Soft"]);
}

#[tokio::test]
async fn member_who_changed_company_loses_the_old_company_rights() {
    let community = Community::start().await;
    let old_id = community.create_company_of(&community.author, "Old Company").await;
    let listing_id = create_listing(&community.author, "Business cards").await;

    community.create_company_of(&community.author, "New Company").await;

    let member = &community.author;
    member
        .patch(&format!("B/companies/{old_id}"), json!({ "name": "Taken" }))
        .await
        .expect_error(403, "not_allowed");
    member.delete(&format!("B/listings/{listing_id}")).await.expect_error(403, "not_allowed");
    assert_eq!(list_field(member, "B/listings", "companyName").await, ["Old Company"]);
}

#[tokio::test]
async fn no_response_holds_a_member_email() {
    let community = Community::start().await;
    let company_id = community.create_company_of(&community.author, "Hanbit Soft").await;
    let listing_id = create_listing(&community.author, "Business cards").await;
    create_post(&community.author, "Hello").await;

    for path in [
        "B/members".into(),
        "B/posts".into(),
        format!("B/companies/{company_id}"),
        format!("B/listings/{listing_id}"),
    ] {
        let body = community.reader.get(&path).await.expect_success().to_string();

        assert!(body.contains("Mina") && !body.contains('@'), "{path}: {body}");
    }
}

#[tokio::test]
async fn member_list_holds_approved_members_only() {
    let community = Community::start().await;
    community.building.add_member("Pending", Role::Tenant, MembershipStatus::Pending).await;
    community.building.add_member("Removed", Role::Tenant, MembershipStatus::Removed).await;

    let names = list_field_on_all_pages(&community.reader, "B/members", "name").await;

    assert_eq!(names, ["Joon", "Manager", "Mina"]);
}

#[tokio::test]
async fn member_search_matches_the_company_name() {
    let community = Community::start().await;
    community.create_company_of(&community.author, "Hanbit Soft").await;

    assert_eq!(list_field(&community.reader, "B/members?search=hanbit", "name").await, ["Mina"]);
}

#[tokio::test]
async fn member_search_does_not_match_an_email() {
    let community = Community::start().await;

    let path = format!("B/members?search={}", community.author.email);

    assert!(list_field(&community.reader, &path, "name").await.is_empty());
}

#[tokio::test]
async fn move_out_removes_the_company_its_listings_and_their_images() {
    let community = Community::start().await;
    let id = community.create_company_of(&community.author, "Hanbit Soft").await;
    let listing_path =
        format!("B/listings/{}", create_listing(&community.author, "Business cards").await);
    let image_id = community.author.upload_image().await;
    community.author.patch(&listing_path, json!({ "imageId": image_id })).await.expect_success();

    community.manager.delete(&format!("B/companies/{id}")).await.expect_success();

    assert!(list_field(&community.reader, "B/companies", "name").await.is_empty());
    assert!(list_field(&community.reader, "B/listings", "title").await.is_empty());
    assert_eq!(community.reader.get_image_status(image_id).await, 404);
    assert_eq!(community.list_audit_actions().await.last().unwrap(), "companyMovedOut");
}

#[tokio::test]
async fn move_out_keeps_members_by_default() {
    let community = Community::start().await;
    let id = community.create_company_of(&community.author, "Hanbit Soft").await;

    community.manager.delete(&format!("B/companies/{id}")).await.expect_success();

    let account = community.author.get("/me").await.expect_success();
    assert_eq!(account["memberships"][0]["status"], "approved");
    assert!(account["memberships"][0]["companyId"].is_null());
}

#[tokio::test]
async fn move_out_with_members_removes_tenants_but_not_owners() {
    let community = Community::start().await;
    let id = community.create_company_of(&community.author, "Hanbit Soft").await;
    let owner = community.building.add_owner("Owner", 50.0).await;
    set_company(&community.manager, &owner, id).await.expect_success();

    community
        .manager
        .delete(&format!("B/companies/{id}?removeMembers=true"))
        .await
        .expect_success();

    community.author.get("B/posts").await.expect_error(403, "membership_not_approved");
    owner.get("B/posts").await.expect_success();
}
