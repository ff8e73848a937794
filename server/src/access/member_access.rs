use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BuiltInRole, Permission, queries};
use crate::{
    error::{ApiError, ApiResult},
    http::EntityScope,
};

/// A legal entity with its own books.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entity {
    pub id: Uuid,
    pub name: String,
    pub base_currency: Currency,
    pub fiscal_start_month: i32,
    /// ISO 3166-1 alpha-2.
    pub country: String,
    /// An IANA time zone, which decides the entity's "today".
    pub time_zone: String,
    /// The last day of the latest closed month.
    pub closed_through: Option<NaiveDate>,
    pub version: i32,
}

impl Entity {
    pub fn get_today(&self, now: DateTime<Utc>) -> NaiveDate {
        now.with_timezone(&self.time_zone.parse().unwrap_or(Tz::UTC)).date_naive()
    }
}

/// What a route demands of the member. A `Permission` converts into it.
#[derive(Clone, Copy)]
pub enum Requirement {
    /// Any member of the organization.
    Membership,
    Permission(Permission),
    AnyOf(&'static [Permission]),
}

impl From<Permission> for Requirement {
    fn from(permission: Permission) -> Self {
        Self::Permission(permission)
    }
}

/// A member's current role and entities, read from the database in the request's own transaction.
#[derive(Clone, Debug)]
pub struct Access {
    pub organization_id: Uuid,
    pub organization_name: String,
    pub owner_id: Uuid,
    /// Absent until the organization has an entity.
    pub group_currency: Option<Currency>,
    pub group_fiscal_start_month: i32,
    pub user_id: Uuid,
    pub role: BuiltInRole,
    /// In the group currency.
    pub approval_limit: Option<Decimal>,
    /// Whether access extends to every present and future entity.
    pub has_all_entities: bool,
    permissions: Vec<Permission>,
    entities: Vec<Entity>,
    organization_entity_count: usize,
}

impl Access {
    /// Answers 404 when `user_id` is not a member.
    pub async fn load(db: &mut PgConnection, organization_id: Uuid, user_id: Uuid) -> ApiResult<Self> {
        let member = queries::find_member(db, organization_id, user_id).await?.ok_or_else(ApiError::not_found)?;
        let mut entities = queries::list_entities(db, organization_id).await?;
        let organization_entity_count = entities.len();
        entities.retain(|entity| member.has_all_entities || member.entity_ids.contains(&entity.id));
        Ok(Self {
            organization_id,
            organization_name: member.organization_name,
            owner_id: member.owner_id,
            group_currency: member.group_currency,
            group_fiscal_start_month: member.fiscal_start_month,
            user_id,
            role: member.role,
            approval_limit: member.approval_limit,
            has_all_entities: member.has_all_entities,
            permissions: member.role.list_permissions(),
            entities,
            organization_entity_count,
        })
    }

    pub fn has_permission(&self, permission: Permission) -> bool {
        self.permissions.contains(&permission)
    }

    pub fn list_permissions(&self) -> &[Permission] {
        &self.permissions
    }

    pub fn require(&self, requirement: impl Into<Requirement>) -> ApiResult<()> {
        let requirement = requirement.into();
        let accepted = match &requirement {
            Requirement::Membership => return Ok(()),
            Requirement::Permission(permission) => std::slice::from_ref(permission),
            Requirement::AnyOf(permissions) => permissions,
        };
        if accepted.iter().any(|permission| self.has_permission(*permission)) {
            return Ok(());
        }
        let description = accepted.first().map_or("do this", |permission| permission.get_description());
        Err(ApiError::forbidden(format!("Your role doesn't let you {description}. Ask an Admin for access.")))
    }

    /// The entities that the member can open, oldest first.
    pub fn list_entities(&self) -> &[Entity] {
        &self.entities
    }

    /// Whether Consolidated leaves out some of the organization's entities for this member.
    pub fn has_partial_scope(&self) -> bool {
        self.entities.len() < self.organization_entity_count
    }

    /// Answers 404 for an entity outside the member's scope.
    pub fn get_entity(&self, entity_id: Uuid) -> ApiResult<&Entity> {
        self.entities.iter().find(|entity| entity.id == entity_id).ok_or_else(ApiError::not_found)
    }

    pub fn resolve_entities(&self, scope: EntityScope) -> ApiResult<Vec<Entity>> {
        match scope {
            EntityScope::Entity(entity_id) => Ok(vec![self.get_entity(entity_id)?.clone()]),
            EntityScope::Consolidated => Ok(self.entities.clone()),
        }
    }

    /// The value for `entity_id = ANY($1)` in a list or report query.
    pub fn resolve_entity_ids(&self, scope: EntityScope) -> ApiResult<Vec<Uuid>> {
        match scope {
            EntityScope::Entity(entity_id) => Ok(vec![self.get_entity(entity_id)?.id]),
            EntityScope::Consolidated => Ok(self.list_entity_ids()),
        }
    }

    /// The value for `entity_id = ANY($1)` when a record is read by its ID.
    pub fn list_entity_ids(&self) -> Vec<Uuid> {
        self.entities.iter().map(|entity| entity.id).collect()
    }
}
