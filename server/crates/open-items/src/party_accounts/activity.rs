//! The changes to a party's balance, one for each journal entry.

use chrono::{Days, NaiveDate};
use ledgerspan_books::parties::Party;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_trade::invoicing::{DocumentSide, documents::DocumentKind, payments::PaymentKind};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

const RECENT_ACTIVITY_COUNT: usize = 10;
const RECENT_PERIOD: Days = Days::new(60);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartyActivity {
    pub entry_id: Uuid,
    pub date: NaiveDate,
    /// As in "Invoice INV-0042" or "Payment RCP-0007 voided".
    pub label: String,
    /// For a payment, one of the documents that it settled.
    pub document_id: Uuid,
    pub payment_id: Option<Uuid>,
    pub currency: Currency,
    /// Positive when the balance grows.
    pub amount: Decimal,
}

/// Newest first. Leaves out what nets to nothing within a day: an applied credit, and a posting with its reversal.
pub async fn load_activity(
    tx: &mut ReadTransaction,
    party: &Party,
    from: Option<NaiveDate>,
    to: NaiveDate,
) -> ApiResult<Vec<PartyActivity>> {
    // OFFSET 0 keeps each LATERAL an index lookup; as a join, the planner scans the whole table for a large party.
    let rows = sqlx::query!(
        r#"SELECT entry.id AS "entry_id!", entry.date AS "date!", entry.reversed_entry_id IS NOT NULL AS "is_reversal!",
                  document_id AS "document_id!", change.number AS "number!", change.kind AS "kind!: DocumentKind",
                  currency AS "currency!: Currency", amount AS "amount!", payment_id AS "payment_id?",
                  payment.number AS "payment_number?", payment.kind AS "payment_kind?: PaymentKind"
           FROM (
               SELECT movement.date, movement.entry_id, payment_id, (array_agg(id))[1] AS document_id, min(number) AS number,
                      min(kind) AS kind, min(currency) AS currency,
                      sum(CASE kind WHEN 'standard' THEN amount ELSE -amount END) AS amount
               FROM documents document, LATERAL (
                   SELECT date, entry_id, payment_id, amount FROM document_movements
                   WHERE document_id = document.id AND date BETWEEN coalesce($2, '-infinity'::date) AND $3 OFFSET 0
               ) movement
               WHERE party_id = $1 AND last_movement_date >= coalesce($2, '-infinity'::date)
               GROUP BY 1, 2, 3
           ) change
           CROSS JOIN LATERAL (
               SELECT id, date, number, reversed_entry_id FROM journal_entries WHERE id = change.entry_id OFFSET 0
           ) entry
           LEFT JOIN LATERAL (SELECT number, kind FROM payments WHERE id = payment_id OFFSET 0) payment ON true
           WHERE amount <> 0
               AND NOT EXISTS (SELECT FROM journal_entries WHERE reversed_entry_id = entry.id AND date = entry.date)
               AND NOT EXISTS (SELECT FROM journal_entries WHERE id = entry.reversed_entry_id AND date = entry.date OFFSET 0)
           ORDER BY change.date DESC, entry.number DESC"#,
        party.id,
        from,
        to,
    )
    .fetch_all(tx.db())
    .await?;

    let activity = rows.into_iter().map(|row| {
        let (name, number) = match row.payment_kind.zip(row.payment_number) {
            Some((kind, number)) => (get_payment_name(kind), number),
            None => (row.kind.get_name(DocumentSide::of_party(party.kind)), row.number),
        };
        PartyActivity {
            entry_id: row.entry_id,
            date: row.date,
            label: format!("{name} {number}{}", if row.is_reversal { " voided" } else { "" }),
            document_id: row.document_id,
            payment_id: row.payment_id,
            currency: row.currency,
            amount: row.currency.round(row.amount),
        }
    });
    Ok(activity.collect())
}

/// The last 10 changes, newest first. A busy party has them within `RECENT_PERIOD`, so its history is not read.
pub async fn load_recent_activity(
    tx: &mut ReadTransaction,
    party: &Party,
    today: NaiveDate,
) -> ApiResult<Vec<PartyActivity>> {
    let mut activity = load_activity(tx, party, Some(today - RECENT_PERIOD), today).await?;
    if activity.len() < RECENT_ACTIVITY_COUNT {
        activity = load_activity(tx, party, None, today).await?;
    }
    activity.truncate(RECENT_ACTIVITY_COUNT);
    Ok(activity)
}

/// The currencies of the party's posted documents, with its default first. Without any, the default alone.
pub async fn list_currencies(tx: &mut ReadTransaction, party: &Party) -> ApiResult<Vec<Currency>> {
    let query = sqlx::query_scalar!(
        r#"SELECT DISTINCT currency AS "currency: Currency" FROM documents
           WHERE party_id = $1 AND last_movement_date IS NOT NULL ORDER BY 1"#,
        party.id,
    );
    let mut currencies = query.fetch_all(tx.db()).await?;
    currencies.sort_by_key(|currency| *currency != party.currency);
    Ok(if currencies.is_empty() { vec![party.currency] } else { currencies })
}

fn get_payment_name(kind: PaymentKind) -> &'static str {
    match kind {
        PaymentKind::Payment => "Payment",
        PaymentKind::Refund => "Refund",
        PaymentKind::Credit => "Applied credit",
        PaymentKind::WriteOff => "Write-off",
    }
}
