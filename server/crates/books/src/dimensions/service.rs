use ledgerspan_domain::account::Dimension;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{Code, Name},
    transaction::WriteTransaction,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::parties::{self, NewParty, PartyKind};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDimensionValue {
    pub entity_id: Uuid,
    pub name: Name,
    /// A product's SKU. Records of several entities that share a code are one row in consolidated reports.
    #[serde(alias = "sku")]
    pub code: Option<Code>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DimensionValue {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub code: Option<String>,
}

/// Creates a customer, job, product or class from a name and an optional code.
pub async fn create_dimension_value(
    tx: &mut WriteTransaction,
    dimension: Dimension,
    input: &NewDimensionValue,
) -> ApiResult<DimensionValue> {
    let value = DimensionValue {
        id: Uuid::now_v7(),
        entity_id: tx.get_locked_entity(input.entity_id)?.id,
        name: input.name.to_string(),
        code: input.code.as_deref().cloned(),
    };
    let DimensionValue { id, entity_id, name, code } = &value;
    let organization_id = tx.organization_id();
    let (record_type, query) = match dimension {
        Dimension::Customer => {
            let party = NewParty {
                code: input.code.clone(),
                ..NewParty::new(*entity_id, PartyKind::Customer, input.name.clone())
            };
            return Ok(DimensionValue { id: parties::create_party(tx, &party).await?.id, ..value });
        }
        Dimension::Job => (
            RecordType::Job,
            sqlx::query!(
                "INSERT INTO jobs (id, organization_id, entity_id, name, code) VALUES ($1, $2, $3, $4, $5)",
                id,
                organization_id,
                entity_id,
                name,
                code.as_deref(),
            ),
        ),
        Dimension::Product => (
            RecordType::Product,
            sqlx::query!(
                "INSERT INTO products (id, organization_id, entity_id, name, code) VALUES ($1, $2, $3, $4, $5)",
                id,
                organization_id,
                entity_id,
                name,
                code.as_deref(),
            ),
        ),
        Dimension::Class => (
            RecordType::Class,
            sqlx::query!(
                "INSERT INTO classes (id, organization_id, entity_id, name, code) VALUES ($1, $2, $3, $4, $5)",
                id,
                organization_id,
                entity_id,
                name,
                code.as_deref(),
            ),
        ),
    };
    query.execute(tx.db()).await.map_err(|error| describe_code_conflict(record_type, error))?;
    tx.record_event(
        NewEvent::new(AuditAction::Create, record_type, *id, name).with_entity(*entity_id).with_after(&value),
    );
    Ok(value)
}

/// For a write to a table whose only unique constraint besides the ID is on the code.
pub fn describe_code_conflict(record_type: RecordType, error: sqlx::Error) -> ApiError {
    if error.as_database_error().is_some_and(|error| error.is_unique_violation()) {
        return ApiError::invalid_field("code", format!("Another {} already has this code.", record_type.get_noun()));
    }
    error.into()
}
