use chrono::NaiveDate;
use ledgerspan_books::ledger::EntrySource;
use ledgerspan_domain::fifo::Holding;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[schema(as = StockMovementKind)]
pub enum MovementKind {
    Opening,
    Receipt,
    VendorReturn,
    /// A bill's price differed from the order's. It changes only the value.
    CostAdjustment,
    Sale,
    CustomerReturn,
    JobIssue,
    Transfer,
    Count,
}

impl MovementKind {
    pub fn get_name(self) -> &'static str {
        match self {
            Self::Opening => "Opening stock",
            Self::Receipt => "Receipt",
            Self::VendorReturn => "Return to vendor",
            Self::CostAdjustment => "Price difference",
            Self::Sale => "Sale",
            Self::CustomerReturn => "Customer return",
            Self::JobIssue => "Issue to job",
            Self::Transfer => "Transfer",
            Self::Count => "Stock count",
        }
    }

    /// Whether the cost counts against the product's margin. Job materials earn the job's revenue, not the product's.
    pub(super) fn is_product_cost(self) -> bool {
        matches!(self, Self::Sale | Self::CustomerReturn | Self::Count)
    }

    /// Whether the other side of the entry is Goods received not invoiced.
    pub(super) fn is_accrued(self) -> bool {
        matches!(self, Self::Receipt | Self::VendorReturn | Self::CostAdjustment)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum StockSourceType {
    /// An invoice or a credit note.
    Invoice,
    /// A bill or a vendor credit.
    Bill,
    Operation,
}

impl StockSourceType {
    pub(super) fn get_entry_source(self) -> EntrySource {
        match self {
            Self::Invoice => EntrySource::Invoice,
            Self::Bill => EntrySource::Bill,
            Self::Operation => EntrySource::Inventory,
        }
    }
}

/// The record that moves stock.
#[derive(Clone)]
pub struct StockSource {
    pub source_type: StockSourceType,
    pub id: Uuid,
    pub number: String,
    pub date: NaiveDate,
}

/// A movement without its quantity and value.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct MovementHeader {
    pub kind: MovementKind,
    pub product_id: Uuid,
    pub warehouse_id: Uuid,
    /// The other side of the entry, which takes the dimensions below. `None` for a transfer.
    pub offset_account_id: Option<Uuid>,
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
}

impl MovementHeader {
    pub fn new(kind: MovementKind, product_id: Uuid, warehouse_id: Uuid, offset_account_id: Option<Uuid>) -> Self {
        Self { kind, product_id, warehouse_id, offset_account_id, customer_id: None, job_id: None, class_id: None }
    }
}

/// Units of one lot.
#[derive(Clone, Copy)]
pub struct Portion {
    /// The operation line that first brought the units into the books.
    pub lot_id: Uuid,
    /// The lot's date, which is its FIFO position.
    pub date: NaiveDate,
    pub holding: Holding,
}

impl Portion {
    pub fn sum_holdings(portions: &[Self]) -> Holding {
        portions.iter().map(|portion| portion.holding).sum()
    }
}
