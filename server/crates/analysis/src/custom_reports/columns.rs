//! The columns that are read from the books or the budget. A definition that is split gives several.

use ledgerspan_domain::{
    calendar::DateRange,
    report_period::{Interval, format_short_range, split_range},
};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;

use super::{
    budget::{Budget, widen_to_months},
    definition::{ColumnDefinition, ColumnKind, ColumnPeriod, Definition, Split},
    facts::{Actuals, Fact},
};
use crate::profitability::{ProfitDimension, UNASSIGNED_INDEX, Values};

const MAX_DATED_COLUMN_COUNT: usize = 60;
/// The values of a dimension after the largest ones are added up.
const MAX_VALUE_COLUMN_COUNT: usize = 12;

/// The accounts that a column has figures for.
#[derive(Clone, Copy, Default, PartialEq)]
pub enum Coverage {
    #[default]
    Nothing,
    IncomeAndExpenses,
    Everything,
}

#[derive(Clone, Default)]
pub struct FactSet {
    pub coverage: Coverage,
    pub totals: Vec<Fact>,
    /// The same amounts by each dimension that a row is split by. Empty for a budget.
    pub by_dimension: Vec<(ProfitDimension, Vec<Fact>)>,
}

impl FactSet {
    pub fn find_dimension_facts(&self, dimension: ProfitDimension) -> Option<&Vec<Fact>> {
        self.by_dimension.iter().find(|(candidate, _)| *candidate == dimension).map(|(_, facts)| facts)
    }

    fn select_facts(&self, is_selected: impl Fn(&Fact) -> bool) -> Self {
        let select = |facts: &[Fact]| facts.iter().copied().filter(&is_selected).collect();
        let by_dimension = self.by_dimension.iter().map(|(dimension, facts)| (*dimension, select(facts))).collect();
        Self { coverage: self.coverage, totals: select(&self.totals), by_dimension }
    }

    fn subtract_facts(mut self, other: &Self) -> Self {
        let negate = |fact: &Fact| Fact { amount: -fact.amount, ..*fact };
        self.totals.extend(other.totals.iter().map(negate));
        for ((_, facts), (_, other_facts)) in self.by_dimension.iter_mut().zip(&other.by_dimension) {
            facts.extend(other_facts.iter().map(negate));
        }
        Self { coverage: other.coverage, ..self }
    }
}

pub struct SourceColumn {
    /// The index of the column's definition.
    pub definition_index: usize,
    pub key: String,
    pub label: String,
    /// Present when a cell is all of its accounts' lines in these dates, and so can open them.
    pub range: Option<DateRange>,
    /// A month, an entity or another part of the column that follows the parts.
    pub is_part: bool,
    /// Left out of the report when all of its figures are zero.
    pub is_optional: bool,
    pub facts: FactSet,
}

/// One part of a split column.
struct Part {
    key: String,
    label: String,
    range: Option<DateRange>,
    is_optional: bool,
    facts: FactSet,
}

impl Part {
    fn new(key: impl ToString, label: impl Into<String>, facts: FactSet) -> Self {
        Self { key: key.to_string(), label: label.into(), range: None, is_optional: false, facts }
    }

    fn into_optional(self) -> Self {
        Self { is_optional: true, ..self }
    }
}

/// The column's own dates, then those of its months or quarters.
fn list_column_ranges(column: &ColumnDefinition, scope: &ReportScope, report_range: DateRange) -> Vec<DateRange> {
    let range = column.period.get_range(report_range, scope.fiscal_start_month);
    let range = if column.kind == ColumnKind::Budget { widen_to_months(range) } else { range };
    let parts = match column.split_by {
        Some(Split::Month) => split_range(range, Interval::Month, scope.fiscal_start_month),
        Some(Split::Quarter) => split_range(range, Interval::Quarter, scope.fiscal_start_month),
        _ => Vec::new(),
    };
    [vec![range], parts].concat()
}

/// The distinct dates of the columns of actual figures.
pub fn list_actual_ranges(definition: &Definition, scope: &ReportScope, range: DateRange) -> ApiResult<Vec<DateRange>> {
    let (mut ranges, mut part_count) = (Vec::new(), 0);
    for column in definition.columns.iter().filter(|column| column.kind.is_source()) {
        let column_ranges = list_column_ranges(column, scope, range);
        part_count += column_ranges.len() - 1;
        ranges.extend(column_ranges.into_iter().filter(|_| column.kind == ColumnKind::Actual));
    }
    if part_count > MAX_DATED_COLUMN_COUNT {
        let message =
            format!("A report can show at most {MAX_DATED_COLUMN_COUNT} months or quarters. Choose a shorter period.");
        return Err(ApiError::invalid_field("from", message));
    }
    ranges.sort_by_key(|range| (range.from, range.to));
    ranges.dedup();
    Ok(ranges)
}

pub struct ColumnLoader<'a> {
    pub definition: &'a Definition,
    pub range: DateRange,
    pub actuals: &'a Actuals<'a>,
    /// By line index, whether a row has the line.
    pub used_lines: &'a [bool],
}

