//! Reads each entity's movements as items of the statement, in its own currency.
//!
//! Accounts are summed as if every entry were ordinary. The few entries that may be of another kind are then read line
//! by line, and moved to their own items.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::{
    account::{AccountSubtype, CashFlowClass, SystemRole},
    calendar::DateRange,
    cash_flow::{EntryKind, FlowAccount, FlowItem, allocate_line},
    translation::Movement,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::statements::{
    adjustments::load_adjustments,
    books::Books,
    loader::START_OF_BOOKS,
    queries::{AccountGroups, GroupSum, sum_partial_months, sum_whole_months},
    timeline::get_span,
};

/// Keyed by line index.
pub type Item = FlowItem<usize>;

/// What one entity, or the consolidation's adjustments, add to the statement besides net income.
#[derive(Default)]
pub struct PartFlows {
    pub items: Vec<(NaiveDate, Item, Decimal)>,
    /// The movements of the cash accounts since the first entry.
    pub cash: Vec<Movement<usize>>,
}

pub struct Flows {
    /// One for each entity of the scope.
    pub entities: Vec<PartFlows>,
    pub adjustments: PartFlows,
    /// The line index of each system account.
    pub role_lines: HashMap<SystemRole, usize>,
}

struct ScopeAccount {
    id: Uuid,
    entity_index: usize,
    facts: FlowAccount<usize>,
}

impl PartFlows {
    fn add_line(&mut self, account: FlowAccount<usize>, kind: EntryKind, date: NaiveDate, net_debit: Decimal) {
        let items = allocate_line(account, kind, net_debit).into_iter().filter(|(item, _)| *item != Item::NetIncome);
        self.items.extend(items.map(|(item, amount)| (date, item, amount)));
    }

    fn add_sum(&mut self, account: FlowAccount<usize>, date: NaiveDate, amount: Decimal) {
        self.add_line(account, EntryKind::Ordinary, date, amount);
        if account.is_cash() {
            // An asset, so that it translates at the closing rate whatever the account's own type.
            let account_type = AccountSubtype::Cash.get_type();
            self.cash.push(Movement { key: account.key, account_type, date, amount, is_intercompany: false });
        }
    }
}

pub async fn load_flows(tx: &mut ReadTransaction, books: &Books<'_>, ranges: &[DateRange]) -> ApiResult<Flows> {
    let accounts = list_accounts(tx, books).await?;
    let mut flows = Flows {
        entities: books.scope.entities.iter().map(|_| PartFlows::default()).collect(),
        adjustments: PartFlows::default(),
        role_lines: accounts.iter().filter_map(|account| Some((account.facts.role?, account.facts.key))).collect(),
    };
    let (sums, ()) = tx
        .join_reads(
            async |tx| Ok(sum_accounts(tx, books, &accounts, ranges).await?),
            async |tx| Ok(move_special_entries(tx, books.scope, &mut flows, &accounts, get_span(ranges)).await?),
        )
        .await?;
    for GroupSum { group_index, date, amount } in sums {
        let account = &accounts[group_index as usize];
        flows.entities[account.entity_index].add_sum(account.facts, date, amount);
    }

    // Reversed, so that the first of an entity's accounts stands for a line that merges several.
    let accounts_by_line: HashMap<_, _> =
        accounts.iter().rev().map(|account| ((account.entity_index, account.facts.key), account)).collect();
    for sum in books.intercompany_sums.iter().filter(|sum| !sum.movement.account_type.is_profit_and_loss()) {
        let Movement { key, date, amount, .. } = sum.movement;
        let account = accounts_by_line.get(&(sum.entity_index, key));
        if let Some(account) = account.filter(|account| !account.facts.is_cash()) {
            let entity_flows = &mut flows.entities[sum.entity_index];
            entity_flows.add_line(account.facts, EntryKind::Ordinary, date, -amount);
            entity_flows.items.push((date, Item::Intercompany, -amount));
        }
    }
    for Movement { key, date, amount, .. } in load_adjustments(tx, books.scope, &books.lines).await? {
        if let Some(account) = accounts.iter().find(|account| account.facts.key == key) {
            flows.adjustments.add_sum(account.facts, date, amount);
        }
    }
    Ok(flows)
}

