//! The operations of the OpenAPI document.

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path: String,
    pub definition: Value,
}

pub fn list_operations() -> Vec<Operation> {
    let document = json!(madang_server::router::build_openapi());
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, definition) in item.as_object().unwrap() {
            operations.push(Operation {
                id: definition["operationId"].as_str().unwrap().into(),
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                definition: definition.clone(),
            });
        }
    }
    operations
}

impl Operation {
    /// Fills `{buildingId}` with `building_id` and every other parameter with `id`.
    pub fn build_path(&self, building_id: Uuid, id: Uuid) -> String {
        let segments = self.path.split('/').map(|segment| match segment {
            "{buildingId}" => building_id.to_string(),
            _ if segment.starts_with('{') => id.to_string(),
            _ => segment.to_owned(),
        });
        segments.collect::<Vec<_>>().join("/")
    }
}
