//! A member sees the events of only the people with whom they share an entity.

use super::*;

/// Returns an accountant of the first entity, and the ID of a viewer who has only the second.
async fn start_separate_members() -> (TestApp, TestOrganization, TestClient, String) {
    let (app, organization) = TestApp::start_with_organization().await;
    let other_entity_id = organization.create_entity("Northgate GmbH", "EUR").await;
    let invitation = json!({"email": "viewer@example.com", "role": "viewer", "entityIds": [other_entity_id]});
    let viewer = app.add_member_with(&organization, invitation).await;
    let viewer_id = get_id(&viewer.with_root().get("/me").await.expect_status(200));
    let accountant = app.add_member(&organization, "accountant").await;
    (app, organization, accountant, viewer_id)
}

#[tokio::test]
async fn log_omits_members_of_other_entities() {
    let (_app, _, accountant, _) = start_separate_members().await;
    let expected = ["accountant@example.com joined the organization", "owner@example.com joined the organization"];
    assert_eq!(list_sentences(&accountant, "/audit?entityType=member").await, expected);
}

#[tokio::test]
async fn log_omits_invitations_to_other_entities() {
    let (_app, _, accountant, _) = start_separate_members().await;
    assert_eq!(list_events(&accountant, "/audit?entityType=invitation&action=create").await.len(), 1);
}

#[tokio::test]
async fn history_of_a_member_of_another_entity_is_not_found() {
    let (_app, _, accountant, viewer_id) = start_separate_members().await;
    accountant.get(&format!("/audit/records/{viewer_id}?entityType=member")).await.expect_status(404);
}

#[tokio::test]
async fn filter_options_omit_members_of_other_entities() {
    let (_app, _, accountant, viewer_id) = start_separate_members().await;
    assert!(!accountant.get("/audit/filters").await.expect_status(200).to_string().contains(&viewer_id));
}

#[tokio::test]
async fn member_with_every_entity_sees_every_member() {
    let (_app, organization, _, _) = start_separate_members().await;
    assert_eq!(list_events(&organization.admin, "/audit?entityType=member").await.len(), 3);
}
