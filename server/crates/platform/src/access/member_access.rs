use aws_lc_rs::digest::{SHA256, digest};
use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Permission, RoleDefinition, RoleId,
    queries::{self, MemberRow, OrganizationRow},
};
use crate::{
    error::{ApiError, ApiResult},
    http::{EntityScope, RecordReference},
};

/// A legal entity with its own books.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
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
    /// An archived entity takes no postings, and stays in every report.
    pub archived_on: Option<NaiveDate>,
    pub version: i32,
}

impl Entity {
    pub fn to_reference(&self) -> RecordReference {
        RecordReference { id: self.id, code: None, name: self.name.clone() }
    }

    pub fn get_today(&self, now: DateTime<Utc>) -> NaiveDate {
        now.with_timezone(&self.parse_time_zone()).date_naive()
    }

    fn parse_time_zone(&self) -> Tz {
        self.time_zone.parse().unwrap_or(Tz::UTC)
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
    /// Present while the organization's deletion is scheduled.
    pub deletion_due_at: Option<DateTime<Utc>>,
    pub user_id: Uuid,
    /// The email address of a user who has no name.
    pub user_name: String,
    pub role: RoleId,
    pub role_name: String,
    /// In the group currency.
    pub approval_limit: Option<Decimal>,
    /// Whether access extends to every present and future entity.
    pub has_all_entities: bool,
    /// The last day of access.
    pub end_date: Option<NaiveDate>,
    pub manager_id: Option<Uuid>,
    /// The time zone of the first entity, which decides when an end date has passed.
    pub group_time_zone: Tz,
    permissions: Vec<Permission>,
    entities: Vec<Entity>,
    organization_entity_count: usize,
}

/// The access of the member who makes a request.
pub struct SessionAccess {
    pub access: Access,
    /// Whether `record_activity` has run for the member in the current hour.
    pub has_recent_activity: bool,
}

impl Access {
    /// Answers 404 when `user_id` is not a member, or their end date has passed.
    pub async fn load(
        db: &mut PgConnection,
        organization_id: Uuid,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        Self::find(db, organization_id, user_id, now).await?.ok_or_else(ApiError::not_found)
    }

    pub async fn find(
        db: &mut PgConnection,
        organization_id: Uuid,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<Option<Self>> {
        let organization = queries::find_organization(db, organization_id, Some(user_id), None, now).await?;
        Ok(organization.and_then(|organization| Self::build_active(&organization, now).pop()))
    }

    /// Nothing if the session has ended, or `user_id` is not an active member.
    pub async fn find_for_session(
        db: &mut PgConnection,
        organization_id: Uuid,
        user_id: Uuid,
        session_id: Uuid,
        now: DateTime<Utc>,
    ) -> ApiResult<Option<SessionAccess>> {
        let organization =
            queries::find_organization(db, organization_id, Some(user_id), Some(session_id), now).await?;
        Ok(organization.and_then(|organization| {
            let access = Self::build_active(&organization, now).pop()?;
            Some(SessionAccess { access, has_recent_activity: organization.has_recent_activity })
        }))
    }

    /// Every member whose end date has not passed, for choosing approvers or recipients.
    pub async fn load_all(db: &mut PgConnection, organization_id: Uuid, now: DateTime<Utc>) -> ApiResult<Vec<Self>> {
        let organization = queries::find_organization(db, organization_id, None, None, now).await?;
        Ok(organization.map(|organization| Self::build_active(&organization, now)).unwrap_or_default())
    }

    fn build_active(organization: &OrganizationRow, now: DateTime<Utc>) -> Vec<Self> {
        let is_active = |access: &Self| access.end_date.is_none_or(|date| date >= access.get_group_today(now));
        organization.members.iter().map(|member| Self::build(organization, member)).filter(is_active).collect()
    }

    fn build(organization: &OrganizationRow, member: &MemberRow) -> Self {
        let entities = &organization.entities;
        let (role_name, permissions) = match member.role {
            RoleId::BuiltIn(role) => (role.get_name().to_owned(), role.list_permissions()),
            RoleId::Custom(_) => (
                member.custom_role_name.clone().unwrap_or_default(),
                Permission::parse_keys(member.custom_role_permissions.as_deref().unwrap_or_default()),
            ),
        };
        let is_in_scope = |entity: &&Entity| member.has_all_entities || member.entity_ids.contains(&entity.id);
        Self {
            organization_id: organization.id,
            organization_name: organization.name.clone(),
            owner_id: organization.owner_id,
            group_currency: organization.group_currency,
            group_fiscal_start_month: organization.fiscal_start_month,
            deletion_due_at: organization.deletion_due_at,
            user_id: member.user_id,
            user_name: member.user_name.clone(),
            role: member.role,
            role_name,
            approval_limit: member.approval_limit,
            has_all_entities: member.has_all_entities,
            end_date: member.end_date,
            manager_id: member.manager_id,
            group_time_zone: entities.first().map_or(Tz::UTC, Entity::parse_time_zone),
            permissions,
            entities: entities.iter().filter(is_in_scope).cloned().collect(),
            organization_entity_count: entities.len(),
        }
    }

    /// The same person and entities, with the permissions of `role`.
    pub(super) fn with_role(self, role: &RoleDefinition) -> Self {
        Self { role: role.id, role_name: role.name.clone(), permissions: role.permissions.clone(), ..self }
    }

    pub fn is_admin(&self) -> bool {
        self.role == RoleId::ADMIN
    }

    pub fn get_group_today(&self, now: DateTime<Utc>) -> NaiveDate {
        now.with_timezone(&self.group_time_zone).date_naive()
    }

    /// Changes whenever the member's role, permissions, entities or limit do, which tells a client to drop its cache.
    pub fn compute_fingerprint(&self) -> String {
        let facts = json!([self.role, self.permissions, self.list_entity_ids(), self.approval_limit]);
        hex::encode(&digest(&SHA256, facts.to_string().as_bytes()).as_ref()[..8])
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
