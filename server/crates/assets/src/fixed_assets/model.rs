use chrono::NaiveDate;
use ledgerspan_books::ledger::{EntrySource, NewEntry, NewLine};
use ledgerspan_domain::{
    calendar::Month,
    currency::Currency,
    depreciation::{Charge, DepreciationMethod, DepreciationTerms},
};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

const MAX_LIFE_MONTHS: i32 = 1_200;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FixedAssetStatus {
    Active,
    Disposed,
    /// Entered by mistake.
    Void,
}

/// A row of `fixed_assets`. Amounts are in `currency`, the entity's base currency.
#[derive(Clone)]
pub struct StoredAsset {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub name: String,
    pub code: Option<String>,
    pub status: FixedAssetStatus,
    pub currency: Currency,
    pub cost: Decimal,
    pub salvage: Decimal,
    pub acquisition_date: NaiveDate,
    pub in_service_date: NaiveDate,
    pub life_months: i32,
    pub method: DepreciationMethod,
    pub asset_account_id: Uuid,
    pub accumulated_account_id: Uuid,
    pub expense_account_id: Uuid,
    pub class_id: Option<Uuid>,
    pub bill_line_id: Option<Uuid>,
    /// A disposed asset keeps the amount that it had on that day.
    pub accumulated: Decimal,
    pub depreciated_through: Option<Month>,
    pub disposal_date: Option<NaiveDate>,
    pub disposal_proceeds: Option<Decimal>,
    pub version: i32,
}

impl StoredAsset {
    pub fn format_label(&self) -> String {
        format!("{} {}", self.number, self.name)
    }

    /// The charges that are not posted yet. Only an active asset has any.
    pub fn list_remaining_charges(&self) -> impl Iterator<Item = Charge> + use<> {
        let terms = DepreciationTerms {
            currency: self.currency,
            cost: self.cost,
            salvage: self.salvage,
            in_service_month: Month::containing(self.in_service_date),
            life_months: self.life_months,
            method: self.method,
        };
        let is_active = self.status == FixedAssetStatus::Active;
        terms.list_charges(self.accumulated, self.depreciated_through).take_while(move |_| is_active)
    }

    /// The remaining charges through `month`. None is due before the month in which the cost enters the books.
    pub fn list_due_charges(&self, month: Month) -> impl Iterator<Item = Charge> + use<> {
        let is_acquired = self.acquisition_date <= month.last_day();
        self.list_remaining_charges().take_while(move |charge| is_acquired && charge.month <= month)
    }

    pub(super) fn check_terms(&self) -> ApiResult<()> {
        for (field, amount) in [("cost", self.cost), ("salvage", self.salvage), ("accumulated", self.accumulated)] {
            check_amount(field, amount, self.currency)?;
        }
        if self.cost.is_zero() {
            return Err(ApiError::invalid_field("cost", "Enter a cost above zero."));
        }
        if !(1..=MAX_LIFE_MONTHS).contains(&self.life_months) {
            return Err(ApiError::invalid_field("lifeMonths", "Enter a life from 1 to 1,200 months."));
        }
        if self.accumulated > self.cost {
            return Err(ApiError::invalid_field("accumulated", "Accumulated depreciation can't exceed the cost."));
        }
        if self.salvage > self.cost - self.accumulated {
            let book_value = self.currency.format_amount(self.cost - self.accumulated);
            let message = format!("The salvage value can't exceed the book value of {book_value}.");
            return Err(ApiError::invalid_field("salvage", message));
        }
        Ok(())
    }

    pub(super) fn check_active(&self) -> ApiResult<()> {
        let obstacle = match self.status {
            FixedAssetStatus::Active => return Ok(()),
            FixedAssetStatus::Disposed => "has been disposed of",
            FixedAssetStatus::Void => "is void",
        };
        Err(ApiError::conflict("invalid_status", format!("{} {obstacle}.", self.number)))
    }

    /// `description` starts the memo, as in "Disposal of".
    pub(super) fn build_entry(&self, description: &str, date: NaiveDate, lines: Vec<NewLine>) -> NewEntry {
        let entry = NewEntry::new(EntrySource::FixedAsset, Some(self.id), date, lines);
        NewEntry { reference: Some(self.number.clone()), ..entry.with_memo(format!("{description} {}", self.name)) }
    }

    pub(super) fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, RecordType::FixedAsset, self.id, self.format_label()).with_entity(self.entity_id)
    }
}

pub fn check_amount(field: &str, amount: Decimal, currency: Currency) -> ApiResult<()> {
    if amount < Decimal::ZERO {
        return Err(ApiError::invalid_field(field, "Enter an amount of zero or more."));
    }
    if !currency.can_represent(amount) {
        let message = format!("Use at most {} decimals in {currency}.", currency.decimal_count());
        return Err(ApiError::invalid_field(field, message));
    }
    Ok(())
}
