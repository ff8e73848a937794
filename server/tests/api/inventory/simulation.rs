//! Random records and voids go through the API and through `FifoModel`. The two must agree on every date.

use chrono::{Days, NaiveDate};
use futures_util::future::join_all;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use rust_decimal::Decimal;
use serde_json::{Value, json};

use super::{fifo_model::*, fixture::*};

const SEED: u64 = 4217;
const STEP_COUNT: u64 = 130;
const STEPS_PER_COMPARISON: u64 = 13;
/// A bill is dated up to this many days before or after the day on which it is entered.
const BILL_DAY_RANGE: u64 = 12;
const START_DATE: NaiveDate = NaiveDate::from_ymd_opt(2026, 2, 1).unwrap();

/// For each date from `$1` to `$2`, the fields of `Books`. `$3` is the first warehouse.
const DAILY_BOOKS_QUERY: &str = "
    WITH change (figure, date, amount) AS (
        SELECT 1 + (warehouse_id <> $3::uuid)::integer, date, quantity FROM stock_movements
        UNION ALL SELECT 3 + (warehouse_id <> $3::uuid)::integer, date, value FROM stock_movements
        UNION ALL SELECT figure, date, sign * base_amount FROM journal_lines JOIN accounts ON accounts.id = account_id
            JOIN (VALUES ('1300', 5, 1), ('5010', 6, 1), ('2050', 7, -1)) AS account (code, figure, sign) USING (code)
        UNION ALL SELECT 8, date, value FROM receipt_accruals
    ), balance AS (
        SELECT $1 + day AS date, figures.figure, sum(coalesce(sum(amount), 0)) OVER (PARTITION BY figures.figure ORDER BY day) AS amount
        FROM generate_series(0, $2 - $1) day CROSS JOIN generate_series(1, 8) figures (figure)
        LEFT JOIN change ON change.date = $1 + day AND change.figure = figures.figure GROUP BY day, figures.figure
    )
    SELECT date, array_agg(amount ORDER BY figure) FROM balance GROUP BY date ORDER BY date";

/// The records behind the lot of the model with the same index.
struct LotRecords {
    record_index: usize,
    operation: Value,
    /// Absent for opening stock.
    order: Option<Value>,
    bill: Option<Value>,
    last_return_date: Option<NaiveDate>,
}

struct Sale {
    record_index: usize,
    invoice: Value,
    quantity: i64,
    is_paid: bool,
    /// The credit note that stands, with its record index.
    credit: Option<(usize, Value)>,
}

struct Simulation {
    fixture: InventoryFixture,
    warehouse_ids: [String; 2],
    model: FifoModel,
    lots: Vec<LotRecords>,
    /// Void ones are removed.
    sales: Vec<Sale>,
    random: StdRng,
    /// Each step enters at most one record that moves stock, so its index also identifies that record.
    step_index: usize,
    date: NaiveDate,
}

impl Simulation {
    fn draw_cost(&mut self) -> Decimal {
        Decimal::new(self.random.random_range(100..3_000), 2)
    }

    /// Takes the oldest lots first.
    fn build_request(&self, origin: Location, target: Location, quantity: i64) -> MoveRequest {
        let lot_indexes = (0..self.lots.len()).collect();
        MoveRequest { record_index: self.step_index, lot_indexes, date: self.date, origin, target, quantity }
    }

    async fn add_lot(&mut self, is_purchased: bool) {
        let (quantity, unit_cost) = (self.random.random_range(2..9_i64), self.draw_cost());
        let (quantity_text, cost_text, date) = (quantity.to_string(), unit_cost.to_string(), self.date.to_string());
        let (order, operation) = if is_purchased {
            let order = self.fixture.send_order(&quantity_text, &cost_text, json!({"date": date})).await;
            let receipt = self.fixture.receive_order(&order, &quantity_text, &date).await.expect_status(201);
            (Some(order), receipt)
        } else {
            (None, self.fixture.add_opening_stock(&date, &quantity_text, &cost_text).await)
        };
        self.model.add_lot(self.step_index, Lot { date: self.date, is_purchased, unit_cost, bill: None }, quantity);
        self.lots.push(LotRecords {
            record_index: self.step_index,
            operation,
            order,
            bill: None,
            last_return_date: None,
        });
    }

