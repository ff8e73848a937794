//! The register, depreciation, disposal and their reports.

mod acquisition;
mod depreciation;
mod disposal;
mod reports;

use serde_json::{Value, json};

use crate::support::{
    TestApp, TestResponse,
    books::{BANK, TestBooks},
    get_id,
};

const EQUIPMENT: &str = "1500";
const ACCUMULATED: &str = "1590";
const DEPRECIATION: &str = "6900";
const DISPOSAL: &str = "7210";

async fn start_books() -> (TestApp, TestBooks) {
    let (app, organization) = TestApp::start_with_organization().await;
    (app, organization.get_books())
}

impl TestBooks {
    /// 1,200 over 12 months from 15 January 2026, paid from the bank. `fields` replace those values.
    pub async fn try_create_asset(&self, fields: Value) -> TestResponse {
        let mut body = json!({
            "name": "Laser cutter", "cost": "1200", "inServiceDate": "2026-01-15", "lifeMonths": 12,
            "method": "straight", "paymentAccountId": self.get_account_id(BANK).await,
        });
        body.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
        self.try_create("/fixed-assets", body).await
    }

    pub async fn create_asset(&self, fields: Value) -> Value {
        self.try_create_asset(fields).await.expect_status(201)
    }

    async fn try_depreciate(&self, month: &str) -> TestResponse {
        self.try_create("/depreciation-runs", json!({"month": month})).await
    }

    pub async fn depreciate(&self, month: &str) -> Value {
        self.try_depreciate(month).await.expect_status(201)
    }

    async fn act_on_asset(&self, asset: &Value, verb: &str, body: Value) -> TestResponse {
        self.client.post(&format!("/fixed-assets/{}/{verb}", get_id(asset)), body).await
    }

    pub async fn sell_asset(&self, asset: &Value, date: &str, proceeds: &str) -> TestResponse {
        let body = json!({"date": date, "proceeds": proceeds, "proceedsAccountId": self.get_account_id(BANK).await});
        self.act_on_asset(asset, "dispose", body).await
    }

    async fn get_roll_forward(&self, query: &str) -> Value {
        let path = format!("/reports/fixed-asset-roll-forward?entity={}&{query}", self.entity_id);
        self.client.get(&path).await.expect_status(200)
    }
}