/// In order of line and entity.
async fn list_accounts(tx: &mut ReadTransaction, books: &Books<'_>) -> sqlx::Result<Vec<ScopeAccount>> {
    let rows = sqlx::query!(
        r#"SELECT id, subtype AS "subtype: AccountSubtype", cash_flow_class AS "class: CashFlowClass",
                  system_role AS "role: SystemRole"
           FROM accounts WHERE entity_id = ANY($1)"#,
        &books.scope.list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;
    let rows: HashMap<Uuid, _> = rows.into_iter().map(|row| (row.id, row)).collect();
    let line_accounts =
        books.lines.iter().enumerate().flat_map(|(key, line)| line.accounts.iter().map(move |account| (key, account)));
    let accounts = line_accounts.map(|(key, account)| {
        let row = &rows[&account.account_id];
        let facts = FlowAccount { key, subtype: row.subtype, class: row.class, role: row.role };
        ScopeAccount { id: row.id, entity_index: account.entity_index, facts }
    });
    Ok(accounts.collect())
}

/// Cash from the first entry on, and the other accounts within `ranges`. The group index is that in `accounts`.
async fn sum_accounts(
    tx: &mut ReadTransaction,
    books: &Books<'_>,
    accounts: &[ScopeAccount],
    ranges: &[DateRange],
) -> sqlx::Result<Vec<GroupSum>> {
    let [mut cash_groups, mut other_groups]: [AccountGroups; 2] = Default::default();
    for (index, ScopeAccount { id, facts, .. }) in accounts.iter().enumerate() {
        if facts.is_cash() {
            cash_groups.add_account(*id, index as i32);
        } else if !facts.is_profit_and_loss() || facts.class != CashFlowClass::Operating {
            other_groups.add_account(*id, index as i32);
        }
    }
    let history = [ranges, &[DateRange { from: START_OF_BOOKS, ..get_span(ranges) }]].concat();
    let mut sums = Vec::new();
    for (groups, timeline) in
        [(cash_groups, books.create_timeline(&history)), (other_groups, books.create_timeline(ranges))]
    {
        sums.extend(sum_whole_months(tx.db(), &groups, &timeline).await?);
        sums.extend(sum_partial_months(tx.db(), &groups, &timeline).await?);
    }
    Ok(sums)
}

async fn move_special_entries(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    flows: &mut Flows,
    accounts: &[ScopeAccount],
    span: DateRange,
) -> sqlx::Result<()> {
    let marker_ids: Vec<Uuid> =
        accounts.iter().filter(|account| EntryKind::is_marked_by(&account.facts)).map(|account| account.id).collect();
    let lines = sqlx::query!(
        r#"WITH opening AS (
               SELECT id FROM journal_entries WHERE entity_id = ANY($4) AND source = 'opening' AND date BETWEEN $2 AND $3
           )
           SELECT entry_id, account_id, date, base_amount, entry_id IN (SELECT id FROM opening) AS "is_opening!"
           FROM journal_lines
           WHERE entry_id = ANY(array(
               SELECT entry_id FROM journal_lines WHERE account_id = ANY($1) AND date BETWEEN $2 AND $3
               UNION SELECT id FROM opening
           ))
           ORDER BY entry_id"#,
        &marker_ids,
        span.from,
        span.to,
        &scope.list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;
    let accounts: HashMap<Uuid, &ScopeAccount> = accounts.iter().map(|account| (account.id, account)).collect();
    for entry_lines in lines.chunk_by(|first, second| first.entry_id == second.entry_id) {
        let facts: Vec<_> = entry_lines.iter().map(|line| accounts[&line.account_id].facts).collect();
        // Imported opening balances that balance by themselves have no line on Opening balance equity.
        let kind = if entry_lines[0].is_opening { EntryKind::Opening } else { EntryKind::classify(&facts) };
        if kind == EntryKind::Ordinary {
            continue;
        }
        let entity_flows = &mut flows.entities[accounts[&entry_lines[0].account_id].entity_index];
        for (line, account) in entry_lines.iter().zip(facts) {
            entity_flows.add_line(account, EntryKind::Ordinary, line.date, -line.base_amount);
            entity_flows.add_line(account, kind, line.date, line.base_amount);
        }
    }
    Ok(())
}
