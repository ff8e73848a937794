//! Posts a settlement of any kind: control lines for its documents, its other side, and the exchange difference.

use chrono::NaiveDate;
use ledgerspan_books::{
    ledger::{Dimensions, EntrySource, NewEntry, NewLine, post_entry},
    numbering::take_record_number,
};
use ledgerspan_domain::{account::SystemRole, currency::Currency, fx::round_rate, settlement::CarriedAmount};
use ledgerspan_platform::{audit::AuditAction, error::ApiResult, transaction::WriteTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{Payment, PaymentKind, PaymentMethod, allocation::Allocation, queries, service::get_payment};
use crate::invoicing::{
    DocumentSide,
    documents::{Content, DocumentKind, StoredDocument, store_document},
    movements::{Movement, apply_movements},
};

pub struct Settlement {
    pub entity_id: Uuid,
    pub side: DocumentSide,
    pub kind: PaymentKind,
    pub party_id: Uuid,
    pub date: NaiveDate,
    pub currency: Currency,
    /// The amount settled, and its value on `date`.
    pub value: CarriedAmount,
    pub reference: Option<String>,
    pub bank: Option<BankTransfer>,
    pub allocations: Vec<Allocation>,
    /// The part of `value` that becomes the party's credit.
    pub overpayment: Option<CarriedAmount>,
    /// The bank, fee or write-off lines.
    pub counter_lines: Vec<NewLine>,
}

/// In the bank account's currency.
pub struct BankTransfer {
    pub bank_account_id: Uuid,
    pub method: PaymentMethod,
    pub amount: Decimal,
    pub fee: Decimal,
}

impl Settlement {
    pub fn get_party_dimensions(&self) -> Dimensions {
        Dimensions { customer_id: (self.side == DocumentSide::Sales).then_some(self.party_id), ..Dimensions::default() }
    }

    fn get_names(&self) -> (&'static str, &'static str) {
        match self.kind {
            PaymentKind::Payment => (self.side.get_rules().payment_prefix, "Payment"),
            PaymentKind::Refund => ("REF", "Refund"),
            PaymentKind::Credit => ("CA", "Credit applied"),
            PaymentKind::WriteOff => ("WO", "Write-off"),
        }
    }
}

pub async fn post_settlement(tx: &mut WriteTransaction, settlement: &Settlement) -> ApiResult<Payment> {
    let (payment_id, (prefix, name)) = (Uuid::now_v7(), settlement.get_names());
    let number = take_record_number(tx, settlement.entity_id, prefix).await?;
    let mut overpayment =
        settlement.overpayment.map(|amount| build_overpayment(settlement, amount, &number, tx.user_id()));

    let mut changes: Vec<(&StoredDocument, CarriedAmount)> = Vec::new();
    for Allocation { document, cleared } in &settlement.allocations {
        changes.push((document, CarriedAmount { amount: -cleared.amount, base_amount: -cleared.base_amount }));
    }
    changes.extend(overpayment.as_ref().zip(settlement.overpayment));
    let movements: Vec<_> =
        changes.iter().map(|(document, change)| Movement { document_id: document.id, change: *change }).collect();

    let mut lines: Vec<NewLine> =
        changes.iter().map(|(document, change)| build_control_line(settlement, document, *change)).collect();
    lines.extend(settlement.counter_lines.iter().cloned());
    let realized_gain: Decimal = lines.iter().map(|line| line.base_amount.unwrap_or(line.amount)).sum();
    lines.push(
        NewLine::credit(SystemRole::RealizedFx, realized_gain).with_dimensions(settlement.get_party_dimensions()),
    );

    let entry = NewEntry {
        reference: Some(number.clone()),
        party_id: Some(settlement.party_id),
        ..NewEntry::new(EntrySource::Payment, Some(payment_id), settlement.date, lines)
            .with_memo(format!("{name} {number}"))
    };
    let entry = post_entry(tx, settlement.entity_id, &entry).await?;
    queries::insert_payment(tx, payment_id, &number, settlement, realized_gain, entry.id).await?;
    if let Some(document) = &mut overpayment {
        document.entry_id = Some(entry.id);
        store_document(tx, document).await?;
    }
    apply_movements(tx, &entry, Some(payment_id), &movements).await?;

    let payment = get_payment(tx, payment_id).await?;
    let has_moved_money = settlement.bank.is_some();
    tx.record_event(payment.build_event(if has_moved_money { AuditAction::Pay } else { AuditAction::Create }));
    Ok(payment)
}

fn build_control_line(settlement: &Settlement, document: &StoredDocument, change: CarriedAmount) -> NewLine {
    let sign = document.get_control_sign();
    let line = NewLine::debit(settlement.side.get_rules().control_role, sign * change.amount)
        .with_currency(settlement.currency, Some(document.content.fx_rate))
        .with_dimensions(settlement.get_party_dimensions())
        .with_memo(document.number.clone());
    NewLine { base_amount: Some(sign * change.base_amount), ..line }
}

/// It takes the payment's number.
fn build_overpayment(settlement: &Settlement, amount: CarriedAmount, number: &str, user_id: Uuid) -> StoredDocument {
    let content = Content {
        kind: DocumentKind::Overpayment,
        party_id: settlement.party_id,
        reference: settlement.reference.clone(),
        original_id: None,
        purchase_request_id: None,
        warehouse_id: None,
        date: settlement.date,
        due_date: settlement.date,
        currency: settlement.currency,
        fx_rate: round_rate(settlement.value.base_amount / settlement.value.amount),
        fx_rate_date: None,
        notes: None,
        total: amount.amount,
        base_total: amount.base_amount,
        lines: Vec::new(),
    };
    StoredDocument {
        number: Some(number.to_owned()),
        ..StoredDocument::new_draft(settlement.entity_id, settlement.side, content, user_id)
    }
}
