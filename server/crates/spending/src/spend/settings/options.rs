//! What the request form offers. It holds only codes and names, and fits in one response that works offline.

use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    allowance_rates::{AllowanceRate, list_allowance_rates},
    category_caps::{CategoryCap, list_category_caps},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendOptions {
    /// The accounts that a request can be charged to.
    pub categories: Vec<RecordReference>,
    /// The one that the member last used comes first.
    pub payment_accounts: Vec<PaymentAccount>,
    pub allowance_rates: Vec<AllowanceRate>,
    pub category_caps: Vec<CategoryCap>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentAccount {
    pub id: Uuid,
    pub name: String,
    /// When set, the account pays only in this currency.
    pub foreign_currency: Option<Currency>,
}

#[derive(Serialize, ToSchema)]
pub struct VendorSuggestion {
    /// The account of the latest request to this vendor.
    pub account: Option<RecordReference>,
}

pub async fn get_options(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<SpendOptions> {
    tx.get_entity(entity_id)?;
    let categories = sqlx::query_as!(
        RecordReference,
        r#"SELECT id AS "id!", code, name AS "name!" FROM spend_accounts WHERE entity_id = $1 ORDER BY code"#,
        entity_id,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(SpendOptions {
        categories,
        payment_accounts: list_payment_accounts(tx, entity_id).await?,
        allowance_rates: list_allowance_rates(tx, &[entity_id]).await?,
        category_caps: list_category_caps(tx, &[entity_id]).await?,
    })
}

/// The member's last one first, then those set up as bank accounts, cards before cash.
pub async fn list_payment_accounts(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<Vec<PaymentAccount>> {
    let query = sqlx::query_as!(
        PaymentAccount,
        r#"SELECT account.id, coalesce(bank.name, account.name) AS "name!", account.currency AS "foreign_currency: Currency"
           FROM accounts account LEFT JOIN bank_accounts bank ON bank.ledger_account_id = account.id
           WHERE account.entity_id = $1 AND account.active AND account.subtype IN ('credit_card', 'cash')
           ORDER BY account.id IS DISTINCT FROM (
                        SELECT payment_account_id FROM spend_requests
                        WHERE requester_id = $2 AND entity_id = $1 AND type = 'expense' ORDER BY date DESC, id DESC LIMIT 1),
                    bank.id IS NULL, account.subtype = 'cash', account.code"#,
        entity_id,
        tx.user_id(),
    );
    Ok(query.fetch_all(tx.db()).await?)
}

pub async fn suggest_for_vendor(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    vendor_name: &str,
) -> ApiResult<VendorSuggestion> {
    tx.get_entity(entity_id)?;
    let account = sqlx::query_as!(
        RecordReference,
        r#"SELECT account.id AS "id!", account.code, account.name AS "name!"
           FROM spend_requests request
           JOIN spend_lines line ON line.request_id = request.id AND line.line_number = 1
           JOIN spend_accounts account ON account.id = line.account_id
           WHERE request.entity_id = $1 AND lower(request.vendor_name) = lower($2)
             AND request.status IN ('submitted', 'approved', 'paid', 'closed')
           ORDER BY request.date DESC, request.id DESC LIMIT 1"#,
        entity_id,
        vendor_name.trim(),
    )
    .fetch_optional(tx.db())
    .await?;
    Ok(VendorSuggestion { account })
}
