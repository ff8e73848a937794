//! Past access, replayed from the audit trail, so that a review is as tamper-evident as the trail itself.

use std::collections::HashMap;

use ledgerspan_platform::{
    access::{Permission, RoleId},
    audit::RecordType,
};
use serde::Deserialize;
use uuid::Uuid;

use super::queries::AccessEvent;
use crate::members::GrantDetails;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct MemberSnapshot {
    #[serde(flatten)]
    pub access: GrantDetails,
    pub manager_id: Option<Uuid>,
    pub is_owner: bool,
}

#[derive(Deserialize)]
struct RoleSnapshot {
    name: String,
    permissions: Vec<String>,
}

#[derive(Default)]
pub struct AccessHistory {
    pub members: HashMap<Uuid, MemberSnapshot>,
    custom_roles: HashMap<Uuid, RoleSnapshot>,
}

impl AccessHistory {
    /// `events` are in chain order. One with no snapshot removed its record.
    pub fn replay(events: &[AccessEvent]) -> serde_json::Result<Self> {
        let mut history = Self::default();
        for event in events {
            match (event.record_type, &event.after) {
                (RecordType::Role, Some(after)) => {
                    history.custom_roles.insert(event.record_id, RoleSnapshot::deserialize(after)?);
                }
                (RecordType::Role, None) => {
                    history.custom_roles.remove(&event.record_id);
                }
                (_, Some(after)) => history.set_member(event.record_id, MemberSnapshot::deserialize(after)?),
                (_, None) => {
                    history.members.remove(&event.record_id);
                }
            }
        }
        Ok(history)
    }

    /// The role's name and permissions at the end of the replay.
    pub fn describe_role(&self, role_id: RoleId) -> (String, Vec<Permission>) {
        match role_id {
            RoleId::BuiltIn(role) => (role.get_name().to_owned(), role.list_permissions()),
            RoleId::Custom(id) => {
                let role = self.custom_roles.get(&id);
                role.map(|role| (role.name.clone(), Permission::parse_keys(&role.permissions))).unwrap_or_default()
            }
        }
    }

    fn set_member(&mut self, user_id: Uuid, member: MemberSnapshot) {
        // A transfer of ownership has an event only for the new owner.
        if member.is_owner {
            self.members.values_mut().for_each(|other| other.is_owner = false);
        }
        self.members.insert(user_id, member);
    }
}
