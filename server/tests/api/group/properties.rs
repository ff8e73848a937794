//! Properties of the consolidation over seeded random groups.

use chrono::{Days, NaiveDate};
use ledgerspan_domain::calendar::Month;
use rand::prelude::*;
use rust_decimal::Decimal;

use super::*;

const SEEDS: [u64; 2] = [1, 2];
const FIRST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2025, 1, 1).unwrap();
const DAY_COUNT: u64 = 500;
/// Each currency with its decimals and a typical rate to the dollar.
const CURRENCIES: [(&str, u32, f64); 5] =
    [("USD", 2, 1.0), ("EUR", 2, 1.1), ("GBP", 2, 1.3), ("JPY", 0, 0.0066), ("KWD", 3, 3.25)];
const INTERCOMPANY_PREFIXES: [&str; 5] =
    [INTERCOMPANY_RECEIVABLE, INTERCOMPANY_PAYABLE, INTERCOMPANY_INCOME, INTERCOMPANY_EXPENSE, "Unmatched"];

struct RandomGroup {
    _app: TestApp,
    /// Each entity's books with the decimals of its currency.
    entities: Vec<(TestBooks, u32)>,
    rng: StdRng,
}

impl RandomGroup {
    async fn generate(seed: u64) -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let mut group =
            Self { _app: app, entities: vec![(organization.get_books(), 2)], rng: StdRng::seed_from_u64(seed) };
        group.add_entities().await;
        group.add_rates().await;
        for _ in 0..12 {
            group.post_own_entry().await;
            group.post_intercompany_activity().await;
        }
        for _ in 0..4 {
            let month = Month::containing(group.choose_date()).to_string();
            let status = post_revaluation(&group.entities.choose(&mut group.rng).unwrap().0, &month).await.status;
            assert!([201, 409].contains(&status), "revaluation failed: status={status} month={month}");
        }
        group
    }

    async fn add_entities(&mut self) {
        let parent = self.entities[0].0.clone();
        for index in 0..self.rng.random_range(2..=3) {
            let (currency, decimal_count, _) = *CURRENCIES.choose(&mut self.rng).unwrap();
            let body = json!({
                "name": format!("Entity {index}"), "baseCurrency": currency, "country": "US",
                "fiscalStartMonth": self.rng.random_range(1..=12),
            });
            let entity_id = get_id(&parent.client.post("/entities", body).await.expect_status(201));
            self.entities.push((TestBooks { entity_id, ..parent.clone() }, decimal_count));
        }
        let (currency, month) = (CURRENCIES.choose(&mut self.rng).unwrap().0, self.rng.random_range(1..=12));
        let settings = json!({"version": 1, "currency": currency, "fiscalStartMonth": month});
        parent.client.patch("/group-settings", settings).await.expect_status(200);
    }

    async fn add_rates(&mut self) {
        let mut file = "date,base,quote,rate\n".to_owned();
        for (currency, _, rate) in &CURRENCIES[1..] {
            for date in FIRST_DATE.iter_days().take(DAY_COUNT as usize).step_by(11) {
                file += &format!("{date},{currency},USD,{:.7}\n", rate * self.rng.random_range(0.8..1.2));
            }
        }
        self.entities[0]
            .0
            .client
            .send(reqwest::Method::POST, "/imports/fx-rates", file.into())
            .await
            .expect_status(200);
    }

    async fn post_own_entry(&mut self) {
        let (books, decimal_count) = self.entities.choose(&mut self.rng).unwrap().clone();
        let (debit_code, credit_code) = *[(BANK, CAPITAL), (BANK, SALES), (RENT, BANK)].choose(&mut self.rng).unwrap();
        let (date, amount) = (self.choose_date().to_string(), self.choose_amount(decimal_count));
        books.post_amount(&date, debit_code, credit_code, &amount.to_string()).await;
    }

    /// A transaction that stays open, is voided, or is partly settled later.
    async fn post_intercompany_activity(&mut self) {
        self.entities.shuffle(&mut self.rng);
        let (from, to) = (self.entities[0].0.clone(), self.entities[1].0.clone());
        let kind = *["loan", "recharge", "sale", "shared_cost"].choose(&mut self.rng).unwrap();
        let (currency, decimal_count, _) = *CURRENCIES.choose(&mut self.rng).unwrap();
        let (date, amount) = (self.choose_date(), self.choose_amount(decimal_count));
        let mut body = build_transfer(kind, &from, &to, &date.to_string(), currency, &amount.to_string()).await;
        if kind == "recharge" {
            body["from"]["accountId"] = json!(from.get_account_id(RENT).await);
        }
        let transaction = from.client.post("/intercompany/transactions", body).await.expect_status(201);
        match self.rng.random_range(0..5) {
            0 => {
                let path = format!("/intercompany/transactions/{}/void", get_id(&transaction));
                from.client.post(&path, json!({})).await.expect_status(200);
            }
            1 | 2 => {
                let (date, part) = (date + Days::new(40), (amount / Decimal::from(3)).round_dp(decimal_count));
                post_transfer("settlement", &to, &from, &date.to_string(), currency, &part.to_string())
                    .await
                    .expect_status(201);
            }
            _ => {}
        }
    }

    fn choose_date(&mut self) -> NaiveDate {
        FIRST_DATE + Days::new(self.rng.random_range(0..DAY_COUNT))
    }

    fn choose_amount(&mut self, decimal_count: u32) -> Decimal {
        Decimal::new(self.rng.random_range(100_000..10_000_000), decimal_count)
    }

    /// Half of the ranges end with a month, where a revaluation may be in the books.
    fn choose_query(&mut self) -> String {
        let (first, second) = (self.choose_date(), self.choose_date());
        let to = if self.rng.random() { Month::containing(first.max(second)).last_day() } else { first.max(second) };
        format!("from={}&to={to}", first.min(second))
    }

    async fn get_report(&self, name: &str, query: &str) -> Value {
        self.entities[0].0.client.get(&format!("/reports/{name}?{query}")).await.expect_status(200)
    }
}

