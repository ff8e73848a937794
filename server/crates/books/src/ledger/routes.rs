use actix_web::{Responder, get, web};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{PageQuery, RecordPath, RouteRegistry, split_page},
    transaction::Caller,
};
use serde::Serialize;
use utoipa::ToSchema;

use super::{AccountLedger, LedgerFilter, LedgerLine, LedgerTotals};
use crate::accounts::Account;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountLedgerPage {
    pub account: Account,
    /// The entity's base currency.
    pub currency: Currency,
    /// For the whole date range, on every page.
    pub totals: LedgerTotals,
    /// Whether the items are totals by job and month, because the member may not see cost rates.
    pub is_summarized: bool,
    pub items: Vec<LedgerLine>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_account_ledger);
}

/// List an account's posted lines, oldest first, with a running balance.
///
/// Balances are debits less credits.
#[utoipa::path(
    tag = "accounts",
    params(RecordPath, LedgerFilter, PageQuery),
    responses((status = 200, body = AccountLedgerPage))
)]
#[get("/accounts/{id}/ledger")]
async fn get_account_ledger(
    caller: Caller,
    path: web::Path<RecordPath>,
    filter: web::Query<LedgerFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JournalsView).await?;
    let ledger = AccountLedger::open(&mut tx, path.id, &filter).await?;
    let lines = ledger.fetch_lines(&mut tx, page.decode_cursor()?, page.get_fetch_limit()).await?;
    let (items, next_cursor) = split_page(lines, &page, |line| line.position)?;
    let AccountLedger { account, entity, totals, is_summarized, .. } = ledger;
    Ok(web::Json(AccountLedgerPage {
        account,
        currency: entity.base_currency,
        totals,
        is_summarized,
        items,
        next_cursor,
    }))
}
