use proptest::{collection::vec, prelude::*, sample::select};

use super::*;
use crate::imports::table::testing::create_proptest_config;

const LINE_ENDS: &[&str] = &["\n", "\r\n", "\r"];
const DATE_PATTERN: &str = "[0-9]{2}[./-][0-9]{2}[./-]2026";
const AMOUNT_PATTERN: &str = "-?[0-9]{1,4}([.,][0-9]{2})?";
const MEMO_PATTERN: &str = "[A-Za-z]{1,8}([,;]? [a-z']{1,8}){0,2}";

#[derive(Clone, Debug)]
struct Field {
    text: String,
    is_always_quoted: bool,
    leading_space_count: usize,
}

impl Field {
    /// Like a person, it leaves a quote in the middle of a field as it is.
    fn encode(&self, delimiter: char) -> String {
        let needs_quotes = self.text.contains([delimiter, '\n']) || self.text.trim_start().starts_with('"');
        let spaces = " ".repeat(self.leading_space_count);
        match needs_quotes || self.is_always_quoted {
            true => format!("{spaces}\"{}\"", self.text.replace('"', "\"\"")),
            false => format!("{spaces}{}", self.text),
        }
    }
}

fn generate_field() -> impl Strategy<Value = Field> {
    ("[ab1é€ \",;|\t\n]{0,6}", any::<bool>(), 0..3_usize)
        .prop_map(|(text, is_always_quoted, leading_space_count)| Field { text, is_always_quoted, leading_space_count })
}

/// The row number, column index and text of each cell.
fn list_cells(grid: &Grid) -> Vec<(u32, usize, String)> {
    let rows = grid.list_rows();
    rows.flat_map(|row| row.list_cells().map(move |cell| (row.number, cell.column_index, cell.text.to_owned())))
        .collect()
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn every_field_reads_back_at_its_position(
        rows in vec(vec(generate_field(), 0..4), 0..6),
        delimiter in select(DELIMITERS).prop_map(char::from),
        line_end in select(LINE_ENDS),
    ) {
        let mut text = format!("sep={delimiter}\n");
        let mut expected_cells = vec![(1, 0, "sep=".to_owned())];
        for (fields, row_number) in rows.iter().zip(2..) {
            let encoded_fields: Vec<String> = fields.iter().map(|field| field.encode(delimiter)).collect();
            text += &(encoded_fields.join(&delimiter.to_string()) + "\n");
            let texts = fields.iter().map(|field| field.text.split_whitespace().collect::<Vec<_>>().join(" "));
            let cells = texts.enumerate().map(|(column_index, text)| (row_number, column_index, text));
            expected_cells.extend(cells.filter(|(_, _, text)| !text.is_empty()));
        }
        prop_assert_eq!(list_cells(&read_csv(text.replace('\n', line_end).as_bytes())?), expected_cells);
    }

    #[test]
    fn the_delimiter_of_a_table_with_a_header_is_detected(
        title in "([A-Z][a-z]{2,8}( [a-z0-9]{1,6}){0,3}\n){0,2}",
        rows in vec((DATE_PATTERN, AMOUNT_PATTERN, MEMO_PATTERN), 1..12),
        delimiter in select(DELIMITERS),
    ) {
        let mut writer = csv::WriterBuilder::new().delimiter(delimiter).from_writer(title.into_bytes());
        writer.write_record(["Date", "Amount", "Memo"])?;
        rows.iter().try_for_each(|row| writer.serialize(row))?;
        let text = String::from_utf8(writer.into_inner()?)?;
        prop_assert_eq!(char::from(detect_delimiter(&text)), char::from(delimiter), "text={:?}", text);
    }

    #[test]
    fn unclosed_quotes_are_refused_at_the_first(has_quotes in vec(any::<bool>(), 1..8)) {
        let build_row = |has_quote: &bool| if *has_quote { "6100,\"Rent\n" } else { "6100,Rent\n" };
        let text: String = ["sep=,\n"].into_iter().chain(has_quotes.iter().map(build_row)).collect();
        let first_index = has_quotes.iter().position(|has_quote| *has_quote);
        let expected_error = first_index.map(|index| FileError::UnclosedQuote { row_number: index as u32 + 2 });
        prop_assert_eq!(read_csv(text.as_bytes()).err(), expected_error);
    }

    #[test]
    fn every_unicode_encoding_gives_the_same_text(lines in vec("\\PC{1,12}", 1..5), line_end in select(LINE_ENDS)) {
        let text = lines.join(line_end);
        let marked_text = format!("\u{feff}{text}");
        let encode_utf_16 = |to_bytes: fn(u16) -> [u8; 2]| marked_text.encode_utf16().flat_map(to_bytes).collect();
        let utf_16_files = [encode_utf_16(u16::to_le_bytes), encode_utf_16(u16::to_be_bytes)];
        for bytes in [text.into_bytes(), marked_text.into_bytes()].into_iter().chain(utf_16_files) {
            prop_assert_eq!(decode_text(&bytes)?, lines.join("\n"));
        }
    }

    #[test]
    fn any_bytes_give_ordered_cells_or_a_cause(
        bytes in vec(prop_oneof![4 => select(&b"a1 =\"\",,;|\t\r\n\n"[..]), 1 => any::<u8>()], 0..120),
    ) {
        match read_csv(&bytes) {
            Ok(grid) => prop_assert!(list_cells(&grid).is_sorted_by(|a, b| (a.0, a.1) < (b.0, b.1))),
            Err(FileError::UnclosedQuote { .. }) => prop_assert!(bytes.contains(&b'"')),
            Err(error) => prop_assert_eq!(error, FileError::UnreadableText),
        }
    }
}
