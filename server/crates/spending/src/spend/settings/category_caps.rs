use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{Amount, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// A request that charges more than `amount`, in the base currency, to the account is flagged.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CategoryCap {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub account: RecordReference,
    pub amount: Decimal,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CategoryCapInput {
    pub entity_id: Uuid,
    pub account_id: Uuid,
    pub amount: Amount,
}

pub async fn list_category_caps(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> ApiResult<Vec<CategoryCap>> {
    let rows = sqlx::query!(
        "SELECT cap.id, cap.entity_id, cap.account_id, account.code, account.name, cap.amount
         FROM category_caps cap JOIN accounts account ON account.id = cap.account_id
         WHERE cap.entity_id = ANY($1) ORDER BY account.code",
        entity_ids,
    )
    .fetch_all(tx.db())
    .await?;
    let caps = rows.into_iter().map(|row| {
        Ok(CategoryCap {
            id: row.id,
            entity_id: row.entity_id,
            account: RecordReference { id: row.account_id, code: Some(row.code), name: row.name },
            amount: tx.get_entity(row.entity_id)?.base_currency.round(row.amount),
        })
    });
    caps.collect()
}

/// Adds the account's cap, or replaces it.
pub async fn set_category_cap(tx: &mut WriteTransaction, input: &CategoryCapInput) -> ApiResult<CategoryCap> {
    let currency = tx.get_locked_entity(input.entity_id)?.base_currency;
    if *input.amount <= Decimal::ZERO || !currency.can_represent(*input.amount) {
        return Err(ApiError::invalid_field("amount", format!("Enter a {currency} amount above zero.")));
    }
    let is_for_account = |cap: &CategoryCap| cap.account.id == input.account_id;
    let before = list_category_caps(tx, &[input.entity_id]).await?.into_iter().find(is_for_account);
    sqlx::query!(
        "INSERT INTO category_caps (id, organization_id, entity_id, account_id, amount)
         SELECT $1, $2, entity_id, id, $5 FROM spend_accounts WHERE entity_id = $3 AND id = $4
         ON CONFLICT (account_id) DO UPDATE SET amount = $5",
        Uuid::now_v7(),
        tx.organization_id(),
        input.entity_id,
        input.account_id,
        *input.amount,
    )
    .execute(tx.db())
    .await?;
    let cap = list_category_caps(tx, &[input.entity_id]).await?.into_iter().find(is_for_account);
    let cap = cap.ok_or_else(|| ApiError::invalid_field("accountId", "Choose an expense category from the list."))?;
    tx.record_event(match before {
        Some(before) => build_event(AuditAction::Update, &cap).with_before(&before).with_after(&cap),
        None => build_event(AuditAction::Create, &cap).with_after(&cap),
    });
    Ok(cap)
}

pub async fn delete_category_cap(tx: &mut WriteTransaction, cap_id: Uuid) -> ApiResult<()> {
    let entity_ids = tx.access().list_entity_ids();
    let caps = list_category_caps(tx, &entity_ids).await?;
    let cap = caps.iter().find(|cap| cap.id == cap_id).ok_or_else(ApiError::not_found)?;
    sqlx::query!("DELETE FROM category_caps WHERE id = $1", cap_id).execute(tx.db()).await?;
    tx.record_event(build_event(AuditAction::Delete, cap).with_before(cap));
    Ok(())
}

fn build_event(action: AuditAction, cap: &CategoryCap) -> NewEvent {
    NewEvent::new(action, RecordType::CategoryCap, cap.id, &cap.account.name).with_entity(cap.entity_id)
}
