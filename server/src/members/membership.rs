use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Access, BuiltInRole, Entity, Permission};

/// A user's own access to one organization.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub org_id: Uuid,
    pub organization_name: String,
    /// Absent until the organization has an entity.
    pub group_currency: Option<Currency>,
    pub group_fiscal_start_month: i32,
    pub role: BuiltInRole,
    pub role_name: String,
    pub is_owner: bool,
    pub permissions: Vec<Permission>,
    pub approval_limit: Option<Decimal>,
    pub entities: Vec<Entity>,
    /// Whether the organization has entities that are not in `entities`.
    pub has_partial_scope: bool,
}

impl From<&Access> for Membership {
    fn from(access: &Access) -> Self {
        Self {
            org_id: access.organization_id,
            organization_name: access.organization_name.clone(),
            group_currency: access.group_currency,
            group_fiscal_start_month: access.group_fiscal_start_month,
            role: access.role,
            role_name: access.role.get_name().to_owned(),
            is_owner: access.owner_id == access.user_id,
            permissions: access.list_permissions().to_vec(),
            approval_limit: access.approval_limit,
            entities: access.list_entities().to_vec(),
            has_partial_scope: access.has_partial_scope(),
        }
    }
}
