use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::Permission,
    database::build_search_pattern,
    error::{ApiError, ApiResult},
    http::{Name, PageQuery},
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::Result;
use uuid::Uuid;

use super::model::{Party, PartyAction, PartyFilter, PartyKind};

/// Answers 404 for a party outside the member's entities.
pub async fn get_party(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<Party> {
    load_parties(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

/// By name; the cursor is a name and an ID.
pub async fn list_parties(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &PartyFilter,
    page: &PageQuery,
) -> ApiResult<Vec<Party>> {
    let (after_name, after_id) = page.decode_cursor::<(Name, Uuid)>()?.unzip();
    let ids = sqlx::query_scalar!(
        "SELECT id FROM parties
         WHERE entity_id = ANY($1) AND ($2::text IS NULL OR kind = $2) AND ($3::boolean IS NULL OR active = $3)
             AND ($4::text IS NULL OR name ILIKE $4 OR code ILIKE $4 OR email ILIKE $4)
             AND ($8::boolean IS NULL OR (kind = 'customer') = $8)
             AND ($5::text IS NULL OR (lower(name), id) > (lower($5), $6))
         ORDER BY lower(name), id LIMIT $7",
        entity_ids,
        filter.kind as _,
        filter.active,
        filter.search.as_ref().map(|search| build_search_pattern(search)),
        after_name.as_deref(),
        after_id,
        page.get_fetch_limit(),
        filter.is_customer,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(load_parties(tx, &ids).await?)
}

async fn load_parties(tx: &mut ReadTransaction, ids: &[Uuid]) -> Result<Vec<Party>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT id, entity_id, kind AS "kind: PartyKind", name, code, email, phone, address,
                  currency AS "currency: Currency", payment_term_days, tax_id_mask, is_1099, active, version
           FROM parties WHERE id = ANY(array(SELECT unnest($1::uuid[]))) ORDER BY lower(name), id"#,
        ids,
    )
    .fetch_all(tx.db())
    .await?;
    let edit_action = access.has_permission(Permission::PartiesEdit).then_some(PartyAction::Edit);
    let reveal_action = access.has_permission(Permission::TaxIdsView).then_some(PartyAction::RevealTaxId);
    let parties = rows.into_iter().filter(|row| access.get_entity(row.entity_id).is_ok()).map(|row| Party {
        allowed_actions: edit_action.into_iter().chain(reveal_action.filter(|_| row.tax_id_mask.is_some())).collect(),
        id: row.id,
        entity_id: row.entity_id,
        kind: row.kind,
        name: row.name,
        code: row.code,
        email: row.email,
        phone: row.phone,
        address: row.address,
        currency: row.currency,
        payment_term_days: row.payment_term_days,
        tax_id_mask: row.tax_id_mask,
        is_1099: row.is_1099,
        active: row.active,
        version: row.version,
    });
    Ok(parties.collect())
}

/// Inserts `party`, or updates it if it exists. The tax ID is written by `set_tax_id`.
pub async fn save_party(tx: &mut WriteTransaction, party: &Party) -> Result<()> {
    sqlx::query!(
        "INSERT INTO parties (id, organization_id, entity_id, kind, name, code, email, phone, address, currency,
             payment_term_days, is_1099, active)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, nullif($9, ''), $10, $11, $12, $13)
         ON CONFLICT (id) DO UPDATE SET name = $5, code = $6, email = $7, phone = $8, address = excluded.address,
             currency = $10, payment_term_days = $11, is_1099 = $12, active = $13, version = parties.version + 1",
        party.id,
        tx.organization_id(),
        party.entity_id,
        party.kind as _,
        party.name,
        party.code,
        party.email,
        party.phone,
        party.address,
        party.currency.code(),
        party.payment_term_days,
        party.is_1099,
        party.active,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn set_tax_id(
    tx: &mut WriteTransaction,
    id: Uuid,
    ciphertext: Option<&[u8]>,
    mask: Option<&str>,
) -> Result<()> {
    sqlx::query!("UPDATE parties SET tax_id_ciphertext = $2, tax_id_mask = $3 WHERE id = $1", id, ciphertext, mask)
        .execute(tx.db())
        .await?;
    Ok(())
}

pub async fn find_tax_id_ciphertext(tx: &mut ReadTransaction, id: Uuid) -> Result<Option<Vec<u8>>> {
    sqlx::query_scalar!("SELECT tax_id_ciphertext FROM parties WHERE id = $1", id).fetch_one(tx.db()).await
}
