use std::collections::BTreeSet;

use chrono::NaiveDate;
use ledgerspan_domain::account::Dimension;
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::{
    self, Dimensions, EntrySource, MAX_LINE_COUNT, NewEntry, NewLine, PostedEntry, format_entry_number,
};

/// Each assigned line posts two.
const MAX_ASSIGNED_COUNT: usize = MAX_LINE_COUNT / 2;

/// Only an `open` line can be assigned.
#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[schema(as = ProfitLineState)]
pub enum LineState {
    Open,
    Assigned,
    /// The line of a reclassification that cancels an assigned line.
    Offset,
    Reversed,
    Reversal,
    /// Labor follows its time entry.
    Labor,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReclassificationRequest {
    pub entity_id: Uuid,
    /// From 1 to 500 lines that have no value of `dimension`.
    line_ids: Vec<Uuid>,
    dimension: Dimension,
    value_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reclassification {
    line_count: usize,
    entries: Vec<ReclassificationEntry>,
}

#[derive(Serialize, ToSchema)]
pub struct ReclassificationEntry {
    id: Uuid,
    label: String,
    date: NaiveDate,
}

struct OriginalLine {
    id: Uuid,
    entry_id: Uuid,
    entry_number: i64,
    date: NaiveDate,
    account_id: Uuid,
    base_amount: Decimal,
    description: Option<String>,
    customer_id: Option<Uuid>,
    job_id: Option<Uuid>,
    product_id: Option<Uuid>,
    class_id: Option<Uuid>,
    quantity: Option<Decimal>,
    counterparty_entity_id: Option<Uuid>,
    state: LineState,
}

impl OriginalLine {
    fn get_dimensions(&self) -> Dimensions {
        let Self { customer_id, job_id, product_id, class_id, .. } = *self;
        Dimensions { customer_id, job_id, product_id, class_id }
    }
}

struct Target {
    dimension: Dimension,
    id: Uuid,
    name: String,
    /// The customer of a job, which a line without one takes.
    customer_id: Option<Uuid>,
}

pub async fn assign_lines(tx: &mut WriteTransaction, request: &ReclassificationRequest) -> ApiResult<Reclassification> {
    let entity = tx.get_locked_entity(request.entity_id)?;
    let target = load_target(tx, request).await?;
    let lines = load_open_lines(tx, request).await?;

    // Each line moves on its own date, so that no range of dates holds the offset without the original.
    let get_date = |line: &OriginalLine| ledger::get_first_open_date(&entity, line.date);
    let groups: Vec<&[OriginalLine]> = lines.chunk_by(|first, second| get_date(first) == get_date(second)).collect();
    let entries = collect_column(&groups, |group| build_entry(get_date(&group[0]), group, &target));
    let posted = ledger::post_entries(tx, entity.id, &entries).await?;
    for (group, entry) in groups.iter().zip(&posted) {
        record_assignment(tx, entity.id, group, entry).await?;
    }

    let describe = |entry: &PostedEntry| ReclassificationEntry {
        id: entry.id,
        label: format_entry_number(entry.number),
        date: entry.date,
    };
    Ok(Reclassification { line_count: lines.len(), entries: posted.iter().map(describe).collect() })
}

async fn load_target(tx: &mut ReadTransaction, request: &ReclassificationRequest) -> ApiResult<Target> {
    let ReclassificationRequest { entity_id, dimension, value_id, .. } = *request;
    let row = sqlx::query!(
        r#"SELECT name AS "name!", (SELECT customer_id FROM jobs WHERE id = $3) AS customer_id
           FROM dimension_values WHERE entity_id = $1 AND dimension = $2 AND id = $3"#,
        entity_id,
        dimension as _,
        value_id,
    )
    .fetch_optional(tx.db())
    .await?
    .ok_or_else(|| ApiError::invalid_field("valueId", format!("Choose a {} of this entity.", dimension.as_str())))?;
    Ok(Target { dimension, id: value_id, name: row.name, customer_id: row.customer_id })
}

/// Ordered by date.
async fn load_open_lines(tx: &mut ReadTransaction, request: &ReclassificationRequest) -> ApiResult<Vec<OriginalLine>> {
    let ids = Vec::from_iter(request.line_ids.iter().copied().collect::<BTreeSet<Uuid>>());
    if !(1..=MAX_ASSIGNED_COUNT).contains(&ids.len()) {
        return Err(ApiError::invalid_field("lineIds", format!("Select from 1 to {MAX_ASSIGNED_COUNT} lines.")));
    }
    let lines = sqlx::query_as!(
        OriginalLine,
        r#"SELECT id AS "id!", entry_id AS "entry_id!", entry_number AS "entry_number!", date AS "date!",
                  account_id AS "account_id!", base_amount AS "base_amount!", description, customer_id, job_id,
                  product_id, class_id, quantity, counterparty_entity_id, state AS "state!: LineState"
           FROM profit_line_details WHERE entity_id = $1 AND id = ANY($2) AND base_amount <> 0
           ORDER BY date, entry_number, line_number"#,
        request.entity_id,
        &ids,
    )
    .fetch_all(tx.db())
    .await?;
    if lines.len() < ids.len() {
        return Err(ApiError::invalid_field("lineIds", "Select income and expense lines of one entity."));
    }
    lines.iter().try_for_each(|line| check_line_open(line, request.dimension))?;
    Ok(lines)
}

fn check_line_open(line: &OriginalLine, dimension: Dimension) -> ApiResult<()> {
    let reason = match line.state {
        LineState::Open if line.get_dimensions().get(dimension).is_none() => return Ok(()),
        LineState::Open => format!("already has a {}", dimension.as_str()),
        LineState::Assigned | LineState::Offset => "has already been assigned".to_owned(),
        LineState::Reversed | LineState::Reversal => "is cancelled by a reversal".to_owned(),
        LineState::Labor => "is labor, which follows its time entry".to_owned(),
    };
    let label = format_entry_number(line.entry_number);
    Err(ApiError::conflict("line_not_open", format!("A selected line of {label} {reason}. Nothing was assigned.")))
}

/// For each line, its offset and then its replacement.
fn build_entry(date: NaiveDate, lines: &[OriginalLine], target: &Target) -> NewEntry {
    let build_pair = |line: &OriginalLine| {
        let label = format_entry_number(line.entry_number);
        let memo =
            line.description.as_ref().map_or_else(|| format!("From {label}"), |text| format!("{text} ({label})"));
        let offset = NewLine {
            quantity: line.quantity,
            counterparty_entity_id: line.counterparty_entity_id,
            ..NewLine::credit(line.account_id, line.base_amount)
                .with_dimensions(line.get_dimensions())
                .with_memo(Some(memo))
        };
        let mut dimensions = offset.dimensions.with_value(target.dimension, target.id);
        dimensions.customer_id = dimensions.customer_id.or(target.customer_id);
        let replacement = NewLine { amount: line.base_amount, dimensions, ..offset.clone() };
        [offset, replacement]
    };
    NewEntry::new(EntrySource::Reclassification, None, date, lines.iter().flat_map(build_pair).collect())
        .with_memo(format!("Assigned to {} {}", target.dimension.as_str(), target.name))
}

async fn record_assignment(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    lines: &[OriginalLine],
    entry: &PostedEntry,
) -> ApiResult<()> {
    let offset_ids = entry.lines.iter().step_by(2).map(|line| line.id);
    let line_ids: Vec<Uuid> = lines.iter().map(|line| line.id).chain(offset_ids).collect();
    // An open line can have a row only from a reclassification that is now void.
    sqlx::query!(
        "INSERT INTO reclassified_lines (organization_id, entity_id, entry_id, line_id)
         SELECT $1, $2, $3, unnest($4::uuid[]) ON CONFLICT (line_id) DO UPDATE SET entry_id = excluded.entry_id",
        tx.organization_id(),
        entity_id,
        entry.id,
        &line_ids,
    )
    .execute(tx.db())
    .await?;
    // Voiding an original now would take its amount out of Unassigned a second time.
    let message = format!("{0} reclassified a line of this entry. Void {0} first.", format_entry_number(entry.number));
    ledger::add_void_restriction(tx, entity_id, &collect_column(lines, |line| line.entry_id), entry.id, &message).await
}
