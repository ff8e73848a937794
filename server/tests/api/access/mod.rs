//! Members, invitations, roles and the controls around them.

mod devices;
mod duties;
mod escalation;
mod invitations;
mod members;
mod previews;
mod reviews;
mod roles;

use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestOrganization, TestResponse, get_id};

const OWNER_EMAIL: &str = "owner@example.com";

async fn create_role(organization: &TestOrganization, name: &str, permissions: &[&str]) -> String {
    let body = json!({"name": name, "permissions": permissions});
    get_id(&organization.admin.post("/roles", body).await.expect_status(201))
}

/// An invitation to the first entity as a Viewer, with `changes` replacing its fields.
fn build_invitation(organization: &TestOrganization, email: &str, changes: Value) -> Value {
    let mut body = json!({"email": email, "role": "viewer", "entityIds": [organization.entity_id]});
    body.as_object_mut().unwrap().extend(changes.as_object().unwrap().clone());
    body
}

/// Returns the new member's client and user ID.
async fn add_member(
    app: &TestApp,
    organization: &TestOrganization,
    email: &str,
    changes: Value,
) -> (TestClient, String) {
    let client = app.add_member_with(organization, build_invitation(organization, email, changes)).await;
    let user_id = client.get_user_id().await;
    (client, user_id)
}

/// Sends `changes` with the member's current version.
async fn change_member(editor: &TestClient, user_id: &str, mut changes: Value) -> TestResponse {
    let path = format!("/members/{user_id}");
    changes["version"] = editor.get(&path).await.expect_status(200)["version"].clone();
    editor.patch(&path, changes).await
}

fn list_field(items: &Value, field: &str) -> Vec<Value> {
    items.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

async fn list_event_actions(app: &TestApp, record_type: &str) -> Vec<String> {
    let query = sqlx::query_scalar("SELECT action FROM audit_events WHERE record_type = $1 ORDER BY sequence");
    query.bind(record_type).fetch_all(&app.pool).await.unwrap()
}
