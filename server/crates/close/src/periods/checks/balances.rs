//! The balances of the Balance Sheet's accounts, and the checks that need nothing else.

use ledgerspan_domain::{
    account::{AccountSubtype, SystemRole},
    calendar::Month,
    close::has_unusual_sign,
};
use ledgerspan_platform::{access::Entity, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    Span,
    model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, format_subject},
    running_totals::RunningTotals,
};

pub struct Balances {
    accounts: Vec<Account>,
    /// Debits less credits, by account.
    totals: RunningTotals<Uuid>,
}

pub struct Account {
    pub id: Uuid,
    entity_id: Uuid,
    code: String,
    name: String,
    pub subtype: AccountSubtype,
    system_role: Option<SystemRole>,
    is_control: bool,
    pub is_intercompany: bool,
}

impl Account {
    pub fn to_record(&self, detail: impl Into<String>) -> CloseCheckRecord {
        CloseCheckRecord::new(CloseRecordKind::Account, self.id, format!("{} {}", self.code, self.name), detail)
    }

    /// A control account that a member added has a subledger only if it holds stock.
    pub fn has_subledger(&self) -> bool {
        self.is_control && (self.system_role.is_some() || self.subtype == AccountSubtype::Inventory)
    }

    fn is_suspense(&self) -> bool {
        matches!(self.system_role, Some(SystemRole::Suspense | SystemRole::OpeningBalanceEquity))
    }

    fn describe_balance(&self, entity: &Entity, net_debit: Decimal) -> CloseCheckRecord {
        let side = if net_debit > Decimal::ZERO { "Debit balance" } else { "Credit balance" };
        self.to_record(side).with_amount(net_debit.abs(), entity.base_currency)
    }
}

impl Balances {
    pub async fn load(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Self> {
        let accounts = sqlx::query_as!(
            Account,
            r#"SELECT id, entity_id, code, name, subtype AS "subtype: AccountSubtype",
                      system_role AS "system_role: SystemRole", is_control, is_intercompany
               FROM accounts WHERE entity_id = ANY($1) AND type IN ('asset', 'liability', 'equity') ORDER BY code"#,
            &span.entity_ids,
        )
        .fetch_all(tx.db())
        .await?;
        let account_ids: Vec<Uuid> = accounts.iter().map(|account| account.id).collect();
        let rows = sqlx::query!(
            r#"SELECT account_id, greatest(month, $2) AS "month!: Month", sum(debit - credit) AS "net_debit!"
               FROM account_period_totals WHERE account_id = ANY($1) AND month <= $3 GROUP BY 1, 2"#,
            &account_ids,
            span.first_month.first_day(),
            span.last_month.first_day(),
        )
        .fetch_all(tx.db())
        .await?;
        Ok(Self { accounts, totals: rows.into_iter().map(|row| (row.account_id, row.month, row.net_debit)).collect() })
    }

    /// Each of the entity's accounts with its debits less credits at the month's end.
    pub fn list_balances(&self, entity: &Entity, month: Month) -> impl Iterator<Item = (&Account, Decimal)> {
        let entity_id = entity.id;
        let accounts = self.accounts.iter().filter(move |account| account.entity_id == entity_id);
        accounts.map(move |account| (account, self.totals.get_total(&account.id, month)))
    }

    pub fn check_suspense(&self, entity: &Entity, month: Month) -> CloseCheck {
        let records = (self.list_balances(entity, month))
            .filter(|(account, net_debit)| account.is_suspense() && !net_debit.is_zero())
            .map(|(account, net_debit)| account.describe_balance(entity, net_debit));
        CloseCheck::from_records(CloseCheckKey::Suspense, records.collect(), |count| match count {
            0 => "Nothing is left in suspense or opening balance equity.".to_owned(),
            _ => {
                format!("{} a balance to clear.", format_subject(count, "holding account has", "holding accounts have"))
            }
        })
    }

    /// An intercompany balance can be owed either way, and suspense has a check of its own.
    pub fn check_signs(&self, entity: &Entity, month: Month) -> CloseCheck {
        let records = (self.list_balances(entity, month))
            .filter(|(account, _)| !account.is_intercompany && !account.is_suspense())
            .filter(|(account, net_debit)| has_unusual_sign(account.subtype, *net_debit))
            .map(|(account, net_debit)| account.describe_balance(entity, net_debit));
        CloseCheck::from_records(CloseCheckKey::UnusualSigns, records.collect(), |count| {
            let subject = format_subject(count, "asset or liability has", "assets or liabilities have");
            format!("{subject} a balance on the wrong side.")
        })
    }
}
