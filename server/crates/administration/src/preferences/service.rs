use ledgerspan_platform::{
    access::Access,
    error::{ApiError, ApiResult},
    http::Name,
    transaction::ReadTransaction,
};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;

const MAX_FAVORITE_COUNT: usize = 100;

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Preferences {
    /// The app's keys of the reports, in the order in which they were added.
    favorite_reports: Vec<String>,
    /// Whether the member has put away the command center's setup checklist.
    is_setup_hidden: bool,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreferenceChanges {
    favorite_reports: Option<Vec<Name>>,
    is_setup_hidden: Option<bool>,
}

pub async fn get_preferences(tx: &mut ReadTransaction) -> ApiResult<Preferences> {
    let query = sqlx::query_as!(
        Preferences,
        "SELECT favorite_reports, is_setup_hidden FROM member_preferences WHERE organization_id = $1 AND user_id = $2",
        tx.organization_id(),
        tx.user_id(),
    );
    Ok(query.fetch_optional(tx.db()).await?.unwrap_or_default())
}

pub async fn update_preferences(pool: &PgPool, access: &Access, changes: &PreferenceChanges) -> ApiResult<Preferences> {
    let favorites: Option<Vec<String>> =
        changes.favorite_reports.as_ref().map(|keys| keys.iter().cloned().map(String::from).collect());
    if favorites.as_ref().is_some_and(|keys| keys.len() > MAX_FAVORITE_COUNT) {
        let message = format!("You can have {MAX_FAVORITE_COUNT} favorites. Remove one first.");
        return Err(ApiError::invalid_field("favoriteReports", message));
    }
    let query = sqlx::query_as!(
        Preferences,
        "INSERT INTO member_preferences AS stored (organization_id, user_id, favorite_reports, is_setup_hidden)
         VALUES ($1, $2, coalesce($3::text[], '{}'), coalesce($4, false))
         ON CONFLICT (organization_id, user_id) DO UPDATE
         SET favorite_reports = coalesce($3, stored.favorite_reports), is_setup_hidden = coalesce($4, stored.is_setup_hidden)
         RETURNING favorite_reports, is_setup_hidden",
        access.organization_id,
        access.user_id,
        favorites.as_deref(),
        changes.is_setup_hidden,
    );
    Ok(query.fetch_one(pool).await?)
}
