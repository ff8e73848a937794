//! Comparing one person's access with another's. Nobody grants what they lack.

use chrono::NaiveDate;
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    access::{Access, Permission, RoleDirectory, RoleId},
    error::{ApiError, ApiResult},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::Grant;

/// Everything that a member or an invitation may do.
#[derive(Clone, Debug)]
pub struct Authority {
    is_admin: bool,
    permissions: Vec<Permission>,
    has_all_entities: bool,
    entity_ids: Vec<Uuid>,
    approval_limit: Option<Decimal>,
    end_date: Option<NaiveDate>,
}

impl From<&Access> for Authority {
    fn from(access: &Access) -> Self {
        Self {
            is_admin: access.is_admin(),
            permissions: access.list_permissions().to_vec(),
            has_all_entities: access.has_all_entities,
            entity_ids: access.list_entity_ids(),
            approval_limit: access.approval_limit,
            end_date: access.end_date,
        }
    }
}

impl Authority {
    pub fn from_grant(grant: &Grant, roles: &RoleDirectory) -> Self {
        Self {
            is_admin: grant.role == RoleId::ADMIN,
            permissions: roles.find(grant.role).map(|role| role.permissions.clone()).unwrap_or_default(),
            has_all_entities: grant.has_all_entities,
            entity_ids: grant.entity_ids.clone(),
            approval_limit: grant.approval_limit,
            end_date: grant.end_date,
        }
    }

    /// Refuses if `other` holds anything that this authority lacks, or holds it for longer.
    pub fn check_can_grant(&self, other: &Self) -> ApiResult<()> {
        self.check_scope(other)?;
        match self.end_date {
            Some(end_date) if other.end_date.is_none_or(|date| date > end_date) => Err(build_refusal(
                "endDate",
                format!("Your own access ends on {}, so you can't give access past that day.", format_date(end_date)),
            )),
            _ => Ok(()),
        }
    }

    /// Whether this authority may change or remove `other`, whatever their end dates.
    pub fn can_manage(&self, other: &Self) -> bool {
        self.check_scope(other).is_ok()
    }

    pub fn check_permissions(&self, field: &str, permissions: &[Permission]) -> ApiResult<()> {
        match permissions.iter().find(|permission| !self.permissions.contains(permission)) {
            Some(permission) => Err(build_refusal(
                field,
                format!("You can't let others {}, because your own role doesn't.", permission.get_description()),
            )),
            None => Ok(()),
        }
    }

    fn check_scope(&self, other: &Self) -> ApiResult<()> {
        if self.is_admin {
            return Ok(());
        }
        if other.is_admin {
            return Err(build_refusal("role", "Only an Admin can make someone an Admin."));
        }
        self.check_permissions("role", &other.permissions)?;
        let has_entities = !other.has_all_entities && other.entity_ids.iter().all(|id| self.entity_ids.contains(id));
        if !self.has_all_entities && !has_entities {
            return Err(build_refusal("entityIds", "You can only give access to the entities that you have."));
        }
        // No limit means no authority, and None orders below every amount.
        if other.approval_limit > self.approval_limit {
            return Err(build_refusal("approvalLimit", "You can't give an approval limit above your own."));
        }
        Ok(())
    }
}

fn build_refusal(field: &str, message: impl Into<String>) -> ApiError {
    let message = message.into();
    ApiError::forbidden(message.clone()).with_field_error(field, message)
}
