use serde_json::json;

use super::*;
use crate::support::TestApp;

const CENTRAL_BANK_FILE: &str =
    "Date,USD,CYP,BGN,GBP,\n2026-03-31,1.0857,N/A,N/A,0.8361,\n2026-03-30,1.0842,N/A,N/A,0.835,\n";

async fn import_rates(organization: &TestOrganization, text: &str) -> TestResponse {
    send_file(&organization.admin, "/imports/fx-rates", text).await
}

#[tokio::test]
async fn central_bank_layout_is_stored_as_fetched_euro_rates() {
    let (_app, organization) = TestApp::start_with_organization().await;
    assert_eq!(import_rates(&organization, CENTRAL_BANK_FILE).await.expect_status(200)["importedCount"], 4);
    let rate = organization.admin.get("/fx?date=2026-03-31&base=EUR&quote=GBP").await.expect_status(200);
    assert_eq!((&rate["rate"], &rate["source"]), (&json!("0.8361"), &json!("fetched")));
}

#[tokio::test]
async fn same_rates_again_add_nothing() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_rates(&organization, CENTRAL_BANK_FILE).await.expect_status(200);
    let result = import_rates(&organization, CENTRAL_BANK_FILE).await.expect_status(200);
    assert_eq!(result, json!({"importedCount": 0, "skippedCount": 4}));
}

#[tokio::test]
async fn preview_flags_a_rate_that_replaces_a_stored_one() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_rates(&organization, CENTRAL_BANK_FILE).await.expect_status(200);
    let preview = get_preview(&organization, "fx-rates", "date,base,quote,rate\n2026-03-31,EUR,USD,1.09\n").await;
    let items = get_section_items(&preview, "Rates that differ from an earlier import");
    assert_eq!(items, &json!([{"label": "EUR to USD on 31 Mar 2026", "detail": "Stored 1.0857, file 1.09"}]));
}

#[tokio::test]
async fn column_of_euros_without_a_base_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_rates(&organization, "date,EUR,GBP\n2026-03-31,0.92,0.77\n").await.expect_error(422, "import_rows_invalid");
}

#[tokio::test]
async fn two_rates_for_one_pair_and_day_are_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let text = "date,base,quote,rate\n2026-03-31,EUR,USD,1.08\n2026-03-31,EUR,USD,1.09\n";
    let error = import_rates(&organization, text).await.expect_status(422);
    assert_eq!(error["message"], "Row 3: Row 2 has another EUR to USD rate for 31 Mar 2026.");
}

#[tokio::test]
async fn rate_of_zero_is_refused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let error = import_rates(&organization, "date,base,quote,rate\n2026-03-31,EUR,USD,0\n").await.expect_status(422);
    assert_eq!(error["details"]["rowErrors"][0]["column"], "rate");
}
