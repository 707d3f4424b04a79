//! Sends input generated from the OpenAPI document to every operation.

use chrono::{TimeDelta, Utc};
use reqwest::{Method, RequestBuilder};
use serde_json::{Map, Value, json};
use uuid::Uuid;

use crate::support::{Operation, TestApp, TestBuilding, TestClient, TestResponse, list_operations};

fn list_invalid_values() -> Vec<Value> {
    vec![
        json!(null),
        json!(true),
        json!(-1),
        json!(0),
        json!(i32::MAX),
        json!(u64::MAX),
        json!(1e300),
        json!(1e-300),
        json!(""),
        json!("a\0b"),
        json!("'\"\\ & | ! :* <b> % _"),
        json!("😀".repeat(10_000)),
        json!("+262142-12-31T23:59:59Z"),
        json!("0000-01-01"),
        json!(Uuid::new_v4()),
        json!([]),
        json!([null, "a", {}]),
        json!(vec![Uuid::nil(); 2_000]),
        json!({}),
    ]
}

/// Builds a value that `schema` accepts, so that one invalid part at a time reaches the handler.
fn build_example(schema: &Value, document: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return match reference.rsplit('/').next() {
            Some("Email") => json!("someone@madang.example"),
            _ => build_example(document.pointer(&reference[1..]).unwrap(), document),
        };
    }
    if let Some(variants) = schema["oneOf"].as_array() {
        return build_example(
            variants.iter().find(|variant| variant["type"] != "null").unwrap(),
            document,
        );
    }
    if let Some(parts) = schema["allOf"].as_array() {
        let fields =
            parts.iter().filter_map(|part| build_example(part, document).as_object().cloned());
        return Value::Object(fields.flatten().collect());
    }
    if let Some(values) = schema["enum"].as_array() {
        return values[0].clone();
    }
    let tomorrow = Utc::now() + TimeDelta::days(1);
    match (schema["type"].as_str().or(schema["type"][0].as_str()), schema["format"].as_str()) {
        (Some("object"), _) => {
            let properties = schema["properties"].as_object().into_iter().flatten();
            Value::Object(
                properties
                    .map(|(name, property)| (name.clone(), build_example(property, document)))
                    .collect(),
            )
        }
        (Some("array"), _) => json!([build_example(&schema["items"], document)]),
        (Some("integer" | "number"), _) => json!(1),
        (Some("boolean"), _) => json!(false),
        (_, Some("uuid")) => json!(Uuid::new_v4()),
        (_, Some("date-time")) => json!(tomorrow),
        (_, Some("date")) => json!(tomorrow.date_naive()),
        _ => json!("example text"),
    }
}

/// Lists the JSON pointer of `value` and of everything inside it.
fn list_pointers(value: &Value, prefix: &str) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields.iter().map(|(name, field)| (name.clone(), field)).collect(),
        Value::Array(items) => {
            items.iter().enumerate().map(|(index, item)| (index.to_string(), item)).collect()
        }
        _ => Vec::new(),
    };
    let nested = children
        .into_iter()
        .flat_map(|(key, child)| list_pointers(child, &format!("{prefix}/{key}")));
    std::iter::once(prefix.to_owned()).chain(nested).collect()
}

/// Returns `example` once with each of its parts replaced by each invalid value. The other
/// optional fields are left out, because their examples could be refused first.
fn list_invalid_bodies(example: &Value, required_names: &[Value]) -> Vec<Value> {
    let mut bodies = Vec::new();
    for pointer in list_pointers(example, "") {
        let mut base = example.clone();
        let is_kept = |name: &str| {
            required_names.contains(&json!(name)) || pointer.split('/').nth(1) == Some(name)
        };
        base.as_object_mut().unwrap().retain(|name, _| is_kept(name));
        for value in list_invalid_values() {
            let mut body = base.clone();
            *body.pointer_mut(&pointer).unwrap() = value;
            bodies.push(body);
        }
    }
    bodies
}

struct Fixture {
    _app: TestApp,
    building: TestBuilding,
    document: Value,
    /// Collection path segments, each with the id of an existing item.
    existing_ids: Vec<(&'static str, Uuid)>,
}

impl Fixture {
    async fn create() -> Self {
        let app = TestApp::start().await;
        let building = app.create_building().await;
        let owner = building.add_owner("Owner", 50.0).await;
        let start = Utc::now() + TimeDelta::days(1);
        let creations = [
            (
                "notices",
                json!({ "title": "Title", "body": "Body", "type": "general", "status": "published" }),
            ),
            ("units", json!({ "number": "101", "floor": 1, "exclusiveArea": 50 })),
            ("owners", json!({ "name": "Owner record" })),
            ("posts", json!({ "id": Uuid::new_v4(), "body": "Body" })),
            ("conversations", json!({ "userId": owner.user_id })),
            (
                "companies",
                json!({ "name": "Company", "industry": "it", "floor": 1, "unitNumber": "101", "description": "Software" }),
            ),
            (
                "calendar-events",
                json!({ "id": Uuid::new_v4(), "source": "personal", "title": "Title", "start": start, "end": start, "allDay": false }),
            ),
            (
                "votes",
                json!({
                    "title": "Title", "description": "", "options": [{ "label": "Yes" }, { "label": "No" }],
                    "deadline": start, "thresholdPct": 50, "showLiveTally": false, "status": "draft",
                }),
            ),
        ];
        let mut existing_ids = vec![("memberships", owner.membership_id)];
        for (collection, body) in creations {
            existing_ids.push((
                collection,
                building.manager.post(&format!("B/{collection}"), body).await.expect_id(),
            ));
        }
        Self {
            _app: app,
            building,
            document: json!(madang_server::router::build_openapi()),
            existing_ids,
        }
    }

