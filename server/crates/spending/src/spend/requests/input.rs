//! Validation of a request as the form sends it.

use ledgerspan_domain::{approval::SpendType, currency::Currency};
use ledgerspan_platform::{
    access::{Entity, Requirement},
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, Name},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::line_input::{LineContext, SpendLineInput, build_line, check_lines};
use crate::{
    approvals::Directory,
    spend::{
        model::{Content, Line, ReceiptReading, SpendStatus, VIEW_ALL_PERMISSIONS},
        settings::list_payment_accounts,
        storage::load_request,
    },
};

const MAX_LINE_COUNT: usize = 200;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSpendRequest {
    pub entity_id: Uuid,
    #[serde(rename = "type")]
    pub spend_type: SpendType,
    pub date: AccountingDate,
    pub description: Name,
    pub currency: Currency,
    /// The total with tax. With `lines` it may be left out, and otherwise must equal their sum.
    pub amount: Option<Amount>,
    /// The account of a request without `lines`.
    pub account_id: Option<Uuid>,
    /// At most 200.
    #[serde(default)]
    pub lines: Vec<SpendLineInput>,
    pub vendor_id: Option<Uuid>,
    /// Used without `vendorId`. It links to the entity's vendor of that name, if there is one.
    pub vendor_name: Option<Name>,
    /// The member whom a reimbursement pays, if not the caller. It needs the permission to see everyone's spend.
    pub payee_id: Option<Uuid>,
    /// The card or bank account that paid an expense. Defaults to the first of the entity's spend options.
    pub payment_account_id: Option<Uuid>,
    /// An approved purchase request that this expense or reimbursement spends.
    pub purchase_request_id: Option<Uuid>,
    pub ocr_data: Option<ReceiptReadingInput>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReceiptReadingInput {
    vendor: Option<Name>,
    date: Option<AccountingDate>,
    total: Option<Amount>,
}

pub async fn build_content(
    tx: &mut ReadTransaction,
    input: &NewSpendRequest,
    directory: &Directory,
) -> ApiResult<Content> {
    if input.spend_type.is_document() {
        return Err(ApiError::invalid_field(
            "type",
            "Enter the bill or purchase order itself, and submit it from there.",
        ));
    }
    let entity = tx.get_entity(input.entity_id)?;
    let lines = build_lines(tx, &entity, input).await?;
    let amount = input.currency.round(lines.iter().map(|line| line.amount).sum());
    if input.amount.is_some_and(|stated| *stated != amount) {
        let message = format!("The lines add up to {}.", input.currency.format_amount(amount));
        return Err(ApiError::invalid_field("amount", message));
    }
    let (vendor_id, vendor_name) = resolve_vendor(tx, input).await?;
    let content = Content {
        spend_type: input.spend_type,
        payee_id: resolve_payee(tx, input, directory)?,
        date: *input.date,
        description: input.description.to_string(),
        currency: input.currency,
        amount,
        vendor_id,
        vendor_name,
        payment_account_id: resolve_payment_account(tx, input).await?,
        purchase_request_id: input.purchase_request_id,
        ocr_data: input.ocr_data.as_ref().map(|reading| ReceiptReading {
            vendor: reading.vendor.as_deref().cloned(),
            date: reading.date.map(Into::into),
            total: reading.total.map(Decimal::from),
        }),
        lines,
    };
    check_content(tx, entity.id, &content).await?;
    Ok(content)
}

/// The checks that can stop holding after a draft is saved, so submitting repeats them.
pub async fn check_content(tx: &mut ReadTransaction, entity_id: Uuid, content: &Content) -> ApiResult<()> {
    if content.spend_type != SpendType::Reimbursement && content.lines.iter().any(|line| line.allowance.is_some()) {
        return Err(ApiError::invalid_field("type", "Mileage and per diem are claimed as a reimbursement."));
    }
    if let Some(purchase_request_id) = content.purchase_request_id {
        let is_open_purchase = load_request(tx, purchase_request_id).await.is_ok_and(|purchase| {
            purchase.entity_id == entity_id
                && purchase.content.spend_type == SpendType::Purchase
                && purchase.status == SpendStatus::Approved
        });
        if !is_open_purchase || content.spend_type == SpendType::Purchase {
            return Err(ApiError::invalid_field(
                "purchaseRequestId",
                "Choose an approved purchase request that is still open.",
            ));
        }
    }
    check_lines(tx, entity_id, &content.lines).await
}

async fn build_lines(tx: &mut ReadTransaction, entity: &Entity, input: &NewSpendRequest) -> ApiResult<Vec<Line>> {
    if input.lines.len() > MAX_LINE_COUNT {
        return Err(ApiError::invalid_field("lines", format!("A request can have at most {MAX_LINE_COUNT} lines.")));
    }
    let default_account_id = sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE entity_id = $1 AND system_role = 'general_expense'",
        entity.id
    )
    .fetch_one(tx.db())
    .await?;
    let context = LineContext { entity, date: *input.date, currency: input.currency, default_account_id };
    if input.lines.is_empty() {
        let line = SpendLineInput { account_id: input.account_id, amount: input.amount, ..Default::default() };
        return Ok(vec![build_line(tx, &context, "", &line).await?]);
    }
    let mut lines = Vec::new();
    for (index, line) in input.lines.iter().enumerate() {
        lines.push(build_line(tx, &context, &format!("lines.{index}."), line).await?);
    }
    Ok(lines)
}

