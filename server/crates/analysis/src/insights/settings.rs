//! The organization's minimum change for an insight.

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::Amount,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const DEFAULT_MINIMUM_AMOUNT: Decimal = dec!(500);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightSettings {
    pub minimum_amount: Decimal,
    /// The group's. For an entity in another currency, the minimum is converted at the rate of the period's end.
    pub currency: Currency,
    pub version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightSettingsChanges {
    minimum_amount: Amount,
    version: i32,
}

pub async fn get_settings(tx: &mut ReadTransaction) -> ApiResult<InsightSettings> {
    let currency = tx.access().group_currency.unwrap_or(Currency::USD);
    let query = sqlx::query!(
        "SELECT minimum_amount, version FROM insight_settings WHERE organization_id = $1",
        tx.organization_id()
    );
    let row = query.fetch_optional(tx.db()).await?;
    let (minimum_amount, version) = row.map_or((DEFAULT_MINIMUM_AMOUNT, 0), |row| (row.minimum_amount, row.version));
    Ok(InsightSettings { minimum_amount: currency.round(minimum_amount), currency, version })
}

pub async fn update_settings(
    tx: &mut WriteTransaction,
    changes: &InsightSettingsChanges,
) -> ApiResult<InsightSettings> {
    let before = get_settings(tx).await?;
    check_version(before.version, changes.version)?;
    let minimum_amount = *changes.minimum_amount;
    if minimum_amount < Decimal::ZERO || !before.currency.can_represent(minimum_amount) {
        let message = format!("Enter zero or more, with at most {} decimals.", before.currency.decimal_count());
        return Err(ApiError::invalid_field("minimumAmount", message));
    }
    let access = tx.access();
    sqlx::query!(
        "INSERT INTO insight_settings (organization_id, minimum_amount, version) VALUES ($1, $2, $3)
         ON CONFLICT (organization_id) DO UPDATE SET minimum_amount = $2, version = $3",
        access.organization_id,
        minimum_amount,
        before.version + 1,
    )
    .execute(tx.db())
    .await?;
    let after = get_settings(tx).await?;
    let event = NewEvent::new(
        AuditAction::Update,
        RecordType::InsightSettings,
        access.organization_id,
        &access.organization_name,
    );
    tx.record_event(event.with_before(&before).with_after(&after));
    Ok(after)
}
