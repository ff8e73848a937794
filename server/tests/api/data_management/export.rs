use std::{
    collections::{BTreeMap, HashMap},
    io::{Cursor, Read},
    time::Duration,
};

use reqwest::Method;
use serde_json::{Value, json};
use sqlx::{Connection, PgConnection};
use tokio::time::{sleep, timeout};
use zip::ZipArchive;

use super::{RECEIPT, post_entry_with_receipt};
use crate::support::{TestApp, TestClient};

/// The archive's files by path.
struct Export(BTreeMap<String, Vec<u8>>);

impl Export {
    async fn download(admin: &TestClient) -> Self {
        let response = admin.get("/export").await;
        assert_eq!(response.status, 200, "body={}", response.body);
        let mut archive = ZipArchive::new(Cursor::new(response.bytes)).unwrap();
        let indexes = 0..archive.len();
        let read_file = |index| {
            let (mut file, mut content) = (archive.by_index(index).unwrap(), Vec::new());
            file.read_to_end(&mut content).unwrap();
            (String::from_utf8(file.name_raw().to_vec()).unwrap(), content)
        };
        Self(indexes.map(read_file).collect())
    }

    fn read_column(&self, table: &str, column: &str) -> Vec<String> {
        let mut reader = csv::Reader::from_reader(&self.0[&format!("records/{table}.csv")][..]);
        reader.deserialize().map(|row: csv::Result<HashMap<String, String>>| row.unwrap()[column].clone()).collect()
    }

    fn contains(&self, text: &str) -> bool {
        self.0.values().any(|content| String::from_utf8_lossy(content).contains(text))
    }
}

async fn wait_until_pool_is_idle(app: &TestApp) {
    let poll = async {
        while app.pool.num_idle() < app.pool.size() as usize {
            sleep(Duration::from_millis(20)).await;
        }
    };
    timeout(Duration::from_secs(60), poll).await.expect("the export releases its connections");
}

async fn assert_connections_are_usable(app: &TestApp, admin: &TestClient) {
    wait_until_pool_is_idle(app).await;
    // The pool hands out its connections in turn.
    for _ in 0..=app.pool.size() {
        admin.get("/entities").await.expect_status(200);
    }
}

/// The planner fails on the function that each text column passes through. A count drops those columns, and succeeds.
async fn make_copy_fail_to_start(app: &TestApp) {
    let sql = "CREATE OR REPLACE FUNCTION pg_catalog.ascii(text) RETURNS integer LANGUAGE sql IMMUTABLE RETURN 1 / 0";
    sqlx::raw_sql(sql).execute(&app.pool).await.unwrap();
}

async fn set_connections_allowed(db: &mut PgConnection, is_allowed: bool) {
    let sql = "UPDATE pg_database SET datallowconn = $1 WHERE datname = current_database()";
    sqlx::query(sql).bind(is_allowed).execute(db).await.unwrap();
}

#[tokio::test]
async fn export_holds_the_posted_lines() {
    let (_app, organization) = TestApp::start_with_organization().await;
    post_entry_with_receipt(&organization.get_books()).await;
    let export = Export::download(&organization.admin).await;
    assert_eq!(export.read_column("journal_lines", "base_amount"), ["100.00", "-100.00"]);
}

#[tokio::test]
async fn export_holds_each_attachment_as_a_file() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let attachment_id = post_entry_with_receipt(&organization.get_books()).await;
    let export = Export::download(&organization.admin).await;
    assert_eq!(export.0[&format!("attachments/{attachment_id}/receipt.pdf")], RECEIPT);
}

#[tokio::test]
async fn export_covers_a_table_that_is_added_later() {
    let (app, organization) = TestApp::start_with_organization().await;
    let sql = "CREATE TABLE grants AS SELECT id AS organization_id, 'Research' AS purpose FROM organizations";
    sqlx::raw_sql(sql).execute(&app.pool).await.unwrap();
    assert_eq!(Export::download(&organization.admin).await.read_column("grants", "purpose"), ["Research"]);
}

#[tokio::test]
async fn manifest_counts_the_rows() {
    let (_app, organization) = TestApp::start_with_organization().await;
    post_entry_with_receipt(&organization.get_books()).await;
    let manifest: Value =
        serde_json::from_slice(&Export::download(&organization.admin).await.0["manifest.json"]).unwrap();
    assert_eq!(manifest["rowCounts"]["journal_lines"], 2);
}

#[tokio::test]
async fn export_names_former_members() {
    let (app, organization) = TestApp::start_with_organization().await;
    let viewer_id = app.add_member(&organization, "viewer").await.get_user_id().await;
    organization.admin.delete(&format!("/members/{viewer_id}")).await.expect_status(204);
    let mut emails = Export::download(&organization.admin).await.read_column("users", "email");
    emails.sort();
    assert_eq!(emails, ["owner@example.com", "viewer@example.com"]);
}

#[tokio::test]
async fn export_holds_nothing_of_another_organization() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other = app.create_organization("other@example.org").await;
    let attachment_id = post_entry_with_receipt(&other.get_books()).await;
    let export = Export::download(&organization.admin).await;
    for text in [&other.id, &other.entity_id, &attachment_id, "other@example.org", "%PDF"] {
        assert!(!export.contains(text), "text={text}");
    }
}

