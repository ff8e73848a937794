use super::{add_auditor, list_sentences};
use crate::support::{
    TestApp, TestClient,
    books::{BANK, RENT},
};

async fn export_csv(client: &TestClient, query: &str) -> String {
    let response = client.get(&format!("/reports/audit-trail?format=csv&{query}")).await;
    assert_eq!(response.status, 200);
    String::from_utf8(response.bytes).unwrap()
}

#[tokio::test]
async fn export_has_the_filtered_events_with_their_line_items() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.get_books().post_amount("2026-06-01", RENT, BANK, "1200.00").await;
    let csv = export_csv(&organization.admin, "action=post").await;

    let rows: Vec<_> = csv.lines().filter(|row| row.starts_with("owner@example.com")).collect();
    assert_eq!(rows.len(), 1);
    assert!(rows[0].contains("Line 1: 6110 Rent · Debit 1,200.00"), "row={}", rows[0]);
}

#[tokio::test]
async fn export_prints_the_chain_heads() {
    let (app, organization) = TestApp::start_with_organization().await;
    let sql = "SELECT encode(head_hash, 'hex') FROM audit_chains";
    let heads: Vec<String> = sqlx::query_scalar(sql).fetch_all(&app.pool).await.unwrap();
    let csv = export_csv(&organization.admin, "").await;
    assert_eq!(heads.iter().filter(|head| csv.contains(head.as_str())).count(), 2);
}

#[tokio::test]
async fn export_omits_record_types_that_the_role_cannot_view() {
    let (app, organization) = TestApp::start_with_organization().await;
    organization.get_books().post_amount("2026-06-01", RENT, BANK, "1200.00").await;
    let auditor = add_auditor(&app, &organization, &["audit.view", "reports.export"]).await;
    assert!(!export_csv(&auditor, "").await.contains("JE-0001"));
}

#[tokio::test]
async fn each_export_format_is_itself_an_event() {
    let (_app, organization) = TestApp::start_with_organization().await;
    for format in ["csv", "xlsx", "pdf"] {
        organization.admin.get(&format!("/reports/audit-trail?format={format}")).await.expect_status(200);
    }
    let sentences = list_sentences(&organization.admin, "/audit?action=export").await;
    assert_eq!(sentences, ["owner@example.com exported Audit trail"; 3]);
}

#[tokio::test]
async fn export_reports_its_progress() {
    let (app, organization) = TestApp::start_with_organization().await;
    let request_id = uuid::Uuid::now_v7().to_string();
    let progress_path = format!("/progress/{request_id}");
    // Holding the chains' locks blocks the export at its audit event.
    let mut lock = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM audit_chains FOR UPDATE").execute(&mut *lock).await.unwrap();

    let (admin, user) = (organization.admin.with_header("x-request-id", &request_id), organization.admin.with_root());
    let read_progress = async {
        while user.get(&progress_path).await.status != 200 {}
        let progress = user.get(&progress_path).await.expect_status(200);
        lock.rollback().await.unwrap();
        progress
    };
    let read_progress = tokio::time::timeout(std::time::Duration::from_secs(30), read_progress);
    let (_, progress) = tokio::join!(admin.get("/reports/audit-trail?format=csv"), read_progress);
    assert_eq!(progress.expect("no progress was reported")["stage"], "Reading events");
}
