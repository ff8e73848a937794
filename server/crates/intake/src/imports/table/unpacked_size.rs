//! Refuses a workbook that is small as a file but would take too much memory to read.

use std::io::{self, Cursor, Read, Write};

use super::FileError;

const MAX_UNPACKED_BYTES: u64 = 300_000_000;
/// The reader streams sheets, but keeps the other parts, such as the shared strings and styles, in memory.
const MAX_KEPT_BYTES: u64 = 100_000_000;
const MAX_KEPT_ELEMENT_COUNT: u64 = 4_000_000;
/// The reader buffers one tag or text. A cell holds at most 32,767 characters.
const MAX_TOKEN_BYTES: u64 = 1_000_000;
const MAX_DEPTH: u64 = 1_000;

/// Measures the XML that is written to it, without keeping any.
#[derive(Default)]
struct MarkupMeter {
    element_count: u64,
    max_token_bytes: u64,
    max_depth: u64,
    token_bytes: u64,
    depth: u64,
    previous_byte: u8,
}

impl Write for MarkupMeter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        for &byte in bytes {
            match (self.previous_byte, byte) {
                (b'<', b'/') | (b'/', b'>') => self.depth = self.depth.saturating_sub(1),
                (b'<', b'?' | b'!') => {}
                (b'<', _) => {
                    self.element_count += 1;
                    self.depth += 1;
                    self.max_depth = self.max_depth.max(self.depth);
                }
                _ => {}
            }
            self.token_bytes = if byte == b'<' { 0 } else { self.token_bytes + 1 };
            self.max_token_bytes = self.max_token_bytes.max(self.token_bytes);
            self.previous_byte = byte;
        }
        Ok(bytes.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

/// The declared sizes give a quick refusal. They can be false, so the bytes are then counted too.
pub fn check_unpacked_size(bytes: &[u8]) -> Result<(), FileError> {
    let mut archive = zip::ZipArchive::new(Cursor::new(bytes)).map_err(|_| FileError::UnreadableWorkbook)?;
    let (mut remaining_bytes, mut kept_bytes, mut kept_element_count) = (MAX_UNPACKED_BYTES, 0, 0);
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(|_| FileError::UnreadableWorkbook)?;
        if entry.size() > remaining_bytes {
            return Err(FileError::TooMuchContent);
        }
        let name = String::from_utf8_lossy(entry.name_raw()).to_lowercase();
        let mut meter = MarkupMeter::default();
        let byte_count =
            io::copy(&mut entry.take(remaining_bytes + 1), &mut meter).map_err(|_| FileError::UnreadableWorkbook)?;
        remaining_bytes = remaining_bytes.checked_sub(byte_count).ok_or(FileError::TooMuchContent)?;

        let is_xml = name.ends_with(".xml") || name.ends_with(".rels");
        if is_xml && (meter.max_token_bytes > MAX_TOKEN_BYTES || meter.max_depth > MAX_DEPTH) {
            return Err(FileError::TooMuchContent);
        }
        if is_kept_part(&name) {
            kept_bytes += byte_count;
            kept_element_count += meter.element_count;
        }
    }
    match kept_bytes > MAX_KEPT_BYTES || kept_element_count > MAX_KEPT_ELEMENT_COUNT {
        true => Err(FileError::TooMuchContent),
        false => Ok(()),
    }
}

fn is_kept_part(name: &str) -> bool {
    ["sharedstrings.xml", "styles.xml", "workbook.xml", ".rels"].iter().any(|suffix| name.ends_with(suffix))
}

#[cfg(test)]
mod tests {
    use super::*;

    const SHEET_PATH: &str = "xl/worksheets/sheet1.xml";

    fn check_part(path: &str, content: &str) -> Result<(), FileError> {
        let mut archive = zip::ZipWriter::new(Cursor::new(Vec::new()));
        let options = zip::write::SimpleFileOptions::default().compression_method(zip::CompressionMethod::Stored);
        archive.start_file(path, options).unwrap();
        archive.write_all(content.as_bytes()).unwrap();
        check_unpacked_size(archive.finish().unwrap().get_ref())
    }

    #[test]
    fn accepts_a_sheet_of_many_rows() {
        assert_eq!(check_part(SHEET_PATH, &"<row><c><v>1</v></c><c/></row>".repeat(50_000)), Ok(()));
    }

    #[test]
    fn accepts_a_picture_that_is_not_xml() {
        assert_eq!(check_part("xl/media/image1.bmp", &" ".repeat(2_000_000)), Ok(()));
    }

    #[test]
    fn rejects_a_text_longer_than_any_cell() {
        assert_eq!(
            check_part(SHEET_PATH, &format!("<t>{}</t>", "a".repeat(1_000_001))),
            Err(FileError::TooMuchContent)
        );
    }

    #[test]
    fn rejects_deep_nesting() {
        assert_eq!(check_part(SHEET_PATH, &"<a>".repeat(1_001)), Err(FileError::TooMuchContent));
    }

    #[test]
    fn rejects_too_many_shared_strings() {
        assert_eq!(check_part("xl/sharedStrings.xml", &"<si/>".repeat(4_000_001)), Err(FileError::TooMuchContent));
    }

    #[test]
    fn rejects_a_declared_size_above_the_limit() {
        let mut archive = zip::ZipWriter::new(Cursor::new(Vec::new()));
        archive.start_file(SHEET_PATH, zip::write::SimpleFileOptions::default()).unwrap();
        let mut bytes = archive.finish().unwrap().into_inner();
        // The uncompressed size is 24 bytes into the entry's record in the central directory.
        let size_offset = bytes.windows(4).position(|window| window == b"PK\x01\x02").unwrap() + 24;
        bytes[size_offset..size_offset + 4].copy_from_slice(&300_000_001u32.to_le_bytes());
        assert_eq!(check_unpacked_size(&bytes), Err(FileError::TooMuchContent));
    }
}