#[tokio::test]
async fn export_holds_a_tax_id_only_as_its_mask() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.get_books().create("/parties", json!({"kind": "vendor", "name": "Acme", "taxId": "12-3456789"})).await;
    let export = Export::download(&organization.admin).await;
    assert_eq!(export.read_column("parties", "tax_id_mask"), ["•••••6789"]);
    assert!(!export.contains("12-3456789") && !export.contains("ciphertext"));
}

#[tokio::test]
async fn export_escapes_text_that_starts_like_a_formula() {
    let (_app, organization) = TestApp::start_with_organization().await;
    for name in ["=SUM(A1), \"Ltd\"", "'t Hooft"] {
        organization.get_books().create("/parties", json!({"kind": "vendor", "name": name})).await;
    }
    let mut names = Export::download(&organization.admin).await.read_column("parties", "name");
    names.sort();
    assert_eq!(names, ["''t Hooft", "'=SUM(A1), \"Ltd\""]);
}

#[tokio::test]
async fn export_is_audited() {
    let (_app, organization) = TestApp::start_with_organization().await;
    Export::download(&organization.admin).await;
    let log = organization.admin.get("/audit?entity=consolidated&action=export").await.expect_status(200);
    assert_eq!(log["items"][0]["entityType"], "organization");
}

#[tokio::test]
async fn failed_export_aborts_the_download() {
    let (app, organization) = TestApp::start_with_organization().await;
    sqlx::raw_sql("ALTER TABLE invoice_details DROP COLUMN logo_jpeg CASCADE").execute(&app.pool).await.unwrap();
    assert!(organization.admin.try_send(Method::GET, "/export", Vec::new()).await.is_err());
}

#[tokio::test]
async fn copy_that_fails_to_start_aborts_the_download() {
    let (app, organization) = TestApp::start_with_organization().await;
    make_copy_fail_to_start(&app).await;
    assert!(organization.admin.try_send(Method::GET, "/export", Vec::new()).await.is_err());
}

#[tokio::test]
async fn copy_that_fails_to_start_leaves_the_connections_usable() {
    let (app, organization) = TestApp::start_with_organization().await;
    make_copy_fail_to_start(&app).await;

    organization.admin.try_send(Method::GET, "/export", Vec::new()).await.ok();

    assert_connections_are_usable(&app, &organization.admin).await;
}

#[tokio::test]
async fn copy_that_fails_to_start_needs_no_new_connection() {
    let (app, organization) = TestApp::start_with_organization().await;
    make_copy_fail_to_start(&app).await;
    let mut db = PgConnection::connect_with(&app.state.config.database).await.unwrap();
    wait_until_pool_is_idle(&app).await;

    set_connections_allowed(&mut db, false).await;
    organization.admin.try_send(Method::GET, "/export", Vec::new()).await.ok();
    set_connections_allowed(&mut db, true).await;

    assert_connections_are_usable(&app, &organization.admin).await;
}

#[tokio::test]
async fn closed_download_leaves_the_connections_usable() {
    let (app, organization) = TestApp::start_with_organization().await;
    // More than the socket's buffers hold, even when compressed.
    let create_table = "CREATE TABLE samples AS
        SELECT id AS organization_id, sha512(number::text::bytea) FROM organizations, generate_series(1, 200000) number";
    sqlx::raw_sql(create_table).execute(&app.pool).await.unwrap();
    let http = reqwest::Client::builder().no_proxy().tls_certs_only([]).build().unwrap();
    let request = http.get(format!("{}/export", organization.admin.base_url));

    request.headers(organization.admin.headers.clone()).send().await.unwrap().chunk().await.unwrap();

    assert_connections_are_usable(&app, &organization.admin).await;
}

#[tokio::test]
async fn fifth_export_at_a_time_is_refused() {
    let (app, organization) = TestApp::start_with_organization().await;
    let mut blocker = app.pool.begin().await.unwrap();
    sqlx::raw_sql("LOCK TABLE journal_lines").execute(&mut *blocker).await.unwrap();
    let http = reqwest::Client::builder().no_proxy().tls_certs_only([]).build().unwrap();

    let mut responses = Vec::new();
    for _ in 0..5 {
        let request = http.get(format!("{}/export", organization.admin.base_url));
        responses.push(request.headers(organization.admin.headers.clone()).send().await.unwrap());
    }

    assert_eq!(responses.iter().map(|response| response.status()).collect::<Vec<_>>(), [200, 200, 200, 200, 429]);
}

#[tokio::test]
async fn summary_counts_entries_and_attachments() {
    let (_app, organization) = TestApp::start_with_organization().await;
    post_entry_with_receipt(&organization.get_books()).await;
    let summary = organization.admin.get("/data-summary").await.expect_status(200);
    let fields = ["entityCount", "memberCount", "journalEntryCount", "attachmentCount", "attachmentByteCount"];
    assert_eq!(fields.map(|field| summary[field].clone()), [1, 1, 1, 1, 16]);
}
