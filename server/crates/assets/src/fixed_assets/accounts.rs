//! Which accounts an asset may post to.

use ledgerspan_books::accounts::Account;
use ledgerspan_domain::account::{AccountSubtype, AccountType, SystemRole};
use ledgerspan_platform::error::{ApiError, ApiResult};
use uuid::Uuid;

#[derive(Clone, Copy)]
pub enum AccountPurpose {
    Asset,
    Accumulated,
    Expense,
    /// Pays for an asset.
    Payment,
    /// Receives the proceeds of a sale.
    Proceeds,
}

impl AccountPurpose {
    /// The request field, the account that applies when it is absent, and what to choose in users' words.
    fn get_rules(self) -> (&'static str, Option<SystemRole>, &'static str) {
        const SETTLEMENT: &str = "an account such as a bank, card or loan account";
        match self {
            Self::Asset => ("assetAccountId", Some(SystemRole::FixedAssets), "a fixed asset account"),
            Self::Accumulated => (
                "accumulatedAccountId",
                Some(SystemRole::AccumulatedDepreciation),
                "an accumulated depreciation account",
            ),
            Self::Expense => ("expenseAccountId", Some(SystemRole::DepreciationExpense), "an expense account"),
            Self::Payment => ("paymentAccountId", None, SETTLEMENT),
            Self::Proceeds => ("proceedsAccountId", None, SETTLEMENT),
        }
    }

    fn accepts(self, account: &Account) -> bool {
        use AccountSubtype::{AccumulatedDepreciation, FixedAsset};
        match self {
            Self::Asset => account.subtype == FixedAsset,
            Self::Accumulated => account.subtype == AccumulatedDepreciation,
            Self::Expense => account.account_type == AccountType::Expense,
            Self::Payment | Self::Proceeds => !matches!(account.subtype, FixedAsset | AccumulatedDepreciation),
        }
    }

    /// Validates `id` against the entity's `accounts`, or finds the default account.
    pub fn resolve_account_id(self, accounts: &[Account], id: Option<Uuid>) -> ApiResult<Uuid> {
        let (field, default_role, expectation) = self.get_rules();
        let is_chosen = |account: &&Account| match id {
            Some(id) => account.id == id,
            None => default_role.is_some() && account.system_role == default_role,
        };
        let account = accounts.iter().find(is_chosen).filter(|account| self.accepts(account));
        let account = account.ok_or_else(|| ApiError::invalid_field(field, format!("Choose {expectation}.")))?;
        let obstacle = match account.currency {
            _ if !account.active => "is inactive".to_owned(),
            _ if account.is_control || account.is_intercompany => "is posted to only by its own records".to_owned(),
            Some(currency) => format!("is held in {currency}, and the register is in the entity's currency"),
            None => return Ok(account.id),
        };
        Err(ApiError::invalid_field(field, format!("{} {obstacle}. Choose another account.", account.format_label())))
    }
}
