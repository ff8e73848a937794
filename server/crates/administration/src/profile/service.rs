use ledgerspan_platform::{auth::AuthenticatedUser, error::ApiResult, http::Name};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::formats::{DateFormat, NumberFormat};
use crate::{
    invitations::{self, ReceivedInvitation},
    members::{self, Membership},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub id: Uuid,
    pub email: String,
    pub name: Option<String>,
    pub date_format: DateFormat,
    pub number_format: NumberFormat,
    pub memberships: Vec<Membership>,
    pub invitations: Vec<ReceivedInvitation>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfileChanges {
    pub name: Option<Name>,
    pub date_format: Option<DateFormat>,
    pub number_format: Option<NumberFormat>,
}

pub async fn get_profile(user: &AuthenticatedUser) -> ApiResult<Profile> {
    let mut db = user.state.pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    user.check_session(&mut db).await?;
    let row = sqlx::query!(
        r#"SELECT email, name, date_format AS "date_format: DateFormat", number_format AS "number_format: NumberFormat",
               array(SELECT organization_id FROM members WHERE user_id = $1 ORDER BY 1) AS "organization_ids!"
           FROM users WHERE id = $1"#,
        user.id,
    )
    .fetch_one(&mut *db)
    .await?;

    let mut memberships = Vec::new();
    for organization_id in row.organization_ids {
        memberships.extend(members::find_membership(&mut db, user, organization_id).await?);
    }
    let invitations = invitations::list_received_invitations(&mut db, user).await?;
    Ok(Profile {
        id: user.id,
        email: row.email,
        name: row.name,
        date_format: row.date_format,
        number_format: row.number_format,
        memberships,
        invitations,
    })
}

pub async fn update_profile(user: &AuthenticatedUser, changes: &ProfileChanges) -> ApiResult<()> {
    let mut db = user.state.pool.acquire().await?;
    user.check_session(&mut db).await?;
    sqlx::query!(
        "UPDATE users SET name = coalesce($2, name), date_format = coalesce($3, date_format),
             number_format = coalesce($4, number_format)
         WHERE id = $1",
        user.id,
        changes.name.as_ref().map(|name| name.as_str()),
        changes.date_format as Option<DateFormat>,
        changes.number_format as Option<NumberFormat>,
    )
    .execute(&mut *db)
    .await?;
    Ok(())
}
