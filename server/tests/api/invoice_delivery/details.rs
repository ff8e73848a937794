use reqwest::Method;
use serde_json::{Value, json};

use super::TRANSPARENT_PNG;
use crate::{invoicing::fixture::InvoicingFixture, support::TestResponse};

pub async fn save_details(fixture: &InvoicingFixture, body: Value) -> TestResponse {
    fixture.books.client.patch(&format!("/entities/{}/invoice-details", fixture.books.entity_id), body).await
}

pub async fn upload_logo(fixture: &InvoicingFixture, content: &[u8]) -> TestResponse {
    let path = format!("{}?fileName=logo.png", get_logo_path(fixture));
    fixture.books.client.send(Method::POST, &path, content.to_vec()).await
}

fn get_logo_path(fixture: &InvoicingFixture) -> String {
    format!("/entities/{}/invoice-logo", fixture.books.entity_id)
}

async fn download_stored_logo() -> image::RgbImage {
    let fixture = InvoicingFixture::start().await;
    upload_logo(&fixture, TRANSPARENT_PNG).await.expect_status(200);
    image::load_from_memory(&fixture.books.client.get(&get_logo_path(&fixture)).await.bytes).unwrap().into_rgb8()
}

#[tokio::test]
async fn update_rejects_a_stale_version() {
    let fixture = InvoicingFixture::start().await;
    save_details(&fixture, json!({"version": 0, "taxNumber": "DE123"})).await.expect_status(200);
    save_details(&fixture, json!({"version": 0, "taxNumber": "DE456"})).await.expect_status(409);
}

#[tokio::test]
async fn update_rejects_an_address_of_nine_lines() {
    let fixture = InvoicingFixture::start().await;
    let address = ["Line"; 9].join("\n");
    save_details(&fixture, json!({"version": 0, "address": address})).await.expect_field_error("address");
}

#[tokio::test]
async fn update_keeps_the_logo() {
    let fixture = InvoicingFixture::start().await;
    upload_logo(&fixture, TRANSPARENT_PNG).await.expect_status(200);
    assert_eq!(save_details(&fixture, json!({"version": 0})).await.expect_status(200)["logoFileName"], "logo.png");
}

#[tokio::test]
async fn large_logo_shrinks_in_proportion() {
    assert_eq!(download_stored_logo().await.dimensions(), (720, 8));
}

#[tokio::test]
async fn transparent_logo_gets_a_white_background() {
    assert_eq!(download_stored_logo().await.get_pixel(0, 0).0, [255, 255, 255]);
}

#[tokio::test]
async fn upload_rejects_a_file_that_is_no_picture() {
    upload_logo(&InvoicingFixture::start().await, b"%PDF-1.7\n").await.expect_status(422);
}

#[tokio::test]
async fn deleted_logo_is_gone() {
    let fixture = InvoicingFixture::start().await;
    upload_logo(&fixture, TRANSPARENT_PNG).await.expect_status(200);
    fixture.books.client.delete(&get_logo_path(&fixture)).await.expect_status(200);
    fixture.books.client.get(&get_logo_path(&fixture)).await.expect_status(404);
}
