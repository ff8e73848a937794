use chrono::NaiveDate;
use ledgerspan_domain::{currency::Currency, fx::round_rate};
use ledgerspan_platform::{
    error::ApiResult,
    http::RecordReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    service::PaymentFilter,
    settlement::Settlement,
    types::{Payment, PaymentAction, PaymentAllocation, PaymentBankDetails, PaymentKind, PaymentMethod, PaymentStatus},
};
use crate::invoicing::{DocumentSide, documents::DocumentKind, search::Search};

pub async fn insert_payment(
    tx: &mut WriteTransaction,
    id: Uuid,
    number: &str,
    settlement: &Settlement,
    realized_gain: Decimal,
    entry_id: Uuid,
) -> ApiResult<()> {
    let bank = settlement.bank.as_ref();
    sqlx::query!(
        "INSERT INTO payments (id, organization_id, entity_id, side, kind, number, status, party_id, date, currency, amount,
                               base_amount, realized_gain, reference, bank_account_id, method, bank_amount, fee, entry_id, created_by)
         VALUES ($1, $2, $3, $4, $5, $6, 'posted', $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)",
        id,
        tx.organization_id(),
        settlement.entity_id,
        settlement.side as _,
        settlement.kind as _,
        number,
        settlement.party_id,
        settlement.date,
        settlement.currency.code(),
        settlement.value.amount,
        settlement.value.base_amount,
        realized_gain,
        settlement.reference,
        bank.map(|bank| bank.bank_account_id),
        bank.map(|bank| bank.method) as _,
        bank.map(|bank| bank.amount),
        bank.map(|bank| bank.fee),
        entry_id,
        tx.user_id(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn mark_payment_void(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    sqlx::query!("UPDATE payments SET status = 'void', version = version + 1 WHERE id = $1", id)
        .execute(tx.db())
        .await?;
    Ok(())
}

/// Newest first, before the cursor's date and ID.
pub async fn list_payment_ids(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &PaymentFilter,
    cursor: Option<(NaiveDate, Uuid)>,
    limit: i64,
) -> ApiResult<Vec<Uuid>> {
    let search = Search::resolve(tx, filter.search.as_deref()).await?;
    let query = sqlx::query_scalar!(
        "SELECT id FROM payments
         WHERE organization_id = $1 AND side = $2 AND entity_id = ANY($3) AND (date, id) < (coalesce($4, 'infinity'::date), $5)
           AND ($6::uuid IS NULL OR party_id = $6) AND ($7::text IS NULL OR kind = $7)
           AND ($8::text IS NULL OR (number || ' ' || coalesce(reference, '')) ILIKE $8 OR party_id = ANY($9))
         ORDER BY date DESC, id DESC LIMIT $10",
        tx.organization_id(),
        filter.side as _,
        entity_ids,
        cursor.map(|(date, _)| date),
        cursor.map_or(Uuid::max(), |(_, id)| id),
        filter.party_id,
        filter.kind as _,
        search.as_ref().map(|search| search.pattern.as_str()),
        search.as_ref().map(|search| search.party_ids.as_slice()),
        limit,
    );
    // The best plan depends on which filters are set, so the statement is planned anew each time.
    Ok(query.persistent(false).fetch_all(tx.db()).await?)
}

/// Returns those of `ids` that are in the member's entities, in the order given.
pub async fn load_payments(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<Payment>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT p.id, p.entity_id, side AS "side: DocumentSide", p.kind AS "kind: PaymentKind", number,
                  status AS "status: PaymentStatus", party_id, party.code AS party_code, party.name AS party_name, date,
                  p.currency AS "currency: Currency", amount, base_amount, realized_gain, reference, bank_account_id,
                  bank.name AS "bank_name?", bank.currency AS "bank_currency?: Currency", method AS "method: PaymentMethod",
                  bank_amount, fee, entry_id, p.version
           FROM payments p JOIN parties party ON party.id = party_id LEFT JOIN bank_accounts bank ON bank.id = bank_account_id
           WHERE p.id = ANY($1) AND p.entity_id = ANY($2) ORDER BY array_position($1, p.id)"#,
        ids,
        &access.list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;

    let mut payments = Vec::new();
    for row in rows {
        let base_currency = access.get_entity(row.entity_id)?.base_currency;
        let can_void = row.status == PaymentStatus::Posted && access.has_permission(row.side.get_rules().void);
        payments.push(Payment {
            id: row.id,
            entity_id: row.entity_id,
            side: row.side,
            kind: row.kind,
            number: row.number,
            status: row.status,
            party_id: row.party_id,
            party: RecordReference { id: row.party_id, code: row.party_code, name: row.party_name },
            date: row.date,
            currency: row.currency,
            amount: row.currency.round(row.amount),
            base_amount: base_currency.round(row.base_amount),
            fx_rate: round_rate(row.base_amount / row.amount),
            realized_gain: base_currency.round(row.realized_gain),
            reference: row.reference,
            bank: row.bank_account_id.zip(row.bank_currency).map(|(id, currency)| PaymentBankDetails {
                account: RecordReference { id, code: None, name: row.bank_name.unwrap_or_default() },
                method: row.method.unwrap_or_default(),
                currency,
                amount: currency.round(row.bank_amount.unwrap_or_default()),
                fee: currency.round(row.fee.unwrap_or_default()),
            }),
            allocations: Vec::new(),
            overpayment: None,
            entry_id: row.entry_id,
            version: row.version,
            allowed_actions: Vec::from_iter(can_void.then_some(PaymentAction::Void)),
        });
    }
    add_allocations(tx, &mut payments).await?;
    Ok(payments)
}

async fn add_allocations(tx: &mut ReadTransaction, payments: &mut [Payment]) -> ApiResult<()> {
    let rows = sqlx::query!(
        r#"SELECT movement.entry_id, document_id, number AS "number!", kind AS "kind: DocumentKind", amount
           FROM document_movements movement JOIN documents document ON document.id = document_id
           WHERE movement.entry_id = ANY($1) ORDER BY movement.id"#,
        &payments.iter().map(|payment| payment.entry_id).collect::<Vec<_>>(),
    )
    .fetch_all(tx.db())
    .await?;
    for row in rows {
        let Some(payment) = payments.iter_mut().find(|payment| payment.entry_id == row.entry_id) else { continue };
        let amount = payment.currency.round(row.amount.abs());
        let allocation = PaymentAllocation { doc_id: row.document_id, number: row.number, kind: row.kind, amount };
        if row.amount > Decimal::ZERO {
            payment.overpayment = Some(allocation);
        } else {
            payment.allocations.push(allocation);
        }
    }
    Ok(())
}
