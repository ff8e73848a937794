//! Finding the charges that are due, and posting them.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use ledgerspan_books::ledger::{
    Dimensions, EntrySource, NewEntry, NewLine, check_period_open, get_first_open_date, post_entries,
};
use ledgerspan_domain::{calendar::Month, currency::Currency, depreciation::Charge};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    model::StoredAsset,
    movements::{Movement, MovementKind, insert_movements},
    runs::{DepreciationRun, insert_run},
    storage::list_assets,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DepreciationInput {
    pub entity_id: Uuid,
    /// The last month to charge: an open one, no later than the current month.
    pub month: Month,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DepreciationPreview {
    pub currency: Currency,
    pub total: Decimal,
    pub assets: Vec<DepreciationPreviewAsset>,
    /// The journal entries, by date.
    pub entries: Vec<DepreciationPreviewEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DepreciationPreviewAsset {
    pub id: Uuid,
    pub number: String,
    pub name: String,
    pub first_month: Month,
    pub last_month: Month,
    pub amount: Decimal,
    /// After the run.
    pub book_value: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DepreciationPreviewEntry {
    pub date: NaiveDate,
    pub amount: Decimal,
    /// Whether it also carries the charges of earlier months, which are closed or precede an asset's purchase.
    pub includes_earlier_months: bool,
}

/// An active asset with at least one charge that is not posted.
pub struct DueAsset {
    pub asset: StoredAsset,
    /// In order of month.
    pub charges: Vec<Charge>,
}

impl DueAsset {
    pub(super) fn find(asset: StoredAsset, through_month: Month) -> Option<Self> {
        let charges: Vec<_> = asset.list_due_charges(through_month).collect();
        (!charges.is_empty()).then_some(Self { asset, charges })
    }

    /// In the entity's base currency.
    pub fn sum_charges(&self) -> Decimal {
        self.asset.currency.round(self.charges.iter().map(|charge| charge.amount).sum())
    }
}

/// The assets whose depreciation is not posted through `through_month`, oldest first.
pub async fn list_due_assets(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    through_month: Month,
) -> sqlx::Result<Vec<DueAsset>> {
    let assets = list_assets(tx, entity_ids).await?;
    Ok(assets.into_iter().filter_map(|asset| DueAsset::find(asset, through_month)).collect())
}

pub async fn preview_depreciation(
    tx: &mut ReadTransaction,
    input: &DepreciationInput,
) -> ApiResult<DepreciationPreview> {
    let entity = tx.get_entity(input.entity_id)?;
    let due_assets = list_assets_to_charge(tx, &entity, input.month).await?;
    let currency = entity.base_currency;
    let describe_asset = |due: &DueAsset| DepreciationPreviewAsset {
        id: due.asset.id,
        number: due.asset.number.clone(),
        name: due.asset.name.clone(),
        first_month: due.charges[0].month,
        last_month: due.charges[due.charges.len() - 1].month,
        amount: due.sum_charges(),
        book_value: currency.round(due.asset.cost - due.asset.accumulated - due.sum_charges()),
    };
    let entries = group_by_date(&entity, &due_assets, input.month.last_day()).into_iter().map(|(date, charges)| {
        DepreciationPreviewEntry {
            date,
            amount: currency.round(charges.iter().map(|(_, charge)| charge.amount).sum()),
            includes_earlier_months: charges.iter().any(|(_, charge)| charge.month.last_day() < date),
        }
    });
    Ok(DepreciationPreview {
        currency,
        total: currency.round(due_assets.iter().map(DueAsset::sum_charges).sum()),
        assets: due_assets.iter().map(describe_asset).collect(),
        entries: entries.collect(),
    })
}

pub async fn run_depreciation(tx: &mut WriteTransaction, input: &DepreciationInput) -> ApiResult<DepreciationRun> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let due_assets = list_assets_to_charge(tx, &entity, input.month).await?;
    if due_assets.is_empty() {
        let message = format!("No depreciation is left to post through {}.", input.month.format_name());
        return Err(ApiError::conflict("nothing_due", message));
    }
    post_charges(tx, &entity, &due_assets, input.month, input.month.last_day()).await
}

/// Posts the charges through `month` as one run, with an entry for each date. No entry is later than `latest_date`.
pub(super) async fn post_charges(
    tx: &mut WriteTransaction,
    entity: &Entity,
    due_assets: &[DueAsset],
    month: Month,
    latest_date: NaiveDate,
) -> ApiResult<DepreciationRun> {
    let run = insert_run(tx, entity, month, due_assets).await?;
    let groups = group_by_date(entity, due_assets, latest_date);
    let entries: Vec<NewEntry> = groups.iter().map(|(date, charges)| build_entry(&run, *date, charges)).collect();
    let posted_entries = post_entries(tx, entity.id, &entries).await?;
    let movements = groups.values().zip(&posted_entries).flat_map(|(charges, entry)| {
        charges.iter().map(|(asset, charge)| Movement {
            asset_id: asset.id,
            kind: MovementKind::Depreciation,
            date: entry.date,
            month: Some(charge.month),
            cost: Decimal::ZERO,
            accumulated: charge.amount,
            entry_id: Some(entry.id),
        })
    });
    insert_movements(tx, entity.id, Some(run.id), &movements.collect::<Vec<_>>()).await?;
    Ok(run)
}

async fn list_assets_to_charge(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<Vec<DueAsset>> {
    check_period_open(entity, month.last_day())?;
    if month.first_day() > entity.get_today(tx.now()) {
        return Err(ApiError::invalid_field("month", format!("{} has not started yet.", month.format_name())));
    }
    Ok(list_due_assets(tx, &[entity.id], month).await?)
}

/// A charge posts at the end of the first open month from its own in which the asset is in the books.
fn group_by_date<'a>(
    entity: &Entity,
    due_assets: &'a [DueAsset],
    latest_date: NaiveDate,
) -> BTreeMap<NaiveDate, Vec<(&'a StoredAsset, Charge)>> {
    let mut groups: BTreeMap<NaiveDate, Vec<_>> = BTreeMap::new();
    for DueAsset { asset, charges } in due_assets {
        for charge in charges {
            let open_month =
                Month::containing(get_first_open_date(entity, charge.month.last_day().max(asset.acquisition_date)));
            groups.entry(open_month.last_day().min(latest_date)).or_default().push((asset, *charge));
        }
    }
    groups
}

/// Has one line for each expense account and class, and one for each accumulated depreciation account.
fn build_entry(run: &DepreciationRun, date: NaiveDate, charges: &[(&StoredAsset, Charge)]) -> NewEntry {
    let mut debits: BTreeMap<(Uuid, Option<Uuid>), Decimal> = BTreeMap::new();
    let mut credits: BTreeMap<Uuid, Decimal> = BTreeMap::new();
    for (asset, charge) in charges {
        *debits.entry((asset.expense_account_id, asset.class_id)).or_default() += charge.amount;
        *credits.entry(asset.accumulated_account_id).or_default() += charge.amount;
    }
    let debit_lines = debits.into_iter().map(|((account_id, class_id), amount)| {
        NewLine::debit(account_id, amount).with_dimensions(Dimensions { class_id, ..Dimensions::default() })
    });
    let lines = debit_lines.chain(credits.into_iter().map(|(account_id, amount)| NewLine::credit(account_id, amount)));

    let months = || charges.iter().map(|(_, charge)| charge.month);
    let [first, last] = [months().min(), months().max()].map(|month| month.unwrap_or(run.month).format_name());
    let memo =
        if first == last { format!("Depreciation for {last}") } else { format!("Depreciation for {first} to {last}") };
    let entry = NewEntry::new(EntrySource::Depreciation, Some(run.id), date, lines.collect()).with_memo(memo);
    NewEntry { reference: Some(run.number.clone()), ..entry }
}
