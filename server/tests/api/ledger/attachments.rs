use reqwest::Method;
use serde_json::Value;

use super::start_books;
use crate::support::{TestResponse, books::*, get_id};

const PDF: &[u8] = b"%PDF-1.7 receipt";

async fn upload(books: &TestBooks, entry: &Value, file_name: &str, content: &[u8]) -> TestResponse {
    let path = format!("/attachments?recordType=journal_entry&recordId={}&fileName={file_name}", get_id(entry));
    books.client.send(Method::POST, &path, content.to_vec()).await
}

async fn create_entry(books: &TestBooks) -> Value {
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await
}

async fn attach_pdf(books: &TestBooks, entry: &Value) -> String {
    format!("/attachments/{}", get_id(&upload(books, entry, "receipt.pdf", PDF).await.expect_status(201)))
}

#[tokio::test]
async fn download_returns_the_uploaded_bytes() {
    let (_app, _, books) = start_books().await;
    let path = attach_pdf(&books, &create_entry(&books).await).await;
    assert_eq!(books.client.get(&format!("{path}/content")).await.bytes, PDF);
}

#[tokio::test]
async fn upload_stores_the_sha256_of_the_content() {
    let (_app, _, books) = start_books().await;
    let attachment = upload(&books, &create_entry(&books).await, "note.txt", b"abc").await.expect_status(201);
    assert_eq!(attachment["sha256"], "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad");
}

#[tokio::test]
async fn upload_takes_the_type_from_the_content() {
    let (_app, _, books) = start_books().await;
    let attachment = upload(&books, &create_entry(&books).await, "scans/photo.png", PDF).await.expect_status(201);
    assert_eq!(attachment["contentType"], "application/pdf");
    assert_eq!(attachment["fileName"], "photo.png.pdf");
}

#[tokio::test]
async fn upload_rejects_a_web_page() {
    let (_app, _, books) = start_books().await;
    upload(&books, &create_entry(&books).await, "receipt.pdf", b"<!DOCTYPE html><p>Paid").await.expect_status(422);
}

#[tokio::test]
async fn upload_rejects_a_file_over_fifteen_megabytes() {
    let (_app, _, books) = start_books().await;
    upload(&books, &create_entry(&books).await, "large.txt", &vec![b'a'; 15 * 1024 * 1024 + 1])
        .await
        .expect_status(413);
}

#[tokio::test]
async fn download_needs_access_to_the_record() {
    let (app, organization, books) = start_books().await;
    let path = attach_pdf(&books, &create_entry(&books).await).await;
    app.add_member(&organization, "employee").await.get(&format!("{path}/content")).await.expect_status(403);
}

#[tokio::test]
async fn download_hides_a_file_of_another_entity() {
    let (app, organization, _) = start_books().await;
    let other_books = organization.create_books("GmbH", "EUR").await;
    let path = attach_pdf(&other_books, &create_entry(&other_books).await).await;
    app.add_member(&organization, "accountant").await.get(&format!("{path}/content")).await.expect_status(404);
}

#[tokio::test]
async fn delete_removes_a_file_from_a_draft() {
    let (_app, _, books) = start_books().await;
    let path = attach_pdf(&books, &create_entry(&books).await).await;
    books.client.delete(&path).await.expect_status(204);
    books.client.get(&format!("{path}/content")).await.expect_status(404);
}

#[tokio::test]
async fn posted_entry_keeps_its_files() {
    let (_app, _, books) = start_books().await;
    let path = attach_pdf(&books, &books.post_amount("2026-03-05", RENT, BANK, "5").await).await;
    books.client.delete(&path).await.expect_status(403);
}

#[tokio::test]
async fn quotes_in_a_file_name_stay_in_its_header_parameter() {
    let (_app, _, books) = start_books().await;
    let attachment = upload(&books, &create_entry(&books).await, "a%22;b=%22.pdf", PDF).await.expect_status(201);
    let response = books.client.get(&format!("/attachments/{}/content", get_id(&attachment))).await;
    assert_eq!(response.headers["content-disposition"], r#"attachment; filename="a\";b=\".pdf""#);
}
