//! Refuses a workbook that is small as a file but would take too much memory to read.

use std::{
    collections::HashMap,
    io::{self, Cursor, Read, Seek, SeekFrom},
};

use zip::{ZipArchive, ZipWriter, result::ZipError, write::SimpleFileOptions};

use super::{FileError, workbook_xml::XmlMeter};

const DIRECTORY_RECORD_SIGNATURE: &[u8] = b"PK\x01\x02";
const MAX_PART_COUNT: usize = 10_000;
/// For the names, extra fields and comments of all parts.
const MAX_DIRECTORY_BYTES: usize = 2_000_000;
const MAX_UNPACKED_BYTES: u64 = 300_000_000;

/// A sheet is read for its header and then in full, and opening the archive reads its start and end a few times.
const MAX_READ_COUNT: u8 = 4;

/// An archive whose parts can each be read only a few times. Any number of sheets can name the same large part.
pub struct CheckedArchive {
    bytes: Cursor<Vec<u8>>,
    /// By the position at which a read starts.
    read_counts: HashMap<u64, u8>,
    /// Of the archive itself, and of what calamine keeps once it has opened it.
    pub estimated_memory_bytes: usize,
}

impl CheckedArchive {
    pub fn open(bytes: &[u8]) -> Result<Self, FileError> {
        check_directory(bytes)?;
        let mut meter = XmlMeter::default();
        let mut copy = copy_checked_parts(bytes, &mut meter)?;
        copy.shrink_to_fit();
        let estimated_memory_bytes = copy.len() + meter.estimate_memory_bytes() as usize;
        Ok(Self { bytes: Cursor::new(copy), read_counts: HashMap::new(), estimated_memory_bytes })
    }
}

impl Read for CheckedArchive {
    fn read(&mut self, buffer: &mut [u8]) -> io::Result<usize> {
        let read_count = self.read_counts.entry(self.bytes.position()).or_default();
        if *read_count == MAX_READ_COUNT {
            return Err(io::Error::other(format!("part is read too often: position={}", self.bytes.position())));
        }
        *read_count += u8::from(!buffer.is_empty());
        self.bytes.read(buffer)
    }
}

impl Seek for CheckedArchive {
    fn seek(&mut self, position: SeekFrom) -> io::Result<u64> {
        self.bytes.seek(position)
    }
}

/// Opening the archive already takes memory for every record of its directory.
fn check_directory(bytes: &[u8]) -> Result<(), FileError> {
    let (mut part_count, mut directory_bytes) = (0, 0);
    for record in bytes.windows(34).filter(|window| window.starts_with(DIRECTORY_RECORD_SIGNATURE)) {
        part_count += 1;
        // The lengths of the name, the extra field and the comment.
        directory_bytes += [28, 30, 32]
            .map(|offset| usize::from(u16::from_le_bytes([record[offset], record[offset + 1]])))
            .iter()
            .sum::<usize>();
        if part_count > MAX_PART_COUNT || directory_bytes > MAX_DIRECTORY_BYTES {
            return Err(FileError::TooMuchContent);
        }
    }
    Ok(())
}

/// Returns a copy of the archive in which every part is either within the limits or empty. A workbook chooses the names
/// of its parts, so only their content can tell which ones the reader will open.
fn copy_checked_parts(bytes: &[u8], meter: &mut XmlMeter) -> Result<Vec<u8>, FileError> {
    let mut archive = ZipArchive::new(Cursor::new(bytes))?;
    let mut copy = ZipWriter::new(Cursor::new(Vec::with_capacity(bytes.len())));
    let (mut remaining_bytes, mut packed_bytes) = (MAX_UNPACKED_BYTES, 0);
    for index in 0..archive.len() {
        let part = archive.by_index(index)?;
        // The declared size gives a quick refusal. It can be false, so the bytes are then counted too.
        if part.size() > remaining_bytes {
            return Err(FileError::TooMuchContent);
        }
        // Only parts that overlap add up to more than the file.
        packed_bytes = part.compressed_size().saturating_add(packed_bytes);
        if packed_bytes > bytes.len() as u64 {
            return Err(FileError::UnreadableWorkbook);
        }
        let name = String::from_utf8_lossy(part.name_raw()).into_owned();
        let mut content = part.take(remaining_bytes + 1);
        let is_needed = meter.check_part(&mut content);
        remaining_bytes = content.limit().checked_sub(1).ok_or(FileError::TooMuchContent)?;
        drop(content);
        match is_needed? {
            true => copy.raw_copy_file(archive.by_index(index)?)?,
            false => copy.start_file(name, SimpleFileOptions::default())?,
        }
    }
    Ok(copy.finish()?.into_inner())
}

