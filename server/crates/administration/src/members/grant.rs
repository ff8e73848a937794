use chrono::NaiveDate;
use ledgerspan_platform::{
    access::{Access, RoleDirectory, RoleId},
    error::{ApiError, ApiResult},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The access that a member has, or that an invitation offers.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Grant {
    pub role: RoleId,
    /// Covers every present and future entity instead of `entityIds`.
    pub has_all_entities: bool,
    pub entity_ids: Vec<Uuid>,
    /// In the group currency. Without one, only an Admin has authority to approve.
    pub approval_limit: Option<Decimal>,
    /// The last day of access, in the time zone of the first entity.
    pub end_date: Option<NaiveDate>,
}

/// A grant with the names that people read.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GrantDetails {
    #[serde(flatten)]
    pub grant: Grant,
    pub role_name: String,
    /// In the order of `entityIds`.
    pub entity_names: Vec<String>,
}

impl Grant {
    pub const ADMIN: Self = Self {
        role: RoleId::ADMIN,
        has_all_entities: true,
        entity_ids: Vec::new(),
        approval_limit: None,
        end_date: None,
    };

    /// Checks the grant against the organization that `grantor` sees. An Admin covers every entity and needs no limit.
    pub fn validate(mut self, grantor: &Access, roles: &RoleDirectory) -> ApiResult<Self> {
        if roles.find(self.role).is_none() {
            return Err(ApiError::invalid_field("role", "Choose one of this organization's roles."));
        }
        if self.entity_ids.iter().any(|entity_id| grantor.get_entity(*entity_id).is_err()) {
            return Err(ApiError::invalid_field("entityIds", "Choose entities that you have access to."));
        }
        if self.role == RoleId::ADMIN {
            return Ok(Self { end_date: self.end_date, ..Self::ADMIN });
        }
        if self.has_all_entities {
            self.entity_ids.clear();
        } else if self.entity_ids.is_empty() {
            return Err(ApiError::invalid_field("entityIds", "Choose at least one entity."));
        }
        self.approval_limit = self.approval_limit.map(|limit| validate_limit(limit, grantor)).transpose()?;
        self.entity_ids.sort();
        self.entity_ids.dedup();
        Ok(self)
    }

    pub fn has_ended(&self, today: NaiveDate) -> bool {
        self.end_date.is_some_and(|end_date| end_date < today)
    }

    pub fn check_not_ended(&self, today: NaiveDate) -> ApiResult<()> {
        if self.has_ended(today) {
            return Err(ApiError::invalid_field("endDate", "Choose an end date of today or later."));
        }
        Ok(())
    }

    /// People are visible to each other only if they have an entity in common.
    pub fn shares_entity_with(&self, reader: &Access) -> bool {
        self.has_all_entities || self.entity_ids.iter().any(|entity_id| reader.get_entity(*entity_id).is_ok())
    }
}

impl GrantDetails {
    /// Leaves out the entities that `reader` cannot open.
    pub fn restrict_to(&mut self, reader: &Access) {
        let entities = self.grant.entity_ids.drain(..).zip(self.entity_names.drain(..));
        (self.grant.entity_ids, self.entity_names) = entities.filter(|(id, _)| reader.get_entity(*id).is_ok()).unzip();
    }
}

fn validate_limit(limit: Decimal, grantor: &Access) -> ApiResult<Decimal> {
    if limit < Decimal::ZERO {
        return Err(ApiError::invalid_field("approvalLimit", "Enter a limit of zero or more."));
    }
    let Some(currency) = grantor.group_currency else {
        return Err(ApiError::invalid_field("approvalLimit", "Add an entity first, so that the limit has a currency."));
    };
    if !currency.can_represent(limit) {
        let message = format!("Use at most {} decimals for {currency}.", currency.decimal_count());
        return Err(ApiError::invalid_field("approvalLimit", message));
    }
    Ok(currency.round(limit))
}
