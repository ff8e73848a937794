//! How many records of a kind there can be.

use reqwest::Method;
use serde_json::{Value, json};

use super::{CappedServer, DATE, lists::build_custom_report};
use crate::support::{
    books::{BANK, RENT},
    get_id,
};

/// Posts `accepted_count` bodies, and then one more.
async fn assert_count_limit(
    server: &CappedServer,
    path: &str,
    accepted_count: usize,
    build_body: impl Fn(usize) -> Value,
    expected: (u16, &str),
) {
    for index in 0..accepted_count {
        let response = server.company.organization.admin.post(path, build_body(index)).await;
        assert!(response.status < 300, "index={index} body={}", response.body);
    }
    server.assert_refusal(Method::POST, path, build_body(accepted_count).to_string().into(), expected).await;
}

/// The company starts with two.
#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_entities_are_refused() {
    let server = CappedServer::start().await;
    let build_body =
        |index| json!({"name": format!("E{index}"), "baseCurrency": "USD", "fiscalStartMonth": 1, "country": "US"});
    assert_count_limit(&server, "/entities", 198, build_body, (422, "200 entities")).await;
}

/// The company starts with six built-in roles and a custom one.
#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_roles_are_refused() {
    let server = CappedServer::start().await;
    let build_body = |index: usize| json!({"name": format!("Role {index}"), "permissions": ["journals.view"]});
    assert_count_limit(&server, "/roles", 93, build_body, (422, "100 roles")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_invitations_are_refused() {
    let server = CappedServer::start().await;
    let build_body =
        |index: usize| json!({"email": format!("user{index}@example.com"), "role": "viewer", "hasAllEntities": true});
    assert_count_limit(&server, "/invitations", 500, build_body, (422, "500 open invitations")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn eleventh_sending_of_an_invitation_is_refused() {
    let server = CappedServer::start().await;
    let body = json!({"email": "ana@example.com", "role": "viewer", "hasAllEntities": true});
    let id = get_id(&server.company.organization.admin.post("/invitations", body).await.expect_status(201));
    assert_count_limit(&server, &format!("/invitations/{id}/resend"), 9, |_| json!({}), (409, "invitation_closed"))
        .await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_close_tasks_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let build_body = |index: usize| {
        json!({
            "entityId": entity.books.entity_id, "month": "2026-03", "dueDate": DATE, "title": format!("Task {index}"),
            "ownerId": server.company.admin_id, "repeats": false,
        })
    };
    assert_count_limit(&server, "/close-tasks", 200, build_body, (422, "200 tasks")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_bank_rules_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let build_body = |index: usize| {
        json!({
            "entityId": entity.books.entity_id, "phrase": format!("Shop {index}"), "direction": "out",
            "accountId": entity.account_ids[RENT],
        })
    };
    assert_count_limit(&server, "/bank-rules", 500, build_body, (409, "limit_reached")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_policies_are_refused() {
    let server = CappedServer::start().await;
    let build_body =
        |index: usize| json!({"name": format!("Policy {index}"), "steps": [{"kind": "role", "roleId": "admin"}]});
    assert_count_limit(&server, "/approval-policies", 100, build_body, (422, "100 policies")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_time_entries_of_a_day_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let build_body = |_: usize| json!({"jobId": entity.job_id, "date": DATE, "hours": "0.25", "costRate": "5"});
    assert_count_limit(&server, "/time", 50, build_body, (422, "50 entries")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_saved_views_are_refused() {
    let server = CappedServer::start().await;
    let build_body = |index: usize| json!({"name": format!("View {index}"), "settings": {}});
    assert_count_limit(&server, "/profitability-views", 200, build_body, (409, "view_limit")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_custom_reports_are_refused() {
    let server = CappedServer::start().await;
    let report = build_custom_report(1, 1, 1);
    let build_body = |index: usize| json!({"name": format!("Report {index}"), "definition": report["definition"]});
    assert_count_limit(&server, "/custom-reports", 100, build_body, (409, "report_limit")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_explanations_are_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let (entity_id, account_id) = (&entity.books.entity_id, &entity.account_ids[RENT]);
    let build_body = |_| json!({"entityId": entity_id, "accountId": account_id, "month": "2026-03", "note": "Up"});
    assert_count_limit(&server, "/insight-explanations", 20, build_body, (409, "explanation_limit")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn too_many_attachments_are_refused() {
    let server = CappedServer::start().await;
    let books = &server.get_entity().books;
    let entry_id = get_id(&books.post_amount(DATE, RENT, BANK, "5").await);
    let path = format!("/attachments?recordType=journal_entry&recordId={entry_id}&fileName=receipt.pdf");
    for index in 0..50 {
        books.client.send(Method::POST, &path, format!("%PDF-1.7 {index}").into()).await.expect_status(201);
    }
    server.assert_refusal(Method::POST, &path, "%PDF-1.7".into(), (422, "50 files")).await;
}

#[tokio::test]
#[ignore = "needs Linux"]
async fn eleventh_level_of_accounts_is_refused() {
    let server = CappedServer::start().await;
    let entity = server.get_entity();
    let build_account = |level, parent_id| {
        let code = format!("L{level}");
        json!({"code": code, "name": code, "type": "expense", "parentId": parent_id})
    };
    let mut parent_id = None;
    for level in 1..=10 {
        parent_id = Some(entity.books.create("/accounts", build_account(level, parent_id)).await);
    }
    server.assert_invalid_post("/accounts", build_account(11, parent_id), "nested too deeply").await;
}
