//! Turns the bytes of a CSV or XLSX file into rows of typed values. Nothing here touches the database.

mod csv;
mod csv_quotes;
mod formats;
mod grid;
mod header;
mod memory;
mod row;
mod schema;
mod selection;
#[cfg(test)]
mod testing;
#[cfg(test)]
mod tests;
mod workbook;
mod workbook_archive;
mod workbook_xml;

use ledgerspan_domain::parsing::{date::DateOrder, number::DecimalSeparator};

pub use self::{
    csv::decode_text,
    header::{Column, ColumnRole, split_currency},
    row::{Row, quote, shorten},
    schema::{Field, MatrixLayout, Schema, ValueType},
};
use self::{
    grid::{Cell, CellType, Grid, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT},
    workbook::Workbook,
};
use super::refusal::{FileError, ImportQuestion, ImportQuestionOption, Refusal, RowError, RowErrors};

/// The user's choices. Whatever is absent is detected from the file.
#[derive(Clone, Debug, Default)]
pub struct ReadOptions {
    pub sheet: Option<String>,
    /// The row number of the column names, or 0 when the file has none.
    pub header_row: Option<u32>,
    /// Pairs of field key and column index. It replaces the detected mapping as a whole.
    pub mapping: Option<Vec<(String, usize)>>,
    pub date_order: Option<DateOrder>,
    pub decimal_separator: Option<DecimalSeparator>,
    pub flips_signs: Option<bool>,
    /// The choices for an earlier file, for a kind that remembers them.
    pub saved_settings: Option<serde_json::Value>,
}

pub struct Table {
    schema: &'static Schema,
    grid: Grid,
    header_row_index: Option<usize>,
    columns: Vec<Column>,
    data_row_indexes: Vec<usize>,
    /// Total rows, repeated headers and footers.
    ignored_row_indexes: Vec<usize>,
    pub has_fixed_columns: bool,
    /// Set and applied by the kinds that offer it.
    pub flips_signs: bool,
}

impl Table {
    /// Finds the header, maps the columns and selects the data rows. Call `prepare` before reading values.
    pub fn read(bytes: &[u8], schema: &'static Schema, options: &ReadOptions) -> Result<Self, Refusal> {
        Self::from_grid(read_grid(bytes, schema, options)?, schema, options)
    }

    /// A prepared table with one column for each of `fields`, from ISO dates and numbers with a decimal point.
    pub fn from_rows(
        schema: &'static Schema,
        fields: &[Field],
        rows: impl Iterator<Item = Vec<String>>,
    ) -> Result<Self, Refusal> {
        let mut grid = Grid::default();
        let header = fields.iter().map(|field| field.label.to_owned()).collect();
        // The header is row 0, so that a row has the number of its record.
        for (row, row_number) in std::iter::once(header).chain(rows).zip(0..) {
            for (column_index, text) in row.iter().enumerate() {
                grid.push_cell(row_number, Cell { column_index, text, cell_type: CellType::Number })?;
            }
        }
        let mapping = fields.iter().zip(0..).map(|(field, index)| (field.key.to_owned(), index)).collect();
        let options = ReadOptions { mapping: Some(mapping), ..ReadOptions::default() };
        Ok(Self { has_fixed_columns: true, ..Self::from_grid(grid, schema, &options)? })
    }

    fn from_grid(grid: Grid, schema: &'static Schema, options: &ReadOptions) -> Result<Self, Refusal> {
        if grid.row_count() == 0 {
            return Err(FileError::Empty.into());
        }
        let header_row_index = header::find_header_row(&grid, schema, options)?;
        let columns = header::map_columns(&grid, header_row_index, schema, options.mapping.as_deref())?;
        let (data_row_indexes, ignored_row_indexes) = selection::select_rows(&grid, header_row_index, &columns, schema);
        if data_row_indexes.len() > MAX_ROW_COUNT {
            return Err(FileError::TooManyRows.into());
        }
        Ok(Self {
            schema,
            grid,
            header_row_index,
            columns,
            data_row_indexes,
            ignored_row_indexes,
            has_fixed_columns: false,
            flips_signs: false,
        })
    }

    pub fn assign_column(&mut self, index: usize, field: &'static Field) {
        self.columns[index].role = ColumnRole::Field(field);
    }

    /// Checks that the table is complete, and decides how each column spells its dates or numbers.
    pub fn prepare(&mut self, options: &ReadOptions) -> Result<(), Refusal> {
        let missing_fields = self.schema.list_missing_fields(&self.columns);
        if !missing_fields.is_empty() {
            return Err(Refusal::MissingColumns(missing_fields));
        }
        if self.data_row_indexes.is_empty() {
            return Err(FileError::NoRows.into());
        }
        selection::check_row_widths(self)?;
        formats::decide_formats(self, options)
    }

