//! Validating an entry's lines and converting them to the base currency. Drafts, previews and postings share it.

use chrono::NaiveDate;
use ledgerspan_domain::{
    balancing::{BalancingLine, balance_lines},
    currency::{Currency, group_digits, round_decimal},
    fx::round_rate,
    translation::MissingRate,
};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use rust_decimal::{Decimal, dec};
use uuid::Uuid;

use super::{
    EntryRefusal, MAX_LINE_COUNT, NewEntry, NewLine, PostedLine,
    context::{PostingAccount, PostingContext},
    refusal::LineFault,
};

/// Keeps the sum of any number of lines far from the limit of `Decimal`.
const AMOUNT_LIMIT: Decimal = dec!(1_000_000_000_000_000);
const QUANTITY_DECIMAL_COUNT: u32 = 6;
/// A document of `MAX_LINE_COUNT` lines posts up to three lines for each, with tax and control lines besides.
const MAX_GENERATED_LINE_COUNT: usize = 5 * MAX_LINE_COUNT;

pub struct ConvertedEntry {
    /// One for each line given, in order.
    pub lines: Vec<PostedLine>,
    /// Debits less credits in the base currency.
    pub difference: Decimal,
}

/// Converts `entry` without posting it. It may be unbalanced, or dated in a closed month.
pub async fn convert_entry(tx: &mut ReadTransaction, entity_id: Uuid, entry: &NewEntry) -> ApiResult<ConvertedEntry> {
    let entity = tx.get_entity(entity_id)?;
    let context = PostingContext::load(tx, entity, std::slice::from_ref(entry)).await?;
    Ok(convert_lines(&context, entry)?)
}

pub(super) fn convert_lines(context: &PostingContext, entry: &NewEntry) -> Result<ConvertedEntry, EntryRefusal> {
    let is_manual = entry.source.is_manual();
    let max_line_count = if is_manual { MAX_LINE_COUNT } else { MAX_GENERATED_LINE_COUNT };
    if entry.lines.len() > max_line_count {
        let message = format!("This entry has too many lines. Use at most {}.", group_digits(max_line_count.into()));
        let error = ApiError::invalid_field("lines", message);
        return Err(EntryRefusal::for_entry("lines", error));
    }
    let converted_lines = entry.lines.iter().enumerate().map(|(index, line)| {
        convert_line(context, entry, line).map_err(|fault| EntryRefusal::for_line(index, is_manual, fault))
    });
    let (mut lines, balancing_lines): (Vec<PostedLine>, Vec<BalancingLine>) =
        converted_lines.collect::<Result<_, _>>()?;

    let balanced = balance_lines(&balancing_lines, context.entity.base_currency, !is_manual);
    for (line, base_amount) in lines.iter_mut().zip(balanced.base_amounts) {
        line.base_amount = base_amount;
    }
    Ok(ConvertedEntry { lines, difference: balanced.difference })
}

pub(super) fn convert_line(
    context: &PostingContext,
    entry: &NewEntry,
    line: &NewLine,
) -> Result<(PostedLine, BalancingLine), LineFault> {
    let account = context.accounts.get(&line.account);
    let account = account.ok_or_else(|| LineFault::new("accountId", "Choose an account of this entity."))?;
    let currency = context.get_currency(line);
    check_account(account, currency, entry.source.is_manual())?;
    check_references(context, line, entry.source.is_manual())?;
    let (rate, fx_rate_date) = resolve_rate(context, line, currency, entry.date)?;
    check_amount(line, currency, rate)?;

    let amount = currency.round(line.amount);
    let is_foreign = currency != context.entity.base_currency;
    let posted_line = PostedLine {
        id: Uuid::now_v7(),
        account_id: account.id,
        currency,
        amount,
        fx_rate: round_rate(rate),
        fx_rate_date,
        base_amount: amount,
        memo: line.memo.clone().filter(|memo| !memo.is_empty()),
        dimensions: line.dimensions,
        quantity: line.quantity.map(|quantity| round_decimal(quantity.abs(), QUANTITY_DECIMAL_COUNT).normalize()),
        counterparty_entity_id: line.counterparty_entity_id,
    };
    let fixed_base_amount = line.base_amount.filter(|_| is_foreign);
    Ok((posted_line, BalancingLine { amount, currency, rate, fixed_base_amount, is_control: account.is_control }))
}

