mod export;
mod history;
mod log;
mod people;
mod since_close;
mod verification;

use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestOrganization, get_id};

/// The events that `path` lists, newest first.
async fn list_events(client: &TestClient, path: &str) -> Vec<Value> {
    client.get(path).await.expect_status(200)["items"].as_array().unwrap().clone()
}

async fn list_sentences(client: &TestClient, path: &str) -> Vec<String> {
    let format_sentence = |event: &Value| {
        let parts = ["actorName", "predicate", "recordName"].map(|key| event[key].as_str());
        parts.into_iter().flatten().collect::<Vec<_>>().join(" ")
    };
    list_events(client, path).await.iter().map(format_sentence).collect()
}

/// Adds `auditor@example.com` to the first entity, with a custom role of `permissions`.
async fn add_auditor(app: &TestApp, organization: &TestOrganization, permissions: &[&str]) -> TestClient {
    let role = json!({"name": "Auditor", "permissions": permissions});
    let role_id = get_id(&organization.admin.post("/roles", role).await.expect_status(201));
    let invitation = json!({"email": "auditor@example.com", "role": role_id, "entityIds": [organization.entity_id]});
    app.add_member_with(organization, invitation).await
}
