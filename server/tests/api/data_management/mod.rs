mod account_deletion;
mod export;
mod organization_deletion;
mod schema;

use std::collections::BTreeMap;

use reqwest::Method;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;

use crate::support::{TestApp, TestClient, TestOrganization, TestResponse, books::*, get_id};

const RECEIPT: &[u8] = b"%PDF-1.7 receipt";

async fn delete_with_body(client: &TestClient, path: &str, body: Value) -> TestResponse {
    client.send(Method::DELETE, path, body.to_string().into()).await
}

async fn schedule_deletion(admin: &TestClient) -> Value {
    delete_with_body(admin, "", json!({"name": "Northgate Group"})).await.expect_status(200)
}

/// Posts an entry of 100.00 with `RECEIPT` attached, and returns the attachment's ID.
async fn post_entry_with_receipt(books: &TestBooks) -> String {
    let entry_id = get_id(&books.post_amount("2026-03-05", RENT, BANK, "100.00").await);
    let path = format!("/attachments?recordType=journal_entry&recordId={entry_id}&fileName=receipt.pdf");
    get_id(&books.client.send(Method::POST, &path, RECEIPT.to_vec()).await.expect_status(201))
}

async fn submit_request(organization: &TestOrganization, requester: &TestClient) -> String {
    let books = organization.get_books();
    let body = json!({
        "type": "reimbursement", "date": "2026-06-10", "amount": "40.00", "currency": "USD", "description": "Taxi",
        "accountId": books.get_account_id(RENT).await,
    });
    let request_id = books.with_client(requester.clone()).create("/spend", body).await;
    requester.post(&format!("/spend/{request_id}/submit"), json!({})).await.expect_status(200);
    request_id
}

/// The rows of every table whose text contains `needle`, by table. It shares no code with the purge.
async fn find_rows(app: &TestApp, needle: &str) -> BTreeMap<String, Vec<String>> {
    let build_union = "
        SELECT string_agg(format('SELECT %L AS name, to_jsonb(t)::text AS content FROM %I t', tablename, tablename), ' UNION ALL ')
        FROM pg_tables WHERE schemaname = 'public'";
    let union: String = sqlx::query_scalar(build_union).fetch_one(&app.pool).await.unwrap();
    let sql = format!(
        "SELECT name, array_agg(content ORDER BY content) FROM ({union}) all_rows WHERE strpos(content, $1) > 0 GROUP BY name"
    );
    sqlx::query_as(AssertSqlSafe(sql)).bind(needle).fetch_all(&app.pool).await.unwrap().into_iter().collect()
}
