//! Monthly depreciation of a fixed asset.

use chrono::Datelike;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{calendar::Month, currency::Currency};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DepreciationMethod {
    Straight,
    /// Double declining balance, switching to straight-line once that is larger.
    Declining,
}

#[derive(Clone, Copy, Debug)]
pub struct DepreciationTerms {
    pub currency: Currency,
    pub cost: Decimal,
    pub salvage: Decimal,
    pub in_service_month: Month,
    /// At least 1.
    pub life_months: i32,
    pub method: DepreciationMethod,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Charge {
    pub month: Month,
    pub amount: Decimal,
}

impl DepreciationTerms {
    /// The non-zero charges after `depreciated_through`, which bring `accumulated` to exactly cost less salvage.
    /// If the life has already ended, the next month takes what is left.
    pub fn list_charges(
        self,
        mut accumulated: Decimal,
        depreciated_through: Option<Month>,
    ) -> impl Iterator<Item = Charge> {
        let elapsed_count = depreciated_through.map_or(0, |month| self.count_months_through(month).max(0));
        let charges = (elapsed_count..self.life_months.max(elapsed_count + 1)).map(move |month_index| {
            let amount = self.calculate_charge(accumulated, month_index);
            accumulated += amount;
            Charge { month: self.in_service_month.add_months(month_index), amount }
        });
        charges.filter(|charge| !charge.amount.is_zero())
    }

    fn count_months_through(self, month: Month) -> i32 {
        let (first, last) = (self.in_service_month.first_day(), month.first_day());
        (last.year() - first.year()) * 12 + last.month() as i32 - first.month() as i32 + 1
    }

    fn calculate_charge(self, accumulated: Decimal, month_index: i32) -> Decimal {
        let remaining = (self.cost - self.salvage - accumulated).max(Decimal::ZERO);
        let remaining_month_count = self.life_months - month_index;
        if remaining_month_count <= 1 {
            return self.currency.round(remaining);
        }
        let life = Decimal::from(self.life_months);
        let even_share = remaining / Decimal::from(remaining_month_count);
        let standard_charge = self.currency.round((self.cost - self.salvage) / life);
        let charge = match self.method {
            DepreciationMethod::Straight if accumulated == standard_charge * Decimal::from(month_index) => {
                standard_charge
            }
            // After an import or a changed estimate, the rest is spread over the remaining life.
            DepreciationMethod::Straight => even_share,
            DepreciationMethod::Declining => even_share.max((self.cost - accumulated) * Decimal::TWO / life),
        };
        self.currency.round(charge.min(remaining))
    }
}

#[cfg(test)]
mod tests;
