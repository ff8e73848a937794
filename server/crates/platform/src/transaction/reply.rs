use actix_web::{
    HttpRequest, HttpResponse, Responder,
    body::BoxBody,
    http::{StatusCode, header::ContentType},
};

/// The JSON answer to a write, fresh or replayed. A service that returns `()` answers 204.
pub struct Reply {
    status: StatusCode,
    body: String,
}

impl Reply {
    pub(super) fn new(body: String) -> Self {
        let status = if body == "null" { StatusCode::NO_CONTENT } else { StatusCode::OK };
        Self { status, body }
    }

    /// Answers 201 instead of 200.
    pub fn into_created(self) -> Self {
        Self { status: StatusCode::CREATED, ..self }
    }
}

impl Responder for Reply {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        match self.status {
            StatusCode::NO_CONTENT => HttpResponse::NoContent().finish(),
            status => HttpResponse::build(status).content_type(ContentType::json()).body(self.body),
        }
    }
}
