//! Balances as of today, from the same open items as the aging.

use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use ledgerspan_books::parties::Party;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{access::Entity, database::collect_column, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_trade::invoicing::{
    DocumentSide,
    aging::{OpenItem, load_party_items},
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

/// The party's open items by due date, in its entity's base currency.
pub async fn load_account_items(tx: &mut ReadTransaction, party: &Party, as_of: NaiveDate) -> ApiResult<Vec<OpenItem>> {
    load_party_items(tx, &[party.entity_id], DocumentSide::of_party(party.kind), &[party.id], as_of).await
}

pub async fn add_balances(tx: &mut ReadTransaction, parties: Vec<Party>) -> ApiResult<Vec<PartyWithBalance>> {
    let mut balances = HashMap::new();
    for side in [DocumentSide::Sales, DocumentSide::Purchases] {
        if tx.access().has_permission(side.get_rules().view) {
            balances.extend(load_balances(tx, &parties, side).await?);
        }
    }
    Ok(parties.into_iter().map(|party| PartyWithBalance { balance: balances.remove(&party.id), party }).collect())
}

/// The balances of those of `parties` that are on `side`, by party ID.
async fn load_balances(
    tx: &mut ReadTransaction,
    parties: &[Party],
    side: DocumentSide,
) -> ApiResult<HashMap<Uuid, PartyBalance>> {
    // Each entity has its own today.
    let mut parties_by_today: BTreeMap<NaiveDate, Vec<&Party>> = BTreeMap::new();
    for party in parties.iter().filter(|party| DocumentSide::of_party(party.kind) == side) {
        parties_by_today.entry(tx.get_entity(party.entity_id)?.get_today(tx.now())).or_default().push(party);
    }
    let mut balances = HashMap::new();
    for (today, parties) in parties_by_today {
        let mut entity_ids = collect_column(&parties, |party| party.entity_id);
        entity_ids.sort();
        entity_ids.dedup();
        let items = load_party_items(tx, &entity_ids, side, &collect_column(&parties, |party| party.id), today).await?;
        let items_by_party: HashMap<Uuid, &[OpenItem]> = items
            .chunk_by(|first, second| first.party_id == second.party_id)
            .map(|party_items| (party_items[0].party_id, party_items))
            .collect();
        for party in parties {
            let party_items = items_by_party.get(&party.id).copied().unwrap_or_default();
            balances.insert(party.id, sum_balance(party_items, &tx.get_entity(party.entity_id)?, today));
        }
    }
    Ok(balances)
}

pub async fn get_account(tx: &mut ReadTransaction, party: &Party) -> ApiResult<PartyAccount> {
    let side = DocumentSide::of_party(party.kind);
    let entity = tx.get_entity(party.entity_id)?;
    let today = entity.get_today(tx.now());
    let items = load_account_items(tx, party, today).await?;
    let describe_item = |item: &OpenItem| PartyOpenDocument {
        id: item.document_id,
        label: format!("{} {}", item.kind.get_name(side), item.number),
        kind: item.kind,
        date: item.date,
        due_date: item.due_date,
        days_overdue: is_overdue(item, today).then(|| (today - item.due_date).num_days()),
        currency: item.currency,
        amount: item.amount,
    };
    Ok(PartyAccount {
        balance: sum_balance(&items, &entity, today),
        open_documents: items.iter().take(MAX_OPEN_DOCUMENT_COUNT).map(describe_item).collect(),
        currencies: list_currencies(tx, party).await?,
        activity: load_recent_activity(tx, party, today).await?,
    })
}

fn sum_balance(items: &[OpenItem], entity: &Entity, today: NaiveDate) -> PartyBalance {
    PartyBalance {
        currency: entity.base_currency,
        total: entity.base_currency.round(items.iter().map(|item| item.report_amount).sum()),
        overdue: entity.base_currency.round(sum_overdue(items, today)),
        open_count: items.len(),
    }
}
