use serde_json::json;

use super::*;
use crate::support::TestApp;

fn build_file(rows: &[&str]) -> String {
    format!("entry,date,account,debit,credit,class\n{}\n", rows.join("\n"))
}

async fn import_rows(organization: &TestOrganization, rows: &[&str]) -> TestResponse {
    import(organization, "journals", &build_file(rows)).await
}

async fn close_march(organization: &TestOrganization) {
    let body = json!({"entityId": organization.entity_id, "confirmNotReady": true, "reason": "Reviewed"});
    organization.admin.post("/periods/2026-03/close", body).await.expect_status(200);
}

#[tokio::test]
async fn rows_with_one_number_form_one_entry() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let rows = ["A,2026-03-02,6110,10.10,", "B,2026-03-03,6110,5,", "A,2026-03-02,1010,,10.10", "B,2026-03-03,1010,,5"];
    let result = import_rows(&organization, &rows).await.expect_status(200);
    assert_eq!(result, json!({"importedCount": 2, "skippedCount": 0}));
    assert_eq!(get_account(&organization, "6110").await["balance"], "15.10");
}

#[tokio::test]
async fn row_without_number_or_date_continues_the_entry_above() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_rows(&organization, &["1,2026-03-02,6110,10,", ",,1010,,10"]).await.expect_status(200);
    assert_eq!(get_account(&organization, "1010").await["balance"], "-10.00");
}

#[tokio::test]
async fn same_entry_in_another_spelling_is_skipped() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "journals", RENT_ENTRY).await.expect_status(200);
    let text = "Date;Entry;Account;Debit;Credit\n2 Mar 2026;1;1010;0,00;2.400,00\n2 Mar 2026;1;6110;2400;\n";
    let result = import(&organization, "journals", text).await.expect_status(200);
    assert_eq!(result, json!({"importedCount": 0, "skippedCount": 1}));
}

#[tokio::test]
async fn reused_number_with_other_content_is_flagged() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "journals", RENT_ENTRY).await.expect_status(200);
    let preview = get_preview(&organization, "journals", &RENT_ENTRY.replace("2400", "2500")).await;
    let items = get_section_items(&preview, "Entry numbers that were imported before");
    assert_eq!(items, &json!([{"label": "Entry 1", "detail": "Row 2 | 2 Mar 2026"}]));
}

#[tokio::test]
async fn spellings_of_an_unknown_class_create_one() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let text = build_file(&["1,2026-03-02,6110,4,,Retail", "1,2026-03-02,6120,6,,RETAIL", "1,2026-03-02,1010,,10,"]);
    let preview = get_preview(&organization, "journals", &text).await;
    assert_eq!(get_section_items(&preview, "New classes"), &json!([{"label": "Retail", "detail": "First in row 2"}]));
}

#[tokio::test]
async fn refusal_lists_every_faulty_row() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let response = import_rows(&organization, &["1,2026-03-02,6110,ten,", "1,2026-03-02,,,10"]).await;
    assert_eq!(
        response.expect_error(422, "import_rows_invalid")["details"]["rowErrors"],
        json!([
            {"row": 2, "column": "debit", "cause": "“ten” is not a number."},
            {"row": 3, "column": "account", "cause": "The account is missing."},
        ])
    );
}

#[tokio::test]
async fn one_refused_entry_stores_none_of_the_others() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let rows = ["1,2026-03-02,6110,5,", "1,2026-03-02,1010,,5", "2,2026-03-03,4020,,5", "2,2026-03-03,1200,5,"];
    let error = import_rows(&organization, &rows).await.expect_error(422, "import_rows_invalid");
    assert_eq!(error["details"]["rowErrors"][0]["row"], 5);
    assert!(list_items(&organization, "journals").await.is_empty());
}

#[tokio::test]
async fn unbalanced_entry_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let response = import_rows(&organization, &["1,2026-03-02,6110,100,", "1,2026-03-02,1010,,90"]).await;
    assert_eq!(
        response.expect_error(409, "entry_unbalanced")["details"]["rowErrors"][0]["cause"],
        "Entry “1” is out of balance by USD 10.00: its debits are USD 100.00 and its credits USD 90.00."
    );
}

#[tokio::test]
async fn entry_with_two_dates_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let response = import_rows(&organization, &["1,2026-03-02,6110,5,", "1,2026-04-02,1010,,5"]).await;
    assert_eq!(response.expect_status(422)["details"]["rowErrors"][0]["column"], "date");
}

#[tokio::test]
async fn row_in_another_currency_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let text = "entry,date,account,amount,currency\n1,2026-03-02,6110,5,EUR\n1,2026-03-02,1010,-5,EUR\n";
    let error = import(&organization, "journals", text).await.expect_status(422);
    assert_eq!(error["details"]["rowErrors"][0]["column"], "currency");
}

#[tokio::test]
async fn entry_in_a_closed_month_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    close_march(&organization).await;
    import(&organization, "journals", RENT_ENTRY).await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn imported_entry_is_skipped_after_its_month_is_closed() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "journals", RENT_ENTRY).await.expect_status(200);
    close_march(&organization).await;
    assert_eq!(import(&organization, "journals", RENT_ENTRY).await.expect_status(200)["skippedCount"], 1);
}

#[tokio::test]
async fn entry_that_needs_a_second_person_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let rule = json!({"version": 1, "secondPersonThreshold": "1000"});
    organization.admin.patch(&format!("/posting-rules/{}", organization.entity_id), rule).await.expect_status(200);
    import(&organization, "journals", RENT_ENTRY).await.expect_error(409, "second_person_required");
}

#[tokio::test]
async fn entry_number_with_a_thousands_mark_repeats_the_plain_number() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let grouped_first = ["\"9,001\",2026-03-02,6110,5,", "\"9,001\",2026-03-02,1010,,5"];
    let plain_first = ["9002,2026-03-02,6110,7,", "9002,2026-03-02,1010,,7"];
    import_rows(&organization, &[grouped_first, plain_first].concat()).await.expect_status(200);

    let plain_second = ["9001,2026-03-02,6110,5,", "9001,2026-03-02,1010,,5"];
    let grouped_second = ["\"9,002\",2026-03-02,6110,7,", "\"9,002\",2026-03-02,1010,,7"];
    let result = import_rows(&organization, &[plain_second, grouped_second].concat()).await.expect_status(200);
    assert_eq!(result, json!({"importedCount": 0, "skippedCount": 2}));
}
