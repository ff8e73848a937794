//! A bank line as the API shows it, with its match or its suggestions.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_books::banking::{
    BankAccount, get_bank_account,
    ledger_lines::{BankLedgerLine, load_ledger_lines},
};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::{Access, Permission},
    database::build_search_pattern,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Memo, PageQuery, RecordReference, split_page},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    storage::{BankLineStatus, LineSelection, StoredLine, get_line, select_lines},
    suggestions::{MatchSuggestion, suggest_for_account},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum BankLineAction {
    Match,
    /// Also allows a transfer.
    Categorize,
    Exclude,
    Restore,
    Unmatch,
    /// Void the entry that categorizing or transferring the line posted, which also unmatches it.
    VoidEntry,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankLine {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub bank_account_id: Uuid,
    pub date: NaiveDate,
    /// Positive for money in.
    pub amount: Decimal,
    pub currency: Currency,
    pub description: String,
    pub reference: Option<String>,
    pub status: BankLineStatus,
    /// The date of an entry that the line posts: its own, or the first open day if its month is closed.
    pub posting_date: NaiveDate,
    /// The first of `matchedLines`.
    pub matched_line_id: Option<Uuid>,
    pub matched_lines: Vec<BankLedgerLine>,
    /// The expense whose approval will match the line.
    pub pending_expense: Option<RecordReference>,
    /// Best first. Empty in the answer to a write.
    pub suggestions: Vec<MatchSuggestion>,
    pub allowed_actions: Vec<BankLineAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankLinePage {
    pub items: Vec<BankLine>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// How many lines up to `to` accepting all matches would take. Zero when the page has no unmatched line.
    pub unambiguous_count: usize,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct BankLineFilter {
    #[param(inline)]
    status: Option<BankLineStatus>,
    #[param(value_type = Option<String>)]
    to: Option<AccountingDate>,
    /// Matches the description, the reference or the amount.
    #[param(value_type = Option<String>)]
    search: Option<Memo>,
}

pub async fn list_lines(
    tx: &mut ReadTransaction,
    bank_account_id: Uuid,
    filter: &BankLineFilter,
    page: &PageQuery,
) -> ApiResult<BankLinePage> {
    let account = get_bank_account(tx, bank_account_id).await?;
    let through = filter.to.map(NaiveDate::from);
    let selection = LineSelection {
        ids: None,
        status: filter.status,
        through,
        pattern: filter.search.as_ref().map(|search| build_search_pattern(search)),
        before: page.decode_cursor()?,
        limit: Some(page.get_fetch_limit()),
    };
    let (lines, next_cursor) =
        split_page(select_lines(tx, account.id, selection).await?, page, |line| (line.date, line.id))?;
    let mut items = describe_lines(tx, &account, lines).await?;
    let unambiguous_count = add_suggestions(tx, &account, &mut items, through).await?;
    Ok(BankLinePage { items, next_cursor, unambiguous_count })
}

pub async fn get_line_with_suggestions(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<BankLine> {
    let (account, mut line) = get_bank_line(tx, id).await?;
    add_suggestions(tx, &account, std::slice::from_mut(&mut line), None).await?;
    Ok(line)
}

pub async fn get_bank_line(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<(BankAccount, BankLine)> {
    let (account, line) = get_line(tx, id).await?;
    let line = describe_lines(tx, &account, vec![line]).await?.pop().ok_or_else(ApiError::not_found)?;
    Ok((account, line))
}

/// Returns the number of the account's unambiguous matches up to `through`.
async fn add_suggestions(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    lines: &mut [BankLine],
    through: Option<NaiveDate>,
) -> ApiResult<usize> {
    let has_unmatched_line = lines.iter().any(|line| line.status == BankLineStatus::Unmatched);
    if !has_unmatched_line || !tx.access().has_permission(Permission::ReconciliationsEdit) {
        return Ok(0);
    }
    let mut found = suggest_for_account(tx, account).await?;
    found.retain(|item| through.is_none_or(|date| item.line.date <= date));
    let unambiguous_count = found.iter().filter(|item| item.find_unambiguous().is_some()).count();
    let mut suggestions: HashMap<Uuid, _> = found.into_iter().map(|item| (item.line.id, item.suggestions)).collect();
    for line in lines {
        line.suggestions = suggestions.remove(&line.id).unwrap_or_default();
    }
    Ok(unambiguous_count)
}

async fn describe_lines(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    lines: Vec<StoredLine>,
) -> ApiResult<Vec<BankLine>> {
    let (entity, access) = (tx.get_entity(account.entity_id)?, tx.access());
    let match_ids: Vec<Uuid> = lines.iter().filter_map(|line| line.match_id).collect();
    let query = sqlx::query_scalar!("SELECT journal_line_id FROM bank_clearings WHERE match_id = ANY($1)", &match_ids);
    let journal_line_ids = query.fetch_all(tx.db()).await?;
    let ledger_lines = load_ledger_lines(tx, account, &journal_line_ids).await?;

    let describe_line = |line: StoredLine| {
        let matched_lines: Vec<BankLedgerLine> =
            ledger_lines.iter().filter(|ledger_line| ledger_line.match_id == line.match_id).cloned().collect();
        BankLine {
            id: line.id,
            entity_id: entity.id,
            bank_account_id: account.id,
            date: line.date,
            amount: line.amount,
            currency: account.currency,
            status: line.status,
            posting_date: line.get_posting_date(&entity),
            allowed_actions: list_actions(&access, &line, &matched_lines),
            matched_line_id: matched_lines.first().map(|ledger_line| ledger_line.id),
            matched_lines,
            pending_expense: (line.expense_id.zip(line.expense_number)).map(|(id, name)| RecordReference {
                id,
                code: None,
                name,
            }),
            description: line.description,
            reference: line.reference,
            suggestions: Vec::new(),
        }
    };
    Ok(lines.into_iter().map(describe_line).collect())
}

fn list_actions(access: &Access, line: &StoredLine, matched_lines: &[BankLedgerLine]) -> Vec<BankLineAction> {
    use BankLineAction::*;

    if !access.has_permission(Permission::ReconciliationsEdit) {
        return Vec::new();
    }
    let can_void =
        matches!(matched_lines, [only] if only.is_from_bank_line) && access.has_permission(Permission::JournalsVoid);
    match line.status {
        BankLineStatus::Unmatched if line.expense_id.is_some() => vec![Unmatch],
        BankLineStatus::Unmatched if access.has_permission(Permission::JournalsPost) => {
            vec![Match, Categorize, Exclude]
        }
        BankLineStatus::Unmatched => vec![Match, Exclude],
        BankLineStatus::Matched if can_void => vec![Unmatch, VoidEntry],
        BankLineStatus::Matched => vec![Unmatch],
        BankLineStatus::Excluded => vec![Restore],
        BankLineStatus::Reconciled => Vec::new(),
    }
}
