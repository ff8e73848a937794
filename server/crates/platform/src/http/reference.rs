//! How one record names another, so that screens and audit snapshots need no further lookup.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct RecordReference {
    pub id: Uuid,
    pub code: Option<String>,
    pub name: String,
}

/// A person. Audit snapshots keep only `userId`, so always name people with this type.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberReference {
    pub user_id: Uuid,
    /// The person's name, or their e-mail address if they have not given one.
    pub name: String,
}
