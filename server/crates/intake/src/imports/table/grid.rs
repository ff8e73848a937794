//! The cells of one sheet, stored in one buffer so that the largest file stays small in memory.

use ledgerspan_domain::parsing::text::clean_text;

use super::{FileError, memory::MemoryBudget};

pub const MAX_ROW_COUNT: usize = 500_000;
/// A header is looked for in this many non-empty rows, which do not count against `MAX_ROW_COUNT`.
pub const HEADER_SEARCH_ROW_COUNT: usize = 50;
pub const MAX_COLUMN_COUNT: usize = 256;
/// A spreadsheet's cell holds 32,767 characters of up to four bytes.
const MAX_CELL_BYTES: usize = 32_767 * 4;
const MAX_CELL_COUNT: usize = 10_000_000;
/// A workbook can repeat one shared string in any number of cells, so its unpacked size does not bound its text.
pub const MAX_TEXT_BYTES: usize = 100_000_000;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum CellType {
    Text,
    /// A workbook's numeric cell. Its text has a decimal point whatever the locale.
    Number,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Cell<'a> {
    pub column_index: usize,
    pub text: &'a str,
    pub cell_type: CellType,
}

/// Its text ends where the next cell's starts.
struct CellSpan {
    start: u32,
    column_index: u16,
    cell_type: CellType,
}

struct RowSpan {
    number: u32,
    first_cell_index: u32,
    end_cell_index: u32,
    field_count: u32,
}

/// Holds only non-empty cells, and only rows that have one.
#[derive(Default)]
pub struct Grid {
    pub sheet_name: Option<String>,
    budget: MemoryBudget,
    text: String,
    cells: Vec<CellSpan>,
    rows: Vec<RowSpan>,
}

impl Grid {
    pub fn new(sheet_name: Option<String>, budget: MemoryBudget) -> Self {
        Self { sheet_name, budget, ..Self::default() }
    }

    /// Cells must arrive row by row. `row_number` starts at 1, as in a spreadsheet.
    pub fn push_cell(&mut self, row_number: u32, cell: Cell) -> Result<(), FileError> {
        if cell.text.len() > MAX_CELL_BYTES {
            return Err(FileError::TooMuchContent);
        }
        let text = clean_text(cell.text);
        if text.is_empty() {
            return Ok(());
        }
        // A workbook can give any number of cells the same position.
        let is_full = |row: &RowSpan| (row.end_cell_index - row.first_cell_index) as usize == MAX_COLUMN_COUNT;
        if cell.column_index >= MAX_COLUMN_COUNT
            || self.rows.last().is_some_and(|row| row.number == row_number && is_full(row))
        {
            return Err(FileError::TooManyColumns);
        }
        if self.cells.len() == MAX_CELL_COUNT || self.text.len() + text.len() > MAX_TEXT_BYTES {
            return Err(FileError::TooMuchContent);
        }
        self.reserve_cell(text.len())?;

        let cell_index = self.cells.len() as u32;
        let start = self.text.len() as u32;
        self.text.push_str(&text);
        let (column_index, cell_type) = (cell.column_index as u16, cell.cell_type);
        self.cells.push(CellSpan { start, column_index, cell_type });

        let end_cell_index = cell_index + 1;
        match self.rows.last_mut() {
            Some(row) if row.number == row_number => row.end_cell_index = end_cell_index,
            _ => self.rows.push(RowSpan {
                number: row_number,
                first_cell_index: cell_index,
                end_cell_index,
                field_count: 0,
            }),
        }
        if self.rows.len() > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT {
            return Err(FileError::TooManyRows);
        }
        Ok(())
    }

    /// Grows the buffers by a sixteenth, since doubling them would allocate far more than the budget.
    fn reserve_cell(&mut self, text_length: usize) -> Result<(), FileError> {
        let span_bytes = size_of_val(self.cells.as_slice()) + size_of_val(self.rows.as_slice());
        self.budget.subtract_bytes(span_bytes + self.text.len() + text_length)?;
        if self.text.len() + text_length > self.text.capacity() {
            self.text.reserve_exact(self.text.len() / 16 + text_length);
        }
        if self.cells.len() == self.cells.capacity() {
            self.cells.reserve_exact(self.cells.len() / 16 + 1);
        }
        Ok(())
    }

    /// Records how many fields, empty ones included, the CSV record at `row_number` had.
    pub fn set_field_count(&mut self, row_number: u32, field_count: usize) {
        if let Some(row) = self.rows.last_mut().filter(|row| row.number == row_number) {
            row.field_count = field_count as u32;
        }
    }

    pub fn row_count(&self) -> usize {
        self.rows.len()
    }

    pub fn get_row(&self, index: usize) -> GridRow<'_> {
        let row = &self.rows[index];
        let text_end = self.cells.get(row.end_cell_index as usize).map_or(self.text.len(), |span| span.start as usize);
        GridRow {
            number: row.number,
            field_count: row.field_count as usize,
            text: &self.text[..text_end],
            cells: &self.cells[row.first_cell_index as usize..row.end_cell_index as usize],
        }
    }

    pub fn list_rows(&self) -> impl Iterator<Item = GridRow<'_>> + Clone {
        (0..self.rows.len()).map(|index| self.get_row(index))
    }
}

#[derive(Clone, Copy)]
pub struct GridRow<'a> {
    pub number: u32,
    /// Zero in a workbook.
    pub field_count: usize,
    /// The grid's text up to the end of this row.
    text: &'a str,
    cells: &'a [CellSpan],
}

impl<'a> GridRow<'a> {
    pub fn list_cells(self) -> impl Iterator<Item = Cell<'a>> + Clone {
        (0..self.cells.len()).map(move |index| self.build_cell(index))
    }

    pub fn get_cell(self, column_index: usize) -> Option<Cell<'a>> {
        self.cells
            .iter()
            .position(|span| usize::from(span.column_index) == column_index)
            .map(|index| self.build_cell(index))
    }

    /// The number of columns up to the last non-empty cell.
    pub fn column_count(self) -> usize {
        self.cells.iter().map(|span| usize::from(span.column_index) + 1).max().unwrap_or(0)
    }

    fn build_cell(self, index: usize) -> Cell<'a> {
        let span = &self.cells[index];
        let end = self.cells.get(index + 1).map_or(self.text.len(), |next_span| next_span.start as usize);
        let text = &self.text[span.start as usize..end];
        Cell { column_index: span.column_index.into(), text, cell_type: span.cell_type }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const CELL: Cell = Cell { column_index: 0, text: "1", cell_type: CellType::Text };

    #[test]
    fn rejects_more_cells_at_one_position_than_a_row_has_columns() {
        let mut grid = Grid::default();
        assert_eq!((0..257).try_for_each(|_| grid.push_cell(1, CELL)), Err(FileError::TooManyColumns));
    }

    #[test]
    fn rejects_cells_past_the_memory_budget() {
        let mut grid = Grid::new(None, MemoryBudget::default().subtract_bytes(234_999_000).unwrap());
        assert_eq!((1..100).try_for_each(|number| grid.push_cell(number, CELL)), Err(FileError::TooMuchContent));
    }
}
