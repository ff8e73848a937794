use chrono::NaiveDate;
use ledgerspan_domain::{currency::Currency, parsing::text::normalize_name};
use ledgerspan_platform::http::{Name, Quantity};
use ledgerspan_trade::inventory::products::{ProductInput, ProductKind};
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::imports::{
    lookup::ungroup_digits,
    refusal::RowError,
    table::{Field, Row, ValueType::*, quote},
};

pub const NAME: Field = Field::new("name", "Name", Text, "As it appears on invoices and orders.")
    .with_synonyms("product name, item name, itemname, product service name, product, item, description, artikel");
pub const SKU: Field = Field::new("sku", "SKU", Code, "Your own code for it.")
    .with_synonyms("item code, itemcode, product code, code, item number, part number, artikelnummer");
pub const KIND: Field =
    Field::new("type", "Type", Text, "Stocked or Service. The default is Stocked for a row with a quantity.")
        .with_synonyms("kind, item type, product type");
pub const UNIT: Field =
    Field::new("unit", "Unit", Text, "Such as each, kg or hour.").with_synonyms("uom, unit of measure");
pub const PRICE: Field = Field::new("price", "Sales price", Number, "Per unit, in the entity's currency.")
    .with_synonyms("sales price, sale price, selling price, salesunitprice, unit price");
pub const UNIT_COST: Field =
    Field::new("unit_cost", "Unit cost", Number, "Values the opening stock, and is the default on orders.")
        .with_synonyms("unit cost, cost, purchase cost, purchase price, cost price, purchasesunitprice, average cost");
pub const REORDER_POINT: Field =
    Field::new("reorder_point", "Reorder point", Number, "The quantity at which to order more.")
        .with_synonyms("reorder point, reorder level, minimum stock");
pub const QUANTITY: Field =
    Field::new("quantity", "Quantity", Number, "The opening stock. Repeat a product for each warehouse or cost.")
        .with_synonyms("quantity on hand, qty on hand, on hand, opening quantity, opening stock, qty, menge");
pub const WAREHOUSE: Field = Field::new("warehouse", "Warehouse", Code, "A name or code. A new one is created.")
    .with_synonyms("location, lager");
pub const DATE: Field = Field::new("date", "Date", Date, "The day of the opening stock. The first row is enough.")
    .with_synonyms("as of, as of date, quantity as of date, opening date, datum");

pub struct FileProduct {
    pub row_number: u32,
    /// Its `entity_id` is set when it is stored.
    pub input: ProductInput,
    pub stock: Option<FileStock>,
}

pub struct FileStock {
    pub date: NaiveDate,
    pub warehouse: Option<Name>,
    pub quantity: Quantity,
    pub unit_cost: Quantity,
}

/// `last_date` carries a date down to the rows that have none.
pub fn parse_product(row: Row, currency: Currency, last_date: &mut Option<NaiveDate>) -> Result<FileProduct, RowError> {
    let (quantity, unit_cost) = (parse_unsigned(row, &QUANTITY)?, parse_price(row, &UNIT_COST, currency)?);
    *last_date = row.get_date(&DATE)?.or(*last_date);
    let kind = parse_kind(row, quantity.is_some())?;
    let stock = match quantity.filter(|quantity| !quantity.is_zero()) {
        Some(_) if kind == ProductKind::Service => return Err(row.build_error(&QUANTITY, "A service has no stock.")),
        Some(quantity) => Some(FileStock {
            date: row.require(&DATE, *last_date)?,
            warehouse: row.get_input(&WAREHOUSE)?,
            quantity,
            unit_cost: row.require(&UNIT_COST, unit_cost)?,
        }),
        None => None,
    };
    // A spreadsheet that formats a column of codes as numbers adds thousands commas.
    let code = match row.get_text(&SKU).filter(|text| text.contains(',')).and_then(ungroup_digits) {
        Some(digits) => digits.parse().ok(),
        None => row.get_input(&SKU)?,
    };
    let input = ProductInput {
        entity_id: Uuid::nil(),
        name: row.require_input(&NAME)?,
        code,
        kind: Some(kind),
        unit: row.get_input(&UNIT)?,
        price: parse_price(row, &PRICE, currency)?,
        purchase_cost: unit_cost,
        reorder_point: parse_unsigned(row, &REORDER_POINT)?,
        income_account_id: None,
        cogs_account_id: None,
        inventory_account_id: None,
        active: None,
        version: None,
    };
    Ok(FileProduct { row_number: row.number(), input, stock })
}

fn parse_kind(row: Row, has_quantity: bool) -> Result<ProductKind, RowError> {
    match row.get_text(&KIND).map(normalize_name).as_deref() {
        Some("stocked" | "stock" | "inventory" | "inventory part" | "goods") => Ok(ProductKind::Stocked),
        Some("service" | "non inventory" | "noninventory" | "non inventory part") => Ok(ProductKind::Service),
        Some(other) => Err(row.build_error(&KIND, format!("{} is not Stocked or Service.", quote(other)))),
        None => Ok(if has_quantity { ProductKind::Stocked } else { ProductKind::Service }),
    }
}

fn parse_price(row: Row, field: &Field, currency: Currency) -> Result<Option<Quantity>, RowError> {
    row.check_currency(field, currency)?;
    parse_unsigned(row, field)
}

fn parse_unsigned(row: Row, field: &Field) -> Result<Option<Quantity>, RowError> {
    match row.get_number::<Quantity>(field)? {
        Some(number) if *number < Decimal::ZERO => Err(row.build_error(field, "It can't be negative.")),
        number => Ok(number),
    }
}
