use super::*;
use crate::invoicing::fixture::InvoicingFixture;

async fn get_attention(client: &TestClient) -> Value {
    client.get("/attention").await.expect_status(200)
}

#[tokio::test]
async fn overdue_invoices_equal_the_list_that_they_open() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({"dueDate": "2026-06-29"})).await;
    fixture.pay_document(&invoice, "400", json!({})).await.expect_status(201);
    fixture.post_invoice("70", json!({"dueDate": "2026-06-30"})).await;
    let list = fixture.books.client.get("/invoices?status=overdue").await.expect_status(200);
    let total = &get_attention(&fixture.books.client).await["overdueInvoices"];
    assert_eq!([&total["amount"], &list["totals"][0]["balance"]], ["600.00", "600.00"]);
}

#[tokio::test]
async fn payments_due_equal_the_obligations_that_they_open() {
    let fixture = InvoicingFixture::start().await;
    for (amount, due_date) in [("10", "2026-06-29"), ("200", "2026-07-07"), ("3000", "2026-07-08")] {
        fixture.post_document("bills", amount, json!({"dueDate": due_date})).await;
    }
    let report = fixture.get_report("upcoming-obligations", "").await;
    let total = &get_attention(&fixture.books.client).await["paymentsDue"];
    assert_eq!([&total["amount"], &report["totals"]["days0To7"]], ["200.00", "200.00"]);
}

#[tokio::test]
async fn an_employee_sees_no_open_items() {
    let fixture = InvoicingFixture::start().await;
    let attention = get_attention(&fixture.app.add_member(&fixture.organization, "employee").await).await;
    let shown_fields = attention.as_object().unwrap().iter().filter(|(_, value)| !value.is_null());
    assert_eq!(shown_fields.map(|(field, _)| field).collect::<Vec<_>>(), ["currency"]);
}

#[tokio::test]
async fn the_setup_checklist_follows_the_records() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("100", json!({})).await;
    let expected =
        json!({"hasBankAccount": true, "hasJournal": false, "hasInvoice": true, "hasBill": false, "hasTeam": false});
    assert_eq!(fixture.books.client.get("/command-center").await.expect_status(200)["setup"], expected);
}

#[tokio::test]
async fn close_health_equals_the_checklist_that_it_opens() {
    let (_app, _, books) = start_with_rent_rise().await;
    books.create_draft("2026-05-20", crate::support::books::build_lines(RENT, BANK, "10")).await;
    let health = books.client.get("/close-health").await.expect_status(200);
    let path = format!("/periods/2026-05/readiness?entity={}", books.entity_id);
    let readiness = books.client.get(&path).await.expect_status(200);
    assert_eq!(json!([health["month"], health["isReady"]]), json!(["2026-05", false]));
    assert_eq!(health["percent"], readiness["health"]["percent"]);
}

#[tokio::test]
async fn close_health_moves_on_once_last_month_is_closed() {
    let (_app, _, books) = start_with_rent_rise().await;
    books.close_month("2026-05").await;
    assert_eq!(books.client.get("/close-health").await.expect_status(200)["month"], "2026-06");
}
