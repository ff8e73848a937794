use ledgerspan_domain::tax::TaxRate;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult, check_version},
    http::{Name, Quantity},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaxCode {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    /// `20` is 20%.
    pub percent: Decimal,
    /// Whether prices already contain the tax.
    pub is_inclusive: bool,
    /// Whether tax on a bill is claimed back. Otherwise it is part of the line's cost.
    pub is_recoverable: bool,
    pub active: bool,
    pub version: i32,
}

impl TaxCode {
    pub fn to_rate(&self) -> TaxRate {
        TaxRate { percent: self.percent, is_inclusive: self.is_inclusive }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTaxCode {
    pub entity_id: Uuid,
    pub name: Name,
    pub percent: Quantity,
    #[serde(default)]
    pub is_inclusive: bool,
    /// Defaults to true.
    pub is_recoverable: Option<bool>,
}

/// A code's rate and rules are fixed. For a new rate, add a code and archive the old one.
#[derive(Deserialize, ToSchema)]
pub struct TaxCodeChanges {
    pub version: i32,
    pub name: Option<Name>,
    pub active: Option<bool>,
}

pub async fn list_tax_codes(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> ApiResult<Vec<TaxCode>> {
    let query = sqlx::query_as!(
        TaxCode,
        "SELECT id, entity_id, name, percent, is_inclusive, is_recoverable, active, version FROM tax_codes
         WHERE entity_id = ANY($1) ORDER BY lower(name), entity_id",
        entity_ids,
    );
    let codes = query.fetch_all(tx.db()).await?;
    Ok(codes.into_iter().map(|code| TaxCode { percent: code.percent.normalize(), ..code }).collect())
}

/// The entity's codes among `ids`. It costs no query when no line has a code.
pub async fn list_used_tax_codes(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    ids: impl Iterator<Item = Option<Uuid>>,
) -> ApiResult<Vec<TaxCode>> {
    let ids: Vec<Uuid> = ids.flatten().collect();
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut codes = list_tax_codes(tx, &[entity_id]).await?;
    codes.retain(|code| ids.contains(&code.id));
    Ok(codes)
}

pub async fn create_tax_code(tx: &mut WriteTransaction, input: &NewTaxCode) -> ApiResult<TaxCode> {
    if !(Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(&*input.percent) {
        return Err(ApiError::invalid_field("percent", "Enter a rate from 0 to 100."));
    }
    let code = TaxCode {
        id: Uuid::now_v7(),
        entity_id: input.entity_id,
        name: input.name.to_string(),
        percent: *input.percent,
        is_inclusive: input.is_inclusive,
        is_recoverable: input.is_recoverable.unwrap_or(true),
        active: true,
        version: 1,
    };
    store_tax_code(tx, &code).await?;
    tx.record_event(build_event(AuditAction::Create, &code));
    Ok(code)
}

pub async fn update_tax_code(tx: &mut WriteTransaction, id: Uuid, changes: &TaxCodeChanges) -> ApiResult<TaxCode> {
    let entity_ids = tx.access().list_entity_ids();
    let before = list_tax_codes(tx, &entity_ids)
        .await?
        .into_iter()
        .find(|code| code.id == id)
        .ok_or_else(ApiError::not_found)?;
    check_version(before.version, changes.version)?;
    let code = TaxCode {
        name: changes.name.as_deref().unwrap_or(&before.name).clone(),
        active: changes.active.unwrap_or(before.active),
        version: before.version + 1,
        ..before.clone()
    };
    store_tax_code(tx, &code).await?;
    tx.record_event(build_event(AuditAction::Update, &code).with_before(&before));
    Ok(code)
}

async fn store_tax_code(tx: &mut WriteTransaction, code: &TaxCode) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO tax_codes (id, organization_id, entity_id, name, percent, is_inclusive, is_recoverable, active, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (id) DO UPDATE SET name = $4, active = $8, version = $9",
        code.id,
        tx.organization_id(),
        code.entity_id,
        code.name,
        code.percent,
        code.is_inclusive,
        code.is_recoverable,
        code.active,
        code.version,
    )
    .execute(tx.db())
    .await
    .map_err(|error| match violates_constraint(&error, "tax_codes_name_key") {
        true => ApiError::invalid_field("name", "Another tax code already has this name."),
        false => error.into(),
    })?;
    Ok(())
}

fn build_event(action: AuditAction, code: &TaxCode) -> NewEvent {
    NewEvent::new(action, RecordType::TaxCode, code.id, &code.name).with_entity(code.entity_id).with_after(code)
}
