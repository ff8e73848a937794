//! Drafts and pending approvals, which fail every month that ends on or after their date.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{Month, format_date},
    currency::Currency,
};
use ledgerspan_platform::{access::Entity, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    Span,
    model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, MAX_RECORD_COUNT, format_subject},
};

pub struct Backlog {
    /// Each entity's oldest items.
    items: Vec<Item>,
    counts: Vec<MonthCount>,
}

struct Item {
    entity_id: Uuid,
    kind: CloseRecordKind,
    id: Uuid,
    title: String,
    detail: String,
    date: NaiveDate,
    amount: Decimal,
    /// Absent for the base currency.
    currency: Option<Currency>,
}

struct MonthCount {
    entity_id: Uuid,
    month: Month,
    count: i64,
}

impl Backlog {
    /// A draft spend request is its author's private note, and does not count.
    pub async fn load_drafts(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Self> {
        let items = sqlx::query_as!(
            Item,
            r#"SELECT entity_id AS "entity_id!", kind AS "kind!: CloseRecordKind", id AS "id!", title AS "title!",
                      detail AS "detail!", date AS "date!", amount AS "amount!", currency AS "currency: Currency"
               FROM unnest($1::uuid[]) entity (key), LATERAL (
                   SELECT * FROM unposted_drafts WHERE entity_id = key AND date <= $2 ORDER BY date, id LIMIT $3
               ) draft ORDER BY date, id"#,
            &span.entity_ids,
            span.last_month.last_day(),
            MAX_RECORD_COUNT as i64,
        );
        let items = items.fetch_all(tx.db()).await?;
        let counts = sqlx::query_as!(
            MonthCount,
            r#"SELECT entity_id AS "entity_id!", date - extract(day FROM date)::integer + 1 AS "month!: Month",
                      count(*) AS "count!"
               FROM unposted_drafts WHERE entity_id = ANY($1) AND date <= $2 GROUP BY 1, 2"#,
            &span.entity_ids,
            span.last_month.last_day(),
        );
        Ok(Self { items, counts: counts.fetch_all(tx.db()).await? })
    }

    pub async fn load_approvals(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Self> {
        let items = sqlx::query_as!(
            Item,
            r#"SELECT entity_id AS "entity_id!", 'spend_request' AS "kind!: CloseRecordKind", id AS "id!",
                      description AS "title!", number AS "detail!", date AS "date!", amount AS "amount!",
                      currency AS "currency?: Currency"
               FROM unnest($1::uuid[]) entity (key), LATERAL (
                   SELECT * FROM spend_requests WHERE entity_id = key AND status = 'submitted' AND date <= $2
                   ORDER BY date LIMIT $3
               ) request ORDER BY date, id"#,
            &span.entity_ids,
            span.last_month.last_day(),
            MAX_RECORD_COUNT as i64,
        );
        let items = items.fetch_all(tx.db()).await?;
        let counts = sqlx::query_as!(
            MonthCount,
            r#"SELECT entity_id, date - extract(day FROM date)::integer + 1 AS "month!: Month", count(*) AS "count!"
               FROM spend_requests WHERE entity_id = ANY($1) AND status = 'submitted' AND date <= $2 GROUP BY 1, 2"#,
            &span.entity_ids,
            span.last_month.last_day(),
        );
        Ok(Self { items, counts: counts.fetch_all(tx.db()).await? })
    }

    pub fn check_drafts(&self, entity: &Entity, month: Month) -> CloseCheck {
        self.build_check(CloseCheckKey::Drafts, "draft", entity, month)
    }

    pub fn check_approvals(&self, entity: &Entity, month: Month) -> CloseCheck {
        self.build_check(CloseCheckKey::Approvals, "pending request", entity, month)
    }

    fn build_check(&self, key: CloseCheckKey, noun: &str, entity: &Entity, month: Month) -> CloseCheck {
        let last_day = month.last_day();
        let counts = self.counts.iter().filter(|row| row.entity_id == entity.id && row.month <= month);
        let check = CloseCheck::from_count(key, counts.map(|row| row.count).sum(), |count| {
            let subject = format_subject(count, &format!("{noun} is"), &format!("{noun}s are"));
            format!("{subject} dated on or before {}.", format_date(last_day))
        });
        let items = self.items.iter().filter(|item| item.entity_id == entity.id && item.date <= last_day);
        let records = items.map(|item| {
            CloseCheckRecord::new(item.kind, item.id, &item.title, &item.detail)
                .with_date(item.date)
                .with_amount(item.amount, item.currency.unwrap_or(entity.base_currency))
        });
        CloseCheck { records: records.collect(), ..check }
    }
}
