//! A product's page: its stock by warehouse, cost layers, monthly movement and margin.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    fifo::Holding,
    percentage::calculate_margin_percent,
};
use ledgerspan_platform::{error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Product,
    storage::{describe_product, load_product},
};

const MONTH_COUNT: i32 = 12;
const MAX_LAYER_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductOverview {
    #[serde(flatten)]
    product: Product,
    on_hand: Decimal,
    on_order: Decimal,
    value: Decimal,
    average_cost: Option<Decimal>,
    warehouses: Vec<WarehouseStock>,
    /// The first 100 that have units left, in the order in which they are issued.
    layers: Vec<CostLayer>,
    /// The last 12, oldest first. Transfers are left out.
    months: Vec<StockMonth>,
    /// Of the same 12 months, from the ledger.
    margin: ProductMargin,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WarehouseStock {
    warehouse: RecordReference,
    on_hand: Decimal,
    on_order: Decimal,
    value: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CostLayer {
    id: Uuid,
    warehouse_name: String,
    date: NaiveDate,
    /// The receipt, count or opening stock that the units came from.
    operation: RecordReference,
    qty_remaining: Decimal,
    unit_cost: Decimal,
    value: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StockMonth {
    month: Month,
    quantity_in: Decimal,
    quantity_out: Decimal,
    closing_quantity: Decimal,
    closing_value: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProductMargin {
    range: DateRange,
    quantity_sold: Decimal,
    revenue: Decimal,
    cost: Decimal,
    margin: Decimal,
    margin_percent: Option<Decimal>,
}

pub async fn get_overview(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<ProductOverview> {
    let stored = load_product(tx, id).await?;
    let product = describe_product(tx, stored).await?;
    let month = Month::containing(tx.get_entity(product.entity_id)?.get_today(tx.now()));
    let range = DateRange { from: month.add_months(1 - MONTH_COUNT).first_day(), to: month.last_day() };
    let warehouses = list_warehouse_stock(tx, &product).await?;
    let total: Holding = warehouses.iter().map(|stock| Holding::new(stock.on_hand, stock.value)).sum();
    Ok(ProductOverview {
        on_hand: total.quantity.normalize(),
        on_order: warehouses.iter().map(|stock| stock.on_order).sum::<Decimal>().normalize(),
        value: product.currency.round(total.value),
        average_cost: total.get_unit_cost(product.currency),
        warehouses,
        layers: list_layers(tx, &product).await?,
        months: list_months(tx, &product, range).await?,
        margin: load_margin(tx, &product, range).await?,
        product,
    })
}

async fn list_warehouse_stock(tx: &mut ReadTransaction, product: &Product) -> ApiResult<Vec<WarehouseStock>> {
    let query = sqlx::query!(
        r#"SELECT id, code, name, sum(on_hand) AS "on_hand!", sum(on_order) AS "on_order!", sum(value) AS "value!"
           FROM (
               SELECT warehouse_id, quantity AS on_hand, 0 AS on_order, value FROM stock_levels WHERE product_id = $1
               UNION ALL
               SELECT warehouse_id, 0, outstanding_quantity, 0
               FROM purchase_order_lines JOIN purchase_orders purchase ON purchase.id = order_id
               WHERE product_id = $1 AND outstanding_quantity > 0
           ) parts JOIN warehouses ON id = warehouse_id
           GROUP BY id ORDER BY lower(name), id"#,
        product.id,
    );
    let stock = query.fetch_all(tx.db()).await?.into_iter().map(|row| WarehouseStock {
        warehouse: RecordReference { id: row.id, code: row.code, name: row.name },
        on_hand: row.on_hand.normalize(),
        on_order: row.on_order.normalize(),
        value: product.currency.round(row.value),
    });
    Ok(stock.collect())
}

async fn list_layers(tx: &mut ReadTransaction, product: &Product) -> ApiResult<Vec<CostLayer>> {
    let query = sqlx::query!(
        "SELECT layer.id, warehouse.name, layer.date, operation_id, operation.number, remaining_quantity, remaining_value
         FROM cost_layers layer JOIN warehouses warehouse ON warehouse.id = layer.warehouse_id
         JOIN stock_operation_lines line ON line.id = lot_id JOIN stock_operations operation ON operation.id = operation_id
         WHERE layer.product_id = $1 AND remaining_quantity > 0 ORDER BY layer.date, lot_id, layer.id LIMIT $2",
        product.id,
        MAX_LAYER_COUNT,
    );
    let layers = query.fetch_all(tx.db()).await?.into_iter().map(|row| CostLayer {
        id: row.id,
        warehouse_name: row.name,
        date: row.date,
        operation: RecordReference { id: row.operation_id, code: None, name: row.number },
        qty_remaining: row.remaining_quantity.normalize(),
        unit_cost: Holding::new(row.remaining_quantity, row.remaining_value)
            .get_unit_cost(product.currency)
            .unwrap_or_default(),
        value: product.currency.round(row.remaining_value),
    });
    Ok(layers.collect())
}

async fn list_months(tx: &mut ReadTransaction, product: &Product, range: DateRange) -> ApiResult<Vec<StockMonth>> {
    let query = sqlx::query!(
        r#"SELECT first_day AS "month!: Month", quantity_in, quantity_out, closing.quantity, closing.value
           FROM unnest($2::date[]) AS months (first_day), LATERAL (
               SELECT sum(quantity) FILTER (WHERE quantity > 0) AS quantity_in,
                      -sum(quantity) FILTER (WHERE quantity < 0) AS quantity_out
               FROM stock_movements
               WHERE product_id = $1 AND date >= first_day AND date < (first_day + interval '1 month')::date
                   AND state = 'posted' AND kind <> 'transfer'
           ) moved, LATERAL (
               SELECT sum(quantity) AS quantity, sum(value) AS value FROM (
                   SELECT DISTINCT ON (warehouse_id) quantity, value FROM stock_month_balances
                   WHERE product_id = $1 AND month <= first_day ORDER BY warehouse_id, month DESC
               ) latest
           ) closing
           ORDER BY first_day"#,
        product.id,
        &range.list_months().map(|month| month.first_day()).collect::<Vec<_>>(),
    );
    let months = query.fetch_all(tx.db()).await?.into_iter().map(|row| StockMonth {
        month: row.month,
        quantity_in: row.quantity_in.unwrap_or_default().normalize(),
        quantity_out: row.quantity_out.unwrap_or_default().normalize(),
        closing_quantity: row.quantity.unwrap_or_default().normalize(),
        closing_value: product.currency.round(row.value.unwrap_or_default()),
    });
    Ok(months.collect())
}

async fn load_margin(tx: &mut ReadTransaction, product: &Product, range: DateRange) -> ApiResult<ProductMargin> {
    let sums = sqlx::query!(
        "SELECT sum(quantity) AS quantity, sum(revenue) AS revenue, sum(cost_of_sales) AS cost FROM dimension_period_totals
         WHERE entity_id = $1 AND dimension = 'product' AND month BETWEEN $3 AND $4 AND value_id = $2",
        product.entity_id,
        product.id,
        range.from,
        range.to,
    )
    .fetch_one(tx.db())
    .await?;
    let [revenue, cost] = [sums.revenue, sums.cost].map(|amount| product.currency.round(amount.unwrap_or_default()));
    Ok(ProductMargin {
        range,
        quantity_sold: sums.quantity.unwrap_or_default().normalize(),
        revenue,
        cost,
        margin: product.currency.round(revenue - cost),
        margin_percent: calculate_margin_percent(revenue - cost, revenue),
    })
}
