use serde_json::json;

use super::*;
use crate::support::TestApp;

const AMBIGUOUS_ENTRY: &str = "entry,date,account,debit,credit\n1,03/04/2026,6110,5.00,\n1,03/04/2026,1010,,5.00\n";
const HEADERLESS_ENTRY: &str = "2026-03-02;7;6110;12,50\n2026-03-02;7;1010;-12,50\n";

#[tokio::test]
async fn dry_run_stores_nothing() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let result = import_with(&organization, "journals", "&dryRun=true", RENT_ENTRY).await.expect_status(200);
    assert_eq!(result["importedCount"], 1);
    assert!(list_items(&organization, "journals").await.is_empty());
    assert!(list_items(&organization, "imports").await.is_empty());
}

#[tokio::test]
async fn preview_shows_rows_as_they_were_understood() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let text = "Journal No;Datum;Konto;Soll;Haben\n1;31.03.2026;6110;2.400,5;\n1;31.03.2026;1010;;2.400,5\n";
    let preview = get_preview(&organization, "journals", text).await;
    assert_eq!(preview["sampleRows"][0], json!({"row": 2, "values": ["1", "31 Mar 2026", "6110", "2,400.50", ""]}));
}

#[tokio::test]
async fn ambiguous_date_order_is_refused_with_a_question() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let error = import(&organization, "journals", AMBIGUOUS_ENTRY).await.expect_error(422, "import_ambiguous");
    assert_eq!(error["details"]["questions"][0]["parameter"], "dateOrder");
}

#[tokio::test]
async fn date_order_parameter_answers_the_question() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_with(&organization, "journals", "&dateOrder=mdy", AMBIGUOUS_ENTRY).await.expect_status(200);
    assert_eq!(list_items(&organization, "journals").await[0]["date"], "2026-03-04");
}

#[tokio::test]
async fn file_without_a_header_is_refused_with_its_columns() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let error = import(&organization, "journals", HEADERLESS_ENTRY).await.expect_error(422, "import_columns_missing");
    let column = &error["details"]["layout"]["columns"][2];
    assert_eq!((&column["name"], &column["examples"]), (&json!("Column C"), &json!(["6110", "1010"])));
}

#[tokio::test]
async fn mapping_imports_a_file_without_a_header() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let parameters = "&mapping=date:0,entry:1,account:2,amount:3";
    import_with(&organization, "journals", parameters, HEADERLESS_ENTRY).await.expect_status(200);
    assert_eq!(get_account(&organization, "6110").await["balance"], "12.50");
}

#[tokio::test]
async fn every_template_can_be_imported() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let bank_account = json!({"name": "Operating", "currency": "USD"});
    let parameters = format!("&bankAccount={}", organization.get_books().create("/bank-accounts", bank_account).await);
    for kind in list_items(&organization, "import-kinds").await {
        let kind = kind["kind"].as_str().unwrap();
        let template = organization.admin.get(&format!("/imports/{kind}/template")).await.bytes;
        let response = import_with(&organization, kind, &parameters, str::from_utf8(&template).unwrap()).await;
        assert_ne!(response.expect_status(200)["importedCount"], 0, "kind={kind}");
    }
}

#[tokio::test]
async fn viewer_cannot_import() {
    let (app, organization) = TestApp::start_with_organization().await;
    let viewer = app.add_member(&organization, "viewer").await;
    let path = format!("/imports/journals?entity={}", organization.entity_id);
    send_file(&viewer, &path, RENT_ENTRY).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn import_into_an_entity_outside_the_members_scope_is_not_found() {
    let (app, organization) = TestApp::start_with_organization().await;
    let accountant = app.add_member(&organization, "accountant").await;
    let other_entity_id = organization.create_entity("Northgate Ltd", "GBP").await;
    let path = format!("/imports/journals?entity={other_entity_id}&dryRun=true");
    send_file(&accountant, &path, RENT_ENTRY).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn history_lists_the_file() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import_with(&organization, "journals", "&fileName=March.csv", RENT_ENTRY).await.expect_status(200);
    let item = &list_items(&organization, "imports").await[0];
    assert_eq!((&item["fileName"], &item["importedCount"]), (&json!("March.csv"), &json!(1)));
}

#[tokio::test]
async fn history_hides_kinds_that_the_member_cannot_import() {
    let (app, organization) = TestApp::start_with_organization().await;
    import(&organization, "journals", RENT_ENTRY).await.expect_status(200);
    let employee = app.add_member(&organization, "employee").await;
    assert_eq!(employee.get("/imports").await.expect_status(200)["items"], json!([]));
}

#[tokio::test]
async fn import_is_audited() {
    let (app, organization) = TestApp::start_with_organization().await;
    import(&organization, "journals", RENT_ENTRY).await.expect_status(200);
    let query = sqlx::query_scalar("SELECT record_label FROM audit_events WHERE action = 'import'");
    let labels: Vec<String> = query.fetch_all(&app.pool).await.unwrap();
    assert_eq!(labels, ["Journal entries"]);
}

#[tokio::test]
async fn only_the_requester_sees_the_progress_of_a_running_import() {
    let (app, organization) = TestApp::start_with_organization().await;
    let accountant = app.add_member(&organization, "accountant").await.with_root();
    let request_id = uuid::Uuid::now_v7().to_string();
    let progress_path = format!("/progress/{request_id}");
    // Holding the entity's lock keeps the import running.
    let mut lock = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM entities FOR UPDATE").execute(&mut *lock).await.unwrap();

    let admin = organization.admin.with_header("x-request-id", &request_id);
    let import_path = format!("/imports/journals?entity={}", organization.entity_id);
    let watch_progress = async {
        while organization.admin.with_root().get(&progress_path).await.status != 200 {}
        let other_status = accountant.get(&progress_path).await.status;
        lock.rollback().await.unwrap();
        other_status
    };
    let watch_progress = tokio::time::timeout(std::time::Duration::from_secs(30), watch_progress);
    let (_, other_status) = tokio::join!(send_file(&admin, &import_path, RENT_ENTRY), watch_progress);
    assert_eq!(other_status.expect("no progress was reported"), 404);
}
