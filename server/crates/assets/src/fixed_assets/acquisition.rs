//! Adding assets to the register, and posting their cost unless the ledger already has it.

use chrono::{Days, NaiveDate};
use ledgerspan_books::{
    accounts::{Account, list_accounts},
    ledger::{
        NewLine, add_void_restriction, check_period_open, get_first_open_date, load_opening_balances, post_entries,
    },
    numbering::take_record_number,
};
use ledgerspan_domain::{account::SystemRole, calendar::Month, depreciation::DepreciationMethod};
use ledgerspan_platform::{
    access::Entity,
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, Code, Name},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    accounts::AccountPurpose,
    bill_lines::{AssetBillLine, BillLineSelection, list_bill_lines},
    description::{FixedAsset, describe_assets, get_asset},
    model::{FixedAssetStatus, StoredAsset},
    movements::{Movement, MovementKind, insert_movements},
    storage::save_asset,
};

/// Takes at most one of `paymentAccountId`, `billLineId` and `opening`. With none, the cost is taken to be in the
/// ledger already, and nothing posts.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewFixedAsset {
    pub entity_id: Uuid,
    pub name: Name,
    /// A tag or serial number, unique within the entity.
    pub code: Option<Code>,
    pub cost: Amount,
    pub salvage: Option<Amount>,
    pub in_service_date: AccountingDate,
    /// Defaults to `inServiceDate`. A bill line or an opening position brings its own date.
    pub acquisition_date: Option<AccountingDate>,
    /// From 1 to 1,200.
    pub life_months: i32,
    pub method: DepreciationMethod,
    /// This and the next two default to the system accounts.
    pub asset_account_id: Option<Uuid>,
    pub accumulated_account_id: Option<Uuid>,
    pub expense_account_id: Option<Uuid>,
    /// The class of the depreciation expense.
    pub class_id: Option<Uuid>,
    /// Credited with the cost.
    pub payment_account_id: Option<Uuid>,
    /// One line can become several assets, up to its amount.
    pub bill_line_id: Option<Uuid>,
    pub opening: Option<OpeningPosition>,
}

/// An asset of a previous system. It posts against Opening balance equity.
#[derive(Deserialize, ToSchema)]
#[schema(as = FixedAssetOpening)]
pub struct OpeningPosition {
    pub date: AccountingDate,
    /// Covers the months that have ended by `date`.
    pub accumulated: Amount,
}

/// A valid asset that has no number yet, with the lines that bring it into the ledger.
pub struct PreparedAsset {
    pub asset: StoredAsset,
    kind: MovementKind,
    lines: Vec<NewLine>,
    bill_entry_id: Option<Uuid>,
}

pub async fn create_asset(tx: &mut WriteTransaction, input: &NewFixedAsset) -> ApiResult<FixedAsset> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let accounts = list_accounts(tx, &[entity.id]).await?;
    let opened_account_ids = match input.opening {
        Some(_) => load_opening_balances(tx, entity.id).await?.into_keys().collect(),
        None => Vec::new(),
    };
    let mut prepared = prepare_asset(&entity, &accounts, &opened_account_ids, input)?;
    if let Some(line_id) = input.bill_line_id {
        let line = find_bill_line(tx, &entity, line_id).await?;
        prepared.apply_bill_line(&entity, &line, input.asset_account_id)?;
    }
    let id = prepared.asset.id;
    register_assets(tx, &entity, vec![prepared]).await?;
    get_asset(tx, id).await
}

/// Validates everything but the bill line. An opening position does not post to `opened_account_ids`, whose opening
/// balances include the asset already.
pub fn prepare_asset(
    entity: &Entity,
    accounts: &[Account],
    opened_account_ids: &[Uuid],
    input: &NewFixedAsset,
) -> ApiResult<PreparedAsset> {
    let mut asset = build_asset(entity, accounts, input)?;
    let (kind, lines, date_field) = match (input.payment_account_id, input.bill_line_id, &input.opening) {
        (None, _, None) => (MovementKind::Addition, Vec::new(), "acquisitionDate"),
        (Some(account_id), None, None) => {
            let account_id = AccountPurpose::Payment.resolve_account_id(accounts, Some(account_id))?;
            let lines =
                vec![NewLine::debit(asset.asset_account_id, asset.cost), NewLine::credit(account_id, asset.cost)];
            (MovementKind::Addition, lines, "acquisitionDate")
        }
        (None, None, Some(opening)) => {
            apply_opening(&mut asset, opening)?;
            (MovementKind::Opening, build_opening_lines(&asset, opened_account_ids), "openingDate")
        }
        _ => {
            return Err(ApiError::invalid("Choose only one of a payment account, a bill line and an opening balance."));
        }
    };
    asset.check_terms()?;
    if !lines.is_empty() {
        check_period_open(entity, asset.acquisition_date).map_err(|error| {
            let message = error.body.message.clone();
            ApiError::conflict(error.body.code, &message).with_field_error(date_field, message)
        })?;
    }
    Ok(PreparedAsset { asset, kind, lines, bill_entry_id: None })
}