async fn resolve_vendor(
    tx: &mut ReadTransaction,
    input: &NewSpendRequest,
) -> ApiResult<(Option<Uuid>, Option<String>)> {
    let typed_name = input.vendor_name.as_deref().filter(|_| input.vendor_id.is_none());
    let vendor = sqlx::query!(
        "SELECT id, name FROM parties
         WHERE entity_id = $1 AND kind <> 'customer' AND (id = $2 OR lower(name) = lower($3)) ORDER BY id LIMIT 1",
        input.entity_id,
        input.vendor_id,
        typed_name,
    )
    .fetch_optional(tx.db())
    .await?;
    match vendor {
        Some(vendor) => Ok((Some(vendor.id), Some(vendor.name))),
        None if input.vendor_id.is_some() => Err(ApiError::invalid_field("vendorId", "Choose a vendor from the list.")),
        None => Ok((None, typed_name.cloned())),
    }
}

fn resolve_payee(tx: &ReadTransaction, input: &NewSpendRequest, directory: &Directory) -> ApiResult<Uuid> {
    let is_for_another = |payee_id: &Uuid| input.spend_type == SpendType::Reimbursement && *payee_id != tx.user_id();
    let Some(payee_id) = input.payee_id.filter(is_for_another) else { return Ok(tx.user_id()) };
    tx.access().require(Requirement::AnyOf(VIEW_ALL_PERMISSIONS))?;
    match directory.find_member(payee_id) {
        Some(payee) if payee.get_entity(input.entity_id).is_ok() => Ok(payee_id),
        _ => Err(ApiError::invalid_field("payeeId", "Choose a member of this entity.")),
    }
}

async fn resolve_payment_account(tx: &mut ReadTransaction, input: &NewSpendRequest) -> ApiResult<Option<Uuid>> {
    if input.spend_type != SpendType::Expense {
        return Ok(None);
    }
    let accounts = list_payment_accounts(tx, input.entity_id).await?;
    let account = accounts.iter().find(|account| {
        input.payment_account_id.is_none_or(|id| id == account.id)
            && account.foreign_currency.is_none_or(|currency| currency == input.currency)
    });
    let message = format!("Choose a card or bank account that can pay in {}.", input.currency);
    account.map(|account| Some(account.id)).ok_or_else(|| ApiError::invalid_field("paymentAccountId", message))
}
