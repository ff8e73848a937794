//! Checks a definition, and resolves its formulas and references to indexes.

use ledgerspan_domain::formula::{Cycle, Expression, parse_formula, sort_by_dependency};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::{Code, Memo, Name},
};

use super::definition::{ColumnDefinition, ColumnKind, Definition, RowDefinition, RowType, Split};

const MAX_ROW_COUNT: usize = 200;
const MAX_COLUMN_COUNT: usize = 16;
/// For each of a row's lists of codes, ranges and subtypes.
const MAX_SELECTOR_COUNT: usize = 200;
const MAX_KEY_LENGTH: usize = 40;

pub struct Plan<'a> {
    pub definition: &'a Definition,
    /// By row index.
    pub formulas: Vec<Option<Expression>>,
    /// The indexes of the formula rows, each after those that it uses.
    pub formula_order: Vec<usize>,
}

impl<'a> Plan<'a> {
    /// A fault is a 422 on a field such as `definition.rows.2.formula`.
    pub fn new(definition: &'a Definition) -> ApiResult<Self> {
        let Definition { rows, columns, filters, .. } = definition;
        check_count("rows", rows.len(), MAX_ROW_COUNT)?;
        check_count("columns", columns.len(), MAX_COLUMN_COUNT)?;
        if (1..filters.len())
            .any(|index| filters[..index].iter().any(|other| other.dimension == filters[index].dimension))
        {
            return Err(ApiError::invalid_field("definition.filters", "Use one filter for each dimension."));
        }
        for (index, row) in rows.iter().enumerate() {
            check_row(row, &rows[..index]).map_err(|fault| build_row_error(rows, index, fault))?;
        }
        for (index, column) in columns.iter().enumerate() {
            check_column(column, &columns[..index], definition).map_err(|(field, message)| {
                ApiError::invalid(format!("Column {}: {message}", index + 1))
                    .with_field_error(format!("definition.columns.{index}.{field}"), message)
            })?;
        }

        let formulas: Vec<_> = (0..rows.len()).map(|index| parse_row_formula(rows, index)).collect::<ApiResult<_>>()?;
        let mut formula_order = sort_by_dependency(&Vec::from_iter(formulas.iter().map(Option::as_ref)))
            .map_err(|cycle| build_cycle_error(rows, cycle))?;
        formula_order.retain(|index| formulas[*index].is_some());
        Ok(Self { definition, formulas, formula_order })
    }
}

