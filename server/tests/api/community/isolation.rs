//! An id from another building works in no path and no body.

use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::TestClient;

struct TwoBuildings {
    community: Community,
    /// The manager of the other building, who is also a member of a company there.
    outsider: TestClient,
    post_id: Uuid,
    comment_id: Uuid,
    company_id: Uuid,
    listing_id: Uuid,
}

async fn start_two_buildings() -> TwoBuildings {
    let community = Community::start().await;
    let company_id = community.create_company_of(&community.author, "Hanbit Soft").await;
    let listing_id = create_listing(&community.author, "Flyers").await;
    let post_id = create_post(&community.author, "Hello").await;
    let comment_id = create_comment(&community.author, post_id, "Welcome").await;
    let outsider = community.app.create_building().await.manager;
    let outsider_company_id = create_company(&outsider, "Elsewhere", "Design", 1).await;
    set_company(&outsider, &outsider, outsider_company_id).await.expect_success();
    TwoBuildings { community, outsider, post_id, comment_id, company_id, listing_id }
}

#[tokio::test]
async fn foreign_id_in_a_path_is_not_found() {
    let TwoBuildings { community, outsider, post_id, comment_id, company_id, listing_id } =
        start_two_buildings().await;
    let read_and_write = [Method::GET, Method::PATCH, Method::DELETE];
    let routes = [
        (format!("B/posts/{post_id}"), &read_and_write[..]),
        (format!("B/posts/{post_id}/comments"), &[Method::GET, Method::POST]),
        (format!("B/comments/{comment_id}"), &[Method::PATCH, Method::DELETE]),
        (format!("B/companies/{company_id}"), &read_and_write),
        (format!("B/listings/{listing_id}"), &read_and_write),
    ];
    let body = json!({ "id": Uuid::new_v4(), "body": "Taken", "name": "Taken", "title": "Taken" });

    for (path, methods) in routes {
        for method in methods {
            outsider
                .send_json(method.clone(), &path, body.clone())
                .await
                .expect_error(404, "not_found");
        }
    }

    let reader = &community.reader;
    assert_eq!(list_field(reader, "B/posts", "body").await, ["Hello"]);
    assert_eq!(
        list_field(reader, &format!("B/posts/{post_id}/comments"), "body").await,
        ["Welcome"]
    );
    assert_eq!(list_field(reader, "B/companies", "name").await, ["Hanbit Soft"]);
    assert_eq!(list_field(reader, "B/listings", "title").await, ["Flyers"]);
}

#[tokio::test]
async fn foreign_content_can_be_neither_reported_nor_hidden() {
    let buildings = start_two_buildings().await;
    let targets = [
        ("post", buildings.post_id),
        ("comment", buildings.comment_id),
        ("listing", buildings.listing_id),
    ];

    for (kind, id) in targets {
        send_report(&buildings.outsider, kind, id).await.expect_error(404, "not_found");
        send_decision(&buildings.outsider, "hide", kind, id).await.expect_error(404, "not_found");
    }

    assert_eq!(
        buildings.community.app.count_rows("SELECT count(*) FROM moderation_cases").await,
        0
    );
}

#[tokio::test]
async fn foreign_image_cannot_be_attached() {
    let buildings = start_two_buildings().await;
    let image_id = buildings.community.author.upload_image().await;
    let mut listing = build_listing_request("Flyers", "printing");
    listing["imageId"] = json!(image_id);
    let requests = [
        ("B/posts", json!({ "id": Uuid::new_v4(), "body": "Photo", "images": [image_id] })),
        ("B/companies", json!({ "name": "Logo", "logoImageId": image_id })),
        ("B/listings", listing),
    ];

    for (path, request) in requests {
        buildings.outsider.post(path, request).await.expect_error(422, "image_unavailable");
    }

    assert_eq!(buildings.outsider.get_image_status(image_id).await, 404);
}

#[tokio::test]
async fn foreign_post_id_is_refused_as_a_client_id() {
    let buildings = start_two_buildings().await;

    let response = buildings
        .outsider
        .post("B/posts", json!({ "id": buildings.post_id, "body": "Copy" }))
        .await;

    response.expect_error(409, "id_conflict");
    assert_eq!(list_field(&buildings.community.reader, "B/posts", "body").await, ["Hello"]);
}

#[tokio::test]
async fn lists_hold_nothing_from_another_building() {
    let buildings = start_two_buildings().await;
    let outsider = &buildings.outsider;
    send_report(&buildings.community.reader, "post", buildings.post_id).await.expect_success();
    let company_listings = format!("B/listings?companyId={}", buildings.company_id);

    for path in ["B/posts", "B/posts?search=hello", "B/listings", &company_listings, "B/reports"] {
        assert!(list_field(outsider, path, "id").await.is_empty(), "{path}");
    }
    assert_eq!(list_field(outsider, "B/companies", "name").await, ["Elsewhere"]);
    assert_eq!(list_field(outsider, "B/members", "name").await, ["Manager"]);
}
