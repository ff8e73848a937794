use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    http::RecordReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::Result;
use uuid::Uuid;

use super::bank_accounts::{BankAccount, BankAccountKind, FeedStatus, NewBankAccount};

/// Oldest first.
pub async fn select_bank_accounts(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    id: Option<Uuid>,
    after_id: Option<Uuid>,
    limit: i64,
) -> Result<Vec<BankAccount>> {
    let rows = sqlx::query!(
        r#"SELECT b.id, b.entity_id, b.name, b.kind AS "kind: BankAccountKind", b.currency AS "currency: Currency",
                  b.ledger_account_id, a.code AS account_code, a.name AS account_name,
                  b.feed_status AS "feed_status: FeedStatus", b.version
           FROM bank_accounts b JOIN accounts a ON a.id = b.ledger_account_id
           WHERE b.entity_id = ANY($1) AND ($2::uuid IS NULL OR b.id = $2) AND ($3::uuid IS NULL OR b.id > $3)
           ORDER BY b.id LIMIT $4"#,
        entity_ids,
        id,
        after_id,
        limit,
    )
    .fetch_all(tx.db())
    .await?;
    let bank_accounts = rows.into_iter().map(|row| BankAccount {
        id: row.id,
        entity_id: row.entity_id,
        name: row.name,
        kind: row.kind,
        currency: row.currency,
        ledger_account_id: row.ledger_account_id,
        ledger_account: RecordReference {
            id: row.ledger_account_id,
            code: Some(row.account_code),
            name: row.account_name,
        },
        feed_status: row.feed_status,
        version: row.version,
    });
    Ok(bank_accounts.collect())
}

pub async fn insert_bank_account(
    tx: &mut WriteTransaction,
    id: Uuid,
    input: &NewBankAccount,
    kind: BankAccountKind,
    ledger_account_id: Uuid,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO bank_accounts (id, organization_id, entity_id, ledger_account_id, name, kind, currency)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        tx.organization_id(),
        input.entity_id,
        ledger_account_id,
        *input.name,
        kind as _,
        input.currency.code(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn rename_bank_account(tx: &mut WriteTransaction, id: Uuid, name: &str) -> Result<()> {
    sqlx::query!("UPDATE bank_accounts SET name = $2, version = version + 1 WHERE id = $1", id, name)
        .execute(tx.db())
        .await?;
    Ok(())
}
