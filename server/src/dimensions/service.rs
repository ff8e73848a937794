use ledgerspan_domain::account::Dimension;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{Code, Name, RecordReference},
    parties::{self, NewParty, PartyKind},
    transaction::WriteTransaction,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDimensionValue {
    pub entity_id: Uuid,
    pub name: Name,
    /// A product's SKU. Records of several entities that share a code are one row in consolidated reports.
    #[serde(alias = "sku")]
    pub code: Option<Code>,
    /// Only a job has a customer.
    pub customer_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DimensionValue {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub code: Option<String>,
    pub customer: Option<RecordReference>,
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
        customer: find_customer(tx, dimension, input).await?,
    };
    let DimensionValue { id, entity_id, name, code, .. } = &value;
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
                "INSERT INTO jobs (id, organization_id, entity_id, name, code, customer_id) VALUES ($1, $2, $3, $4, $5, $6)",
                id,
                organization_id,
                entity_id,
                name,
                code.as_deref(),
                input.customer_id,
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
    query.execute(tx.db()).await.map_err(|error| describe_insert_error(dimension, error))?;
    tx.record_event(
        NewEvent::new(AuditAction::Create, record_type, *id, name).with_entity(*entity_id).with_after(&value),
    );
    Ok(value)
}

async fn find_customer(
    tx: &mut WriteTransaction,
    dimension: Dimension,
    input: &NewDimensionValue,
) -> ApiResult<Option<RecordReference>> {
    let Some(customer_id) = input.customer_id else { return Ok(None) };
    if dimension != Dimension::Job {
        return Err(ApiError::invalid_field("customerId", "Only a job has a customer."));
    }
    let customer = sqlx::query_as!(
        RecordReference,
        "SELECT id, code, name FROM parties WHERE id = $1 AND entity_id = $2 AND kind = 'customer'",
        customer_id,
        input.entity_id,
    )
    .fetch_optional(tx.db())
    .await?;
    customer.map(Some).ok_or_else(|| ApiError::invalid_field("customerId", "Choose a customer of this entity."))
}

fn describe_insert_error(dimension: Dimension, error: sqlx::Error) -> ApiError {
    if error.as_database_error().is_some_and(|error| error.is_unique_violation()) {
        return ApiError::invalid_field("code", format!("Another {} already has this code.", dimension.as_str()));
    }
    error.into()
}
