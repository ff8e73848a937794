//! The sums under the lines.

use ledgerspan_domain::currency::{Currency, group_digits};
use ledgerspan_rendering::pdf::{NAVY, TextStyle};
use rust_decimal::Decimal;

use super::{BODY, MUTED, PrintedInvoice, flow::PageFlow};
use crate::invoicing::documents::DocumentStatus;

const WIDTH: f32 = 250.0;
const ROW_HEIGHT: f32 = 19.0;
const SUM: TextStyle = TextStyle::bold(11.0, NAVY);

pub enum Row {
    Item(String, Decimal),
    Sum(&'static str, Decimal),
}

fn list_rows(invoice: &PrintedInvoice) -> Vec<Row> {
    let (document, summary) = (&invoice.document, &invoice.document.summary);
    let mut rows = Vec::new();
    if !document.taxes.is_empty() {
        rows.push(Row::Item("Subtotal".to_owned(), document.subtotal));
        rows.extend(document.taxes.iter().map(|tax| Row::Item(tax.name.clone(), tax.amount)));
    }
    rows.push(Row::Sum(if invoice.is_credit() { "Total credit" } else { "Total" }, summary.total));
    if !invoice.is_credit() && matches!(summary.status, DocumentStatus::Partial | DocumentStatus::Paid) {
        rows.push(Row::Item("Payments and credits".to_owned(), summary.balance - summary.total));
        rows.push(Row::Sum("Amount due", summary.balance));
    }
    rows
}

pub fn draw_totals(flow: &mut PageFlow, invoice: &PrintedInvoice) {
    draw_rows(flow, list_rows(invoice), invoice.document.summary.currency);
}

pub fn draw_rows(flow: &mut PageFlow, rows: Vec<Row>, currency: Currency) {
    const MAX_KEPT_ROW_COUNT: usize = 12;
    let right = flow.get_right();
    let left = right - WIDTH;
    flow.top += 12.0;
    flow.reserve_height((rows.len().min(MAX_KEPT_ROW_COUNT) + 1) as f32 * ROW_HEIGHT);
    for (index, row) in rows.into_iter().enumerate() {
        flow.reserve_height(ROW_HEIGHT);
        match row {
            Row::Item(label, amount) => {
                let figure = group_digits(currency.round(amount));
                let label = MUTED.truncate_text(&label, WIDTH - BODY.measure_text(&figure) - 12.0);
                flow.page.draw_text(&label, left, flow.top, MUTED);
                flow.page.draw_right_aligned_text(&figure, right, flow.top, BODY);
            }
            Row::Sum(label, amount) => {
                if index > 0 {
                    flow.fill_band(left, 0.75, NAVY);
                    flow.top += 7.0;
                }
                flow.page.draw_text(label, left, flow.top, SUM);
                flow.page.draw_right_aligned_text(&currency.format_amount(amount), right, flow.top, SUM);
                flow.top += 3.0;
            }
        }
        flow.top += ROW_HEIGHT;
    }
}
