//! Whether a contributor that appears in only one of the compared ranges has posted to the account at other times.
//! A customer or vendor with activity on any account is not new.

use chrono::{Days, Months};
use ledgerspan_domain::{
    calendar::DateRange,
    insight::{Contributor, History, Subject, SubjectKind},
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use serde::Serialize;
use sqlx::types::Json;
use uuid::Uuid;

use super::figures::Figures;

const HISTORY_LENGTH: Months = Months::new(12);
/// Lines have no index by vendor or memo. After this many lines without a match, the subject is assumed to have history,
/// so that nothing is called new or a one-off without proof.
const MAX_SCANNED_LINE_COUNT: i64 = 300;

#[derive(Serialize)]
struct Probe<'a> {
    account_ids: Vec<Uuid>,
    /// The subject's column in the query: `customer`, `job`, `product`, `party` or `memo`.
    field: &'static str,
    record_ids: &'a [Uuid],
    name: &'a str,
    range: DateRange,
}

/// `contributors` are paired with their line indexes.
pub async fn classify_contributors(
    tx: &mut ReadTransaction,
    figures: &Figures<'_>,
    mut contributors: Vec<(usize, &mut Contributor)>,
) -> ApiResult<()> {
    contributors.retain(|(_, contributor)| contributor.is_one_sided());
    let mut probes = Vec::new();
    for (line_index, contributor) in &contributors {
        let prior_range = figures.period.prior_range.filter(|_| contributor.amount.is_zero());
        let DateRange { from, to } = prior_range.unwrap_or(figures.period.range);
        let earlier_range = DateRange { from: from - HISTORY_LENGTH, to: from - Days::new(1) };
        let later_range = DateRange { from: to + Days::new(1), to: to + HISTORY_LENGTH };
        probes.extend([earlier_range, later_range].map(|range| Probe {
            account_ids: figures.lines[*line_index].accounts.iter().map(|account| account.account_id).collect(),
            field: get_field(&contributor.subject),
            record_ids: &contributor.subject.record_ids,
            name: &contributor.subject.name,
            range,
        }));
    }
    let results = run_probes(tx, &probes).await?;
    for ((_, contributor), pair) in contributors.into_iter().zip(results.chunks(2)) {
        let has_earlier_books = figures.has_earlier_books();
        contributor.classify(History { has_earlier_postings: pair[0], has_later_postings: pair[1], has_earlier_books });
    }
    Ok(())
}

fn get_field(subject: &Subject) -> &'static str {
    match subject.kind {
        SubjectKind::Customer => "customer",
        SubjectKind::Job => "job",
        SubjectKind::Product => "product",
        SubjectKind::Vendor => "party",
        SubjectKind::Description => "memo",
    }
}

/// Whether each probe finds a line.
async fn run_probes(tx: &mut ReadTransaction, probes: &[Probe<'_>]) -> ApiResult<Vec<bool>> {
    let query = sqlx::query_scalar!(
        r#"SELECT CASE field
               WHEN 'customer' THEN EXISTS (
                   SELECT FROM journal_lines WHERE customer_id = ANY(record_ids) AND date BETWEEN start_date AND end_date)
               WHEN 'job' THEN EXISTS (
                   SELECT FROM journal_lines WHERE job_id = ANY(record_ids) AND account_id = ANY(account_ids)
                       AND date BETWEEN start_date AND end_date)
               WHEN 'product' THEN EXISTS (
                   SELECT FROM journal_lines WHERE product_id = ANY(record_ids) AND account_id = ANY(account_ids)
                       AND date BETWEEN start_date AND end_date)
               ELSE EXISTS (SELECT FROM documents WHERE party_id = ANY(record_ids) AND date BETWEEN start_date AND end_date)
               OR EXISTS (
                   SELECT FROM (
                       SELECT entry_id, memo, row_number() OVER () AS number FROM journal_lines
                       WHERE account_id = ANY(account_ids) AND date BETWEEN start_date AND end_date LIMIT $2
                   ) line
                   WHERE number = $2 OR (
                       SELECT CASE field WHEN 'party' THEN party_id = ANY(record_ids)
                           ELSE strpos(coalesce(line.memo, entry.memo), name) > 0 END
                       FROM journal_entries entry WHERE id = line.entry_id))
           END AS "is_found!"
           FROM ROWS FROM (
               jsonb_to_recordset($1) AS (account_ids uuid[], field text, record_ids uuid[], name text, range jsonb)
           ) WITH ORDINALITY probe,
           LATERAL (SELECT (range ->> 'from')::date AS start_date, (range ->> 'to')::date AS end_date) dates
           ORDER BY ordinality"#,
        Json(probes) as _,
        MAX_SCANNED_LINE_COUNT,
    );
    Ok(query.fetch_all(tx.db()).await?)
}
