use serde_json::{Value, json};

use super::{get_preview, get_section_items, import};
use crate::support::{TestApp, TestOrganization};

const RENT_FILE: &str = "Account,Jan 2026,Feb 2026,Total\n6110,2400.00,2500.00,4900.00\n";

fn get_report_path(organization: &TestOrganization) -> String {
    format!("/reports/budget?entity={}&year=2026", organization.entity_id)
}

/// Imports `text` into a new organization and returns the values of the rent account.
async fn import_rent(text: &str) -> Value {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "budgets", text).await.expect_status(200);
    let report = organization.admin.get(&get_report_path(&organization)).await.expect_status(200);
    let mut rows = report["rows"].as_array().unwrap().iter();
    rows.find(|row| row["label"].as_str().unwrap().starts_with("6110")).unwrap()["values"].clone()
}

async fn get_first_cause(text: &str) -> Value {
    let (_app, organization) = TestApp::start_with_organization().await;
    let error = import(&organization, "budgets", text).await.expect_error(422, "import_rows_invalid");
    error["details"]["rowErrors"][0]["cause"].clone()
}

fn build_expected_rent() -> Value {
    json!({"2026-01": "2400.00", "2026-02": "2500.00", "amount": "4900.00"})
}

#[tokio::test]
async fn months_can_be_columns() {
    assert_eq!(import_rent(RENT_FILE).await, build_expected_rent());
}

#[tokio::test]
async fn months_can_be_rows() {
    assert_eq!(import_rent("account,month,amount\n6110,2026-01,2400\n6110,Feb-26,2500\n").await, build_expected_rent());
}

#[tokio::test]
async fn year_column_completes_month_names() {
    assert_eq!(import_rent("account,year,January,February\n6110,2026,2400,2500\n").await, build_expected_rent());
}

#[tokio::test]
async fn date_headings_are_read_as_distinct_months() {
    assert_eq!(import_rent("account,01/01/2026,01/02/2026\n6110,2400,2500\n").await, build_expected_rent());
}

#[tokio::test]
async fn months_without_a_year_are_refused() {
    let cause = get_first_cause("account,Jan,Feb\n6110,2400,2500\n").await;
    assert_eq!(cause, "The months have no year. Name them as in Jan 2026, or add a Year column.");
}

#[tokio::test]
async fn repeated_account_and_month_is_refused() {
    let cause = get_first_cause("account,month,amount\n6110,2026-01,5\n6110,2026-01,5\n").await;
    assert_eq!(cause, "Row 2 already has 6110 Rent for January 2026. Combine the rows.");
}

#[tokio::test]
async fn file_without_amounts_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let response = import(&organization, "budgets", "account,month,amount\n6110,2026-01,\n").await;
    response.expect_error(422, "import_file_invalid");
}

#[tokio::test]
async fn preview_warns_of_a_replaced_amount() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "budgets", RENT_FILE).await.expect_status(200);
    let preview = get_preview(&organization, "budgets", "account,Jan 2026,Feb 2026\n6110,2400,2600\n").await;
    let items = get_section_items(&preview, "Amounts that will be replaced");
    assert_eq!(items[0]["label"], "6110 Rent, February 2026");
}

#[tokio::test]
async fn exported_budget_imports_unchanged() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "budgets", RENT_FILE).await.expect_status(200);
    let file = organization.admin.get(&format!("{}&format=csv", get_report_path(&organization))).await.bytes;
    let result = import(&organization, "budgets", str::from_utf8(&file).unwrap()).await.expect_status(200);
    assert_eq!(result, json!({"importedCount": 0, "skippedCount": 2}));
}
