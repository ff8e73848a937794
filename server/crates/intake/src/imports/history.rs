//! The record that each import leaves.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::ApiResult,
    http::{EntityScope, MemberReference, PageQuery, define_page, split_page},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{importer::Outcome, kinds::ImportKind};

define_page!(PastImportPage, PastImport);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PastImport {
    pub id: Uuid,
    pub kind: ImportKind,
    /// Absent for an organization-wide kind.
    pub entity_id: Option<Uuid>,
    pub file_name: Option<String>,
    pub imported_count: i32,
    pub skipped_count: i32,
    /// The span of the imported records, for kinds that have dates.
    pub first_date: Option<NaiveDate>,
    pub last_date: Option<NaiveDate>,
    pub created_by: MemberReference,
    pub created_at: DateTime<Utc>,
}

pub struct NewImport<'a> {
    pub kind: ImportKind,
    pub entity_id: Option<Uuid>,
    pub file_name: Option<String>,
    pub outcome: &'a Outcome,
}

pub async fn record_import(tx: &mut WriteTransaction, import: NewImport<'_>) -> ApiResult<()> {
    let NewImport { kind, entity_id, file_name, outcome } = import;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO imports (id, organization_id, entity_id, kind, file_name, imported_count, skipped_count,
            first_date, last_date, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)",
        id,
        tx.organization_id(),
        entity_id,
        kind as ImportKind,
        file_name,
        outcome.imported_count as i32,
        outcome.skipped_count as i32,
        outcome.date_range.map(|range| range.from),
        outcome.date_range.map(|range| range.to),
        tx.user_id(),
        tx.now(),
    )
    .execute(tx.db())
    .await?;

    let snapshot = json!({
        "fileName": file_name,
        "importedCount": outcome.imported_count,
        "skippedCount": outcome.skipped_count,
        "firstDate": outcome.date_range.map(|range| range.from),
        "lastDate": outcome.date_range.map(|range| range.to),
    });
    let title = kind.get_definition().title;
    let event = NewEvent::new(AuditAction::Import, RecordType::Import, id, title).with_after(&snapshot);
    tx.record_event(match entity_id {
        Some(entity_id) => event.with_entity(entity_id),
        None => event,
    });
    Ok(())
}

/// Newest first, and only of the kinds that the member can import.
pub async fn list_imports(tx: &mut ReadTransaction, scope: EntityScope, page: &PageQuery) -> ApiResult<PastImportPage> {
    let access = tx.access();
    let kind_keys: Vec<&str> = ImportKind::list_permitted(&access).map(ImportKind::get_key).collect();
    let rows = sqlx::query!(
        r#"SELECT import.id, kind AS "kind: ImportKind", entity_id, file_name, imported_count, skipped_count,
            first_date, last_date, created_by, import.created_at, coalesce(users.name, users.email) AS "creator_name!"
         FROM imports import JOIN users ON users.id = import.created_by
         WHERE organization_id = $1 AND (entity_id IS NULL OR entity_id = ANY($2)) AND kind = ANY($3)
            AND ($4::uuid IS NULL OR import.id < $4)
         ORDER BY import.id DESC LIMIT $5"#,
        access.organization_id,
        &access.resolve_entity_ids(scope)?,
        &kind_keys as &[&str],
        page.decode_cursor::<Uuid>()?,
        page.get_fetch_limit(),
    )
    .map(|row| PastImport {
        id: row.id,
        kind: row.kind,
        entity_id: row.entity_id,
        file_name: row.file_name,
        imported_count: row.imported_count,
        skipped_count: row.skipped_count,
        first_date: row.first_date,
        last_date: row.last_date,
        created_by: MemberReference { user_id: row.created_by, name: row.creator_name },
        created_at: row.created_at,
    })
    .fetch_all(tx.db())
    .await?;
    let (items, next_cursor) = split_page(rows, page, |import| import.id)?;
    Ok(PastImportPage { items, next_cursor })
}
