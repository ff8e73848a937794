//! The rows of a dimension: its records, merged across entities by code.

use std::collections::{BTreeSet, HashMap, HashSet};

use ledgerspan_domain::profitability::merge_by_code;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use sqlx::{AssertSqlSafe, FromRow};
use uuid::Uuid;

use super::{
    dimension::{FilterKey, ProfitDimension, RowKey},
    line_set::Condition,
};

pub const UNASSIGNED_INDEX: usize = 0;
const UNASSIGNED_LABEL: &str = "Unassigned";
const OTHERS_LABEL: &str = "Others";
const OUT_OF_SCOPE_LABEL: &str = "outside your entities";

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

    /// The rows that pass `filter`. A row without lines has no index.
    pub fn list_row_indexes(&self, filter: &Filter) -> BTreeSet<usize> {
        if filter.is_unassigned() {
            return BTreeSet::from([UNASSIGNED_INDEX]);
        }
        filter.condition.ids.iter().filter_map(|id| Some(self.records.get(id)?.0)).collect()
    }
}

/// Selects the lines of one row, or of all the others.
#[derive(Clone)]
pub struct Filter {
    pub dimension: ProfitDimension,
    pub key: FilterKey,
    pub label: String,
    pub condition: Condition,
}

impl Filter {
    /// Answers 404 for a record outside the member's entities.
    pub async fn resolve(tx: &mut ReadTransaction, dimension: ProfitDimension, key: FilterKey) -> ApiResult<Self> {
        let (label, condition) = match &key {
            FilterKey::Row(RowKey(None)) => {
                (UNASSIGNED_LABEL.to_owned(), build_unassigned_condition(tx, dimension).await?)
            }
            FilterKey::Row(RowKey(Some(id))) => {
                let entity_ids = tx.access().list_entity_ids();
                resolve_record(tx, dimension, *id, &entity_ids).await?
            }
            FilterKey::Others(ids) => (OTHERS_LABEL.to_owned(), build_others_condition(tx, dimension, ids).await?),
        };
        Ok(Self { dimension, key, label, condition })
    }

    /// For a filter that another member chose. A record outside this member's entities stands for their records with its
    /// code, if there are any, and is not named.
    pub async fn resolve_shared(tx: &mut ReadTransaction, dimension: ProfitDimension, id: Uuid) -> ApiResult<Self> {
        let query = sqlx::query_scalar!("SELECT id FROM entities WHERE organization_id = $1", tx.organization_id());
        let entity_ids = query.fetch_all(tx.db()).await?;
        let (label, condition) = resolve_record(tx, dimension, id, &entity_ids).await?;
        Ok(Self { dimension, key: FilterKey::Row(RowKey(Some(id))), label, condition })
    }

    pub fn is_unassigned(&self) -> bool {
        self.key == FilterKey::Row(RowKey(None))
    }
}

async fn build_others_condition(
    tx: &mut ReadTransaction,
    dimension: ProfitDimension,
    excluded_ids: &[Uuid],
) -> ApiResult<Condition> {
    let sql = format!(
        "WITH record AS (SELECT * FROM ({}) source WHERE entity_id = ANY($2))
         SELECT line_value_id FROM record
         WHERE line_value_id IS NOT NULL AND id <> ALL($1)
             AND coalesce(code, '') NOT IN (SELECT code FROM record WHERE id = ANY($1) AND code <> '')",
        get_record_source(dimension)
    );
    let query = sqlx::query_scalar(AssertSqlSafe(sql)).bind(excluded_ids).bind(tx.access().list_entity_ids());
    Ok(Condition::new(dimension.get_field(), query.fetch_all(tx.db()).await?))
}

/// The record's name, and the condition for every record of `entity_ids` with its code.
async fn resolve_record(
    tx: &mut ReadTransaction,
    dimension: ProfitDimension,
    id: Uuid,
    entity_ids: &[Uuid],
) -> ApiResult<(String, Condition)> {
    let sql = format!(
        "WITH record AS NOT MATERIALIZED (SELECT * FROM ({}) source WHERE entity_id = ANY($2))
         SELECT * FROM record WHERE id = $1 OR code = (SELECT nullif(min(code), '') FROM record WHERE id = $1)",
        get_record_source(dimension)
    );
    let query = sqlx::query_as(AssertSqlSafe(sql)).bind(id).bind(entity_ids);
    let mut records: Vec<Record> = query.fetch_all(tx.db()).await?;
    if records.is_empty() {
        return Err(ApiError::not_found());
    }
    records.retain(|record| tx.access().get_entity(record.entity_id).is_ok());
    let naming_record = records.iter().min_by_key(|record| (record.id != id, record.id));
    let label = naming_record.map_or(OUT_OF_SCOPE_LABEL, |record| &record.name).to_owned();
    let ids = records.iter().filter_map(|record| record.line_value_id).collect();
    Ok((label, Condition::new(dimension.get_field(), ids)))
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
