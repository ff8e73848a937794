//! Imports the asset register of a previous system, with the depreciation that it had charged.

use std::collections::{HashMap, HashSet};

use chrono::NaiveDate;
use ledgerspan_assets::fixed_assets::{
    FixedAssetStatus, NewFixedAsset, OpeningPosition, PreparedAsset, StoredAsset, list_assets, prepare_asset,
    register_assets,
};
use ledgerspan_books::{accounts::list_accounts, ledger::load_opening_balances};
use ledgerspan_domain::{
    calendar::format_date, currency::Currency, depreciation::DepreciationMethod, parsing::text::normalize_name,
};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use self::rows::*;
use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome, find_date_range},
    lookup::RecordLookup,
    preview::{ImportSection, ImportTotal},
    refusal::{Refusal, RowErrors},
    table::{Field, Schema, Table},
};

mod rows;

pub struct FixedAssetImporter;

impl Importer for FixedAssetImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Fixed assets",
        description: "Your asset register, with the depreciation charged so far. It adds no expense.",
        record_names: ("asset", "assets"),
        permission: Permission::AssetsManage,
        is_organization_wide: false,
        schema: Schema {
            fields: &[
                NAME,
                COST,
                IN_SERVICE_DATE,
                LIFE_MONTHS,
                LIFE_YEARS,
                AS_OF_DATE,
                ACCUMULATED,
                SALVAGE,
                METHOD,
                TAG,
                ACCOUNT,
            ],
            required_sets: &[
                &[NAME, COST, IN_SERVICE_DATE, LIFE_MONTHS, AS_OF_DATE],
                &[NAME, COST, IN_SERVICE_DATE, LIFE_YEARS, AS_OF_DATE],
            ],
            matrix_layout: None,
        },
        template: "name,tag,account,cost,salvage,in_service_date,life_months,method,accumulated,as_of_date\r\n\
                   Delivery van,VAN-02,1520,38000.00,2000.00,2024-01-15,60,straight,14400.00,2025-12-31\r\n\
                   Laser cutter,,1500,12000.00,,2025-07-01,48,declining,2704.31,2025-12-31\r\n",
    };
    type Record = FileAsset;

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<FileAsset>, Refusal> {
        parse_assets(table, currency)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        files: Vec<FileAsset>,
    ) -> Result<Outcome, Refusal> {
        let entity = context.get_entity(tx)?;
        let accounts = list_accounts(tx, &[entity.id]).await?;
        let lookup = RecordLookup::from_accounts(&accounts);
        let opened_account_ids = Vec::from_iter(load_opening_balances(tx, entity.id).await?.into_keys());
        let mut register = Register::new(list_assets(tx, &[entity.id]).await?);

        let (mut errors, mut new_assets) = (RowErrors::default(), Vec::new());
        for file in &files {
            let prepared = register.is_new(file).and_then(|is_new| {
                let prepare =
                    || prepare_asset(&entity, &accounts, &opened_account_ids, &build_input(entity.id, file, &lookup)?);
                is_new.then(prepare).transpose()
            });
            match prepared {
                Ok(prepared) => new_assets.extend(prepared),
                Err(error) => {
                    errors.push(context.table.build_error(file.row_number, find_field(&error), error.body.message))
                }
            }
        }
        errors.into_result()?;

        let mut opened = ImportSection::warning(
            "Accounts that already have an opening balance",
            "Their assets join the register and post nothing to them. The roll-forward shows any difference.",
        );
        for account in accounts.iter().filter(|account| opened_account_ids.contains(&account.id)) {
            let uses_account = |PreparedAsset { asset, .. }: &PreparedAsset| {
                [asset.asset_account_id, asset.accumulated_account_id].contains(&account.id)
            };
            if new_assets.iter().any(uses_account) {
                opened.push(account.format_label(), "Not posted again");
            }
        }
        let outcome = Outcome {
            imported_count: new_assets.len(),
            skipped_count: files.len() - new_assets.len(),
            date_range: find_date_range(files.iter().map(|file| file.as_of_date)),
            totals: list_totals(&new_assets, entity.base_currency),
            sections: vec![opened, describe_new_assets(&new_assets)],
        };
        register_assets(tx, &entity, new_assets).await?;
        Ok(outcome)
    }
}

