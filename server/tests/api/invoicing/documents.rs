use serde_json::json;

use super::fixture::*;
use crate::support::books::{RECEIVABLE, SALES, collect_field};

#[tokio::test]
async fn posted_invoice_debits_the_receivable() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1000", json!({})).await;
    assert_eq!(fixture.books.get_balance(RECEIVABLE).await, "1000.00");
}

#[tokio::test]
async fn posted_bill_credits_the_payable() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_document("bills", "700", json!({})).await;
    assert_eq!(fixture.books.get_balance(PAYABLE).await, "-700.00");
}

#[tokio::test]
async fn each_line_is_rounded_before_the_total() {
    let fixture = InvoicingFixture::start().await;
    let line = fixture.build_line(SALES, "0.99", json!({"qty": "1.5"})).await;
    assert_eq!(fixture.create_draft("invoices", "0", json!({"lines": [line, line, line]})).await["total"], "4.47");
}

#[tokio::test]
async fn conversion_residue_goes_to_the_largest_revenue_line() {
    let fixture = InvoicingFixture::start().await;
    let mut lines = Vec::new();
    for amount in ["33.35", "33.35", "33.30"] {
        lines.push(fixture.build_line(SALES, amount, json!({})).await);
    }
    fixture.post_invoice("0", json!({"currency": "EUR", "fxRate": "1.10", "lines": lines})).await;
    assert_eq!(
        collect_field(&fixture.books.get_ledger(SALES, "").await["items"], "credit"),
        json!(["36.68", "36.69", "36.63"])
    );
}

#[tokio::test]
async fn create_rejects_a_foreign_currency_without_a_rate() {
    let fixture = InvoicingFixture::start().await;
    let body = fixture.build_document("invoices", "100", json!({"currency": "EUR"})).await;
    fixture.books.client.post("/invoices", body).await.expect_error(422, "rate_missing");
}

#[tokio::test]
async fn prior_dates_rate_is_reported() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.save_rate("2026-02-27", "EUR", "USD", "1.10").await;
    assert_eq!(fixture.create_draft("invoices", "100", json!({"currency": "EUR"})).await["fxRateDate"], "2026-02-27");
}

#[tokio::test]
async fn invoice_rejects_a_vendor() {
    let fixture = InvoicingFixture::start().await;
    let body = fixture.build_document("invoices", "100", json!({"partyId": fixture.vendor_id})).await;
    fixture.books.client.post("/invoices", body).await.expect_field_error("partyId");
}

#[tokio::test]
async fn line_rejects_a_control_account() {
    let fixture = InvoicingFixture::start().await;
    let lines = [fixture.build_line(PAYABLE, "100", json!({})).await];
    let body = fixture.build_document("invoices", "0", json!({"lines": lines})).await;
    fixture.books.client.post("/invoices", body).await.expect_field_error("lines.0.accountId");
}

#[tokio::test]
async fn number_of_a_void_invoice_is_not_reused() {
    let fixture = InvoicingFixture::start().await;
    fixture.act_on(&fixture.post_invoice("10", json!({})).await, "/void").await.expect_status(200);
    assert_eq!(fixture.post_invoice("10", json!({})).await["number"], "INV-0002");
}

#[tokio::test]
async fn post_rejects_a_closed_month() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.close_month("2026-03").await;
    fixture
        .act_on(&fixture.create_draft("invoices", "10", json!({})).await, "/post")
        .await
        .expect_error(409, "period_closed");
}

#[tokio::test]
async fn editing_an_issued_amount_reverses_and_reposts() {
    let fixture = InvoicingFixture::start().await;
    fixture.edit_invoice(&fixture.post_invoice("1000", json!({})).await, "1200", json!({})).await.expect_status(200);
    let ledger = fixture.books.get_ledger(RECEIVABLE, "").await;
    assert_eq!(collect_field(&ledger["items"], "balance"), json!(["1000.00", "0.00", "1200.00"]));
}

#[tokio::test]
async fn edit_is_audited_with_both_totals() {
    let fixture = InvoicingFixture::start().await;
    fixture.edit_invoice(&fixture.post_invoice("1000", json!({})).await, "1200", json!({})).await.expect_status(200);
    let sql = "SELECT before ->> 'total', after ->> 'total' FROM audit_events WHERE record_type = 'invoice' AND action = 'update'";
    let totals: Vec<(String, String)> = sqlx::query_as(sql).fetch_all(&fixture.app.pool).await.unwrap();
    assert_eq!(totals, [("1000.00".to_owned(), "1200.00".to_owned())]);
}

#[tokio::test]
async fn amounts_of_a_partly_paid_invoice_are_locked() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "1", json!({})).await.expect_status(201);
    fixture.edit_invoice(&invoice, "1200", json!({})).await.expect_error(409, "amounts_locked");
}

#[tokio::test]
async fn due_date_can_change_after_the_month_is_closed() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.books.close_month("2026-03").await;
    assert_eq!(
        fixture.edit_invoice(&invoice, "1000", json!({"dueDate": "2026-09-01"})).await.expect_status(200)["dueDate"],
        "2026-09-01"
    );
}

#[tokio::test]
async fn void_rejects_an_invoice_with_a_payment() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "400", json!({})).await.expect_status(201);
    fixture.act_on(&invoice, "/void").await.expect_error(409, "invalid_status");
}

#[tokio::test]
async fn bill_warns_of_a_repeated_vendor_number() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_document("bills", "50", json!({"reference": "KP 0042"})).await;
    let draft = fixture.create_draft("bills", "60", json!({"reference": "kp-0042"})).await;
    assert_eq!(draft["possibleDuplicate"]["name"], "BILL-0001");
}

#[tokio::test]
async fn bill_is_unknown_under_invoices() {
    let fixture = InvoicingFixture::start().await;
    let bill = fixture.create_draft("bills", "60", json!({})).await;
    fixture.books.client.get(&get_path(&bill, "").replace("bills", "invoices")).await.expect_status(404);
}

#[tokio::test]
async fn overdue_list_totals_only_what_is_late() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("100", json!({"dueDate": "2026-06-29"})).await;
    fixture.post_invoice("250", json!({"dueDate": "2026-06-30"})).await;
    let page = fixture.books.client.get("/invoices?status=overdue").await.expect_status(200);
    assert_eq!(page["totals"], json!([{"currency": "USD", "count": 1, "total": "100.00", "balance": "100.00"}]));
}
