//! The entries that a bank line posts itself: a categorization, which can be split, and a transfer.

use chrono::NaiveDate;
use ledgerspan_books::{
    banking::{
        BankAccount, build_bank_lines, get_bank_account,
        matches::{NewMatch, insert_matches},
    },
    fx::require_rate,
    ledger::{Dimensions, EntrySource, MAX_LINE_COUNT, NewEntry, NewLine, PostedEntry, post_entry},
};
use ledgerspan_domain::{currency::Currency, fx::convert_amount, settlement::CarriedAmount};
use ledgerspan_platform::{
    access::{Entity, Permission},
    duties::check_second_person,
    error::{ApiError, ApiResult},
    http::{Amount, Memo},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{actions::sum_unmatched_ledger_lines, rules::get_rule, storage::StoredLine};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankLineCategorization {
    /// They add up to the line's amount without its sign, or to what `journalLineIds` leave of it.
    pub lines: Vec<CategoryLineInput>,
    /// Posted lines that explain the rest of the amount. They join the match.
    #[serde(default)]
    pub journal_line_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CategoryLineInput {
    pub account_id: Uuid,
    /// In the bank account's currency. It is negative for a deduction, such as a fee taken from a deposit.
    pub amount: Amount,
    pub memo: Option<Memo>,
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub product_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankLineTransfer {
    /// Another account of the same entity.
    pub bank_account_id: Uuid,
    /// What reached or left that account. Needed when it has another currency.
    pub amount: Option<Amount>,
}

pub async fn categorize_line(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    input: &BankLineCategorization,
) -> ApiResult<()> {
    line.check_unmatched()?;
    if !(1..=MAX_LINE_COUNT).contains(&input.lines.len()) || input.journal_line_ids.len() > MAX_LINE_COUNT {
        return Err(ApiError::invalid_field("lines", "Use 1 to 1,000 lines."));
    }
    let remainder =
        line.amount - sum_unmatched_ledger_lines(tx, account, &input.journal_line_ids, "journalLineIds").await?;
    if remainder.is_zero() || input.lines.iter().map(|part| *part.amount).sum::<Decimal>() != remainder.abs() {
        let message = format!("The amounts must add up to {}.", account.currency.format_amount(remainder.abs()));
        return Err(ApiError::invalid_field("lines", message));
    }
    let mut parts = Vec::new();
    for (index, part) in input.lines.iter().enumerate() {
        if part.amount.is_zero() || !account.currency.can_represent(*part.amount) {
            let message = format!("Enter a {} amount other than zero.", account.currency);
            return Err(ApiError::invalid_field(format!("lines.{index}.amount"), message));
        }
        check_category(tx, account.entity_id, part.account_id, &format!("lines.{index}.accountId")).await?;
        let CategoryLineInput { customer_id, job_id, product_id, class_id, .. } = *part;
        let amount = if remainder.is_sign_negative() { -*part.amount } else { *part.amount };
        let new_line = NewLine::credit(part.account_id, amount).with_memo(part.memo.as_deref().cloned());
        parts.push(new_line.with_dimensions(Dimensions { customer_id, job_id, product_id, class_id }));
    }
    post_parts(tx, account, line, parts, &input.journal_line_ids).await
}

pub async fn apply_rule(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    rule_id: Uuid,
) -> ApiResult<()> {
    let rule = get_rule(tx, rule_id).await?;
    check_category(tx, account.entity_id, rule.account.id, "recordIds").await?;
    let part = NewLine::credit(rule.account.id, line.amount).with_dimensions(rule.get_dimensions());
    post_parts(tx, account, line, vec![part], &[]).await
}

/// Control accounts belong to their documents, and another bank account takes a transfer.
pub async fn check_category(tx: &mut ReadTransaction, entity_id: Uuid, account_id: Uuid, field: &str) -> ApiResult<()> {
    let account = sqlx::query!(
        r#"SELECT name, is_control, EXISTS (SELECT FROM bank_accounts WHERE ledger_account_id = $2) AS "is_bank!"
           FROM accounts WHERE entity_id = $1 AND id = $2 AND active"#,
        entity_id,
        account_id,
    )
    .fetch_optional(tx.db())
    .await?;
    let message = match account {
        None => "Choose an active account of this entity.".to_owned(),
        Some(account) if account.is_control => {
            format!("{} is a control account. Match its document instead.", account.name)
        }
        Some(account) if account.is_bank => format!("{} is a bank account. Record a transfer instead.", account.name),
        Some(_) => return Ok(()),
    };
    Err(ApiError::invalid_field(field, message))
}

/// `parts` are the other side of the entry, in the bank account's currency.
async fn post_parts(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    mut parts: Vec<NewLine>,
    other_journal_line_ids: &[Uuid],
) -> ApiResult<()> {
    let entity = tx.get_locked_entity(account.entity_id)?;
    let date = line.get_posting_date(&entity);
    let mut movement = CarriedAmount { amount: Decimal::ZERO, base_amount: Decimal::ZERO };
    let rate = get_rate(tx, &entity, account.currency, line.date).await?;
    for part in &mut parts {
        let base_amount = convert_amount(part.amount, rate, entity.base_currency);
        (part.currency, part.fx_rate, part.base_amount) = (Some(account.currency), Some(rate), Some(base_amount));
        movement.amount -= part.amount;
        movement.base_amount -= base_amount;
    }
    parts.extend(build_bank_lines(tx, &entity, account.ledger_account_id, account.currency, date, movement).await?);
    let entry = post_bank_entry(tx, &entity, line, &line.description, parts).await?;
    // One person chose the accounts and the amounts, as in a manual entry.
    check_second_person(tx, entity.id, None, entry.get_total()).await?;
    match_entry(tx, account, line, entry.id, other_journal_line_ids).await
}

pub async fn transfer_line(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    input: &BankLineTransfer,
) -> ApiResult<()> {
    line.check_unmatched()?;
    let entity = tx.get_locked_entity(account.entity_id)?;
    let other = get_bank_account(tx, input.bank_account_id).await.ok();
    let other = other.filter(|other| other.entity_id == entity.id && other.id != account.id);
    let other =
        other.ok_or_else(|| ApiError::invalid_field("bankAccountId", "Choose another account of this entity."))?;
    let magnitude =
        if other.currency == account.currency { Some(line.amount.abs()) } else { input.amount.map(Decimal::from) };
    let magnitude = magnitude.filter(|amount| *amount > Decimal::ZERO && other.currency.can_represent(*amount));
    let magnitude = magnitude
        .ok_or_else(|| ApiError::invalid_field("amount", format!("Enter the amount in {}.", other.currency)))?;
    let other_amount = if line.amount.is_sign_negative() { magnitude } else { -magnitude };

    // A side in the base currency is what the exchange was really worth.
    let base_amount = if other.currency == entity.base_currency {
        -other_amount
    } else {
        convert_amount(line.amount, get_rate(tx, &entity, account.currency, line.date).await?, entity.base_currency)
    };
    let date = line.get_posting_date(&entity);
    let mut lines = Vec::new();
    for (side, amount, base_amount) in [(account, line.amount, base_amount), (&other, other_amount, -base_amount)] {
        let movement = CarriedAmount { amount, base_amount };
        lines.extend(build_bank_lines(tx, &entity, side.ledger_account_id, side.currency, date, movement).await?);
    }
    let (source, target) = if line.amount.is_sign_negative() { (account, &other) } else { (&other, account) };
    let memo = format!("Transfer from {} to {}", source.name, target.name);
    let entry_id = post_bank_entry(tx, &entity, line, &memo, lines).await?.id;
    match_entry(tx, account, line, entry_id, &[]).await
}

async fn get_rate(
    tx: &mut ReadTransaction,
    entity: &Entity,
    currency: Currency,
    date: NaiveDate,
) -> ApiResult<Decimal> {
    if currency == entity.base_currency {
        return Ok(Decimal::ONE);
    }
    Ok(require_rate(tx, currency, entity.base_currency, date).await?.rate)
}

/// The entry belongs to no document, so it is voided like a manual one.
async fn post_bank_entry(
    tx: &mut WriteTransaction,
    entity: &Entity,
    line: &StoredLine,
    memo: &str,
    lines: Vec<NewLine>,
) -> ApiResult<PostedEntry> {
    tx.access().require(Permission::JournalsPost)?;
    let entry = NewEntry::new(EntrySource::Bank, None, line.get_posting_date(entity), lines).with_memo(memo);
    post_entry(tx, entity.id, &NewEntry { reference: line.reference.clone(), ..entry }).await
}

/// Matches `line` with the entry that was just posted for it.
pub async fn match_entry(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    entry_id: Uuid,
    other_journal_line_ids: &[Uuid],
) -> ApiResult<()> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM journal_lines WHERE entry_id = $1 AND account_id = $2",
        entry_id,
        account.ledger_account_id,
    );
    let journal_line_ids = [&query.fetch_all(tx.db()).await?[..], other_journal_line_ids].concat();
    let total = sum_unmatched_ledger_lines(tx, account, &journal_line_ids, "recordIds").await?;
    if total != line.amount {
        let cause =
            format!("entry does not equal its bank line: line_id={} amount={} total={total}", line.id, line.amount);
        return Err(ApiError::internal(cause));
    }
    Ok(insert_matches(tx, account, &[NewMatch { bank_line_ids: vec![line.id], journal_line_ids }]).await?)
}
