//! Random movements go through the API and through an independent model that tracks every single unit.

use chrono::{Days, NaiveDate};
use futures_util::future::join_all;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use rust_decimal::Decimal;
use serde_json::{Value, json};

use super::fixture::*;

const SEED: u64 = 4217;
const STEP_COUNT: u64 = 90;

/// The layers' value, Inventory, Cost of goods sold, the unbilled value, Goods received not invoiced, and the lowest
/// quantity that a warehouse ever had.
const BOOKS_QUERY: &str = "
    WITH balance AS (SELECT code, sum(base_amount) AS amount FROM journal_lines JOIN accounts ON accounts.id = account_id GROUP BY 1)
    SELECT ARRAY[
        (SELECT coalesce(sum(remaining_value), 0) FROM cost_layers),
        (SELECT coalesce(sum(amount), 0) FROM balance WHERE code = '1300'),
        (SELECT coalesce(sum(amount), 0) FROM balance WHERE code = '5010'),
        (SELECT coalesce(sum(unbilled_value), 0) FROM stock_operation_lines),
        (SELECT coalesce(-sum(amount), 0) FROM balance WHERE code = '2050'),
        (SELECT least(min(on_hand), 0) FROM (
            SELECT sum(quantity) OVER (PARTITION BY warehouse_id ORDER BY date) AS on_hand FROM stock_movements) running)
    ]";

#[derive(Clone, Copy, PartialEq)]
enum Location {
    Warehouse(usize),
    Sale(usize),
    Vendor,
}

struct Lot {
    order: Value,
    receipt: Value,
    ordered_cost: Decimal,
    bill: Option<(Value, Decimal)>,
    has_returns: bool,
}

/// Costs are whole cents a unit, so the model never rounds.
#[derive(Default)]
struct Model {
    lots: Vec<Lot>,
    /// Each unit's lot index and location, oldest lot first.
    units: Vec<(usize, Location)>,
    /// Each invoice, and whether it can still be voided.
    sales: Vec<(Value, bool)>,
}

impl Model {
    /// Moves the oldest units, or with `is_reversed` the newest. Returns false, and moves none, if there are too few.
    fn move_units(
        &mut self,
        count: usize,
        matches: impl Fn(usize, Location) -> bool,
        target: Location,
        is_reversed: bool,
    ) -> bool {
        let mut units: Vec<_> = self.units.iter_mut().filter(|(lot, location)| matches(*lot, *location)).collect();
        if is_reversed {
            units.reverse();
        }
        let has_enough = units.len() >= count;
        units.into_iter().take(if has_enough { count } else { 0 }).for_each(|unit| unit.1 = target);
        has_enough
    }

    fn sum_costs(&self, matches: impl Fn(&Lot, Location) -> bool) -> Decimal {
        let units = self.units.iter().map(|(index, location)| (&self.lots[*index], *location));
        let lots = units.filter(|(lot, location)| matches(lot, *location));
        lots.map(|(lot, _)| lot.bill.as_ref().map_or(lot.ordered_cost, |(_, cost)| *cost)).sum()
    }

    fn calculate_books(&self) -> Vec<Decimal> {
        let stock = self.sum_costs(|_, location| matches!(location, Location::Warehouse(_)));
        let sold = self.sum_costs(|_, location| matches!(location, Location::Sale(_)));
        let unbilled = self.sum_costs(|lot, location| lot.bill.is_none() && location != Location::Vendor);
        vec![stock, stock, sold, unbilled, unbilled, Decimal::ZERO]
    }
}

struct Simulation {
    fixture: InventoryFixture,
    warehouse_ids: [String; 2],
    model: Model,
    random: StdRng,
    date: String,
}

impl Simulation {
    fn draw_cost(&mut self) -> Decimal {
        Decimal::new(self.random.random_range(100..3_000), 2)
    }

    async fn receive_lot(&mut self) {
        let (count, ordered_cost) = (self.random.random_range(2..9_usize), self.draw_cost());
        let order = self.fixture.send_order(&count.to_string(), &ordered_cost.to_string(), json!({})).await;
        let receipt = self.fixture.receive_order(&order, &count.to_string(), &self.date).await.expect_status(201);
        self.model.units.extend(vec![(self.model.lots.len(), Location::Warehouse(0)); count]);
        self.model.lots.push(Lot { order, receipt, ordered_cost, bill: None, has_returns: false });
    }

    async fn sell_units(&mut self) {
        let (count, index) = (self.random.random_range(1..7_usize), self.random.random_range(0..3_usize) / 2);
        let fields = json!({"date": self.date, "warehouseId": self.warehouse_ids[index]});
        let response = self.fixture.try_sell(&count.to_string(), fields).await;
        let target = Location::Sale(self.model.sales.len());
        if self.model.move_units(count, |_, location| location == Location::Warehouse(index), target, false) {
            self.model.sales.push((response.expect_status(200), true));
        } else {
            response.expect_error(409, "insufficient_stock");
        }
    }

