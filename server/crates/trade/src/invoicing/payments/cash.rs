//! Payments and refunds: settlements that move money through a bank account.

use ledgerspan_books::{
    banking::{BankAccount, BankAccountKind, build_bank_lines, get_bank_account},
    fx::require_rate,
    ledger::NewLine,
    parties::get_party,
};
use ledgerspan_domain::{
    account::SystemRole, approval::SpendType, currency::Currency, fx::convert_amount, settlement::CarriedAmount,
};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, Name, Rate},
    transaction::{ReadTransaction, WriteTransaction},
};
use ledgerspan_spending::spend::{BillContent, find_bill_policy};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Payment, PaymentKind, PaymentMethod,
    allocation::{Allocation, AllocationInput, load_allocations, sum_cleared},
    settlement::{BankTransfer, Settlement, post_settlement},
};
use crate::invoicing::{DocumentSide, documents::DocumentKind};

/// Allocating to invoices or bills makes a payment, and allocating to credits a refund.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPayment {
    pub entity_id: Uuid,
    pub date: AccountingDate,
    /// In the documents' currency. Whatever a payment does not allocate becomes the party's credit.
    pub amount: Amount,
    pub currency: Currency,
    /// Units of the base currency per unit of `currency`. Defaults to the table rate.
    pub fx_rate: Option<Rate>,
    pub bank_account_id: Uuid,
    #[serde(default)]
    pub allocations: Vec<AllocationInput>,
    /// Needed only without allocations, for a payment in advance.
    pub party_id: Option<Uuid>,
    /// Defaults to `card` for a card account and to `bank_transfer` otherwise.
    pub method: Option<PaymentMethod>,
    /// What reached or left the bank, in the account's currency and after the fee. It takes precedence over `fxRate`.
    pub bank_amount: Option<Amount>,
    /// The bank's charge, in the account's currency.
    pub fee: Option<Amount>,
    pub reference: Option<Name>,
}

pub async fn create_payment(tx: &mut WriteTransaction, input: &NewPayment) -> ApiResult<Payment> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let allocations = load_allocations(tx, &entity, *input.date, &input.allocations).await?;
    let (side, party_id) = resolve_party(tx, input, &allocations).await?;
    tx.access().require(side.get_rules().pay)?;
    let kind = check_allocations(input, &allocations)?;
    let bank = get_bank_account(tx, input.bank_account_id).await.ok().filter(|bank| bank.entity_id == entity.id);
    let bank = bank.ok_or_else(|| ApiError::invalid_field("bankAccountId", "Choose a bank account of this entity."))?;

    // 1 for money in.
    let direction =
        side.get_rules().sign * if kind == PaymentKind::Payment { Decimal::ONE } else { Decimal::NEGATIVE_ONE };
    let fee = input.fee.map(Decimal::from).unwrap_or_default();
    let gross = value_gross_amount(tx, &entity, &bank, input, direction * fee).await?;
    let fee_base_amount = gross.get_base_share(fee, entity.base_currency);
    let movement = CarriedAmount {
        amount: direction * gross.amount - fee,
        base_amount: direction * gross.base_amount - fee_base_amount,
    };
    if fee < Decimal::ZERO || !bank.currency.can_represent(fee) || direction * movement.amount <= Decimal::ZERO {
        return Err(ApiError::invalid_field("fee", format!("Enter a {} fee that is below the amount.", bank.currency)));
    }
    let mut counter_lines =
        build_bank_lines(tx, &entity, bank.ledger_account_id, bank.currency, *input.date, movement).await?;
    counter_lines.push(NewLine::debit(SystemRole::BankFees, fee_base_amount));

    let value = CarriedAmount { amount: *input.amount, base_amount: gross.base_amount };
    let excess = value.amount - sum_cleared(&allocations).amount;
    if side == DocumentSide::Purchases && !excess.is_zero() {
        check_advance_needs_no_approval(tx, input, party_id, excess).await?;
    }
    let default_method =
        if bank.kind == BankAccountKind::CreditCard { PaymentMethod::Card } else { PaymentMethod::BankTransfer };
    let settlement = Settlement {
        entity_id: entity.id,
        side,
        kind,
        party_id,
        date: *input.date,
        currency: input.currency,
        value,
        reference: input.reference.as_deref().cloned(),
        bank: Some(BankTransfer {
            bank_account_id: bank.id,
            method: input.method.unwrap_or(default_method),
            amount: movement.amount.abs(),
            fee,
        }),
        allocations,
        overpayment: (!excess.is_zero())
            .then(|| CarriedAmount { amount: excess, base_amount: value.get_base_share(excess, entity.base_currency) }),
        counter_lines,
    };
    post_settlement(tx, &settlement).await
}