fn parse_total(report: &Value, key: &str) -> Decimal {
    report["totals"][key].as_str().unwrap().parse().unwrap()
}

/// Equity is capital, earnings and a reserve that are each calculated, so nothing forces it to balance.
#[tokio::test]
async fn the_consolidated_balance_sheet_balances() {
    for seed in SEEDS {
        let mut group = RandomGroup::generate(seed).await;
        for _ in 0..12 {
            let query = group.choose_query();
            let report = group.get_report("balance-sheet", &query).await;
            let [assets, liabilities, equity] =
                ["assets", "liabilities", "equity"].map(|key| parse_total(&report, key));
            assert_eq!(assets, liabilities + equity, "seed={seed} query={query}");
        }
    }
}

#[tokio::test]
async fn matched_pairs_eliminate_to_zero() {
    for seed in SEEDS.map(|seed| seed + 10) {
        let mut group = RandomGroup::generate(seed).await;
        for _ in 0..12 {
            let query = group.choose_query();
            let details = list_details(&group.get_report("trial-balance", &query).await);
            let is_intercompany =
                |label: &&String| INTERCOMPANY_PREFIXES.iter().any(|prefix| label.starts_with(prefix));
            assert_eq!(details.as_object().unwrap().keys().find(is_intercompany), None, "seed={seed} query={query}");
        }
    }
}

#[tokio::test]
async fn consolidated_profitability_agrees_with_profit_and_loss() {
    let mut group = RandomGroup::generate(31).await;
    let books = group.entities[0].0.clone();
    let lines = json!([
        {"accountId": books.get_account_id(SALES).await, "debit": "700"},
        {"accountId": books.get_account_id(BANK).await, "credit": "700"},
    ]);
    let adjustment = json!({"date": "2025-09-10", "memo": "Profit in stock", "lines": lines});
    books.client.post("/consolidation-adjustments", adjustment).await.expect_status(201);
    for dimension in ["customer", "entity"].repeat(3) {
        let query = group.choose_query();
        let ranking = group.get_report("profitability", &format!("dimension={dimension}&{query}")).await;
        let statement = group.get_report("profit-and-loss", &query).await;
        let expected = ["income", "netIncome"].map(|key| parse_total(&statement, key));
        assert_eq!(["revenue", "margin"].map(|key| parse_total(&ranking, key)), expected, "query={query}");
    }
}

#[tokio::test]
async fn the_worksheet_totals_the_statements() {
    let mut group = RandomGroup::generate(21).await;
    for (view, name) in [("profit_and_loss", "profit-and-loss"), ("balance_sheet", "balance-sheet")].repeat(4) {
        let query = group.choose_query();
        let worksheet = group.get_report("consolidation-worksheet", &format!("view={view}&{query}")).await;
        assert_eq!(worksheet["totals"], group.get_report(name, &query).await["totals"], "view={view} query={query}");
    }
}
