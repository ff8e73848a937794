//! What members write about an account's result in a month. An explanation belongs to one entity, and goes into that
//! entity's close package.

use chrono::{DateTime, Utc};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::{MemberReference, Memo, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

const MAX_COUNT_PER_ACCOUNT: usize = 20;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightExplanation {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub account: RecordReference,
    pub month: Month,
    pub note: String,
    pub created_by: MemberReference,
    pub created_at: DateTime<Utc>,
    pub version: i32,
    pub allowed_actions: Vec<InsightExplanationAction>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum InsightExplanationAction {
    /// For the author.
    Edit,
    /// For the author and Admins.
    Delete,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewInsightExplanation {
    pub entity_id: Uuid,
    /// An income or expense account.
    account_id: Uuid,
    month: Month,
    note: Memo,
}

#[derive(Deserialize, ToSchema)]
pub struct InsightExplanationChanges {
    note: Memo,
    version: i32,
}

/// By account code, then oldest first. The caller has checked that the member can open `entity_ids`.
pub async fn list_explanations(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    month: Month,
) -> ApiResult<Vec<InsightExplanation>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT explanation.id, explanation.entity_id, account_id, account.code, account.name, note, created_by,
                  coalesce(users.name, users.email) AS "author_name!", explanation.created_at, explanation.version
           FROM insight_explanations explanation
           JOIN accounts account ON account.id = account_id JOIN users ON users.id = created_by
           WHERE explanation.entity_id = ANY($1) AND month = $2 ORDER BY account.code, explanation.id"#,
        entity_ids,
        month.first_day(),
    )
    .fetch_all(tx.db())
    .await?;
    let list_actions = |author_id: Uuid| match access.has_permission(Permission::InsightsExplain) {
        true if author_id == access.user_id => vec![InsightExplanationAction::Edit, InsightExplanationAction::Delete],
        true if access.is_admin() => vec![InsightExplanationAction::Delete],
        _ => Vec::new(),
    };
    let explanations = rows.into_iter().map(|row| InsightExplanation {
        id: row.id,
        entity_id: row.entity_id,
        account: RecordReference { id: row.account_id, code: Some(row.code), name: row.name },
        month,
        note: row.note,
        created_by: MemberReference { user_id: row.created_by, name: row.author_name },
        created_at: row.created_at,
        version: row.version,
        allowed_actions: list_actions(row.created_by),
    });
    Ok(explanations.collect())
}

pub async fn create_explanation(
    tx: &mut WriteTransaction,
    request: &NewInsightExplanation,
) -> ApiResult<InsightExplanation> {
    check_note(&request.note)?;
    let existing = list_explanations(tx, &[request.entity_id], request.month).await?;
    if existing.iter().filter(|other| other.account.id == request.account_id).count() >= MAX_COUNT_PER_ACCOUNT {
        let message = format!("An account can have {MAX_COUNT_PER_ACCOUNT} explanations a month. Edit one instead.");
        return Err(ApiError::conflict("explanation_limit", message));
    }
    let query = sqlx::query_scalar!(
        "INSERT INTO insight_explanations (id, organization_id, entity_id, account_id, month, note, created_by, created_at)
         SELECT $1, organization_id, entity_id, id, $4, $5, $6, $7 FROM accounts
         WHERE entity_id = $2 AND id = $3 AND type IN ('income', 'expense') RETURNING id",
        Uuid::now_v7(),
        request.entity_id,
        request.account_id,
        request.month.first_day(),
        *request.note,
        tx.user_id(),
        tx.now(),
    );
    let id = (query.fetch_optional(tx.db()).await?)
        .ok_or_else(|| ApiError::invalid_field("accountId", "Choose an income or expense account of this entity."))?;
    let explanation = get_explanation(tx, id).await?;
    tx.record_event(build_event(AuditAction::Create, &explanation).with_after(&explanation));
    Ok(explanation)
}

pub async fn update_explanation(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &InsightExplanationChanges,
) -> ApiResult<InsightExplanation> {
    let before = get_explanation(tx, id).await?;
    if !before.allowed_actions.contains(&InsightExplanationAction::Edit) {
        return Err(ApiError::forbidden("Only its author can edit an explanation."));
    }
    check_version(before.version, changes.version)?;
    check_note(&changes.note)?;
    sqlx::query!("UPDATE insight_explanations SET note = $2, version = version + 1 WHERE id = $1", id, *changes.note)
        .execute(tx.db())
        .await?;
    let after = get_explanation(tx, id).await?;
    tx.record_event(build_event(AuditAction::Update, &after).with_before(&before).with_after(&after));
    Ok(after)
}

pub async fn delete_explanation(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let explanation = get_explanation(tx, id).await?;
    if !explanation.allowed_actions.contains(&InsightExplanationAction::Delete) {
        return Err(ApiError::forbidden("Only its author or an Admin can delete an explanation."));
    }
    sqlx::query!("DELETE FROM insight_explanations WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(build_event(AuditAction::Delete, &explanation).with_before(&explanation));
    Ok(())
}

async fn get_explanation(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<InsightExplanation> {
    let query =
        sqlx::query!(r#"SELECT entity_id, month AS "month: Month" FROM insight_explanations WHERE id = $1"#, id);
    let row = query.fetch_one(tx.db()).await?;
    let explanations = list_explanations(tx, &[row.entity_id], row.month).await?;
    explanations.into_iter().find(|explanation| explanation.id == id).ok_or_else(ApiError::not_found)
}

fn check_note(note: &Memo) -> ApiResult<()> {
    if note.is_empty() { Err(ApiError::invalid_field("note", "Write an explanation.")) } else { Ok(()) }
}

fn build_event(action: AuditAction, explanation: &InsightExplanation) -> NewEvent {
    let label = format!("{}, {}", explanation.account.name, explanation.month.format_name());
    NewEvent::new(action, RecordType::InsightExplanation, explanation.id, label).with_entity(explanation.entity_id)
}