impl ColumnLoader<'_> {
    /// The parts of the column with this index, then its total.
    pub async fn load_columns(
        &self,
        tx: &mut ReadTransaction,
        definition_index: usize,
    ) -> ApiResult<Vec<SourceColumn>> {
        let (column, scope) = (&self.definition.columns[definition_index], self.actuals.books.scope);
        let ranges = list_column_ranges(column, scope, self.range);
        let is_actual = column.kind == ColumnKind::Actual;
        let mut fact_sets = Vec::new();
        if is_actual {
            for range in &ranges {
                fact_sets.push(self.load_actuals(tx, *range, None).await?);
            }
        } else {
            fact_sets = self.load_budgets(tx, &ranges).await?;
        }
        let opens_lines = is_actual && self.actuals.filters.is_empty();
        let mut parts = Vec::from_iter(ranges.iter().zip(fact_sets).map(|(range, facts)| Part {
            range: opens_lines.then_some(*range),
            ..Part::new(range.to, format_short_range(*range), facts)
        }));
        let total = parts.remove(0);
        let is_dated = !parts.is_empty();
        if column.split_by == Some(Split::Entity) {
            parts = split_by_entity(&total.facts, scope);
        } else if let Some(dimension) = column.split_by.and_then(Split::get_dimension) {
            parts = self.split_by_dimension(tx, &total.facts, ranges[0], dimension).await?;
        }

        let needs_dates = !is_dated && !matches!(column.period, ColumnPeriod::Current) && !parts.is_empty();
        let prefix = (column.label.clone())
            .or((!is_actual).then(|| "Budget".to_owned()))
            .or(needs_dates.then(|| total.label.clone()));
        let add_prefix = |label: &str| prefix.as_ref().map_or(label.to_owned(), |prefix| format!("{prefix}: {label}"));
        let total_label = match parts.is_empty() {
            true => column.label.clone().unwrap_or_else(|| add_prefix(&total.label)),
            false => add_prefix("Total"),
        };
        let parts =
            parts.into_iter().map(|part| (format!("{}:{}", column.key, part.key), add_prefix(&part.label), part));
        let columns = parts.chain([(column.key.clone(), total_label, total)]).map(|(key, label, part)| {
            let Part { range, is_optional, facts, .. } = part;
            SourceColumn { definition_index, is_part: key != column.key, key, label, range, is_optional, facts }
        });
        Ok(columns.collect())
    }

    async fn load_actuals(
        &self,
        tx: &mut ReadTransaction,
        range: DateRange,
        column: Option<ProfitDimension>,
    ) -> ApiResult<FactSet> {
        let mut by_dimension = Vec::new();
        for dimension in self.definition.list_row_dimensions() {
            by_dimension.push((dimension, self.actuals.load_facts(tx, range, Some(dimension), column).await?));
        }
        let has_balances = column.is_none() && self.actuals.filters.is_empty();
        let coverage = if has_balances { Coverage::Everything } else { Coverage::IncomeAndExpenses };
        Ok(FactSet { coverage, totals: self.actuals.load_facts(tx, range, None, column).await?, by_dimension })
    }

    /// One set for each of `ranges`, of which the first contains the others. A budget has no dimensions to filter by.
    async fn load_budgets(&self, tx: &mut ReadTransaction, ranges: &[DateRange]) -> ApiResult<Vec<FactSet>> {
        if !self.actuals.filters.is_empty() || !tx.access().has_permission(Permission::BudgetsView) {
            return Ok(vec![FactSet::default(); ranges.len()]);
        }
        let books = &self.actuals.books;
        let budget = Budget::load(tx, books.scope, &books.lines, ranges[0]).await?;
        let build_set = |totals| FactSet { coverage: Coverage::IncomeAndExpenses, totals, by_dimension: Vec::new() };
        ranges.iter().map(|range| budget.list_facts(*range).map(build_set)).collect()
    }

    /// The largest values, the others together, Unassigned, and what the consolidation changes.
    async fn split_by_dimension(
        &self,
        tx: &mut ReadTransaction,
        total: &FactSet,
        range: DateRange,
        dimension: ProfitDimension,
    ) -> ApiResult<Vec<Part>> {
        let facts =
            self.load_actuals(tx, range, Some(dimension)).await?.select_facts(|fact| self.used_lines[fact.line_index]);
        let values = Values::load(tx, dimension, facts.totals.iter().filter_map(|fact| fact.column_id)).await?;
        let get_index = |fact: &Fact| values.get_row_index(fact.column_id);
        let mut sizes = vec![Decimal::ZERO; values.rows.len()];
        facts.totals.iter().for_each(|fact| sizes[get_index(fact)] += fact.amount.abs());
        let mut ranked: Vec<usize> = (UNASSIGNED_INDEX + 1..sizes.len()).collect();
        ranked.sort_by_key(|index| -sizes[*index]);
        let other_count = ranked.len().saturating_sub(MAX_VALUE_COLUMN_COUNT);
        ranked.truncate(MAX_VALUE_COLUMN_COUNT);

        let create_part = |index: &usize| {
            let name = &values.rows[*index];
            Part::new(name.key, &name.label, facts.select_facts(|fact| get_index(fact) == *index))
        };
        let others =
            facts.select_facts(|fact| get_index(fact) != UNASSIGNED_INDEX && !ranked.contains(&get_index(fact)));
        let rest = [
            Part::new("others", format!("Others ({})", dimension.format_count(other_count)), others),
            create_part(&UNASSIGNED_INDEX),
            Part::new("adjustments", "Eliminations and rounding", total.clone().subtract_facts(&facts)),
        ];
        Ok(ranked.iter().map(create_part).chain(rest.map(Part::into_optional)).collect())
    }
}

fn split_by_entity(total: &FactSet, scope: &ReportScope) -> Vec<Part> {
    let entities = (scope.entities.iter())
        .map(|entity| Part::new(entity.id, &entity.name, total.select_facts(|fact| fact.entity_id == Some(entity.id))));
    let eliminations = Part::new("eliminations", "Eliminations", total.select_facts(|fact| fact.entity_id.is_none()));
    entities.chain([eliminations.into_optional()]).collect()
}
