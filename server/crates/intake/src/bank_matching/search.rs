//! The records that a member can choose from to match a bank line by hand.

use std::sync::Arc;

use chrono::TimeDelta;
use ledgerspan_books::banking::BankAccount;
use ledgerspan_domain::{
    bank_matching::{MatchKind, get_candidate_range},
    calendar::DateRange,
    parsing::text::normalize_keyword,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};

use super::{
    candidates::{load_records, split_range},
    ledger_records::load_ledger_records,
    line_filter::LineFilter,
    record::{MatchRecord, PreparedRecord},
    storage::StoredLine,
};

const MAX_RESULT_COUNT: usize = 100;

/// Records of the line's amount come first, then those of its direction, each by distance in time. Only a search finds
/// journal lines that are months away.
pub async fn search_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    line: &StoredLine,
    search: &str,
) -> ApiResult<Vec<MatchRecord>> {
    let search = search.replace(',', "");
    let keywords = normalize_keyword(&search);
    let near_range = get_candidate_range(DateRange { from: line.date, to: line.date });
    let mut records = rank_records(load_records(tx, account, near_range).await?, line, &keywords);
    if !keywords.is_empty() {
        let range = extend_to_all_lines(tx, account, near_range).await?;
        let filters = match precedes_far_lines(&records, line, near_range) {
            true => split_range(range).map(|range| LineFilter::Amount(range, line.amount)).collect(),
            false => build_text_filters(&search, range),
        };
        let line_ids = tx.read_each(&filters, async |tx, filter| filter.list_line_ids(tx, account).await).await?;
        records.extend(load_ledger_records(tx, account, range, Some(&line_ids.concat())).await?);
        records = rank_records(records, line, &keywords);
    }
    Ok(records.iter().map(|prepared| prepared.record.clone()).collect())
}

async fn extend_to_all_lines(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
) -> sqlx::Result<DateRange> {
    let query = sqlx::query_as!(
        DateRange,
        r#"SELECT least(min(date), $2) AS "from!", greatest(max(date), $3) AS "to!" FROM journal_lines WHERE account_id = $1"#,
        account.ledger_account_id,
        range.from,
        range.to,
    );
    query.fetch_one(tx.db()).await
}

/// Whether `records` are a full result that a journal line outside `near_range` can enter only with the line's amount.
fn precedes_far_lines(records: &[Arc<PreparedRecord>], line: &StoredLine, near_range: DateRange) -> bool {
    records.get(MAX_RESULT_COUNT - 1).is_some_and(|last| {
        let (is_other_amount, is_opposite, distance, _) = get_rank(&last.record, line);
        !is_other_amount || (!is_opposite && distance <= near_range.to - line.date)
    })
}

/// The words have only letters and digits, so the patterns need no escaping.
fn build_text_filters(search: &str, range: DateRange) -> Vec<LineFilter> {
    let keywords = normalize_keyword(search);
    let build_pattern = |text: &str| {
        let words = text.split(|character: char| !character.is_alphanumeric());
        format!("%{}%", words.collect::<Vec<_>>().join("%"))
    };
    let mut patterns = vec![build_pattern(&keywords)];
    patterns.extend((!search.is_ascii()).then(|| build_pattern(search)));
    let mut filters = vec![LineFilter::Text(patterns)];

    // An entry's label, such as `je 0042`, or an amount, such as `12 50`.
    let number = keywords.strip_prefix("je").unwrap_or(&keywords).trim_start();
    if number.chars().all(|character| character.is_ascii_digit() || character == ' ') {
        let pattern = format!("%{}%", number.replace(' ', "."));
        filters.extend(split_range(range).map(|range| LineFilter::Number(range, pattern.clone())));
    }
    filters
}

/// `keywords` come from `normalize_keyword`.
fn rank_records(mut records: Vec<Arc<PreparedRecord>>, line: &StoredLine, keywords: &str) -> Vec<Arc<PreparedRecord>> {
    records.retain(|prepared| {
        let record = &prepared.record;
        (record.kind == MatchKind::Ledger || !is_opposite(record, line)) && prepared.search_text.contains(keywords)
    });
    records.sort_by_cached_key(|prepared| (get_rank(&prepared.record, line), prepared.record.date, prepared.record.id));
    records.dedup_by_key(|prepared| prepared.record.id);
    records.truncate(MAX_RESULT_COUNT);
    records
}

/// Lower is better.
fn get_rank(record: &MatchRecord, line: &StoredLine) -> (bool, bool, TimeDelta, bool) {
    let distance = (record.date - line.date).abs();
    (record.amount != line.amount, is_opposite(record, line), distance, record.kind == MatchKind::Ledger)
}

fn is_opposite(record: &MatchRecord, line: &StoredLine) -> bool {
    record.amount.is_sign_negative() != line.amount.is_sign_negative()
}
