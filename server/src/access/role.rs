use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Permission;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BuiltInRole {
    Admin,
    Accountant,
    Staff,
    Employee,
    Approver,
    Viewer,
}

impl BuiltInRole {
    pub fn get_name(self) -> &'static str {
        match self {
            Self::Admin => "Admin",
            Self::Accountant => "Accountant",
            Self::Staff => "Finance staff",
            Self::Employee => "Employee",
            Self::Approver => "Approver",
            Self::Viewer => "Viewer",
        }
    }

    pub fn list_permissions(self) -> Vec<Permission> {
        let is_granted = |permission: &Permission| self == Self::Admin || permission.list_roles().contains(&self);
        Permission::ALL.iter().copied().filter(is_granted).collect()
    }
}
