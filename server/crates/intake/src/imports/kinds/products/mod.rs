//! Imports products, and their opening stock against Opening balance equity.

mod opening_stock;
mod rows;

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{access::Permission, transaction::WriteTransaction};
use ledgerspan_trade::inventory::products::{ProductInput, create_product};
use uuid::Uuid;

use self::{opening_stock::post_opening_stock, rows::*};
use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome, check_record_count},
    lookup::{Match, RecordLookup},
    preview::{ImportSection, ImportTotal},
    refusal::{Refusal, RowErrors},
    table::{Schema, Table},
};

const MAX_ROW_COUNT: usize = 5_000;

pub struct ProductImporter;

impl Importer for ProductImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Products and opening stock",
        description: "Stocked products and services, with what each warehouse holds on the day you move.",
        record_names: ("row", "rows"),
        permission: Permission::ProductsCreate,
        is_organization_wide: false,
        schema: Schema {
            fields: &[NAME, SKU, KIND, UNIT, PRICE, UNIT_COST, REORDER_POINT, QUANTITY, WAREHOUSE, DATE],
            required_sets: &[&[NAME]],
            matrix_layout: None,
        },
        template: "name,sku,type,unit,price,unit_cost,reorder_point,quantity,warehouse,date\r\n\
                   Steel bracket,BR-100,Stocked,each,24.00,10.50,40,120,Main warehouse,2025-12-31\r\n\
                   Installation,SV-200,Service,hour,95.00,,,,,\r\n",
    };
    type Record = FileProduct;

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<FileProduct>, Refusal> {
        check_record_count(table, MAX_ROW_COUNT)?;
        let mut last_date = None;
        table.parse_rows(|row| parse_product(row, currency, &mut last_date))
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        products: Vec<FileProduct>,
    ) -> Result<Outcome, Refusal> {
        let entity = context.get_entity(tx)?;
        let resolved = resolve_products(tx, context, entity.id, &products).await?;
        let stock = post_opening_stock(tx, context, entity.id, &products, &resolved).await?;

        let mut skipped =
            ImportSection::new("Already in the books", "Their stored details and stock stay as they are.");
        for (product, resolved) in products.iter().zip(&resolved) {
            if !resolved.is_new && !stock.row_numbers.contains(&product.row_number) {
                skipped.push(product.input.name.as_str(), format!("Row {}", product.row_number));
            }
        }
        Ok(Outcome {
            imported_count: products.len() - skipped.item_count,
            skipped_count: skipped.item_count,
            date_range: stock.date_range,
            totals: vec![
                ImportTotal::count("New products", resolved.iter().filter(|product| product.is_new).count()),
                ImportTotal::amount("Opening stock", stock.value, entity.base_currency),
            ],
            sections: vec![stock.new_warehouses, skipped],
        })
    }
}

struct ResolvedProduct {
    id: Uuid,
    is_new: bool,
}

/// Finds each row's product by its SKU, or by its name if it has none, and creates the others.
async fn resolve_products(
    tx: &mut WriteTransaction,
    context: &ImportContext<'_>,
    entity_id: Uuid,
    products: &[FileProduct],
) -> Result<Vec<ResolvedProduct>, Refusal> {
    let mut lookup = RecordLookup::default();
    for product in
        sqlx::query!("SELECT id, code, name FROM products WHERE entity_id = $1", entity_id).fetch_all(tx.db()).await?
    {
        lookup.insert(product.id, product.code.as_deref(), &product.name);
    }
    let (mut resolved, mut errors) = (Vec::new(), RowErrors::default());
    for (index, FileProduct { row_number, input, .. }) in products.iter().enumerate() {
        context.progress.report("Products", index, products.len());
        let name_match = lookup.find(&input.name);
        match input.code.as_ref().map_or(name_match, |code| lookup.find_by_code(code)) {
            None => {
                let product = create_product(tx, &ProductInput { entity_id, ..input.clone() }).await?;
                lookup.insert(product.id, product.code.as_deref(), &product.name);
                resolved.push(ResolvedProduct { id: product.id, is_new: true });
            }
            Some(Match::One(id)) if name_match == Some(Match::One(id)) || name_match == Some(Match::Several) => {
                resolved.push(ResolvedProduct { id, is_new: false });
            }
            Some(Match::One(_)) => {
                errors.push(context.table.build_error(
                    *row_number,
                    &SKU,
                    "Another product has this SKU. Correct the SKU or the name.",
                ));
            }
            Some(Match::Several) => {
                errors.push(context.table.build_error(
                    *row_number,
                    &NAME,
                    "Several products match this row. Give its exact SKU.",
                ));
            }
        }
    }
    errors.into_result().map(|()| resolved)
}