    fn build_request(&self, client: &TestClient, operation: &Operation) -> RequestBuilder {
        let existing = self
            .existing_ids
            .iter()
            .find(|(collection, _)| operation.path.contains(&format!("/{collection}/")));
        let path = operation
            .build_path(self.building.id, existing.map_or_else(Uuid::new_v4, |(_, id)| *id));
        client.build_request(operation.method.clone(), &path)
    }

    /// Lists the operations that take JSON, each with its body's resolved schema.
    fn list_json_operations(&self) -> Vec<(Operation, &Value)> {
        let with_schema = |operation: Operation| {
            let reference = operation.definition["requestBody"]["content"]["application/json"]["schema"]["$ref"].as_str()?;
            let schema = self.document.pointer(&reference[1..])?;
            Some((operation, schema))
        };
        list_operations().into_iter().filter_map(with_schema).collect()
    }
}

#[tokio::test]
async fn no_invalid_field_causes_a_server_error() {
    let fixture = Fixture::create().await;

    for (operation, schema) in fixture.list_json_operations() {
        let mut example = build_example(schema, &fixture.document);
        if let Some(building_id) = example.get_mut("buildingId") {
            *building_id = json!(fixture.building.id);
        }
        let required_names = schema["required"].as_array().cloned().unwrap_or_default();
        for body in list_invalid_bodies(&example, &required_names) {
            let response = TestResponse::receive(
                fixture.build_request(&fixture.building.manager, &operation).json(&body),
            )
            .await;

            assert!(
                response.status < 500,
                "{} with {:.300}: {response:?}",
                operation.id,
                body.to_string()
            );
        }
    }
}

#[tokio::test]
async fn a_malformed_deeply_nested_or_oversized_body_is_refused() {
    let fixture = Fixture::create().await;
    let cases = [
        (b"{".to_vec(), 422),
        (vec![0xFF, 0xFE], 422),
        (vec![b'['; 100_000], 422),
        (vec![b' '; 256 * 1024 + 1], 413),
    ];

    for (operation, _) in fixture.list_json_operations() {
        for (body, expected_status) in &cases {
            let response = TestResponse::receive(
                fixture.build_request(&fixture.building.manager, &operation).body(body.clone()),
            )
            .await;

            assert_eq!(response.status, *expected_status, "{}: {response:?}", operation.id);
        }
    }
}

#[tokio::test]
async fn no_invalid_query_parameter_causes_a_server_error() {
    use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
    let fixture = Fixture::create().await;
    let to_text = |value: &Value| value.as_str().map_or_else(|| value.to_string(), str::to_owned);
    let mut texts: Vec<String> =
        list_invalid_values().iter().map(to_text).filter(|text| text.len() < 1_000).collect();
    let forged_keys = [
        json!(["a\0b", Uuid::nil()]),
        json!(["-200000-01-01T00:00:00Z", Uuid::nil()]),
        json!(i64::MIN),
    ];
    texts.extend(forged_keys.map(|key| BASE64_URL_SAFE_NO_PAD.encode(key.to_string())));

    for operation in
        list_operations().into_iter().filter(|operation| operation.method == Method::GET)
    {
        let all_parameters = operation.definition["parameters"].as_array().into_iter().flatten();
        let parameters: Vec<&Value> =
            all_parameters.filter(|parameter| parameter["in"] == "query").collect();
        let required: Map<String, Value> = parameters
            .iter()
            .filter(|parameter| parameter["required"] == true)
            .map(|parameter| {
                (
                    to_text(&parameter["name"]),
                    build_example(&parameter["schema"], &fixture.document),
                )
            })
            .collect();
        for (parameter, text) in
            parameters.iter().flat_map(|parameter| texts.iter().map(move |text| (parameter, text)))
        {
            let mut query = required.clone();
            query.insert(to_text(&parameter["name"]), json!(text));

            let response = TestResponse::receive(
                fixture.build_request(&fixture.building.manager, &operation).query(&query),
            )
            .await;

            assert!(response.status < 500, "{} with {query:?}: {response:?}", operation.id);
        }
    }
}

#[tokio::test]
async fn a_malformed_upload_is_refused_with_an_error_body() {
    let fixture = Fixture::create().await;
    let takes_upload = |operation: &Operation| {
        operation.definition["requestBody"]["content"]["multipart/form-data"].is_object()
    };

    for operation in list_operations().into_iter().filter(takes_upload) {
        for content_type in ["text/plain", "multipart/form-data", "multipart/form-data; boundary=a"]
        {
            let request = fixture
                .build_request(&fixture.building.manager, &operation)
                .header("content-type", content_type)
                .body("--a\r\n\0");

            let response = TestResponse::receive(request).await;

            assert_eq!(
                (response.status, response.body["code"].is_string()),
                (422, true),
                "{}: {response:?}",
                operation.id
            );
        }
    }
}
