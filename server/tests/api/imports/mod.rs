mod accounts;
mod budgets;
mod fixed_assets;
mod flow;
mod fx_rates;
mod journals;
mod opening;
mod parties;
mod products;

use reqwest::Method;
use serde_json::Value;

use crate::support::{TestClient, TestOrganization, TestResponse};

const RENT_ENTRY: &str = "entry,date,account,debit,credit\n1,2026-03-02,6110,2400.00,\n1,2026-03-02,1010,,2400.00\n";

async fn send_file(client: &TestClient, path: &str, text: &str) -> TestResponse {
    client.send(Method::POST, path, text.into()).await
}

/// Imports into the first entity as its Admin. `parameters` starts with `&`.
async fn import_with(organization: &TestOrganization, kind: &str, parameters: &str, text: &str) -> TestResponse {
    send_file(&organization.admin, &format!("/imports/{kind}?entity={}{parameters}", organization.entity_id), text)
        .await
}

async fn import(organization: &TestOrganization, kind: &str, text: &str) -> TestResponse {
    import_with(organization, kind, "", text).await
}

async fn get_preview(organization: &TestOrganization, kind: &str, text: &str) -> Value {
    import_with(organization, kind, "&dryRun=true", text).await.expect_status(200)["preview"].take()
}

async fn list_items(organization: &TestOrganization, resource: &str) -> Vec<Value> {
    let path = format!("/{resource}?entity={}&limit=200", organization.entity_id);
    organization.admin.get(&path).await.expect_status(200)["items"].as_array().unwrap().clone()
}

async fn get_account(organization: &TestOrganization, code: &str) -> Value {
    let accounts = list_items(organization, "accounts").await;
    accounts
        .into_iter()
        .find(|account| account["code"] == code)
        .unwrap_or_else(|| panic!("no account with code={code}"))
}

#[track_caller]
fn get_section_items<'a>(preview: &'a Value, title: &str) -> &'a Value {
    let section = preview["sections"].as_array().unwrap().iter().find(|section| section["title"] == title);
    &section.unwrap_or_else(|| panic!("no section with title={title}: {preview}"))["items"]
}
