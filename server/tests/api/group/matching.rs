use super::*;

impl Group {
    async fn list_pairs(&self, date: &str) -> Value {
        self.parent.client.get(&format!("/intercompany/matching?to={date}")).await.expect_status(200)["pairs"].clone()
    }

    /// Corrects the first line of `entry`, which the parent posted.
    async fn post_correction(
        &self,
        entry: &Value,
        other_entry: Option<&Value>,
        account_code: Option<&str>,
    ) -> TestResponse {
        let mut body = json!({
            "lineId": entry["lines"][0]["id"], "counterpartyEntityId": self.subsidiary.entity_id,
            "otherLineId": other_entry.map(|entry| &entry["lines"][1]["id"]),
        });
        if let Some(code) = account_code {
            body["accountId"] = json!(self.subsidiary.get_account_id(code).await);
        }
        self.parent.try_create("/intercompany/corrections", body).await
    }

    /// A fee of USD 1,100 that names no counterparty, as an import would post it.
    async fn post_unassigned_fee(&self) -> Value {
        self.parent.post_amount("2026-03-01", INTERCOMPANY_RECEIVABLE, INTERCOMPANY_INCOME, "1100").await
    }

    async fn post_unassigned_charge(&self, amount: &str) -> Value {
        self.subsidiary.post_amount("2026-03-01", INTERCOMPANY_EXPENSE, INTERCOMPANY_PAYABLE, amount).await
    }
}

#[tokio::test]
async fn a_transaction_is_matched_whatever_the_rate() {
    let group = Group::start().await;
    group.post_loan().await;
    assert_eq!(group.list_pairs("2026-03-31").await, json!([]));
}

#[tokio::test]
async fn only_the_one_sided_line_of_a_pair_is_listed() {
    let group = Group::start().await;
    group.post_loan().await;
    let lines = json!([
        {"account": INTERCOMPANY_RECEIVABLE, "debit": "40", "counterpartyEntityId": group.subsidiary.entity_id},
        {"account": BANK, "credit": "40"},
    ]);
    group.parent.post_journal("2026-03-05", lines).await;
    assert_eq!(collect_field(&group.list_pairs("2026-03-31").await[0]["lines"], "amount"), json!(["40.00"]));
}

#[tokio::test]
async fn posting_the_missing_side_matches_the_line() {
    let group = Group::start().await;
    group
        .post_correction(&group.post_unassigned_fee().await, None, Some(INTERCOMPANY_EXPENSE))
        .await
        .expect_status(201);
    assert_eq!(group.list_pairs("2026-03-31").await, json!([]));
    assert_eq!(group.subsidiary.get_balance(INTERCOMPANY_PAYABLE).await, "-1000.00");
}

#[tokio::test]
async fn lines_in_two_currencies_pair_into_one() {
    let group = Group::start().await;
    let (fee, charge) = (group.post_unassigned_fee().await, group.post_unassigned_charge("1000").await);
    group.post_correction(&fee, Some(&charge), None).await.expect_status(201);
    assert_eq!(group.list_pairs("2026-03-31").await, json!([]));
}

#[tokio::test]
async fn pairing_eliminates_the_income_and_the_expense() {
    let group = Group::start().await;
    let (fee, charge) = (group.post_unassigned_fee().await, group.post_unassigned_charge("1000").await);
    group.post_correction(&fee, Some(&charge), None).await.expect_status(201);
    let report = group.get_report("profit-and-loss", "from=2026-03-01&to=2026-03-31").await;
    assert_eq!(list_details(&report), json!({"Intercompany exchange differences": "75.00"}));
}

#[tokio::test]
async fn different_amounts_need_an_account_for_the_difference() {
    let group = Group::start().await;
    let (fee, charge) = (group.post_unassigned_fee().await, group.post_unassigned_charge("900").await);
    group.post_correction(&fee, Some(&charge), None).await.expect_field_error("accountId");
}

#[tokio::test]
async fn the_difference_of_a_pair_posts_to_the_chosen_account() {
    let group = Group::start().await;
    let (fee, charge) = (group.post_unassigned_fee().await, group.post_unassigned_charge("900").await);
    group.post_correction(&fee, Some(&charge), Some(RENT)).await.expect_status(201);
    assert_eq!(group.subsidiary.get_balance(RENT).await, "100.00");
}

#[tokio::test]
async fn a_line_cannot_be_corrected_twice() {
    let group = Group::start().await;
    let fee = group.post_unassigned_fee().await;
    group.post_correction(&fee, None, Some(RENT)).await.expect_status(201);
    group.post_correction(&fee, None, Some(RENT)).await.expect_field_error("lineId");
}

#[tokio::test]
async fn a_line_of_a_closed_month_is_matched_later() {
    let group = Group::start().await;
    let fee = group.post_unassigned_fee().await;
    group.parent.close_month("2026-03").await;
    group.post_correction(&fee, None, Some(RENT)).await.expect_status(201);
    assert_eq!(group.list_pairs("2026-03-31").await[0]["lines"][0]["isMatchedLater"], true);
}

#[tokio::test]
async fn a_void_entry_is_not_listed() {
    let group = Group::start().await;
    let fee = group.post_unassigned_fee().await;
    let kept = group.post_unassigned_fee().await;
    group.parent.client.post(&format!("/journals/{}/void", get_id(&fee)), json!({})).await.expect_status(200);
    assert_eq!(collect_field(&group.list_pairs("2026-03-31").await[0]["lines"], "entryId"), json!([kept["id"]]));
}

#[tokio::test]
async fn the_missing_side_of_a_repayment_reduces_the_payable() {
    let group = Group::start().await;
    group.post_loan().await;
    let lines = json!([{"account": INTERCOMPANY_RECEIVABLE, "credit": "110"}, {"account": BANK, "debit": "110"}]);
    let repayment = group.parent.post_journal("2026-03-05", lines).await;
    group.post_correction(&repayment, None, Some(BANK)).await.expect_status(201);
    assert_eq!(group.subsidiary.get_balance(INTERCOMPANY_PAYABLE).await, "-900.00");
}

#[tokio::test]
async fn a_corrected_entry_cannot_be_voided() {
    let group = Group::start().await;
    let fee = group.post_unassigned_fee().await;
    group.post_correction(&fee, None, Some(RENT)).await.expect_status(201);
    group
        .parent
        .client
        .post(&format!("/journals/{}/void", get_id(&fee)), json!({}))
        .await
        .expect_error(409, "entry_in_use");
}

#[tokio::test]
async fn voiding_a_correction_leaves_only_the_original_unmatched() {
    let group = Group::start().await;
    let fee = group.post_unassigned_fee().await;
    let correction = group.post_correction(&fee, None, Some(RENT)).await.expect_status(201);
    group.void_transaction(&correction).await.expect_status(200);
    let pairs = group.list_pairs("2026-03-31").await;
    assert_eq!(collect_field(&pairs, "difference"), json!(["1100.00"]));
    assert_eq!(collect_field(&pairs[0]["lines"], "entryId"), json!([fee["id"]]));
}
