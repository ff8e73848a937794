use serde_json::json;

use super::*;
use crate::support::TestApp;

async fn import_accounts(organization: &TestOrganization, rows: &str) -> TestResponse {
    import(organization, "accounts", &format!("code,name,type,subtype,parent\n{rows}\n")).await
}

#[tokio::test]
async fn account_without_a_subtype_gets_one_from_its_name() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_accounts(&organization, "11001,Harbor: Checking,Asset").await.expect_status(200);
    assert_eq!(get_account(&organization, "11001").await["subtype"], "cash");
}

#[tokio::test]
async fn subtype_in_the_type_column_gives_both() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_accounts(&organization, "51001,Packaging,Cost of Goods Sold").await.expect_status(200);
    let account = get_account(&organization, "51001").await;
    assert_eq!((&account["type"], &account["subtype"]), (&json!("expense"), &json!("cost_of_sales")));
}

#[tokio::test]
async fn same_chart_again_adds_nothing() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let rows = "6110,Freight,expense\n6700,Events,expense";
    import_accounts(&organization, rows).await.expect_status(200);
    let result = import_accounts(&organization, rows).await.expect_status(200);
    assert_eq!(result, json!({"importedCount": 0, "skippedCount": 2}));
}

#[tokio::test]
async fn unused_default_account_gives_up_its_code() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_accounts(&organization, "1200,Stock of books,asset").await.expect_status(200);
    assert_eq!(get_account(&organization, "1200").await["name"], "Stock of books");
    assert_eq!(get_account(&organization, "1200-D").await["systemRole"], "accounts_receivable");
}

#[tokio::test]
async fn code_of_an_account_with_entries_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "journals", RENT_ENTRY).await.expect_status(200);
    let error = import_accounts(&organization, "6110,Freight,expense").await.expect_error(422, "import_rows_invalid");
    let cause = "6110 already belongs to “Rent” (Operating expenses). Use another code, or edit that account to match this row.";
    assert_eq!(error["details"]["rowErrors"], json!([{"row": 2, "column": "code", "cause": cause}]));
}

#[tokio::test]
async fn parent_may_follow_its_sub_account() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_accounts(&organization, "6710,Trade shows,expense,,6700\n6700,Events,expense,,").await.expect_status(200);
    assert_eq!(get_account(&organization, "6710").await["parent"]["name"], "Events");
}

#[tokio::test]
async fn circular_parents_are_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let response = import_accounts(&organization, "6710,Trade shows,expense,,6700\n6700,Events,expense,,6710").await;
    assert_eq!(response.expect_error(422, "import_rows_invalid")["details"]["rowErrorCount"], 2);
}

#[tokio::test]
async fn code_used_twice_in_the_file_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let error = import_accounts(&organization, "6700,Events,expense\n6700,Gifts,expense").await.expect_status(422);
    assert_eq!(error["message"], "Row 3, column “code”: Row 2 has the same code.");
}
