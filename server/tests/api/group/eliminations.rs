use super::*;

const MARCH: &str = "from=2026-03-01&to=2026-03-31";

#[tokio::test]
async fn a_custom_report_by_entity_shows_the_eliminations_apart() {
    let group = Group::start().await;
    group.post_loan().await;
    let definition = json!({
        "rows": [{"key": "loan", "kind": "accounts", "label": "Loan", "codes": [INTERCOMPANY_RECEIVABLE]}],
        "columns": [{"key": "actual", "kind": "actual", "splitBy": "entity"}],
    });
    let response =
        group.parent.client.post("/custom-reports/preview?to=2026-03-31", json!({"definition": definition})).await;
    let values = &response.expect_status(200)["rows"][0]["values"];
    assert_eq!([&values["actual:eliminations"], &values["actual"]], ["-1100.00", "0.00"]);
}

#[tokio::test]
async fn a_revalued_loan_eliminates_and_its_gain_stays() {
    let group = Group::start().await;
    group.post_loan().await;
    let revaluation = post_revaluation(&group.subsidiary, "2026-03").await.expect_status(201);
    assert_eq!(revaluation["items"][0]["revaluedAmount"], "-880.00");
    // EUR 120 at March's average of 1.175, and the rest of its closing value of 150 in the reserve.
    let expected =
        json!({"1010 Operating account": "150.00", "Current year earnings": "141.00", "Translation reserve": "9.00"});
    assert_eq!(list_details(&group.get_report("balance-sheet", MARCH).await), expected);
}

#[tokio::test]
async fn a_loan_that_is_not_revalued_is_remeasured() {
    let group = Group::start().await;
    group.post_loan().await;
    let report = group.get_report("profit-and-loss", MARCH).await;
    assert_eq!(list_details(&report), json!({"Intercompany exchange differences": "150.00"}));
}

#[tokio::test]
async fn an_earlier_remeasurement_is_brought_forward() {
    let group = Group::start().await;
    group.post_loan().await;
    let report = group.get_report("trial-balance", "from=2026-04-01&to=2026-04-30").await;
    assert_eq!(get_values(&report, "Earnings brought forward"), &json!({"credit": "150.00"}));
}

#[tokio::test]
async fn a_shared_cost_leaves_the_original_expense() {
    let group = Group::start().await;
    let sibling = group.organization.create_books("Northgate West", "USD").await;
    group.parent.post_amount("2026-03-02", RENT, BANK, "900").await;
    let mut body = build_transfer("shared_cost", &group.parent, &sibling, "2026-03-02", "USD", "900").await;
    body["from"]["accountId"] = json!(group.parent.get_account_id(RENT).await);
    group.parent.client.post("/intercompany/transactions", body).await.expect_status(201);
    assert_eq!(list_details(&group.get_report("profit-and-loss", MARCH).await), json!({"6110 Rent": "900.00"}));
}

#[tokio::test]
async fn a_one_sided_entry_shows_as_unmatched() {
    let group = Group::start().await;
    let counterparty_id = &group.subsidiary.entity_id;
    let lines = json!([
        {"account": INTERCOMPANY_RECEIVABLE, "debit": "40", "counterpartyEntityId": counterparty_id},
        {"account": SALES, "credit": "40", "counterpartyEntityId": counterparty_id},
    ]);
    group.parent.post_journal("2026-03-05", lines).await;
    let report = group.get_report("trial-balance", MARCH).await;
    let labels = ["Unmatched intercompany receivables", "Unmatched intercompany income and expenses"];
    assert_eq!(
        labels.map(|label| get_values(&report, label).clone()),
        [json!({"debit": "40.00"}), json!({"credit": "40.00"})]
    );
}

#[tokio::test]
async fn nothing_is_eliminated_against_an_entity_outside_the_scope() {
    let group = Group::start().await;
    group.post_loan().await;
    let viewer = group.app.add_member(&group.organization, "viewer").await;
    let report = viewer.get(&format!("/reports/balance-sheet?{MARCH}")).await.expect_status(200);
    assert_eq!(get_values(&report, "1280 Intercompany receivable")["amount"], "1100.00");
}

#[tokio::test]
async fn the_worksheet_has_a_column_for_each_part() {
    let group = Group::start().await;
    group.post_loan().await;
    let report = group.get_report("consolidation-worksheet", &format!("view=balance_sheet&{MARCH}")).await;
    let expected = json!({
        &group.parent.entity_id: "0.00", &group.subsidiary.entity_id: "1250.00",
        "eliminations": "-1250.00", "adjustments": "0.00", "amount": "0.00",
    });
    assert_eq!(get_values(&report, "2280 Intercompany payable"), &expected);
}

#[tokio::test]
async fn the_worksheet_lists_the_rates_that_it_used() {
    let group = Group::start().await;
    group.subsidiary.post_amount("2026-03-01", BANK, CAPITAL, "100").await;
    group.subsidiary.post_amount("2026-03-05", BANK, SALES, "100").await;
    let report = group.get_report("consolidation-worksheet", &format!("view=rates&{MARCH}")).await;
    let labels = ["Closing, 31 Mar 2026", "Average, March 2026", "Historical, 1 Mar 2026"];
    assert_eq!(labels.map(|label| &get_values(&report, label)["rate"]), ["1.25", "1.175", "1.1"]);
}

#[tokio::test]
async fn a_breakdown_ends_with_the_elimination() {
    let group = Group::start().await;
    group.post_loan().await;
    let report = group.get_report("entity-breakdown", &format!("line=other-current-assets:1280&{MARCH}")).await;
    assert_eq!(list_details(&report), json!({"Northgate Inc. (USD)": "1100.00", "Eliminations": "-1100.00"}));
}

#[tokio::test]
async fn the_command_center_leaves_out_intercompany_revenue() {
    let group = Group::start().await;
    group.parent.post_amount("2026-06-05", BANK, SALES, "70").await;
    post_transfer("sale", &group.parent, &group.subsidiary, "2026-06-05", "USD", "500").await.expect_status(201);
    let command_center = group.parent.client.get("/command-center").await.expect_status(200);
    assert_eq!(command_center["months"][11]["revenue"], "70.00");
}
