//! The rows of a dimension: its records, merged across entities by code.

use std::collections::{HashMap, HashSet};

use ledgerspan_domain::profitability::merge_by_code;
use sqlx::{AssertSqlSafe, FromRow};
use uuid::Uuid;

use super::{
    dimension::{ProfitDimension, RowKey},
    sums::Condition,
};
use crate::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};

pub const UNASSIGNED_INDEX: usize = 0;
const UNASSIGNED_LABEL: &str = "Unassigned";

#[derive(FromRow)]
struct Record {
    /// The ID that journal lines carry: a job's for a project, and otherwise `id`. A project with no job has none.
    line_value_id: Option<Uuid>,
    id: Uuid,
    entity_id: Uuid,
    code: Option<String>,
    name: String,
}

/// A subquery with the columns of `Record`.
fn get_record_source(dimension: ProfitDimension) -> &'static str {
    match dimension {
        ProfitDimension::Customer => "SELECT id AS line_value_id, id, entity_id, code, name FROM parties",
        ProfitDimension::Job => "SELECT id AS line_value_id, id, entity_id, code, name FROM jobs",
        ProfitDimension::Product => "SELECT id AS line_value_id, id, entity_id, code, name FROM products",
        ProfitDimension::Class => "SELECT id AS line_value_id, id, entity_id, code, name FROM classes",
        ProfitDimension::Entity => "SELECT id AS line_value_id, id, id AS entity_id, NULL AS code, name FROM entities",
        ProfitDimension::Project => {
            "SELECT job.id AS line_value_id, project.id, project.entity_id, project.code, project.name
             FROM projects project LEFT JOIN jobs job ON job.project_id = project.id"
        }
    }
}

pub struct RowName {
    pub key: RowKey,
    pub label: String,
}

pub struct Values {
    /// By row index, starting with Unassigned.
    pub rows: Vec<RowName>,
    /// The row index and record ID of each ID that journal lines carry.
    records: HashMap<Uuid, (usize, Uuid)>,
}

impl Values {
    /// The rows of `line_value_ids`. The record of the oldest entity names a merged row.
    pub async fn load(
        tx: &mut ReadTransaction,
        dimension: ProfitDimension,
        line_value_ids: impl Iterator<Item = Uuid>,
    ) -> ApiResult<Self> {
        let ids = Vec::from_iter(line_value_ids.collect::<HashSet<Uuid>>());
        let sql = format!("SELECT * FROM ({}) record WHERE line_value_id = ANY($1)", get_record_source(dimension));
        let mut records: Vec<Record> = sqlx::query_as(AssertSqlSafe(sql)).bind(ids).fetch_all(tx.db()).await?;
        let access = tx.access();
        let entities = access.list_entities();
        let find_entity_index = |record: &Record| entities.iter().position(|entity| entity.id == record.entity_id);
        records.sort_by_cached_key(|record| (find_entity_index(record), record.id));

        let groups: Vec<&[Record]> = records.chunk_by(|first, second| first.id == second.id).collect();
        let row_indexes = merge_by_code(groups.iter().map(|group| group[0].code.as_deref()));
        let (mut naming_records, mut by_line_value) = (Vec::new(), HashMap::with_capacity(records.len()));
        for (group, row_index) in groups.iter().zip(row_indexes) {
            if row_index == naming_records.len() {
                naming_records.push(&group[0]);
            }
            let list_entries = group.iter().filter_map(|record| Some((record.line_value_id?, record.id)));
            by_line_value.extend(list_entries.map(|(line_value_id, id)| (line_value_id, (row_index + 1, id))));
        }

        let mut entity_ids_by_name: HashMap<&str, Option<Uuid>> = HashMap::new();
        for record in &naming_records {
            let entity_id = entity_ids_by_name.entry(&record.name).or_insert(Some(record.entity_id));
            *entity_id = entity_id.filter(|id| *id == record.entity_id);
        }
        let name_row = |record: &&Record| {
            let is_ambiguous = entity_ids_by_name[record.name.as_str()].is_none();
            let label = match find_entity_index(record).filter(|_| is_ambiguous) {
                Some(entity_index) => format!("{} ({})", record.name, entities[entity_index].name),
                None => record.name.clone(),
            };
            RowName { key: RowKey(Some(record.id)), label }
        };
        let unassigned = RowName { key: RowKey(None), label: UNASSIGNED_LABEL.to_owned() };
        let rows = [unassigned].into_iter().chain(naming_records.iter().map(name_row)).collect();
        Ok(Self { rows, records: by_line_value })
    }

    pub fn get_row_index(&self, line_value_id: Option<Uuid>) -> usize {
        self.find_record(line_value_id).map_or(UNASSIGNED_INDEX, |(row_index, _)| row_index)
    }

    /// The row index and the record's own ID, or `None` for a line that is unassigned.
    pub fn find_record(&self, line_value_id: Option<Uuid>) -> Option<(usize, Uuid)> {
        self.records.get(&line_value_id?).copied()
    }

    /// `None` if the filter's row has no lines.
    pub fn find_row_index(&self, filter: &Filter) -> Option<usize> {
        if filter.key.0.is_none() {
            return Some(UNASSIGNED_INDEX);
        }
        filter.condition.ids.iter().find_map(|id| Some(self.records.get(id)?.0))
    }
}

/// Selects the lines of one row.
#[derive(Clone)]
pub struct Filter {
    pub dimension: ProfitDimension,
    pub key: RowKey,
    pub label: String,
    pub condition: Condition,
}

impl Filter {
    /// Answers 404 for a record outside the member's entities.
    pub async fn resolve(tx: &mut ReadTransaction, dimension: ProfitDimension, key: RowKey) -> ApiResult<Self> {
        let Some(id) = key.0 else {
            let condition = build_unassigned_condition(tx, dimension).await?;
            return Ok(Self { dimension, key, label: UNASSIGNED_LABEL.to_owned(), condition });
        };
        let sql = format!(
            "WITH record AS NOT MATERIALIZED (SELECT * FROM ({}) source WHERE entity_id = ANY($2))
             SELECT * FROM record WHERE id = $1 OR code = (SELECT nullif(min(code), '') FROM record WHERE id = $1)",
            get_record_source(dimension)
        );
        let query = sqlx::query_as(AssertSqlSafe(sql)).bind(id).bind(tx.access().list_entity_ids());
        let records: Vec<Record> = query.fetch_all(tx.db()).await?;
        let label = records.iter().find(|record| record.id == id).ok_or_else(ApiError::not_found)?.name.clone();
        let ids = records.iter().filter_map(|record| record.line_value_id).collect();
        Ok(Self { dimension, key, label, condition: Condition::new(dimension.get_field(), ids) })
    }
}

/// For projects, the lines of a job that has no project are unassigned too.
pub async fn build_unassigned_condition(tx: &mut ReadTransaction, dimension: ProfitDimension) -> ApiResult<Condition> {
    let mut ids = Vec::new();
    if dimension == ProfitDimension::Project {
        let entity_ids = tx.access().list_entity_ids();
        ids = sqlx::query_scalar!("SELECT id FROM jobs WHERE entity_id = ANY($1) AND project_id IS NULL", &entity_ids)
            .fetch_all(tx.db())
            .await?;
    }
    Ok(Condition { field: dimension.get_field(), ids, matches_null: true })
}
