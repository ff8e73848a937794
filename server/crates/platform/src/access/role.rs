use std::{fmt, str::FromStr};

use serde::{Deserialize, Serialize};
use sqlx::{
    Decode, PgConnection, Postgres, Type,
    error::BoxDynError,
    postgres::{PgTypeInfo, PgValueRef},
};
use strum::IntoEnumIterator;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Permission, queries};

#[derive(Clone, Copy, Debug, PartialEq, Eq, strum::EnumIter, strum::EnumString, strum::Display)]
#[strum(serialize_all = "snake_case")]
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

    fn get_description(self) -> &'static str {
        match self {
            Self::Admin => "Does everything in every entity, including members and closing periods.",
            Self::Accountant => "Posts journals, reconciles, runs the close and exports reports.",
            Self::Staff => "Issues invoices, enters bills, handles inventory and collections.",
            Self::Employee => "Submits their own expenses, purchase requests and time.",
            Self::Approver => "Approves or rejects spend within a limit.",
            Self::Viewer => "Reads reports and the records behind them, and changes nothing.",
        }
    }
}

/// Written as a built-in role's key or a custom role's ID, in JSON and in the database.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub enum RoleId {
    BuiltIn(BuiltInRole),
    Custom(Uuid),
}

impl RoleId {
    pub const ADMIN: Self = Self::BuiltIn(BuiltInRole::Admin);
}

impl FromStr for RoleId {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.parse().map(Self::BuiltIn).or_else(|_| text.parse().map(Self::Custom)).map_err(|_| "Choose a role.")
    }
}

impl TryFrom<String> for RoleId {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

impl fmt::Display for RoleId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::BuiltIn(role) => role.fmt(formatter),
            Self::Custom(id) => id.fmt(formatter),
        }
    }
}

impl From<RoleId> for String {
    fn from(role: RoleId) -> Self {
        role.to_string()
    }
}

impl utoipa::PartialSchema for RoleId {
    fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
        utoipa::openapi::ObjectBuilder::new()
            .schema_type(utoipa::openapi::Type::String)
            .description(Some(
                "`admin`, `accountant`, `staff`, `employee`, `approver`, `viewer`, or a custom role's ID.",
            ))
            .into()
    }
}

impl ToSchema for RoleId {}

impl Type<Postgres> for RoleId {
    fn type_info() -> PgTypeInfo {
        <String as Type<Postgres>>::type_info()
    }
}

impl<'row> Decode<'row, Postgres> for RoleId {
    fn decode(value: PgValueRef<'row>) -> Result<Self, BoxDynError> {
        Ok(<&str as Decode<Postgres>>::decode(value)?.parse()?)
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct RoleDefinition {
    pub id: RoleId,
    pub name: String,
    pub description: String,
    pub permissions: Vec<Permission>,
    pub version: i32,
}

impl From<BuiltInRole> for RoleDefinition {
    fn from(role: BuiltInRole) -> Self {
        Self {
            id: RoleId::BuiltIn(role),
            name: role.get_name().to_owned(),
            description: role.get_description().to_owned(),
            permissions: role.list_permissions(),
            version: 1,
        }
    }
}

/// An organization's roles: the built-in ones, then its own by name.
pub struct RoleDirectory(Vec<RoleDefinition>);

impl RoleDirectory {
    pub async fn load(db: &mut PgConnection, organization_id: Uuid) -> sqlx::Result<Self> {
        let custom_roles = queries::list_custom_roles(db, organization_id).await?;
        Ok(Self(BuiltInRole::iter().map(RoleDefinition::from).chain(custom_roles).collect()))
    }

    pub fn list_roles(&self) -> &[RoleDefinition] {
        &self.0
    }

    pub fn find(&self, role_id: RoleId) -> Option<&RoleDefinition> {
        self.0.iter().find(|role| role.id == role_id)
    }

    /// A closed invitation can name a role that was deleted since.
    pub fn get_name(&self, role_id: RoleId) -> String {
        self.find(role_id).map_or("Deleted role", |role| &role.name).to_owned()
    }
}

impl Permission {
    /// Returns them in catalogue order, without keys that the catalogue no longer has.
    pub fn parse_keys(keys: &[String]) -> Vec<Self> {
        Self::ALL.iter().copied().filter(|permission| keys.iter().any(|key| key == permission.get_key())).collect()
    }
}
