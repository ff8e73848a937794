//! Saved custom reports: who sees, changes and pins them.

use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::{MemberReference, Name},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{definition::Definition, facts::resolve_filters, plan::Plan, snapshot::take_snapshot};

/// For each member.
const MAX_REPORT_COUNT: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomReport {
    pub id: Uuid,
    pub name: String,
    pub owner: MemberReference,
    /// Everyone who can see reports can open it, each with the figures of their own entities.
    pub is_shared: bool,
    /// By the member who asks.
    pub is_pinned: bool,
    pub definition: Definition,
    pub updated_at: DateTime<Utc>,
    pub version: i32,
    pub allowed_actions: Vec<CustomReportAction>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum CustomReportAction {
    Edit,
    /// Change `isShared`.
    Share,
    Delete,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCustomReport {
    name: Name,
    #[serde(default)]
    is_shared: bool,
    definition: Definition,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomReportChanges {
    version: i32,
    name: Option<Name>,
    is_shared: Option<bool>,
    definition: Option<Definition>,
}

/// The member's own reports and the shared ones, by name. Empty without `reports.view`.
pub async fn list_visible_reports(tx: &mut ReadTransaction) -> ApiResult<Vec<CustomReport>> {
    load_reports(tx, None).await
}

/// `None` for someone else's report that is not shared.
pub async fn find_report(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<Option<CustomReport>> {
    Ok(load_reports(tx, Some(id)).await?.pop())
}

pub async fn get_report(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<CustomReport> {
    find_report(tx, id).await?.ok_or_else(ApiError::not_found)
}

async fn load_reports(tx: &mut ReadTransaction, id: Option<Uuid>) -> ApiResult<Vec<CustomReport>> {
    let access = tx.access();
    if !access.has_permission(Permission::ReportsView) {
        return Ok(Vec::new());
    }
    let rows = sqlx::query!(
        r#"SELECT report.id, report.name, owner_id, coalesce(users.name, users.email) AS "owner_name!", is_shared,
                  definition AS "definition: Json<Definition>", report.updated_at, report.version,
                  EXISTS (SELECT FROM custom_report_pins WHERE report_id = report.id AND user_id = $2) AS "is_pinned!"
           FROM custom_reports report JOIN users ON users.id = owner_id
           WHERE organization_id = $1 AND (is_shared OR owner_id = $2) AND ($3::uuid IS NULL OR report.id = $3)
           ORDER BY lower(report.name), report.id"#,
        access.organization_id,
        access.user_id,
        id,
    )
    .fetch_all(tx.db())
    .await?;
    let reports = rows.into_iter().map(|row| CustomReport {
        id: row.id,
        name: row.name,
        owner: MemberReference { user_id: row.owner_id, name: row.owner_name },
        is_shared: row.is_shared,
        is_pinned: row.is_pinned,
        definition: row.definition.0,
        updated_at: row.updated_at,
        version: row.version,
        allowed_actions: list_allowed_actions(&access, row.owner_id),
    });
    Ok(reports.collect())
}

/// A shared report belongs to the organization, and so stays maintainable after its owner leaves.
fn list_allowed_actions(access: &Access, owner_id: Uuid) -> Vec<CustomReportAction> {
    if !access.has_permission(Permission::ReportsManage) {
        return Vec::new();
    }
    let share = (owner_id == access.user_id).then_some(CustomReportAction::Share);
    [CustomReportAction::Edit, CustomReportAction::Delete].into_iter().chain(share).collect()
}

pub async fn create_report(tx: &mut WriteTransaction, request: &NewCustomReport) -> ApiResult<CustomReport> {
    tx.access().require(Permission::ReportsView)?;
    let user_id = tx.user_id();
    let reports = list_visible_reports(tx).await?;
    if reports.iter().filter(|report| report.owner.user_id == user_id).count() >= MAX_REPORT_COUNT {
        let message = format!("You can have {MAX_REPORT_COUNT} custom reports. Delete one first.");
        return Err(ApiError::conflict("report_limit", message));
    }
    check_definition(tx, &request.definition).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO custom_reports (id, organization_id, owner_id, name, definition, is_shared, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        tx.organization_id(),
        user_id,
        *request.name,
        Json(&request.definition) as _,
        request.is_shared,
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    let report = get_report(tx, id).await?;
    tx.record_event(build_event(AuditAction::Create, &report).with_after(&take_snapshot(&report)));
    Ok(report)
}

pub async fn update_report(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &CustomReportChanges,
) -> ApiResult<CustomReport> {
    let before = get_report(tx, id).await?;
    check_version(before.version, changes.version)?;
    let is_shared = changes.is_shared.unwrap_or(before.is_shared);
    if is_shared != before.is_shared && !before.allowed_actions.contains(&CustomReportAction::Share) {
        return Err(ApiError::forbidden("Only the person who made this report can stop sharing it."));
    }
    let definition = changes.definition.as_ref().unwrap_or(&before.definition);
    check_definition(tx, definition).await?;
    sqlx::query!(
        "UPDATE custom_reports SET name = $2, definition = $3, is_shared = $4, updated_at = $5, version = version + 1
         WHERE id = $1",
        id,
        changes.name.as_deref().unwrap_or(&before.name),
        Json(definition) as _,
        is_shared,
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    let report = get_report(tx, id).await?;
    let event = build_event(AuditAction::Update, &report);
    tx.record_event(event.with_before(&take_snapshot(&before)).with_after(&take_snapshot(&report)));
    Ok(report)
}

pub async fn delete_report(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let report = get_report(tx, id).await?;
    sqlx::query!("DELETE FROM custom_reports WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(build_event(AuditAction::Delete, &report).with_before(&take_snapshot(&report)));
    Ok(())
}

/// A pin is the member's own preference, so it takes no lock and has no audit event.
pub async fn set_pinned(pool: &PgPool, access: &Access, id: Uuid, is_pinned: bool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH removed AS (DELETE FROM custom_report_pins WHERE report_id = $2 AND user_id = $3 AND NOT $4)
         INSERT INTO custom_report_pins (organization_id, report_id, user_id)
         SELECT organization_id, id, $3 FROM custom_reports WHERE organization_id = $1 AND id = $2 AND $4
         FOR KEY SHARE ON CONFLICT DO NOTHING",
        access.organization_id,
        id,
        access.user_id,
        is_pinned,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn check_definition(tx: &mut ReadTransaction, definition: &Definition) -> ApiResult<()> {
    Plan::new(definition)?;
    resolve_filters(tx, definition).await?;
    Ok(())
}

fn build_event(action: AuditAction, report: &CustomReport) -> NewEvent {
    NewEvent::new(action, RecordType::CustomReport, report.id, &report.name)
}
