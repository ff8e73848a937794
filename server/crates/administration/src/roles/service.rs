use std::sync::Arc;

use ledgerspan_platform::{
    access::{Access, Permission, RoleDefinition, RoleDirectory, RoleId},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::{Code, Memo},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::{
    invitations,
    members::{self, Authority, Grant},
};

const MAX_ROLE_COUNT: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Role {
    #[serde(flatten)]
    pub definition: RoleDefinition,
    pub is_built_in: bool,
    /// Counts the members whom the caller can see.
    pub member_count: usize,
    pub allowed_actions: Vec<RoleAction>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum RoleAction {
    /// Give it to a member or offer it in an invitation.
    Assign,
    Copy,
    Edit,
    Delete,
    Preview,
}

#[derive(Deserialize, ToSchema)]
pub struct NewRole {
    pub name: Code,
    pub description: Option<Memo>,
    pub permissions: Vec<Permission>,
}

#[derive(Deserialize, ToSchema)]
pub struct RoleChanges {
    pub version: i32,
    pub name: Option<Code>,
    pub description: Option<Memo>,
    pub permissions: Option<Vec<Permission>>,
}

/// The roles, with everyone who holds or is offered one.
struct RoleUsage {
    editor: Arc<Access>,
    roles: RoleDirectory,
    member_grants: Vec<Grant>,
    invitation_grants: Vec<Grant>,
}

pub async fn list_roles(tx: &mut ReadTransaction) -> ApiResult<Vec<Role>> {
    let usage = RoleUsage::load(tx).await?;
    Ok(usage.roles.list_roles().iter().map(|role| usage.describe_role(role)).collect())
}

pub async fn create_role(tx: &mut WriteTransaction, input: &NewRole) -> ApiResult<Role> {
    let usage = RoleUsage::load(tx).await?;
    if usage.roles.list_roles().len() >= MAX_ROLE_COUNT {
        return Err(ApiError::invalid(format!("An organization can have at most {MAX_ROLE_COUNT} roles.")));
    }
    let role_id = Uuid::now_v7();
    let role = usage.validate_role(RoleDefinition {
        id: RoleId::Custom(role_id),
        name: input.name.to_string(),
        description: input.description.as_deref().cloned().unwrap_or_default(),
        permissions: input.permissions.clone(),
        version: 1,
    })?;
    queries::upsert_role(tx, role_id, &role).await?;
    tx.record_event(build_event(AuditAction::Create, role_id, &role).with_after(&build_snapshot(&role)));
    Ok(usage.describe_role(&role))
}

pub async fn update_role(tx: &mut WriteTransaction, role_id: RoleId, changes: &RoleChanges) -> ApiResult<Role> {
    let usage = RoleUsage::load(tx).await?;
    let (custom_id, before) = usage.get_editable_role(role_id)?;
    check_version(before.version, changes.version)?;
    let role = usage.validate_role(RoleDefinition {
        id: role_id,
        name: changes.name.as_deref().unwrap_or(&before.name).clone(),
        description: changes.description.as_deref().unwrap_or(&before.description).clone(),
        permissions: changes.permissions.as_ref().unwrap_or(&before.permissions).clone(),
        version: before.version + 1,
    })?;
    // An added permission is granted to each holder, for as long as that holder's access lasts.
    if role.permissions.iter().any(|permission| !before.permissions.contains(permission)) {
        let editor = Authority::from(&*usage.editor);
        usage.list_holders(role_id).try_for_each(|holder| editor.check_can_grant(&holder))?;
    }
    queries::upsert_role(tx, custom_id, &role).await?;
    let event = build_event(AuditAction::Update, custom_id, &role);
    tx.record_event(event.with_before(&build_snapshot(before)).with_after(&build_snapshot(&role)));
    Ok(usage.describe_role(&role))
}

pub async fn delete_role(tx: &mut WriteTransaction, role_id: RoleId) -> ApiResult<()> {
    let usage = RoleUsage::load(tx).await?;
    let (custom_id, role) = usage.get_editable_role(role_id)?;
    if usage.list_holders(role_id).next().is_some() {
        let message = "This role is in use. Give its members another role and cancel its invitations first.";
        return Err(ApiError::conflict("role_in_use", message));
    }
    queries::delete_role(tx, custom_id).await?;
    tx.record_event(build_event(AuditAction::Delete, custom_id, role).with_before(&build_snapshot(role)));
    Ok(())
}

impl RoleUsage {
    async fn load(tx: &mut ReadTransaction) -> ApiResult<Self> {
        let (members, roles) = members::list_all_members(tx).await?;
        let member_grants = members.into_iter().map(|member| member.access.grant).collect();
        let invitation_grants = invitations::list_pending_grants(tx).await?;
        Ok(Self { editor: tx.access(), roles, member_grants, invitation_grants })
    }

    fn list_holders(&self, role_id: RoleId) -> impl Iterator<Item = Authority> {
        let grants = self.member_grants.iter().chain(&self.invitation_grants);
        grants.filter(move |grant| grant.role == role_id).map(|grant| Authority::from_grant(grant, &self.roles))
    }

    fn has_permissions_of(&self, role: &RoleDefinition) -> bool {
        role.permissions.iter().all(|permission| self.editor.has_permission(*permission))
    }

    /// Editing a role changes its holders' access, so the editor must be able to manage every one of them.
    fn can_edit(&self, role: &RoleDefinition) -> bool {
        let editor = Authority::from(&*self.editor);
        self.editor.has_permission(Permission::RolesManage)
            && self.has_permissions_of(role)
            && self.list_holders(role.id).all(|holder| editor.can_manage(&holder))
    }

    fn get_editable_role(&self, role_id: RoleId) -> ApiResult<(Uuid, &RoleDefinition)> {
        let role = self.roles.find(role_id).ok_or_else(ApiError::not_found)?;
        let RoleId::Custom(custom_id) = role_id else {
            return Err(ApiError::conflict("role_built_in", "A built-in role can't be changed. Copy it instead."));
        };
        if !self.can_edit(role) {
            return Err(ApiError::forbidden(
                "This role or one of its members has access that you don't. Ask an Admin.",
            ));
        }
        Ok((custom_id, role))
    }

    fn validate_role(&self, mut role: RoleDefinition) -> ApiResult<RoleDefinition> {
        let name = role.name.to_lowercase();
        if self.roles.list_roles().iter().any(|other| other.id != role.id && other.name.to_lowercase() == name) {
            return Err(ApiError::invalid_field("name", "Another role already has this name."));
        }
        if role.permissions.is_empty() {
            return Err(ApiError::invalid_field("permissions", "Choose at least one permission."));
        }
        Authority::from(&*self.editor).check_permissions("permissions", &role.permissions)?;
        role.permissions.sort();
        role.permissions.dedup();
        Ok(role)
    }

    fn describe_role(&self, role: &RoleDefinition) -> Role {
        let editor = &self.editor;
        let is_built_in = matches!(role.id, RoleId::BuiltIn(_));
        let can_edit = !is_built_in && self.can_edit(role);
        let can_assign = editor.has_permission(Permission::MembersManage)
            && self.has_permissions_of(role)
            && (role.id != RoleId::ADMIN || editor.is_admin());
        let actions = [
            (RoleAction::Assign, can_assign),
            (RoleAction::Copy, editor.has_permission(Permission::RolesManage)),
            (RoleAction::Edit, can_edit),
            (RoleAction::Delete, can_edit),
            (RoleAction::Preview, editor.is_admin() && role.id != RoleId::ADMIN),
        ];
        let is_visible_holder = |grant: &&Grant| grant.role == role.id && grant.shares_entity_with(editor);
        Role {
            definition: role.clone(),
            is_built_in,
            member_count: self.member_grants.iter().filter(is_visible_holder).count(),
            allowed_actions: actions
                .into_iter()
                .filter_map(|(action, is_allowed)| is_allowed.then_some(action))
                .collect(),
        }
    }
}

fn build_event(action: AuditAction, role_id: Uuid, role: &RoleDefinition) -> NewEvent {
    NewEvent::new(action, RecordType::Role, role_id, &role.name)
}

/// The access review reads a role's past name and permissions from this snapshot.
fn build_snapshot(role: &RoleDefinition) -> Value {
    json!({"name": role.name, "description": role.description, "permissions": role.permissions})
}
