use super::*;

async fn get_trial_balance(query: &str) -> Value {
    let (_app, _, books) = start_books().await;
    books.post_amount("2025-06-05", BANK, SALES, "700").await;
    books.post_amount("2026-02-05", BANK, SALES, "500").await;
    books.post_amount("2026-03-05", RENT, BANK, "200").await;
    books.get_statement("trial-balance", query).await
}

#[tokio::test]
async fn debits_equal_credits() {
    assert_eq!(get_trial_balance("to=2026-03-31").await["totals"], json!({"debit": "1200.00", "credit": "1200.00"}));
}

#[tokio::test]
async fn an_account_shows_its_net_balance_on_one_side() {
    let report = get_trial_balance("to=2026-03-31").await;
    assert_eq!(get_row(&report, "1010 Operating account")["values"], json!({"debit": "1000.00"}));
}

#[tokio::test]
async fn income_before_the_range_is_brought_forward() {
    let report = get_trial_balance("from=2026-02-06&to=2026-03-31").await;
    assert_eq!(get_row(&report, "Earnings brought forward")["values"], json!({"credit": "1200.00"}));
}

#[tokio::test]
async fn income_between_compared_ranges_is_brought_forward() {
    let report = get_trial_balance("from=2026-03-04&to=2026-03-20&compare=prior_year").await;
    assert_eq!(get_row(&report, "Earnings brought forward")["values"], json!({"credit": "1200.00"}));
}

#[tokio::test]
async fn a_comparison_has_its_own_debit_and_credit() {
    let report = get_trial_balance("from=2026-01-01&to=2026-12-31&compare=prior_year").await;
    let expected = json!({"debit": "1200.00", "credit": "1200.00", "priorDebit": "700.00", "priorCredit": "700.00"});
    assert_eq!(get_row(&report, "Total")["values"], expected);
}
