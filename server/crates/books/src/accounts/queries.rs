use chrono::NaiveDate;
use ledgerspan_domain::{
    account::{AccountSubtype, AccountType, CashFlowClass, Dimension, SystemRole},
    calendar::{Month, get_fiscal_year_start},
    currency::Currency,
};
use ledgerspan_platform::{
    access::{Access, Entity, Permission},
    database::collect_column,
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use sqlx::Result;
use uuid::Uuid;

use super::model::{Account, AccountAction};

/// Answers 404 for an account outside the member's entities.
pub async fn get_account(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<Account> {
    let entity_ids = tx.access().list_entity_ids();
    select_accounts(tx, &entity_ids, Some(id)).await?.pop().ok_or_else(ApiError::not_found)
}

/// Every account of the entities, by code.
pub async fn list_accounts(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> ApiResult<Vec<Account>> {
    Ok(select_accounts(tx, entity_ids, None).await?)
}

pub async fn get_system_account_id(tx: &mut ReadTransaction, entity_id: Uuid, role: SystemRole) -> ApiResult<Uuid> {
    let query =
        sqlx::query_scalar!("SELECT id FROM accounts WHERE entity_id = $1 AND system_role = $2", entity_id, role as _);
    Ok(query.fetch_one(tx.db()).await?)
}

async fn select_accounts(tx: &mut ReadTransaction, entity_ids: &[Uuid], id: Option<Uuid>) -> Result<Vec<Account>> {
    let rows = sqlx::query!(
        r#"SELECT a.id, a.entity_id, a.code, a.name, a.description, a.type AS "account_type: AccountType",
                  a.subtype AS "subtype: AccountSubtype", a.cash_flow_class AS "cash_flow_class: CashFlowClass",
                  a.parent_id, parent.code AS "parent_code?", parent.name AS "parent_name?",
                  a.system_role AS "system_role: SystemRole", a.currency AS "currency: Currency",
                  a.required_dimension AS "required_dimension: Dimension", a.is_control, a.is_intercompany, a.active,
                  (SELECT true FROM account_period_totals WHERE account_id = a.id LIMIT 1) IS NOT NULL AS "has_postings!",
                  a.version
           FROM accounts a LEFT JOIN accounts parent ON parent.id = a.parent_id
           WHERE a.entity_id = ANY($1) AND ($2::uuid IS NULL OR a.id = $2) ORDER BY a.code"#,
        entity_ids,
        id,
    )
    .fetch_all(tx.db())
    .await?;
    let access = tx.access();
    let accounts = rows.into_iter().map(|row| Account {
        id: row.id,
        entity_id: row.entity_id,
        code: row.code,
        name: row.name,
        description: row.description,
        account_type: row.account_type,
        subtype: row.subtype,
        cash_flow_class: row.cash_flow_class,
        parent_id: row.parent_id,
        parent: row.parent_id.zip(row.parent_name).map(|(id, name)| RecordReference {
            id,
            code: row.parent_code,
            name,
        }),
        system_role: row.system_role,
        currency: row.currency,
        required_dimension: row.required_dimension,
        is_control: row.is_control,
        is_intercompany: row.is_intercompany,
        active: row.active,
        has_postings: row.has_postings,
        version: row.version,
        allowed_actions: list_allowed_actions(&access, row.active, row.system_role.is_some()),
    });
    Ok(accounts.collect())
}

fn list_allowed_actions(access: &Access, is_active: bool, is_system: bool) -> Vec<AccountAction> {
    let can_edit = access.has_permission(Permission::AccountsEdit);
    let actions = [
        (AccountAction::ViewLedger, access.has_permission(Permission::JournalsView)),
        (AccountAction::Edit, can_edit),
        (AccountAction::Deactivate, can_edit && is_active && !is_system),
        (AccountAction::Activate, can_edit && !is_active),
    ];
    actions.into_iter().filter_map(|(action, is_allowed)| is_allowed.then_some(action)).collect()
}

/// Inserts `accounts`, or updates those that exist.
pub async fn save_accounts(tx: &mut WriteTransaction, accounts: &[Account]) -> Result<()> {
    sqlx::query!(
        "INSERT INTO accounts (organization_id, id, entity_id, code, name, description, type, subtype, cash_flow_class,
             parent_id, system_role, currency, required_dimension, is_control, is_intercompany, active)
         SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::text[], $7::text[], $8::text[],
             $9::text[], $10::uuid[], $11::text[], $12::text[], $13::text[], $14::boolean[], $15::boolean[], $16::boolean[])
         ON CONFLICT (id) DO UPDATE SET code = excluded.code, name = excluded.name, description = excluded.description,
             type = excluded.type, subtype = excluded.subtype, cash_flow_class = excluded.cash_flow_class,
             parent_id = excluded.parent_id, currency = excluded.currency, required_dimension = excluded.required_dimension,
             is_control = excluded.is_control, is_intercompany = excluded.is_intercompany, active = excluded.active,
             version = accounts.version + 1",
        tx.organization_id(),
        &collect_column(accounts, |account| account.id),
        &collect_column(accounts, |account| account.entity_id),
        collect_column(accounts, |account| account.code.as_str()) as _,
        collect_column(accounts, |account| account.name.as_str()) as _,
        collect_column(accounts, |account| account.description.as_deref().filter(|text| !text.is_empty())) as _,
        collect_column(accounts, |account| account.account_type) as _,
        collect_column(accounts, |account| account.subtype) as _,
        collect_column(accounts, |account| account.cash_flow_class) as _,
        collect_column(accounts, |account| account.parent_id) as _,
        collect_column(accounts, |account| account.system_role) as _,
        collect_column(accounts, |account| account.currency.map(Currency::code)) as _,
        collect_column(accounts, |account| account.required_dimension) as _,
        &collect_column(accounts, |account| account.is_control),
        &collect_column(accounts, |account| account.is_intercompany),
        &collect_column(accounts, |account| account.active),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub struct Ancestor {
    pub id: Uuid,
    pub subtype: AccountSubtype,
}

/// The account `id` of the entity and its ancestors, nearest first. Empty if the entity has no such account.
pub async fn list_lineage(tx: &mut ReadTransaction, entity_id: Uuid, id: Uuid) -> Result<Vec<Ancestor>> {
    sqlx::query_as!(
        Ancestor,
        r#"WITH RECURSIVE lineage AS (
               SELECT id, parent_id, subtype, 0 AS distance FROM accounts WHERE id = $2 AND entity_id = $1
               UNION ALL
               SELECT a.id, a.parent_id, a.subtype, distance + 1 FROM lineage JOIN accounts a ON a.id = lineage.parent_id
           )
           SELECT id AS "id!", subtype AS "subtype!: AccountSubtype" FROM lineage ORDER BY distance"#,
        entity_id,
        id,
    )
    .fetch_all(tx.db())
    .await
}

pub struct AccountUsage {
    /// Debits less credits over all dates.
    pub balance: Decimal,
    pub has_children: bool,
    pub has_bank_account: bool,
}

pub async fn get_usage(tx: &mut ReadTransaction, account: &Account) -> Result<AccountUsage> {
    sqlx::query_as!(
        AccountUsage,
        r#"SELECT (SELECT coalesce(sum(debit - credit), 0) FROM account_period_totals WHERE account_id = $1) AS "balance!",
                  EXISTS (SELECT FROM accounts WHERE entity_id = $2 AND parent_id = $1) AS "has_children!",
                  EXISTS (SELECT FROM bank_accounts WHERE ledger_account_id = $1) AS "has_bank_account!""#,
        account.id,
        account.entity_id,
    )
    .fetch_one(tx.db())
    .await
}

pub async fn has_lines_in_other_currency(
    tx: &mut ReadTransaction,
    account_id: Uuid,
    currency: Currency,
) -> Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM journal_lines WHERE account_id = $1 AND currency <> $2) AS "exists!""#,
        account_id,
        currency.code(),
    )
    .fetch_one(tx.db())
    .await
}

