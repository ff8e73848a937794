use super::{import, list_items};
use crate::support::TestApp;

const VAN: &str = "name,cost,in_service_date,life_months,accumulated,as_of_date\n\
                   Van,1200.00,2025-07-01,12,600.00,2025-12-31\n";
const TRIAL_BALANCE: &str = "date,account,debit,credit\n2025-12-31,1500,1200.00,\n2025-12-31,1590,,600.00\n";

#[tokio::test]
async fn imported_asset_posts_its_book_value_to_opening_equity() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "fixed-assets", VAN).await.expect_status(200);
    let books = organization.get_books();
    assert_eq!([books.get_balance("3800").await, books.get_balance("6900").await], ["-600.00", "0.00"]);
}

#[tokio::test]
async fn imported_asset_depreciates_from_the_month_after_its_date() {
    let (_app, organization) = TestApp::start_with_organization().await;
    import(&organization, "fixed-assets", VAN).await.expect_status(200);
    assert_eq!(organization.get_books().depreciate("2026-01").await["total"], "100.00");
}

#[tokio::test]
async fn same_file_again_adds_no_asset() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let twin_vans = format!("{VAN}Van,1200.00,2025-07-01,12,600.00,2025-12-31\n");
    for _ in 0..2 {
        import(&organization, "fixed-assets", &twin_vans).await.expect_status(200);
    }
    assert_eq!(list_items(&organization, "fixed-assets").await.len(), 2);
}

#[tokio::test]
async fn register_with_a_trial_balance_posts_the_cost_once_in_either_order() {
    let files = [("fixed-assets", VAN), ("opening-balances", TRIAL_BALANCE)];
    for order in [[0, 1], [1, 0]] {
        let (_app, organization) = TestApp::start_with_organization().await;
        for (kind, text) in order.map(|index| files[index]) {
            import(&organization, kind, text).await.expect_status(200);
        }
        let books = organization.get_books();
        assert_eq!([books.get_balance("1500").await, books.get_balance("1590").await], ["1200.00", "-600.00"]);
    }
}

#[tokio::test]
async fn depreciation_above_cost_names_its_row() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let refusal = import(&organization, "fixed-assets", &VAN.replace("600.00", "1300.00")).await.expect_status(422);
    let error = &refusal["details"]["rowErrors"][0];
    assert_eq!((&error["row"], &error["column"]), (&2.into(), &"accumulated".into()));
}
