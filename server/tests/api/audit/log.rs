use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    transaction::{Lock, WriteTransaction, write_as_system},
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{add_auditor, list_events, list_sentences};
use crate::support::{
    TestApp, TestOrganization,
    books::{BANK, RENT},
    get_id,
};

async fn rename_rent_account(organization: &TestOrganization, name: &str) -> Value {
    let account = organization.get_books().get_account(RENT).await;
    let changes = json!({"version": account["version"], "name": name});
    organization.admin.patch(&format!("/accounts/{}", get_id(&account)), changes).await.expect_status(200)
}

async fn record_job_event(app: &TestApp, organization: &TestOrganization, extend: impl FnOnce(NewEvent) -> NewEvent) {
    let entity_id = organization.entity_id.parse().unwrap();
    let event =
        extend(NewEvent::new(AuditAction::Create, RecordType::Job, Uuid::now_v7(), "Lakeside").with_entity(entity_id));
    let record_event = async |tx: &mut WriteTransaction| {
        tx.record_event(event);
        Ok(())
    };
    write_as_system(&app.state, organization.id.parse().unwrap(), Lock::Entity(entity_id), record_event).await.unwrap();
}

#[tokio::test]
async fn edit_reads_as_a_sentence() {
    let (_app, organization) = TestApp::start_with_organization().await;
    rename_rent_account(&organization, "Premises").await;
    let sentences = list_sentences(&organization.admin, "/audit?limit=1").await;
    assert_eq!(sentences, ["owner@example.com edited account 6110 Premises"]);
}

#[tokio::test]
async fn edit_lists_only_the_changed_field() {
    let (_app, organization) = TestApp::start_with_organization().await;
    rename_rent_account(&organization, "Premises").await;
    rename_rent_account(&organization, "Offices").await;
    let events = list_events(&organization.admin, "/audit").await;
    assert_eq!(events[0]["changes"], json!([{"label": "Name", "before": "Premises", "after": "Offices"}]));
}

#[tokio::test]
async fn people_are_named_as_they_are_now() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.admin.with_root().patch("/me", json!({"name": "Ada"})).await.expect_status(200);
    let sentences = list_sentences(&organization.admin, "/audit?entityType=member").await;
    assert_eq!(sentences, ["Ada joined the organization"]);
}

#[tokio::test]
async fn refused_write_is_logged() {
    let (app, organization) = TestApp::start_with_organization().await;
    let viewer = organization.get_books().with_client(app.add_member(&organization, "viewer").await);
    viewer
        .try_create("/accounts", json!({"code": "6999", "name": "Other", "type": "expense"}))
        .await
        .expect_status(403);
    let sentences = list_sentences(&organization.admin, "/audit?action=refuse").await;
    assert_eq!(sentences, ["viewer@example.com was not allowed to create account"]);
}

#[tokio::test]
async fn pages_cover_every_event_once() {
    let (_app, organization) = TestApp::start_with_organization().await;
    rename_rent_account(&organization, "Premises").await;
    let first_page = organization.admin.get("/audit?limit=2").await.expect_status(200);
    let rest =
        list_events(&organization.admin, &format!("/audit?cursor={}", first_page["nextCursor"].as_str().unwrap()))
            .await;
    let paged_events = [first_page["items"].as_array().unwrap().clone(), rest].concat();
    assert_eq!(paged_events, list_events(&organization.admin, "/audit").await);
}

#[tokio::test]
async fn member_filter_keeps_that_members_events() {
    let (app, organization) = TestApp::start_with_organization().await;
    let accountant = app.add_member(&organization, "accountant").await;
    let path = format!("/audit?userId={}&action=create", accountant.get_user_id().await);
    assert_eq!(list_sentences(&organization.admin, &path).await, ["accountant@example.com joined the organization"]);
}

#[tokio::test]
async fn entity_filter_keeps_that_entitys_events() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let entity_id = organization.create_entity("Northgate GmbH", "EUR").await;
    let sentences = list_sentences(&organization.admin, &format!("/audit?entity={entity_id}")).await;
    assert_eq!(sentences, ["owner@example.com created entity Northgate GmbH"]);
}

#[tokio::test]
async fn date_filter_follows_the_time_zone() {
    let (app, organization) = TestApp::start_with_organization().await;
    let late_evening: chrono::DateTime<chrono::Utc> = "2026-07-02T23:30:00Z".parse().unwrap();
    app.clock.advance(late_evening - app.state.clock.now());
    let organization =
        TestOrganization { admin: app.sign_in_to(&organization, "owner@example.com").await, ..organization };
    rename_rent_account(&organization, "Premises").await;

    let path = "/audit?from=2026-07-03&to=2026-07-03&timeZone=";
    assert_eq!(list_events(&organization.admin, &format!("{path}Europe/Berlin")).await.len(), 1);
    assert_eq!(list_events(&organization.admin, &format!("{path}UTC")).await.len(), 0);
}

