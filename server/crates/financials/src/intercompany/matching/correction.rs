//! Posts the entries that match an unmatched line.

use chrono::NaiveDate;
use ledgerspan_books::{
    accounts::{Account, get_account},
    fx::require_rate,
    ledger::{NewLine, PostedLine, add_void_restriction, format_entry_number, get_first_open_date, load_lines},
};
use ledgerspan_domain::{
    account::{AccountType, SystemRole},
    currency::Currency,
    fx::convert_amount,
};
use ledgerspan_platform::{
    access::Entity,
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use rust_decimal::{Decimal, dec};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::lines::{OpenLine, list_uncorrected_lines};
use crate::intercompany::transactions::{
    IntercompanyKind, IntercompanyTransaction, PlannedSide, PlannedTransaction, record_transaction,
};

/// Two lines in different currencies are the same transaction if their implied rate is this close to the table's.
const RATE_TOLERANCE: Decimal = dec!(0.05);

/// Names `otherLineId`, `accountId` or both.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewIntercompanyCorrection {
    pub entity_id: Uuid,
    /// An unmatched line of the entity. Its amount and currency become the pair's.
    pub line_id: Uuid,
    pub counterparty_entity_id: Uuid,
    /// The counterparty's unmatched line for the same transaction. Without it, the missing side is posted.
    pub other_line_id: Option<Uuid>,
    /// The counterparty's account for the missing side, or for the difference between the two lines.
    pub account_id: Option<Uuid>,
}

/// An unmatched line with what its entry says about it.
struct Side {
    date: NaiveDate,
    entry_id: Uuid,
    entry_label: String,
    line: PostedLine,
    is_on_asset: bool,
    /// The income or expense line of the same entry that has the opposite amount.
    offset: Option<PostedLine>,
}

/// What a line must hold to be part of the pair.
#[derive(Clone, Copy)]
struct Target {
    counterparty_id: Uuid,
    currency: Currency,
    amount: Decimal,
    base_amount: Decimal,
}

impl Target {
    fn negate(self) -> Self {
        Self { amount: -self.amount, base_amount: -self.base_amount, ..self }
    }

    fn apply_to(self, line: NewLine) -> NewLine {
        NewLine {
            amount: self.amount,
            base_amount: Some(self.base_amount),
            counterparty_entity_id: Some(self.counterparty_id),
            ..line.with_currency(self.currency, None)
        }
    }
}

pub async fn post_correction(
    tx: &mut WriteTransaction,
    input: &NewIntercompanyCorrection,
) -> ApiResult<IntercompanyTransaction> {
    if input.entity_id == input.counterparty_entity_id {
        return Err(ApiError::invalid_field("counterpartyEntityId", "Choose a different entity."));
    }
    let (entity, other_entity) =
        (tx.get_locked_entity(input.entity_id)?, tx.get_locked_entity(input.counterparty_entity_id)?);
    let open_lines = list_uncorrected_lines(tx, &[entity.id, other_entity.id]).await?;
    let side = load_side(tx, &open_lines, entity.id, input.line_id, "lineId").await?;
    let other_side = match input.other_line_id {
        Some(line_id) => Some(load_side(tx, &open_lines, other_entity.id, line_id, "otherLineId").await?),
        None => None,
    };
    let account = load_account(tx, &other_entity, input.account_id).await?;

    let PostedLine { currency, amount, base_amount, .. } = side.line;
    let other_date = other_side.as_ref().map_or(side.date, |other| other.date);
    let rate = require_rate(tx, currency, other_entity.base_currency, other_date).await?.rate;
    let target = Target { counterparty_id: other_entity.id, currency, amount, base_amount };
    let other_base_amount = convert_amount(-amount, rate, other_entity.base_currency);
    let other_target = Target { counterparty_id: entity.id, currency, amount: -amount, base_amount: other_base_amount };

    // Income or an expense is intercompany only if the other entity has one for it. Otherwise it is with an outsider,
    // as when one entity pays the other's rent.
    let has_other_offset = match (&other_side, &account) {
        (Some(other), _) => other.offset.is_some(),
        (None, account) => account.as_ref().is_some_and(|account| account.account_type.is_profit_and_loss()),
    };
    let eliminates_offsets = side.offset.is_some() && has_other_offset;
    let other_lines = match &other_side {
        Some(other) => build_pairing_lines(other, other_target, account.as_ref(), eliminates_offsets)?,
        None => build_missing_lines(&other_entity, &side, other_target, account.as_ref(), eliminates_offsets)?,
    };

    let plan_side = |entity: &Entity, date: NaiveDate, lines: Vec<NewLine>| PlannedSide {
        entity_id: entity.id,
        amount: amount.abs(),
        date: get_first_open_date(entity, date),
        lines,
    };
    let own_lines = build_restating_lines(&side, target, eliminates_offsets);
    let plan = PlannedTransaction {
        kind: IntercompanyKind::Correction,
        date: side.date,
        currency,
        amount: amount.abs(),
        memo: Some(format!("Matches {} of {}", side.entry_label, entity.name)),
        sides: vec![plan_side(&entity, side.date, own_lines), plan_side(&other_entity, other_date, other_lines)],
    };
    let transaction = record_transaction(tx, &plan).await?;

    let message = format!("{} matches this entry with another entity. Void it first.", transaction.summary.number);
    add_void_restriction(tx, entity.id, &[side.entry_id], transaction.summary.id, &message).await?;
    if let Some(other) = &other_side {
        add_void_restriction(tx, other_entity.id, &[other.entry_id], transaction.summary.id, &message).await?;
    }
    Ok(transaction)
}

