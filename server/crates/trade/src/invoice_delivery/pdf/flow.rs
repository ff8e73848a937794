//! Content that runs down a page and continues on the next.

use std::mem;

use ledgerspan_rendering::pdf::{Color, GRAY, LIGHT_GRAY, NAVY, Page, PageSize, TextStyle};

use super::{BODY, CAPTION};

pub const MARGIN: f32 = 48.0;
const FOOTER_HEIGHT: f32 = 64.0;
const FOOTER: TextStyle = TextStyle::regular(8.0, GRAY);

pub struct PageFlow {
    pub page: Page,
    /// The top of the free space on `page`.
    pub top: f32,
    size: PageSize,
    full_pages: Vec<Page>,
}

impl PageFlow {
    pub fn new(size: PageSize) -> Self {
        Self { page: Page::new(size), top: MARGIN, size, full_pages: Vec::new() }
    }

    pub fn get_width(&self) -> f32 {
        self.size.width - 2.0 * MARGIN
    }

    pub fn get_right(&self) -> f32 {
        self.size.width - MARGIN
    }

    /// Starts a new page unless `height` fits on this one, and returns whether it did.
    pub fn reserve_height(&mut self, height: f32) -> bool {
        let needs_page = self.top + height > self.size.height - FOOTER_HEIGHT;
        if needs_page {
            self.full_pages.push(mem::replace(&mut self.page, Page::new(self.size)));
            self.top = MARGIN;
        }
        needs_page
    }

    /// Paints the free space from `left` to the right margin, without using it up.
    pub fn fill_band(&mut self, left: f32, height: f32, color: Color) {
        self.page.fill_rectangle(left, self.top, self.get_right() - left, height, color);
    }

    pub fn draw_text_block(&mut self, caption: &str, text: &str) {
        const MAX_KEPT_LINE_COUNT: usize = 8;
        let lines = BODY.wrap_lines(text, self.get_width());
        self.top += 20.0;
        self.reserve_height(14.0 + lines.len().min(MAX_KEPT_LINE_COUNT) as f32 * BODY.get_line_height());
        self.page.draw_text(caption, MARGIN, self.top, CAPTION);
        self.top += 14.0;
        for line in lines {
            self.reserve_height(BODY.get_line_height());
            self.page.draw_text(line, MARGIN, self.top, BODY);
            self.top += BODY.get_line_height();
        }
    }

    /// Gives every page its top band, `footer` and its number.
    pub fn finish_pages(self, footer: &str) -> Vec<Page> {
        let (width, right, rule_top) = (self.get_width(), self.get_right(), self.size.height - 46.0);
        let footer = FOOTER.truncate_text(footer, width - 80.0);
        let mut pages = self.full_pages;
        pages.push(self.page);
        let page_count = pages.len();
        for (index, page) in pages.iter_mut().enumerate() {
            page.fill_rectangle(0.0, 0.0, self.size.width, 8.0, NAVY);
            page.fill_rectangle(MARGIN, rule_top, width, 0.5, LIGHT_GRAY);
            page.draw_text(&footer, MARGIN, rule_top + 8.0, FOOTER);
            page.draw_right_aligned_text(&format!("Page {} of {page_count}", index + 1), right, rule_top + 8.0, FOOTER);
        }
        pages
    }
}
