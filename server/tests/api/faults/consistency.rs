//! What must hold after any simulation.

use chrono::Months;
use rust_decimal::Decimal;
use serde_json::{Value, json};

use super::{
    company::{Entity, FIRST_DATE, LAST_DATE, MODELED_CODES},
    deployment::Deployment,
    model::{Model, STOCK},
    simulation::Simulation,
};
use crate::{
    close::get_check,
    support::{TestClient, books::TestBooks},
};

/// Fewer would mean that the server refused most of the work, which leaves little to check.
const MIN_COMPLETED_SCENARIO_KINDS: usize = 9;

pub fn parse_amount(value: &Value) -> Decimal {
    value.as_str().unwrap_or_else(|| panic!("not an amount: value={value}")).parse().unwrap()
}

pub async fn assert_consistent_books(deployment: &Deployment, simulation: Simulation) {
    let (company, model) = (simulation.company, simulation.model.into_inner());
    assert!(model.completion_counts.len() >= MIN_COMPLETED_SCENARIO_KINDS);
    assert_entries_balance(deployment).await;
    let admin = &company.organization.admin;
    for entity in &company.entities {
        assert_balances_equal_model(entity, &model).await;
        assert_subledgers_and_summaries_agree(&entity.books).await;
        assert_profitability_equals_net_income(admin, &entity.books.entity_id).await;
    }
    assert_profitability_equals_net_income(admin, "consolidated").await;
    assert_eq!(admin.post("/audit/verify", json!({})).await.expect_status(200)["valid"], true);
}

async fn assert_entries_balance(deployment: &Deployment) {
    let sql = "SELECT entry_id::text FROM journal_lines GROUP BY entry_id HAVING sum(base_amount) <> 0";
    let entry_ids: Vec<String> = sqlx::query_scalar(sql).fetch_all(&mut deployment.connect().await).await.unwrap();
    assert!(entry_ids.is_empty(), "unbalanced entry_ids={entry_ids:?}");
}

/// A write that was lost or applied twice shows here.
async fn assert_balances_equal_model(entity: &Entity, model: &Model) {
    for code in MODELED_CODES {
        let balance: Decimal = entity.books.get_balance(code).await.parse().unwrap();
        assert_eq!(balance, model.get_balance(entity, code), "currency={} code={code}", entity.currency);
    }
    let product = entity.books.client.get(&format!("/products/{}", entity.product_id)).await.expect_status(200);
    assert_eq!(parse_amount(&product["onHand"]), model.get_balance(entity, STOCK), "currency={}", entity.currency);
}

async fn assert_subledgers_and_summaries_agree(books: &TestBooks) {
    books.try_create("/ledger/verify", json!({})).await.expect_status(204);
    let month_starts = (0..).map(|index| FIRST_DATE + Months::new(index)).take_while(|date| *date < LAST_DATE);
    for month in month_starts.map(|date| date.format("%Y-%m").to_string()) {
        for key in ["control_accounts", "summaries"] {
            let check = get_check(books, &month, key).await;
            assert_ne!(check["status"], "failed", "month={month} check={check}");
        }
    }
}

async fn assert_profitability_equals_net_income(admin: &TestClient, scope: &str) {
    let query = format!("entity={scope}&from={FIRST_DATE}&to={LAST_DATE}");
    let statement = admin.get(&format!("/reports/profit-and-loss?{query}")).await.expect_status(200);
    for dimension in ["customer", "job", "product"] {
        let report =
            admin.get(&format!("/reports/profitability?dimension={dimension}&{query}")).await.expect_status(200);
        assert_eq!(report["totals"]["margin"], statement["totals"]["netIncome"], "scope={scope} dimension={dimension}");
    }
}
