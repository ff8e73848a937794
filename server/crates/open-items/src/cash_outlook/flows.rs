//! The receipts and payments that open items are expected to become.

use std::{collections::HashMap, sync::Arc};

use chrono::NaiveDate;
use ledgerspan_domain::fx::convert_amount;
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind};
use ledgerspan_trade::invoicing::{
    DocumentSide,
    aging::{ClosingRates, OpenItem, OpenItems, load_open_items},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::collections::load_promises;

#[derive(Clone, Copy, PartialEq)]
pub enum FlowKind {
    Receipt,
    Bill,
    Reimbursement,
}

pub struct Flow {
    pub kind: FlowKind,
    pub record_id: Uuid,
    entity_id: Uuid,
    party_name: Arc<str>,
    number: String,
    /// The due date, or the date that a customer promised. It may have passed.
    pub date: NaiveDate,
    /// Positive, in the currency of the scope.
    pub amount: Decimal,
}

impl Flow {
    pub fn get_cash_change(&self) -> Decimal {
        if self.kind == FlowKind::Receipt { self.amount } else { -self.amount }
    }

    /// Entities number their records independently, so a row of several entities names its own.
    pub fn build_row(&self, scope: &ReportScope, amount: Decimal) -> Row {
        let drill_down = match self.kind {
            FlowKind::Reimbursement => DrillDown::SpendRequest { request_id: self.record_id },
            kind => DrillDown::Document { document_id: self.record_id, is_bill: kind == FlowKind::Bill },
        };
        let prefix = if self.kind == FlowKind::Reimbursement { "Reimbursement " } else { "" };
        let entity = scope.entities.iter().find(|entity| entity.id == self.entity_id && scope.entities.len() > 1);
        let suffix = entity.map(|entity| format!(" ({})", entity.name)).unwrap_or_default();
        Row::new(
            RowKind::Detail,
            self.record_id.to_string(),
            format!("{} · {prefix}{}{suffix}", self.party_name, self.number),
        )
        .with_value("date", self.date)
        .with_value("amount", amount)
        .with_drill_down(drill_down)
    }
}

/// Adds `note` unless the report already has it.
pub fn add_note(report: &mut Report, note: Note) {
    if report.notes.iter().all(|existing| existing.text != note.text) {
        report.notes.push(note);
    }
}

pub fn add_information(report: &mut Report, text: impl Into<String>) {
    add_note(report, Note { kind: NoteKind::Information, text: text.into() });
}

/// Open bills and approved reimbursements. Notes on their preparation go to `report`.
pub async fn load_outflows(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    rates: &ClosingRates,
    report: &mut Report,
) -> ApiResult<Vec<Flow>> {
    let bills = load_net_items(tx, scope, DocumentSide::Purchases, rates, report).await?;
    let mut flows: Vec<Flow> = bills.into_iter().map(|bill| build_flow(FlowKind::Bill, bill.due_date, bill)).collect();
    if tx.access().has_permission(Permission::SpendView) {
        flows.extend(load_reimbursements(tx, scope, rates).await?);
    } else {
        let text = "Reimbursements are left out, because your role can't see everyone's spend.".to_owned();
        add_note(report, Note { kind: NoteKind::PartialScope, text });
    }
    Ok(flows)
}

/// Open invoices, each on its promised date if it has one.
pub async fn load_receipts(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    rates: &ClosingRates,
    report: &mut Report,
) -> ApiResult<Vec<Flow>> {
    let promises = load_promises(tx, &scope.list_entity_ids()).await?;
    let build_receipt = |invoice: OpenItem| {
        let promise = promises.get(&invoice.party_id).filter(|promise| promise.covers(&invoice));
        build_flow(FlowKind::Receipt, promise.map_or(invoice.due_date, |promise| promise.promised_date), invoice)
    };
    Ok(load_net_items(tx, scope, DocumentSide::Sales, rates, report).await?.into_iter().map(build_receipt).collect())
}

fn build_flow(kind: FlowKind, date: NaiveDate, item: OpenItem) -> Flow {
    let OpenItem { document_id: record_id, entity_id, party_name, number, report_amount: amount, .. } = item;
    Flow { kind, record_id, entity_id, party_name, number, date, amount }
}

/// Invoices or bills, less each party's unused credits, which are set against its earliest documents.
async fn load_net_items(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    side: DocumentSide,
    rates: &ClosingRates,
    report: &mut Report,
) -> ApiResult<Vec<OpenItem>> {
    let OpenItems { items, notes } = load_open_items(tx, scope, side, rates).await?;
    notes.into_iter().for_each(|note| add_note(report, note));
    let (credits, mut items): (Vec<_>, Vec<_>) = items.into_iter().partition(|item| item.amount < Decimal::ZERO);
    let mut unused_credits: HashMap<Uuid, Decimal> = HashMap::new();
    for credit in &credits {
        *unused_credits.entry(credit.party_id).or_default() -= credit.report_amount;
    }
    for item in &mut items {
        if let Some(unused_credit) = unused_credits.get_mut(&item.party_id) {
            let offset = item.report_amount.min(*unused_credit);
            *unused_credit -= offset;
            item.report_amount -= offset;
            add_information(report, "Unused credits are set against the same party's earliest documents.");
        }
    }
    items.retain(|item| !item.report_amount.is_zero());
    Ok(items)
}

/// A reimbursement has no terms, so it is due today.
async fn load_reimbursements(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    rates: &ClosingRates,
) -> ApiResult<Vec<Flow>> {
    let rows = sqlx::query!(
        r#"SELECT request.id, entity_id, number, base_amount, coalesce(users.name, users.email) AS "payee_name!"
           FROM spend_requests request JOIN users ON users.id = payee_id
           WHERE entity_id = ANY($1) AND type = 'reimbursement' AND status = 'approved'
           ORDER BY array_position($1, entity_id), request.id"#,
        &scope.list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;
    let mut flows = Vec::with_capacity(rows.len());
    for entity_rows in rows.chunk_by(|first, second| first.entity_id == second.entity_id) {
        let rate = rates.get_rate(&tx.get_entity(entity_rows[0].entity_id)?)?;
        flows.extend(entity_rows.iter().map(|row| Flow {
            kind: FlowKind::Reimbursement,
            record_id: row.id,
            entity_id: row.entity_id,
            party_name: row.payee_name.as_str().into(),
            number: row.number.clone(),
            date: scope.today,
            amount: convert_amount(row.base_amount, rate, scope.currency),
        }));
    }
    Ok(flows)
}
