//! A report as a paged PDF, with the column headings and a page number on every page.

use chrono::{DateTime, Utc};

use super::{
    Report, Row, RowKind,
    pdf_layout::{
        CELL_PADDING, HEADER_STYLE, INDENT_WIDTH, MARGIN, TableLayout, format_cell, get_row_style, plan_layout,
    },
};
use crate::pdf::{GRAY, INK, LIGHT_GRAY, NAVY, PALE_BLUE, Page, PageSize, TextStyle, write_document};

const ROW_PADDING: f32 = 2.75;
const FOOTER_HEIGHT: f32 = 12.0;
const SMALL_STYLE: TextStyle = TextStyle::regular(7.5, GRAY);

pub fn write_pdf(report: Report, created_at: DateTime<Utc>) -> anyhow::Result<Vec<u8>> {
    let (title, pages) = (format!("{}, {}", report.title, report.scope), draw_report(&report, created_at));
    // Writing the pages is the peak of an export's memory.
    drop(report);
    write_document(&title, created_at, pages)
}

/// The report's pages, numbered from 1.
pub fn draw_report(report: &Report, created_at: DateTime<Utc>) -> Vec<Page> {
    let mut pages = draw_report_body(report);
    draw_footers(&mut pages, created_at);
    pages
}

/// The report's pages without their footers, as part of a larger document.
pub fn draw_report_body(report: &Report) -> Vec<Page> {
    let layout = plan_layout(report);
    let size = layout.page_size;
    let mut writer = ReportWriter { report, size, full_pages: Vec::new(), page: Page::new(size), top: MARGIN };

    writer.draw_title();
    for (index, table) in layout.tables.iter().enumerate() {
        if index > 0 {
            writer.start_page();
        }
        writer.draw_table(table);
    }
    writer.draw_notes();

    let mut pages = writer.full_pages;
    pages.push(writer.page);
    pages
}

pub fn draw_footers(pages: &mut [Page], created_at: DateTime<Utc>) {
    let page_count = pages.len();
    let origin_text = format!("Prepared with Ledgerspan on {} UTC", created_at.format("%-d %b %Y at %H:%M"));
    for (page, page_number) in pages.iter_mut().zip(1..) {
        let size = page.size;
        let top = size.height - MARGIN;
        page.draw_text(&origin_text, MARGIN, top, SMALL_STYLE);
        let number_text = format!("Page {page_number} of {page_count}");
        page.draw_right_aligned_text(&number_text, size.width - MARGIN, top, SMALL_STYLE);
        page.shrink_to_fit();
    }
}

/// A cell's wrapped text and where it is drawn.
struct CellText<'a> {
    lines: Vec<&'a str>,
    left: f32,
    right: f32,
    is_right_aligned: bool,
}

impl CellText<'_> {
    fn draw_line(&self, page: &mut Page, line_index: usize, top: f32, style: TextStyle) {
        match self.lines.get(line_index) {
            Some(line) if self.is_right_aligned => page.draw_right_aligned_text(line, self.right, top, style),
            Some(line) => page.draw_text(line, self.left, top, style),
            None => {}
        }
    }
}

/// Wraps a row's label and its `texts`, which are in the order of the table's columns.
fn wrap_cells<'a>(
    table: &TableLayout,
    (label, level): (&'a str, u8),
    texts: impl Iterator<Item = &'a str>,
    style: TextStyle,
) -> Vec<CellText<'a>> {
    let wrap = |text, left: f32, right: f32, is_right_aligned| {
        let (left, right) = (left + CELL_PADDING, right - CELL_PADDING);
        CellText { lines: style.wrap_text(text, right - left), left, right, is_right_aligned }
    };
    let mut right = MARGIN + table.label_width;
    let indent = (f32::from(level) * INDENT_WIDTH).min(table.label_width / 2.0);
    let mut cells = vec![wrap(label, MARGIN + indent, right, false)];
    for ((column, width), text) in table.columns.iter().zip(texts) {
        cells.push(wrap(text, right, right + width, column.column_type.is_numeric()));
        right += width;
    }
    cells
}

