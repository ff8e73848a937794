use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    access::{Access, Permission, RoleDirectory},
    audit::{AuditAction, NewEvent, RecordType},
    http::MemberReference,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::members::{Authority, GrantDetails};

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    pub id: Uuid,
    /// Empty only in audit snapshots, which must not hold an address that may have to be erased.
    #[serde(skip_serializing_if = "String::is_empty")]
    #[schema(required)]
    pub email: String,
    #[serde(flatten)]
    pub access: GrantDetails,
    pub status: InvitationStatus,
    /// Whoever sent it last.
    pub invited_by: MemberReference,
    pub expires_at: DateTime<Utc>,
    pub version: i32,
    pub allowed_actions: Vec<InvitationAction>,
    #[serde(skip)]
    pub send_count: i32,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum InvitationStatus {
    Pending,
    /// Its sender could no longer grant this access. It becomes pending again when someone who can resends it.
    Suspended,
    Expired,
    Accepted,
    Declined,
    Cancelled,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum InvitationAction {
    Resend,
    Cancel,
}

impl Invitation {
    /// Adds what the stored status cannot know: the time, and the access that `sender` has now.
    pub fn refresh_status(&mut self, sender: Option<&Access>, roles: &RoleDirectory, now: DateTime<Utc>) {
        if self.status != InvitationStatus::Pending {
            return;
        }
        let grant = &self.access.grant;
        let can_grant = |sender: &Access| {
            sender.has_permission(Permission::MembersManage)
                && Authority::from(sender).check_can_grant(&Authority::from_grant(grant, roles)).is_ok()
        };
        if self.expires_at <= now || sender.is_some_and(|sender| grant.has_ended(sender.get_group_today(now))) {
            self.status = InvitationStatus::Expired;
        } else if roles.find(grant.role).is_none() || !sender.is_some_and(can_grant) {
            self.status = InvitationStatus::Suspended;
        }
    }

    pub fn is_unanswered(&self) -> bool {
        matches!(self.status, InvitationStatus::Pending | InvitationStatus::Suspended | InvitationStatus::Expired)
    }

    pub fn build_snapshot(&self) -> Self {
        Self { email: String::new(), ..self.clone() }
    }
}

pub fn build_event(action: AuditAction, invitation_id: Uuid) -> NewEvent {
    NewEvent::new(action, RecordType::Invitation, invitation_id, "")
}
