//! Whether depreciation is posted, and the asset register equals the ledger.

use ledgerspan_assets::fixed_assets::{DueAsset, list_due_assets, list_register_changes};
use ledgerspan_domain::{calendar::Month, close::CloseCheckStatus};
use ledgerspan_platform::{access::Entity, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    Span,
    balances::{Account, Balances},
    model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, MAX_RECORD_COUNT, format_subject},
    running_totals::RunningTotals,
};

pub struct AssetRegister {
    /// With their charges up to the span's last month.
    due_assets: Vec<DueAsset>,
    /// Debits less credits, by account.
    totals: RunningTotals<Uuid>,
}

impl AssetRegister {
    pub async fn load(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Self> {
        let changes = list_register_changes(tx, &span.entity_ids, span.first_month, span.last_month).await?;
        Ok(Self {
            due_assets: list_due_assets(tx, &span.entity_ids, span.last_month).await?,
            totals: changes.into_iter().map(|change| (change.account_id, change.month, change.net_debit)).collect(),
        })
    }

    pub fn check_depreciation(&self, balances: &Balances, entity: &Entity, month: Month) -> CloseCheck {
        let key = CloseCheckKey::Depreciation;
        let is_due = |due: &&DueAsset| due.asset.entity_id == entity.id && due.charges[0].month <= month;
        let due_assets: Vec<&DueAsset> = self.due_assets.iter().filter(is_due).collect();
        let mut accounts: Vec<(&Account, Decimal, Decimal)> = (balances.list_balances(entity, month))
            .map(|(account, ledger)| (account, ledger, self.totals.get_total(&account.id, month)))
            .filter(|(_, _, register)| !register.is_zero())
            .collect();
        if due_assets.is_empty() && accounts.is_empty() {
            return CloseCheck::new(key, CloseCheckStatus::NotApplicable, "The asset register is empty.");
        }
        accounts.retain(|(_, ledger, register)| ledger != register);

        let due_count = due_assets.len() as i64;
        let check = CloseCheck::from_count(key, due_count + accounts.len() as i64, |count| match (count, due_count) {
            (0, _) => "Depreciation is posted, and the register equals the ledger.".to_owned(),
            (_, 0) => {
                format!("{} from the asset register.", format_subject(count, "account differs", "accounts differ"))
            }
            _ => format!("{} depreciation to post.", format_subject(due_count, "asset has", "assets have")),
        });
        let differences = accounts
            .into_iter()
            .map(|(account, ledger, register)| describe_difference(entity, account, ledger, register));
        let records = due_assets.into_iter().map(|due| describe_due_asset(due, month)).chain(differences);
        CloseCheck { records: records.take(MAX_RECORD_COUNT).collect(), ..check }
    }
}

fn describe_due_asset(DueAsset { asset, charges }: &DueAsset, month: Month) -> CloseCheckRecord {
    let amount = charges.iter().take_while(|charge| charge.month <= month).map(|charge| charge.amount).sum();
    let detail = format!("{}, due from {}", asset.number, charges[0].month.format_name());
    CloseCheckRecord::new(CloseRecordKind::FixedAsset, asset.id, &asset.name, detail)
        .with_amount(amount, asset.currency)
}

fn describe_difference(entity: &Entity, account: &Account, ledger: Decimal, register: Decimal) -> CloseCheckRecord {
    let currency = entity.base_currency;
    let detail = format!("Ledger {}, register {}", currency.format_amount(ledger), currency.format_amount(register));
    account.to_record(detail).with_amount((ledger - register).abs(), currency)
}
