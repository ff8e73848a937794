use ledgerspan_domain::{
    account::{AccountSubtype, CashFlowClass, default_chart::DEFAULT_CHART, infer_subtype},
    currency::Currency,
};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult, check_version},
    transaction::WriteTransaction,
};
use uuid::Uuid;

use super::{
    Account, AccountChanges, NewAccount, get_account,
    queries::{self, AccountUsage},
};
use crate::ledger::rebuild_totals;

const MAX_ANCESTOR_COUNT: usize = 9;

/// Part of creating an entity, whose own audit event covers it.
pub async fn create_default_chart(tx: &mut WriteTransaction, entity_id: Uuid) -> ApiResult<()> {
    let accounts = DEFAULT_CHART.iter().map(|&(code, name, subtype, system_role)| Account {
        system_role,
        is_control: system_role.is_some_and(|role| role.is_control()),
        is_intercompany: system_role.is_some_and(|role| role.is_intercompany()),
        ..Account::new(entity_id, code, name, subtype)
    });
    Ok(queries::save_accounts(tx, &accounts.collect::<Vec<_>>()).await?)
}

pub async fn create_account(tx: &mut WriteTransaction, input: &NewAccount) -> ApiResult<Account> {
    tx.get_locked_entity(input.entity_id)?;
    let mut account = Account {
        account_type: input.account_type,
        description: input.description.as_deref().cloned(),
        parent_id: input.parent_id,
        required_dimension: input.required_dimension,
        is_control: input.is_control.unwrap_or(false),
        is_intercompany: input.is_intercompany.unwrap_or(false),
        ..Account::new(input.entity_id, &input.code, &input.name, infer_subtype(input.account_type, &input.name))
    };
    let parent_subtype = check_parent(tx, &account).await?;
    // A name that says more than the type, such as "Accumulated depreciation", wins over the parent's subtype.
    let is_generic = account.subtype == infer_subtype(input.account_type, "");
    account.subtype = input.subtype.or(parent_subtype.filter(|_| is_generic)).unwrap_or(account.subtype);
    account.cash_flow_class = input.cash_flow_class.unwrap_or(account.subtype.get_default_cash_flow_class());
    check_classification(&account)?;
    save_account(tx, account, None).await
}

pub async fn update_account(tx: &mut WriteTransaction, id: Uuid, changes: &AccountChanges) -> ApiResult<Account> {
    let before = get_account(tx, id).await?;
    let entity = tx.get_locked_entity(before.entity_id)?;
    check_version(before.version, changes.version)?;
    let account = apply_changes(&before, changes);
    check_classification(&account)?;
    check_changes(&before, &account, &queries::get_usage(tx, &before).await?, entity.base_currency)?;
    check_parent(tx, &account).await?;

    let account = save_account(tx, account, Some(&before)).await?;
    if account.subtype != before.subtype && account.has_postings && account.account_type.is_profit_and_loss() {
        rebuild_totals(tx.db(), entity.id).await?;
    }
    Ok(account)
}

/// Makes an account hold a foreign currency, which every line of it must then be in.
pub async fn set_account_currency(
    tx: &mut WriteTransaction,
    before: &Account,
    currency: Currency,
) -> ApiResult<Account> {
    if queries::has_lines_in_other_currency(tx, before.id, currency).await? {
        let message = format!("{} already has entries that are not in {currency}.", before.format_label());
        return Err(ApiError::invalid_field("currency", message));
    }
    save_account(tx, Account { currency: Some(currency), ..before.clone() }, Some(before)).await
}

fn apply_changes(before: &Account, changes: &AccountChanges) -> Account {
    let name = changes.name.as_deref().unwrap_or(&before.name).clone();
    let account_type = changes.account_type.unwrap_or(before.account_type);
    let default_subtype =
        if account_type == before.account_type { before.subtype } else { infer_subtype(account_type, &name) };
    let subtype = changes.subtype.unwrap_or(default_subtype);
    let default_class =
        if subtype == before.subtype { before.cash_flow_class } else { subtype.get_default_cash_flow_class() };
    Account {
        code: changes.code.as_deref().unwrap_or(&before.code).clone(),
        name,
        description: changes.description.as_deref().or(before.description.as_ref()).cloned(),
        account_type,
        subtype,
        cash_flow_class: changes.cash_flow_class.unwrap_or(default_class),
        parent_id: changes.parent_id.unwrap_or(before.parent_id),
        required_dimension: changes.required_dimension.unwrap_or(before.required_dimension),
        is_control: changes.is_control.unwrap_or(before.is_control),
        is_intercompany: changes.is_intercompany.unwrap_or(before.is_intercompany),
        active: changes.active.unwrap_or(before.active),
        ..before.clone()
    }
}

