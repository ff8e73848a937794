//! Balances as of today, from the same open items as the aging.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_books::parties::Party;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{error::ApiResult, http::EntityScope, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use ledgerspan_trade::invoicing::{
    DocumentSide,
    aging::{OpenItem, load_open_items},
    documents::DocumentKind,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::activity::{PartyActivity, list_currencies, load_recent_activity};

const MAX_OPEN_DOCUMENT_COUNT: usize = 50;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartyBalance {
    /// The entity's base currency.
    pub currency: Currency,
    /// Open invoices or bills, less credits.
    pub total: Decimal,
    /// Invoices or bills past their due date, before credits.
    pub overdue: Decimal,
    pub open_count: usize,
}

#[derive(Serialize, ToSchema)]
pub struct PartyWithBalance {
    #[serde(flatten)]
    pub party: Party,
    /// Absent for a member who may not see the party's documents.
    pub balance: Option<PartyBalance>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartyAccount {
    pub balance: PartyBalance,
    /// The first 50 of `balance.openCount`, by due date.
    pub open_documents: Vec<PartyOpenDocument>,
    /// The last 10 changes to the balance, newest first.
    pub activity: Vec<PartyActivity>,
    /// The currencies that the party has documents in.
    pub currencies: Vec<Currency>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PartyOpenDocument {
    pub id: Uuid,
    /// As in "Invoice INV-0042".
    pub label: String,
    pub kind: DocumentKind,
    pub date: NaiveDate,
    pub due_date: NaiveDate,
    pub days_overdue: Option<i64>,
    pub currency: Currency,
    /// Negative for a credit.
    pub amount: Decimal,
}

pub fn is_overdue(item: &OpenItem, today: NaiveDate) -> bool {
    item.kind == DocumentKind::Standard && item.due_date < today
}

pub fn sum_overdue(items: &[OpenItem], today: NaiveDate) -> Decimal {
    items.iter().filter(|item| is_overdue(item, today)).map(|item| item.report_amount).sum()
}

/// The party's open items by due date, and the scope of its entity.
pub async fn load_party_items(tx: &mut ReadTransaction, party: &Party) -> ApiResult<(ReportScope, Vec<OpenItem>)> {
    let scope = ReportScope::resolve(tx, EntityScope::Entity(party.entity_id))?;
    let mut items = load_open_items(tx, &scope, DocumentSide::of_party(party.kind), scope.today).await?.items;
    items.retain(|item| item.party_id == party.id);
    Ok((scope, items))
}

pub async fn add_balances(tx: &mut ReadTransaction, parties: Vec<Party>) -> ApiResult<Vec<PartyWithBalance>> {
    let mut balances: HashMap<Uuid, PartyBalance> = HashMap::new();
    for party in &parties {
        let side = DocumentSide::of_party(party.kind);
        if balances.contains_key(&party.id) || !tx.access().has_permission(side.get_rules().view) {
            continue;
        }
        // One query serves every party of this entity and side.
        let scope = ReportScope::resolve(tx, EntityScope::Entity(party.entity_id))?;
        let items = load_open_items(tx, &scope, side, scope.today).await?.items;
        let items_by_party: HashMap<Uuid, &[OpenItem]> = items
            .chunk_by(|first, second| first.party_id == second.party_id)
            .map(|party_items| (party_items[0].party_id, party_items))
            .collect();
        for peer in
            parties.iter().filter(|peer| peer.entity_id == party.entity_id && DocumentSide::of_party(peer.kind) == side)
        {
            balances.insert(peer.id, sum_balance(items_by_party.get(&peer.id).copied().unwrap_or_default(), &scope));
        }
    }
    Ok(parties.into_iter().map(|party| PartyWithBalance { balance: balances.remove(&party.id), party }).collect())
}

pub async fn get_account(tx: &mut ReadTransaction, party: &Party) -> ApiResult<PartyAccount> {
    let side = DocumentSide::of_party(party.kind);
    let (scope, items) = load_party_items(tx, party).await?;
    let describe_item = |item: &OpenItem| PartyOpenDocument {
        id: item.document_id,
        label: format!("{} {}", item.kind.get_name(side), item.number),
        kind: item.kind,
        date: item.date,
        due_date: item.due_date,
        days_overdue: is_overdue(item, scope.today).then(|| (scope.today - item.due_date).num_days()),
        currency: item.currency,
        amount: item.amount,
    };
    Ok(PartyAccount {
        balance: sum_balance(&items, &scope),
        open_documents: items.iter().take(MAX_OPEN_DOCUMENT_COUNT).map(describe_item).collect(),
        currencies: list_currencies(tx, party).await?,
        activity: load_recent_activity(tx, party, scope.today).await?,
    })
}

fn sum_balance(items: &[OpenItem], scope: &ReportScope) -> PartyBalance {
    PartyBalance {
        currency: scope.currency,
        total: scope.currency.round(items.iter().map(|item| item.report_amount).sum()),
        overdue: scope.currency.round(sum_overdue(items, scope.today)),
        open_count: items.len(),
    }
}
