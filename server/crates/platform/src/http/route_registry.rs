use actix_web::{dev::HttpServiceFactory, web};
use utoipa_actix_web::{OpenApiFactory, service_config::ServiceConfig};

/// What a feature lists its handlers in, once for both the server and the OpenAPI document.
pub enum RouteRegistry<'a, 'config> {
    /// Builds no OpenAPI descriptions, which would cost each worker thread several megabytes.
    Served(&'a mut web::ServiceConfig),
    Described(&'a mut ServiceConfig<'config>),
}

impl RouteRegistry<'_, '_> {
    pub fn service(&mut self, handler: impl HttpServiceFactory + OpenApiFactory + 'static) -> &mut Self {
        match self {
            Self::Served(config) => {
                config.service(handler);
            }
            Self::Described(config) => {
                config.service(handler);
            }
        }
        self
    }
}
