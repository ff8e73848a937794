use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::{TestApp, books::collect_field};

async fn approve_foreign_amount(currency: &str, rate: &str, amount: &str) -> Value {
    let fixture = SpendFixture::start().await;
    fixture.books.save_rate("2026-06-15", currency, "USD", rate).await;
    let request = fixture.submit_request(json!({"currency": currency, "amount": amount})).await;
    decide_request(&fixture.approver, &request, "approve").await.expect_status(200)
}

#[tokio::test]
async fn approval_at_the_limit_approves_the_request() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({"amount": "500.00"})).await;
    assert_eq!(decide_request(&fixture.approver, &request, "approve").await.expect_status(200)["status"], "approved");
}

#[tokio::test]
async fn approval_above_the_limit_routes_to_an_admin() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({"amount": "500.01"})).await;
    let request = decide_request(&fixture.approver, &request, "approve").await.expect_status(200);
    assert_eq!(list_awaited(&request), ["owner@example.com"]);
}

#[tokio::test]
async fn euro_amount_is_above_the_limit_once_converted() {
    assert_eq!(approve_foreign_amount("EUR", "1.20", "450").await["status"], "submitted");
}

#[tokio::test]
async fn yen_amount_is_within_the_limit_once_converted() {
    assert_eq!(approve_foreign_amount("JPY", "0.0066", "60000").await["status"], "approved");
}

#[tokio::test]
async fn requester_cannot_approve_their_own_request() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_as(&fixture.approver, json!({})).await;
    decide_request(&fixture.approver, &request, "approve").await.expect_status(403);
}

#[tokio::test]
async fn payee_cannot_approve_a_request_made_for_them() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_as(&fixture.admin, json!({"payeeId": fixture.approver.get_user_id().await})).await;
    decide_request(&fixture.approver, &request, "approve").await.expect_status(403);
}

#[tokio::test]
async fn member_who_is_the_vendor_cannot_approve() {
    let fixture = SpendFixture::start().await;
    let vendor = json!({"kind": "contractor", "name": "Side business", "email": "approver@example.com"});
    let request = fixture.submit_request(json!({"vendorId": fixture.books.create("/parties", vendor).await})).await;
    decide_request(&fixture.approver, &request, "approve").await.expect_status(403);
}

#[tokio::test]
async fn member_who_becomes_the_vendor_after_submission_cannot_approve() {
    let fixture = SpendFixture::start().await;
    let vendor_id = fixture.books.create("/parties", json!({"kind": "contractor", "name": "Side business"})).await;
    let request = fixture.submit_request(json!({"vendorId": vendor_id})).await;
    let changes = json!({"version": 1, "email": "approver@example.com"});
    fixture.admin.patch(&format!("/parties/{vendor_id}"), changes).await.expect_status(200);
    decide_request(&fixture.approver, &request, "approve").await.expect_status(403);
}

#[tokio::test]
async fn decided_requests_are_counted_by_outcome() {
    let fixture = SpendFixture::start().await;
    for verdict in ["approve", "approve", "reject"] {
        decide_request(&fixture.approver, &fixture.submit_request(json!({})).await, verdict).await.expect_status(200);
    }
    let counts = fixture.approver.get("/spend/decision-counts").await.expect_status(200);
    assert_eq!(counts, json!({"approvedCount": 2, "rejectedCount": 1}));
}

#[tokio::test]
async fn sole_admins_request_names_the_remedy() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let body =
        json!({"type": "purchase", "date": "2026-06-15", "amount": "10", "currency": "USD", "description": "Pens"});
    let draft = organization.get_books().try_create("/spend", body).await.expect_status(201);
    let request = submit_draft(&organization.admin, &draft).await;
    assert!(request["approval"]["blockedMessage"].as_str().unwrap().ends_with("Invite one, or withdraw the request."));
}

#[tokio::test]
async fn limit_is_checked_when_deciding() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    let path = format!("/members/{}", fixture.approver.get_user_id().await);
    fixture.admin.patch(&path, json!({"version": 1, "approvalLimit": "100"})).await.expect_status(200);
    assert_eq!(decide_request(&fixture.approver, &request, "approve").await.expect_status(200)["status"], "submitted");
}

