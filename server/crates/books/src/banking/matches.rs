//! Stores matches between bank lines and journal lines.

use ledgerspan_platform::{error::ApiResult, transaction::WriteTransaction};
use uuid::Uuid;

use super::{BankAccount, get_bank_account};
use crate::ledger::PostedEntry;

/// Unmatched lines of one bank account, whose two sides have the same total.
pub struct NewMatch {
    pub bank_line_ids: Vec<Uuid>,
    pub journal_line_ids: Vec<Uuid>,
}

pub async fn insert_matches(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    matches: &[NewMatch],
) -> sqlx::Result<()> {
    let match_ids: Vec<Uuid> = matches.iter().map(|_| Uuid::now_v7()).collect();
    let list_members = |get_ids: fn(&NewMatch) -> &Vec<Uuid>| -> (Vec<Uuid>, Vec<Uuid>) {
        let groups = matches.iter().zip(&match_ids);
        groups.flat_map(|(group, match_id)| get_ids(group).iter().map(|id| (*id, *match_id))).unzip()
    };
    let (bank_line_ids, bank_match_ids) = list_members(|group| &group.bank_line_ids);
    let (journal_line_ids, journal_match_ids) = list_members(|group| &group.journal_line_ids);
    sqlx::query!(
        "WITH matches AS (
             INSERT INTO bank_matches (organization_id, entity_id, id) SELECT $1, $2, unnest($4::uuid[])
         ), bank_side AS (
             UPDATE bank_lines SET match_id = member.match_id, spend_request_id = NULL
             FROM unnest($5::uuid[], $6::uuid[]) member (id, match_id) WHERE bank_lines.id = member.id
         )
         INSERT INTO bank_clearings (organization_id, entity_id, bank_account_id, journal_line_id, entry_id, date, amount, match_id)
         SELECT $1, $2, $3, line.id, entry_id, date, amount, member.match_id
         FROM unnest($7::uuid[], $8::uuid[]) member (id, match_id) JOIN bank_ledger_lines line USING (id)
         WHERE bank_account_id = $3
         ON CONFLICT (journal_line_id) DO UPDATE SET match_id = excluded.match_id",
        tx.organization_id(),
        account.entity_id,
        account.id,
        &match_ids,
        &bank_line_ids,
        &bank_match_ids,
        &journal_line_ids,
        &journal_match_ids,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Matches the bank line that waited for an expense with the expense's entry, unless the expense has changed since.
pub async fn match_linked_line(tx: &mut WriteTransaction, request_id: Uuid, entry: &PostedEntry) -> ApiResult<()> {
    let linked_line = sqlx::query!(
        "UPDATE bank_lines line SET spend_request_id = NULL WHERE spend_request_id = $1
         RETURNING id, bank_account_id, (
             SELECT id FROM bank_ledger_lines
             WHERE entry_id = $2 AND bank_account_id = line.bank_account_id AND amount = line.amount LIMIT 1
         ) AS journal_line_id",
        request_id,
        entry.id,
    )
    .fetch_optional(tx.db())
    .await?;
    if let Some(line) = linked_line
        && let Some(journal_line_id) = line.journal_line_id
    {
        let account = get_bank_account(tx, line.bank_account_id).await?;
        let new_match = NewMatch { bank_line_ids: vec![line.id], journal_line_ids: vec![journal_line_id] };
        insert_matches(tx, &account, &[new_match]).await?;
    }
    Ok(())
}