    async fn void_lot(&mut self, index: usize) {
        let lot = &self.lots[index];
        if lot.bill.is_none() && lot.last_return_date.is_none() && self.model.count_owned_units(index, self.date) > 0 {
            let expected_status = if self.model.void_record(lot.record_index) { 200 } else { 409 };
            self.fixture.void_operation(&lot.operation).await.expect_status(expected_status);
        }
    }

    async fn sell_units(&mut self) {
        let (quantity, index) = (self.random.random_range(1..7_i64), self.random.random_range(0..3_usize) / 2);
        let fields = json!({"date": self.date, "warehouseId": self.warehouse_ids[index]});
        let response = self.fixture.try_sell(&quantity.to_string(), fields).await;
        let customer = Location::Customer { invoice_index: self.step_index };
        if self.model.move_units(&self.build_request(Location::Warehouse(index), customer, quantity)) {
            let invoice = response.expect_status(200);
            self.sales.push(Sale { record_index: self.step_index, invoice, quantity, is_paid: false, credit: None });
        } else {
            response.expect_error(409, "insufficient_stock");
        }
    }

    async fn void_sale(&mut self, index: usize) {
        if !self.sales[index].is_paid {
            let sale = self.sales.remove(index);
            assert!(self.model.void_record(sale.record_index));
            self.fixture.invoicing.act_on(&sale.invoice, "/void").await.expect_status(200);
        }
    }

    async fn transfer_units(&mut self) {
        let (quantity, origin) = (self.random.random_range(1..5_i64), self.random.random_range(0..3_usize) / 2);
        let request = self.build_request(Location::Warehouse(origin), Location::Warehouse(1 - origin), quantity);
        let expected_status = if self.model.move_units(&request) { 201 } else { 409 };
        let [origin_id, target_id] = [origin, 1 - origin].map(|index| &self.warehouse_ids[index]);
        let fields = json!({"date": self.date, "warehouseId": origin_id, "destinationWarehouseId": target_id});
        self.fixture.post_operation("transfer", &quantity.to_string(), fields).await.expect_status(expected_status);
    }

    /// Takes units of the sale back, or voids its credit note.
    async fn change_credit(&mut self, index: usize) {
        if let Some((record_index, credit)) = &self.sales[index].credit {
            let is_voided = self.model.void_record(*record_index);
            self.fixture.invoicing.act_on(credit, "/void").await.expect_status(if is_voided { 200 } else { 409 });
            self.sales[index].credit.take_if(|_| is_voided);
            return;
        }
        let quantity = self.random.random_range(1..=self.sales[index].quantity);
        let customer = Location::Customer { invoice_index: self.sales[index].record_index };
        let mut request = self.build_request(customer, Location::Warehouse(0), quantity);
        request.lot_indexes.reverse();
        assert!(self.model.move_units(&request));

        let sale = &mut self.sales[index];
        // A credit note that is applied to an open invoice cannot be voided.
        if !std::mem::replace(&mut sale.is_paid, true) {
            let total = sale.invoice["total"].as_str().unwrap();
            self.fixture
                .invoicing
                .pay_document(&sale.invoice, total, json!({"date": self.date}))
                .await
                .expect_status(201);
        }
        let credit = self.fixture.take_back(&sale.invoice, &quantity.to_string(), &self.date.to_string()).await;
        sale.credit = Some((self.step_index, credit.expect_status(200)));
    }

    /// Bills the lot at another price, or voids its bill.
    async fn change_bill(&mut self, index: usize) {
        let unit_cost = self.draw_cost();
        let date = self.date + Days::new(self.random.random_range(0..=2 * BILL_DAY_RANGE)) - Days::new(BILL_DAY_RANGE);
        let lot = &mut self.lots[index];
        match (&lot.order, &lot.bill) {
            (Some(order), None) if self.model.count_owned_units(index, self.date) > 0 => {
                let date = lot.last_return_date.map_or(date, |return_date| date.max(return_date));
                lot.bill =
                    Some(self.fixture.post_bill(order, &date.to_string(), json!({"unitPrice": unit_cost})).await);
                self.model.lots[index].bill = Some(Bill { date, unit_cost });
            }
            (_, Some(bill)) if lot.last_return_date.is_none() => {
                self.fixture.invoicing.act_on(bill, "/void").await.expect_status(200);
                (lot.bill, self.model.lots[index].bill) = (None, None);
            }
            _ => {}
        }
    }