#[tokio::test]
async fn simultaneous_decisions_have_one_winner() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    let (first, second) = tokio::join!(
        decide_request(&fixture.approver, &request, "approve"),
        decide_request(&fixture.admin, &request, "reject")
    );
    let mut statuses = [first.status, second.status];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn reject_requires_a_reason() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    let body = json!({"version": request["version"]});
    fixture.approver.post(&get_path(&request, "/reject"), body).await.expect_field_error("comment");
}

#[tokio::test]
async fn comment_does_not_make_a_decision_stale() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    fixture.employee.post(&get_path(&request, "/comment"), json!({"comment": "Urgent"})).await.expect_status(200);
    decide_request(&fixture.approver, &request, "approve").await.expect_status(200);
}

#[tokio::test]
async fn request_sent_back_can_be_edited_and_resubmitted() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    let request = decide_request(&fixture.approver, &request, "request-changes").await.expect_status(200);
    let request =
        submit_draft(&fixture.employee, &fixture.edit_request(&request, json!({"amount": "250"})).await).await;
    assert_eq!(collect_field(&request["activity"], "kind"), json!(["submitted", "changes_requested", "submitted"]));
}

#[tokio::test]
async fn bulk_decision_reports_a_result_per_request() {
    let fixture = SpendFixture::start().await;
    let own = fixture.submit_as(&fixture.approver, json!({})).await;
    let small = fixture.submit_request(json!({})).await;
    let large = fixture.submit_request(json!({"amount": "900"})).await;
    let requests = [own, small, large].map(|request| json!({"id": request["id"], "version": request["version"]}));
    let body = fixture.approver.post("/spend/decisions", json!({"verdict": "approve", "requests": requests})).await;
    let results = &body.expect_status(200)["results"];
    assert_eq!(collect_field(results, "status"), json!([null, "approved", "submitted"]));
    assert_eq!(results[0]["error"]["code"], "forbidden");
}

#[tokio::test]
async fn inbox_holds_only_what_the_approver_can_settle() {
    let fixture = SpendFixture::start().await;
    fixture.submit_as(&fixture.approver, json!({})).await;
    fixture.submit_request(json!({"amount": "900"})).await;
    fixture.submit_request(json!({"amount": "120"})).await;
    let summary = fixture.approver.get("/spend/summary").await.expect_status(200);
    assert_eq!((&summary["inboxCount"], &summary["inboxAmount"]), (&json!(1), &json!("120.00")));
}

#[tokio::test]
async fn inbox_leaves_out_a_request_that_pays_the_approver() {
    let fixture = SpendFixture::start().await;
    let other = fixture.submit_as(&fixture.admin, json!({})).await;
    fixture.submit_as(&fixture.admin, json!({"payeeId": fixture.approver.get_user_id().await})).await;
    let inbox = fixture.approver.get("/spend?view=inbox").await.expect_status(200);
    assert_eq!(collect_field(&inbox["items"], "id"), json!([other["id"]]));
}

#[tokio::test]
async fn submission_mails_the_approver_a_link() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    fixture.app.run_scheduled_tasks().await;
    let mails = fixture.app.mailer.list_mail("approver@example.com");
    let mail = mails.iter().find(|mail| mail.subject == "Reimbursement SR-0001 waits for your approval").unwrap();
    assert!(mail.body.contains(&get_path(&request, &format!("?org={}", fixture.organization.id))));
}

#[tokio::test]
async fn overdue_step_reminds_once_before_it_escalates() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    for _ in 0..7 {
        fixture.app.clock.advance(TimeDelta::days(1));
        fixture.app.run_scheduled_tasks().await;
    }
    let employee = fixture.app.sign_in_to(&fixture.organization, "employee@example.com").await;
    let request = employee.get(&get_path(&request, "")).await.expect_status(200);
    assert_eq!(collect_field(&request["activity"], "kind"), json!(["submitted", "reminded", "escalated"]));
}

#[tokio::test]
async fn bulk_decision_of_more_than_100_requests_is_refused() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    let requests = vec![json!({"id": request["id"], "version": request["version"]}); 101];
    let response = fixture.approver.post("/spend/decisions", json!({"verdict": "approve", "requests": requests})).await;
    assert_eq!(response.expect_field_error("requests"), "Select 1 to 100 requests.");
}
