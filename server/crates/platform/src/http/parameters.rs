//! Path and query parameters that many routes share.

use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

/// List it, or `RecordPath`, in the `params(...)` of every route under `/orgs/{orgId}`.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct OrganizationPath {
    pub org_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct RecordPath {
    pub org_id: Uuid,
    pub id: Uuid,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Deserialize)]
#[serde(try_from = "String")]
pub enum EntityScope {
    Entity(Uuid),
    /// Every entity that the member can open.
    #[default]
    Consolidated,
}

impl TryFrom<String> for EntityScope {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        if text == "consolidated" {
            return Ok(Self::Consolidated);
        }
        text.parse().map(Self::Entity).map_err(|_| "entity must be an entity's ID or consolidated")
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct EntityQuery {
    /// An entity's ID, or `consolidated` (the default) for every entity that the member can open.
    #[serde(default)]
    #[param(value_type = Option<String>)]
    pub entity: EntityScope,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SingleEntityQuery {
    /// An entity's ID.
    pub entity: Uuid,
}
