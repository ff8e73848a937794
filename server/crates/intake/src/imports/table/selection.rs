//! Tells the rows of data from the totals, repeated headers and footers around them.

use std::collections::HashMap;

use ledgerspan_domain::parsing::text::normalize_keyword;

use super::{
    Column, Refusal, RowError, RowErrors, Schema, Table,
    grid::{Cell, Grid, GridRow},
};

const TOTAL_WORDS: [&str; 9] =
    ["total", "totals", "subtotal", "sum", "summe", "gesamt", "gesamtsumme", "totaux", "totaal"];

/// Returns the indexes of the data rows and of the ignored rows below the header.
pub fn select_rows(
    grid: &Grid,
    header_row_index: Option<usize>,
    columns: &[Column],
    schema: &Schema,
) -> (Vec<usize>, Vec<usize>) {
    let header = header_row_index.map(|index| grid.get_row(index));
    let start = header_row_index.map_or(0, |index| index + 1);
    let footer_row_count =
        (start..grid.row_count()).rev().take_while(|index| is_footer_row(grid.get_row(*index), columns)).count();
    // Where a name alone is a record, a footer must follow an empty row, and a total's label must be nothing else.
    let is_name_enough = schema.required_sets.iter().any(|fields| fields.len() == 1);
    let follows_empty_row = |index: usize| index > 0 && grid.get_row(index).number > grid.get_row(index - 1).number + 1;
    let footer_start = (grid.row_count() - footer_row_count..grid.row_count())
        .find(|index| !is_name_enough || follows_empty_row(*index))
        .unwrap_or(grid.row_count());
    (start..grid.row_count()).partition(|index| {
        let row = grid.get_row(*index);
        let is_repeated_header = header.is_some_and(|header| header.list_cells().eq(row.list_cells()));
        // A line such as `-----` would otherwise be a record where a name alone is one.
        let is_ruled_line = !row.list_cells().any(|cell| cell.text.contains(char::is_alphanumeric));
        *index < footer_start && !is_repeated_header && !is_ruled_line && !is_total_row(row, columns, is_name_enough)
    })
}

/// A label such as `Grand total`, with nothing but numbers in the other mapped columns. A record whose text merely
/// starts with "Total" also has a date, a code or a type.
fn is_total_row(row: GridRow, columns: &[Column], needs_exact_label: bool) -> bool {
    let is_total_label = |cell: Cell| match normalize_keyword(cell.text) {
        label if needs_exact_label => TOTAL_WORDS.contains(&label.trim_start_matches("grand ")),
        label => label.split(' ').take(2).any(|word| TOTAL_WORDS.contains(&word)),
    };
    let is_numeric = |cell: &Cell| columns[cell.column_index].value_type().is_none_or(|value| value.is_numeric());
    let mut cells = row.list_cells();
    let label = cells.next();
    cells.all(|cell| is_numeric(&cell)) && label.is_some_and(is_total_label)
}

/// A sentence alone in the first column, such as `Generated on 4 March`.
fn is_footer_row(row: GridRow, columns: &[Column]) -> bool {
    let is_sentence = |text: &str| {
        let has_words = text.starts_with(|character: char| !character.is_ascii_digit()) && text.contains(' ');
        has_words || !text.contains(char::is_alphanumeric)
    };
    columns.len() > 1 && row.column_count() == 1 && row.list_cells().all(|cell| is_sentence(cell.text))
}

/// Refuses a CSV row with more fields than the others. An unquoted separator, as in `1,200.00`, has moved its later
/// values into the wrong columns.
pub fn check_row_widths(table: &Table) -> Result<(), Refusal> {
    let rows = table.data_row_indexes.iter().map(|index| table.grid.get_row(*index));
    let header_field_count = table.header_row_index.map(|index| table.grid.get_row(index).field_count);
    let mut row_counts: HashMap<usize, usize> = HashMap::new();
    for row in rows.clone() {
        *row_counts.entry(row.field_count).or_default() += 1;
    }
    let usual_entry =
        row_counts.into_iter().max_by_key(|(field_count, count)| (*count, std::cmp::Reverse(*field_count)));
    let usual_field_count = usual_entry.map_or(0, |(field_count, _)| field_count);
    let column_count = header_field_count.unwrap_or(usual_field_count);

    let mut errors = RowErrors::default();
    for row in rows.filter(|row| row.field_count > column_count) {
        // Some exporters end every row but the header with a separator.
        if row.field_count > usual_field_count || row.column_count() > column_count {
            let cause = format!(
                "This row has {} values, but the file has {column_count} columns. Put quotes around any value that \
                 contains the separator.",
                row.field_count
            );
            errors.push(RowError { row: row.number, column: None, cause });
        }
    }
    errors.into_result()
}
