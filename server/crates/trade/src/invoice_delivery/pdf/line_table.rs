//! The lines, with their heading repeated on each page.

use ledgerspan_domain::{currency::group_digits, fifo::pad_unit_price};
use ledgerspan_rendering::pdf::{LIGHT_GRAY, NAVY};
use rust_decimal::Decimal;

use super::{
    BODY, CAPTION, PrintedInvoice,
    flow::{MARGIN, PageFlow},
};

const COLUMN_GAP: f32 = 18.0;
const ROW_PADDING: f32 = 6.5;
const HEADER_HEIGHT: f32 = 16.0;
/// A longer description may break across pages.
const MAX_KEPT_LINE_COUNT: usize = 6;

/// A right-aligned column, as wide as its widest cell.
struct FigureColumn {
    heading: &'static str,
    cells: Vec<String>,
    right: f32,
}

/// A column's heading and its cells.
pub type ColumnContent = (&'static str, Vec<String>);

pub fn draw_lines(flow: &mut PageFlow, invoice: &PrintedInvoice) {
    let descriptions = invoice.document.lines.iter().map(|line| {
        let names = [Some(&line.description), line.product.as_ref().map(|product| &product.name)];
        names.into_iter().flatten().find(|name| !name.trim().is_empty()).unwrap_or(&line.account.name).as_str()
    });
    draw_table(flow, &descriptions.collect::<Vec<_>>(), list_invoice_columns(invoice));
}

pub fn draw_table(flow: &mut PageFlow, descriptions: &[&str], contents: Vec<ColumnContent>) {
    let (columns, description_right) = build_columns(contents, flow.get_right());
    let reserve_height = |flow: &mut PageFlow, height: f32| {
        if flow.reserve_height(height) {
            draw_header(flow, &columns);
        }
    };
    flow.reserve_height(HEADER_HEIGHT + 40.0);
    draw_header(flow, &columns);

    for (index, description) in descriptions.iter().enumerate() {
        let text_lines = BODY.wrap_lines(description, description_right - MARGIN);
        let kept_height = text_lines.len().min(MAX_KEPT_LINE_COUNT) as f32 * BODY.get_line_height();
        reserve_height(flow, kept_height + 2.0 * ROW_PADDING);
        flow.top += ROW_PADDING;
        for (text_index, text) in text_lines.into_iter().enumerate() {
            reserve_height(flow, BODY.get_line_height());
            flow.page.draw_text(text, MARGIN, flow.top, BODY);
            for column in columns.iter().filter(|column| text_index == 0 && !column.cells[index].is_empty()) {
                flow.page.draw_right_aligned_text(&column.cells[index], column.right, flow.top, BODY);
            }
            flow.top += BODY.get_line_height();
        }
        flow.top += ROW_PADDING;
        flow.fill_band(MARGIN, 0.5, LIGHT_GRAY);
    }
}

fn draw_header(flow: &mut PageFlow, columns: &[FigureColumn]) {
    flow.page.draw_text("DESCRIPTION", MARGIN, flow.top, CAPTION);
    for column in columns {
        flow.page.draw_right_aligned_text(column.heading, column.right, flow.top, CAPTION);
    }
    flow.top += HEADER_HEIGHT;
    flow.fill_band(MARGIN, 1.0, NAVY);
}

fn list_invoice_columns(invoice: &PrintedInvoice) -> Vec<ColumnContent> {
    let (lines, currency) = (&invoice.document.lines, invoice.document.summary.currency);
    let format_price = |price: Decimal| group_digits(pad_unit_price(price, currency));
    let format_discount =
        |percent: Decimal| if percent.is_zero() { String::new() } else { format!("{}%", percent.normalize()) };
    let format_tax = |code_id| {
        let code = invoice.tax_codes.iter().find(|code| Some(code.id) == code_id);
        code.map(|code| format!("{}%{}", code.percent, if code.is_inclusive { " incl." } else { "" }))
            .unwrap_or_default()
    };
    let amount_heading = if invoice.document.taxes.is_empty() { "AMOUNT" } else { "BEFORE TAX" };
    vec![
        ("QUANTITY", lines.iter().map(|line| group_digits(line.qty.normalize())).collect()),
        ("PRICE", lines.iter().map(|line| format_price(line.unit_price)).collect()),
        ("DISCOUNT", lines.iter().map(|line| format_discount(line.discount_percent)).collect()),
        ("TAX", lines.iter().map(|line| format_tax(line.tax_code.as_ref().map(|code| code.id))).collect()),
        (amount_heading, lines.iter().map(|line| group_digits(currency.round(line.net_amount))).collect()),
    ]
}

/// Returns the columns that have a value, and the right edge of the space that they leave.
fn build_columns(contents: Vec<ColumnContent>, mut right: f32) -> (Vec<FigureColumn>, f32) {
    let mut columns = Vec::new();
    for (heading, cells) in contents.into_iter().rev().filter(|(_, cells)| cells.iter().any(|cell| !cell.is_empty())) {
        let width = cells.iter().map(|cell| BODY.measure_text(cell)).fold(CAPTION.measure_text(heading), f32::max);
        columns.insert(0, FigureColumn { heading, cells, right });
        right -= width + COLUMN_GAP;
    }
    (columns, right)
}
