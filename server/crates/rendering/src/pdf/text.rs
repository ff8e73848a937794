//! Measuring and wrapping text.

use super::{
    Color,
    fonts::{Font, FontWeight},
};

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct TextStyle {
    pub size: f32,
    pub weight: FontWeight,
    pub color: Color,
}

impl TextStyle {
    pub const fn regular(size: f32, color: Color) -> Self {
        Self { size, weight: FontWeight::Regular, color }
    }

    pub const fn bold(size: f32, color: Color) -> Self {
        Self { size, weight: FontWeight::Bold, color }
    }

    pub fn get_line_height(self) -> f32 {
        self.size * 1.3
    }

    pub fn measure_text(self, text: &str) -> f32 {
        text.chars().map(|character| self.measure_character(character)).sum()
    }

    /// Breaks `text` into lines of at most `max_width`: at whitespace, or inside a word that is wider than a line.
    pub fn wrap_text(self, text: &str, max_width: f32) -> Vec<&str> {
        let mut lines = Vec::new();
        let mut remainder = text.trim();
        while !remainder.is_empty() {
            let (line, rest) = remainder.split_at(self.find_line_end(remainder, max_width));
            lines.push(line.trim_end());
            remainder = rest.trim_start();
        }
        lines
    }

    /// Like `wrap_text`, but keeps the line breaks of `text`.
    pub fn wrap_lines(self, text: &str, max_width: f32) -> Vec<&str> {
        let wrap_line = |line| if str::trim(line).is_empty() { vec![""] } else { self.wrap_text(line, max_width) };
        text.trim().lines().flat_map(wrap_line).collect()
    }

    /// Shortens `text` to one line of `max_width`, with an ellipsis where it was cut.
    pub fn truncate_text(self, text: &str, max_width: f32) -> String {
        if self.measure_text(text) <= max_width {
            return text.to_owned();
        }
        format!("{}…", text[..self.find_line_end(text, max_width - self.size)].trim_end())
    }

    fn find_line_end(self, text: &str, max_width: f32) -> usize {
        let mut width = 0.0;
        let mut last_whitespace_index = None;
        for (index, character) in text.char_indices() {
            if character.is_whitespace() {
                last_whitespace_index = Some(index);
            }
            width += self.measure_character(character);
            if width > max_width && index > 0 {
                return last_whitespace_index.unwrap_or(index);
            }
        }
        text.len()
    }

    fn measure_character(self, character: char) -> f32 {
        let (font, printed) = Font::select(character, self.weight);
        font.measure_character(printed) * self.size
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::pdf::INK;

    const STYLE: TextStyle = TextStyle::regular(10.0, INK);

    #[test]
    fn wrap_text_breaks_at_whitespace() {
        assert_eq!(STYLE.wrap_text("Accrued payroll taxes", 80.0), ["Accrued payroll", "taxes"]);
    }

    #[test]
    fn wrap_text_breaks_a_word_wider_than_the_line() {
        assert_eq!(STYLE.wrap_text("株式会社山田", 41.0), ["株式会社", "山田"]);
    }

    #[test]
    fn truncate_text_marks_the_cut() {
        assert_eq!(STYLE.truncate_text("Accrued payroll taxes", 85.0), "Accrued payroll…");
    }
}
