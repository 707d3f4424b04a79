use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestBuilding, TestClient, TestResponse};

/// A building with two tenants who have no company.
pub struct Community {
    pub app: TestApp,
    pub building: TestBuilding,
    pub manager: TestClient,
    pub author: TestClient,
    pub reader: TestClient,
}

impl Community {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let building = app.create_building().await;
        let author = building.add_tenant("Mina").await;
        let reader = building.add_tenant("Joon").await;
        Self { manager: building.manager.clone(), app, building, author, reader }
    }

    /// Creates a company and confirms `member` as one of its members.
    pub async fn create_company_of(&self, member: &TestClient, name: &str) -> Uuid {
        let company_id = create_company(&self.manager, name, "Software", 3).await;
        set_company(&self.manager, member, company_id).await.expect_success();
        company_id
    }

    pub async fn list_audit_actions(&self) -> Vec<String> {
        sqlx::query_scalar("SELECT action FROM audit_entries ORDER BY id")
            .fetch_all(&self.app.pool)
            .await
            .unwrap()
    }
}

pub async fn create_post(author: &TestClient, body: &str) -> Uuid {
    author.post("B/posts", json!({ "id": Uuid::new_v4(), "body": body })).await.expect_id()
}

/// Returns the ids of the post and of its image.
pub async fn create_post_with_image(author: &TestClient) -> (Uuid, Uuid) {
    let image_id = author.upload_image().await;
    let request = json!({ "id": Uuid::new_v4(), "body": "Photo", "images": [image_id] });
    (author.post("B/posts", request).await.expect_id(), image_id)
}

pub async fn create_comment(author: &TestClient, post_id: Uuid, body: &str) -> Uuid {
    let request = json!({ "id": Uuid::new_v4(), "body": body });
    author.post(&format!("B/posts/{post_id}/comments"), request).await.expect_id()
}

pub async fn create_company(manager: &TestClient, name: &str, industry: &str, floor: i32) -> Uuid {
    let request = json!({ "name": name, "industry": industry, "floor": floor, "unitNumber": "301", "description": "" });
    manager.post("B/companies", request).await.expect_id()
}

pub async fn set_company(
    manager: &TestClient,
    member: &TestClient,
    company_id: Uuid,
) -> TestResponse {
    let path = format!("B/memberships/{}", member.membership_id);
    manager.patch(&path, json!({ "companyId": company_id })).await
}

pub fn build_listing_request(title: &str, category: &str) -> Value {
    json!({ "title": title, "description": "Same-day service", "category": category })
}

pub async fn create_listing(member: &TestClient, title: &str) -> Uuid {
    member.post("B/listings", build_listing_request(title, "printing")).await.expect_id()
}

pub async fn send_report(reporter: &TestClient, kind: &str, id: Uuid) -> TestResponse {
    reporter
        .post("B/reports", json!({ "targetKind": kind, "targetId": id, "reason": "spam" }))
        .await
}

pub async fn send_decision(
    manager: &TestClient,
    decision: &str,
    kind: &str,
    id: Uuid,
) -> TestResponse {
    let request = json!({ "targetKind": kind, "targetId": id, "decision": decision });
    manager.post("B/moderation-decisions", request).await
}

/// Returns the string `field` of each item on the page at `path`.
pub async fn list_field(client: &TestClient, path: &str, field: &str) -> Vec<String> {
    let page = client.get(path).await.expect_success();
    let items = page["items"].as_array().unwrap();
    items.iter().map(|item| item[field].as_str().unwrap().to_owned()).collect()
}

/// Returns the string `field` of every item, requesting two items per page.
pub async fn list_field_on_all_pages(client: &TestClient, path: &str, field: &str) -> Vec<String> {
    let mut values = Vec::new();
    let mut page_path = format!("{path}?limit=2");
    loop {
        let page = client.get(&page_path).await.expect_success();
        let items = page["items"].as_array().unwrap();
        values.extend(items.iter().map(|item| item[field].as_str().unwrap().to_owned()));
        match page["nextCursor"].as_str() {
            Some(cursor) => page_path = format!("{path}?limit=2&cursor={cursor}"),
            None => return values,
        }
    }
}
