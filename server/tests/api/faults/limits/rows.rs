//! The rows that an import, a page and Accept all take.

use chrono::NaiveDate;
use reqwest::Method;
use serde_json::json;

use super::{CappedServer, DATE, build_csv};
use crate::support::books::RENT;

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_parties_are_refused() {
    let file = build_csv("name,code", "Customer {n},C{n}", 5_001);
    CappedServer::start().await.assert_file_refusal("customers", file, (413, "5,000 rows")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_products_are_refused() {
    let file = build_csv("name,sku", "Product {n},P{n}", 5_001);
    CappedServer::start().await.assert_file_refusal("products", file, (413, "5,000 rows")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_fixed_assets_are_refused() {
    let file =
        build_csv("name,cost,in_service_date,life_months,as_of_date", "Van {n},5,2025-01-15,9,2025-12-31", 5_001);
    CappedServer::start().await.assert_file_refusal("fixed-assets", file, (413, "5,000 rows")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_open_documents_are_refused() {
    let file = build_csv("number,customer,date,amount", "{n},Alder Clinics,2026-03-02,5", 2_001);
    CappedServer::start().await.assert_file_refusal("open-invoices", file, (413, "2,000 rows")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_opening_balances_are_refused() {
    let file = build_csv("date,account,amount", "2026-03-02,1{n},5", 1_000);
    CappedServer::start().await.assert_file_refusal("opening-balances", file, (413, "999 rows")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_accounts_are_refused() {
    let file = build_csv("code,name,type", "A{n},Account {n},expense", 5_001);
    CappedServer::start().await.assert_file_refusal("accounts", file, (422, "5,000 accounts")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_budget_amounts_are_refused() {
    let file = build_csv("account,month,amount", "A{n},2026-03,5", 60_001);
    CappedServer::start().await.assert_file_refusal("budgets", file, (422, "60,000 amounts")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_lines_of_an_imported_entry_are_refused() {
    let file = build_csv("entry,date,account,amount", "1,2026-03-02,6110,5", 1_001);
    CappedServer::start().await.assert_file_refusal("journals", file, (422, "1,000 lines")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn number_of_14_digits_is_refused() {
    let file = build_csv("entry,date,account,amount", "1,2026-03-02,6110,10000000000000", 1);
    CappedServer::start().await.assert_file_refusal("journals", file, (422, "too large")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_rates_are_refused() {
    let currencies = "USD GBP JPY CHF CAD AUD NZD SEK NOK DKK PLN CZK HUF RON TRY BRL CNY HKD INR KRW";
    let dates = NaiveDate::from_ymd_opt(1957, 1, 1).unwrap().iter_days().take(25_001);
    let rows: String = dates.map(|date| format!("{date}{}\n", ",2".repeat(20))).collect();
    let file = format!("date,{}\n{rows}", currencies.replace(' ', ","));
    CappedServer::start().await.assert_file_refusal("fx-rates", file, (422, "500,000 rates")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_page_is_shortened() {
    let server = CappedServer::start().await;
    server.import_file("customers", build_csv("name,code", "Customer {n},C{n}", 201)).await.expect_status(200);
    let page = server.send_request(Method::GET, "/parties?limit=65535", Vec::new()).await.expect_status(200);
    assert_eq!(page["items"].as_array().unwrap().len(), 200);
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn long_bank_line_is_shortened() {
    let server = CappedServer::start().await;
    let file = format!("date,amount,description,reference\n{DATE},-5,{0},{0}\n", "a".repeat(100_000));
    server.import_file("bank-statement", file).await.expect_status(200);
    let path = format!("/bank-accounts/{}/lines", server.get_entity().bank_account_id);
    let line = &server.send_request(Method::GET, &path, Vec::new()).await.expect_status(200)["items"][0];
    let count_letters = |field: &str| line[field].as_str().unwrap().matches('a').count();
    assert_eq!([count_letters("description"), count_letters("reference")], [1_000, 199]);
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn accept_all_leaves_the_lines_past_its_limit() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let rule = json!({"phrase": "Shop", "direction": "out", "accountId": entity.account_ids[RENT]});
    entity.books.create("/bank-rules", rule).await;
    let file = build_csv("date,amount,description", "2026-03-02,-1{n},Shop", 201);
    server.import_file("bank-statement", file).await.expect_status(200);
    let path = format!("/bank-accounts/{}/accept-matches", entity.bank_account_id);
    let result = server.send_request(Method::POST, &path, Vec::new()).await.expect_status(200);
    assert_eq!([&result["matchedCount"], &result["remainingCount"]], [200, 1]);
}
