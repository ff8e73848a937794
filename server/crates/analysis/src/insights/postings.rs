//! The journal lines behind some statement lines, in both compared ranges.

use std::{collections::HashMap, rc::Rc};

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
    insight::{Posting, Subject},
    translation::{RateTime, Translator},
};
use ledgerspan_platform::{
    access::Permission, bulk_decimal::BulkDecimal, database::collect_column, error::ApiResult,
    transaction::ReadTransaction,
};
use uuid::Uuid;

use super::{
    entries::{EntryFacts, load_entry_facts},
    figures::Figures,
    subjects::load_subjects,
};

const LABOR_MEMO: &str = "Labor for the month";

/// For a member without the cost rate permission, a time posting has only its job and month.
pub struct LineRow {
    /// Of the account in the query's list.
    account_index: i32,
    pub entry_id: Option<Uuid>,
    pub entry_number: i64,
    pub date: NaiveDate,
    pub memo: Option<String>,
    currency: Currency,
    amount: BulkDecimal,
    base_amount: BulkDecimal,
    /// Set by `apply_entry_facts`.
    party_id: Option<Uuid>,
    customer_id: Option<Uuid>,
    job_id: Option<Uuid>,
    product_id: Option<Uuid>,
}

/// The three lists are parallel.
#[derive(Default)]
pub struct LinePostings {
    pub postings: Vec<Posting>,
    pub rows: Vec<LineRow>,
    pub entity_indexes: Vec<usize>,
}

/// One result for each of `line_indexes`.
pub async fn load_postings(
    tx: &mut ReadTransaction,
    figures: &Figures<'_>,
    line_indexes: &[usize],
) -> ApiResult<Vec<LinePostings>> {
    let accounts: Vec<_> = (line_indexes.iter().enumerate())
        .flat_map(|(index, line_index)| figures.lines[*line_index].accounts.iter().map(move |account| (index, account)))
        .collect();
    let account_ids = collect_column(&accounts, |(_, account)| account.account_id);
    let ranges = figures.period.list_compared_ranges();
    let load_rows = async |tx: &mut ReadTransaction| {
        tx.read_each(&ranges, async |tx, range| list_rows(tx, figures, &account_ids, *range).await).await
    };
    let (rows, entry_facts) = tx.join_reads(load_rows, async |tx| Ok(load_entry_facts(tx, figures).await?)).await?;
    let mut rows: Vec<LineRow> = rows.into_iter().flatten().collect();
    rows.iter_mut().for_each(|row| row.apply_entry_facts(&entry_facts));
    let records = load_subjects(tx, rows.iter().flat_map(LineRow::list_record_ids).collect()).await?;
    let can_read_memos = tx.access().has_permission(Permission::JournalsView);

    let mut translator = Translator::new(&figures.rate_table, figures.scope.currency);
    let mut results: Vec<LinePostings> = line_indexes.iter().map(|_| LinePostings::default()).collect();
    for row in rows {
        let (index, account) = accounts[row.account_index as usize];
        let account_type = figures.lines[line_indexes[index]].account_type;
        let month = Month::containing(row.date);
        let base_currency = figures.scope.entities[account.entity_index].base_currency;
        let rate = translator.find_rate(base_currency, RateTime::MonthlyAverage(month))?;
        results[index].postings.push(Posting {
            transaction_id: row.entry_id.or(row.job_id).unwrap_or_default(),
            is_prior: month != figures.period.month,
            currency: row.currency,
            currency_amount: account_type.to_normal_balance(row.amount.0),
            amount: account_type.to_normal_balance(row.base_amount.0) * rate,
            subjects: row.list_subjects(&records, can_read_memos),
        });
        results[index].entity_indexes.push(account.entity_index);
        results[index].rows.push(row);
    }
    Ok(results)
}

impl LineRow {
    fn apply_entry_facts(&mut self, facts: &EntryFacts) {
        self.party_id = self.entry_id.and_then(|id| facts.party_ids.get(&id).copied());
        if self.entry_id.is_some_and(|id| facts.masked_entry_ids.contains(&id)) {
            self.mask_labor();
        }
    }

    fn mask_labor(&mut self) {
        (self.entry_id, self.party_id, self.customer_id, self.product_id) = (None, None, None, None);
        self.date = Month::containing(self.date).first_day();
        self.memo = Some(LABOR_MEMO.to_owned());
    }

    fn list_record_ids(&self) -> impl Iterator<Item = Uuid> {
        [self.party_id, self.customer_id, self.job_id, self.product_id].into_iter().flatten()
    }

    fn list_subjects(&self, records: &HashMap<Uuid, Rc<Subject>>, can_read_memos: bool) -> Vec<Rc<Subject>> {
        let subjects: Vec<_> = self.list_record_ids().filter_map(|id| records.get(&id).cloned()).collect();
        match self.memo.as_deref() {
            Some(memo) if subjects.is_empty() && can_read_memos => {
                Subject::from_memo(memo).map(Rc::new).into_iter().collect()
            }
            _ => subjects,
        }
    }
}

/// Leaves out the lines between two entities of the scope, which the statements eliminate.
async fn list_rows(
    tx: &mut ReadTransaction,
    figures: &Figures<'_>,
    account_ids: &[Uuid],
    range: DateRange,
) -> ApiResult<Vec<LineRow>> {
    let query = sqlx::query_as!(
        LineRow,
        r#"SELECT selected.number::integer - 1 AS "account_index!", entry_id AS "entry_id?", entry_number, line.date,
                  coalesce(line.memo, (SELECT memo FROM journal_entries WHERE id = entry_id)) AS memo,
                  line.currency AS "currency: Currency", amount AS "amount: BulkDecimal",
                  base_amount AS "base_amount: BulkDecimal", NULL::uuid AS party_id, customer_id, job_id, product_id
           FROM unnest($1::uuid[]) WITH ORDINALITY selected (account_id, number)
           CROSS JOIN LATERAL (
               SELECT * FROM journal_lines
               WHERE account_id = selected.account_id AND date BETWEEN $2 AND $3
                   AND (counterparty_entity_id IS NULL OR counterparty_entity_id <> ALL($4))
               OFFSET 0
           ) line"#,
        account_ids,
        range.from,
        range.to,
        &figures.scope.list_entity_ids(),
    );
    Ok(query.fetch_all(tx.db()).await?)
}
