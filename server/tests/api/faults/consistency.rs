//! What must hold after any simulation.

use chrono::Months;
use rust_decimal::Decimal;
use serde_json::{Value, json};

use super::{
    company::{BUDGET_YEAR, Entity, FIRST_DATE, LAST_DATE, MODELED_CODES},
    deployment::Deployment,
    model::{Model, RECONCILED_BALANCE, RENT_BUDGET, SALES_BUDGET, STOCK},
    simulation::Simulation,
};
use crate::{
    close::get_check,
    support::{
        TestClient,
        books::{RENT, SALES, TestBooks},
    },
};

/// Fewer would mean that the server refused most of the work, which leaves little to check.
const MIN_COMPLETED_SCENARIO_KINDS: usize = 9;

pub fn parse_amount(value: &Value) -> Decimal {
    value.as_str().unwrap_or_else(|| panic!("not an amount: value={value}")).parse().unwrap()
}

pub fn format_budget_path(entity: &Entity) -> String {
    format!("/budgets?entity={}&year={BUDGET_YEAR}", entity.books.entity_id)
}

/// The amount of the first month, which is `BUDGET_MONTH`.
pub fn find_budget_amount(budget: &Value, account_code: &str) -> Option<Decimal> {
    let row = budget["rows"].as_array().unwrap().iter().find(|row| row["account"]["code"] == account_code)?;
    Some(&row["cells"][0]["amount"]).filter(|amount| !amount.is_null()).map(parse_amount)
}

pub async fn assert_consistent_books(deployment: &Deployment, simulation: Simulation) {
    let (company, model) = (simulation.company, simulation.model.into_inner());
    assert!(model.completion_counts.len() >= MIN_COMPLETED_SCENARIO_KINDS);
    assert_entries_balance(deployment).await;
    let admin = &company.organization.admin;
    for entity in &company.entities {
        assert_balances_equal_model(entity, &model).await;
        assert_budget_equals_model(entity, &model).await;
        assert_reconciliation_equals_model(entity, &model).await;
        assert_subledgers_and_summaries_agree(&entity.books).await;
        assert_profitability_equals_net_income(admin, &entity.books.entity_id).await;
    }
    assert_profitability_equals_net_income(admin, "consolidated").await;
    assert_eq!(admin.get("/data-summary").await.expect_status(200)["attachmentCount"], model.attachment_count);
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

async fn assert_budget_equals_model(entity: &Entity, model: &Model) {
    let budget = entity.books.client.get(&format_budget_path(entity)).await.expect_status(200);
    for (code, key) in [(RENT, RENT_BUDGET), (SALES, SALES_BUDGET)] {
        let amount = find_budget_amount(&budget, code).unwrap_or_default();
        assert_eq!(amount, model.get_balance(entity, key), "currency={} code={code}", entity.currency);
    }
}

/// The next reconciliation starts from the model's last one, and clears the remaining matched lines.
async fn assert_reconciliation_equals_model(entity: &Entity, model: &Model) {
    let (client, period_end) = (&entity.books.client, LAST_DATE.succ_opt().unwrap());
    let balance = model.sum_matched_lines(entity, period_end);
    let body =
        json!({"bankAccountId": entity.savings_account_id, "periodEnd": period_end, "statementBalance": balance});
    let reconciliation = client.post("/reconciliations", body).await.expect_status(201);
    assert_eq!(
        ["previousBalance", "difference"].map(|field| parse_amount(&reconciliation[field])),
        [model.get_balance(entity, RECONCILED_BALANCE), Decimal::ZERO],
        "reconciliation={reconciliation}"
    );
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
        let report = admin
            .get(&format!("/reports/profitability?dimension={dimension}&allocate=true&{query}"))
            .await
            .expect_status(200);
        assert_eq!(report["totals"]["margin"], statement["totals"]["netIncome"], "scope={scope} dimension={dimension}");
    }
}
