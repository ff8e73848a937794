use serde_json::{Value, json};

use super::log_promise;
use crate::{
    invoicing::fixture::InvoicingFixture,
    spend::fixture::SpendFixture,
    support::books::{BANK, CAPITAL},
};

async fn post_bill(fixture: &InvoicingFixture, amount: &str, due_date: &str) {
    fixture.post_document("bills", amount, json!({"dueDate": due_date})).await;
}

async fn get_projection(fixture: &InvoicingFixture) -> Value {
    fixture.get_report("cash-projection", "").await
}

#[tokio::test]
async fn obligations_run_from_overdue_to_the_thirtieth_day() {
    let fixture = InvoicingFixture::start().await;
    for (amount, due_date) in [("1", "2026-06-29"), ("20", "2026-06-30"), ("300", "2026-07-30"), ("4000", "2026-07-31")]
    {
        post_bill(&fixture, amount, due_date).await;
    }

    let expected = json!({"total": "321.00", "overdue": "1.00", "days0To7": "20.00", "days8To30": "300.00"});
    assert_eq!(fixture.get_report("upcoming-obligations", "").await["totals"], expected);
}

#[tokio::test]
async fn a_vendor_credit_lowers_the_obligation() {
    let fixture = InvoicingFixture::start().await;
    post_bill(&fixture, "500", "2026-07-01").await;
    fixture.post_document("bills", "120", json!({"isCredit": true})).await;

    assert_eq!(fixture.get_report("upcoming-obligations", "").await["totals"]["total"], "380.00");
}

#[tokio::test]
async fn projection_pays_overdue_bills_at_once_and_leaves_overdue_invoices_out() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.post_amount("2026-01-05", BANK, CAPITAL, "5000").await;
    post_bill(&fixture, "2000", "2026-05-31").await;
    fixture.post_invoice("700", json!({"dueDate": "2026-06-29"})).await;
    fixture.post_invoice("900", json!({"dueDate": "2026-09-28"})).await;
    fixture.post_invoice("40", json!({"dueDate": "2026-09-29"})).await;

    let expected =
        json!({"openingCash": "5000.00", "lowestCash": "3000.00", "closingCash": "3900.00", "unscheduled": "700.00"});
    assert_eq!(get_projection(&fixture).await["totals"], expected);
}

#[tokio::test]
async fn a_promised_invoice_arrives_in_the_promised_week() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("700", json!({})).await;
    log_promise(&fixture, "2026-07-07").await;

    assert_eq!(get_projection(&fixture).await["rows"][2]["values"]["receipts"], "700.00");
    assert_eq!(fixture.get_report("cash-projection", "week=2").await["rows"][0]["label"], "Alder Clinics · INV-0001");
}

#[tokio::test]
async fn consolidated_projection_translates_cash_at_todays_rate() {
    let fixture = InvoicingFixture::start().await;
    let subsidiary = fixture.organization.create_books("Acme GmbH", "EUR").await;
    subsidiary.save_rate("2026-01-05", "EUR", "USD", "1.10").await;
    subsidiary.save_rate("2026-06-30", "EUR", "USD", "1.20").await;
    subsidiary.post_amount("2026-01-05", BANK, CAPITAL, "1000").await;

    let report = fixture.books.client.get("/reports/cash-projection").await.expect_status(200);

    assert_eq!(report["totals"]["openingCash"], "1200.00");
}

#[tokio::test]
async fn only_an_approved_reimbursement_is_an_obligation() {
    let fixture = SpendFixture::start().await;
    fixture.create_approved_request(json!({"amount": "300"})).await;
    fixture.submit_request(json!({"amount": "45"})).await;

    let report = fixture.admin.get("/reports/upcoming-obligations").await.expect_status(200);

    assert_eq!(report["totals"]["total"], "300.00");
}
