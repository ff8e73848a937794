//! Reads delimited text in any common encoding.

#[cfg(test)]
mod properties;

use std::io::Read;

use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};

use super::{
    FileError,
    csv_quotes::normalize_quotes,
    grid::{Cell, CellType, Grid},
    memory::MemoryBudget,
};

const DELIMITERS: &[u8] = b",;\t|";
/// The reader keeps eight bytes for each field of a row, even an empty one.
const MAX_ROW_BYTES: u64 = 1_000_000;
const SNIFFED_BYTE_COUNT: usize = 32_768;
/// Detecting the encoding reads only a few megabytes a second, so it gets this much of the lines that are not ASCII.
const ENCODING_SAMPLE_BYTE_COUNT: usize = 500_000;
const CHECKED_ROW_COUNT: usize = 20;

pub fn read_csv(bytes: &[u8]) -> Result<Grid, FileError> {
    let text = decode_text(bytes)?;
    let delimiter = detect_delimiter(&text);
    let text = normalize_quotes(text.into_bytes(), delimiter)?;

    let mut reader = csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_slice().take(MAX_ROW_BYTES));
    let mut record = csv::StringRecord::new();
    let mut grid = Grid::new(None, MemoryBudget::default().subtract_bytes(bytes.len() + text.capacity())?);
    let mut row_number = 0;
    let mut record_start = 0;
    while reader.read_record(&mut record).map_err(|_| FileError::UnreadableText)? {
        let record_end = reader.position().byte() as usize;
        let source = &text[record_start..record_end];
        record_start = record_end;
        // The reader skips empty lines, which a spreadsheet numbers.
        row_number += 1 + source.iter().take_while(|byte| **byte == b'\n').count() as u32;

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

/// Every line of the result ends with `\n`.
pub fn decode_text(bytes: &[u8]) -> Result<String, FileError> {
    let lines = bytes.split_inclusive(|byte| matches!(byte, b'\n' | b'\r')).filter(|line| !line.is_ascii());
    let sample: Vec<u8> = lines.flatten().copied().take(ENCODING_SAMPLE_BYTE_COUNT).collect();
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(&sample, sample.len() < ENCODING_SAMPLE_BYTE_COUNT);
    let (text, _, had_errors) = detector.guess(None, Utf8Detection::Allow).decode(bytes);
    if had_errors {
        return Err(FileError::UnreadableText);
    }
    let mut text = text.into_owned().into_bytes();
    normalize_line_ends(&mut text);
    text.shrink_to_fit();
    String::from_utf8(text).map_err(|_| FileError::UnreadableText)
}

/// In place, because decoded text can be three times as long as its file.
fn normalize_line_ends(text: &mut Vec<u8>) {
    let mut previous_byte = 0;
    text.retain_mut(|byte| {
        let is_end_of_crlf = previous_byte == b'\r' && *byte == b'\n';
        previous_byte = *byte;
        if *byte == b'\r' {
            *byte = b'\n';
        }
        !is_end_of_crlf
    });
}

fn detect_delimiter(text: &str) -> u8 {
    let sample = &text[..text.floor_char_boundary(SNIFFED_BYTE_COUNT)];
    // Excel reads a first line such as `sep=;`.
    let declared_delimiter = sample.strip_prefix("sep=").and_then(|rest| rest.bytes().next());
    let table = skip_title_lines(sample);
    declared_delimiter
        .or_else(|| has_semicolon_columns(table).then_some(b';'))
        .or_else(|| [skip_undelimited_lines(sample), table].into_iter().find_map(find_only_even_delimiter))
        .or_else(|| csv_nose::Sniffer::new().sniff_bytes(table.as_bytes()).ok().map(|file| file.dialect.delimiter))
        .filter(|delimiter| DELIMITERS.contains(delimiter))
        .unwrap_or(b',')
}

/// Without a header, one decimal comma in every row looks like a delimiter to the sniffer. Every line of such a table
/// has semicolons between at least three fields, and its first field has no other delimiter.
fn has_semicolon_columns(table: &str) -> bool {
    let is_row = |line: &str| matches!(line.splitn(3, ';').collect::<Vec<_>>()[..], [first, _, _] if !first.contains([',', '\t', '|']));
    table.lines().filter(|line| !line.is_empty()).take(CHECKED_ROW_COUNT).all(is_row)
}

/// The one delimiter that gives the first rows the same number of fields. The sniffer can prefer spaces or apostrophes.
fn find_only_even_delimiter(table: &str) -> Option<u8> {
    let is_even = |delimiter: &u8| {
        let reader = csv::ReaderBuilder::new().delimiter(*delimiter).has_headers(false).from_reader(table.as_bytes());
        // The reader fails on a row that has another number of fields than the first.
        reader.into_byte_records().take(CHECKED_ROW_COUNT).all(|row| row.is_ok_and(|fields| fields.len() > 1))
    };
    match DELIMITERS.iter().copied().filter(is_even).collect::<Vec<_>>()[..] {
        [delimiter] => Some(delimiter),
        _ => None,
    }
}

/// Unlike `skip_title_lines`, it keeps a header whose rows have many commas in their values.
fn skip_undelimited_lines(sample: &str) -> &str {
    let lines = sample.split_inclusive('\n').take_while(|line| !line.bytes().any(|byte| DELIMITERS.contains(&byte)));
    &sample[lines.map(str::len).sum::<usize>()..]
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
    fn apostrophes_do_not_hide_the_delimiter() {
        let text =
            "Date\tAmount\tMemo\n02-03-2026\t0\ta\n02-03-2026\t0\tA a\n02-03-2026\t0\tA a'\n02-03-2026\t0\tA ' '\n";
        assert_eq!(detect_delimiter(text), b'\t');
    }

    #[test]
    fn commas_in_values_do_not_hide_the_delimiter() {
        assert_eq!(detect_delimiter("Date\tAmount\tMemo\n02-03-2026\t0,00\tA, ', a\n"), b'\t');
    }

    #[test]
    fn late_rows_decide_the_encoding() {
        let czech_row = b"3,P\xf8\xedli\x9a \x9elu\x9dou\xe8k\xfd k\xf9\xf2 \xfap\xecl \xef\xe1belsk\xe9 \xf3dy\n";
        let bytes = [b"1,Caf\xe9\n".to_vec(), b"2,Rent\n".repeat(100_000), czech_row.repeat(5)].concat();
        assert!(decode_text(&bytes).unwrap().ends_with("Příliš žluťoučký kůň úpěl ďábelské ódy\n"));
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
