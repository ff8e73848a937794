//! Reads amounts by account: from the statements' loader, or from profitability's sums once a dimension matters.

use std::collections::HashMap;

use ledgerspan_domain::{
    account::AccountSubtype,
    calendar::DateRange,
    translation::{MissingRate, Translator},
};
use ledgerspan_financials::statements::{Books, Line, Selection, index_accounts, list_translation_notes, load_books};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, ReportScope};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::definition::Definition;
use crate::profitability::{Filter, Grouping, Period, ProfitDimension, load_periods};

/// The parts of equity that are calculated rather than posted. Their line indexes follow those of the accounts.
pub const DERIVED_LINES: [(&str, AccountSubtype); 2] =
    [("Earnings to date", AccountSubtype::RetainedEarnings), ("Translation reserve", AccountSubtype::OtherEquity)];

/// The activity of an income or expense line, or the closing balance of any other.
#[derive(Clone, Copy)]
pub struct Fact {
    pub line_index: usize,
    /// Absent on an elimination or a consolidation adjustment.
    pub entity_id: Option<Uuid>,
    /// The value of the rows' dimension, as the journal lines carry it.
    pub row_id: Option<Uuid>,
    pub column_id: Option<Uuid>,
    /// Debits less credits, in the report's currency.
    pub amount: Decimal,
}

impl Fact {
    pub fn new(line_index: usize, entity_id: Option<Uuid>, amount: Decimal) -> Self {
        Self { line_index, entity_id, row_id: None, column_id: None, amount }
    }
}

pub async fn resolve_filters(tx: &mut ReadTransaction, definition: &Definition) -> ApiResult<Vec<Filter>> {
    let mut filters = Vec::new();
    for filter in &definition.filters {
        filters.push(Filter::resolve_shared(tx, filter.dimension, filter.id).await?);
    }
    Ok(filters)
}

pub struct Actuals<'a> {
    pub books: Books<'a>,
    pub filters: Vec<Filter>,
    pub notes: Vec<Note>,
    /// Empty when the report is filtered.
    statement_facts: HashMap<DateRange, Vec<Fact>>,
    /// Empty unless the report has a dimension.
    periods: HashMap<DateRange, Period>,
    line_indexes: HashMap<Uuid, usize>,
}

impl<'a> Actuals<'a> {
    /// `ranges` are those of all the columns of actual figures.
    pub async fn load(
        tx: &mut ReadTransaction,
        scope: &'a ReportScope,
        lines: Vec<Line>,
        definition: &Definition,
        ranges: &[DateRange],
        has_balances: bool,
    ) -> ApiResult<Self> {
        let filters = resolve_filters(tx, definition).await?;
        let statement_ranges = if filters.is_empty() { ranges } else { &[] };
        let selections = match (statement_ranges.is_empty(), has_balances) {
            (true, _) => Vec::new(),
            (false, true) => Selection::for_trial_balance(&lines, ranges.to_vec()).into(),
            (false, false) => vec![Selection::for_income(&lines, ranges.to_vec())],
        };
        let books = load_books(tx, scope, lines, &selections).await?;
        let mut translator = books.create_translator();
        let mut statement_facts = HashMap::new();
        for range in statement_ranges {
            statement_facts.insert(*range, list_statement_facts(&books, &mut translator, *range, has_balances)?);
        }
        let mut notes = list_translation_notes(scope, &translator);

        let mut periods = HashMap::new();
        if !ranges.is_empty() && definition.has_dimensions() {
            let conditions: Vec<_> = filters.iter().map(|filter| filter.condition.clone()).collect();
            let (loaded_periods, period_notes) = load_periods(tx, scope, &conditions, ranges).await?;
            periods.extend(ranges.iter().copied().zip(loaded_periods));
            if !filters.is_empty() {
                notes = period_notes;
            }
        }
        let line_indexes = index_accounts(&books.lines);
        Ok(Self { books, filters, notes, statement_facts, periods, line_indexes })
    }

    /// With a dimension or a filter, there are facts for income and expenses only.
    pub async fn load_facts(
        &self,
        tx: &mut ReadTransaction,
        range: DateRange,
        row: Option<ProfitDimension>,
        column: Option<ProfitDimension>,
    ) -> ApiResult<Vec<Fact>> {
        if let (None, None, Some(facts)) = (row, column, self.statement_facts.get(&range)) {
            return Ok(facts.clone());
        }
        let [row, column] = [row, column].map(|dimension| dimension.map(ProfitDimension::get_field));
        let sums = self.periods[&range].load_sums(tx, Grouping { row, column, ..Grouping::by_account() }).await?;
        let facts = sums.into_iter().filter_map(|sum| {
            let fact =
                Fact::new(*self.line_indexes.get(&sum.account_id?)?, Some(sum.entity_id), -sum.figures.get_margin());
            Some(Fact { row_id: sum.row_id, column_id: sum.column_id, ..fact })
        });
        Ok(facts.collect())
    }
}

/// Each entity's own figures, and without an entity the eliminations and adjustments.
fn list_statement_facts(
    books: &Books,
    translator: &mut Translator,
    range: DateRange,
    has_balances: bool,
) -> Result<Vec<Fact>, MissingRate> {
    let parts: Vec<Vec<Decimal>> = if has_balances {
        let positions = books.list_position_parts(translator, range)?.into_iter();
        positions
            .map(|part| [part.balances, vec![-part.prior_earnings - part.earnings, -part.reserve]].concat())
            .collect()
    } else {
        books.list_income_parts(translator, range)?
    };
    let facts = parts.into_iter().enumerate().flat_map(|(index, amounts)| {
        let entity_id = books.scope.entities.get(index).map(|entity| entity.id);
        amounts.into_iter().enumerate().map(move |(line_index, amount)| Fact::new(line_index, entity_id, amount))
    });
    Ok(facts.filter(|fact| !fact.amount.is_zero()).collect())
}