async fn load_side(
    tx: &mut WriteTransaction,
    open_lines: &[OpenLine],
    entity_id: Uuid,
    line_id: Uuid,
    field: &str,
) -> ApiResult<Side> {
    let refuse = || ApiError::invalid_field(field, "This line is already matched, or belongs to another entity.");
    let open_line =
        open_lines.iter().find(|line| line.id == line_id && line.entity_id == entity_id).ok_or_else(refuse)?;
    let lines = load_lines(tx, open_line.entry_id).await?;
    let line = lines.iter().find(|line| line.id == line_id).ok_or_else(refuse)?.clone();
    let mut offset = None;
    for other in lines.iter().filter(|other| other.base_amount == -line.base_amount) {
        if get_account(tx, other.account_id).await?.account_type.is_profit_and_loss() {
            offset = Some(other.clone());
            break;
        }
    }
    Ok(Side {
        date: open_line.date,
        entry_id: open_line.entry_id,
        entry_label: format_entry_number(open_line.entry_number),
        is_on_asset: get_account(tx, line.account_id).await?.account_type == AccountType::Asset,
        line,
        offset,
    })
}

async fn load_account(tx: &mut WriteTransaction, entity: &Entity, id: Option<Uuid>) -> ApiResult<Option<Account>> {
    let Some(id) = id else { return Ok(None) };
    let account = get_account(tx, id).await?;
    if account.entity_id != entity.id {
        return Err(ApiError::invalid_field("accountId", "Choose an account of the other entity."));
    }
    let is_intercompany_balance = account.is_intercompany && !account.account_type.is_profit_and_loss();
    if account.is_control || is_intercompany_balance || account.currency.is_some() {
        let message = format!("{} can't take a correction. Choose another account.", account.format_label());
        return Err(ApiError::invalid_field("accountId", message));
    }
    Ok(Some(account))
}

/// The counterparty recorded nothing, so its whole side is posted against `account`.
fn build_missing_lines(
    entity: &Entity,
    original: &Side,
    target: Target,
    account: Option<&Account>,
    eliminates_offset: bool,
) -> ApiResult<Vec<NewLine>> {
    let message = format!("Choose the account that {} should post this to.", entity.name);
    let account = account.ok_or_else(|| ApiError::invalid_field("accountId", message))?;
    let role = if original.is_on_asset { SystemRole::IntercompanyPayable } else { SystemRole::IntercompanyReceivable };
    let offset = NewLine::credit(account.id, target.base_amount);
    Ok(vec![
        target.apply_to(NewLine::debit(role, Decimal::ZERO)),
        if eliminates_offset { target.negate().apply_to(offset) } else { offset },
    ])
}

/// Restates the counterparty's line as `target`, whose base amount is at the table rate. The line keeps its own base
/// amount unless `account` is there to take a difference.
fn build_pairing_lines(
    side: &Side,
    target: Target,
    account: Option<&Account>,
    eliminates_offset: bool,
) -> ApiResult<Vec<NewLine>> {
    let line = &side.line;
    if line.amount.is_sign_negative() != target.amount.is_sign_negative() {
        return Err(ApiError::invalid_field("otherLineId", "Pair a debit with a credit."));
    }
    let is_same_amount = match line.currency == target.currency {
        true => line.amount == target.amount,
        false => (line.base_amount - target.base_amount).abs() <= target.base_amount.abs() * RATE_TOLERANCE,
    };
    let Some(account) = account else {
        let message = "The two amounts differ. Choose an account for the difference.";
        let target = Target { base_amount: line.base_amount, ..target };
        let lines = is_same_amount.then(|| build_restating_lines(side, target, eliminates_offset));
        return lines.ok_or_else(|| ApiError::invalid_field("accountId", message));
    };
    let mut lines = restate_line(line, target);
    let mut difference = NewLine::debit(account.id, line.base_amount - target.base_amount);
    if let Some(offset) = side.offset.as_ref().filter(|_| eliminates_offset) {
        if account.id == offset.account_id {
            return Ok(build_restating_lines(side, target, true));
        }
        let own_target =
            Target { currency: offset.currency, amount: offset.amount, base_amount: offset.base_amount, ..target };
        lines.extend(restate_line(offset, own_target));
        difference.counterparty_entity_id = account.account_type.is_profit_and_loss().then_some(target.counterparty_id);
    }
    lines.push(difference);
    Ok(lines)
}

fn build_restating_lines(side: &Side, target: Target, eliminates_offset: bool) -> Vec<NewLine> {
    let offset = side.offset.iter().filter(|_| eliminates_offset);
    let offset_lines = offset.flat_map(|offset| restate_line(offset, target.negate()));
    restate_line(&side.line, target).into_iter().chain(offset_lines).collect()
}

/// Cancels `line` and posts it again as `target`. Nothing is needed if it already is that.
fn restate_line(line: &PostedLine, target: Target) -> Vec<NewLine> {
    let current = (line.counterparty_entity_id, line.currency, line.amount, line.base_amount);
    if current == (Some(target.counterparty_id), target.currency, target.amount, target.base_amount) {
        return Vec::new();
    }
    let cancelling_line = build_cancelling_line(line);
    vec![cancelling_line.clone(), target.apply_to(cancelling_line)]
}

fn build_cancelling_line(line: &PostedLine) -> NewLine {
    NewLine {
        base_amount: Some(-line.base_amount),
        counterparty_entity_id: line.counterparty_entity_id,
        quantity: line.quantity,
        ..NewLine::credit(line.account_id, line.amount)
            .with_currency(line.currency, None)
            .with_dimensions(line.dimensions)
    }
}
