use super::*;

const UTILITIES: &str = "6120";

async fn map_account(books: &TestBooks, code: &str, group_code: &str) -> TestResponse {
    let path = format!("/account-mapping/{}", books.get_account_id(code).await);
    books.client.patch(&path, json!({"groupCode": group_code})).await
}

/// The parent has rent of 100, and utilities of 20 that it maps to rent.
async fn start_with_mapping() -> Group {
    let group = Group::start().await;
    group.parent.post_amount("2026-03-05", RENT, BANK, "100").await;
    group.parent.post_amount("2026-03-05", UTILITIES, BANK, "20").await;
    map_account(&group.parent, UTILITIES, RENT).await.expect_status(204);
    group
}

#[tokio::test]
async fn a_mapped_account_consolidates_under_its_group_code() {
    let report = start_with_mapping().await.get_report("profit-and-loss", "").await;
    assert_eq!(list_details(&report), json!({"6110 Rent": "120.00"}));
}

#[tokio::test]
async fn the_entitys_own_statement_ignores_the_mapping() {
    let group = start_with_mapping().await;
    let report = group.get_report("profit-and-loss", &format!("entity={}", group.parent.entity_id)).await;
    assert_eq!(list_details(&report), json!({"6110 Rent": "100.00", "6120 Utilities": "20.00"}));
}

#[tokio::test]
async fn a_group_line_breaks_down_into_the_entitys_accounts() {
    let group = start_with_mapping().await;
    let query = format!("line=operating-expenses:6110&accountsOf={}", group.parent.entity_id);
    let report = group.get_report("entity-breakdown", &query).await;
    assert_eq!(list_details(&report), json!({"6110 Rent": "100.00", "6120 Utilities": "20.00"}));
}

#[tokio::test]
async fn a_code_of_another_section_is_refused() {
    let group = Group::start().await;
    map_account(&group.parent, RENT, SALES).await.expect_field_error("groupCode");
}
