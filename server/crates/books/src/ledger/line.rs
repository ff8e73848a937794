//! Reading an entry's lines, and showing them with the names of what they refer to.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{access::Entity, error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Dimensions, PostedLine};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LineSide {
    Debit,
    Credit,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JournalLine {
    pub id: Uuid,
    pub account_id: Uuid,
    pub account: RecordReference,
    pub side: LineSide,
    /// In the line's currency; zero on a credit line.
    pub debit: Decimal,
    /// In the line's currency; zero on a debit line.
    pub credit: Decimal,
    pub currency: Currency,
    pub fx_rate: Decimal,
    /// The date of the table rate. Absent for the base currency and for a rate that was entered.
    pub fx_rate_date: Option<NaiveDate>,
    /// Whether the table rate is from before the entry's date.
    pub is_prior_rate: bool,
    /// In the base currency, on the line's `side`.
    pub base_amount: Decimal,
    pub memo: Option<String>,
    pub customer_id: Option<Uuid>,
    pub customer: Option<RecordReference>,
    pub job_id: Option<Uuid>,
    pub job: Option<RecordReference>,
    pub product_id: Option<Uuid>,
    pub product: Option<RecordReference>,
    pub class_id: Option<Uuid>,
    pub class: Option<RecordReference>,
    pub quantity: Option<Decimal>,
    pub counterparty_entity_id: Option<Uuid>,
    pub counterparty_entity: Option<RecordReference>,
}

/// Codes and names of accounts, dimension values and entities, by ID.
#[derive(Default)]
pub struct References(HashMap<Uuid, RecordReference>);

impl FromIterator<RecordReference> for References {
    fn from_iter<I: IntoIterator<Item = RecordReference>>(references: I) -> Self {
        Self(references.into_iter().map(|reference| (reference.id, reference)).collect())
    }
}

impl References {
    pub async fn load(tx: &mut ReadTransaction, ids: impl Iterator<Item = Uuid>) -> sqlx::Result<Self> {
        let mut references = Self::default();
        references.load_missing(tx, ids).await?;
        Ok(references)
    }

    async fn load_missing(&mut self, tx: &mut ReadTransaction, ids: impl Iterator<Item = Uuid>) -> sqlx::Result<()> {
        let mut ids: Vec<Uuid> = ids.filter(|id| !self.0.contains_key(id)).collect();
        ids.sort();
        ids.dedup();
        if ids.is_empty() {
            return Ok(());
        }
        let rows = sqlx::query_as!(
            RecordReference,
            r#"SELECT id AS "id!", code, name AS "name!" FROM (
                   SELECT id, code, name FROM accounts
                   UNION ALL SELECT id, code, name FROM dimension_values
                   UNION ALL SELECT id, NULL, name FROM entities
               ) record WHERE id = ANY(array(SELECT unnest($1::uuid[])))"#,
            &ids,
        )
        .fetch_all(tx.db())
        .await?;
        self.0.extend(Self::from_iter(rows).0);
        Ok(())
    }

    /// Costs no query if this already holds everything that `lines` refer to.
    pub(super) async fn describe_lines(
        &mut self,
        tx: &mut ReadTransaction,
        entity: &Entity,
        entry_date: NaiveDate,
        lines: &[PostedLine],
    ) -> ApiResult<Vec<JournalLine>> {
        let ids = lines.iter().flat_map(|line| {
            line.dimensions.list_values().map(|(_, id)| id).chain([line.account_id]).chain(line.counterparty_entity_id)
        });
        self.load_missing(tx, ids).await?;
        Ok(lines.iter().map(|line| describe_line(self, entity.base_currency, entry_date, line)).collect())
    }

    pub fn find(&self, id: Option<Uuid>) -> Option<RecordReference> {
        self.0.get(&id?).cloned()
    }
}

/// The lines of a draft or posted entry, in order. The caller has checked that the entry is in scope.
pub async fn load_lines(tx: &mut ReadTransaction, entry_id: Uuid) -> ApiResult<Vec<PostedLine>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", line_number, account_id AS "account_id!", currency AS "currency!: Currency",
                  amount AS "amount!", fx_rate AS "fx_rate!", fx_rate_date, base_amount AS "base_amount!", memo,
                  customer_id, job_id, product_id, class_id, quantity, counterparty_entity_id
           FROM journal_lines WHERE entry_id = $1
           UNION ALL
           SELECT id, line_number, account_id, currency, amount, fx_rate, fx_rate_date, base_amount, memo,
                  customer_id, job_id, product_id, class_id, quantity, counterparty_entity_id
           FROM journal_draft_lines WHERE entry_id = $1
           ORDER BY line_number"#,
        entry_id,
    )
    .fetch_all(tx.db())
    .await?;
    let lines = rows.into_iter().map(|row| PostedLine {
        id: row.id,
        account_id: row.account_id,
        currency: row.currency,
        amount: row.amount,
        fx_rate: row.fx_rate,
        fx_rate_date: row.fx_rate_date,
        base_amount: row.base_amount,
        memo: row.memo,
        dimensions: Dimensions {
            customer_id: row.customer_id,
            job_id: row.job_id,
            product_id: row.product_id,
            class_id: row.class_id,
        },
        quantity: row.quantity,
        counterparty_entity_id: row.counterparty_entity_id,
    });
    Ok(lines.collect())
}

pub async fn describe_lines(
    tx: &mut ReadTransaction,
    entity: &Entity,
    entry_date: NaiveDate,
    lines: &[PostedLine],
) -> ApiResult<Vec<JournalLine>> {
    References::default().describe_lines(tx, entity, entry_date, lines).await
}

fn describe_line(
    references: &References,
    base_currency: Currency,
    entry_date: NaiveDate,
    line: &PostedLine,
) -> JournalLine {
    let Dimensions { customer_id, job_id, product_id, class_id } = line.dimensions;
    // A revaluation line has a base amount only.
    let is_credit = if line.amount.is_zero() { line.base_amount } else { line.amount } < Decimal::ZERO;
    JournalLine {
        id: line.id,
        account_id: line.account_id,
        account: references.0[&line.account_id].clone(),
        side: if is_credit { LineSide::Credit } else { LineSide::Debit },
        debit: line.currency.round(line.amount.max(Decimal::ZERO)),
        credit: line.currency.round((-line.amount).max(Decimal::ZERO)),
        currency: line.currency,
        fx_rate: line.fx_rate,
        fx_rate_date: line.fx_rate_date,
        is_prior_rate: line.fx_rate_date.is_some_and(|date| date < entry_date),
        base_amount: base_currency.round(if is_credit { -line.base_amount } else { line.base_amount }),
        memo: line.memo.clone(),
        customer_id,
        customer: references.find(customer_id),
        job_id,
        job: references.find(job_id),
        product_id,
        product: references.find(product_id),
        class_id,
        class: references.find(class_id),
        quantity: line.quantity,
        counterparty_entity_id: line.counterparty_entity_id,
        counterparty_entity: references.find(line.counterparty_entity_id),
    }
}
