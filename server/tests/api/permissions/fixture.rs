//! The organizations and members that every row starts from.

use std::collections::{BTreeSet, HashMap};

use ledgerspan_platform::access::Permission;
use serde_json::json;

use super::{
    request::Request,
    row::{ALL_ROLES, Actor},
    undo_log::{Checkpoint, install_undo_log},
};
use crate::support::{TestApp, TestClient, TestResponse, get_id};

pub const ENTITY_NAME: &str = "Northgate Inc.";
pub const OUTSIDER_EMAIL: &str = "outsider@example.com";

#[derive(Clone)]
pub struct User {
    pub id: String,
    pub client: TestClient,
}

/// An entity, with the users of its organization.
#[derive(Clone)]
pub struct Scope {
    pub organization_id: String,
    pub entity_id: String,
    pub other_entity_id: String,
    pub users: HashMap<Actor, User>,
}

pub struct Fixture {
    pub app: TestApp,
    pub scope: Scope,
    pub other_entity_scope: Scope,
    pub other_organization_scope: Scope,
}

pub struct Attempt {
    pub response: TestResponse,
    pub changed_tables: BTreeSet<String>,
}

impl Fixture {
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        let outsider = describe_user(app.sign_in(OUTSIDER_EMAIL).await).await;
        let scope = create_scope(&app, "example.com", &outsider).await;
        let other_organization_scope = create_scope(&app, "example.org", &outsider).await;
        let other_entity_scope = Scope {
            entity_id: scope.other_entity_id.clone(),
            other_entity_id: scope.entity_id.clone(),
            ..scope.clone()
        };
        install_undo_log(&app.pool).await;
        Self { app, scope, other_entity_scope, other_organization_scope }
    }

    pub fn get_client(&self, actor: Actor) -> &TestClient {
        &self.scope.users[&actor].client
    }

    /// Sends `request`, then puts the database back as it was.
    pub async fn attempt_request(&self, client: &TestClient, request: &Request) -> Attempt {
        let checkpoint = Checkpoint::create(&self.app.pool).await;
        let response = request.send(client).await;
        Attempt { response, changed_tables: checkpoint.revert(&self.app.pool).await }
    }
}

impl Attempt {
    pub fn is_success(&self) -> bool {
        (200..300).contains(&self.response.status)
    }

    pub fn has_audit_event(&self) -> bool {
        self.changed_tables.contains("audit_events")
    }

    pub fn has_changed_records(&self) -> bool {
        self.changed_tables.iter().any(|table| !table.starts_with("audit_"))
    }

    pub fn describe(&self) -> String {
        let body: String = String::from_utf8_lossy(&self.response.bytes).chars().take(300).collect();
        format!("status={} changed_tables={:?} body={body}", self.response.status, self.changed_tables)
    }
}

async fn create_scope(app: &TestApp, mail_domain: &str, outsider: &User) -> Scope {
    let organization = app.create_organization(&format!("owner@{mail_domain}")).await;
    let other_entity_id = organization.create_entity("Northgate West", "USD").await;
    let role = json!({"name": "Every permission", "permissions": Permission::ALL});
    let custom_role_id = get_id(&organization.admin.post("/roles", role).await.expect_status(201));

    let mut users = HashMap::from([(Actor::Outsider, outsider.clone())]);
    for &actor in [Actor::Admin, Actor::OtherEntityMember].iter().chain(ALL_ROLES) {
        let (role, entity_ids) = match actor {
            Actor::OtherEntityMember => (custom_role_id.clone(), vec![&other_entity_id]),
            _ => (actor.to_string(), vec![&organization.entity_id, &other_entity_id]),
        };
        let email = format!("{actor}@{mail_domain}");
        // Everyone has a limit, so that only their role can keep them from approving.
        let invitation = json!({"email": email, "role": role, "entityIds": entity_ids, "approvalLimit": "10000"});
        users.insert(actor, describe_user(app.add_member_with(&organization, invitation).await).await);
    }
    users.insert(Actor::Owner, describe_user(organization.admin).await);
    Scope { organization_id: organization.id, entity_id: organization.entity_id, other_entity_id, users }
}

async fn describe_user(client: TestClient) -> User {
    User { id: client.get_user_id().await, client: client.with_root() }
}