#[tokio::test]
async fn search_finds_a_previous_value_by_its_prefix() {
    let (_app, organization) = TestApp::start_with_organization().await;
    rename_rent_account(&organization, "Premises").await;
    rename_rent_account(&organization, "Offices").await;
    assert_eq!(list_events(&organization.admin, "/audit?search=premi").await.len(), 2);
}

#[tokio::test]
async fn search_finds_an_amount_as_it_is_shown() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.get_books().post_amount("2026-06-01", RENT, BANK, "4650.00").await;
    organization.get_books().post_amount("2026-06-01", RENT, BANK, "12.00").await;
    let sentences = list_sentences(&organization.admin, "/audit?action=post&search=4,650.00").await;
    assert_eq!(sentences, ["owner@example.com posted journal entry JE-0001"]);
}

#[tokio::test]
async fn search_finds_a_person_by_name() {
    let (app, organization) = TestApp::start_with_organization().await;
    app.add_member(&organization, "viewer")
        .await
        .with_root()
        .patch("/me", json!({"name": "Vera"}))
        .await
        .expect_status(200);
    assert_eq!(list_sentences(&organization.admin, "/audit?search=vera").await, ["Vera joined the organization"]);
}

#[tokio::test]
async fn search_treats_operators_as_text() {
    let (_app, organization) = TestApp::start_with_organization().await;
    assert!(list_events(&organization.admin, "/audit?search=zq%27%20%7C%20!%5C(").await.is_empty());
}

#[tokio::test]
async fn log_omits_other_entities() {
    let (app, organization) = TestApp::start_with_organization().await;
    organization.create_entity("Northgate GmbH", "EUR").await;
    let accountant = app.add_member(&organization, "accountant").await;
    let sentences = list_sentences(&accountant, "/audit?entityType=entity").await;
    assert_eq!(sentences, ["owner@example.com created entity Northgate Inc."]);
}

#[tokio::test]
async fn log_omits_record_types_that_the_role_cannot_view() {
    let (app, organization) = TestApp::start_with_organization().await;
    organization.get_books().post_amount("2026-06-01", RENT, BANK, "100.00").await;
    let auditor = add_auditor(&app, &organization, &["audit.view"]).await;
    assert!(list_events(&auditor, "/audit?action=post").await.is_empty());
}

#[tokio::test]
async fn cost_rate_is_hidden_without_its_permission() {
    let (app, organization) = TestApp::start_with_organization().await;
    record_job_event(&app, &organization, |event| event.with_after(&json!({"hours": "8", "costRate": "85.00"}))).await;
    let auditor = add_auditor(&app, &organization, &["audit.view", "jobs.view"]).await;

    let path = "/audit?entityType=job";
    assert_eq!(list_events(&organization.admin, path).await[0]["after"], json!({"hours": "8", "costRate": "85.00"}));
    assert!(!list_events(&auditor, path).await[0].to_string().contains("85.00"));
}

#[tokio::test]
async fn restricted_event_is_hidden_without_its_permission() {
    let (app, organization) = TestApp::start_with_organization().await;
    record_job_event(&app, &organization, |event| event.with_restriction(Permission::CostRatesView)).await;
    let auditor = add_auditor(&app, &organization, &["audit.view", "jobs.view"]).await;

    assert_eq!(list_events(&organization.admin, "/audit?entityType=job").await.len(), 1);
    assert_eq!(list_events(&auditor, "/audit?entityType=job").await.len(), 0);
}

#[tokio::test]
async fn full_tax_id_never_reaches_an_event() {
    let (app, organization) = TestApp::start_with_organization().await;
    let party = json!({"kind": "contractor", "name": "Dana Reyes", "taxId": "12-3456789"});
    let party_id = organization.get_books().create("/parties", party).await;
    organization.admin.post(&format!("/parties/{party_id}/reveal-tax-id"), json!({})).await.expect_status(200);

    let sql = "SELECT count(*) FROM audit_events event WHERE event::text LIKE '%3456789%'";
    assert_eq!(sqlx::query_scalar::<_, i64>(sql).fetch_one(&app.pool).await.unwrap(), 0);
}

#[tokio::test]
async fn search_finds_a_word_that_only_old_events_of_a_long_log_have() {
    let (app, organization) = TestApp::start_with_organization().await;
    record_job_event(&app, &organization, |event| event.with_reason(Some("Flooded"))).await;
    let newer_events = "
        INSERT INTO audit_events (id, organization_id, chain_id, sequence, action, record_type, record_id, record_label,
                                  client, at, hash_version, hash)
        SELECT gen_random_uuid(), organization_id, chain_id, sequence + index, action, record_type, record_id, 'Other',
               client, at + interval '1 second', hash_version, hash
        FROM audit_events, generate_series(1, 10100) index WHERE record_type = 'job'";
    sqlx::query(newer_events).execute(&app.pool).await.unwrap();
    assert_eq!(list_sentences(&organization.admin, "/audit?search=flooded").await, ["Ledgerspan created job Lakeside"]);
}
