//! An independent model of FIFO stock. It is a list of dated moves, and a void deletes the moves of its record. Costs
//! are whole cents a unit, so it never rounds.

use chrono::NaiveDate;
use rust_decimal::Decimal;

#[derive(Clone, Copy, PartialEq)]
pub enum Location {
    /// The vendor, or the previous system for opening stock.
    Outside,
    Warehouse(usize),
    Customer {
        invoice_index: usize,
    },
}

#[derive(Clone, Copy)]
struct Move {
    record_index: usize,
    lot_index: usize,
    date: NaiveDate,
    origin: Location,
    target: Location,
    quantity: i64,
}

#[derive(Clone, Copy)]
pub struct Bill {
    pub date: NaiveDate,
    pub unit_cost: Decimal,
}

pub struct Lot {
    pub date: NaiveDate,
    pub is_purchased: bool,
    pub unit_cost: Decimal,
    pub bill: Option<Bill>,
}

/// Moves `quantity` units of the first of `lot_indexes` that have some at `origin`.
pub struct MoveRequest {
    pub record_index: usize,
    pub lot_indexes: Vec<usize>,
    pub date: NaiveDate,
    pub origin: Location,
    pub target: Location,
    pub quantity: i64,
}

/// The figures at the end of one date.
#[derive(Debug, Default, PartialEq)]
pub struct Books {
    pub warehouse_quantities: [Decimal; 2],
    pub warehouse_values: [Decimal; 2],
    pub inventory: Decimal,
    pub cost_of_sales: Decimal,
    /// Goods received not invoiced, in the ledger and in its subledger.
    pub unbilled_values: [Decimal; 2],
}

#[derive(Default)]
pub struct FifoModel {
    /// Oldest first.
    pub lots: Vec<Lot>,
    moves: Vec<Move>,
}

impl FifoModel {
    pub fn add_lot(&mut self, record_index: usize, lot: Lot, quantity: i64) {
        let (origin, target) = (Location::Outside, Location::Warehouse(0));
        self.moves.push(Move { record_index, lot_index: self.lots.len(), date: lot.date, origin, target, quantity });
        self.lots.push(lot);
    }

    /// Returns false, and moves nothing, if there are too few units.
    pub fn move_units(&mut self, request: &MoveRequest) -> bool {
        let MoveRequest { record_index, date, origin, target, .. } = *request;
        let (mut moves, mut missing_quantity) = (Vec::new(), request.quantity);
        for &lot_index in &request.lot_indexes {
            let quantity = self.count_units(lot_index, date, |location| location == origin).min(missing_quantity);
            if quantity > 0 {
                moves.push(Move { record_index, lot_index, date, origin, target, quantity });
                missing_quantity -= quantity;
            }
        }
        if missing_quantity == 0 {
            self.moves.extend(moves);
        }
        missing_quantity == 0
    }

    /// Returns false, and deletes nothing, if a lot would then be negative somewhere on some date.
    pub fn void_record(&mut self, record_index: usize) -> bool {
        let original_moves = self.moves.clone();
        self.moves.retain(|step| step.record_index != record_index);
        let is_possible = (self.moves.iter().filter(|step| step.origin != Location::Outside))
            .all(|step| self.count_units(step.lot_index, step.date, |location| location == step.origin) >= 0);
        if !is_possible {
            self.moves = original_moves;
        }
        is_possible
    }

    pub fn count_units(&self, lot_index: usize, date: NaiveDate, matches: impl Fn(Location) -> bool) -> i64 {
        let moves = self.moves.iter().filter(|step| step.lot_index == lot_index && step.date <= date);
        moves.map(|step| step.quantity * (i64::from(matches(step.target)) - i64::from(matches(step.origin)))).sum()
    }

    /// The units that were received and not sent back.
    pub fn count_owned_units(&self, lot_index: usize, date: NaiveDate) -> i64 {
        self.count_units(lot_index, date, |location| location != Location::Outside)
    }

    pub fn calculate_books(&self, date: NaiveDate) -> Books {
        let mut books = Books::default();
        for (index, lot) in self.lots.iter().enumerate() {
            let bill = lot.bill.filter(|bill| bill.date <= date);
            let unit_cost = bill.map_or(lot.unit_cost, |bill| bill.unit_cost);
            for warehouse in 0..2 {
                let quantity = self.count_units(index, date, |location| location == Location::Warehouse(warehouse));
                books.warehouse_quantities[warehouse] += Decimal::from(quantity);
                books.warehouse_values[warehouse] += Decimal::from(quantity) * unit_cost;
            }
            let sold_quantity = self.count_units(index, date, |location| matches!(location, Location::Customer { .. }));
            books.cost_of_sales += Decimal::from(sold_quantity) * unit_cost;

            // A bill that precedes its receipt leaves a debit until the goods arrive.
            let billed_quantity = bill.map_or(0, |_| self.count_owned_units(index, date.max(lot.date)));
            let unbilled_quantity =
                if lot.is_purchased { self.count_owned_units(index, date) - billed_quantity } else { 0 };
            books.unbilled_values =
                books.unbilled_values.map(|value| value + Decimal::from(unbilled_quantity) * unit_cost);
        }
        books.inventory = books.warehouse_values.iter().sum();
        books
    }
}
