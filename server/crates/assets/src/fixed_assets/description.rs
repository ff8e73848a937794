//! Assets and their schedules as the API returns them.

use chrono::NaiveDate;
use ledgerspan_books::ledger::References;
use ledgerspan_domain::{calendar::Month, currency::Currency, depreciation::DepreciationMethod};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    model::{FixedAssetStatus, StoredAsset},
    movements::{MovementKind, list_movements},
    storage::load_asset,
};

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FixedAssetAction {
    Edit,
    Dispose,
    /// Undo the disposal.
    Reinstate,
    Void,
}

/// Amounts are in `currency`, the entity's base currency.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FixedAsset {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub name: String,
    pub code: Option<String>,
    pub status: FixedAssetStatus,
    pub currency: Currency,
    pub cost: Decimal,
    pub salvage: Decimal,
    pub accumulated: Decimal,
    /// Cost less accumulated depreciation. For a disposed asset, as it was on that day.
    pub book_value: Decimal,
    pub acquisition_date: NaiveDate,
    pub in_service_date: NaiveDate,
    pub life_months: i32,
    pub method: DepreciationMethod,
    pub depreciated_through: Option<Month>,
    /// The first month with a charge that is not posted. Absent once nothing is left to depreciate.
    pub next_charge_month: Option<Month>,
    pub asset_account: RecordReference,
    pub accumulated_account: RecordReference,
    pub expense_account: RecordReference,
    pub class: Option<RecordReference>,
    pub disposal_date: Option<NaiveDate>,
    pub disposal_proceeds: Option<Decimal>,
    /// Negative for a loss.
    pub disposal_gain: Option<Decimal>,
    pub version: i32,
    pub allowed_actions: Vec<FixedAssetAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FixedAssetSchedule {
    /// The depreciation that a previous system had charged.
    pub opening_accumulated: Decimal,
    /// The posted months, then the planned ones.
    pub months: Vec<FixedAssetScheduleMonth>,
    /// The bill that bought the asset, for a member who may see bills. `name` is its number.
    pub bill: Option<RecordReference>,
    pub acquisition_entry_id: Option<Uuid>,
    pub disposal_entry_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FixedAssetScheduleMonth {
    pub month: Month,
    pub charge: Decimal,
    /// This and `bookValue` are after the charge.
    pub accumulated: Decimal,
    pub book_value: Decimal,
    /// Absent until the charge is posted.
    pub entry_id: Option<Uuid>,
}

pub async fn get_asset(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<FixedAsset> {
    let asset = load_asset(tx, id).await?;
    describe_assets(tx, &[asset]).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn describe_assets(tx: &mut ReadTransaction, assets: &[StoredAsset]) -> ApiResult<Vec<FixedAsset>> {
    let list_ids = |asset: &StoredAsset| {
        [asset.asset_account_id, asset.accumulated_account_id, asset.expense_account_id]
            .into_iter()
            .chain(asset.class_id)
    };
    let references = References::load(tx, assets.iter().flat_map(list_ids)).await?;
    let can_manage = tx.access().has_permission(Permission::AssetsManage);
    assets.iter().map(|asset| describe_asset(asset, &references, can_manage)).collect()
}

fn describe_asset(asset: &StoredAsset, references: &References, can_manage: bool) -> ApiResult<FixedAsset> {
    use FixedAssetAction::*;
    let get_account = |id| references.find(Some(id)).ok_or_else(|| ApiError::internal(format!("no account: id={id}")));
    let (currency, book_value) = (asset.currency, asset.cost - asset.accumulated);
    Ok(FixedAsset {
        id: asset.id,
        entity_id: asset.entity_id,
        number: asset.number.clone(),
        name: asset.name.clone(),
        code: asset.code.clone(),
        status: asset.status,
        currency,
        cost: currency.round(asset.cost),
        salvage: currency.round(asset.salvage),
        accumulated: currency.round(asset.accumulated),
        book_value: currency.round(book_value),
        acquisition_date: asset.acquisition_date,
        in_service_date: asset.in_service_date,
        life_months: asset.life_months,
        method: asset.method,
        depreciated_through: asset.depreciated_through,
        next_charge_month: asset.list_remaining_charges().next().map(|charge| charge.month),
        asset_account: get_account(asset.asset_account_id)?,
        accumulated_account: get_account(asset.accumulated_account_id)?,
        expense_account: get_account(asset.expense_account_id)?,
        class: references.find(asset.class_id),
        disposal_date: asset.disposal_date,
        disposal_proceeds: asset.disposal_proceeds.map(|proceeds| currency.round(proceeds)),
        disposal_gain: asset.disposal_proceeds.map(|proceeds| currency.round(proceeds - book_value)),
        version: asset.version,
        allowed_actions: match asset.status {
            FixedAssetStatus::Active if can_manage => vec![Edit, Dispose, Void],
            FixedAssetStatus::Disposed if can_manage => vec![Reinstate],
            _ => Vec::new(),
        },
    })
}

pub async fn get_schedule(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<FixedAssetSchedule> {
    let asset = load_asset(tx, id).await?;
    let movements = list_movements(tx, id).await?;
    let find_movement = |kind| movements.iter().find(|movement| movement.kind == kind);
    let acquisition = find_movement(MovementKind::Opening).or(find_movement(MovementKind::Addition));
    let opening_accumulated = acquisition.map_or(Decimal::ZERO, |movement| movement.accumulated);

    let posted = (movements.iter().filter(|movement| movement.kind == MovementKind::Depreciation))
        .filter_map(|movement| Some((movement.month?, movement.accumulated, movement.entry_id)));
    let planned = asset.list_remaining_charges().map(|charge| (charge.month, charge.amount, None));
    let (currency, mut accumulated) = (asset.currency, opening_accumulated);
    let months = posted.chain(planned).map(|(month, charge, entry_id)| {
        accumulated += charge;
        FixedAssetScheduleMonth {
            month,
            charge: currency.round(charge),
            accumulated: currency.round(accumulated),
            book_value: currency.round(asset.cost - accumulated),
            entry_id,
        }
    });
    Ok(FixedAssetSchedule {
        opening_accumulated: currency.round(opening_accumulated),
        months: months.collect(),
        bill: find_bill(tx, &asset).await?,
        acquisition_entry_id: acquisition.and_then(|movement| movement.entry_id),
        disposal_entry_id: find_movement(MovementKind::Disposal).and_then(|movement| movement.entry_id),
    })
}

async fn find_bill(tx: &mut ReadTransaction, asset: &StoredAsset) -> sqlx::Result<Option<RecordReference>> {
    let can_view_bills = tx.access().has_permission(Permission::BillsView);
    let Some(line_id) = asset.bill_line_id.filter(|_| can_view_bills) else { return Ok(None) };
    sqlx::query_as!(
        RecordReference,
        r#"SELECT bill.id, NULL AS code, bill.number AS "name!"
           FROM journal_lines line JOIN journal_entries entry ON entry.id = line.entry_id
           JOIN documents bill ON bill.id = entry.source_id WHERE line.id = $1"#,
        line_id,
    )
    .fetch_optional(tx.db())
    .await
}
