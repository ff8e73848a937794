//! Reads beside the writes.

use rand::seq::IndexedRandom;

use crate::faults::{
    company::{FIRST_DATE, LAST_DATE},
    consistency::parse_amount,
    member::{Input, Member},
};

const READ_PATHS: [&str; 14] = [
    "/audit?",
    "/collections?",
    "/command-center?",
    "/insights?",
    "/search?text=Alder&",
    "/reports/ap-aging?",
    "/reports/ar-aging?format=csv&",
    "/reports/balance-sheet?format=xlsx&",
    "/reports/budget-variance?",
    "/reports/cash-flow?",
    "/reports/cash-projection?",
    "/reports/fixed-asset-roll-forward?",
    "/reports/inventory-valuation?",
    "/reports/profitability?",
];

impl Member<'_> {
    pub(super) async fn check_trial_balance(&self) -> Option<()> {
        let totals = &self.get("/reports/trial-balance?entity=consolidated").await?["totals"];
        assert_eq!(parse_amount(&totals["debit"]), parse_amount(&totals["credit"]));
        Some(())
    }

    pub(super) async fn read_report(&self, input: &Input<'_>) -> Option<()> {
        let prefix = READ_PATHS.choose(&mut self.random.borrow_mut()).unwrap();
        let path = format!("{prefix}entity={}&from={FIRST_DATE}&to={LAST_DATE}", input.entity.books.entity_id);
        assert!(self.get(&path).await.is_some(), "read was refused: path={path}");
        Some(())
    }
}