/// Numbers, stores, posts and audits assets of a locked entity.
pub async fn register_assets(
    tx: &mut WriteTransaction,
    entity: &Entity,
    prepared_assets: Vec<PreparedAsset>,
) -> ApiResult<()> {
    let (mut assets, mut entries, mut movements) = (Vec::new(), Vec::new(), Vec::new());
    for PreparedAsset { mut asset, kind, lines, bill_entry_id } in prepared_assets {
        asset.number = take_record_number(tx, entity.id, "FA").await?;
        save_asset(tx, &asset).await?;
        if let Some(entry_id) = bill_entry_id {
            let message = format!("Fixed asset {} comes from this purchase. Void the asset first.", asset.number);
            add_void_restriction(tx, entity.id, &[entry_id], asset.id, &message).await?;
        }
        if !lines.is_empty() {
            let description = if kind == MovementKind::Opening { "Opening balance of" } else { "Acquisition of" };
            entries.push(asset.build_entry(description, asset.acquisition_date, lines));
        }
        movements.push(Movement {
            asset_id: asset.id,
            kind,
            date: asset.acquisition_date,
            month: asset.depreciated_through,
            cost: asset.cost,
            accumulated: asset.accumulated,
            entry_id: None,
        });
        assets.push(asset);
    }
    let posted_entries = post_entries(tx, entity.id, &entries).await?;
    for movement in &mut movements {
        let entry = posted_entries.iter().find(|entry| entry.source_id == Some(movement.asset_id));
        movement.entry_id = entry.map(|entry| entry.id);
    }
    insert_movements(tx, entity.id, None, &movements).await?;
    for (asset, description) in assets.iter().zip(describe_assets(tx, &assets).await?) {
        tx.record_event(asset.build_event(AuditAction::Create).with_after(&description));
    }
    Ok(())
}

fn build_asset(entity: &Entity, accounts: &[Account], input: &NewFixedAsset) -> ApiResult<StoredAsset> {
    Ok(StoredAsset {
        id: Uuid::now_v7(),
        entity_id: entity.id,
        number: String::new(),
        name: input.name.to_string(),
        code: input.code.as_deref().cloned(),
        status: FixedAssetStatus::Active,
        currency: entity.base_currency,
        cost: *input.cost,
        salvage: input.salvage.map_or(Decimal::ZERO, Decimal::from),
        acquisition_date: *input.acquisition_date.unwrap_or(input.in_service_date),
        in_service_date: *input.in_service_date,
        life_months: input.life_months,
        method: input.method,
        asset_account_id: AccountPurpose::Asset.resolve_account_id(accounts, input.asset_account_id)?,
        accumulated_account_id: AccountPurpose::Accumulated
            .resolve_account_id(accounts, input.accumulated_account_id)?,
        expense_account_id: AccountPurpose::Expense.resolve_account_id(accounts, input.expense_account_id)?,
        class_id: input.class_id,
        bill_line_id: input.bill_line_id,
        accumulated: Decimal::ZERO,
        depreciated_through: None,
        disposal_date: None,
        disposal_proceeds: None,
        version: 1,
    })
}

fn apply_opening(asset: &mut StoredAsset, opening: &OpeningPosition) -> ApiResult<()> {
    if asset.in_service_date > *opening.date && !opening.accumulated.is_zero() {
        let message = "An asset that was not in service by the opening date has no accumulated depreciation.";
        return Err(ApiError::invalid_field("accumulated", message));
    }
    asset.acquisition_date = *opening.date;
    asset.accumulated = *opening.accumulated;
    asset.depreciated_through = Some(get_last_ended_month(*opening.date));
    Ok(())
}

/// The latest month whose last day is `date` or earlier.
fn get_last_ended_month(date: NaiveDate) -> Month {
    Month::containing(date + Days::new(1)).add_months(-1)
}

fn build_opening_lines(asset: &StoredAsset, opened_account_ids: &[Uuid]) -> Vec<NewLine> {
    let amounts = [(asset.asset_account_id, asset.cost), (asset.accumulated_account_id, -asset.accumulated)];
    let amounts = amounts.iter().filter(|(id, amount)| !amount.is_zero() && !opened_account_ids.contains(id));
    let mut lines: Vec<NewLine> = amounts.map(|(id, amount)| NewLine::debit(*id, *amount)).collect();
    if !lines.is_empty() {
        lines.push(NewLine::credit(SystemRole::OpeningBalanceEquity, lines.iter().map(|line| line.amount).sum()));
    }
    lines
}

async fn find_bill_line(tx: &mut ReadTransaction, entity: &Entity, line_id: Uuid) -> ApiResult<AssetBillLine> {
    let line = list_bill_lines(tx, &[entity.id], BillLineSelection::Line(line_id)).await?.pop();
    let message = "Choose a line of a posted bill that is not in the register yet.";
    line.ok_or_else(|| ApiError::invalid_field("billLineId", message))
}

impl PreparedAsset {
    fn apply_bill_line(&mut self, entity: &Entity, line: &AssetBillLine, account_id: Option<Uuid>) -> ApiResult<()> {
        let asset = &mut self.asset;
        if asset.cost > line.amount {
            let message = format!("Only {} of this bill line is left.", line.currency.format_amount(line.amount));
            return Err(ApiError::invalid_field("cost", message));
        }
        if line.is_assigned {
            let message = "This line was assigned in Profitability. Void that reclassification first.";
            return Err(ApiError::conflict("line_not_open", message));
        }
        if line.is_capitalized && account_id.is_none() {
            asset.asset_account_id = line.account.id;
        }
        asset.acquisition_date = line.date;
        if asset.asset_account_id != line.account.id {
            asset.acquisition_date = get_first_open_date(entity, line.date);
            self.lines = vec![
                NewLine::debit(asset.asset_account_id, asset.cost),
                NewLine::credit(line.account.id, asset.cost).with_dimensions(line.dimensions),
            ];
        }
        self.bill_entry_id = Some(line.entry_id);
        Ok(())
    }
}
