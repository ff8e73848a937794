//! Finds the row of column names and maps the columns to fields.

use ledgerspan_domain::{
    currency::Currency,
    parsing::{date::DateOrder, number::DecimalSeparator, text::normalize_keyword},
};

use super::{
    Field, FileError, ReadOptions, Schema, ValueType,
    grid::{Grid, GridRow, HEADER_SEARCH_ROW_COUNT},
    shorten,
};

/// One known name is no evidence of a header: export details have rows such as `Date, 31 March`.
const MIN_MATCHED_COLUMN_COUNT: usize = 2;
/// A cell can be hundreds of times as long, and a name is normalized for each field and copied into each error.
const MAX_NAME_LENGTH: usize = 200;

#[derive(Clone, Copy, Debug)]
pub enum ColumnRole {
    Ignored,
    Field(&'static Field),
    /// A number column of the schema's matrix layout.
    MatrixValue,
}

#[derive(Debug)]
pub struct Column {
    pub index: usize,
    /// The file's name for the column, or `Column C` when it has none.
    pub name: String,
    pub role: ColumnRole,
    /// The currency in a name such as `Debit (EUR)`.
    pub currency: Option<Currency>,
    pub(super) date_order: DateOrder,
    pub(super) decimal_separator: DecimalSeparator,
    /// Whether every code ends in `.0`, as data tools write whole numbers.
    pub(super) has_float_codes: bool,
}

impl Column {
    pub fn field(&self) -> Option<&'static Field> {
        if let ColumnRole::Field(field) = self.role { Some(field) } else { None }
    }

    pub fn holds(&self, field: &Field) -> bool {
        self.field().is_some_and(|own_field| own_field.key == field.key)
    }

    pub fn value_type(&self) -> Option<ValueType> {
        match self.role {
            ColumnRole::Ignored => None,
            ColumnRole::Field(field) => Some(field.value_type),
            ColumnRole::MatrixValue => Some(ValueType::Number),
        }
    }

    fn new(index: usize, header_text: Option<&str>) -> Self {
        Self {
            index,
            name: header_text.map_or_else(
                || format!("Column {}", format_column_letters(index)),
                |text| shorten(text, MAX_NAME_LENGTH),
            ),
            role: ColumnRole::Ignored,
            currency: header_text.and_then(|text| split_currency(text).1),
            date_order: DateOrder::DayFirst,
            decimal_separator: DecimalSeparator::Point,
            has_float_codes: false,
        }
    }
}

/// The index of the header in `grid`, or `None` when the file starts with data.
pub fn find_header_row(grid: &Grid, schema: &Schema, options: &ReadOptions) -> Result<Option<usize>, FileError> {
    match options.header_row {
        Some(0) => return Ok(None),
        Some(row_number) => {
            let index = grid.list_rows().position(|row| row.number == row_number);
            return index.map(Some).ok_or(FileError::EmptyHeaderRow { row_number });
        }
        None => {}
    }
    let leading_rows = grid.list_rows().take(HEADER_SEARCH_ROW_COUNT).enumerate();
    let best_match = leading_rows
        .clone()
        .map(|(index, row)| (count_known_names(row, schema), std::cmp::Reverse(index)))
        .max()
        .filter(|(count, _)| *count >= MIN_MATCHED_COLUMN_COUNT);
    if let Some((_, std::cmp::Reverse(index))) = best_match {
        return Ok(Some(index));
    }
    // The guess below only labels the columns in a refusal. Used with a mapping, it could drop a row of data.
    if options.mapping.is_some() {
        return Ok(None);
    }
    let column_count = leading_rows.clone().map(|(_, row)| row.column_count()).max().unwrap_or(0);
    let first_full_row = leading_rows.clone().find(|(_, row)| row.list_cells().count() * 2 > column_count);
    let is_label = |text: &str| text.starts_with(char::is_alphabetic);
    Ok(first_full_row.filter(|(_, row)| row.list_cells().all(|cell| is_label(cell.text))).map(|(index, _)| index))
}

