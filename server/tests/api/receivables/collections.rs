use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{get_for_entity, log_promise, log_reminder};
use crate::{invoicing::fixture::InvoicingFixture, support::books::collect_field};

const CUSTOMER_EMAIL: &str = "accounts@pinecrest.example";

async fn get_collections(fixture: &InvoicingFixture) -> Value {
    get_for_entity(fixture, "/collections?").await
}

async fn create_overdue_customer(fixture: &InvoicingFixture, amount: &str, due_date: &str) -> String {
    let party = json!({"kind": "customer", "name": "Pinecrest Hotels", "email": CUSTOMER_EMAIL});
    let party_id = fixture.books.create("/parties", party).await;
    fixture.post_invoice(amount, json!({"partyId": party_id, "dueDate": due_date})).await;
    party_id
}

#[tokio::test]
async fn an_older_debt_ranks_above_a_larger_one() {
    let fixture = InvoicingFixture::start().await;
    create_overdue_customer(&fixture, "9000", "2026-05-31").await;
    create_overdue_customer(&fixture, "500", "2026-05-01").await;
    create_overdue_customer(&fixture, "100", "2026-04-30").await;

    let customers = &get_collections(&fixture).await["customers"];

    assert_eq!(collect_field(customers, "daysOverdue"), json!([61, 60, 30]));
    assert_eq!(collect_field(customers, "priority"), json!(["high", "medium", "low"]));
}

#[tokio::test]
async fn a_promise_lowers_the_priority() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1000", json!({})).await;
    log_promise(&fixture, "2026-07-10").await;

    let collections = get_collections(&fixture).await;

    assert_eq!(collections["customers"][0]["priority"], "promised");
    assert_eq!(collections["promised"], "1000.00");
}

#[tokio::test]
async fn a_promise_is_broken_the_day_after_its_date() {
    let mut fixture = InvoicingFixture::start().await;
    fixture.post_invoice("1000", json!({})).await;
    log_promise(&fixture, "2026-06-30").await;
    let email = fixture.books.client.with_root().get("/me").await.expect_status(200)["email"].take();
    fixture.app.clock.advance(TimeDelta::days(1));
    fixture.books.client = fixture.app.sign_in_to(&fixture.organization, email.as_str().unwrap()).await;

    assert_eq!(get_collections(&fixture).await["customers"][0]["priority"], "broken_promise");
}

#[tokio::test]
async fn days_sales_outstanding_compares_receivables_with_ninety_days_of_invoicing() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("500", json!({"date": "2026-04-01"})).await;
    let invoice = fixture.post_invoice("3000", json!({"date": "2026-04-02"})).await;
    fixture.pay_document(&invoice, "2000", json!({})).await.expect_status(201);

    assert_eq!(get_collections(&fixture).await["daysSalesOutstanding"], "45");
}

#[tokio::test]
async fn the_email_lists_overdue_invoices_and_credits_but_not_the_note() {
    let fixture = InvoicingFixture::start().await;
    let party_id = create_overdue_customer(&fixture, "1000", "2026-05-31").await;
    fixture.post_invoice("700", json!({"partyId": party_id, "dueDate": "2026-07-31"})).await;
    fixture.post_invoice("50", json!({"partyId": party_id, "isCredit": true})).await;

    log_reminder(&fixture, &party_id, json!({"note": "Slow payer", "sendsEmail": true})).await.expect_status(201);
    fixture.app.run_scheduled_tasks().await;

    let body = &fixture.app.mailer.list_mail(CUSTOMER_EMAIL)[0].body;
    let expected = "Credit note CN-0001, not yet used: USD -50.00\nInvoice INV-0001, due 31 May 2026: USD 1,000.00\n\n\
                    Total as of 30 Jun 2026: USD 950.00";
    assert!(body.contains(expected) && !body.contains("Slow payer"), "body={body}");
}

#[tokio::test]
async fn a_second_email_on_one_day_is_refused() {
    let fixture = InvoicingFixture::start().await;
    let party_id = create_overdue_customer(&fixture, "1000", "2026-05-31").await;
    let body = json!({"note": "", "sendsEmail": true});
    log_reminder(&fixture, &party_id, body.clone()).await.expect_status(201);

    log_reminder(&fixture, &party_id, body).await.expect_field_error("sendsEmail");
}

#[tokio::test]
async fn a_reminder_needs_an_overdue_invoice() {
    let fixture = InvoicingFixture::start().await;
    log_reminder(&fixture, &fixture.customer_id, json!({"note": "Called"})).await.expect_error(409, "nothing_overdue");
}
