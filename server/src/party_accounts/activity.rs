//! The changes to a party's balance, one for each journal entry.

use std::collections::BTreeSet;

use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    invoicing::{DocumentSide, documents::DocumentKind, payments::PaymentKind},
    parties::Party,
    transaction::ReadTransaction,
};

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

/// Oldest first. Leaves out what nets to nothing within a day: an applied credit, and a posting with its reversal.
pub async fn load_activity(tx: &mut ReadTransaction, party: &Party, to: NaiveDate) -> ApiResult<Vec<PartyActivity>> {
    let rows = sqlx::query!(
        r#"SELECT entry.id AS entry_id, entry.date, entry.reversed_entry_id IS NOT NULL AS "is_reversal!",
                  document.id AS document_id, document.number AS "number!", document.kind AS "kind: DocumentKind",
                  document.currency AS "currency: Currency", change.amount AS "amount!", payment.id AS "payment_id?",
                  payment.number AS "payment_number?", payment.kind AS "payment_kind?: PaymentKind"
           FROM (
               SELECT movement.entry_id, payment_id, (array_agg(document_id))[1] AS document_id,
                      sum(CASE kind WHEN 'standard' THEN amount ELSE -amount END) AS amount
               FROM documents JOIN document_movements movement ON document_id = documents.id
               WHERE party_id = $1 AND movement.date <= $2 GROUP BY 1, 2
           ) change
           JOIN journal_entries entry ON entry.id = change.entry_id
           JOIN documents document ON document.id = change.document_id
           LEFT JOIN payments payment ON payment.id = change.payment_id
           WHERE change.amount <> 0
               AND NOT EXISTS (SELECT FROM journal_entries WHERE reversed_entry_id = entry.id AND date = entry.date)
               AND NOT EXISTS (SELECT FROM journal_entries WHERE id = entry.reversed_entry_id AND date = entry.date)
           ORDER BY entry.date, entry.number"#,
        party.id,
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

/// The currencies in `activity`, with the party's default first. Without activity, the default alone.
pub fn list_currencies(activity: &[PartyActivity], party: &Party) -> Vec<Currency> {
    let mut currencies = Vec::from_iter(BTreeSet::from_iter(activity.iter().map(|change| change.currency)));
    currencies.sort_by_key(|currency| *currency != party.currency);
    if currencies.is_empty() { vec![party.currency] } else { currencies }
}

fn get_payment_name(kind: PaymentKind) -> &'static str {
    match kind {
        PaymentKind::Payment => "Payment",
        PaymentKind::Refund => "Refund",
        PaymentKind::Credit => "Applied credit",
        PaymentKind::WriteOff => "Write-off",
    }
}
