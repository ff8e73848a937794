//! An order as it is stored and as the rules work on it.

use chrono::NaiveDate;
use ledgerspan_books::ledger::Dimensions;
use ledgerspan_domain::{currency::Currency, fx::convert_amount};
use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    OrderStatus::{self, *},
    types::OrderAction,
};

#[derive(Clone, Default)]
pub struct OrderLine {
    pub id: Uuid,
    pub description: String,
    pub product_id: Option<Uuid>,
    pub is_stocked: bool,
    pub unit: Option<String>,
    pub account_id: Uuid,
    pub job_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
    pub quantity: Decimal,
    pub unit_cost: Decimal,
    pub received_quantity: Decimal,
    /// This and `billed_quantity` are sums of the line's accruals, and are not stored with it.
    pub returned_quantity: Decimal,
    pub billed_quantity: Decimal,
}

impl OrderLine {
    pub fn get_amount(&self, currency: Currency) -> Decimal {
        currency.round(self.quantity * self.unit_cost)
    }

    /// Negative while returned goods wait for the vendor's credit.
    pub fn get_unbilled_quantity(&self) -> Decimal {
        self.received_quantity - self.returned_quantity - self.billed_quantity
    }

    /// What has not arrived, and what was returned and may be replaced.
    pub fn get_receivable_quantity(&self) -> Decimal {
        self.quantity - self.received_quantity + self.returned_quantity
    }

    pub fn get_stocked_product_id(&self) -> Option<Uuid> {
        self.product_id.filter(|_| self.is_stocked)
    }

    pub fn get_dimensions(&self) -> Dimensions {
        Dimensions { customer_id: None, job_id: self.job_id, product_id: self.product_id, class_id: self.class_id }
    }
}

/// What the user entered.
pub struct OrderContent {
    pub vendor_id: Uuid,
    pub warehouse_id: Option<Uuid>,
    pub purchase_request_id: Option<Uuid>,
    pub date: NaiveDate,
    pub expected_date: Option<NaiveDate>,
    pub currency: Currency,
    /// The table rate of `date`, which values the commitment.
    pub fx_rate: Decimal,
    pub notes: Option<String>,
    pub lines: Vec<OrderLine>,
}

impl OrderContent {
    pub fn get_total(&self) -> Decimal {
        self.currency.round(self.lines.iter().map(|line| line.get_amount(self.currency)).sum())
    }

    pub fn get_base_total(&self, base_currency: Currency) -> Decimal {
        convert_amount(self.get_total(), self.fx_rate, base_currency)
    }

    /// Whether an approval of one would hold for the other. Wording and delivery details need none.
    pub fn orders_same_goods(&self, other: &Self) -> bool {
        let list_facts = |content: &Self| {
            let lines = content
                .lines
                .iter()
                .map(|line| (line.get_dimensions(), line.account_id, line.quantity, line.unit_cost));
            (content.vendor_id, content.purchase_request_id, content.date, content.currency, lines.collect::<Vec<_>>())
        };
        list_facts(self) == list_facts(other)
    }
}

pub struct StoredOrder {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub status: OrderStatus,
    pub content: OrderContent,
    pub approval_request_id: Option<Uuid>,
    /// Void ones included.
    pub has_receipts: bool,
    pub created_by: Uuid,
    pub version: i32,
}

impl StoredOrder {
    /// What a sent order still expects of `line`.
    pub fn get_outstanding_quantity(&self, line: &OrderLine) -> Decimal {
        if matches!(self.status, Sent | Partial) {
            (line.quantity - line.received_quantity).max(Decimal::ZERO)
        } else {
            Decimal::ZERO
        }
    }

    pub fn find_line(&self, line_id: Uuid) -> Option<&OrderLine> {
        self.content.lines.iter().find(|line| line.id == line_id)
    }

    /// Adds `quantity`, which is negative for a void, to what was received of a line. A closed order stays closed.
    pub fn add_received_quantity(&mut self, line_id: Uuid, quantity: Decimal) {
        let lines = &mut self.content.lines;
        lines.iter_mut().filter(|line| line.id == line_id).for_each(|line| line.received_quantity += quantity);
        self.status = match self.status {
            Closed => Closed,
            _ if lines.iter().all(|line| line.received_quantity >= line.quantity) => Received,
            _ if lines.iter().all(|line| line.received_quantity.is_zero()) => Sent,
            _ => Partial,
        };
    }

    pub fn check_action(&self, access: &Access, action: OrderAction) -> ApiResult<()> {
        access.require(match action {
            OrderAction::Receive => Permission::OrdersReceive,
            OrderAction::Bill => Permission::BillsCreate,
            _ => Permission::OrdersManage,
        })?;
        match self.find_obstacle(action) {
            Some(obstacle) => Err(ApiError::conflict("invalid_status", format!("{} {obstacle}", self.number))),
            None => Ok(()),
        }
    }

    /// The rest of a sentence that starts with the order's number.
    fn find_obstacle(&self, action: OrderAction) -> Option<&'static str> {
        use OrderAction::*;
        let is_all_billed = self.content.lines.iter().all(|line| line.get_unbilled_quantity().is_zero());
        match action {
            Bill => is_all_billed.then_some("has no goods that are received and not billed."),
            _ if self.status == Closed => Some("is closed."),
            Edit => self.has_receipts.then_some("has receipts. Close it and order the rest anew."),
            Delete | Submit => (self.status != Draft).then_some("was already sent."),
            Receive | Close if self.status == Draft => Some("is not sent yet."),
            Receive if self.content.lines.iter().any(|line| line.get_receivable_quantity() > Decimal::ZERO) => None,
            Send | Receive => (self.status == Received).then_some("is fully received."),
            Close => None,
        }
    }

    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, RecordType::PurchaseOrder, self.id, &self.number).with_entity(self.entity_id)
    }
}
