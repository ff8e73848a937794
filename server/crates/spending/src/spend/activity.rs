//! The conversation on a request: each change of status, and comments.

use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    error::ApiResult,
    http::MemberReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::Request;
use crate::approvals::Directory;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SpendActivityKind {
    Submitted,
    /// An edit restarted the approval.
    Restarted,
    Withdrawn,
    /// An approval that left further steps open.
    SignedOff,
    Approved,
    Rejected,
    ChangesRequested,
    Commented,
    Reminded,
    Escalated,
    Paid,
    PaymentVoided,
    Cancelled,
    Closed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendActivity {
    pub id: Uuid,
    pub kind: SpendActivityKind,
    /// Absent for a reminder or an escalation.
    pub member: Option<MemberReference>,
    pub on_behalf_of: Option<MemberReference>,
    pub comment: Option<String>,
    pub at: DateTime<Utc>,
}

pub struct NewActivity<'a> {
    pub kind: SpendActivityKind,
    pub comment: Option<&'a str>,
    pub on_behalf_of: Option<Uuid>,
}

impl<'a> NewActivity<'a> {
    pub fn new(kind: SpendActivityKind, comment: Option<&'a str>) -> Self {
        Self { kind, comment: comment.filter(|comment| !comment.is_empty()), on_behalf_of: None }
    }
}

pub async fn insert_activity(
    tx: &mut WriteTransaction,
    request: &Request,
    activity: &NewActivity<'_>,
) -> ApiResult<()> {
    let is_automatic = matches!(activity.kind, SpendActivityKind::Reminded | SpendActivityKind::Escalated);
    sqlx::query!(
        "INSERT INTO spend_activities (id, organization_id, entity_id, request_id, kind, user_id, on_behalf_of, comment, at,
                                       request_date, wait_time)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, (
             SELECT $9 - at FROM spend_activities
             WHERE $5 IN ('signed_off', 'approved') AND request_id = $4 AND kind IN ('submitted', 'restarted', 'signed_off')
             ORDER BY id DESC LIMIT 1))",
        Uuid::now_v7(),
        tx.organization_id(),
        request.entity_id,
        request.id,
        activity.kind as _,
        (!is_automatic).then_some(tx.user_id()),
        activity.on_behalf_of,
        activity.comment,
        tx.now(),
        request.content.date,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Oldest first.
pub async fn list_activities(
    tx: &mut ReadTransaction,
    request: &Request,
    directory: &Directory,
) -> ApiResult<Vec<SpendActivity>> {
    let rows = sqlx::query!(
        r#"SELECT id, kind AS "kind: SpendActivityKind", user_id, on_behalf_of, comment, at
           FROM spend_activities WHERE request_id = $1 ORDER BY id"#,
        request.id,
    )
    .fetch_all(tx.db())
    .await?;
    let activities = rows.into_iter().map(|row| SpendActivity {
        id: row.id,
        kind: row.kind,
        member: row.user_id.map(|user_id| directory.get_reference(user_id)),
        on_behalf_of: row.on_behalf_of.map(|user_id| directory.get_reference(user_id)),
        comment: row.comment,
        at: row.at,
    });
    Ok(activities.collect())
}
