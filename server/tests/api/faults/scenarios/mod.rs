//! Short sequences of requests. Each tells the model what its acknowledged steps did, and stops at a refusal.

mod access;
mod assets;
mod banking;
mod budgets;
mod documents;
mod group;
mod ledger;
mod reports;
mod spend;
mod stock;

use rand::seq::IndexedRandom;
use reqwest::Method;
use serde_json::{Value, json};

use super::{
    company::Entity,
    member::{Input, Member},
    model::Record,
};
use crate::support::get_id;

/// Members choose among the latest records, so that they often race for one.
const RECENT_RECORD_COUNT: usize = 12;

#[derive(Clone, Copy, Debug)]
pub enum Scenario {
    Journal,
    Accrual,
    JournalImport,
    Reclassification,
    Attachment,
    Document,
    DocumentImport,
    Payment,
    Credit,
    WriteOff,
    Purchase,
    Sale,
    JobIssue,
    Reimbursement,
    Time,
    BudgetChange,
    BudgetImport,
    Asset,
    Depreciation,
    Disposal,
    Loan,
    Revaluation,
    Adjustment,
    BankLine,
    Withdrawal,
    Deposit,
    Reconciliation,
    RoleChange,
    Void,
    CloseTask,
    Close,
    TrialBalance,
    Report,
}

/// A scenario comes after those whose records it needs.
#[rustfmt::skip]
pub const SCENARIO_WEIGHTS: [(Scenario, u32); 33] = [
    (Scenario::Journal, 14), (Scenario::Accrual, 2), (Scenario::JournalImport, 2), (Scenario::Reclassification, 2),
    (Scenario::Attachment, 1), (Scenario::Document, 14), (Scenario::DocumentImport, 3), (Scenario::Payment, 16),
    (Scenario::Credit, 3), (Scenario::WriteOff, 2), (Scenario::Purchase, 6), (Scenario::Sale, 7),
    (Scenario::JobIssue, 2), (Scenario::Reimbursement, 6), (Scenario::Time, 6), (Scenario::BudgetChange, 3),
    (Scenario::BudgetImport, 1), (Scenario::Asset, 2), (Scenario::Depreciation, 1), (Scenario::Disposal, 1),
    (Scenario::Loan, 4), (Scenario::Revaluation, 1), (Scenario::Adjustment, 1), (Scenario::BankLine, 2),
    (Scenario::Withdrawal, 2), (Scenario::Deposit, 2), (Scenario::Reconciliation, 2), (Scenario::RoleChange, 2),
    (Scenario::Void, 14), (Scenario::CloseTask, 1), (Scenario::Close, 1), (Scenario::TrialBalance, 3),
    (Scenario::Report, 2),
];

impl Member<'_> {
    /// Returns `None` when a step was refused.
    pub async fn run_scenario(&self, scenario: Scenario, input: &Input<'_>) -> Option<()> {
        match scenario {
            Scenario::Journal => self.post_journal(input).await,
            Scenario::Accrual => self.post_accrual(input).await,
            Scenario::JournalImport => self.import_journal(input).await,
            Scenario::Reclassification => self.reclassify_line().await,
            Scenario::Attachment => self.attach_file().await,
            Scenario::Document => self.post_document(input).await,
            Scenario::DocumentImport => self.import_documents(input).await,
            Scenario::Payment => self.pay_document(input).await,
            Scenario::Credit => self.credit_invoice(input).await,
            Scenario::WriteOff => self.write_off_document(input).await,
            Scenario::Purchase => self.purchase_stock(input).await,
            Scenario::Sale => self.sell_stock(input).await,
            Scenario::JobIssue => self.issue_stock_to_job(input).await,
            Scenario::Reimbursement => self.claim_expense(input).await,
            Scenario::Time => self.enter_time(input).await,
            Scenario::BudgetChange => self.raise_budget(input).await,
            Scenario::BudgetImport => self.import_budget(input).await,
            Scenario::Asset => self.buy_asset(input).await,
            Scenario::Depreciation => self.run_depreciation(input).await,
            Scenario::Disposal => self.sell_asset(input).await,
            Scenario::Loan => self.lend_to_subsidiary(input).await,
            Scenario::Revaluation => self.revalue_month(input).await,
            Scenario::Adjustment => self.adjust_consolidation(input).await,
            Scenario::BankLine => self.categorize_bank_line(input).await,
            Scenario::Withdrawal => self.match_withdrawal(input).await,
            Scenario::Deposit => self.match_deposit(input).await,
            Scenario::Reconciliation => self.reconcile_savings(input).await,
            Scenario::RoleChange => self.change_role(input).await,
            Scenario::Void => self.void_record().await,
            Scenario::CloseTask => self.sign_off_close_task(input).await,
            Scenario::Close => self.close_and_reopen_first_month(input).await,
            Scenario::TrialBalance => self.check_trial_balance().await,
            Scenario::Report => self.read_report(input).await,
        }
    }

    /// Returns the path of the new record.
    async fn create_record(&self, collection: &str, input: &Input<'_>, mut body: Value) -> Option<String> {
        body["entityId"] = json!(input.entity.books.entity_id);
        body["date"] = json!(input.date);
        Some(format!("{collection}/{}", get_id(&self.post(collection, body).await?)))
    }

    fn choose_record(&self, is_candidate: impl Fn(&Record) -> bool) -> Option<Record> {
        let model = self.model.borrow();
        let candidates = model.records.iter().rev().filter(|record| is_candidate(record)).take(RECENT_RECORD_COUNT);
        candidates.cloned().collect::<Vec<_>>().choose(&mut self.random.borrow_mut()).cloned()
    }

    /// Reads a record of one of `collections`, such as `/invoices`.
    async fn fetch_recent_record(&self, collections: &[&str]) -> Option<(&Entity, Value)> {
        let record = self.choose_record(|record| collections.iter().any(|name| record.path.starts_with(name)))?;
        let body = self.get(&record.path).await?;
        let entity = self.company.entities.iter().find(|entity| body["entityId"] == entity.books.entity_id)?;
        Some((entity, body))
    }

    /// Returns the `importedCount`.
    async fn import_file(&self, kind: &str, entity: &Entity, file: &str) -> Option<u64> {
        let path = format!("/imports/{kind}?entity={}", entity.books.entity_id);
        self.send(&self.client, Method::POST, &path, file.to_owned()).await?["importedCount"].as_u64()
    }

    async fn find_only_item(&self, path: &str) -> Value {
        let page = self.get(path).await.unwrap_or_default();
        let Some([item]) = page["items"].as_array().map(Vec::as_slice) else {
            panic!("expected one item: path={path} page={page}")
        };
        item.clone()
    }
}
