//! Reads delimited text in any common encoding.

use std::io::Read;

use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};

use super::{
    FileError,
    grid::{Cell, CellType, Grid},
};

const DELIMITERS: &[u8] = b",;\t|";
/// The reader keeps eight bytes for each field of a row, even an empty one.
const MAX_ROW_BYTES: u64 = 1_000_000;
const SNIFFED_BYTE_COUNT: usize = 32_768;
const SEMICOLON_CHECK_LINE_COUNT: usize = 20;

pub fn read_csv(bytes: &[u8]) -> Result<Grid, FileError> {
    let text = decode_text(bytes)?;
    let delimiter = detect_delimiter(&text);
    let text = remove_spaces_before_quotes(text, delimiter);

    let mut reader = csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes().take(MAX_ROW_BYTES));
    let mut record = csv::StringRecord::new();
    let mut grid = Grid::default();
    let mut row_number = 0;
    let mut record_start = 0;
    while reader.read_record(&mut record).map_err(|_| FileError::UnreadableText)? {
        let record_end = reader.position().byte() as usize;
        let source = &text.as_bytes()[record_start..record_end];
        record_start = record_end;
        // The reader skips empty lines, which a spreadsheet numbers.
        row_number += 1 + source.iter().take_while(|byte| **byte == b'\n').count() as u32;

        // An unclosed quote would silently turn the rows below it into one cell.
        if record.as_slice().contains('\n') && source.iter().filter(|byte| **byte == b'"').count() % 2 == 1 {
            return Err(FileError::UnclosedQuote { row_number });
        }
        if reader.get_ref().limit() == 0 {
            return Err(FileError::TooMuchContent);
        }
        reader.get_mut().set_limit(MAX_ROW_BYTES);
        for (column_index, text) in record.iter().enumerate() {
            grid.push_cell(
                row_number,
                Cell { column_index, text: unwrap_text_formula(text), cell_type: CellType::Text },
            )?;
        }
        grid.set_field_count(row_number, record.len());
    }
    // The limit also ends the input within a long run of empty lines.
    if reader.get_ref().get_ref().is_empty() { Ok(grid) } else { Err(FileError::TooMuchContent) }
}

pub fn decode_text(bytes: &[u8]) -> Result<String, FileError> {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(bytes, true);
    let (text, _, had_errors) = detector.guess(None, Utf8Detection::Allow).decode(bytes);
    if had_errors { Err(FileError::UnreadableText) } else { Ok(text.replace("\r\n", "\n").replace('\r', "\n")) }
}

fn detect_delimiter(text: &str) -> u8 {
    let sample = &text[..text.floor_char_boundary(SNIFFED_BYTE_COUNT)];
    // Excel reads a first line such as `sep=;`.
    let declared_delimiter = sample.strip_prefix("sep=").and_then(|rest| rest.bytes().next());
    let table = skip_title_lines(sample);
    declared_delimiter
        .or_else(|| has_semicolon_columns(table).then_some(b';'))
        .or_else(|| csv_nose::Sniffer::new().sniff_bytes(table.as_bytes()).ok().map(|file| file.dialect.delimiter))
        .filter(|delimiter| DELIMITERS.contains(delimiter))
        .unwrap_or(b',')
}

/// Without a header, one decimal comma in every row looks like a delimiter to the sniffer. Every line of such a table
/// has semicolons between at least three fields, and its first field has no other delimiter.
fn has_semicolon_columns(table: &str) -> bool {
    let is_row = |line: &str| matches!(line.splitn(3, ';').collect::<Vec<_>>()[..], [first, _, _] if !first.contains([',', '\t', '|']));
    table.lines().filter(|line| !line.is_empty()).take(SEMICOLON_CHECK_LINE_COUNT).all(is_row)
}

/// A title misleads the sniffer. It has less than half as many delimiter characters as the median line.
fn skip_title_lines(sample: &str) -> &str {
    let count_delimiters = |line: &str| line.bytes().filter(|byte| DELIMITERS.contains(byte)).count();
    let mut counts: Vec<usize> = sample.lines().map(count_delimiters).filter(|count| *count > 0).collect();
    counts.sort_unstable();
    let median_count = counts.get(counts.len() / 2).copied().unwrap_or_default();
    let title_lines = sample.split_inclusive('\n').take_while(|line| 2 * count_delimiters(line) < median_count);
    &sample[title_lines.map(str::len).sum::<usize>()..]
}

