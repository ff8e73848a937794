//! Normalizes the text of a cell for storage and for comparison.

use std::borrow::Cow;

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

/// Composes accents, removes invisible characters and collapses each run of white space to one space.
pub fn clean_text(text: &str) -> Cow<'_, str> {
    let text = text.trim();
    if text.bytes().all(|byte| byte.is_ascii_graphic() || byte == b' ') && !text.contains("  ") {
        return Cow::Borrowed(text);
    }
    let is_invisible = |character: char| {
        (character.is_control() && !character.is_whitespace())
            || matches!(character, '\u{feff}' | '\u{200b}' | '\u{200e}' | '\u{200f}')
    };
    let visible_text: String = text.chars().filter(|character| !is_invisible(*character)).nfc().collect();
    Cow::Owned(visible_text.split_whitespace().collect::<Vec<_>>().join(" "))
}

/// Lower-case words without accents or punctuation, so that `Débit_Amount:` becomes `debit amount`.
pub fn normalize_keyword(text: &str) -> String {
    let folded_text: String = match text.is_ascii() {
        true => text.to_ascii_lowercase(),
        false => text.nfkd().filter(|character| !is_combining_mark(*character)).flat_map(char::to_lowercase).collect(),
    };
    let words = folded_text.split(|character: char| !character.is_alphanumeric());
    words.filter(|word| !word.is_empty()).collect::<Vec<_>>().join(" ")
}

/// A key under which two spellings of one name are equal. Unlike a keyword it keeps accents and inner punctuation,
/// which can tell two customers apart.
pub fn normalize_name(text: &str) -> String {
    let folded_text: String = fold_typography(text).chars().flat_map(char::to_lowercase).collect();
    clean_text(folded_text.trim_end_matches('.')).into_owned()
}

/// Replaces full-width characters, special spaces, curly quotes and dashes with their ASCII forms.
pub fn fold_typography(text: &str) -> Cow<'_, str> {
    if text.is_ascii() {
        return Cow::Borrowed(text);
    }
    let fold_character = |character| match character {
        '\u{2018}' | '\u{2019}' => '\'',
        '\u{201c}' | '\u{201d}' => '"',
        '\u{2010}'..='\u{2015}' | '\u{2212}' => '-',
        other => other,
    };
    Cow::Owned(text.nfkc().map(fold_character).collect())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn clean_text_composes_accents() {
        assert_eq!(clean_text("Cafe\u{301}"), "Café");
    }

    #[test]
    fn clean_text_removes_control_characters() {
        assert_eq!(clean_text("Rent\0\0"), "Rent");
    }

    #[test]
    fn clean_text_collapses_white_space() {
        assert_eq!(clean_text(" March\n\trent "), "March rent");
    }

    #[test]
    fn normalize_keyword_ignores_case_accents_and_punctuation() {
        assert_eq!(normalize_keyword("Débit_Ａmount:"), "debit amount");
    }

    #[test]
    fn normalize_name_ignores_typography() {
        assert_eq!(normalize_name("O’Neil Ltd."), normalize_name("o'neil ltd"));
    }

    #[test]
    fn normalize_name_keeps_accents() {
        assert_ne!(normalize_name("Muller"), normalize_name("Müller"));
    }
}
