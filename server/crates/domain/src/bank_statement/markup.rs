//! Reads XML, and the SGML of OFX 1 whose values have no end tags, into one tree.

use quick_xml::{
    Reader,
    escape::resolve_predefined_entity,
    events::{BytesRef, BytesStart, Event},
};

use super::StatementError;

/// Bounds the recursion over the tree.
const MAX_DEPTH: usize = 64;
/// For the file, its decoded text and the tree, which holds that text a third time.
const MAX_MEMORY_BYTES: usize = 220_000_000;
const ELEMENT_MEMORY_BYTES: usize = 220;
/// Comparing the words of a value takes many times its size.
const MAX_VALUE_BYTES: usize = 1_000_000;

#[derive(Default)]
pub struct Element {
    name: String,
    text: String,
    /// The `Ccy` attribute of a camt.053 amount.
    pub currency_code: Option<String>,
    pub line_number: usize,
    children: Vec<Element>,
}

impl Element {
    /// The outermost descendants with one of `names`, in document order.
    pub fn list_descendants(&self, names: &[&str]) -> Vec<&Self> {
        let mut descendants = Vec::new();
        for child in &self.children {
            if names.iter().any(|name| child.has_name(name)) {
                descendants.push(child);
            } else {
                descendants.extend(child.list_descendants(names));
            }
        }
        descendants
    }

    pub fn find_child(&self, name: &str) -> Option<&Self> {
        self.children.iter().find(|child| child.has_name(name))
    }

    /// Each name of `path` is the first descendant of the previous one.
    pub fn find_descendant(&self, path: &[&str]) -> Option<&Self> {
        path.iter().try_fold(self, |element, name| element.list_descendants(&[name]).into_iter().next())
    }

    pub fn find_text(&self, path: &[&str]) -> Option<&str> {
        self.find_descendant(path)?.get_text()
    }

    pub fn get_text(&self) -> Option<&str> {
        Some(self.text.trim()).filter(|text| !text.is_empty())
    }

    fn has_name(&self, name: &str) -> bool {
        self.name.eq_ignore_ascii_case(name)
    }
}

/// The elements that are open, starting with the nameless root.
struct OpenElements(Vec<Element>);

impl OpenElements {
    fn open_element(&mut self, element: Element) {
        if self.0.len() > 1 && self.0.last().and_then(Element::get_text).is_some() {
            self.close_from(self.0.len() - 1);
        }
        self.0.push(element);
    }

    fn close_element(&mut self, name: &str) {
        if let Some(index) = self.0.iter().rposition(|element| element.has_name(name)) {
            self.close_from(index);
        }
    }

    fn close_from(&mut self, index: usize) {
        while self.0.len() > index.max(1) {
            let mut element = self.0.pop().unwrap_or_default();
            element.children.shrink_to_fit();
            self.get_current().children.push(element);
        }
    }

    fn append_text(&mut self, text: &str) -> Result<(), StatementError> {
        let element = self.get_current();
        if element.text.len() + text.len() > MAX_VALUE_BYTES {
            return Err(StatementError::TooLarge);
        }
        if element.children.is_empty() {
            element.text.push_str(text);
        }
        Ok(())
    }

    fn get_current(&mut self) -> &mut Element {
        self.0.last_mut().expect("the root is never closed")
    }
}

pub fn parse_markup(text: &str) -> Result<Element, StatementError> {
    let max_element_count = MAX_MEMORY_BYTES.saturating_sub(3 * text.len()) / ELEMENT_MEMORY_BYTES;
    let mut reader = Reader::from_str(text);
    let config = reader.config_mut();
    config.check_end_names = false;
    config.allow_unmatched_ends = true;
    config.allow_dangling_amp = true;

    let mut open_elements = OpenElements(vec![Element::default()]);
    let (mut line_number, mut element_count) = (1, 0);
    loop {
        let malformed = StatementError::Malformed { line_number };
        match reader.read_event() {
            Err(_) => return Err(malformed),
            Ok(Event::Eof) => break,
            Ok(Event::Start(_)) if open_elements.0.len() > MAX_DEPTH => return Err(malformed),
            Ok(Event::Start(_)) if element_count == max_element_count => return Err(StatementError::TooLarge),
            Ok(Event::Start(tag)) => {
                element_count += 1;
                open_elements.open_element(read_element(&tag, line_number).ok_or(malformed)?);
            }
            Ok(Event::End(tag)) => open_elements.close_element(tag.local_name().as_ref()),
            Ok(Event::Text(content)) => {
                line_number += content.matches('\n').count();
                open_elements.append_text(&content)?;
            }
            Ok(Event::CData(content)) => open_elements.append_text(&content)?,
            Ok(Event::GeneralRef(reference)) => open_elements.append_text(&resolve_reference(&reference))?,
            Ok(_) => {}
        }
    }
    <[Element; 1]>::try_from(open_elements.0).map(|[root]| root).map_err(|_| StatementError::Truncated)
}

/// `None` for a tag that an unescaped `<` in a value opened, which would swallow the tag after it.
fn read_element(tag: &BytesStart, line_number: usize) -> Option<Element> {
    if tag.contains('<') {
        return None;
    }
    let currency_code = tag.try_get_attribute("Ccy").ok().flatten().map(|attribute| attribute.value.into_owned());
    let name: &str = tag.local_name().into_inner();
    Some(Element { name: name.to_owned(), currency_code, line_number, ..Element::default() })
}

/// An unknown reference is text with a bare ampersand, as in `AT&T;`.
fn resolve_reference(reference: &BytesRef) -> String {
    let name: &str = reference;
    match (reference.resolve_char_ref(), resolve_predefined_entity(name)) {
        (Ok(Some(character)), _) => character.to_string(),
        (_, Some(text)) => text.to_owned(),
        _ => format!("&{name};"),
    }
}
