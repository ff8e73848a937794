use proptest::{
    collection::vec,
    prelude::*,
    sample::{Index, select},
};

use super::*;
use crate::imports::table::testing::create_proptest_config;

const CELL_NAMES: &[&str] = &["sheetData", "row", "c", "v", "is", "t"];
const OTHER_NAMES: &[&str] = &["si", "xf", "font", "mergeCell"];
/// Text, and markup that is no element although it may look like one.
const CONTENT_PATTERN: &str =
    r"[aé1 >]{1,9}|&amp;|&#233;|<!\[CDATA\[(<c>|</c>|a){0,3}\]\]>|<!--(<si>|a){0,3}-->|<\?a <c>\?>";

/// Some XML, with its figures worked out while it was built.
#[derive(Clone, Debug, Default)]
struct Fragment {
    xml: String,
    element_count: u64,
    /// These two hold when the parent is streamed.
    kept_bytes: u64,
    kept_element_count: u64,
}

fn build_element(name: &str, prefix: &str, attributes: &str, children: &[Fragment]) -> Fragment {
    let content: String = children.iter().map(|child| child.xml.as_str()).collect();
    let xml = match children {
        [] => format!("<{prefix}{name}{attributes}/>"),
        _ => format!("<{prefix}{name}{attributes}>{content}</{prefix}{name}>"),
    };
    let sum_children = |get_figure: fn(&Fragment) -> u64| children.iter().map(get_figure).sum::<u64>();
    let element_count = 1 + sum_children(|child| child.element_count);
    let (kept_bytes, kept_element_count) = match OTHER_NAMES.contains(&name) {
        true => (xml.len() as u64, element_count),
        false => (sum_children(|child| child.kept_bytes), sum_children(|child| child.kept_element_count)),
    };
    Fragment { xml, element_count, kept_bytes, kept_element_count }
}

fn generate_sheet() -> impl Strategy<Value = Fragment> {
    let content = CONTENT_PATTERN.prop_map(|xml| Fragment { xml, ..Fragment::default() });
    let fragment = content.prop_recursive(5, 40, 4, |child| {
        let name = prop_oneof![3 => select(CELL_NAMES), 1 => select(OTHER_NAMES)];
        (name, "(x:)?", r#"( r="[a>/]{0,3}")?"#, vec(child, 0..4))
            .prop_map(|(name, prefix, attributes, children)| build_element(name, &prefix, &attributes, &children))
    });
    vec(fragment, 0..4).prop_map(|children| build_element("worksheet", "", "", &children))
}

/// The outcome, the kept bytes and the kept elements.
fn measure_part(part: impl Read) -> (Result<bool, FileError>, u64, u64) {
    let mut meter = XmlMeter::default();
    (meter.check_part(part), meter.kept_bytes, meter.kept_element_count)
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn keeps_exactly_what_is_not_part_of_a_cell(sheet in generate_sheet()) {
        prop_assert_eq!(measure_part(sheet.xml.as_bytes()), (Ok(true), sheet.kept_bytes, sheet.kept_element_count));
    }

    #[test]
    fn a_short_read_changes_nothing(sheet in generate_sheet(), index in any::<Index>()) {
        let (head, tail) = sheet.xml.as_bytes().split_at(index.index(sheet.xml.len()));
        prop_assert_eq!(measure_part(head.chain(tail)), measure_part(sheet.xml.as_bytes()));
    }

    #[test]
    fn the_parts_of_a_workbook_add_up(sheets in vec(generate_sheet(), 1..4)) {
        let mut meter = XmlMeter::default();
        for sheet in &sheets {
            meter.check_part(sheet.xml.as_bytes())?;
        }
        prop_assert_eq!(meter.kept_bytes, sheets.iter().map(|sheet| sheet.kept_bytes).sum::<u64>());
    }

    #[test]
    fn a_size_limit_is_exact_whatever_the_content(sheet in generate_sheet(), size in 19_998..20_003_usize) {
        let padding = "a".repeat(size - sheet.xml.len() - "<Relationship></Relationship>".len());
        let part = format!("<Relationships><Relationship>{}{padding}</Relationship></Relationships>", sheet.xml);
        let expected = if size <= 20_000 { Ok(true) } else { Err(FileError::TooMuchContent) };
        prop_assert_eq!(measure_part(part.as_bytes()).0, expected);
    }

    #[test]
    fn a_damaged_part_never_counts_as_too_large(
        sheet in generate_sheet(),
        edits in vec((any::<Index>(), prop_oneof![select(&b"<>/&\"![]-?"[..]), any::<u8>()]), 1..4),
    ) {
        let mut bytes = sheet.xml.into_bytes();
        for (index, byte) in edits {
            *index.get_mut(&mut bytes) = byte;
        }
        let (outcome, kept_bytes, _) = measure_part(&bytes[..]);
        prop_assert!(outcome != Err(FileError::TooMuchContent) && kept_bytes <= bytes.len() as u64);
    }
}
