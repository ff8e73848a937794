use ledgerspan_domain::{
    account::{AccountSubtype, AccountType},
    currency::Currency,
};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult, check_version},
    http::{Name, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::accounts::{self, Account, AccountChanges, NewAccount};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum BankAccountKind {
    Bank,
    CreditCard,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FeedStatus {
    None,
    Connected,
    Error,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankAccount {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub kind: BankAccountKind,
    pub currency: Currency,
    pub ledger_account_id: Uuid,
    pub ledger_account: RecordReference,
    pub feed_status: FeedStatus,
    pub version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewBankAccount {
    pub entity_id: Uuid,
    pub name: Name,
    pub currency: Currency,
    /// Defaults to a new account with the next free code.
    pub ledger_account_id: Option<Uuid>,
    /// Follows the ledger account if one is given, and otherwise defaults to `bank`.
    pub kind: Option<BankAccountKind>,
}

#[derive(Deserialize, ToSchema)]
pub struct BankAccountChanges {
    pub version: i32,
    pub name: Name,
}

/// Answers 404 for a bank account outside the member's entities.
pub async fn get_bank_account(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<BankAccount> {
    let entity_ids = tx.access().list_entity_ids();
    queries::select_bank_accounts(tx, &entity_ids, Some(id), None, 1).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn create_bank_account(tx: &mut WriteTransaction, input: &NewBankAccount) -> ApiResult<BankAccount> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let account = match input.ledger_account_id {
        Some(account_id) => adopt_ledger_account(tx, entity.id, account_id).await?,
        None => create_ledger_account(tx, input).await?,
    };
    let id = Uuid::now_v7();
    let kind =
        if account.subtype == AccountSubtype::Cash { BankAccountKind::Bank } else { BankAccountKind::CreditCard };
    queries::insert_bank_account(tx, id, input, kind, account.id).await.map_err(|error| {
        if violates_constraint(&error, "bank_accounts_ledger_account_id_key") {
            return ApiError::invalid_field(
                "ledgerAccountId",
                "Another bank account already uses this ledger account.",
            );
        }
        error.into()
    })?;
    if input.currency != entity.base_currency {
        accounts::set_account_currency(tx, &account, input.currency).await?;
    }

    let bank_account = get_bank_account(tx, id).await?;
    let event = NewEvent::new(AuditAction::Create, RecordType::BankAccount, id, &bank_account.name);
    tx.record_event(event.with_entity(entity.id).with_after(&bank_account));
    Ok(bank_account)
}

pub async fn update_bank_account(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &BankAccountChanges,
) -> ApiResult<BankAccount> {
    let before = get_bank_account(tx, id).await?;
    check_version(before.version, changes.version)?;
    queries::rename_bank_account(tx, id, &changes.name).await?;
    let after = get_bank_account(tx, id).await?;
    let event = NewEvent::new(AuditAction::Update, RecordType::BankAccount, id, &after.name);
    tx.record_event(event.with_entity(after.entity_id).with_before(&before).with_after(&after));
    Ok(after)
}

/// An account with the catch-all subtype of its type becomes a cash or credit card account.
async fn adopt_ledger_account(tx: &mut WriteTransaction, entity_id: Uuid, account_id: Uuid) -> ApiResult<Account> {
    let refuse =
        || ApiError::invalid_field("ledgerAccountId", "Choose an active bank or credit card account of this entity.");
    let accounts = accounts::list_accounts(tx, &[entity_id]).await?;
    let account = accounts.into_iter().find(|account| account.id == account_id).ok_or_else(refuse)?;
    if !account.active || account.is_control || account.system_role.is_some() {
        return Err(refuse());
    }
    let subtype = match account.subtype {
        AccountSubtype::Cash | AccountSubtype::CreditCard => return Ok(account),
        AccountSubtype::OtherCurrentAsset => AccountSubtype::Cash,
        AccountSubtype::OtherCurrentLiability => AccountSubtype::CreditCard,
        _ => return Err(refuse()),
    };
    let changes = AccountChanges { version: account.version, subtype: Some(subtype), ..Default::default() };
    accounts::update_account(tx, account.id, &changes).await
}

async fn create_ledger_account(tx: &mut WriteTransaction, input: &NewBankAccount) -> ApiResult<Account> {
    // The codes follow the default chart's bank and card accounts.
    let (account_type, subtype, mut code) = match input.kind.unwrap_or(BankAccountKind::Bank) {
        BankAccountKind::Bank => (AccountType::Asset, AccountSubtype::Cash, 1031),
        BankAccountKind::CreditCard => (AccountType::Liability, AccountSubtype::CreditCard, 2111),
    };
    let accounts = accounts::list_accounts(tx, &[input.entity_id]).await?;
    while accounts.iter().any(|account| account.code == code.to_string()) {
        code += 1;
    }
    let code = code.to_string().parse().map_err(ApiError::internal)?;
    let account = NewAccount {
        subtype: Some(subtype),
        ..NewAccount::new(input.entity_id, code, input.name.clone(), account_type)
    };
    accounts::create_account(tx, &account).await
}