pub struct AccountBalance {
    pub account_id: Uuid,
    pub all_time: Decimal,
    pub year_to_date: Decimal,
}

/// Debits less credits at the end of `date`, for the entity's accounts that have postings. Without `cost_rates.view`,
/// time postings count on the first of their month, because one day's labor can be one person's cost.
pub async fn list_balances(tx: &mut ReadTransaction, entity: &Entity, date: NaiveDate) -> Result<Vec<AccountBalance>> {
    sqlx::query_as!(
        AccountBalance,
        r#"SELECT account_id AS "account_id!", sum(amount) AS "all_time!",
                  coalesce(sum(amount) FILTER (WHERE date >= $4), 0) AS "year_to_date!"
           FROM (
               SELECT account_id, month AS date, debit - credit AS amount FROM account_period_totals
               WHERE entity_id = $1 AND month < $2
               UNION ALL
               SELECT account_id, date, base_amount FROM journal_lines WHERE entity_id = $1 AND date BETWEEN $2 AND $3
               UNION ALL
               SELECT account_id, line.date, base_amount FROM accounts account
               JOIN journal_lines line ON line.account_id = account.id AND line.date > $3 AND line.date <= $5
               JOIN journal_entries entry ON entry.id = line.entry_id AND entry.source = 'time'
               WHERE $6 AND account.entity_id = $1 AND system_role IN ('job_labor', 'labor_absorbed')
           ) amounts GROUP BY account_id"#,
        entity.id,
        Month::containing(date).first_day(),
        date,
        get_fiscal_year_start(date, entity.fiscal_start_month),
        Month::containing(date).last_day(),
        !tx.access().has_permission(Permission::CostRatesView),
    )
    .fetch_all(tx.db())
    .await
}
