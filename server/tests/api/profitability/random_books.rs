//! Seeded random books in three currencies, with a plain list of their lines to compare against.

use chrono::{Days, NaiveDate};
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use rust_decimal::Decimal;

use super::*;

pub const LINE_DIMENSIONS: [&str; 4] = ["customer", "job", "product", "class"];
const FIRST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2026, 1, 1).unwrap();
const DAY_COUNT: u64 = 150;
const ENTRY_COUNT_PER_ENTITY: usize = 12;
const ACCOUNTS: [&str; 7] = [SALES, SALES, "7110", MATERIALS, JOB_LABOR, RENT, SALARIES];

pub struct ModelLine {
    pub entity_index: usize,
    pub date: NaiveDate,
    /// In the order of `LINE_DIMENSIONS`.
    pub value_ids: [Option<String>; 4],
    pub margin: Decimal,
}

pub struct RandomBooks {
    _app: TestApp,
    random: StdRng,
    pub entities: Vec<TestBooks>,
    /// By entity, then in the order of `LINE_DIMENSIONS`.
    value_ids: Vec<[Vec<String>; 4]>,
    pub lines: Vec<ModelLine>,
}

pub struct RandomSelection {
    pub from: NaiveDate,
    pub to: NaiveDate,
    /// An index into `LINE_DIMENSIONS`, with a record's ID or `None` for Unassigned.
    pub filters: Vec<(usize, Option<String>)>,
}

impl RandomSelection {
    pub fn format_query(&self) -> String {
        let filters = (self.filters.iter())
            .map(|(index, id)| format!("&{}={}", LINE_DIMENSIONS[*index], id.as_deref().unwrap_or("unassigned")));
        format!("from={}&to={}{}", self.from, self.to, filters.collect::<String>())
    }

    pub fn contains(&self, line: &ModelLine) -> bool {
        (self.from..=self.to).contains(&line.date)
            && self.filters.iter().all(|(index, id)| line.value_ids[*index] == *id)
    }
}

impl RandomBooks {
    pub async fn generate(seed: u64) -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let entities = vec![
            organization.get_books(),
            organization.create_books("Berlin", "EUR").await,
            organization.create_books("Osaka", "JPY").await,
        ];
        let random = StdRng::seed_from_u64(seed);
        let mut books = Self { _app: app, random, entities, value_ids: Vec::new(), lines: Vec::new() };
        books.save_rates().await;
        for (entity_index, decimal_count) in [2, 2, 0].into_iter().enumerate() {
            let entity = books.entities[entity_index].clone();
            books.value_ids.push(create_values(&entity).await);
            let mut account_ids = Vec::new();
            for code in ACCOUNTS {
                account_ids.push(entity.get_account_id(code).await);
            }
            for (name, driver, account_id) in
                [("Rent", "revenue", &account_ids[5]), ("Pay", "labor_hours", &account_ids[6])]
            {
                entity
                    .create("/overhead-pools", json!({"name": name, "driver": driver, "accountIds": [account_id]}))
                    .await;
            }
            for _ in 0..ENTRY_COUNT_PER_ENTITY {
                books.post_entry(entity_index, &account_ids, decimal_count).await;
            }
        }
        books
    }

    /// With from none to two filters on the records of one entity.
    pub fn choose_selection(&mut self, entity_index: usize, filter_count: usize) -> RandomSelection {
        let (first, second) = (self.choose_date(), self.choose_date());
        let first_index = self.random.random_range(0..4);
        let indexes = (first_index..first_index + filter_count).map(|index| index % 4);
        let filters = indexes.map(|index| (index, self.choose_value(entity_index, index))).collect();
        RandomSelection { from: first.min(second), to: first.max(second), filters }
    }

    fn choose_date(&mut self) -> NaiveDate {
        FIRST_DATE + Days::new(self.random.random_range(0..DAY_COUNT))
    }

    fn choose_value(&mut self, entity_index: usize, dimension_index: usize) -> Option<String> {
        self.value_ids[entity_index][dimension_index].get(self.random.random_range(0..3)).cloned()
    }

    async fn save_rates(&mut self) {
        for date in ["2024-12-01", "2026-01-05", "2026-02-03", "2026-02-11", "2026-02-17", "2026-04-09", "2026-05-20"] {
            let euro_rate = Decimal::new(self.random.random_range(10_000..13_000), 4);
            let yen_rate = Decimal::new(self.random.random_range(14_000..16_000), 2);
            self.entities[0].save_rate(date, "EUR", "USD", &euro_rate.to_string()).await;
            self.entities[0].save_rate(date, "USD", "JPY", &yen_rate.to_string()).await;
        }
    }

    /// Six income and expense lines against the bank. One entry in six is voided on a later date.
    async fn post_entry(&mut self, entity_index: usize, account_ids: &[String], decimal_count: u32) {
        let (date, first_line_index) = (self.choose_date(), self.lines.len());
        let build_line = |mut line: Value, debit: Decimal| {
            line[if debit.is_sign_negative() { "credit" } else { "debit" }] = json!(debit.abs());
            line
        };
        let mut request_lines = Vec::new();
        for _ in 0..6 {
            let sign = if self.random.random_bool(0.5) { 1 } else { -1 };
            let margin = Decimal::new(sign * self.random.random_range(1..1_000_000), decimal_count);
            let value_ids = [0, 1, 2, 3].map(|index| self.choose_value(entity_index, index));
            let quantity = self.random.random_bool(0.7).then(|| self.random.random_range(1..40).to_string());
            let mut line = json!({"accountId": account_ids.choose(&mut self.random), "quantity": quantity});
            for (dimension, id) in LINE_DIMENSIONS.iter().zip(&value_ids) {
                line[format!("{dimension}Id")] = json!(id);
            }
            request_lines.push(build_line(line, -margin));
            self.lines.push(ModelLine { entity_index, date, value_ids, margin });
        }
        let total = self.lines[first_line_index..].iter().map(|line| line.margin).sum();
        request_lines.push(build_line(json!({"account": BANK}), total));
        let entity = &self.entities[entity_index];
        let entry = entity.post_journal(&date.to_string(), json!(request_lines)).await;

        if self.random.random_ratio(1, 6) {
            let date = date + Days::new(self.random.random_range(0..25));
            let path = format!("/journals/{}/void", entry["id"].as_str().unwrap());
            entity.client.post(&path, json!({"date": date})).await.expect_status(200);
            let reversals: Vec<ModelLine> = (self.lines[first_line_index..].iter())
                .map(|line| ModelLine { entity_index, date, value_ids: line.value_ids.clone(), margin: -line.margin })
                .collect();
            self.lines.extend(reversals);
        }
    }
}

/// Two records of each dimension. Only the first has a code, so only it merges across entities.
async fn create_values(books: &TestBooks) -> [Vec<String>; 4] {
    let mut ids: [Vec<String>; 4] = Default::default();
    for (index, path) in ["/parties", "/jobs", "/products", "/classes"].into_iter().enumerate() {
        for (name, code) in [("Shared", Some("S1")), ("Local", None)] {
            let kind = if path == "/products" { "service" } else { "customer" };
            ids[index].push(books.create(path, json!({"kind": kind, "name": name, "code": code})).await);
        }
    }
    ids
}
