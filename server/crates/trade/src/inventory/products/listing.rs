//! Products with their stock, in one warehouse or in all.

use std::collections::BTreeMap;

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    database::{build_search_pattern, collect_column},
    error::ApiResult,
    http::{EntityScope, Memo, Name, PageQuery, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Product, ProductKind, load_products, storage::describe_products};

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ProductFilter {
    /// Part of a SKU or name.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
    #[param(inline)]
    pub kind: Option<ProductKind>,
    pub active: Option<bool>,
    /// Only products that were held in this warehouse or are ordered for it, with its quantities.
    pub warehouse_id: Option<Uuid>,
    /// Only products that are due for reordering.
    pub needs_reorder: Option<bool>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductStock {
    #[serde(flatten)]
    product: Product,
    on_hand: Decimal,
    on_order: Decimal,
    value: Decimal,
    /// By the stock of all warehouses together.
    needs_reorder: bool,
}

#[derive(Serialize, ToSchema)]
pub struct StockTotal {
    currency: Currency,
    count: usize,
    value: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductPage {
    items: Vec<ProductStock>,
    #[schema(required)]
    next_cursor: Option<String>,
    /// The sums over all pages, one per base currency.
    totals: Vec<StockTotal>,
}

pub struct StockRow {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub on_hand: Decimal,
    pub on_order: Decimal,
    pub value: Decimal,
    pub needs_reorder: bool,
    is_after_cursor: bool,
}

/// Every matching product by name. `cursor` only sets `is_after_cursor`, because the totals need all rows.
pub async fn load_stock_rows(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &ProductFilter,
    cursor: Option<(Name, Uuid)>,
) -> ApiResult<Vec<StockRow>> {
    let (after_name, after_id) = cursor.unzip();
    let query = sqlx::query_as!(
        StockRow,
        r#"WITH stock AS (
               SELECT product_id, sum(on_hand + on_order) AS expected,
                      sum(on_hand) FILTER (WHERE $2::uuid IS NULL OR warehouse_id = $2) AS on_hand,
                      sum(on_order) FILTER (WHERE $2::uuid IS NULL OR warehouse_id = $2) AS on_order,
                      sum(value) FILTER (WHERE $2::uuid IS NULL OR warehouse_id = $2) AS value
               FROM (
                   SELECT product_id, warehouse_id, quantity AS on_hand, 0 AS on_order, value FROM stock_levels
                   WHERE entity_id = ANY($1)
                   UNION ALL
                   SELECT product_id, warehouse_id, 0, outstanding_quantity, 0
                   FROM purchase_order_lines line JOIN purchase_orders purchase ON purchase.id = order_id
                   WHERE line.entity_id = ANY($1) AND outstanding_quantity > 0
               ) parts GROUP BY product_id
           )
           SELECT id, entity_id, name, coalesce(on_hand, 0) AS "on_hand!", coalesce(on_order, 0) AS "on_order!",
                  coalesce(value, 0) AS "value!", needs_reorder AS "needs_reorder!",
                  $7::text IS NULL OR (lower(name), id) > (lower($7), $8) AS "is_after_cursor!"
           FROM products LEFT JOIN stock ON product_id = id,
               LATERAL (SELECT (active AND coalesce(expected, 0) <= reorder_point) IS TRUE AS needs_reorder) reorder
           WHERE entity_id = ANY($1) AND ($2 IS NULL OR on_hand IS NOT NULL) AND ($3::text IS NULL OR kind = $3)
               AND ($4::boolean IS NULL OR active = $4) AND ($5::boolean IS NULL OR needs_reorder = $5)
               AND ($6::text IS NULL OR concat(code, ' ', name) ILIKE $6)
           ORDER BY lower(name), id"#,
        entity_ids,
        filter.warehouse_id,
        filter.kind as _,
        filter.active,
        filter.needs_reorder,
        filter.search.as_ref().map(|search| build_search_pattern(search)),
        after_name.as_deref(),
        after_id,
    );
    Ok(query.fetch_all(tx.db()).await?)
}

pub async fn list_products(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    filter: &ProductFilter,
    page: &PageQuery,
) -> ApiResult<ProductPage> {
    let access = tx.access();
    let entity_ids = access.resolve_entity_ids(scope)?;
    let mut rows = load_stock_rows(tx, &entity_ids, filter, page.decode_cursor()?).await?;
    let mut totals = BTreeMap::new();
    for row in &rows {
        let currency = access.get_entity(row.entity_id)?.base_currency;
        let total = totals.entry(currency).or_insert(StockTotal { currency, count: 0, value: Decimal::ZERO });
        (total.count, total.value) = (total.count + 1, currency.round(total.value + row.value));
    }

    rows.retain(|row| row.is_after_cursor);
    let (rows, next_cursor) = split_page(rows, page, |row| (row.name.clone(), row.id))?;
    let products = load_products(tx, &entity_ids, &collect_column(&rows, |row| row.id)).await?;
    let items = describe_products(tx, products).await?.into_iter().zip(rows).map(|(product, row)| ProductStock {
        on_hand: row.on_hand.normalize(),
        on_order: row.on_order.normalize(),
        value: product.currency.round(row.value),
        needs_reorder: row.needs_reorder,
        product,
    });
    Ok(ProductPage { items: items.collect(), next_cursor, totals: totals.into_values().collect() })
}