    pub fn sheet_name(&self) -> Option<&str> {
        self.grid.sheet_name.as_deref()
    }

    pub fn header_row_number(&self) -> Option<u32> {
        self.header_row_index.map(|index| self.grid.get_row(index).number)
    }

    pub fn columns(&self) -> &[Column] {
        &self.columns
    }

    pub fn find_column(&self, field: &Field) -> Option<&Column> {
        self.columns.iter().find(|column| column.holds(field))
    }

    pub fn row_count(&self) -> usize {
        self.data_row_indexes.len()
    }

    pub fn list_rows(&self) -> impl Iterator<Item = Row<'_>> + Clone {
        self.data_row_indexes.iter().map(|index| Row::new(self, self.grid.get_row(*index)))
    }

    pub fn list_ignored_rows(&self) -> impl ExactSizeIterator<Item = Row<'_>> {
        self.ignored_row_indexes.iter().map(|index| Row::new(self, self.grid.get_row(*index)))
    }

    /// The first non-empty rows of the file, any of which can be chosen as the header.
    pub fn list_leading_rows(&self, row_count: usize) -> impl Iterator<Item = Row<'_>> {
        self.grid.list_rows().take(row_count).map(|row| Row::new(self, row))
    }

    /// Applies `parse_row` to every row, so that one refusal lists all the faulty ones.
    pub fn parse_rows<T>(&self, mut parse_row: impl FnMut(Row) -> Result<T, RowError>) -> Result<Vec<T>, Refusal> {
        let mut errors = RowErrors::default();
        let records = self.list_rows().filter_map(|row| errors.collect(parse_row(row))).collect();
        errors.into_result().map(|()| records)
    }

    /// An error in `field`, under the name that the file gives its column.
    pub fn build_error(&self, row_number: u32, field: &Field, cause: impl Into<String>) -> RowError {
        let column = self.find_column(field).map_or(field.label, |column| &column.name);
        RowError { row: row_number, column: Some(column.to_owned()), cause: cause.into() }
    }
}

fn read_grid(bytes: &[u8], schema: &Schema, options: &ReadOptions) -> Result<Grid, Refusal> {
    if infer::archive::is_pdf(bytes) || infer::doc::is_xls(bytes) || infer::image::is_jpeg(bytes) {
        return Err(FileError::UnsupportedFormat.into());
    }
    if !infer::archive::is_zip(bytes) {
        return Ok(csv::read_csv(bytes)?);
    }
    let mut workbook = Workbook::open(bytes)?;
    let sheet_name = match &options.sheet {
        Some(name) if workbook.list_sheet_names().contains(name) => name.clone(),
        Some(name) => return Err(FileError::UnknownSheet { name: name.clone() }.into()),
        None => choose_sheet(&mut workbook, schema)?,
    };
    Ok(workbook.read_sheet(&sheet_name, usize::MAX)?)
}

/// Takes the one sheet with the required columns. Between several, the user chooses, since taking the first would
/// silently leave out the others.
fn choose_sheet(workbook: &mut Workbook, schema: &Schema) -> Result<String, Refusal> {
    let mut complete_sheets = Vec::new();
    let mut other_sheets = Vec::new();
    for name in workbook.list_sheet_names() {
        let grid = workbook.read_sheet(&name, HEADER_SEARCH_ROW_COUNT)?;
        let header_row_index = header::find_header_row(&grid, schema, &ReadOptions::default())?;
        let columns = header::map_columns(&grid, header_row_index, schema, None)?;
        if schema.list_missing_fields(&columns).is_empty() {
            complete_sheets.push(name);
        } else if grid.row_count() > 0 {
            other_sheets.push(name);
        }
    }
    let mut candidates = if complete_sheets.is_empty() { other_sheets } else { complete_sheets };
    if candidates.len() <= 1 {
        return candidates.pop().ok_or(FileError::Empty.into());
    }
    let to_option = |name: String| ImportQuestionOption { value: name.clone(), label: name, readings: Vec::new() };
    Err(Refusal::Questions(vec![ImportQuestion {
        parameter: "sheet",
        prompt: "Which sheet do you want to import?".into(),
        explanation: "The workbook has several sheets with data. Each is imported on its own.".into(),
        examples: Vec::new(),
        options: candidates.into_iter().map(to_option).collect(),
    }]))
}
