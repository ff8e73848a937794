use aws_lc_rs::digest::{SHA256, digest};
use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::MemberReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    file_type::identify_file,
    owner::{AttachmentRecordType, Owner, authorize_owner},
};

pub const MAX_ATTACHMENT_MEGABYTES: usize = 15;
const MAX_ATTACHMENT_COUNT: usize = 50;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AttachmentAction {
    Delete,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub id: Uuid,
    pub record_type: AttachmentRecordType,
    pub record_id: Uuid,
    pub file_name: String,
    pub content_type: String,
    pub byte_count: i32,
    /// In lower-case hexadecimal.
    pub sha256: String,
    pub uploaded_by: Option<MemberReference>,
    pub uploaded_at: DateTime<Utc>,
    pub allowed_actions: Vec<AttachmentAction>,
}

/// The record's attachments, oldest first, if the member may see the record.
pub async fn list_attachments(
    tx: &mut ReadTransaction,
    record_type: AttachmentRecordType,
    record_id: Uuid,
) -> ApiResult<Vec<Attachment>> {
    let owner = authorize_owner(tx, record_type, record_id).await?;
    select_attachments(tx, &owner, record_id).await
}

pub async fn add_attachment(
    tx: &mut WriteTransaction,
    record_type: AttachmentRecordType,
    record_id: Uuid,
    file_name: &str,
    content: &[u8],
) -> ApiResult<Attachment> {
    let owner = authorize_owner(tx, record_type, record_id).await?;
    if !owner.can_add {
        return Err(ApiError::forbidden("You can't add files to this record."));
    }
    let (content_type, file_name) = identify_file(file_name, content)?;
    if select_attachments(tx, &owner, record_id).await?.len() >= MAX_ATTACHMENT_COUNT {
        return Err(ApiError::invalid(format!("A record can have at most {MAX_ATTACHMENT_COUNT} files.")));
    }
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO attachments (id, organization_id, entity_id, record_type, record_id, file_name, content_type, sha256,
             content, byte_count, uploaded_by, uploaded_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, length($9::bytea), $10, $11)",
        id,
        tx.organization_id(),
        owner.entity_id,
        record_type as _,
        record_id,
        file_name,
        content_type,
        hex::encode(digest(&SHA256, content)),
        content,
        tx.user_id(),
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    let (_, attachment) = get_attachment(tx, id).await?;
    tx.record_event(build_event(AuditAction::Create, &owner, &attachment));
    Ok(attachment)
}

pub async fn delete_attachment(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let (owner, attachment) = get_attachment(tx, id).await?;
    if !owner.can_remove {
        return Err(ApiError::forbidden("This file supports a finished record, or one you can't change, so it stays."));
    }
    sqlx::query!("DELETE FROM attachments WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(build_event(AuditAction::Delete, &owner, &attachment));
    Ok(())
}

pub async fn get_content(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<(Attachment, Vec<u8>)> {
    let (_, attachment) = get_attachment(tx, id).await?;
    let content = sqlx::query_scalar!("SELECT content FROM attachments WHERE id = $1", id).fetch_one(tx.db()).await?;
    Ok((attachment, content))
}

async fn get_attachment(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<(Owner, Attachment)> {
    let record = sqlx::query!(
        r#"SELECT record_type AS "record_type: AttachmentRecordType", record_id FROM attachments
           WHERE id = $1 AND entity_id = ANY($2)"#,
        id,
        &tx.access().list_entity_ids(),
    )
    .fetch_optional(tx.db())
    .await?
    .ok_or_else(ApiError::not_found)?;
    let owner = authorize_owner(tx, record.record_type, record.record_id).await?;
    let attachments = select_attachments(tx, &owner, record.record_id).await?;
    Ok((owner, attachments.into_iter().find(|attachment| attachment.id == id).ok_or_else(ApiError::not_found)?))
}

async fn select_attachments(tx: &mut ReadTransaction, owner: &Owner, record_id: Uuid) -> ApiResult<Vec<Attachment>> {
    let rows = sqlx::query!(
        r#"SELECT id, record_type AS "record_type: AttachmentRecordType", file_name, content_type, byte_count, sha256,
                  uploaded_by, (SELECT coalesce(name, email) FROM users WHERE id = uploaded_by) AS uploader_name, uploaded_at
           FROM attachments WHERE record_id = $1 AND entity_id = $2 ORDER BY id"#,
        record_id,
        owner.entity_id,
    )
    .fetch_all(tx.db())
    .await?;
    let attachments = rows.into_iter().map(|row| Attachment {
        id: row.id,
        record_type: row.record_type,
        record_id,
        file_name: row.file_name,
        content_type: row.content_type,
        byte_count: row.byte_count,
        sha256: row.sha256,
        uploaded_by: row.uploaded_by.zip(row.uploader_name).map(|(user_id, name)| MemberReference { user_id, name }),
        uploaded_at: row.uploaded_at,
        allowed_actions: owner.can_remove.then_some(AttachmentAction::Delete).into_iter().collect(),
    });
    Ok(attachments.collect())
}

/// The event carries the owning record's ID, so that it shows in that record's history.
fn build_event(action: AuditAction, owner: &Owner, attachment: &Attachment) -> NewEvent {
    let Attachment { file_name, content_type, byte_count, sha256, .. } = attachment;
    let snapshot = json!({
        "record": owner.label, "fileName": file_name, "contentType": content_type, "byteCount": byte_count, "sha256": sha256,
    });
    let event = NewEvent::new(action, RecordType::Attachment, attachment.record_id, file_name)
        .with_entity(owner.entity_id)
        .with_restriction(attachment.record_type.get_audited_type().get_view_permission());
    if action == AuditAction::Delete { event.with_before(&snapshot) } else { event.with_after(&snapshot) }
}
