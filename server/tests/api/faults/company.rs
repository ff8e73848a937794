//! The organization that a simulation works in.

use std::collections::HashMap;

use chrono::NaiveDate;
use serde_json::{Value, json};
use tokio::sync::{Mutex, RwLock};

use super::deployment::Deployment;
use crate::{
    spend::fixture::TRAVEL,
    support::{
        TestClient, TestOrganization,
        books::{BANK, RENT, SALES, TestBooks},
        get_id,
    },
};

pub const FIRST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2025, 7, 1).unwrap();
pub const LAST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2026, 6, 30).unwrap();
pub const BUDGET_YEAR: i32 = 2026;
pub const BUDGET_MONTH: &str = "2026-01";
pub const SAVINGS: &str = "1020";
pub const EQUIPMENT: &str = "1500";
pub const OPENING_EQUITY: &str = "3800";
pub const JOB_LABOR: &str = "5110";
/// The accounts whose balances the model predicts.
pub const MODELED_CODES: [&str; 8] = [BANK, SAVINGS, EQUIPMENT, OPENING_EQUITY, SALES, JOB_LABOR, RENT, TRAVEL];

/// A USD entity and a EUR entity. A euro always costs USD 1.25.
pub struct Company {
    pub organization: TestOrganization,
    pub admin_id: String,
    pub entities: [Entity; 2],
    /// Locked from a role change to the request that tests it, so that the role in effect is known.
    pub clerk: Mutex<Clerk>,
}

/// The member whose role changes.
pub struct Clerk {
    pub client: TestClient,
    pub user_id: String,
    pub member_version: Value,
    pub custom_role: Value,
}

pub struct Entity {
    /// Kept by the Admin.
    pub books: TestBooks,
    pub currency: &'static str,
    pub account_ids: HashMap<&'static str, String>,
    pub bank_account_id: String,
    pub savings_account_id: String,
    pub customer_id: String,
    pub vendor_id: String,
    pub job_id: String,
    pub product_id: String,
    /// Shared while a line is being matched, so that a reconciliation starts with every match in the model.
    pub reconciliation_lock: RwLock<()>,
    /// An import replaces the amount, so the model must know which one came last.
    pub budget_import_lock: Mutex<()>,
}

impl Company {
    pub async fn create(deployment: &Deployment) -> Self {
        let owner = deployment.create_user("owner@example.com").await;
        let id = get_id(&owner.post("/orgs", json!({"name": "Northgate Group"})).await.expect_status(201));
        let organization = TestOrganization { admin: owner.with_organization(&id), id, entity_id: String::new() };
        let entities = [Entity::create(&organization, "USD").await, Entity::create(&organization, "EUR").await];
        for (currency, rate) in [("EUR", "1.25"), ("GBP", "1.3")] {
            entities[0].books.save_rate("2025-01-01", currency, "USD", rate).await;
        }
        let clerk = Mutex::new(Clerk::create(deployment, &organization).await);
        Self { admin_id: owner.get_user_id().await, organization, entities, clerk }
    }

    /// Points the Admin's clients at another server that has the same data.
    pub fn connect_to(&mut self, deployment: &Deployment) {
        let base_url = deployment.create_client().with_organization(&self.organization.id).base_url;
        for entity in &mut self.entities {
            entity.books.client.base_url = base_url.clone();
        }
        self.organization.admin.base_url = base_url;
    }
}

pub async fn add_accountant(deployment: &Deployment, organization: &TestOrganization, email: &str) -> TestClient {
    let body = json!({"email": email, "role": "accountant", "hasAllEntities": true});
    let invitation = organization.admin.post("/invitations", body).await.expect_status(201);
    let user = deployment.create_user(email).await;
    user.post(&format!("/invitations/{}/accept", get_id(&invitation)), json!({})).await.expect_status(200);
    user.with_organization(&organization.id)
}

impl Clerk {
    async fn create(deployment: &Deployment, organization: &TestOrganization) -> Self {
        let client = add_accountant(deployment, organization, "clerk@example.com").await;
        let role = json!({"name": "Clerk", "permissions": ["journals.view"]});
        let custom_role = organization.admin.post("/roles", role).await.expect_status(201);
        Self { user_id: client.get_user_id().await, client, member_version: json!(1), custom_role }
    }
}

impl Entity {
    async fn create(organization: &TestOrganization, currency: &'static str) -> Self {
        let books = organization.create_books(&format!("Northgate {currency}"), currency).await;
        let mut account_ids = HashMap::new();
        for code in MODELED_CODES {
            account_ids.insert(code, books.get_account_id(code).await);
        }
        books.create("/warehouses", json!({"name": "Main"})).await;
        let bank_account = json!({"name": "Operating", "currency": currency, "ledgerAccountId": account_ids[BANK]});
        let savings_account = json!({"name": "Savings", "currency": currency, "ledgerAccountId": account_ids[SAVINGS]});
        let pool = json!({"name": "Premises", "driver": "revenue", "accountIds": [account_ids[RENT]]});
        books.create("/overhead-pools", pool).await;
        Self {
            savings_account_id: books.create("/bank-accounts", savings_account).await,
            bank_account_id: books.create("/bank-accounts", bank_account).await,
            customer_id: books.create("/parties", json!({"kind": "customer", "name": "Alder Clinics"})).await,
            vendor_id: books.create("/parties", json!({"kind": "vendor", "name": "Kestrel Supply"})).await,
            job_id: books.create("/jobs", json!({"name": "Lakeside"})).await,
            product_id: books.create("/products", json!({"name": "Bracket", "kind": "stocked"})).await,
            reconciliation_lock: RwLock::default(),
            budget_import_lock: Mutex::default(),
            books,
            currency,
            account_ids,
        }
    }
}