fn count_lines(cells: &[CellText]) -> usize {
    cells.iter().map(|cell| cell.lines.len()).fold(1, usize::max)
}

struct ReportWriter<'a> {
    report: &'a Report,
    size: PageSize,
    full_pages: Vec<Page>,
    page: Page,
    /// The `y` at which the next element starts.
    top: f32,
}

impl ReportWriter<'_> {
    fn get_content_width(&self) -> f32 {
        self.size.width - 2.0 * MARGIN
    }

    fn has_room_for(&self, height: f32) -> bool {
        self.top + height <= self.size.height - MARGIN - FOOTER_HEIGHT
    }

    fn draw_paragraph(&mut self, text: &str, style: TextStyle) {
        self.top = self.page.draw_paragraph(text, MARGIN, self.top, self.get_content_width(), style);
    }

    fn draw_title(&mut self) {
        self.draw_paragraph(&self.report.scope, TextStyle::bold(11.0, INK));
        self.draw_paragraph(&self.report.title, TextStyle::bold(20.0, NAVY));
        self.draw_paragraph(&self.report.format_caption(), TextStyle::regular(9.5, GRAY));
        self.top += 14.0;
    }

    /// Continues on a new page, under a one-line heading that identifies the report.
    fn start_page(&mut self) {
        let mut full_page = std::mem::replace(&mut self.page, Page::new(self.size));
        full_page.shrink_to_fit();
        self.full_pages.push(full_page);

        let half_width = self.get_content_width() / 2.0;
        let title = HEADER_STYLE.truncate_text(&format!("{} · {}", self.report.title, self.report.scope), half_width);
        let caption = SMALL_STYLE.truncate_text(&self.report.format_caption(), half_width - CELL_PADDING);
        self.page.draw_text(&title, MARGIN, MARGIN, HEADER_STYLE);
        self.page.draw_right_aligned_text(&caption, self.size.width - MARGIN, MARGIN, SMALL_STYLE);
        self.top = MARGIN + 18.0;
    }

    fn continue_table(&mut self, table: &TableLayout) {
        self.start_page();
        self.draw_column_headings(table);
    }

    fn draw_table(&mut self, table: &TableLayout) {
        self.draw_column_headings(table);
        for row in &self.report.rows {
            self.draw_row(table, row);
        }
        if self.report.rows.is_empty() {
            self.top += 10.0;
            self.draw_paragraph("Nothing to report for this selection.", TextStyle::regular(8.5, GRAY));
        }
    }

    fn draw_column_headings(&mut self, table: &TableLayout) {
        const PADDING: f32 = 5.0;
        let labels = table.columns.iter().map(|(column, _)| column.label.as_str());
        let cells = wrap_cells(table, (&self.report.label_heading, 0), labels, HEADER_STYLE);
        let line_height = HEADER_STYLE.get_line_height();
        let height = count_lines(&cells) as f32 * line_height + 2.0 * PADDING;

        self.page.fill_rectangle(MARGIN, self.top, self.get_content_width(), height, PALE_BLUE);
        self.top += height;
        for cell in &cells {
            for line_index in 0..cell.lines.len() {
                let top = self.top - PADDING - (cell.lines.len() - line_index) as f32 * line_height;
                cell.draw_line(&mut self.page, line_index, top, HEADER_STYLE);
            }
        }
    }

    fn draw_row(&mut self, table: &TableLayout, row: &Row) {
        let style = get_row_style(row.kind);
        let texts: Vec<_> = table.columns.iter().map(|(column, _)| format_cell(row, column)).collect();
        let cells = wrap_cells(table, (&row.label, row.level), texts.iter().map(AsRef::as_ref), style);
        let line_height = style.get_line_height();
        let height = count_lines(&cells) as f32 * line_height + 2.0 * ROW_PADDING;

        let gap = if row.level == 0 && matches!(row.kind, RowKind::Section | RowKind::Total) { 6.0 } else { 0.0 };
        // A section's heading is never the last row of a page.
        let following_height = if row.kind == RowKind::Section { 4.0 * line_height } else { 0.0 };
        if !self.has_room_for((gap + height + following_height).min(self.size.height / 2.0)) {
            self.continue_table(table);
        }
        self.top += gap;
        self.draw_row_background(row.kind, height);

        self.top += ROW_PADDING;
        for line_index in 0..count_lines(&cells) {
            if !self.has_room_for(line_height) {
                self.continue_table(table);
            }
            for cell in &cells {
                cell.draw_line(&mut self.page, line_index, self.top, style);
            }
            self.top += line_height;
        }
        self.top += ROW_PADDING;
    }

    fn draw_row_background(&mut self, kind: RowKind, height: f32) {
        let width = self.get_content_width();
        match kind {
            RowKind::Section => {}
            RowKind::Detail => self.page.fill_rectangle(MARGIN, self.top, width, 0.3, LIGHT_GRAY),
            RowKind::Subtotal => self.page.fill_rectangle(MARGIN, self.top, width, 0.5, GRAY),
            RowKind::Total => {
                self.page.fill_rectangle(MARGIN, self.top, width, height, PALE_BLUE);
                self.page.fill_rectangle(MARGIN, self.top, width, 0.8, NAVY);
            }
        }
    }

    fn draw_notes(&mut self) {
        self.top += 14.0;
        for note in &self.report.notes {
            let line_count = SMALL_STYLE.wrap_text(&note.text, self.get_content_width()).len();
            if !self.has_room_for(line_count as f32 * SMALL_STYLE.get_line_height()) {
                self.start_page();
            }
            self.draw_paragraph(&note.text, SMALL_STYLE);
            self.top += 3.0;
        }
    }
}

