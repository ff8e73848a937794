use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestOrganization, TestResponse, books::TestBooks, get_id};

pub const TRAVEL: &str = "6310";
pub const CARD: &str = "2100";
pub const EMPLOYEE_PAYABLE: &str = "2150";
pub const EMPLOYEE_RECEIVABLE: &str = "1250";

/// A USD entity with its Admin, an employee, and an approver whose limit is 500.
pub struct SpendFixture {
    pub app: TestApp,
    pub organization: TestOrganization,
    pub books: TestBooks,
    pub admin: TestClient,
    pub employee: TestClient,
    pub approver: TestClient,
}

impl SpendFixture {
    pub async fn start() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let employee = app.add_member(&organization, "employee").await;
        let approver = add_approver(&app, &organization, "approver@example.com", "500").await;
        Self {
            books: organization.get_books(),
            admin: organization.admin.clone(),
            app,
            organization,
            employee,
            approver,
        }
    }

    pub async fn add_approver(&self, email: &str, limit: &str) -> TestClient {
        add_approver(&self.app, &self.organization, email, limit).await
    }

    /// A reimbursement of USD 300 for travel on 15 June 2026, with `fields` replacing those values.
    pub async fn build_request(&self, fields: Value) -> Value {
        let mut body = json!({
            "entityId": self.organization.entity_id, "type": "reimbursement", "date": "2026-06-15", "amount": "300",
            "currency": "USD", "description": "Train tickets", "accountId": self.books.get_account_id(TRAVEL).await,
        });
        body.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
        body
    }

    pub async fn create_draft(&self, requester: &TestClient, fields: Value) -> Value {
        requester.post("/spend", self.build_request(fields).await).await.expect_status(201)
    }

    pub async fn submit_as(&self, requester: &TestClient, fields: Value) -> Value {
        submit_draft(requester, &self.create_draft(requester, fields).await).await
    }

    /// Submits a request as the employee.
    pub async fn submit_request(&self, fields: Value) -> Value {
        self.submit_as(&self.employee, fields).await
    }

    /// Submits a request as the employee and approves it as the Admin.
    pub async fn create_approved_request(&self, fields: Value) -> Value {
        decide_request(&self.admin, &self.submit_request(fields).await, "approve").await.expect_status(200)
    }

    pub async fn create_policy(&self, conditions: Value, steps: Value) -> Value {
        let body = json!({"name": "Large spend", "conditions": conditions, "steps": steps});
        self.admin.post("/approval-policies", body).await.expect_status(201)
    }

    pub async fn edit_request(&self, request: &Value, mut fields: Value) -> Value {
        fields["version"] = request["version"].clone();
        self.employee.patch(&get_path(request, ""), self.build_request(fields).await).await.expect_status(200)
    }
}

async fn add_approver(app: &TestApp, organization: &TestOrganization, email: &str, limit: &str) -> TestClient {
    let invitation =
        json!({"email": email, "role": "approver", "entityIds": [organization.entity_id], "approvalLimit": limit});
    app.add_member_with(organization, invitation).await
}

/// `suffix` is empty, or an action such as `/submit`.
pub fn get_path(request: &Value, suffix: &str) -> String {
    format!("/spend/{}{suffix}", get_id(request))
}

pub async fn submit_draft(requester: &TestClient, draft: &Value) -> Value {
    requester.post(&get_path(draft, "/submit"), json!({})).await.expect_status(200)
}

/// `verb` is `approve`, `reject` or `request-changes`.
pub async fn decide_request(member: &TestClient, request: &Value, verb: &str) -> TestResponse {
    member
        .post(&get_path(request, &format!("/{verb}")), json!({"version": request["version"], "comment": "Seen"}))
        .await
}

pub async fn attach_receipt(requester: &TestClient, draft: &Value) -> TestResponse {
    let path = format!("/attachments?recordType=spend_request&recordId={}&fileName=receipt.pdf", get_id(draft));
    requester.send(Method::POST, &path, b"%PDF-1.7\n".to_vec()).await
}

pub async fn build_member_step(member: &TestClient) -> Value {
    json!({"kind": "members", "memberIds": [member.get_user_id().await]})
}

/// The names, which in tests are e-mail addresses, of those whom the request waits for.
pub fn list_awaited(request: &Value) -> Vec<&str> {
    request["approval"]["waitingFor"]
        .as_array()
        .unwrap()
        .iter()
        .map(|member| member["name"].as_str().unwrap())
        .collect()
}