    async fn transfer_units(&mut self) {
        let count = self.random.random_range(1..5_usize);
        let fields = json!({"date": self.date, "destinationWarehouseId": self.warehouse_ids[1]});
        let is_moved = self.model.move_units(
            count,
            |_, location| location == Location::Warehouse(0),
            Location::Warehouse(1),
            false,
        );
        self.fixture.post_operation("transfer", &count.to_string(), fields).await.expect_status(if is_moved {
            201
        } else {
            409
        });
    }

    async fn return_sold_unit(&mut self, index: usize) {
        if self.model.move_units(1, |_, location| location == Location::Sale(index), Location::Warehouse(0), true) {
            self.model.sales[index].1 = false;
            self.fixture.take_back(&self.model.sales[index].0, "1", &self.date).await.expect_status(200);
        }
    }

    async fn void_sale(&mut self, index: usize) {
        let (invoice, is_voidable) = &mut self.model.sales[index];
        if std::mem::take(is_voidable) {
            self.fixture.invoicing.act_on(invoice, "/void").await.expect_status(200);
            let target = Location::Warehouse(usize::from(invoice["warehouse"]["name"] != "Main"));
            self.model.units.iter_mut().filter(|unit| unit.1 == Location::Sale(index)).for_each(|unit| unit.1 = target);
        }
    }

    /// Bills the lot at another price, or voids its bill.
    async fn change_bill(&mut self, index: usize) {
        let cost = self.draw_cost();
        let has_units = self.model.units.iter().any(|unit| unit.0 == index && unit.1 != Location::Vendor);
        let lot = &mut self.model.lots[index];
        match &lot.bill {
            None if has_units => {
                lot.bill =
                    Some((self.fixture.post_bill(&lot.order, &self.date, json!({"unitPrice": cost})).await, cost))
            }
            Some((bill, _)) if !lot.has_returns => {
                self.fixture.invoicing.act_on(bill, "/void").await.expect_status(200);
                lot.bill = None;
            }
            _ => {}
        }
    }

    async fn return_to_vendor(&mut self, index: usize) {
        let is_moved = self.model.move_units(
            1,
            |lot, location| (lot, location) == (index, Location::Warehouse(0)),
            Location::Vendor,
            false,
        );
        let response = self.fixture.return_to_vendor(&self.model.lots[index].receipt, "1", &self.date).await;
        assert_eq!(response.status == 201, is_moved, "body={}", response.body);
        self.model.lots[index].has_returns |= is_moved;
    }

    async fn run_step(&mut self) {
        let lot_index = self.random.random_range(0..self.model.lots.len());
        let sale_index = (!self.model.sales.is_empty()).then(|| self.random.random_range(0..self.model.sales.len()));
        match (self.random.random_range(0..11), sale_index) {
            (0 | 1, _) => self.receive_lot().await,
            (2, _) => self.transfer_units().await,
            (3 | 4, _) => self.change_bill(lot_index).await,
            (5, _) => self.return_to_vendor(lot_index).await,
            (6, Some(index)) => self.return_sold_unit(index).await,
            (7, Some(index)) => self.void_sale(index).await,
            _ => self.sell_units().await,
        }
    }
}

async fn load_books(fixture: &InventoryFixture) -> Vec<Decimal> {
    sqlx::query_scalar(BOOKS_QUERY).fetch_one(&fixture.invoicing.app.pool).await.unwrap()
}

#[tokio::test]
async fn random_movements_keep_the_books_equal_to_the_model() {
    let fixture = InventoryFixture::start().await;
    let warehouse_ids =
        [fixture.warehouse_id.clone(), fixture.books.create("/warehouses", json!({"name": "Depot"})).await];
    let start_date = NaiveDate::from_ymd_opt(2026, 3, 1).unwrap();
    let (model, random) = (Model::default(), StdRng::seed_from_u64(SEED));
    let mut simulation = Simulation { fixture, warehouse_ids, model, random, date: start_date.to_string() };
    simulation.receive_lot().await;
    for step in 0..STEP_COUNT {
        simulation.date = (start_date + Days::new(step)).to_string();
        simulation.run_step().await;
        assert_eq!(load_books(&simulation.fixture).await, simulation.model.calculate_books(), "step={step}");
    }
    for date in ["2026-03-20", "2026-03-31", "2026-04-17", "2026-05-31"] {
        let (fixture, query) = (&simulation.fixture, format!("to={date}"));
        let valuation = fixture.invoicing.get_report("inventory-valuation", &query).await;
        let ledger = fixture.books.get_ledger(INVENTORY, &query).await;
        assert_eq!(valuation["totals"]["value"], ledger["totals"]["closingBalance"], "date={date}");
    }
}

#[tokio::test]
async fn simultaneous_issues_take_no_more_than_is_on_hand() {
    let fixture = InventoryFixture::start_with_two_layers().await;
    let responses = join_all((0..8).map(|_| fixture.try_sell("3", json!({})))).await;
    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 3);
    assert_eq!(load_books(&fixture).await, [12, 12, 98, 0, 0, 0].map(Decimal::from));
}
