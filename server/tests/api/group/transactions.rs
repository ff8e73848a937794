use super::*;

#[tokio::test]
async fn a_loan_posts_in_each_entitys_own_currency() {
    let group = Group::start().await;
    group.post_loan().await;
    let balances = [
        group.parent.get_balance(INTERCOMPANY_RECEIVABLE).await,
        group.subsidiary.get_balance(INTERCOMPANY_PAYABLE).await,
    ];
    assert_eq!(balances, ["1100.00", "-1000.00"]);
}

#[tokio::test]
async fn a_preview_shows_both_entries_without_posting() {
    let Group { app: _app, parent, subsidiary, .. } = Group::start().await;
    let body = build_transfer("sale", &parent, &subsidiary, "2026-03-01", "EUR", "100").await;
    let preview = parent.client.post("/intercompany/transactions/preview", body).await.expect_status(200);
    let amounts = [0, 1].map(|index| collect_field(&preview["entries"][index]["lines"], "baseAmount"));
    assert_eq!(amounts, [json!(["110.00", "110.00"]), json!(["100.00", "100.00"])]);
    assert_eq!(parent.get_balance(INTERCOMPANY_RECEIVABLE).await, "0.00");
}

#[tokio::test]
async fn a_month_closed_in_one_entity_posts_nothing_in_the_other() {
    let Group { app: _app, parent, subsidiary, .. } = Group::start().await;
    subsidiary.close_month("2026-03").await;
    let error =
        post_transfer("sale", &parent, &subsidiary, "2026-03-05", "USD", "10").await.expect_error(409, "period_closed");
    assert_eq!(error["message"], "Northgate GmbH has closed March 2026. Choose a date that is open in every entity.");
    assert_eq!(parent.get_balance(INTERCOMPANY_RECEIVABLE).await, "0.00");
}

#[tokio::test]
async fn posting_needs_access_to_both_entities() {
    let group = Group::start().await;
    let accountant = group.parent.with_client(group.app.add_member(&group.organization, "accountant").await);
    post_transfer("sale", &accountant, &group.subsidiary, "2026-03-05", "USD", "10").await.expect_status(404);
}

#[tokio::test]
async fn an_entity_cannot_deal_with_itself() {
    let Group { app: _app, parent, .. } = Group::start().await;
    post_transfer("sale", &parent, &parent, "2026-03-05", "USD", "10").await.expect_field_error("to.0.entityId");
}

#[tokio::test]
async fn a_shared_cost_splits_by_largest_remainder() {
    let group = Group::start().await;
    let third = group.organization.create_books("Northgate West", "USD").await;
    let body = json!({
        "kind": "shared_cost", "date": "2026-03-01", "currency": "USD", "amount": "100",
        "from": {"entityId": group.parent.entity_id},
        "to": [{"entityId": group.subsidiary.entity_id}, {"entityId": third.entity_id}],
    });
    let transaction = group.parent.client.post("/intercompany/transactions", body).await.expect_status(201);
    assert_eq!(collect_field(&transaction["shares"], "amount"), json!(["33.33", "33.33"]));
}

#[tokio::test]
async fn a_settlement_realizes_the_exchange_gain() {
    let group = Group::start().await;
    group.post_loan().await;
    post_transfer("settlement", &group.subsidiary, &group.parent, "2026-04-02", "USD", "1100").await.expect_status(201);
    let balances =
        [group.subsidiary.get_balance(INTERCOMPANY_PAYABLE).await, group.subsidiary.get_balance(REALIZED_FX).await];
    assert_eq!(balances, ["0.00", "-120.00"]);
}

#[tokio::test]
async fn a_settlement_cannot_exceed_what_is_owed() {
    let group = Group::start().await;
    group.post_loan().await;
    let response = post_transfer("settlement", &group.subsidiary, &group.parent, "2026-04-02", "USD", "1100.01").await;
    assert_eq!(
        response.expect_field_error("amount"),
        "The books of Northgate GmbH have only USD 1,100.00 left to settle on this date."
    );
}

#[tokio::test]
async fn a_void_reverses_both_sides_on_one_open_date() {
    let group = Group::start().await;
    let loan = group.post_loan().await;
    group.subsidiary.close_month("2026-03").await;
    group.void_transaction(&loan).await.expect_status(200);
    for (books, code) in [(&group.parent, INTERCOMPANY_RECEIVABLE), (&group.subsidiary, INTERCOMPANY_PAYABLE)] {
        assert_eq!(
            collect_field(&books.get_ledger(code, "").await["items"], "date"),
            json!(["2026-03-01", "2026-06-30"])
        );
    }
}

#[tokio::test]
async fn one_side_cannot_be_voided_alone() {
    let group = Group::start().await;
    let path = format!("/journals/{}/void", group.post_loan().await["entries"][0]["entryId"].as_str().unwrap());
    group.parent.client.post(&path, json!({})).await.expect_error(409, "entry_has_document");
}

#[tokio::test]
async fn a_settled_loan_cannot_be_voided() {
    let group = Group::start().await;
    let loan = group.post_loan().await;
    post_transfer("settlement", &group.subsidiary, &group.parent, "2026-04-02", "USD", "100").await.expect_status(201);
    group.void_transaction(&loan).await.expect_error(409, "transaction_settled");
}

#[tokio::test]
async fn the_matrix_nets_what_two_entities_owe_each_other() {
    let group = Group::start().await;
    group.post_loan().await;
    post_transfer("sale", &group.subsidiary, &group.parent, "2026-03-10", "USD", "300").await.expect_status(201);
    let report = group.get_report("intercompany-matrix", "to=2026-03-31").await;
    assert_eq!(list_details(&report), json!({"Northgate GmbH": "800.00"}));
}

#[tokio::test]
async fn the_second_person_rule_of_either_entity_applies() {
    let Group { app: _app, parent, subsidiary, .. } = Group::start().await;
    let rule = json!({"version": 1, "secondPersonThreshold": "99"});
    parent.client.patch(&format!("/posting-rules/{}", subsidiary.entity_id), rule).await.expect_status(200);
    post_transfer("sale", &parent, &subsidiary, "2026-03-05", "EUR", "100")
        .await
        .expect_error(409, "second_person_required");
}