/// The reader takes a quote only directly after a delimiter, but typed files have `a, "b, c"`.
fn remove_spaces_before_quotes(text: String, delimiter: u8) -> String {
    let delimiter = char::from(delimiter);
    let spaced_quote = format!("{delimiter} \"");
    let unspaced_quote = format!("{delimiter}\"");
    if !text.contains(&spaced_quote) {
        return text;
    }
    // Splitting at quotes alternates between text outside and inside a quoted field.
    let mut result = String::with_capacity(text.len());
    for (index, part) in text.split_inclusive('"').enumerate() {
        match part.strip_suffix(&spaced_quote).filter(|_| index % 2 == 0) {
            Some(fields) => result.extend([fields, &unspaced_quote]),
            None => result.push_str(part),
        }
    }
    result
}

/// Exporters write `="0100"` so that a spreadsheet keeps the leading zero.
fn unwrap_text_formula(text: &str) -> &str {
    text.strip_prefix("=\"")
        .and_then(|rest| rest.strip_suffix('"'))
        .filter(|inner| !inner.contains('"'))
        .unwrap_or(text)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_rows(bytes: &[u8]) -> Vec<Vec<String>> {
        let grid = read_csv(bytes).unwrap();
        grid.list_rows().map(|row| row.list_cells().map(|cell| cell.text.to_owned()).collect()).collect()
    }

    #[test]
    fn reads_every_common_delimiter() {
        for delimiter in [",", ";", "\t", "|"] {
            let text = "code,name,type\n1000,Petty cash,asset\n".replace(',', delimiter);
            assert_eq!(read_rows(text.as_bytes())[1], ["1000", "Petty cash", "asset"], "{delimiter}");
        }
    }

    #[test]
    fn finds_the_delimiter_below_title_rows() {
        let table = "Entry;Date;Account;Debit;Credit;Memo\n\
                     1;25.03.2026;1010;1.234,50;;Rent\n\
                     1;25.03.2026;4010;;1.234,50;Rent\n";
        for title in ["Journal export\n", "Acme, Inc.\nJournal\nMarch 1, 2026\n\n"] {
            assert_eq!(detect_delimiter(&format!("{title}{table}")), b';', "{title}");
        }
    }

    #[test]
    fn reads_windows_1252() {
        assert_eq!(read_rows(b"code,name\n6100,B\xfcrobedarf f\xfcr Gesch\xe4fte\n")[1][1], "Bürobedarf für Geschäfte");
    }

    #[test]
    fn reads_utf_16_with_a_byte_order_mark() {
        let bytes: Vec<u8> = "\u{feff}code\tname\r\n6100\tCafé\r\n".encode_utf16().flat_map(u16::to_le_bytes).collect();
        assert_eq!(read_rows(&bytes), [["code", "name"], ["6100", "Café"]]);
    }

    #[test]
    fn reads_a_quoted_field_after_a_space() {
        assert_eq!(read_rows(b"code, name, type\n6100, \"Rent, office\", expense\n")[1][1], "Rent, office");
    }

    #[test]
    fn numbers_rows_as_a_spreadsheet_does() {
        let grid = read_csv(b"a,b\r\n\r\n1,\"two\r\nlines\"\r\n,\r\n3,4\r\n").unwrap();
        assert_eq!(grid.list_rows().map(|row| row.number).collect::<Vec<_>>(), [1, 3, 5]);
    }

    #[test]
    fn rejects_a_row_of_a_million_empty_fields_over_several_lines() {
        let text = format!("{0}\"\n\"{0}", ",".repeat(600_000));
        assert_eq!(read_csv(text.as_bytes()).err(), Some(FileError::TooMuchContent));
    }

    #[test]
    fn rejects_a_field_longer_than_any_cell() {
        assert_eq!(read_csv(&[b'a'; 140_000]).err(), Some(FileError::TooMuchContent));
    }

    #[test]
    fn rejects_an_unclosed_quote() {
        let result = read_csv(b"code,name\n6100,\"Rent\n6200,Freight\n");
        assert_eq!(result.err(), Some(FileError::UnclosedQuote { row_number: 2 }));
    }
}