fn check_classification(account: &Account) -> ApiResult<()> {
    if account.subtype.get_type() != account.account_type {
        return Err(ApiError::invalid_field("subtype", "Choose a subtype that belongs to the account's type."));
    }
    if (account.subtype == AccountSubtype::Cash) != (account.cash_flow_class == CashFlowClass::Cash) {
        return Err(ApiError::invalid_field("cashFlowClass", "Cash and bank accounts, and only those, count as cash."));
    }
    Ok(())
}

fn check_changes(before: &Account, after: &Account, usage: &AccountUsage, base_currency: Currency) -> ApiResult<()> {
    let refuse = |field: &str, cause: &str| {
        let message = format!("{} {cause}", before.format_label());
        Err(ApiError::conflict("account_in_use", &message).with_field_error(field, message))
    };
    let get_behavior =
        |account: &Account| (account.subtype, account.is_control, account.is_intercompany, account.active);
    if before.system_role.is_some() && get_behavior(before) != get_behavior(after) {
        return refuse("type", "is a system account. It stays active and keeps its type and flags.");
    }
    if after.account_type != before.account_type && before.has_postings {
        return refuse("type", "has posted entries, so its type can't change.");
    }
    if after.account_type != before.account_type && usage.has_children {
        return refuse("type", "has sub-accounts. Move them before changing its type.");
    }
    if after.subtype != before.subtype && usage.has_bank_account {
        return refuse("subtype", "belongs to a bank account, so its subtype can't change.");
    }
    if before.active && !after.active && !before.account_type.is_profit_and_loss() && !usage.balance.is_zero() {
        let balance = base_currency.format_amount(usage.balance.abs());
        return refuse("active", &format!("has a balance of {balance}. Clear it before deactivating the account."));
    }
    Ok(())
}

/// Returns the parent's subtype, if the account has a parent.
async fn check_parent(tx: &mut WriteTransaction, account: &Account) -> ApiResult<Option<AccountSubtype>> {
    let Some(parent_id) = account.parent_id else { return Ok(None) };
    let refuse = |message| Err(ApiError::invalid_field("parentId", message));
    let lineage = queries::list_lineage(tx, account.entity_id, parent_id).await?;
    let Some(parent) = lineage.first() else { return refuse("Choose an account of this entity.") };
    if parent.subtype.get_type() != account.account_type {
        return refuse("Choose a parent of the same type.");
    }
    if lineage.iter().any(|ancestor| ancestor.id == account.id) {
        return refuse("An account can't be under itself or one of its sub-accounts.");
    }
    if lineage.len() > MAX_ANCESTOR_COUNT {
        return refuse("This parent is nested too deeply. Choose one nearer the top.");
    }
    Ok(Some(parent.subtype))
}

async fn save_account(tx: &mut WriteTransaction, account: Account, before: Option<&Account>) -> ApiResult<Account> {
    queries::save_accounts(tx, std::slice::from_ref(&account)).await.map_err(|error| {
        if violates_constraint(&error, "accounts_entity_id_code_key") {
            return ApiError::invalid_field("code", format!("Another account already has the code {}.", account.code));
        }
        error.into()
    })?;
    let account = get_account(tx, account.id).await?;
    let build_event = |action| NewEvent::new(action, RecordType::Account, account.id, account.format_label());
    let event = match before {
        Some(before) => build_event(AuditAction::Update).with_before(before),
        None => build_event(AuditAction::Create),
    };
    tx.record_event(event.with_entity(account.entity_id).with_after(&account));
    Ok(account)
}
