use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    database::build_search_pattern,
    error::ApiResult,
    http::{AccountingDate, EntityScope, Memo, PageQuery, define_page, split_page},
    transaction::ReadTransaction,
};
use ledgerspan_spending::spend::SpendStatus;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::OrderStatus;

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum OrderStage {
    Draft,
    /// Sent or partly received.
    ToReceive,
    /// Has goods that are received and not billed.
    ToBill,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct OrderFilter {
    #[param(inline)]
    stage: Option<OrderStage>,
    #[param(inline)]
    status: Option<OrderStatus>,
    vendor_id: Option<Uuid>,
    product_id: Option<Uuid>,
    /// The orders made from this purchase request, or the one that this request approves.
    request_id: Option<Uuid>,
    /// Part of a number or a vendor's name.
    #[param(value_type = Option<String>)]
    search: Option<Memo>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseOrderSummary {
    id: Uuid,
    entity_id: Uuid,
    number: String,
    status: OrderStatus,
    /// Of the request that approves it, if it was submitted.
    approval_status: Option<SpendStatus>,
    vendor_name: String,
    date: NaiveDate,
    expected_date: Option<NaiveDate>,
    currency: Currency,
    total: Decimal,
}

define_page!(PurchaseOrderPage, PurchaseOrderSummary);

pub async fn list_orders(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    filter: &OrderFilter,
    page: &PageQuery,
) -> ApiResult<PurchaseOrderPage> {
    let (before_date, before_id) = page.decode_cursor::<(AccountingDate, Uuid)>()?.unzip();
    let query = sqlx::query_as!(
        PurchaseOrderSummary,
        r#"SELECT purchase.id, purchase.entity_id, number, status AS "status: OrderStatus", date,
                  (SELECT name FROM parties WHERE id = vendor_id) AS "vendor_name!",
                  (SELECT status FROM spend_requests WHERE id = approval_request_id) AS "approval_status: SpendStatus",
                  expected_date, purchase.currency AS "currency: Currency", total
           FROM purchase_orders purchase
           WHERE purchase.entity_id = ANY($1) AND ($2::text IS NULL OR status = $2)
               AND CASE $3::text
                   WHEN 'draft' THEN status = 'draft'
                   WHEN 'to_receive' THEN status IN ('sent', 'partial')
                   WHEN 'to_bill' THEN purchase.id IN (
                       SELECT order_id FROM stock_operation_lines line JOIN stock_operations receipt ON receipt.id = operation_id
                       WHERE line.entity_id = ANY($1) AND unbilled_quantity <> 0 AND unbilled_value <> 0)
                   ELSE true END
               AND ($4::uuid IS NULL OR vendor_id = $4)
               AND ($5::uuid IS NULL OR purchase.id IN (SELECT order_id FROM purchase_order_lines WHERE product_id = $5))
               AND ($6::uuid IS NULL OR $6 IN (purchase_request_id, approval_request_id))
               AND ($7::text IS NULL OR number ILIKE $7 OR vendor_id IN (
                   SELECT id FROM parties WHERE entity_id = ANY($1) AND kind = 'vendor' AND name ILIKE $7))
               AND ($8::date IS NULL OR (date, purchase.id) < ($8, $9))
           ORDER BY date DESC, purchase.id DESC LIMIT $10"#,
        &tx.access().resolve_entity_ids(scope)?,
        filter.status as _,
        filter.stage as _,
        filter.vendor_id,
        filter.product_id,
        filter.request_id,
        filter.search.as_ref().map(|search| build_search_pattern(search)),
        before_date.map(NaiveDate::from),
        before_id,
        page.get_fetch_limit(),
    );
    let (mut items, next_cursor) = split_page(query.fetch_all(tx.db()).await?, page, |order| (order.date, order.id))?;
    items.iter_mut().for_each(|order| order.total = order.currency.round(order.total));
    Ok(PurchaseOrderPage { items, next_cursor })
}