#[cfg(test)]
mod tests {
    use ledgerspan_domain::currency::Currency;
    use printpdf::{PdfDocument, PdfParseOptions};
    use rust_decimal::dec;

    use super::*;
    use crate::report::{Column, ColumnType};

    /// The text of each page of a report that has `row_count` rows labelled `label`.
    fn export_pages(label: &str, row_count: usize) -> Vec<String> {
        let mut report = Report::new("Ledger", "Northgate", Currency::USD);
        report.columns = vec![Column::new("amount", "Balance", ColumnType::Amount)];
        let build_row =
            |index| Row::new(RowKind::Detail, format!("{index}"), label).with_value("amount", dec!(1250.50));
        report.rows = (0..row_count).map(build_row).collect();
        let bytes = write_pdf(report, DateTime::UNIX_EPOCH).unwrap();
        let document = PdfDocument::parse(&bytes, &PdfParseOptions::default(), &mut Vec::new()).unwrap();
        document.extract_text().into_iter().map(|chunks| chunks.concat()).collect()
    }

    #[test]
    fn column_headings_repeat_on_every_page() {
        let pages = export_pages("Rent", 100);
        assert_eq!(pages.iter().filter(|page| page.contains("Balance")).count(), 3);
    }

    #[test]
    fn pages_are_numbered() {
        assert!(export_pages("Rent", 100)[1].contains("Page 2 of 3"));
    }

    #[test]
    fn every_row_is_printed() {
        assert_eq!(export_pages("Rent", 100).concat().matches("1,250.50").count(), 100);
    }

    #[test]
    fn a_row_taller_than_a_page_loses_no_text() {
        assert_eq!(export_pages(&"Rent ".repeat(2000), 1).concat().matches("Rent").count(), 2000);
    }

    #[test]
    fn markup_and_pdf_syntax_are_printed_as_text() {
        let label = r#"=SUM(A1) <b>"O'Neil"</b> \) Tj"#;
        assert!(export_pages(label, 1)[0].contains(label));
    }

    #[test]
    fn japanese_text_is_printed() {
        assert!(export_pages("株式会社", 1)[0].contains("株式会社"));
    }
}
