//! Random documents, payments, credits, voids and revaluations at random rates, through the API.

use chrono::{Days, NaiveDate};
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use rust_decimal::Decimal;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::{TestResponse, books::RECEIVABLE};

const SEED: u64 = 4217;
const ACTION_COUNT: usize = 120;
/// March is revalued before these actions, and later ones change what was open at its end.
const REVALUATION_INDEXES: [usize; 2] = [40, 80];
const FIRST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2026, 3, 25).unwrap();
const DAY_COUNT: u64 = 14;

struct Simulation {
    fixture: InvoicingFixture,
    random: StdRng,
    documents: Vec<Value>,
    payments: Vec<Value>,
}

impl Simulation {
    async fn run() -> Self {
        let (fixture, random) = (InvoicingFixture::start().await, StdRng::seed_from_u64(SEED));
        let mut simulation = Self { fixture, random, documents: Vec::new(), payments: Vec::new() };
        for index in 0..ACTION_COUNT {
            if REVALUATION_INDEXES.contains(&index) {
                simulation.revalue_march().await;
            }
            if index < 4 || index % 5 == 0 {
                simulation.add_document().await;
            } else {
                let response = simulation.act_on_random_document().await;
                assert!(response.status < 500, "body={}", response.body);
                simulation.payments.extend((response.status == 201).then_some(response.body));
            }
        }
        assert!(simulation.payments.len() > 20, "payment_count={}", simulation.payments.len());
        simulation
    }

    fn generate_amount(&mut self) -> Decimal {
        Decimal::new(self.random.random_range(1..50_000), 2)
    }

    fn generate_rate(&mut self) -> Decimal {
        Decimal::new(self.random.random_range(9_000..13_000), 4)
    }

    async fn add_document(&mut self) {
        let collection = if self.random.random_bool(0.5) { "invoices" } else { "bills" };
        let date = FIRST_DATE + Days::new(self.random.random_range(0..DAY_COUNT / 2));
        let fields = json!({"date": date, "currency": "EUR", "fxRate": self.generate_rate(), "isCredit": self.random.random_bool(0.25)});
        let amount = self.generate_amount().to_string();
        self.documents.push(self.fixture.post_document(collection, &amount, fields).await);
    }

    async fn revalue_march(&mut self) {
        let rate = self.generate_rate().to_string();
        self.fixture.books.save_rate("2026-03-31", "EUR", "USD", &rate).await;
        self.fixture.books.try_create("/revaluations/2026-03", json!({})).await.expect_status(201);
    }

    /// Many of these are refused, which must leave the books as they were.
    async fn act_on_random_document(&mut self) -> TestResponse {
        let document = self.fixture.reload_document(self.documents.choose(&mut self.random).unwrap()).await;
        let amount = self.generate_amount().min(document["balance"].as_str().unwrap().parse().unwrap());
        let date = FIRST_DATE + Days::new(self.random.random_range(3..DAY_COUNT));
        let (rate, excess) = (self.generate_rate(), self.generate_amount());
        let client = &self.fixture.books.client;
        match self.random.random_range(0..10) {
            0 => self.fixture.act_on(&document, "/void").await,
            1 if !self.payments.is_empty() => {
                self.fixture.void_payment(self.payments.choose(&mut self.random).unwrap()).await
            }
            2 => client.post("/write-offs", json!({"docId": document["id"], "date": date, "amount": amount})).await,
            3 | 4 => {
                let credit =
                    self.documents.iter().rfind(|other| other["kind"] == "credit" && other["side"] == document["side"]);
                let allocations = json!([{"docId": document["id"], "amount": (amount / Decimal::TEN).round_dp(2)}]);
                let body =
                    json!({"creditId": credit.unwrap_or(&document)["id"], "date": date, "allocations": allocations});
                client.post("/credit-applications", body).await
            }
            5 => {
                self.fixture
                    .pay_document(
                        &document,
                        &amount.to_string(),
                        json!({"date": date, "fxRate": rate, "amount": amount + excess}),
                    )
                    .await
            }
            _ => self.fixture.pay_document(&document, &amount.to_string(), json!({"date": date, "fxRate": rate})).await,
        }
    }
}

fn parse_amount(value: &Value) -> Decimal {
    value.as_str().unwrap().parse().unwrap()
}

#[tokio::test]
async fn aging_equals_the_control_account_on_every_date() {
    let Simulation { fixture, .. } = Simulation::run().await;
    for date in FIRST_DATE.iter_days().take(DAY_COUNT as usize) {
        for (report, account_code, sign) in
            [("ar-aging", RECEIVABLE, Decimal::ONE), ("ap-aging", PAYABLE, Decimal::NEGATIVE_ONE)]
        {
            let aging = fixture.get_report(report, &format!("to={date}")).await;
            let ledger = fixture.books.get_ledger(account_code, &format!("to={date}&limit=1")).await;
            let balance = sign * parse_amount(&ledger["totals"]["closingBalance"]);
            assert_eq!(parse_amount(&aging["totals"]["total"]), balance, "report={report} date={date}");
        }
    }
}

#[tokio::test]
async fn monthly_document_totals_equal_the_movements() {
    let Simulation { fixture, .. } = Simulation::run().await;
    let list_rows = async |sql| sqlx::query_scalar::<_, Value>(sql).fetch_all(&fixture.app.pool).await.unwrap();
    let totals = "SELECT jsonb_build_array(month, side, net_debit) FROM document_period_totals ORDER BY month, side";
    let movements = "SELECT jsonb_build_array(month, side, sum(to_net_debit(side, kind, base_amount)))
                     FROM document_movements movement JOIN documents document ON document.id = document_id,
                         LATERAL (SELECT date_trunc('month', movement.date)::date AS month) period
                     GROUP BY month, side ORDER BY month, side";
    assert_eq!(list_rows(totals).await, list_rows(movements).await);
}

#[tokio::test]
async fn settled_documents_leave_nothing_in_either_currency() {
    let Simulation { fixture, .. } = Simulation::run().await;
    let sql = "SELECT sum(amount), sum(base_amount) FROM document_movements JOIN documents document ON document.id = document_id
               WHERE status IN ('paid', 'void') GROUP BY document_id";
    let sums: Vec<(Decimal, Decimal)> = sqlx::query_as(sql).fetch_all(&fixture.app.pool).await.unwrap();
    assert!(
        sums.len() > 3 && sums.iter().all(|(amount, base_amount)| amount.is_zero() && base_amount.is_zero()),
        "sums={sums:?}"
    );
}

#[tokio::test]
async fn document_totals_equal_the_documents() {
    let Simulation { fixture, .. } = Simulation::run().await;
    let list_sums = async |sql: &'static str| -> Vec<(String, String, String, i64, Decimal, Decimal)> {
        sqlx::query_as(sql).fetch_all(&fixture.app.pool).await.unwrap()
    };
    let stored_sums = list_sums(
        "SELECT side, status, kind, document_count, base_total, base_balance FROM document_totals
         WHERE (document_count, base_total, base_balance) <> (0, 0, 0) ORDER BY 1, 2, 3",
    );
    let expected_sums = list_sums(
        "SELECT side, status, kind, count(*), sum(base_total), sum(base_balance) FROM documents
         GROUP BY 1, 2, 3 ORDER BY 1, 2, 3",
    );
    assert_eq!(stored_sums.await, expected_sums.await);
}
