//! The indirect cash flow statement: which of its items each journal line adds to.
//!
//! A line that is not cash adds its credit to the items, and a line of cash adds nothing in total. Entries balance, so
//! the items sum to the change in cash, and a transfer between cash accounts leaves no trace.

use rust_decimal::Decimal;

use crate::account::{AccountSubtype, CashFlowClass, SystemRole};

/// What the statement needs to know of an account. `key` identifies its row.
#[derive(Clone, Copy, Debug)]
pub struct FlowAccount<K> {
    pub key: K,
    pub subtype: AccountSubtype,
    pub class: CashFlowClass,
    pub role: Option<SystemRole>,
}

impl<K> FlowAccount<K> {
    pub fn is_profit_and_loss(&self) -> bool {
        self.subtype.get_type().is_profit_and_loss()
    }

    pub fn is_cash(&self) -> bool {
        self.class == CashFlowClass::Cash && !self.is_profit_and_loss()
    }
}

/// Ordered as each section lists them. An inflow is positive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum FlowItem<K> {
    NetIncome,
    /// This and the next four take out of net income what is not operating cash.
    Depreciation,
    DisposalResult,
    ExchangeResultOnCash,
    OpeningProfit,
    Reclassified(K),
    Account(CashFlowClass, K),
    /// What is left of the movements between entities, which cancel out when they match.
    Intercompany,
    DisposalProceeds,
    OpeningBalances,
    ExchangeEffect,
}

impl<K> FlowItem<K> {
    /// `Cash` stands for the effect of exchange rates, which is in no section.
    pub fn get_class(&self) -> CashFlowClass {
        match self {
            Self::Account(class, _) => *class,
            Self::DisposalProceeds => CashFlowClass::Investing,
            Self::OpeningBalances => CashFlowClass::Financing,
            Self::ExchangeEffect => CashFlowClass::Cash,
            _ => CashFlowClass::Operating,
        }
    }
}

/// What an entry does, where its lines do not simply follow their accounts' classes.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum EntryKind {
    Ordinary,
    /// Brings in balances from a previous system.
    Opening,
    Disposal,
    /// Writes an asset down directly, without an accumulated depreciation account.
    WriteDown,
    /// Changes the carrying amount of cash.
    Exchange,
}

impl EntryKind {
    /// An entry without a line on such an account allocates as an ordinary one.
    pub fn is_marked_by<K>(account: &FlowAccount<K>) -> bool {
        use SystemRole::*;
        matches!(account.subtype, AccountSubtype::AccumulatedDepreciation | AccountSubtype::Depreciation)
            || matches!(account.role, Some(OpeningBalanceEquity | AssetDisposal | RealizedFx | UnrealizedFx))
    }

    /// From the accounts of all of an entry's lines, so that an entry and its reversal are of one kind.
    pub fn classify<K>(accounts: &[FlowAccount<K>]) -> Self {
        use AccountSubtype::{AccumulatedDepreciation, Depreciation, FixedAsset};
        let has_role = |role| accounts.iter().any(|account| account.role == Some(role));
        let has_subtype = |subtype| accounts.iter().any(|account| account.subtype == subtype);
        let is_cash_or_gain =
            |account: &FlowAccount<K>| account.is_cash() || account.role == Some(SystemRole::RealizedFx);
        let removes_asset =
            has_subtype(FixedAsset) && has_subtype(AccumulatedDepreciation) && !has_subtype(Depreciation);
        if has_role(SystemRole::OpeningBalanceEquity) {
            Self::Opening
        } else if has_role(SystemRole::AssetDisposal) || removes_asset {
            Self::Disposal
        } else if has_subtype(Depreciation)
            && !has_subtype(AccumulatedDepreciation)
            && !accounts.iter().any(FlowAccount::is_cash)
        {
            Self::WriteDown
        } else if has_role(SystemRole::UnrealizedFx) || accounts.iter().all(is_cash_or_gain) {
            Self::Exchange
        } else {
            Self::Ordinary
        }
    }
}

/// What a line of `net_debit` in an entry of `kind` adds to the statement.
pub fn allocate_line<K: Copy>(
    account: FlowAccount<K>,
    kind: EntryKind,
    net_debit: Decimal,
) -> Vec<(FlowItem<K>, Decimal)> {
    use FlowItem::*;
    let inflow = Decimal::ZERO - net_debit;
    if account.is_cash() {
        return match kind {
            EntryKind::Exchange => vec![(ExchangeResultOnCash, inflow), (ExchangeEffect, net_debit)],
            _ => Vec::new(),
        };
    }
    if !account.is_profit_and_loss() {
        return vec![(find_balance_item(account, kind), inflow)];
    }
    let (adjustment, destination) = match (kind, account.class) {
        (EntryKind::Opening, _) => (OpeningProfit, OpeningBalances),
        (EntryKind::Disposal, _) if account.role == Some(SystemRole::AssetDisposal) => {
            (DisposalResult, DisposalProceeds)
        }
        (EntryKind::Disposal, _) if account.subtype == AccountSubtype::Depreciation => (Depreciation, DisposalProceeds),
        (_, class @ (CashFlowClass::Investing | CashFlowClass::Financing)) => {
            (Reclassified(account.key), Account(class, account.key))
        }
        _ => return vec![(NetIncome, inflow)],
    };
    vec![(NetIncome, inflow), (adjustment, net_debit), (destination, inflow)]
}

fn find_balance_item<K>(account: FlowAccount<K>, kind: EntryKind) -> FlowItem<K> {
    let is_accumulated = account.subtype == AccountSubtype::AccumulatedDepreciation;
    let is_investing = account.class == CashFlowClass::Investing;
    match kind {
        EntryKind::Opening => FlowItem::OpeningBalances,
        EntryKind::Disposal if is_accumulated || is_investing => FlowItem::DisposalProceeds,
        EntryKind::WriteDown if is_investing => FlowItem::Depreciation,
        _ if is_accumulated => FlowItem::Depreciation,
        _ => FlowItem::Account(account.class, account.key),
    }
}

#[cfg(test)]
mod tests;
