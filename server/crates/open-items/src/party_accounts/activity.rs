//! The changes to a party's balance, one for each journal entry.

use std::{
    cmp::Reverse,
    collections::{HashMap, HashSet},
};

use chrono::{Days, NaiveDate};
use ledgerspan_books::parties::Party;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{bulk_decimal::BulkDecimal, error::ApiResult, transaction::ReadTransaction};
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

struct MovementRow {
    document_id: Uuid,
    number: String,
    kind: DocumentKind,
    currency: Currency,
    date: NaiveDate,
    entry_id: Uuid,
    entry_number: i64,
    reversed_entry_id: Option<Uuid>,
    payment_id: Option<Uuid>,
    amount: BulkDecimal,
}

/// Newest first. Leaves out what nets to nothing within a day: an applied credit, and a posting with its reversal.
pub async fn load_activity(
    tx: &mut ReadTransaction,
    party: &Party,
    from: Option<NaiveDate>,
    to: NaiveDate,
) -> ApiResult<Vec<PartyActivity>> {
    let mut movements = list_movements(tx, party.id, from, to).await?;
    remove_same_day_reversals(&mut movements);
    movements.sort_by_key(|movement| Reverse((movement.date, movement.entry_number)));
    let payment_labels = load_payment_labels(tx, &movements).await?;

    let side = DocumentSide::of_party(party.kind);
    let describe_entry = |entry_movements: &[MovementRow]| {
        let first = &entry_movements[0];
        let label = match first.payment_id.and_then(|id| payment_labels.get(&id)) {
            Some(label) => label.clone(),
            None => format!("{} {}", first.kind.get_name(side), first.number),
        };
        let amount = entry_movements.iter().map(|movement| movement.amount.0 * movement.kind.get_sign()).sum();
        PartyActivity {
            entry_id: first.entry_id,
            date: first.date,
            label: if first.reversed_entry_id.is_some() { label + " voided" } else { label },
            document_id: first.document_id,
            payment_id: first.payment_id,
            currency: first.currency,
            amount: first.currency.round(amount),
        }
    };
    let activity = movements.chunk_by(|first, second| first.entry_id == second.entry_id).map(describe_entry);
    Ok(activity.filter(|change| !change.amount.is_zero()).collect())
}

async fn list_movements(
    tx: &mut ReadTransaction,
    party_id: Uuid,
    from: Option<NaiveDate>,
    to: NaiveDate,
) -> sqlx::Result<Vec<MovementRow>> {
    // OFFSET 0 keeps the LATERAL an index lookup; as a join, the planner scans the whole table for a large party.
    sqlx::query_as!(
        MovementRow,
        r#"SELECT id AS document_id, number AS "number!", kind AS "kind: DocumentKind", currency AS "currency: Currency",
                  movement.date AS "date!", movement.entry_id AS "entry_id!", entry_number AS "entry_number!",
                  reversed_entry_id AS "reversed_entry_id?", payment_id AS "payment_id?",
                  amount AS "amount!: BulkDecimal"
           FROM documents document, LATERAL (
               SELECT date, entry_id, entry_number, reversed_entry_id, payment_id, amount FROM document_movements
               WHERE document_id = document.id AND date BETWEEN coalesce($2, '-infinity'::date) AND $3 OFFSET 0
           ) movement
           WHERE party_id = $1 AND last_movement_date >= coalesce($2, '-infinity'::date)"#,
        party_id,
        from,
        to,
    )
    .fetch_all(tx.db())
    .await
}

/// Removes the movements of each entry that was reversed on its own date, and those of its reversal.
fn remove_same_day_reversals(movements: &mut Vec<MovementRow>) {
    let reversals: HashMap<(Uuid, NaiveDate), Uuid> = movements
        .iter()
        .filter_map(|movement| Some(((movement.reversed_entry_id?, movement.date), movement.entry_id)))
        .collect();
    let mut cancelled_entry_ids = HashSet::new();
    for movement in movements.iter() {
        if let Some(reversal_id) = reversals.get(&(movement.entry_id, movement.date)) {
            cancelled_entry_ids.extend([movement.entry_id, *reversal_id]);
        }
    }
    movements.retain(|movement| !cancelled_entry_ids.contains(&movement.entry_id));
}

/// As in "Payment RCP-0007", by payment ID.
async fn load_payment_labels(
    tx: &mut ReadTransaction,
    movements: &[MovementRow],
) -> sqlx::Result<HashMap<Uuid, String>> {
    let payment_ids: Vec<Uuid> = movements.iter().filter_map(|movement| movement.payment_id).collect();
    let query = sqlx::query!(
        r#"SELECT id, number, kind AS "kind: PaymentKind" FROM payments WHERE id = ANY(array(SELECT unnest($1::uuid[])))"#,
        &payment_ids,
    );
    let payments = query.fetch_all(tx.db()).await?.into_iter();
    Ok(payments.map(|payment| (payment.id, format!("{} {}", get_payment_name(payment.kind), payment.number))).collect())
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
