use super::*;

async fn explain_rent(books: &TestBooks) -> Value {
    let body =
        json!({"accountId": books.get_account_id(RENT).await, "month": "2026-06", "note": "Second floor added."});
    books.try_create("/insight-explanations", body).await.expect_status(201)
}

#[tokio::test]
async fn an_explanation_stays_with_its_month() {
    let (_app, _, books) = start_with_rent_rise().await;
    explain_rent(&books).await;
    let june = list_insights(&books.client, "month=2026-06").await;
    let may = list_insights(&books.client, "month=2026-05").await;
    let notes = [june, may].map(|page| collect_field(&page["items"][0]["explanations"], "note"));
    assert_eq!(notes, [json!(["Second floor added."]), json!([])]);
}

#[tokio::test]
async fn the_report_has_the_explanation_after_the_sentence() {
    let (_app, _, books) = start_with_rent_rise().await;
    explain_rent(&books).await;
    let report = books.client.get("/reports/insights").await.expect_status(200);
    assert_eq!(
        report["rows"][0]["values"]["commentary"],
        "No single customer, vendor, job or product explains it. owner@example.com: Second floor added."
    );
}

#[tokio::test]
async fn only_the_author_edits_an_explanation() {
    let (app, organization, books) = start_books().await;
    let explanation = explain_rent(&books.with_client(app.add_member(&organization, "accountant").await)).await;
    let path = format!("/insight-explanations/{}", get_id(&explanation));
    organization.admin.patch(&path, json!({"note": "Other words", "version": 1})).await.expect_status(403);
}

#[tokio::test]
async fn a_blank_explanation_is_refused() {
    let (_app, _, books) = start_books().await;
    let body = json!({"accountId": books.get_account_id(RENT).await, "month": "2026-06", "note": "  "});
    books.try_create("/insight-explanations", body).await.expect_field_error("note");
}
