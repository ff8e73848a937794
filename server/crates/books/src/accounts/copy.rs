//! Copying one entity's chart of accounts into another.

use std::collections::HashMap;

use ledgerspan_platform::{error::ApiResult, transaction::WriteTransaction};
use uuid::Uuid;

use super::{Account, list_accounts, queries};

/// Stores and returns a copy of each active account of `source_id` whose code and system role `entity_id` lacks.
/// The caller records the audit event.
pub async fn copy_missing_accounts(
    tx: &mut WriteTransaction,
    source_id: Uuid,
    entity_id: Uuid,
) -> ApiResult<Vec<Account>> {
    let (source, existing) = (list_accounts(tx, &[source_id]).await?, list_accounts(tx, &[entity_id]).await?);
    let is_missing = |account: &&Account| {
        let has_same_role = |other: &Account| account.system_role.is_some() && other.system_role == account.system_role;
        account.active && !existing.iter().any(|other| other.code == account.code || has_same_role(other))
    };
    // A foreign currency belongs to the source's bank account, which is not copied.
    let build_copy = |account: &Account| Account {
        id: Uuid::now_v7(),
        entity_id,
        currency: None,
        has_postings: false,
        ..account.clone()
    };
    let originals: Vec<&Account> = source.iter().filter(is_missing).collect();
    let mut copies: Vec<Account> = originals.iter().copied().map(build_copy).collect();

    let parents: HashMap<_, _> = (existing.iter().chain(&copies))
        .map(|account| ((account.code.clone(), account.account_type), account.to_reference()))
        .collect();
    for copy in &mut copies {
        let parent_code = copy.parent.take().and_then(|parent| parent.code);
        copy.parent = parent_code.and_then(|code| parents.get(&(code, copy.account_type)).cloned());
        copy.parent_id = copy.parent.as_ref().map(|parent| parent.id);
    }
    queries::save_accounts(tx, &copies).await?;
    sqlx::query!(
        "UPDATE accounts copy SET group_code = original.group_code FROM accounts original
         WHERE copy.id = ANY($2) AND original.entity_id = $1 AND original.code = copy.code",
        source_id,
        &copies.iter().map(|copy| copy.id).collect::<Vec<_>>(),
    )
    .execute(tx.db())
    .await?;
    Ok(copies)
}
