//! Reads the visible sheets of an XLSX workbook.

use std::borrow::Cow;

use calamine::{DataRef, Reader, SheetType, SheetVisible, Xlsx};
use rust_decimal::Decimal;

use super::{
    FileError,
    grid::{Cell, CellType, Grid},
    workbook_archive::CheckedArchive,
};

/// Excel shows this many digits of a number. Further ones are the residue of binary arithmetic.
const SIGNIFICANT_DIGIT_COUNT: usize = 15;
/// A formula's residue can reach the shown digits, as in `1000.1 - 1000`, but stays far below this decimal.
const MAX_DECIMAL_COUNT: u32 = 10;

pub struct Workbook(Xlsx<CheckedArchive>);

impl Workbook {
    pub fn open(bytes: &[u8]) -> Result<Self, FileError> {
        Xlsx::new(CheckedArchive::open(bytes)?).map(Self).map_err(|_| FileError::UnreadableWorkbook)
    }

    pub fn list_sheet_names(&self) -> Vec<String> {
        let sheets = self.0.sheets_metadata().iter();
        let visible_sheets =
            sheets.filter(|sheet| sheet.visible == SheetVisible::Visible && sheet.typ == SheetType::WorkSheet);
        visible_sheets.map(|sheet| sheet.name.clone()).collect()
    }

    /// Stops once the grid has `row_limit` rows. Cells are streamed, because calamine's range is dense and one
    /// stray cell far below the table would allocate all the cells above it.
    pub fn read_sheet(&mut self, sheet_name: &str, row_limit: usize) -> Result<Grid, FileError> {
        let mut reader = self.0.worksheet_cells_reader(sheet_name).map_err(|_| FileError::UnreadableWorkbook)?;
        let mut grid = Grid::for_sheet(sheet_name.to_owned());
        while let Some(cell) = reader.next_cell().map_err(|_| FileError::UnreadableWorkbook)? {
            let (row_index, column_index) = cell.get_position();
            let (text, cell_type) = format_value(cell.get_value());
            grid.push_cell(row_index + 1, Cell { column_index: column_index as usize, text: &text, cell_type })?;
            if grid.row_count() >= row_limit {
                break;
            }
        }
        Ok(grid)
    }
}

fn format_value<'a>(value: &'a DataRef) -> (Cow<'a, str>, CellType) {
    let text = match value {
        DataRef::Int(number) => return (number.to_string().into(), CellType::Number),
        DataRef::Float(number) => return (format_float(*number).into(), CellType::Number),
        DataRef::SharedString(text) => Cow::from(*text),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => text.into(),
        DataRef::DateTime(moment) => match moment.as_datetime() {
            Some(moment) => moment.date().to_string().into(),
            None => moment.as_f64().to_string().into(),
        },
        DataRef::Bool(flag) => flag.to_string().into(),
        DataRef::Error(error) => error.to_string().into(),
        DataRef::Empty => "".into(),
    };
    (text, CellType::Text)
}

fn format_float(number: f64) -> String {
    let shown_text = format!("{number:.*e}", SIGNIFICANT_DIGIT_COUNT - 1);
    let shown_number: f64 = shown_text.parse().unwrap_or(number);
    match shown_number.to_string().parse::<Decimal>() {
        Ok(value) => ledgerspan_domain::currency::round_decimal(value, MAX_DECIMAL_COUNT).normalize().to_string(),
        Err(_) => shown_text,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn format_float_drops_binary_residue() {
        assert_eq!(format_float(0.1 + 0.2), "0.3");
        assert_eq!(format_float(1000.1 - 1000.0), "0.1");
    }
}
