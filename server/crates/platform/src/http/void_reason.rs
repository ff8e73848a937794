use serde::Deserialize;
use utoipa::ToSchema;

use crate::http::Memo;

#[derive(Deserialize, ToSchema)]
pub struct VoidReason {
    reason: Option<Memo>,
}

impl VoidReason {
    pub fn get_text(&self) -> Option<&str> {
        self.reason.as_deref().map(String::as_str)
    }
}
