use std::collections::{BTreeMap, HashMap, HashSet};

use chrono::NaiveDate;
use ledgerspan_books::{
    dimensions::{NewDimensionValue, named_records::WAREHOUSES},
    ledger::MAX_LINE_COUNT,
};
use ledgerspan_domain::calendar::DateRange;
use ledgerspan_platform::{
    access::Permission,
    database::{collect_column, discard_plans},
    error::{ApiError, ApiResult},
    http::{Name, parse_input},
    transaction::WriteTransaction,
};
use ledgerspan_trade::inventory::operations::{
    NewStockOperation, NewStockOperationLine, OperationKind, create_operation,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    ResolvedProduct,
    rows::{DATE, FileProduct, QUANTITY, UNIT_COST, WAREHOUSE},
};
use crate::imports::{
    importer::{ImportContext, find_date_range},
    lookup::{Match, RecordLookup},
    preview::ImportSection,
    refusal::{Refusal, RowError, RowErrors},
};

const DEFAULT_WAREHOUSE_NAME: &str = "Main warehouse";
/// A first import fills the stock tables, which outdates the plans that were made while they were empty.
const REPLAN_LINE_COUNT: usize = 500;

pub struct PostedStock {
    pub row_numbers: HashSet<u32>,
    pub value: Decimal,
    pub date_range: Option<DateRange>,
    pub new_warehouses: ImportSection,
}

/// The lines of one operation, with their row numbers.
type Batch = Vec<(u32, NewStockOperationLine)>;

/// Skips a row whose product already has that opening stock in that warehouse, and refuses one that has another.
pub(super) async fn post_opening_stock(
    tx: &mut WriteTransaction,
    context: &ImportContext<'_>,
    entity_id: Uuid,
    products: &[FileProduct],
    resolved: &[ResolvedProduct],
) -> Result<PostedStock, Refusal> {
    let mut warehouses = WarehouseResolver::load(tx, entity_id).await?;
    let stored_stock = load_stored_stock(tx, entity_id).await?;
    let (mut errors, mut layer_counts) = (RowErrors::default(), HashMap::new());
    // An operation has a product once, so its further layers go into further operations.
    let mut batches: BTreeMap<(NaiveDate, Uuid, usize), Batch> = BTreeMap::new();
    for (product, ResolvedProduct { id, .. }) in products.iter().zip(resolved) {
        let Some(stock) = &product.stock else { continue };
        let Some(warehouse_id) = warehouses.resolve_id(tx, stock.warehouse.as_ref(), product.row_number).await? else {
            errors.push(context.table.build_error(
                product.row_number,
                &WAREHOUSE,
                "Several warehouses have this name. Use its code.",
            ));
            continue;
        };
        match stored_stock.get(&(*id, warehouse_id)) {
            Some(layers) if layers.contains(&(stock.date, *stock.quantity)) => {}
            Some(_) => {
                let cause = "This product has other opening stock in this warehouse. Void that first, or post a count.";
                errors.push(context.table.build_error(product.row_number, &QUANTITY, cause));
            }
            None => {
                let layer_count = layer_counts.entry((*id, warehouse_id)).or_insert(0);
                *layer_count += 1;
                let line =
                    NewStockOperationLine { product_id: *id, qty: stock.quantity, unit_cost: Some(stock.unit_cost) };
                batches.entry((stock.date, warehouse_id, *layer_count)).or_default().push((product.row_number, line));
            }
        }
    }
    errors.into_result()?;
    Ok(PostedStock {
        value: post_batches(tx, context, entity_id, &batches).await?,
        row_numbers: batches.values().flatten().map(|(row_number, _)| *row_number).collect(),
        date_range: find_date_range(batches.keys().map(|(date, ..)| *date)),
        new_warehouses: warehouses.created,
    })
}

