//! The optional rule, per entity, that a manual journal above an amount is posted by someone who did not prepare it.

use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::{Entity, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::Amount,
    transaction::{ReadTransaction, WriteTransaction},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostingRule {
    pub entity_id: Uuid,
    pub entity_name: String,
    pub currency: Currency,
    /// A manual journal with a higher total needs a second person. Absent when the rule is off.
    pub second_person_threshold: Option<Decimal>,
    pub version: i32,
    pub allowed_actions: Vec<PostingRuleAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PostingRuleAction {
    Edit,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostingRuleChanges {
    pub version: i32,
    /// In the base currency. `null` turns the rule off.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub second_person_threshold: Option<Amount>,
}

/// One rule for each entity that the member can open.
pub async fn list_posting_rules(tx: &mut ReadTransaction) -> ApiResult<Vec<PostingRule>> {
    let access = tx.access();
    let rows = sqlx::query!(
        "SELECT entity_id, second_person_threshold, version FROM posting_rules WHERE organization_id = $1",
        access.organization_id,
    )
    .fetch_all(tx.db())
    .await?;
    let can_edit = access.has_permission(Permission::OrganizationManage);
    let build_rule = |entity: &Entity| {
        let row = rows.iter().find(|row| row.entity_id == entity.id);
        PostingRule {
            entity_id: entity.id,
            entity_name: entity.name.clone(),
            currency: entity.base_currency,
            second_person_threshold: row
                .and_then(|row| row.second_person_threshold)
                .map(|amount| entity.base_currency.round(amount)),
            version: row.map_or(1, |row| row.version),
            allowed_actions: can_edit.then_some(PostingRuleAction::Edit).into_iter().collect(),
        }
    };
    Ok(access.list_entities().iter().map(build_rule).collect())
}

pub async fn update_posting_rule(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    changes: &PostingRuleChanges,
) -> ApiResult<PostingRule> {
    let before = get_posting_rule(tx, entity_id).await?;
    check_version(before.version, changes.version)?;
    let threshold = changes.second_person_threshold.map(Decimal::from);
    if threshold.is_some_and(|amount| amount < Decimal::ZERO || !before.currency.can_represent(amount)) {
        let message = format!("Enter zero or more, with at most {} decimals.", before.currency.decimal_count());
        return Err(ApiError::invalid_field("secondPersonThreshold", message));
    }
    sqlx::query!(
        "INSERT INTO posting_rules (entity_id, organization_id, second_person_threshold, version) VALUES ($1, $2, $3, $4)
         ON CONFLICT (entity_id) DO UPDATE SET second_person_threshold = $3, version = $4",
        entity_id,
        tx.organization_id(),
        threshold,
        before.version + 1,
    )
    .execute(tx.db())
    .await?;
    let rule = get_posting_rule(tx, entity_id).await?;
    let event = NewEvent::new(AuditAction::Update, RecordType::PostingRule, entity_id, &rule.entity_name);
    tx.record_event(event.with_entity(entity_id).with_before(&before).with_after(&rule));
    Ok(rule)
}

pub async fn find_second_person_threshold(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<Option<Decimal>> {
    Ok(get_posting_rule(tx, entity_id).await?.second_person_threshold)
}

/// Refuses if the rule covers `total` and the caller prepared the draft `entry_id`. Without `entry_id` the caller is
/// preparing and posting in one step.
pub async fn check_second_person(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    entry_id: Option<Uuid>,
    total: Decimal,
) -> ApiResult<()> {
    let rule = get_posting_rule(tx, entity_id).await?;
    let Some(threshold) = rule.second_person_threshold.filter(|threshold| total > *threshold) else { return Ok(()) };
    if let Some(entry_id) = entry_id
        && !has_prepared(tx, entry_id).await?
    {
        return Ok(());
    }
    let message = format!(
        "A journal entry above {} must be posted by someone who didn't prepare it. Keep it as a draft for a colleague.",
        rule.currency.format_amount(threshold),
    );
    Err(ApiError::conflict("second_person_required", message))
}

/// Editing counts as preparing: otherwise the poster could rewrite a colleague's draft and post it. A scheduled
/// draft's event names no user, but its row names the schedule's author.
async fn has_prepared(tx: &mut ReadTransaction, entry_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM audit_events WHERE record_id = $1 AND user_id = $2 AND action IN ('create', 'update'))
                  OR EXISTS (SELECT FROM journal_entries WHERE id = $1 AND created_by = $2) AS "exists!""#,
        entry_id,
        tx.user_id(),
    )
    .fetch_one(tx.db())
    .await
}

async fn get_posting_rule(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<PostingRule> {
    list_posting_rules(tx).await?.into_iter().find(|rule| rule.entity_id == entity_id).ok_or_else(ApiError::not_found)
}
