use rust_decimal::Decimal;
use uuid::Uuid;

use crate::{
    access::{Access, BuiltInRole},
    error::{ApiError, ApiResult},
};

/// The access that a member has, or that an invitation offers.
#[derive(Clone, Debug)]
pub struct Grant {
    pub role: BuiltInRole,
    pub has_all_entities: bool,
    pub entity_ids: Vec<Uuid>,
    pub approval_limit: Option<Decimal>,
}

impl Grant {
    pub const ADMIN: Self =
        Self { role: BuiltInRole::Admin, has_all_entities: true, entity_ids: Vec::new(), approval_limit: None };

    /// Checks the grant against the organization that `grantor` sees. An Admin always covers every entity.
    pub fn validate(mut self, grantor: &Access) -> ApiResult<Self> {
        if self.entity_ids.iter().any(|entity_id| grantor.get_entity(*entity_id).is_err()) {
            return Err(ApiError::invalid_field("entityIds", "Choose entities that you have access to."));
        }
        if self.role == BuiltInRole::Admin {
            return Ok(Self::ADMIN);
        }
        if self.has_all_entities {
            self.entity_ids.clear();
        } else if self.entity_ids.is_empty() {
            return Err(ApiError::invalid_field("entityIds", "Choose at least one entity."));
        }
        if self.approval_limit.is_some_and(|limit| limit < Decimal::ZERO) {
            return Err(ApiError::invalid_field("approvalLimit", "Enter a limit of zero or more."));
        }
        self.entity_ids.sort();
        self.entity_ids.dedup();
        Ok(self)
    }
}