async fn resolve_party(
    tx: &mut ReadTransaction,
    input: &NewPayment,
    allocations: &[Allocation],
) -> ApiResult<(DocumentSide, Uuid)> {
    let refusal = || ApiError::invalid_field("partyId", "Choose the customer or vendor whose documents these are.");
    let document_party_id = allocations.first().map(|allocation| allocation.document.content.party_id);
    let party_id = input.party_id.or(document_party_id).filter(|id| document_party_id.is_none_or(|other| other == *id));
    let party =
        get_party(tx, party_id.ok_or_else(refusal)?).await.ok().filter(|party| party.entity_id == input.entity_id);
    party.map(|party| (DocumentSide::of_party(party.kind), party.id)).ok_or_else(refusal)
}

/// Paying with no bill must not be a way around the policies for bills.
async fn check_advance_needs_no_approval(
    tx: &mut ReadTransaction,
    input: &NewPayment,
    vendor_id: Uuid,
    amount: Decimal,
) -> ApiResult<()> {
    let advance = BillContent {
        spend_type: SpendType::Bill,
        bill_id: Uuid::nil(),
        entity_id: input.entity_id,
        author_id: tx.user_id(),
        vendor: get_party(tx, vendor_id).await?,
        reference: None,
        purchase_request_id: None,
        date: *input.date,
        currency: input.currency,
        amount,
        lines: Vec::new(),
    };
    let Some(name) = find_bill_policy(tx, advance).await? else { return Ok(()) };
    let message =
        format!("The policy “{name}” covers the amount paid in advance. Enter a bill for it and have it approved.");
    Err(ApiError::conflict("approval_required", message))
}

fn check_allocations(input: &NewPayment, allocations: &[Allocation]) -> ApiResult<PaymentKind> {
    let (amount, currency) = (*input.amount, input.currency);
    if amount <= Decimal::ZERO || !currency.can_represent(amount) {
        return Err(ApiError::invalid_field("amount", format!("Enter a {currency} amount above zero.")));
    }
    if let Some(other) = allocations.iter().find(|allocation| allocation.document.content.currency != currency) {
        return Err(ApiError::invalid_field(
            "currency",
            format!("The documents are in {}.", other.document.content.currency),
        ));
    }
    let credit_count =
        allocations.iter().filter(|allocation| allocation.document.content.kind != DocumentKind::Standard).count();
    if credit_count > 0 && credit_count < allocations.len() {
        return Err(ApiError::invalid_field("allocations", "Apply the credits first, and then pay what is left."));
    }
    let allocated = sum_cleared(allocations).amount;
    if amount < allocated || (credit_count > 0 && amount > allocated) {
        return Err(ApiError::invalid_field(
            "amount",
            format!("The allocations add up to {}.", currency.format_amount(allocated)),
        ));
    }
    Ok(if credit_count > 0 { PaymentKind::Refund } else { PaymentKind::Payment })
}

/// The payment before its fee, in the bank account's currency and in the base currency. `signed_fee` is what the bank
/// amount falls short of that: positive for money in, and negative for money out.
async fn value_gross_amount(
    tx: &mut ReadTransaction,
    entity: &Entity,
    bank: &BankAccount,
    input: &NewPayment,
    signed_fee: Decimal,
) -> ApiResult<CarriedAmount> {
    let stated = input.bank_amount.map(|amount| *amount + signed_fee);
    let is_exact = |gross: Decimal| bank.currency != input.currency || gross == *input.amount;
    if stated.is_some_and(|gross| gross <= Decimal::ZERO || !bank.currency.can_represent(gross) || !is_exact(gross)) {
        return Err(ApiError::invalid_field("bankAmount", "This and the fee don't add up to the payment."));
    }
    let base_amount = match (stated, input.fx_rate) {
        _ if input.currency == entity.base_currency => *input.amount,
        (Some(gross), _) if bank.currency == entity.base_currency => gross,
        (_, Some(rate)) => convert_amount(*input.amount, *rate, entity.base_currency),
        (_, None) => convert_at_table_rate(tx, input, entity.base_currency).await?,
    };
    let amount = match stated {
        Some(gross) => gross,
        None if bank.currency == entity.base_currency => base_amount,
        None => convert_at_table_rate(tx, input, bank.currency).await?,
    };
    if amount.is_zero() || base_amount.is_zero() {
        return Err(ApiError::invalid_field("amount", "This amount is too small to convert."));
    }
    Ok(CarriedAmount { amount, base_amount })
}

async fn convert_at_table_rate(tx: &mut ReadTransaction, input: &NewPayment, target: Currency) -> ApiResult<Decimal> {
    Ok(convert_amount(*input.amount, require_rate(tx, input.currency, target, *input.date).await?.rate, target))
}
