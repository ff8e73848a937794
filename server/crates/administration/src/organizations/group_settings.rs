//! The currency and fiscal year of consolidated reports.

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;

use super::entities::parse_fiscal_start_month;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupSettings {
    /// Absent until the organization has an entity.
    pub currency: Option<Currency>,
    pub fiscal_start_month: i32,
    /// Set once amounts are stored in the group currency, which then cannot change.
    pub currency_lock_reason: Option<String>,
    pub version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupSettingsChanges {
    pub version: i32,
    pub currency: Option<Currency>,
    pub fiscal_start_month: Option<i32>,
}

pub async fn get_settings(tx: &mut ReadTransaction) -> ApiResult<GroupSettings> {
    let row = sqlx::query!(
        r#"SELECT group_currency AS "currency: Currency", fiscal_start_month, version, CASE
               WHEN EXISTS (SELECT FROM spend_requests WHERE organization_id = $1) THEN 'Spend requests'
               WHEN EXISTS (SELECT FROM consolidation_adjustments WHERE organization_id = $1) THEN 'Consolidation adjustments'
               WHEN EXISTS (SELECT FROM approval_policies WHERE organization_id = $1) THEN 'Approval policies'
               WHEN EXISTS (SELECT FROM members WHERE organization_id = $1 AND approval_limit IS NOT NULL)
                   OR EXISTS (SELECT FROM invitations WHERE organization_id = $1 AND status = 'pending' AND approval_limit IS NOT NULL)
                   THEN 'Approval limits'
           END AS currency_use
           FROM organizations WHERE id = $1"#,
        tx.organization_id(),
    )
    .fetch_one(tx.db())
    .await?;
    let format_reason =
        |(records, currency)| format!("{records} are stored in {currency}, so the group currency is fixed.");
    Ok(GroupSettings {
        currency: row.currency,
        fiscal_start_month: row.fiscal_start_month,
        currency_lock_reason: row.currency_use.zip(row.currency).map(format_reason),
        version: row.version,
    })
}

pub async fn update_settings(tx: &mut WriteTransaction, changes: &GroupSettingsChanges) -> ApiResult<GroupSettings> {
    let access = tx.access();
    if access.has_partial_scope() {
        return Err(ApiError::forbidden("Only a member with access to all entities can change the group's settings."));
    }
    let before = get_settings(tx).await?;
    check_version(before.version, changes.version)?;
    let currency = changes.currency.or(before.currency);
    if let Some(reason) = before.currency_lock_reason.as_ref().filter(|_| currency != before.currency) {
        return Err(ApiError::conflict("group_currency_in_use", reason).with_field_error("currency", reason));
    }
    sqlx::query!(
        "UPDATE organizations SET group_currency = $2, fiscal_start_month = $3, version = version + 1 WHERE id = $1",
        access.organization_id,
        currency.map(Currency::code),
        parse_fiscal_start_month(changes.fiscal_start_month.unwrap_or(before.fiscal_start_month))?,
    )
    .execute(tx.db())
    .await?;

    let settings = get_settings(tx).await?;
    let describe =
        |item: &GroupSettings| json!({"groupCurrency": item.currency, "fiscalStartMonth": item.fiscal_start_month});
    let event =
        NewEvent::new(AuditAction::Update, RecordType::Organization, access.organization_id, &access.organization_name);
    tx.record_event(event.with_before(&describe(&before)).with_after(&describe(&settings)));
    Ok(settings)
}
