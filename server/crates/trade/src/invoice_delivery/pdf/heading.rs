//! The top of the first page: who bills whom, when, and for how much.

use ledgerspan_domain::calendar::format_date;
use ledgerspan_rendering::pdf::{GRAY, Image, NAVY, PALE_BLUE, TextStyle};

use super::{
    BODY, CAPTION, MUTED, PrintedInvoice, STRONG,
    flow::{MARGIN, PageFlow},
};
use crate::{
    invoice_delivery::details::{InvoiceDetails, MAX_ADDRESS_LINE_COUNT},
    invoicing::documents::DocumentStatus,
};

const TITLE: TextStyle = TextStyle::bold(26.0, NAVY);
const SUBTITLE: TextStyle = TextStyle::regular(11.0, GRAY);
const ISSUER_NAME: TextStyle = TextStyle::bold(16.0, NAVY);
const FIGURE: TextStyle = TextStyle::bold(18.0, NAVY);
const MAX_LOGO_SIZE: (f32, f32) = (170.0, 56.0);
const COLUMN_GAP: f32 = 20.0;

pub struct Heading<'a> {
    pub title: &'a str,
    pub number: &'a str,
    pub issuer_name: &'a str,
    pub details: &'a InvoiceDetails,
    pub logo: Option<&'a Image>,
    pub recipient_name: &'a str,
    pub recipient_address: Option<&'a str>,
    /// Labels and values. One with no value is left out.
    pub facts: Vec<(String, Option<String>)>,
    /// The label and amount of the band below them.
    pub headline: (String, String),
}

impl<'a> Heading<'a> {
    pub fn from_invoice(invoice: &'a PrintedInvoice) -> Self {
        let summary = &invoice.document.summary;
        Self {
            title: invoice.get_kind_name(),
            number: summary.number.as_deref().unwrap_or("Draft"),
            issuer_name: &invoice.entity.name,
            details: &invoice.details,
            logo: invoice.logo.as_ref(),
            recipient_name: &summary.party.name,
            recipient_address: invoice.customer_address.as_deref(),
            facts: list_invoice_facts(invoice),
            headline: build_invoice_headline(invoice),
        }
    }
}

pub fn draw_heading(flow: &mut PageFlow, heading: &Heading) {
    draw_title(flow, heading);

    let (top, width) = (flow.top, (flow.get_width() - 2.0 * COLUMN_GAP) / 3.0);
    let details = heading.details;
    let tax_number = details.tax_number.as_ref().map(|number| format!("Tax number {number}"));
    let issuer_lines = [details.address.as_deref(), details.email.as_deref(), tax_number.as_deref()];
    let columns = [
        ("FROM", heading.issuer_name, issuer_lines.to_vec()),
        ("TO", heading.recipient_name, vec![heading.recipient_address]),
    ];
    let mut bottom = draw_facts(flow, heading, width);
    for (index, (caption, name, texts)) in columns.into_iter().enumerate() {
        let left = MARGIN + index as f32 * (width + COLUMN_GAP);
        flow.page.draw_text(caption, left, top, CAPTION);
        let mut line_top = flow.page.draw_paragraph(name, left, top + 14.0, width, STRONG) + 2.0;
        // A customer's address has no limit of lines, and the heading must stay on one page.
        let lines = texts.into_iter().flatten().flat_map(|text| BODY.wrap_lines(text, width));
        for line in lines.take(3 * MAX_ADDRESS_LINE_COUNT) {
            flow.page.draw_text(line, left, line_top, BODY);
            line_top += BODY.get_line_height();
        }
        bottom = bottom.max(line_top);
    }
    flow.top = bottom + 22.0;
    draw_headline(flow, heading);
}

fn draw_title(flow: &mut PageFlow, heading: &Heading) {
    let (top, right, half_width) = (flow.top, flow.get_right(), flow.get_width() / 2.0);
    flow.page.draw_right_aligned_text(heading.title, right, top - 4.0, TITLE);
    flow.page.draw_right_aligned_text(heading.number, right, top + 30.0, SUBTITLE);
    let issuer_bottom = match heading.logo {
        Some(logo) => top + flow.page.draw_image(logo, MARGIN, top, MAX_LOGO_SIZE),
        None => flow.page.draw_paragraph(heading.issuer_name, MARGIN, top + 4.0, half_width, ISSUER_NAME),
    };
    flow.top = issuer_bottom.max(top + 46.0) + 28.0;
}

fn list_invoice_facts(invoice: &PrintedInvoice) -> Vec<(String, Option<String>)> {
    let (document, summary) = (&invoice.document, &invoice.document.summary);
    // Tax authorities ask for the rate at which a foreign invoice's tax is reported.
    let shows_rate = summary.currency != invoice.entity.base_currency && !document.taxes.is_empty();
    let rate = format!("{} {}", summary.fx_rate.normalize(), invoice.entity.base_currency);
    vec![
        ("Date".to_owned(), Some(format_date(summary.date))),
        ("Due date".to_owned(), (!invoice.is_credit()).then(|| format_date(summary.due_date))),
        ("Order number".to_owned(), summary.reference.clone()),
        ("For invoice".to_owned(), document.original.as_ref().map(|original| original.name.clone())),
        (format!("1 {} =", summary.currency), shows_rate.then_some(rate)),
    ]
}

/// Draws the right column, and returns the `y` below it.
fn draw_facts(flow: &mut PageFlow, heading: &Heading, width: f32) -> f32 {
    const LABEL_WIDTH: f32 = 64.0;
    let (right, mut top) = (flow.get_right(), flow.top + 14.0);
    flow.page.draw_text("DETAILS", right - width, flow.top, CAPTION);
    for (label, value) in &heading.facts {
        let Some(value) = value else { continue };
        flow.page.draw_text(label, right - width, top, MUTED);
        for line in BODY.wrap_text(value, width - LABEL_WIDTH) {
            flow.page.draw_right_aligned_text(line, right, top, BODY);
            top += BODY.get_line_height();
        }
        top += 2.0;
    }
    top
}

fn build_invoice_headline(invoice: &PrintedInvoice) -> (String, String) {
    let summary = &invoice.document.summary;
    let (label, amount) = match summary.status {
        DocumentStatus::Draft => ("Draft, not yet issued".to_owned(), summary.total),
        DocumentStatus::Void => ("Void, nothing is due".to_owned(), summary.balance),
        _ if invoice.is_credit() => ("Credited to your account".to_owned(), summary.total),
        DocumentStatus::Paid => ("Settled, nothing is due".to_owned(), summary.balance),
        _ => (format!("Amount due by {}", format_date(summary.due_date)), summary.balance),
    };
    (label, summary.currency.format_amount(amount))
}

fn draw_headline(flow: &mut PageFlow, heading: &Heading) {
    const HEIGHT: f32 = 48.0;
    const PADDING: f32 = 14.0;
    let (label, amount) = &heading.headline;
    let right = flow.get_right() - PADDING;
    flow.fill_band(MARGIN, HEIGHT, PALE_BLUE);
    flow.page.draw_text(label, MARGIN + PADDING, flow.top + 17.0, TextStyle::bold(11.0, NAVY));
    flow.page.draw_right_aligned_text(amount, right, flow.top + 12.5, FIGURE);
    flow.top += HEIGHT + 24.0;
}
