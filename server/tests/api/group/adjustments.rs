use super::*;

const INVESTMENT: &str = "1700";

impl Group {
    /// The parent pays USD 1,100 for the subsidiary's capital of EUR 1,000, and an adjustment credits `amount` of it.
    async fn eliminate_investment(&self, amount: &str) -> TestResponse {
        self.parent.post_amount("2026-03-01", INVESTMENT, BANK, "1100").await;
        self.subsidiary.post_amount("2026-03-01", BANK, CAPITAL, "1000").await;
        let lines = json!([
            {"accountId": self.subsidiary.get_account_id(CAPITAL).await, "debit": "1100"},
            {"accountId": self.parent.get_account_id(INVESTMENT).await, "credit": amount},
        ]);
        let body = json!({"date": "2026-03-01", "memo": "Investment against capital", "lines": lines});
        self.parent.client.post("/consolidation-adjustments", body).await
    }

    async fn void_adjustment(&self, adjustment: &Value) -> TestResponse {
        self.parent.client.post(&format!("/consolidation-adjustments/{}/void", get_id(adjustment)), json!({})).await
    }
}

#[tokio::test]
async fn an_adjustment_eliminates_investment_against_capital() {
    let group = Group::start().await;
    group.eliminate_investment("1100").await.expect_status(201);
    let expected = json!({"1010 Operating account": "150.00", "Translation reserve": "150.00"});
    assert_eq!(list_details(&group.get_report("balance-sheet", "to=2026-03-31").await), expected);
}

#[tokio::test]
async fn an_adjustment_leaves_the_entitys_own_statement_alone() {
    let group = Group::start().await;
    group.eliminate_investment("1100").await.expect_status(201);
    let report = group.get_report("balance-sheet", &format!("entity={}", group.parent.entity_id)).await;
    assert_eq!(get_values(&report, "1700 Investment in subsidiaries")["amount"], "1100.00");
}

#[tokio::test]
async fn an_unbalanced_adjustment_is_refused() {
    Group::start().await.eliminate_investment("1099.99").await.expect_error(409, "entry_unbalanced");
}

#[tokio::test]
async fn a_void_adjustment_leaves_the_statements() {
    let group = Group::start().await;
    group.void_adjustment(&group.eliminate_investment("1100").await.expect_status(201)).await.expect_status(200);
    let report = group.get_report("balance-sheet", "to=2026-03-31").await;
    assert_eq!(get_values(&report, "3010 Share capital")["amount"], "1100.00");
}

#[tokio::test]
async fn an_adjustment_is_fixed_once_every_entity_has_closed_its_month() {
    let group = Group::start().await;
    let adjustment = group.eliminate_investment("1100").await.expect_status(201);
    group.parent.close_month("2026-03").await;
    group.subsidiary.close_month("2026-03").await;
    group.void_adjustment(&adjustment).await.expect_error(409, "period_closed");
}
