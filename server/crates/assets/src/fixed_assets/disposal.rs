//! Selling or scrapping an asset, and undoing that.

use chrono::NaiveDate;
use ledgerspan_books::{
    accounts::list_accounts,
    ledger::{Dimensions, NewLine, check_period_open, post_entry},
};
use ledgerspan_domain::{
    account::SystemRole,
    calendar::{Month, format_date},
};
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    accounts::AccountPurpose,
    depreciation::{DueAsset, post_charges},
    description::FixedAsset,
    model::{FixedAssetStatus, StoredAsset, check_amount},
    movements::{Movement, MovementKind, insert_movements, list_movements, reverse_posting},
    service::save_change,
    storage::load_asset,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DisposalInput {
    pub date: AccountingDate,
    /// Zero by default, for an asset that is scrapped.
    pub proceeds: Option<Amount>,
    /// Required with proceeds, except in a preview.
    pub proceeds_account_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DisposalPreview {
    /// The charges before the month of disposal that are not posted yet. The disposal posts them.
    pub catch_up: Decimal,
    /// With `catchUp`.
    pub accumulated: Decimal,
    pub book_value: Decimal,
    pub proceeds: Decimal,
    /// Negative for a loss.
    pub gain: Decimal,
}

pub async fn preview_disposal(tx: &mut ReadTransaction, id: Uuid, input: &DisposalInput) -> ApiResult<DisposalPreview> {
    let asset = load_asset(tx, id).await?;
    calculate_disposal(tx, &asset, input).await
}

pub async fn dispose_asset(tx: &mut WriteTransaction, id: Uuid, input: &DisposalInput) -> ApiResult<FixedAsset> {
    let asset = load_asset(tx, id).await?;
    let (entity, date) = (tx.get_locked_entity(asset.entity_id)?, *input.date);
    let DisposalPreview { accumulated, proceeds, gain, .. } = calculate_disposal(tx, &asset, input).await?;
    let dimensions = Dimensions { class_id: asset.class_id, ..Dimensions::default() };
    let mut lines = vec![
        NewLine::debit(asset.accumulated_account_id, accumulated),
        NewLine::credit(asset.asset_account_id, asset.cost),
        NewLine::credit(SystemRole::AssetDisposal, gain).with_dimensions(dimensions),
    ];
    if !proceeds.is_zero() {
        let accounts = list_accounts(tx, &[entity.id]).await?;
        let account_id = AccountPurpose::Proceeds.resolve_account_id(&accounts, input.proceeds_account_id)?;
        lines.insert(0, NewLine::debit(account_id, proceeds));
    }
    let last_month = get_last_charged_month(date);
    if let Some(due) = DueAsset::find(asset.clone(), last_month) {
        post_charges(tx, &entity, &[due], last_month, date).await?;
    }
    let entry = post_entry(tx, entity.id, &asset.build_entry("Disposal of", date, lines)).await?;
    let movement = Movement {
        asset_id: id,
        kind: MovementKind::Disposal,
        date,
        month: None,
        cost: -asset.cost,
        accumulated: Decimal::ZERO - accumulated,
        entry_id: Some(entry.id),
    };
    insert_movements(tx, entity.id, None, &[movement]).await?;
    let (status, disposal_date, disposal_proceeds) = (FixedAssetStatus::Disposed, Some(date), Some(proceeds));
    save_change(tx, &StoredAsset { status, disposal_date, disposal_proceeds, ..asset }, AuditAction::Dispose, None)
        .await
}

/// Reverses the disposal's entry. The depreciation that it caught up stays posted.
pub async fn reinstate_asset(tx: &mut WriteTransaction, id: Uuid, reason: Option<&str>) -> ApiResult<FixedAsset> {
    let asset = load_asset(tx, id).await?;
    let disposal = list_movements(tx, id).await?.into_iter().find(|movement| movement.kind == MovementKind::Disposal);
    let Some(entry_id) = disposal.and_then(|movement| movement.entry_id) else {
        return Err(ApiError::conflict("invalid_status", format!("{} has not been disposed of.", asset.number)));
    };
    reverse_posting(tx, entry_id, reason).await?;
    let asset = StoredAsset { status: FixedAssetStatus::Active, disposal_date: None, disposal_proceeds: None, ..asset };
    save_change(tx, &asset, AuditAction::Reinstate, reason).await
}

/// The in-service month is charged in full, so the month of disposal is not charged.
fn get_last_charged_month(disposal_date: NaiveDate) -> Month {
    Month::containing(disposal_date).add_months(-1)
}

async fn calculate_disposal(
    tx: &mut ReadTransaction,
    asset: &StoredAsset,
    input: &DisposalInput,
) -> ApiResult<DisposalPreview> {
    asset.check_active()?;
    check_date(tx, asset, *input.date).await?;
    let (currency, proceeds) = (asset.currency, input.proceeds.map_or(Decimal::ZERO, Decimal::from));
    check_amount("proceeds", proceeds, currency)?;
    let due = DueAsset::find(asset.clone(), get_last_charged_month(*input.date));
    let catch_up = currency.round(due.map_or(Decimal::ZERO, |due| due.sum_charges()));
    let accumulated = currency.round(asset.accumulated + catch_up);
    let book_value = currency.round(asset.cost - accumulated);
    let gain = currency.round(proceeds - book_value);
    Ok(DisposalPreview { catch_up, accumulated, book_value, proceeds: currency.round(proceeds), gain })
}

async fn check_date(tx: &mut ReadTransaction, asset: &StoredAsset, date: NaiveDate) -> ApiResult<()> {
    let entity = tx.get_entity(asset.entity_id)?;
    check_period_open(&entity, date)?;
    if Month::containing(date) > Month::containing(entity.get_today(tx.now())) {
        return Err(ApiError::invalid_field("date", "Choose a date in this month or an earlier one."));
    }
    let query = sqlx::query_scalar!(
        "SELECT max(date) FROM fixed_asset_movements WHERE asset_id = $1 AND NOT is_reversed",
        asset.id
    );
    match query.fetch_one(tx.db()).await?.filter(|last_date| date < *last_date) {
        Some(last_date) => {
            let message =
                format!("This asset has postings up to {}. Choose that date or a later one.", format_date(last_date));
            Err(ApiError::invalid_field("date", message))
        }
        None => Ok(()),
    }
}
