use printpdf::{PdfDocument, PdfParseOptions};
use serde_json::json;

use super::{reconcile_bank, start_books};
use crate::{invoicing::fixture::InvoicingFixture, support::books::*};

/// The text of each page of the March 2026 package.
async fn read_pages(books: &TestBooks, entity: &str) -> Vec<String> {
    let response = books.client.get(&format!("/periods/2026-03/package?entity={entity}")).await;
    assert_eq!(response.status, 200, "{}", response.body);
    let pdf = PdfDocument::parse(&response.bytes, &PdfParseOptions::default(), &mut Vec::new()).unwrap();
    pdf.extract_text().into_iter().map(|texts| texts.concat()).collect()
}

#[tokio::test]
async fn package_prints_the_statements_of_its_month() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", BANK, SALES, "1234.50").await;
    let page = &read_pages(&books, &books.entity_id).await[1];
    assert!(page.contains("Profit & Loss") && page.contains("1,234.50"), "page={page}");
}

#[tokio::test]
async fn package_prints_the_receivables_aging() {
    let fixture = InvoicingFixture::start().await;
    fixture.post_invoice("765.40", json!({})).await;
    let pages = read_pages(&fixture.books, &fixture.books.entity_id).await;
    assert!(pages[1..].iter().any(|page| page.to_lowercase().contains("aging") && page.contains("765.40")));
}

#[tokio::test]
async fn package_prints_the_confirmation_of_an_unready_close() {
    let (_app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    books.close_month("2026-03").await;
    let cover = &read_pages(&books, &books.entity_id).await[0];
    assert!(cover.contains("Closed although not ready. 1 draft is dated"), "cover={cover}");
}

#[tokio::test]
async fn package_prints_the_hash_of_the_close() {
    let (app, _, books) = start_books().await;
    books.close_month("2026-03").await;
    books.post_amount("2026-04-05", BANK, SALES, "10").await;
    let sql = "SELECT encode(hash, 'hex') FROM audit_events WHERE action = 'close'";
    let hash: String = sqlx::query_scalar(sql).fetch_one(&app.pool).await.unwrap();
    assert!(read_pages(&books, &books.entity_id).await.concat().contains(&hash));
}

#[tokio::test]
async fn consolidated_package_has_a_checklist_for_each_entity() {
    let (_app, organization, books) = start_books().await;
    organization.create_entity("Northgate West", "USD").await;
    let pages = read_pages(&books, "consolidated").await;
    assert_eq!(pages.iter().filter(|page| page.contains("Required to close")).count(), 2);
}

#[tokio::test]
async fn package_prints_the_explanations_of_its_month() {
    let (_app, _, books) = start_books().await;
    let explanation = json!({"accountId": books.get_account_id(RENT).await, "month": "2026-03", "note": "New lease"});
    books.create("/insight-explanations", explanation).await;
    assert!(read_pages(&books, &books.entity_id).await.concat().contains("New lease"));
}

#[tokio::test]
async fn package_prints_the_reconciliation_of_its_month() {
    let fixture = InvoicingFixture::start().await;
    fixture.books.post_amount("2026-03-05", BANK, CAPITAL, "50").await;
    reconcile_bank(&fixture, "2026-03-31", "50").await;
    assert!(read_pages(&fixture.books, &fixture.books.entity_id).await.concat().contains("Statement balance"));
}