pub fn map_columns(
    grid: &Grid,
    header_row_index: Option<usize>,
    schema: &Schema,
    mapping: Option<&[(String, usize)]>,
) -> Result<Vec<Column>, FileError> {
    let header = header_row_index.map(|index| grid.get_row(index));
    let column_count = grid.list_rows().skip(header_row_index.unwrap_or(0)).map(GridRow::column_count).max();
    let mut columns: Vec<Column> = (0..column_count.unwrap_or(0))
        .map(|index| Column::new(index, header.and_then(|row| row.get_cell(index)).map(|cell| cell.text)))
        .collect();

    match mapping {
        Some(mapping) => apply_mapping(&mut columns, schema, mapping)?,
        None => map_by_name(&mut columns, schema),
    }
    if let Some(layout) = schema.matrix_layout.as_ref().filter(|_| !schema.list_missing_fields(&columns).is_empty()) {
        for column in &mut columns {
            if column.field().is_none() && (layout.is_value_column)(&column.name) {
                column.role = ColumnRole::MatrixValue;
            }
        }
    }
    Ok(columns)
}

fn apply_mapping(columns: &mut [Column], schema: &Schema, mapping: &[(String, usize)]) -> Result<(), FileError> {
    for (key, index) in mapping {
        let invalid_mapping = || FileError::InvalidMapping { key: key.clone() };
        let field = schema.fields.iter().find(|field| field.key == key).ok_or_else(invalid_mapping)?;
        if columns.iter().any(|column| column.holds(field)) {
            return Err(invalid_mapping());
        }
        let column = columns.get_mut(*index).filter(|column| column.field().is_none()).ok_or_else(invalid_mapping)?;
        column.role = ColumnRole::Field(field);
    }
    Ok(())
}

/// A field stays unmapped when two columns match it equally well, so that the user chooses.
fn map_by_name(columns: &mut [Column], schema: &Schema) {
    for field in schema.fields {
        let free_columns = columns.iter().filter(|column| column.field().is_none());
        let mut matches: Vec<(usize, usize)> =
            free_columns.filter_map(|column| Some((rank_name(&column.name, field)?, column.index))).collect();
        matches.sort_unstable();
        match matches[..] {
            [(best_rank, _), (next_rank, _), ..] if best_rank == next_rank => {}
            [(_, index), ..] => columns[index].role = ColumnRole::Field(field),
            [] => {}
        }
    }
}

fn count_known_names(row: GridRow, schema: &Schema) -> usize {
    let cells = row.list_cells().filter(|cell| cell.text.len() <= MAX_NAME_LENGTH);
    let has_name = |field: &&Field| cells.clone().any(|cell| rank_name(cell.text, field).is_some());
    let field_count = schema.fields.iter().filter(has_name).count();
    let value_column_count = match &schema.matrix_layout {
        Some(layout) if field_count > 0 => cells.filter(|cell| (layout.is_value_column)(cell.text)).count(),
        _ => 0,
    };
    field_count + value_column_count
}

/// Lower is better. Spaces do not count, so that `AccountCode` matches `account code`.
fn rank_name(name: &str, field: &Field) -> Option<usize> {
    let compact_name = normalize_keyword(split_currency(name).0).replace(' ', "");
    let is_match = |synonym: &str| synonym.chars().filter(|character| *character != ' ').eq(compact_name.chars());
    let synonym_rank = field.synonyms.split(',').position(is_match).map(|position| position + 1);
    synonym_rank.or_else(|| is_match(field.key).then_some(0)).filter(|_| !compact_name.is_empty())
}

/// Splits `Debit (EUR)` or `Debit EUR` into the name and the currency.
pub fn split_currency(name: &str) -> (&str, Option<Currency>) {
    let split_name = name.trim_end_matches([')', ']']).rsplit_once([' ', '(', '[', '_']);
    match split_name.map(|(rest, code)| (rest, code.parse())) {
        Some((rest, Ok(currency))) => (rest, Some(currency)),
        _ => (name, None),
    }
}

fn format_column_letters(index: usize) -> String {
    let letter = char::from(b'A' + (index % 26) as u8);
    if index < 26 { letter.to_string() } else { format!("{}{letter}", format_column_letters(index / 26 - 1)) }
}