fn check_account(account: &PostingAccount, currency: Currency, is_manual: bool) -> Result<(), LineFault> {
    let PostingAccount { code, name, .. } = account;
    if !account.active {
        return Err(LineFault::new(
            "accountId",
            format!("{code} {name} is inactive. Reactivate it or choose another."),
        ));
    }
    if account.is_control && is_manual {
        let message =
            format!("{code} {name} is a control account. Post to it through its documents, not a journal entry.");
        let mut fault = LineFault::new("accountId", message);
        fault.error.body.code = "control_account";
        return Err(fault);
    }
    match account.currency {
        Some(required) if required != currency => Err(LineFault::new(
            "currency",
            format!("{code} {name} is held in {required}. Enter the amount in {required}."),
        )),
        _ => Ok(()),
    }
}

fn check_references(context: &PostingContext, line: &NewLine, is_manual: bool) -> Result<(), LineFault> {
    let mut values = line.dimensions.list_values();
    if let Some((dimension, _)) = values.find(|value| !context.dimension_values.contains_key(value)) {
        let message = format!("Choose a {} of this entity.", dimension.as_str());
        return Err(LineFault::new(dimension.get_id_field(), message));
    }
    let is_invalid = |id| id == context.entity.id || (is_manual && !context.accessible_entity_ids.contains(&id));
    if line.counterparty_entity_id.is_some_and(is_invalid) {
        return Err(LineFault::new("counterpartyEntityId", "Choose another entity of this organization."));
    }
    Ok(())
}

fn check_amount(line: &NewLine, currency: Currency, rate: Decimal) -> Result<(), LineFault> {
    let field = if line.amount < Decimal::ZERO { "credit" } else { "debit" };
    let amounts = [Some(line.amount), line.base_amount.or_else(|| line.amount.checked_mul(rate))];
    if !amounts.iter().all(|amount| amount.is_some_and(|amount| amount.abs() < AMOUNT_LIMIT)) {
        return Err(LineFault::new(field, "This amount is too large to record."));
    }
    if !currency.can_represent(line.amount) {
        let message = match currency.decimal_count() {
            0 => format!("{currency} amounts have no decimals."),
            decimal_count => format!("{currency} amounts have at most {decimal_count} decimals."),
        };
        return Err(LineFault::new(field, message));
    }
    Ok(())
}

/// The unrounded rate, with its date if it comes from the table.
fn resolve_rate(
    context: &PostingContext,
    line: &NewLine,
    currency: Currency,
    date: NaiveDate,
) -> Result<(Decimal, Option<NaiveDate>), LineFault> {
    let base_currency = context.entity.base_currency;
    match (line.fx_rate, line.base_amount) {
        (Some(rate), _) if currency == base_currency && rate != Decimal::ONE => {
            Err(LineFault::new("fxRate", format!("{currency} is the base currency, so its rate is 1.")))
        }
        _ if currency == base_currency => Ok((Decimal::ONE, None)),
        (Some(rate), _) => Ok((rate, None)),
        (None, Some(base_amount)) => Ok((base_amount.checked_div(line.amount).unwrap_or_default().abs(), None)),
        (None, None) => match context.rates.find_rate(currency, base_currency, date) {
            Some(found) => Ok((found.rate, Some(found.date))),
            None => Err(LineFault {
                field: "fxRate",
                error: MissingRate { base: currency, quote: base_currency, date }.into(),
            }),
        },
    }
}
