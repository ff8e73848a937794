//! Prepares the quotes of delimited text for the `csv` reader, which accepts any text without an error.

use super::FileError;

#[derive(Clone, Copy, PartialEq)]
enum State {
    /// The field has only spaces so far.
    Start,
    Unquoted,
    Quoted,
    /// After a quote that closes the field, unless another follows.
    Closing,
}

/// Removes the spaces before an opening quote: the reader takes one only at the start of a field, but typed files have
/// `a, "b, c"`. Refuses a quote that is not closed, which would silently turn the rows below it into one cell.
///
/// Lines must end with `\n`. It works in place, because the text can take half of the memory budget.
pub fn normalize_quotes(mut text: Vec<u8>, delimiter: u8) -> Result<Vec<u8>, FileError> {
    let (mut state, mut has_line_break, mut row_number) = (State::Start, false, 1);
    let (mut length, mut field_start) = (0, 0);
    for index in 0..text.len() {
        let byte = text[index];
        state = match (state, byte) {
            (State::Quoted, b'"') => State::Closing,
            (State::Quoted, _) => {
                has_line_break |= byte == b'\n';
                State::Quoted
            }
            (State::Closing, b'"') => State::Quoted,
            (State::Start, b'"') => {
                length = field_start;
                State::Quoted
            }
            (State::Start, b' ') => State::Start,
            _ if byte == delimiter || byte == b'\n' => {
                (field_start, has_line_break) = (length + 1, false);
                row_number += u32::from(byte == b'\n');
                State::Start
            }
            // Text follows the quote, so it opens a field of a later row and does not close this one.
            _ if has_line_break && byte != b' ' => return Err(FileError::UnclosedQuote { row_number }),
            _ => State::Unquoted,
        };
        text[length] = byte;
        length += 1;
    }
    if state == State::Quoted && has_line_break {
        return Err(FileError::UnclosedQuote { row_number });
    }
    text.truncate(length);
    Ok(text)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize_text(text: &str) -> Result<String, FileError> {
        normalize_quotes(text.into(), b',').map(|bytes| String::from_utf8(bytes).unwrap())
    }

    #[test]
    fn removes_several_spaces_before_a_quote() {
        assert_eq!(normalize_text("a,  \"b, c\"").unwrap(), "a,\"b, c\"");
    }

    #[test]
    fn an_inch_mark_opens_no_field() {
        assert_eq!(normalize_text("5\" pipe, \"b,\nc\"").unwrap(), "5\" pipe,\"b,\nc\"");
    }

    #[test]
    fn rejects_two_unclosed_quotes() {
        assert_eq!(normalize_text("1,\"Rent\n2,\"Freight\n"), Err(FileError::UnclosedQuote { row_number: 1 }));
    }
}
