//! The parts of a row that is split by account, entity or dimension.

use std::collections::BTreeMap;

use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::DrillDown;
use rust_decimal::Decimal;

use super::{
    columns::FactSet,
    definition::{RowDefinition, Split},
    facts::{DERIVED_LINES, Fact},
    grid::{Cells, Grid},
};
use crate::profitability::{ProfitDimension, UNASSIGNED_INDEX, Values};

pub struct Detail {
    /// Unique within the row.
    pub key: String,
    pub label: String,
    pub cells: Cells,
    pub drill_down: Option<DrillDown>,
}

impl Detail {
    fn new(key: impl ToString, label: impl Into<String>, cells: Cells) -> Self {
        Self { key: key.to_string(), label: label.into(), cells, drill_down: None }
    }
}

/// They add up to the row, and none is all zeros.
pub async fn list_details(
    tx: &mut ReadTransaction,
    grid: &Grid<'_>,
    row: &RowDefinition,
    row_index: usize,
) -> ApiResult<Vec<Detail>> {
    let Some(split) = row.get_split() else { return Ok(Vec::new()) };
    let mut details = match split.get_dimension() {
        Some(_) if grid.row_lines[row_index].has_balances() => Vec::new(),
        Some(dimension) => list_values(tx, grid, row_index, dimension, row.limit).await?,
        None if split == Split::Entity => list_entities(grid, row_index),
        None => list_accounts(grid, row_index),
    };
    details.retain(|detail| has_figures(&detail.cells));
    Ok(details)
}

fn has_figures(cells: &Cells) -> bool {
    cells.iter().flatten().any(|figure| !figure.is_zero())
}

/// The row's facts, added up by `get_key`. A column for which `get_facts` has none stays empty.
fn group_facts<Key: Ord>(
    grid: &Grid,
    row_index: usize,
    get_facts: impl Fn(&FactSet) -> Option<&Vec<Fact>>,
    get_key: impl Fn(&Fact) -> Key,
) -> BTreeMap<Key, Cells> {
    let lines = &grid.row_lines[row_index];
    let column_facts: Vec<_> = grid
        .columns
        .iter()
        .map(|column| get_facts(&column.facts).filter(|_| lines.is_covered(&column.facts)))
        .collect();
    let zeros: Cells = column_facts.iter().map(|facts| facts.map(|_| Decimal::ZERO)).collect();
    let mut groups = BTreeMap::new();
    for (column_index, facts) in column_facts.into_iter().enumerate() {
        for (fact, amount) in facts.into_iter().flatten().filter_map(|fact| Some((fact, lines.get_amount(fact)?))) {
            *groups.entry(get_key(fact)).or_insert_with(|| zeros.clone())[column_index].get_or_insert_default() +=
                amount;
        }
    }
    groups
}

/// What the same line opens in a statement. A filtered figure is only a part of that.
pub fn find_line_drill_down(grid: &Grid, line_index: usize) -> Option<DrillDown> {
    let books = &grid.actuals.books;
    books.lines.get(line_index).filter(|_| grid.actuals.filters.is_empty()).map(|line| books.get_line_drill_down(line))
}

fn list_accounts(grid: &Grid, row_index: usize) -> Vec<Detail> {
    let lines = &grid.actuals.books.lines;
    let groups = group_facts(grid, row_index, |facts| Some(&facts.totals), |fact| fact.line_index);
    let details = groups.into_iter().map(|(index, cells)| match lines.get(index) {
        Some(line) => Detail {
            drill_down: find_line_drill_down(grid, index),
            ..Detail::new(line.get_key(), line.get_label(), cells)
        },
        None => Detail::new(index - lines.len(), DERIVED_LINES[index - lines.len()].0, cells),
    });
    details.collect()
}

fn list_entities(grid: &Grid, row_index: usize) -> Vec<Detail> {
    let mut groups = group_facts(grid, row_index, |facts| Some(&facts.totals), |fact| fact.entity_id);
    let eliminations = groups.remove(&None).map(|cells| Detail::new("eliminations", "Eliminations", cells));
    let entities = (grid.actuals.books.scope.entities.iter())
        .filter_map(|entity| Some(Detail::new(entity.id, &entity.name, groups.remove(&Some(entity.id))?)));
    entities.chain(eliminations).collect()
}

/// The largest values, the others together, Unassigned, and what the consolidation changes.
async fn list_values(
    tx: &mut ReadTransaction,
    grid: &Grid<'_>,
    row_index: usize,
    dimension: ProfitDimension,
    limit: Option<u16>,
) -> ApiResult<Vec<Detail>> {
    let all_facts = grid.columns.iter().filter_map(|column| column.facts.find_dimension_facts(dimension)).flatten();
    let values = Values::load(tx, dimension, all_facts.filter_map(|fact| fact.row_id)).await?;
    let mut groups = group_facts(
        grid,
        row_index,
        |facts| facts.find_dimension_facts(dimension),
        |fact| values.get_row_index(fact.row_id),
    );
    let adjustments = sum_cells(groups.values()).map(|sums| {
        let differences = grid.rows[row_index].iter().zip(sums).map(|(total, sum)| Some((*total)? - sum?));
        Detail::new("adjustments", "Eliminations and rounding", differences.collect())
    });

    let create_detail = |(index, cells): (usize, Cells)| {
        let name = &values.rows[index];
        let drill_down = DrillDown::ProfitRow { dimension: dimension.get_noun(), row: name.key.to_string() };
        Detail {
            drill_down: grid.actuals.filters.is_empty().then_some(drill_down),
            ..Detail::new(name.key, &name.label, cells)
        }
    };
    let unassigned = groups.remove_entry(&UNASSIGNED_INDEX).map(create_detail);
    let mut ranked: Vec<(usize, Cells)> = groups.into_iter().filter(|(_, cells)| has_figures(cells)).collect();
    let is_total = |index: &usize| !grid.columns[*index].is_part;
    let total_indexes: Vec<usize> = (0..grid.columns.len()).filter(is_total).collect();
    ranked.sort_by_cached_key(|(_, cells)| total_indexes.iter().find_map(|index| cells[*index]).map(|figure| -figure));
    let others = ranked.split_off(limit.map_or(ranked.len(), usize::from).min(ranked.len()));
    let others = sum_cells(others.iter().map(|(_, cells)| cells))
        .map(|cells| Detail::new("others", format!("Others ({})", dimension.format_count(others.len())), cells));
    Ok(ranked.into_iter().map(create_detail).chain(others).chain(unassigned).chain(adjustments).collect())
}

/// `None` when there are no rows.
fn sum_cells<'a>(rows: impl Iterator<Item = &'a Cells>) -> Option<Cells> {
    rows.cloned().reduce(|sums, cells| sums.into_iter().zip(cells).map(|(sum, cell)| Some(sum? + cell?)).collect())
}
