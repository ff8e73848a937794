//! Changing and voiding an asset, and the counts of the register's screen.

use ledgerspan_books::{
    accounts::list_accounts,
    ledger::{get_first_open_date, remove_void_restrictions},
};
use ledgerspan_domain::{calendar::Month, depreciation::DepreciationMethod};
use ledgerspan_platform::{
    access::{Entity, Permission},
    audit::AuditAction,
    error::{ApiError, ApiResult, check_version},
    http::{AccountingDate, Amount, Code, Name, deserialize_present},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    accounts::AccountPurpose,
    bill_lines::{BillLineSelection, list_bill_lines},
    description::{FixedAsset, get_asset},
    model::{FixedAssetStatus, StoredAsset},
    movements::{MovementKind, list_movements, reverse_posting, reverse_unposted_movement},
    storage::{list_assets, load_asset, save_asset},
};

/// An absent field keeps its value, and `null` clears an optional one. A new salvage value, life or method applies to
/// the months that are not posted yet.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FixedAssetChanges {
    pub version: i32,
    pub name: Option<Name>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub code: Option<Option<Code>>,
    pub salvage: Option<Amount>,
    /// Fixed once the asset has depreciation.
    pub in_service_date: Option<AccountingDate>,
    pub life_months: Option<i32>,
    pub method: Option<DepreciationMethod>,
    pub expense_account_id: Option<Uuid>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub class_id: Option<Option<Uuid>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FixedAssetCounts {
    pub active_count: usize,
    pub disposed_count: usize,
    pub void_count: usize,
    /// The assets with a charge that is not posted for a month that has ended.
    pub overdue_count: usize,
    /// The bill lines on fixed asset accounts that are not in the register. Zero for a member who cannot see bills.
    pub unregistered_line_count: usize,
}

pub async fn count_assets(tx: &mut ReadTransaction, entities: &[Entity]) -> ApiResult<FixedAssetCounts> {
    let (entity_ids, now): (Vec<Uuid>, _) = (entities.iter().map(|entity| entity.id).collect(), tx.now());
    let assets = list_assets(tx, &entity_ids).await?;
    let count_status = |status| assets.iter().filter(|asset| asset.status == status).count();
    let count_overdue = |entity: &Entity| {
        let current_month = Month::containing(entity.get_today(now));
        let entity_assets = assets.iter().filter(|asset| asset.entity_id == entity.id);
        entity_assets.filter(|asset| asset.list_due_charges(current_month.add_months(-1)).next().is_some()).count()
    };
    let unregistered_line_count = match tx.access().has_permission(Permission::BillsView) {
        true => list_bill_lines(tx, &entity_ids, BillLineSelection::Capitalized).await?.len(),
        false => 0,
    };
    Ok(FixedAssetCounts {
        active_count: count_status(FixedAssetStatus::Active),
        disposed_count: count_status(FixedAssetStatus::Disposed),
        void_count: count_status(FixedAssetStatus::Void),
        overdue_count: entities.iter().map(count_overdue).sum(),
        unregistered_line_count,
    })
}

pub async fn update_asset(tx: &mut WriteTransaction, id: Uuid, changes: &FixedAssetChanges) -> ApiResult<FixedAsset> {
    let stored = load_asset(tx, id).await?;
    check_version(stored.version, changes.version)?;
    stored.check_active()?;
    let mut asset = StoredAsset {
        name: changes.name.as_deref().unwrap_or(&stored.name).clone(),
        code: changes.code.clone().map_or(stored.code.clone(), |code| code.map(String::from)),
        salvage: changes.salvage.map_or(stored.salvage, Into::into),
        in_service_date: changes.in_service_date.map_or(stored.in_service_date, Into::into),
        life_months: changes.life_months.unwrap_or(stored.life_months),
        method: changes.method.unwrap_or(stored.method),
        class_id: changes.class_id.unwrap_or(stored.class_id),
        ..stored.clone()
    };
    if asset.in_service_date != stored.in_service_date && !stored.accumulated.is_zero() {
        return Err(ApiError::invalid_field("inServiceDate", "The date is fixed once the asset has depreciation."));
    }
    if changes.expense_account_id.is_some() {
        let accounts = list_accounts(tx, &[asset.entity_id]).await?;
        asset.expense_account_id = AccountPurpose::Expense.resolve_account_id(&accounts, changes.expense_account_id)?;
    }
    asset.check_terms()?;
    save_change(tx, &asset, AuditAction::Update, None).await
}

/// Takes an asset that was entered by mistake out of the register, and reverses what its acquisition posted.
pub async fn void_asset(tx: &mut WriteTransaction, id: Uuid, reason: Option<&str>) -> ApiResult<FixedAsset> {
    let asset = load_asset(tx, id).await?;
    asset.check_active()?;
    let movements = list_movements(tx, id).await?;
    if movements.iter().any(|movement| movement.kind == MovementKind::Depreciation) {
        let message = format!("{} has posted depreciation. Void those runs first, or dispose of it.", asset.number);
        return Err(ApiError::conflict("invalid_status", message));
    }
    for entry_id in movements.iter().filter_map(|movement| movement.entry_id) {
        reverse_posting(tx, entry_id, reason).await?;
    }
    let date = get_first_open_date(&tx.get_entity(asset.entity_id)?, asset.acquisition_date);
    reverse_unposted_movement(tx, id, date).await?;
    remove_void_restrictions(tx, id).await?;
    save_change(tx, &StoredAsset { status: FixedAssetStatus::Void, ..asset }, AuditAction::Void, reason).await
}

/// Stores `asset` over its row, and audits the difference.
pub(super) async fn save_change(
    tx: &mut WriteTransaction,
    asset: &StoredAsset,
    action: AuditAction,
    reason: Option<&str>,
) -> ApiResult<FixedAsset> {
    let before = get_asset(tx, asset.id).await?;
    save_asset(tx, asset).await?;
    let after = get_asset(tx, asset.id).await?;
    tx.record_event(asset.build_event(action).with_before(&before).with_after(&after).with_reason(reason));
    Ok(after)
}
