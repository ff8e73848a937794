//! Drawing on a page, and writing pages as a document.

use std::collections::{BTreeMap, BTreeSet};

use anyhow::anyhow;
use chrono::{DateTime, Utc};
use printpdf::{
    OffsetDateTime, Op, PaintMode, PdfDocument, PdfFont, PdfFontHandle, PdfPage, PdfSaveOptions, Pt, Rect, Rgb,
    TextItem, TextMatrix, XObject, XObjectId, XObjectTransform,
};

use super::{Image, TextStyle, fonts::Font};

/// Red, green and blue.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Color(pub u8, pub u8, pub u8);

impl Color {
    fn to_fill_operation(self) -> Op {
        let [red, green, blue] = [self.0, self.1, self.2].map(|channel| f32::from(channel) / 255.0);
        Op::SetFillColor { col: printpdf::Color::Rgb(Rgb::new(red, green, blue, None)) }
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct PageSize {
    pub width: f32,
    pub height: f32,
}

impl PageSize {
    pub const A4_PORTRAIT: Self = Self { width: 595.28, height: 841.89 };
    pub const A4_LANDSCAPE: Self = Self { width: 841.89, height: 595.28 };
    pub const LETTER_PORTRAIT: Self = Self { width: 612.0, height: 792.0 };
}

/// Shapes are painted below all text. printpdf holds every operation of a document in memory, so the text forms one
/// section, a font or color is set only when it changes, and texts on one baseline share an operation.
pub struct Page {
    pub size: PageSize,
    shape_operations: Vec<Op>,
    shape_color: Option<Color>,
    text_operations: Vec<Op>,
    text_color: Option<Color>,
    text_font: Option<(Font, f32)>,
    /// The right edge and the baseline of the last text.
    text_end: (f32, f32),
    used_characters: BTreeSet<(Font, char)>,
    images: Vec<(XObjectId, XObject)>,
}

impl Page {
    pub fn new(size: PageSize) -> Self {
        Self {
            size,
            shape_operations: Vec::new(),
            shape_color: None,
            text_operations: Vec::new(),
            text_color: None,
            text_font: None,
            text_end: (0.0, 0.0),
            used_characters: BTreeSet::new(),
            images: Vec::new(),
        }
    }

    pub fn fill_rectangle(&mut self, left: f32, top: f32, width: f32, height: f32, color: Color) {
        if self.shape_color.replace(color) != Some(color) {
            self.shape_operations.push(color.to_fill_operation());
        }
        let bounds = Rect::from_xywh(Pt(left), Pt(self.size.height - top - height), Pt(width), Pt(height));
        self.shape_operations.push(Op::DrawRectangle { rectangle: Rect { mode: Some(PaintMode::Fill), ..bounds } });
    }

    /// Draws `image` as large as fits in `max_size`, a width and a height, and returns the height that it takes.
    pub fn draw_image(&mut self, image: &Image, left: f32, top: f32, max_size: (f32, f32)) -> f32 {
        let scale = (max_size.0 / image.width as f32).min(max_size.1 / image.height as f32);
        let (width, height) = (image.width as f32 * scale, image.height as f32 * scale);
        let transform = XObjectTransform {
            translate_x: Some(Pt(left)),
            translate_y: Some(Pt(self.size.height - top - height)),
            scale_x: Some(width),
            scale_y: Some(height),
            ..XObjectTransform::default()
        };
        let id = XObjectId::new();
        self.shape_operations.push(Op::UseXobject { id: id.clone(), transform });
        self.images.push((id, image.to_object()));
        height
    }

    /// Draws one line of text, whose line box starts at `top`.
    pub fn draw_text(&mut self, text: &str, left: f32, top: f32, style: TextStyle) {
        if self.text_color.replace(style.color) != Some(style.color) {
            self.text_operations.push(style.color.to_fill_operation());
        }
        let baseline = self.size.height - top - style.size;
        let characters: Vec<_> = text.chars().map(|character| Font::select(character, style.weight)).collect();
        let mut run_left = left;
        for run in characters.chunk_by(|(first_font, _), (second_font, _)| first_font == second_font) {
            let font = run[0].0;
            self.set_font(font, style.size);
            self.show_text(run.iter().map(|(_, character)| character).collect(), run_left, baseline, style.size);
            run_left += run.iter().map(|(_, character)| font.measure_character(*character)).sum::<f32>() * style.size;
            self.text_end = (run_left, baseline);
        }
        self.used_characters.extend(characters);
    }

    pub fn draw_right_aligned_text(&mut self, text: &str, right: f32, top: f32, style: TextStyle) {
        self.draw_text(text, right - style.measure_text(text), top, style);
    }

    /// Draws `text` wrapped to `width`, and returns the `y` below its last line.
    pub fn draw_paragraph(&mut self, text: &str, left: f32, mut top: f32, width: f32, style: TextStyle) -> f32 {
        for line in style.wrap_text(text, width) {
            self.draw_text(line, left, top, style);
            top += style.get_line_height();
        }
        top
    }

    /// Releases the spare capacity of a full page, which adds up over thousands of pages.
    pub fn shrink_to_fit(&mut self) {
        self.shape_operations.shrink_to_fit();
        self.text_operations.shrink_to_fit();
    }

    fn show_text(&mut self, text: String, left: f32, baseline: f32, font_size: f32) {
        let (last_right, last_baseline) = self.text_end;
        match self.text_operations.last_mut() {
            Some(Op::ShowText { items }) if last_baseline == baseline => {
                items.reserve_exact(2);
                items.extend([
                    TextItem::Offset(((last_right - left) * 1000.0 / font_size).round()),
                    TextItem::Text(text),
                ]);
            }
            _ => self.text_operations.extend([
                Op::SetTextMatrix { matrix: TextMatrix::Translate(Pt(left), Pt(baseline)) },
                Op::ShowText { items: vec![TextItem::Text(text)] },
            ]),
        }
    }

    fn set_font(&mut self, font: Font, size: f32) {
        if self.text_font.replace((font, size)) != Some((font, size)) {
            let handle = PdfFontHandle::External(font.get_resource_id());
            self.text_operations.push(Op::SetFont { font: handle, size: Pt(size) });
        }
    }

    fn into_pdf_page(self) -> PdfPage {
        let operations = (self.shape_operations.into_iter())
            .chain([Op::StartTextSection])
            .chain(self.text_operations)
            .chain([Op::EndTextSection]);
        PdfPage::new(Pt(self.size.width).into(), Pt(self.size.height).into(), operations.collect())
    }
}

pub fn write_document(title: &str, created_at: DateTime<Utc>, mut pages: Vec<Page>) -> anyhow::Result<Vec<u8>> {
    let mut document = PdfDocument::new(title);
    let timestamp = OffsetDateTime::from_unix_timestamp(created_at.timestamp())
        .map_err(|error| anyhow!("invalid PDF timestamp created_at={created_at}: {error}"))?;
    let info = &mut document.metadata.info;
    (info.creation_date, info.modification_date, info.metadata_date) = (timestamp, timestamp, timestamp);
    info.creator = "Ledgerspan".to_owned();

    let mut characters_by_font: BTreeMap<Font, BTreeSet<char>> = BTreeMap::new();
    for (font, character) in pages.iter().flat_map(|page| &page.used_characters) {
        characters_by_font.entry(*font).or_default().insert(*character);
    }
    for (font, characters) in characters_by_font {
        document.resources.fonts.map.insert(font.get_resource_id(), PdfFont::new(font.build_subset(&characters)?));
    }

    document.resources.xobjects.map.extend(pages.iter_mut().flat_map(|page| page.images.drain(..)));
    document.pages = pages.into_iter().map(Page::into_pdf_page).collect();
    Ok(document.save(&PdfSaveOptions::default(), &mut Vec::new()))
}
