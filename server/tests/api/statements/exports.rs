use std::io::Cursor;

use calamine::{Data, Reader, Xlsx};

use super::*;
use crate::support::TestResponse;

async fn export_profit_and_loss(format: &str) -> (TestApp, TestResponse) {
    let (app, _, books) = start_books().await;
    books.post_amount("2026-03-05", BANK, SALES, "1000").await;
    books.post_amount("2026-03-07", RENT, BANK, "250.50").await;
    (app, books.client.get(&format!("/reports/profit-and-loss?entity={}&format={format}", books.entity_id)).await)
}

#[tokio::test]
async fn csv_has_the_totals_of_the_report() {
    let (_app, response) = export_profit_and_loss("csv").await;
    assert!(String::from_utf8(response.bytes).unwrap().contains("\r\nNet income,749.50\r\n"));
}

#[tokio::test]
async fn xlsx_has_the_totals_of_the_report() {
    let (_app, response) = export_profit_and_loss("xlsx").await;
    let sheet = Xlsx::new(Cursor::new(response.bytes)).unwrap().worksheet_range("Report").unwrap();
    assert_eq!(sheet.rows().find(|row| row[0] == "Net income").unwrap()[1], Data::Float(749.5));
}

#[tokio::test]
async fn pdf_is_a_download_named_after_the_report() {
    let (_app, response) = export_profit_and_loss("pdf").await;
    let expected = "attachment; filename=\"Profit-Loss_Northgate-Inc_1-Jan-30-Jun-2026.pdf\"";
    assert_eq!(response.headers["content-disposition"], expected);
}

#[tokio::test]
async fn an_export_is_audited() {
    let (app, _) = export_profit_and_loss("csv").await;
    let query = sqlx::query_scalar("SELECT record_label FROM audit_events WHERE action = 'export'");
    let labels: Vec<String> = query.fetch_all(&app.pool).await.unwrap();
    assert_eq!(labels, ["Profit & Loss"]);
}

#[tokio::test]
async fn a_viewer_cannot_export() {
    let (app, organization, _) = start_books().await;
    app.add_member(&organization, "viewer").await.get("/reports/trial-balance?format=pdf").await.expect_status(403);
}

#[tokio::test]
async fn an_unknown_format_is_refused() {
    let (_app, _, books) = start_books().await;
    books.client.get("/reports/trial-balance?format=docx").await.expect_status(422);
}
