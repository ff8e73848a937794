//! Bounds what calamine holds in memory for a workbook's XML. Both use the same parser, so both see the same elements.

#[cfg(test)]
mod properties;

use std::{
    collections::HashMap,
    io::{BufReader, Read, Take},
};

use quick_xml::{Reader, events::Event};

use super::FileError;

/// The root elements of the parts that calamine reads.
const NEEDED_ROOTS: [&str; 6] = ["Relationships", "workbook", "sst", "styleSheet", "theme", "worksheet"];
/// An element is streamed when it and all its ancestors have one of these names. Any other may be kept in memory.
const STREAMED_NAMES: [&str; 9] = ["worksheet", "sheetData", "row", "c", "v", "f", "is", "r", "t"];

const MAX_KEPT_BYTES: u64 = 100_000_000;
const MAX_KEPT_ELEMENT_COUNT: u64 = 4_000_000;
/// For one tag, text or cell. A cell holds at most 32,767 characters.
const MAX_TOKEN_BYTES: u64 = 1_000_000;
const MAX_DEPTH: usize = 1_000;
const MAX_SHEET_COUNT: u64 = 200;
/// Twice Excel's own limit of cell formats, since named styles have as many again.
const MAX_RECORD_COUNT: u64 = 131_000;

/// Elements that become a structure much larger than their XML, with the most that a workbook may have.
const COUNT_LIMITS: [(&str, u64); 8] = [
    ("sheet", MAX_SHEET_COUNT),
    ("Relationship", MAX_RECORD_COUNT),
    ("definedName", MAX_RECORD_COUNT),
    ("xf", MAX_RECORD_COUNT),
    ("font", MAX_RECORD_COUNT),
    ("fill", MAX_RECORD_COUNT),
    ("border", MAX_RECORD_COUNT),
    ("numFmt", MAX_RECORD_COUNT),
];
/// Elements whose content is joined or copied, with the most bytes of each. Every cell format copies its number format
/// and the name of its font, and every sheet its name and relationship.
const SIZE_LIMITS: [(&str, u64); 7] = [
    ("sheet", 1_000),
    ("c", MAX_TOKEN_BYTES),
    ("si", MAX_TOKEN_BYTES),
    ("definedName", MAX_TOKEN_BYTES),
    ("numFmt", 800),
    ("name", 200),
    ("Relationship", 20_000),
];

/// What calamine holds for an element beside its text, and for one of `COUNT_LIMITS`.
const ELEMENT_MEMORY_BYTES: u64 = 16;
const RECORD_MEMORY_BYTES: u64 = 300;

/// Adds up the parts of one workbook.
#[derive(Default)]
pub struct XmlMeter {
    kept_bytes: u64,
    kept_element_count: u64,
    record_counts: HashMap<&'static str, u64>,
    /// The longest tag of a number format or a font's name.
    max_format_tag_bytes: u64,
}

#[derive(Clone, Copy)]
struct OpenElement {
    is_streamed: bool,
    /// The position in the part by which it must end.
    max_end: u64,
}

const DOCUMENT_NODE: OpenElement = OpenElement { is_streamed: true, max_end: u64::MAX };

