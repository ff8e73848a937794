use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    notifications::{NewNotification, NotificationCategory, send_notification},
    transaction::{Lock, write_as_system},
};
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestOrganization};

const TITLE: &str = "SR-1 waits for you";

async fn notify_member(app: &TestApp, organization: &TestOrganization, member: &TestClient, entity_id: &str) {
    let entity_id: Uuid = entity_id.parse().unwrap();
    let recipient_id = member.get_user_id().await.parse().unwrap();
    let notification = NewNotification {
        category: NotificationCategory::Approvals,
        entity_id: Some(entity_id),
        title: TITLE.to_owned(),
        body: "Survey equipment".to_owned(),
        path: "/spend/1".to_owned(),
    };
    write_as_system(&app.state, organization.id.parse().unwrap(), Lock::Entity(entity_id), async |tx| {
        tx.record_event(NewEvent::new(AuditAction::Update, RecordType::Entity, entity_id, "Test"));
        send_notification(tx, &[recipient_id], &notification).await
    })
    .await
    .unwrap();
    app.run_scheduled_tasks().await;
}

async fn get_unread_count(member: &TestClient) -> i64 {
    member.get("/notifications").await.expect_status(200)["unreadCount"].as_i64().unwrap()
}

#[tokio::test]
async fn notification_mail_links_to_its_screen() {
    let (app, organization) = TestApp::start_with_organization().await;
    notify_member(&app, &organization, &organization.admin, &organization.entity_id).await;
    let mail = app.mailer.list_mail("owner@example.com").pop().unwrap();
    let expected_link = format!("http://127.0.0.1:8080/spend/1?org={}\n", organization.id);
    assert!(mail.body.ends_with(&expected_link), "body={}", mail.body);
}

#[tokio::test]
async fn muted_category_sends_no_mail() {
    let (app, organization) = TestApp::start_with_organization().await;
    let settings = json!({"mutedMailCategories": ["approvals"]});
    organization.admin.with_root().patch("/me/notification-settings", settings).await.expect_status(200);
    notify_member(&app, &organization, &organization.admin, &organization.entity_id).await;
    assert!(app.mailer.list_mail("owner@example.com").iter().all(|mail| mail.subject != TITLE));
}

#[tokio::test]
async fn member_of_another_entity_gets_no_mail() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other_entity_id = organization.create_entity("Northgate GmbH", "EUR").await;
    let approver = app.add_member(&organization, "approver").await;
    notify_member(&app, &organization, &approver, &other_entity_id).await;
    assert!(app.mailer.list_mail("approver@example.com").iter().all(|mail| mail.subject != TITLE));
}

#[tokio::test]
async fn mark_read_affects_only_the_caller() {
    let (app, organization) = TestApp::start_with_organization().await;
    let approver = app.add_member(&organization, "approver").await;
    notify_member(&app, &organization, &approver, &organization.entity_id).await;
    notify_member(&app, &organization, &organization.admin, &organization.entity_id).await;
    approver.post("/notifications/read", json!({})).await.expect_status(204);
    assert_eq!((get_unread_count(&approver).await, get_unread_count(&organization.admin).await), (0, 1));
}
