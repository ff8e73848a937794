//! An archived entity refuses every kind of new draft.

use serde_json::json;

use crate::{
    inventory::fixture::InventoryFixture,
    invoicing::fixture::InvoicingFixture,
    ledger::start_books,
    spend::fixture::SpendFixture,
    support::{
        books::{BANK, RENT, build_lines},
        get_id,
    },
};

#[tokio::test]
async fn archived_entity_refuses_a_draft_journal() {
    let (_app, organization, books) = start_books().await;
    organization.archive_entity().await;
    let body = books.build_journal("2026-06-05", build_lines(RENT, BANK, "5")).await;
    books.client.post("/journals", body).await.expect_error(409, "entity_archived");
}

#[tokio::test]
async fn archived_entity_refuses_a_draft_invoice() {
    let fixture = InvoicingFixture::start().await;
    fixture.organization.archive_entity().await;
    let body = fixture.build_document("invoices", "90", json!({})).await;
    fixture.books.client.post("/invoices", body).await.expect_error(409, "entity_archived");
}

#[tokio::test]
async fn archived_entity_refuses_a_draft_request() {
    let fixture = SpendFixture::start().await;
    fixture.organization.archive_entity().await;
    fixture.employee.post("/spend", fixture.build_request(json!({})).await).await.expect_error(409, "entity_archived");
}

#[tokio::test]
async fn archived_entity_refuses_a_draft_purchase_order() {
    let fixture = InventoryFixture::start().await;
    fixture.invoicing.organization.archive_entity().await;
    let body = fixture.build_order("1", "10", json!({}));
    fixture.client.post("/purchase-orders", body).await.expect_error(409, "entity_archived");
}

#[tokio::test]
async fn earlier_draft_of_an_archived_entity_can_be_deleted() {
    let (_app, organization, books) = start_books().await;
    let draft = books.create_draft("2026-06-05", build_lines(RENT, BANK, "5")).await;
    organization.archive_entity().await;
    books.client.delete(&format!("/journals/{}", get_id(&draft))).await.expect_status(204);
}
