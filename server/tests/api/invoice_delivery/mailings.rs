use ledgerspan_platform::mail::Mail;
use serde_json::{Value, json};

use super::details::save_details;
use crate::{
    invoicing::fixture::{InvoicingFixture, get_path},
    support::{TestResponse, books::collect_field},
};

const RECIPIENT: &str = "payables@alder.example";

async fn send_document(fixture: &InvoicingFixture, document: &Value) -> TestResponse {
    fixture.books.client.post(&get_path(document, "/mailings"), json!({"recipient": RECIPIENT})).await
}

async fn send_new_invoice(fixture: &InvoicingFixture) -> Value {
    let invoice = fixture.post_invoice("1000", json!({})).await;
    send_document(fixture, &invoice).await.expect_status(201);
    invoice
}

async fn receive_new_invoice(fixture: &InvoicingFixture) -> Mail {
    send_new_invoice(fixture).await;
    fixture.app.run_scheduled_tasks().await;
    fixture.app.mailer.list_mail(RECIPIENT).pop().unwrap()
}

#[tokio::test]
async fn mail_carries_the_pdf() {
    let attachment = receive_new_invoice(&InvoicingFixture::start().await).await.attachment.unwrap();
    assert_eq!((attachment.file_name.as_str(), &attachment.content[..5]), ("Invoice-INV-0001.pdf", &b"%PDF-"[..]));
}

#[tokio::test]
async fn mail_states_the_amount_due() {
    assert!(receive_new_invoice(&InvoicingFixture::start().await).await.body.contains("Amount due: USD 1,000.00"));
}

#[tokio::test]
async fn replies_go_to_the_entity() {
    let fixture = InvoicingFixture::start().await;
    save_details(&fixture, json!({"version": 0, "email": "billing@northgate.example"})).await.expect_status(200);
    assert_eq!(receive_new_invoice(&fixture).await.reply_to.unwrap(), "billing@northgate.example");
}

#[tokio::test]
async fn sent_invoice_lists_its_recipient() {
    let fixture = InvoicingFixture::start().await;
    let invoice = send_new_invoice(&fixture).await;
    let mailings = fixture.books.client.get(&get_path(&invoice, "/mailings")).await.expect_status(200);
    assert_eq!(collect_field(&mailings["items"], "recipient"), json!([RECIPIENT]));
}

#[tokio::test]
async fn send_rejects_a_draft() {
    let fixture = InvoicingFixture::start().await;
    let draft = fixture.create_draft("invoices", "100", json!({})).await;
    send_document(&fixture, &draft).await.expect_error(409, "invalid_status");
}

#[tokio::test]
async fn send_rejects_a_void_invoice() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("100", json!({})).await;
    fixture.act_on(&invoice, "/void").await.expect_status(200);
    send_document(&fixture, &invoice).await.expect_error(409, "invalid_status");
}

#[tokio::test]
async fn send_stops_at_300_in_an_hour() {
    let fixture = InvoicingFixture::start().await;
    let invoice = send_new_invoice(&fixture).await;
    let copy_mailing = "INSERT INTO invoice_mailings
        SELECT gen_random_uuid(), organization_id, entity_id, document_id, recipient, sent_at
        FROM invoice_mailings, generate_series(1, 299)";
    sqlx::query(copy_mailing).execute(&fixture.app.pool).await.unwrap();
    send_document(&fixture, &invoice).await.expect_status(429);
}
