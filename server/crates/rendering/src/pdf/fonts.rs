//! The embedded fonts, and the choice of a font for each character.

use std::{collections::BTreeSet, sync::LazyLock};

use allsorts::{
    binary::read::ReadScope,
    font_data::FontData,
    subset::{CmapTarget, SubsetProfile, subset},
};
use anyhow::Context;
use printpdf::{FontId, ParsedFont};

/// printpdf drops a character that the font lacks, so this mark is printed in its place.
const MISSING_CHARACTER_MARK: char = '\u{fffd}';

static REGULAR: LazyLock<ParsedFont> =
    LazyLock::new(|| parse_bundled_font(include_bytes!("../../assets/fonts/Roboto-Regular.ttf")));
static BOLD: LazyLock<ParsedFont> =
    LazyLock::new(|| parse_bundled_font(include_bytes!("../../assets/fonts/Roboto-Bold.ttf")));
static FALLBACK: LazyLock<ParsedFont> =
    LazyLock::new(|| parse_bundled_font(include_bytes!("../../assets/fonts/DroidSansFallbackFull.ttf")));

fn parse_bundled_font(bytes: &[u8]) -> ParsedFont {
    ParsedFont::from_bytes(bytes, 0, &mut Vec::new()).expect("a bundled font is a valid TrueType file")
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum FontWeight {
    Regular,
    Bold,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub(super) enum Font {
    Regular,
    Bold,
    Fallback,
}

impl Font {
    /// Returns the font that prints `character`, and the character that it prints.
    pub fn select(character: char, weight: FontWeight) -> (Self, char) {
        let primary = if weight == FontWeight::Bold { Self::Bold } else { Self::Regular };
        if character.is_control() {
            return (primary, ' ');
        }
        [primary, Self::Fallback]
            .into_iter()
            .find(|font| font.find_glyph(character).is_some())
            .map_or((primary, MISSING_CHARACTER_MARK), |font| (font, character))
    }

    /// The advance width of `character` at a font size of 1, in the whole thousandths that a PDF stores.
    pub fn measure_character(self, character: char) -> f32 {
        let font = self.get_parsed_font();
        let width = self.find_glyph(character).and_then(|glyph| font.get_glyph_width(glyph));
        (f32::from(width.unwrap_or(0)) * 1000.0 / f32::from(font.units_per_em)).trunc() / 1000.0
    }

    pub fn get_resource_id(self) -> FontId {
        FontId(self.get_name().to_owned())
    }

    /// printpdf embeds a font whole, so it is handed one that holds only `characters`.
    pub fn build_subset(self, characters: &BTreeSet<char>) -> anyhow::Result<ParsedFont> {
        const NOTDEF_GLYPH: u16 = 0;
        let glyphs: BTreeSet<u16> =
            characters.iter().filter_map(|character| self.find_glyph(*character)).chain([NOTDEF_GLYPH]).collect();
        let file = ReadScope::new(&self.get_parsed_font().original_bytes).read::<FontData>()?;
        let bytes =
            subset(&file.table_provider(0)?, &Vec::from_iter(glyphs), &SubsetProfile::Minimal, CmapTarget::Unicode)?;
        let mut font = ParsedFont::from_bytes(&bytes, 0, &mut Vec::new())
            .with_context(|| format!("cannot parse the subset of font={self:?}"))?;
        font.font_name = Some(self.get_name().to_owned());
        Ok(font)
    }

    fn find_glyph(self, character: char) -> Option<u16> {
        self.get_parsed_font().lookup_glyph_index(character.into()).filter(|glyph| *glyph != 0)
    }

    fn get_parsed_font(self) -> &'static ParsedFont {
        match self {
            Self::Regular => &REGULAR,
            Self::Bold => &BOLD,
            Self::Fallback => &FALLBACK,
        }
    }

    fn get_name(self) -> &'static str {
        match self {
            Self::Regular => "Roboto",
            Self::Bold => "Roboto-Bold",
            Self::Fallback => "DroidSansFallback",
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn select_uses_the_fallback_for_japanese() {
        assert_eq!(Font::select('円', FontWeight::Bold), (Font::Fallback, '円'));
    }

    #[test]
    fn select_prints_a_visible_mark_for_a_character_that_no_font_has() {
        let (font, mark) = Font::select('🧾', FontWeight::Regular);
        assert!(font.measure_character(mark) > 0.0);
    }
}
