use chrono::NaiveDate;
use ledgerspan_domain::{currency::Currency, depreciation::DepreciationMethod, parsing::text::normalize_name};
use ledgerspan_platform::http::{self, Name, Quantity};
use rust_decimal::{Decimal, prelude::ToPrimitive};

use crate::imports::{
    importer::check_record_count,
    refusal::{Refusal, RowError},
    table::{Field, Row, Table, ValueType::*, quote},
};

pub const NAME: Field = Field::new("name", "Name", Text, "What the asset is.")
    .with_synonyms("asset name, assetname, asset, asset description, description, bezeichnung");
pub const COST: Field = Field::new("cost", "Cost", Amount, "The original cost, before depreciation.")
    .with_synonyms("original cost, purchase price, purchaseprice, acquisition cost, purchase cost, anschaffungskosten");
pub const IN_SERVICE_DATE: Field =
    Field::new("in_service_date", "In-service date", Date, "Its month is the first of its life.").with_synonyms(
        "in service date, inservicedate, in service, date in service, placed in service, depreciation start date, \
         purchase date, purchasedate, acquisition date, anschaffungsdatum",
    );
pub const LIFE_MONTHS: Field =
    Field::new("life_months", "Life in months", Number, "The whole useful life, not what is left.")
        .with_synonyms("life months, lifemonths, life in months, useful life months, useful life in months, months");
pub const LIFE_YEARS: Field = Field::new("life_years", "Life in years", Number, "Instead of the life in months.")
    .with_synonyms("life years, life in years, useful life years, useful life in years, years");
pub const AS_OF_DATE: Field =
    Field::new("as_of_date", "As-of date", Date, "The day of the accumulated depreciation. The first row is enough.")
        .with_synonyms("as of date, as of, opening date, balance date, depreciated through, depreciation to date date");
pub const ACCUMULATED: Field =
    Field::new("accumulated", "Accumulated depreciation", Amount, "Charged up to the as-of date.")
        .with_synonyms("accumulated depreciation, accum depreciation, accum depr, opening accumulated depreciation");
pub const SALVAGE: Field = Field::new("salvage", "Salvage value", Amount, "The default is zero.")
    .with_synonyms("salvage value, residual value, residual, restwert");
pub const METHOD: Field =
    Field::new("method", "Method", Text, "Straight, the default, or declining.").with_synonyms("depreciation method");
pub const TAG: Field = Field::new("tag", "Tag", Code, "Your own asset or serial number.")
    .with_synonyms("asset tag, asset number, assetnumber, asset no, asset id, code, serial number, number");
pub const ACCOUNT: Field = Field::new("account", "Asset account", Code, "A code or name. The default is Equipment.")
    .with_synonyms("asset account, account code");

const MAX_ASSET_COUNT: usize = 5_000;

pub struct FileAsset {
    pub row_number: u32,
    pub name: Name,
    pub tag: Option<http::Code>,
    pub account: Option<String>,
    pub cost: Decimal,
    pub salvage: Decimal,
    pub accumulated: Decimal,
    pub in_service_date: NaiveDate,
    pub as_of_date: NaiveDate,
    pub life_months: i32,
    pub method: DepreciationMethod,
}

pub fn parse_assets(table: &Table, currency: Currency) -> Result<Vec<FileAsset>, Refusal> {
    check_record_count(table, MAX_ASSET_COUNT)?;
    let mut previous_date = None;
    table.parse_rows(|row| {
        let as_of_date = row.require(&AS_OF_DATE, row.get_date(&AS_OF_DATE)?.or(previous_date))?;
        previous_date = Some(as_of_date);
        Ok(FileAsset {
            row_number: row.number(),
            name: row.require_input(&NAME)?,
            tag: row.get_input(&TAG)?,
            account: row.get_text(&ACCOUNT).map(str::to_owned),
            cost: row.require(&COST, row.get_amount(&COST, currency)?)?,
            salvage: row.get_amount(&SALVAGE, currency)?.unwrap_or_default(),
            // Registers often show it as a credit.
            accumulated: row.get_amount(&ACCUMULATED, currency)?.unwrap_or_default().abs(),
            in_service_date: row.require(&IN_SERVICE_DATE, row.get_date(&IN_SERVICE_DATE)?)?,
            as_of_date,
            life_months: parse_life_months(row)?,
            method: parse_method(row)?,
        })
    })
}

fn parse_life_months(row: Row) -> Result<i32, RowError> {
    let (field, months) = match row.get_number::<Quantity>(&LIFE_YEARS)? {
        Some(years) if row.get_text(&LIFE_MONTHS).is_none() => (&LIFE_YEARS, *years * Decimal::from(12)),
        _ => (&LIFE_MONTHS, *row.require(&LIFE_MONTHS, row.get_number::<Quantity>(&LIFE_MONTHS)?)?),
    };
    let month_count = months.to_i32().filter(|_| months.is_integer());
    month_count.ok_or_else(|| row.build_error(field, "The life must be a whole number of months, from 1 to 1,200."))
}

fn parse_method(row: Row) -> Result<DepreciationMethod, RowError> {
    let Some(text) = row.get_text(&METHOD) else { return Ok(DepreciationMethod::Straight) };
    let letters: String = normalize_name(text).chars().filter(|character| character.is_alphanumeric()).collect();
    match letters.as_str() {
        "straight" | "straightline" | "sl" | "linear" => Ok(DepreciationMethod::Straight),
        "declining" | "decliningbalance" | "doubledeclining" | "doubledecliningbalance" | "ddb" | "db" => {
            Ok(DepreciationMethod::Declining)
        }
        _ => Err(row.build_error(&METHOD, format!("{} is not a method. Write straight or declining.", quote(text)))),
    }
}
