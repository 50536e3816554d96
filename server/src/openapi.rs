//! The parts of the OpenAPI document that no single handler declares.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::ErrorBody;
use crate::live::{LiveMessage, LiveResource};

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Trapward API", description = "Connected trap monitoring and service log."),
    security(("session" = [])),
    components(schemas(ErrorBody, LiveMessage, LiveResource))
)]
pub struct BaseDocument;

/// Adds the security schemes, and the error body that every operation can return.
pub fn complete_document(mut document: OpenApi) -> OpenApi {
    document.info.license = None;
    let components = document.components.get_or_insert_default();
    for name in ["session", "gatewayKey"] {
        components.add_security_scheme(
            name,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }

    let error_response = ResponseBuilder::new()
        .description("Error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