impl XmlMeter {
    /// Returns whether `part` is one that calamine reads. Only such a part is read to its end and checked.
    pub fn check_part(&mut self, part: impl Read) -> Result<bool, FileError> {
        let mut reader = Reader::from_reader(BufReader::new(part).take(0));
        reader.config_mut().expand_empty_elements = true;
        let (mut buffer, mut open_elements, mut has_root) = (Vec::new(), Vec::new(), false);
        loop {
            let (start, parent) = (reader.buffer_position(), open_elements.last().copied().unwrap_or(DOCUMENT_NODE));
            let mut element = parent;
            match read_event(&mut reader, &mut buffer) {
                Ok(Event::Start(tag)) => {
                    let name = tag.local_name().into_inner();
                    if !has_root && !NEEDED_ROOTS.contains(&name) {
                        return Ok(false);
                    }
                    has_root = true;
                    element = self.open_element(parent, name, start)?;
                    open_elements.push(element);
                    if matches!(name, "numFmt" | "name") {
                        self.max_format_tag_bytes = self.max_format_tag_bytes.max(tag.len() as u64);
                    }
                }
                Ok(Event::End(_)) => open_elements.truncate(open_elements.len().saturating_sub(1)),
                Ok(Event::Eof) => return Ok(has_root),
                Ok(_) => {}
                Err(_) if !has_root => return Ok(false),
                Err(error) => return Err(error),
            }
            let end = reader.buffer_position();
            self.kept_bytes += if element.is_streamed { 0 } else { end - start };
            check_limit(
                end <= element.max_end && self.kept_bytes <= MAX_KEPT_BYTES && open_elements.len() <= MAX_DEPTH,
            )?;
        }
    }

    /// An upper bound. Text counts twice, because a string that was joined from pieces can have twice its length.
    pub fn estimate_memory_bytes(&self) -> u64 {
        let cell_format_count = self.record_counts.get("xf").copied().unwrap_or_default();
        2 * self.kept_bytes
            + ELEMENT_MEMORY_BYTES * self.kept_element_count
            + RECORD_MEMORY_BYTES * self.record_counts.values().sum::<u64>()
            + 2 * self.max_format_tag_bytes * cell_format_count
    }

    fn open_element(&mut self, parent: OpenElement, name: &str, start: u64) -> Result<OpenElement, FileError> {
        let is_streamed = parent.is_streamed && STREAMED_NAMES.contains(&name);
        if !is_streamed {
            self.count_kept_element(name)?;
        }
        let size_limit = SIZE_LIMITS.iter().find(|(limited_name, _)| *limited_name == name);
        let max_end = size_limit.map_or(parent.max_end, |(_, max_bytes)| parent.max_end.min(start + max_bytes));
        Ok(OpenElement { is_streamed, max_end })
    }

    fn count_kept_element(&mut self, name: &str) -> Result<(), FileError> {
        if let Some((name, max_count)) = COUNT_LIMITS.iter().find(|(limited_name, _)| *limited_name == name) {
            let count = self.record_counts.entry(name).or_default();
            *count += 1;
            check_limit(*count <= *max_count)?;
        }
        self.kept_element_count += 1;
        check_limit(self.kept_element_count <= MAX_KEPT_ELEMENT_COUNT)
    }
}

/// Gives the parser only `MAX_TOKEN_BYTES` to find the next event in.
fn read_event<'a>(
    reader: &mut Reader<Take<BufReader<impl Read>>>,
    buffer: &'a mut Vec<u8>,
) -> Result<Event<'a>, FileError> {
    buffer.clear();
    reader.get_mut().set_limit(MAX_TOKEN_BYTES);
    let event = reader.read_event_into(buffer);
    check_limit(reader.get_ref().limit() > 0)?;
    event.map_err(|_| FileError::UnreadableWorkbook)
}

fn check_limit(is_within_limit: bool) -> Result<(), FileError> {
    if is_within_limit { Ok(()) } else { Err(FileError::TooMuchContent) }
}

#[cfg(test)]
mod tests {
    use super::*;

    const REFUSAL: Result<bool, FileError> = Err(FileError::TooMuchContent);

