//! The group code under which each account consolidates.

use std::collections::{HashMap, HashSet};

use ledgerspan_books::accounts::{get_account, list_accounts};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{Code, EntityScope, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use ledgerspan_rendering::report::ReportScope;
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::statements::{Line, load_lines};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountMapping {
    /// The entity's accounts, in the order of the statements.
    pub accounts: Vec<MappedAccount>,
    /// The lines of the consolidated statements. An account can join any line of its own section.
    pub group_lines: Vec<GroupLine>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MappedAccount {
    pub account: RecordReference,
    pub group_line: GroupLine,
    /// Whether the line's code is not the account's own.
    pub is_mapped: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupLine {
    pub section: String,
    pub code: String,
    pub name: String,
    /// How many of the member's entities have an account on the line.
    pub entity_count: usize,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountMappingChange {
    /// Without one, the account consolidates under its own code.
    pub group_code: Option<Code>,
}

pub async fn get_mapping(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<AccountMapping> {
    let entity = tx.get_entity(entity_id)?;
    let own_accounts: HashMap<Uuid, _> =
        list_accounts(tx, &[entity.id]).await?.into_iter().map(|account| (account.id, account)).collect();
    let lines = load_group_lines(tx).await?;
    let mut accounts = Vec::new();
    for line in &lines {
        for account in line.accounts.iter().filter_map(|member| own_accounts.get(&member.account_id)) {
            let is_mapped = account.code != line.code;
            accounts.push(MappedAccount {
                account: account.to_reference(),
                group_line: describe_line(line),
                is_mapped,
            });
        }
    }
    Ok(AccountMapping { accounts, group_lines: lines.iter().map(describe_line).collect() })
}

pub async fn map_account(tx: &mut WriteTransaction, id: Uuid, change: &AccountMappingChange) -> ApiResult<()> {
    let account = get_account(tx, id).await?;
    let group_code = change.group_code.as_deref().filter(|code| **code != account.code);
    let lines = load_group_lines(tx).await?;
    let own_line = lines.iter().find(|line| line.accounts.iter().any(|member| member.account_id == id));
    let own_line = own_line.ok_or_else(ApiError::not_found)?;
    let same_code_lines: Vec<&Line> = lines.iter().filter(|line| Some(&line.code) == group_code).collect();
    if let Some(other) =
        same_code_lines.first().filter(|_| same_code_lines.iter().all(|line| line.section != own_line.section))
    {
        let (other_section, own_section) = (other.section.get_label(), own_line.section.get_label());
        let message = format!("{} is under {other_section}. Choose a code under {own_section}.", other.get_label());
        return Err(ApiError::invalid_field("groupCode", message));
    }
    sqlx::query!("UPDATE accounts SET group_code = $2 WHERE id = $1", id, group_code).execute(tx.db()).await?;

    let event = NewEvent::new(AuditAction::Update, RecordType::Account, id, account.format_label())
        .with_entity(account.entity_id)
        .with_before(&json!({"groupCode": own_line.code}))
        .with_after(&json!({"groupCode": group_code.unwrap_or(&account.code)}));
    tx.record_event(event);
    Ok(())
}

async fn load_group_lines(tx: &mut ReadTransaction) -> ApiResult<Vec<Line>> {
    let scope = ReportScope::resolve(tx, EntityScope::Consolidated)?;
    Ok(load_lines(tx, &scope).await?.into_iter().filter(|line| line.calculation.is_none()).collect())
}

fn describe_line(line: &Line) -> GroupLine {
    GroupLine {
        section: line.section.get_label().to_owned(),
        code: line.code.clone(),
        name: line.name.clone(),
        entity_count: line.accounts.iter().map(|account| account.entity_index).collect::<HashSet<_>>().len(),
    }
}
