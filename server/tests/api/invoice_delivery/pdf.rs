use printpdf::{PdfDocument, PdfParseOptions};
use serde_json::{Value, json};

use super::{
    TRANSPARENT_PNG,
    details::{save_details, upload_logo},
};
use crate::{
    invoicing::fixture::{InvoicingFixture, get_path},
    support::books::SALES,
};

async fn download_pdf(fixture: &InvoicingFixture, document: &Value) -> Vec<u8> {
    let response = fixture.books.client.get(&get_path(document, "/pdf")).await;
    assert_eq!(response.status, 200, "{}", response.body);
    response.bytes
}

/// The text of each page.
async fn read_pages(fixture: &InvoicingFixture, document: &Value) -> Vec<String> {
    let bytes = download_pdf(fixture, document).await;
    let pdf = PdfDocument::parse(&bytes, &PdfParseOptions::default(), &mut Vec::new()).unwrap();
    pdf.extract_text().into_iter().map(|texts| texts.concat()).collect()
}

async fn read_long_invoice() -> Vec<String> {
    let fixture = InvoicingFixture::start().await;
    let lines = vec![fixture.build_line(SALES, "10", json!({"description": "Réglette"})).await; 60];
    read_pages(&fixture, &fixture.post_invoice("0", json!({"lines": lines})).await).await
}

#[tokio::test]
async fn long_invoice_prints_every_line() {
    assert_eq!(read_long_invoice().await.concat().matches("Réglette").count(), 60);
}

#[tokio::test]
async fn long_invoice_repeats_the_table_heading() {
    assert!(read_long_invoice().await[1].contains("DESCRIPTION"));
}

#[tokio::test]
async fn partly_paid_invoice_asks_for_the_balance() {
    let fixture = InvoicingFixture::start().await;
    let invoice = fixture.post_invoice("1000", json!({})).await;
    fixture.pay_document(&invoice, "400", json!({})).await.expect_status(201);
    assert!(read_pages(&fixture, &invoice).await[0].contains("USD 600.00"));
}

#[tokio::test]
async fn draft_is_marked() {
    let fixture = InvoicingFixture::start().await;
    let draft = fixture.create_draft("invoices", "100", json!({})).await;
    assert!(read_pages(&fixture, &draft).await[0].contains("Draft, not yet issued"));
}

#[tokio::test]
async fn invoice_prints_the_payment_instructions() {
    let fixture = InvoicingFixture::start().await;
    save_details(&fixture, json!({"version": 0, "paymentInstructions": "IBAN DE02"})).await.expect_status(200);
    assert!(read_pages(&fixture, &fixture.post_invoice("100", json!({})).await).await[0].contains("IBAN DE02"));
}

#[tokio::test]
async fn credit_note_leaves_out_the_payment_instructions() {
    let fixture = InvoicingFixture::start().await;
    save_details(&fixture, json!({"version": 0, "paymentInstructions": "IBAN DE02"})).await.expect_status(200);
    let credit = fixture.post_invoice("100", json!({"isCredit": true})).await;
    assert!(!read_pages(&fixture, &credit).await[0].contains("IBAN DE02"));
}

#[tokio::test]
async fn invoice_embeds_the_logo() {
    let fixture = InvoicingFixture::start().await;
    upload_logo(&fixture, TRANSPARENT_PNG).await.expect_status(200);
    let bytes = download_pdf(&fixture, &fixture.post_invoice("100", json!({})).await).await;
    assert!(String::from_utf8_lossy(&bytes).contains("/DCTDecode"));
}

#[tokio::test]
async fn markup_in_a_note_is_printed_as_text() {
    let (fixture, note) = (InvoicingFixture::start().await, r#"=SUM(A1) <b>"O'Neil"</b> \) Tj"#);
    let invoice = fixture.post_invoice("100", json!({"notes": note})).await;
    assert!(read_pages(&fixture, &invoice).await[0].contains(note));
}
