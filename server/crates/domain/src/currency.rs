//! ISO 4217 currencies and the rounding rule.

use std::{collections::HashMap, fmt, str::FromStr, sync::LazyLock};

use iso_currency::IntoEnumIterator;
use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use sqlx::{
    Postgres,
    encode::IsNull,
    error::BoxDynError,
    postgres::{PgArgumentBuffer, PgTypeInfo, PgValueRef},
};
use utoipa::ToSchema;

/// By code, without those that have no minor unit, such as precious metals and `XXX`. The library's own lookup compares
/// with each code in turn, which is slow for a column of a long query result.
static CURRENCIES: LazyLock<HashMap<&str, Currency>> = LazyLock::new(|| {
    let currencies = iso_currency::Currency::iter().filter(|currency| currency.exponent().is_some()).map(Currency);
    currencies.map(|currency| (currency.code(), currency)).collect()
});

/// Rounds half away from zero, and pads the result to exactly `decimal_count` decimals.
pub fn round_decimal(value: Decimal, decimal_count: u32) -> Decimal {
    let mut rounded = value.round_dp_with_strategy(decimal_count, RoundingStrategy::MidpointAwayFromZero);
    rounded.rescale(decimal_count);
    if rounded.is_zero() {
        rounded.set_sign_positive(true);
    }
    rounded
}

/// An ISO 4217 currency code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "USD")]
pub struct Currency(iso_currency::Currency);

#[derive(Debug, PartialEq, thiserror::Error)]
#[error("Choose a currency by its three-letter code, such as USD.")]
pub struct UnknownCurrency;

impl Currency {
    pub const USD: Self = Self(iso_currency::Currency::USD);
    pub const EUR: Self = Self(iso_currency::Currency::EUR);
    pub const GBP: Self = Self(iso_currency::Currency::GBP);

    pub fn code(self) -> &'static str {
        self.0.code()
    }

    pub fn decimal_count(self) -> u32 {
        self.0.exponent().map_or(0, u32::from)
    }

    pub fn round(self, amount: Decimal) -> Decimal {
        round_decimal(amount, self.decimal_count())
    }

    /// Whether `amount` is a whole number of this currency's minor units.
    pub fn can_represent(self, amount: Decimal) -> bool {
        self.round(amount) == amount
    }

    /// Formats `amount` for a sentence, as in `USD 1,250.00`.
    pub fn format_amount(self, amount: Decimal) -> String {
        format!("{self} {}", group_digits(self.round(amount)))
    }
}

/// Formats `value` with a comma between groups of three integer digits.
pub fn group_digits(value: Decimal) -> String {
    let digits = value.abs().to_string();
    let (integer, fraction) = digits.split_at(digits.find('.').unwrap_or(digits.len()));
    let mut text = String::from(if value < Decimal::ZERO { "-" } else { "" });
    for (index, digit) in integer.chars().enumerate() {
        if index > 0 && (integer.len() - index) % 3 == 0 {
            text.push(',');
        }
        text.push(digit);
    }
    text + fraction
}

impl FromStr for Currency {
    type Err = UnknownCurrency;

    fn from_str(code: &str) -> Result<Self, UnknownCurrency> {
        let code = code.trim();
        let currency = CURRENCIES.get(code).or_else(|| CURRENCIES.get(code.to_ascii_uppercase().as_str()));
        currency.copied().ok_or(UnknownCurrency)
    }
}

impl TryFrom<String> for Currency {
    type Error = UnknownCurrency;

    fn try_from(code: String) -> Result<Self, UnknownCurrency> {
        code.parse()
    }
}

impl From<Currency> for String {
    fn from(currency: Currency) -> Self {
        currency.code().to_owned()
    }
}

impl fmt::Display for Currency {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.code())
    }
}

impl Ord for Currency {
    fn cmp(&self, other: &Self) -> std::cmp::Ordering {
        self.code().cmp(other.code())
    }
}

impl PartialOrd for Currency {
    fn partial_cmp(&self, other: &Self) -> Option<std::cmp::Ordering> {
        Some(self.cmp(other))
    }
}

impl sqlx::Type<Postgres> for Currency {
    fn type_info() -> PgTypeInfo {
        <&str as sqlx::Type<Postgres>>::type_info()
    }
}

impl sqlx::Encode<'_, Postgres> for Currency {
    fn encode_by_ref(&self, buffer: &mut PgArgumentBuffer) -> Result<IsNull, BoxDynError> {
        <&str as sqlx::Encode<Postgres>>::encode(self.code(), buffer)
    }
}

impl sqlx::Decode<'_, Postgres> for Currency {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        Ok(value.as_str()?.parse()?)
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn round_takes_a_midpoint_away_from_zero() {
        assert_eq!(Currency::USD.round(dec!(1.485)), dec!(1.49));
        assert_eq!(Currency::USD.round(dec!(-1.485)), dec!(-1.49));
    }

    #[test]
    fn round_pads_to_the_decimals_of_the_currency() {
        let dinar: Currency = "KWD".parse().unwrap();
        assert_eq!(dinar.round(dec!(5)).to_string(), "5.000");
    }

    #[test]
    fn round_never_returns_negative_zero() {
        assert_eq!(Currency::USD.round(-dec!(0.00)).to_string(), "0.00");
    }

    #[test]
    fn parse_rejects_a_code_without_minor_units() {
        assert_eq!("XAU".parse::<Currency>(), Err(UnknownCurrency));
    }

    #[test]
    fn format_amount_groups_thousands() {
        assert_eq!(Currency::EUR.format_amount(dec!(-1234567.5)), "EUR -1,234,567.50");
    }
}