impl From<ZipError> for FileError {
    fn from(_: ZipError) -> Self {
        Self::UnreadableWorkbook
    }
}

#[cfg(test)]
mod tests {
    use std::io::Write;

    use super::*;

    fn build_archive(path: &str, content: &str) -> Vec<u8> {
        let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
        let options = SimpleFileOptions::default().compression_method(zip::CompressionMethod::Stored);
        archive.start_file(path, options).unwrap();
        archive.write_all(content.as_bytes()).unwrap();
        archive.finish().unwrap().into_inner()
    }

    fn read_copied_part(path: &str, content: &str) -> String {
        let copy = CheckedArchive::open(&build_archive(path, content)).unwrap();
        io::read_to_string(ZipArchive::new(copy).unwrap().by_name(path).unwrap()).unwrap()
    }

    #[test]
    fn copies_a_sheet() {
        assert_eq!(read_copied_part("xl/worksheets/sheet1.xml", "<worksheet/>"), "<worksheet/>");
    }

    #[test]
    fn copies_a_part_that_was_written_as_a_stream() {
        let mut archive = ZipWriter::new_stream(Vec::new());
        archive.start_file("sheet.xml", SimpleFileOptions::default()).unwrap();
        archive.write_all(b"<worksheet/>").unwrap();
        let mut copy = ZipArchive::new(CheckedArchive::open(&archive.finish().unwrap().into_inner()).unwrap()).unwrap();
        assert_eq!(io::read_to_string(copy.by_index(0).unwrap()).unwrap(), "<worksheet/>");
    }

    #[test]
    fn refuses_a_fifth_read_of_a_part() {
        let archive = CheckedArchive::open(&build_archive("sheet.xml", "<worksheet/>")).unwrap();
        let mut archive = ZipArchive::new(archive).unwrap();
        let outcomes = [(); 5].map(|()| io::read_to_string(archive.by_index(0).unwrap()).is_ok());
        assert_eq!(outcomes, [true, true, true, true, false]);
    }

    #[test]
    fn empties_a_picture() {
        assert_eq!(read_copied_part("xl/media/image1.bmp", &" ".repeat(2_000_000)), "");
    }

    #[test]
    fn checks_a_sheet_that_is_named_like_a_picture() {
        let sheet = format!("<worksheet>{}</worksheet>", "a".repeat(1_000_001));
        assert_eq!(
            CheckedArchive::open(&build_archive("xl/media/image1.bmp", &sheet)).err(),
            Some(FileError::TooMuchContent)
        );
    }

    #[test]
    fn rejects_a_declared_size_above_the_limit() {
        let mut bytes = build_archive("xl/worksheets/sheet1.xml", "");
        // The uncompressed size is 24 bytes into the entry's record in the central directory.
        let size_offset = bytes.windows(4).position(|window| window == DIRECTORY_RECORD_SIGNATURE).unwrap() + 24;
        bytes[size_offset..size_offset + 4].copy_from_slice(&300_000_001u32.to_le_bytes());
        assert_eq!(CheckedArchive::open(&bytes).err(), Some(FileError::TooMuchContent));
    }

    #[test]
    fn rejects_long_part_names() {
        let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
        for index in 0..40 {
            archive.start_file(format!("{index:060000}"), SimpleFileOptions::default()).unwrap();
        }
        assert_eq!(check_directory(&archive.finish().unwrap().into_inner()), Err(FileError::TooMuchContent));
    }
}