/// A field's name and its message.
type Fault = (&'static str, String);

fn require(condition: bool, field: &'static str, message: &str) -> Result<(), Fault> {
    if condition { Ok(()) } else { Err((field, message.to_owned())) }
}

fn check_count(field: &str, count: usize, max_count: usize) -> ApiResult<()> {
    if (1..=max_count).contains(&count) {
        return Ok(());
    }
    Err(ApiError::invalid_field(format!("definition.{field}"), format!("A report has 1 to {max_count} {field}.")))
}

/// Keys of generated rows and columns have a colon, so they never collide with these.
fn is_valid_key(key: &str) -> bool {
    (1..=MAX_KEY_LENGTH).contains(&key.len()) && key.bytes().all(|byte| byte.is_ascii_alphanumeric() || byte == b'-')
}

/// The index of the row with figures that has this name.
fn find_row(rows: &[RowDefinition], name: &str) -> Option<usize> {
    let name = name.trim().to_lowercase();
    rows.iter().position(|row| row.kind != RowType::Heading && row.label.trim().to_lowercase() == name)
}

fn check_row(row: &RowDefinition, earlier_rows: &[RowDefinition]) -> Result<(), Fault> {
    let is_key_unique = earlier_rows.iter().all(|other| other.key != row.key);
    require(
        is_valid_key(&row.key) && is_key_unique,
        "key",
        "Give each row its own key of letters, digits and hyphens.",
    )?;
    row.label.parse::<Name>().map_err(|message| ("label", message))?;
    row.formula.as_deref().unwrap_or_default().parse::<Memo>().map_err(|message| ("formula", message))?;
    if row.kind != RowType::Heading {
        require(find_row(earlier_rows, &row.label).is_none(), "label", "Another row has this name.")?;
        require(!row.label.contains(['[', ']']), "label", "Leave square brackets out of the name.")?;
    }

    let selector_counts = [row.codes.len(), row.ranges.len(), row.subtypes.len()];
    let message = format!("Choose at most {MAX_SELECTOR_COUNT} accounts, or use a range.");
    require(selector_counts.iter().all(|count| *count <= MAX_SELECTOR_COUNT), "codes", &message)?;
    for code in &row.codes {
        code.parse::<Code>().map_err(|message| ("codes", message))?;
    }
    for range in &row.ranges {
        let has_codes = range.from.parse::<Code>().is_ok() && range.to.parse::<Code>().is_ok();
        require(has_codes && range.contains(&range.from), "ranges", "Give a range its lowest code, then its highest.")?;
    }
    match row.kind {
        RowType::Accounts => {
            require(selector_counts != [0; 3], "subtypes", "Choose account groups, accounts or a range of codes.")?;
            require(
                !matches!(row.split_by, Some(Split::Month | Split::Quarter)),
                "splitBy",
                "Only columns split by date.",
            )?;
            require(row.limit != Some(0), "limit", "List at least one.")
        }
        RowType::Subtotal => {
            let message = "A subtotal needs a row of accounts above it, after the last heading or subtotal.";
            require(!list_subtotal_rows(earlier_rows).is_empty(), "kind", message)
        }
        RowType::Heading | RowType::Formula => Ok(()),
    }
}

/// The indexes of the rows that a subtotal after `earlier_rows` adds up, ascending.
pub fn list_subtotal_rows(earlier_rows: &[RowDefinition]) -> Vec<usize> {
    let boundary = earlier_rows.iter().rposition(|row| matches!(row.kind, RowType::Heading | RowType::Subtotal));
    (boundary.unwrap_or(0)..earlier_rows.len()).filter(|index| earlier_rows[*index].kind == RowType::Accounts).collect()
}

fn check_column(column: &ColumnDefinition, earlier: &[ColumnDefinition], definition: &Definition) -> Result<(), Fault> {
    let is_key_unique = earlier.iter().all(|other| other.key != column.key);
    let has_valid_keys =
        [&column.column_key, &column.against_key, &column.row_key].into_iter().flatten().all(|key| is_valid_key(key));
    let message = "Give each column its own key of letters, digits and hyphens.";
    require(is_valid_key(&column.key) && is_key_unique && has_valid_keys, "key", message)?;
    column.label.as_deref().map(str::parse::<Name>).transpose().map_err(|message| ("label", message))?;
    let is_source = |key: &Option<String>| {
        definition.columns.iter().any(|other| Some(&other.key) == key.as_ref() && other.kind.is_source())
    };
    let source_message = "Choose a column of actual or budget figures.";
    match column.kind {
        ColumnKind::Actual => {
            require(column.split_by != Some(Split::Account), "splitBy", "Only rows split by account.")
        }
        ColumnKind::Budget => {
            let is_supported = matches!(column.split_by, None | Some(Split::Month | Split::Quarter | Split::Entity));
            require(is_supported, "splitBy", "A budget splits by month, quarter or entity.")
        }
        ColumnKind::Variance | ColumnKind::VariancePercent => {
            require(is_source(&column.column_key), "columnKey", source_message)?;
            require(is_source(&column.against_key), "againstKey", source_message)?;
            require(column.column_key != column.against_key, "againstKey", "Choose two different columns.")
        }
        ColumnKind::PercentOfRow => {
            require(is_source(&column.column_key), "columnKey", source_message)?;
            let is_base =
                |row: &RowDefinition| Some(&row.key) == column.row_key.as_ref() && row.kind != RowType::Heading;
            require(definition.rows.iter().any(is_base), "rowKey", "Choose the row that is 100%.")
        }
    }
}

fn parse_row_formula(rows: &[RowDefinition], index: usize) -> ApiResult<Option<Expression>> {
    let text = (rows[index].kind == RowType::Formula).then(|| rows[index].formula.as_deref().unwrap_or_default());
    let expression = text.map(|text| parse_formula(text, |name| find_row(rows, name))).transpose();
    expression.map_err(|error| build_row_error(rows, index, ("formula", error.to_string())))
}

fn build_cycle_error(rows: &[RowDefinition], Cycle(indexes): Cycle) -> ApiError {
    let names: Vec<String> = indexes.iter().map(|index| format!("[{}]", rows[*index].label)).collect();
    let message = format!("This formula depends on itself: {}.", names.join(" uses "));
    build_row_error(rows, indexes[0], ("formula", message))
}

fn build_row_error(rows: &[RowDefinition], index: usize, (field, message): Fault) -> ApiError {
    let name = rows[index].label.parse::<Name>().map_or_else(|_| format!("Row {}", index + 1), String::from);
    ApiError::invalid(format!("{name}: {message}"))
        .with_field_error(format!("definition.rows.{index}.{field}"), message)
}
