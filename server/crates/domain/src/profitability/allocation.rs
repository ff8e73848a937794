//! Spreading a pool of overhead over rows.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{currency::Currency, split::split_amount};

/// What decides each row's share of a pool.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
#[schema(as = AllocationDriver)]
pub enum Driver {
    Revenue,
    DirectCost,
    LaborHours,
    Quantity,
    Fixed,
}

impl Driver {
    /// Completes the sentence "Spread by …".
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Revenue => "revenue",
            Self::DirectCost => "direct cost",
            Self::LaborHours => "labor hours",
            Self::Quantity => "quantity sold",
            Self::Fixed => "fixed percentages",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Share<K> {
    pub key: K,
    pub driver_value: Decimal,
    pub amount: Decimal,
}

/// Splits `amount` over the keys with a positive driver value; a row of net returns earns no overhead credit.
/// With no such key the result is empty, and the pool stays unassigned.
pub fn allocate_pool<K>(
    amount: Decimal,
    driver_values: impl IntoIterator<Item = (K, Decimal)>,
    currency: Currency,
) -> Vec<Share<K>> {
    let (keys, weights): (Vec<K>, Vec<Decimal>) =
        driver_values.into_iter().filter(|(_, value)| *value > Decimal::ZERO).unzip();
    let amounts = split_amount(amount, &weights, currency).unwrap_or_default();
    let parts = keys.into_iter().zip(weights).zip(amounts);
    parts.map(|((key, driver_value), amount)| Share { key, driver_value, amount }).collect()
}

/// Takes each of `shares` from `sources` in proportion, and returns its part of each source. Both have the same sum.
/// A share is split over what the earlier ones left, so the parts add up to every share and to every source exactly.
pub fn distribute_shares(shares: &[Decimal], mut sources: Vec<Decimal>, currency: Currency) -> Vec<Vec<Decimal>> {
    let take_share = |share: &Decimal| {
        let parts = split_amount(*share, &sources, currency).unwrap_or_default();
        sources.iter_mut().zip(&parts).for_each(|(source, part)| *source -= part);
        parts
    };
    shares.iter().map(take_share).collect()
}
