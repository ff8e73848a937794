//! Whether depreciation is posted, and the asset register equals the ledger.

use std::collections::HashMap;

use ledgerspan_assets::fixed_assets::{DueAsset, RegisterBalance, list_due_assets, list_register_balances};
use ledgerspan_domain::{calendar::Month, close::CloseCheckStatus};
use ledgerspan_platform::{access::Entity, transaction::ReadTransaction};

use super::{
    Span,
    model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, format_subject},
};

pub struct AssetRegister {
    /// With their charges up to the span's last month.
    due_assets: Vec<DueAsset>,
    /// Only of the accounts that the register uses.
    balances: HashMap<Month, Vec<RegisterBalance>>,
}

impl AssetRegister {
    pub async fn load(tx: &mut ReadTransaction, span: &Span) -> sqlx::Result<Self> {
        let mut balances = HashMap::new();
        for &month in span.entities_by_month.keys() {
            let mut accounts = list_register_balances(tx, &span.entity_ids, month.last_day()).await?;
            accounts.retain(|account| !account.register.is_zero());
            balances.insert(month, accounts);
        }
        Ok(Self { due_assets: list_due_assets(tx, &span.entity_ids, span.last_month).await?, balances })
    }

    pub fn check_depreciation(&self, entity: &Entity, month: Month) -> CloseCheck {
        let key = CloseCheckKey::Depreciation;
        let due_assets = self.due_assets.iter().filter(|due| due.asset.entity_id == entity.id);
        let mut records: Vec<_> = due_assets.filter_map(|due| describe_due_asset(due, month)).collect();
        let balances = self.balances.get(&month).into_iter().flatten().filter(|account| account.entity_id == entity.id);
        if records.is_empty() && balances.clone().next().is_none() {
            return CloseCheck::new(key, CloseCheckStatus::NotApplicable, "The asset register is empty.");
        }
        let due_count = records.len() as i64;
        records.extend(balances.filter_map(|account| describe_difference(account, entity)));
        CloseCheck::from_records(key, records, |count| match (count, due_count) {
            (0, _) => "Depreciation is posted, and the register equals the ledger.".to_owned(),
            (_, 0) => {
                format!("{} from the asset register.", format_subject(count, "account differs", "accounts differ"))
            }
            _ => format!("{} depreciation to post.", format_subject(due_count, "asset has", "assets have")),
        })
    }
}

fn describe_due_asset(DueAsset { asset, charges }: &DueAsset, month: Month) -> Option<CloseCheckRecord> {
    let first_month = charges.first().map(|charge| charge.month).filter(|first_month| *first_month <= month)?;
    let amount = charges.iter().take_while(|charge| charge.month <= month).map(|charge| charge.amount).sum();
    let detail = format!("{}, due from {}", asset.number, first_month.format_name());
    Some(
        CloseCheckRecord::new(CloseRecordKind::FixedAsset, asset.id, &asset.name, detail)
            .with_amount(amount, asset.currency),
    )
}

fn describe_difference(account: &RegisterBalance, entity: &Entity) -> Option<CloseCheckRecord> {
    let RegisterBalance { account_id, code, name, register, ledger, .. } = account;
    let currency = entity.base_currency;
    (ledger != register).then(|| {
        let detail =
            format!("Ledger {}, register {}", currency.format_amount(*ledger), currency.format_amount(*register));
        CloseCheckRecord::new(CloseRecordKind::Account, *account_id, format!("{code} {name}"), detail)
            .with_amount((ledger - register).abs(), currency)
    })
}
