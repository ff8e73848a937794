use actix_web::App;
use ledgerspan_platform::error::ErrorBody;
use utoipa::{
    OpenApi,
    openapi::{
        ContentBuilder, Ref, RefOr, ResponseBuilder,
        path::Operation,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use super::routes::register_described_routes;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Ledgerspan API",
        description = "Amounts, rates and quantities are decimal strings. Any write accepts an Idempotency-Key header."
    ),
    components(schemas(ErrorBody)),
    security(("accessToken" = []))
)]
struct BaseDocument;

/// The contents of openapi.json.
pub fn build_openapi_document() -> serde_json::Result<String> {
    let app = App::new().into_utoipa_app().openapi(BaseDocument::openapi()).configure(register_described_routes);
    let (_, mut document) = app.split_for_parts();
    document.info.license = None;
    let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("accessToken", scheme);
    for item in document.paths.paths.values_mut() {
        let operations = [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        operations.into_iter().flatten().for_each(complete_operation);
    }
    Ok(document.to_pretty_json()? + "\n")
}

fn complete_operation(operation: &mut Operation) {
    // OpenAPI requires a description of every response.
    for response in operation.responses.responses.values_mut() {
        if let RefOr::T(response) = response
            && response.description.is_empty()
        {
            response.description = "Succeeded".to_owned();
        }
    }
    let content = ContentBuilder::new().schema(Some(Ref::from_schema_name("ErrorBody"))).build();
    let response = ResponseBuilder::new().description("Refused or failed").content("application/json", content);
    operation.responses.responses.insert("default".to_owned(), response.build().into());
}
