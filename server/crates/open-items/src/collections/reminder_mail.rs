use std::collections::BTreeMap;

use ledgerspan_domain::{calendar::format_date, currency::Currency};
use ledgerspan_platform::mail::Mail;
use ledgerspan_rendering::report::ReportScope;
use ledgerspan_trade::invoicing::{DocumentSide, aging::OpenItem, documents::DocumentKind};
use rust_decimal::Decimal;

use crate::party_accounts::is_overdue;

/// Lists the overdue invoices among `items`, with the unused credits, so that the total is what is really owed.
pub fn build_reminder_mail(
    recipient: &str,
    customer_name: &str,
    message: Option<&str>,
    items: &[OpenItem],
    scope: &ReportScope,
) -> Mail {
    let mut totals: BTreeMap<Currency, Decimal> = BTreeMap::new();
    let mut lines = Vec::new();
    for item in items.iter().filter(|item| is_overdue(item, scope.today) || item.kind != DocumentKind::Standard) {
        *totals.entry(item.currency).or_default() += item.amount;
        let timing = match item.kind {
            DocumentKind::Standard => format!("due {}", format_date(item.due_date)),
            _ => "not yet used".to_owned(),
        };
        let (name, amount) = (item.kind.get_name(DocumentSide::Sales), item.currency.format_amount(item.amount));
        lines.push(format!("{name} {}, {timing}: {amount}", item.number));
    }
    let totals: Vec<String> = totals.iter().map(|(currency, total)| currency.format_amount(*total)).collect();
    let paragraphs = [
        format!("Dear {customer_name},"),
        message.unwrap_or("Our records show that the following is past due. Please arrange payment.").to_owned(),
        lines.join("\n"),
        format!("Total as of {}: {}", format_date(scope.today), totals.join(" and ")),
        "If you have already paid, thank you, and please disregard this message.".to_owned(),
        scope.name.clone(),
    ];
    Mail {
        recipient: recipient.to_owned(),
        subject: format!("Payment reminder from {}", scope.name),
        body: paragraphs.join("\n\n"),
        ..Mail::default()
    }
}
