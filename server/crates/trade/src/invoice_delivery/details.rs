//! What an entity prints on its invoices.

use actix_web::web::{self, Bytes};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::{Code, EmailAddress, Memo},
    transaction::{ReadTransaction, WriteTransaction},
};
use ledgerspan_rendering::pdf::Image;
use serde::{Deserialize, Serialize};
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use uuid::Uuid;

pub const MAX_ADDRESS_LINE_COUNT: usize = 8;
const MAX_ADDRESS_LENGTH: usize = 300;
/// About 300 dots per inch at the printed width.
const MAX_LOGO_PIXELS_PER_SIDE: u32 = 720;

/// A small file can decode to 150 MB, so an instance decodes one at a time.
static DECODE_PERMIT: Semaphore = Semaphore::const_new(1);

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceDetails {
    pub address: Option<String>,
    pub tax_number: Option<String>,
    /// Where customers' replies go.
    pub email: Option<String>,
    pub payment_instructions: Option<String>,
    /// Absent when there is no logo.
    pub logo_file_name: Option<String>,
    /// 0 until the first change. The logo does not count, because it is saved on its own.
    pub version: i32,
}

/// An absent field is cleared.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceDetailsInput {
    pub version: i32,
    /// At most 8 lines and 300 characters.
    pub address: Option<Memo>,
    pub tax_number: Option<Code>,
    pub email: Option<EmailAddress>,
    pub payment_instructions: Option<Memo>,
}

pub async fn get_details(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<InvoiceDetails> {
    tx.get_entity(entity_id)?;
    let query = sqlx::query_as!(
        InvoiceDetails,
        "SELECT address, tax_number, email, payment_instructions, logo_file_name, version FROM invoice_details
         WHERE entity_id = $1",
        entity_id,
    );
    Ok(query.fetch_optional(tx.db()).await?.unwrap_or_default())
}

pub async fn find_logo(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<Option<Vec<u8>>> {
    tx.get_entity(entity_id)?;
    let query = sqlx::query_scalar!("SELECT logo_jpeg FROM invoice_details WHERE entity_id = $1", entity_id);
    Ok(query.fetch_optional(tx.db()).await?.flatten())
}

pub async fn update_details(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    input: &InvoiceDetailsInput,
) -> ApiResult<InvoiceDetails> {
    let before = get_details(tx, entity_id).await?;
    check_version(before.version, input.version)?;
    let address = get_present_text(&input.address);
    let is_too_long =
        |text: &str| text.lines().count() > MAX_ADDRESS_LINE_COUNT || text.chars().count() > MAX_ADDRESS_LENGTH;
    if address.is_some_and(is_too_long) {
        return Err(ApiError::invalid_field("address", "Use at most 8 lines and 300 characters."));
    }
    sqlx::query!(
        "INSERT INTO invoice_details (entity_id, organization_id, address, tax_number, email, payment_instructions, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (entity_id) DO UPDATE
         SET address = $3, tax_number = $4, email = $5, payment_instructions = $6, version = $7",
        entity_id,
        tx.organization_id(),
        address,
        input.tax_number.as_deref(),
        input.email.as_deref(),
        get_present_text(&input.payment_instructions),
        before.version + 1,
    )
    .execute(tx.db())
    .await?;
    record_change(tx, entity_id, &before).await
}

pub async fn set_logo(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    file_name: &str,
    content: Bytes,
) -> ApiResult<InvoiceDetails> {
    let permit = DECODE_PERMIT.acquire().await.map_err(ApiError::internal)?;
    let convert_file = move || {
        // Held by the thread, which keeps running if the client disconnects.
        let _permit = permit;
        Image::convert_file(&content, MAX_LOGO_PIXELS_PER_SIDE)
    };
    let logo = web::block(convert_file)
        .await?
        .map_err(|_| ApiError::invalid("Choose a PNG or JPEG picture of at most 6,000 pixels a side."))?;
    store_logo(tx, entity_id, Some((file_name, &logo.jpeg))).await
}

pub async fn delete_logo(tx: &mut WriteTransaction, entity_id: Uuid) -> ApiResult<InvoiceDetails> {
    store_logo(tx, entity_id, None).await
}

async fn store_logo(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    logo: Option<(&str, &[u8])>,
) -> ApiResult<InvoiceDetails> {
    let before = get_details(tx, entity_id).await?;
    let (file_name, jpeg) = logo.unzip();
    sqlx::query!(
        "INSERT INTO invoice_details (entity_id, organization_id, logo_file_name, logo_jpeg, version)
         VALUES ($1, $2, $3, $4, 0)
         ON CONFLICT (entity_id) DO UPDATE SET logo_file_name = $3, logo_jpeg = $4",
        entity_id,
        tx.organization_id(),
        file_name,
        jpeg,
    )
    .execute(tx.db())
    .await?;
    record_change(tx, entity_id, &before).await
}

pub fn get_present_text(memo: &Option<Memo>) -> Option<&str> {
    memo.as_deref().map(|text| text.trim()).filter(|text| !text.is_empty())
}

async fn record_change(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    before: &InvoiceDetails,
) -> ApiResult<InvoiceDetails> {
    let after = get_details(tx, entity_id).await?;
    let event =
        NewEvent::new(AuditAction::Update, RecordType::InvoiceDetails, entity_id, tx.get_entity(entity_id)?.name);
    tx.record_event(event.with_entity(entity_id).with_before(before).with_after(&after));
    Ok(after)
}