/// Returns the value that was posted.
async fn post_batches(
    tx: &mut WriteTransaction,
    context: &ImportContext<'_>,
    entity_id: Uuid,
    batches: &BTreeMap<(NaiveDate, Uuid, usize), Batch>,
) -> Result<Decimal, Refusal> {
    let (mut value, mut errors, mut line_count_since_replan) = (Decimal::ZERO, RowErrors::default(), 0);
    for (index, ((date, warehouse_id, _), batch)) in batches.iter().enumerate() {
        context.progress.report("Opening stock", index, batches.len());
        for lines in batch.chunks(MAX_LINE_COUNT) {
            if line_count_since_replan >= REPLAN_LINE_COUNT {
                discard_plans(tx.db()).await?;
                line_count_since_replan = 0;
            }
            line_count_since_replan += lines.len();
            let input = NewStockOperation {
                entity_id,
                kind: OperationKind::Opening,
                date: parse_input(date)?,
                warehouse_id: Some(*warehouse_id),
                destination_warehouse_id: None,
                job_id: None,
                note: None,
                lines: collect_column(lines, |(_, line)| line.clone()),
            };
            match create_operation(tx, &input).await {
                Ok(operation) => value += operation.summary.value,
                Err(error) if error.status.is_server_error() || error.status == 403 => return Err(error.into()),
                Err(error) => errors.push(describe_refusal(context, lines, error)),
            }
        }
    }
    errors.into_result().map(|()| value)
}

fn describe_refusal(context: &ImportContext<'_>, lines: &[(u32, NewStockOperationLine)], error: ApiError) -> RowError {
    let path: Vec<&str> =
        error.body.field_errors.keys().next().map(|path| path.split('.').collect()).unwrap_or_default();
    let line_index = path.get(1).and_then(|index| index.parse().ok()).unwrap_or(0_usize);
    let (field, cause) = match path.last().copied() {
        Some("productId") => (&QUANTITY, "This product is a service in the books. Change it to stocked first."),
        Some("date") => (&DATE, error.body.message.as_str()),
        Some("warehouseId") => (&WAREHOUSE, error.body.message.as_str()),
        _ => (&UNIT_COST, error.body.message.as_str()),
    };
    context.table.build_error(lines[line_index].0, field, cause)
}

/// The date and quantity of each opening layer, by product and warehouse.
async fn load_stored_stock(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
) -> sqlx::Result<HashMap<(Uuid, Uuid), Vec<(NaiveDate, Decimal)>>> {
    let query = sqlx::query!(
        "SELECT product_id, warehouse_id, date, quantity FROM stock_movements
         WHERE entity_id = $1 AND kind = 'opening' AND state = 'posted'",
        entity_id,
    );
    let mut layers: HashMap<_, Vec<_>> = HashMap::new();
    for row in query.fetch_all(tx.db()).await? {
        layers.entry((row.product_id, row.warehouse_id)).or_default().push((row.date, row.quantity));
    }
    Ok(layers)
}

struct WarehouseResolver {
    entity_id: Uuid,
    lookup: RecordLookup,
    default_id: Option<Uuid>,
    created: ImportSection,
}

impl WarehouseResolver {
    async fn load(tx: &mut WriteTransaction, entity_id: Uuid) -> ApiResult<Self> {
        let query =
            sqlx::query!("SELECT id, code, name, active FROM warehouses WHERE entity_id = $1 ORDER BY id", entity_id);
        let (warehouses, mut lookup) = (query.fetch_all(tx.db()).await?, RecordLookup::default());
        for warehouse in &warehouses {
            lookup.insert(warehouse.id, warehouse.code.as_deref(), &warehouse.name);
        }
        Ok(Self {
            entity_id,
            lookup,
            default_id: warehouses.iter().find(|warehouse| warehouse.active).map(|warehouse| warehouse.id),
            created: ImportSection::new(
                "New warehouses",
                "They are created with the import. Check them for misspellings.",
            ),
        })
    }

    /// `None` when several warehouses have `name`.
    async fn resolve_id(
        &mut self,
        tx: &mut WriteTransaction,
        name: Option<&Name>,
        row_number: u32,
    ) -> ApiResult<Option<Uuid>> {
        let name = match name {
            Some(name) => name.clone(),
            None if self.default_id.is_some() => return Ok(self.default_id),
            None => parse_input(DEFAULT_WAREHOUSE_NAME)?,
        };
        match self.lookup.find(&name) {
            Some(Match::One(id)) => Ok(Some(id)),
            Some(Match::Several) => Ok(None),
            None => {
                tx.access().require(Permission::WarehousesManage)?;
                let warehouse = WAREHOUSES
                    .create_record(tx, &NewDimensionValue { entity_id: self.entity_id, name, code: None })
                    .await?;
                self.lookup.insert(warehouse.id, None, &warehouse.name);
                self.default_id = self.default_id.or(Some(warehouse.id));
                self.created.push(warehouse.name, format!("First in row {row_number}"));
                Ok(Some(warehouse.id))
            }
        }
    }
}
