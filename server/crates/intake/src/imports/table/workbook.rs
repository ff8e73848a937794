//! Reads the visible sheets of an XLSX workbook.

use std::borrow::Cow;

use calamine::{DataRef, Reader, SheetType, SheetVisible, Xlsx};
use rust_decimal::Decimal;

use super::{
    FileError,
    grid::{Cell, CellType, Grid, MAX_TEXT_BYTES},
    memory::MemoryBudget,
    workbook_archive::CheckedArchive,
};

/// Excel shows this many digits of a number. Further ones are the residue of binary arithmetic.
const SIGNIFICANT_DIGIT_COUNT: usize = 15;
/// A formula's residue can reach the shown digits, as in `1000.1 - 1000`, but stays far below this decimal.
const MAX_DECIMAL_COUNT: u32 = 10;

pub struct Workbook {
    xlsx: Xlsx<CheckedArchive>,
    /// What is left for the cells of a sheet.
    budget: MemoryBudget,
    /// Over all sheets, with the white space that a grid drops. It bounds the time that repeated shared strings take.
    read_text_bytes: usize,
}

impl Workbook {
    pub fn open(bytes: &[u8]) -> Result<Self, FileError> {
        let archive = CheckedArchive::open(bytes)?;
        let budget = MemoryBudget::default().subtract_bytes(bytes.len() + archive.estimated_memory_bytes)?;
        Ok(Self { xlsx: Xlsx::new(archive).map_err(|_| FileError::UnreadableWorkbook)?, budget, read_text_bytes: 0 })
    }

    pub fn list_sheet_names(&self) -> Vec<String> {
        let sheets = self.xlsx.sheets_metadata().iter();
        let visible_sheets =
            sheets.filter(|sheet| sheet.visible == SheetVisible::Visible && sheet.typ == SheetType::WorkSheet);
        visible_sheets.map(|sheet| sheet.name.clone()).collect()
    }

    /// Stops once the grid has `row_limit` rows. Cells are streamed, because calamine's range is dense and one
    /// stray cell far below the table would allocate all the cells above it.
    pub fn read_sheet(&mut self, sheet_name: &str, row_limit: usize) -> Result<Grid, FileError> {
        let mut reader = self.xlsx.worksheet_cells_reader(sheet_name).map_err(|_| FileError::UnreadableWorkbook)?;
        let mut grid = Grid::new(Some(sheet_name.to_owned()), self.budget);
        while let Some(cell) = reader.next_cell().map_err(|_| FileError::UnreadableWorkbook)? {
            let (row_index, column_index) = cell.get_position();
            let (text, cell_type) = format_value(cell.get_value());
            self.read_text_bytes += text.len();
            if self.read_text_bytes > MAX_TEXT_BYTES {
                return Err(FileError::TooMuchContent);
            }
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
    fn white_space_counts_against_the_text_limit() {
        let mut file = rust_xlsxwriter::Workbook::new();
        file.add_worksheet().write(0, 0, " ".repeat(11)).unwrap();
        let workbook = Workbook::open(&file.save_to_buffer().unwrap()).unwrap();
        let mut workbook = Workbook { read_text_bytes: MAX_TEXT_BYTES - 10, ..workbook };
        assert_eq!(workbook.read_sheet("Sheet1", usize::MAX).err(), Some(FileError::TooMuchContent));
    }

    #[test]
    fn format_float_drops_binary_residue() {
        assert_eq!(format_float(0.1 + 0.2), "0.3");
        assert_eq!(format_float(1000.1 - 1000.0), "0.1");
    }
}
