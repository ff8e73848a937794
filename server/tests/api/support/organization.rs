use serde_json::{Value, json};

use super::{TestApp, TestClient, get_id};

/// An organization with one USD entity and its Admin. Clients' paths are relative to `/orgs/{id}`.
pub struct TestOrganization {
    pub id: String,
    pub entity_id: String,
    pub admin: TestClient,
}

impl TestApp {
    /// Starts a server with one organization, as most tests need.
    pub async fn start_with_organization() -> (Self, TestOrganization) {
        let app = Self::start().await;
        let organization = app.create_organization("owner@example.com").await;
        (app, organization)
    }

    pub async fn create_organization(&self, owner_email: &str) -> TestOrganization {
        let owner = self.sign_in(owner_email).await;
        let id = get_id(&owner.post("/orgs", json!({"name": "Northgate Group"})).await.expect_status(201));
        let mut organization = TestOrganization { admin: owner.with_organization(&id), id, entity_id: String::new() };
        organization.entity_id = organization.create_entity("Northgate Inc.", "USD").await;
        organization
    }

    /// Signs in again, for a test that advanced the clock past the life of an access token.
    pub async fn sign_in_to(&self, organization: &TestOrganization, email: &str) -> TestClient {
        self.sign_in(email).await.with_organization(&organization.id)
    }

    /// Adds `{role}@example.com` with access to the first entity.
    pub async fn add_member(&self, organization: &TestOrganization, role: &str) -> TestClient {
        let email = format!("{role}@example.com");
        self.add_member_with(organization, json!({"email": email, "role": role, "entityIds": [organization.entity_id]}))
            .await
    }

    pub async fn add_member_with(&self, organization: &TestOrganization, invitation: Value) -> TestClient {
        let invitation = organization.admin.post("/invitations", invitation).await.expect_status(201);
        let user = self.sign_in(invitation["email"].as_str().unwrap()).await;
        user.post(&format!("/invitations/{}/accept", get_id(&invitation)), json!({})).await.expect_status(200);
        user.with_organization(&organization.id)
    }
}

impl TestOrganization {
    pub async fn create_entity(&self, name: &str, currency: &str) -> String {
        let body = json!({"name": name, "baseCurrency": currency, "fiscalStartMonth": 1, "country": "US"});
        get_id(&self.admin.post("/entities", body).await.expect_status(201))
    }
}
