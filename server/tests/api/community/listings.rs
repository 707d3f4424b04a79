use serde_json::json;

use super::fixtures::*;

/// The author and the reader work for different companies.
async fn start_with_companies() -> Community {
    let community = Community::start().await;
    community.create_company_of(&community.author, "Company Y").await;
    community.create_company_of(&community.reader, "Company X").await;
    community
}

#[tokio::test]
async fn listings_are_paged_newest_first() {
    let community = start_with_companies().await;
    for title in ["One", "Two", "Three"] {
        create_listing(&community.author, title).await;
    }

    let titles = list_field_on_all_pages(&community.reader, "B/listings", "title").await;

    assert_eq!(titles, ["Three", "Two", "One"]);
}

#[tokio::test]
async fn category_filter_and_search_combine() {
    let community = start_with_companies().await;
    for (title, category) in
        [("Logo design", "design"), ("Logo mugs", "printing"), ("Flyers", "printing")]
    {
        community
            .author
            .post("B/listings", build_listing_request(title, category))
            .await
            .expect_success();
    }

    let page =
        community.reader.get("B/listings?category=printing&search=logo").await.expect_success();

    assert_eq!(page["items"][0]["title"], "Logo mugs");
    assert_eq!(page["totalCount"], 1);
}

#[tokio::test]
async fn company_filter_lists_one_company() {
    let community = Community::start().await;
    let company_id = community.create_company_of(&community.author, "Company Y").await;
    community.create_company_of(&community.reader, "Company X").await;
    create_listing(&community.author, "From Y").await;
    create_listing(&community.reader, "From X").await;

    let path = format!("B/listings?companyId={company_id}");

    assert_eq!(list_field(&community.reader, &path, "title").await, ["From Y"]);
}

#[tokio::test]
async fn filters_list_the_categories_in_use() {
    let community = start_with_companies().await;
    for category in ["design", "printing", "printing"] {
        community
            .author
            .post("B/listings", build_listing_request("Service", category))
            .await
            .expect_success();
    }

    let filters = community.reader.get("B/listing-filters").await.expect_success();

    assert_eq!(filters["categories"], json!(["printing", "design"]));
}

#[tokio::test]
async fn member_without_a_company_cannot_create_a_listing() {
    let community = Community::start().await;

    let response =
        community.author.post("B/listings", build_listing_request("Flyers", "printing")).await;

    response.expect_error(403, "company_required");
    assert_eq!(community.app.count_rows("SELECT count(*) FROM listings").await, 0);
}

#[tokio::test]
async fn only_the_company_edits_or_deletes_its_listing() {
    let community = start_with_companies().await;
    let path = format!("B/listings/{}", create_listing(&community.author, "Flyers").await);

    for member in [&community.reader, &community.manager] {
        assert_eq!(member.get(&path).await.expect_success()["canEdit"], false);
        member.patch(&path, json!({ "title": "Taken" })).await.expect_error(403, "not_allowed");
        member.delete(&path).await.expect_error(403, "not_allowed");
    }

    assert_eq!(list_field(&community.reader, "B/listings", "title").await, ["Flyers"]);
}

#[tokio::test]
async fn colleague_edits_a_listing() {
    let community = Community::start().await;
    let company_id = community.create_company_of(&community.author, "Company Y").await;
    set_company(&community.manager, &community.reader, company_id).await.expect_success();
    let path = format!("B/listings/{}", create_listing(&community.author, "Flyers").await);

    community.reader.patch(&path, json!({ "title": "Posters" })).await.expect_success();

    assert_eq!(
        list_field(&community.author, "B/listings?search=posters", "title").await,
        ["Posters"]
    );
}

#[tokio::test]
async fn absent_price_is_kept_and_null_price_is_removed() {
    let community = start_with_companies().await;
    let path = format!("B/listings/{}", create_listing(&community.author, "Flyers").await);
    community.author.patch(&path, json!({ "priceText": "₩30,000" })).await.expect_success();

    let kept = community.author.patch(&path, json!({ "title": "Posters" })).await.expect_success();
    let removed =
        community.author.patch(&path, json!({ "priceText": null })).await.expect_success();

    assert_eq!(kept["priceText"], "₩30,000");
    assert!(removed["priceText"].is_null());
}

#[tokio::test]
async fn deletion_removes_the_listing_and_its_image() {
    let community = start_with_companies().await;
    let path = format!("B/listings/{}", create_listing(&community.author, "Flyers").await);
    let image_id = community.author.upload_image().await;
    community.author.patch(&path, json!({ "imageId": image_id })).await.expect_success();

    community.author.delete(&path).await.expect_success();

    community.reader.get(&path).await.expect_error(404, "not_found");
    assert_eq!(community.reader.get_image_status(image_id).await, 404);
}