    fn check_xml(root: &str, content: &str) -> Result<bool, FileError> {
        XmlMeter::default().check_part(format!(r#"<?xml version="1.0"?><{root}>{content}</{root}>"#).as_bytes())
    }

    #[test]
    fn keeps_nothing_of_the_cells_of_a_sheet() {
        let mut meter = XmlMeter::default();
        let sheet = "<worksheet><sheetData><row><c><v>1</v></c><c/></row></sheetData></worksheet>";
        assert_eq!(meter.check_part(sheet.as_bytes()), Ok(true));
        assert_eq!((meter.kept_bytes, meter.kept_element_count), (0, 0));
    }

    #[test]
    fn counts_cells_inside_a_kept_element() {
        let mut meter = XmlMeter::default();
        meter.check_part("<workbook><definedName><c>text</c></definedName></workbook>".as_bytes()).unwrap();
        assert_eq!((meter.kept_bytes, meter.kept_element_count), (59, 3));
    }

    #[test]
    fn skips_a_part_that_is_never_read() {
        assert_eq!(check_xml("pivotCacheRecords", &"a".repeat(1_000_001)), Ok(false));
    }

    #[test]
    fn accepts_a_namespace_prefix() {
        assert_eq!(check_xml("x:worksheet", "<x:sheetData/>"), Ok(true));
    }

    #[test]
    fn rejects_a_text_longer_than_any_cell() {
        assert_eq!(check_xml("sst", &format!("<t>{}</t>", "a".repeat(1_000_001))), REFUSAL);
    }

    #[test]
    fn rejects_a_long_cdata_section_that_looks_like_tags() {
        assert_eq!(check_xml("worksheet", &format!("<![CDATA[{}]]>", "<a/>".repeat(250_001))), REFUSAL);
    }

    #[test]
    fn rejects_a_long_cell_of_many_short_runs() {
        let run = format!("<r><t>{}</t></r>", "a".repeat(1_000));
        assert_eq!(check_xml("worksheet", &format!("<c><is>{}</is></c>", run.repeat(1_000))), REFUSAL);
    }

    #[test]
    fn rejects_a_long_shared_string_of_many_short_texts() {
        let text = format!("{}&amp;", "a".repeat(1_000)).repeat(1_000);
        assert_eq!(check_xml("sst", &format!("<si><t>{text}</t></si>")), REFUSAL);
    }

    #[test]
    fn rejects_too_many_kept_bytes() {
        let mut meter = XmlMeter { kept_bytes: MAX_KEPT_BYTES - 10, ..XmlMeter::default() };
        assert_eq!(meter.check_part("<sst><si/></sst>".as_bytes()), REFUSAL);
    }

    #[test]
    fn rejects_deep_nesting() {
        assert_eq!(check_xml("worksheet", &"<a>".repeat(1_000)), REFUSAL);
    }

    #[test]
    fn rejects_too_many_kept_elements() {
        let mut meter = XmlMeter { kept_element_count: MAX_KEPT_ELEMENT_COUNT - 1, ..XmlMeter::default() };
        assert_eq!(meter.check_part("<sst><si/></sst>".as_bytes()), REFUSAL);
    }

    #[test]
    fn rejects_too_many_sheets() {
        assert_eq!(check_xml("workbook", &"<sheet/>".repeat(201)), REFUSAL);
    }

    #[test]
    fn rejects_too_many_cell_formats() {
        assert_eq!(check_xml("styleSheet", &"<xf/>".repeat(131_001)), REFUSAL);
    }

    #[test]
    fn rejects_a_long_sheet_name() {
        assert_eq!(check_xml("workbook", &format!(r#"<sheet name="{}"/>"#, "a".repeat(1_000))), REFUSAL);
    }

    #[test]
    fn estimate_covers_a_number_format_for_each_cell_format() {
        let mut meter = XmlMeter::default();
        let number_format = format!(r#"<numFmt formatCode="{}"/>"#, "0".repeat(700));
        meter
            .check_part(format!("<styleSheet>{number_format}{}</styleSheet>", "<xf/>".repeat(1_000)).as_bytes())
            .unwrap();
        assert!(meter.estimate_memory_bytes() > 700_000);
    }

    #[test]
    fn rejects_a_long_font_name() {
        assert_eq!(check_xml("styleSheet", &format!(r#"<font><name val="{}"/></font>"#, "a".repeat(200))), REFUSAL);
    }
}