    async fn return_to_vendor(&mut self, index: usize) {
        let request = self.build_request(Location::Warehouse(0), Location::Outside, 1);
        let is_moved = self.lots[index].order.is_some()
            && self.model.move_units(&MoveRequest { lot_indexes: vec![index], ..request });
        let response = self.fixture.return_to_vendor(&self.lots[index].operation, "1", &self.date.to_string()).await;
        assert_eq!(response.status == 201, is_moved, "body={}", response.body);
        if is_moved {
            self.lots[index].last_return_date = Some(self.date);
        }
    }

    /// One of the last few, whose units are the most likely to interact.
    fn draw_recent_index(&mut self, length: usize) -> Option<usize> {
        (length > 0).then(|| self.random.random_range(length.saturating_sub(4)..length))
    }

    async fn run_step(&mut self) {
        let (lot_index, sale_index) =
            (self.draw_recent_index(self.lots.len()), self.draw_recent_index(self.sales.len()));
        match (self.random.random_range(0..20), lot_index, sale_index) {
            (0..=2, ..) | (_, None, _) => self.add_lot(true).await,
            (3, ..) => self.add_lot(false).await,
            (4 | 5, ..) => self.transfer_units().await,
            (6..=8, Some(index), _) => self.change_bill(index).await,
            (9, Some(index), _) => self.return_to_vendor(index).await,
            (10 | 11, Some(index), _) => self.void_lot(index).await,
            (12..=14, _, Some(index)) => self.change_credit(index).await,
            (15, _, Some(index)) => self.void_sale(index).await,
            _ => self.sell_units().await,
        }
    }

    async fn compare_every_date(&self) {
        let [first_date, last_date] = [START_DATE - Days::new(BILL_DAY_RANGE), self.date + Days::new(BILL_DAY_RANGE)];
        let query = sqlx::query_as(DAILY_BOOKS_QUERY).bind(first_date).bind(last_date).bind(&self.warehouse_ids[0]);
        let rows: Vec<(NaiveDate, [Decimal; 8])> = query.fetch_all(&self.fixture.invoicing.app.pool).await.unwrap();
        for (date, figures) in rows {
            let books = Books {
                warehouse_quantities: [figures[0], figures[1]],
                warehouse_values: [figures[2], figures[3]],
                inventory: figures[4],
                cost_of_sales: figures[5],
                unbilled_values: [figures[6], figures[7]],
            };
            assert_eq!(books, self.model.calculate_books(date), "step_index={} date={date}", self.step_index);
        }
        assert_eq!(sum_layer_values(&self.fixture).await, self.model.calculate_books(last_date).inventory);
    }
}

async fn sum_layer_values(fixture: &InventoryFixture) -> Decimal {
    let query = sqlx::query_scalar("SELECT coalesce(sum(remaining_value), 0) FROM cost_layers");
    query.fetch_one(&fixture.invoicing.app.pool).await.unwrap()
}

#[tokio::test]
async fn random_records_keep_the_books_equal_to_the_model_on_every_date() {
    let fixture = InventoryFixture::start().await;
    let depot_id = fixture.books.create("/warehouses", json!({"name": "Depot"})).await;
    let mut simulation = Simulation {
        warehouse_ids: [fixture.warehouse_id.clone(), depot_id],
        fixture,
        model: FifoModel::default(),
        lots: Vec::new(),
        sales: Vec::new(),
        random: StdRng::seed_from_u64(SEED),
        step_index: 0,
        date: START_DATE,
    };
    for step in 1..=STEP_COUNT {
        (simulation.step_index, simulation.date) = (step as usize, START_DATE + Days::new(step));
        simulation.run_step().await;
        if step % STEPS_PER_COMPARISON == 0 {
            simulation.compare_every_date().await;
        }
    }
    for date in ["2026-02-20", "2026-03-31", "2026-04-17", "2026-05-31"] {
        let books = simulation.model.calculate_books(date.parse().unwrap());
        for (name, expected) in
            [("inventory-valuation", books.inventory), ("goods-received-not-invoiced", books.unbilled_values[0])]
        {
            let report = simulation.fixture.invoicing.get_report(name, &format!("to={date}")).await;
            assert_eq!(report["totals"]["value"], format!("{expected:.2}"), "report={name} date={date}");
        }
    }
}

#[tokio::test]
async fn simultaneous_issues_take_no_more_than_is_on_hand() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let responses = join_all((0..8).map(|_| fixture.try_sell("3", json!({})))).await;
    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 3);
    assert_eq!(sum_layer_values(&fixture).await, Decimal::from(12));
    assert_eq!(fixture.list_balances().await, ["12.00", "0.00", "98.00"]);
}
