use super::*;

async fn update_entity(books: &TestBooks, version: i32, mut changes: Value) -> TestResponse {
    changes["version"] = json!(version);
    books.client.patch(&format!("/entities/{}", books.entity_id), changes).await
}

async fn create_storage_account(books: &TestBooks) {
    let parent_id = books.get_account_id(RENT).await;
    books
        .create("/accounts", json!({"code": "6115", "name": "Storage", "type": "expense", "parentId": parent_id}))
        .await;
}

#[tokio::test]
async fn the_base_currency_can_change_before_the_first_record() {
    let group = Group::start().await;
    let entity = update_entity(&group.subsidiary, 1, json!({"baseCurrency": "CHF"})).await.expect_status(200);
    assert_eq!(entity["baseCurrency"], "CHF");
}

#[tokio::test]
async fn the_base_currency_is_fixed_after_a_posting() {
    let group = Group::start().await;
    group.subsidiary.post_amount("2026-03-05", BANK, SALES, "1").await;
    update_entity(&group.subsidiary, 1, json!({"baseCurrency": "CHF"})).await.expect_error(409, "entity_in_use");
}

#[tokio::test]
async fn an_archived_entity_takes_no_postings() {
    let group = Group::start().await;
    update_entity(&group.subsidiary, 1, json!({"isArchived": true})).await.expect_status(200);
    post_transfer("sale", &group.parent, &group.subsidiary, "2026-03-05", "USD", "10")
        .await
        .expect_error(409, "entity_archived");
}

#[tokio::test]
async fn an_archived_entity_stays_in_the_consolidation() {
    let group = Group::start().await;
    group.parent.post_amount("2026-03-05", BANK, SALES, "70").await;
    update_entity(&group.parent, 1, json!({"isArchived": true})).await.expect_status(200);
    assert_eq!(group.get_report("profit-and-loss", "").await["totals"]["income"], "70.00");
}

#[tokio::test]
async fn the_last_active_entity_cannot_be_archived() {
    let group = Group::start().await;
    update_entity(&group.subsidiary, 1, json!({"isArchived": true})).await.expect_status(200);
    update_entity(&group.parent, 1, json!({"isArchived": true})).await.expect_error(409, "last_entity");
}

#[tokio::test]
async fn a_new_entity_can_start_from_anothers_chart() {
    let group = Group::start().await;
    create_storage_account(&group.parent).await;
    let body = json!({
        "name": "Northgate West", "baseCurrency": "USD", "fiscalStartMonth": 1, "country": "US",
        "chartEntityId": group.parent.entity_id,
    });
    let entity_id = get_id(&group.parent.client.post("/entities", body).await.expect_status(201));
    let books = TestBooks { entity_id, ..group.parent.clone() };
    assert_eq!(books.get_account("6115").await["parentId"], books.get_account_id(RENT).await);
}

#[tokio::test]
async fn copying_a_chart_adds_only_the_missing_accounts() {
    let group = Group::start().await;
    create_storage_account(&group.parent).await;
    let path = format!("/entities/{}/copy-chart", group.subsidiary.entity_id);
    let response = group.parent.client.post(&path, json!({"chartEntityId": group.parent.entity_id})).await;
    assert_eq!(response.expect_status(200), json!({"addedCount": 1}));
}

#[tokio::test]
async fn the_consolidation_follows_a_new_group_currency() {
    let group = Group::start().await;
    group.parent.post_amount("2026-03-05", BANK, SALES, "125").await;
    group.parent.client.patch("/group-settings", json!({"version": 1, "currency": "EUR"})).await.expect_status(200);
    assert_eq!(group.get_report("balance-sheet", "to=2026-03-31").await["totals"]["assets"], "100.00");
}

#[tokio::test]
async fn the_group_currency_is_fixed_once_a_limit_uses_it() {
    let group = Group::start().await;
    let invitation = json!({"email": "a@example.com", "role": "approver", "entityIds": [group.parent.entity_id], "approvalLimit": "500"});
    group.app.add_member_with(&group.organization, invitation).await;
    let response = group.parent.client.patch("/group-settings", json!({"version": 1, "currency": "JPY"})).await;
    response.expect_error(409, "group_currency_in_use");
}
