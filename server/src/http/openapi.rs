//! Parts of the OpenAPI document that every operation shares.

use utoipa::{
    OpenApi,
    openapi::{
        self, ContentBuilder, KnownFormat, ObjectBuilder, Ref, Required, ResponseBuilder,
        SchemaFormat, Type,
        path::{Operation, ParameterBuilder, ParameterIn},
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::{
    error::ErrorBody, http::input::SearchText, push::PushPayload, realtime::ResourceChange,
};

/// Lists the schemas that no request or response body refers to.
#[derive(OpenApi)]
#[openapi(
    info(title = "Madang API", description = "HTTP API of the Madang server."),
    components(schemas(ErrorBody, PushPayload, ResourceChange, SearchText, crate::votes::VoteProgress)),
    security(("bearer" = [])),
)]
pub struct BaseDocument;

/// Adds the bearer scheme, and each operation's error response and path parameters.
pub fn complete_document(document: &mut openapi::OpenApi) {
    document.info.license = None;
    let bearer = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("bearer", bearer);

    for (path, item) in &mut document.paths.paths {
        let operations =
            [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            operation.tags = None;
            add_path_parameters(operation, path);
            add_error_response(operation);
        }
    }
}

/// Declares each `{name}` of `path` as a UUID, unless the handler declares it.
fn add_path_parameters(operation: &mut Operation, path: &str) {
    let declared = serde_json::json!(operation.parameters);
    let is_declared = |name: &str| {
        declared.as_array().into_iter().flatten().any(|parameter| parameter["name"] == name)
    };
    let names = path.split('/').filter_map(|segment| segment.strip_prefix('{')?.strip_suffix('}'));
    for name in names.filter(|name| !is_declared(name)) {
        let schema = ObjectBuilder::new()
            .schema_type(Type::String)
            .format(Some(SchemaFormat::KnownFormat(KnownFormat::Uuid)));
        let parameter = ParameterBuilder::new()
            .name(name)
            .parameter_in(ParameterIn::Path)
            .required(Required::True)
            .schema(Some(schema));
        operation.parameters.get_or_insert_default().push(parameter.build().into());
    }
}

fn add_error_response(operation: &mut Operation) {
    let content = ContentBuilder::new().schema(Some(Ref::from_schema_name("ErrorBody"))).build();
    let response =
        ResponseBuilder::new().description("Error").content("application/json", content).build();
    operation.responses.responses.insert("default".into(), response.into());
}
