//! Classes, projects and warehouses, whose tables have the same columns.

use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    database::build_search_pattern,
    error::{ApiError, ApiResult, check_version},
    http::{Code, EntityScope, Memo, Name, PageQuery, deserialize_present, split_page},
    transaction::{Lock, ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use sqlx::AssertSqlSafe;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{NewDimensionValue, describe_code_conflict};

const COLUMNS: &str = "id, entity_id, name, code, active, version";

#[derive(Clone, Copy)]
pub struct NamedRecordTable {
    name: &'static str,
    record_type: RecordType,
    edit_permission: Permission,
}

pub const CLASSES: NamedRecordTable =
    NamedRecordTable { name: "classes", record_type: RecordType::Class, edit_permission: Permission::JobsEdit };
pub const PROJECTS: NamedRecordTable =
    NamedRecordTable { name: "projects", record_type: RecordType::Project, edit_permission: Permission::JobsEdit };
pub const WAREHOUSES: NamedRecordTable = NamedRecordTable {
    name: "warehouses",
    record_type: RecordType::Warehouse,
    edit_permission: Permission::WarehousesManage,
};

/// An action on a job, project or class.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DimensionAction {
    Edit,
}

pub fn list_allowed_actions(access: &Access) -> Vec<DimensionAction> {
    PROJECTS.list_actions(access)
}

/// A class, a project or a warehouse.
#[derive(Clone, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct NamedRecord {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub code: Option<String>,
    /// An archived record keeps its history and leaves the pickers.
    pub active: bool,
    pub version: i32,
    #[sqlx(skip)]
    pub allowed_actions: Vec<DimensionAction>,
}

/// An absent field keeps its value, and `null` clears the code.
#[derive(Deserialize, ToSchema)]
pub struct NamedRecordChanges {
    pub version: i32,
    pub name: Option<Name>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub code: Option<Option<Code>>,
    pub active: Option<bool>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NamedRecordFilter {
    /// Part of a code or name.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
    pub active: Option<bool>,
}

impl NamedRecordTable {
    fn list_actions(self, access: &Access) -> Vec<DimensionAction> {
        access.has_permission(self.edit_permission).then_some(DimensionAction::Edit).into_iter().collect()
    }

    pub fn build_lock(self, id: Uuid) -> Lock {
        Lock::Record { table: self.name, id }
    }

    /// Answers 404 for a record outside the member's entities.
    pub async fn get_record(self, tx: &mut ReadTransaction, id: Uuid) -> ApiResult<NamedRecord> {
        let access = tx.access();
        let sql = format!("SELECT {COLUMNS} FROM {} WHERE id = $1 AND entity_id = ANY($2)", self.name);
        let query = sqlx::query_as(AssertSqlSafe(sql)).bind(id).bind(access.list_entity_ids());
        let record: NamedRecord = query.fetch_optional(tx.db()).await?.ok_or_else(ApiError::not_found)?;
        Ok(NamedRecord { allowed_actions: self.list_actions(&access), ..record })
    }

    /// One page by name, with the cursor of the next.
    pub async fn list_records(
        self,
        tx: &mut ReadTransaction,
        scope: EntityScope,
        filter: &NamedRecordFilter,
        page: &PageQuery,
    ) -> ApiResult<(Vec<NamedRecord>, Option<String>)> {
        let access = tx.access();
        let (after_name, after_id) = page.decode_cursor::<(Name, Uuid)>()?.unzip();
        let sql = format!(
            "SELECT {COLUMNS} FROM {} WHERE entity_id = ANY($1) AND ($2::boolean IS NULL OR active = $2)
                 AND ($3::text IS NULL OR concat(code, ' ', name) ILIKE $3)
                 AND ($4::text IS NULL OR (lower(name), id) > (lower($4), $5))
             ORDER BY lower(name), id LIMIT $6",
            self.name,
        );
        let mut records: Vec<NamedRecord> = sqlx::query_as(AssertSqlSafe(sql))
            .bind(access.resolve_entity_ids(scope)?)
            .bind(filter.active)
            .bind(filter.search.as_ref().map(|search| build_search_pattern(search)))
            .bind(after_name.as_deref())
            .bind(after_id)
            .bind(page.get_fetch_limit())
            .fetch_all(tx.db())
            .await?;
        for record in &mut records {
            record.allowed_actions = self.list_actions(&access);
        }
        split_page(records, page, |record| (record.name.clone(), record.id))
    }

    pub async fn create_record(self, tx: &mut WriteTransaction, input: &NewDimensionValue) -> ApiResult<NamedRecord> {
        let record = NamedRecord {
            id: Uuid::now_v7(),
            entity_id: tx.get_locked_entity(input.entity_id)?.id,
            name: input.name.to_string(),
            code: input.code.as_deref().cloned(),
            active: true,
            version: 1,
            allowed_actions: self.list_actions(&tx.access()),
        };
        self.save_record(tx, &record).await?;
        tx.record_event(self.build_event(AuditAction::Create, &record));
        Ok(record)
    }

    pub async fn update_record(
        self,
        tx: &mut WriteTransaction,
        id: Uuid,
        changes: &NamedRecordChanges,
    ) -> ApiResult<NamedRecord> {
        let before = self.get_record(tx, id).await?;
        check_version(before.version, changes.version)?;
        let record = NamedRecord {
            name: changes.name.as_deref().unwrap_or(&before.name).clone(),
            code: changes.code.clone().map_or_else(|| before.code.clone(), |code| code.map(String::from)),
            active: changes.active.unwrap_or(before.active),
            version: before.version + 1,
            ..before.clone()
        };
        self.save_record(tx, &record).await?;
        tx.record_event(self.build_event(AuditAction::Update, &record).with_before(&before));
        Ok(record)
    }

    async fn save_record(self, tx: &mut WriteTransaction, record: &NamedRecord) -> ApiResult<()> {
        let sql = format!(
            "INSERT INTO {} ({COLUMNS}, organization_id) VALUES ($1, $2, $3, $4, $5, $6, $7)
             ON CONFLICT (id) DO UPDATE SET name = $3, code = $4, active = $5, version = $6",
            self.name,
        );
        let query = sqlx::query(AssertSqlSafe(sql))
            .bind(record.id)
            .bind(record.entity_id)
            .bind(&record.name)
            .bind(&record.code)
            .bind(record.active)
            .bind(record.version)
            .bind(tx.organization_id());
        query.execute(tx.db()).await.map_err(|error| describe_code_conflict(self.record_type, error))?;
        Ok(())
    }

    fn build_event(self, action: AuditAction, record: &NamedRecord) -> NewEvent {
        NewEvent::new(action, self.record_type, record.id, &record.name)
            .with_entity(record.entity_id)
            .with_after(record)
    }
}