/// The stored assets that no row has matched yet. Two identical rows are two assets, and the same file again is none.
struct Register {
    unmatched_counts: HashMap<(String, Option<String>, Decimal, NaiveDate), usize>,
    tags: HashSet<String>,
}

impl Register {
    fn new(mut assets: Vec<StoredAsset>) -> Self {
        assets.retain(|asset| asset.status != FixedAssetStatus::Void);
        let mut register = Self { unmatched_counts: HashMap::new(), tags: HashSet::new() };
        for asset in assets {
            let tag = asset.code.map(|code| code.to_lowercase());
            register.tags.extend(tag.clone());
            let key = (normalize_name(&asset.name), tag, asset.cost, asset.in_service_date);
            *register.unmatched_counts.entry(key).or_default() += 1;
        }
        register
    }

    fn is_new(&mut self, file: &FileAsset) -> ApiResult<bool> {
        let tag = file.tag.as_ref().map(|tag| tag.to_lowercase());
        let key = (normalize_name(&file.name), tag.clone(), file.cost, file.in_service_date);
        if let Some(count) = self.unmatched_counts.get_mut(&key).filter(|count| **count > 0) {
            *count -= 1;
            return Ok(false);
        }
        match tag.is_none_or(|tag| self.tags.insert(tag)) {
            true => Ok(true),
            false => Err(ApiError::invalid_field("code", "Another asset has this tag.")),
        }
    }
}

fn build_input(entity_id: Uuid, file: &FileAsset, lookup: &RecordLookup) -> ApiResult<NewFixedAsset> {
    let parse_amount = |field, amount: Decimal| {
        amount.to_string().parse().map_err(|cause: String| ApiError::invalid_field(field, cause))
    };
    let parse_date = |field, date: NaiveDate| {
        date.to_string().parse().map_err(|cause: String| ApiError::invalid_field(field, cause))
    };
    let account_id = file.account.as_deref().map(|text| lookup.find_account(text)).transpose();
    Ok(NewFixedAsset {
        entity_id,
        name: file.name.clone(),
        code: file.tag.clone(),
        cost: parse_amount("cost", file.cost)?,
        salvage: Some(parse_amount("salvage", file.salvage)?),
        in_service_date: parse_date("inServiceDate", file.in_service_date)?,
        acquisition_date: None,
        life_months: file.life_months,
        method: file.method,
        asset_account_id: account_id.map_err(|cause| ApiError::invalid_field("assetAccountId", cause))?,
        accumulated_account_id: None,
        expense_account_id: None,
        class_id: None,
        payment_account_id: None,
        bill_line_id: None,
        opening: Some(OpeningPosition {
            date: parse_date("openingDate", file.as_of_date)?,
            accumulated: parse_amount("accumulated", file.accumulated)?,
        }),
    })
}

/// The column that a refusal of the register is about.
fn find_field(error: &ApiError) -> &'static Field {
    match error.body.field_errors.keys().next().map(String::as_str) {
        Some("code") => &TAG,
        Some("salvage") => &SALVAGE,
        Some("accumulated") => &ACCUMULATED,
        Some("lifeMonths") => &LIFE_MONTHS,
        Some("inServiceDate") => &IN_SERVICE_DATE,
        Some("openingDate") => &AS_OF_DATE,
        Some("assetAccountId") => &ACCOUNT,
        _ => &COST,
    }
}

fn list_totals(new_assets: &[PreparedAsset], currency: Currency) -> Vec<ImportTotal> {
    let cost: Decimal = new_assets.iter().map(|prepared| prepared.asset.cost).sum();
    let accumulated: Decimal = new_assets.iter().map(|prepared| prepared.asset.accumulated).sum();
    vec![
        ImportTotal::amount("Cost", cost, currency),
        ImportTotal::amount("Accumulated depreciation", accumulated, currency),
        ImportTotal::amount("Book value", cost - accumulated, currency),
    ]
}

fn describe_new_assets(new_assets: &[PreparedAsset]) -> ImportSection {
    let mut section = ImportSection::new("New assets", "Each depreciates its book value over the rest of its life.");
    for PreparedAsset { asset, .. } in new_assets {
        let method = if asset.method == DepreciationMethod::Straight { "Straight-line" } else { "Declining balance" };
        let start = format_date(asset.in_service_date);
        section.push(&asset.name, format!("{method}, {} months from {start}", asset.life_months));
    }
    section
}
