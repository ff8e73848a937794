use std::ops::RangeInclusive;

use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult, check_version},
    http::Code,
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use super::{
    NewParty, Party, get_party,
    model::PartyChanges,
    queries,
    tax_id::{decrypt_tax_id, encrypt_tax_id, mask_tax_id},
};

const PAYMENT_TERM_DAYS: RangeInclusive<i32> = 0..=365;

pub async fn create_party(tx: &mut WriteTransaction, input: &NewParty) -> ApiResult<Party> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let party = Party {
        id: Uuid::now_v7(),
        entity_id: entity.id,
        kind: input.kind,
        name: input.name.to_string(),
        code: input.code.as_deref().cloned(),
        email: input.email.as_deref().cloned(),
        phone: input.phone.as_deref().cloned(),
        address: input.address.as_deref().cloned(),
        currency: input.currency.unwrap_or(entity.base_currency),
        payment_term_days: input.payment_term_days,
        tax_id_mask: None,
        is_1099: input.is_1099.unwrap_or(false),
        active: true,
        version: 1,
        allowed_actions: Vec::new(),
    };
    let party = save_party(tx, &party, input.tax_id.as_ref().map(Some)).await?;
    tx.record_event(build_event(AuditAction::Create, &party).with_after(&party));
    Ok(party)
}

pub async fn update_party(tx: &mut WriteTransaction, id: Uuid, changes: &PartyChanges) -> ApiResult<Party> {
    let before = get_party(tx, id).await?;
    check_version(before.version, changes.version)?;
    let party = Party {
        name: changes.name.as_deref().unwrap_or(&before.name).clone(),
        code: apply_text_change(&changes.code, &before.code),
        email: apply_text_change(&changes.email, &before.email),
        phone: apply_text_change(&changes.phone, &before.phone),
        address: apply_text_change(&changes.address, &before.address),
        currency: changes.currency.unwrap_or(before.currency),
        payment_term_days: changes.payment_term_days.unwrap_or(before.payment_term_days),
        is_1099: changes.is_1099.unwrap_or(before.is_1099),
        active: changes.active.unwrap_or(before.active),
        ..before.clone()
    };
    let party = save_party(tx, &party, changes.tax_id.as_ref().map(Option::as_ref)).await?;
    tx.record_event(build_event(AuditAction::Update, &party).with_before(&before).with_after(&party));
    Ok(party)
}

/// The full tax ID, for a member who may see it. The caller records a reveal or export event.
pub async fn read_tax_id(tx: &mut ReadTransaction, party: &Party) -> ApiResult<Option<String>> {
    tx.access().require(Permission::TaxIdsView)?;
    let Some(ciphertext) = queries::find_tax_id_ciphertext(tx, party.id).await? else { return Ok(None) };
    Ok(Some(decrypt_tax_id(&tx.state().config.encryption_key, party.id, &ciphertext)?))
}

pub fn build_event(action: AuditAction, party: &Party) -> NewEvent {
    NewEvent::new(action, RecordType::Party, party.id, &party.name).with_entity(party.entity_id)
}

fn apply_text_change(change: &Option<Option<impl Clone + Into<String>>>, current: &Option<String>) -> Option<String> {
    change.clone().map_or_else(|| current.clone(), |value| value.map(Into::into))
}

/// `tax_id` is `None` to keep the stored one and `Some(None)` to clear it.
async fn save_party(tx: &mut WriteTransaction, party: &Party, tax_id: Option<Option<&Code>>) -> ApiResult<Party> {
    if party.payment_term_days.is_some_and(|day_count| !PAYMENT_TERM_DAYS.contains(&day_count)) {
        return Err(ApiError::invalid_field("paymentTermDays", "Enter terms of 0 to 365 days."));
    }
    queries::save_party(tx, party).await.map_err(|error| {
        if violates_constraint(&error, "parties_entity_id_kind_code_key") {
            return ApiError::invalid_field("code", "This code is already in use.");
        }
        error.into()
    })?;
    if let Some(tax_id) = tax_id {
        let key = tx.state().config.encryption_key;
        let ciphertext = tax_id.map(|tax_id| encrypt_tax_id(&key, party.id, tax_id)).transpose()?;
        queries::set_tax_id(tx, party.id, ciphertext.as_deref(), tax_id.map(|tax_id| mask_tax_id(tax_id)).as_deref())
            .await?;
    }
    get_party(tx, party.id).await
}
