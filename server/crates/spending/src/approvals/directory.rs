use chrono::{DateTime, Utc};
use ledgerspan_domain::{
    approval::{Approver, Delegation, Roster},
    calendar::DateRange,
};
use ledgerspan_platform::{
    access::{Access, Entity, Permission, RoleDefinition, RoleDirectory},
    error::ApiResult,
    http::MemberReference,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    People,
    delegations::queries::{StoredDelegation, list_delegations},
};

/// The organization's people as they stand now: their access, their names and their delegations.
pub struct Directory {
    members: Vec<Access>,
    pub people: People,
    roles: RoleDirectory,
    delegations: Vec<(Delegation, DateRange)>,
    now: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ApproverOptions {
    pub members: Vec<ApproverOption>,
    pub roles: Vec<ApprovingRole>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApproverOption {
    pub user_id: Uuid,
    pub name: String,
    pub role_name: String,
}

#[derive(Serialize, ToSchema)]
pub struct ApprovingRole {
    pub id: String,
    pub name: String,
}

impl Directory {
    pub async fn load(tx: &mut ReadTransaction) -> ApiResult<Self> {
        let (organization_id, now) = (tx.organization_id(), tx.now());
        Ok(Self {
            members: Access::load_all(tx.db(), organization_id, now).await?,
            people: People::load(tx).await?,
            roles: RoleDirectory::load(tx.db(), organization_id).await?,
            delegations: list_delegations(tx).await?.iter().map(StoredDelegation::to_link).collect(),
            now,
        })
    }

    pub fn find_member(&self, user_id: Uuid) -> Option<&Access> {
        self.members.iter().find(|member| member.user_id == user_id)
    }

    pub fn get_reference(&self, user_id: Uuid) -> MemberReference {
        self.people.get_reference(user_id)
    }

    pub fn can_approve(&self, user_id: Uuid) -> bool {
        self.find_member(user_id).is_some_and(|member| member.has_permission(Permission::SpendApprove))
    }

    /// The members who hold `permission` in the entity.
    pub fn list_holders(&self, permission: Permission, entity_id: Uuid) -> impl Iterator<Item = &Access> {
        self.members
            .iter()
            .filter(move |member| member.has_permission(permission) && member.get_entity(entity_id).is_ok())
    }

    pub fn build_roster(&self, entity: &Entity) -> Roster {
        let approvers = self.list_holders(Permission::SpendApprove, entity.id).map(|member| Approver {
            user_id: member.user_id,
            role: member.role.to_string(),
            is_admin: member.is_admin(),
            limit: member.approval_limit,
        });
        let today = entity.get_today(self.now);
        let delegations = self.delegations.iter().filter(|(_, range)| range.contains(today));
        Roster { approvers: approvers.collect(), delegations: delegations.map(|(delegation, _)| *delegation).collect() }
    }

    pub fn list_limits(&self, entity_id: Uuid) -> Vec<Decimal> {
        self.list_holders(Permission::SpendApprove, entity_id).filter_map(|member| member.approval_limit).collect()
    }

    pub fn get_role_name(&self, role: &str) -> String {
        role.parse().map(|role_id| self.roles.get_name(role_id)).unwrap_or_default()
    }

    pub fn is_approving_role(&self, role: &str) -> bool {
        self.list_approving_roles().any(|definition| definition.id.to_string() == role)
    }

    pub fn list_approver_options(&self) -> ApproverOptions {
        let approvers = self.members.iter().filter(|member| member.has_permission(Permission::SpendApprove));
        let mut members: Vec<ApproverOption> = approvers
            .map(|member| ApproverOption {
                user_id: member.user_id,
                name: self.get_reference(member.user_id).name,
                role_name: member.role_name.clone(),
            })
            .collect();
        members.sort_by_key(|member| member.name.to_lowercase());
        let roles =
            self.list_approving_roles().map(|role| ApprovingRole { id: role.id.to_string(), name: role.name.clone() });
        ApproverOptions { members, roles: roles.collect() }
    }

    fn list_approving_roles(&self) -> impl Iterator<Item = &RoleDefinition> {
        self.roles.list_roles().iter().filter(|role| role.permissions.contains(&Permission::SpendApprove))
    }
}
